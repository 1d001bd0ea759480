- eNumber: E1001
  name: Choline salts
  also: [choline chloride, choline bitartrate, choline citrate]
  purpose: Emulsifier
  foundIn: Infant formula, meal replacements and supplements.
  comment: Synthetic salts of the nutrient choline. This additive affects none of the app's profiles.

- eNumber: E1100
  name: Alpha-amylase
  also: [amylase, amylases, fungal amylase]
  purpose: Enzyme
  foundIn: Bread, flour, syrups and beer.
  canComeFrom: [wheat, gluten, meat, pork]
  comment: An enzyme that splits starch, usually made by moulds or bacteria and often carried on wheat flour. It can also come from barley malt, which holds gluten, or rarely from pork.

- eNumber: E1101
  name: Proteases
  also: [protease, papain, bromelain, ficin]
  purpose: Enzyme
  foundIn: Meat tenderisers, crackers, bread and beer.
  canComeFrom: [meat, pork, beef]
  ratings: {histamine: 1, mastocytosis: 1}
  comment: Enzymes that split protein, taken from microbes, papaya or pineapple, and sometimes from pork or beef. Histamine and mastocytosis advice lists name both fruits, on weak evidence.

- eNumber: E1102
  name: Glucose oxidase
  also: []
  purpose: Enzyme
  foundIn: Bread, dried egg and drinks.
  comment: An enzyme from a mould that strengthens dough and removes oxygen. This additive affects none of the app's profiles.

- eNumber: E1103
  name: Invertase
  also: []
  purpose: Enzyme
  foundIn: Soft-centred chocolates, fondant and marzipan.
  ratings: {yeast: 2, fructose: 1}
  comment: An enzyme extracted from yeast, traces of which can remain. It softens fondant by splitting sugar into equal parts of glucose and free fructose.

- eNumber: E1104
  name: Lipases
  also: [lipase]
  purpose: Enzyme
  foundIn: Italian-style cheeses, feta and bread.
  canComeFrom: [meat, pork, beef]
  comment: Enzymes that split fat to build flavour. They come from microbes or from animal glands, including beef, pork, lamb and goat.

- eNumber: E1105
  name: Lysozyme
  also: [lysozyme hydrochloride, egg lysozyme, egg white lysozyme]
  purpose: Preservative
  foundIn: Grana Padano, other hard cheeses and some wine.
  ratings: {egg: 3}
  comment: A protein taken from egg white. It can cause reactions in people with egg allergy.

- eNumber: E1200
  name: Polydextrose
  also: []
  purpose: Bulking agent
  foundIn: Reduced-sugar bars, cakes, ice cream and high-fibre foods.
  canComeFrom: [corn]
  ratings: {fodmap: 2, sorbitol: 1}
  comment: A synthetic fibre made from glucose, usually from corn, with a little sorbitol left in it. Gut bacteria partly ferment it, so larger amounts can act like a FODMAP.

- eNumber: E1201
  name: Polyvinylpyrrolidone
  also: [povidone, PVP]
  purpose: Binder
  foundIn: Supplements and sweetener tablets.
  comment: A synthetic polymer that holds tablets together. This additive affects none of the app's profiles.

- eNumber: E1202
  name: Polyvinylpolypyrrolidone
  also: [crospovidone, PVPP]
  purpose: Clarifying agent
  foundIn: Tablets, and in making beer and wine.
  comment: An insoluble polymer that clears drinks and helps tablets to break up. This additive affects none of the app's profiles.

- eNumber: E1203
  name: Polyvinyl alcohol
  also: [PVA]
  purpose: Glazing agent
  foundIn: Coatings of supplements.
  comment: A synthetic film for tablets, with no drinking alcohol in it. This additive affects none of the app's profiles.

- eNumber: E1204
  name: Pullulan
  also: []
  purpose: Glazing agent
  foundIn: Breath strips and vegetarian capsules.
  canComeFrom: [corn]
  comment: A clear film made by a fungus fed on starch syrup, usually from corn or tapioca.

