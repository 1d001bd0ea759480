apple:
  id: 1001
  also: [red apple, green apple, eating apple, Granny Smith, Pink Lady, Gala apple, Fuji apple, Braeburn, Honeycrisp, Cox apple, cooking apple, Bramley apple, Red Delicious, Jonathan apple, McIntosh apple]
  portion: 150 g, 1 small apple
  roles: [hand fruit, stewing fruit]
  is: plant
  family: apples and their relatives
  rows: { bls: F110100, frida: 2, fodmap: [apple, apple-granny-smith, apple-pink-lady, apple-jonathan], nickel: apple-red-with-peel-raw, oxalate: apples-raw-with-skin-2023 = 1 x 171688/4, salicylate: apple-granny-smith }
  tips:
    fructose: Cooking and peeling do not remove the fructose. An orange or a kiwi fruit is an easier snack.
    salicylate: Peeled Golden Delicious is the apple lowest in salicylate.
peeled Golden Delicious apple:
  id: 1002
  also: [peeled yellow apple]
  portion: 135 g, 1 small apple
  wiki: Golden Delicious
  roles: [hand fruit, stewing fruit]
  is: plant
  family: apples and their relatives
  rows: { bls: F120100 }
  estimates:
    salicylate: 0 Patient lists put Golden Delicious in the low salicylate group.
  tips:
    salicylate: Choose ripe fruit and peel it thickly. Other varieties hold more, even when peeled.
apple sauce:
  id: 1003
  also: [apple purée, stewed apple, apple compote, canned apple]
  portion: 120 g, half a cup
  roles: [canned fruit, stewing fruit, relish]
  is: plant
  family: apples and their relatives
  rows: { bls: F923900, nickel: applesauce-bottled, oxalate: apple-sauce-2008 = 1 x 171695/1, salicylate: apple-canned }
  risks:
    corn: Sweetened American brands often use corn syrup.
  tips:
    fructose: It often replaces sugar, egg or fat in snack bars and vegan baking, so look for it on labels.
pear:
  id: 1004
  also: [Conference pear, Williams pear, Bartlett pear, Packham pear, Bosc pear, Comice pear, Anjou pear]
  portion: 165 g, 1 medium pear
  roles: [hand fruit, stewing fruit]
  is: plant
  family: apples and their relatives
  rows: { bls: F130100, frida: 9, fodmap: [pear, pear-packham], nickel: pear-with-peel-raw, oxalate: pears-raw-2023 = 1 x 169118/4 }
  estimates:
    histamine: 1 Pears hold little histamine, but some advice lists name them for other amines.
  tips:
    salicylate: Most of the salicylate is in the skin, so peel a ripe pear thickly.
    sorbitol: Pears hold sorbitol whether they are firm, ripe or cooked.
peeled pear:
  id: 1005
  also: [pear without skin]
  portion: 150 g, 1 medium pear
  wiki: Pear
  roles: [hand fruit, stewing fruit]
  is: plant
  family: apples and their relatives
  rows: { bls: F130100, fodmap: pear-packham }
  estimates:
    salicylate: 0 Patient lists put ripe, peeled pear in the lowest salicylate group.
    nickel: 1 Pears take up more nickel than apples, and peeling removes only part of it.
    histamine: 1 Pears hold little histamine, but some advice lists name them for other amines.
  tips:
    salicylate: Choose soft, ripe fruit and peel it thickly.
canned pear:
  id: 1006
  also: [pears in syrup, pears in juice, pear halves]
  portion: 120 g, half a cup, drained
  wiki: Pear
  roles: canned fruit
  is: plant
  family: apples and their relatives
  traits: [canned]
  rows: { bls: F130902, frida: 380, oxalate: canned-pears-2008 = 0.5 x 169936/1 }
  estimates:
    salicylate: 1 Pears in syrup are low in salicylate, but canning juice is pressed with the skins.
  tips:
    salicylate: Choose pears in sugar syrup rather than in juice.
nashi pear:
  id: 1007
  also: [Asian pear, nashi, Korean pear, Chinese pear, apple pear]
  portion: 150 g, 1 fruit
  wiki: Pyrus pyrifolia
  roles: hand fruit
  is: plant
  family: apples and their relatives
  rows: { cofid: 14-205, fodmap: nashi-pear }
  estimates:
    nickel: 1 Pears take up more nickel than apples do.
quince:
  id: 1008
  portion: 90 g, 1 fruit
  roles: stewing fruit
  is: plant
  family: apples and their relatives
  rows: { bls: F140100, cofid: 14-241 }
loquat:
  id: 1009
  also: [Japanese medlar, biwa]
  portion: 80 g, 5 fruits
  roles: hand fruit
  is: plant
  family: apples and their relatives
  rows: { bls: F529100 }
medlar:
  id: 1010
  portion: 60 g, 4 fruits
  wiki: Mespilus germanica
  roles: stewing fruit
  is: plant
  family: apples and their relatives
  rows: { bls: F150100 }
aronia berry:
  id: 1011
  also: [chokeberry, aronia]
  portion: 40 g, 4 tablespoons
  wiki: Aronia
  roles: berry
  is: plant
  family: apples and their relatives
  estimates:
    fructose: 1 Aronia holds about as much fructose as glucose, and the balance varies.
    salicylate: 3 Dark, tart berries are among the fruits richest in salicylate.
    oxalate: 1 Dark berries eaten with their skins and seeds hold some oxalate.
peach:
  id: 1012
  also: [yellow peach, clingstone peach]
  portion: 150 g, 1 medium peach
  roles: [hand fruit, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F203100, frida: 1853, fodmap: [peach, peach-yellow, peach-clingstone], nickel: peach-raw-frozen, oxalate: peaches-raw-2023 = 1 x 169928/3, salicylate: peach }
  tips:
    sorbitol: A couple of thin slices is far easier than a whole peach.
white peach:
  id: 1013
  also: [flat peach, doughnut peach, donut peach, Saturn peach]
  portion: 150 g, 1 medium peach
  wiki: Peach
  roles: hand fruit
  is: plant
  family: stone fruit
  rows: { bls: F203100, fodmap: peach-white, fructans: peach-white, nickel: peach-raw-frozen, salicylate: peach }
canned peach:
  id: 1014
  also: [peaches in syrup, peaches in juice]
  portion: 120 g, half a cup, drained
  wiki: Peach
  roles: canned fruit
  is: plant
  family: stone fruit
  traits: [canned]
  rows: { bls: F203902, frida: 434, oxalate: peaches-canned-juice-packed-2023 = 0.5 x 169930/2 }
  estimates:
    mannitol: 1 Canners use clingstone peaches, which can hold mannitol.
    sorbitol fructans: 2 FODMAP testing finds half a cup of canned peaches high in sorbitol and fructans, even when drained.
  tips:
    fructose: The juice in the can is often pear, apple or grape, so drain it well.
nectarine:
  id: 1015
  also: [white nectarine]
  portion: 140 g, 1 medium nectarine
  roles: hand fruit
  is: plant
  family: stone fruit
  rows: { bls: F202100, frida: 610, fodmap: nectarine, fructans: nectarine, oxalate: nectarines-raw-2023 = 1 x 169914/3 }
apricot:
  id: 1016
  portion: 70 g, 2 apricots
  roles: [hand fruit, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F201100, frida: 1851, fodmap: apricot, oxalate: apricots-raw-2023 = 1 x 171697/3, salicylate: apricot }
canned apricot:
  id: 1017
  also: [apricots in syrup, apricots in juice]
  portion: 120 g, half a cup, drained
  wiki: Apricot
  roles: canned fruit
  is: plant
  family: stone fruit
  traits: [canned]
  rows: { bls: F201902, frida: 403 }
  estimates:
    salicylate: 3 Patient lists put apricots in the highest salicylate group.
    nickel: 1 Canned stone fruit tends to hold more nickel than fresh.
plum:
  id: 1018
  also: [red plum, black plum, Victoria plum, blood plum, pluot]
  portion: 130 g, 2 plums
  roles: [hand fruit, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F220100, frida: 1852, fodmap: plum, amines: plum-1985, oxalate: plums-raw-2023 = 1 x 169949/2, salicylate: plum-dark-red }
  estimates:
    histamine: 1 Plums hold little histamine, but some advice lists name them for other amines.
    fructans: 1 Later FODMAP testing has found fructans in some plums.
greengage:
  id: 1019
  also: [reine claude]
  portion: 100 g, 4 fruits
  roles: [hand fruit, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F225100 }
  estimates:
    salicylate: 1 Patient lists put green plums below red ones for salicylate.
