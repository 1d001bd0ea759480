chips:
  id: 27001
  also: [French fries, fries, hot chips, frites, pommes frites]
  portion: 165 g, 1 medium portion
  wiki: French fries
  roles: [potato side, side dish]
  made: { peeled potato: 135, vegetable oil: 11, salt: 0.5 }
  often: { beef dripping: 5, wheat flour: 1.5, dextrose: 0.2, soya oil: 5 }
  rows: { bls: K130492, nickel: potatoes-french-fries-fast-food, oxalate: french-fries-fast-food-2023 = 6 oz }
  tips:
    gluten wheat fish: Ask whether the chips are coated, and whether they share a fryer with battered food.
    beef meat: Some chip shops fry in beef dripping, so ask which fat they use.
    peanuts: A few chip shops and burger chains fry in peanut oil, so ask.
    fodmap fructans: Plain chips are low in FODMAPs. Seasoned fries and chicken salt often have onion and garlic powder.
oven chips:
  id: 27002
  also: [oven fries, frozen chips]
  portion: 165 g, 1 medium portion
  wiki: French fries
  roles: [potato side, side dish]
  made: { peeled potato: 130, sunflower oil: 5 }
  often: { wheat flour: 3, cornflour: 1 }
  rows: { bls: K130262, oxalate: frozen-french-fries-prepared-2023 = 6 oz }
  tips:
    gluten wheat: Crispy kinds often have a wheat batter. Look for a bag that lists only potato and oil.
sweet potato fries:
  id: 27003
  also: [sweet potato chips, sweet potato wedges]
  portion: 130 g, 1 serving
  wiki: Fried sweet potato
  roles: [potato side, side dish]
  made: { sweet potato: 125, vegetable oil: 9 }
  often: { cornflour: 2, rice flour: 2, potato starch: 2, wheat flour: 2 }
  rows: { oxalate: french-fries-sweet-potato-2023 = 6 oz }
  tips:
    gluten wheat: Most are coated in starch to make them crisp, and some coatings hold wheat.
potato wedges:
  id: 27004
  portion: 165 g, 1 serving
  roles: [potato side, side dish]
  made: { potato: 125, vegetable oil: 6 }
  often: { wheat flour: 3, paprika: 0.4, garlic powder: 0.3, onion powder: 0.3, cornflour: 1 }
  rows: { cofid: 13-483 }
  tips:
    fructans: Seasoned wedges usually have onion and garlic powder. Choose plain ones.
mashed potato:
  id: 27005
  also: [mash, creamed potato, potato purée]
  portion: 200 g, 3 scoops
  roles: [potato side, starchy mash]
  made: { peeled potato: 82, milk: 13, butter: 5, salt: 0.5 }
  often: { cream: 3 }
  rows: { oxalate: potato-ready-to-eat-instant-home-mashed-2023 = 1 x 168555/1, bls: X631042 }
  risks:
    sulfites: Instant and ready-made mash often has sulfites to keep it pale.
  tips:
    lactose: Mash it with lactose-free milk. Butter adds very little lactose.
roast potatoes:
  id: 27006
  also: [roasties, roasted potatoes]
  portion: 180 g, 4 pieces
  wiki: Roast potato
  roles: [potato side, side dish]
  made: { peeled potato: 125, vegetable oil: 6, salt: 0.5 }
  often: { goose fat: 4, beef dripping: 4, wheat flour: 1.5 }
  rows: { cofid: 13-534 }
  tips:
    gluten wheat: Frozen and pub roast potatoes are often dusted with flour or semolina.
    fodmap fructans: This is rated without garlic or onion, so ask what shared the roasting tin.
baked potato:
  id: 27007
  also: [jacket potato]
  portion: 285 g, 1 medium potato
  roles: [potato side, side dish]
  made: { potato: 125 }
  often: { butter: 4 }
  rows: { bls: X699412, cofid: 13-491, nickel: potato-with-peel-baked, oxalate: potato-baked-unsalted-flesh-skin-2023 = 1 x 170093/3 }
  tips:
    oxalate: Baking keeps all the oxalate in. Peeled, boiled potato holds less.
    dairy: The potato itself has no milk. Ask for it without butter.
fried potatoes:
  id: 27008
  also: [sauté potatoes, home fries, Bratkartoffeln]
  portion: 180 g, 1 serving
  wiki: Home fries
  roles: [potato side, side dish]
  made: { peeled potato: 115, vegetable oil: 7 }
  often: { onion: 10, bacon: 6, butter: 2 }
  rows: { bls: X651013 }
  estimates:
    fructans: 2 Many cooks add plenty of onion, which is rich in fructans.
potato gratin:
  id: 27009
  also: [dauphinoise potatoes, gratin dauphinois, scalloped potatoes, potato bake]
  portion: 200 g, 1 serving
  wiki: Gratin dauphinois
  roles: [potato side, side dish]
  made: { peeled potato: 68, cream: 20, milk: 17, butter: 2, garlic: 0.5 }
  often: { Gruyère: 6, wheat flour: 1.5, onion: 4, cornflour: 1 }
  rows: { bls: X640053 }
