- eNumber: E400
  name: Alginic acid
  also: []
  purpose: Thickener
  foundIn: Ice cream, desserts and indigestion remedies.
  comment: A gelling fibre extracted from brown seaweed. This additive affects none of the app's profiles.

- eNumber: E401
  name: Sodium alginate
  also: [alginate, algin]
  purpose: Thickener
  foundIn: Ice cream, sauces, stuffed olives and onion rings.
  comment: The most used thickener from brown seaweed. This additive affects none of the app's profiles.

- eNumber: E402
  name: Potassium alginate
  also: []
  purpose: Thickener
  foundIn: Desserts and low-sodium foods.
  comment: A brown seaweed thickener that adds no sodium. This additive affects none of the app's profiles.

- eNumber: E403
  name: Ammonium alginate
  also: []
  purpose: Thickener
  foundIn: Icings, sauces and desserts.
  comment: A little-used thickener from brown seaweed. This additive affects none of the app's profiles.

- eNumber: E404
  name: Calcium alginate
  also: []
  purpose: Gelling agent
  foundIn: Sausage skins, fruit pieces and popping pearls.
  comment: A firm gel made from brown seaweed and calcium. This additive affects none of the app's profiles.

- eNumber: E405
  name: Propane-1,2-diol alginate
  also: [propylene glycol alginate]
  purpose: Stabiliser
  foundIn: Salad dressings, beer and ice lollies.
  comment: A modified seaweed gum that holds dressings together and keeps the head on beer. This additive affects none of the app's profiles.

- eNumber: E406
  name: Agar
  also: [agar-agar, kanten]
  purpose: Gelling agent
  foundIn: Vegetarian jellies, sweets, icings and desserts.
  comment: A setting agent from red seaweed, often used in place of gelatine. This additive affects none of the app's profiles.

- eNumber: E407
  name: Carrageenan
  also: [carrageenans, carrageenan gum, carrageen, Irish moss extract]
  purpose: Thickener
  foundIn: Milk drinks, plant milks, desserts, ice cream and ham.
  comment: A gum from red seaweed. Some people report gut upset, but it is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E407a
  name: Processed eucheuma seaweed
  also: [semi-refined carrageenan]
  purpose: Thickener
  foundIn: Ham, cooked poultry and desserts.
  comment: A less refined carrageenan that keeps the seaweed's fibre. This additive affects none of the app's profiles.

- eNumber: E409
  name: Arabinogalactan
  also: [larch gum]
  purpose: Thickener
  foundIn: Fibre supplements, dressings and dessert mixes.
  ratings: {fodmap: 1}
  comment: A soluble fibre from larch wood. It is not a classic FODMAP, but gut bacteria ferment it and larger amounts can cause wind.

- eNumber: E410
  name: Locust bean gum
  also: [carob bean gum, carob gum, carob seed gum, carob seed flour]
  purpose: Thickener
  foundIn: Ice cream, cream cheese, plant milks and sauces.
  comment: A gum ground from carob seeds, which is not a FODMAP in the amounts used. This additive affects none of the app's profiles.

- eNumber: E412
  name: Guar gum
  also: [guar, guar flour, gum guar]
  purpose: Thickener
  foundIn: Ice cream, sauces, coconut milk and gluten-free bread.
  comment: A gum ground from guar beans. Large amounts can cause wind, but it is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E413
  name: Tragacanth
  also: [gum tragacanth, tragacanth gum]
  purpose: Thickener
  foundIn: Sugar paste, lozenges and dressings.
  comment: The dried sap of a Middle Eastern shrub. This additive affects none of the app's profiles.

- eNumber: E414
  name: Gum arabic
  also: [acacia gum, gum acacia, arabic gum, acacia fibre, acacia fiber]
  purpose: Stabiliser
  foundIn: Soft drinks, fruit gums, glazes and flavourings.
  comment: The dried sap of acacia trees, a fibre that ferments only slowly in the gut. This additive affects none of the app's profiles.

