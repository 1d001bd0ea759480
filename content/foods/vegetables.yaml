onion:
  id: 2001
  also: [brown onion, yellow onion, white onion, cooking onion, cebolla, pyaz]
  portion: 75 g, half a large onion
  roles: onion flavour
  is: plant
  family: onion family
  rows: { bls: G480100, frida: 716, fodmap: [onion-brown, onion-white, onion-yellow], fructans: [onion-brown, onion-white], nickel: onion-mature-raw, oxalate: onions-raw-2023 = 1 x 170000/6 }
  estimates:
    salicylate: 1 Older lists put onion between low and medium for salicylate, and later elimination diet advice puts it much higher.
  tips:
    fructans: Fructans dissolve in water but not in oil, so picking onion out of a soup does not help, while onion-infused oil is fine.
    salicylate: Leek and chives give an onion flavour with less salicylate.
red onion:
  id: 2002
  also: [purple onion, Spanish onion]
  portion: 40 g, half a small onion
  roles: [onion flavour, salad vegetable]
  is: plant
  family: onion family
  rows: { ciqual: 20238, fodmap: onion-spanish, fructans: onion-spanish }
  estimates:
    salicylate: 1 Older lists put onion between low and medium for salicylate, and later elimination diet advice puts it much higher.
  tips:
    fructans: It tastes milder than brown onion but is just as rich in fructans. Spring onion greens give a salad the same bite.
sweet onion:
  id: 2003
  also: [Vidalia onion, Walla Walla onion]
  portion: 75 g, half a cup, chopped
  roles: onion flavour
  is: plant
  family: onion family
  rows: { usda: 170008 }
  estimates:
    salicylate: 1 Older lists put onion between low and medium for salicylate, and later elimination diet advice puts it much higher.
pearl onion:
  id: 2004
  also: [baby onion, button onion, silverskin onion, cipollini]
  portion: 60 g, 6 onions
  roles: onion flavour
  is: plant
  family: onion family
  rows: { bls: G484100, frida: 1837 }
  estimates:
    salicylate: 1 Older lists put onion between low and medium for salicylate, and later elimination diet advice puts it much higher.
shallot:
  id: 2005
  also: [eschalot, French shallot, banana shallot, echalion, Asian shallot]
  portion: 30 g, 1 shallot
  roles: onion flavour
  is: plant
  family: onion family
  rows: { bls: G485100, fodmap: shallot, fructans: shallot }
  estimates:
    salicylate: 1 The shallot on low-salicylate lists is the spring onion. This bulb is closer to onion, which is listed higher.
  tips:
    fructans: In parts of Australia "shallot" means spring onion, whose green tops are low in fructans. This is the small brown bulb.
garlic:
  id: 2006
  also: [garlic clove, fresh garlic, crushed garlic, minced garlic, ajo, lahsun, elephant garlic]
  portion: 3 g, 1 clove
  roles: garlic flavour
  is: plant
  family: onion family
  rows: { bls: G490100, fodmap: garlic, fructans: garlic, nickel: garlic-raw, oxalate: garlic-raw-2023 = 1 x 169230/3 }
  estimates:
    fructans: 3 Garlic is one of the richest sources of fructans, and FODMAP testing finds even one clove high.
  tips:
    fructans: Fructans do not pass into oil. Use garlic-infused oil, or fry a whole clove in oil and lift it out before adding anything watery.
black garlic:
  id: 2007
  also: [aged garlic]
  portion: 5 g, 2 cloves
  roles: garlic flavour
  is: plant
  family: onion family
  estimates:
    fructans: 2 Weeks of gentle heat break down some of garlic's fructans, but how much varies.
    fructose: 3 Its fructans break down to free fructose, far beyond its glucose.
    histamine: 1 It is darkened by heat rather than microbes, but its histamine has had little testing.
leek:
  id: 2008
  also: [leek bulb, white of leek, baby leek]
  portion: 75 g, 1 small leek
  roles: [onion flavour, green vegetable]
  is: plant
  family: onion family
  rows: { bls: G470100, frida: 824, fodmap: leek, fructans: [leek-bulb, leek-whole] }
  estimates:
    oxalate: 2 Leeks hold more oxalate than onions do.
  tips:
    fructans: The fructans sit in the white part. Cook the dark green leaves instead.
leek leaves:
  id: 2009
  also: [leek greens, leek tops, green part of leek]
  portion: 50 g, half a cup, sliced
  wiki: Leek
  roles: onion flavour
  is: plant
  family: onion family leaves
  rows: { fodmap: leek-leaves }
  estimates:
    oxalate: 1 Leeks hold more oxalate than onions do.
  tips:
    fructans: Use only the dark green part. Slice it finely and soften it in oil as you would an onion.
spring onion:
  id: 2010
  also: [scallion, green onion, salad onion, spring onion bulb, cebollita]
  portion: 30 g, 2 spring onions
  wiki: Scallion
  roles: [onion flavour, salad vegetable]
  is: plant
  family: onion family
  rows: { bls: G482100, oxalate: onions-spring-or-scallions-including-tops-bulb-raw-2023 = 1 x 170005/4 }
  tips:
    fructans: Cut where the stem turns green and use only the tops.
spring onion greens:
  id: 2011
  also: [spring onion tops, scallion greens, scallion tops, green onion tops]
  portion: 15 g, 2 tablespoons, sliced
  wiki: Scallion
  roles: [onion flavour, soft herb]
  is: plant
  family: onion family leaves
  rows: { usda: 170006, fodmap: onion-leaves }
  tips:
    fructans: Stop cutting where the green fades to white. Stand the bulbs in water and they will grow new tops.
garlic scapes:
  id: 2012
  also: [garlic stems, garlic shoots, green garlic]
  portion: 30 g, 3 stems
  wiki: Garlic
  roles: [garlic flavour, stir-fry vegetable]
  is: plant
  family: onion family
  estimates:
    fructans: 3 The fleshy stems of garlic carry fructans, as its bulb does.
ramps:
  id: 2013
  also: [wild leek]
  portion: 30 g, 4 ramps with their bulbs
  wiki: Allium tricoccum
  roles: [onion flavour, garlic flavour]
  is: plant
  family: onion family
cabbage:
  id: 2014
  also: [white cabbage, green cabbage, common cabbage, drumhead cabbage, repollo, patta gobi]
  portion: 75 g, 1 cup, shredded
  roles: [brassica side, salad vegetable]
  is: plant
  family: headed cabbages
  rows: { bls: G342100, frida: 26, fodmap: cabbage, nickel: cabbage-raw, oxalate: cabbage-boiled-drained-unsalted-2023 = 1 x 169976/1 }
  tips:
    sorbitol: A side portion is usually fine, but the sorbitol adds up in a big bowl of slaw or soup.
red cabbage:
  id: 2015
  also: [purple cabbage]
  portion: 75 g, 1 cup, shredded
  roles: [brassica side, salad vegetable]
  is: plant
  family: headed cabbages
  rows: { bls: G341100, frida: 44 }
  tips:
    fodmap: Braised red cabbage is usually cooked with apple and onion, which add far more FODMAPs than the cabbage.
Savoy cabbage:
  id: 2016
  also: [January King cabbage]
  portion: 75 g, 1 cup, shredded
  roles: brassica side
  is: plant
  family: headed cabbages
  rows: { bls: G343100, frida: 752, fodmap: cabbage-savoy, oxalate: cabbage-winter-january-king-boiled-1962 }
  estimates:
    fructans: 2 FODMAP testing finds more fructans in Savoy than in white or red cabbage.
  tips:
    fructans: Halve the portion, or use white or Chinese cabbage instead.
pointed cabbage:
  id: 2017
  also: [sweetheart cabbage, hispi cabbage, sugarloaf cabbage]
  portion: 75 g, 1 cup, shredded
  wiki: Cabbage
  roles: brassica side
  is: plant
  family: headed cabbages
  rows: { bls: G344100, frida: [1751, 49] }
Chinese cabbage:
  id: 2018
  also: [napa cabbage, Chinese leaf, Chinese leaves, wombok, baechu, hakusai]
  portion: 75 g, 1 cup, shredded
  wiki: Napa cabbage
  roles: [stir-fry vegetable, brassica side]
  is: plant
  family: headed cabbages
  rows: { bls: G321100, frida: 573 }
Brussels sprouts:
  id: 2019
  also: [sprouts]
  portion: 80 g, 4 sprouts
  wiki: Brussels sprout
  roles: brassica side
  is: plant
  family: headed cabbages
  rows: { bls: G332100, frida: 41, fodmap: brussels-sprouts, fructans: brussels-sprouts, nickel: brussels-sprouts-fresh-frozen-boiled, oxalate: brussels-sprouts-boiled-drained-unsalted-2023 = 1 x 169971/2 }
  estimates:
    fructans: 2 FODMAP testing finds a side portion of sprouts high in fructans.
  tips:
    fructans: A couple of sprouts are often tolerated. Shred them through other greens to make them go further.
kalettes:
  id: 2020
  also: [flower sprouts, kale sprouts]
  portion: 75 g, 8 kalettes
  wiki: Kalette
  roles: brassica side
  is: plant
  family: leafy brassicas
  estimates:
    fructans: 1 It is a cross of kale and Brussels sprouts, so it is likely to hold some fructans.
    oxalate: 1 One of its parents, the Brussels sprout, holds a fair amount of oxalate.
    nickel: 1 One of its parents, kale, holds a moderate amount of nickel.
broccoli:
  id: 2021
  also: [calabrese, broccoli florets, broccoli heads]
  portion: 75 g, 1 cup of florets
  roles: [brassica side, green vegetable]
  is: plant
  family: flowering brassicas
  rows: { bls: G312100, frida: 17, fodmap: broccoli, nickel: broccoli-fresh-frozen-boiled, oxalate: broccoli-boiled-drained-unsalted-2023 = 1 x 169967/1, salicylate: broccoli }
  overrule:
    sorbitol: 1 Tables disagree on how much sorbitol it holds, and the lower figure puts a portion only just over the limit.
  tips:
    fodmap: The florets are easier than the stalk, which holds more excess fructose.
broccolini:
  id: 2022
  also: [Tenderstem, Tenderstem broccoli, baby broccoli, long-stem broccoli]
  portion: 75 g, 5 stems
  roles: [brassica side, green vegetable]
  is: plant
  family: flowering brassicas
  estimates:
    fructose: 2 FODMAP testing finds excess fructose in the heads.
  tips:
    fructose: Unlike ordinary broccoli, the stalks are easier than the heads.
purple sprouting broccoli:
  id: 2023
  also: [sprouting broccoli]
  portion: 75 g, 5 stems
  wiki: Broccoli
  roles: [brassica side, green vegetable]
  is: plant
  family: flowering brassicas
  rows: { cofid: 13-174 }
  estimates:
    sorbitol: 1 Ordinary broccoli holds some sorbitol, and this is likely to match.
Chinese broccoli:
  id: 2024
  also: [gai lan, kai lan, Chinese kale]
  portion: 75 g, 1 cup, chopped
  wiki: Gai lan
  roles: [stir-fry vegetable, brassica side]
  is: plant
  family: flowering brassicas
