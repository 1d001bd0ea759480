jollof rice:
  id: 33001
  also: [jollof]
  portion: 300 g, 1 plateful
  roles: rice dish
  made: { white rice: 68, tomato: 13, red pepper: 7, onion: 7, vegetable oil: 5, tomato paste: 3, stock cube: 0.7, Scotch bonnet: 0.6, garlic: 0.5, curry powder: 0.3, dried thyme: 0.1 }
  often: { chicken stock: 12, butter: 1, dried shrimp: 0.4, peanut oil: 5 }
  tips:
    celery: Stock cubes and curry powder season most pots, and either can hold celery.
waakye:
  id: 33002
  also: [Ghanaian rice and beans]
  portion: 300 g, 1 plateful
  roles: rice dish
  made: { white rice: 62, black-eyed beans: 37, salt: 0.6, bicarbonate of soda: 0.1 }
  often: { egg: 12, pasta: 10, shito: 5, garri: 3 }
  tips:
    crustaceans: The black shito sauce served with it is made from dried shrimp and fish.
thieboudienne:
  id: 33003
  also: [ceebu jën, thiéboudiène, Senegalese fish and rice]
  portion: 450 g, 1 plateful
  roles: [rice dish, fish dish]
  made: { white rice: 45, white fish: 19, cabbage: 6, carrot: 6, cassava: 6, onion: 6, vegetable oil: 5, aubergine: 4, tomato paste: 3, fermented fish: 1, garlic: 0.7, stock cube: 0.5, Scotch bonnet: 0.3 }
  often: { whelks: 1, dried shrimp: 0.5, peanut oil: 5 }
fufu:
  id: 33004
  also: [foufou, foofoo, fufuo]
  portion: 300 g, 1 ball
  roles: starchy mash
  made: { cassava: 55, plantain: 28, water: 17 }
  risks:
    nightshades: Instant fufu flour often includes potato granules.
    sulfites: Instant fufu flour is often preserved with sulfites.
    gluten wheat: Some kitchens serve a dough of wheat semolina under the same name.
  tips:
    gluten: Cassava and plantain fufu has no wheat. Ask which flour was used.
pounded yam:
  id: 33005
  also: [iyan]
  portion: 300 g, 1 ball
  roles: starchy mash
  made: { yam: 86, water: 14 }
  risks:
    sulfites: Instant yam flour is often preserved with sulfites.
    nightshades: Instant yam flour is often blended with potato.
eba:
  id: 33006
  also: [garri swallow]
  portion: 280 g, 1 ball
  roles: starchy mash
  made: { garri: 33, water: 67 }
ugali:
  id: 33007
  also: [sadza, nshima, nsima, posho, mieliepap]
  portion: 280 g, 1 large wedge
  roles: starchy mash
  made: { maize flour: 30, water: 70 }
  tips:
    gluten: It is only maize meal and water. Check the stew beside it for stock cubes and flour.
banku:
  id: 33008
  also: [akple]
  portion: 280 g, 1 ball
  roles: starchy mash
  made: { maize flour: 22, cassava: 18, salt: 0.5, water: 60 }
  traits: [fermented]
kenkey:
  id: 33009
  also: [komi, dokono]
  portion: 280 g, 1 ball
  roles: starchy mash
  made: { maize flour: 33, salt: 0.6, water: 66 }
  traits: [fermented]
attiéké:
  id: 33010
  also: [cassava couscous, acheke]
  portion: 200 g, 1 plateful
  roles: [cooked grain, side dish]
  made: { garri: 48, vegetable oil: 1.5, salt: 0.4, water: 50 }
  tips:
    gluten: It looks like couscous but is made from fermented cassava.
egusi soup:
  id: 33011
  also: [egusi stew]
  portion: 300 g, 1 bowl
  wiki: Egusi sauce
  roles: stew
  made: { beef: 20, melon seeds: 15, spinach: 14, red palm oil: 8, onion: 6, red pepper: 5, stockfish: 3, dried shrimp: 1.5, Scotch bonnet: 0.7, stock cube: 0.7, water: 26 }
  often: { smoked mackerel: 5, bitter leaf: 2 }
  tips:
    crustaceans: Ground crayfish, a powder of dried shrimp, seasons most Nigerian soups and is seldom on the menu.