- eNumber: E415
  name: Xanthan gum
  also: [xanthan]
  purpose: Thickener
  foundIn: Dressings, sauces, ice cream and gluten-free baking.
  canComeFrom: [corn]
  comment: Made by bacteria fed on sugar, usually from corn. Wheat or soya may feed them too, but the purified gum is not counted as either. It is not a FODMAP, though large amounts can cause wind.

- eNumber: E416
  name: Karaya gum
  also: [gum karaya, sterculia gum]
  purpose: Thickener
  foundIn: Sauces, fillings and chewing gum.
  comment: The sap of sterculia trees, which acts as a laxative only in large amounts. This additive affects none of the app's profiles.

- eNumber: E417
  name: Tara gum
  also: []
  purpose: Thickener
  foundIn: Ice cream, desserts and cream cheese.
  comment: A gum ground from the seeds of a South American tree. This additive affects none of the app's profiles.

- eNumber: E418
  name: Gellan gum
  also: [gellan]
  purpose: Gelling agent
  foundIn: Plant milks, jellies and drinks with fruit pieces.
  canComeFrom: [corn]
  comment: A gum that keeps particles afloat in drinks. It is made by bacteria fed on sugar, usually from corn, and then purified.

- eNumber: E420
  name: Sorbitol
  also: [sorbitols, sorbitol syrup, sorbitol solution, D-sorbitol, glucitol]
  purpose: Sweetener
  foundIn: Sugar-free gum and sweets, cakes, marzipan and seafood sticks.
  canComeFrom: [corn]
  ratings: {fodmap: 3, sorbitol: 3, fructose: 3}
  comment: Sorbitol is a poorly absorbed polyol, a FODMAP that draws water into the gut and ferments there. It also makes fructose malabsorption worse. It is usually made from corn starch, and any from wheat is too refined to count.

- eNumber: E421
  name: Mannitol
  also: [D-mannitol]
  purpose: Sweetener
  foundIn: Sugar-free gum, mints and chewable tablets.
  canComeFrom: [corn]
  ratings: {fodmap: 3, mannitol: 3, sorbitol: 2, fructose: 2}
  comment: Mannitol is a poorly absorbed polyol, a FODMAP that can cause wind and diarrhoea. People who react to sorbitol or fructose often react to it too. It is made from sugar or starch, often from corn.

- eNumber: E422
  name: Glycerol
  also: [glycerine, glycerin]
  purpose: Humectant
  foundIn: Cakes, icing, wraps, cereal bars and slush drinks.
  canComeFrom: [meat, pork, beef]
  comment: A sweet syrup split from fat, usually vegetable oil but sometimes pork or beef fat. Unlike sorbitol it is well absorbed, so it is not counted as a FODMAP.

- eNumber: E423
  name: Octenyl succinic acid modified gum arabic
  also: [modified gum arabic, modified gum acacia, modified acacia gum]
  purpose: Emulsifier
  foundIn: Soft drinks, icings, sauces and flavourings.
  comment: Acacia gum treated so that it holds flavour oils in water. This additive affects none of the app's profiles.

- eNumber: E424
  name: Curdlan
  also: []
  purpose: Gelling agent
  foundIn: Noodles, tofu products and vegetarian seafood.
  canComeFrom: [corn]
  comment: A bacterial gum that sets when heated. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E425
  name: Konjac
  also: [konjac gum, konjac glucomannan, glucomannan, konjac flour]
  purpose: Thickener
  foundIn: Low-calorie noodles, meat substitutes and desserts.
  comment: A fibre from the konjac root that swells in water, so large amounts can bloat anyone. This additive affects none of the app's profiles.

- eNumber: E426
  name: Soybean hemicellulose
  also: [soya bean hemicellulose, soy hemicellulose, soluble soybean polysaccharide]
  purpose: Stabiliser
  foundIn: Yoghurt drinks, noodles, cooked rice and dressings.
  ratings: {soy: 3}
  comment: A fibre extracted from soya beans. It still holds soya protein, so it counts as soya.