potato croquettes:
  id: 27010
  portion: 100 g, 4 croquettes
  wiki: Croquette
  roles: [potato side, breaded bite]
  made: { peeled potato: 78, breadcrumbs: 10, vegetable oil: 7, egg: 5, wheat flour: 3 }
  often: { butter: 3, milk: 4, potato flakes: 4, onion: 3 }
  rows: { bls: X652912 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
rösti:
  id: 27011
  also: [potato rösti]
  portion: 150 g, 1 serving
  roles: [potato side, side dish]
  made: { peeled potato: 115, vegetable oil: 6 }
  often: { butter: 4, onion: 7, bacon: 4 }
  rows: { bls: X656362 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
potato pancakes:
  id: 27012
  also: [latkes, draniki, Kartoffelpuffer, placki ziemniaczane]
  portion: 180 g, 3 pancakes
  wiki: Potato pancake
  roles: [potato side, side dish]
  made: { peeled potato: 85, egg: 10, onion: 9, vegetable oil: 8, wheat flour: 5 }
  often: { sour cream: 10 }
  rows: { bls: X655022 }
potato dumplings:
  id: 27013
  also: [Kartoffelklöße, Kartoffelknödel]
  portion: 180 g, 2 dumplings
  wiki: Knödel
  roles: [potato side, side dish]
  made: { peeled potato: 88, potato starch: 11, salt: 0.7 }
  often: { egg: 6, wheat flour: 7, butter: 2 }
  rows: { bls: X673042 }
  risks:
    sulfites: Packet and chilled dumpling dough often has sulfites to keep it pale.
patatas bravas:
  id: 27014
  portion: 200 g, 1 serving
  roles: [potato side, small bite]
  made: { peeled potato: 100, canned tomato: 18, olive oil: 9, onion: 4, smoked paprika: 0.7, garlic: 0.6 }
  often: { aioli: 8, wheat flour: 1, chicken stock: 6 }
bubble and squeak:
  id: 27015
  portion: 180 g, 1 serving
  roles: [potato side, side dish]
  made: { peeled potato: 62, cabbage: 35, vegetable oil: 6 }
  often: { onion: 8, butter: 3, Brussels sprouts: 12, bacon: 5 }
  rows: { cofid: 15-704 }
Yorkshire pudding:
  id: 27016
  also: [popover]
  portion: 50 g, 2 small puddings
  roles: side dish
  made: { milk: 52, egg: 32, wheat flour: 30, vegetable oil: 7 }
  often: { beef dripping: 5 }
  rows: { cofid: 11-960 }
  tips:
    beef meat: Pubs and carveries often bake them in beef dripping.
suet dumplings:
  id: 27017
  portion: 80 g, 2 dumplings
  wiki: Dumpling
  roles: side dish
  made: { self-raising flour: 44, water: 34, suet: 22 }
  rows: { cofid: 11-962 }
bread dumplings:
  id: 27018
  also: [Semmelknödel, houskový knedlík]
  portion: 160 g, 2 dumplings
  wiki: Semmelknödel
  roles: side dish
  made: { white bread: 42, milk: 36, egg: 14, onion: 5, butter: 3 }
  often: { wheat flour: 3, bacon: 4 }
  rows: { bls: X980112 }
cauliflower cheese:
  id: 27019
  also: [cauliflower gratin]
  portion: 200 g, 1 serving
  roles: side dish
  made: { cauliflower: 58, cheese sauce: 42, Cheddar: 4 }
  often: { breadcrumbs: 2 }
  rows: { bls: X531543, cofid: 15-639 }
mushy peas:
  id: 27020
  portion: 100 g, 1 serving
  roles: side dish
  made: { marrowfat peas: 82, water: 17, salt: 0.6 }
  often: { butter: 2 }
braised red cabbage:
  id: 27021
  also: [Rotkohl, rødkål]
  portion: 130 g, 1 serving
  wiki: Red cabbage
  roles: [side dish, brassica side]
  made: { red cabbage: 72, apple: 14, onion: 7, vinegar: 3, sugar: 3, vegetable oil: 2 }
  often: { butter: 2, red wine: 4, lard: 2, cloves: 0.03 }
  rows: { bls: X537063 }
  estimates:
    fructans: 2 It is braised with onion, and a full helping of red cabbage adds fructans of its own.
creamed spinach:
  id: 27022
  portion: 130 g, 1 serving
  roles: [side dish, cooking greens]
  made: { spinach: 80, cream: 12, milk: 10, onion: 4, butter: 2 }
  often: { wheat flour: 2, garlic: 0.5, cornflour: 1 }
  rows: { bls: X521043 }
ratatouille:
  id: 27023
  portion: 220 g, 1 serving
  roles: [side dish, stew]
  made: { tomato: 35, aubergine: 25, courgette: 23, red pepper: 15, onion: 11, olive oil: 5, garlic: 0.8, thyme: 0.2 }
  rows: { bls: X518543 }
fish and chips:
  id: 27024
  also: [cod and chips, fish supper]
  portion: 400 g, 1 fillet with chips
  roles: fish dish
  made: { chips: 55, battered fish: 45 }
  often: { malt vinegar: 1 }
  tips:
    gluten wheat: Some shops offer gluten-free batter. Ask whether it has its own fryer.
battered fish:
  id: 27025
  also: [battered cod, battered haddock, fried fish]
  portion: 180 g, 1 fillet
  wiki: Fried fish
  roles: fish dish
  made: { white fish: 75, wheat flour: 14, water: 13, vegetable oil: 12, baking powder: 0.4 }
  often: { beer: 10, milk: 4, egg: 3, cornflour: 2, beef dripping: 8, mustard powder: 0.1 }
  rows: { bls: Y693723, cofid: 16-368 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  tips:
    yeast: Beer batter holds yeast. Ask whether the batter is made with beer or water.
breaded fish:
  id: 27026
  also: [breaded cod, crumbed fish, fish goujons]
  portion: 130 g, 1 fillet
  wiki: Fried fish
  roles: [fish dish, breaded bite]
  made: { white fish: 66, breadcrumbs: 18, vegetable oil: 9, wheat flour: 6, water: 4 }
  often: { egg: 5, milk: 3, paprika: 0.1, mustard powder: 0.1, cornflour: 1 }
  rows: { bls: Y622232 }
fish fingers:
  id: 27027
  also: [fish sticks]
  portion: 112 g, 4 fingers
  wiki: Fish finger
  roles: [breaded bite, fish dish]
  made: { pollock: 62, breadcrumbs: 18, vegetable oil: 8, wheat flour: 6, water: 6 }
  often: { potato starch: 1.5, paprika: 0.1, cornflour: 1, skimmed milk powder: 0.5, egg: 2, mustard powder: 0.1 }
  rows: { bls: T930162, nickel: fish-sticks-or-patty-frozen-oven-cooked, oxalate: fish-portions-sticks-preheated-frozen-2023 = 3 oz }
  tips:
    histamine: Cook them straight from frozen, so histamine has no time to form.
fishcakes:
  id: 27028
  also: [cod fishcakes, salmon fishcakes]
  portion: 170 g, 2 fishcakes
  wiki: Fishcake
  roles: [fish dish, breaded bite]
  made: { white fish: 38, peeled potato: 36, breadcrumbs: 12, vegetable oil: 7, wheat flour: 4, egg: 3 }
  often: { salmon: 30, milk: 4, butter: 2, onion: 3, Dijon mustard: 0.5, cornflour: 1 }
  rows: { cofid: 16-407 }
breaded scampi:
  id: 27029
  also: [scampi bites]
  portion: 130 g, 1 serving
  wiki: Scampi
  roles: [breaded bite, fish dish]
  made: { langoustine: 45, breadcrumbs: 22, water: 13, vegetable oil: 11, wheat flour: 9 }
  often: { egg: 3, cornflour: 2, white fish: 10, skimmed milk powder: 0.5 }
  rows: { cofid: 16-409 }
fish pie:
  id: 27030
  also: [fisherman's pie]
  portion: 350 g, 1 serving
  roles: [fish dish, pie or bake]
  made: { peeled potato: 40, milk: 27, white fish: 22, salmon: 6, butter: 4, wheat flour: 2 }
  often: { prawns: 6, smoked haddock: 7, Cheddar: 3, egg: 5, leek: 4, Dijon mustard: 0.4, fish stock: 6 }
  rows: { cofid: 16-460 }
  tips:
    crustaceans: Many fish pies have prawns in the sauce without saying so in the name.
kedgeree:
  id: 27031
  portion: 300 g, 1 serving
  roles: [rice dish, fish dish]
  made: { basmati rice: 50, smoked haddock: 24, egg: 14, onion: 7, butter: 4, curry powder: 0.8 }
  often: { milk: 6, peas: 6, chicken stock: 10 }
shepherd's pie:
  id: 27032
  portion: 350 g, 1 serving
  roles: pie or bake
  made: { peeled potato: 46, lamb mince: 28, onion: 8, carrot: 7, water: 7, milk: 6, butter: 2.5, tomato paste: 1.5 }
  often: { beef stock: 10, Worcestershire sauce: 0.8, wheat flour: 1.5, peas: 5, Cheddar: 3, cornflour: 1 }
  rows: { cofid: 19-626 }
  tips:
    fish gluten: The mince is often seasoned with Worcestershire sauce, which holds anchovy and barley vinegar.
cottage pie:
  id: 27033
  also: [Cumberland pie, hachis Parmentier]
  portion: 350 g, 1 serving
  wiki: Shepherd's pie
  roles: pie or bake
  made: { peeled potato: 46, beef mince: 28, beef stock: 10, onion: 8, carrot: 6, milk: 6, butter: 2.5, tomato paste: 1.5 }
  often: { Worcestershire sauce: 0.8, wheat flour: 1.5, red wine: 3, Cheddar: 3, cornflour: 1 }
  rows: { cofid: 19-575 }
steak pie:
  id: 27034
  also: [beef pie, steak bake]
  portion: 200 g, 1 individual pie
  roles: pie or bake
  made: { shortcrust pastry: 42, beef: 36, beef stock: 20, onion: 6, wheat flour: 2 }
  often: { egg: 1, cornflour: 1, Worcestershire sauce: 0.5, tomato paste: 1, red wine: 3, barley malt extract: 0.3 }
  rows: { cofid: 18-506 }
  tips:
    pork: The pastry of a beef pie may be made with lard.
steak and ale pie:
  id: 27035
  also: [beef and ale pie]
  portion: 220 g, 1 individual pie
  wiki: Steak pie
  roles: pie or bake
  made: { shortcrust pastry: 40, beef: 34, ale: 12, beef stock: 12, onion: 6, wheat flour: 2 }
  often: { egg: 1, mushroom: 6, cornflour: 1, Worcestershire sauce: 0.5, tomato paste: 1 }
steak and kidney pie:
  id: 27036
  portion: 200 g, 1 individual pie
  roles: pie or bake
  made: { shortcrust pastry: 40, beef: 28, beef stock: 18, beef kidney: 12, onion: 6, wheat flour: 2 }
  often: { pork kidney: 10, egg: 1, Worcestershire sauce: 0.5, cornflour: 1 }
  rows: { cofid: 19-629 }
chicken pie:
  id: 27037
  also: [chicken and mushroom pie, chicken and leek pie]
  portion: 200 g, 1 individual pie
  wiki: Chicken and mushroom pie
  roles: pie or bake
  made: { shortcrust pastry: 40, chicken: 30, chicken stock: 14, milk: 13, onion: 4, wheat flour: 2, butter: 2 }
  often: { mushroom: 8, leek: 6, ham: 5, egg: 1, cornflour: 1, Dijon mustard: 0.4, white wine: 2 }
  rows: { cofid: 19-515 }
pork pie:
  id: 27038
  also: [Melton Mowbray pie]
  portion: 140 g, 1 individual pie
  roles: [pie or bake, small bite]
  made: { hot water crust pastry: 50, pork: 46, pork stock: 6, gelatine: 0.5, white pepper: 0.2 }
  often: { bacon: 6, egg: 1, rusk: 2, potato starch: 1 }
  rows: { cofid: 19-467 }
Australian meat pie:
  id: 27039
  also: [meat pie, minced beef pie]
  portion: 175 g, 1 pie
  wiki: Meat pie (Australia and New Zealand)
  roles: [pie or bake, handheld meal]
  made: { beef mince: 32, shortcrust pastry: 27, beef stock: 22, puff pastry: 16, onion: 5, cornflour: 2 }
  often: { textured soya protein: 2, mutton: 8, Worcestershire sauce: 0.7, tomato paste: 1.5, yeast extract: 0.4, egg: 1 }
Cornish pasty:
  id: 27040
  also: [pasty]
  portion: 230 g, 1 pasty
  wiki: Pasty
  roles: [handheld meal, pie or bake]
  made: { shortcrust pastry: 48, peeled potato: 22, beef: 18, swede: 9, onion: 7, black pepper: 0.2 }
  often: { egg: 1, butter: 1 }
  rows: { cofid: 19-466 }
  tips:
    pork: The filling is beef, but the pastry is often made with lard.
cheese and onion pasty:
  id: 27041
  also: [cheese and onion pie, cheese and onion bake]
  portion: 150 g, 1 pasty
  wiki: Cheese and onion pie
  roles: [handheld meal, pie or bake]
  made: { puff pastry: 48, peeled potato: 22, Cheddar: 16, onion: 10, milk: 6 }
  often: { egg: 1, mustard powder: 0.2, cornflour: 1 }
sausage roll:
  id: 27042
  portion: 100 g, 1 large roll
  roles: [handheld meal, small bite]
  made: { puff pastry: 54, pork sausage: 50 }
  often: { egg: 2, onion: 3, mustard powder: 0.1 }
  rows: { cofid: 19-468 }
  tips:
    egg dairy: The pastry is usually glazed with egg or milk.
Scotch egg:
  id: 27043
  portion: 115 g, 1 egg
  roles: small bite
  made: { pork sausage: 46, egg: 41, breadcrumbs: 10, vegetable oil: 4, wheat flour: 2 }
  often: { mustard powder: 0.2, milk: 1 }
  rows: { cofid: 19-518 }
toad in the hole:
  id: 27044
  portion: 280 g, 1 serving
  roles: pie or bake
  made: { pork sausage: 45, milk: 32, egg: 14, wheat flour: 14, vegetable oil: 3 }
  often: { mustard powder: 0.2, onion gravy: 15 }
  rows: { cofid: 19-635 }
bangers and mash:
  id: 27045
  also: [sausage and mash]
  portion: 400 g, 1 serving
  roles: roast or grill
  made: { mashed potato: 50, pork sausage: 30, onion gravy: 20 }
pigs in blankets:
  id: 27046
  portion: 65 g, 3 pieces
  wiki: Pigs in blankets
  roles: [side dish, small bite]
  made: { pork sausage: 80, bacon: 28 }
  often: { puff pastry: 25 }
  tips:
    dairy egg: British ones are wrapped in bacon. American ones are wrapped in pastry, which can hold milk and egg.
full English breakfast:
  id: 27047
  also: [fry-up, full breakfast, full Irish breakfast, full Scottish breakfast]
  portion: 450 g, 1 plate
  wiki: Full breakfast
  roles: cooked breakfast
  made: { pork sausage: 22, baked beans: 22, fried egg: 14, bacon: 12, tomato: 11, mushroom: 10, white bread: 8, butter: 1 }
  often: { black pudding: 7, hash browns: 10 }
  tips:
    fodmap gluten: Eggs and bacon are the simplest part. Ask to leave off the sausage, black pudding, beans, mushrooms and toast.
roast dinner:
  id: 27048
  also: [Sunday roast, Sunday lunch, carvery]
  portion: 480 g, 1 plate
  wiki: Sunday roast
  roles: roast or grill
  made: { roast potatoes: 32, chicken: 30, gravy: 14, carrot: 13, cabbage: 9, peas: 8 }
  often: { beef: 25, pork: 25, Yorkshire pudding: 7, stuffing: 6 }
  tips:
    fodmap gluten: Plain meat and carrots are the simplest choice. Gravy, stuffing and Yorkshire pudding bring the wheat and onion.
beef Wellington:
  id: 27049
  portion: 220 g, 1 thick slice
  roles: [roast or grill, pie or bake]
  made: { steak: 56, puff pastry: 25, mushroom: 22, Parma ham: 5, shallot: 3, egg: 2, butter: 2 }
  often: { English mustard: 1, chicken liver pâté: 5, white wine: 3, garlic: 0.3 }
beef stew:
  id: 27050
  also: [beef casserole]
  portion: 350 g, 1 serving
  wiki: Stew
  roles: stew
  made: { beef: 34, beef stock: 33, peeled potato: 16, carrot: 12, onion: 10, wheat flour: 2, vegetable oil: 2 }
  often: { tomato paste: 1.5, red wine: 5, Worcestershire sauce: 0.6, garlic: 0.4, cornflour: 1 }
  rows: { cofid: 19-473 }
  tips:
    histamine: Cool and freeze leftovers quickly, since amines build up in stew kept in the fridge.
Irish stew:
  id: 27051
  also: [lamb stew]
  portion: 350 g, 1 serving
  roles: stew
  made: { peeled potato: 34, lamb: 30, water: 22, onion: 11, carrot: 10 }
  often: { pearl barley: 5, celery: 4, beef stock: 20, wheat flour: 1, butter: 1 }
  rows: { cofid: 19-479 }
Lancashire hotpot:
  id: 27052
  also: [lamb hotpot]
  portion: 350 g, 1 serving
  roles: [stew, pie or bake]
  made: { peeled potato: 38, lamb: 32, chicken stock: 20, onion: 12, carrot: 6, butter: 2, wheat flour: 1 }
  often: { Worcestershire sauce: 0.6, lamb's kidney: 5 }
  rows: { cofid: 19-601 }
chicken casserole:
  id: 27053
  also: [chicken stew]
  portion: 350 g, 1 serving
  wiki: Casserole
  roles: stew
  made: { chicken thigh: 38, chicken stock: 35, carrot: 12, onion: 10, celery: 5, wheat flour: 2, vegetable oil: 2 }
  often: { peeled potato: 15, mushroom: 7, white wine: 5, bacon: 3, cream: 4, garlic: 0.4, cornflour: 1 }
sausage casserole:
  id: 27054
  portion: 350 g, 1 serving
  wiki: Casserole
  roles: stew
  made: { pork sausage: 33, canned tomato: 32, chicken stock: 16, canned white beans: 12, onion: 10, vegetable oil: 1, garlic: 0.5 }
  often: { bacon: 5, Worcestershire sauce: 0.6, red wine: 4 }
  rows: { cofid: 19-484 }
nut roast:
  id: 27055
  also: [nut loaf]
  portion: 150 g, 1 thick slice
  roles: [roast or grill, plant protein]
  made: { mixed nuts: 33, onion: 18, vegetable stock: 18, breadcrumbs: 16, carrot: 12, vegetable oil: 4 }
  often: { egg: 8, Cheddar: 7, mushroom: 12, red lentils: 12, peanuts: 8, yeast extract: 0.6, garlic: 0.5 }
  rows: { cofid: 15-643 }
beans on toast:
  id: 27056
  portion: 280 g, 2 slices with beans
  wiki: Baked beans
  roles: [cooked breakfast, sandwich]
  made: { baked beans: 72, white bread: 25, butter: 3 }
Welsh rarebit:
  id: 27057
  also: [Welsh rabbit]
  portion: 130 g, 2 slices
  roles: sandwich
  made: { white bread: 46, Cheddar: 40, ale: 8, butter: 4, wheat flour: 2, English mustard: 1, Worcestershire sauce: 1 }
  often: { egg yolk: 4, milk: 6 }
  rows: { bls: X081943 }
  tips:
    fish: The topping is seasoned with Worcestershire sauce, which holds anchovy.
cheese sandwich:
  id: 27058
  also: [cheese roll]
  portion: 130 g, 1 sandwich
  roles: sandwich
  made: { white bread: 57, Cheddar: 36, butter: 7 }
  often: { mayonnaise: 5 }
cheese and pickle sandwich:
  id: 27059
  also: [ploughman's sandwich]
  portion: 160 g, 1 sandwich
  roles: sandwich
  made: { white bread: 50, Cheddar: 30, sandwich pickle: 14, butter: 6 }
  often: { mayonnaise: 5, tomato: 10 }
  rows: { cofid: 11-963 }
ham sandwich:
  id: 27060
  also: [jambon-beurre, ham roll]
  portion: 135 g, 1 sandwich
  roles: sandwich
  made: { white bread: 57, ham: 36, butter: 7 }
  often: { English mustard: 1, mayonnaise: 5 }
ham and cheese sandwich:
  id: 27061
  also: [ham and cheese toastie, ham and cheese panini]
  portion: 160 g, 1 sandwich
  roles: sandwich
  made: { white bread: 48, ham: 26, Cheddar: 21, butter: 5 }
  often: { mayonnaise: 5, mustard: 1 }
egg sandwich:
  id: 27062
  also: [egg mayonnaise sandwich, egg and cress sandwich, egg salad sandwich]
  portion: 165 g, 1 sandwich
  roles: sandwich
  made: { white bread: 46, egg: 40, mayonnaise: 13, cress: 1 }
  often: { butter: 4 }
  rows: { cofid: 11-966 }
tuna sandwich:
  id: 27063
  also: [tuna mayonnaise sandwich, tuna mayo sandwich]
  portion: 170 g, 1 sandwich
  wiki: Tuna fish sandwich
  roles: sandwich
  made: { white bread: 46, tuna salad: 54 }
  often: { butter: 4 }
  rows: { cofid: 11-967 }
chicken salad sandwich:
  id: 27064
  also: [chicken mayo sandwich]
  portion: 190 g, 1 sandwich
  wiki: Chicken sandwich
  roles: sandwich
  made: { white bread: 41, chicken breast: 34, tomato: 10, mayonnaise: 9, lettuce: 7, cucumber: 6 }
  often: { butter: 3, cornflour: 0.5 }
  rows: { cofid: 11-964 }
  risks:
    celery: Many recipes add a little chopped celery.
prawn sandwich:
  id: 27065
  also: [prawn mayonnaise sandwich]
  portion: 165 g, 1 sandwich
  wiki: Sandwich
  roles: sandwich
  made: { white bread: 47, prawns: 37, mayonnaise: 16 }
  often: { butter: 3, cornflour: 0.5 }
bacon sandwich:
  id: 27066
  also: [bacon butty, bacon roll, bacon sarnie]
  portion: 135 g, 1 sandwich
  roles: [sandwich, cooked breakfast]
  made: { white bread: 56, bacon: 40, butter: 5 }
  often: { ketchup: 8, brown sauce: 8 }
croque monsieur:
  id: 27067
  portion: 180 g, 1 sandwich
  roles: sandwich
  made: { white bread: 38, ham: 22, Gruyère: 20, white sauce: 17, butter: 4 }
  often: { Dijon mustard: 1, egg: 5 }
quiche Lorraine:
  id: 27068
  also: [quiche, bacon quiche]
  portion: 140 g, 1 slice
  roles: pie or bake
  made: { shortcrust pastry: 33, cream: 25, egg: 22, bacon: 15, milk: 10 }
  often: { Gruyère: 9, onion: 6, cornflour: 1, Dijon mustard: 0.3 }
  rows: { bls: X916063 }
vegetable quiche:
  id: 27069
  also: [cheese and onion quiche]
  portion: 140 g, 1 slice
  wiki: Quiche
  roles: pie or bake
  made: { shortcrust pastry: 33, egg: 20, milk: 16, cream: 14, Cheddar: 11, onion: 10 }
  often: { broccoli: 10, spinach: 8, tomato: 8, cornflour: 1, Dijon mustard: 0.3 }
cheese soufflé:
  id: 27070
  portion: 130 g, 1 ramekin
  wiki: Soufflé
  roles: [pie or bake, egg]
  made: { milk: 40, egg: 34, Gruyère: 17, butter: 7, wheat flour: 6 }
  often: { Dijon mustard: 0.7, cayenne pepper: 0.03, breadcrumbs: 1.5 }
  rows: { bls: Y782012 }
cheese fondue:
  id: 27071
  also: [fondue]
  portion: 220 g, 1 serving
  wiki: Fondue
  roles: pie or bake
  made: { Gruyère: 32, Emmental: 32, white wine: 33, garlic: 0.4 }
  often: { kirsch: 2, baguette: 35, cornflour: 1.5 }
  rows: { bls: Y780163 }
  tips:
    gluten wheat: Dip potatoes in place of bread, and ask for a pot of your own.
tartiflette:
  id: 27072
  portion: 320 g, 1 serving
  roles: pie or bake
  made: { peeled potato: 56, Reblochon: 21, bacon: 12, onion: 11, white wine: 4 }
  often: { crème fraîche: 6, garlic: 0.3 }
  rows: { ciqual: 25137 }
  risks:
    gluten wheat: Ready-made tartiflette is often thickened with wheat flour.
coq au vin:
  id: 27073
  portion: 350 g, 1 serving
  roles: stew
  made: { chicken: 52, red wine: 25, chicken stock: 13, mushroom: 11, pearl onion: 9, bacon: 6, butter: 2, wheat flour: 1.5, garlic: 0.5 }
  often: { tomato paste: 1, brandy: 1.5 }
  rows: { cofid: 19-486 }
beef bourguignon:
  id: 27074
  also: [boeuf bourguignon, beef Burgundy]
  portion: 320 g, 1 serving
  roles: stew
  made: { beef: 50, red wine: 25, beef stock: 14, mushroom: 10, onion: 10, carrot: 6, bacon: 5, wheat flour: 1.5, garlic: 0.5 }
  often: { butter: 2, tomato paste: 1.5 }
  rows: { cofid: 19-471 }
  tips:
    histamine sulfites: Simmering drives off much of the alcohol, but the wine's amines and some sulfites stay.
cassoulet:
  id: 27075
  portion: 380 g, 1 serving
  roles: stew
  made: { haricot beans: 45, Toulouse sausage: 15, chicken stock: 14, duck confit: 12, pork belly: 8, onion: 5, tomato paste: 1.5, garlic: 0.8 }
  often: { breadcrumbs: 2 }
  rows: { ciqual: 25002 }
moules marinières:
  id: 27076
  also: [mussels in white wine]
  portion: 220 g, 1 pot, without shells
  wiki: Moules-frites
  roles: fish dish
  made: { mussels: 66, white wine: 22, shallot: 8, butter: 4, parsley: 1 }
  often: { cream: 9, garlic: 1 }
  rows: { bls: Y683312, ciqual: 10082 }
  risks:
    celery: Many recipes add a little chopped celery.
steak tartare:
  id: 27077
  also: [beef tartare]
  portion: 170 g, 1 serving
  roles: roast or grill
  made: { beef mince: 76, egg yolk: 10, shallot: 5, capers: 3, gherkin: 3, Dijon mustard: 1.5, Worcestershire sauce: 1 }
  often: { ketchup: 2, olive oil: 2 }
tarte flambée:
  id: 27078
  also: [Flammkuchen, flammekueche]
  portion: 250 g, 1 tart
  wiki: Flammekueche
  roles: pizza
  made: { wheat flour: 35, crème fraîche: 24, water: 18, onion: 17, bacon: 15, vegetable oil: 3 }
  often: { yeast: 0.5 }
  rows: { bls: X934412 }
savoury galette:
  id: 27079
  also: [galette complète, galette bretonne]
  portion: 220 g, 1 galette
  wiki: Kaletez
  roles: handheld meal
  made: { water: 30, egg: 25, buckwheat flour: 18, ham: 18, Emmental: 15, butter: 3 }
  often: { wheat flour: 4 }
  tips:
    gluten wheat: Traditional batter is all buckwheat, but some kitchens add wheat flour or share the griddle with crêpes.
pizza:
  id: 27080
  also: [cheese pizza, cheese and tomato pizza, margherita pizza, margherita]
  portion: 300 g, 1 small pizza
  roles: pizza
  made: { pizza base: 58, mozzarella: 24, pizza sauce: 22, olive oil: 1 }
  often: { mild Cheddar: 5, soya oil: 1, basil: 0.4 }
  rows: { bls: X912033, nickel: pizza-cheese-fast-food }
  tips:
    gluten wheat: Gluten-free bases are often topped and baked beside floury ones. Ask how they are kept apart.
    fructans: A slow-risen sourdough base with plain tomato and no garlic holds fewer fructans.
pepperoni pizza:
  id: 27081
  also: [salami pizza, pizza diavola]
  portion: 320 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 89, pepperoni: 11 }
  rows: { bls: X914133 }
ham pizza:
  id: 27082
  also: [pizza prosciutto]
  portion: 320 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 86, ham: 14 }
  rows: { bls: X912412 }
Hawaiian pizza:
  id: 27083
  also: [ham and pineapple pizza]
  portion: 330 g, 1 small pizza
  roles: pizza
  made: { pizza: 78, ham: 11, canned pineapple: 11 }
  rows: { bls: X9A5010 }
mushroom pizza:
  id: 27084
  also: [pizza funghi]
  portion: 320 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 85, mushroom: 18 }
  rows: { bls: X912133 }
vegetable pizza:
  id: 27085
  also: [veggie pizza, vegetarian pizza]
  portion: 330 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 77, red pepper: 9, mushroom: 8, red onion: 6 }
  often: { sweetcorn: 4, black olives: 3 }
four cheese pizza:
  id: 27086
  also: [pizza quattro formaggi]
  portion: 300 g, 1 small pizza
  wiki: Pizza quattro formaggi
  roles: pizza
  made: { pizza base: 60, mozzarella: 18, Gorgonzola: 10, Fontina: 9, Parmesan: 5 }
  often: { pizza sauce: 15, Grana Padano: 4, soya oil: 1 }
  rows: { bls: X912233 }
meat feast pizza:
  id: 27087
  also: [meat lovers pizza]
  portion: 340 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 77, pepperoni: 6, ham: 6, beef mince: 6, Italian sausage: 6 }
tuna pizza:
  id: 27088
  also: [pizza tonno]
  portion: 330 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 81, canned tuna: 13, onion: 6 }
  often: { black olives: 3, anchovies: 1.5 }
  rows: { bls: X915233 }
