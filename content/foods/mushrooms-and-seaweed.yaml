mushroom:
  id: 3001
  also: [button mushroom, white mushroom, closed cup mushroom, champignon, common mushroom]
  portion: 75 g, 4 medium mushrooms
  wiki: Agaricus bisporus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K701100, frida: 961, fodmap: mushroom-button, nickel: mushrooms-raw, oxalate: mushrooms-white-raw-2023 = 1 x 169251/4 }
  estimates:
    fructans: 1 FODMAP testing finds some fructans in button mushrooms.
  tips:
    mannitol: Oyster mushrooms hold far less mannitol and cook in the same way.
    histamine: Buy them firm and closed, and cook them within a day or two.
chestnut mushroom:
  id: 3002
  also: [cremini, crimini, brown mushroom, Swiss brown mushroom, baby bella]
  portion: 75 g, 4 medium mushrooms
  wiki: Agaricus bisporus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K701100, fodmap: mushrooms, nickel: mushrooms-raw }
  estimates:
    fructans: 1 It is a brown button mushroom, and those hold some fructans.
portobello mushroom:
  id: 3003
  also: [portobello, portabella, flat mushroom, field mushroom]
  portion: 85 g, 1 large mushroom
  wiki: Agaricus bisporus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  rows: { usda: 169255, fodmap: mushrooms, nickel: mushrooms-raw }
  estimates:
    fructans: 1 It is a full-grown button mushroom, and those hold some fructans.
  tips:
    mannitol: It is a full-grown button mushroom and just as rich in mannitol. Try a thick slice of grilled aubergine in a burger.
canned mushroom:
  id: 3004
  also: [canned champignons, mushrooms in brine]
  portion: 75 g, half a cup, drained
  wiki: Agaricus bisporus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  traits: [canned]
  rows: { bls: K701902, frida: 927, nickel: mushrooms-canned-drained-solids, salicylate: mushrooms-canned }
  ignore:
    bls mannitol: The figure follows the fresh mushroom and does not allow for what is drained away with the brine.
  estimates:
    mannitol: 1 Much of the mannitol seeps into the brine, and FODMAP testing finds drained mushrooms far lower than fresh.
  tips:
    mannitol: Drain and rinse them, and do not cook with the brine.
dried mushroom:
  id: 3005
  also: [mushroom powder]
  portion: 8 g, 2 tablespoons
  wiki: Edible mushroom
  roles: [mushroom, umami seasoning]
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K701400 }
oyster mushroom:
  id: 3006
  also: [pleurotus, pink oyster mushroom, grey oyster mushroom, hiratake]
  portion: 75 g, 1 cup, sliced
  wiki: Pleurotus ostreatus
  roles: [mushroom, stir-fry vegetable]
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K740100 }
  tips:
    mannitol: This is the fresh mushroom to choose on a low-FODMAP diet.
    molluscs: It is named for its shape and has nothing to do with shellfish.
king oyster mushroom:
  id: 3007
  also: [king trumpet mushroom, eryngii, king brown mushroom]
  portion: 75 g, 1 large mushroom
  wiki: Pleurotus eryngii
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  estimates:
    mannitol: 1 Like the oyster mushroom, it holds much less mannitol than button mushrooms do.
shiitake mushroom:
  id: 3008
  also: [shiitake, fresh shiitake]
  portion: 75 g, 4 mushrooms
  wiki: Shiitake
  roles: [mushroom, stir-fry vegetable]
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K724100 }
dried shiitake:
  id: 3009
  also: [dried shiitake mushroom, Chinese black mushroom, donko]
  portion: 15 g, 4 mushrooms
  wiki: Shiitake
  roles: [mushroom, umami seasoning]
  is: fungus
  family: mannitol-rich mushrooms
  rows: { bls: K724400 }
  risks:
    sulfites: Dried shiitake are often found to hold sulfites.
  tips:
    mannitol: Mannitol passes into the soaking water, so pour that away. One mushroom can flavour a whole pot.
enoki mushroom:
  id: 3010
  also: [enoki, enokitake, golden needle mushroom]
  portion: 65 g, 1 cup
  wiki: Flammulina filiformis
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  rows: { usda: 169382 }
shimeji mushroom:
  id: 3011
  also: [shimeji, beech mushroom, bunashimeji, clamshell mushroom]
  portion: 75 g, half a cluster
  wiki: Hypsizygus tessulatus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  estimates:
    mannitol: 2 It holds mannitol, though usually less than button mushrooms do.