damson:
  id: 1020
  portion: 80 g, 8 fruits
  roles: stewing fruit
  is: plant
  family: stone fruit
  rows: { cofid: 14-077 }
  estimates:
    salicylate: 3 Patient lists put dark plums in the highest salicylate group.
mirabelle plum:
  id: 1021
  also: [mirabelle, yellow plum]
  portion: 100 g, 8 fruits
  roles: [hand fruit, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F224100 }
cherry:
  id: 1022
  also: [sweet cherry, black cherry, Bing cherry, Rainier cherry]
  portion: 80 g, 10 cherries
  roles: [berry, hand fruit]
  is: plant
  family: stone fruit
  rows: { bls: F211100, frida: 1854, fodmap: cherries, oxalate: cherries-sweet-raw-2023 = 0.5 x 171719/2, salicylate: cherries-sweet }
  estimates:
    fructose: 1 FODMAP testing has found excess fructose in some cherries.
  tips:
    sorbitol: Sorbitol adds up quickly here, so count out two or three rather than eating from the bag.
sour cherry:
  id: 1023
  also: [morello cherry, tart cherry, Montmorency cherry]
  portion: 80 g, half a cup
  wiki: Prunus cerasus
  roles: [berry, stewing fruit]
  is: plant
  family: stone fruit
  rows: { bls: F212100 }
canned cherry:
  id: 1024
  also: [cherries in syrup, jarred cherries]
  portion: 100 g, half a cup, drained
  wiki: Cherry
  roles: canned fruit
  is: plant
  family: stone fruit
  traits: [canned]
  rows: { bls: F210902, salicylate: cherries-canned, oxalate: canned-cherries-2008 = 0.5 x 167770/1 }
  estimates:
    nickel: 1 Canned stone fruit tends to hold more nickel than fresh.
glacé cherry:
  id: 1025
  also: [candied cherry]
  portion: 15 g, 3 cherries
  wiki: Candied fruit
  roles: [cake topping, dried fruit]
  is: plant
  family: stone fruit
  rows: { bls: S472200 }
  estimates:
    sorbitol: 1 Candying draws out much of a cherry's sorbitol, but some can remain.
    fructose: 1 The syrup is often glucose-fructose syrup, which can leave excess fructose.
    fructans: 0 A few candied cherries bring next to no fructans.
    histamine: 1 Histamine advice lists are wary of its colours and preservatives.
  risks:
    sulfites: The cherries are usually stored in sulfite brine before they are candied.
    corn wheat: Usually candied in glucose syrup, which is made from corn or wheat.
maraschino cherry:
  id: 1026
  also: [cocktail cherry]
  portion: 10 g, 2 cherries
  roles: cake topping
  is: plant
  family: stone fruit
  estimates:
    sorbitol: 0 Brining washes most of the sorbitol out, and a portion is small.
    fructose: 1 The syrup is often high-fructose corn syrup, which can leave excess fructose.
    fructans: 0 A couple of cocktail cherries bring next to no fructans.
    histamine: 1 Histamine advice lists are wary of its colours and preservatives.
  risks:
    sulfites: The cherries are usually bleached in sulfite brine before they are dyed.
    corn: Often packed in corn syrup.
  tips:
    treeNuts: The almond flavour is usually not made from nuts, but check the label.
dried apple:
  id: 1027
  also: [apple rings]
  portion: 40 g, 6 rings
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F110400, fodmap: dried-apple, oxalate: apples-sulfured-dried-2023 = 0.25 x 171691/1 }
  estimates:
    nickel: 0 Apples take up so little nickel that a dried portion stays low.
  risks:
    sulfites: Often treated with sulfites to keep it pale.
dried pear:
  id: 1028
  portion: 35 g, 2 halves
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F130400, fodmap: dried-pear }
  risks:
    sulfites: Usually treated with sulfites to keep it pale.
dried apricot:
  id: 1029
  also: [Turkish apricot, ready-to-eat apricot]
  portion: 40 g, 5 apricots
  roles: dried fruit
  is: [plant, sulfites]
  family: dried orchard fruit
  rows: { bls: F201400, frida: 458, fodmap: dried-apricot, oxalate: apricots-sulfured-dried-2023 = 5 x 173941/2 }
  tips:
    sulfites: Bright orange ones are among the foods richest in sulfites. Dark brown, unsulfured ones are dried without them.
unsulfured dried apricot:
  id: 1030
  also: [unsulphured dried apricot, organic dried apricot, Hunza apricot]
  portion: 40 g, 5 apricots
  wiki: Dried apricot
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F201400, frida: 458, fodmap: dried-apricot }
  tips:
    sulfites: They should be dark brown. An orange colour means that sulfites were used.
dried peach:
  id: 1031
  also: [dried nectarine]
  portion: 40 g, 3 halves
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F203400, frida: 1276 }
  estimates:
    mannitol: 1 Drying concentrates the mannitol that peaches hold.
  risks:
    sulfites: Usually treated with sulfites to keep its colour.
prune:
  id: 1032
  also: [dried plum]
  portion: 40 g, 4 prunes
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F220400, frida: 221, fodmap: prunes, oxalate: plums-prunes-dried-2023 = 0.25 x 168162/1 }
  tips:
    sorbitol: Sorbitol is a large part of why prunes loosen the bowel. Kiwi fruit can help with constipation without it.
dried cherry:
  id: 1033
  also: [dried sour cherry, dried tart cherry]
  portion: 40 g, 4 tablespoons
  roles: dried fruit
  is: plant
  family: dried orchard fruit
  rows: { bls: F211400 }
  risks:
    sulfites: Some brands add sulfites to keep the colour.
orange:
  id: 1034
  also: [navel orange, Valencia orange, blood orange, Cara Cara orange, citrus fruit]
  portion: 130 g, 1 medium orange
  wiki: Orange (fruit)
  roles: [sweet citrus, hand fruit]
  is: plant
  family: citrus fruit
  traits: [liberator, otherAmines]
  rows: { bls: F603100, frida: 70, fodmap: orange-navel, nickel: orange-raw, oxalate: oranges-raw-2023 = 1 x 169097/4, salicylate: orange }
  tips:
    fructose: A whole orange is easier than a glass of juice, which holds the sugar of several.
    oxalate: Most of the oxalate stays in the pulp, so strained juice holds far less.
mandarin:
  id: 1035
  also: [mandarin orange, clementine, satsuma, tangerine, easy peeler, naartjie]
  portion: 90 g, 1 medium mandarin
  wiki: Mandarin orange
  roles: [sweet citrus, hand fruit]
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { bls: F606100, frida: 560, fodmap: mandarins-imperial, oxalate: tangerines-raw-2023 = 1 x 169105/3, salicylate: mandarin-orange }
  tips:
    fodmap: One is a good snack. Leave a few hours before the next piece of fruit.
canned mandarin:
  id: 1036
  also: [mandarin segments, canned mandarin orange]
  portion: 100 g, half a cup, drained
  wiki: Mandarin orange
  roles: [canned fruit, sweet citrus]
  is: plant
  family: citrus fruit
  traits: [liberator, canned]
  rows: { bls: F606902, frida: 452 }
  estimates:
    oxalate: 1 Canned segments have lost their membranes, where much of the oxalate sits.
tangelo:
  id: 1037
  also: [minneola, ugli fruit]
  portion: 120 g, 1 fruit
  roles: [sweet citrus, hand fruit]
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { salicylate: tangelo }
  estimates:
    salicylate: 3 Patient lists put tangelos in the highest salicylate group.
    fructans: 1 It is a cross with grapefruit, which holds some fructans.
grapefruit:
  id: 1038
  also: [pink grapefruit, ruby grapefruit]
  portion: 125 g, half a grapefruit
  roles: sweet citrus
  is: plant
  family: citrus fruit
  traits: [liberator, otherAmines]
  rows: { bls: F604100, frida: 1856, fodmap: grapefruit, fructans: grapefruit, nickel: grapefruit-raw, oxalate: grapefruit-raw-2023 = 1 x 174673/2, salicylate: grapefruit }
  tips:
    histamine: Grapefruit changes how the body handles many medicines, including some antihistamines, so ask your pharmacist.
pomelo:
  id: 1039
  also: [pummelo, shaddock]
  portion: 150 g, 3 segments
  roles: sweet citrus
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { bls: F605100, frida: 1585 }
  estimates:
    fructans: 1 It is a parent of the grapefruit, which holds some fructans.
kumquat:
  id: 1040
  also: [cumquat]
  portion: 75 g, 4 fruits
  roles: sweet citrus
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { bls: F613100, frida: 932 }
Seville orange:
  id: 1041
  also: [bitter orange, sour orange, naranja agria]
  portion: 50 g, half a fruit
  wiki: Bitter orange
  roles: sour juice
  is: plant
  family: citrus fruit
  traits: [liberator, otherAmines]
  estimates:
    salicylate: 3 Patient lists put oranges in the highest salicylate group.
