cod:
  id: 16001
  also: [Atlantic cod, Pacific cod, cod fillet, cod loin, scrod, skrei]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Cod as food
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T204100, frida: 72, amines: cod-atlantic-raw-2021-0066, nickel: cod-baked, oxalate: cod-atlantic-dry-heat-cooked-2023 = 4 oz, salicylate: fish }
  tips:
    histamine: Fillets frozen at sea usually hold less histamine than those on the counter. Cook them straight from frozen.

white fish:
  id: 16002
  also: [fish, fish fillet, white fish fillet, flathead, gurnard, orange roughy]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Whitefish (fisheries term)
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish }
  tips:
    histamine: Buy it frozen, or very fresh and on ice. Cooking does not remove histamine once it has formed.

haddock:
  id: 16003
  also: [haddock fillet]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T206100, frida: 582, oxalate: haddock-dry-heat-cooked-2023 = 4 oz, salicylate: fish }
  tips:
    histamine: Choose unsmoked fillets that were frozen at sea.

pollock:
  id: 16004
  also: [Alaska pollock, pollack, walleye pollock]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T213100, amines: pollock-alaska-raw-2021-0066, oxalate: pollock-2008 = 3 oz, salicylate: fish }
  tips:
    histamine: Most is frozen within hours of the catch, so buy it frozen and cook it without thawing.

coley:
  id: 16005
  also: [saithe, coalfish]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Pollachius virens
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T207100, frida: 66, oxalate: pollock-atlantic-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

hake:
  id: 16006
  also: [merluza, Cape hake]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T209100, frida: 475, amines: hake-european-raw-2021-0066, salicylate: fish }

whiting:
  id: 16007
  portion: 140 g, 1 fillet, weighed raw
  wiki: Merlangius
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T208100, frida: 553, salicylate: fish }

ling:
  id: 16008
  also: [tusk, cusk]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Common ling
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T202100, frida: 594, salicylate: fish }

hoki:
  id: 16009
  also: [blue grenadier]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Blue grenadier
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, cofid: 16-078 }

plaice:
  id: 16010
  portion: 140 g, 1 fillet, weighed raw
  wiki: European plaice
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T305100, frida: 45, oxalate: plaice-boiled-1962, salicylate: fish }

sole:
  id: 16011
  also: [Dover sole, yellowfin sole]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Sole (fish)
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T309100, frida: 595, amines: sole-yellowfin-raw-2021-0066, oxalate: flounder-sole-dry-heat-cooked-flatfish-2023 = 4 oz, salicylate: fish }

lemon sole:
  id: 16012
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { frida: 541, salicylate: fish }

flounder:
  id: 16013
  also: [fluke, dab]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T311100, frida: 584, amines: flounder-raw-2021-0066, oxalate: flounder-sole-dry-heat-cooked-flatfish-2023 = 4 oz, salicylate: fish }

halibut:
  id: 16014
  also: [Atlantic halibut, Pacific halibut]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T306100, oxalate: halibut-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

turbot:
  id: 16015
  also: [brill]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T302100, salicylate: fish }

sea bass:
  id: 16016
  also: [branzino, European bass, loup de mer, striped bass]
  portion: 140 g, 1 fillet, weighed raw
  wiki: European seabass
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, cofid: 16-385 }
  tips:
    histamine: A whole fish shows its age. Look for clear eyes and red gills, and have it gutted at once.

sea bream:
  id: 16017
  also: [gilthead bream, dorade, porgy]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Gilt-head bream
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, cofid: 16-006 }

monkfish:
  id: 16018
  also: [anglerfish, lotte]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Lophius
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T070100, salicylate: fish }

snapper:
  id: 16019
  also: [red snapper]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Lutjanidae
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, cofid: 16-126 }

grouper:
  id: 16020
  also: [hammour]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish }

red mullet:
  id: 16021
  also: [goatfish, rouget]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T600100, salicylate: fish }

grey mullet:
  id: 16022
  also: [gray mullet]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Mullet (fish)
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T633100, salicylate: fish }

John Dory:
  id: 16023
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, cofid: 16-080 }

redfish:
  id: 16024
  also: [ocean perch, rockfish]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Sebastes
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T615100, frida: 603, salicylate: fish }

tilapia:
  id: 16025
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { nickel: tilapia-baked, oxalate: tilapia-dry-heat-cooked-2023 = 4 oz, salicylate: fish, cofid: 16-154 }

basa:
  id: 16026
  also: [pangasius, swai, river cobbler]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Basa (fish)
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T507100, frida: 1660, salicylate: fish }

