beef tacos:
  id: 31001
  also: [taco, hard-shell tacos]
  portion: 200 g, 2 large tacos
  wiki: Taco
  roles: handheld meal
  made: { beef mince: 38, taco shell: 20, lettuce: 12, tomato: 11, Cheddar: 10, onion: 6, taco seasoning: 2 }
  often: { flour tortilla: 20, salsa: 8, sour cream: 7 }
  rows: { oxalate: tacos-2008 = 1 x 170689/1 }
  tips:
    gluten: Choose corn shells and check the seasoning, which is often bulked with wheat flour.
chicken tacos:
  id: 31002
  also: [tacos de pollo]
  portion: 220 g, 3 small tacos
  wiki: Taco
  roles: handheld meal
  made: { chicken: 44, corn tortilla: 33, salsa: 12, onion: 6, vegetable oil: 2, lime juice: 1.5, fresh coriander: 1.3, garlic: 0.6, chilli powder: 0.4, cumin: 0.3 }
  often: { flour tortilla: 25, queso fresco: 5, sour cream: 5 }
fish tacos:
  id: 31003
  also: [Baja fish tacos, tacos de pescado]
  portion: 240 g, 2 tacos
  wiki: Taco
  roles: [handheld meal, fish dish]
  made: { white fish: 35, corn tortilla: 24, cabbage: 13, pico de gallo: 10, mayonnaise: 6, wheat flour: 5, vegetable oil: 5, lime juice: 2 }
  often: { flour tortilla: 20, sour cream: 5, beer: 4 }
tacos al pastor:
  id: 31004
  also: [al pastor, pork tacos]
  portion: 220 g, 3 small tacos
  wiki: Al pastor
  roles: handheld meal
  made: { pork: 46, corn tortilla: 33, pineapple: 9, onion: 7, fresh coriander: 1.5, vinegar: 1.5, dried chilli: 1.3, garlic: 0.7, salt: 0.7, annatto: 0.3 }
  often: { lard: 2 }
carnitas:
  id: 31005
  also: [pork carnitas]
  portion: 140 g, 1 serving
  roles: roast or grill
  made: { pork: 105, lard: 7, orange juice: 6, onion: 6, garlic: 1.2, salt: 1, oregano: 0.2, cumin: 0.2 }
  often: { evaporated milk: 2 }
carne asada:
  id: 31006
  portion: 160 g, 1 steak
  roles: roast or grill
  made: { steak: 105, lime juice: 4, orange juice: 4, vegetable oil: 3, fresh coriander: 1.5, garlic: 1.3, salt: 1, cumin: 0.3 }
  often: { soy sauce: 2, jalapeño: 1.5 }
  tips:
    soy: Many marinades include soy sauce, which brings wheat as well.
birria:
  id: 31007
  also: [birria de res, barbacoa]
  portion: 350 g, 1 bowl
  roles: stew
  made: { beef: 40, tomato: 10, onion: 8, dried chilli: 2, vinegar: 1.3, garlic: 1.2, salt: 0.8, cumin: 0.2, oregano: 0.2, cinnamon: 0.1, water: 36 }
  often: { beef stock: 25, sesame seeds: 0.4 }
beef burrito:
  id: 31008
  also: [burrito]
  portion: 350 g, 1 burrito
  wiki: Burrito
  roles: handheld meal
  made: { flour tortilla: 26, beef mince: 22, white rice: 17, pinto beans: 16, salsa: 9, Cheddar: 7, onion: 3, taco seasoning: 1 }
  often: { sour cream: 5, guacamole: 5, lard: 1 }
  rows: { bls: X9A4000, oxalate: burritos-with-beans-meat-2008 = 1 x 173277/1 }
  tips:
    gluten: Ask for it as a bowl, without the wheat tortilla, and check the seasoning.
