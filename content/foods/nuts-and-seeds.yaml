almonds:
  id: 5001
  also: [flaked almonds, blanched almonds, roasted almonds, slivered almonds, sliced almonds, badam]
  portion: 30 g, 1 small handful
  wiki: Almond
  roles: snack nut
  is: tree nut
  family: almond kernels
  traits: [liberator]
  rows: { bls: H210100, frida: 35, fodmap: almonds, nickel: almonds-shelled, oxalate: almonds-oil-roasted-unsalted-2023 = 1 oz, salicylate: almonds }
  tips:
    galactans fodmap: A scattering of flakes is usually tolerated better than a handful of whole nuts.
    oxalate: Blanching does little, as the oxalate is in the kernel. Pumpkin and sunflower seeds have much less.

ground almonds:
  id: 5002
  also: [almond flour, almond meal]
  portion: 25 g, 4 tablespoons
  wiki: Almond meal
  roles: baking flour
  is: tree nut
  family: almond kernels
  traits: [liberator]
  rows: { bls: H210400, frida: 35, nickel: almonds-shelled, oxalate: almonds-2008 = 1 oz, salicylate: almonds, fodmap: almonds }
  tips:
    treeNuts: Many gluten-free and flourless cakes are built on ground almonds, and they thicken kormas too.
    peanuts: Takeaways have been found using ground peanuts in place of almonds, so ask.

almond butter:
  id: 5003
  portion: 32 g, 2 tablespoons
  roles: nut butter
  is: tree nut
  family: almond kernels
  traits: [liberator]
  rows: { bls: H212800, oxalate: almond-butter-salted-2023 = 1 x 168603/1, fodmap: almonds, frida: 35, nickel: almonds-shelled }

walnuts:
  id: 5004
  also: [walnut halves, walnut pieces, black walnuts, akhrot]
  portion: 30 g, 1 small handful
  wiki: Walnut
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  traits: [liberator]
  rows: { bls: H120100, frida: 647, amines: walnut-english-1985, nickel: walnuts-shelled, oxalate: walnuts-2023 = 1 oz }
  tips:
    treeNuts: Walnuts and pecans are close relatives, and an allergy to one often extends to the other.

pecans:
  id: 5005
  also: [pecan nuts, pecan halves]
  portion: 30 g, 1 small handful
  wiki: Pecan
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  traits: [liberator]
  rows: { bls: H160100, amines: pecan-1985, oxalate: pecans-oil-roasted-unsalted-2023 = 1 oz }
  estimates:
    nickel: 3 Like their relative the walnut, pecans are rich in nickel.

hazelnuts:
  id: 5006
  also: [filberts, cobnuts, roasted hazelnuts, ground hazelnuts, hazelnut meal, hazelnut flour]
  portion: 30 g, 1 small handful
  wiki: Hazelnut
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  traits: [liberator]
  rows: { bls: H130100, frida: 302 }
  estimates:
    galactans: 1 Hazelnuts test low in galactans at a few nuts, and higher at a handful.
    oxalate: 3 Hazelnuts are among the nuts richer in oxalate.
  tips:
    treeNuts: Praline, gianduja and most chocolate spreads are made with hazelnuts.

hazelnut butter:
  id: 5007
  also: [hazelnut paste]
  portion: 32 g, 2 tablespoons
  wiki: Nut butter
  roles: nut butter
  is: tree nut
  family: oily tree nuts
  traits: [liberator]
  rows: { bls: H130800, frida: 302 }
  estimates:
    galactans: 1 Hazelnuts test low in galactans at a few nuts, and higher at a handful.
    oxalate: 3 Hazelnuts are among the nuts richer in oxalate.

cashews:
  id: 5008
  also: [cashew nuts, roasted cashews, kaju]
  portion: 30 g, 1 small handful
  wiki: Cashew
  roles: snack nut
  is: tree nut
  family: cashews and pistachios
  traits: [liberator]
  rows: { bls: H170100, fodmap: cashew, nickel: [cashews-salted, cashew-nuts], oxalate: cashews-oil-roasted-unsalted-2023 = 1 oz }
  tips:
    treeNuts: Cashews hide in pesto, creamy curries and vegan cheese. People who react to them often react to pistachios too.
    galactans fodmap: Roasting does not remove galactans. Macadamias, walnuts and peanuts have far fewer.

cashew butter:
  id: 5009
  also: [cashew paste]
  portion: 32 g, 2 tablespoons
  roles: nut butter
  is: tree nut
  family: cashews and pistachios
  traits: [liberator]
  rows: { bls: F960800, fodmap: cashew, nickel: cashews-salted }

