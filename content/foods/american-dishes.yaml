burger:
  id: 28001
  also: [hamburger, beef burger, quarter pounder]
  portion: 220 g, 1 burger
  wiki: Hamburger
  roles: handheld meal
  made: { beef burger patty: 46, burger bun: 30, tomato: 8, lettuce: 4, onion: 4, ketchup: 5, gherkin: 3 }
  often: { mustard: 1, mayonnaise: 5 }
  rows: { bls: Y911060 }
  tips:
    fodmap gluten: Ask for an all-beef patty without the bun, onion or sauce.
cheeseburger:
  id: 28002
  also: [double cheeseburger]
  portion: 230 g, 1 burger
  roles: handheld meal
  made: { beef burger patty: 46, burger bun: 29, processed cheese: 10, ketchup: 6, onion: 4, gherkin: 4, mustard: 1 }
  often: { mayonnaise: 5, tomato: 7 }
  rows: { bls: Y911160, oxalate: cheeseburger-with-bun-2008 = 1 x 170691/1 }
  tips:
    sesame: A plain bun may be toasted beside seeded ones, so ask.
bacon cheeseburger:
  id: 28003
  also: [bacon burger]
  portion: 250 g, 1 burger
  wiki: Cheeseburger
  roles: handheld meal
  made: { cheeseburger: 91, bacon: 9 }
  often: { barbecue sauce: 5 }
chicken burger:
  id: 28004
  also: [fried chicken sandwich, crispy chicken burger]
  portion: 200 g, 1 burger
  wiki: Chicken sandwich
  roles: handheld meal
  made: { chicken tenders: 52, burger bun: 32, mayonnaise: 9, lettuce: 7 }
  often: { gherkin: 4 }
  rows: { bls: Y9A1000 }
  risks:
    peanuts: Some American kitchens fry chicken in peanut oil.
fish burger:
  id: 28005
  also: [fish sandwich, fish finger sandwich]
  portion: 160 g, 1 burger
  wiki: Fish sandwich
  roles: handheld meal
  made: { breaded fish: 50, burger bun: 37, tartare sauce: 13 }
  often: { processed cheese: 8 }
  rows: { bls: Y9A1010 }
sloppy joe:
  id: 28006
  portion: 200 g, 1 sandwich
  roles: [handheld meal, sandwich]
  made: { beef mince: 42, burger bun: 30, ketchup: 14, passata: 10, onion: 8, green pepper: 5, brown sugar: 1.5 }
  often: { mustard: 1, Worcestershire sauce: 1, garlic: 0.4 }
hot dog:
  id: 28007
  also: [hot dog in a bun]
  portion: 130 g, 1 hot dog
  roles: handheld meal
  made: { frankfurter: 52, hot dog bun: 39, ketchup: 6, mustard: 3 }
  often: { onion: 6 }
  rows: { bls: Y021512 }
  overrule:
    fructose: 1 Food tables find no excess fructose in a whole hot dog, though a sweetened bun can bring a little.
  tips:
    pork: Beef and chicken hot dogs can still have a pork casing.
corn dog:
  id: 28008
  also: [Dagwood dog, Pluto pup]
  portion: 80 g, 1 corn dog
  roles: handheld meal
  made: { frankfurter: 48, cornmeal: 14, wheat flour: 13, milk: 13, vegetable oil: 7, egg: 4, sugar: 4, baking powder: 0.6 }
  often: { honey: 2, soya flour: 1 }
fried chicken:
  id: 28009
  also: [Southern fried chicken]
  portion: 200 g, 2 pieces
  roles: [roast or grill, breaded bite]
  made: { chicken: 95, wheat flour: 13, vegetable oil: 9, paprika: 0.4, garlic powder: 0.3, black pepper: 0.3 }
  often: { buttermilk: 9, egg: 4, cornflour: 3, onion powder: 0.3, celery salt: 0.2, soya oil: 4 }
  rows: { bls: Y561422, nickel: [chicken-leg-fried-with-skin-fast-food, chicken-breast-fried-with-skin-fast-food] }
  risks:
    peanuts: Some American kitchens fry chicken in peanut oil.
  tips:
    dairy: The chicken is often soaked in buttermilk before it is coated.