lemon:
  id: 1042
  also: [Meyer lemon]
  portion: 30 g, half a small lemon
  roles: sour juice
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { bls: F601100, frida: 21, oxalate: lemons-raw-without-peel-2023 = 0.25 x 167746/2 }
  estimates:
    salicylate: 1 Patient lists put lemon in the moderate salicylate group.
lime:
  id: 1043
  also: [Key lime, Persian lime]
  portion: 30 g, half a lime
  wiki: Lime (fruit)
  roles: sour juice
  is: plant
  family: citrus fruit
  traits: [liberator]
  rows: { bls: F602100, oxalate: limes-raw-2023 = 0.125 x 168155/1 }
  estimates:
    salicylate: 0 A patient list puts lime in the lowest salicylate group.
lemon juice:
  id: 1044
  also: [fresh lemon juice]
  portion: 15 g, 1 tablespoon
  wiki: Lemon
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  rows: { bls: F601600, frida: 268, fodmap: lemon-juice, nickel: juice-lemon, oxalate: juice-lemon-raw-2023 = 0.5 x 167747/2 }
  estimates:
    salicylate: 1 Patient lists put lemon in the moderate salicylate group.
  tips:
    sulfites: Squeeze your own, since bottled lemon juice is usually preserved with sulfites.
    salicylate: A pinch of citric acid in water gives the same sharpness.
bottled lemon juice:
  id: 1045
  also: [lemon juice from concentrate, concentrated lemon juice, lemon juice concentrate]
  portion: 15 g, 1 tablespoon
  wiki: Lemon
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  rows: { usda: 167748, nickel: juice-lemon, oxalate: lemon-juice-canned-or-bottled-2008 = 1 x 167747/1 }
  estimates:
    salicylate: 1 Patient lists put lemon in the moderate salicylate group.
  risks:
    sulfites: Most long-life bottles are preserved with metabisulfite.
  tips:
    sulfites: Squeeze fresh lemons and freeze the juice in an ice-cube tray.
lime juice:
  id: 1046
  also: [fresh lime juice]
  portion: 15 g, 1 tablespoon
  wiki: Lime (fruit)
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  rows: { bls: F602600 }
  estimates:
    salicylate: 0 A patient list puts lime in the lowest salicylate group.
  tips:
    sulfites: Squeeze your own, since bottled lime juice is usually preserved with sulfites.
bottled lime juice:
  id: 1047
  also: [lime juice from concentrate, concentrated lime juice, lime juice concentrate]
  portion: 15 g, 1 tablespoon
  wiki: Lime (fruit)
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  rows: { bls: F602600 }
  estimates:
    salicylate: 1 Bottled juice often has peel oil added, which can bring salicylate.
  risks:
    sulfites: Most long-life bottles are preserved with metabisulfite.
  tips:
    sulfites: Bars often use bottled juice, so ask for a fresh wedge.
lemon zest:
  id: 1048
  also: [lemon peel, lemon rind]
  portion: 2 g, 1 teaspoon
  wiki: Zest (ingredient)
  roles: [fresh aromatic, essence]
  is: plant
  family: citrus juice and peel
  traits: [liberator]
orange zest:
  id: 1049
  also: [orange peel, orange rind, dried tangerine peel]
  portion: 2 g, 1 teaspoon
  wiki: Zest (ingredient)
  roles: [fresh aromatic, essence]
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  estimates:
    salicylate: 3 Patient lists put oranges in the highest salicylate group, and the peel holds the most.
lime zest:
  id: 1050
  also: [lime peel, lime rind]
  portion: 2 g, 1 teaspoon
  wiki: Zest (ingredient)
  roles: [fresh aromatic, essence]
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  estimates:
    salicylate: 1 Lime flesh is low in salicylate, but citrus peel holds more.
yuzu:
  id: 1051
  also: [yuzu juice, yuja]
  portion: 15 g, 1 tablespoon of juice
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
calamansi:
  id: 1052
  also: [calamondin, kalamansi, Philippine lime]
  portion: 15 g, 3 fruits, squeezed
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
finger lime:
  id: 1053
  also: [caviar lime]
  portion: 10 g, 1 fruit
  wiki: Citrus australasica
  roles: sour juice
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  estimates:
    oxalate: 1 Finger limes are eaten as pulp, which is where citrus holds its oxalate.
mixed peel:
  id: 1054
  also: [candied peel, candied orange peel, candied lemon peel, candied citron, succade]
  portion: 15 g, 1 tablespoon
  wiki: Candied fruit
  roles: [dried fruit, cake topping]
  is: plant
  family: citrus juice and peel
  traits: [liberator]
  rows: { bls: R381100, cofid: 14-338 }
  estimates:
    oxalate: 1 Citrus peel is rich in oxalate, and boiling removes only part of it.
  risks:
    sulfites: Usually preserved with sulfites.
    corn wheat: Usually candied in glucose syrup, which is made from corn or wheat.
strawberry:
  id: 1055
  also: [wild strawberry]
  portion: 80 g, 7 medium strawberries
  roles: berry
  is: plant
  family: raspberries and their relatives
  traits: [liberator]
  rows: { bls: F301100, frida: 1, fodmap: strawberries, nickel: strawberry-raw-frozen, oxalate: strawberries-raw-2023 = 0.5 x 167762/4, salicylate: berries-other-than-raspberries }
  estimates:
    fructose: 1 Later FODMAP testing has found excess fructose beyond a small handful of strawberries.
  tips:
    fructose: About five medium berries suit most people.
    histamine: Blueberries are the usual swap on low-histamine lists.
raspberry:
  id: 1056
  portion: 75 g, half a cup
  roles: berry
  is: plant
  family: raspberries and their relatives
  traits: [liberator]
  rows: { bls: F302100, frida: 1850, fodmap: raspberry, oxalate: raspberries-raw-2023 = 0.5 x 167755/1, salicylate: raspberries-fresh }
  estimates:
    fructans: 1 Raspberries hold some fructans, which count beyond a small handful.
    oxalate: 1 Surveys of oxalate in raspberries disagree widely, so keep to a small portion.
    fructose: 1 Food tables disagree, and most find a little more fructose than glucose in raspberries.
  tips:
    oxalate: Older lists put raspberries very high. Newer measurements are much lower.
    fructans: A small handful suits most people.
blackberry:
  id: 1057
  also: [bramble berry, marionberry, dewberry]
  portion: 75 g, half a cup
  roles: [berry, stewing fruit]
  is: plant
  family: raspberries and their relatives
  rows: { bls: F303100, frida: 1849, fodmap: blackberry, oxalate: blackberries-2008 = 0.5 x 173946/1, salicylate: berries-other-than-raspberries }
  estimates:
    oxalate: 2 Other surveys find a good deal of oxalate in blackberries, much of it in the seeds.
  tips:
    sorbitol: Blackberries hide in most frozen berry mixes. Blueberries hold no sorbitol to speak of.
boysenberry:
  id: 1058
  also: [youngberry]
  portion: 75 g, half a cup
  roles: berry
  is: plant
  family: raspberries and their relatives
  rows: { bls: F307100, fodmap: boysenberries, salicylate: berries-other-than-raspberries }
  estimates:
    histamine: 1 It is a cross with the raspberry, which histamine advice lists warn of.
loganberry:
  id: 1059
  also: [tayberry]
  portion: 75 g, half a cup
  roles: berry
  is: plant
  family: raspberries and their relatives
  rows: { bls: F306100, salicylate: berries-other-than-raspberries }
  estimates:
    histamine: 1 It is a cross with the raspberry, which histamine advice lists warn of.
    sorbitol: 1 It is a cross with the blackberry, which can hold sorbitol.
    fructans: 1 It is a cross with the raspberry, which holds some fructans.
blueberry:
  id: 1060
  portion: 75 g, half a cup
  roles: berry
  is: plant
  family: blueberries and their relatives
  rows: { bls: F304100, frida: 1848, fodmap: blueberry, nickel: blueberries-raw, oxalate: blueberries-2023 = 0.5 x 171711/1, salicylate: berries-other-than-raspberries }
  ignore:
    bls fructose: The Danish table and FODMAP testing both find fructose and glucose nearly level in blueberries.
  tips:
    fodmap: One of the easiest berries, fresh or frozen. Dried ones are much more concentrated.
bilberry:
  id: 1061
  also: [wild blueberry, huckleberry, blaeberry, whortleberry]
  portion: 75 g, half a cup
  roles: berry
  is: plant
  family: blueberries and their relatives
  rows: { usda: 167640, salicylate: berries-other-than-raspberries }
  estimates:
    fructose: 1 Wild blueberries tend to hold a little more fructose than glucose.
    oxalate: 1 Measurements of oxalate in blueberries and bilberries vary widely.
    fructans: 1 Wild blueberries hold some fructans, which count beyond a small handful.
