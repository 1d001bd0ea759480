chickpeas:
  id: 4001
  also: [garbanzo beans, garbanzos, boiled chickpeas, dried chickpeas, kabuli chana, kala chana, Bengal gram, chana]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Chickpea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { bls: G770432, frida: 1813, fodmap: chickpeas-boiled }
  estimates:
    oxalate: 2 A full portion of chickpeas brings a fair amount of oxalate, though less than most beans.
  tips:
    galactans fodmap: Canned chickpeas, drained and rinsed, have far fewer galactans than those boiled at home.

canned chickpeas:
  id: 4002
  also: [canned garbanzo beans]
  portion: 120 g, half a can, drained
  wiki: Chickpea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  traits: [canned]
  rows: { bls: H720902, frida: 1812, fodmap: chickpeas-canned, nickel: beans-garbanzo-chickpeas-canned-drained-solids }
  estimates:
    galactans: 1 Canned chickpeas test low in galactans at a few spoonfuls, and higher at a full portion.
    oxalate: 2 A full portion of chickpeas brings a fair amount of oxalate, though less than most beans.
  risks:
    sulfites: Chickpeas in jars, and some in cans, have sulfites added to keep their colour.
  tips:
    galactans fodmap: Galactans seep into the liquid, so drain and rinse well.

lentils:
  id: 4003
  also: [green lentils, brown lentils, Puy lentils, beluga lentils, black lentils, boiled lentils, dried lentils]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Lentil
  roles: [beans and lentils, mince]
  is: plant
  family: lentils and dried peas
  rows: { bls: H730132, fodmap: lentils-green-boiled, nickel: lentils-dry-cooked, oxalate: lentils-boiled-unsalted-2023 = 0.5 x 172421/1 }
  estimates:
    oxalate: 1 Lentils hold less oxalate than most beans, but some surveys find a moderate amount in a full portion.
  tips:
    galactans fodmap: Boil them in plenty of water and pour it away, or use rinsed canned lentils.
    gluten wheat: Stray grains of wheat or barley turn up in dried lentils. Pick them over and rinse before cooking.

red lentils:
  id: 4004
  also: [split red lentils, masoor dal, masoor]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Lentil
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { bls: H730032, fodmap: lentils-red-boiled, nickel: lentils-dry-cooked, oxalate: lentils-boiled-unsalted-2023 = 0.5 x 172421/1 }
  estimates:
    oxalate: 1 Lentils hold less oxalate than most beans, but some surveys find a moderate amount in a full portion.
  tips:
    galactans fodmap: In soup and dal the cooking water is eaten too, so more of the galactans stay in the dish.

canned lentils:
  id: 4005
  also: [canned green lentils, canned brown lentils]
  portion: 120 g, half a can, drained
  wiki: Lentil
  roles: [beans and lentils, mince]
  is: plant
  family: lentils and dried peas
  traits: [canned]
  rows: { bls: H730902, frida: 1807, fodmap: lentils-canned }
  estimates:
    galactans: 1 Canned lentils test low in galactans at a few spoonfuls, and higher at a full portion.
    oxalate: 1 Lentils hold less oxalate than most beans, but some surveys find a moderate amount in a full portion.
  tips:
    galactans fodmap: Drained and rinsed, they are among the gentlest pulses to start with.

split peas:
  id: 4006
  also: [yellow split peas, green split peas, matar dal]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Split pea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { bls: G760432, fodmap: split-peas-boiled }

marrowfat peas:
  id: 4007
  also: [dried peas, carlin peas, processed peas]
  portion: 120 g, 4 heaped tablespoons, cooked
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { bls: G760432 }
  estimates:
    fructans: 2 Like split peas, they hold a good deal of fructans.

chana dal:
  id: 4008
  also: [split chickpeas, split Bengal gram, gram dal]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Chickpea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  estimates:
    galactans: 2 Boiled chana dal tests low in galactans at a few spoonfuls, and high at a full portion.