okra soup:
  id: 33012
  also: [okro soup, ila alasepo]
  portion: 300 g, 1 bowl
  roles: stew
  made: { okra: 32, beef: 18, smoked mackerel: 7, red palm oil: 5, onion: 4, dried shrimp: 1.5, Scotch bonnet: 0.7, stock cube: 0.7, water: 31 }
  often: { spinach: 7, whelks: 2 }
efo riro:
  id: 33013
  also: [Nigerian spinach stew]
  portion: 280 g, 1 bowl
  roles: stew
  made: { spinach: 40, beef: 20, red pepper: 16, onion: 8, red palm oil: 7, smoked mackerel: 6, dried shrimp: 1.5, Scotch bonnet: 0.8, stock cube: 0.7 }
  often: { tripe: 6 }
groundnut stew:
  id: 33014
  also: [peanut stew, maafe, mafé, groundnut soup, domoda]
  portion: 350 g, 1 bowl
  wiki: Peanut stew
  roles: stew
  made: { chicken: 30, tomato: 15, peanut butter: 11, onion: 9, tomato paste: 2, vegetable oil: 2, fresh ginger: 0.7, garlic: 0.7, stock cube: 0.6, Scotch bonnet: 0.5, water: 28 }
  often: { beef: 22, sweet potato: 10, smoked mackerel: 4, dried shrimp: 0.6 }
Nigerian pepper soup:
  id: 33015
  also: [goat pepper soup]
  portion: 350 g, 1 bowl
  wiki: Peppersoup
  roles: [soup, stew]
  made: { goat: 32, onion: 5, Scotch bonnet: 1, dried shrimp: 1, stock cube: 0.7, fresh ginger: 0.6, basil: 0.6, garlic: 0.5, black pepper: 0.3, nutmeg: 0.2, water: 58 }
  often: { catfish: 20 }
Nigerian red stew:
  id: 33016
  also: [obe ata, buka stew, Nigerian chicken stew]
  portion: 280 g, 1 bowl
  wiki: Obe ata
  roles: stew
  made: { chicken: 36, tomato: 32, red pepper: 16, onion: 10, vegetable oil: 9, tomato paste: 3, Scotch bonnet: 1, stock cube: 0.7, curry powder: 0.3, dried thyme: 0.1 }
  often: { beef: 20, garlic: 0.6, dried shrimp: 0.6, peanut oil: 5 }
suya:
  id: 33017
  also: [beef suya, tsire, chichinga]
  portion: 140 g, 2 skewers
  roles: roast or grill
  made: { beef: 100, suya spice: 8, peanut oil: 3, salt: 0.5 }
  often: { onion: 10 }
  tips:
    peanuts: The spice crust is mostly ground peanut cake.
moi moi:
  id: 33018
  also: [moin moin, moimoi]
  portion: 180 g, 1 pudding
  wiki: Moin moin
  roles: side dish
  made: { black-eyed beans: 58, red pepper: 11, onion: 8, vegetable oil: 6, Scotch bonnet: 0.6, stock cube: 0.6, water: 16 }
  often: { egg: 12, mackerel: 6, dried shrimp: 1.3, peanut oil: 5 }
  tips:
    fish: Flaked fish, egg or ground crayfish is often steamed inside, so ask first.
akara:
  id: 33019
  also: [kosai, koose, bean fritters]
  portion: 120 g, 4 fritters
  roles: small bite
  made: { black-eyed beans: 75, vegetable oil: 13, onion: 11, Scotch bonnet: 1, salt: 0.9 }
  often: { egg: 4, dried shrimp: 1, stock cube: 0.5, peanut oil: 13 }
red red:
  id: 33020
  also: [Ghanaian bean stew, ewa riro]
  portion: 300 g, 1 bowl
  roles: stew
  made: { black-eyed beans: 60, tomato: 17, onion: 11, red palm oil: 8, fresh ginger: 0.7, Scotch bonnet: 0.6, salt: 0.6, water: 2 }
  often: { smoked mackerel: 5, dried shrimp: 0.8, garlic: 0.6, stock cube: 0.5 }