catfish:
  id: 16027
  also: [channel catfish]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T506100, nickel: catfish-pan-cooked-with-oil, oxalate: catfish-channel-farmed-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

barramundi:
  id: 16028
  also: [Asian sea bass, bhetki]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish }

pomfret:
  id: 16029
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { cofid: 16-125, salicylate: fish }

carp:
  id: 16030
  also: [rohu, catla]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T501100, salicylate: fish }

perch:
  id: 16031
  also: [yellow perch]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T601100, frida: 561, salicylate: fish }

pike:
  id: 16032
  portion: 140 g, 1 fillet, weighed raw
  wiki: Northern pike
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T064100, frida: 611, salicylate: fish }

zander:
  id: 16033
  also: [pikeperch, walleye]
  portion: 140 g, 1 fillet, weighed raw
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T603100, frida: 601, salicylate: fish }

skate:
  id: 16034
  also: [skate wing, ray wing]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Skate (fish)
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish, ciqual: 26052 }

dogfish:
  id: 16035
  also: [huss, rock salmon, shark]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Spiny dogfish
  roles: white fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T033100, frida: 902, salicylate: fish }

salmon:
  id: 16036
  also: [Atlantic salmon, salmon fillet, farmed salmon, salmon steak, fresh salmon]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Salmon as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T410100, frida: 1658, amines: [salmon-atlantic-raw-2021-0066, salmon-raw-2007], nickel: salmon-steaks-fillets-baked, oxalate: salmon-atlantic-farmed-dry-heat-cooked-2023 = 4 oz, salicylate: fish }
  tips:
    histamine: Chilled fillets can be many days old or thawed. Frozen ones, cooked without a long thaw, are the better choice.

wild salmon:
  id: 16037
  also: [Pacific salmon, sockeye salmon, coho salmon, king salmon, keta salmon]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Salmon as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T417100, frida: 1659, oxalate: salmon-sockeye-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

trout:
  id: 16038
  also: [rainbow trout, brown trout, sea trout, steelhead, ocean trout]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T422100, frida: 713, amines: trout-rainbow-raw-2021-0066, salicylate: fish }
  tips:
    histamine: Trout straight from a local farm is among the freshest fish you can buy.

Arctic char:
  id: 16039
  also: [charr]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { frida: 694, salicylate: fish }

eel:
  id: 16040
  also: [freshwater eel]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Eel as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { bls: T041100, frida: 1248, salicylate: fish }

sablefish:
  id: 16041
  also: [black cod]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [spoilsQuickly]
  rows: { salicylate: fish }

whitebait:
  id: 16042
  portion: 85 g, 1 small plate, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }
  risks:
    gluten wheat: Usually tossed in wheat flour, and often sold ready coated.

tuna:
  id: 16043
  also: [fresh tuna, tuna steak, yellowfin tuna, ahi, bluefin tuna, albacore]
  portion: 140 g, 1 steak, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T121100, frida: 904, oxalate: tuna-yellowfin-dry-heat-cooked-2023 = 4 oz, salicylate: fish }
  estimates:
    histamine: 3 Tuna is the commonest cause of histamine poisoning from fish, and steaks sold as fresh have often travelled for days.
  tips:
    histamine: Tuna high in histamine can look and smell normal. Stop eating if it tastes peppery or makes your mouth tingle.

mackerel:
  id: 16044
  also: [fresh mackerel, Atlantic mackerel, saba]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Mackerel as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T107100, frida: 34, amines: mackerel-atlantic-raw-2021-0066, oxalate: mackerel-dry-heat-cooked-2023 = 4 oz, salicylate: fish }
  tips:
    histamine: It spoils faster than almost any other fish, so it needs ice from the moment it is caught.

king mackerel:
  id: 16045
  also: [Spanish mackerel, seer fish, surmai, wahoo]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }

horse mackerel:
  id: 16046
  also: [scad, jack mackerel]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Atlantic horse mackerel
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T118100, amines: scad-torpedo-raw-2021-0066, salicylate: fish }

herring:
  id: 16047
  also: [fresh herring]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Herring as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T102100, frida: 48, amines: herring-atlantic-raw-2021-0066, oxalate: herring-atlantic-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

sardines:
  id: 16048
  also: [fresh sardines, pilchards]
  portion: 120 g, 3 sardines, weighed raw
  wiki: Sardines as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T105100, amines: sardine-fresh-1989, salicylate: fish }
  tips:
    histamine: This is for fresh fish, and canned sardines rate worse. Pass over any with red eyes or split bellies, which are signs of age.

