- eNumber: E100
  name: Curcumin
  also: [turmeric extract, turmeric oleoresin, oleoresin turmeric, turmeric colour, turmeric color, extractives of turmeric]
  purpose: Colour
  foundIn: Mustard, curry sauces, margarine, ice cream and sweets.
  ratings: {salicylate: 1}
  comment: The yellow pigment of turmeric. The spice is rich in salicylate, and how much stays in the extract is unknown, though very little is used.

- eNumber: E101
  name: Riboflavins
  also: [riboflavin, vitamin B2, riboflavin-5'-phosphate, riboflavin 5'-phosphate sodium]
  purpose: Colour
  foundIn: Breakfast cereals, sauces, energy drinks and sweets.
  comment: Vitamin B2, made by fermentation and purified for use as a yellow colour. This additive affects none of the app's profiles.

- eNumber: E102
  name: Tartrazine
  also: [Yellow 5, Yellow No. 5, Yellow 5 Lake, FD&C Yellow 5, FD&C Yellow No. 5, FD&C Yellow No. 5 Lake, FD&C Yellow No. 5 Aluminum Lake]
  purpose: Colour
  foundIn: Soft drinks, sweets, mushy peas, pickles and instant desserts.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A lemon-yellow azo dye, and the colour most often blamed for hives. Histamine and mastocytosis advice lists name it as a trigger, and salicylate lists do so because of old reports in people sensitive to aspirin. The evidence is weak.

- eNumber: E104
  name: Quinoline yellow
  also: [D&C Yellow No. 10, Yellow 10, quinoline yellow WS]
  purpose: Colour
  foundIn: Sweets, ice lollies, soft drinks and cake decorations.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic greenish-yellow dye. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E110
  name: Sunset yellow FCF
  also: [sunset yellow, orange yellow S, Yellow 6, Yellow No. 6, Yellow 6 Lake, FD&C Yellow 6, FD&C Yellow No. 6, FD&C Yellow No. 6 Lake, FD&C Yellow No. 6 Aluminum Lake]
  purpose: Colour
  foundIn: Orange drinks, cheese snacks, sweets and jellies.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: An orange azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E120
  name: Cochineal
  also: [carmine, carmines, carminic acid, cochineal extract, carmine colour, carmine color, natural red 4, crimson lake]
  purpose: Colour
  foundIn: Yoghurts, sweets, icing, sausages and pink drinks.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: A red colour from dried scale insects, whose leftover protein causes a rare true allergy. Some histamine and mastocytosis advice lists name it too, on weak evidence.

- eNumber: E121
  name: Citrus red 2
  also: [Citrus Red No. 2]
  purpose: Colour
  foundIn: The peel of some American oranges.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: An azo dye put on orange peel, not in the flesh. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E122
  name: Azorubine
  also: [carmoisine, azorubin]
  purpose: Colour
  foundIn: Sweets, jellies, marzipan and red drinks.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A bluish-red azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E123
  name: Amaranth dye
  also: [amaranth colour, amaranth color, Red 2, FD&C Red No. 2]
  purpose: Colour
  foundIn: Aperitifs, fish roe and some jelly crystals.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A dark red azo dye that shares only its name with amaranth grain. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E124
  name: Ponceau 4R
  also: [cochineal red A, ponceau, brilliant scarlet, brilliant scarlet 4R]
  purpose: Colour
  foundIn: Sweets, dessert mixes, tandoori pastes and soft drinks.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A scarlet azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E127
  name: Erythrosine
  also: [erythrosin, Red 3, Red No. 3, Red 3 Lake, FD&C Red 3, FD&C Red No. 3, FD&C Red No. 3 Lake, FD&C Red No. 3 Aluminum Lake]
  purpose: Colour
  foundIn: Glacé and cocktail cherries, sweets and sprinkles.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic pink dye that holds iodine. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E128
  name: Red 2G
  also: []
  purpose: Colour
  foundIn: Seldom seen now; once common in sausages and burgers.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A red azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E129
  name: Allura red AC
  also: [allura red, Red 40, Red No. 40, Red 40 Lake, FD&C Red 40, FD&C Red No. 40, FD&C Red No. 40 Lake, FD&C Red No. 40 Aluminum Lake]
  purpose: Colour
  foundIn: Soft drinks, sweets, breakfast cereals and sauces.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: An orange-red azo dye, the usual red in American foods. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E131
  name: Patent blue V
  also: [patent blue]
  purpose: Colour
  foundIn: Sweets, icing and liqueurs.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic deep blue dye, to which a true allergy is rare but known. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E132
  name: Indigotine
  also: [indigo carmine, Blue 2, Blue No. 2, Blue 2 Lake, FD&C Blue 2, FD&C Blue No. 2, FD&C Blue No. 2 Lake, FD&C Blue No. 2 Aluminum Lake]
  purpose: Colour
  foundIn: Sweets, ice cream, biscuits and tablet coatings.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic blue dye related to indigo. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E133
  name: Brilliant blue FCF
  also: [brilliant blue, Blue 1, Blue No. 1, Blue 1 Lake, FD&C Blue 1, FD&C Blue No. 1, FD&C Blue No. 1 Lake, FD&C Blue No. 1 Aluminum Lake]
  purpose: Colour
  foundIn: Sports drinks, sweets, icing and tinned processed peas.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic bright blue dye. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E140
  name: Chlorophylls and chlorophyllins
  also: [chlorophyll, chlorophylls, chlorophyllin, chlorophyllins]
  purpose: Colour
  foundIn: Sweets, chewing gum, ice cream and sauces.
  comment: The green pigment of leaves, extracted from grass, alfalfa or nettles. This additive affects none of the app's profiles.