chicken burrito:
  id: 31009
  portion: 350 g, 1 burrito
  wiki: Burrito
  roles: handheld meal
  made: { flour tortilla: 26, chicken: 22, white rice: 18, black beans: 15, salsa: 9, Monterey Jack: 7, onion: 3, taco seasoning: 1 }
  often: { sour cream: 5, guacamole: 5 }
bean burrito:
  id: 31010
  also: [bean and cheese burrito, veggie burrito]
  portion: 250 g, 1 burrito
  wiki: Burrito
  roles: handheld meal
  made: { refried beans: 46, flour tortilla: 34, Cheddar: 10, salsa: 10 }
  often: { white rice: 15, sour cream: 5 }
  rows: { oxalate: burritos-with-beans-2008 = 0.5 x 172038/1 }
burrito bowl:
  id: 31011
  also: [naked burrito]
  portion: 450 g, 1 bowl
  wiki: Burrito
  roles: rice dish
  made: { white rice: 30, chicken: 22, black beans: 18, pico de gallo: 13, lettuce: 7, Monterey Jack: 5, sour cream: 5, chipotle paste: 1 }
  often: { beef: 20, carnitas: 20, guacamole: 10, sweetcorn: 7 }
  tips:
    galactans: Ask for extra rice in place of the beans.
chimichanga:
  id: 31012
  portion: 300 g, 1 chimichanga
  roles: handheld meal
  made: { flour tortilla: 30, chicken: 27, refried beans: 15, Monterey Jack: 9, salsa: 8, vegetable oil: 7, onion: 4, taco seasoning: 1 }
  often: { beef: 25, sour cream: 6 }
quesadilla:
  id: 31013
  also: [cheese quesadilla]
  portion: 160 g, 1 quesadilla
  roles: handheld meal
  made: { flour tortilla: 52, Monterey Jack: 45, vegetable oil: 3 }
  often: { chicken: 20, salsa: 10, onion: 5 }
  tips:
    gluten: Ask for corn tortillas, which are the usual choice in much of Mexico.
chicken enchiladas:
  id: 31014
  also: [enchiladas]
  portion: 300 g, 2 enchiladas
  wiki: Enchilada
  roles: pie or bake
  made: { enchilada sauce: 32, chicken: 27, corn tortilla: 24, Monterey Jack: 11, onion: 5, vegetable oil: 2 }
  often: { flour tortilla: 22, sour cream: 6 }
  rows: { oxalate: enchilada-with-chicken-2008 = 1 x 58102830/1 }
  tips:
    gluten: Even with corn tortillas, the red sauce is often thickened with wheat flour.
beef enchiladas:
  id: 31015
  portion: 300 g, 2 enchiladas
  wiki: Enchilada
  roles: pie or bake
  made: { enchilada sauce: 32, beef mince: 27, corn tortilla: 24, Cheddar: 11, onion: 5, vegetable oil: 2 }
  often: { flour tortilla: 22, sour cream: 6 }
  rows: { cofid: 19-586 }
chicken fajitas:
  id: 31016
  also: [fajitas]
  portion: 330 g, 2 filled tortillas
  wiki: Fajita
  roles: handheld meal
  made: { chicken breast: 34, flour tortilla: 28, onion: 15, red pepper: 11, green pepper: 9, vegetable oil: 3, lime juice: 1.3, taco seasoning: 1.3 }
  often: { sour cream: 6, guacamole: 6, Cheddar: 5, soy sauce: 1, steak: 30 }
  rows: { ciqual: 25460 }
  tips:
    fructans: At home, use corn tortillas, leave out the onion and mix your own spices.
refried beans:
  id: 31017
  also: [frijoles refritos]
  portion: 120 g, half a cup
  roles: [side dish, beans and lentils]
  made: { pinto beans: 76, onion: 5, vegetable oil: 3, salt: 0.8, garlic: 0.5, water: 15 }
  often: { lard: 4, chilli powder: 0.3 }
  rows: { nickel: beans-refried-canned, oxalate: beans-refried-canned-traditional-style-2023 = 0.5 x 172438/1 }
  tips:
    pork: Lard is the traditional fat. Cans marked vegetarian use oil.