toor dal:
  id: 4009
  also: [toovar dal, tuvar dal, arhar dal, split pigeon peas]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Pigeon pea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { cofid: 13-105 }

urad dal:
  id: 4010
  also: [black gram, urid dal, urad beans, split black gram, matpe beans]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Vigna mungo
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { cofid: 13-061 }
  estimates:
    galactans: 2 Boiled urad dal tests low in galactans at a few spoonfuls, and high at a full portion.
    fructans: 1 Urad dal holds some fructans beside its galactans.

moong dal:
  id: 4011
  also: [mung dal, split mung beans, yellow moong dal]
  portion: 150 g, 5 heaped tablespoons, cooked
  wiki: Mung bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  estimates:
    galactans: 2 Mung beans hold fewer galactans than most beans, but a full portion passes the limit.
    fructans: 1 Mung beans hold some fructans beside their galactans.
    oxalate: 1 Skinned mung beans hold much less oxalate than most beans.

mung beans:
  id: 4012
  also: [green gram, moong beans, whole moong]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Mung bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { bls: H770132, oxalate: mung-beans-2008 = 0.5 x 174257/1 }
  estimates:
    oxalate: 1 Mung beans hold some oxalate, though much less than white beans.
    galactans: 2 Mung beans hold fewer galactans than most beans, but a full portion passes the limit.
    fructans: 1 Mung beans hold some fructans beside their galactans.
  tips:
    galactans fodmap: Sprouting uses up the galactans, so bean sprouts are much gentler than the boiled beans.

pigeon peas:
  id: 4013
  also: [gungo peas, gandules, Congo peas]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Pigeon pea
  roles: beans and lentils
  is: plant
  family: lentils and dried peas
  rows: { cofid: 13-103 }

