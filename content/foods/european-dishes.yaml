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
  rows: { bls: X570343 }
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
  rows: { bls: T930892, cofid: 16-407 }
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
  rows: { bls: Y144423, cofid: 19-473 }
  tips:
    histamine: Cool and freeze leftovers quickly, since amines build up in stew kept in the fridge.
Irish stew:
  id: 27051
  also: [lamb stew]
  portion: 350 g, 1 serving
  roles: stew
  made: { peeled potato: 34, lamb: 30, water: 22, onion: 11, carrot: 10 }
  often: { pearl barley: 5, celery: 4, beef stock: 20, wheat flour: 1, butter: 1 }
  rows: { bls: X469213, cofid: 19-479 }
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
Maultaschen:
  id: 27141
  also: [Swabian ravioli]
  portion: 250 g, 3 pieces
  wiki: Maultasche
  roles: pasta dish
  made: { egg pasta: 44, pork mince: 25, spinach: 13, bread roll: 7, onion: 6, egg: 5, parsley: 1 }
  often: { beef mince: 10, bacon: 4, beef stock: 20, butter: 2, mustard powder: 0.1 }
  rows: { bls: X760112 }
Schupfnudeln:
  id: 27142
  portion: 220 g, 1 plate
  wiki: Schupfnudel
  roles: potato side
  made: { peeled potato: 70, wheat flour: 21, egg: 7, butter: 4, salt: 0.7 }
  often: { lard: 2, potato flakes: 8 }
  rows: { bls: X659112 }
Königsberger Klopse:
  id: 27143
  portion: 280 g, 3 meatballs in sauce
  roles: stew
  made: { beef stock: 38, mixed mince: 36, bread roll: 6, cream: 6, onion: 5, egg: 4, butter: 2.5, wheat flour: 2.5, capers: 1.5, lemon juice: 1 }
  often: { anchovies: 1, veal: 20, mustard: 0.5, white wine: 3 }
  rows: { bls: Y036333 }
  tips:
    fish: The classic recipe hides anchovy in the meatballs.
beef olives:
  id: 27144
  also: [Rouladen, Rinderroulade, beef roulade]
  portion: 260 g, 1 large roll in gravy
  wiki: Rinderroulade
  roles: stew
  made: { beef: 55, beef stock: 28, onion: 10, gherkin: 6, bacon: 6, mustard: 2, vegetable oil: 2, wheat flour: 1.5 }
  often: { red wine: 6, tomato paste: 1.5, sour cream: 3 }
  rows: { bls: Y151112 }
  tips:
    mustard: Mustard is spread inside each roll before cooking, so it cannot be left off.
Tafelspitz:
  id: 27145
  portion: 280 g, 1 serving
  roles: roast or grill
  made: { beef: 60, beef stock: 28, milk: 10, horseradish: 3, butter: 2 }
  often: { apple: 8, cream: 5, carrot: 6, leek: 4, wheat flour: 2 }
  rows: { bls: Y181132 }