Mexican rice:
  id: 31018
  also: [arroz rojo, Spanish rice]
  portion: 170 g, 1 cup
  wiki: Spanish rice
  roles: [side dish, cooked grain]
  made: { white rice: 76, tomato: 13, onion: 5, vegetable oil: 3, chicken stock cube: 0.8, garlic: 0.7 }
  often: { peas: 3, carrot: 3 }
  tips:
    meat: It is usually cooked with chicken stock, so ask even when it comes with a vegetarian dish.
tamales:
  id: 31019
  also: [tamal, pork tamales]
  portion: 220 g, 2 tamales
  wiki: Tamale
  roles: handheld meal
  made: { pork stock: 36, masa harina: 24, pork: 22, lard: 10, onion: 3, dried chilli: 1.5, salt: 0.8, garlic: 0.6, water: 2 }
  often: { queso fresco: 6, baking powder: 0.4 }
  tips:
    pork: The dough is beaten with lard, even when the filling is cheese or vegetables.
chilaquiles:
  id: 31020
  portion: 300 g, 1 plateful
  roles: cooked breakfast
  made: { tomatillo salsa: 46, tortilla chips: 30, sour cream: 9, queso fresco: 9, onion: 5, fresh coriander: 1 }
  often: { fried egg: 16, chicken: 14, chicken stock: 8 }
huevos rancheros:
  id: 31021
  portion: 320 g, 2 eggs on tortillas
  roles: cooked breakfast
  made: { egg: 32, salsa: 28, refried beans: 20, corn tortilla: 16, vegetable oil: 4 }
  often: { avocado: 8, queso fresco: 5 }
chiles rellenos:
  id: 31022
  also: [chile relleno]
  portion: 230 g, 1 stuffed pepper
  wiki: Chile relleno
  roles: pie or bake
  made: { poblano: 35, tomato: 20, Oaxaca cheese: 19, egg: 14, vegetable oil: 7, onion: 4, wheat flour: 3, salt: 0.6, garlic: 0.5 }
  often: { chicken stock cube: 0.5 }
chicken mole:
  id: 31023
  also: [pollo con mole, pollo en mole]
  portion: 280 g, 1 plateful
  wiki: Mole (sauce)
  roles: stew
  made: { chicken: 55, mole sauce: 44, sesame seeds: 1 }
  tips:
    peanuts: Mole is ground from many things, with peanuts, almonds and sesame among the usual ones.
pozole:
  id: 31024
  also: [posole, pozole rojo]
  portion: 450 g, 1 bowl
  roles: [stew, soup]
  made: { hominy: 24, pork: 19, onion: 5, cabbage: 5, radish: 2, dried chilli: 1.2, lime juice: 1, garlic: 0.8, salt: 0.7, oregano: 0.1, water: 41 }
  often: { chicken stock cube: 0.5 }
elote:
  id: 31025
  also: [Mexican street corn, esquites]
  portion: 160 g, 1 cob
  roles: side dish
  made: { sweetcorn: 78, mayonnaise: 10, Cotija: 8, lime juice: 3, chilli powder: 0.6 }
  often: { sour cream: 6, butter: 2, garlic: 0.5 }
beef empanada:
  id: 31026
  also: [empanada, empanada de carne]
  portion: 180 g, 2 empanadas
  wiki: Empanada
  roles: [handheld meal, small bite]
  made: { wheat flour: 31, beef mince: 30, onion: 18, lard: 7, egg: 6, salt: 0.9, paprika: 0.6, cumin: 0.3, water: 6 }
  often: { maize flour: 15, butter: 4, green olives: 3, raisins: 1.5 }
  tips:
    pork: The pastry is often made with lard, whatever the filling.