fried plantain:
  id: 33021
  also: [dodo, maduros, alloco]
  portion: 140 g, 8 slices
  roles: side dish
  made: { plantain: 108, vegetable oil: 8, salt: 0.3 }
  often: { peanut oil: 5 }
  estimates:
    fructans: 1 Fried plantain is made from very ripe fruit, and fructans rise as bananas ripen.
doro wat:
  id: 33022
  also: [doro wot, Ethiopian chicken stew]
  portion: 300 g, 1 bowl
  wiki: Wat (food)
  roles: stew
  made: { onion: 45, chicken: 38, egg: 15, ghee: 6, berbere: 3, garlic: 1.5, fresh ginger: 1, salt: 0.7 }
  often: { tomato paste: 2 }
  tips:
    fructans: The sauce is almost all slow-cooked onion.
    gluten wheat: The stew has no wheat, but outside Ethiopia the injera beneath it is often made with some.
misir wat:
  id: 33023
  also: [misir wot, Ethiopian lentil stew]
  portion: 220 g, 1 bowl
  wiki: Wat (food)
  roles: stew
  made: { red lentils: 60, onion: 18, vegetable oil: 5, tomato paste: 2, berbere: 2, garlic: 1.5, salt: 0.7, water: 11 }
  often: { ghee: 4 }
  tips:
    dairy: Ask for the fasting version, which is cooked in oil in place of spiced butter.
shiro:
  id: 33024
  also: [shiro wat, shiro wot]
  portion: 220 g, 1 bowl
  wiki: Shiro (food)
  roles: stew
  made: { gram flour: 15, onion: 14, tomato: 9, vegetable oil: 6, berbere: 1.5, garlic: 1.5, salt: 0.7, water: 52 }
  often: { ghee: 3 }
tibs:
  id: 33025
  also: [beef tibs, zilzil tibs]
  portion: 230 g, 1 plateful
  wiki: Ethiopian cuisine
  roles: stir-fry
  made: { beef: 72, onion: 20, tomato: 9, ghee: 5, jalapeño: 4, garlic: 1.2, salt: 0.8, rosemary: 0.3 }
  often: { berbere: 1.3 }
sukuma wiki:
  id: 33026
  portion: 150 g, 1 side portion
  roles: [side dish, cooking greens]
  made: { collard greens: 70, tomato: 16, onion: 11, vegetable oil: 4, salt: 0.6 }
  often: { garlic: 0.6, stock cube: 0.5 }
githeri:
  id: 33027
  portion: 300 g, 1 bowl
  roles: stew
  made: { kidney beans: 36, sweetcorn: 36, tomato: 11, onion: 8, vegetable oil: 3, salt: 0.6, water: 5 }
  often: { peeled potato: 10, garlic: 0.6, stock cube: 0.5, curry powder: 0.3 }
matoke stew:
  id: 33028
  also: [katogo]
  portion: 320 g, 1 bowl
  wiki: Matoke
  roles: stew
  made: { green banana: 60, tomato: 14, onion: 8, vegetable oil: 3, garlic: 0.6, salt: 0.6, water: 14 }
  often: { beef: 15, peanuts: 4, stock cube: 0.5, curry powder: 0.3 }
nyama choma:
  id: 33029
  portion: 200 g, 1 plateful
  roles: roast or grill
  made: { goat: 110, vegetable oil: 2, salt: 1 }
  often: { beef: 50, lemon juice: 2, garlic: 0.8, fresh ginger: 0.6 }
bobotie:
  id: 33030
  portion: 280 g, 1 slice
  roles: pie or bake
  made: { beef mince: 50, milk: 16, onion: 12, egg: 10, white bread: 5, sultanas: 4, mango chutney: 3, vegetable oil: 1.5, curry powder: 1.2, salt: 0.7, garlic: 0.5 }
  often: { almonds: 2, dried apricot: 2, Worcestershire sauce: 0.7 }
  tips:
    gluten: Bread soaked in milk is mixed through the mince.
bunny chow:
  id: 33031
  portion: 450 g, 1 quarter loaf
  roles: [curry, handheld meal]
  made: { lamb curry: 50, white bread: 38, peeled potato: 12 }
  often: { butter beans: 10 }