sprats:
  id: 16049
  also: [brisling]
  portion: 100 g, 8 sprats, weighed raw
  wiki: Sprat
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T106100, frida: 866, amines: sprat-raw-2021-0066, salicylate: fish }

fresh anchovies:
  id: 16050
  also: [hamsi]
  portion: 100 g, 10 anchovies, weighed raw
  wiki: Anchovies as food
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T104100, salicylate: fish }

bonito:
  id: 16051
  also: [skipjack, katsuo]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T120100, salicylate: fish }
  estimates:
    histamine: 3 Like tuna, its dark flesh forms histamine within hours when it is not kept ice-cold.

swordfish:
  id: 16052
  portion: 140 g, 1 steak, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { bls: T612100, oxalate: swordfish-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

marlin:
  id: 16053
  also: [sailfish]
  portion: 140 g, 1 steak, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }

mahi-mahi:
  id: 16054
  also: [dolphinfish]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }
  tips:
    histamine: Despite its pale flesh, it is a common cause of histamine poisoning from fish.

yellowtail:
  id: 16055
  also: [hamachi, amberjack, kingfish]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Japanese amberjack
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }

bluefish:
  id: 16056
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { oxalate: bluefish-dry-heat-cooked-2023 = 4 oz, salicylate: fish }

milkfish:
  id: 16057
  also: [bangus]
  portion: 140 g, 1 fillet, weighed raw
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { salicylate: fish }

hilsa:
  id: 16058
  also: [ilish, shad]
  portion: 140 g, 1 fillet, weighed raw
  wiki: Ilish
  roles: oily fish
  is: fish
  family: fresh fish
  traits: [histidineRich]
  rows: { cofid: 16-184, salicylate: fish }

canned tuna:
  id: 16059
  also: [tuna in brine, tuna in water, tuna in spring water, tuna chunks, tuna flakes, canned skipjack]
  portion: 100 g, 1 small can, drained
  wiki: Canned fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T121902, frida: 825, amines: bonito-katsuwonus-pelamis-canned-2021-0066, nickel: tuna-canned-in-water-drained-solids, oxalate: tuna-light-canned-in-water-drained-2023 = 3.5 oz }
  risks:
    soy: In North America it is often packed with a vegetable broth made from soya.
  tips:
    soy: Choose a can that lists only tuna, water and salt.
    histamine: Most cans hold little, but some hold a great deal and you cannot tell which. Freshly cooked chicken works in the same sandwiches and salads.

canned mackerel:
  id: 16060
  also: [mackerel in brine]
  portion: 90 g, 1 can, drained
  wiki: Mackerel as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T107902, frida: 1105, amines: mackerel-atlantic-canned-2021-0066 }

canned salmon:
  id: 16061
  also: [canned pink salmon, canned red salmon]
  portion: 100 g, half a can
  wiki: Canned fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [canned, spoilsQuickly]
  rows: { bls: T417902, frida: 921, oxalate: salmon-pink-canned-with-bones-and-liquid-2023 = 4 oz }

canned cod liver:
  id: 16062
  also: [cod liver]
  portion: 40 g, 2 tablespoons
  wiki: Cod as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [canned, spoilsQuickly]
  rows: { bls: T045900, amines: cod-liver-canned-2022-0063 }

canned tuna in oil:
  id: 16063
  also: [tuna in olive oil, tuna in sunflower oil]
  portion: 90 g, 1 can, drained
  wiki: Canned fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T121702, frida: 1088, oxalate: tuna-light-in-oil-2023 = 3.5 oz }
  estimates:
    salicylate: 1 The fish holds next to no salicylate, but olive oil or spices in the can bring some.
  risks:
    soy: Often packed in soya oil, or with a broth made from soya.

canned sardines:
  id: 16064
  also: [sardines in oil, sardines in brine, canned pilchards]
  portion: 90 g, 1 can, drained
  wiki: Sardines as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T105702, frida: 1121, amines: sardine-canned-in-oil-2022-0063, oxalate: sardines-atlantic-oil-canned-drained-with-bone-2023 = 4 oz }
  estimates:
    salicylate: 1 The fish holds next to no salicylate, but olive oil or spices in the can bring some.
  risks:
    soy: Cheaper cans are often filled with soya oil.
  tips:
    salicylate: Choose them in brine, water or sunflower oil.

canned mackerel in oil:
  id: 16065
  also: [mackerel in olive oil]
  portion: 90 g, 1 can, drained
  wiki: Mackerel as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T107702, amines: mackerel-canned-in-oil-2022-0063 }
  estimates:
    salicylate: 1 The fish holds next to no salicylate, but olive oil or spices in the can bring some.