maitake mushroom:
  id: 3012
  also: [maitake, hen of the woods]
  portion: 70 g, 1 cup
  wiki: Grifola frondosa
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
  rows: { usda: 169403 }
  ignore:
    usda lactose: Mushrooms make no lactose, so the reading is likely to be another sugar.
  estimates:
    mannitol: 2 It holds mannitol, though usually less than button mushrooms do.
lion's mane mushroom:
  id: 3013
  also: [lion's mane, pom pom mushroom]
  portion: 75 g, 1 cup, torn
  wiki: Hericium erinaceus
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
nameko mushroom:
  id: 3014
  also: [nameko]
  portion: 50 g, half a cup
  wiki: Pholiota microspora
  roles: mushroom
  is: fungus
  family: mannitol-rich mushrooms
straw mushroom:
  id: 3015
  also: [paddy straw mushroom]
  portion: 90 g, half a cup, drained
  wiki: Volvariella volvacea
  roles: [mushroom, stir-fry vegetable]
  is: fungus
  family: mannitol-rich mushrooms
  traits: [canned]
  estimates:
    mannitol: 1 It is sold canned, and much of a mushroom's mannitol seeps into the brine.
    salicylate: 2 Canned mushrooms are listed as higher in salicylate than fresh.
wood ear mushroom:
  id: 3016
  also: [wood ear, cloud ear, black fungus, kikurage, jelly ear]
  portion: 6 g, 2 tablespoons, dried
  wiki: Auricularia heimuer
  roles: [mushroom, stir-fry vegetable]
  is: fungus
  family: jelly fungi
  rows: { ciqual: 20202 }
  tips:
    histamine: Soak it briefly in the fridge and cook it the same day.
snow fungus:
  id: 3017
  also: [white fungus, tremella, silver ear]
  portion: 6 g, half a dried cluster
  wiki: Tremella fuciformis
  roles: mushroom
  is: fungus
  family: jelly fungi
  risks:
    sulfites: Often whitened with sulfur dioxide as it dries.
porcini:
  id: 3018
  also: [porcini mushroom, cep, penny bun, king bolete]
  portion: 75 g, 1 large mushroom
  wiki: Boletus edulis
  roles: mushroom
  is: fungus
  family: wild mushrooms
  rows: { bls: K718100 }
dried porcini:
  id: 3019
  also: [dried ceps, dried porcini mushroom, porcini powder]
  portion: 10 g, 1 small handful
  wiki: Boletus edulis
  roles: [mushroom, umami seasoning]
  is: fungus
  family: wild mushrooms
  rows: { bls: K718400 }
  tips:
    mannitol: A pinch flavours a whole pan. The soaking water carries mannitol as well as flavour.
chanterelle:
  id: 3020
  also: [girolle, chanterelle mushroom, Pfifferling]
  portion: 55 g, 1 cup
  roles: mushroom
  is: fungus
  family: wild mushrooms
  rows: { bls: K713100, frida: 1100 }
morel:
  id: 3021
  also: [morel mushroom, gucchi]
  portion: 65 g, 1 cup
  wiki: Morchella
  roles: mushroom
  is: fungus
  family: wild mushrooms
  rows: { bls: K703100 }
  tips:
    fodmap: Cook morels right through. Raw or undercooked ones are poisonous, whatever your diet.
black trumpet mushroom:
  id: 3022
  also: [horn of plenty, trompette]
  portion: 50 g, 1 cup
  wiki: Craterellus cornucopioides
  roles: mushroom
  is: fungus
  family: wild mushrooms
saffron milk cap:
  id: 3023
  also: [red pine mushroom, níscalo, rovellón]
  portion: 75 g, 2 mushrooms
  wiki: Lactarius deliciosus
  roles: mushroom
  is: fungus
  family: wild mushrooms
  rows: { bls: K707100 }
matsutake:
  id: 3024
  also: [matsutake mushroom]
  portion: 50 g, 1 mushroom
  roles: mushroom
  is: fungus
  family: wild mushrooms
mixed mushrooms:
  id: 3025
  also: [wild mushrooms, exotic mushrooms, woodland mushrooms]
  portion: 75 g, 1 cup, sliced
  wiki: Edible mushroom
  roles: mushroom
  is: fungus
  family: wild mushrooms
  rows: { bls: K750100 }
truffle:
  id: 3026
  also: [black truffle, white truffle, summer truffle]
  portion: 5 g, 1 tablespoon, shaved
  roles: [mushroom, umami seasoning]
  is: fungus
  family: wild mushrooms
  rows: { bls: K702100 }
  estimates:
    mannitol: 0 Truffles hold mannitol, but a few shavings bring very little.
    nickel: 0 A few shavings bring very little nickel.
nori:
  id: 3027
  also: [seaweed, nori sheet, sushi nori, dried laver, gim]
  portion: 3 g, 1 sheet
  roles: [seaweed, wrapper]
  is: alga
  family: red and green seaweeds
  rows: { bls: G995000, fodmap: seaweed }
  estimates:
    nickel: 0 A sheet weighs so little that it brings little nickel.
  risks:
    crustaceans: Tiny crustaceans live on nori as it grows, and traces often stay in the sheets.
  tips:
    soy sesame: Plain sushi sheets are only seaweed. Seasoned ones often have soy sauce or sesame oil.
laverbread:
  id: 3028
  also: [laver, bara lawr]
  portion: 40 g, 2 tablespoons
  roles: seaweed
  is: alga
  family: red and green seaweeds
  rows: { cofid: 15-190 }
  risks:
    crustaceans molluscs: Wild laver often carries traces of small shellfish.
  tips:
    gluten: It is boiled seaweed, not bread, but it is often rolled in oatmeal before frying.
dulse:
  id: 3029
  also: [dillisk, dulse flakes]
  portion: 5 g, 1 tablespoon, dried
  wiki: Palmaria palmata
  roles: [seaweed, umami seasoning]
  is: alga
  family: red and green seaweeds
  risks:
    crustaceans molluscs: Wild seaweed often carries traces of small shellfish.
sea lettuce:
  id: 3030
  also: [aonori, aosa, green laver]
  portion: 3 g, 1 tablespoon, dried
  roles: seaweed
  is: alga
  family: red and green seaweeds
  risks:
    crustaceans molluscs: Wild seaweed often carries traces of small shellfish.
Irish moss:
  id: 3031
  also: [sea moss, carrageen moss, sea moss gel]
  portion: 10 g, 2 tablespoons, soaked
  wiki: Chondrus crispus
  roles: [seaweed, setting agent]
  is: alga
  family: red and green seaweeds
  rows: { cofid: 13-338 }
  risks:
    crustaceans molluscs: Wild seaweed often carries traces of small shellfish.
kombu:
  id: 3032
  also: [kelp, dried kelp, dasima, haidai, sugar kelp]
  portion: 5 g, 1 strip, dried
  roles: [seaweed, umami seasoning]
  is: alga
  family: brown seaweeds
  rows: { frida: 1204, cofid: 13-339 }
  estimates:
    mannitol: 3 Kelp is very rich in mannitol, which forms the white bloom on the dried strips.
  risks:
    crustaceans: Seaweed often carries traces of the tiny crustaceans that live on it.
  tips:
    mannitol: Mannitol dissolves into the stock, so lifting the strip out does not remove it.
wakame:
  id: 3033
  also: [miyeok, dried wakame, mekabu]
  portion: 5 g, 1 tablespoon, dried
  roles: seaweed
  is: alga
  family: brown seaweeds
  rows: { cofid: 13-341 }
  estimates:
    mannitol: 1 Wakame holds mannitol, though much less than kelp, and a small spoonful is near the limit.
  risks:
    crustaceans: Seaweed often carries traces of the tiny crustaceans that live on it.
  tips:
    mannitol: Soak it in plenty of water and drain it before use.
hijiki:
  id: 3034
  also: [hiziki]
  portion: 5 g, 1 tablespoon, dried
  roles: seaweed
  is: alga
  family: brown seaweeds
  risks:
    crustaceans: Seaweed often carries traces of the tiny crustaceans that live on it.
  tips:
    nickel: Hijiki also gathers arsenic, and several food agencies advise against eating it. Arame is the usual stand-in.
arame:
  id: 3035
  also: [sea oak]
  portion: 5 g, 2 tablespoons, dried
  roles: seaweed
  is: alga
  family: brown seaweeds
  risks:
    crustaceans: Seaweed often carries traces of the tiny crustaceans that live on it.
spirulina:
  id: 3036
  also: [spirulina powder, blue-green algae]
  portion: 5 g, 2 teaspoons
  wiki: Spirulina (dietary supplement)
  roles: green powder
  is: alga
  family: microalgae
chlorella:
  id: 3037
  also: [chlorella powder]
  portion: 3 g, 1 teaspoon
  roles: green powder
  is: alga
  family: microalgae