chakalaka:
  id: 33032
  portion: 130 g, half a cup
  roles: [side dish, relish]
  made: { baked beans: 30, tomato: 22, carrot: 19, onion: 13, green pepper: 12, vegetable oil: 4, curry powder: 1, garlic: 0.8, green chilli: 0.8 }
  often: { cabbage: 8, vegetable stock cube: 0.4 }
peri-peri chicken:
  id: 33033
  also: [piri-piri chicken, frango piri-piri]
  portion: 220 g, 1 leg and thigh
  wiki: Peri-peri
  roles: roast or grill
  made: { chicken: 98, peri-peri sauce: 10, lemon juice: 2, garlic: 1, salt: 0.7, paprika: 0.5 }
  often: { butter: 2 }
chicken tagine:
  id: 33034
  also: [tagine, tajine]
  portion: 350 g, 1 bowl
  wiki: Tagine
  roles: stew
  made: { chicken: 50, onion: 20, green olives: 6, olive oil: 4, lemon: 3, fresh coriander: 1, garlic: 1, salt: 0.7, ground ginger: 0.4, turmeric: 0.2, water: 14 }
  often: { chicken stock: 12, tomato: 8, dried apricot: 5, almonds: 2, honey: 1.5, butter: 1 }
  rows: { ciqual: 25204 }
  tips:
    sorbitol: Choose the olive and lemon kind over one with dried fruit.
lamb tagine:
  id: 33035
  also: [mrouzia, Moroccan lamb stew]
  portion: 330 g, 1 bowl
  wiki: Tagine
  roles: stew
  made: { lamb: 46, onion: 17, prune: 10, olive oil: 3, almonds: 2.5, honey: 2, garlic: 0.8, ras el hanout: 0.8, salt: 0.7, cinnamon: 0.2, water: 17 }
  often: { chicken stock: 12, canned tomato: 10, dried apricot: 6, butter: 1.5, sesame seeds: 0.5 }
  tips:
    sorbitol: Prunes and apricots leach sorbitol into the sauce, so leaving the fruit only helps a little.
couscous royal:
  id: 33036
  also: [Moroccan couscous, couscous with meat]
  portion: 450 g, 1 plateful
  wiki: Couscous
  roles: stew
  made: { couscous: 36, chicken: 11, lamb: 9, merguez: 8, carrot: 7, courgette: 7, turnip: 5, chickpeas: 5, onion: 5, tomato: 5, olive oil: 2, salt: 0.6, ras el hanout: 0.5 }
  often: { celery: 2, butter: 1.5, raisins: 1.5, harissa: 1 }
  rows: { ciqual: 25127 }
pastilla:
  id: 33037
  also: [bastilla, b'stilla]
  portion: 200 g, 1 slice
  roles: pie or bake
  made: { chicken: 35, filo pastry: 18, onion: 17, egg: 13, almonds: 10, butter: 6, icing sugar: 3, fresh coriander: 1, salt: 0.6, cinnamon: 0.5, ras el hanout: 0.5 }
  often: { honey: 2, garlic: 0.5 }
koshari:
  id: 33038
  also: [kushari, koshary]
  portion: 400 g, 1 bowl
  wiki: Koshary
  roles: rice dish
  made: { white rice: 26, pasta: 22, lentils: 18, passata: 15, onion: 11, chickpeas: 6, vegetable oil: 4, vinegar: 1.3, garlic: 1, salt: 0.7, cumin: 0.3, chilli powder: 0.2 }
harira:
  id: 33039
  also: [Moroccan lentil soup]
  portion: 330 g, 1 bowl
  roles: soup
  made: { tomato: 24, chickpeas: 10, lentils: 10, onion: 7, celery: 3, wheat flour: 2.5, fresh coriander: 1.5, olive oil: 1.5, salt: 0.7, ground ginger: 0.2, turmeric: 0.1, water: 39 }
  often: { lamb: 8, beef: 8, pasta: 5, egg: 3, butter: 1, vegetable stock cube: 0.4 }
  tips:
    gluten: It is thickened with wheat flour and often has vermicelli too.