canned herring:
  id: 16066
  also: [herring in oil]
  portion: 90 g, 1 can, drained
  wiki: Herring as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T102702, amines: [herring-atlantic-canned-2021-0066, herring-canned-in-oil-2022-0063] }
  estimates:
    salicylate: 1 The fish holds next to no salicylate, but olive oil or spices in the can bring some.
  risks:
    nightshades mustard dairy: Often canned in a tomato, mustard or cream sauce.

canned sprats:
  id: 16067
  also: [sprats in oil, Riga sprats]
  portion: 90 g, 1 can, drained
  wiki: Sprat
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, canned]
  rows: { bls: T106702, frida: 1120, amines: [sprat-canned-2021-0066, sprat-canned-in-oil-2022-0063] }
  estimates:
    salicylate: 1 The fish holds next to no salicylate, but olive oil or spices in the can bring some.

anchovies:
  id: 16068
  also: [anchovy, anchovy fillets, canned anchovies, salted anchovies, anchovies in oil]
  portion: 12 g, 3 fillets
  wiki: Anchovies as food
  roles: [preserved fish, umami seasoning]
  is: fish
  family: preserved fish
  traits: [histidineRich, cured]
  rows: { bls: T104702 }
  tips:
    fish: Anchovies hide in Worcestershire sauce, Caesar dressing, tapenade and many pasta sauces.
    histamine: They ripen in salt for months. Rinsing takes off the salt and leaves the histamine.

smoked salmon:
  id: 16069
  also: [cold-smoked salmon, lox, Nova salmon]
  portion: 55 g, 2 slices
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T410600, frida: 1552, amines: [salmon-atlantic-smoked-2021-0066, salmon-atlantic-smoked-2022-0063] }
  tips:
    histamine: Amines rise towards the use-by date. Freshly poached salmon, cooled quickly, is a gentler choice.

hot-smoked salmon:
  id: 16070
  also: [kiln-roasted salmon, kippered salmon]
  portion: 75 g, 1 small fillet
  wiki: Smoked salmon
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { cofid: 16-413, frida: 1553 }

smoked trout:
  id: 16071
  portion: 75 g, 1 small fillet
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T422600, amines: trout-rainbow-smoked-2021-0066 }

smoked haddock:
  id: 16072
  also: [finnan haddie, Arbroath smokie]
  portion: 140 g, 1 fillet
  wiki: Finnan haddie
  roles: [preserved fish, white fish]
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T206600 }
  tips:
    salicylate: Bright yellow fillets are dyed, often with annatto or curcumin. Undyed ones are pale.

smoked cod:
  id: 16073
  portion: 140 g, 1 fillet
  wiki: Smoked fish
  roles: [preserved fish, white fish]
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { cofid: 16-491, amines: cod-atlantic-smoked-2021-0066 }

smoked halibut:
  id: 16074
  portion: 75 g, 1 small fillet
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T307600, frida: 1002, amines: halibut-atlantic-smoked-2021-0066 }

smoked wolffish:
  id: 16075
  portion: 75 g, 1 small fillet
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T604600, amines: wolffish-atlantic-smoked-2021-0066 }

smoked eel:
  id: 16076
  portion: 75 g, 1 small fillet
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [smoked, spoilsQuickly]
  rows: { bls: T041600, frida: 1302 }

smoked mackerel:
  id: 16077
  also: [hot-smoked mackerel]
  portion: 75 g, 1 small fillet
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, smoked]
  rows: { bls: T107600, frida: 1220, amines: [mackerel-atlantic-smoked-2021-0066, mackerel-atlantic-smoked-2022-0063] }
  tips:
    histamine: Smoking does not destroy the histamine that formed before it. Freshly cooked trout flakes into a salad in the same way.

kipper:
  id: 16078
  also: [smoked herring, bloater, buckling]
  portion: 100 g, 1 fillet
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, smoked]
  rows: { bls: T102600, frida: 1026, amines: [herring-atlantic-smoked-2021-0066, herring-atlantic-smoked-2022-0063] }

smoked sprats:
  id: 16079
  portion: 60 g, 6 sprats
  wiki: Smoked fish
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, smoked]
  rows: { bls: T106600, amines: [sprat-smoked-2021-0066, sprat-smoked-2022-0063] }

salted herring:
  id: 16080
  also: [salt herring, schmaltz herring]
  portion: 75 g, 1 fillet
  wiki: Herring as food
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, cured]
  rows: { bls: T102400, frida: 1152 }