cheese empanada:
  id: 31027
  also: [empanada de queso, pastel de queijo]
  portion: 150 g, 2 empanadas
  wiki: Empanada
  roles: [handheld meal, small bite]
  made: { mozzarella: 38, wheat flour: 36, vegetable oil: 8, butter: 4, salt: 0.7, water: 13 }
  often: { maize flour: 15, onion: 6, lard: 5, egg: 3 }
arepa:
  id: 31028
  portion: 110 g, 1 arepa
  roles: flatbread
  made: { maize flour: 42, vegetable oil: 2, salt: 0.8, water: 55 }
  often: { queso blanco: 12, butter: 3 }
  tips:
    dairy: The plain dough is maize, water and salt, but butter or cheese is often kneaded in.
pupusa:
  id: 31029
  portion: 220 g, 2 pupusas
  roles: handheld meal
  made: { masa harina: 28, mozzarella: 15, refried beans: 13, vegetable oil: 2, salt: 0.5, water: 42 }
  often: { pork: 12, cabbage: 12, salsa: 8, vinegar: 1 }
pão de queijo:
  id: 31030
  also: [Brazilian cheese bread, pan de yuca]
  portion: 75 g, 3 small rolls
  roles: [small bite, bread roll]
  made: { tapioca starch: 42, milk: 21, Parmesan: 19, egg: 13, vegetable oil: 10, salt: 0.7 }
  tips:
    gluten: The dough is cassava starch, so the classic recipe has no wheat.
coxinha:
  id: 31031
  portion: 110 g, 1 large coxinha
  roles: small bite
  made: { chicken: 30, wheat flour: 23, chicken stock: 20, vegetable oil: 9, breadcrumbs: 7, onion: 4, egg: 3, butter: 2, salt: 0.7, garlic: 0.5 }
  often: { milk: 10, peeled potato: 10, cream cheese: 6 }
feijoada:
  id: 31032
  also: [Brazilian black bean stew]
  portion: 380 g, 1 bowl
  roles: stew
  made: { black beans: 44, pork ribs: 13, kielbasa: 9, salt beef: 7, onion: 6, bacon: 4, garlic: 1, bay leaf: 0.05, water: 16 }
  often: { cooking chorizo: 5 }
moqueca:
  id: 31033
  also: [Brazilian fish stew]
  portion: 380 g, 1 bowl
  roles: [stew, fish dish]
  made: { white fish: 42, coconut milk: 20, tomato: 14, onion: 10, red pepper: 9, red palm oil: 2.5, lime juice: 2, fresh coriander: 1, garlic: 0.8, salt: 0.7 }
  often: { prawns: 10 }
farofa:
  id: 31034
  portion: 50 g, 4 tablespoons
  roles: side dish
  made: { cassava flour: 70, onion: 16, butter: 13, salt: 1 }
  often: { maize flour: 15, bacon: 12, egg: 12, garlic: 1 }
ceviche:
  id: 31035
  also: [cebiche, seviche]
  portion: 220 g, 1 bowl
  roles: fish dish
  made: { white fish: 64, lime juice: 18, red onion: 14, red chilli: 1.5, fresh coriander: 1.5, salt: 1, garlic: 0.4 }
  often: { prawns: 12, sweetcorn: 10, squid: 8, celery: 2, evaporated milk: 2 }
  tips:
    histamine: Lime juice firms the fish but does not remove histamine, so freshness decides.
lomo saltado:
  id: 31036
  portion: 380 g, 1 plateful
  roles: stir-fry
  made: { steak: 38, peeled potato: 26, red onion: 15, tomato: 14, vegetable oil: 6, soy sauce: 3, red wine vinegar: 2, ají amarillo paste: 1.3, garlic: 0.8 }
  often: { oyster sauce: 1.5 }
  tips:
    gluten: Soy sauce is part of the classic recipe, and it brings wheat.
ají de gallina:
  id: 31037
  portion: 300 g, 1 plateful
  roles: stew
  made: { chicken: 36, chicken stock: 20, evaporated milk: 12, onion: 9, white bread: 8, ají amarillo paste: 6, vegetable oil: 3, pecans: 2.5, Parmesan: 2, garlic: 0.8 }
  often: { peeled potato: 15, egg: 8, black olives: 2, peanuts: 2 }