cranberry:
  id: 1062
  portion: 50 g, half a cup
  roles: [berry, stewing fruit]
  is: plant
  family: blueberries and their relatives
  rows: { usda: 171722, oxalate: cranberries-raw-2023 = 1 x 171722/2, salicylate: berries-other-than-raspberries }
lingonberry:
  id: 1063
  also: [cowberry]
  portion: 50 g, half a cup
  wiki: Vaccinium vitis-idaea
  roles: [berry, stewing fruit]
  is: plant
  family: blueberries and their relatives
  rows: { bls: F401100, frida: 769 }
  estimates:
    fructans: 1 It has had little testing, and its close relative the cranberry holds fructans.
blackcurrant:
  id: 1064
  portion: 60 g, half a cup
  roles: [berry, stewing fruit]
  is: plant
  family: currants and gooseberries
  rows: { bls: F323100, frida: 11, oxalate: black-currants-cotswold-cross-raw-1962, salicylate: currants-black }
  estimates:
    oxalate: 1 Later surveys find more oxalate in blackcurrants than the early figure shows.
redcurrant:
  id: 1065
  portion: 60 g, half a cup
  roles: [berry, stewing fruit]
  is: plant
  family: currants and gooseberries
  rows: { bls: F321100, frida: 40, salicylate: currants-red }
white currant:
  id: 1066
  portion: 60 g, half a cup
  roles: berry
  is: plant
  family: currants and gooseberries
  rows: { bls: F322100 }
gooseberry:
  id: 1067
  portion: 75 g, half a cup
  roles: [stewing fruit, berry]
  is: plant
  family: currants and gooseberries
  rows: { bls: F305100, frida: 51 }
  ignore:
    bls sorbitol: The figure is borrowed from plums, which are unrelated.
    bls totalPolyols: The figure is borrowed from plums, which are unrelated.
cantaloupe:
  id: 1068
  also: [rockmelon, muskmelon, Charentais melon, cantaloupe melon]
  portion: 135 g, 1 thick wedge
  roles: melon
  is: plant
  family: sweet melons
  rows: { bls: F532100, frida: 491, fodmap: melon-cantaloupe, fructans: melon-cantaloupe, nickel: cantaloupe-raw-frozen, oxalate: cantaloupe-2023 = 0.25 x 169092/6, salicylate: cantaloupe }
  tips:
    fructans: It is the easiest of the melons, and a slimmer wedge suits most people.
honeydew melon:
  id: 1069
  also: [honeydew, melon, canary melon, piel de sapo]
  portion: 125 g, 1 wedge
  wiki: Honeydew (melon)
  roles: melon
  is: plant
  family: sweet melons
  rows: { bls: F533100, frida: 1857, fodmap: melon-honeydew, fructans: melon-honeydew, oxalate: honeydew-melon-2008 = 1 x 169911/1 }
  tips:
    fructans: Half a cup of cubes suits most people.
Galia melon:
  id: 1070
  portion: 135 g, 1 thick wedge
  roles: melon
  is: plant
  family: sweet melons
  rows: { frida: 1694 }
  overrule:
    fructose: 1 Food tables find a little excess fructose, but FODMAP testing finds none in the closely related cantaloupe and honeydew.
watermelon:
  id: 1071
  portion: 280 g, 1 wedge
  roles: melon
  is: plant
  family: sweet melons
  rows: { bls: F535100, frida: 36, fodmap: watermelon-seedless, fructans: watermelon-seedless, nickel: watermelon-raw-frozen, oxalate: watermelon-2023 = 1 x 167765/4 }
  tips:
    fodmap: It holds three FODMAPs at once. A slim wedge of cantaloupe is much easier.
banana:
  id: 1072
  also: [firm banana, just-ripe banana, unripe banana, Cavendish banana]
  portion: 120 g, 1 medium banana
  roles: [hand fruit, tropical fruit]
  is: plant
  family: bananas and plantains
  traits: [liberator]
  rows: { bls: F503100, frida: 3, fodmap: banana-common, amines: banana-1985, nickel: banana-raw, oxalate: bananas-raw-2023 = 1 x 173944/5 }
  tips:
    fructans: This rating is for a firm banana with no brown spots. Fructans build up as it ripens.
    histamine: Amines rise as the skin browns, so choose firm fruit.
ripe banana:
  id: 1073
  also: [overripe banana, spotted banana, brown banana]
  portion: 120 g, 1 medium banana
  wiki: Banana
  roles: [hand fruit, tropical fruit]
  is: plant
  family: bananas and plantains
  traits: [liberator, otherAmines]
  rows: { bls: F503100, frida: 3, amines: banana-ripe-pulp-1986, nickel: banana-raw, oxalate: bananas-raw-2023 = 1 x 173944/5, fructans: banana-common }
  estimates:
    fructans: 2 Fructans build up as a banana ripens, and a whole spotted one tests high.
  tips:
    fructans: A few slices of ripe banana suit most people, as does a whole firm one.
sugar banana:
  id: 1074
  also: [lady finger banana, baby banana, apple banana]
  portion: 75 g, 2 small bananas
  wiki: Lady Finger banana
  roles: [hand fruit, tropical fruit]
  is: plant
  family: bananas and plantains
  traits: [liberator]
  rows: { fodmap: banana-sugar }
  estimates:
    salicylate: 2 Patient lists put sugar bananas in the high salicylate group, unlike common ones.
    fructose: 1 Sugar bananas test low when firm, but gain excess fructose as they ripen.
green banana:
  id: 1075
  also: [cooking banana, matoke, matooke, raw banana, guineo verde]
  portion: 150 g, 2 small bananas
  wiki: Cooking banana
  roles: [starchy mash, potato side]
  is: plant
  family: bananas and plantains
  estimates:
    oxalate: 2 Unripe bananas hold more oxalate than ripe ones, and a portion is large.
plantain:
  id: 1076
  also: [green plantain, ripe plantain, plátano macho]
  portion: 150 g, 1 cup, sliced
  wiki: Cooking banana
  roles: [potato side, starchy mash]
  is: plant
  family: bananas and plantains
  rows: { bls: F545100, amines: plantain-1985 }
  estimates:
    oxalate: 2 Plantains hold some oxalate, which adds up over a side dish.
  tips:
    histamine: Green plantains are usually easier than black, very ripe ones.
dried banana:
  id: 1077
  also: [sun-dried banana]
  portion: 30 g, 2 pieces
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: bananas and plantains
  traits: [liberator, otherAmines]
  rows: { bls: F503400 }
  estimates:
    salicylate: 1 Fresh banana is low in salicylate, but drying concentrates what there is.
    fructans: 2 It is made from ripe bananas, and drying concentrates their fructans.
  risks:
    sulfites: Some brands add sulfites to slow browning.
lychee:
  id: 1078
  also: [litchi]
  portion: 80 g, 8 lychees
  roles: tropical fruit
  is: plant
  family: lychees and their relatives
  rows: { bls: F515100, fodmap: lychee, oxalate: lychee-raw-2014 }
  risks:
    sulfites: Imported lychees are often treated with sulfur dioxide to keep their shells red.
canned lychee:
  id: 1079
  also: [lychees in syrup]
  portion: 100 g, half a cup, drained
  wiki: Lychee
  roles: [canned fruit, tropical fruit]
  is: plant
  family: lychees and their relatives
  traits: [canned]
  rows: { bls: F515902 }
  estimates:
    oxalate: 2 Lychees hold more oxalate than most fruit.
    nickel: 1 Canned fruit tends to hold more nickel than fresh.
longan:
  id: 1080
  also: [dragon eye fruit]
  portion: 50 g, 15 longans
  roles: tropical fruit
  is: plant
  family: lychees and their relatives
  rows: { fodmap: longan, fructans: longan }
  risks:
    sulfites: Imported longans are often treated with sulfur dioxide to keep them from browning.
rambutan:
  id: 1081
  portion: 70 g, 6 rambutans
  roles: tropical fruit
  is: plant
  family: lychees and their relatives
  rows: { bls: F559100, fodmap: rambutan, fructans: rambutan }
guinep:
  id: 1082
  also: [quenepa, mamoncillo, Spanish lime, chenet]
  portion: 50 g, 10 fruits
  wiki: Melicoccus bijugatus
  roles: tropical fruit
  is: plant
  family: lychees and their relatives