Jägerschnitzel:
  id: 27146
  also: [hunter's schnitzel]
  portion: 280 g, 1 schnitzel in sauce
  roles: roast or grill
  made: { pork: 55, mushroom: 22, beef stock: 16, cream: 9, onion: 5, vegetable oil: 3, wheat flour: 2 }
  often: { breadcrumbs: 6, egg: 4, white wine: 3, bacon: 3 }
  rows: { bls: Y332532 }
  tips:
    gluten wheat: Even when the meat is not breaded, the sauce usually holds flour.
saltimbocca:
  id: 27147
  also: [saltimbocca alla romana]
  portion: 180 g, 2 escalopes
  roles: roast or grill
  made: { veal: 76, Parma ham: 12, white wine: 12, butter: 6, sage: 0.5 }
  often: { wheat flour: 2, chicken stock: 10 }
  rows: { bls: Y231133 }
  tips:
    gluten wheat: Ask for the veal to be cooked without a dusting of flour.
Zürcher Geschnetzeltes:
  id: 27148
  also: [Zurich-style veal]
  portion: 260 g, 1 serving
  roles: stew
  made: { veal: 46, mushroom: 18, cream: 17, beef stock: 10, white wine: 8, onion: 6, butter: 3, wheat flour: 1.5 }
  often: { pork: 46 }
  rows: { bls: Y242013 }
  tips:
    pork: Cheaper versions use pork in place of veal, so ask.
blanquette de veau:
  id: 27149
  also: [veal fricassee, veal blanquette]
  portion: 300 g, 1 serving
  roles: stew
  made: { veal: 45, beef stock: 28, mushroom: 9, cream: 8, onion: 6, carrot: 5, butter: 3, wheat flour: 2.5, egg yolk: 1.5 }
  often: { white wine: 4 }
  rows: { bls: Y245013 }
chicken fricassee:
  id: 27150
  also: [Hühnerfrikassee]
  portion: 300 g, 1 serving
  wiki: Fricassee
  roles: stew
  made: { chicken: 40, chicken stock: 34, mushroom: 12, cream: 8, butter: 3, wheat flour: 3, lemon juice: 0.6 }
  often: { asparagus: 7, peas: 6, white wine: 4, egg yolk: 1.5, onion: 4 }
  rows: { bls: Y564113 }
chicken paprikash:
  id: 27151
  also: [paprika chicken, csirkepaprikás]
  portion: 320 g, 1 serving
  roles: stew
  made: { chicken: 52, onion: 13, chicken stock: 13, sour cream: 11, red pepper: 8, tomato: 6, vegetable oil: 2, wheat flour: 1.5, paprika: 1.2 }
  often: { lard: 2, garlic: 0.4 }
  rows: { bls: Y560123 }
Szeged goulash:
  id: 27152
  also: [Szegediner Gulasch, székelykáposzta, sauerkraut goulash]
  portion: 330 g, 1 serving
  wiki: Goulash
  roles: stew
  made: { pork: 38, sauerkraut: 34, water: 13, onion: 11, sour cream: 7, lard: 2, paprika: 1, garlic: 0.4, caraway seeds: 0.1 }
  often: { wheat flour: 1.5, beef stock: 13 }
  rows: { bls: Y341113 }
venison stew:
  id: 27153
  also: [venison casserole, Hirschgulasch]
  portion: 300 g, 1 serving
  wiki: Venison
  roles: stew
  made: { venison: 50, beef stock: 24, red wine: 12, onion: 9, carrot: 6, vegetable oil: 2, wheat flour: 2, juniper berries: 0.1 }
  often: { bacon: 4, mushroom: 8, redcurrant jelly: 2, butter: 2, tomato paste: 1 }
  rows: { bls: Y514233 }
jugged hare:
  id: 27154
  also: [Hasenpfeffer, civet de lièvre]
  portion: 300 g, 1 serving
  wiki: Jugging
  roles: stew
  made: { hare: 52, beef stock: 18, red wine: 16, onion: 9, bacon: 5, wheat flour: 2, butter: 2 }
  often: { redcurrant jelly: 2, mushroom: 7, garlic: 0.4 }
  rows: { bls: Y534133 }
duck à l'orange:
  id: 27155
  also: [canard à l'orange]
  portion: 250 g, 1 serving
  roles: roast or grill
  made: { duck: 66, orange: 15, orange juice: 12, chicken stock: 14, sugar: 2, red wine vinegar: 1 }
  often: { orange liqueur: 1.5, butter: 2, wheat flour: 1, cornflour: 1 }
  rows: { bls: Y576113 }
Schweinshaxe:
  id: 27156
  also: [roast pork knuckle, golonka]
  portion: 300 g, 1 knuckle without the bone
  roles: roast or grill
  made: { pork: 72, pork belly: 22, water: 12, onion: 5, salt: 1, caraway seeds: 0.1 }
  often: { beer: 8, garlic: 0.5, celeriac: 2, mustard: 0.5 }
  rows: { bls: Y362023 }
  tips:
    gluten: It is often basted with beer, which also goes into the gravy.
Eisbein:
  id: 27157
  also: [pickled pork knuckle]
  portion: 280 g, 1 knuckle without the bone
  roles: roast or grill
  made: { pork: 78, pork belly: 22, curing salt: 1.8, bay leaf: 0.05 }
  often: { onion: 3, celeriac: 1.5 }
  traits: [cured]
  rows: { bls: Y301122 }
liver and onions:
  id: 27158
  also: [fegato alla veneziana]
  portion: 200 g, 1 serving
  roles: roast or grill
  made: { beef liver: 68, onion: 34, butter: 5, wheat flour: 3 }
  often: { bacon: 8, beef stock: 12, white wine: 4 }
  rows: { bls: Y273012 }
  tips:
    gluten wheat: The liver is usually floured before frying, so ask for it plain.
Labskaus:
  id: 27159
  portion: 350 g, 1 plate
  roles: stew
  made: { peeled potato: 48, corned beef: 26, pickled beetroot: 11, onion: 8, gherkin: 6, butter: 2 }
  often: { matjes herring: 10, egg: 12, lard: 2 }
  rows: { bls: X693412 }
  tips:
    fish egg: The herring and fried egg usually come on the side, but some cooks mash herring in.
Himmel und Erde:
  id: 27160
  also: [Himmel un Ääd]
  portion: 380 g, 1 plate
  roles: roast or grill
  made: { peeled potato: 40, apple: 30, black pudding: 20, onion: 8, butter: 3 }
  often: { milk: 6, bacon: 3 }
  rows: { bls: X682533 }
hutspot:
  id: 27161
  portion: 400 g, 1 plate
  roles: stew
  made: { peeled potato: 47, carrot: 33, onion: 18, butter: 2 }
  often: { milk: 5, beef: 12, kielbasa: 15 }
chickpea stew:
  id: 27162
  portion: 350 g, 1 large bowl
  wiki: Chickpea
  roles: stew
  made: { chickpeas: 38, canned tomato: 30, vegetable stock: 20, onion: 9, olive oil: 3, garlic: 0.7, paprika: 0.4 }
  often: { spinach: 8, chorizo: 6 }
  rows: { bls: X4A8030 }
Tiroler Gröstl:
  id: 27163
  also: [Gröstl]
  portion: 330 g, 1 plate
  wiki: Hash (food)
  roles: cooked breakfast
  made: { peeled potato: 62, beef: 16, onion: 11, bacon: 9, butter: 4, marjoram: 0.1, caraway seeds: 0.1 }
  often: { egg: 14 }
  rows: { bls: X651823 }
  tips:
    egg: Ask for it without the fried egg on top.
Speckknödel:
  id: 27164
  also: [Tyrolean dumplings, canederli]
  portion: 180 g, 2 dumplings
  wiki: Knödel
  roles: side dish
  made: { bread roll: 38, milk: 26, Black Forest ham: 14, egg: 13, onion: 6, wheat flour: 3, butter: 2, parsley: 1 }
  often: { beef stock: 30 }
  rows: { bls: X981252 }
spinach dumplings:
  id: 27165
  also: [Spinatknödel, strangolapreti]
  portion: 200 g, 3 dumplings
  wiki: Knödel
  roles: side dish
  made: { spinach: 34, bread roll: 29, milk: 14, egg: 12, onion: 4, butter: 4, wheat flour: 3, Parmesan: 3 }
  often: { garlic: 0.4 }
  rows: { bls: X961462 }
Zwiebelkuchen:
  id: 27166
  also: [German onion tart]
  portion: 180 g, 1 slice
  roles: pie or bake
  made: { onion: 46, wheat flour: 20, sour cream: 13, milk: 9, egg: 8, bacon: 7, butter: 3, yeast: 0.7, caraway seeds: 0.2 }
  rows: { bls: X916163 }
  tips:
    meat pork: Bacon is usual, even when the menu does not say so.
pirozhki:
  id: 27167
  also: [piroshki, pyrizhky]
  portion: 140 g, 2 buns
  roles: handheld meal
  made: { wheat flour: 37, mixed mince: 30, milk: 17, onion: 9, butter: 7, egg: 6, yeast: 1.1, salt: 0.9 }
  often: { sour cream: 4, peeled potato: 30 }
  rows: { bls: X9A3080 }
toast Hawaii:
  id: 27168
  also: [Hawaiian toast]
  portion: 130 g, 1 slice
  roles: sandwich
  made: { canned pineapple: 30, white bread: 24, ham: 23, processed cheese: 20, butter: 3 }
  often: { maraschino cherry: 2 }
  rows: { bls: X081743 }
gougères:
  id: 27169
  also: [cheese choux puffs]
  portion: 45 g, 3 puffs
  wiki: Gougère
  roles: small bite
  made: { egg: 36, water: 30, wheat flour: 25, Gruyère: 20, butter: 16 }
  often: { milk: 15, mustard: 0.5 }
  rows: { bls: D720800 }
duchess potatoes:
  id: 27170
  also: [pommes duchesse]
  portion: 130 g, 6 pieces
  roles: potato side
  made: { peeled potato: 90, egg yolk: 7, butter: 7, salt: 0.7, nutmeg: 0.05 }
  often: { milk: 5, potato flakes: 5, wheat flour: 1.5 }
  rows: { bls: X641000 }
boulangère potatoes:
  id: 27171
  also: [pommes boulangère]
  portion: 200 g, 1 serving
  wiki: Pommes boulangère
  roles: potato side
  made: { peeled potato: 72, vegetable stock: 20, onion: 15, butter: 3, thyme: 0.1 }
  often: { chicken stock: 20, garlic: 0.4 }
  rows: { bls: X642063 }
  tips:
    meat: Ask which stock they were baked in.
pilaf:
  id: 27172
  also: [rice pilaf, pilaff]
  portion: 180 g, 1 cup
  roles: cooked grain
  made: { white rice: 86, onion: 8, butter: 4, chicken stock cube: 0.8 }
  often: { garlic: 0.3, pasta: 6, almonds: 2 }
  rows: { bls: X890662 }
  tips:
    gluten wheat: Short brown strands among the rice are wheat vermicelli.
risi e bisi:
  id: 27173
  also: [risi bisi]
  portion: 280 g, 1 bowl
  roles: rice dish
  made: { white rice: 56, peas: 28, chicken stock: 8, onion: 4, butter: 3, Parmesan: 2 }
  often: { pancetta: 4 }
  rows: { bls: X822212 }
asparagus risotto:
  id: 27174
  portion: 320 g, 1 plate
  wiki: Risotto
  roles: rice dish
  made: { risotto: 74, asparagus: 26 }
  rows: { bls: X8A1080 }
barley risotto:
  id: 27175
  also: [orzotto]
  portion: 300 g, 1 plate
  wiki: Orzotto
  roles: rice dish
  made: { pearl barley: 68, vegetable stock: 17, onion: 6, Parmesan: 4, butter: 3, olive oil: 2 }
  often: { white wine: 5, mushroom: 12, garlic: 0.4, chicken stock: 17 }
  rows: { bls: X991442 }
  tips:
    gluten: It looks like rice, but pearl barley holds gluten.
pasta alla Norma:
  id: 27176
  portion: 350 g, 1 plate
  roles: pasta dish
  made: { pasta: 48, aubergine: 24, canned tomato: 24, ricotta: 5, olive oil: 5, garlic: 0.5, basil: 0.4 }
  often: { onion: 4, pecorino: 2 }
  rows: { bls: X740963 }
canned ravioli:
  id: 27177
  also: [ravioli in tomato sauce]
  portion: 400 g, 1 can
  wiki: Ravioli
  roles: pasta dish
  made: { passata: 40, pasta: 32, water: 17, beef mince: 6, breadcrumbs: 2, sugar: 1.3, cornflour: 1, salt: 0.7, onion powder: 0.3 }
  often: { pork mince: 5, carrot: 2, yeast extract: 0.2, celery: 0.5, egg: 1, Cheddar: 0.5 }
  rows: { bls: E901000 }
seafood pizza:
  id: 27178
  also: [pizza frutti di mare]
  portion: 320 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 80, mixed seafood: 20, garlic: 0.4 }
  often: { anchovies: 1.5 }
  rows: { bls: X915333 }
anchovy pizza:
  id: 27179
  also: [pizza Napoli]
  portion: 320 g, 1 small pizza
  wiki: Pizza
  roles: pizza
  made: { pizza: 90, anchovies: 4, black olives: 4, capers: 2 }
  rows: { bls: X912363 }
pizza quattro stagioni:
  id: 27180
  also: [four seasons pizza]
  portion: 320 g, 1 small pizza
  roles: pizza
  made: { pizza: 73, ham: 8, mushroom: 8, artichoke hearts: 8, black olives: 3 }
  often: { red pepper: 5 }
  rows: { bls: X914233 }
stuffed mushrooms:
  id: 27181
  portion: 150 g, 4 mushrooms
  roles: small bite
  made: { mushroom: 76, cream cheese: 10, Gouda: 8, breadcrumbs: 6, onion: 5, butter: 3, garlic: 0.7 }
  often: { bacon: 6, egg: 3 }
  rows: { bls: X511463 }
stuffed tomatoes:
  id: 27182
  also: [tomates farcies]
  portion: 280 g, 2 tomatoes
  roles: pie or bake
  made: { tomato: 62, mixed mince: 28, onion: 6, breadcrumbs: 3, olive oil: 2, garlic: 0.4 }
  often: { egg: 3, white rice: 10, Gouda: 4 }
  rows: { bls: X556422 }
stuffed aubergine:
  id: 27183
  also: [stuffed eggplant, karnıyarık, papoutsakia]
  portion: 300 g, 2 halves
  wiki: Stuffed eggplant
  roles: pie or bake
  made: { aubergine: 52, lamb mince: 20, tomato: 16, onion: 7, white rice: 6, olive oil: 4, garlic: 0.6 }
  often: { beef mince: 20, kashkaval: 5, white sauce: 10 }
  rows: { bls: X551463 }
courgette fritters:
  id: 27184
  also: [zucchini fritters, kolokithokeftedes, mücver]
  portion: 150 g, 3 fritters
  wiki: Mücver
  roles: small bite
  made: { courgette: 66, egg: 13, wheat flour: 12, feta: 9, olive oil: 6, spring onion: 5, dill: 0.6 }
  often: { garlic: 0.5, breadcrumbs: 6 }
  rows: { bls: X503053 }
lecsó:
  id: 27185
  also: [letscho, peperonata]
  portion: 200 g, 1 serving
  roles: side dish
  made: { red pepper: 54, tomato: 34, onion: 14, sunflower oil: 4, paprika: 0.6 }
  often: { lard: 3, garlic: 0.5, kielbasa: 8, egg: 8 }
  rows: { bls: X554043 }
  tips:
    meat pork: It is often started in lard or served with sausage, so ask.
breaded Camembert:
  id: 27186
  also: [deep-fried Camembert, breaded Brie]
  portion: 100 g, 3 wedges
  wiki: Fried cheese
  roles: breaded bite
  made: { Camembert: 70, breadcrumbs: 13, egg: 7, vegetable oil: 7, wheat flour: 3 }
  rows: { bls: Y780863 }
fried cheese:
  id: 27187
  also: [smažený sýr]
  portion: 140 g, 1 thick slice
  wiki: Smažený sýr
  roles: breaded bite
  made: { Edam: 68, breadcrumbs: 13, egg: 8, vegetable oil: 7, wheat flour: 4 }
  rows: { bls: Y780543 }
blini:
  id: 27188
  also: [blinis]
  portion: 45 g, 5 small blini
  roles: small bite
  made: { milk: 46, buckwheat flour: 19, wheat flour: 16, egg: 14, butter: 6, yeast: 1 }
  often: { sour cream: 8 }
  rows: { bls: Y813942 }
  tips:
    gluten wheat: Most blini mix buckwheat with wheat flour, and many use wheat alone.
sole meunière:
  id: 27189
  portion: 200 g, 1 fish off the bone
  roles: fish dish
  made: { sole: 92, butter: 9, wheat flour: 4, lemon juice: 3, parsley: 0.6 }
  rows: { bls: Y634433 }
  tips:
    gluten wheat: Ask for the fish to be grilled without flour.
salmon en croûte:
  id: 27190
  also: [salmon Wellington]
  portion: 200 g, 1 slice
  wiki: Coulibiac
  roles: fish dish
  made: { salmon: 50, puff pastry: 35, spinach: 9, cream cheese: 8, egg: 2, dill: 0.3 }
  often: { shallot: 2, mustard: 0.5 }
  rows: { bls: Y6A2000 }
lobster Thermidor:
  id: 27191
  portion: 220 g, half a lobster
  roles: fish dish
  made: { lobster: 55, cream: 16, fish stock: 10, white wine: 7, Gruyère: 5, butter: 4, shallot: 3, Dijon mustard: 1 }
  often: { wheat flour: 2, egg yolk: 3, brandy: 1.5, cayenne pepper: 0.02 }
  rows: { bls: Y682132 }
escargots de Bourgogne:
  id: 27192
  also: [snails in garlic butter]
  portion: 70 g, 6 snails
  wiki: Snails as food
  roles: small bite
  made: { snails: 58, butter: 34, parsley: 3, garlic: 3, shallot: 3 }
  often: { white wine: 3, breadcrumbs: 2 }
  rows: { bls: Y687363 }
  tips:
    fructans: The garlic is chopped into the butter, so mopping it up brings most of the fructans.
herring in cream sauce:
  id: 27193
  also: [creamed herring, Sahnehering]
  portion: 150 g, 1 serving
  wiki: Pickled herring
  roles: preserved fish
  made: { pickled herring: 48, sour cream: 28, apple: 9, onion: 8, gherkin: 7 }
  often: { mayonnaise: 12 }
  rows: { bls: Y611410 }
chicken wrap:
  id: 27194
  portion: 220 g, 1 wrap
  wiki: Wrap (food)
  roles: sandwich
  made: { flour tortilla: 32, chicken breast: 32, lettuce: 12, tomato: 12, mayonnaise: 8, cucumber: 4 }
  often: { yoghurt: 6, onion: 4, mild Cheddar: 5, garlic: 0.3 }
  rows: { bls: Y599112 }
  tips:
    egg mustard: Ask for it without mayonnaise or dressing.