calzone:
  id: 27089
  portion: 320 g, 1 calzone
  roles: [pizza, handheld meal]
  made: { pizza base: 54, mozzarella: 18, pizza sauce: 16, ricotta: 12 }
  often: { ham: 10, salami: 6, mushroom: 7, egg: 1, soya oil: 1 }
lasagne:
  id: 27090
  also: [lasagna, beef lasagne, lasagne al forno]
  portion: 380 g, 1 serving
  wiki: Lasagna
  roles: [pasta dish, pie or bake]
  made: { Bolognese sauce: 46, lasagne sheets: 26, white sauce: 23, mozzarella: 4, Parmesan: 2 }
  often: { Cheddar: 3, mustard powder: 0.05 }
  rows: { bls: X730033, oxalate: meat-lasagna-2023 = 1 x 58130011/3 }
  tips:
    pork: Many beef lasagnes also hold pork or pancetta.
vegetable lasagne:
  id: 27091
  also: [vegetarian lasagna]
  portion: 380 g, 1 serving
  wiki: Lasagna
  roles: [pasta dish, pie or bake]
  made: { lasagne sheets: 25, white sauce: 25, tomato pasta sauce: 25, courgette: 9, red pepper: 8, aubergine: 7, mozzarella: 5 }
  often: { Cheddar: 4, spinach: 5, mushroom: 6, mustard powder: 0.05 }