rapini:
  id: 2025
  also: [broccoli rabe, broccoli raab, cime di rapa, friarielli]
  portion: 75 g, 2 cups, chopped
  roles: [cooking greens, brassica side]
  is: plant
  family: flowering brassicas
  rows: { usda: 170381 }
cauliflower:
  id: 2026
  also: [cauliflower rice, cauliflower florets, gobi, coliflor]
  portion: 80 g, 6 florets
  roles: brassica side
  is: plant
  family: flowering brassicas
  rows: { bls: G311100, frida: 14, fodmap: cauliflower, nickel: cauliflower-fresh-frozen-boiled, oxalate: cauliflower-boiled-drained-unsalted-2023 = 1 x 170397/1 }
  estimates:
    salicylate: 1 Patient lists put cauliflower between low and medium for salicylate.
  tips:
    mannitol: Cauliflower rice and cauliflower pizza bases pack in several portions at once.
Romanesco:
  id: 2027
  also: [Romanesco broccoli, Romanesco cauliflower, broccoflower]
  portion: 80 g, 6 florets
  wiki: Romanesco broccoli
  roles: brassica side
  is: plant
  family: flowering brassicas
  rows: { bls: G350100 }
kohlrabi:
  id: 2028
  also: [German turnip, knol khol, su hao]
  portion: 75 g, half a cup, diced
  roles: [root vegetable, brassica side]
  is: plant
  family: turnips and radishes
  rows: { bls: G331100 }
  estimates:
    salicylate: 1 It is judged by the turnip, which patient lists put in the medium group for salicylate.
kale:
  id: 2029
  also: [curly kale, borecole, baby kale, red Russian kale]
  portion: 75 g, 3 handfuls, chopped
  roles: cooking greens
  is: plant
  family: leafy brassicas
  rows: { bls: G322100, frida: 23, nickel: kale-fresh-pan-cooked, oxalate: kale-raw-2023 = 1 x 168421/1 }
  tips:
    oxalate: Kale holds far less oxalate than spinach and can replace it in smoothies, soups and curries.
cavolo nero:
  id: 2030
  also: [Tuscan kale, lacinato kale, black kale, dinosaur kale]
  portion: 75 g, 5 leaves
  wiki: Lacinato kale
  roles: cooking greens
  is: plant
  family: leafy brassicas
  estimates:
    nickel: 1 Kales take up a moderate amount of nickel.
collard greens:
  id: 2031
  also: [collards, couve, haak]
  portion: 75 g, 2 cups, chopped
  wiki: Collard (plant)
  roles: cooking greens
  is: plant
  family: leafy brassicas
  rows: { nickel: collards-fresh-frozen-boiled, oxalate: collards-boiled-drained-unsalted-2023 = 0.5 x 170407/1 }
  tips:
    pork: Restaurant and canned collards are often simmered with ham hock or bacon.
spring greens:
  id: 2032
  also: [spring cabbage]
  portion: 75 g, 2 cups, shredded
  roles: [cooking greens, brassica side]
  is: plant
  family: headed cabbages
  rows: { cofid: 13-348, oxalate: cabbage-spring-durham-early-boiled-1962 }
pak choi:
  id: 2033
  also: [bok choy, bok choi, pak choy, buk choy, baby bok choy, pechay]
  portion: 75 g, 1 cup, chopped
  wiki: Bok choy
  roles: [stir-fry vegetable, cooking greens]
  is: plant
  family: leafy brassicas
  rows: { bls: G324100, fodmap: bok-choy, oxalate: bok-choy-chinese-cabbage-2008 = 1 x 170390/1 }
  tips:
    sorbitol: One small head is usually fine. The sorbitol adds up if it fills the plate.
choy sum:
  id: 2034
  also: [choi sum, yu choy, Chinese flowering cabbage]
  portion: 75 g, 1 cup, chopped
  roles: [stir-fry vegetable, cooking greens]
  is: plant
  family: leafy brassicas
  rows: { fodmap: choy-sum }
tatsoi:
  id: 2035
  also: [tat choy, rosette pak choi]
  portion: 75 g, 2 cups of leaves
  roles: [stir-fry vegetable, cooking greens]
  is: plant
  family: leafy brassicas
komatsuna:
  id: 2036
  portion: 75 g, 2 cups, chopped
  roles: [cooking greens, stir-fry vegetable]
  is: plant
  family: leafy brassicas
  estimates:
    oxalate: 1 It holds some oxalate, though far less than true spinach.
turnip greens:
  id: 2037
  also: [turnip tops, grelos]
  portion: 75 g, 1 large handful
  wiki: Turnip
  roles: cooking greens
  is: plant
  family: leafy brassicas
  rows: { bls: G420100 }
  estimates:
    oxalate: 1 Turnip leaves hold some oxalate, though far less than spinach.
mustard greens:
  id: 2038
  also: [mustard leaves, gai choy, sarson, leaf mustard]
  portion: 75 g, 1 large handful
  wiki: Brassica juncea
  roles: cooking greens
  is: mustard
  family: peppery brassica leaves
  rows: { cofid: 13-298, oxalate: mustard-greens-boiled-drained-unsalted-2023 = 0.5 x 169257/1 }
  tips:
    mustard: These leaves also turn up in saag and in bags of spicy or oriental salad.
rocket:
  id: 2039
  also: [arugula, rucola, roquette, wild rocket]
  portion: 20 g, 1 handful
  wiki: Eruca sativa
  roles: salad leaf
  is: plant
  family: peppery brassica leaves
  rows: { bls: G130100, frida: 1492, fodmap: lettuce-rocket, oxalate: arugula-raw-2023 = 1 x 169387/2 }
  estimates:
    histamine: 1 Some histamine advice lists name rocket, though the evidence is weak.
watercress:
  id: 2040
  portion: 35 g, 1 cup
  roles: salad leaf
  is: plant
  family: peppery brassica leaves
  rows: { salicylate: watercress }
  estimates:
    oxalate: 1 One old survey found a lot of oxalate in watercress, though related leaves measure low.
cress:
  id: 2041
  also: [garden cress, salad cress, land cress]
  portion: 10 g, 3 tablespoons
  wiki: Garden cress
  roles: [sprout, salad leaf]
  is: plant
  family: peppery brassica leaves
  rows: { bls: G280100, frida: 969 }
  risks:
    mustard: Punnets of cress are often grown with mustard seedlings mixed in.
mizuna:
  id: 2042
  also: [mibuna, kyona]
  portion: 20 g, 1 handful
  roles: salad leaf
  is: plant
  family: peppery brassica leaves
  risks:
    mustard: It is a close relative of mustard, and red mizuna is often a true mustard leaf.
lettuce:
  id: 2043
  also: [green leaf lettuce, looseleaf lettuce, Batavia lettuce, oak leaf lettuce, coral lettuce, lechuga]
  portion: 50 g, 2 handfuls
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { bls: G108100, fodmap: lettuce-green-coral, nickel: lettuce-leaf-raw }
  tips:
    salicylate: Iceberg is the lettuce lowest in salicylate.
iceberg lettuce:
  id: 2044
  also: [iceberg, crisphead lettuce]
  portion: 70 g, 1 cup, shredded
  wiki: Lettuce
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { bls: G103100, frida: 479, fodmap: lettuce-iceberg, nickel: lettuce-iceberg-raw, oxalate: lettuce-iceberg-2023 = 1 x 169248/1 }
  estimates:
    salicylate: 0 Patient lists put iceberg lettuce in the negligible group for salicylate.
romaine lettuce:
  id: 2045
  also: [romaine, cos lettuce, Little Gem, gem lettuce, baby cos]
  portion: 50 g, 1 cup, shredded
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { bls: G107100, frida: 600, fodmap: lettuce-cos, oxalate: lettuce-romaine-2023 = 1 x 169247/1 }
butterhead lettuce:
  id: 2046
  also: [round lettuce, butter lettuce, Boston lettuce, Bibb lettuce]
  portion: 55 g, 1 cup, torn
  wiki: Lettuce
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { bls: G105100, frida: 627, fodmap: lettuce-butter }
red leaf lettuce:
  id: 2047
  also: [lollo rosso, red coral lettuce, red oak lettuce]
  portion: 50 g, 2 handfuls
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { usda: 168431, fodmap: lettuce-red-coral, nickel: lettuce-leaf-raw }
lamb's lettuce:
  id: 2048
  also: [mâche, field salad]
  portion: 30 g, 1 large handful
  wiki: Valerianella locusta
  roles: salad leaf
  is: plant
  family: lettuces
  rows: { bls: G104100 }
celtuce:
  id: 2049
  also: [stem lettuce, wosun]
  portion: 75 g, half a cup, sliced
  roles: stir-fry vegetable
  is: plant
  family: lettuces
  estimates:
    fructans: 1 Thick lettuce stems can store some fructans, unlike the leaves.
chicory:
  id: 2050
  also: [witloof, witlof, Belgian endive, chicory leaves]
  portion: 55 g, 1 small head
  roles: salad leaf
  is: plant
  family: leaf chicories
  rows: { bls: G101100, frida: 544, fodmap: [witlof, chicory-leaves], salicylate: chicory }
  estimates:
    oxalate: 1 One old survey found a lot of oxalate in chicory, though the related endive measures low.
  tips:
    fructans: The leaves are low in fructans. Chicory root, chicory fibre and chicory coffee are very high.
endive:
  id: 2051
  also: [frisée, curly endive, escarole]
  portion: 50 g, 1 cup, chopped
  roles: salad leaf
  is: plant
  family: leaf chicories
  rows: { bls: G102100, fodmap: endive, oxalate: endive-raw-2023 = 2 x 168412/1, salicylate: endive }
radicchio:
  id: 2052
  also: [red chicory, Treviso]
  portion: 40 g, 1 cup, shredded
  roles: salad leaf
  is: plant
  family: leaf chicories
  rows: { bls: G106100 }
  estimates:
    oxalate: 1 It is a red chicory, and one old survey found a lot of oxalate in chicory, though endive measures low.
dandelion greens:
  id: 2053
  also: [dandelion leaves]
  portion: 55 g, 1 cup, chopped
  wiki: Taraxacum officinale
  roles: [salad leaf, cooking greens]
  is: plant
  family: leaf chicories
  rows: { bls: G262100 }
  estimates:
    oxalate: 2 Dandelion leaves hold a fair amount of oxalate.
    fructans: 2 Dandelion stores its fructans mainly in the root, but FODMAP lists warn of the leaves too.
spinach:
  id: 2054
  also: [English spinach, leaf spinach, palak, espinaca]
  portion: 75 g, 3 handfuls
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
  traits: [liberator]
  rows: { bls: G211100, frida: 50, amines: spinach-2007, nickel: spinach-raw, oxalate: spinach-raw-2023 = 1 x 168462/1, salicylate: spinach-fresh }
  tips:
    oxalate: Boiling and draining removes some oxalate, but spinach stays very high. Kale and pak choi are low.