arroz con pollo:
  id: 31038
  portion: 380 g, 1 plateful
  roles: rice dish
  made: { white rice: 48, chicken: 28, tomato: 6, onion: 6, red pepper: 5, peas: 4, vegetable oil: 3, garlic: 0.8, chicken stock cube: 0.5, cumin: 0.2 }
  often: { beer: 4, green olives: 2 }
gallo pinto:
  id: 31039
  also: [rice and beans, moros y cristianos, congrí]
  portion: 250 g, 1 plateful
  roles: [rice dish, side dish]
  made: { white rice: 53, black beans: 33, onion: 6, red pepper: 4, vegetable oil: 3, fresh coriander: 1, garlic: 0.6, salt: 0.6 }
  often: { bacon: 3, Worcestershire sauce: 1.3 }
tostones:
  id: 31040
  also: [patacones]
  portion: 110 g, 6 slices
  roles: side dish
  made: { plantain: 105, vegetable oil: 12, salt: 0.8 }
  often: { garlic: 0.8 }
  tips:
    fructans: Ask for them with salt alone, without the garlic dip.
mofongo:
  id: 31041
  portion: 230 g, 1 mound
  roles: [starchy mash, side dish]
  made: { plantain: 76, pork scratchings: 9, olive oil: 9, garlic: 2.5, salt: 0.6, water: 3 }
  often: { prawns: 12, chicken stock: 10, butter: 3 }
ropa vieja:
  id: 31042
  portion: 280 g, 1 plateful
  roles: stew
  made: { beef: 50, canned tomato: 20, onion: 12, red pepper: 11, olive oil: 3, garlic: 1.2, salt: 0.7, cumin: 0.3, oregano: 0.1, water: 2 }
  often: { beef stock: 10, white wine: 4, green olives: 3 }
picadillo:
  id: 31043
  portion: 250 g, 1 plateful
  roles: stew
  made: { beef mince: 55, canned tomato: 20, onion: 12, green pepper: 8, vegetable oil: 2, garlic: 1.2, salt: 0.7, cumin: 0.3 }
  often: { peeled potato: 12, green olives: 4, raisins: 3, white wine: 3 }
jerk chicken:
  id: 31044
  also: [Jamaican jerk chicken]
  portion: 200 g, 1 leg and thigh
  wiki: Jerk (cooking)
  roles: roast or grill
  made: { chicken: 100, spring onion: 4, onion: 4, lime juice: 2, vegetable oil: 2, brown sugar: 1.5, Scotch bonnet: 1.2, garlic: 1.2, salt: 0.9, allspice: 0.8, thyme: 0.5 }
  often: { soy sauce: 3, vinegar: 1.5 }
  tips:
    gluten: Many jerk marinades are built on soy sauce.
rice and peas:
  id: 31045
  also: [Jamaican rice and peas]
  portion: 220 g, 1 plateful
  roles: [rice dish, side dish]
  made: { white rice: 68, kidney beans: 19, coconut milk: 10, spring onion: 2, salt: 0.6, garlic: 0.5, Scotch bonnet: 0.2, thyme: 0.2, allspice: 0.1 }
  often: { onion: 3, butter: 1, chicken stock cube: 0.4 }
  rows: { cofid: 15-859 }
  tips:
    galactans: The peas are kidney beans, and the rice cooks in their water, so picking them out only helps a little.
curry goat:
  id: 31046
  also: [curried goat]
  portion: 300 g, 1 bowl
  wiki: Goat curry
  roles: curry
  made: { goat: 55, onion: 11, peeled potato: 10, vegetable oil: 3, spring onion: 2, curry powder: 2, garlic: 1.2, fresh ginger: 0.8, salt: 0.7, Scotch bonnet: 0.6, thyme: 0.3, water: 13 }
  often: { stock cube: 0.5 }