- eNumber: E427
  name: Cassia gum
  also: []
  purpose: Thickener
  foundIn: Ice cream, soups, sauces and cooked meats.
  comment: A gum from the seeds of a senna plant, unrelated to cassia cinnamon. This additive affects none of the app's profiles.

- eNumber: E428
  name: Gelatine
  also: [gelatin, edible gelatine]
  purpose: Gelling agent
  foundIn: Jelly, gummy sweets, marshmallows, mousses and capsules.
  canComeFrom: [meat, pork, beef, fish]
  comment: Always an animal product, boiled from skin and bones. It is usually pork or beef and sometimes fish, so treat it as meat unless the label says otherwise.

- eNumber: E431
  name: Polyoxyethylene (40) stearate
  also: [polyoxyl 40 stearate]
  purpose: Emulsifier
  foundIn: Occasionally in wine and baked goods.
  canComeFrom: [meat, pork, beef]
  comment: A synthetic emulsifier built on stearic acid. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E432
  name: Polyoxyethylene sorbitan monolaurate
  also: [polysorbate 20, polyoxyethylene (20) sorbitan monolaurate]
  purpose: Emulsifier
  foundIn: Cakes, desserts, sauces and flavourings.
  canComeFrom: [meat, pork, beef]
  comment: A polysorbate that spreads flavour oils through water. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E433
  name: Polyoxyethylene sorbitan monooleate
  also: [polysorbate 80, polysorbate, polysorbates, polyoxyethylene (20) sorbitan monooleate]
  purpose: Emulsifier
  foundIn: Ice cream, pickles, sauces and supplements.
  canComeFrom: [meat, pork, beef]
  comment: The most used polysorbate, which keeps ice cream smooth. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E434
  name: Polyoxyethylene sorbitan monopalmitate
  also: [polysorbate 40]
  purpose: Emulsifier
  foundIn: Cakes, desserts and cream substitutes.
  canComeFrom: [meat, pork, beef]
  comment: A polysorbate built on palmitic acid. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E435
  name: Polyoxyethylene sorbitan monostearate
  also: [polysorbate 60, polyoxyethylene (20) sorbitan monostearate]
  purpose: Emulsifier
  foundIn: Cakes, frosting, whipped toppings and coffee whitener.
  canComeFrom: [meat, pork, beef]
  comment: A polysorbate that holds air in cakes and toppings. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E436
  name: Polyoxyethylene sorbitan tristearate
  also: [polysorbate 65, polyoxyethylene (20) sorbitan tristearate]
  purpose: Emulsifier
  foundIn: Ice cream, cakes and whipped toppings.
  canComeFrom: [meat, pork, beef]
  comment: A waxy polysorbate for frozen desserts. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E440
  name: Pectins
  also: [pectin, fruit pectin, citrus pectin, apple pectin, amidated pectin]
  purpose: Gelling agent
  foundIn: Jam, fruit sweets, yoghurts and juice drinks.
  comment: The setting fibre of citrus peel and apples, separated from the fruit's sugars. This additive affects none of the app's profiles.

- eNumber: E441
  name: Superglycerinated hydrogenated rapeseed oil
  also: [superglycerinated fully hydrogenated rapeseed oil]
  purpose: Emulsifier
  foundIn: Cake shortenings; as a number for gelatine, sweets and desserts.
  canComeFrom: [meat, pork, beef, fish]
  comment: This number belongs to a hardened rapeseed oil, but many labels and lists use it for gelatine. Treat it as pork, beef or fish unless the food is marked vegetarian.

- eNumber: E442
  name: Ammonium phosphatides
  also: [ammonium phosphatide, ammonium salts of phosphatidic acid, emulsifier YN]
  purpose: Emulsifier
  foundIn: Chocolate and chocolate coatings.
  canComeFrom: [meat, pork, beef]
  comment: An alternative to lecithin, nearly always made from rapeseed oil. Pork or beef fat is possible, and a vegetarian mark rules it out.

- eNumber: E443
  name: Brominated vegetable oil
  also: [BVO]
  purpose: Stabiliser
  foundIn: Seldom seen now; once common in American citrus drinks.
  comment: A refined oil, often soya, made heavier with bromine so that flavours stay mixed. This additive affects none of the app's profiles.