chicken nuggets:
  id: 28010
  also: [popcorn chicken, chicken dippers]
  portion: 100 g, 6 nuggets
  wiki: Chicken nugget
  roles: breaded bite
  made: { chicken breast: 55, wheat flour: 13, water: 13, vegetable oil: 11, breadcrumbs: 8 }
  often: { maize flour: 3, skimmed milk powder: 1, egg: 2, soya protein: 1, onion powder: 0.3, garlic powder: 0.2, celery salt: 0.2, black pepper: 0.1, potato starch: 1, soya oil: 4 }
  rows: { cofid: 18-501, nickel: chicken-nuggets-fast-food, oxalate: chicken-nuggets-2008 = 6 x 24198731/1 }
  tips:
    celery: The seasoning in the coating often includes celery.
chicken tenders:
  id: 28011
  also: [chicken goujons, chicken strips, chicken fingers]
  portion: 140 g, 3 pieces
  wiki: Chicken fingers
  roles: breaded bite
  made: { chicken breast: 75, wheat flour: 13, vegetable oil: 9, breadcrumbs: 7, paprika: 0.3, black pepper: 0.2 }
  often: { egg: 4, buttermilk: 6, cornflour: 2, garlic powder: 0.3, onion powder: 0.3, celery salt: 0.2 }
  rows: { bls: Y591112 }
  risks:
    peanuts: Some American kitchens fry chicken in peanut oil.
Buffalo wings:
  id: 28012
  also: [Buffalo chicken wings]
  portion: 170 g, 6 wings, without bones
  wiki: Buffalo wing
  roles: [small bite, roast or grill]
  made: { chicken wings: 105, Buffalo sauce: 17, vegetable oil: 4 }
  often: { wheat flour: 4, blue cheese dressing: 12, celery: 10 }
  tips:
    dairy: Buffalo sauce is hot sauce melted with butter.
barbecue chicken:
  id: 28013
  also: [BBQ chicken, barbecue wings, BBQ wings]
  portion: 180 g, 1 serving
  roles: roast or grill
  made: { chicken: 110, barbecue sauce: 18 }
  often: { barbecue rub: 1.5 }
barbecue ribs:
  id: 28014
  also: [BBQ ribs]
  portion: 220 g, half a rack, without bones
  wiki: Pork ribs
  roles: roast or grill
  made: { pork ribs: 110, barbecue sauce: 18, barbecue rub: 2 }
  often: { mustard: 1 }
  traits: [smoked]
  tips:
    fodmap fructans: Both the rub and the sauce hold onion and garlic, so ribs served dry are not free of them.
pulled pork:
  id: 28015
  also: [BBQ pulled pork]
  portion: 150 g, 1 serving
  roles: roast or grill
  made: { pork: 115, barbecue sauce: 17, barbecue rub: 2, cider vinegar: 2 }
  often: { mustard: 1 }
  traits: [smoked]
  tips:
    histamine: It is cooked slowly and often kept warm for hours. A freshly cooked chop is a gentler choice.
smoked brisket:
  id: 28016
  also: [barbecue brisket, burnt ends]
  portion: 150 g, 1 serving
  wiki: Brisket
  roles: roast or grill
  made: { beef brisket: 135, salt: 1.2, black pepper: 0.8 }
  often: { barbecue rub: 1.5, barbecue sauce: 10 }
  traits: [smoked]
  tips:
    fodmap fructans: Texas-style brisket may have only salt and pepper on it. Ask about the rub and skip the sauce.
meatloaf:
  id: 28017
  portion: 170 g, 2 slices
  roles: roast or grill
  made: { beef mince: 72, onion: 10, breadcrumbs: 8, ketchup: 8, milk: 7, egg: 6 }
  often: { pork mince: 25, Worcestershire sauce: 1, garlic: 0.5, mustard: 0.7 }
  tips:
    gluten wheat: At home, gluten-free oats or crumbs bind it just as well as bread.
