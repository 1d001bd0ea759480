egg:
  id: 13001
  also: [hen's egg, chicken egg, whole egg, boiled egg, hard-boiled egg, soft-boiled egg, poached egg, free-range egg, pasteurised egg, liquid egg]
  portion: 100 g, 2 medium eggs
  wiki: Eggs as food
  roles: [egg, binder]
  is: egg
  family: plain egg
  rows: { bls: E111132, nickel: eggs-hard-boiled, oxalate: egg-raw-whole-2023 = 1 x 171287/1, salicylate: eggs }
  estimates:
    mastocytosis: 1 Several advice lists name egg white as a histamine liberator. The evidence is weak, and many people manage it cooked.
  tips:
    histamine: Cook the white until it is firm. Advice lists suspect egg white, above all when raw, of releasing histamine.
    mastocytosis: Try the yolk alone first, then a whole egg cooked until firm.
    egg: Some people who react to lightly cooked egg can eat it well baked. Try this only with your allergy clinic's advice.

egg white:
  id: 13002
  also: [albumen, egg albumen, liquid egg white, pasteurised egg white, raw egg white]
  portion: 33 g, 1 egg white
  roles: [egg, binder]
  is: egg
  family: plain egg
  traits: [liberator]
  rows: { bls: E113100, frida: 215, salicylate: eggs }
  tips:
    histamine mastocytosis: The warning is mostly about raw white, as in mousse, royal icing and cocktails. Many people manage it cooked.

egg yolk:
  id: 13003
  also: [yolk, pasteurised egg yolk]
  portion: 17 g, 1 yolk
  wiki: Yolk
  roles: [egg, binder]
  is: egg
  family: plain egg
  rows: { bls: E112100, frida: 1230, salicylate: eggs, oxalate: egg-yolk-raw-fresh-2023 = 1 x 172184/1 }
  tips:
    egg: Some white always clings to a yolk, and the yolk has allergens of its own.

duck egg:
  id: 13004
  portion: 70 g, 1 egg
  wiki: Eggs as food
  roles: egg
  is: egg
  family: plain egg
  rows: { bls: E131132, salicylate: eggs }
  estimates:
    mastocytosis: 1 Several advice lists name egg white as a histamine liberator. The evidence is weak, and many people manage it cooked.
  tips:
    egg: Most people who react to hen's eggs react to other birds' eggs too.

quail egg:
  id: 13005
  also: [quail's egg]
  portion: 45 g, 5 eggs
  wiki: Quail eggs
  roles: egg
  is: egg
  family: plain egg
  rows: { bls: E101132, salicylate: eggs }
  estimates:
    mastocytosis: 1 Several advice lists name egg white as a histamine liberator. The evidence is weak, and many people manage it cooked.

goose egg:
  id: 13006
  portion: 144 g, 1 egg
  wiki: Eggs as food
  roles: egg
  is: egg
  family: plain egg
  rows: { bls: E141132, salicylate: eggs }
  estimates:
    mastocytosis: 1 Several advice lists name egg white as a histamine liberator. The evidence is weak, and many people manage it cooked.

egg powder:
  id: 13007
  also: [dried egg, powdered egg, whole egg powder]
  portion: 10 g, 2 tablespoons
  wiki: Powdered eggs
  roles: [binder, egg]
  is: egg
  family: plain egg
  rows: { bls: E111500 }
  estimates:
    histamine: 0 Drying fresh egg forms next to no histamine.
    mastocytosis: 1 Several advice lists name egg white as a histamine liberator. The evidence is weak, and many people manage it cooked.

egg white powder:
  id: 13008
  also: [dried egg white, albumen powder, egg white protein]
  portion: 14 g, 2 tablespoons
  wiki: Egg white
  roles: [binder, protein powder]
  is: egg
  family: plain egg
  traits: [liberator]
  rows: { bls: E113500 }

salted egg:
  id: 13009
  also: [salted duck egg, salted egg yolk, itlog na maalat]
  portion: 65 g, 1 egg
  wiki: Salted duck egg
  roles: egg
  is: egg
  family: plain egg
  traits: [cured]
  rows: { cofid: 12-814 }

century egg:
  id: 13010
  also: [thousand-year egg, preserved egg, pidan]
  portion: 60 g, 1 egg
  roles: egg
  is: egg
  family: plain egg
  traits: [cured, aged]

fried egg:
  id: 13011
  also: [sunny-side-up egg, egg over easy]
  portion: 92 g, 2 eggs
  roles: [egg, cooked breakfast]
  made: { egg: 105, rapeseed oil: 5 }
  often: { butter: 4 }
  rows: { bls: Y710142 }
  tips:
    dairy: Ask for it to be fried in oil, in a clean pan.

scrambled egg:
  id: 13012
  portion: 122 g, 2 eggs
  wiki: Scrambled eggs
  roles: [egg, cooked breakfast]
  made: { egg: 82, milk: 16, butter: 6, salt: 0.5 }
  rows: { bls: Y720163, cofid: 12-945 }
  tips:
    lactose dairy: Cafés often add more milk or cream than a home cook would. Eggs scramble well with only a little oil and a low heat.

omelette:
  id: 13013
  also: [omelet, plain omelette]
  portion: 120 g, 1 two-egg omelette
  roles: [egg, cooked breakfast]
  made: { egg: 98, butter: 7, salt: 0.5 }
  often: { milk: 12 }
  rows: { bls: Y730163 }
  tips:
    gluten wheat: Some American diners stir pancake batter into their omelettes, so ask.

pickled egg:
  id: 13014
  portion: 50 g, 1 egg
  roles: egg
  made: { egg: 93, white vinegar: 6, salt: 1 }
  often: { malt vinegar: 6 }
  traits: [pickled]

cheese omelette:
  id: 13015
  also: [cheese omelet]
  portion: 150 g, 1 omelette
  wiki: Omelette
  roles: cooked breakfast
  made: { egg: 78, Cheddar: 18, butter: 5 }
  often: { milk: 8 }
  rows: { bls: Y730243 }
  tips:
    histamine: A fresh cheese such as mozzarella holds far less histamine than Cheddar.

mushroom omelette:
  id: 13016
  also: [mushroom omelet]
  portion: 180 g, 1 omelette
  wiki: Omelette
  roles: cooked breakfast
  made: { egg: 64, mushroom: 34, butter: 5 }
  often: { milk: 6, onion: 4 }
  rows: { bls: Y731163 }
  tips:
    mannitol: Oyster mushrooms hold less mannitol than button mushrooms.