- eNumber: E1205
  name: Basic methacrylate copolymer
  also: []
  purpose: Glazing agent
  foundIn: Coatings of supplements.
  comment: A synthetic coating that hides a tablet's taste. This additive affects none of the app's profiles.

- eNumber: E1206
  name: Neutral methacrylate copolymer
  also: []
  purpose: Glazing agent
  foundIn: Slow-release supplements.
  comment: A synthetic coating that lets a tablet release its contents slowly. This additive affects none of the app's profiles.

- eNumber: E1207
  name: Anionic methacrylate copolymer
  also: []
  purpose: Glazing agent
  foundIn: Coatings of supplements.
  comment: A synthetic coating that carries a tablet through the stomach whole. This additive affects none of the app's profiles.

- eNumber: E1208
  name: Polyvinylpyrrolidone-vinyl acetate copolymer
  also: [copovidone]
  purpose: Glazing agent
  foundIn: Coatings of supplements.
  comment: A synthetic polymer that makes tablet coatings flexible. This additive affects none of the app's profiles.

- eNumber: E1209
  name: Polyvinyl alcohol-polyethylene glycol graft copolymer
  also: [PVA-PEG graft copolymer]
  purpose: Glazing agent
  foundIn: Coatings of supplements.
  comment: A synthetic tablet coating that dissolves quickly. This additive affects none of the app's profiles.

- eNumber: E1210
  name: Carbomer
  also: []
  purpose: Thickener
  foundIn: Liquid and tablet supplements.
  comment: A synthetic polymer that swells into a clear gel. This additive affects none of the app's profiles.

- eNumber: E1400
  name: Dextrin
  also: [dextrins, roasted starch, dextrin roasted starch]
  purpose: Thickener
  foundIn: Batters, coated chips, sweets and glazes.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: Starch roasted until it dissolves and crisps easily. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1401
  name: Acid-treated starch
  also: [acid-modified starch, thin-boiling starch]
  purpose: Thickener
  foundIn: Jelly sweets, gums and liquorice.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: Starch thinned with acid so that it sets into a chewy gel. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1402
  name: Alkaline-treated starch
  also: [alkaline modified starch]
  purpose: Thickener
  foundIn: Sauces, batters and sweets.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: Starch treated with an alkali to change how it thickens. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1403
  name: Bleached starch
  also: []
  purpose: Thickener
  foundIn: Batters, sauces and sweets.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: Starch that has been whitened. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1404
  name: Oxidised starch
  also: [oxidized starch]
  purpose: Thickener
  foundIn: Batters, coatings and gum sweets.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that makes clear gels and clinging batters. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1405
  name: Enzyme-treated starch
  also: [enzyme-treated starches]
  purpose: Thickener
  foundIn: Low-fat spreads, desserts and sauces.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: Starch partly broken down by enzymes for a creamy feel. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1410
  name: Monostarch phosphate
  also: []
  purpose: Thickener
  foundIn: Sauces, desserts and pie fillings.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that makes a clear, smooth paste. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1412
  name: Distarch phosphate
  also: []
  purpose: Thickener
  foundIn: Tinned soups, sauces and fillings.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that stands up to heat and stirring. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1413
  name: Phosphated distarch phosphate
  also: []
  purpose: Thickener
  foundIn: Frozen meals, sauces and high-fibre bread.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that copes with freezing and partly resists digestion. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1414
  name: Acetylated distarch phosphate
  also: []
  purpose: Thickener
  foundIn: Ready meals, dressings and fruit fillings.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that stays smooth when chilled. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1420
  name: Acetylated starch
  also: [starch acetate]
  purpose: Thickener
  foundIn: Noodles, frozen foods and sauces.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that keeps noodles springy and gels from weeping. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1422
  name: Acetylated distarch adipate
  also: [modified starch, modified starches, modified food starch, food starch-modified]
  purpose: Thickener
  foundIn: Sauces, mayonnaise, yoghurts, soups and ready meals.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: The most usual modified starch, which stays thick in sour or chilled foods. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1440
  name: Hydroxypropyl starch
  also: [hydroxy propyl starch]
  purpose: Thickener
  foundIn: Frozen foods, desserts and noodles.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that survives freezing and thawing. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1442
  name: Hydroxypropyl distarch phosphate
  also: [hydroxy propyl distarch phosphate]
  purpose: Thickener
  foundIn: Yoghurts, custards, sauces and frozen meals.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that gives a creamy, stable thickness. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1450
  name: Starch sodium octenyl succinate
  also: [starch sodium octenylsuccinate, sodium octenyl succinate starch, OSA starch]
  purpose: Emulsifier
  foundIn: Soft drinks, dressings, egg-free mayonnaise and flavourings.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that holds oil in water. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1451
  name: Acetylated oxidised starch
  also: [acetylated oxidized starch]
  purpose: Thickener
  foundIn: Soft gum sweets.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that sets into a clear, soft gel. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1452
  name: Starch aluminium octenyl succinate
  also: [starch aluminum octenyl succinate, aluminium starch octenylsuccinate, aluminum starch octenylsuccinate]
  purpose: Anti-caking agent
  foundIn: Vitamin preparations in supplements.
  canComeFrom: [corn, wheat, gluten, nightshades]
  comment: A modified starch that repels water. It is usually corn, tapioca or potato (a nightshade), and sometimes wheat, which can leave some gluten. Labels normally name wheat when it is the source.