- eNumber: E141
  name: Copper complexes of chlorophylls and chlorophyllins
  also: [copper chlorophyll, copper chlorophyllin, sodium copper chlorophyllin, copper complexes of chlorophylls, copper complexes of chlorophyllins, chlorophyll-copper complex, chlorophyllin copper complex]
  purpose: Colour
  foundIn: Mint sweets, ice cream, pickles and green drinks.
  comment: Leaf green with copper bound into it, so that it does not fade. This additive affects none of the app's profiles.

- eNumber: E142
  name: Green S
  also: [food green S, acid brilliant green BS]
  purpose: Colour
  foundIn: Mint sauce, tinned peas and sweets.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic blue-green dye. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E143
  name: Fast green FCF
  also: [fast green, Green 3, Green No. 3, Green 3 Lake, FD&C Green 3, FD&C Green No. 3, FD&C Green No. 3 Lake, FD&C Green No. 3 Aluminum Lake]
  purpose: Colour
  foundIn: Sweets, mint jelly, drinks and dessert mixes.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic sea-green dye, met mostly on American labels. It is not an azo dye, but some histamine, mastocytosis and salicylate advice lists name it with them. The evidence is weak.

- eNumber: E150a
  name: Plain caramel
  also: [caramel I, caustic caramel, plain caramel colour, plain caramel color, class I caramel colour, class I caramel color]
  purpose: Colour
  foundIn: Spirits, biscuits, ice cream, sauces and cereals.
  canComeFrom: [corn]
  comment: A brown colour made by heating sugar or glucose syrup, which often comes from corn. Syrup from wheat is so refined that it is not counted as wheat or gluten.

- eNumber: E150b
  name: Caustic sulfite caramel
  also: [caustic sulphite caramel, caramel II, class II caramel colour, class II caramel color]
  purpose: Colour
  foundIn: Brandy, liqueurs, vinegar and tea drinks.
  canComeFrom: [corn]
  ratings: {sulfites: 2}
  comment: Sugar syrup, often from corn, browned with sulfites. A little sulfite can remain, which matters most to sensitive people with asthma. Syrup from wheat is too refined to count as wheat or gluten.

- eNumber: E150c
  name: Ammonia caramel
  also: [caramel III, class III caramel colour, class III caramel color]
  purpose: Colour
  foundIn: Beer, gravy, soy sauce, stock cubes and brown sauce.
  canComeFrom: [corn]
  comment: Sugar syrup, often from corn, browned with ammonium compounds. Syrup from wheat is too refined to count as wheat or gluten.

- eNumber: E150d
  name: Sulfite ammonia caramel
  also: [sulphite ammonia caramel, caramel colour, caramel color, caramel colouring, caramel coloring, caramel IV, ammonia sulfite caramel, ammonia sulphite caramel, class IV caramel colour, class IV caramel color]
  purpose: Colour
  foundIn: Cola, other dark soft drinks, balsamic vinegar and sauces.
  canComeFrom: [corn]
  ratings: {sulfites: 2}
  comment: "The most usual caramel colour: sugar syrup, often from corn, browned with sulfite and ammonium compounds. A little sulfite can remain, which matters most to sensitive people with asthma. Syrup from wheat is too refined to count as wheat or gluten."

- eNumber: E151
  name: Brilliant black BN
  also: [brilliant black, brilliant black PN, black PN]
  purpose: Colour
  foundIn: Liquorice sweets, fish roe and dark sauces.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A black azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E153
  name: Vegetable carbon
  also: [carbon black, vegetable black, vegetable charcoal, activated charcoal]
  purpose: Colour
  foundIn: Liquorice, black icing, ash-coated cheese and crackers.
  comment: Finely ground charcoal from wood or other plant matter. This additive affects none of the app's profiles.