- eNumber: E444
  name: Sucrose acetate isobutyrate
  also: [SAIB]
  purpose: Stabiliser
  foundIn: Cloudy soft drinks and energy drinks.
  comment: A modified sugar that stops flavour oils from floating to the top. This additive affects none of the app's profiles.

- eNumber: E445
  name: Glycerol esters of wood rosins
  also: [glycerol esters of wood rosin, glycerol ester of wood rosin, glycerol ester of rosin, ester gum]
  purpose: Stabiliser
  foundIn: Citrus soft drinks and sports drinks.
  comment: A purified pine resin that keeps citrus oils mixed into drinks. This additive affects none of the app's profiles.

- eNumber: E450
  name: Diphosphates
  also: [diphosphate, disodium diphosphate, sodium acid pyrophosphate, SAPP, disodium dihydrogen diphosphate, disodium dihydrogen pyrophosphate, disodium pyrophosphate, trisodium diphosphate, tetrasodium diphosphate, tetrasodium pyrophosphate, sodium pyrophosphate, sodium diphosphate, tetrapotassium diphosphate, tetrapotassium pyrophosphate, potassium pyrophosphate, dicalcium diphosphate, calcium dihydrogen diphosphate, calcium acid pyrophosphate, magnesium dihydrogen diphosphate, pyrophosphates]
  purpose: Raising agent
  foundIn: Baking powder, cakes, sausages and frozen potato products.
  comment: Mineral salts that make cakes rise, hold water and keep potatoes from greying. This additive affects none of the app's profiles.

- eNumber: E451
  name: Triphosphates
  also: [triphosphate, sodium tripolyphosphate, pentasodium triphosphate, sodium triphosphate, pentapotassium triphosphate, potassium triphosphate, potassium tripolyphosphate, STPP]
  purpose: Stabiliser
  foundIn: Ham, cooked chicken, frozen prawns and fish.
  comment: Mineral salts that keep water in food as it cooks or thaws. This additive affects none of the app's profiles.

- eNumber: E452
  name: Polyphosphates
  also: [polyphosphate, sodium polyphosphate, sodium polyphosphates, sodium hexametaphosphate, sodium metaphosphate, potassium polyphosphate, potassium polymetaphosphate, sodium calcium polyphosphate, calcium polyphosphate, ammonium polyphosphate]
  purpose: Stabiliser
  foundIn: Processed cheese, ham, seafood and soft drinks.
  comment: Long-chain mineral salts that bind water and help cheese to melt evenly. This additive affects none of the app's profiles.

- eNumber: E456
  name: Potassium polyaspartate
  also: []
  purpose: Stabiliser
  foundIn: Wine.
  comment: A chain of the amino acid aspartic acid that stops crystals from forming in wine. This additive affects none of the app's profiles.

- eNumber: E459
  name: Beta-cyclodextrin
  also: [cyclodextrin, betadex]
  purpose: Carrier
  foundIn: Flavoured teas, drink powders, snacks and tablets.
  canComeFrom: [corn]
  comment: A ring of glucose units that protects flavours. It is refined from starch, usually corn.

- eNumber: E460
  name: Cellulose
  also: [microcrystalline cellulose, powdered cellulose, cellulose gel, cellulose powder, cellulose fibre, cellulose fiber]
  purpose: Bulking agent
  foundIn: Grated cheese, low-fat foods, sauces and tablets.
  comment: Purified fibre from wood pulp or cotton, which is hardly fermented in the gut. This additive affects none of the app's profiles.

- eNumber: E461
  name: Methyl cellulose
  also: [methylcellulose, modified cellulose]
  purpose: Thickener
  foundIn: Meat substitutes, potato products and gluten-free baking.
  comment: A modified plant fibre that turns firm when heated. This additive affects none of the app's profiles.

- eNumber: E462
  name: Ethyl cellulose
  also: [ethylcellulose]
  purpose: Glazing agent
  foundIn: Supplements and flavour capsules.
  comment: A modified plant fibre that forms a water-resistant film. This additive affects none of the app's profiles.

