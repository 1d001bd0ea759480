- eNumber: E900
  name: Dimethyl polysiloxane
  also: [dimethylpolysiloxane, polydimethylsiloxane, dimethicone]
  purpose: Anti-foaming agent
  foundIn: Frying oils, cooking sprays, jams and soft drinks.
  comment: A silicone that stops foaming and is not absorbed. This additive affects none of the app's profiles.

- eNumber: E901
  name: Beeswax
  also: [white beeswax, yellow beeswax, bees wax, cera alba]
  purpose: Glazing agent
  foundIn: Gummy sweets, chocolates, waxed fruit and capsules.
  ratings: {honey: 2}
  comment: Wax melted from honeycomb. It can carry traces of honey, pollen and propolis.

- eNumber: E902
  name: Candelilla wax
  also: []
  purpose: Glazing agent
  foundIn: Sweets, chewing gum and waxed fruit.
  comment: A wax from the stems of a Mexican shrub. This additive affects none of the app's profiles.

- eNumber: E903
  name: Carnauba wax
  also: [carnauba]
  purpose: Glazing agent
  foundIn: Sweets, sugar-coated chocolates and waxed fruit.
  comment: A hard wax from the leaves of a Brazilian palm. This additive affects none of the app's profiles.

- eNumber: E904
  name: Shellac
  also: [confectioner's glaze, lac resin, resinous glaze, pharmaceutical glaze, bleached shellac]
  purpose: Glazing agent
  foundIn: Sweets, chocolate-coated nuts, waxed fruit and tablets.
  comment: A resin made by lac insects, so it is not vegan. This additive affects none of the app's profiles.

- eNumber: E905
  name: Microcrystalline wax
  also: []
  purpose: Glazing agent
  foundIn: Chewing gum, sweets and the skin of some fruit.
  comment: A soft, refined petroleum wax that is not digested. This additive affects none of the app's profiles.

- eNumber: E905a
  name: Mineral oil
  also: [white mineral oil, liquid paraffin]
  purpose: Glazing agent
  foundIn: American sweets, dried fruit and baked goods.
  comment: A refined petroleum oil used as a thin film against sticking. This additive affects none of the app's profiles.

- eNumber: E905b
  name: Petroleum jelly
  also: [petrolatum]
  purpose: Glazing agent
  foundIn: Sweets and coatings on fruit.
  comment: A refined petroleum grease that seals in moisture. This additive affects none of the app's profiles.

- eNumber: E905c
  name: Petroleum wax
  also: [paraffin wax]
  purpose: Glazing agent
  foundIn: Cheese coatings, chewing gum and sweets.
  comment: A firm petroleum wax, familiar as the peel-off coat on cheese. This additive affects none of the app's profiles.

- eNumber: E907
  name: Hydrogenated poly-1-decene
  also: [hydrogenated polydecene]
  purpose: Glazing agent
  foundIn: Sweets and dried fruit.
  comment: A synthetic oil that adds shine and stops sticking. This additive affects none of the app's profiles.

- eNumber: E908
  name: Rice bran wax
  also: []
  purpose: Glazing agent
  foundIn: Sweets, chewing gum and supplements.
  comment: A wax separated from rice bran oil. This additive affects none of the app's profiles.

- eNumber: E912
  name: Montanic acid esters
  also: [montan acid esters, montan wax]
  purpose: Glazing agent
  foundIn: Occasionally on citrus peel.
  comment: A wax from brown coal, used on peel that is not eaten. This additive affects none of the app's profiles.

- eNumber: E913
  name: Lanolin
  also: [wool wax]
  purpose: Glazing agent
  foundIn: Some chewing gum.
  comment: The wax washed from sheep's wool, so it is not vegan. This additive affects none of the app's profiles.

- eNumber: E914
  name: Oxidised polyethylene wax
  also: [oxidized polyethylene wax, oxidised polyethylene, oxidized polyethylene]
  purpose: Glazing agent
  foundIn: The peel of citrus fruit, melons and avocados.
  comment: A synthetic wax that keeps fruit from drying out. This additive affects none of the app's profiles.

- eNumber: E920
  name: L-cysteine
  also: [cysteine, L-cysteine hydrochloride, L-cysteine monohydrochloride]
  purpose: Flour treatment agent
  foundIn: Wraps, bagels, pizza bases and pastry.
  canComeFrom: [meat, pork]
  comment: An amino acid that relaxes dough. It is made by fermentation or extracted from feathers or pig bristles, which matters if you avoid meat or pork.

- eNumber: E924
  name: Potassium bromate
  also: []
  purpose: Flour treatment agent
  foundIn: Some American flours, breads and pizza bases.
  comment: An oxidising salt that strengthens dough. This additive affects none of the app's profiles.

- eNumber: E927a
  name: Azodicarbonamide
  also: []
  purpose: Flour treatment agent
  foundIn: Some American breads and buns.
  comment: A synthetic dough strengthener that breaks down in baking and is not an azo dye. This additive affects none of the app's profiles.

- eNumber: E927b
  name: Carbamide
  also: [urea]
  purpose: Stabiliser
  foundIn: Sugar-free chewing gum.
  comment: Synthetic urea, which neutralises acid in the mouth. This additive affects none of the app's profiles.

- eNumber: E928
  name: Benzoyl peroxide
  also: []
  purpose: Flour treatment agent
  foundIn: Bleached flour and some whey powders.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A bleaching agent that leaves a little benzoic acid behind. Histamine, mastocytosis and salicylate advice lists name benzoates, on weak evidence.

- eNumber: E930
  name: Calcium peroxide
  also: []
  purpose: Flour treatment agent
  foundIn: American breads, buns and tortillas.
  comment: A mineral that releases oxygen to make dough less sticky. This additive affects none of the app's profiles.

- eNumber: E938
  name: Argon
  also: []
  purpose: Packaging gas
  foundIn: Wine and packs of chilled food.
  comment: An unreactive gas taken from the air. This additive affects none of the app's profiles.

- eNumber: E939
  name: Helium
  also: []
  purpose: Packaging gas
  foundIn: Occasionally in sealed packs.
  comment: A light, unreactive gas used to find leaks in packaging. This additive affects none of the app's profiles.

- eNumber: E941
  name: Nitrogen
  also: []
  purpose: Packaging gas
  foundIn: Crisp packets, coffee, salads and canned stout.
  comment: The main gas in air, used to keep oxygen away from food. This additive affects none of the app's profiles.

- eNumber: E942
  name: Nitrous oxide
  also: []
  purpose: Propellant
  foundIn: Squirty cream and dessert toppings.
  comment: The gas that whips cream as it leaves the can. This additive affects none of the app's profiles.

- eNumber: E943a
  name: Butane
  also: []
  purpose: Propellant
  foundIn: Cooking sprays.
  comment: A gas that drives a spray and then evaporates. This additive affects none of the app's profiles.

- eNumber: E943b
  name: Isobutane
  also: [iso-butane]
  purpose: Propellant
  foundIn: Cooking sprays.
  comment: A form of butane that pushes oil out of a spray can. This additive affects none of the app's profiles.

- eNumber: E944
  name: Propane
  also: []
  purpose: Propellant
  foundIn: Cooking sprays.
  comment: A light gas that keeps a spray can under pressure. This additive affects none of the app's profiles.

- eNumber: E948
  name: Oxygen
  also: []
  purpose: Packaging gas
  foundIn: Packs of fresh red meat and salad.
  comment: The gas we breathe, used in packs to keep colours fresh. This additive affects none of the app's profiles.

- eNumber: E949
  name: Hydrogen
  also: []
  purpose: Packaging gas
  foundIn: Occasionally in sealed packs and bottled water.
  comment: The lightest gas, which escapes when the pack is opened. This additive affects none of the app's profiles.

- eNumber: E950
  name: Acesulfame K
  also: [acesulphame K, acesulfame potassium, acesulphame potassium, acesulfame, acesulphame, ace-K, potassium acesulfame, potassium acesulphame]
  purpose: Sweetener
  foundIn: Diet drinks, squash, chewing gum and protein powders.
  comment: An intense synthetic sweetener, which is not a polyol or any other FODMAP. This additive affects none of the app's profiles.

- eNumber: E951
  name: Aspartame
  also: []
  purpose: Sweetener
  foundIn: Diet drinks, chewing gum, yoghurts and sweetener tablets.
  comment: An intense sweetener made from two amino acids. One is phenylalanine, so people with phenylketonuria (PKU) need to avoid it. This additive affects none of the app's profiles.

- eNumber: E952
  name: Cyclamates
  also: [cyclamate, cyclamic acid, sodium cyclamate, calcium cyclamate]
  purpose: Sweetener
  foundIn: Diet drinks, squash and table-top sweeteners.
  comment: A synthetic sweetener, often blended with saccharin, which is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E953
  name: Isomalt
  also: [isomaltitol, hydrogenated isomaltulose]
  purpose: Sweetener
  foundIn: Sugar-free boiled sweets, lozenges and cake decorations.
  ratings: {fodmap: 3, sorbitol: 3, mannitol: 2, fructose: 2}
  comment: A poorly absorbed polyol made from beet sugar, and so a FODMAP. It releases sorbitol and some mannitol in the gut, and can make fructose malabsorption worse.

- eNumber: E954
  name: Saccharins
  also: [saccharin, saccharine, sodium saccharin, saccharin sodium, calcium saccharin, potassium saccharin]
  purpose: Sweetener
  foundIn: Sweetener tablets, squash, tonic water and pickles.
  comment: The oldest synthetic sweetener, used in tiny amounts and not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E955
  name: Sucralose
  also: []
  purpose: Sweetener
  foundIn: Diet drinks, protein products, sauces and table-top sweeteners.
  comment: An intense sweetener made from sugar, which releases no fructose and is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E956
  name: Alitame
  also: []
  purpose: Sweetener
  foundIn: Occasionally in diet drinks and desserts.
  comment: A rarely used intense sweetener built from amino acids. This additive affects none of the app's profiles.

- eNumber: E957
  name: Thaumatin
  also: []
  purpose: Sweetener
  foundIn: Chewing gum, sweets and drinks.
  comment: A very sweet protein from the West African katemfe fruit. This additive affects none of the app's profiles.

- eNumber: E958
  name: Glycyrrhizin
  also: [ammoniated glycyrrhizin, monoammonium glycyrrhizinate, glycyrrhizic acid]
  purpose: Sweetener
  foundIn: Sweets, herbal drinks and chewing gum.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The sweet compound of liquorice root, which can raise blood pressure in large amounts. Some histamine and mastocytosis advice lists name liquorice, on weak evidence.

- eNumber: E959
  name: Neohesperidine DC
  also: [neohesperidine dihydrochalcone, neohesperidin dihydrochalcone, neohesperidin DC, NHDC]
  purpose: Sweetener
  foundIn: Chewing gum, soft drinks and sweets.
  comment: An intense sweetener made from a compound in bitter oranges and used in traces. This additive affects none of the app's profiles.

- eNumber: E960
  name: Steviol glycosides
  also: [steviol glycoside, stevia extract, stevia leaf extract, rebaudioside A, reb A, rebiana]
  purpose: Sweetener
  foundIn: Soft drinks, yoghurts and table-top sweeteners.
  comment: The sweet compounds of the stevia leaf. Table-top blends often add a polyol or inulin, so read the rest of the label. This additive affects none of the app's profiles.

- eNumber: E960a
  name: Steviol glycosides from stevia
  also: []
  purpose: Sweetener
  foundIn: Soft drinks, ketchup, yoghurts and table-top sweeteners.
  comment: Stevia sweetener extracted straight from the leaf, which is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E960b
  name: Steviol glycosides from fermentation
  also: []
  purpose: Sweetener
  foundIn: Soft drinks and table-top sweeteners.
  canComeFrom: [corn, yeast]
  comment: Stevia's sweet compounds, made by a yeast fed on corn or cane sugar. They are purified afterwards, so little of either remains.

- eNumber: E960c
  name: Enzymatically produced steviol glycosides
  also: [rebaudioside M, reb M, rebaudioside D]
  purpose: Sweetener
  foundIn: Soft drinks and table-top sweeteners.
  comment: Stevia leaf extract changed by enzymes to taste more like sugar. This additive affects none of the app's profiles.

- eNumber: E960d
  name: Glucosylated steviol glycosides
  also: [glucosyl steviol glycosides, enzyme-modified stevia]
  purpose: Sweetener
  foundIn: Soft drinks, desserts and sweets.
  canComeFrom: [corn]
  comment: Stevia extract with glucose attached to soften its aftertaste. The glucose comes from starch, often corn or tapioca.

- eNumber: E961
  name: Neotame
  also: []
  purpose: Sweetener
  foundIn: Soft drinks, chewing gum and baked goods.
  comment: A far sweeter relative of aspartame, used in minute amounts. This additive affects none of the app's profiles.

- eNumber: E962
  name: Salt of aspartame-acesulfame
  also: [salt of aspartame-acesulphame, aspartame-acesulfame salt, aspartame-acesulphame salt]
  purpose: Sweetener
  foundIn: Chewing gum, drink powders and desserts.
  comment: Two intense sweeteners joined into one. It releases phenylalanine, so people with phenylketonuria (PKU) need to avoid it. This additive affects none of the app's profiles.

- eNumber: E963
  name: Tagatose
  also: [D-tagatose]
  purpose: Sweetener
  foundIn: Reduced-sugar chocolate, drinks and table-top sweeteners.
  ratings: {fodmap: 2, fructose: 2}
  comment: A relative of fructose that is only partly absorbed, so it can ferment like a FODMAP. It is often made from milk sugar, but is too refined to count as dairy.

- eNumber: E964
  name: Polyglycitol syrup
  also: [polyglycitol, hydrogenated starch hydrolysate, hydrogenated starch hydrolysates]
  purpose: Sweetener
  foundIn: Sugar-free sweets, bars and baked goods.
  canComeFrom: [corn]
  ratings: {fodmap: 3, sorbitol: 3, fructose: 2}
  comment: A syrup of sorbitol, maltitol and longer polyols, all of them FODMAPs. It can make fructose malabsorption worse. It is usually made from corn starch, and any from wheat is too refined to count.

- eNumber: E965
  name: Maltitol
  also: [maltitols, maltitol syrup, hydrogenated glucose syrup, hydrogenated maltose]
  purpose: Sweetener
  foundIn: Sugar-free chocolate, sweets, biscuits and protein bars.
  canComeFrom: [corn]
  ratings: {fodmap: 3, sorbitol: 3, fructose: 2}
  comment: A polyol used in large amounts, and a FODMAP that often causes wind and diarrhoea. Digestion splits it into glucose and sorbitol, which can make fructose malabsorption worse. It is usually made from corn starch, and any from wheat is too refined to count.

- eNumber: E966
  name: Lactitol
  also: []
  purpose: Sweetener
  foundIn: Sugar-free chocolate, biscuits and ice cream.
  ratings: {fodmap: 3, sorbitol: 2, fructose: 2, lactose: 1}
  comment: A barely absorbed polyol and a FODMAP, which often troubles people who react to sorbitol or fructose. It is made from lactose and ferments in much the same way. It is too refined to count as dairy, but ask the maker if your milk allergy is severe.

- eNumber: E967
  name: Xylitol
  also: [birch sugar]
  purpose: Sweetener
  foundIn: Chewing gum, mints and sugar substitutes.
  canComeFrom: [corn]
  ratings: {fodmap: 3, sorbitol: 2, fructose: 2}
  comment: A slowly absorbed polyol, and so a FODMAP. People who react to sorbitol or fructose often react to it too. It is made from corn cobs or wood.

- eNumber: E968
  name: Erythritol
  also: []
  purpose: Sweetener
  foundIn: Stevia blends, low-sugar ice cream, drinks and bars.
  canComeFrom: [corn]
  ratings: {fodmap: 1, fructose: 1, sorbitol: 1}
  comment: A polyol that is mostly absorbed, so it is gentler than sorbitol and the other FODMAP polyols. Large amounts can still upset the gut, above all alongside fructose. It is fermented from glucose, usually from corn.

- eNumber: E969
  name: Advantame
  also: []
  purpose: Sweetener
  foundIn: Soft drinks, chewing gum and desserts.
  comment: An extremely sweet relative of aspartame, used in the merest traces. This additive affects none of the app's profiles.

- eNumber: E999
  name: Quillaia extract
  also: [quillaia, quillaja extract, quillaja, soapbark extract]
  purpose: Foaming agent
  foundIn: Ginger beer, root beer, cider and slush drinks.
  comment: An extract of soapbark that gives drinks a lasting froth. This additive affects none of the app's profiles.