pistachios:
  id: 5010
  also: [pistachio nuts, pistachio kernels, pistachio paste, pista]
  portion: 30 g, 1 small handful
  wiki: Pistachio
  roles: snack nut
  is: tree nut
  family: cashews and pistachios
  rows: { bls: H250600, frida: 328, oxalate: pistachios-dry-roasted-unsalted-2023 = 1 oz, salicylate: pistachios }
  estimates:
    histamine: 1 Some histamine advice lists warn against all nuts, while others allow pistachios.
  tips:
    treeNuts: Pistachios are close relatives of cashews. Look for them in baklava, kulfi, nougat and mortadella.

Brazil nuts:
  id: 5011
  also: [Brazils, Pará nuts]
  portion: 30 g, 6 nuts
  wiki: Brazil nut
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  rows: { bls: H180100, frida: 692 }
  estimates:
    salicylate: 2 Patient lists put Brazil nuts between moderate and high for salicylate.
    oxalate: 3 Brazil nuts are among the nuts richest in oxalate.
    nickel: 3 Brazil nuts are among the nuts richest in nickel.

macadamia nuts:
  id: 5012
  also: [macadamias, Queensland nuts]
  portion: 30 g, 1 small handful
  wiki: Macadamia
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  rows: { bls: H190600, salicylate: macadamia-nuts }
  tips:
    histamine: Of all the nuts, macadamias are the ones that advice lists most often allow. Buy them plain and fresh.

pine nuts:
  id: 5013
  also: [pine kernels, pignoli, piñon nuts]
  portion: 15 g, 2 tablespoons
  wiki: Pine nut
  roles: [seed topping, snack nut]
  is: tree nut
  family: oily tree nuts
  rows: { bls: H320100, frida: 806, salicylate: pine-nuts }
  estimates:
    oxalate: 3 Pine nuts are among the nuts richest in oxalate.
  tips:
    treeNuts: American labels count pine nuts as tree nuts. British and EU labels do not, so they may not be in bold.

chestnuts:
  id: 5014
  also: [sweet chestnuts, roasted chestnuts, unsweetened chestnut purée, marrons]
  portion: 85 g, 10 chestnuts
  wiki: Chestnut
  roles: snack nut
  is: tree nut
  family: oily tree nuts
  rows: { ciqual: 15021, bls: H230162, frida: 116 }
  estimates:
    histamine: 0 Histamine advice lists count sweet chestnuts as well tolerated.
  tips:
    treeNuts: British and EU labels need not put chestnuts in bold. Chestnut allergy often goes with latex allergy.

peanuts:
  id: 5015
  also: [groundnuts, monkey nuts, roasted peanuts, salted peanuts]
  portion: 30 g, 1 small handful
  wiki: Peanut
  roles: snack nut
  is: peanut
  family: peanut kernels
  traits: [liberator]
  rows: { bls: H110600, frida: 864, fodmap: peanuts, nickel: peanuts-dry-roasted-salted, oxalate: peanuts-all-types-dry-roasted-without-salt-2023 = 1 oz, salicylate: peanuts }
  estimates:
    nickel: 2 The nickel in peanuts varies widely with where they grow, and many surveys find it high.
  tips:
    treeNuts: Peanuts are legumes, but they are often packed on the same lines as tree nuts. Read the warning on the pack.
    salicylate: Much of the salicylate is in the red skin, so choose skinned peanuts.
    fructans gluten celery: The coating on dry-roasted peanuts can hold onion, wheat or celery, so choose plain or salted.

peanut butter:
  id: 5016
  also: [smooth peanut butter, crunchy peanut butter, peanut paste, groundnut paste]
  portion: 32 g, 2 tablespoons
  roles: nut butter
  is: peanut
  family: peanut kernels
  traits: [liberator]
  rows: { bls: H880200, frida: 1162, nickel: peanut-butter-creamy, oxalate: peanut-butter-salted-smooth-2023 = 0.5 x 174266/1 }
  estimates:
    salicylate: 1 It is made from skinned peanuts, and patient lists put it in the moderate group for salicylate.
    nickel: 2 The nickel in peanuts varies widely with where they grow, and many surveys find it high.
  tips:
    peanuts: Sunflower seed butter is the closest stand-in. Check that it is made away from peanuts.
    fodmap: Choose a jar without honey, inulin or xylitol.