ackee and saltfish:
  id: 31047
  portion: 250 g, 1 plateful
  roles: [fish dish, cooked breakfast]
  made: { ackee: 48, salt cod: 22, onion: 10, tomato: 9, red pepper: 5, vegetable oil: 5, spring onion: 2, Scotch bonnet: 0.4, thyme: 0.2 }
  often: { bacon: 4, garlic: 0.6 }
Jamaican patty:
  id: 31048
  also: [Jamaican beef patty]
  portion: 140 g, 1 patty
  roles: handheld meal
  made: { wheat flour: 32, beef mince: 29, vegetable shortening: 10, onion: 7, breadcrumbs: 4, spring onion: 2, salt: 0.9, curry powder: 0.7, Scotch bonnet: 0.4, turmeric: 0.3, water: 14 }
  often: { suet: 6, butter: 5, lard: 4, egg: 2, soy sauce: 1 }
Jamaican oxtail:
  id: 31049
  also: [oxtail stew, oxtail and butter beans]
  portion: 320 g, 1 bowl
  wiki: Oxtail stew
  roles: stew
  made: { oxtail: 50, butter beans: 12, onion: 9, carrot: 6, tomato: 4, spring onion: 2, vegetable oil: 2, garlic: 1, brown sugar: 1, salt: 0.7, Scotch bonnet: 0.4, allspice: 0.3, thyme: 0.3, water: 11 }
  often: { beef stock: 12, soy sauce: 2, ketchup: 2, Worcestershire sauce: 1 }
brown stew chicken:
  id: 31050
  also: [Caribbean stew chicken]
  portion: 300 g, 1 bowl
  roles: stew
  made: { chicken: 58, onion: 10, red pepper: 6, carrot: 6, tomato: 5, vegetable oil: 3, spring onion: 2, ketchup: 2, brown sugar: 1.3, garlic: 1, salt: 0.7, Scotch bonnet: 0.4, thyme: 0.3, allspice: 0.2, water: 4 }
  often: { soy sauce: 2, chicken stock cube: 0.5 }
saltfish fritters:
  id: 31051
  also: [accras, bacalaítos, stamp and go]
  portion: 100 g, 4 fritters
  wiki: Bacalaíto
  roles: small bite
  made: { wheat flour: 32, salt cod: 23, vegetable oil: 13, onion: 7, spring onion: 3, baking powder: 1, Scotch bonnet: 0.6, water: 20 }
  often: { milk: 6, egg: 5, garlic: 0.6 }
  rows: { ciqual: 25433 }
  ignore:
    ciqual fructose: The table gives next to no glucose, though the onion in this dish holds more glucose than fructose, so the excess is not real.
Trinidad doubles:
  id: 31052
  portion: 200 g, 1 filled pair
  wiki: Doubles (food)
  roles: handheld meal
  made: { chickpeas: 36, wheat flour: 24, vegetable oil: 8, onion: 4, tamarind chutney: 3, garlic: 1, curry powder: 0.8, salt: 0.8, yeast: 0.4, Scotch bonnet: 0.3, water: 22 }
  often: { hot sauce: 1 }
nachos:
  id: 31053
  also: [loaded nachos, cheese nachos]
  portion: 220 g, 1 plateful
  roles: small bite
  made: { tortilla chips: 42, Cheddar: 24, salsa: 19, sour cream: 10, jalapeño: 5 }
  often: { beef mince: 16, refried beans: 14, guacamole: 12, taco seasoning: 1 }
  tips:
    gluten: Ask whether the corn chips share a fryer with wheat tortillas.
breakfast burrito:
  id: 31054
  portion: 280 g, 1 burrito
  roles: [handheld meal, cooked breakfast]
  made: { egg: 35, flour tortilla: 26, peeled potato: 17, Cheddar: 10, salsa: 9, vegetable oil: 3 }
  often: { pork sausage: 14, bacon: 8, refried beans: 12, sour cream: 5 }