custard apple:
  id: 1083
  also: [sugar apple, sweetsop, sitaphal, atemoya]
  portion: 120 g, half a fruit
  roles: tropical fruit
  is: plant
  family: custard apples
  rows: { cofid: 14-076, fodmap: custard-apple, oxalate: custard-apple-raw-2014 }
  estimates:
    galactans: 1 Later FODMAP lists warn of galactans in custard apple.
cherimoya:
  id: 1084
  also: [chirimoya]
  portion: 120 g, half a fruit
  roles: tropical fruit
  is: plant
  family: custard apples
  rows: { usda: 173953 }
soursop:
  id: 1085
  also: [guanábana, graviola, guyabano]
  portion: 110 g, half a cup of pulp
  roles: tropical fruit
  is: plant
  family: custard apples
raisins:
  id: 1086
  also: [dark raisins, kishmish]
  portion: 40 g, 4 tablespoons
  wiki: Raisin
  roles: dried fruit
  is: plant
  family: dried grapes
  rows: { bls: F840100, frida: 880, nickel: raisins, oxalate: raisins-2023 = 1 oz, salicylate: raisins }
  tips:
    fructans: Keep to about a tablespoon, and count what is already in muesli and buns.
    sulfites: Dark raisins are usually dried without sulfites, while golden ones are treated. Check the label.
sultanas:
  id: 1087
  portion: 40 g, 4 tablespoons
  wiki: Sultana (grape)
  roles: dried fruit
  is: plant
  family: dried grapes
  rows: { bls: F840100 }
  risks:
    sulfites: Paler sultanas are often treated with sulfites.
golden raisins:
  id: 1088
  also: [golden sultanas]
  portion: 40 g, 4 tablespoons
  wiki: Raisin
  roles: dried fruit
  is: [plant, sulfites]
  family: dried grapes
  rows: { bls: F840100 }
  tips:
    sulfites: Sulfur dioxide is what keeps them golden. Dark raisins are usually dried without it.
currants:
  id: 1089
  also: [dried currants, Zante currants, Corinth raisins]
  portion: 40 g, 4 tablespoons
  wiki: Zante currant
  roles: dried fruit
  is: plant
  family: dried grapes
  rows: { bls: F840300 }
mixed dried fruit:
  id: 1090
  also: [dried fruit, dried vine fruit]
  portion: 40 g, 4 tablespoons
  wiki: Dried fruit
  roles: dried fruit
  made: { sultanas: 50, raisins: 25, currants: 15, mixed peel: 10 }
  often: { glacé cherry: 4, dried apricot: 8 }
  rows: { cofid: 14-087 }
date:
  id: 1091
  also: [dried date, Deglet Noor date, khajoor, date paste]
  portion: 35 g, 5 dates
  wiki: Date palm
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { bls: F504400, frida: 533, oxalate: dates-2023 = 5 x 171726/2, salicylate: dates-dried }
  ignore:
    bls fructose: The Danish and American tables both find more glucose than fructose in dates.
  estimates:
    fructans: 1 Dates hold fructans, which count beyond a few small ones.
    sorbitol: 1 FODMAP testing finds sorbitol in dates, which counts beyond a few small ones.
  tips:
    fructans: Dates are the base of many snack bars with no added sugar, and one bar can hold several.
Medjool date:
  id: 1092
  portion: 48 g, 2 dates
  wiki: Medjool
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { usda: 168191, salicylate: dates-fresh }
  estimates:
    oxalate: 3 Dates are rich in oxalate, and Medjools are large.
    sorbitol: 1 Dates hold a little sorbitol, which counts in two large ones.
  tips:
    fructans: One date suits most people.
dried fig:
  id: 1093
  also: [anjeer]
  portion: 40 g, 2 large figs
  wiki: Fig
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { bls: F505400, frida: 348, oxalate: figs-dried-2023 = 1 x 174665/2, salicylate: figs-dried }
  risks:
    sulfites: Soft, ready-to-eat figs are sometimes preserved with sulfites.
dried cranberry:
  id: 1094
  also: [Craisins]
  portion: 40 g, 4 tablespoons
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { bls: F414400, usda: 171723, oxalate: cranberries-dried-sweetened-2023 = 1 x 171723/1 }
  ignore:
    bls fructose: The American and French tables both find more glucose than fructose in sugared cranberries.
  estimates:
    fructans: 2 Dried cranberries test low in fructans at a tablespoon, but a handful is well past the limit.
    nickel: 0 They are mostly added sugar, and cranberries take up little nickel.
  tips:
    fructose: Choose ones sweetened with sugar. Those sweetened with apple juice hold much more fructose and sorbitol.
dried blueberry:
  id: 1095
  portion: 40 g, 4 tablespoons
  wiki: Blueberry
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  estimates:
    fructose: 2 Drying concentrates their fructose, and many are sweetened with apple juice.
    oxalate: 2 Drying concentrates the oxalate that blueberries hold.
dried mango:
  id: 1096
  also: [aam papad]
  portion: 40 g, 5 strips
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { bls: F516400 }
  estimates:
    oxalate: 0 Mango holds so little oxalate that a dried portion stays low.
  risks:
    sulfites: Often treated with sulfites to keep its colour.
dried pineapple:
  id: 1097
  portion: 40 g, 4 tablespoons
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  traits: [liberator]
  rows: { bls: F501400, oxalate: dried-pineapples-2008 = 0.5 x 62120100/2 }
  risks:
    sulfites: Often treated with sulfites to keep its colour.
dried papaya:
  id: 1098
  also: [candied papaya, dried pawpaw]
  portion: 40 g, 4 tablespoons
  wiki: Dried fruit
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  traits: [liberator]
  rows: { bls: F517400 }
  estimates:
    oxalate: 0 Papaya holds so little oxalate that a dried portion stays low.
    salicylate: 2 Fresh papaya is low in salicylate, but patient lists warn of all dried fruit.
  risks:
    sulfites: Often treated with sulfites to keep its colour.
freeze-dried strawberry:
  id: 1099
  also: [dried strawberry, strawberry powder]
  portion: 10 g, half a cup
  wiki: Strawberry
  roles: [dried fruit, cake topping]
  is: plant
  family: dried soft and tropical fruit
  traits: [liberator]
  rows: { bls: F301400 }
  estimates:
    fructans oxalate nickel: 0 A portion equals a handful of fresh strawberries, which are low in fructans, oxalate and nickel.
    fructose: 1 Later FODMAP testing has found excess fructose beyond a small handful of strawberries.
goji berry:
  id: 1100
  also: [wolfberry, goji, dried goji berry]
  portion: 20 g, 3 tablespoons
  wiki: Goji
  roles: dried fruit
  is: nightshade
  family: dried soft and tropical fruit
  rows: { ciqual: 13183 }
  estimates:
    oxalate: 3 Goji berries are among the fruits richest in oxalate.
  risks:
    sulfites: Often treated with sulfites to keep the berries red.
  tips:
    nightshades: Look for goji in trail mixes, herbal teas and Chinese soups.
dried mulberry:
  id: 1101
  portion: 30 g, 3 tablespoons
  wiki: Morus (plant)
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  estimates:
    fructose: 2 Mulberries hold a little more fructose than glucose, and drying concentrates it.
    oxalate: 2 Mulberries, like the related figs, hold a good deal of oxalate.
dried jujube:
  id: 1102
  also: [red date, Chinese date, hong zao, daechu]
  portion: 25 g, 5 fruits
  wiki: Jujube
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  rows: { usda: 168152 }
  risks:
    sulfites: Sometimes treated with sulfur dioxide to keep its colour.
barberry:
  id: 1103
  also: [zereshk, dried barberry]
  portion: 8 g, 1 tablespoon
  wiki: Berberis vulgaris
  roles: dried fruit
  is: plant
  family: dried soft and tropical fruit
  estimates:
    fructose: 0 Barberries are very sour, and a spoonful brings little fructose.
    fructans: 1 Most dried fruit holds fructans, though a spoonful brings only some.
green olives:
  id: 1104
  also: [olives, Manzanilla olives, Castelvetrano olives, Nocellara olives, queen olives]
  portion: 30 g, 8 olives
  wiki: Olive
  roles: [antipasto, pickle]
  is: plant
  family: table olives
  traits: [fermented]
  rows: { cofid: 14-340 }
  tips:
    fodmap: Choose olives in plain brine, since marinated and stuffed ones often come with garlic.
    fish: Stuffed olives may hold anchovy, so check the jar.
black olives:
  id: 1105
  also: [Kalamata olives, ripe olives, Niçoise olives]
  portion: 30 g, 8 olives
  wiki: Olive
  roles: [antipasto, pickle]
  is: plant
  family: table olives
  traits: [fermented]
  rows: { frida: 1257, nickel: olives-black-pitted, oxalate: olives-canned-ripe-2023 = 3 x 169094/2 }
  estimates:
    salicylate: 2 Patient lists put black olives between moderate and high for salicylate.
  tips:
    salicylate: Black olives hold less salicylate than green ones.