peanut flour:
  id: 5017
  also: [peanut powder, powdered peanut butter]
  portion: 15 g, 2 tablespoons
  roles: [protein powder, baking flour]
  is: peanut
  family: peanut kernels
  traits: [liberator]
  estimates:
    salicylate: 1 It is made from skinned peanuts, which keep a moderate amount of salicylate.
    oxalate: 3 Pressing out the oil concentrates the oxalate in peanuts.
    nickel: 2 Pressing out the oil concentrates the nickel in peanuts.

candlenuts:
  id: 5018
  also: [kemiri, kukui nuts, buah keras]
  portion: 8 g, 2 nuts, cooked
  wiki: Aleurites moluccanus
  roles: thickener
  is: tree nut
  family: oily tree nuts
  estimates:
    fructans galactans: 0 The nut is mostly oil, and the little used in a dish brings few fructans or galactans.
    histamine: 1 Some histamine advice lists warn against all nuts.
  tips:
    treeNuts: They thicken many Indonesian and Malaysian spice pastes, including those for laksa and rendang.

tiger nuts:
  id: 5019
  also: [chufa, earth almonds, tiger nut flour]
  portion: 30 g, 1 small handful
  wiki: Cyperus esculentus
  roles: snack nut
  is: plant
  estimates:
    fructose: 0 The sugar in tiger nuts is mostly sucrose, with little free fructose.
    sorbitol mannitol: 0 A handful of tiger nuts tests low in sugar alcohols.
    fructans galactans: 0 A handful of tiger nuts tests low in fructans and galactans.
    histamine: 0 Histamine advice lists count tiger nuts as well tolerated.
    oxalate: 1 These dried tubers are eaten in their skins and hold some oxalate.
    nickel: 1 These dried tubers are eaten in their skins and hold some nickel.
  tips:
    treeNuts: Despite the name, they are small tubers and not nuts.

sunflower seeds:
  id: 5020
  also: [sunflower kernels, sunflower hearts]
  portion: 28 g, 3 tablespoons
  wiki: Sunflower seed
  roles: [seed topping, snack nut]
  is: plant
  family: small oil seeds
  rows: { bls: H430100, frida: 438, nickel: seeds-sunflower-shelled-salted-roasted, oxalate: sunflower-seed-dried-kernels-2023 = 0.25 x 170562/2 }
  estimates:
    histamine: 1 Sunflower seeds hold little histamine, but some advice lists report reactions to them.
  tips:
    nickel: They are among the foods richest in nickel, so watch for them in seeded bread and muesli.

sunflower seed butter:
  id: 5021
  also: [sunflower butter, SunButter]
  portion: 32 g, 2 tablespoons
  wiki: Sunflower butter
  roles: nut butter
  is: plant
  family: small oil seeds
  rows: { bls: H430610, nickel: seeds-sunflower-shelled-salted-roasted }
  estimates:
    histamine: 1 Sunflower seeds hold little histamine, but some advice lists report reactions to them.
    galactans: 1 A thick spread packs in enough seeds for their galactans to add up.

pumpkin seeds:
  id: 5022
  also: [pepitas, pumpkin kernels, squash seeds]
  portion: 28 g, 3 tablespoons
  wiki: Pumpkin seed
  roles: [seed topping, snack nut]
  is: plant
  family: small oil seeds
  rows: { bls: H310100, frida: 1507, oxalate: pumpkin-and-squash-seed-kernels-dried-2023 = 0.25 x 170556/1 }
  estimates:
    nickel: 2 Surveys vary, and many find a good deal of nickel in pumpkin seeds.
  tips:
    treeNuts: Toasted, they stand in for nuts in pesto and salads. Check that they are packed away from nuts.

pumpkin seed butter:
  id: 5023
  portion: 32 g, 2 tablespoons
  wiki: Pumpkin seed
  roles: nut butter
  is: plant
  family: small oil seeds
  rows: { bls: H310600, frida: 1507 }

sesame seeds:
  id: 5024
  also: [sesame, black sesame seeds, white sesame seeds, toasted sesame seeds, til, benne, gingelly]
  portion: 9 g, 1 tablespoon
  wiki: Sesame
  roles: seed topping
  is: sesame
  family: small oil seeds
  rows: { bls: H420100, frida: 370 }
  estimates:
    oxalate: 3 Sesame is very rich in oxalate, above all with its hull on.
    histamine: 1 Sesame holds little histamine, but some advice lists report reactions to it.
    nickel: 1 Sesame is rich in nickel, so even a spoonful brings some.
  tips:
    sesame: The seeds cling to trays and tongs, so even plain bread from an open counter can carry them.
    oxalate: Hulled white seeds have much less than brown or black ones.