matjes herring:
  id: 16081
  also: [matjes, maatjes, Dutch new herring]
  portion: 75 g, 1 fillet
  wiki: Soused herring
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [histidineRich, cured]
  rows: { bls: T103100, amines: herring-matjes-2007 }

salt cod:
  id: 16082
  also: [saltfish, bacalao, bacalhau, baccalà, salted fish, klippfisk]
  portion: 60 g, 1 piece, before soaking
  wiki: Dried and salted cod
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [cured]
  rows: { bls: T800100 }
  tips:
    histamine: Soak it in the fridge, since amines form quickly once the salt is gone.

stockfish:
  id: 16083
  also: [dried cod, dried fish, okporoko, harðfiskur]
  portion: 30 g, 1 piece, before soaking
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [aged]
  rows: { bls: T800200 }

dried anchovies:
  id: 16084
  also: [ikan bilis, niboshi, myeolchi]
  portion: 15 g, 1 small handful
  wiki: Niboshi
  roles: [umami seasoning, preserved fish]
  is: fish
  family: preserved fish
  traits: [histidineRich, cured]
  risks:
    crustaceans: Tiny shrimp and crabs are often caught and dried with the fish.

bonito flakes:
  id: 16085
  also: [katsuobushi, dried bonito, Maldive fish]
  portion: 3 g, 1 small handful
  wiki: Katsuobushi
  roles: umami seasoning
  is: fish
  family: preserved fish
  traits: [histidineRich, smoked]
  tips:
    fish: They are the base of dashi, so they are in most miso soups and Japanese noodle broths.

fermented fish:
  id: 16086
  also: [surströmming, rakfisk, feseekh]
  portion: 30 g, 1 small piece
  roles: preserved fish
  is: fish
  family: preserved fish
  traits: [aged, fermented]

caviar:
  id: 16087
  also: [sturgeon roe]
  portion: 16 g, 1 tablespoon
  roles: roe
  is: fish
  family: fish roe
  traits: [cured]
  rows: { bls: T861100 }

salmon roe:
  id: 16088
  also: [ikura, red caviar, trout roe]
  portion: 16 g, 1 tablespoon
  wiki: Red caviar
  roles: roe
  is: fish
  family: fish roe
  traits: [cured]
  rows: { bls: T094400 }
  risks:
    soy wheat gluten: For sushi it is often marinated in soy sauce, which is brewed with wheat.
  tips:
    fish: Roe has allergens of its own, so some people react to it and not to the fish.

lumpfish roe:
  id: 16089
  also: [lumpfish caviar, mock caviar]
  portion: 16 g, 1 tablespoon
  wiki: Cyclopterus
  roles: roe
  is: fish
  family: fish roe
  traits: [cured]
  rows: { bls: T861700 }

cod roe:
  id: 16090
  also: [fish roe, roe, herring roe]
  portion: 80 g, 2 slices
  wiki: Roe
  roles: roe
  is: fish
  family: fish roe
  traits: [spoilsQuickly]
  rows: { bls: T093100, frida: 778 }

smoked cod roe:
  id: 16091
  also: [salted cod roe, tarako]
  portion: 30 g, 2 tablespoons
  wiki: Roe
  roles: roe
  is: fish
  family: fish roe
  traits: [cured, smoked]
  rows: { bls: T093400 }

bottarga:
  id: 16092
  also: [karasumi, cured mullet roe]
  portion: 10 g, 1 tablespoon, grated
  roles: [roe, umami seasoning]
  is: fish
  family: fish roe
  traits: [aged, cured]

prawns:
  id: 16093
  also: [shrimp, cooked prawns, cold-water prawns, peeled prawns, school prawns]
  portion: 100 g, 2 handfuls, peeled
  wiki: Shrimp and prawn as food
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { frida: 518, nickel: shrimp-pre-cooked-shells-removed-no-tails, oxalate: shrimp-moist-heat-cooked-2023 = 3 oz }
  risks:
    sulfites: Often dipped in sulfites to stop the shell from blackening.
  tips:
    sulfites: Look for sodium metabisulfite or E223 on the pack, and ask at the counter about loose prawns.
    crustaceans: Cooking steam and shared frying oil can carry enough to cause a reaction.
    histamine: Buy them frozen and cook them as soon as they thaw.

king prawns:
  id: 16094
  also: [tiger prawns, jumbo shrimp, gambas, raw prawns, banana prawns]
  portion: 100 g, 8 prawns, peeled
  wiki: Shrimp and prawn as food
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-389, frida: 1548 }
  risks:
    sulfites: Often dipped in sulfites to stop the shell from blackening.