pimento-stuffed olives:
  id: 1106
  also: [pepper-stuffed olives, cocktail olives]
  portion: 30 g, 8 olives
  wiki: Olive
  roles: [antipasto, pickle]
  is: [plant, nightshade]
  family: table olives
  traits: [fermented]
  rows: { bls: H510900 }
  tips:
    fish: Similar jars are stuffed with anchovy, almond or cheese, so check which filling you have.
physalis:
  id: 1107
  also: [Cape gooseberry, goldenberry, ground cherry, Inca berry, uchuva]
  portion: 50 g, 10 fruits
  wiki: Physalis peruviana
  roles: [berry, tropical fruit]
  is: nightshade
  family: nightshade berries
  estimates:
    fructans: 0 A small helping is reported to test low in fructans and other FODMAPs.
  tips:
    nightshades: It often garnishes restaurant desserts, so ask for it to be left off.
tamarillo:
  id: 1108
  also: [tree tomato, tomate de árbol]
  portion: 80 g, 1 fruit
  roles: tropical fruit
  is: nightshade
  family: nightshade berries
  rows: { cofid: 14-264, fodmap: tamarillo }
  estimates:
    salicylate: 1 Patient lists put tamarillo between low and moderate for salicylate.
    fructans: 2 It has no published figure for fructans, but FODMAP diet advice lists it with the fruit to avoid.
lulo:
  id: 1109
  also: [naranjilla]
  portion: 80 g, 1 fruit
  wiki: Solanum quitoense
  roles: tropical fruit
  is: nightshade
  family: nightshade berries
  rows: { usda: 167790 }
pepino melon:
  id: 1110
  also: [pepino dulce, melon pear]
  portion: 120 g, 1 small fruit
  wiki: Solanum muricatum
  roles: melon
  is: nightshade
  family: nightshade berries
  estimates:
    fructose: 1 Pepino tends to hold a little more fructose than glucose.
  tips:
    nightshades: Despite its name, it is a relative of the tomato and not a melon.
grapes:
  id: 1111
  also: [red grapes, green grapes, black grapes, white grapes, seedless grapes, Concord grapes, muscat grapes]
  portion: 80 g, 16 grapes
  wiki: Grape
  roles: [hand fruit, berry]
  is: plant
  family: fruit flesh
  rows: { bls: F310100, frida: 54, fodmap: [grapes, grapes-thompson, grapes-red-globe, grapes-ralli-seedless, grapes-black-muscatel], nickel: grapes-seedless-red-green-raw, oxalate: grapes-red-or-green-seedless-2023 = 0.5 x 174683/1, salicylate: [grapes-sultana, grapes-red] }
  tips:
    fructose: Older lists call grapes low in FODMAPs, but later testing found excess fructose. Start with just a few.
    sulfites: Grapes are often shipped with sulfur dioxide pads. Little stays on the fruit, but wash it well or buy organic.
kiwi fruit:
  id: 1112
  also: [kiwi, green kiwi, gold kiwi, Chinese gooseberry, kiwi berry, golden kiwi]
  portion: 70 g, 1 fruit
  wiki: Kiwifruit
  roles: [hand fruit, tropical fruit]
  is: plant
  family: fruit flesh
  traits: [liberator]
  rows: { bls: F514100, frida: 1858, fodmap: kiwi-fruit, amines: [kiwi-fruit-1985, kiwi-fruit-fresh-2016], oxalate: kiwi-2008 = 1 x 168153/2 }
  estimates:
    salicylate: 2 Patient lists put kiwi fruit between moderate and high for salicylate.
  tips:
    fodmap: It can ease constipation without the sorbitol of prunes.
avocado:
  id: 1113
  also: [Hass avocado, avocado pear, aguacate, palta]
  portion: 75 g, half a medium avocado
  roles: [salad vegetable, dip]
  is: plant
  family: fruit flesh
  traits: [liberator, otherAmines]
  rows: { bls: F502100, frida: 616, fodmap: avocado, nickel: avocado-raw, oxalate: avocado-2023 = 0.5 x 171705/4, salicylate: avocado }
  tips:
    sorbitol: Newer testing suggests that much of this is perseitol, a related sugar alcohol. A few slices suit most people.
    histamine: Amines rise as it softens and browns, so eat it just ripe and freshly cut.
mango:
  id: 1114
  also: [Alphonso mango, Kesar mango, Ataulfo mango, mango pulp, mango purée]
  portion: 165 g, 1 cup of pieces
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F516100, frida: 1859, fodmap: mango, nickel: mango-raw-frozen, oxalate: mangos-raw-2023 = 0.5 x 169910/2 }
  estimates:
    salicylate: 1 Patient lists put mango in the moderate salicylate group.
  tips:
    fructose: A few cubes are easier than a whole cheek. Papaya has a similar texture and no excess fructose.
green mango:
  id: 1115
  also: [unripe mango, raw mango, kairi]
  portion: 80 g, half a cup, sliced
  wiki: Mango
  roles: [tropical fruit, salad vegetable]
  is: plant
  family: fruit flesh
  rows: { cofid: 13-273 }
  estimates:
    sorbitol fructans: 0 Testing finds no sorbitol or fructans in mango.
    fructose: 1 Fructose overtakes glucose as soon as a mango begins to ripen.
    salicylate: 2 Mango holds a moderate amount of salicylate, and unripe fruit holds more.
    oxalate: 1 Unripe mango holds more oxalate than ripe.
pineapple:
  id: 1116
  also: [ananas]
  portion: 85 g, 1 slice
  roles: tropical fruit
  is: plant
  family: fruit flesh
  traits: [liberator]
  rows: { bls: F501100, frida: 1855, fodmap: pineapple, amines: pineapple-1985, nickel: pineapple-raw-frozen, oxalate: pineapple-raw-2023 = 0.5 x 169124/1, salicylate: pineapple }
  estimates:
    fructans: 0 Fresh pineapple tests low in fructans up to about a cup.
  tips:
    fodmap: Fresh pineapple is easier than canned or dried.
canned pineapple:
  id: 1117
  also: [pineapple rings, pineapple chunks, crushed pineapple]
  portion: 125 g, 3 rings, drained
  wiki: Pineapple
  roles: [canned fruit, tropical fruit]
  is: plant
  family: fruit flesh
  traits: [liberator, canned]
  rows: { bls: F501902, frida: 423, oxalate: pineapple-canned-in-heavy-syrup-includes-syrup-2023 = 0.5 x 169126/1 }
  ignore:
    bls fructose: The Danish table finds more glucose than fructose in canned pineapple, and the fresh fruit tests free of excess fructose.
  estimates:
    fructose: 1 Food tables disagree on whether canned pineapple holds more fructose than glucose.
    fructans: 1 Canned pineapple tests higher in fructans than fresh, above all in syrup.
    salicylate: 3 Patient lists put pineapple in the highest salicylate group.
papaya:
  id: 1118
  also: [pawpaw, papaw, red papaya]
  portion: 145 g, 1 cup of pieces
  roles: [tropical fruit, melon]
  is: plant
  family: fruit flesh
  traits: [liberator]
  rows: { bls: F517100, frida: 510, oxalate: papaya-ripe-raw-2014, fodmap: paw-paw }
  estimates:
    salicylate: 0 Patient lists put papaya in the low salicylate group.
green papaya:
  id: 1119
  also: [unripe papaya, raw papaya]
  portion: 100 g, 1 cup, shredded
  wiki: Papaya
  roles: salad vegetable
  is: plant
  family: fruit flesh
  traits: [liberator]
  estimates:
    fructose sorbitol fructans: 0 Papaya tests low in excess fructose, sorbitol and fructans.
    salicylate oxalate: 1 Unripe papaya is likely to hold more salicylate and oxalate than the ripe fruit.
passion fruit:
  id: 1120
  also: [granadilla, maracuyá, lilikoi]
  portion: 36 g, 2 fruits
  wiki: Passion fruit (fruit)
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F508100, frida: 1055 }
  estimates:
    sorbitol fructans: 0 Two passion fruits test low in sorbitol and fructans.
    salicylate: 1 Patient lists put passion fruit in the moderate salicylate group.
    oxalate nickel: 0 The pulp of two fruits is too little to bring much oxalate or nickel.