- eNumber: E154
  name: Brown FK
  also: [kipper brown]
  purpose: Colour
  foundIn: Seldom seen now; once common in kippers.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A brown mixture of azo dyes. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E155
  name: Brown HT
  also: [chocolate brown HT]
  purpose: Colour
  foundIn: Chocolate-flavoured cakes, biscuits and milk drinks.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A cocoa-brown azo dye. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E160a
  name: Carotenes
  also: [carotene, carotene colour, carotene color]
  purpose: Colour
  foundIn: Margarine, soft drinks, cakes, custard and cheese.
  canComeFrom: [fish, meat, pork, beef]
  comment: Orange pigments that are made synthetically or taken from plants, algae or a fungus. Some preparations, mainly for drinks, are carried in gelatine from fish, pork or beef, which only the maker may be able to confirm.

- eNumber: E160a(i)
  name: Beta-carotene
  also: [betacarotene, beta-carotene colour, beta-carotene color, provitamin A]
  purpose: Colour
  foundIn: Margarine, orange drinks, desserts and supplements.
  canComeFrom: [fish, meat, pork, beef]
  comment: A manufactured copy of the orange pigment in carrots. It is sometimes carried in gelatine from fish, pork or beef, which the label may not mention.

- eNumber: E160a(ii)
  name: Plant carotenes
  also: [mixed carotenes, natural carotenes, vegetable carotenes]
  purpose: Colour
  foundIn: Spreads, ice cream, yoghurts and soft drinks.
  comment: Orange pigments extracted from carrots, palm fruit or other plants. This additive affects none of the app's profiles.

- eNumber: E160b
  name: Annatto
  also: [annatto extract, annatto extracts, annatto colour, annatto color, annatto seed extract]
  purpose: Colour
  foundIn: Red Leicester, margarine, smoked fish, custard and snacks.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: An orange colour from the seeds of the achiote shrub. Annatto has been linked to hives in a few people, and some histamine, mastocytosis and salicylate advice lists name it. The evidence is weak.

- eNumber: E160b(i)
  name: Annatto bixin
  also: [bixin]
  purpose: Colour
  foundIn: Margarine, processed cheese, snacks and cakes.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: The part of annatto seed colour that dissolves in fat. Annatto has been linked to hives in a few people, and some histamine, mastocytosis and salicylate advice lists name it. The evidence is weak.

- eNumber: E160b(ii)
  name: Annatto norbixin
  also: [norbixin]
  purpose: Colour
  foundIn: Orange cheeses, ice cream, smoked fish and cereals.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: The form of annatto seed colour that dissolves in water. Annatto has been linked to hives in a few people, and some histamine, mastocytosis and salicylate advice lists name it. The evidence is weak.

- eNumber: E160c
  name: Paprika extract
  also: [paprika oleoresin, paprika oleoresins, oleoresin paprika, oleoresin of paprika, extractives of paprika, paprika colour, paprika color, capsanthin, capsorubin]
  purpose: Colour
  foundIn: Crisps, sausages, sauces, breadcrumbs and sweets.
  ratings: {nightshades: 3, salicylate: 1}
  comment: A red oil extracted from peppers, which are nightshades. Paprika is also rich in salicylate, and how much stays in the extract is unknown, though very little is used.

- eNumber: E160d
  name: Lycopene
  also: [tomato lycopene, tomato lycopene extract]
  purpose: Colour
  foundIn: Soups, sauces, seafood sticks, sweets and meat substitutes.
  ratings: {nightshades: 3}
  comment: A red pigment usually extracted from tomatoes, which are nightshades. Synthetic and fermented forms exist, but labels seldom tell them apart.