- eNumber: E463
  name: Hydroxypropyl cellulose
  also: [hydroxypropylcellulose]
  purpose: Thickener
  foundIn: Whipped toppings, glazes and tablets.
  comment: A modified plant fibre that steadies foams and binds tablets. This additive affects none of the app's profiles.

- eNumber: E463a
  name: Low-substituted hydroxypropyl cellulose
  also: [L-HPC]
  purpose: Binder
  foundIn: Supplement tablets.
  comment: A modified plant fibre that swells, so that a tablet falls apart once swallowed. This additive affects none of the app's profiles.

- eNumber: E464
  name: Hydroxypropyl methyl cellulose
  also: [hydroxypropyl methylcellulose, hydroxypropylmethylcellulose, HPMC, hypromellose]
  purpose: Thickener
  foundIn: Gluten-free bread, meat substitutes and vegetarian capsules.
  comment: A modified plant fibre that gives dough stretch and forms capsule shells. This additive affects none of the app's profiles.

- eNumber: E465
  name: Ethyl methyl cellulose
  also: [methyl ethyl cellulose, methylethylcellulose]
  purpose: Thickener
  foundIn: Whipped toppings and mousses.
  comment: A modified plant fibre that holds a foam. This additive affects none of the app's profiles.

- eNumber: E466
  name: Sodium carboxymethyl cellulose
  also: [cellulose gum, carboxymethyl cellulose, carboxymethylcellulose, carboxy methyl cellulose, sodium carboxymethylcellulose, sodium carboxy methyl cellulose, CMC]
  purpose: Thickener
  foundIn: Ice cream, wraps, sauces, icing and soft drinks.
  comment: A soluble gum made from wood or cotton fibre, which is not a FODMAP. This additive affects none of the app's profiles.

- eNumber: E468
  name: Cross-linked sodium carboxymethyl cellulose
  also: [croscarmellose sodium, croscarmellose, cross-linked cellulose gum, crosslinked sodium carboxymethylcellulose]
  purpose: Carrier
  foundIn: Sweetener tablets and supplements.
  comment: A form of cellulose gum that makes tablets break up in water. This additive affects none of the app's profiles.

- eNumber: E469
  name: Enzymatically hydrolysed carboxymethyl cellulose
  also: [enzymatically hydrolyzed carboxymethyl cellulose, enzymatically hydrolysed cellulose gum, enzymatically hydrolyzed cellulose gum]
  purpose: Stabiliser
  foundIn: Low-fat foods and soft drinks.
  comment: Cellulose gum cut into shorter chains, so that it thickens less. This additive affects none of the app's profiles.

- eNumber: E470
  name: Salts of fatty acids
  also: [fatty acid salts]
  purpose: Anti-caking agent
  foundIn: Mints, tablets and cake mixes, mainly on Australian labels.
  canComeFrom: [meat, pork, beef]
  comment: The group number for mineral salts of fatty acids. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E470a
  name: Sodium, potassium and calcium salts of fatty acids
  also: [calcium stearate, sodium stearate, potassium stearate, sodium salts of fatty acids, potassium salts of fatty acids, calcium salts of fatty acids]
  purpose: Emulsifier
  foundIn: Cake mixes, pressed sweets and seasonings.
  canComeFrom: [meat, pork, beef]
  comment: Salts of fatty acids that emulsify and keep powders flowing. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E470b
  name: Magnesium salts of fatty acids
  also: [magnesium stearate]
  purpose: Anti-caking agent
  foundIn: Mints, pressed sweets and supplements.
  canComeFrom: [meat, pork, beef]
  comment: A fine powder that keeps tablets from sticking to the press. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E471
  name: Mono- and diglycerides of fatty acids
  also: [mono- and diglycerides, mono- and di-glycerides, mono- and di-glycerides of fatty acids, monoglycerides, monoglyceride, diglycerides, mono-diglycerides, distilled monoglycerides, glyceryl monostearate, glycerol monostearate]
  purpose: Emulsifier
  foundIn: Bread, cakes, margarine, ice cream and peanut butter.
  canComeFrom: [meat, pork, beef]
  comment: Partly split fats that help oil and water to mix. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out. Any soya oil used is too refined to count as soya.