pomegranate:
  id: 1121
  also: [pomegranate seeds, pomegranate arils, anar]
  portion: 87 g, half a cup of seeds
  roles: [berry, tropical fruit]
  is: plant
  family: fruit flesh
  rows: { bls: F506100, frida: 1829, fodmap: pomegranate, oxalate: [pomegranates-raw-2023 = 1 x 169134/1, pomegranate-ripe-with-seed-raw-2014] }
  ignore:
    bls fructose: The Danish table finds fructose and glucose level in pomegranate seeds.
  estimates:
    fructans: 2 Pomegranate tests high in fructans at half a cup.
    salicylate: 1 Patient lists put pomegranate between low and moderate for salicylate.
    oxalate: 1 Surveys disagree, and one that included the seeds found much more oxalate.
  tips:
    fructans: A spoonful or two scattered over a dish suits most people.
fig:
  id: 1122
  also: [fresh fig, black fig, green fig]
  portion: 100 g, 2 medium figs
  roles: hand fruit
  is: plant
  family: fruit flesh
  rows: { bls: F505100, fodmap: figs, oxalate: figs-raw-2023 = 1 x 173021/2 }
  estimates:
    fructose: 2 FODMAP testing has found excess fructose in fresh figs, though food tables do not.
    fructans: 1 Dried figs test high in fructans, so fresh ones are likely to hold some.
    salicylate: 1 Patient lists put fresh figs in the moderate salicylate group.
    nickel: 1 Figs are full of seeds and take up more nickel than most fruit.
fresh date:
  id: 1123
  also: [Barhi date, yellow date, rutab]
  portion: 50 g, 4 dates
  wiki: Date palm
  roles: hand fruit
  is: plant
  family: fruit flesh
  rows: { bls: F504100, salicylate: dates-fresh }
  estimates:
    fructans: 1 Dates hold fructans, which count beyond a few small ones.
    oxalate: 2 Dates hold a good deal of oxalate.
    sorbitol: 1 FODMAP testing finds sorbitol in dried dates, and fresh ones are likely to hold some.
    nickel: 1 Dried dates hold a moderate amount of nickel, and low-nickel diet sheets limit dates.
persimmon:
  id: 1124
  also: [kaki, Sharon fruit, Fuyu persimmon, Hachiya persimmon]
  portion: 170 g, 1 fruit
  roles: hand fruit
  is: plant
  family: fruit flesh
  rows: { bls: F507100, frida: 593, fodmap: persimmon, fructans: persimmon }
  estimates:
    salicylate: 1 Patient lists put persimmon in the moderate salicylate group.
    oxalate: 1 Diet lists put persimmon at a moderate level for oxalate.
rhubarb:
  id: 1125
  also: [stewed rhubarb, forced rhubarb]
  portion: 100 g, 2 stalks
  roles: stewing fruit
  is: plant
  family: fruit flesh
  rows: { bls: F081100, frida: 10, fodmap: rhubarb, oxalate: rhubarb-2008 = 0.5 x 167758/1 }
  estimates:
    fructans galactans: 0 Rhubarb tests low in fructans and galactans.
    salicylate: 1 Patient lists put rhubarb in the moderate salicylate group.
    histamine: 0 Fresh rhubarb holds next to no histamine.
  tips:
    oxalate: Calcium in custard or yoghurt binds some of the oxalate, but a great deal remains.
guava:
  id: 1126
  also: [pink guava, guayaba, amrood, firm guava, unripe guava]
  portion: 90 g, 1 large guava
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F513100, frida: 633, oxalate: guava-green-raw-2014 }
  estimates:
    sorbitol fructans: 0 Guava tests low in sorbitol and fructans.
    salicylate: 3 Patient lists put guava in the highest salicylate group.
    histamine: 1 Some histamine advice lists warn of guava, though the evidence is weak.
  tips:
    fructose: Soft, ripe guava has tested much lower in excess fructose than firm fruit.
feijoa:
  id: 1127
  also: [pineapple guava]
  portion: 85 g, 2 fruits
  wiki: Feijoa sellowiana
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F563100 }
  estimates:
    fructans: 0 Like the related guava, it is not known for fructans.
    salicylate: 2 It is a relative of the guava, which is rich in salicylate.
    oxalate: 3 Feijoa is among the fruits richest in oxalate.
    sorbitol: 0 Like the related guava, it is not known for sorbitol.
    fructose: 2 Feijoa holds more fructose than glucose, and FODMAP lists rate a couple of fruits as high.
wax apple:
  id: 1128
  also: [rose apple, Java apple, water apple, jambu, Otaheite apple]
  portion: 100 g, 2 fruits
  wiki: Syzygium samarangense
  roles: [tropical fruit, hand fruit]
  is: plant
  family: fruit flesh
  estimates:
    fructose: 1 Its fructose and glucose are close, and the balance varies.
    sorbitol fructans: 0 It is a relative of the guava, not the apple, and is not known for sorbitol or fructans.
    salicylate: 2 It is a relative of the guava, which is rich in salicylate.
    oxalate: 2 Fruits of the myrtle family tend to hold a good deal of oxalate.
jamun:
  id: 1129
  also: [Java plum, jambolan, duhat]
  portion: 70 g, half a cup
  wiki: Syzygium cumini
  roles: [tropical fruit, berry]
  is: plant
  family: fruit flesh
  rows: { oxalate: jambolan-raw-2014 }
  estimates:
    fructose: 1 Its fructose and glucose are close, and the balance varies.
    sorbitol fructans: 0 It is a relative of the guava, not the plum, and is not known for sorbitol or fructans.
    salicylate: 2 It is a relative of the guava, which is rich in salicylate.
dragon fruit:
  id: 1130
  also: [pitaya, pitahaya]
  portion: 150 g, half a large fruit
  wiki: Pitaya
  roles: [tropical fruit, melon]
  is: plant
  family: fruit flesh
  rows: { fodmap: dragonfruit }
  estimates:
    oxalate: 2 Cactus fruits hold oxalate crystals, mostly around the seeds.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
prickly pear:
  id: 1131
  also: [cactus fruit, cactus pear, Indian fig]
  portion: 100 g, 1 fruit
  wiki: Opuntia
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F556100, fodmap: prickly-pear }
  estimates:
    oxalate: 2 Cactus fruits hold oxalate crystals, mostly around the seeds.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
star fruit:
  id: 1132
  also: [carambola]
  portion: 90 g, 1 fruit
  wiki: Carambola
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F553100, frida: 579, fodmap: carambola }
  estimates:
    oxalate: 3 Star fruit is among the foods richest in soluble oxalate.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
  tips:
    oxalate: Avoid it altogether with kidney disease, since it also holds a nerve toxin that weak kidneys cannot clear.
jackfruit:
  id: 1133
  also: [ripe jackfruit, langka, nangka]
  portion: 80 g, half a cup, sliced
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { bls: F549100, usda: 174687, oxalate: jackfruit-ripe-raw-2014 }
  ignore:
    bls fructose: The American and British tables both find far more fructose in ripe jackfruit, about level with its glucose.
  estimates:
    fructans: 1 Ripe jackfruit holds some fructans.
    sorbitol: 0 Like the related fig and breadfruit, it is not known for sorbitol.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
young jackfruit:
  id: 1134
  also: [green jackfruit, canned young jackfruit, pulled jackfruit, kathal]
  portion: 100 g, half a cup, drained
  wiki: Jackfruit
  roles: plant protein
  is: plant
  family: fruit flesh
  traits: [canned]
  estimates:
    fructose sorbitol: 0 It is picked before its sugars form, so it holds little fructose or sorbitol.
    fructans: 0 Canned, drained young jackfruit tests low in fructans.
    oxalate: 2 Ripe jackfruit holds a fair amount of oxalate, and the young fruit is likely to match.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
  tips:
    fodmap: Buy it plain in water or brine and rinse it. Ready-seasoned packs usually hold onion and garlic.
breadfruit:
  id: 1135
  also: [ulu, panapén]
  portion: 110 g, half a cup
  roles: [potato side, starchy mash]
  is: plant
  family: fruit flesh
  rows: { bls: F523100 }
  estimates:
    sorbitol fructans: 0 Breadfruit tests low in sorbitol and fructans.
    oxalate: 2 It is a close relative of jackfruit, which holds a fair amount of oxalate.
durian:
  id: 1136
  portion: 120 g, half a cup
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { fodmap: durian }
  estimates:
    histamine: 1 Ripe durian ferments quickly, which can form histamine and a little alcohol.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
mangosteen:
  id: 1137
  portion: 60 g, 2 fruits
  roles: tropical fruit
  is: plant
  family: fruit flesh
  estimates:
    fructose sorbitol fructans: 0 Two mangosteens test low in excess fructose, sorbitol and fructans.
    salicylate: 2 It has had little testing for salicylate, and elimination diets leave it out along with most other fruit.