- eNumber: E160e
  name: Beta-apo-8'-carotenal (C30)
  also: [apocarotenal, apo-carotenal, beta-apo-8'-carotenal]
  purpose: Colour
  foundIn: Processed cheese, orange drinks, dressings and sweets.
  canComeFrom: [fish, meat, pork, beef]
  comment: A synthetic orange-red relative of carotene. It is sometimes carried in gelatine from fish, pork or beef, which the label may not mention.

- eNumber: E160f
  name: Ethyl ester of beta-apo-8'-carotenic acid (C30)
  also: [beta-apo-8'-carotenoic acid ethyl ester, apocarotenoic ester]
  purpose: Colour
  foundIn: Occasionally in processed cheese and spreads.
  comment: A synthetic yellow-orange pigment of the carotene family. This additive affects none of the app's profiles.

- eNumber: E161b
  name: Lutein
  also: [marigold extract, tagetes extract, lutein esters]
  purpose: Colour
  foundIn: Sauces, desserts, sweets and supplements.
  comment: A yellow pigment, usually extracted from marigold petals. This additive affects none of the app's profiles.

- eNumber: E161g
  name: Canthaxanthin
  also: []
  purpose: Colour
  foundIn: Tablet coatings, and feed for farmed salmon and hens.
  comment: A synthetic copy of an orange pigment first found in chanterelles. This additive affects none of the app's profiles.

- eNumber: E161h
  name: Zeaxanthin
  also: []
  purpose: Colour
  foundIn: Supplements and some drinks.
  canComeFrom: [nightshades]
  comment: A yellow pigment that is synthetic or taken from marigolds. Some comes from peppers or goji berries, which are nightshades.

- eNumber: E161j
  name: Astaxanthin
  also: []
  purpose: Colour
  foundIn: Supplements, and feed for farmed salmon and trout.
  canComeFrom: [crustaceans, yeast]
  comment: A pink pigment that is usually synthetic or grown in algae. It can also come from a yeast, or from krill and other crustaceans.

- eNumber: E162
  name: Beetroot red
  also: [betanin, beet red, beetroot colour, beetroot color, beet juice colour, beet juice color]
  purpose: Colour
  foundIn: Ice cream, yoghurts, sweets and meat substitutes.
  ratings: {oxalate: 1}
  comment: The purple-red pigment of beetroot. The root is rich in oxalate and some may carry over, though very little colour is used.

- eNumber: E163
  name: Anthocyanins
  also: [anthocyanin, grape skin extract, grape colour extract, grape color extract, enocianina, black carrot extract, red cabbage extract]
  purpose: Colour
  foundIn: Soft drinks, sweets, jams and yoghurts.
  ratings: {salicylate: 1, sulfites: 2}
  comment: Red and purple pigments from grape skins, berries, black carrot or red cabbage, which may bring a little salicylate. Grape skin colour is often extracted with sulfites, and the residue matters most to sensitive people with asthma.

- eNumber: E170
  name: Calcium carbonate
  also: [calcium carbonates, calcium hydrogen carbonate, ground limestone]
  purpose: Colour
  foundIn: Flour, bread, plant milks, cereals and sweets.
  comment: Purified chalk or limestone, used as a white colour and a source of calcium. This additive affects none of the app's profiles.

- eNumber: E171
  name: Titanium dioxide
  also: []
  purpose: Colour
  foundIn: Sweets, chewing gum, icing and tablet coatings.
  comment: A bright white mineral pigment. This additive affects none of the app's profiles.

- eNumber: E172
  name: Iron oxides and hydroxides
  also: [iron oxide, iron oxides, iron hydroxide, red iron oxide, yellow iron oxide, black iron oxide, iron oxide red, iron oxide yellow, iron oxide black]
  purpose: Colour
  foundIn: Cake decorations, sweets, fish paste and tablet coatings.
  comment: Red, yellow and black mineral pigments, close relatives of rust. This additive affects none of the app's profiles.

- eNumber: E173
  name: Aluminium
  also: [aluminum]
  purpose: Colour
  foundIn: Silver-coloured cake decorations.
  comment: A thin layer of the metal on the outside of sugar decorations. This additive affects none of the app's profiles.

- eNumber: E174
  name: Silver
  also: [edible silver, silver leaf]
  purpose: Colour
  foundIn: Sugar pearls, chocolates and South Asian sweets.
  comment: Real silver, beaten very thin for decoration. This additive affects none of the app's profiles.

- eNumber: E175
  name: Gold
  also: [edible gold, gold leaf]
  purpose: Colour
  foundIn: Chocolates, cake decorations and liqueurs.
  comment: Real gold, in leaf or flakes, which passes through the body unchanged. This additive affects none of the app's profiles.

- eNumber: E180
  name: Litholrubine BK
  also: [lithol rubine BK, pigment rubine]
  purpose: Colour
  foundIn: The red rind of some cheeses.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A red azo dye for cheese rind, which you can cut away. Advice lists for histamine intolerance, mastocytosis and salicylate sensitivity name azo dyes as triggers of hives or flushing. The evidence is weak, and many people notice nothing.

- eNumber: E181
  name: Tannic acid
  also: [food-grade tannin]
  purpose: Clarifying agent
  foundIn: Wine, beer, cider and flavourings.
  comment: An astringent extract of oak galls or tara pods that helps drinks to clear. This additive affects none of the app's profiles.