tahini:
  id: 5025
  also: [sesame paste, tahina, sesame butter]
  portion: 30 g, 2 tablespoons
  roles: [nut butter, dip]
  is: sesame
  family: small oil seeds
  rows: { bls: Q901000, frida: 471, oxalate: sesame-butter-tahini-from-roasted-toasted-kernals-2023 = 1 x 170189/1 }
  estimates:
    histamine: 1 Sesame holds little histamine, but some advice lists report reactions to it.
  tips:
    sesame: Grinding frees the protein, so tahini can cause a stronger reaction than whole seeds. It is in hummus, halva and baba ganoush.
    oxalate: Light tahini is made from hulled seeds and has less than dark.

linseed:
  id: 5026
  also: [flaxseed, flax, ground linseed, ground flaxseed, golden linseed, milled flaxseed, flax meal]
  portion: 10 g, 1 tablespoon
  wiki: Flax
  roles: [seed topping, bran and fibre, binder]
  is: plant
  family: small oil seeds
  rows: { bls: H410100, frida: 149, oxalate: flaxseed-ground-2023 = 1 x 169414/3 }
  tips:
    galactans fodmap: Keep to about a spoonful, as larger amounts test high in galactans.
    egg: Ground and soaked in water, it binds cakes and burgers in place of egg.

chia seeds:
  id: 5027
  also: [chia, ground chia]
  portion: 20 g, 2 tablespoons
  wiki: Chia seed
  roles: [seed topping, bran and fibre, binder]
  is: plant
  family: small oil seeds
  rows: { bls: H480100, frida: 1728 }
  estimates:
    oxalate: 3 Chia seeds are rich in oxalate.
  tips:
    oxalate: Ground linseed thickens in much the same way, with far less oxalate.
    fructans: A spoonful or two tests low, but a large chia pudding can pass the limit.

hemp seeds:
  id: 5028
  also: [hemp hearts, shelled hemp, hulled hemp seeds]
  portion: 20 g, 2 tablespoons
  wiki: Hemp
  roles: seed topping
  is: plant
  family: small oil seeds
  rows: { usda: 170148 }

poppy seeds:
  id: 5029
  also: [blue poppy seeds, white poppy seeds, khus khus, Mohn]
  portion: 9 g, 1 tablespoon
  wiki: Poppy seed
  roles: seed topping
  is: plant
  family: small oil seeds
  rows: { bls: H450100, frida: 1292 }
  estimates:
    salicylate: 0 Patient lists put poppy seeds in the lowest salicylate group.
    oxalate: 3 Poppy seeds are very rich in oxalate.

melon seeds:
  id: 5030
  also: [egusi, egusi seeds, watermelon seeds, magaz]
  portion: 20 g, 2 tablespoons
  wiki: Egusi
  roles: [seed topping, thickener]
  is: plant
  family: small oil seeds

lotus seeds:
  id: 5031
  also: [lotus nuts]
  portion: 30 g, 1 cup, dried
  wiki: Lotus seed
  roles: snack nut
  is: plant
  estimates:
    fructose: 0 Lotus seeds are mostly starch, with little free fructose.
    sorbitol mannitol: 0 Lotus seeds are not known to store sugar alcohols.
    fructans: 0 Lotus seeds store starch, and few fructans.
    galactans: 3 Ripe lotus seeds store galactans much as pulses do.
    histamine: 0 Plain dried seeds hold next to no histamine.
    salicylate: 1 Patient lists put most seeds in the moderate group for salicylate.
    oxalate: 1 A portion of seeds brings some oxalate.
    nickel: 2 Seeds store nickel, so even a small portion brings a good deal.

psyllium husk:
  id: 5032
  also: [psyllium, ispaghula, isabgol, psyllium fibre, psyllium husk powder]
  portion: 5 g, 1 tablespoon
  wiki: Psyllium
  roles: [bran and fibre, binder]
  is: plant
  estimates:
    fructose: 0 The husk is nearly all fibre, with no fructose to speak of.
    sorbitol mannitol: 0 The plain husk holds no sugar alcohols.
    fructans galactans: 0 Its fibre forms a gel that ferments slowly, and is neither a fructan nor a galactan.
    histamine: 0 Histamine advice lists count psyllium as well tolerated.
    salicylate: 0 Low-salicylate diets allow plain psyllium as a source of fibre.
    oxalate: 0 A spoonful of the husk brings little oxalate.
    nickel: 0 A spoonful of the husk brings little nickel.
  tips:
    fodmap: Start with a little and take it with a full glass of water. Flavoured fibre drinks can add inulin or sweeteners.

