falafel:
  id: 32001
  also: [felafel, ta'ameya]
  portion: 100 g, 5 falafel
  roles: [small bite, plant protein]
  made: { chickpeas: 76, vegetable oil: 12, onion: 11, parsley: 4, fresh coriander: 2, garlic: 2, salt: 1, cumin: 0.8, ground coriander: 0.6 }
  often: { dried broad beans: 20, wheat flour: 3, sesame seeds: 1.5, chilli powder: 0.3 }
  rows: { bls: Y9A1050 }
  tips:
    gluten: Many recipes and packs bind the mix with wheat flour or breadcrumbs.
falafel wrap:
  id: 32002
  also: [falafel pitta, falafel sandwich]
  portion: 300 g, 1 wrap
  wiki: Falafel
  roles: [handheld meal, sandwich]
  made: { falafel: 33, pitta bread: 29, tomato: 10, tahini sauce: 9, lettuce: 7, cucumber: 7, pickled turnip: 4 }
  often: { hummus: 9, yoghurt: 6, hot sauce: 1 }
  rows: { bls: Y9A1060, frida: 1636 }
doner kebab:
  id: 32003
  also: [kebab, döner, donner kebab, dürüm kebab, chicken doner]
  portion: 350 g, 1 kebab in bread
  roles: handheld meal
  made: { doner meat: 38, pitta bread: 28, yoghurt: 9, tomato: 8, lettuce: 6, cabbage: 6, onion: 5, garlic: 0.4 }
  often: { mayonnaise: 5, hot sauce: 2, sesame seeds: 0.4 }
  rows: { bls: Y921062, frida: 1633 }
doner meat:
  id: 32004
  also: [kebab meat, donner meat]
  portion: 150 g, 1 serving
  wiki: Doner kebab
  roles: roast or grill
  made: { lamb mince: 75, beef mince: 25, onion: 6, salt: 1.5, garlic: 0.8, paprika: 0.6, cumin: 0.4, oregano: 0.2 }
  often: { rusk: 5, yoghurt: 3, soya protein: 2, egg: 2 }
  rows: { cofid: 19-539, frida: 1974 }
  risks:
    celery mustard: Factory seasoning mixes for kebab meat often include celery or mustard.
  tips:
    gluten: Factory-made kebab meat is often bound with rusk, so skipping the bread may not be enough.
chicken shawarma:
  id: 32005
  also: [chicken shawarma wrap]
  portion: 300 g, 1 wrap
  wiki: Shawarma
  roles: handheld meal
  made: { chicken thigh: 44, flatbread: 28, tomato: 8, toum: 6, gherkin: 6, yoghurt: 4, onion: 3, lemon juice: 1.3, baharat: 0.7 }
  often: { tahini sauce: 6, mayonnaise: 5 }
  tips:
    egg: The garlic sauce is sometimes made with egg white or mayonnaise.
shish kebab:
  id: 32006
  also: [lamb shish, lamb kebab]
  portion: 180 g, 2 skewers
  roles: roast or grill
  made: { lamb: 100, onion: 7, olive oil: 3, lemon juice: 2, salt: 0.9, garlic: 0.8, paprika: 0.4 }
  often: { green pepper: 8, yoghurt: 5, beef: 50, flatbread: 25 }
  rows: { cofid: 19-150 }
  tips:
    gluten: It is whole pieces of meat with no binder. Ask for it without bread or bulgur.
chicken shish:
  id: 32007
  also: [shish taouk, shish tawook, chicken kebab, joojeh kabab]
  portion: 180 g, 2 skewers
  wiki: Shish taouk
  roles: roast or grill
  made: { chicken breast: 95, yoghurt: 8, lemon juice: 4, olive oil: 3, garlic: 2, tomato paste: 1.3, salt: 0.9, paprika: 0.5 }
  often: { onion: 6, flatbread: 25 }
  tips:
    dairy: The chicken is usually marinated in yoghurt.
    gluten wheat: The chicken has no coating. Ask for it without bread or bulgur.
kofta:
  id: 32008
  also: [kofte, kafta, kefta, lamb kofta, Adana kebab, koobideh]
  portion: 160 g, 2 skewers
  roles: roast or grill
  made: { lamb mince: 88, onion: 15, parsley: 3, salt: 1, cumin: 0.5, allspice: 0.3, chilli flakes: 0.3 }
  often: { beef mince: 35, breadcrumbs: 5, egg: 4, garlic: 1 }
  risks:
    sulfites: Ready-made koftas are often preserved with sulfites.
  tips:
    gluten: Turkish köfte usually has bread in the mix, while Adana kebab usually does not.
İskender kebab:
  id: 32009
  also: [Iskender]
  portion: 380 g, 1 plateful
  wiki: İskender kebap
  roles: roast or grill
  made: { doner meat: 38, Turkish bread: 21, yoghurt: 21, passata: 14, butter: 5, green pepper: 2 }
kibbeh:
  id: 32010
  also: [kubba, kibbe, içli köfte]
  portion: 140 g, 3 pieces
  roles: small bite
  made: { lamb mince: 46, bulgur: 32, onion: 14, vegetable oil: 8, salt: 0.9, allspice: 0.4, cinnamon: 0.2 }
  often: { beef mince: 25, pine nuts: 3, walnuts: 2, ghee: 1, chilli flakes: 0.3 }
  tips:
    gluten: The shell looks like meat but is kneaded with bulgur wheat.
lahmacun:
  id: 32011
  also: [Turkish pizza, lahmajoun]
  portion: 160 g, 1 lahmacun
  roles: [pizza, handheld meal]
  made: { wheat flour: 35, lamb mince: 23, tomato: 13, onion: 10, red pepper: 7, parsley: 2, tomato paste: 2, salt: 1, garlic: 0.7, yeast: 0.4, chilli flakes: 0.4, water: 5 }
  often: { beef mince: 15, yoghurt: 2 }
  rows: { bls: Y9A1070 }
kıymalı pide:
  id: 32012
  also: [meat pide, Turkish boat pizza]
  portion: 280 g, 1 pide
  wiki: İçli pide
  roles: pizza
  made: { wheat flour: 35, beef mince: 25, onion: 9, tomato: 8, green pepper: 5, butter: 2, salt: 1, yeast: 0.5, water: 14 }
  often: { kashkaval: 10, egg: 4, sesame seeds: 0.4 }
börek:
  id: 32013
  also: [burek, cheese börek, sigara böreği, bourekas]
  portion: 140 g, 1 slice
  roles: [pie or bake, small bite]
  made: { filo pastry: 42, feta: 27, egg: 9, milk: 9, vegetable oil: 7, yoghurt: 5, parsley: 1.5 }
  often: { spinach: 15, beef mince: 15, onion: 5, sesame seeds: 1, peeled potato: 15 }
gözleme:
  id: 32014
  also: [spinach and feta gözleme]
  portion: 220 g, 1 gözleme
  roles: handheld meal
  made: { wheat flour: 36, spinach: 20, feta: 17, onion: 5, olive oil: 4, salt: 0.6, water: 17 }
  often: { yoghurt: 7, butter: 2, yeast: 0.4, chilli flakes: 0.2, lamb mince: 12, beef mince: 12, peeled potato: 12 }
manakish:
  id: 32015
  also: [manoushe, manakeesh, za'atar bread]
  portion: 130 g, 1 flatbread
  roles: [flatbread, pizza]
  made: { wheat flour: 52, olive oil: 13, za'atar: 7, salt: 0.8, yeast: 0.7, sugar: 0.7, water: 26 }
  often: { akkawi: 18 }
manti:
  id: 32016
  also: [Turkish dumplings]
  portion: 300 g, 1 bowl
  wiki: Manti (food)
  roles: pasta dish
  made: { yoghurt: 30, wheat flour: 21, beef mince: 16, onion: 7, egg: 4, butter: 4, tomato paste: 1.3, garlic: 0.9, salt: 0.7, chilli flakes: 0.3, dried mint: 0.1, water: 15 }
menemen:
  id: 32017
  also: [Turkish scrambled eggs]
  portion: 260 g, 1 small pan
  roles: cooked breakfast
  made: { tomato: 48, egg: 38, green pepper: 14, olive oil: 5, salt: 0.6, chilli flakes: 0.2 }
  often: { onion: 10, feta: 6, butter: 3 }
  tips:
    fructans: Many cooks make it without onion, so it is worth asking.
shakshuka:
  id: 32018
  also: [shakshouka, chakchouka]
  portion: 330 g, 1 small pan, with 2 eggs
  wiki: Shakshouka
  roles: cooked breakfast
  made: { canned tomato: 46, egg: 30, red pepper: 13, onion: 10, olive oil: 4, garlic: 1, salt: 0.6, paprika: 0.5, cumin: 0.4 }
  often: { feta: 6, harissa: 1 }
  tips:
    fructans: At home, start it with garlic-infused oil and leek leaves in place of onion and garlic.
stuffed vine leaves:
  id: 32019
  also: [dolma, dolmades, stuffed grape leaves, warak enab, yaprak sarma]
  portion: 120 g, 4 rolls
  wiki: Dolma
  roles: [small bite, antipasto]
  made: { white rice: 53, vine leaves: 18, onion: 14, olive oil: 8, lemon juice: 4, dill: 1, salt: 1, mint: 0.7 }
  often: { lamb mince: 12, beef mince: 12, pine nuts: 2, currants: 2, tomato paste: 1.5 }
  rows: { cofid: 15-823, ciqual: 25217 }
  tips:
    meat: Cold rolls are usually rice and herbs. Hot ones often hold mince.
imam bayildi:
  id: 32020
  also: [Turkish stuffed aubergine]
  portion: 250 g, 1 stuffed aubergine
  wiki: İmam bayıldı
  roles: pie or bake
  made: { aubergine: 58, onion: 20, tomato: 20, olive oil: 10, garlic: 2, parsley: 1, salt: 0.7, sugar: 0.6 }
  often: { green pepper: 5, pine nuts: 1 }
çiğ köfte:
  id: 32021
  also: [chee kofta]
  portion: 130 g, 5 pieces
  roles: small bite
  made: { bulgur: 68, onion: 8, tomato paste: 8, olive oil: 4, chilli flakes: 3, pomegranate molasses: 3, parsley: 2, garlic: 1.2, salt: 1, cumin: 0.5 }
  often: { beef mince: 15, walnuts: 4 }
bulgur pilaf:
  id: 32022
  also: [bulgur pilavı]
  portion: 200 g, 1 cup
  wiki: Pilaf
  roles: [side dish, cooked grain]
  made: { bulgur: 76, onion: 8, tomato: 7, green pepper: 4, olive oil: 3, tomato paste: 2, salt: 0.6 }
  often: { chicken stock: 15, butter: 2 }
vermicelli rice:
  id: 32023
  also: [Lebanese rice, Turkish rice, şehriyeli pilav]
  portion: 180 g, 1 cup
  wiki: Pilaf
  roles: [side dish, cooked grain]
  made: { white rice: 83, pasta: 13, vegetable oil: 2, butter: 2, salt: 0.6 }
  often: { chicken stock: 15, egg pasta: 10, pine nuts: 1 }
  tips:
    gluten: The brown strands in the rice are wheat pasta.
mujaddara:
  id: 32024
  also: [mujadara, mejadra, mudardara]
  portion: 280 g, 1 plateful
  roles: rice dish
  made: { lentils: 40, white rice: 36, onion: 22, olive oil: 6, salt: 0.7, cumin: 0.5 }
  often: { bulgur: 25, yoghurt: 10 }
maqluba:
  id: 32025
  also: [makloubeh, maqlooba]
  portion: 380 g, 1 plateful
  roles: rice dish
  made: { white rice: 42, chicken: 23, aubergine: 14, cauliflower: 8, onion: 5, vegetable oil: 5, tomato: 4, salt: 0.7, garlic: 0.6, baharat: 0.6 }
  often: { almonds: 2, pine nuts: 1, ghee: 1, chicken stock cube: 0.4 }
kabsa:
  id: 32026
  also: [machboos, majboos, chicken mandi]
  portion: 400 g, 1 plateful
  roles: rice dish
  made: { basmati rice: 50, chicken: 30, tomato: 9, onion: 8, vegetable oil: 3, garlic: 0.7, baharat: 0.7, salt: 0.7, dried lime: 0.3 }
  often: { almonds: 2, raisins: 2, ghee: 2, chicken stock cube: 0.4 }
mansaf:
  id: 32027
  portion: 450 g, 1 plateful
  roles: rice dish
  made: { white rice: 37, lamb: 27, yoghurt: 25, flatbread: 6, ghee: 2.5, onion: 2, almonds: 1.5, salt: 0.8, pine nuts: 0.7, cardamom: 0.1, turmeric: 0.1 }
  estimates:
    histamine: 2 The sauce is made from jameed, a dried fermented yoghurt in which histamine can form.
    fructans: 2 The lamb is simmered with onion and served on wheat bread, and both bring fructans.
musakhan:
  id: 32028
  also: [msakhan, sumac chicken]
  portion: 350 g, 1 plateful
  roles: roast or grill
  made: { chicken: 38, onion: 32, flatbread: 24, olive oil: 8, sumac: 1.5, pine nuts: 1.5, salt: 0.7, allspice: 0.2 }
  often: { almonds: 1.5 }
fatteh:
  id: 32029
  also: [fattet hummus, chickpea fatteh]
  portion: 320 g, 1 bowl
  roles: cooked breakfast
  made: { chickpeas: 40, yoghurt: 38, pitta bread: 13, tahini: 4, ghee: 2, pine nuts: 1.7, lemon juice: 1.5, garlic: 0.9, salt: 0.6, cumin: 0.2 }
  often: { paprika: 0.2 }
ful medames:
  id: 32030
  also: [foul medames, ful, foul mudammas]
  portion: 250 g, 1 bowl
  roles: [cooked breakfast, stew]
  made: { dried broad beans: 72, tomato: 8, onion: 5, olive oil: 5, lemon juice: 4, garlic: 1.2, parsley: 1, salt: 0.7, cumin: 0.5, water: 3 }
  often: { egg: 12, chickpeas: 10, tahini: 4 }
sabich:
  id: 32031
  portion: 320 g, 1 filled pitta
  roles: sandwich
  made: { pitta bread: 26, aubergine: 24, egg: 16, tahini sauce: 9, tomato: 7, cucumber: 7, vegetable oil: 5, mango pickle: 3, onion: 3 }
  often: { hummus: 8 }
molokhia:
  id: 32032
  also: [mulukhiyah, mloukhieh]
  portion: 300 g, 1 bowl
  wiki: Mulukhiyah
  roles: [stew, soup]
  made: { chicken stock: 46, jute leaves: 33, chicken: 17, garlic: 2, ghee: 2, ground coriander: 0.6, salt: 0.5 }
  often: { tomato: 3 }
bamia:
  id: 32033
  also: [bamya, okra and lamb stew]
  portion: 320 g, 1 bowl
  roles: stew
  made: { okra: 32, lamb: 25, canned tomato: 24, onion: 8, olive oil: 3, garlic: 1.5, lemon juice: 1, salt: 0.7, ground coriander: 0.4, water: 4 }
  often: { beef: 20, beef stock: 12, ghee: 2 }
ghormeh sabzi:
  id: 32034
  also: [Persian herb stew]
  portion: 300 g, 1 bowl
  roles: stew
  made: { lamb: 28, kidney beans: 13, parsley: 12, onion: 9, leek leaves: 8, fresh coriander: 6, vegetable oil: 6, dried lime: 1, salt: 0.7, dried fenugreek leaves: 0.6, turmeric: 0.3, water: 15 }
  often: { beef: 25, spinach: 6 }
fesenjan:
  id: 32035
  also: [fesenjoon, Persian walnut stew]
  portion: 260 g, 1 bowl
  wiki: Fesenjān
  roles: stew
  made: { chicken: 42, walnuts: 21, pomegranate molasses: 10, onion: 9, sugar: 1.5, vegetable oil: 1.5, salt: 0.6, turmeric: 0.2, water: 14 }
gheimeh:
  id: 32036
  also: [khoresh gheymeh, Persian split pea stew]
  portion: 300 g, 1 bowl
  wiki: Gheimeh
  roles: stew
  made: { lamb: 28, split peas: 22, onion: 11, peeled potato: 10, vegetable oil: 6, tomato paste: 5, dried lime: 1, salt: 0.7, turmeric: 0.3, cinnamon: 0.1, water: 16 }
  often: { beef: 25 }
Persian saffron rice:
  id: 32037
  also: [chelow, tahdig, Persian rice]
  portion: 200 g, 1 plateful
  wiki: Tahdig
  roles: [side dish, cooked grain]
  made: { basmati rice: 93, vegetable oil: 3, butter: 3, salt: 0.6, saffron: 0.02 }
  often: { peeled potato: 6, yoghurt: 4, lavash: 4, egg yolk: 1.5 }
  tips:
    gluten: The golden crust is sometimes a layer of flatbread, so ask what lines the pot.
kuku sabzi:
  id: 32038
  also: [kookoo sabzi, Persian herb frittata]
  portion: 150 g, 2 wedges
  wiki: Kuku (food)
  roles: [cooked breakfast, small bite]
  made: { egg: 52, parsley: 13, fresh coriander: 11, spring onion: 9, vegetable oil: 8, dill: 7, salt: 0.7, turmeric: 0.3 }
  often: { walnuts: 4, barberry: 1.5, wheat flour: 1.5 }
tabbouleh:
  id: 32039
  also: [tabouli, tabouleh]
  portion: 130 g, 1 small bowl
  roles: side salad
  made: { parsley: 27, tomato: 27, bulgur: 22, olive oil: 8, lemon juice: 7, spring onion: 6, mint: 3, salt: 0.6 }
  often: { cucumber: 8 }
  rows: { cofid: 15-885 }
  tips:
    gluten: The grain is bulgur wheat. Quinoa works well in its place.
fattoush:
  id: 32040
  also: [fatoush]
  portion: 180 g, 1 bowl
  roles: side salad
  made: { tomato: 25, cucumber: 22, romaine lettuce: 19, pitta bread: 10, radish: 6, olive oil: 6, spring onion: 4, lemon juice: 4, parsley: 2, mint: 1, sumac: 0.7, salt: 0.5, garlic: 0.4 }
  often: { green pepper: 5, pomegranate molasses: 2 }
Shirazi salad:
  id: 32041
  also: [Israeli salad, Arabic salad, çoban salatası]
  portion: 150 g, 1 small bowl
  roles: side salad
  made: { cucumber: 41, tomato: 39, red onion: 11, lemon juice: 4, olive oil: 4, mint: 0.7, salt: 0.5 }
  often: { green pepper: 6, parsley: 2 }
  estimates:
    fructans: 2 Raw onion is chopped all through it, and even a few spoonfuls bring fructans.
shawarma:
  id: 32042
  also: [lamb shawarma, beef shawarma, shawarma wrap]
  portion: 300 g, 1 wrap
  roles: handheld meal
  made: { flatbread: 28, beef: 22, lamb: 22, tahini sauce: 9, tomato: 8, onion: 6, pickled turnip: 4, vinegar: 1, garlic: 0.7, baharat: 0.7 }
  often: { hummus: 7, yoghurt: 4, mayonnaise: 4 }
shashlik:
  id: 32043
  also: [shashlyk, pork shashlik, šašlykas]
  portion: 180 g, 2 skewers
  roles: roast or grill
  made: { pork: 105, onion: 12, vinegar: 2, vegetable oil: 2, salt: 1, black pepper: 0.3 }
  often: { lamb: 50, beef: 50, kefir: 7, mayonnaise: 4, garlic: 0.7, paprika: 0.4 }
  rows: { bls: Y336022 }
  tips:
    pork: In eastern Europe it is usually pork, and in Central Asia usually lamb, so ask.