- eNumber: E1503
  name: Castor oil
  also: []
  purpose: Release agent
  foundIn: Boiled sweets and tablets.
  comment: A refined seed oil used in traces so that sweets leave their moulds. This additive affects none of the app's profiles.

- eNumber: E1505
  name: Triethyl citrate
  also: []
  purpose: Carrier
  foundIn: Dried and liquid egg white, and flavourings.
  canComeFrom: [corn]
  comment: A whipping aid and solvent made from citric acid. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E1510
  name: Ethanol
  also: [ethyl alcohol]
  purpose: Carrier
  foundIn: Flavour extracts, packaged cakes and chilled pastry.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2}
  comment: Plain alcohol, often distilled from corn; any from wheat carries no gluten over. Alcohol slows the breakdown of histamine and is a common trigger in mastocytosis, though little is used as an additive.

- eNumber: E1517
  name: Glyceryl diacetate
  also: [diacetin, glycerol diacetate]
  purpose: Carrier
  foundIn: Flavourings.
  canComeFrom: [meat, pork, beef]
  comment: A solvent for flavours, made from glycerol. That usually comes from vegetable oil, but can come from pork or beef fat.

- eNumber: E1518
  name: Glyceryl triacetate
  also: [triacetin, glycerol triacetate]
  purpose: Carrier
  foundIn: Chewing gum, flavourings and baked goods.
  canComeFrom: [meat, pork, beef]
  comment: A softener and solvent made from glycerol. That usually comes from vegetable oil, but can come from pork or beef fat.

- eNumber: E1519
  name: Benzyl alcohol
  also: []
  purpose: Carrier
  foundIn: Flavourings for liqueurs, sweets and cakes.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A solvent for flavours that the body turns into benzoic acid. Histamine, mastocytosis and salicylate advice lists name benzoates, on weak evidence.

- eNumber: E1520
  name: Propylene glycol
  also: ["propane-1,2-diol", "propan-1,2-diol", "1,2-propanediol", monopropylene glycol]
  purpose: Humectant
  foundIn: Flavourings, food colours, cakes and icing.
  comment: A synthetic liquid that carries flavours and keeps food moist. This additive affects none of the app's profiles.

- eNumber: E1521
  name: Polyethylene glycol
  also: [macrogol]
  purpose: Glazing agent
  foundIn: Coatings of supplements, and sweetener tablets.
  comment: A synthetic polymer also used in medicines, to which a few people have a separate, rare allergy. This additive affects none of the app's profiles.