coconut:
  id: 5033
  also: [fresh coconut, coconut flesh, coconut meat, grated coconut]
  portion: 45 g, 1 piece
  roles: [tropical fruit, snack nut]
  is: plant
  family: coconut flesh
  rows: { bls: H150100, frida: 88, oxalate: coconut-meat-raw-2023 = 0.125 x 170169/1 }
  tips:
    treeNuts: Coconut is the fruit of a palm, and most people with nut allergy can eat it. Coconut allergy is separate and rare.

desiccated coconut:
  id: 5034
  also: [dried coconut, shredded coconut, coconut flakes, coconut chips]
  portion: 20 g, 4 tablespoons
  wiki: Coconut
  roles: [cake topping, seed topping]
  is: plant
  family: coconut flesh
  rows: { bls: H150400, frida: 704, fodmap: dried-shredded-coconut }
  risks:
    sulfites: Often treated with sulfites to keep it white.
  tips:
    sulfites: Organic packs are usually untreated. Look for coconut as the only ingredient.
    sorbitol: A sprinkling stays under the limit, but a coconut macaroon or bar can pass it.

coconut milk:
  id: 5035
  also: [canned coconut milk, light coconut milk, santan]
  portion: 100 g, 7 tablespoons
  roles: cream
  is: plant
  family: coconut flesh
  rows: { bls: H154000, fodmap: coconut-milk }
  estimates:
    sorbitol: 1 Canned coconut milk tests low in sorbitol at a few spoonfuls, and moderate at about half a cup.
  risks:
    sulfites: Some widely sold cans add metabisulfite to keep the milk white.
  tips:
    sorbitol fodmap: Use a few spoonfuls for each person, and make up the rest with water. Check the can for added inulin.
    sulfites: Look for a can that lists only coconut and water.

coconut cream:
  id: 5036
  also: [canned coconut cream]
  portion: 60 g, 4 tablespoons
  wiki: Coconut milk
  roles: cream
  is: plant
  family: coconut flesh
  estimates:
    sorbitol: 0 A few spoonfuls of coconut cream test low in sorbitol.
  risks:
    sulfites: Some widely sold cans add metabisulfite to keep the cream white.
  tips:
    sulfites: Look for a can that lists only coconut and water.

creamed coconut:
  id: 5037
  also: [coconut butter, coconut manna]
  portion: 25 g, 2 tablespoons
  roles: [cream, nut butter]
  is: plant
  family: coconut flesh
  rows: { bls: H150400, frida: 704, fodmap: dried-shredded-coconut }

mixed nuts:
  id: 5038
  also: [nuts, chopped nuts, nut mix, roasted mixed nuts]
  portion: 30 g, 1 small handful
  roles: snack nut
  made: { peanuts: 30, almonds: 20, cashews: 20, hazelnuts: 10, walnuts: 10, Brazil nuts: 10 }
  often: { pecans: 8 }
  rows: { cofid: 14-880, oxalate: mixed-nuts-with-peanuts-oil-roasted-unsalted-2023 = 1 oz }
  tips:
    galactans fodmap: Most of the galactans come from the cashews, pistachios and almonds, so pick around them.

mixed seeds:
  id: 5039
  also: [seeds, seed mix, omega seed mix]
  portion: 28 g, 3 tablespoons
  wiki: List of edible seeds
  roles: seed topping
  made: { sunflower seeds: 40, pumpkin seeds: 30, linseed: 20, sesame seeds: 10 }
  often: { hemp seeds: 5 }
  tips:
    sesame: Most mixes include sesame. Mixing your own from single packs leaves it out.

mixed nut butter:
  id: 5040
  also: [ABC butter, nut butter]
  portion: 32 g, 2 tablespoons
  wiki: Nut butter
  roles: nut butter
  made: { almonds: 45, cashews: 40, Brazil nuts: 15 }
  often: { peanuts: 30, hazelnuts: 15 }

LSA mix:
  id: 5041
  also: [LSA, linseed sunflower and almond meal]
  portion: 12 g, 1 heaped tablespoon
  wiki: Flax
  roles: [seed topping, bran and fibre]
  made: { linseed: 50, sunflower seeds: 33, almonds: 17 }
  overrule:
    galactans: 0 A spoonful holds only a couple of almonds, and tests low in galactans.