spaghetti Bolognese:
  id: 27092
  also: [spag bol, pasta Bolognese]
  portion: 400 g, 1 plate
  wiki: Bolognese sauce
  roles: pasta dish
  made: { pasta: 54, Bolognese sauce: 46 }
  often: { Parmesan: 2, egg: 3 }
  rows: { bls: X740433 }
  tips:
    fodmap fructans: Gluten-free pasta solves only half of it, since the sauce has onion and garlic.
spaghetti carbonara:
  id: 27093
  also: [carbonara, pasta carbonara]
  portion: 330 g, 1 plate
  wiki: Carbonara
  roles: pasta dish
  made: { pasta: 68, pancetta: 14, egg: 12, pecorino: 6, black pepper: 0.3 }
  often: { cream: 12, garlic: 0.5, Parmesan: 3, cornflour: 0.7 }
  rows: { bls: X740733 }
  tips:
    lactose: The Roman recipe has no cream, and its hard cheese has almost no lactose.
pasta with tomato sauce:
  id: 27094
  also: [pasta al pomodoro, spaghetti Napoli, tomato pasta]
  portion: 350 g, 1 plate
  wiki: Pasta al pomodoro
  roles: pasta dish
  made: { pasta: 62, tomato pasta sauce: 38 }
  often: { Parmesan: 2 }
  tips:
    fructans: At home, use gluten-free pasta with canned tomatoes and garlic-infused oil.