- eNumber: E472a
  name: Acetic acid esters of mono- and diglycerides of fatty acids
  also: [ACETEM, acetylated monoglycerides, acetylated mono- and diglycerides, acetic acid esters of mono- and diglycerides, acetic and fatty acid esters of glycerol]
  purpose: Emulsifier
  foundIn: Cakes, dessert toppings, coatings and chewing gum.
  canComeFrom: [meat, pork, beef]
  comment: A modified fat that forms thin, flexible films. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E472b
  name: Lactic acid esters of mono- and diglycerides of fatty acids
  also: [LACTEM, lactylated monoglycerides, lactic acid esters of mono- and diglycerides, lactic and fatty acid esters of glycerol, glyceryl-lacto esters of fatty acids]
  purpose: Emulsifier
  foundIn: Mousses, whipped toppings and cakes.
  canComeFrom: [meat, pork, beef]
  comment: A whipping aid made with lactic acid, which is not a milk product. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E472c
  name: Citric acid esters of mono- and diglycerides of fatty acids
  also: [CITREM, citric acid esters of mono- and diglycerides, citric and fatty acid esters of glycerol, monoglyceride citrate]
  purpose: Emulsifier
  foundIn: Margarine, sausages, sauces and infant formula.
  canComeFrom: [meat, pork, beef]
  comment: A modified fat that stops margarine from spitting in the pan. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E472d
  name: Tartaric acid esters of mono- and diglycerides of fatty acids
  also: [tartaric acid esters of mono- and diglycerides]
  purpose: Emulsifier
  foundIn: Occasionally in bread and baked goods.
  canComeFrom: [meat, pork, beef]
  comment: A little-used emulsifier made from fat and the acid of grapes. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E472e
  name: Mono- and diacetyl tartaric acid esters of mono- and diglycerides of fatty acids
  also: [DATEM, mono- and diacetyltartaric acid esters of mono- and diglycerides of fatty acids, mono- and di-acetyl tartaric acid esters of mono- and di-glycerides of fatty acids, diacetyl tartaric acid esters of mono- and diglycerides, diacetyltartaric and fatty acid esters of glycerol]
  purpose: Emulsifier
  foundIn: Sliced bread, rolls, pizza bases and coffee whitener.
  canComeFrom: [meat, pork, beef]
  comment: The usual dough strengthener in packaged bread. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E472f
  name: Mixed acetic and tartaric acid esters of mono- and diglycerides of fatty acids
  also: [MATEM, "mixed tartaric, acetic and fatty acid esters of glycerol"]
  purpose: Emulsifier
  foundIn: Bread and baked goods.
  canComeFrom: [meat, pork, beef]
  comment: A dough strengthener very like DATEM. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E473
  name: Sucrose esters of fatty acids
  also: [sucrose esters, sucrose fatty acid esters, sugar esters]
  purpose: Emulsifier
  foundIn: Sweets, cakes, canned coffee and sauces.
  canComeFrom: [meat, pork, beef]
  comment: An emulsifier made by joining sugar to fatty acids. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E474
  name: Sucroglycerides
  also: []
  purpose: Emulsifier
  foundIn: Drinks, desserts and baked goods.
  canComeFrom: [meat, pork, beef]
  comment: An emulsifier made by reacting sugar with a whole fat. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E475
  name: Polyglycerol esters of fatty acids
  also: [polyglycerol esters]
  purpose: Emulsifier
  foundIn: Sponge cakes, cake mixes and toppings.
  canComeFrom: [meat, pork, beef]
  comment: An emulsifier that holds air in cake batter. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E476
  name: Polyglycerol polyricinoleate
  also: [PGPR, polyglycerol esters of interesterified ricinoleic acid]
  purpose: Emulsifier
  foundIn: Chocolate, low-fat spreads and dressings.
  comment: An emulsifier based on castor oil that makes melted chocolate flow. This additive affects none of the app's profiles.