pot roast:
  id: 28018
  also: [Yankee pot roast]
  portion: 350 g, 1 serving
  roles: [roast or grill, stew]
  made: { beef: 50, peeled potato: 22, beef stock: 18, carrot: 14, onion: 10, vegetable oil: 1.5 }
  often: { red wine: 6, wheat flour: 1.5, tomato paste: 1, Worcestershire sauce: 0.6, garlic: 0.5, cornflour: 1 }
chicken-fried steak:
  id: 28019
  also: [country-fried steak]
  portion: 260 g, 1 steak with gravy
  wiki: Chicken-fried steak
  roles: roast or grill
  made: { beef: 52, milk: 30, wheat flour: 13, vegetable oil: 8, egg: 6, black pepper: 0.3 }
  often: { buttermilk: 6, garlic powder: 0.2, paprika: 0.2, lard: 2, saltine: 3 }
macaroni cheese:
  id: 28020
  also: [mac and cheese, macaroni and cheese, mac n cheese]
  portion: 300 g, 1 serving
  wiki: Macaroni and cheese
  roles: pasta dish
  made: { pasta: 46, milk: 36, Cheddar: 15, butter: 3, wheat flour: 2.5 }
  often: { mustard powder: 0.2, breadcrumbs: 2, egg: 3, cornflour: 1, paprika: 0.1 }
  rows: { cofid: 11-954, nickel: macaroni-and-cheese-prepared-from-boxed-mix, oxalate: macaroni-and-cheese-2023 = 1 x 169770/1 }
  tips:
    lactose: The lactose comes from the milk, as Cheddar has almost none. Lactose-free milk makes the same sauce.
chilli con carne:
  id: 28021
  also: [chili con carne, beef chilli, chili with beans]
  portion: 300 g, 1 bowl
  wiki: Chili con carne
  roles: stew
  made: { canned tomato: 36, beef mince: 33, canned kidney beans: 21, onion: 10, red pepper: 6, tomato paste: 2, chilli powder: 0.7, garlic: 0.6, cumin: 0.4 }
  often: { beef stock: 10, cornflour: 1, wheat flour: 1, Worcestershire sauce: 0.4 }
  rows: { bls: X469753, nickel: chili-con-carne-with-beans-canned, oxalate: chili-with-beans-2008 = 1 x 175207/1 }
  tips:
    galactans: The beans bring the galactans. Texas-style chilli is made without them.
vegetable chilli:
  id: 28022
  also: [chilli sin carne, vegetarian chili, veggie chilli]
  portion: 300 g, 1 bowl
  wiki: Chili con carne
  roles: stew
  made: { canned tomato: 40, canned kidney beans: 22, canned black beans: 15, red pepper: 12, onion: 10, vegetable oil: 2, chilli powder: 0.7, garlic: 0.6, cumin: 0.4 }
  often: { vegan mince: 12, sweetcorn: 6, celery: 4, vegetable stock: 10 }
  rows: { bls: X4A8000 }
spaghetti and meatballs:
  id: 28023
  portion: 420 g, 1 plate
  roles: pasta dish
  made: { pasta: 45, tomato pasta sauce: 30, meatballs: 25 }
  often: { Parmesan: 2 }
fettuccine Alfredo:
  id: 28024
  also: [pasta Alfredo]
  portion: 320 g, 1 plate
  roles: pasta dish
  made: { egg pasta: 64, Alfredo sauce: 36 }
  often: { chicken breast: 18 }
chicken Parmesan:
  id: 28025
  also: [chicken parmigiana, chicken parm, chicken parmi]
  portion: 280 g, 1 piece
  wiki: Chicken parmesan
  roles: roast or grill
  made: { chicken schnitzel: 63, tomato pasta sauce: 22, mozzarella: 13, Parmesan: 3 }
  often: { ham: 6 }