sapodilla:
  id: 1138
  also: [chikoo, chiku, sapota, naseberry]
  portion: 100 g, 1 small fruit
  wiki: Manilkara zapota
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { cofid: 14-256 }
mamey sapote:
  id: 1139
  also: [mamey, zapote]
  portion: 90 g, half a cup
  wiki: Pouteria sapota
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { usda: 167760 }
ackee:
  id: 1140
  also: [canned ackee, akee]
  portion: 100 g, half a cup, drained
  roles: [cooked breakfast, egg]
  is: plant
  family: fruit flesh
  traits: [canned]
  rows: { cofid: 13-145 }
  tips:
    fodmap: Buy it canned, since unripe fresh ackee is poisonous.
amla:
  id: 1141
  also: [Indian gooseberry, emblic, nellikai]
  portion: 30 g, 1 fruit
  wiki: Phyllanthus emblica
  roles: tropical fruit
  is: plant
  family: fruit flesh
  rows: { oxalate: emblic-raw-2014 }
  estimates:
    fructose sorbitol: 0 One small, sour fruit holds too little sugar to bring much fructose or sorbitol.
açaí:
  id: 1142
  also: [açaí berry, açaí pulp, açaí purée]
  portion: 100 g, 1 frozen pack
  wiki: Açaí palm
  roles: berry
  is: plant
  family: fruit flesh
  estimates:
    fructose sorbitol: 0 Unsweetened açaí holds almost no sugar, so it brings little fructose or sorbitol.
    fructans: 1 Açaí powder holds fructans in larger servings, so the pulp is likely to hold some.
    salicylate: 2 Dark berries tend to be rich in salicylate.
  tips:
    fructose: Buy unsweetened pulp. Café bowls usually add apple juice, honey or ripe banana.
    soy: Some frozen packs hold soya lecithin, so read the label.
mulberry:
  id: 1143
  portion: 70 g, half a cup
  wiki: Morus (plant)
  roles: berry
  is: plant
  family: fruit flesh
  rows: { bls: F331100 }
  estimates:
    salicylate: 2 Patient lists put mulberries in the high salicylate group.
    oxalate: 2 Mulberries, like the related figs, hold a good deal of oxalate.
    fructans: 1 Mulberries, like the related figs, are likely to hold some fructans.
elderberry:
  id: 1144
  portion: 70 g, half a cup
  wiki: Sambucus
  roles: [stewing fruit, berry]
  is: plant
  family: fruit flesh
  rows: { frida: 28 }
  estimates:
    salicylate: 3 Dark, tart berries are among the fruits richest in salicylate.
    oxalate: 3 Elderberries are among the fruits richest in oxalate.
    sorbitol: 0 Elderberries hold only traces of sorbitol.
  tips:
    fodmap: Always cook them, since raw elderberries cause sickness in anyone.
tamarind:
  id: 1145
  also: [tamarind pulp, tamarind block, imli, tamarindo]
  portion: 12 g, 2 teaspoons
  roles: [sour juice, cooking paste]
  is: plant
  family: fruit flesh
  estimates:
    fructose sorbitol fructans: 0 A spoonful of tamarind tests low in excess fructose, sorbitol and fructans.
    salicylate: 2 Elimination diet lists put tamarind in the high salicylate group.
    oxalate: 1 Tamarind pulp holds a fair amount of oxalate, but a portion is small.
    histamine: 1 The pulp is dried and stored for months, so histamine advice lists are wary of it.
  tips:
    fodmap: Choose a plain block or paste. Tamarind sauces and chutneys often add dates, onion or garlic.
mixed berries:
  id: 1146
  also: [berries, frozen berries, summer fruits, forest fruits]
  portion: 80 g, half a cup
  wiki: Berry
  roles: berry
  made: { strawberry: 25, raspberry: 25, blackberry: 25, blueberry: 25 }
  often: { blackcurrant: 15, redcurrant: 15 }
  rows: { frida: 1831 }
  tips:
    sorbitol: The sorbitol comes from the blackberries, so pick them out or mix your own.
fruit salad:
  id: 1147
  also: [fresh fruit salad, fruit platter]
  portion: 150 g, 1 cup
  roles: [melon, tropical fruit]
  made: { cantaloupe: 25, apple: 20, pineapple: 20, grapes: 15, orange: 10, strawberry: 10 }
  often: { watermelon: 20, mango: 10, kiwi fruit: 10 }
  rows: { bls: X270112 }
  tips:
    fodmap: Make your own from orange, kiwi fruit, pineapple and blueberries.
fruit cocktail:
  id: 1148
  also: [canned fruit cocktail, canned fruit salad, canned mixed fruit]
  portion: 120 g, half a cup
  wiki: Fruit salad
  roles: canned fruit
  made: { canned peach: 42, canned pear: 35, grapes: 11, canned pineapple: 9, maraschino cherry: 3 }
  traits: [canned]
  rows: { bls: F090902, nickel: fruit-cocktail-canned-in-light-syrup-solids-and-liquids }
ripe guava:
  id: 1149
  also: [soft guava]
  portion: 90 g, 1 large guava
  wiki: Guava
  roles: tropical fruit
  is: plant
  family: fruit flesh
  estimates:
    fructose: 1 FODMAP testing finds little excess fructose once guava is soft, though food tables find more in guava as a whole.
    sorbitol fructans: 0 Guava tests low in sorbitol and fructans.
    salicylate: 3 Patient lists put guava in the highest salicylate group.
    histamine: 1 Some histamine advice lists warn of guava, though the evidence is weak.
    oxalate: 2 Firm guava holds a good deal of oxalate, and ripe fruit is likely to match.
  tips:
    fructose: Wait until it smells sweet and gives when pressed.
rosehip:
  id: 1150
  also: [rosehip purée]
  portion: 30 g, 2 tablespoons of pulp
  wiki: Rose hip
  roles: stewing fruit
  is: plant
  family: fruit flesh
  rows: { bls: F402100, frida: 27 }
  estimates:
    sorbitol: 1 Many fruits of the rose family hold sorbitol, and rosehips have had little testing.
    fructans: 1 Rosehips have had little testing, and several fruits of the rose family hold fructans.
    salicylate: 2 Patient lists put even rosehip tea and syrup in the moderate salicylate group, and the pulp is stronger.
    oxalate: 1 Seedy fruits of the rose family hold some oxalate.
sea buckthorn:
  id: 1151
  also: [sea buckthorn berry, seaberry]
  portion: 30 g, 3 tablespoons
  wiki: Hippophae rhamnoides
  roles: [berry, sour juice]
  is: plant
  family: fruit flesh
  rows: { bls: F405100 }
  estimates:
    sorbitol fructans: 1 Its sugars and sugar alcohols vary widely with where it grows, and its sorbitol and fructans have had little testing.
    salicylate: 3 Tart berries are among the fruits richest in salicylate.
    oxalate: 1 Berries eaten with their skins and seeds hold some oxalate.
freeze-dried raspberry:
  id: 1152
  also: [dried raspberry, raspberry powder]
  portion: 10 g, half a cup
  wiki: Raspberry
  roles: [dried fruit, cake topping]
  is: plant
  family: dried soft and tropical fruit
  traits: [liberator]
  rows: { bls: F302400 }
  estimates:
    fructans: 1 A portion equals a handful of fresh raspberries, which hold some fructans.
    oxalate: 1 Surveys of oxalate in raspberries disagree widely, so keep to a small portion.
fruit compote:
  id: 1153
  also: [stewed fruit]
  portion: 140 g, 1 small bowl
  wiki: Compote
  roles: [stewing fruit, canned fruit]
  made: { apple: 25, pear: 20, plum: 15, cherry: 12, water: 18, sugar: 10 }
  often: { apricot: 12, cinnamon: 0.1, dried apricot: 8 }
  rows: { bls: Y842153 }
  tips:
    sorbitol fructose: Stewing does not remove sorbitol or fructose, and both pass into the syrup.
banana chips:
  id: 1154
  also: [banana crisps]
  portion: 30 g, 1 handful
  wiki: Banana chip
  roles: [dried fruit, crisps]
  made: { green banana: 190, coconut oil: 28, sugar: 14 }
  often: { honey: 2 }
  rows: { bls: F850100 }
  risks:
    sulfites: Some brands add sulfites to slow browning.
  tips:
    honey: Some are glazed with honey, so check the label.
cloudberry:
  id: 1155
  also: [bakeapple, hjortron]
  portion: 70 g, half a cup
  wiki: Rubus chamaemorus
  roles: berry
  is: plant
  family: raspberries and their relatives
  rows: { bls: F408000 }
  estimates:
    fructans: 1 It has had little testing, and its close relative the raspberry holds fructans.
    histamine: 1 It has had little study, and advice lists name its close relative the raspberry as a histamine liberator.