- eNumber: E477
  name: Propane-1,2-diol esters of fatty acids
  also: [propylene glycol esters of fatty acids, propylene glycol monoesters, propylene glycol monostearate, propylene glycol mono- and diesters, propylene glycol mono- and diesters of fats and fatty acids]
  purpose: Emulsifier
  foundIn: Cake mixes, whipped desserts and ice cream.
  canComeFrom: [meat, pork, beef]
  comment: A whipping aid made from propylene glycol and fatty acids. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E479b
  name: Thermally oxidised soya bean oil interacted with mono- and diglycerides of fatty acids
  also: [thermally oxidized soya bean oil interacted with mono- and diglycerides of fatty acids, thermally oxidised soya bean oil, thermally oxidized soya bean oil, TOSOM]
  purpose: Emulsifier
  foundIn: Frying margarines.
  canComeFrom: [meat, pork, beef]
  comment: Made from heated soya oil, too refined to count as soya, and other fats. Those are usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E481
  name: Sodium stearoyl-2-lactylate
  also: [sodium stearoyl lactylate, sodium lactylate, sodium oleyl lactylate, SSL]
  purpose: Emulsifier
  foundIn: Bread, buns, wraps and coffee whitener.
  canComeFrom: [meat, pork, beef]
  comment: A dough softener made from stearic and lactic acids, with no milk in it. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E482
  name: Calcium stearoyl-2-lactylate
  also: [calcium stearoyl lactylate, calcium lactylate, calcium oleyl lactylate]
  purpose: Emulsifier
  foundIn: Bread, buns and instant mash.
  canComeFrom: [meat, pork, beef]
  comment: A dough strengthener made from stearic and lactic acids, with no milk in it. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E483
  name: Stearyl tartrate
  also: []
  purpose: Emulsifier
  foundIn: Occasionally in baked goods and desserts.
  canComeFrom: [meat, pork, beef]
  comment: A dough improver made from tartaric acid and a fatty alcohol. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E487
  name: Sodium lauryl sulphate
  also: [sodium lauryl sulfate, sodium dodecyl sulphate, sodium dodecyl sulfate]
  purpose: Emulsifier
  foundIn: Dried egg white, marshmallows and tablets.
  comment: A whipping and wetting aid made from coconut or palm kernel oil. This additive affects none of the app's profiles.

- eNumber: E491
  name: Sorbitan monostearate
  also: []
  purpose: Emulsifier
  foundIn: Dried yeast, cakes and whipped toppings.
  canComeFrom: [meat, pork, beef]
  comment: Stearic acid bound to a form of sorbitol, too little to act as a polyol. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E492
  name: Sorbitan tristearate
  also: []
  purpose: Emulsifier
  foundIn: Chocolate coatings and spreads.
  canComeFrom: [meat, pork, beef]
  comment: An emulsifier that keeps chocolate from turning pale, with too little sorbitol to matter. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E493
  name: Sorbitan monolaurate
  also: []
  purpose: Emulsifier
  foundIn: Cakes, toppings and marmalade.
  canComeFrom: [meat, pork, beef]
  comment: Lauric acid bound to a form of sorbitol, too little to act as a polyol. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E494
  name: Sorbitan monooleate
  also: []
  purpose: Emulsifier
  foundIn: Cakes, sweets and desserts.
  canComeFrom: [meat, pork, beef]
  comment: Oleic acid bound to a form of sorbitol, too little to act as a polyol. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E495
  name: Sorbitan monopalmitate
  also: []
  purpose: Emulsifier
  foundIn: Cakes, toppings and ice cream.
  canComeFrom: [meat, pork, beef]
  comment: Palmitic acid bound to a form of sorbitol, too little to act as a polyol. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E499
  name: Stigmasterol-rich plant sterols
  also: []
  purpose: Stabiliser
  foundIn: Ready-to-freeze cocktails.
  comment: Sterols that help ice to form, taken from soya oil and too refined to count as soya. This additive affects none of the app's profiles.