brown shrimp:
  id: 16095
  also: [North Sea shrimp, grey shrimp]
  portion: 60 g, 1 handful, peeled
  wiki: Crangon crangon
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { bls: T753132 }
  risks:
    sulfites: Often dipped in sulfites to stop the shell from blackening.

langoustine:
  id: 16096
  also: [Dublin Bay prawn, Norway lobster]
  portion: 100 g, 6 tails
  wiki: Nephrops norvegicus
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-425, frida: 655 }
  risks:
    sulfites: Often dipped in sulfites to stop the shell from blackening.

lobster:
  id: 16097
  also: [lobster tail, Maine lobster]
  portion: 145 g, 1 cup of meat
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { bls: T730132, frida: 625 }
  risks:
    sulfites: Frozen tails are often dipped in sulfites to stop them from blackening. Live lobster is not treated.

spiny lobster:
  id: 16098
  also: [rock lobster, langouste, Moreton Bay bug]
  portion: 145 g, 1 tail
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { bls: T720132 }
  risks:
    sulfites: Often dipped in sulfites to stop the shell from blackening.

crab:
  id: 16099
  also: [crab meat, brown crab, king crab, snow crab, blue crab, Dungeness crab, crab claws, soft-shell crab, mud crab, blue swimmer crab]
  portion: 100 g, 1 small crab, picked
  wiki: Crab meat
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-441, frida: 783, oxalate: alaskan-king-crab-2008 = 3 oz }
  risks:
    sulfites: Frozen or packed crab often has sulfites added to keep its colour. Live crab is not treated.
  tips:
    fish: The crab in cheap sushi and salads is usually surimi, which is made from fish.
    gluten wheat: This is for plain crab. Soft-shell crab is usually battered, and dressed crab can hold breadcrumbs.

canned crab:
  id: 16100
  also: [canned crab meat]
  portion: 60 g, half a can
  wiki: Crab meat
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, canned, spoilsQuickly]
  rows: { cofid: 16-452, frida: 784 }
  risks:
    sulfites: Sulfites are often added to keep the meat white.

crayfish:
  id: 16101
  also: [crawfish, crawdad, yabby]
  portion: 85 g, 1 handful of tails
  roles: shellfish
  is: crustacean
  family: crustaceans
  traits: [liberator, spoilsQuickly]
  rows: { bls: T710132, frida: 408 }

dried shrimp:
  id: 16102
  also: [dried prawns, hae bee, ground crayfish, camarón seco]
  portion: 10 g, 1 tablespoon
  roles: umami seasoning
  is: crustacean
  family: crustaceans
  traits: [liberator, cured]
  rows: { cofid: 16-249 }
  estimates:
    histamine: 3 Shrimp dried in the warm and stored for months can build up a great deal of histamine and other amines.
  risks:
    sulfites: Often treated with sulfites to keep its colour.
  tips:
    crustaceans: It hides in pad thai, papaya salad, XO sauce and many West African stews.

mussels:
  id: 16103
  also: [blue mussels, green-lipped mussels]
  portion: 100 g, 20 mussels, shelled
  wiki: Mussel
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]
  rows: { bls: T792132, frida: 1661 }
  tips:
    sulfites: This is for plain mussels. They are usually cooked in wine or cider, which bring sulfites.
    histamine: Buy them alive and cook them the same day.

canned mussels:
  id: 16104
  also: [smoked mussels]
  portion: 70 g, 1 can, drained
  wiki: Mussel
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, canned, spoilsQuickly]
  rows: { bls: T792702, frida: 635 }
  estimates:
    salicylate: 1 The mussels hold little salicylate, but olive oil or spices in the can bring some.
  risks:
    nightshades: Often canned in escabeche, a sauce made with paprika.

oysters:
  id: 16105
  also: [rock oysters, Pacific oysters, native oysters]
  portion: 85 g, 6 oysters
  wiki: Oyster
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]
  rows: { bls: T780100, frida: 163, oxalate: oysters-farmed-dry-heat-cooked-2023 = 3 oz }
  tips:
    molluscs: Oyster sauce is made from them too, and goes into many Chinese and Thai stir-fries.

clams:
  id: 16106
  also: [vongole, littleneck clams, Manila clams, quahog, pipis]
  portion: 85 g, 9 small clams, shelled
  wiki: Clam
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]
  rows: { bls: T797132, oxalate: clam-mixed-species-cooked-moist-heat-2023 = 3 oz }

razor clams:
  id: 16107
  also: [razorfish, spoots]
  portion: 85 g, 4 clams, shelled
  wiki: Razor clam
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]