baby spinach:
  id: 2055
  also: [young spinach]
  portion: 30 g, 1 cup
  wiki: Spinach
  roles: [salad leaf, cooking greens]
  is: plant
  family: spinach and amaranth leaves
  traits: [liberator]
  rows: { frida: 1741, fodmap: spinach-baby, fructans: spinach-baby, amines: spinach-2007, nickel: spinach-raw, oxalate: spinach-raw-2023 = 1 x 168462/1, salicylate: spinach-fresh }
  tips:
    oxalate: Young leaves are very high in oxalate too. Look for them in green smoothies and bagged salads.
frozen spinach:
  id: 2056
  portion: 90 g, half a cup, cooked
  wiki: Spinach
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
  traits: [liberator]
  rows: { frida: 843, oxalate: spinach-frozen-boiled-1962 }
  estimates:
    salicylate: 1 Patient lists put frozen spinach in the medium group for salicylate, below fresh.
chard:
  id: 2057
  also: [Swiss chard, silverbeet, rainbow chard, perpetual spinach, spinach beet, acelga]
  portion: 75 g, 2 cups, chopped
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
  rows: { bls: G230100, oxalate: spinach-beet-beet-perpetual-boiled-1962 }
  tips:
    oxalate: It is no better than spinach for oxalate. Pak choi has the same crisp stem and soft leaf.
beetroot leaves:
  id: 2058
  also: [beet greens, beet tops, beetroot greens]
  portion: 75 g, 2 cups
  wiki: Beetroot
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
amaranth leaves:
  id: 2059
  also: [amaranth greens, Chinese spinach, callaloo leaves, chaulai, mchicha, efo tete, quelites]
  portion: 75 g, 3 handfuls
  wiki: Amaranth
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
  rows: { bls: G212100, cofid: 13-149 }