penne arrabbiata:
  id: 27095
  also: [pasta arrabbiata]
  portion: 350 g, 1 plate
  wiki: Arrabbiata sauce
  roles: pasta dish
  made: { pasta: 62, arrabbiata sauce: 38 }
  often: { pecorino: 2 }
spaghetti puttanesca:
  id: 27096
  also: [pasta puttanesca]
  portion: 350 g, 1 plate
  wiki: Spaghetti alla puttanesca
  roles: pasta dish
  made: { pasta: 62, puttanesca sauce: 38 }
  tips:
    fish: Anchovies melt into the sauce, so you will not see them.
pasta amatriciana:
  id: 27097
  also: [bucatini all'amatriciana]
  portion: 350 g, 1 plate
  wiki: Amatriciana sauce
  roles: pasta dish
  made: { pasta: 60, canned tomato: 29, pancetta: 10, pecorino: 4, chilli flakes: 0.1 }
  often: { onion: 5, white wine: 3 }
pesto pasta:
  id: 27098
  also: [pasta al pesto]
  portion: 280 g, 1 plate
  wiki: Pesto
  roles: pasta dish
  made: { pasta: 84, pesto: 16 }
  often: { Parmesan: 2 }
  rows: { bls: X703112 }
  tips:
    treeNuts: Bought pesto is often made with cashews as well as pine nuts.
spaghetti aglio e olio:
  id: 27099
  also: [garlic spaghetti]
  portion: 260 g, 1 plate
  roles: pasta dish
  made: { pasta: 88, olive oil: 9, garlic: 2, parsley: 1, chilli flakes: 0.2 }
  often: { Parmesan: 2 }
  rows: { bls: X7A1020 }
  tips:
    fructans: Garlic-infused oil and gluten-free spaghetti give much the same dish with far fewer fructans.
cacio e pepe:
  id: 27100
  portion: 280 g, 1 plate
  roles: pasta dish
  made: { pasta: 80, pecorino: 15, water: 5, black pepper: 0.5 }
  often: { butter: 3 }
spaghetti alle vongole:
  id: 27101
  also: [linguine with clams]
  portion: 330 g, 1 plate
  roles: pasta dish
  made: { pasta: 66, clams: 20, white wine: 8, olive oil: 5, garlic: 1, parsley: 1 }
  often: { chilli flakes: 0.1, butter: 2, cherry tomato: 8 }
seafood pasta:
  id: 27102
  also: [seafood linguine, spaghetti ai frutti di mare]
  portion: 380 g, 1 plate
  wiki: List of pasta dishes
  roles: pasta dish
  made: { pasta: 53, canned tomato: 18, prawns: 9, mussels: 8, squid: 7, white wine: 5, olive oil: 3, garlic: 0.7 }
  often: { fish stock: 5, cream: 6 }
tuna pasta bake:
  id: 27103
  also: [tuna casserole, tuna mornay]
  portion: 380 g, 1 serving
  wiki: Tuna casserole
  roles: [pasta dish, pie or bake]
  made: { pasta: 46, white sauce: 30, canned tuna: 14, Cheddar: 7, onion: 4 }
  often: { sweetcorn: 7, canned tomato: 18, mustard powder: 0.1, breadcrumbs: 2, celery: 3, egg: 3 }
cannelloni:
  id: 27104
  portion: 350 g, 1 serving
  roles: [pasta dish, pie or bake]
  made: { tomato pasta sauce: 30, lasagne sheets: 26, ricotta: 18, white sauce: 16, spinach: 10, Parmesan: 3 }
  often: { Bolognese sauce: 30, egg: 3 }
  rows: { bls: X760533 }
Käsespätzle:
  id: 27105
  also: [cheese spaetzle]
  portion: 320 g, 1 plate
  roles: pasta dish
  made: { egg pasta: 68, Emmental: 18, onion: 12, butter: 4 }
  often: { cream: 5, vegetable stock: 5 }
  rows: { bls: X711412 }
risotto:
  id: 27106
  also: [risotto bianco, risotto alla milanese]
  portion: 320 g, 1 plate
  roles: rice dish
  made: { white rice: 66, chicken stock: 18, onion: 5, white wine: 5, Parmesan: 4, butter: 4 }
  often: { garlic: 0.4, beef stock: 18 }
  rows: { bls: X850133 }
  tips:
    fodmap fructans: The onion and stock are cooked in from the start. At home, use onion-free stock and garlic-infused oil.
mushroom risotto:
  id: 27107
  also: [risotto ai funghi]
  portion: 350 g, 1 plate
  wiki: Risotto
  roles: rice dish
  made: { white rice: 56, mushroom: 19, vegetable stock: 14, onion: 5, white wine: 5, Parmesan: 3, butter: 3, garlic: 0.4 }
  often: { chicken stock: 14, cream: 4, dried porcini: 0.5 }
  tips:
    meat: Ask about chicken stock and Parmesan, which is made with animal rennet.
seafood risotto:
  id: 27108
  portion: 350 g, 1 plate
  wiki: Risotto
  roles: [rice dish, fish dish]
  made: { white rice: 54, fish stock: 14, prawns: 9, mussels: 7, squid: 7, white wine: 5, onion: 4, olive oil: 3, garlic: 0.5 }
  often: { butter: 2, tomato: 6 }
arancini:
  id: 27109
  also: [risotto balls, supplì]
  portion: 150 g, 3 small balls
  roles: [small bite, breaded bite]
  made: { risotto: 66, breadcrumbs: 11, mozzarella: 9, vegetable oil: 7, egg: 5, wheat flour: 3 }
  often: { Bolognese sauce: 12, peas: 3 }
  rows: { bls: X860252 }
aubergine parmigiana:
  id: 27110
  also: [eggplant Parmesan, melanzane alla parmigiana]
  portion: 300 g, 1 serving
  wiki: Parmigiana
  roles: pie or bake
  made: { aubergine: 60, passata: 32, mozzarella: 14, olive oil: 6, Parmesan: 5, garlic: 0.5 }
  often: { onion: 4, wheat flour: 2, breadcrumbs: 4, egg: 4 }
  rows: { bls: X551363 }
  tips:
    gluten wheat: The aubergine is often floured or breaded before frying. Grilled versions go without.
chicken cacciatore:
  id: 27111
  also: [pollo alla cacciatora]
  portion: 350 g, 1 serving
  wiki: Cacciatore
  roles: stew
  made: { chicken: 55, canned tomato: 30, onion: 9, white wine: 8, olive oil: 3, garlic: 0.6 }
  often: { mushroom: 9, celery: 3, wheat flour: 1, chicken stock: 10, butter: 1.5 }
osso buco:
  id: 27112
  portion: 320 g, 1 serving
  wiki: Ossobuco
  roles: stew
  made: { veal: 58, beef stock: 16, canned tomato: 12, white wine: 9, onion: 7, carrot: 5, celery: 4, butter: 3, wheat flour: 2, garlic: 0.4, lemon zest: 0.2 }
  rows: { bls: Y291223 }
bruschetta:
  id: 27113
  portion: 120 g, 2 slices
  roles: small bite
  made: { tomato: 50, ciabatta: 41, olive oil: 7, garlic: 1, basil: 1 }
  often: { red onion: 4, balsamic vinegar: 1.5 }
paella:
  id: 27114
  also: [mixed paella, seafood paella]
  portion: 380 g, 1 plate
  roles: rice dish
  made: { white rice: 52, fish stock: 10, prawns: 9, mussels: 6, squid: 6, tomato: 7, red pepper: 5, olive oil: 4, garlic: 0.6, paprika: 0.3, saffron: 0.01 }
  often: { chicken: 13, onion: 5, peas: 4, chorizo: 4, white wine: 3 }
  rows: { bls: X890933 }
  tips:
    pork: Outside Spain, paella often has chorizo in it, even the seafood kind.
Spanish omelette:
  id: 27115
  also: [tortilla española, tortilla de patatas, Spanish tortilla]
  portion: 160 g, 1 wedge
  roles: [egg, small bite]
  made: { peeled potato: 58, egg: 40, olive oil: 8 }
  often: { onion: 13 }
  rows: { ciqual: 22510 }
  estimates:
    fructans: 2 Many cooks add plenty of onion, which is rich in fructans.
  tips:
    fructans: Ask for it "sin cebolla", which means without onion.
frittata:
  id: 27116
  portion: 180 g, 1 wedge
  roles: [egg, pie or bake]
  made: { egg: 60, courgette: 14, red pepper: 10, onion: 8, Parmesan: 5, olive oil: 3 }
  often: { milk: 8, peeled potato: 15, ham: 7, spinach: 7 }
  estimates:
    fructans: 2 Many cooks add plenty of onion, which is rich in fructans.
ham croquettes:
  id: 27117
  also: [croquetas, croquetas de jamón]
  portion: 120 g, 4 croquettes
  wiki: Croquette
  roles: [small bite, breaded bite]
  made: { milk: 54, breadcrumbs: 12, Serrano ham: 10, wheat flour: 9, vegetable oil: 8, butter: 6, egg: 6 }
  often: { onion: 5, chicken stock: 8 }
garlic prawns:
  id: 27118
  also: [gambas al ajillo, garlic shrimp]
  portion: 150 g, 1 serving
  wiki: Gambas al ajillo
  roles: [small bite, fish dish]
  made: { prawns: 82, olive oil: 15, garlic: 4, chilli flakes: 0.3 }
  often: { sherry: 4, butter: 5 }
fried calamari:
  id: 27119
  also: [calamari fritti, battered squid, calamares a la romana]
  portion: 150 g, 1 serving
  wiki: Squid as food
  roles: [small bite, breaded bite]
  made: { squid: 80, wheat flour: 16, vegetable oil: 11 }
  often: { egg: 5, milk: 6, cornflour: 3, breadcrumbs: 6 }
  rows: { bls: Y686132 }
  tips:
    crustaceans fish: It often shares a fryer with prawns and fish, so ask.
moussaka:
  id: 27120
  portion: 350 g, 1 serving
  roles: pie or bake
  made: { aubergine: 34, white sauce: 25, lamb mince: 23, canned tomato: 14, onion: 7, olive oil: 4, kefalotyri: 3, egg: 3, garlic: 0.4, cinnamon: 0.1 }
  often: { peeled potato: 15, beef mince: 20, red wine: 3, breadcrumbs: 1 }
  rows: { bls: X6A3020 }
  tips:
    gluten wheat: There is no pasta, but the white sauce is thickened with wheat flour.
souvlaki:
  id: 27121
  also: [Greek pork skewers]
  portion: 160 g, 2 skewers
  roles: roast or grill
  made: { pork: 120, olive oil: 5, lemon juice: 4, garlic: 1, oregano: 0.4 }
  often: { tzatziki: 15, pitta bread: 30, red wine vinegar: 1.5 }
  tips:
    gluten wheat dairy: Ask for the skewers on a plate, without pitta or tzatziki.
gyros:
  id: 27122
  also: [gyro wrap, yiros]
  portion: 330 g, 1 wrap
  roles: handheld meal
  made: { pork: 42, pitta bread: 28, tzatziki: 15, tomato: 12, red onion: 6, olive oil: 2, paprika: 0.3, oregano: 0.2 }
  often: { chips: 12, beef mince: 20, lamb mince: 15, mustard: 1, soya protein: 1 }
spanakopita:
  id: 27123
  also: [spinach and feta pie]
  portion: 160 g, 1 piece
  roles: [pie or bake, small bite]
  made: { spinach: 50, filo pastry: 23, feta: 19, egg: 8, onion: 7, olive oil: 7, dill: 1 }
  often: { butter: 4, sesame seeds: 0.5 }
stuffed peppers:
  id: 27124
  also: [gemista]
  portion: 300 g, 1 large pepper
  roles: pie or bake
  made: { red pepper: 46, white rice: 20, canned tomato: 17, onion: 7, olive oil: 3, garlic: 0.4, water: 7 }
  often: { mixed mince: 22, egg: 3, breadcrumbs: 2, mild Cheddar: 4, vegetable stock: 8, pine nuts: 1 }
  rows: { bls: X554333 }
  tips:
    sorbitol: Green peppers hold more sorbitol than red ones.
schnitzel:
  id: 27125
  also: [pork schnitzel, breaded pork cutlet, kotlet schabowy]
  portion: 180 g, 1 schnitzel
  roles: [roast or grill, breaded bite]
  made: { pork: 80, breadcrumbs: 13, egg: 8, vegetable oil: 8, wheat flour: 4 }
  often: { butter: 3 }
  rows: { bls: Y332132 }
Wiener schnitzel:
  id: 27126
  also: [veal schnitzel, veal Milanese]
  portion: 180 g, 1 schnitzel
  roles: [roast or grill, breaded bite]
  made: { veal: 80, breadcrumbs: 13, egg: 8, ghee: 8, wheat flour: 4 }
  often: { lard: 6 }
  rows: { bls: Y231322 }
  tips:
    pork: A menu's "Schnitzel Wiener Art" is usually pork. True Wiener schnitzel is veal, though it may be fried in lard.
chicken schnitzel:
  id: 27127
  also: [breaded chicken, chicken escalope, chicken Milanese]
  portion: 170 g, 1 schnitzel
  wiki: Schnitzel
  roles: [roast or grill, breaded bite]
  made: { chicken breast: 80, breadcrumbs: 14, egg: 7, vegetable oil: 8, wheat flour: 4 }
  often: { milk: 3, garlic powder: 0.2, paprika: 0.2, cornflour: 1 }
  rows: { bls: Y591112 }
cordon bleu:
  id: 27128
  also: [chicken cordon bleu]
  portion: 190 g, 1 piece
  wiki: Cordon bleu (dish)
  roles: [roast or grill, breaded bite]
  made: { chicken breast: 60, ham: 13, Emmental: 12, breadcrumbs: 11, vegetable oil: 6, egg: 6, wheat flour: 3 }
  often: { Dijon mustard: 1, veal: 55 }
  rows: { bls: Y563112 }
chicken Kyiv:
  id: 27129
  also: [chicken Kiev]
  portion: 150 g, 1 piece
  wiki: Chicken Kiev
  roles: [roast or grill, breaded bite]
  made: { chicken breast: 68, garlic butter: 15, breadcrumbs: 14, vegetable oil: 6, wheat flour: 4 }
  often: { egg: 5, cornflour: 1, paprika: 0.1 }
currywurst:
  id: 27130
  portion: 220 g, 1 sausage with sauce
  roles: handheld meal
  made: { bratwurst: 64, curry ketchup: 36, curry powder: 0.5 }
  often: { Worcestershire sauce: 0.5 }
  rows: { bls: Y943032 }
sauerbraten:
  id: 27131
  portion: 280 g, 1 serving
  roles: roast or grill
  made: { beef: 62, beef stock: 22, red wine: 12, onion: 9, red wine vinegar: 6, carrot: 5, celeriac: 3, vegetable oil: 2 }
  often: { Lebkuchen: 3, raisins: 3, wheat flour: 1.5, sour cream: 4, lard: 2 }
  rows: { bls: Y162212 }
  tips:
    gluten wheat treeNuts: The sauce is often thickened with gingerbread, which holds wheat and may hold nuts.
Swedish meatballs:
  id: 27132
  also: [köttbullar]
  portion: 250 g, 8 meatballs with sauce
  wiki: Meatball
  roles: roast or grill
  made: { meatballs: 58, beef stock: 25, cream: 13, butter: 2, wheat flour: 2 }
  often: { lingonberry jam: 8, soy sauce: 0.7, Dijon mustard: 0.5 }
goulash:
  id: 27133
  also: [beef goulash, pörkölt, Gulasch]
  portion: 320 g, 1 serving
  roles: stew
  made: { beef: 52, onion: 26, water: 22, red pepper: 8, vegetable oil: 3, tomato paste: 2, paprika: 1.3, garlic: 0.5 }
  often: { beef stock: 20, wheat flour: 1.5, lard: 3, sour cream: 5, red wine: 5 }
  rows: { bls: Y1A1000 }
  tips:
    fructans: Goulash is thickened with a great deal of onion, which melts into the sauce.
beef stroganoff:
  id: 27134
  also: [stroganoff]
  portion: 300 g, 1 serving
  wiki: Beef Stroganoff
  roles: stew
  made: { beef: 45, mushroom: 20, sour cream: 19, beef stock: 15, onion: 10, butter: 3, Dijon mustard: 1 }
  often: { wheat flour: 1.5, white wine: 4, Worcestershire sauce: 0.5, paprika: 0.3, cornflour: 1 }
pierogi:
  id: 27135
  also: [varenyky, vareniki, perogies, pierogi ruskie]
  portion: 240 g, 6 dumplings
  roles: pasta dish
  made: { wheat flour: 31, peeled potato: 28, water: 17, quark: 13, onion: 8, butter: 4 }
  often: { egg: 4, sour cream: 8, bacon: 4 }
  tips:
    pork meat: Even potato and cheese pierogi often come topped with fried bacon.
pelmeni:
  id: 27136
  also: [koldūnai]
  portion: 240 g, 1 plate
  roles: pasta dish
  made: { mixed mince: 38, wheat flour: 31, water: 18, onion: 9, egg: 4, black pepper: 0.1 }
  often: { sour cream: 9, butter: 3, soya protein: 1 }
cabbage rolls:
  id: 27137
  also: [stuffed cabbage, gołąbki, golubtsi, sarmale, Kohlrouladen]
  portion: 320 g, 2 rolls
  wiki: Cabbage roll
  roles: stew
  made: { cabbage: 40, mixed mince: 28, white rice: 14, passata: 14, onion: 7, vegetable oil: 2 }
  often: { egg: 3, sour cream: 5, beef stock: 10, wheat flour: 1, breadcrumbs: 2, mustard: 0.5, sauerkraut: 15 }
  rows: { bls: X538212 }
bigos:
  id: 27138
  also: [Polish hunter's stew]
  portion: 320 g, 1 serving
  roles: stew
  made: { sauerkraut: 36, cabbage: 22, pork: 20, kielbasa: 14, onion: 7, bacon: 4, prune: 2, dried mushroom: 0.5 }
  often: { red wine: 4, tomato paste: 2, beef: 8 }
cepelinai:
  id: 27139
  also: [didžkukuliai]
  portion: 400 g, 2 dumplings
  roles: pie or bake
  made: { peeled potato: 90, pork mince: 20, sour cream: 8, onion: 6, bacon: 5, potato starch: 2 }
  often: { egg: 2 }
chicken chasseur:
  id: 27140
  also: [poulet chasseur]
  portion: 350 g, 1 plateful
  roles: stew
  made: { chicken: 50, mushroom: 16, chicken stock: 16, tomato: 10, white wine: 9, shallot: 5, butter: 3, wheat flour: 1.5 }
  often: { beef stock: 12, bacon: 4, cream: 4, brandy: 1.5, cornflour: 1, garlic: 0.4 }
