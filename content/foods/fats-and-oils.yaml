vegetable oil:
  id: 17001
  also: [cooking oil, oil, frying oil, salad oil, vegetable fat, plant oil]
  portion: 14 g, 1 tablespoon
  roles: cooking oil
  is: plant
  family: plant oils and fats
  rows: { bls: Q940000, nickel: oil-vegetable, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  tips:
    soy: British vegetable oil is mostly rapeseed, while American is often soya. Fully refined soya oil keeps so little protein that it needs no allergen warning.
    corn peanuts: Blends vary, so read which oils the label names, and ask what a kitchen fries in.

olive oil:
  id: 17002
  also: [extra virgin olive oil, virgin olive oil, EVOO]
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { bls: Q120000, frida: 1467, nickel: oil-olive, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 3 Patient lists put olive oil in the very high group for salicylate, though measurements are few.
  tips:
    salicylate: Extra virgin oil keeps the most of the olive's own compounds. Refined rapeseed or sunflower oil is the usual swap.

rapeseed oil:
  id: 17003
  also: [canola oil, canola, colza oil, rapeseed]
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { bls: Q180000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  tips:
    mustard: Rape is a close relative of mustard. Refined oil keeps next to no protein, but cold-pressed oil can keep a little.
    salicylate: Choose the pale refined oil over the golden cold-pressed kind.

sunflower oil:
  id: 17004
  also: [sunflower seed oil, high-oleic sunflower oil]
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { bls: Q320000, frida: 1382, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  tips:
    nickel: The seeds are rich in nickel, but very little of it reaches the oil.

garlic-infused oil:
  id: 17005
  also: [garlic oil, garlic-infused olive oil]
  portion: 14 g, 1 tablespoon
  wiki: Garlic oil
  roles: [garlic flavour, cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  estimates:
    salicylate: 2 It is usually based on olive oil, which patient lists rank very high in salicylate.
  tips:
    fructans fodmap: Buy a clear oil with no pieces of garlic in it. Use home-made oil the same day, since garlic stored in oil can cause botulism.

onion-infused oil:
  id: 17006
  also: [onion oil, shallot oil, shallot-infused oil]
  portion: 14 g, 1 tablespoon
  wiki: Cooking oil
  roles: [onion flavour, cooking oil]
  is: plant
  family: plant oils and fats
  estimates:
    salicylate: 2 It is usually based on olive oil, which patient lists rank very high in salicylate.
  tips:
    fructans fodmap: The flavour passes into the oil and the fructans do not. Avoid jars with fried onion or shallot left in.

coconut oil:
  id: 17007
  also: [virgin coconut oil, coconut fat, copha]
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, hard fat]
  is: plant
  family: plant oils and fats
  rows: { bls: Q550000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 3 Patient lists put coconut oil in the very high group for salicylate, though measurements are few.
  tips:
    sorbitol: The sorbitol in coconut flesh does not pass into its oil.

sesame oil:
  id: 17008
  also: [toasted sesame oil, sesame seed oil, gingelly oil, til oil]
  portion: 5 g, 1 teaspoon
  roles: [dressing oil, cooking oil]
  is: sesame
  family: plant oils and fats
  rows: { bls: Q230000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 2 Patient lists put sesame oil in the high group for salicylate.
  tips:
    sesame: Sesame oil is rarely refined, so it keeps the allergen. Cooks often add it at the end without naming it on the menu.

peanut oil:
  id: 17009
  also: [groundnut oil, arachis oil]
  portion: 14 g, 1 tablespoon
  roles: cooking oil
  is: peanut
  family: plant oils and fats
  rows: { bls: Q210000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Patient lists put peanut oil in the moderate group for salicylate.
  tips:
    peanuts: Cold-pressed and aromatic oils keep far more peanut protein than refined oil. A restaurant may not know which it uses.

soya oil:
  id: 17010
  also: [soybean oil, soy oil, soya bean oil]
  portion: 14 g, 1 tablespoon
  wiki: Soybean oil
  roles: cooking oil
  is: soy
  family: plant oils and fats
  rows: { bls: Q270000, frida: 1461, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  tips:
    soy: Fully refined soya oil keeps almost no protein, while cold-pressed oil keeps more. Ask your allergy clinic whether you need to avoid both.

corn oil:
  id: 17011
  also: [maize oil, corn germ oil]
  portion: 14 g, 1 tablespoon
  roles: cooking oil
  is: corn
  family: plant oils and fats
  rows: { bls: Q260000, frida: 1415, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Patient lists put corn oil in the moderate group for salicylate.

safflower oil:
  id: 17012
  also: [thistle oil]
  portion: 14 g, 1 tablespoon
  wiki: Safflower
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { bls: Q340000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }

grapeseed oil:
  id: 17013
  also: [grape pip oil]
  portion: 14 g, 1 tablespoon
  wiki: Grape seed oil
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { bls: Q330000, frida: 1429, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Grapes are rich in salicylate, and a little may stay in the oil of their seeds.

rice bran oil:
  id: 17014
  also: [rice oil]
  portion: 14 g, 1 tablespoon
  roles: cooking oil
  is: plant
  family: plant oils and fats
  rows: { oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }

avocado oil:
  id: 17015
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, dressing oil]
  is: plant
  family: plant oils and fats
  rows: { oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 2 It is pressed from a fruit that patient lists rank high in salicylate, and is often unrefined.
    histamine: 1 Histamine advice lists warn against avocado, though few of its amines should reach the oil.

walnut oil:
  id: 17016
  portion: 14 g, 1 tablespoon
  roles: dressing oil
  is: tree nut
  family: plant oils and fats
  rows: { bls: Q310000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 2 Patient lists put walnut oil in the high group for salicylate.
    histamine: 2 Histamine advice lists warn against walnuts and their unrefined oil, though the evidence is weak.
  tips:
    treeNuts: Nut oils are usually unrefined and keep nut protein. Ask about them in salad dressings.

hazelnut oil:
  id: 17017
  portion: 14 g, 1 tablespoon
  wiki: Hazelnut
  roles: dressing oil
  is: tree nut
  family: plant oils and fats
  rows: { bls: Q140000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 The unrefined oil may keep some of the salicylate in hazelnuts.

almond oil:
  id: 17018
  also: [sweet almond oil]
  portion: 14 g, 1 tablespoon
  wiki: Almond
  roles: dressing oil
  is: tree nut
  family: plant oils and fats
  rows: { bls: Q190000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Patient lists put almond oil in the moderate group for salicylate.

linseed oil:
  id: 17019
  also: [flaxseed oil, flax oil]
  portion: 14 g, 1 tablespoon
  roles: dressing oil
  is: plant
  family: plant oils and fats
  rows: { bls: Q160000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Cold-pressed oils may keep some of the seed's salicylate.

hemp oil:
  id: 17020
  also: [hemp seed oil]
  portion: 14 g, 1 tablespoon
  roles: dressing oil
  is: plant
  family: plant oils and fats
  rows: { bls: Q170000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Cold-pressed oils may keep some of the seed's salicylate.

pumpkin seed oil:
  id: 17021
  also: [Kürbiskernöl]
  portion: 14 g, 1 tablespoon
  roles: dressing oil
  is: plant
  family: plant oils and fats
  rows: { bls: Q250000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 The unrefined oil may keep some of the salicylate in pumpkin seeds.

mustard oil:
  id: 17022
  also: [mustard seed oil, sarson ka tel]
  portion: 14 g, 1 tablespoon
  roles: cooking oil
  is: mustard
  family: plant oils and fats
  rows: { oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 2 Mustard seed is rich in salicylate, and its oil is usually unrefined.
    histamine: 1 Some histamine advice lists name mustard as a trigger, and the oil keeps its pungent compounds.
  tips:
    mustard: Bengali cooking and Indian pickles often use it, so ask even when no mustard is named.

wheatgerm oil:
  id: 17023
  portion: 5 g, 1 teaspoon
  wiki: Wheat germ oil
  roles: dressing oil
  is: refined wheat
  family: plant oils and fats
  rows: { bls: Q220000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 0 Patient lists put wheat in the lowest salicylate group.
  risks:
    gluten: It is often cold-pressed, which can leave traces of gluten in the oil.

palm oil:
  id: 17024
  also: [palm fat, palm olein, palm kernel oil, palm kernel fat, palm stearin]
  portion: 14 g, 1 tablespoon
  roles: [cooking oil, hard fat]
  is: plant
  family: plant oils and fats
  rows: { bls: Q150000, oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }

red palm oil:
  id: 17025
  also: [dendê oil, unrefined palm oil, zomi]
  portion: 14 g, 1 tablespoon
  wiki: Palm oil
  roles: cooking oil
  is: plant
  family: plant oils and fats
  rows: { oxalate: oils-all-nut-vegetable-and-seed-oils-ohf }
  estimates:
    salicylate: 1 Unrefined fruit oils tend to keep some salicylate, though this one is little studied.

butter:
  id: 17026
  also: [salted butter, unsalted butter, sweet cream butter, cultured butter, beurre]
  portion: 10 g, 2 teaspoons
  roles: [spreading fat, hard fat]
  is: milk
  family: butter and butterfat
  rows: { bls: Q630000, frida: 1052, nickel: butter-salted, oxalate: butter-fresh-1962 }
  tips:
    lactose: Churning leaves most of the lactose in the buttermilk, so there is rarely a need to buy lactose-free butter.
    dairy: Restaurants often finish steak, vegetables and sauces with butter. Ask for oil instead.

ghee:
  id: 17027
  also: [clarified butter, butter oil, butterfat, anhydrous milk fat, milk fat, desi ghee, samna]
  portion: 13 g, 1 tablespoon
  roles: [hard fat, cooking oil]
  is: milk
  family: butter and butterfat
  rows: { bls: Q683000 }
  tips:
    dairy: Clarifying removes most of the milk solids, but traces of milk protein can stay.
    lactose: The lactose is strained off with the milk solids, so ghee has even less than butter.

lard:
  id: 17028
  also: [pork fat, pork dripping, pork lard, manteca, strutto]
  portion: 13 g, 1 tablespoon
  roles: hard fat
  is: pork
  family: rendered animal fats
  rows: { bls: Q860000, frida: 79, oxalate: lard-2008 = 0.333 x 171401/1 }
  tips:
    pork meat: Ask about lard in pie pastry, refried beans, tamales and flour tortillas.

beef dripping:
  id: 17029
  also: [dripping, tallow, beef tallow, beef fat]
  portion: 13 g, 1 tablespoon
  wiki: Dripping
  roles: [hard fat, cooking oil]
  is: beef
  family: rendered animal fats
  rows: { bls: Q890000 }
  tips:
    beef meat: Some fish and chip shops fry everything in dripping, so ask first.
    pork: A butcher's tub marked only as dripping can be pork fat.

suet:
  id: 17030
  also: [beef suet, shredded suet]
  portion: 20 g, 2 tablespoons
  roles: hard fat
  is: beef
  family: rendered animal fats
  estimates:
    fructans: 0 The flour that coats packet suet brings only a trace of fructans.
  risks:
    gluten wheat: Packet suet is usually coated in wheat flour to keep the shreds apart.
  tips:
    gluten wheat: Fresh suet from a butcher has no flour, and some packets use rice flour.

duck fat:
  id: 17031
  portion: 13 g, 1 tablespoon
  wiki: Animal fat
  roles: [hard fat, cooking oil]
  is: poultry
  family: rendered animal fats
  rows: { bls: Q810000 }

goose fat:
  id: 17032
  also: [goose dripping]
  portion: 13 g, 1 tablespoon
  wiki: Schmaltz
  roles: [hard fat, cooking oil]
  is: poultry
  family: rendered animal fats
  rows: { bls: Q820000 }

chicken fat:
  id: 17033
  also: [schmaltz]
  portion: 13 g, 1 tablespoon
  roles: [hard fat, cooking oil]
  is: poultry
  family: rendered animal fats
  rows: { bls: Q830000 }

cod liver oil:
  id: 17034
  also: [fish liver oil, fish oil]
  portion: 5 g, 1 teaspoon
  roles: dressing oil
  is: fish
  family: rendered animal fats
  rows: { bls: Q730000, frida: 1396, oxalate: cod-liver-oil-2008 = 1 x 173577/1 }
  tips:
    fish: Purified fish oil can keep traces of fish protein. Omega oils made from algae have none.

vegetable shortening:
  id: 17035
  also: [shortening, white vegetable fat, Trex, Crisco, hydrogenated vegetable oil, vanaspati, vegetable ghee]
  portion: 13 g, 1 tablespoon
  wiki: Shortening
  roles: hard fat
  is: plant
  family: plant oils and fats
  rows: { bls: Q960000, oxalate: shortening-vegetable-ohf }
  risks:
    soy: American shortening is usually made from refined soya oil.
  tips:
    nickel: Hydrogenated fats are hardened over nickel and can keep traces of it. Look for a fat that is not hydrogenated.

cocoa butter:
  id: 17036
  also: [cacao butter, theobroma oil]
  portion: 14 g, 1 tablespoon
  roles: hard fat
  is: plant
  family: plant oils and fats
  rows: { bls: Q530000, frida: 1364 }
  tips:
    dairy: Despite its name, it is the fat of the cocoa bean and holds no milk.
    nickel oxalate: Cocoa's nickel and oxalate stay in the brown solids, not in the fat.

shea butter:
  id: 17037
  also: [shea fat, shea oil, shea]
  portion: 14 g, 1 tablespoon
  roles: hard fat
  is: plant
  family: plant oils and fats
  rows: { bls: Q520000 }
  tips:
    treeNuts: It is pressed from the kernel of the shea tree. The refined fat keeps next to no protein and is not a listed nut in Britain or the EU.

margarine:
  id: 17038
  also: [vegetable spread, sunflower spread, marge, baking spread, buttery spread]
  portion: 10 g, 2 teaspoons
  roles: [spreading fat, hard fat]
  is: plant
  family: plant oils and fats
  rows: { bls: Q400000, frida: 1020, nickel: margarine-salted, oxalate: margarine-all-types-ohf }
  risks:
    dairy: Many brands add buttermilk or whey.
    soy: Often made with soya lecithin.

spreadable butter:
  id: 17039
  also: [butter blend, blended spread]
  portion: 10 g, 2 teaspoons
  wiki: Butter
  roles: spreading fat
  made: { butter: 64, rapeseed oil: 26, water: 9, salt: 1 }
  rows: { bls: Q6A7100 }

olive oil spread:
  id: 17040
  also: [olive spread]
  portion: 10 g, 2 teaspoons
  wiki: Margarine
  roles: spreading fat
  made: { water: 40, rapeseed oil: 25, olive oil: 20, palm oil: 14, salt: 1 }
  often: { whey powder: 1, soya lecithin: 0.3 }
  rows: { cofid: 12-505 }
  tips:
    dairy: Many olive spreads add whey or buttermilk. Look for one marked vegan.

garlic butter:
  id: 17041
  also: [garlic and herb butter]
  portion: 15 g, 1 tablespoon
  roles: [spreading fat, garlic flavour]
  made: { butter: 86, garlic: 10, parsley: 3, salt: 1 }
  rows: { bls: Q656000 }
  tips:
    fructans fodmap: Beat garlic-infused oil and chives into plain butter for a similar flavour.

vegetable suet:
  id: 17042
  also: [vegetarian suet]
  portion: 20 g, 2 tablespoons
  wiki: Suet
  roles: hard fat
  made: { palm oil: 65, sunflower oil: 20, wheat flour: 15 }
  tips:
    gluten wheat: The shreds are coated in flour. A few brands use rice flour instead of wheat.

truffle oil:
  id: 17043
  also: [truffle-flavoured oil]
  portion: 5 g, 1 teaspoon
  roles: dressing oil
  made: { olive oil: 100 }
  often: { truffle: 0.2 }

cooking spray:
  id: 17044
  also: [oil spray, non-stick spray]
  portion: 1 g, 4 sprays
  roles: cooking oil
  made: { vegetable oil: 98 }
  often: { soya lecithin: 1.5 }
  tips:
    gluten wheat: Sprays sold for cake tins can hold wheat flour, so read the label.

bacon fat:
  id: 17045
  also: [bacon grease, bacon dripping]
  portion: 13 g, 1 tablespoon
  wiki: Bacon
  roles: hard fat
  made: { lard: 98, bacon: 1.5, salt: 0.5 }

herb butter:
  id: 17046
  also: [maître d'hôtel butter, Kräuterbutter, parsley butter]
  portion: 15 g, 1 tablespoon
  wiki: Compound butter
  roles: spreading fat
  made: { butter: 88, parsley: 6, chives: 2, lemon juice: 3, salt: 1 }
  often: { garlic: 2, shallot: 2 }
  rows: { bls: Y790160 }
  tips:
    fructans: Bought herb butter usually holds garlic. At home, use parsley and chives alone.