bathua:
  id: 2060
  also: [fat hen, lamb's quarters, goosefoot]
  portion: 75 g, 3 handfuls
  wiki: Chenopodium album
  roles: cooking greens
  is: plant
  family: spinach and amaranth leaves
warrigal greens:
  id: 2061
  also: [New Zealand spinach, tetragonia]
  portion: 55 g, 1 cup, chopped
  wiki: Tetragonia tetragonioides
  roles: cooking greens
  is: plant
  family: sour and succulent leaves
  rows: { bls: G213100 }
  tips:
    oxalate: Always blanch the leaves and pour the water away. Plenty of oxalate still remains.
sorrel:
  id: 2062
  also: [common sorrel, garden sorrel, sorrel leaves]
  portion: 30 g, 1 large handful
  roles: [salad leaf, cooking greens]
  is: plant
  family: sour and succulent leaves
  rows: { bls: G263100 }
  tips:
    oxalate: Its sour taste is oxalic acid. Rocket with a squeeze of lemon comes close.
purslane:
  id: 2063
  also: [verdolaga, kulfa]
  portion: 45 g, 1 cup
  wiki: Portulaca oleracea
  roles: salad leaf
  is: plant
  family: sour and succulent leaves
  rows: { bls: G460100 }
Malabar spinach:
  id: 2064
  also: [basella, pui shak, mong toi, alugbati]
  portion: 75 g, 2 handfuls
  wiki: Basella alba
  roles: cooking greens
  is: plant
  family: sour and succulent leaves
gongura:
  id: 2065
  also: [roselle leaves, ambadi]
  portion: 50 g, 2 handfuls
  roles: cooking greens
  is: plant
  family: sour and succulent leaves
samphire:
  id: 2066
  also: [marsh samphire, glasswort, sea beans, sea asparagus, salicornia]
  portion: 40 g, 1 handful
  wiki: Salicornia europaea
  roles: green vegetable
  is: plant
  family: sour and succulent leaves
nopales:
  id: 2067
  also: [nopal, nopalitos, cactus pads]
  portion: 75 g, 1 pad
  wiki: Nopal
  roles: green vegetable
  is: plant
  family: sour and succulent leaves
water spinach:
  id: 2068
  also: [kangkong, kangkung, morning glory, ong choy, rau muong]
  portion: 75 g, 1 large handful
  wiki: Ipomoea aquatica
  roles: [stir-fry vegetable, cooking greens]
  is: plant
  family: tropical cooking leaves
  estimates:
    fructans: 0 FODMAP testing finds water spinach low in fructans.
taro leaves:
  id: 2069
  also: [dasheen leaves, cocoyam leaves, kontomire, arbi leaves, luau leaves]
  portion: 75 g, half a cup, cooked
  wiki: Taro
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
  tips:
    oxalate: Raw leaves hold needles of oxalate that sting the mouth and throat. They always need long cooking.
cassava leaves:
  id: 2070
  also: [pondu, saka saka, daun singkong]
  portion: 75 g, half a cup, cooked
  wiki: Cassava
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
sweet potato leaves:
  id: 2071
  also: [camote tops, matembele]
  portion: 65 g, 1 cup, cooked
  wiki: Sweet potato
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
jute leaves:
  id: 2072
  also: [molokhia leaves, ewedu leaves, saluyot, jute mallow]
  portion: 85 g, 1 cup, cooked
  wiki: Corchorus olitorius
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
moringa leaves:
  id: 2073
  also: [drumstick leaves, malunggay]
  portion: 40 g, 1 cup, cooked
  wiki: Moringa oleifera
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
bitter leaf:
  id: 2074
  also: [onugbu, ewuro]
  portion: 40 g, half a cup, washed
  wiki: Vernonia amygdalina
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
pumpkin leaves:
  id: 2075
  also: [ugu, ugwu, fluted pumpkin leaves, chibwabwa]
  portion: 70 g, 1 cup, cooked
  wiki: Telfairia occidentalis
  roles: cooking greens
  is: plant
  family: tropical cooking leaves
waterleaf:
  id: 2076
  also: [gbure]
  portion: 75 g, 2 handfuls
  wiki: Talinum fruticosum
  roles: cooking greens
  is: plant
  family: sour and succulent leaves
African nightshade:
  id: 2077
  also: [managu, mnavu, njama njama]
  portion: 75 g, half a cup, cooked
  wiki: Solanum scabrum
  roles: cooking greens
  is: nightshade
  family: tropical cooking leaves
vine leaves:
  id: 2078
  also: [grape leaves]
  portion: 20 g, 5 leaves
  wiki: Grape leaves
  roles: wrapper
  is: plant
  family: sour and succulent leaves
  estimates:
    histamine: 1 Vine leaves are mostly sold in brine, where a little histamine can form.
  risks:
    sulfites: Vine leaves in brine are often preserved with sulfites.
carrot:
  id: 2079
  also: [baby carrot, Chantenay carrot, purple carrot, gajar, zanahoria]
  portion: 75 g, 1 large carrot
  roles: [root vegetable, salad vegetable]
  is: plant
  family: carrot family vegetables
  rows: { bls: G620100, frida: 24, fodmap: carrot, nickel: carrot-baby-raw, oxalate: carrots-raw-2023 = 0.5 x 170393/4 }
  tips:
    fodmap: Carrots hold next to no FODMAPs, so they are a good way to fill a plate.
parsnip:
  id: 2080
  portion: 75 g, 1 small parsnip
  roles: root vegetable
  is: plant
  family: carrot family vegetables
  rows: { bls: G640100, frida: 937, fodmap: parsnip, oxalate: parsnip-2008 = 1 x 170009/1 }
  tips:
    honey: Ready-to-roast parsnips are often glazed with honey and dusted with wheat flour.
parsley root:
  id: 2081
  also: [Hamburg parsley]
  portion: 75 g, 1 root
  wiki: Parsley
  roles: root vegetable
  is: plant
  family: carrot family vegetables
  rows: { bls: G670100, frida: 976 }
celery:
  id: 2082
  also: [celery stalk, celery stick, celery rib, celery heart, Chinese celery]
  portion: 60 g, 1 large stalk
  roles: salad vegetable
  is: celery
  family: carrot family vegetables
  rows: { bls: G220100, frida: 13, fodmap: celery, nickel: celery-raw, oxalate: celery-raw-2023 = 0.5 x 169988/5 }
  estimates:
    mannitol: 2 Celery moves its sugar around as mannitol, and FODMAP testing has found far more than the food table shows.
    salicylate: 0 Patient lists put celery in the negligible group for salicylate.
  tips:
    mannitol: Celeriac gives soups and stews the same flavour with far less mannitol.
    celery: Celery hides in stock, soup, gravy and spice mixes, and cooking does not remove its allergens.
celeriac:
  id: 2083
  also: [celery root, knob celery]
  portion: 75 g, half a cup, diced
  roles: [root vegetable, starchy mash]
  is: celery
  family: carrot family vegetables
  rows: { bls: G660100, frida: 46, fodmap: celeriac }
  estimates:
    oxalate: 1 Celeriac holds a modest amount of oxalate.
  tips:
    celery: The root causes reactions at least as often as the stalk, even when cooked.
fennel:
  id: 2084
  also: [fennel bulb, Florence fennel, finocchio]
  portion: 75 g, half a small bulb
  roles: [salad vegetable, mediterranean vegetable]
  is: plant
  family: carrot family vegetables
  rows: { bls: G430100, frida: 65, fodmap: fennel-bulb }
  estimates:
    fructans: 1 FODMAP testing finds some fructans in a full portion of the bulb.
  tips:
    fodmap: A few thin slices are usually tolerated, and they soften in oil much like onion.
arracacha:
  id: 2085
  also: [mandioquinha, Peruvian parsnip]
  portion: 100 g, 1 root
  roles: [root vegetable, starchy mash]
  is: plant
  family: carrot family vegetables
beetroot:
  id: 2086
  also: [beet, red beet, golden beet, chukandar, remolacha]
  portion: 80 g, 1 medium beetroot
  roles: [root vegetable, salad vegetable]
  is: plant
  family: spinach and amaranth leaves
  rows: { bls: G613100, frida: 43, fodmap: beetroot, fructans: beetroot, oxalate: beetroot-ruby-globe-boiled-1962 }
  estimates:
    histamine: 0 Fresh beetroot holds next to no histamine.
    salicylate: 1 Patient lists put beetroot in the medium group for salicylate.
  tips:
    fodmap: Canned or pickled beetroot is easier, since its FODMAPs seep into the liquid. Drain it well.
turnip:
  id: 2087
  also: [white turnip, baby turnip, shalgam, kabu]
  portion: 75 g, 1 small turnip
  roles: root vegetable
  is: plant
  family: turnips and radishes
  rows: { bls: G614100, frida: 381, fodmap: turnip, oxalate: turnip-2008 = 0.5 x 170058/2 }
  estimates:
    salicylate: 1 Patient lists put turnip in the medium group for salicylate.
swede:
  id: 2088
  also: [rutabaga, neeps, yellow turnip]
  portion: 75 g, half a cup, diced
  wiki: Rutabaga
  roles: [root vegetable, starchy mash]
  is: plant
  family: turnips and radishes
  rows: { bls: G611100, cofid: 13-359, fodmap: swede, oxalate: rutabaga-2008 = 0.5 x 168455/2 }
  ignore:
    bls fructose: The British and American tables both find more glucose than fructose in swede.
  estimates:
    salicylate: 0 Patient lists put swede in the negligible group for salicylate.
  tips:
    salicylate: Swede roasts and mashes well in place of sweet potato or carrot.
radish:
  id: 2089
  also: [red radish, breakfast radish, rábano]
  portion: 45 g, 10 radishes
  roles: salad vegetable
  is: plant
  family: turnips and radishes
  rows: { bls: G691100, frida: 39, fodmap: radish, oxalate: radishes-raw-2023 = 2 x 169276/3, salicylate: radishes }
mooli:
  id: 2090
  also: [daikon, white radish, Korean radish, Chinese radish, watermelon radish]
  portion: 75 g, half a cup, sliced
  wiki: Daikon
  roles: [salad vegetable, root vegetable]
  is: plant
  family: turnips and radishes
  rows: { bls: G680100, frida: 490 }
  estimates:
    fructans: 0 FODMAP testing finds a side portion of mooli low in fructans.
black radish:
  id: 2091
  also: [Spanish radish]
  portion: 50 g, half a cup, sliced
  roles: salad vegetable
  is: plant
  family: turnips and radishes
  rows: { ciqual: 20089 }
Jerusalem artichoke:
  id: 2092
  also: [sunchoke, topinambur]
  portion: 75 g, half a cup, sliced
  roles: root vegetable
  is: plant
  family: inulin roots
  rows: { bls: K430100, frida: 950, fodmap: artichoke-jerusalem, fructans: artichoke-jerusalem }
  tips:
    fructans: Even a few slices are high in fructans. New potatoes or water chestnuts give a similar bite.
salsify:
  id: 2093
  also: [black salsify, scorzonera]
  portion: 75 g, 1 root
  wiki: Scorzonera hispanica
  roles: root vegetable
  is: plant
  family: inulin roots
  rows: { bls: G650100, frida: 1089 }
burdock root:
  id: 2094
  also: [gobo, burdock]
  portion: 60 g, half a cup, sliced
  wiki: Arctium lappa
  roles: root vegetable
  is: plant
  family: inulin roots
  estimates:
    oxalate: 3 Burdock root is rich in oxalate.
yacón:
  id: 2095
  also: [Peruvian ground apple]
  portion: 75 g, half a cup, sliced
  roles: root vegetable
  is: plant
  family: inulin roots
  rows: { fructans: yacon }
  estimates:
    fructose: 3 Yacón sweetens in storage as its fructans break down to free fructose.
globe artichoke:
  id: 2096
  also: [artichoke, alcachofa, cardoon]
  portion: 120 g, 1 medium artichoke
  wiki: Artichoke
  roles: mediterranean vegetable
  is: plant
  family: edible thistles
  rows: { bls: G410100, fodmap: artichoke-globe, fructans: artichoke-globe }
artichoke hearts:
  id: 2097
  also: [canned artichoke, artichoke bottoms]
  portion: 75 g, 3 hearts, drained
  wiki: Artichoke
  roles: [antipasto, mediterranean vegetable]
  is: plant
  family: edible thistles
  traits: [canned]
  rows: { bls: G410902, fodmap: artichoke-hearts }
  estimates:
    fructans: 2 Canning draws some of the fructans into the brine, but brands vary.
  tips:
    fructans: Choose hearts in water or brine and rinse them. Marinated ones often come with garlic.
potato:
  id: 2098
  also: [potato with skin, unpeeled potato, white potato, russet potato, Maris Piper, King Edward potato, Yukon Gold, spud, aloo]
  portion: 170 g, 1 medium potato, with skin
  roles: [potato side, starchy mash]
  is: nightshade
  family: potato tubers
  rows: { bls: K120100, frida: 4, fodmap: potato, nickel: potato-with-peel-baked, oxalate: potato-baked-unsalted-flesh-skin-2023 = 1 x 170093/3 }
  tips:
    oxalate: Peel, cut and boil potatoes, then pour the water away. That removes much of the oxalate.
    salicylate: The salicylate is mostly in the skin, so peel thickly.
    nightshades: Sweet potato, yam and cassava are not nightshades and cook in much the same way.
peeled potato:
  id: 2099
  also: [potato without skin, skinless potato]
  portion: 150 g, 1 medium potato, boiled
  wiki: Potato
  roles: [potato side, starchy mash]
  is: nightshade
  family: potato tubers
  rows: { bls: K110132, fodmap: potato, nickel: potato-peeled-boiled }
  estimates:
    salicylate: 0 Patient lists put peeled white potato in the negligible group for salicylate.
    oxalate: 2 Peeling and boiling remove much of a potato's oxalate, but a full portion still brings a fair amount.
  tips:
    salicylate: Choose large, old, white potatoes and peel them thickly.
new potatoes:
  id: 2100
  also: [baby potatoes, Jersey Royals, Charlotte potatoes, fingerling potatoes, kipfler potatoes, chat potatoes, red potatoes]
  portion: 150 g, 4 small potatoes
  wiki: Potato
  roles: potato side
  is: nightshade
  family: potato tubers
  rows: { bls: K120100, frida: 4, fodmap: potato }
  estimates:
    salicylate: 1 Patient lists put new and red potatoes in the medium group for salicylate.
potato flakes:
  id: 2101
  also: [dried potato, dehydrated potato, potato granules]
  portion: 30 g, half a cup, dry
  wiki: Instant mashed potatoes
  roles: [starchy mash, thickener]
  is: nightshade
  family: potato tubers
  rows: { bls: K213000, frida: 602, ciqual: 4022 }
  estimates:
    salicylate: 0 They are made from peeled potato, which patient lists put in the negligible group for salicylate.
    oxalate: 2 They are made from peeled potato, and a portion still brings a fair amount of oxalate.
    histamine: 0 Quickly dried potato holds next to no histamine.
  risks:
    sulfites: Dried potato is often treated with sulfites to keep it pale.
  tips:
    dairy: Plain flakes hold no milk, but instant mash mixes often do.
sweet potato:
  id: 2102
  also: [kumara, camote, batata, boniato, purple sweet potato, shakarkandi]
  portion: 130 g, 1 medium sweet potato
  roles: [potato side, starchy mash, root vegetable]
  is: plant
  family: tropical starchy roots
  rows: { bls: K420100, frida: 714, fodmap: potato-sweet, nickel: sweet-potato-baked-peel-removed, oxalate: potato-sweet-cooked-baked-in-skin-flesh-without-salt-2023 = 0.5 x 168483/1, salicylate: sweet-potato-white }
  tips:
    mannitol: Half a sweet potato usually stays under the limit. Make up the rest with potato or carrot.
yam:
  id: 2103
  also: [white yam, puna yam, African yam, yellow yam, ñame]
  portion: 135 g, 1 cup, cubed
  wiki: Yam (vegetable)
  roles: [potato side, starchy mash]
  is: plant
  family: tropical starchy roots
  rows: { bls: K440100, oxalate: yams-2008 = 1 x 170072/2 }
  tips:
    fodmap: The orange "yams" of American shops are sweet potatoes, which hold more mannitol than true yam.
purple yam:
  id: 2104
  also: [ube, water yam, ratalu]
  portion: 135 g, 1 cup, cubed
  wiki: Dioscorea alata
  roles: starchy mash
  is: plant
  family: tropical starchy roots
Chinese yam:
  id: 2105
  also: [nagaimo, mountain yam, yamaimo]
  portion: 75 g, half a cup, cubed
  roles: root vegetable
  is: plant
  family: tropical starchy roots
cassava:
  id: 2106
  also: [yuca, manioc, mogo, mandioca]
  portion: 100 g, half a cup, cubed
  roles: [potato side, starchy mash]
  is: plant
  family: tropical starchy roots
  rows: { bls: K410100 }
  estimates:
    galactans: 1 FODMAP testing finds some galactans in a larger portion of cassava.
  tips:
    galactans: Keep to a small portion. Always peel cassava, boil it well and pour the water away, as it is poisonous raw.
taro:
  id: 2107
  also: [dasheen, eddoe, arbi, cocoyam, colocasia, satoimo]
  portion: 100 g, 1 cup, sliced
  roles: [potato side, starchy mash]
  is: plant
  family: tropical starchy roots
  rows: { cofid: 13-376 }
  estimates:
    galactans: 1 FODMAP testing finds some galactans in a larger portion of taro.
  tips:
    oxalate: Peeling, soaking and boiling lower the oxalate, while baking concentrates it. Never eat taro raw.
malanga:
  id: 2108
  also: [tannia, yautía, new cocoyam]
  portion: 100 g, 1 small root
  wiki: Xanthosoma sagittifolium
  roles: [potato side, starchy mash]
  is: plant
  family: tropical starchy roots
  rows: { cofid: 13-375 }
  estimates:
    galactans: 1 It is a close relative of taro, which holds some galactans.
oca:
  id: 2109
  also: [New Zealand yam]
  portion: 100 g, 5 tubers
  wiki: Oxalis tuberosa
  roles: root vegetable
  is: plant
  family: tropical starchy roots
jicama:
  id: 2110
  also: [yam bean, Mexican turnip, singkamas]
  portion: 120 g, 1 cup, sliced
  wiki: Pachyrhizus erosus
  roles: salad vegetable
  is: plant
  family: tropical starchy roots
  estimates:
    fructans: 2 Jicama holds inulin, one of the fructans, and a full cup passes the limit.
    oxalate: 1 Jicama is watery and holds less oxalate than starchier roots.
  tips:
    fructans: Half a cup is usually tolerated.
water chestnut:
  id: 2111
  also: [Chinese water chestnut, canned water chestnut]
  portion: 60 g, half a cup, sliced
  wiki: Eleocharis dulcis
  roles: stir-fry vegetable
  is: plant
  family: crisp water roots
  rows: { fodmap: water-chestnuts, oxalate: waterchestnuts-chinese-canned-solids-liquids-2023 = 0.25 x 170067/1, salicylate: water-chestnuts }
  tips:
    treeNuts: Despite the name, it is the corm of a marsh plant and no relation of the chestnut.
lotus root:
  id: 2112
  also: [renkon, kamal kakdi, lotus stem]
  portion: 75 g, 9 slices
  wiki: Nelumbo nucifera
  roles: [stir-fry vegetable, root vegetable]
  is: plant
  family: crisp water roots
  estimates:
    oxalate: 2 Lotus root holds a fair amount of oxalate.
    galactans: 1 Lotus root holds some raffinose, one of the galactans.
    nickel: 1 Roots grown in pond mud can take up a moderate amount of nickel.
tomato:
  id: 2113
  also: [fresh tomato, vine tomato, beefsteak tomato, beef tomato, heirloom tomato, truss tomato, tamatar, jitomate]
  portion: 90 g, 1 small tomato
  roles: [salad vegetable, mediterranean vegetable]
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { ciqual: 20385, bls: G561100, frida: 52, fodmap: tomato-common, amines: [tomato-1985, tomato-1989], nickel: tomato-raw, oxalate: tomatoes-ripe-red-2023 = 2 x 170457/7, salicylate: tomatoes }
  ignore:
    bls fructose: Later FODMAP testing finds more excess fructose in tomatoes, in line with the French table.
    frida fructose: Later FODMAP testing finds more excess fructose in tomatoes, in line with the French table.
  tips:
    histamine: Roasted red pepper or cooked carrot and beetroot can be blended into a red sauce without tomato.
    salicylate: Fresh, peeled tomato holds much less salicylate than paste, passata or ketchup.
    fructose: A few slices in a sandwich or salad suit most people.
plum tomato:
  id: 2114
  also: [Roma tomato, San Marzano tomato]
  portion: 60 g, 1 tomato
  roles: [salad vegetable, mediterranean vegetable]
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { ciqual: 20345, fodmap: tomato-roma, nickel: tomato-raw, oxalate: tomatoes-ripe-red-2023 = 2 x 170457/7, salicylate: tomatoes }
  estimates:
    fructose: 1 Later FODMAP testing puts a whole plum tomato at about the limit for excess fructose.
cherry tomato:
  id: 2115
  also: [grape tomato, baby plum tomato]
  portion: 75 g, 5 tomatoes
  roles: salad vegetable
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { ciqual: 20172, fodmap: tomato-cherry, amines: tomato-cherry-fresh-2016, salicylate: tomatoes }
  estimates:
    fructose: 1 Later FODMAP testing finds excess fructose in a full handful of sweet cherry tomatoes.
green tomato:
  id: 2116
  also: [unripe tomato]
  portion: 90 g, 1 small tomato
  wiki: Tomato
  roles: mediterranean vegetable
  is: nightshade
  family: tomato fruits
  traits: [liberator]
canned tomato:
  id: 2117
  also: [chopped tomatoes, diced tomatoes, crushed tomatoes, peeled plum tomatoes, polpa]
  portion: 100 g, half a small can
  roles: [pasta sauce, cooking sauce]
  is: nightshade
  family: tomato fruits
  traits: [liberator, canned]
  rows: { bls: G560900, frida: 596, salicylate: tomato-canned }
  tips:
    fructans: Buy plain tomatoes. Cans with herbs often have onion or garlic too.
passata:
  id: 2118
  also: [strained tomatoes, sieved tomatoes, tomato passata]
  portion: 100 g, 6 tablespoons
  wiki: Tomato purée
  roles: [pasta sauce, cooking sauce]
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { bls: R161200, nickel: sauce-tomato-canned, oxalate: tomato-sauce-2008 = 0.5 x 170054/1, salicylate: tomato-sauce }
  tips:
    fructans: Choose a bottle that lists only tomatoes and salt. American "tomato purée" is this, not the thick paste.
tomato paste:
  id: 2119
  also: [tomato purée, tomato concentrate, concentrated tomato purée]
  portion: 16 g, 1 tablespoon
  roles: cooking paste
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { bls: R160000, frida: 1216, oxalate: tomato-products-canned-paste-without-salt-added-2023 = 1 x 170459/1, salicylate: tomato-paste }
  tips:
    histamine: Amines rise in an opened tube or can. Freeze what is left in spoonfuls.
sun-dried tomato:
  id: 2120
  also: [dried tomato, semi-dried tomato, sun-blushed tomato]
  portion: 25 g, 5 pieces
  roles: antipasto
  is: nightshade
  family: tomato fruits
  traits: [liberator]
  rows: { bls: G560400, fodmap: tomatoes-sundried }
  estimates:
    fructose: 2 Drying concentrates the sugars, and FODMAP testing finds excess fructose in more than a few pieces.
    salicylate: 3 Patient lists put concentrated tomato products in the very high group for salicylate.
    oxalate: 2 Drying concentrates the oxalate of several tomatoes into a few pieces.
  risks:
    sulfites: Often treated with sulfites to keep the colour.
  tips:
    fodmap: A couple of pieces are usually tolerated. Jars in oil often have garlic too.
tomatillo:
  id: 2121
  also: [husk tomato, tomate verde]
  portion: 70 g, 2 tomatillos
  roles: mediterranean vegetable
  is: nightshade
  family: tomato fruits
  estimates:
    histamine: 1 It is related to the tomato, which histamine advice lists name, but has had little testing.
red pepper:
  id: 2122
  also: [peppers, red bell pepper, red capsicum, bell pepper, sweet pepper, capsicum, Romano pepper, pimiento]
  portion: 75 g, half a large pepper
  wiki: Bell pepper
  roles: [mediterranean vegetable, salad vegetable, stir-fry vegetable]
  is: nightshade
  family: capsicum fruits
  rows: { bls: G543100, frida: 38, fodmap: capsicum-red, oxalate: peppers-red-raw-2023 = 2 x 170108/7 }
  estimates:
    fructose: 1 Tables disagree, but several of them and later FODMAP testing find excess fructose in ripe peppers.
  tips:
    fructose: Peppers gain fructose as they ripen. A few strips are usually tolerated.
green pepper:
  id: 2123
  also: [green bell pepper, green capsicum, shimla mirch]
  portion: 75 g, half a large pepper
  wiki: Bell pepper
  roles: [mediterranean vegetable, stir-fry vegetable, salad vegetable]
  is: nightshade
  family: capsicum fruits
  rows: { bls: G541100, frida: 37, fodmap: capsicum-green, nickel: pepper-bell-green-raw, oxalate: peppers-green-raw-2023 = 2 x 170427/6, salicylate: peppers-sweet-green }
yellow pepper:
  id: 2124
  also: [yellow bell pepper, yellow capsicum, orange pepper, orange bell pepper, orange capsicum]
  portion: 75 g, half a large pepper
  wiki: Bell pepper
  roles: [mediterranean vegetable, salad vegetable]
  is: nightshade
  family: capsicum fruits
  rows: { bls: G542100, frida: 1721 }
Padrón pepper:
  id: 2125
  also: [shishito pepper, friggitello]
  portion: 75 g, 8 peppers
  roles: mediterranean vegetable
  is: nightshade
  family: capsicum fruits
  estimates:
    sorbitol: 1 Green peppers hold some sorbitol, and these are likely to match.
poblano:
  id: 2126
  also: [poblano pepper, Anaheim pepper, Hatch chile, banana pepper, cubanelle]
  portion: 65 g, 1 pepper
  roles: mediterranean vegetable
  is: nightshade
  family: capsicum fruits
  estimates:
    sorbitol: 1 Green peppers hold some sorbitol, and these are likely to match.
    histamine: 1 Mild chillies hold little histamine, but their heat can bring on flushing.
red chilli:
  id: 2127
  also: [chilli, fresh chilli, chili, chilli pepper, chili pepper, red chili, chile, Fresno chilli, hot pepper]
  portion: 10 g, 1 chilli
  wiki: Chili pepper
  roles: heat
  is: nightshade
  family: hot chillies
  rows: { bls: G554100, cofid: 13-317, fodmap: chili-red, salicylate: chili-peppers-red }
  tips:
    fodmap: Chilli is low in FODMAPs, but its heat can upset a sensitive gut all the same.
    nightshades: Black pepper, ginger and horseradish give heat without nightshades.
green chilli:
  id: 2128
  also: [green chili, green chile, serrano pepper, finger chilli, hari mirch]
  portion: 10 g, 2 small chillies
  wiki: Chili pepper
  roles: heat
  is: nightshade
  family: hot chillies
  rows: { bls: G553100, cofid: 13-316, fodmap: chili-green, oxalate: chilli-green-with-seeds-raw-2014, salicylate: chili-peppers-green-or-yellow }
jalapeño:
  id: 2129
  also: [jalapeño pepper]
  portion: 14 g, 1 pepper
  roles: heat
  is: nightshade
  family: hot chillies
  rows: { usda: 168576, salicylate: chili-peppers-green-or-yellow }
bird's eye chilli:
  id: 2130
  also: [Thai chilli, Thai chili, bird chili, cili padi]
  portion: 4 g, 2 chillies
  wiki: Bird's eye chili
  roles: heat
  is: nightshade
  family: hot chillies
  rows: { salicylate: chili-peppers-red }
Scotch bonnet:
  id: 2131
  also: [habanero, Scotch bonnet pepper, ata rodo]
  portion: 5 g, half a chilli
  roles: heat
  is: nightshade
  family: hot chillies
aubergine:
  id: 2132
  also: [eggplant, brinjal, baingan, berenjena, Japanese eggplant, Chinese eggplant]
  portion: 80 g, 1 cup, cubed
  wiki: Eggplant
  roles: mediterranean vegetable
  is: nightshade
  family: aubergine fruits
  rows: { bls: G510100, frida: 69, fodmap: eggplant, nickel: eggplant-baked-with-peel, salicylate: eggplant-with-peel }
  tips:
    salicylate: Peeling it lowers the salicylate.
    nightshades: Courgette or oyster mushrooms soak up a sauce in the same way.
Thai aubergine:
  id: 2133
  also: [Thai eggplant, pea aubergine, pea eggplant, turkey berry]
  portion: 60 g, half a cup
  wiki: Thai eggplant
  roles: stir-fry vegetable
  is: nightshade
  family: aubergine fruits
garden egg:
  id: 2134
  also: [African eggplant, African aubergine, jiló, bitter tomato]
  portion: 80 g, 2 small fruits
  wiki: Solanum aethiopicum
  roles: mediterranean vegetable
  is: nightshade
  family: aubergine fruits
okra:
  id: 2135
  also: [lady's fingers, bhindi, okro, quiabo]
  portion: 75 g, 7 pods
  roles: green vegetable
  is: plant
  family: green pods
  rows: { bls: G530100, fodmap: okra, oxalate: okra-2008 = 1 x 169261/1, salicylate: okra }
  estimates:
    fructans: 1 FODMAP testing finds that okra's fructans pass the limit just above a small portion.
    nickel: 1 Seedy pods such as okra bring a moderate amount of nickel.
    histamine: 0 Fresh okra holds next to no histamine.
  tips:
    fructans: A few pods are usually tolerated, but a bowl of bhindi or okra soup holds several portions.
cucumber:
  id: 2136
  also: [English cucumber, Lebanese cucumber, Persian cucumber, continental cucumber, kheera]
  portion: 75 g, 10 slices
  roles: salad vegetable
  is: plant
  family: summer squashes
  rows: { bls: G520100, frida: 388, fodmap: cucumber, nickel: cucumber-peeled-raw, oxalate: cucumber-with-peel-raw-2023 = 0.25 x 168409/2, salicylate: cucumber-without-peel }
  tips:
    salicylate: Even peeled cucumber holds salicylate. Celery and iceberg lettuce give crunch with next to none.
courgette:
  id: 2137
  also: [zucchini, baby marrow, courgetti, zoodles, calabacita]
  portion: 90 g, half a medium courgette
  wiki: Zucchini
  roles: [mediterranean vegetable, green vegetable, squash]
  is: plant
  family: summer squashes
  rows: { bls: G582100, frida: 56, fodmap: zucchini, fructans: zucchini, nickel: zucchini-fresh-frozen-boiled, oxalate: zucchini-2008 = 0.5 x 169292/1, salicylate: zucchini }
  tips:
    fructans: A third of a courgette stays just under the limit. A bowl of courgetti is well over it.
courgette flower:
  id: 2138
  also: [zucchini flower, squash blossom, flor de calabaza]
  portion: 20 g, 4 flowers
  wiki: Squash blossom
  roles: mediterranean vegetable
  is: plant
  family: summer squashes
yellow squash:
  id: 2139
  also: [summer squash, crookneck squash, straightneck squash]
  portion: 90 g, half a medium squash
  wiki: Summer squash
  roles: [squash, mediterranean vegetable]
  is: plant
  family: summer squashes
  rows: { usda: 168464, oxalate: squash-summer-boiled-drained-unsalted-2023 = 0.5 x 170488/1, salicylate: squash }
pattypan squash:
  id: 2140
  also: [pattypan, button squash, scallop squash]
  portion: 75 g, 2 small squashes
  roles: squash
  is: plant
  family: summer squashes
  rows: { fodmap: squash, oxalate: squash-summer-boiled-drained-unsalted-2023 = 0.5 x 170488/1, salicylate: squash }
marrow:
  id: 2141
  also: [vegetable marrow]
  portion: 100 g, 1 thick slice
  wiki: Marrow (vegetable)
  roles: squash
  is: plant
  family: summer squashes
  rows: { cofid: 13-274, oxalate: marrow-mosse-cream-raw-1962 }
  estimates:
    fructans: 1 A marrow is a full-grown courgette, and a thick slice is likely to pass the limit for fructans.
    salicylate: 1 Patient lists put marrow in the medium group for salicylate.
  overrule:
    fructose: 1 One old figure shows a little excess fructose, but the courgette, which is the same fruit picked young, stays under the limit.
pumpkin:
  id: 2142
  also: [squash, sugar pumpkin, winter squash, calabaza, kaddu, Queensland Blue pumpkin, Crown Prince squash]
  portion: 80 g, half a cup, diced
  roles: squash
  is: plant
  family: winter squashes
  rows: { bls: G581100, frida: 366, nickel: squash-winter-fresh-frozen-boiled, oxalate: baked-unsalted-winter-squash-2023 = 0.5 x 170490/1 }
  tips:
    fodmap: Kinds of squash differ. Butternut is higher in FODMAPs, and kabocha, sold in Australia as Kent or Japanese pumpkin, is the lowest.
butternut squash:
  id: 2143
  also: [butternut pumpkin]
  portion: 80 g, half a cup, diced
  roles: [squash, starchy mash]
  is: plant
  family: winter squashes
  rows: { frida: 1745, fodmap: pumpkin-butternut, nickel: squash-winter-fresh-frozen-boiled, oxalate: baked-unsalted-winter-squash-2023 = 0.5 x 170490/1 }
  estimates:
    galactans: 2 FODMAP testing finds galactans in a side portion of butternut.
  tips:
    fodmap: A few cubes are usually tolerated. For soup or mash, use kabocha instead.
kabocha squash:
  id: 2144
  also: [kabocha, Japanese pumpkin, Kent pumpkin]
  portion: 80 g, half a cup, diced
  wiki: Kabocha
  roles: [squash, starchy mash]
  is: plant
  family: winter squashes
  rows: { fodmap: pumpkin-japanese, nickel: squash-winter-fresh-frozen-boiled, oxalate: baked-unsalted-winter-squash-2023 = 0.5 x 170490/1 }
  estimates:
    galactans: 0 FODMAP testing finds this squash low in galactans.
acorn squash:
  id: 2145
  also: [pepper squash, gem squash, delicata squash]
  portion: 80 g, half a cup, diced
  roles: squash
  is: plant
  family: winter squashes
  rows: { cofid: 13-353, nickel: squash-winter-fresh-frozen-boiled, oxalate: baked-unsalted-winter-squash-2023 = 0.5 x 170490/1 }
  overrule:
    fructose: 1 One old figure shows a little excess fructose, but the other winter squashes stay under the limit.
red kuri squash:
  id: 2146
  also: [Hokkaido pumpkin, onion squash, potimarron]
  portion: 80 g, half a cup, diced
  roles: squash
  is: plant
  family: winter squashes
  rows: { bls: G581000, frida: 1744, nickel: squash-winter-fresh-frozen-boiled, oxalate: baked-unsalted-winter-squash-2023 = 0.5 x 170490/1 }
spaghetti squash:
  id: 2147
  portion: 80 g, half a cup of strands
  roles: [squash, pasta]
  is: plant
  family: winter squashes
  rows: { cofid: 13-357 }
  estimates:
    fructans galactans: 0 FODMAP testing finds a side portion low in fructans and galactans.
  tips:
    fodmap: Keep it to a side portion. A full plate in place of pasta can pass the limit.
canned pumpkin:
  id: 2148
  also: [pumpkin purée]
  portion: 120 g, half a cup
  wiki: Pumpkin
  roles: squash
  is: plant
  family: winter squashes
  traits: [canned]
  rows: { frida: 422, oxalate: pumpkin-canned-with-no-salt-2023 = 1 x 168450/1 }
chayote:
  id: 2149
  also: [choko, cho cho, christophine, mirliton, chow chow squash, sayote]
  portion: 75 g, half a cup, diced
  roles: squash
  is: plant
  family: Asian gourds
  rows: { bls: G583100, cofid: 13-227 }
  estimates:
    fructans: 0 FODMAP testing finds a side portion of chayote low in fructans.
    salicylate: 0 Patient lists put chayote in the low group for salicylate.
  tips:
    salicylate: Peeled chayote is a good stand-in for courgette.
bitter melon:
  id: 2150
  also: [karela, bitter gourd, ampalaya, goya]
  portion: 75 g, half a gourd
  wiki: Momordica charantia
  roles: stir-fry vegetable
  is: plant
  family: Asian gourds
  rows: { cofid: 13-252 }
  estimates:
    galactans: 3 FODMAP testing finds galactans in all but a few slices of bitter melon.
    oxalate: 2 Bitter melon holds more oxalate than other gourds.
bottle gourd:
  id: 2151
  also: [lauki, dudhi, calabash, opo squash, upo]
  portion: 100 g, 1 cup, cubed
  wiki: Calabash
  roles: squash
  is: plant
  family: Asian gourds
ridge gourd:
  id: 2152
  also: [luffa, turai, sponge gourd, Chinese okra, patola]
  portion: 95 g, 1 cup, sliced
  wiki: Luffa
  roles: [squash, stir-fry vegetable]
  is: plant
  family: Asian gourds
  rows: { cofid: 13-254 }
winter melon:
  id: 2153
  also: [ash gourd, wax gourd, fuzzy melon, hairy gourd]
  portion: 100 g, 1 thick slice
  wiki: Wax gourd
  roles: squash
  is: plant
  family: Asian gourds
snake gourd:
  id: 2154
  also: [chichinda, padwal]
  portion: 100 g, 1 cup, sliced
  wiki: Trichosanthes cucumerina
  roles: squash
  is: plant
  family: Asian gourds
  estimates:
    oxalate: 1 Snake gourd holds a modest amount of oxalate.
ivy gourd:
  id: 2155
  also: [tindora, tendli, kundru]
  portion: 75 g, 8 small gourds
  wiki: Coccinia grandis
  roles: stir-fry vegetable
  is: plant
  family: Asian gourds
  estimates:
    oxalate: 1 Small, seedy gourds hold a modest amount of oxalate.
pointed gourd:
  id: 2156
  also: [parwal, potol]
  portion: 75 g, 3 gourds
  wiki: Trichosanthes dioica
  roles: squash
  is: plant
  family: Asian gourds
  estimates:
    oxalate: 1 Small, seedy gourds hold a modest amount of oxalate.
tinda:
  id: 2157
  also: [apple gourd, Indian round gourd]
  portion: 100 g, 2 gourds
  roles: squash
  is: plant
  family: Asian gourds
green beans:
  id: 2158
  also: [French beans, string beans, snap beans, fine beans, haricots verts, dwarf beans, wax beans]
  portion: 75 g, 15 beans
  wiki: Green bean
  roles: green vegetable
  is: plant
  family: green pods
  rows: { bls: G710100, frida: 764, fodmap: beans-green, nickel: green-beans-fresh-frozen-boiled, oxalate: green-beans-boiled-drained-unsalted-2023 = 0.5 x 169141/1 }
  tips:
    sorbitol: A handful is usually fine. The sorbitol adds up in a double helping.
runner beans:
  id: 2159
  also: [flat beans, Romano beans, helda beans]
  portion: 75 g, half a cup, sliced
  wiki: Phaseolus coccineus
  roles: green vegetable
  is: plant
  family: green pods
  rows: { cofid: 13-112, oxalate: beans-runner-mont-d-or-boiled-1962 }
yardlong beans:
  id: 2160
  also: [snake beans, long beans, asparagus beans, bodi, sitaw]
  portion: 75 g, 1 cup, sliced
  wiki: Asparagus bean
  roles: [green vegetable, stir-fry vegetable]
  is: plant
  family: green pods
hyacinth bean pods:
  id: 2161
  also: [lablab pods, valor papdi, sem phali, sheem]
  portion: 75 g, 1 cup, sliced
  wiki: Lablab
  roles: green vegetable
  is: plant
  family: green pods
  estimates:
    galactans: 2 The pods are eaten with their seeds well formed, and those hold galactans.
cluster beans:
  id: 2162
  also: [guar beans, gawar, guvar]
  portion: 75 g, 1 cup, sliced
  wiki: Guar
  roles: green vegetable
  is: plant
  family: green pods
  estimates:
    galactans: 2 The pods are eaten with their seeds well formed, and those hold galactans.
winged beans:
  id: 2163
  also: [goa beans, sigarilyas]
  portion: 75 g, 6 pods
  wiki: Winged bean
  roles: stir-fry vegetable
  is: plant
  family: green pods
  estimates:
    galactans: 1 The young seeds in the pod are likely to hold some galactans.
moringa pods:
  id: 2164
  also: [drumstick pods, drumstick vegetable, saijan, murungakkai]
  portion: 60 g, half a cup of pieces
  wiki: Moringa oleifera
  roles: green vegetable
  is: plant
  family: young stems and shoots
  estimates:
    galactans: 1 The seeds in the pod are likely to hold some galactans.
mangetout:
  id: 2165
  also: [snow peas, Chinese pea pods]
  portion: 75 g, 20 pods
  wiki: Snow pea
  roles: [stir-fry vegetable, green vegetable]
  is: plant
  family: green pods
  rows: { bls: G761100, frida: 1061, fodmap: peas-snow }
  estimates:
    fructans: 2 FODMAP testing finds fructans in a side portion of mangetout.
    salicylate: 1 Patient lists put mangetout in the medium group for salicylate.
    oxalate: 1 Pea pods hold more oxalate than the peas inside.
  tips:
    fodmap: A few pods in a stir-fry are usually tolerated. Green beans are easier as a side.
sugar snap peas:
  id: 2166
  also: [sugar snaps, snap peas]
  portion: 75 g, 15 pods
  wiki: Snap pea
  roles: [stir-fry vegetable, green vegetable]
  is: plant
  family: green pods
  rows: { cofid: 13-143, fodmap: sugar-snap-peas }
  estimates:
    fructose: 2 FODMAP testing finds excess fructose in sugar snaps, though the food table does not.
    galactans: 1 The peas in the pod are well formed and hold some galactans.
    salicylate: 1 Patient lists put the similar mangetout in the medium group for salicylate.
    oxalate: 1 Pea pods hold more oxalate than the peas inside.
peas:
  id: 2167
  also: [garden peas, green peas, frozen peas, petits pois, English peas, matar]
  portion: 80 g, half a cup
  wiki: Pea
  roles: green vegetable
  is: plant
  family: fresh shelled legumes
  rows: { bls: G760100, frida: 55, nickel: peas-green-frozen-boiled, oxalate: peas-green-boiled-drained-unsalted-2023 = 0.5 x 170420/1 }
  tips:
    galactans: A spoonful is usually tolerated. Canned peas, drained and rinsed, hold fewer galactans than frozen.
canned peas:
  id: 2168
  also: [canned garden peas]
  portion: 85 g, half a cup, drained
  wiki: Pea
  roles: green vegetable
  is: plant
  family: fresh shelled legumes
  traits: [canned]
  rows: { bls: G760902, frida: 1314, oxalate: peas-canned-smedley-s-1962 }
  estimates:
    galactans: 2 Some galactans seep into the can's liquid, but a full portion still passes the limit.
    fructans: 1 Some fructans seep into the can's liquid and are drained away.
  tips:
    galactans: Drain and rinse them, and halve the portion.
broad beans:
  id: 2169
  also: [fresh broad beans, fresh fava beans, baby broad beans]
  portion: 80 g, half a cup
  wiki: Vicia faba
  roles: green vegetable
  is: plant
  family: fresh shelled legumes
  traits: [otherAmines]
  rows: { bls: G730100, salicylate: broad-beans }
  estimates:
    fructose: 2 FODMAP testing finds excess fructose in broad beans, though the food table shows little.
    oxalate: 2 Broad beans hold a fair amount of oxalate.
sweetcorn:
  id: 2170
  also: [corn, corn on the cob, corn kernels, frozen corn, mealie, choclo]
  portion: 90 g, 1 medium cob
  wiki: Sweet corn
  roles: green vegetable
  is: corn
  rows: { bls: G570100, frida: 31, fodmap: corn-sweet, nickel: corn-frozen-boiled, oxalate: corn-kernels-sweet-yellow-boiled-drained-unsalted-2023 = 0.5 x 169999/4 }
  estimates:
    galactans: 0 Sweetcorn stores sugar and starch, with few galactans.
    histamine: 0 Fresh and frozen sweetcorn hold next to no histamine.
    salicylate: 1 Patient lists put sweetcorn in the medium group for salicylate.
  tips:
    sorbitol: Half a cob is often tolerated. Canned kernels and baby corn hold less sorbitol.
canned sweetcorn:
  id: 2171
  also: [canned corn]
  portion: 75 g, half a cup, drained
  wiki: Sweet corn
  roles: [green vegetable, salad vegetable]
  is: corn
  traits: [canned]
  rows: { bls: G570902, frida: 1164, nickel: corn-canned-drained-solids, oxalate: corn-kernels-sweet-yellow-boiled-drained-unsalted-2023 = 0.5 x 169999/4 }
  estimates:
    fructans galactans: 0 FODMAP testing finds a small portion of drained kernels low in fructans and galactans.
    salicylate: 1 Patient lists put sweetcorn in the medium group for salicylate.
  tips:
    fodmap: Drain and rinse the kernels. Creamed corn keeps its liquid and is higher in FODMAPs.
baby corn:
  id: 2172
  also: [baby sweetcorn, young corn]
  portion: 65 g, 8 cobs
  roles: stir-fry vegetable
  is: corn
  rows: { frida: 1584 }
  estimates:
    sorbitol mannitol: 0 FODMAP testing finds baby corn low in sorbitol and mannitol.
    fructans galactans: 0 FODMAP testing finds baby corn low in fructans and galactans.
    histamine: 0 Fresh baby corn holds next to no histamine.
    salicylate: 1 Patient lists put sweetcorn in the medium group for salicylate.
    oxalate nickel: 0 Like full-grown sweetcorn, it brings little oxalate or nickel.
asparagus:
  id: 2173
  also: [green asparagus, white asparagus, asparagus tips]
  portion: 80 g, 5 spears
  roles: green vegetable
  is: plant
  family: young stems and shoots
  rows: { bls: G450100, frida: 753, fodmap: asparagus, fructans: asparagus, nickel: asparagus-fresh-frozen-boiled, oxalate: asparagus-boiled-drained-2023 = 1 x 168390/1 }
  estimates:
    fructose: 2 FODMAP testing finds more excess fructose in asparagus than the food table shows.
    salicylate: 1 Patient lists put asparagus between low and medium for salicylate.
  tips:
    fodmap: Green beans griddle and roast in much the same way.
bamboo shoots:
  id: 2174
  also: [canned bamboo shoots, takenoko]
  portion: 65 g, half a cup, drained
  wiki: Bamboo shoot
  roles: stir-fry vegetable
  is: plant
  family: young stems and shoots
  traits: [canned]
  rows: { bls: H610902, oxalate: bamboo-shoots-canned-drained-solids-2023 = 0.5 x 169212/1 }
  estimates:
    salicylate: 0 Patient lists put bamboo shoots in the negligible group for salicylate.
  tips:
    histamine: Choose plain shoots in water. Sour bamboo and the menma on ramen are fermented.
hearts of palm:
  id: 2175
  also: [palm hearts, palmito]
  portion: 70 g, 2 pieces, drained
  wiki: Heart of palm
  roles: [antipasto, salad vegetable]
  is: plant
  family: young stems and shoots
  traits: [canned]
  rows: { bls: G440902 }
fiddleheads:
  id: 2176
  also: [fiddlehead ferns, ostrich fern]
  portion: 75 g, 1 handful
  wiki: Fiddlehead
  roles: green vegetable
  is: plant
  family: young stems and shoots
  estimates:
    fructans: 1 Fern shoots have had little testing for fructans, and some other shoots hold them.
banana blossom:
  id: 2177
  also: [banana flower, banana heart]
  portion: 75 g, half a cup, sliced
  wiki: Banana
  roles: [stir-fry vegetable, plant protein]
  is: plant
  family: young stems and shoots
  estimates:
    fructans: 1 It has had little testing, but the banana plant does make fructans.
    histamine: 1 It is mostly sold canned, where a little histamine can form.
    oxalate: 3 Banana flowers are rich in oxalate.
  risks:
    sulfites: Canned banana blossom is often kept pale with sulfites.
bean sprouts:
  id: 2178
  also: [mung bean sprouts, moyashi, taugeh]
  portion: 75 g, 1 large handful
  wiki: Mung bean sprout
  roles: [sprout, stir-fry vegetable]
  is: plant
  family: legume sprouts
  rows: { bls: H650100, frida: 978, cofid: 13-426, fodmap: bean-sprouts }
  tips:
    histamine: Buy them crisp and white, and use them the same day.
    soy: Ordinary bean sprouts grow from mung beans. Those with large yellow heads are soya.
soya bean sprouts:
  id: 2179
  also: [soybean sprouts, soy sprouts, kongnamul]
  portion: 70 g, 1 cup
  wiki: Soybean sprout
  roles: [sprout, stir-fry vegetable]
  is: soy
  family: legume sprouts
  traits: [otherAmines]
  rows: { bls: H620100 }
  estimates:
    galactans: 1 The bean stays on the sprout and keeps some of its galactans.
    oxalate: 1 The bean stays on the sprout and keeps some of its oxalate.
    nickel: 3 Soya beans are very rich in nickel, and sprouting does not remove it.
alfalfa sprouts:
  id: 2180
  also: [alfalfa, lucerne sprouts]
  portion: 17 g, half a cup
  wiki: Alfalfa
  roles: sprout
  is: plant
  family: legume sprouts
  rows: { bls: H640100, oxalate: alfalfa-sprouts-2008 = 0.5 x 168384/1, salicylate: alfalfa }
  estimates:
    nickel: 1 Alfalfa gathers nickel, but a portion of sprouts weighs very little.
lentil sprouts:
  id: 2181
  also: [sprouted lentils]
  portion: 40 g, half a cup
  wiki: Sprouting
  roles: sprout
  is: plant
  family: legume sprouts
  rows: { bls: H662100 }
  estimates:
    galactans: 2 Brief sprouting uses up only part of a lentil's galactans.
    fructans: 1 Brief sprouting leaves some of a lentil's fructans.
    oxalate: 1 Lentils keep some oxalate after sprouting.
pea shoots:
  id: 2182
  also: [pea sprouts, pea tendrils, dou miao]
  portion: 30 g, 1 large handful
  wiki: Pea
  roles: [salad leaf, sprout]
  is: plant
  family: legume sprouts
  estimates:
    nickel: 1 Pea plants gather nickel, but a portion of shoots weighs little.
broccoli sprouts:
  id: 2183
  portion: 20 g, 1 small handful
  roles: sprout
  is: plant
  family: peppery brassica leaves
radish sprouts:
  id: 2184
  also: [kaiware, daikon sprouts]
  portion: 20 g, half a cup
  wiki: Sprouting
  roles: sprout
  is: plant
  family: peppery brassica leaves
sauerkraut:
  id: 2185
  also: [fermented cabbage, kapusta kiszona]
  portion: 70 g, half a cup, drained
  roles: [pickle, brassica side]
  is: plant
  family: headed cabbages
  traits: [fermented, aged]
  rows: { bls: G345100, amines: sauerkraut-1989, oxalate: sauerkraut-2008 = 0.5 x 169279/1 }
  estimates:
    mannitol: 3 Fermentation turns cabbage sugar into mannitol, and FODMAP testing has found far more than the food table shows.
  risks:
    sulfites: Some brands are preserved with sulfites or made with wine.
  tips:
    mannitol: A spoonful is usually tolerated, and sauerkraut made from red cabbage is easier than white.
    histamine: Cooking and pasteurising do not remove histamine. Freshly shredded cabbage has next to none.
kimchi:
  id: 2186
  also: [baechu kimchi, cabbage kimchi, kimchee]
  portion: 50 g, 3 tablespoons
  roles: pickle
  made: { Chinese cabbage: 76, mooli: 9, spring onion: 3, gochugaru: 3, fish sauce: 3, salt: 2, garlic: 1.5, sugar: 1.5, fresh ginger: 1 }
  often: { shrimp paste: 2, onion: 3 }
  traits: [fermented, aged]
  estimates:
    mannitol: 2 Fermentation turns some of the cabbage's sugar into mannitol.
  risks:
    wheat gluten: The seasoning paste is sometimes thickened with wheat flour instead of rice.
    soy: Some brands season it with soy sauce or miso.
    molluscs: Home-made and restaurant kimchi can hold oysters.
    sesame: It is often finished with sesame seeds or sesame oil.
  tips:
    fish crustaceans: Most kimchi is seasoned with fish sauce and salted shrimp. Look for a jar marked vegan.
gherkin:
  id: 2187
  also: [pickled cucumber, dill pickle, cornichon, pickled gherkin]
  portion: 35 g, 1 small gherkin
  wiki: Pickled cucumber
  roles: pickle
  made: { cucumber: 88, white vinegar: 7, sugar: 3, salt: 1.5, dill: 0.5 }
  often: { mustard seeds: 0.5, onion: 1, garlic: 0.5 }
  traits: [pickled]
  rows: { bls: G520802, frida: 404, nickel: pickles-dill-cucumber, salicylate: gherkins }
  overrule:
    fructans: 1 Any garlic or onion stays in the jar, so only the fructans that seep in are eaten.
  risks:
    sulfites: Some brands, cornichons above all, are preserved with sulfites.
  tips:
    mustard: Mustard seeds or mustard flavouring go into most jars, even when you cannot see them.
fermented cucumber:
  id: 2188
  also: [sour pickle, half-sour pickle, kosher dill pickle, cucumber in brine, ogórki kiszone]
  portion: 60 g, 1 cucumber
  wiki: Pickled cucumber
  roles: pickle
  made: { cucumber: 95, salt: 3, garlic: 1, dill: 1 }
  often: { mustard seeds: 0.5 }
  traits: [fermented]
  rows: { bls: G890702, salicylate: gherkins }
  overrule:
    fructans: 1 The garlic stays in the brine, so only the fructans that seep in are eaten.
pickled onion:
  id: 2189
  also: [cocktail onion, pickled silverskin onion, pickled shallot]
  portion: 30 g, 2 onions
  roles: pickle
  made: { onion: 85, white vinegar: 11, sugar: 3, salt: 1 }
  often: { malt vinegar: 11, mustard seeds: 0.3 }
  traits: [pickled]
  rows: { bls: G488802 }
  risks:
    sulfites: Usually treated with sulfites to keep the onions pale.
  tips:
    fructans: Some fructans seep into the vinegar, so well-drained pickled onions can be easier than fresh.
pickled beetroot:
  id: 2190
  also: [pickled beets, beetroot in vinegar, canned beetroot]
  portion: 50 g, 4 slices, drained
  wiki: Beetroot
  roles: [pickle, salad vegetable]
  made: { beetroot: 85, white vinegar: 10, sugar: 4, salt: 1 }
  often: { malt vinegar: 10 }
  traits: [pickled]
  rows: { bls: G613802, frida: 621, oxalate: beets-canned-drained-2023 = 0.5 x 169966/3 }
  overrule:
    fructans galactans: 0 Fructans and galactans seep into the liquid, and FODMAP testing finds drained pickled beetroot low.
  tips:
    fodmap: Drain it well and leave the liquid in the jar.
pickled red cabbage:
  id: 2191
  also: [pickled cabbage]
  portion: 40 g, 2 tablespoons
  wiki: Red cabbage
  roles: pickle
  made: { red cabbage: 85, white vinegar: 12, sugar: 2, salt: 1 }
  often: { malt vinegar: 12 }
  traits: [pickled]
  risks:
    sulfites: Some brands are preserved with sulfites.
pickled garlic:
  id: 2192
  also: [garlic in vinegar]
  portion: 6 g, 2 cloves
  wiki: Garlic
  roles: [pickle, garlic flavour]
  made: { garlic: 85, white vinegar: 11, sugar: 3, salt: 1 }
  traits: [pickled]
  rows: { bls: G491802 }
  overrule:
    fructans: 2 Much of the fructan content seeps into the vinegar, but how much stays in the cloves varies.
  risks:
    sulfites: Often treated with sulfites to keep the cloves white.
  tips:
    fructans: Drain it well, start with one clove, and do not cook with the liquid.
pickled chilli:
  id: 2193
  also: [pickled jalapeño, pickled peppers, pepperoncini, guindilla]
  portion: 20 g, 2 tablespoons, sliced
  wiki: Pickled pepper
  roles: [pickle, heat]
  made: { jalapeño: 86, white vinegar: 12, salt: 2 }
  often: { garlic: 0.5, onion: 2 }
  traits: [pickled]
  rows: { bls: G550802 }
  overrule:
    fructans: 1 Any garlic or onion stays in the jar, so only the fructans that seep in are eaten.
  risks:
    sulfites: Often treated with sulfites to keep the colour.
pickled radish:
  id: 2194
  also: [takuan, danmuji, pickled daikon]
  portion: 30 g, 4 slices
  wiki: Takuan
  roles: pickle
  made: { mooli: 82, sugar: 8, rice vinegar: 7, salt: 3 }
  traits: [pickled]
  estimates:
    sorbitol: 1 Some brands are sweetened with sorbitol.
  risks:
    sulfites: Some brands are preserved with sulfites.
pickled turnip:
  id: 2195
  also: [pink pickled turnip, torshi left]
  portion: 30 g, 4 sticks
  wiki: Torshi
  roles: pickle
  made: { turnip: 84, white vinegar: 9, beetroot: 4, salt: 3 }
  often: { garlic: 1 }
  traits: [pickled]
  overrule:
    fructans: 1 Any garlic stays in the jar, so only the fructans that seep in are eaten.
  risks:
    sulfites: Some brands are preserved with sulfites.
pickled mustard greens:
  id: 2196
  also: [suan cai, zha cai, Sichuan preserved vegetable, ya cai, takana]
  portion: 30 g, 3 tablespoons
  wiki: Suan cai
  roles: pickle
  made: { mustard greens: 92, salt: 6, sugar: 2 }
  often: { chilli flakes: 1, soy sauce: 2, sesame oil: 1, MSG: 0.5 }
  traits: [fermented, aged]
  estimates:
    mannitol: 1 Fermentation can turn some of the leaves' sugar into mannitol.
  risks:
    sulfites: Packets are often preserved with sulfites.
pickled vegetables:
  id: 2197
  also: [giardiniera, mixed pickles, torshi, turşu]
  portion: 50 g, 3 tablespoons
  wiki: Giardiniera
  roles: [pickle, antipasto]
  made: { cauliflower: 25, carrot: 22, cucumber: 15, red pepper: 10, celery: 8, onion: 8, white vinegar: 10, salt: 2 }
  often: { garlic: 1, mustard seeds: 0.5 }
  traits: [pickled]
  rows: { bls: G880602 }
  risks:
    sulfites: Often treated with sulfites to keep the colour.
capers:
  id: 2198
  also: [caperberries, salted capers]
  portion: 9 g, 1 tablespoon
  wiki: Caper
  roles: [pickle, antipasto]
  is: plant
  traits: [pickled]
  rows: { bls: G012902 }
  estimates:
    fructans galactans: 0 FODMAP testing finds a spoonful of capers low in fructans and galactans.
    salicylate: 3 Patient lists put pickles of every kind in the very high group for salicylate.
    oxalate nickel: 0 A spoonful is too little to bring much oxalate or nickel.
  risks:
    sulfites: Capers in vinegar are sometimes preserved with sulfites.
  tips:
    sulfites: Capers packed in dry salt usually have nothing else added.
roasted red pepper:
  id: 2199
  also: [jarred peppers, piquillo pepper, pimento]
  portion: 50 g, half a pepper, drained
  wiki: Piquillo pepper
  roles: antipasto
  made: { red pepper: 94, white vinegar: 4, sugar: 1, salt: 1 }
  often: { garlic: 1 }
  traits: [canned]
  rows: { bls: G543802 }
  overrule:
    fructans: 1 Any garlic stays in the jar, so only the fructans that seep in are eaten.
mixed salad leaves:
  id: 2200
  also: [salad leaves, mesclun, spring mix, mixed greens, baby leaf salad, salad greens]
  portion: 40 g, 2 handfuls
  wiki: Mesclun
  roles: salad leaf
  made: { lettuce: 40, red leaf lettuce: 25, baby spinach: 15, rocket: 10, endive: 10 }
  often: { chard: 8, mustard greens: 8 }
  tips:
    oxalate: Choose a bag without spinach, chard or beetroot leaves.
mixed vegetables:
  id: 2201
  also: [frozen mixed vegetables, mixed veg]
  portion: 90 g, half a cup
  wiki: Frozen vegetables
  roles: green vegetable
  made: { carrot: 35, peas: 25, sweetcorn: 20, green beans: 20 }
  rows: { ciqual: 20101, nickel: mixed-vegetables-frozen-boiled }
  overrule:
    galactans: 2 Peas are rich in galactans, but they make up only about a quarter of the mix.
    fructans: 1 The fructans come from the peas, which make up only about a quarter of the mix.
wild garlic:
  id: 2202
  also: [ramsons, bear's garlic]
  portion: 20 g, 1 handful of leaves
  wiki: Allium ursinum
  roles: garlic flavour
  is: plant
  family: onion family leaves
  rows: { bls: G492100 }
  estimates:
    fructans: 1 The leaves hold far fewer fructans than a garlic bulb, but they have had little testing.
Welsh onion:
  id: 2203
  also: [negi, naganegi, Japanese bunching onion, daepa]
  portion: 30 g, half a stalk
  wiki: Allium fistulosum
  roles: onion flavour
  is: plant
  family: onion family
  rows: { fodmap: onion-welsh }
  estimates:
    fructans: 2 One published figure is low, but the white stem of the very similar spring onion tests high in fructans.
  tips:
    fructans: Use the hollow green leaves and leave out the white stem.
fennel fronds:
  id: 2204
  also: [fennel leaves, fennel tops]
  portion: 15 g, 1 small handful
  wiki: Fennel
  roles: soft herb
  is: plant
  family: carrot family vegetables
  rows: { fodmap: fennel-leaves }
  estimates:
    salicylate: 2 Patient lists put most leafy herbs high for salicylate, among them its close relative dill.
    oxalate: 1 Leaves of the carrot family hold a fair amount of oxalate, but a portion is small.
broccoli stalk:
  id: 2205
  also: [broccoli stem]
  portion: 75 g, 1 thick stalk
  wiki: Broccoli
  roles: [brassica side, stir-fry vegetable]
  is: plant
  family: flowering brassicas
  rows: { salicylate: broccoli }
  estimates:
    fructose: 2 FODMAP testing finds more excess fructose in the stalk than in the florets.
    sorbitol: 1 Whole broccoli holds some sorbitol, and the stalk is likely to match.
  tips:
    fructose: Eat the florets, with only a few slices of stalk.
creamed corn:
  id: 2206
  also: [cream-style corn, creamed sweetcorn]
  portion: 125 g, half a cup
  roles: green vegetable
  made: { sweetcorn: 65, water: 29, sugar: 4, cornflour: 1.5, salt: 0.5 }
  traits: [canned]
  rows: { usda: 169215 }
  estimates:
    fructans: 1 FODMAP testing finds fructans in a larger helping of creamed corn.
  risks:
    dairy: Cans usually hold no milk, but home-made and restaurant versions are made with cream or butter.
    wheat gluten: Home-made and restaurant versions are often thickened with wheat flour.
  tips:
    lactose: This rating is for the canned kind. Ask about milk and cream when eating out.
chicory root:
  id: 2207
  also: [root chicory]
  portion: 30 g, 1 small piece
  wiki: Chicory
  roles: root vegetable
  is: plant
  family: inulin roots
  rows: { fructans: chicory-root }
  estimates:
    salicylate: 2 Patient lists put chicory leaves very high for salicylate, and the root has had little testing.
    oxalate nickel: 1 Roots of the daisy family hold some oxalate and nickel.
  tips:
    fructans: It mostly turns up in herbal teas, coffee substitutes and high-fibre bars, so read the label.