cockles:
  id: 16108
  portion: 60 g, 1 small pot
  wiki: Cockle (bivalve)
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-252 }
  estimates:
    nickel: 3 Cockles gather more nickel than most other shellfish.
  risks:
    gluten: Cockles in jars or from a stall often come in malt vinegar, which is made from barley.

scallops:
  id: 16109
  also: [king scallops, queen scallops, bay scallops, sea scallops]
  portion: 90 g, 6 scallops
  wiki: Scallop
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, spoilsQuickly]
  rows: { bls: T793100 }
  estimates:
    nickel: 1 The white muscle of a scallop holds less nickel than shellfish that are eaten whole.
  tips:
    histamine: Buy them alive in the shell, or frozen. Those on the counter have often been thawed.

squid:
  id: 16110
  also: [squid tubes, plain calamari, baby squid]
  portion: 120 g, 1 serving, weighed raw
  wiki: Squid as food
  roles: shellfish
  is: mollusc
  family: squid and octopus
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-263 }
  tips:
    gluten: This is for plain squid. Calamari on a menu is nearly always floured or battered.

octopus:
  id: 16111
  also: [pulpo, tako]
  portion: 120 g, 1 serving, weighed raw
  wiki: Octopus as food
  roles: shellfish
  is: mollusc
  family: squid and octopus
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-259, frida: 495 }

cuttlefish:
  id: 16112
  also: [sepia]
  portion: 120 g, 1 serving, weighed raw
  roles: shellfish
  is: mollusc
  family: squid and octopus
  traits: [liberator, spoilsQuickly]
  rows: { bls: T020100 }

squid ink:
  id: 16113
  also: [cuttlefish ink, nero di seppia]
  portion: 4 g, 1 sachet
  wiki: Cephalopod ink
  roles: umami seasoning
  is: mollusc
  family: squid and octopus
  traits: [liberator, spoilsQuickly]

whelks:
  id: 16114
  also: [winkles, periwinkles, sea snails, conch]
  portion: 85 g, 1 serving, shelled
  wiki: Whelk
  roles: shellfish
  is: mollusc
  family: sea and land snails
  traits: [liberator, spoilsQuickly]
  rows: { cofid: 16-268 }
  risks:
    gluten: Whelks and winkles in jars or from a stall often come in malt vinegar, which is made from barley.

abalone:
  id: 16115
  also: [paua, ormer]
  portion: 85 g, 1 serving, shelled
  roles: shellfish
  is: mollusc
  family: sea and land snails
  traits: [liberator, spoilsQuickly]

snails:
  id: 16116
  also: [escargots]
  portion: 30 g, 6 snails, shelled
  wiki: Snails as food
  roles: shellfish
  is: mollusc
  family: sea and land snails
  traits: [liberator, spoilsQuickly]
  rows: { bls: V050100 }
  estimates:
    fructans: 2 The snails hold no fructans, but they are usually sold or served in garlic butter.
  risks:
    dairy: Usually sold or served in garlic butter.
  tips:
    molluscs: People allergic to house dust mites sometimes react to snails, even on first eating them.

sea urchin:
  id: 16117
  also: [uni, sea urchin roe]
  portion: 30 g, 2 tablespoons
  roles: [roe, shellfish]
  is: other animal
  family: other sea creatures
  traits: [liberator, spoilsQuickly]
  tips:
    crustaceans molluscs fish: It is not a crustacean, a mollusc or a fish, but it is handled beside them and can cause allergy itself.

sea cucumber:
  id: 16118
  also: [bêche-de-mer, trepang]
  portion: 80 g, 1 piece, soaked
  wiki: Sea cucumbers as food
  roles: shellfish
  is: other animal
  family: other sea creatures
  traits: [liberator, spoilsQuickly]
  tips:
    crustaceans molluscs: It is not a crustacean or a mollusc, but it is often braised with oyster sauce or dried shrimp.

sardines in tomato sauce:
  id: 16119
  also: [pilchards in tomato sauce]
  portion: 120 g, 1 can
  wiki: Sardines as food
  roles: preserved fish
  made: { sardines: 70, water: 17, tomato paste: 10, sunflower oil: 2, salt: 1 }
  often: { cornflour: 1, onion powder: 0.2 }
  traits: [histidineRich, canned]
  rows: { bls: T817900, frida: 924 }

mackerel in tomato sauce:
  id: 16120
  portion: 120 g, 1 can
  wiki: Mackerel as food
  roles: preserved fish
  made: { mackerel: 68, water: 18, tomato paste: 11, sunflower oil: 2, salt: 1 }
  often: { cornflour: 1, onion powder: 0.2 }
  traits: [histidineRich, canned]
  rows: { bls: T831900, frida: 960 }