chicken pot pie:
  id: 28026
  also: [pot pie]
  portion: 280 g, 1 individual pie
  wiki: Pot pie
  roles: pie or bake
  made: { shortcrust pastry: 30, chicken: 24, chicken stock: 20, milk: 10, carrot: 6, peas: 5, onion: 4, celery: 3, wheat flour: 2.5, butter: 2 }
  often: { peeled potato: 7, egg: 1, cornflour: 1 }
  rows: { nickel: chicken-potpie-frozen-heated }
chicken and dumplings:
  id: 28027
  portion: 350 g, 1 bowl
  roles: stew
  made: { chicken stock: 46, chicken: 24, wheat flour: 11, milk: 9, carrot: 5, onion: 4, celery: 3, butter: 3, baking powder: 0.4 }
  often: { egg: 2 }
BLT:
  id: 28028
  also: [BLT sandwich, bacon lettuce and tomato sandwich]
  portion: 180 g, 1 sandwich
  roles: sandwich
  made: { white bread: 42, tomato: 22, bacon: 20, lettuce: 8, mayonnaise: 8 }
  rows: { cofid: 11-955 }
club sandwich:
  id: 28029
  also: [turkey club]
  portion: 270 g, 1 sandwich
  roles: sandwich
  made: { white bread: 36, sliced turkey: 26, tomato: 14, bacon: 10, mayonnaise: 8, lettuce: 6 }
  often: { mild Cheddar: 7, ham: 8 }
  rows: { bls: X070160 }
grilled cheese sandwich:
  id: 28030
  also: [grilled cheese, cheese toastie, cheese on toast]
  portion: 130 g, 1 sandwich
  wiki: Grilled cheese
  roles: sandwich
  made: { white bread: 55, mild Cheddar: 38, butter: 8 }
  often: { processed cheese: 30, mayonnaise: 5, Worcestershire sauce: 0.7 }
  tips:
    lactose: Real Cheddar has far less lactose than processed slices.
peanut butter and jelly sandwich:
  id: 28031
  also: [PB&J, peanut butter and jam sandwich]
  portion: 120 g, 1 sandwich
  roles: sandwich
  made: { white bread: 57, peanut butter: 26, grape jelly: 17 }
Reuben sandwich:
  id: 28032
  also: [Reuben]
  portion: 280 g, 1 sandwich
  roles: sandwich
  made: { salt beef: 36, light rye bread: 25, sauerkraut: 17, Emmental: 11, Thousand Island dressing: 9, butter: 3 }
  tips:
    fish: The dressing often has Worcestershire sauce in it, which holds anchovy.
Philly cheesesteak:
  id: 28033
  also: [cheesesteak]
  portion: 300 g, 1 sandwich
  wiki: Cheesesteak
  roles: [sandwich, handheld meal]
  made: { steak: 52, bread roll: 32, onion: 14, provolone: 13, vegetable oil: 2 }
  often: { cheese spread: 12, green pepper: 7 }
submarine sandwich:
  id: 28034
  also: [Italian sub, hoagie, hero sandwich]
  portion: 260 g, 1 short roll
  roles: sandwich
  made: { bread roll: 36, ham: 15, salami: 13, tomato: 12, provolone: 10, lettuce: 7, onion: 4, olive oil: 2, red wine vinegar: 1 }
  often: { mayonnaise: 5, mustard: 1 }
lobster roll:
  id: 28035
  portion: 190 g, 1 roll
  roles: sandwich
  made: { lobster: 58, hot dog bun: 28, mayonnaise: 9, butter: 4, lemon juice: 1 }
  risks:
    celery: Many recipes add a little chopped celery.