kidney beans:
  id: 4014
  also: [red kidney beans, red beans, rajma beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Kidney bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { bls: H742132, frida: 1816, fodmap: red-kidney-beans-boiled, oxalate: beans-red-kidney-boiled-unsalted-2023 = 0.5 x 175194/1 }
  tips:
    galactans fodmap: Soak overnight, pour the water away and boil hard in fresh water. This lowers the galactans but leaves plenty.

canned kidney beans:
  id: 4015
  also: [canned red kidney beans]
  portion: 120 g, half a can, drained
  wiki: Kidney bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { bls: H742902, frida: 1810, nickel: beans-kidney-canned-drained-solids }
  estimates:
    oxalate: 2 Kidney beans hold a fair amount of oxalate, though less than white beans.
  tips:
    galactans fodmap: Drain and rinse them well. Beans canned in chilli sauce usually come with onion and garlic.

black beans:
  id: 4016
  also: [black turtle beans, frijoles negros, feijão preto]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Black turtle bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { oxalate: beans-black-boiled-unsalted-2023 = 0.5 x 173735/1 }
  estimates:
    oxalate: 3 Surveys disagree, and some find black beans among the pulses richest in oxalate.
  tips:
    soy: The salted black beans of Chinese cooking are a different food, made from soya beans.

canned black beans:
  id: 4017
  portion: 120 g, half a can, drained
  wiki: Black turtle bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { frida: 1814, nickel: beans-black-canned-drained-solids }
  estimates:
    oxalate: 3 Surveys disagree, and some find black beans among the pulses richest in oxalate.

haricot beans:
  id: 4018
  also: [navy beans, white beans, pea beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Navy bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { bls: H740132, frida: 1815, fodmap: haricot-beans-boiled, oxalate: navy-beans-2008 = 0.5 x 173746/1 }

cannellini beans:
  id: 4019
  also: [white kidney beans, great northern beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Phaseolus vulgaris
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { frida: 1815 }

canned white beans:
  id: 4020
  also: [canned cannellini beans, canned haricot beans, canned navy beans]
  portion: 120 g, half a can, drained
  wiki: Navy bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { bls: H740902, nickel: beans-white-canned-drained-solids, oxalate: beans-navy-canned-2023 = 0.5 x 173747/1 }
  risks:
    sulfites: Pale beans in jars and cans often have sulfites added to keep their colour.

butter beans:
  id: 4021
  also: [lima beans, gigantes beans, Madagascar beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Lima bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { bls: G780432, fodmap: lima-beans-boiled }
  estimates:
    oxalate: 1 Butter beans hold much less oxalate than haricot beans and their relatives.

canned butter beans:
  id: 4022
  also: [canned lima beans]
  portion: 120 g, half a can, drained
  wiki: Lima bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { cofid: 13-559, fodmap: butter-beans-canned }
  estimates:
    oxalate: 1 Butter beans hold much less oxalate than haricot beans and their relatives.
  risks:
    sulfites: Pale beans in jars and cans often have sulfites added to keep their colour.
  tips:
    galactans fodmap: Rinsed canned butter beans have far fewer galactans than boiled ones, so a spoonful or two may suit you.

borlotti beans:
  id: 4023
  also: [cranberry beans, Roman beans, rosecoco beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Cranberry bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans

canned borlotti beans:
  id: 4024
  portion: 120 g, half a can, drained
  wiki: Cranberry bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { fodmap: borlotti-beans-canned }

pinto beans:
  id: 4025
  also: [carioca beans, frijoles pintos]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Pinto bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { usda: 175200 }

canned pinto beans:
  id: 4026
  portion: 120 g, half a can, drained
  wiki: Pinto bean
  roles: beans and lentils
  is: plant
  family: canned dried beans
  traits: [canned]
  rows: { usda: 174286, nickel: beans-pinto-canned-drained-solids }

black-eyed beans:
  id: 4027
  also: [black-eyed peas, cowpeas, lobia, honey beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Black-eyed pea
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { bls: H702132, cofid: 13-063 }
  estimates:
    oxalate: 1 Black-eyed beans hold much less oxalate than most beans.
  tips:
    oxalate: They make a good swap for haricot or pinto beans.

adzuki beans:
  id: 4028
  also: [aduki beans, azuki beans, red mung beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Adzuki bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { cofid: 13-042 }

flageolet beans:
  id: 4029
  also: [flageolets]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Flageolet bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  rows: { ciqual: 20513 }

dried broad beans:
  id: 4030
  also: [dried fava beans, split fava beans, ful beans, field beans, faba beans]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Vicia faba
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  traits: [otherAmines]
  rows: { bls: H750132, oxalate: fava-beans-2008 = 0.5 x 173753/1, salicylate: broad-beans }

soya beans:
  id: 4031
  also: [soybeans, soya, soy]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Soybean
  roles: [beans and lentils, plant protein]
  is: soy
  family: whole soya foods
  traits: [otherAmines]
  rows: { bls: G750432, fodmap: soy-beans-boiled }
  tips:
    galactans fodmap: Firm tofu, tempeh and young edamame all have far fewer galactans than the ripe bean.

edamame:
  id: 4032
  also: [edamame beans, green soya beans, mukimame]
  portion: 80 g, half a cup, shelled
  roles: [beans and lentils, green vegetable, plant protein]
  is: soy
  family: whole soya foods
  traits: [otherAmines]
  rows: { frida: 1806, oxalate: soybeans-green-boiled-drained-unsalted-2023 = 0.5 x 169283/1 }
  estimates:
    galactans: 0 The beans are picked young, before they store many galactans.
    fructans: 0 A usual portion of edamame tests low in fructans.
  tips:
    fodmap: A small bowl tests low, but a large one can pass the limit.

roasted soya beans:
  id: 4033
  also: [soy nuts, soya nuts]
  portion: 30 g, 1 small handful
  wiki: Soy nut
  roles: snack nut
  is: soy
  family: whole soya foods
  traits: [otherAmines]
  rows: { bls: H760600 }

tofu:
  id: 4034
  also: [firm tofu, extra-firm tofu, bean curd, soya bean curd, pressed tofu, doufu]
  portion: 125 g, half a cup
  roles: plant protein
  is: soy
  family: soya curds
  traits: [otherAmines]
  rows: { bls: H861000, frida: 272, nickel: tofu-firm-plain-drained-solids, oxalate: tofu-2008 = 3.5 oz }
  tips:
    galactans fodmap: Choose firm over silken, and pour away the liquid in the pack.
    gluten wheat: Plain tofu has no wheat, but marinated tofu usually has soy sauce, which does.

silken tofu:
  id: 4035
  also: [soft tofu, kinugoshi, sundubu]
  portion: 125 g, half a cup
  wiki: Tofu
  roles: [plant protein, binder]
  is: soy
  family: soya curds
  traits: [otherAmines]
  rows: { bls: H861100, oxalate: tofu-soft-2023 = 3.5 oz }
  estimates:
    galactans: 2 It is set without pressing, so the galactans stay in the curd.
    fructans: 1 It is set without pressing, so some fructans stay in the curd.
  tips:
    galactans fodmap: Firm tofu blended with a little water stands in for it in sauces and puddings.

smoked tofu:
  id: 4036
  portion: 100 g, half a block
  wiki: Tofu
  roles: [plant protein, bacon]
  is: soy
  family: soya curds
  traits: [smoked, otherAmines]
  rows: { ciqual: 20912 }
  risks:
    gluten wheat: Often seasoned with soy sauce, which is brewed with wheat.

tofu skin:
  id: 4037
  also: [yuba, bean curd skin, bean curd sticks, fu zhu]
  portion: 25 g, 1 dried sheet
  roles: [plant protein, wrapper]
  is: soy
  family: soya curds
  traits: [otherAmines]
  estimates:
    galactans: 2 It is lifted from whole-bean soya milk and dried, so it keeps some of the galactans.
    fructans: 0 A sheet brings few fructans.
    nickel: 3 Drying concentrates the nickel in soya milk.

tempeh:
  id: 4038
  also: [tempe]
  portion: 100 g, half a block
  roles: plant protein
  is: soy
  family: whole soya foods
  traits: [fermented, otherAmines]
  rows: { ciqual: 20917 }
  estimates:
    fructans galactans: 0 Soaking, boiling and fermenting remove most of the fructans and galactans, and plain tempeh tests low.
  tips:
    gluten wheat: Plain tempeh is only soya, but some blocks add barley, wheat or a soy sauce marinade.
    yeast: It is fermented with a mould, though traditional starters can carry yeasts too.

natto:
  id: 4039
  portion: 45 g, 1 pack
  wiki: Nattō
  roles: plant protein
  is: soy
  family: whole soya foods
  traits: [fermented, otherAmines]
  estimates:
    histamine: 3 Its warm bacterial fermentation can form a lot of histamine and tyramine.
    galactans: 1 Fermentation breaks down much of the bean's galactans, though the amount left varies.
    fructans: 0 A small pack of fermented beans brings few fructans.
    oxalate: 2 Soya beans are rich in oxalate, though a pack is small.
  risks:
    gluten wheat: The sauce sachet in the pack usually holds soy sauce brewed with wheat.
    fish: The sauce sachet in the pack usually holds bonito stock.
    mustard: Most packs come with a sachet of mustard.

textured soya protein:
  id: 4040
  also: [TVP, textured vegetable protein, textured soy protein, soya chunks, dried soya mince, soy curls]
  portion: 30 g, 5 tablespoons, dry
  wiki: Textured vegetable protein
  roles: [mince, plant protein]
  is: soy
  family: whole soya foods
  traits: [otherAmines]
  rows: { bls: H765000 }
  estimates:
    fructans: 2 It is made from defatted soya flour, and tests high in fructans.
  tips:
    galactans fodmap: Soaking it in plenty of hot water and squeezing it dry removes some galactans. Crumbled firm tofu has far fewer.

lupini beans:
  id: 4041
  also: [lupin beans, lupin, lupine, lupin seeds, tremoços, altramuces, termis]
  portion: 80 g, half a cup
  wiki: Lupin bean
  roles: [beans and lentils, antipasto]
  is: lupin
  family: boiled dried beans
  estimates:
    galactans: 2 Lupin is very rich in galactans, and long soaking in brine removes only part.
    fructans: 1 Long soaking removes some of the bean's fructans.
    oxalate: 2 Lupin holds oxalate, and long soaking removes only part.
  tips:
    peanuts: Some people with peanut allergy also react to lupin. Ask your allergy clinic before trying it.

mixed beans:
  id: 4042
  also: [canned mixed beans, canned beans, canned pulses, four bean mix, mixed pulses]
  portion: 120 g, half a can, drained
  wiki: Bean
  roles: beans and lentils
  made: { canned kidney beans: 30, canned white beans: 25, canned borlotti beans: 25, canned chickpeas: 20 }

baked beans:
  id: 4043
  also: [beans in tomato sauce]
  portion: 200 g, half a can
  roles: [beans and lentils, cooked breakfast]
  made: { haricot beans: 50, passata: 34, water: 9, sugar: 4, cornflour: 1.5, white vinegar: 0.8, salt: 0.6 }
  often: { onion powder: 0.2, paprika: 0.1 }
  traits: [canned]
  rows: { bls: H900900, frida: 1808, fodmap: baked-beans, oxalate: beans-baked-canned-plain-or-vegetarian-2023 = 0.5 x 175182/1 }
  risks:
    pork meat: American baked beans are often cooked with pork or bacon, though plain British cans are not.
    mustard: American baked beans are often seasoned with mustard.
  tips:
    gluten wheat: Most brands thicken the sauce with cornflour, but cans with sausages usually hold wheat.

chilli beans:
  id: 4044
  also: [kidney beans in chilli sauce, chili beans]
  portion: 200 g, half a can
  wiki: Kidney bean
  roles: beans and lentils
  made: { kidney beans: 55, water: 32, tomato paste: 7, sugar: 2.5, cornflour: 1.5, onion powder: 0.7, chilli powder: 0.7, salt: 0.6 }
  often: { garlic: 0.5 }
  traits: [canned]
  rows: { frida: 1809 }

fried tofu:
  id: 4045
  also: [tofu puffs, aburaage, atsuage, tau pok]
  portion: 60 g, 5 pieces
  wiki: Tofu
  roles: plant protein
  made: { tofu: 130, vegetable oil: 12 }
  rows: { cofid: 13-571 }
  tips:
    gluten crustaceans fish: Restaurants often fry it in the same oil as battered food and seafood, so ask.

marinated tofu:
  id: 4046
  also: [seasoned tofu, five-spice tofu]
  portion: 100 g, half a block
  wiki: Tofu
  roles: plant protein
  made: { tofu: 88, soy sauce: 7, vegetable oil: 3, sugar: 2 }
  often: { garlic: 1, sesame oil: 1, chilli powder: 0.2, ground ginger: 0.2 }

dried beans:
  id: 4047
  also: [beans, dry beans, boiled beans, pulses, dried pulses, legumes]
  portion: 120 g, 4 heaped tablespoons, cooked
  wiki: Bean
  roles: beans and lentils
  is: plant
  family: boiled dried beans
  tips:
    galactans fodmap: Soak them overnight and boil them in fresh water. Rinsed canned lentils and chickpeas are the gentlest pulses.
    oxalate: Kinds differ widely. Lentils, split peas and black-eyed beans have much less than haricot beans.
    soy peanuts lupin: Soya beans, peanuts and lupin are legumes too, and each has its own entry.