sprats in tomato sauce:
  id: 16121
  portion: 120 g, 1 can
  wiki: Sprat
  roles: preserved fish
  made: { sprats: 62, water: 20, tomato paste: 11, sugar: 3, sunflower oil: 3, salt: 1 }
  often: { onion: 3, wheat flour: 2 }
  traits: [histidineRich, canned]
  rows: { amines: sprat-canned-in-tomato-sauce-2022-0063 }

pickled herring:
  id: 16122
  also: [rollmops, marinated herring, Bismarck herring, soused herring]
  portion: 70 g, 1 rollmop
  roles: preserved fish
  made: { herring: 76, onion: 8, white vinegar: 7, sugar: 7, salt: 2 }
  often: { mustard seeds: 0.4, white wine vinegar: 4, dill: 0.3 }
  traits: [histidineRich, pickled]
  rows: { bls: T820802, frida: 47, amines: [herring-atlantic-marinated-2021-0066, herring-atlantic-marinated-2022-0063] }
  tips:
    dairy lactose: This is for herring in a clear marinade. Creamy sauces are usually made with sour cream or mayonnaise.

marinated anchovies:
  id: 16123
  also: [boquerones, white anchovies]
  portion: 30 g, 6 fillets
  wiki: Boquerones en vinagre
  roles: preserved fish
  made: { fresh anchovies: 82, olive oil: 9, white wine vinegar: 7, salt: 2 }
  often: { garlic: 1.5, parsley: 0.5 }
  traits: [histidineRich, pickled]

gravlax:
  id: 16124
  also: [gravadlax, gravad lax, cured salmon]
  portion: 55 g, 2 slices
  roles: preserved fish
  made: { salmon: 98, salt: 3, sugar: 2, dill: 1 }
  traits: [cured]
  rows: { bls: T411800, frida: 1655 }
  risks:
    mustard: Usually sold or served with a mustard sauce.

surimi:
  id: 16125
  also: [crab sticks, seafood sticks, imitation crab, kanikama]
  portion: 75 g, 5 sticks
  roles: shellfish
  made: { pollock: 42, water: 42, wheat starch: 8, sugar: 3, rapeseed oil: 3, salt: 2 }
  often: { potato starch: 4, egg white: 3, crab: 1, cornflour: 2, paprika: 0.05, sorbitol: 1 }
  rows: { bls: T890100 }
  risks:
    soy: Many brands add soya protein or soya oil.
  tips:
    crustaceans: Although it is made from fish, the flavouring often comes from real crab.

tobiko:
  id: 16126
  also: [flying fish roe, masago, capelin roe]
  portion: 15 g, 1 tablespoon
  roles: roe
  is: fish
  family: fish roe
  traits: [cured]
  estimates:
    sorbitol: 1 Sorbitol is often part of the seasoning, though the portion is small.
    fructose: 0 It is often sweetened, but a spoonful brings little fructose.
  risks:
    soy wheat gluten: Usually seasoned with soy sauce, which is brewed with wheat.
    corn: Often sweetened with corn syrup.

mentaiko:
  id: 16127
  also: [spicy pollock roe, spicy cod roe]
  portion: 25 g, 1 small piece
  wiki: Pollock roe
  roles: roe
  made: { cod roe: 92, salt: 5, sugar: 2, chilli flakes: 1 }
  often: { soy sauce: 2, mirin: 2, sorbitol: 1 }
  traits: [cured]

mixed seafood:
  id: 16128
  also: [seafood, seafood mix, shellfish, frutti di mare, marinara mix]
  portion: 120 g, 1 cup
  wiki: Seafood
  roles: shellfish
  made: { mussels: 35, squid: 35, prawns: 30 }
  often: { surimi: 10, white fish: 10 }
  rows: { bls: T900300 }

dried squid:
  id: 16129
  also: [shredded squid, dried cuttlefish, surume]
  portion: 25 g, 1 handful
  wiki: Dried shredded squid
  roles: [preserved fish, savoury snack]
  made: { squid: 280, sugar: 12, salt: 4 }
  often: { sorbitol: 3, MSG: 1, chilli flakes: 0.5 }
  traits: [cured]

smoked oysters:
  id: 16130
  also: [canned oysters, canned smoked oysters]
  portion: 60 g, 1 can, drained
  wiki: Oyster
  roles: shellfish
  is: mollusc
  family: bivalves
  traits: [liberator, smoked, canned, spoilsQuickly]
  rows: { bls: T780702 }

garfish:
  id: 16131
  like: mackerel
  rows: { bls: T061100 }
