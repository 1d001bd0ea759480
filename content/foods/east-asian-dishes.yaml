egg fried rice:
  id: 30001
  portion: 250 g, 1 takeaway tub
  wiki: Fried rice
  roles: rice dish
  made: { white rice: 80, egg: 12, vegetable oil: 5, salt: 0.5 }
  often: { peas: 5, soy sauce: 2, spring onion: 2, oyster sauce: 1, sesame oil: 0.7 }
  rows: { cofid: 11-444 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    gluten: Ask for it without soy sauce, cooked in a clean wok.
special fried rice:
  id: 30002
  also: [Yangzhou fried rice, Cantonese rice, house fried rice, fried rice, combination fried rice]
  portion: 350 g, 1 takeaway tub
  wiki: Yangzhou fried rice
  roles: rice dish
  made: { white rice: 63, egg: 9, char siu: 7, prawns: 7, chicken: 5, peas: 4, vegetable oil: 4, spring onion: 2, soy sauce: 1.5 }
  often: { oyster sauce: 1, sesame oil: 0.6 }
  rows: { ciqual: 25088 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
chicken fried rice:
  id: 30003
  portion: 350 g, 1 takeaway tub
  wiki: Fried rice
  roles: rice dish
  made: { white rice: 64, chicken: 16, egg: 10, vegetable oil: 4, spring onion: 2, soy sauce: 2 }
  often: { onion: 5, peas: 4, oyster sauce: 1, garlic: 0.6, sesame oil: 0.6 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
chicken chow mein:
  id: 30004
  also: [chow mein, lo mein, chicken lo mein]
  portion: 350 g, 1 takeaway tub
  wiki: Chow mein
  roles: noodle dish
  made: { egg noodles: 50, chicken: 20, bean sprouts: 12, onion: 8, vegetable oil: 4, soy sauce: 4, spring onion: 2, sesame oil: 0.7, garlic: 0.6 }
  often: { oyster sauce: 2, Shaoxing wine: 1, cornflour: 0.5 }
  rows: { cofid: 19-321 }
  ignore:
    cofid fructose: The table gives next to no glucose, though the onion in this dish holds more glucose than fructose, so the excess is not real.
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    egg: The yellow noodles are usually made with egg.
vegetable chow mein:
  id: 30005
  also: [vegetable lo mein, Hakka noodles, stir-fried noodles]
  portion: 330 g, 1 takeaway tub
  wiki: Chow mein
  roles: noodle dish
  made: { egg noodles: 54, bean sprouts: 12, cabbage: 10, onion: 8, carrot: 7, vegetable oil: 4, soy sauce: 4, sesame oil: 0.7, garlic: 0.6 }
  often: { mushroom: 5, green pepper: 5, oyster sauce: 2 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    molluscs: Oyster sauce often goes into vegetable dishes too, so ask.
beef chow fun:
  id: 30006
  also: [beef ho fun, chow fun]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 56, beef: 19, bean sprouts: 11, vegetable oil: 5, soy sauce: 4, spring onion: 3, onion: 3, cornflour: 0.6 }
  often: { oyster sauce: 1.5, Shaoxing wine: 1, egg white: 1, sesame oil: 0.5 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
Singapore noodles:
  id: 30007
  also: [Singapore fried noodles, Singapore vermicelli, Singapore mei fun]
  portion: 350 g, 1 takeaway tub
  wiki: Singapore-style noodles
  roles: noodle dish
  made: { rice noodles: 50, prawns: 9, char siu: 9, egg: 8, bean sprouts: 7, onion: 7, red pepper: 5, vegetable oil: 4, soy sauce: 2, curry powder: 1 }
  often: { chicken: 6, Shaoxing wine: 1, sesame oil: 0.6, garlic: 0.6 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    gluten: The noodles are rice, but the soy sauce and roast pork bring wheat.
dan dan noodles:
  id: 30008
  also: [dandan mian]
  portion: 320 g, 1 bowl
  wiki: Dandan noodles
  roles: noodle dish
  made: { wheat noodles: 58, pork mince: 14, soy sauce: 4, tahini: 4, chilli crisp: 4, pickled mustard greens: 3, spring onion: 2, black vinegar: 1, garlic: 1, Sichuan pepper: 0.3, water: 9 }
  often: { egg noodles: 20, chicken stock: 8, peanuts: 3, Shaoxing wine: 1 }
sweet and sour chicken:
  id: 30009
  also: [sweet and sour chicken balls]
  portion: 320 g, 1 takeaway tub
  wiki: Sweet and sour
  roles: stir-fry
  made: { chicken: 36, sweet and sour sauce: 30, onion: 7, vegetable oil: 7, green pepper: 6, pineapple: 6, wheat flour: 5, cornflour: 3 }
  often: { egg: 3 }
  rows: { cofid: 19-324 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    gluten: The batter is usually wheat, and the fryer is shared with other battered food.
sweet and sour pork:
  id: 30010
  also: [gu lou yuk]
  portion: 320 g, 1 takeaway tub
  roles: stir-fry
  made: { pork: 36, sweet and sour sauce: 30, onion: 7, vegetable oil: 7, green pepper: 6, pineapple: 6, cornflour: 5, egg: 3 }
  often: { wheat flour: 4, soy sauce: 1 }
  rows: { cofid: 19-304 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
kung pao chicken:
  id: 30011
  also: [kung po chicken, gong bao chicken]
  portion: 300 g, 1 plateful
  wiki: Kung Pao chicken
  roles: stir-fry
  made: { chicken: 55, peanuts: 9, spring onion: 7, vegetable oil: 6, soy sauce: 4, sugar: 3, black vinegar: 2.5, Shaoxing wine: 1.5, cornflour: 1.5, dried chilli: 1.2, garlic: 1.2, fresh ginger: 1, Sichuan pepper: 0.3, water: 7 }
  often: { red pepper: 8, celery: 5, cashews: 4, egg white: 2, oyster sauce: 1.5, sesame oil: 0.6 }
General Tso's chicken:
  id: 30012
  also: [sesame chicken]
  portion: 300 g, 1 plateful
  roles: stir-fry
  made: { chicken thigh: 55, cornflour: 9, sugar: 9, vegetable oil: 9, soy sauce: 5, egg: 4, rice vinegar: 3, garlic: 1, fresh ginger: 1, sesame oil: 0.7, dried chilli: 0.5, water: 3 }
  often: { chicken stock: 5, wheat flour: 4, honey: 3, Shaoxing wine: 1.5, sesame seeds: 1, oyster sauce: 1 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
orange chicken:
  id: 30013
  portion: 280 g, 1 plateful
  roles: stir-fry
  made: { chicken: 52, orange juice: 10, sugar: 10, vegetable oil: 9, cornflour: 6, wheat flour: 5, egg: 4, soy sauce: 3, vinegar: 3, garlic: 0.7, fresh ginger: 0.6 }
  often: { sesame oil: 0.6, milk powder: 0.5, chilli flakes: 0.2 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
cashew chicken:
  id: 30014
  also: [chicken with cashew nuts]
  portion: 320 g, 1 takeaway tub
  roles: stir-fry
  made: { chicken: 44, onion: 12, cashews: 10, carrot: 6, vegetable oil: 5, soy sauce: 3, oyster sauce: 3, cornflour: 1.5, garlic: 1, water: 14 }
  often: { green pepper: 8, chicken stock: 8, celery: 5, egg white: 2, Shaoxing wine: 1, sesame oil: 0.6 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
beef in black bean sauce:
  id: 30015
  also: [black bean beef]
  portion: 320 g, 1 takeaway tub
  wiki: Douchi
  roles: stir-fry
  made: { beef: 36, green pepper: 18, onion: 17, vegetable oil: 5, fermented black beans: 3, soy sauce: 3, cornflour: 1.5, garlic: 1.2, sugar: 1, fresh ginger: 0.7, water: 14 }
  often: { chicken stock: 8, oyster sauce: 2, Shaoxing wine: 1.5, egg white: 1.5, sesame oil: 0.5 }
  rows: { cofid: 19-460 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
beef and broccoli:
  id: 30016
  also: [broccoli beef, beef in oyster sauce]
  portion: 320 g, 1 plateful
  roles: stir-fry
  made: { beef: 38, broccoli: 36, oyster sauce: 5, vegetable oil: 5, soy sauce: 3, cornflour: 1.5, garlic: 1, sugar: 1, fresh ginger: 0.7, water: 9 }
  often: { chicken stock: 8, onion: 6, Shaoxing wine: 1.5, sesame oil: 0.6 }
  risks:
    egg: The beef is often coated in egg white to keep it tender.
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
crispy chilli beef:
  id: 30017
  also: [crispy shredded beef]
  portion: 250 g, 1 takeaway tub
  wiki: Ginger beef
  roles: stir-fry
  made: { beef: 42, vegetable oil: 13, cornflour: 12, sugar: 10, carrot: 8, onion: 6, egg: 4, rice vinegar: 4, soy sauce: 4, red chilli: 2, garlic: 1 }
  often: { wheat flour: 3, ketchup: 3, sesame oil: 0.6 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
chop suey:
  id: 30018
  also: [chicken chop suey]
  portion: 320 g, 1 takeaway tub
  roles: stir-fry
  made: { chicken: 28, bean sprouts: 28, onion: 11, cabbage: 8, carrot: 6, vegetable oil: 4, soy sauce: 3, oyster sauce: 2, cornflour: 1.3, garlic: 0.7, water: 8 }
  often: { pork: 10, chicken stock: 8, celery: 6, mushroom: 6, egg white: 1.5, sesame oil: 0.5 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
vegetable stir-fry:
  id: 30019
  also: [stir-fry, stir-fried vegetables]
  portion: 250 g, 1 plateful
  wiki: Stir frying
  roles: [stir-fry, side dish]
  made: { bean sprouts: 20, broccoli: 16, carrot: 15, red pepper: 14, cabbage: 14, onion: 12, vegetable oil: 4, soy sauce: 4, garlic: 1, fresh ginger: 1 }
  often: { mushroom: 8, oyster sauce: 2, cornflour: 1, sesame oil: 0.7 }
  rows: { cofid: 15-364 }
  ignore:
    cofid fructose: The table gives next to no glucose, though the vegetables in this dish hold more glucose than fructose, so the excess is not real.
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    fructans: A stir-fry is cooked to order, so ask for ginger in place of onion and garlic.
chicken stir-fry:
  id: 30020
  portion: 320 g, 1 plateful
  wiki: Stir frying
  roles: stir-fry
  made: { chicken breast: 38, red pepper: 15, broccoli: 14, carrot: 11, onion: 11, vegetable oil: 4, soy sauce: 4, garlic: 1, fresh ginger: 1, cornflour: 1 }
  often: { oyster sauce: 2, honey: 1.5, sesame oil: 0.7 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
Szechuan prawns:
  id: 30021
  also: [Sichuan prawns, Szechuan shrimp]
  portion: 300 g, 1 takeaway tub
  wiki: Sichuan cuisine
  roles: stir-fry
  made: { prawns: 36, onion: 15, red pepper: 14, carrot: 6, vegetable oil: 5, doubanjiang: 3, soy sauce: 2, sugar: 2, cornflour: 1.3, garlic: 1.2, fresh ginger: 1, Sichuan pepper: 0.2, water: 13 }
  often: { peanuts: 2, Shaoxing wine: 1.5, oyster sauce: 1.5, egg white: 1.5, sesame oil: 0.6 }
  rows: { cofid: 16-335 }
mapo tofu:
  id: 30022
  also: [mapo doufu, mabo tofu]
  portion: 280 g, 1 bowl
  roles: stir-fry
  made: { silken tofu: 58, pork mince: 13, vegetable oil: 5, doubanjiang: 4, spring onion: 2, soy sauce: 1.5, fermented black beans: 1, garlic: 1, cornflour: 1, Sichuan pepper: 0.3, water: 13 }
  often: { chicken stock: 12, beef mince: 10, Shaoxing wine: 1, sesame oil: 0.6 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    meat: Despite the name, it is nearly always made with minced pork or beef.
crispy duck pancakes:
  id: 30023
  also: [Peking duck, crispy aromatic duck, crispy duck]
  portion: 200 g, 4 filled pancakes
  wiki: Peking duck
  roles: roast or grill
  made: { duck: 44, Chinese pancake: 25, cucumber: 13, hoisin sauce: 11, spring onion: 6, soy sauce: 1, Chinese five-spice: 0.3 }
  often: { honey: 1, Shaoxing wine: 1 }
  tips:
    gluten: The pancakes, the hoisin sauce and the marinade all bring wheat.
char siu:
  id: 30024
  also: [Chinese barbecue pork, char siu pork]
  portion: 130 g, 8 slices
  roles: roast or grill
  made: { pork: 95, hoisin sauce: 5, soy sauce: 4, sugar: 4, maltose: 3, Shaoxing wine: 1.5, garlic: 0.8, Chinese five-spice: 0.3 }
  often: { honey: 4, oyster sauce: 2, sesame oil: 0.6, food colouring: 0.02 }
red-braised pork:
  id: 30025
  also: [hong shao rou, Dongpo pork]
  portion: 180 g, 1 small bowl
  wiki: Red braised pork belly
  roles: stew
  made: { pork belly: 85, soy sauce: 6, Shaoxing wine: 6, sugar: 5, spring onion: 2, fresh ginger: 1.5, star anise: 0.2 }
egg foo young:
  id: 30026
  also: [egg fu yung, foo yung]
  portion: 250 g, 1 omelette
  roles: stir-fry
  made: { egg: 56, bean sprouts: 18, onion: 10, vegetable oil: 7, mushroom: 5, spring onion: 2, soy sauce: 2 }
  often: { prawns: 8, char siu: 8, chicken stock: 8, oyster sauce: 1, cornflour: 1, sesame oil: 0.5 }
  rows: { cofid: 12-950 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
salt and pepper squid:
  id: 30027
  also: [salt and chilli squid]
  portion: 150 g, 1 starter
  wiki: Squid as food
  roles: small bite
  made: { squid: 72, vegetable oil: 11, cornflour: 10, spring onion: 3, red chilli: 2, garlic: 1.5, salt: 1, white pepper: 0.4 }
  often: { wheat flour: 6, onion: 5, egg: 3, Chinese five-spice: 0.2 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
vegetable spring roll:
  id: 30028
  also: [veggie spring roll]
  portion: 100 g, 2 rolls
  wiki: Spring roll
  roles: small bite
  made: { spring roll wrapper: 30, cabbage: 24, bean sprouts: 13, carrot: 12, vegetable oil: 11, onion: 5, glass noodles: 4, soy sauce: 2, garlic: 0.6 }
  often: { mushroom: 4, celery: 3, oyster sauce: 1, cornflour: 1, sesame oil: 0.6 }
  rows: { bls: X9A3030, frida: 1972 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
pork spring roll:
  id: 30029
  also: [egg roll, lumpia, spring roll]
  portion: 110 g, 2 rolls
  wiki: Spring roll
  roles: small bite
  made: { spring roll wrapper: 28, pork mince: 26, cabbage: 17, vegetable oil: 11, carrot: 8, onion: 5, glass noodles: 4, soy sauce: 1.5, garlic: 0.7 }
  often: { prawns: 6, egg: 3, celery: 3, fish sauce: 1, oyster sauce: 1, cornflour: 1, sesame oil: 0.6 }
  rows: { bls: X922143 }
  risks:
    peanuts: Some kitchens fry them in peanut oil, and some American egg rolls have peanut butter inside.
sesame prawn toast:
  id: 30030
  also: [prawn toast, shrimp toast]
  portion: 80 g, 4 triangles
  wiki: Prawn toast
  roles: small bite
  made: { prawns: 34, white bread: 32, vegetable oil: 21, sesame seeds: 7, egg white: 3, spring onion: 1.5, cornflour: 1.5, salt: 0.6 }
  often: { lard: 2, soy sauce: 1, garlic: 0.5 }
  rows: { cofid: 16-367 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
pork dumplings:
  id: 30031
  also: [gyoza, jiaozi, potstickers, mandu, Chinese dumplings]
  portion: 150 g, 6 dumplings
  wiki: Jiaozi
  roles: small bite
  made: { dumpling wrapper: 36, pork mince: 33, cabbage: 20, spring onion: 4, soy sauce: 2.5, vegetable oil: 2, sesame oil: 1.2, fresh ginger: 1, garlic: 1 }
  often: { prawns: 6, egg: 2, oyster sauce: 1, Shaoxing wine: 1, beef mince: 12 }
  tips:
    crustaceans: Minced prawn is often mixed into pork fillings without being named.
vegetable dumplings:
  id: 30032
  also: [vegetable gyoza, yasai gyoza]
  portion: 150 g, 6 dumplings
  wiki: Jiaozi
  roles: small bite
  made: { dumpling wrapper: 38, cabbage: 27, carrot: 9, shiitake mushroom: 8, tofu: 7, onion: 5, soy sauce: 2.5, vegetable oil: 2, sesame oil: 1.2, fresh ginger: 1, garlic: 0.8 }
  often: { egg: 4, celery: 2, oyster sauce: 1 }
wontons:
  id: 30033
  also: [fried wontons, won ton]
  portion: 120 g, 6 wontons
  wiki: Wonton
  roles: small bite
  made: { wonton wrapper: 38, pork mince: 36, prawns: 18, spring onion: 3, soy sauce: 2, sesame oil: 1, fresh ginger: 1, cornflour: 1 }
  often: { Shaoxing wine: 1, oyster sauce: 1 }
siu mai:
  id: 30034
  also: [shumai, siomai]
  portion: 100 g, 4 dumplings
  wiki: Shumai
  roles: small bite
  made: { pork mince: 50, prawns: 22, wonton wrapper: 17, shiitake mushroom: 5, cornflour: 2, soy sauce: 1.5, sesame oil: 1, sugar: 1 }
  often: { onion: 4, oyster sauce: 1.5, spring onion: 1.5, Shaoxing wine: 1, tobiko: 1 }
har gow:
  id: 30035
  also: [har gau, prawn dumplings, shrimp dumplings]
  portion: 100 g, 4 dumplings
  roles: small bite
  made: { prawns: 48, wheat starch: 17, bamboo shoots: 6, tapioca starch: 5, vegetable oil: 2, sesame oil: 1, sugar: 0.7, salt: 0.7, water: 20 }
  often: { lard: 4, cornflour: 2, egg white: 1.5, oyster sauce: 1 }
  tips:
    gluten: The clear wrapper looks like rice but is made from wheat starch.
soup dumplings:
  id: 30036
  also: [xiaolongbao, xiao long bao]
  portion: 160 g, 6 dumplings
  wiki: Xiaolongbao
  roles: small bite
  made: { pork mince: 38, dumpling wrapper: 33, pork stock: 21, spring onion: 2, soy sauce: 2, Shaoxing wine: 1.5, fresh ginger: 1, gelatine: 0.8, sesame oil: 0.7 }
  often: { crab: 5 }
char siu bao:
  id: 30037
  also: [pork bun, steamed pork bun]
  portion: 110 g, 1 large bun
  wiki: Cha siu bao
  roles: small bite
  made: { bao bun: 62, char siu: 28, onion: 3, oyster sauce: 2, sugar: 2, soy sauce: 1.5, cornflour: 1, sesame oil: 0.5 }
  often: { lard: 2 }
congee:
  id: 30038
  also: [jook, rice porridge, okayu]
  portion: 350 g, 1 bowl
  roles: [porridge, rice dish]
  made: { white rice: 35, fresh ginger: 0.5, salt: 0.3, water: 64 }
  often: { chicken stock: 40, pork: 6, century egg: 4, spring onion: 1, soy sauce: 1, sesame oil: 0.4 }
  risks:
    fish molluscs: Cantonese kitchens often simmer it with dried scallops or fish.
    peanuts: Fried peanuts are a common topping.
  tips:
    fodmap: Plain congee of rice and water is low in FODMAPs. The stock and toppings decide the rest.
Chinese hot pot:
  id: 30039
  also: [huoguo, steamboat]
  portion: 500 g, 1 large bowl
  wiki: Hot pot
  roles: stew
  made: { chicken stock: 36, beef: 15, Chinese cabbage: 12, tofu: 8, glass noodles: 7, enoki mushroom: 6, prawns: 6, surimi: 5, soy sauce: 2, spring onion: 1.5, garlic: 1, fresh ginger: 0.6 }
  often: { pork: 8, squid: 4, doubanjiang: 2, tahini: 2, peanuts: 1, dried chilli: 0.6 }
  tips:
    crustaceans: Everything cooks in one broth, so ask for a pot of your own.
sushi:
  id: 30040
  also: [sushi roll, maki, nigiri, sushi platter, temaki]
  portion: 220 g, 8 pieces
  roles: [rice dish, fish dish]
  made: { white rice: 64, salmon: 13, tuna: 7, sushi vinegar: 7, cucumber: 5, avocado: 3, nori: 0.8 }
  often: { prawns: 5, surimi: 4, soy sauce: 3, mayonnaise: 2, squid: 2, sesame seeds: 0.5, wasabi paste: 0.5 }
  rows: { frida: 1975, ciqual: 25456 }
  tips:
    gluten: Soy sauce, crab sticks, tempura and eel glaze bring wheat. Choose plain fish pieces and take gluten-free tamari.
    histamine: Tuna and mackerel are the likeliest to hold histamine. Cucumber rolls avoid the fish, though the rice still has vinegar.
salmon sushi:
  id: 30041
  also: [salmon nigiri, salmon maki, salmon roll]
  portion: 200 g, 6 pieces
  wiki: Sushi
  roles: [rice dish, fish dish]
  made: { white rice: 63, salmon: 30, sushi vinegar: 7, nori: 0.4 }
  often: { soy sauce: 3, wasabi paste: 0.5, sesame seeds: 0.4 }
  rows: { bls: Y627112 }
tuna sushi:
  id: 30042
  also: [tuna nigiri, tuna maki, tekkamaki]
  portion: 200 g, 6 pieces
  wiki: Sushi
  roles: [rice dish, fish dish]
  made: { white rice: 63, tuna: 30, sushi vinegar: 7, nori: 0.4 }
  often: { soy sauce: 3, mayonnaise: 3, sriracha: 0.7, wasabi paste: 0.5, sesame seeds: 0.4 }
  rows: { cofid: 16-362 }
vegetable sushi:
  id: 30043
  also: [cucumber maki, avocado maki, kappa maki, vegan sushi]
  portion: 180 g, 8 pieces
  wiki: Sushi
  roles: rice dish
  made: { white rice: 68, cucumber: 12, avocado: 8, sushi vinegar: 7, carrot: 4, nori: 1.2 }
  often: { soy sauce: 3, red pepper: 3, sesame seeds: 0.6, wasabi paste: 0.5 }
  rows: { bls: X8A1090 }
California roll:
  id: 30044
  also: [California maki]
  portion: 200 g, 8 pieces
  roles: rice dish
  made: { white rice: 56, surimi: 14, avocado: 11, cucumber: 7, sushi vinegar: 6, mayonnaise: 4, sesame seeds: 1.2, nori: 0.8 }
  often: { crab: 6, soy sauce: 3, tobiko: 2 }
  tips:
    fish: The crab is usually crab stick, which is made of white fish.
sashimi:
  id: 30045
  also: [sashimi platter]
  portion: 120 g, 8 slices
  roles: fish dish
  made: { salmon: 50, tuna: 35, yellowtail: 15 }
  often: { scallops: 8, prawns: 8, soy sauce: 5, wasabi paste: 1 }
  tips:
    gluten: The fish has no gluten. The soy sauce beside it does.
onigiri:
  id: 30046
  also: [omusubi, Japanese rice ball]
  portion: 110 g, 1 rice ball
  roles: handheld meal
  made: { white rice: 86, salmon: 12, nori: 1, salt: 0.8 }
  often: { canned tuna: 8, mayonnaise: 3, soy sauce: 1, sesame seeds: 0.5 }
ramen:
  id: 30047
  also: [tonkotsu ramen, shoyu ramen, pork ramen]
  portion: 600 g, 1 large bowl
  roles: [noodle dish, soup]
  made: { pork stock: 50, ramen noodles: 28, pork belly: 8, egg: 7, soy sauce: 3, spring onion: 1.5, bamboo shoots: 1.5, mirin: 0.8, garlic: 0.5, nori: 0.1 }
  often: { dashi: 10, sesame oil: 0.5, chilli crisp: 0.5 }
  tips:
    fish: Even pork broth is often blended with a stock of dried fish.
miso ramen:
  id: 30048
  also: [Sapporo ramen]
  portion: 600 g, 1 large bowl
  wiki: Ramen
  roles: [noodle dish, soup]
  made: { chicken stock: 48, ramen noodles: 28, pork mince: 7, bean sprouts: 6, miso: 5, sweetcorn: 3, spring onion: 1.5, soy sauce: 1, sesame oil: 0.6, garlic: 0.6 }
  often: { dashi: 8, egg: 7, butter: 1, doubanjiang: 0.7 }
udon soup:
  id: 30049
  also: [kake udon, kitsune udon]
  portion: 520 g, 1 large bowl
  wiki: Udon
  roles: [noodle dish, soup]
  made: { dashi: 52, udon noodles: 40, soy sauce: 3.5, mirin: 3, spring onion: 1.5 }
  often: { fried tofu: 4, surimi: 3, shichimi togarashi: 0.1 }
yakisoba:
  id: 30050
  also: [yaki udon]
  portion: 350 g, 1 plateful
  roles: noodle dish
  made: { ramen noodles: 50, cabbage: 16, pork belly: 13, onion: 6, carrot: 5, tonkatsu sauce: 5, vegetable oil: 3, soy sauce: 1.5, oyster sauce: 1.5 }
  often: { prawns: 5, mayonnaise: 2, bonito flakes: 0.4, sesame seeds: 0.4 }
  tips:
    gluten: Despite the name, the noodles are wheat and hold no buckwheat.
chicken katsu curry:
  id: 30051
  also: [katsu curry]
  portion: 480 g, 1 plateful, with rice
  wiki: Katsu curry
  roles: curry
  made: { white rice: 38, chicken breast: 21, onion: 7, carrot: 4, panko: 4, vegetable oil: 4, Japanese curry roux: 4, egg: 2, wheat flour: 1.5, water: 14 }
  often: { chicken stock: 10, soy sauce: 1 }
  tips:
    gluten: Both the crumb and the sauce hold wheat, so grilled chicken does not solve it.
Japanese curry:
  id: 30052
  also: [kare raisu, curry rice]
  portion: 480 g, 1 plateful, with rice
  roles: curry
  made: { white rice: 40, chicken: 12, onion: 11, peeled potato: 9, carrot: 5, Japanese curry roux: 4.5, vegetable oil: 1, water: 18 }
  often: { beef: 10, pork: 10, apple: 2, soy sauce: 0.7 }
tonkatsu:
  id: 30053
  also: [pork katsu]
  portion: 160 g, 1 cutlet
  roles: breaded bite
  made: { pork: 70, panko: 11, vegetable oil: 10, egg: 6, wheat flour: 4, salt: 0.6 }
  often: { tonkatsu sauce: 9, sesame seeds: 0.6 }
chicken teriyaki:
  id: 30054
  portion: 180 g, 1 plateful
  wiki: Teriyaki
  roles: roast or grill
  made: { chicken thigh: 90, soy sauce: 7, mirin: 6, sake: 4, sugar: 3, vegetable oil: 2 }
  often: { honey: 2, garlic: 0.8, fresh ginger: 0.8, cornflour: 0.7, sesame seeds: 0.6 }
  tips:
    gluten: Make the glaze with gluten-free tamari. Bottled teriyaki sauce nearly always has wheat.
salmon teriyaki:
  id: 30055
  portion: 150 g, 1 fillet
  wiki: Teriyaki
  roles: fish dish
  made: { salmon: 88, soy sauce: 7, mirin: 6, sake: 4, sugar: 3, vegetable oil: 2 }
  often: { honey: 2, garlic: 0.8, cornflour: 0.7, sesame seeds: 0.6 }
karaage:
  id: 30056
  also: [Japanese fried chicken, chicken karaage]
  portion: 150 g, 5 pieces
  roles: breaded bite
  made: { chicken thigh: 85, potato starch: 8, vegetable oil: 8, soy sauce: 4, sake: 3, fresh ginger: 1.2, garlic: 1 }
  often: { wheat flour: 4, egg: 3, cornflour: 3, sesame oil: 0.6 }
yakitori:
  id: 30057
  portion: 120 g, 3 skewers
  roles: roast or grill
  made: { chicken thigh: 85, spring onion: 10, soy sauce: 6, mirin: 5, sake: 2, sugar: 2 }
  tips:
    soy: Ask for them shio, seasoned with salt in place of the soy glaze.
prawn tempura:
  id: 30058
  also: [tempura, shrimp tempura, ebi tempura]
  portion: 120 g, 4 prawns
  wiki: Tempura
  roles: small bite
  made: { prawns: 58, wheat flour: 16, vegetable oil: 15, egg: 4, water: 7 }
  often: { mentsuyu: 8, cornflour: 3, sesame oil: 1 }
  estimates:
    fructans: 1 A thin wheat batter comes close to the limit for fructans, and a thick one passes it.
  tips:
    fish: The dipping sauce is made with bonito stock. Ask for salt instead.
vegetable tempura:
  id: 30059
  also: [yasai tempura]
  portion: 140 g, 6 pieces
  wiki: Tempura
  roles: small bite
  made: { sweet potato: 20, wheat flour: 18, vegetable oil: 16, aubergine: 14, onion: 14, green pepper: 10, water: 8 }
  often: { mentsuyu: 8, shiitake mushroom: 6, egg: 4, cornflour: 3, sesame oil: 1 }
gyudon:
  id: 30060
  also: [beef donburi, beef bowl]
  portion: 400 g, 1 bowl
  wiki: Gyūdon
  roles: rice dish
  made: { white rice: 56, beef: 19, onion: 11, dashi: 8, soy sauce: 3, mirin: 2.5, sugar: 1 }
  often: { egg: 10 }
oyakodon:
  id: 30061
  also: [chicken and egg donburi]
  portion: 420 g, 1 bowl
  roles: rice dish
  made: { white rice: 52, chicken thigh: 16, egg: 15, onion: 7, dashi: 7, soy sauce: 2.5, mirin: 2.5, sugar: 0.7 }
okonomiyaki:
  id: 30062
  also: [Japanese savoury pancake]
  portion: 300 g, 1 pancake
  roles: pie or bake
  made: { cabbage: 36, egg: 15, wheat flour: 14, dashi: 13, pork belly: 11, tonkatsu sauce: 7, mayonnaise: 4, spring onion: 2, bonito flakes: 0.5 }
  often: { prawns: 5, squid: 5, Chinese yam: 4 }
takoyaki:
  id: 30063
  also: [octopus balls]
  portion: 150 g, 6 balls
  roles: small bite
  made: { dashi: 44, wheat flour: 16, octopus: 15, egg: 10, tonkatsu sauce: 7, mayonnaise: 4, vegetable oil: 3, spring onion: 2, soy sauce: 0.7, bonito flakes: 0.5 }
agedashi tofu:
  id: 30064
  also: [agedashi dofu]
  portion: 180 g, 1 small bowl
  wiki: Agedashi dōfu
  roles: small bite
  made: { silken tofu: 62, dashi: 19, vegetable oil: 6, potato starch: 5, soy sauce: 3, mirin: 3, mooli: 2, spring onion: 1 }
  often: { cornflour: 3, bonito flakes: 0.4 }
  tips:
    fish: The broth is made with dried bonito, so the dish is rarely vegetarian.
bibimbap:
  id: 30065
  also: [dolsot bibimbap]
  portion: 480 g, 1 bowl
  roles: rice dish
  made: { white rice: 44, beef: 11, egg: 10, spinach: 8, soya bean sprouts: 7, carrot: 5, courgette: 5, shiitake mushroom: 4, gochujang: 4, soy sauce: 1.5, sesame oil: 1.5, garlic: 0.7, sesame seeds: 0.4 }
  often: { kimchi: 5 }
  tips:
    nightshades: The chilli is in the gochujang and kimchi, which can be served on the side.
bulgogi:
  id: 30066
  also: [Korean barbecue beef, galbi, kalbi]
  portion: 200 g, 1 plateful
  roles: roast or grill
  made: { beef: 72, onion: 12, soy sauce: 7, nashi pear: 6, sugar: 3, spring onion: 3, sesame oil: 2, garlic: 2, sesame seeds: 0.5 }
  often: { mirin: 2, honey: 1.5 }
  tips:
    fructose: Grated pear is the usual tenderiser in the marinade.
Korean fried chicken:
  id: 30067
  also: [yangnyeom chicken, dakgangjeong]
  portion: 220 g, 6 pieces
  roles: breaded bite
  made: { chicken: 66, vegetable oil: 9, wheat flour: 6, potato starch: 5, corn syrup: 5, gochujang: 4, ketchup: 3, soy sauce: 2, garlic: 1.5 }
  often: { honey: 3, milk: 3, egg: 2, peanuts: 1, sesame seeds: 0.6 }
japchae:
  id: 30068
  also: [chapchae]
  portion: 250 g, 1 plateful
  roles: noodle dish
  made: { sweet potato noodles: 52, spinach: 10, onion: 9, carrot: 8, shiitake mushroom: 7, soy sauce: 5, red pepper: 4, sugar: 2.5, sesame oil: 2.5, garlic: 0.8, sesame seeds: 0.6 }
  often: { beef: 10, egg: 4 }
tteokbokki:
  id: 30069
  also: [topokki, ddeokbokki]
  portion: 280 g, 1 bowl
  roles: noodle dish
  made: { Korean rice cakes: 50, surimi: 12, gochujang: 7, spring onion: 4, sugar: 3, soy sauce: 1.5, gochugaru: 0.8, garlic: 0.7, dried anchovies: 0.5, water: 20 }
  often: { egg: 10, sesame seeds: 0.4 }
  tips:
    gluten: The fish cake and chilli paste usually hold wheat, and so do some of the rice cakes.
kimchi jjigae:
  id: 30070
  also: [kimchi stew]
  portion: 400 g, 1 bowl
  wiki: Kimchi-jjigae
  roles: stew
  made: { kimchi: 27, tofu: 14, pork belly: 12, onion: 5, spring onion: 2, garlic: 0.8, gochugaru: 0.6, water: 39 }
  often: { gochujang: 1.5, soy sauce: 1, sesame oil: 0.6, dried anchovies: 0.5 }
  tips:
    crustaceans: Kimchi is often seasoned with salted shrimp, even in meat-free versions of the stew.
sundubu jjigae:
  id: 30071
  also: [soft tofu stew, soondubu]
  portion: 400 g, 1 bowl
  wiki: Sundubu-jjigae
  roles: stew
  made: { silken tofu: 40, egg: 10, onion: 5, courgette: 4, spring onion: 2, soy sauce: 1.5, gochugaru: 1.2, garlic: 1, sesame oil: 1, dried anchovies: 0.6, water: 34 }
  often: { kimchi: 7, clams: 6, pork: 6, prawns: 5, beef: 5 }
kimchi fried rice:
  id: 30072
  also: [kimchi bokkeumbap]
  portion: 350 g, 1 plateful
  roles: rice dish
  made: { white rice: 59, kimchi: 22, egg: 12, vegetable oil: 3, spring onion: 1.5, gochujang: 1.5, sesame oil: 1 }
  often: { luncheon meat: 8, soy sauce: 1, butter: 1 }
gimbap:
  id: 30073
  also: [kimbap]
  portion: 230 g, 1 roll
  roles: [rice dish, handheld meal]
  made: { white rice: 58, egg: 10, pickled radish: 8, carrot: 7, spinach: 7, surimi: 6, sesame oil: 1.7, nori: 1.2, soy sauce: 1, sesame seeds: 0.4 }
  often: { ham: 6, beef: 6, garlic: 0.4 }
pajeon:
  id: 30074
  also: [Korean pancake]
  portion: 200 g, 1 pancake
  roles: small bite
  made: { spring onion: 28, wheat flour: 25, egg: 10, vegetable oil: 8, salt: 0.6, water: 28 }
  often: { squid: 8, prawns: 8, soy sauce: 3, cornflour: 2, red chilli: 1, sesame oil: 0.5 }
pad thai:
  id: 30075
  also: [phad thai, prawn pad thai]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 44, prawns: 11, egg: 10, bean sprouts: 10, tofu: 6, vegetable oil: 5, palm sugar: 4, peanuts: 3, fish sauce: 3, tamarind paste: 2, shallot: 2, garlic chives: 1.5, garlic: 0.7 }
  often: { chicken: 10, soy sauce: 1.5, oyster sauce: 1.5, dried shrimp: 1, chilli flakes: 0.3 }
  rows: { frida: 1979 }
  tips:
    peanuts: The peanuts go on last, but the wok and bought sauces may carry them too.
    gluten: The classic sauce has no wheat, but many kitchens add soy or oyster sauce.
pad see ew:
  id: 30076
  also: [phat si io]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 50, chicken: 16, Chinese broccoli: 14, egg: 9, vegetable oil: 5, soy sauce: 4, oyster sauce: 2.5, sugar: 1, garlic: 1 }
  often: { pork: 12, beef: 12, fish sauce: 1 }
drunken noodles:
  id: 30077
  also: [pad kee mao]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 50, chicken: 20, red pepper: 7, onion: 6, vegetable oil: 5, oyster sauce: 3, soy sauce: 3, basil: 2, fish sauce: 1.5, garlic: 1.5, bird's eye chilli: 1, sugar: 1 }
  often: { egg: 7, prawns: 7 }
pad kra pao:
  id: 30078
  also: [Thai basil chicken, pad krapow, pad gaprao]
  portion: 220 g, 1 plateful
  wiki: Phat kaphrao
  roles: stir-fry
  made: { chicken mince: 72, vegetable oil: 6, basil: 4, oyster sauce: 4, soy sauce: 3, garlic: 3, fish sauce: 2, bird's eye chilli: 2, sugar: 1, water: 3 }
  often: { pork mince: 30, fried egg: 18, onion: 6 }
Thai green curry:
  id: 30079
  also: [green curry, gaeng keow wan]
  portion: 350 g, 1 bowl
  wiki: Green curry
  roles: curry
  made: { coconut milk: 44, chicken: 26, aubergine: 10, bamboo shoots: 5, Thai green curry paste: 5, fish sauce: 2, palm sugar: 1.3, basil: 1, makrut lime leaves: 0.2, water: 6 }
  often: { chicken stock: 8 }
  rows: { cofid: 19-465 }
  ignore:
    cofid fructose: The table gives next to no glucose, though the vegetables in this dish hold more glucose than fructose, so the excess is not real.
  tips:
    crustaceans: Most Thai curry pastes are pounded with shrimp paste, even for vegetable curries.
Thai red curry:
  id: 30080
  also: [red curry, gaeng phet]
  portion: 350 g, 1 bowl
  wiki: Red curry
  roles: curry
  made: { coconut milk: 44, chicken: 26, bamboo shoots: 8, red pepper: 7, Thai red curry paste: 5, fish sauce: 2, palm sugar: 1.3, basil: 1, water: 6 }
  often: { chicken stock: 8 }
  rows: { frida: 1980 }
  ignore:
    frida fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
Thai yellow curry:
  id: 30081
  also: [yellow curry, gaeng kari]
  portion: 350 g, 1 bowl
  wiki: Yellow curry
  roles: curry
  made: { coconut milk: 42, chicken: 24, peeled potato: 16, onion: 8, Thai yellow curry paste: 5, fish sauce: 2, palm sugar: 1.3, water: 2 }
  often: { chicken stock: 8 }
massaman curry:
  id: 30082
  also: [beef massaman, gaeng massaman]
  portion: 350 g, 1 bowl
  roles: curry
  made: { coconut milk: 38, beef: 27, peeled potato: 16, onion: 8, massaman curry paste: 5, peanuts: 3, fish sauce: 2, palm sugar: 2, tamarind paste: 1 }
  often: { cashews: 2 }
  tips:
    peanuts: Peanuts simmer in the sauce, so picking them out does not remove them.
panang curry:
  id: 30083
  also: [phanaeng, penang curry]
  portion: 300 g, 1 bowl
  wiki: Phanaeng
  roles: curry
  made: { coconut milk: 46, chicken: 38, Thai red curry paste: 6, red pepper: 4, peanuts: 2.5, fish sauce: 2, palm sugar: 2, makrut lime leaves: 0.3 }
  often: { beef: 25, pork: 25 }
larb:
  id: 30084
  also: [laab, larb gai, laap]
  portion: 200 g, 1 plateful
  roles: main salad
  made: { chicken mince: 72, shallot: 9, lime juice: 7, fish sauce: 4, spring onion: 3, mint: 2, fresh coriander: 2, rice flour: 2, chilli flakes: 0.8 }
  often: { pork mince: 40, beef mince: 40 }
Thai fish cakes:
  id: 30085
  also: [tod mun pla]
  portion: 120 g, 4 small cakes
  wiki: Fishcake
  roles: small bite
  made: { white fish: 68, green beans: 9, vegetable oil: 8, egg: 6, Thai red curry paste: 6, fish sauce: 1.7, sugar: 1, makrut lime leaves: 0.4 }
  often: { sweet chilli sauce: 10, cornflour: 2, wheat flour: 2, peanuts: 1.5 }
chicken satay:
  id: 30086
  also: [satay, sate ayam]
  portion: 160 g, 4 skewers, with sauce
  wiki: Satay
  roles: [roast or grill, small bite]
  made: { chicken: 70, satay sauce: 24, shallot: 3, sugar: 2, vegetable oil: 2, lemongrass: 1, garlic: 0.8, turmeric: 0.3 }
  rows: { cofid: 19-323 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  tips:
    peanuts: Leaving the sauce is not enough, as the marinade and grill often carry peanut too.
pho:
  id: 30087
  also: [beef pho, pho bo, Vietnamese noodle soup]
  portion: 600 g, 1 large bowl
  roles: [noodle dish, soup]
  made: { rice noodles: 27, beef: 12, bean sprouts: 5, onion: 5, fish sauce: 1.7, spring onion: 1, bone marrow: 1, lime juice: 0.7, fresh ginger: 0.6, fresh coriander: 0.5, basil: 0.5, sugar: 0.5, star anise: 0.1, cinnamon: 0.05, water: 44 }
  often: { hoisin sauce: 1.5, red chilli: 0.4, beef stock cube: 0.4 }
  tips:
    fructans: Charred onion simmers in the broth, so leaving the raw slices only helps a little.
    gluten: The noodles are rice. Skip the hoisin sauce and ask about stock powder.
chicken pho:
  id: 30088
  also: [pho ga]
  portion: 600 g, 1 large bowl
  wiki: Pho
  roles: [noodle dish, soup]
  made: { rice noodles: 27, chicken: 14, bean sprouts: 5, onion: 5, fish sauce: 1.7, spring onion: 1, lime juice: 0.7, fresh ginger: 0.6, fresh coriander: 0.5, sugar: 0.5, star anise: 0.1, water: 44 }
  often: { hoisin sauce: 1.5, red chilli: 0.4, chicken stock cube: 0.4 }
bun cha:
  id: 30089
  also: [Vietnamese noodle bowl]
  portion: 420 g, 1 bowl
  roles: noodle dish
  made: { rice noodles: 42, pork: 26, nuoc cham: 14, lettuce: 7, carrot: 5, shallot: 2, fish sauce: 1.5, mint: 1, sugar: 1, garlic: 0.7 }
  often: { peanuts: 2, oyster sauce: 1, soy sauce: 1, honey: 1 }
banh mi:
  id: 30090
  also: [Vietnamese baguette, Vietnamese sandwich]
  portion: 250 g, 1 filled baguette
  wiki: Bánh mì
  roles: sandwich
  made: { baguette: 38, pork: 24, cucumber: 8, carrot: 7, pickled radish: 7, liver pâté: 7, mayonnaise: 5, fresh coriander: 1.5, red chilli: 1, fish sauce: 1, garlic: 0.4 }
  often: { butter: 2, liquid seasoning: 1, soy sauce: 1 }
summer rolls:
  id: 30091
  also: [goi cuon, rice paper rolls, fresh spring rolls]
  portion: 160 g, 2 rolls
  wiki: Gỏi cuốn
  roles: small bite
  made: { rice noodles: 28, prawns: 20, lettuce: 13, rice paper: 11, cucumber: 8, carrot: 6, mint: 1.5, water: 12 }
  often: { pork: 12, hoisin sauce: 8, nuoc cham: 8, peanuts: 3 }
  tips:
    peanuts: The brown dipping sauce is hoisin with peanuts.
laksa:
  id: 30092
  also: [curry laksa, laksa lemak]
  portion: 550 g, 1 large bowl
  roles: [noodle dish, soup]
  made: { rice noodles: 27, chicken stock: 26, coconut milk: 20, prawns: 7, laksa paste: 6, bean sprouts: 5, fried tofu: 4, surimi: 4, fish sauce: 1 }
  often: { egg noodles: 12, egg: 6, cockles: 2 }
  tips:
    crustaceans: Dried shrimp is ground into the paste, so chicken laksa has it too.
nasi goreng:
  id: 30093
  also: [Indonesian fried rice]
  portion: 380 g, 1 plateful
  roles: rice dish
  made: { white rice: 60, chicken: 13, egg: 13, shallot: 4, vegetable oil: 4, kecap manis: 4, red chilli: 1, garlic: 1, shrimp paste: 0.5 }
  often: { pork: 8, prawns: 6, fish sauce: 1, oyster sauce: 1, peanuts: 1.5, candlenuts: 0.7 }
  rows: { bls: X891133 }
  tips:
    crustaceans: Shrimp paste seasons the rice, even when there are no prawns in it.
mie goreng:
  id: 30094
  also: [mee goreng, bami goreng, mi goreng]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { egg noodles: 50, chicken: 14, cabbage: 10, egg: 9, kecap manis: 4, vegetable oil: 4, bean sprouts: 4, shallot: 3, garlic: 1, red chilli: 1 }
  often: { prawns: 6, oyster sauce: 1.5, fish sauce: 0.7, sesame oil: 0.5, pork: 8, peanuts: 1.5, candlenuts: 0.7, shrimp paste: 0.4 }
  rows: { bls: X891212 }
char kway teow:
  id: 30095
  also: [char kuey teow]
  portion: 380 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 50, bean sprouts: 11, egg: 10, prawns: 10, Chinese sausage: 5, soy sauce: 4, lard: 4, cockles: 3, garlic chives: 2, sambal oelek: 1, garlic: 1 }
  often: { egg noodles: 10, surimi: 4, oyster sauce: 1.5, fish sauce: 1 }
nasi lemak:
  id: 30096
  portion: 380 g, 1 plateful
  roles: rice dish
  made: { white rice: 50, egg: 13, coconut milk: 10, sambal: 10, cucumber: 8, peanuts: 4, dried anchovies: 3, vegetable oil: 2 }
  often: { chicken: 18 }
beef rendang:
  id: 30097
  also: [rendang, rendang daging]
  portion: 220 g, 1 bowl
  wiki: Rendang
  roles: curry
  made: { beef: 70, coconut milk: 35, shallot: 9, desiccated coconut: 4, red chilli: 4, garlic: 1.7, galangal: 1.2, fresh ginger: 1.2, lemongrass: 1.2, salt: 0.8, tamarind paste: 0.7 }
  often: { candlenuts: 1.5, shrimp paste: 0.4 }
  tips:
    treeNuts: The spice paste is often thickened with candlenuts or macadamias.
Hainanese chicken rice:
  id: 30098
  also: [chicken rice, khao man gai]
  portion: 400 g, 1 plateful
  roles: rice dish
  made: { white rice: 52, chicken: 30, cucumber: 7, chicken stock: 4, chicken fat: 2, soy sauce: 2, fresh ginger: 1.3, garlic: 1.2, red chilli: 1, sesame oil: 0.8 }
  often: { oyster sauce: 1 }
gado-gado:
  id: 30099
  portion: 350 g, 1 plateful
  roles: main salad
  made: { peeled potato: 15, egg: 14, cabbage: 11, bean sprouts: 10, green beans: 10, tofu: 10, peanuts: 9, tempeh: 8, palm sugar: 2, kecap manis: 1.5, tamarind paste: 0.7, red chilli: 0.7, garlic: 0.6, water: 8 }
  often: { spinach: 7, prawn crackers: 2, cashews: 2, shrimp paste: 0.4 }
chicken adobo:
  id: 30100
  also: [adobong manok, Filipino adobo]
  portion: 230 g, 1 bowl
  wiki: Philippine adobo
  roles: stew
  made: { chicken thigh: 75, vinegar: 9, soy sauce: 8, garlic: 3, vegetable oil: 2, sugar: 1, black pepper: 0.3, bay leaf: 0.1, water: 2 }
  often: { pork belly: 25, onion: 6, oyster sauce: 1 }
pancit:
  id: 30101
  also: [pancit bihon, pancit canton, pansit]
  portion: 320 g, 1 plateful
  roles: noodle dish
  made: { rice noodles: 50, chicken: 13, cabbage: 12, carrot: 7, chicken stock: 6, onion: 5, soy sauce: 4, vegetable oil: 3, garlic: 1 }
  often: { egg noodles: 20, pork: 9, prawns: 6, oyster sauce: 1.5, fish sauce: 1 }
sinigang:
  id: 30102
  also: [sinigang na baboy]
  portion: 450 g, 1 bowl
  roles: [stew, soup]
  made: { pork ribs: 22, tomato: 7, water spinach: 6, mooli: 6, taro: 5, onion: 4, aubergine: 4, tamarind paste: 2, fish sauce: 1.5, water: 42 }
  often: { prawns: 8, stock cube: 0.5 }
miso soup:
  id: 30103
  also: [misoshiru]
  portion: 245 g, 1 bowl
  roles: soup
  made: { dashi: 80, silken tofu: 10, miso: 7, wakame: 2, spring onion: 1 }
  rows: { bls: X4A8060 }
  tips:
    fish: The stock is usually made with dried bonito. Ask for one made from kombu alone.
wonton soup:
  id: 30104
  also: [won ton soup]
  portion: 350 g, 1 bowl
  wiki: Wonton
  roles: soup
  made: { chicken stock: 68, wontons: 24, pak choi: 5, spring onion: 1.5, soy sauce: 1, sesame oil: 0.3 }
  often: { fish sauce: 0.5, dried shrimp: 0.3 }
hot and sour soup:
  id: 30105
  also: [suan la tang]
  portion: 300 g, 1 bowl
  roles: soup
  made: { chicken stock: 67, tofu: 9, egg: 6, bamboo shoots: 5, wood ear mushroom: 4, black vinegar: 3.5, soy sauce: 3, cornflour: 2, sesame oil: 0.5, white pepper: 0.2 }
  often: { pork: 7, prawns: 4, shiitake mushroom: 4, chilli flakes: 0.2 }
chicken and sweetcorn soup:
  id: 30106
  also: [Chinese chicken and corn soup]
  portion: 300 g, 1 bowl
  wiki: Corn soup
  roles: soup
  made: { chicken stock: 63, canned sweetcorn: 18, chicken: 11, egg: 6, cornflour: 2 }
  often: { soy sauce: 1, spring onion: 1, sesame oil: 0.4 }
tom yum:
  id: 30107
  also: [tom yum goong, tom yam]
  portion: 350 g, 1 bowl
  roles: soup
  made: { prawns: 16, straw mushroom: 9, tomato: 5, lime juice: 4, fish sauce: 3, tom yum paste: 3, lemongrass: 1, galangal: 0.7, bird's eye chilli: 0.4, water: 58 }
  often: { chicken stock: 40, evaporated milk: 7, squid: 5, mushroom: 8 }
  tips:
    dairy: The creamy version is usually made with evaporated milk, not coconut milk.
tom kha gai:
  id: 30108
  also: [tom kha, Thai coconut soup]
  portion: 350 g, 1 bowl
  wiki: Tom kha kai
  roles: soup
  made: { coconut milk: 38, chicken stock: 28, chicken: 18, straw mushroom: 8, lime juice: 3, fish sauce: 2.5, galangal: 1.5, lemongrass: 1, bird's eye chilli: 0.4 }
  often: { shallot: 2, tom yum paste: 1.5, mushroom: 8 }
som tam:
  id: 30109
  also: [green papaya salad, som tum]
  portion: 180 g, 1 plateful
  wiki: Green papaya salad
  roles: side salad
  made: { green papaya: 56, tomato: 12, yardlong beans: 7, lime juice: 7, fish sauce: 5, palm sugar: 5, peanuts: 5, dried shrimp: 1.7, garlic: 1.3, bird's eye chilli: 1 }
  often: { crab: 3 }
  tips:
    peanuts: Every order is pounded in the same mortar, so leaving out the peanuts may not be enough.
Vietnamese spring roll:
  id: 30110
  also: [cha gio, nem ran]
  portion: 110 g, 3 rolls
  wiki: Chả giò
  roles: small bite
  made: { pork mince: 38, rice paper: 14, vegetable oil: 11, carrot: 9, glass noodles: 9, egg: 7, onion: 6, wood ear mushroom: 4, fish sauce: 1.5, garlic: 0.7 }
  often: { spring roll wrapper: 20, prawns: 10, crab: 5, nuoc cham: 10, oyster sauce: 1, peanut oil: 5 }
  tips:
    gluten wheat: The classic wrapper is rice paper, but many restaurants use wheat pastry, so ask.
dim sim:
  id: 30111
  also: [dimmie]
  portion: 100 g, 2 dim sims
  roles: small bite
  made: { cabbage: 30, wonton wrapper: 24, pork mince: 30, wheat flour: 8, onion: 6, salt: 1, sugar: 1 }
  often: { beef mince: 15, mutton: 15, celery: 2, soy sauce: 2, textured soya protein: 2, cornflour: 1, sesame oil: 0.5, oyster sauce: 1 }
seafood pajeon:
  id: 30112
  also: [haemul pajeon, Korean seafood pancake]
  portion: 220 g, 1 pancake
  wiki: Pajeon
  roles: small bite
  made: { pajeon: 78, squid: 11, prawns: 11 }
  often: { mussels: 5, fish sauce: 0.7 }
lemon chicken:
  id: 30113
  also: [Chinese lemon chicken]
  portion: 280 g, 1 plateful
  roles: stir-fry
  made: { chicken breast: 52, sugar: 9, vegetable oil: 9, cornflour: 8, lemon juice: 7, egg: 4, water: 11 }
  often: { chicken stock: 10, wheat flour: 5, honey: 3, soy sauce: 2, Shaoxing wine: 1, garlic: 0.6, sesame seeds: 0.5 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
honey chicken:
  id: 30114
  portion: 280 g, 1 plateful
  wiki: Australian Chinese cuisine
  roles: stir-fry
  made: { chicken: 55, honey: 12, vegetable oil: 10, cornflour: 7, wheat flour: 7, water: 9 }
  often: { egg: 4, glucose syrup: 3, soy sauce: 2, Shaoxing wine: 1, sesame seeds: 1, garlic: 0.5 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
Mongolian beef:
  id: 30115
  portion: 280 g, 1 plateful
  roles: stir-fry
  made: { beef: 58, spring onion: 9, vegetable oil: 7, soy sauce: 7, brown sugar: 6, cornflour: 4, garlic: 1.3, fresh ginger: 1, water: 7 }
  often: { onion: 12, hoisin sauce: 3, oyster sauce: 2, egg white: 1.5, Shaoxing wine: 1.5, sesame oil: 0.6, dried chilli: 0.3 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
egg drop soup:
  id: 30116
  also: [egg flower soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { chicken stock: 85, egg: 12, cornflour: 2, spring onion: 1 }
  often: { soy sauce: 1, sesame oil: 0.4, white pepper: 0.05 }
crab Rangoon:
  id: 30117
  also: [crab puffs, cream cheese wontons]
  portion: 100 g, 4 pieces
  roles: small bite
  made: { cream cheese: 38, wonton wrapper: 32, surimi: 17, vegetable oil: 11, spring onion: 2 }
  often: { crab: 12, soy sauce: 1, Worcestershire sauce: 0.7, garlic: 0.5, sesame oil: 0.4 }
  risks:
    peanuts: Many Chinese kitchens and recipes fry in peanut oil.
  tips:
    fish: The crab is usually crab stick, which is made of white fish.