hash browns:
  id: 28036
  also: [tater tots, potato gems]
  portion: 110 g, 2 pieces
  roles: [potato side, cooked breakfast]
  made: { peeled potato: 115, vegetable oil: 11, salt: 0.8 }
  often: { onion: 4, cornflour: 1.5, wheat flour: 1.5, dextrose: 0.3, butter: 2, potato flakes: 2, soya oil: 4 }
  rows: { bls: K391262 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
  tips:
    fructans gluten: Frozen hash browns vary. Some are just potato and oil, while others add onion or wheat flour.
onion rings:
  id: 28037
  portion: 120 g, 7 rings
  wiki: Onion ring
  roles: [side dish, breaded bite]
  made: { onion: 55, wheat flour: 23, vegetable oil: 15, water: 14, baking powder: 0.5 }
  often: { breadcrumbs: 8, milk: 8, egg: 4, beer: 8, maize flour: 3 }
  rows: { bls: X548812 }
  tips:
    dairy egg: Batters vary, and many are mixed with milk or egg.
mozzarella sticks:
  id: 28038
  also: [mozzarella dippers]
  portion: 110 g, 4 sticks
  roles: [small bite, breaded bite]
  made: { mozzarella: 54, breadcrumbs: 20, vegetable oil: 10, wheat flour: 8, water: 8 }
  often: { egg: 6, cornflour: 2, garlic powder: 0.3, onion powder: 0.2, potato starch: 1 }
  rows: { bls: Y781112 }
devilled eggs:
  id: 28039
  also: [deviled eggs, stuffed eggs]
  portion: 65 g, 2 halves
  wiki: Deviled egg
  roles: [small bite, egg]
  made: { egg: 82, mayonnaise: 15, mustard: 2, vinegar: 0.7, paprika: 0.2 }
  often: { gherkin relish: 3 }
  rows: { bls: Y740540 }
eggs Benedict:
  id: 28040
  portion: 260 g, 2 halves
  roles: cooked breakfast
  made: { egg: 39, English muffin: 23, hollandaise: 20, ham: 18 }
French toast:
  id: 28041
  also: [eggy bread, pain perdu]
  portion: 130 g, 2 slices
  roles: [sweet breakfast, cooked breakfast]
  made: { white bread: 48, milk: 28, egg: 24, butter: 5, sugar: 3 }
  often: { cinnamon: 0.3, maple syrup: 12 }
  rows: { bls: Y812962, oxalate: french-toast-homemade-with-2-milk-2023 = 2 x 174998/2 }
  tips:
    lactose: Soak the bread in lactose-free milk, or in egg alone.
buttermilk biscuit:
  id: 28042
  also: [American biscuit, Southern biscuit]
  portion: 60 g, 1 biscuit
  wiki: Biscuit (bread)
  roles: [side dish, bread roll]
  made: { wheat flour: 53, buttermilk: 36, butter: 19, baking powder: 2 }
  often: { soya oil: 5, lard: 8 }
  rows: { nickel: biscuits-fast-food }
biscuits and gravy:
  id: 28043
  portion: 280 g, 2 biscuits with gravy
  roles: cooked breakfast
  made: { sausage gravy: 58, buttermilk biscuit: 42 }
cornbread:
  id: 28044
  also: [corn muffin]
  portion: 65 g, 1 piece
  roles: [side dish, bread roll]
  made: { buttermilk: 40, cornmeal: 30, wheat flour: 17, egg: 10, butter: 8, sugar: 6, baking powder: 1.5 }
  often: { honey: 3, lard: 4, soya oil: 3 }
  rows: { nickel: cornbread-homemade }
  tips:
    gluten wheat: Most cornbread has wheat flour in it. Some Southern recipes use cornmeal alone.
hush puppies:
  id: 28045
  portion: 80 g, 4 pieces
  wiki: Hushpuppy
  roles: [side dish, small bite]
  made: { cornmeal: 36, buttermilk: 30, wheat flour: 15, vegetable oil: 11, onion: 9, egg: 8, baking powder: 1 }
  often: { cayenne pepper: 0.1 }
shrimp and grits:
  id: 28046
  portion: 350 g, 1 bowl
  roles: fish dish
  made: { corn grits: 54, prawns: 28, Cheddar: 6, bacon: 5, butter: 3, spring onion: 3, garlic: 0.6 }
  often: { milk: 15, chicken stock: 10, wheat flour: 1, Cajun seasoning: 0.5 }
gumbo:
  id: 28047
  also: [chicken and sausage gumbo]
  portion: 380 g, 1 bowl
  roles: stew
  made: { chicken stock: 44, chicken: 17, andouille: 11, onion: 8, okra: 6, green pepper: 5, celery: 4, wheat flour: 4, vegetable oil: 4, garlic: 0.6, Cajun seasoning: 0.6 }
  often: { prawns: 10, oysters: 4, fish stock: 15, Worcestershire sauce: 0.4, butter: 2 }
  tips:
    gluten wheat: Gumbo starts with a roux of wheat flour, even when okra thickens it too.
jambalaya:
  id: 28048
  portion: 380 g, 1 plate
  roles: rice dish
  made: { white rice: 46, chicken: 16, andouille: 11, canned tomato: 10, chicken stock: 8, onion: 6, green pepper: 5, celery: 3, vegetable oil: 2, garlic: 0.6, Cajun seasoning: 0.6 }
  often: { prawns: 10, Worcestershire sauce: 0.4 }
  tips:
    celery: Celery, onion and green pepper are the base of nearly all Cajun and Creole dishes.
red beans and rice:
  id: 28049
  portion: 380 g, 1 plate
  roles: [rice dish, stew]
  made: { kidney beans: 37, white rice: 37, andouille: 10, water: 5, onion: 5, green pepper: 3, celery: 3, garlic: 0.5, Cajun seasoning: 0.4 }
  often: { smoked ham: 5, chicken stock: 10 }
crab cakes:
  id: 28050
  portion: 130 g, 2 small cakes
  wiki: Crab cake
  roles: [fish dish, breaded bite]
  made: { crab: 66, mayonnaise: 11, breadcrumbs: 10, egg: 8, vegetable oil: 3, Dijon mustard: 1.5, Worcestershire sauce: 1, Old Bay seasoning: 0.6 }
  often: { butter: 3, spring onion: 3 }
  tips:
    fish: The mix is usually seasoned with Worcestershire sauce, and cheaper cakes may use surimi.
poutine:
  id: 28051
  portion: 380 g, 1 serving
  roles: [side dish, handheld meal]
  made: { chips: 55, gravy: 27, mild Cheddar: 18 }
  estimates:
    lactose: 1 Fresh cheese curds keep more lactose than ripened Cheddar.
  tips:
    gluten wheat meat: The gravy is usually made from meat stock and thickened with wheat flour.
tourtière:
  id: 28052
  also: [Canadian meat pie]
  portion: 190 g, 1 slice
  roles: pie or bake
  made: { pork mince: 42, shortcrust pastry: 36, peeled potato: 13, onion: 9, water: 6, garlic: 0.4, cinnamon: 0.1, cloves: 0.05 }
  often: { beef mince: 18, egg: 1, breadcrumbs: 2 }
  risks:
    celery: Many recipes add a little chopped celery.
poke bowl:
  id: 28053
  also: [tuna poke, ahi poke]
  portion: 400 g, 1 bowl
  wiki: Poke (dish)
  roles: [rice dish, fish dish]
  made: { white rice: 47, tuna: 26, cucumber: 9, avocado: 8, soy sauce: 4, onion: 3, spring onion: 1.5, sesame oil: 1, sesame seeds: 0.5 }
  often: { salmon: 20, edamame: 8, mango: 7, surimi: 6, mayonnaise: 4, sriracha: 1, candlenuts: 0.5, nori: 0.3 }
  tips:
    gluten wheat: The fish is often marinated in soy sauce beforehand. Ask for plain fish.
tuna melt:
  id: 28054
  portion: 200 g, 1 sandwich
  wiki: Melt sandwich
  roles: sandwich
  made: { tuna salad: 44, white bread: 37, Cheddar: 16, butter: 3 }
  often: { tomato: 10 }
avocado toast:
  id: 28055
  also: [avocado on toast, smashed avo]
  portion: 150 g, 2 slices
  roles: [cooked breakfast, sandwich]
  made: { avocado: 50, white bread: 46, lemon juice: 2, olive oil: 2 }
  often: { egg: 30, feta: 10, chilli flakes: 0.2, sesame seeds: 0.7 }
