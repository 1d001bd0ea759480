oat milk:
  id: 12001
  also: [oat drink, oat beverage, barista oat milk, Oatly]
  portion: 250 g, 1 glass
  roles: milk
  made: { water: 88, oats: 10, rapeseed oil: 1.5, salt: 0.1 }
  rows: { bls: C660000, frida: 1690 }
  estimates:
    fructans galactans: 1 A splash tests low, but a full glass can pass the limit for fructans and galactans.
    fodmap: 2 A splash tests low, but a full glass has tested high for fructans and galactans together.
  overrule:
    oxalate: 0 It is mostly water and the bran is strained out, so little oxalate is left.
  tips:
    fodmap fructans galactans: A splash in tea or coffee is usually fine. For a glassful, try rice or almond milk.
    gluten wheat: Most is made from ordinary oats, so look for a gluten-free label.

gluten-free oat milk:
  id: 12002
  also: [gluten-free oat drink]
  portion: 250 g, 1 glass
  wiki: Oat milk
  roles: milk
  made: { water: 88, gluten-free oats: 10, rapeseed oil: 1.5, salt: 0.1 }
  rows: { bls: C660000, frida: 1690 }
  estimates:
    fructans galactans: 1 A splash tests low, but a full glass can pass the limit for fructans and galactans.
    fodmap: 2 A splash tests low, but a full glass has tested high for fructans and galactans together.
  overrule:
    oxalate: 0 It is mostly water and the bran is strained out, so little oxalate is left.

soya milk:
  id: 12003
  also: [soy milk, soya drink, soy drink, soy beverage, whole bean soya milk]
  portion: 250 g, 1 glass
  wiki: Soy milk
  roles: milk
  is: soy
  family: soya drinks
  rows: { bls: H841100, frida: 1702, nickel: beverage-soy-non-dairy, oxalate: soymilk-fortified-2023 = 8 x 11320100/2 }
  estimates:
    galactans: 3 It is made from whole beans, whose galactans dissolve into the drink.
  tips:
    fodmap galactans: Read the label. Drinks made from soya protein test low, and those from whole beans high.

soya protein milk:
  id: 12004
  also: [soy protein milk, soya protein drink, soya milk made from soya protein]
  portion: 250 g, 1 glass
  wiki: Soy milk
  roles: milk
  is: soy
  family: soya drinks
  estimates:
    galactans: 0 The galactans are left behind when the protein is extracted, and these drinks test low.
  tips:
    fodmap fructans: Choose one with no inulin or chicory root fibre on the label.

almond milk:
  id: 12005
  also: [almond drink, almond beverage]
  portion: 250 g, 1 glass
  roles: milk
  made: { water: 97, almonds: 2.3, salt: 0.1 }
  rows: { bls: H800000, frida: 1692, nickel: beverage-almond-non-dairy, oxalate: almond-milk-sweetened-unsweetened-mixed-flavors-2023 = 8 x 11350020/2 }
  overrule:
    galactans: 0 A glass holds only a few almonds, and tests low for galactans.
  tips:
    oxalate: Oat milk and coconut drink have far less.

rice milk:
  id: 12006
  also: [rice drink, rice beverage]
  portion: 250 g, 1 glass
  roles: milk
  made: { water: 87, rice flour: 12, sunflower oil: 1, salt: 0.1 }
  rows: { bls: C650000, frida: [1691, 1700], oxalate: rice-dream-2008 = 1 x 11360000/1 }
  estimates:
    fructans: 1 A small glass tests low, but a large one can just pass the limit for fructans.
  tips:
    oxalate: Brands made from white rice should hold less than those from brown.

coconut drink:
  id: 12007
  also: [coconut milk drink, coconut beverage, carton coconut milk]
  portion: 250 g, 1 glass
  wiki: Plant milk
  roles: milk
  made: { water: 92, coconut milk: 7, salt: 0.1 }
  often: { rice flour: 3 }
  estimates:
    fructans: 1 Half a glass tests low, but a full glass of some brands passes the limit for fructans.
  overrule:
    sorbitol: 0 A glass holds only about a spoonful of coconut milk, too little for its sorbitol to count.
    nickel: 1 It is mostly water, so a glass brings far less nickel than canned coconut milk.
  risks:
    soy: Coconut drinks for coffee are often blended with soya.
  tips:
    fodmap fructans: Choose one with no inulin or chicory root fibre on the label.

cashew milk:
  id: 12008
  also: [cashew drink]
  portion: 250 g, 1 glass
  wiki: Plant milk
  roles: milk
  made: { water: 96, cashews: 3, salt: 0.1 }
  overrule:
    fructans galactans: 1 A glass holds only a few cashews, so it brings far less of their fructans and galactans than a handful.

hazelnut milk:
  id: 12009
  also: [hazelnut drink]
  portion: 250 g, 1 glass
  wiki: Plant milk
  roles: milk
  made: { water: 94, sugar: 3, hazelnuts: 2.8, salt: 0.1 }
  overrule:
    oxalate: 2 A glass holds only a few hazelnuts, so it brings less oxalate than a handful.

macadamia milk:
  id: 12010
  also: [macadamia drink]
  portion: 250 g, 1 glass
  wiki: Plant milk
  roles: milk
  made: { water: 97, macadamia nuts: 2.5, salt: 0.1 }
  overrule:
    oxalate nickel: 1 A glass holds only a few nuts, so it brings far less oxalate and nickel than a handful.

hemp milk:
  id: 12011
  also: [hemp drink]
  portion: 250 g, 1 glass
  roles: milk
  made: { water: 96, hemp seeds: 4, salt: 0.1 }
  estimates:
    galactans: 1 Half a glass tests low, but a full glass can pass the limit for galactans.

pea milk:
  id: 12012
  also: [pea drink, pea protein milk]
  portion: 250 g, 1 glass
  roles: milk
  made: { water: 94, pea protein: 3, sunflower oil: 2, sugar: 1, salt: 0.1 }
  overrule:
    galactans: 1 A glass holds far less pea protein than a scoop of the powder, and so fewer galactans.
  tips:
    peanuts: Peas are legumes, and some people with a peanut allergy react to pea protein.

spelt milk:
  id: 12013
  also: [spelt drink]
  portion: 250 g, 1 glass
  wiki: Plant milk
  roles: milk
  made: { water: 88, spelt flour: 11, sunflower oil: 1, salt: 0.1 }

non-dairy creamer:
  id: 12014
  also: [coffee whitener, coffee creamer, Coffee-Mate]
  portion: 6 g, 2 teaspoons
  roles: milk powder
  made: { glucose syrup: 62, palm oil: 35 }
  often: { casein: 2.5, soya oil: 10 }
  overrule:
    lactose: 0 The little casein in a spoonful brings next to no lactose.
  tips:
    dairy: Despite the name, most brands hold casein, a milk protein.

condensed coconut milk:
  id: 12015
  portion: 40 g, 2 tablespoons
  wiki: Condensed milk
  roles: condensed milk
  made: { coconut cream: 55, sugar: 45 }

soya yoghurt:
  id: 12016
  also: [soy yogurt, soya yogurt]
  portion: 125 g, 1 pot
  wiki: Soy yogurt
  roles: yoghurt
  made: { soya milk: 97, sugar: 2.5 }
  traits: [cultured]
  rows: { bls: H844000 }
  estimates:
    oxalate: 1 Part of the oxalate in soya beans passes into the yoghurt, and brands differ.
  overrule:
    galactans: 2 The cultures use up part of the galactans, and brands differ in how much is left.

coconut yoghurt:
  id: 12017
  also: [coconut yogurt]
  portion: 125 g, 1 pot
  wiki: Plant milk
  roles: yoghurt
  made: { coconut milk: 70, water: 26, tapioca starch: 4 }
  often: { cornflour: 3 }
  traits: [cultured]
  overrule:
    sorbitol: 0 A small pot of plain coconut yoghurt tests low in FODMAPs, which outranks the estimate for canned coconut milk.
  tips:
    fodmap fructans: Choose one with no inulin or chicory root fibre on the label.
    dairy: Check that it is made from coconut, and is not a dairy yoghurt flavoured with it.

oat yoghurt:
  id: 12018
  also: [oat yogurt, oatgurt]
  portion: 125 g, 1 pot
  wiki: Oat milk
  roles: yoghurt
  made: { water: 82, oats: 11, rapeseed oil: 3.5, tapioca starch: 3 }
  often: { potato starch: 3, cornflour: 2, pea protein: 1.5 }
  traits: [cultured]

almond yoghurt:
  id: 12019
  also: [almond yogurt]
  portion: 125 g, 1 pot
  wiki: Almond milk
  roles: yoghurt
  made: { water: 87, almonds: 8, tapioca starch: 3, sugar: 2 }
  often: { cornflour: 2 }
  traits: [cultured]
  overrule:
    galactans: 1 A pot holds less than a handful of almonds, so it brings fewer galactans.

cashew yoghurt:
  id: 12020
  also: [cashew yogurt]
  portion: 125 g, 1 pot
  wiki: Plant milk
  roles: yoghurt
  made: { water: 83, cashews: 14, tapioca starch: 3 }
  traits: [cultured]

soya cream:
  id: 12021
  also: [soy cream]
  portion: 30 g, 2 tablespoons
  wiki: Plant cream
  roles: cream
  made: { soya milk: 84, sunflower oil: 14, sugar: 1.5, xanthan gum: 0.1 }
  rows: { bls: H845000 }
  overrule:
    galactans: 1 A spoonful or two brings only a small part of the galactans in a glass of soya milk.

oat cream:
  id: 12022
  portion: 30 g, 2 tablespoons
  wiki: Plant cream
  roles: cream
  made: { water: 78, rapeseed oil: 12, oats: 9, xanthan gum: 0.1, salt: 0.1 }
  overrule:
    oxalate: 0 A portion holds too few oats to bring much oxalate.

vegan whipping cream:
  id: 12023
  also: [vegan cream, plant cream, dairy-free cream]
  portion: 30 g, 2 tablespoons
  wiki: Plant cream
  roles: cream
  made: { water: 66, palm oil: 18, rapeseed oil: 12, sugar: 2.5, guar gum: 0.2 }
  often: { coconut oil: 15, oats: 1.5 }
  overrule:
    oxalate: 0 A portion holds too few oats to bring much oxalate.
  risks:
    soy: Many brands are based on soya or add soya protein.

vegan sour cream:
  id: 12024
  also: [vegan crème fraîche, dairy-free sour cream]
  portion: 30 g, 2 tablespoons
  wiki: Plant cream
  roles: soured cream
  made: { water: 76, coconut oil: 16, tapioca starch: 5, salt: 0.4, citric acid: 0.3 }
  often: { oats: 5, potato starch: 3, cornflour: 2 }
  overrule:
    oxalate: 0 A portion holds too few oats to bring much oxalate.
  risks:
    treeNuts: Many kinds are made from cashews or almonds.
    soy: Many brands are based on soya or add soya protein.

soya custard:
  id: 12025
  also: [soya dessert, soy pudding]
  portion: 125 g, 1 pot
  wiki: Custard
  roles: creamy dessert
  made: { soya milk: 85, sugar: 10, cornflour: 4.5, vanilla extract: 0.2 }
  rows: { bls: Y8A4160 }
  overrule:
    galactans: 2 A pot holds less soya milk than a glass, but still brings plenty of galactans.

vegan cheese:
  id: 12026
  also: [dairy-free cheese, plant-based cheese, vegan Cheddar, vegan mozzarella, Violife]
  portion: 30 g, 1 thick slice
  roles: [melting cheese, grating cheese]
  made: { water: 52, coconut oil: 23, potato starch: 15, tapioca starch: 8, salt: 2 }
  often: { cornflour: 8, yeast extract: 0.3 }
  rows: { bls: Q590000 }
  risks:
    soy: Some widely sold brands add soya protein.
    treeNuts: Many vegan cheeses are made with cashews or almonds.
  tips:
    treeNuts soy: Supermarket slices and blocks are mostly coconut oil and starch, but recipes vary.
    gluten: A few brands add oat fibre.

cashew cheese:
  id: 12027
  also: [nut cheese]
  portion: 30 g, 1 thick slice
  wiki: Vegan cheese
  roles: soft cheese
  made: { cashews: 55, water: 42, salt: 1.3 }
  often: { nutritional yeast: 2, lemon juice: 1.5 }
  traits: [fermented]
  rows: { bls: H882000 }

vegan cream cheese:
  id: 12028
  also: [dairy-free cream cheese, vegan soft cheese]
  portion: 30 g, 2 tablespoons
  wiki: Vegan cheese
  roles: [fresh cheese, soft cheese]
  made: { water: 66, coconut oil: 23, potato starch: 9, salt: 1.2 }
  often: { cornflour: 3 }
  rows: { bls: H882100 }
  risks:
    treeNuts: Many kinds are made from almonds or cashews.
    gluten: Some widely sold brands add oats.
    soy: Many brands are based on soya or add soya protein.
  tips:
    fodmap galactans nickel: These ratings are for the coconut oil kind. Those made from cashews or soya hold more.

vegan Parmesan:
  id: 12029
  also: [vegan hard cheese]
  portion: 10 g, 1 tablespoon
  wiki: Vegan cheese
  roles: grating cheese
  made: { water: 42, potato starch: 35, coconut oil: 18, salt: 2.5 }
  often: { nutritional yeast: 5, cornflour: 8 }
  risks:
    treeNuts: Home-made and restaurant versions are usually ground cashews or almonds.

vegan butter:
  id: 12030
  also: [plant butter, dairy-free butter, vegan block]
  portion: 10 g, 2 teaspoons
  wiki: Margarine
  roles: [spreading fat, hard fat]
  made: { rapeseed oil: 32, coconut oil: 24, shea butter: 23, water: 19, salt: 1.3 }
  often: { soya lecithin: 0.4 }
  risks:
    treeNuts: Some widely sold blocks are made with almonds or cashews.

dairy-free spread:
  id: 12031
  also: [vegan spread, vegan margarine, dairy-free margarine]
  portion: 10 g, 2 teaspoons
  wiki: Margarine
  roles: spreading fat
  made: { water: 40, sunflower oil: 42, palm oil: 17, salt: 1 }
  often: { soya lecithin: 0.4 }
  tips:
    dairy: Ordinary margarine often has buttermilk or whey, so look for a dairy-free label.

vegan mayonnaise:
  id: 12032
  also: [vegan mayo, egg-free mayonnaise, Vegenaise]
  portion: 15 g, 1 tablespoon
  wiki: Mayonnaise
  roles: creamy dressing
  made: { rapeseed oil: 68, water: 23, white vinegar: 4, sugar: 2, cornflour: 1.5, salt: 1.2 }
  often: { mustard: 1.5, lemon juice: 0.5 }
  risks:
    soy: Soya protein often takes the place of the egg.

vegan ice cream:
  id: 12033
  also: [dairy-free ice cream, plant-based ice cream]
  portion: 90 g, 2 small scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { water: 62, sugar: 17, coconut oil: 10, glucose syrup: 9, guar gum: 0.2 }
  often: { pea protein: 1.5, soya lecithin: 0.3, inulin: 2, oats: 5 }
  rows: { frida: 1932 }
  risks:
    treeNuts: Many kinds are made from almonds or cashews.
  tips:
    lupin: A few brands are based on lupin protein.
    fodmap fructans: Choose one with no inulin or chicory root fibre on the label.

soya ice cream:
  id: 12034
  also: [soy ice cream]
  portion: 90 g, 2 small scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { soya milk: 66, sugar: 17, sunflower oil: 9, glucose syrup: 7, guar gum: 0.2 }
  often: { inulin: 2 }
  overrule:
    galactans: 2 Two scoops hold less soya milk than a glass, but can still be high in galactans.

coconut milk ice cream:
  id: 12035
  also: [vegan coconut ice cream]
  portion: 90 g, 2 small scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { coconut milk: 55, water: 20, sugar: 18, glucose syrup: 6, guar gum: 0.2 }
  often: { inulin: 2 }

oat ice cream:
  id: 12036
  portion: 90 g, 2 small scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { water: 58, sugar: 16, oats: 8, glucose syrup: 7, coconut oil: 6, rapeseed oil: 5, guar gum: 0.2 }
  overrule:
    oxalate: 0 A portion holds too few oats to bring much oxalate.

lactose-free ice cream:
  id: 12037
  portion: 90 g, 2 small scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { lactose-free milk: 54, lactose-free cream: 28, sugar: 16, vanilla extract: 0.3, guar gum: 0.2 }
  often: { egg yolk: 3, glucose syrup: 4 }
  tips:
    dairy: It is still made from milk, so it does not suit milk allergy.

lactose-free mozzarella:
  id: 12038
  portion: 60 g, half a ball
  wiki: Mozzarella
  roles: [melting cheese, fresh cheese]
  made: { mozzarella: 100 }
  overrule:
    lactose: 0 Added lactase splits the lactose before the cheese is sold.

lactose-free cheese:
  id: 12039
  also: [lactose-free Cheddar]
  portion: 30 g, 1 thick slice
  wiki: Cheese
  roles: [melting cheese, grating cheese]
  made: { mild Cheddar: 100 }
  tips:
    lactose: Ordinary hard cheeses such as Cheddar have next to no lactose either.

dairy-free chocolate:
  id: 12040
  also: [vegan chocolate, vegan milk chocolate]
  portion: 25 g, 4 squares
  wiki: Chocolate
  roles: chocolate
  made: { sugar: 38, cocoa butter: 27, cocoa mass: 18, rice flour: 16 }
  often: { soya lecithin: 0.4, inulin: 8, oat flour: 10 }
  risks:
    treeNuts: Hazelnut or almond paste often stands in for the milk.
  tips:
    dairy: Vegan bars may share a line with milk chocolate. With an allergy, look for a milk-free claim.

mycoprotein:
  id: 12041
  portion: 100 g, 1 cup
  roles: [plant protein, mince]
  is: fungus
  rows: { frida: 1793 }
  estimates:
    sorbitol: 0 Plain mycoprotein tests low for sorbitol.
    mannitol: 0 Unlike many mushrooms, plain mycoprotein tests low for mannitol.
    fructans: 1 A small serving tests low, but a larger one can pass the limit for fructans.
    galactans: 0 It is grown from a fungus, not made from pulses, and tests low for galactans.
    histamine: 1 It is grown by fermentation but not ripened, and little is known of its amines.
    salicylate: 0 It is grown on sugar in tanks, with no plant parts to bring salicylate.
    oxalate: 0 It is grown on sugar in tanks, with no leaves, bran or beans to bring oxalate.
  tips:
    yeast: It is a mould, not a yeast, but people allergic to moulds can react to it.
    egg: Most foods made from it are bound with egg white unless they are marked vegan.

Quorn:
  id: 12042
  also: [Quorn mince, Quorn pieces]
  portion: 100 g, 1 cup
  roles: [plant protein, mince, poultry]
  made: { mycoprotein: 93, egg white: 6 }
  often: { barley malt extract: 0.8 }
  rows: { cofid: 13-574 }
  risks:
    wheat dairy: Many Quorn products other than the plain mince and pieces add wheat or milk protein.
  tips:
    egg: The standard range is bound with egg white. The vegan range is not.
    gluten: The mince is usually coloured with barley malt, and the plain pieces are not.

vegan Quorn:
  id: 12043
  portion: 100 g, 1 cup
  wiki: Quorn
  roles: [plant protein, poultry]
  made: { mycoprotein: 89, water: 7, potato starch: 2 }
  often: { wheat gluten: 2, pea protein: 1.5, yeast extract: 0.5, onion powder: 0.3 }

seitan:
  id: 12044
  also: [wheat meat, mock duck]
  portion: 100 g, 4 slices
  roles: [plant protein, red meat]
  made: { water: 62, wheat gluten: 35, salt: 0.8 }
  often: { soy sauce: 3, garlic powder: 0.3, gram flour: 4 }
  rows: { bls: C558000, frida: 1784 }
  tips:
    gluten wheat: Seitan is almost pure wheat gluten.
    fodmap fructans galactans: Gluten is not a FODMAP. Choose plain seitan with no garlic or pulse flour.

vegan burger:
  id: 12045
  also: [plant-based burger, meat-free burger]
  portion: 110 g, 1 patty
  wiki: Veggie burger
  roles: [burger patty, plant protein]
  made: { water: 60, pea protein: 18, rapeseed oil: 11, coconut oil: 5, salt: 1 }
  often: { soya protein: 16, wheat gluten: 4, potato starch: 2, cornflour: 1.5, yeast extract: 1, onion powder: 0.8, garlic powder: 0.3 }
  tips:
    fodmap fructans: Onion and garlic powder are usual in the seasoning. Plain firm tofu has neither.

soya burger:
  id: 12046
  also: [soy burger]
  portion: 75 g, 1 patty
  wiki: Veggie burger
  roles: [burger patty, plant protein]
  made: { water: 58, textured soya protein: 22, onion: 8, rapeseed oil: 8, yeast extract: 1.5, salt: 1 }
  often: { wheat gluten: 4, cornflour: 2, egg white: 1.5, garlic powder: 0.3, tomato paste: 1 }
  rows: { bls: H926100, nickel: veggie-burger, oxalate: burger-plant-based-2023 = 1 x 174287/1 }

bean burger:
  id: 12047
  also: [spicy bean burger, black bean burger]
  portion: 110 g, 1 patty
  wiki: Veggie burger
  roles: [burger patty, plant protein]
  made: { canned kidney beans: 52, breadcrumbs: 14, onion: 11, red pepper: 8, water: 7, rapeseed oil: 7, salt: 0.8 }
  often: { sweetcorn: 7, egg: 4, garlic: 0.7, chilli powder: 0.3 }

vegetable burger:
  id: 12048
  also: [vegetable patty, veggie burger]
  portion: 110 g, 1 patty
  wiki: Veggie burger
  roles: burger patty
  made: { mixed vegetables: 48, peeled potato: 18, breadcrumbs: 16, onion: 9, rapeseed oil: 8, salt: 0.8 }
  often: { egg: 4 }
  rows: { bls: X5A1000 }
  risks:
    celery dairy: Celery, milk or cheese is often part of the mix.

vegan sausage:
  id: 12049
  also: [plant-based sausage, vegan hot dog]
  portion: 100 g, 2 sausages
  wiki: Vegetarian hot dog
  roles: [sausage, plant protein]
  made: { water: 64, pea protein: 14, rapeseed oil: 11, salt: 1.4, onion powder: 1, black pepper: 0.2 }
  often: { soya protein: 14, wheat gluten: 5, rusk: 6, yeast extract: 1, potato starch: 2, cornflour: 2 }
  rows: { frida: [1791, 1794] }
  risks:
    sulfites: Some widely sold brands are preserved with sulfites.
    celery mustard: Celery and mustard are common in sausage seasoning.

vegetarian sausage:
  id: 12050
  also: [veggie sausage, meat-free sausage, veggie hot dog]
  portion: 100 g, 2 sausages
  wiki: Vegetarian hot dog
  roles: [sausage, plant protein]
  made: { vegan sausage: 100 }
  often: { egg white: 8, milk protein: 1 }
  rows: { bls: H910500 }

vegan mince:
  id: 12051
  also: [plant-based mince, meat-free mince, veggie mince, meatless crumbles, soya mince]
  portion: 100 g, 1 cup
  wiki: Meat alternative
  roles: [mince, plant protein]
  made: { water: 66, textured soya protein: 27, rapeseed oil: 5, salt: 0.8 }
  often: { yeast extract: 1, barley malt extract: 1, wheat gluten: 3, onion powder: 0.6, cornflour: 1 }
  rows: { bls: H765082, frida: 1786 }

pea protein mince:
  id: 12052
  also: [pea mince]
  portion: 100 g, 1 cup
  wiki: Meat alternative
  roles: [mince, plant protein]
  made: { water: 66, pea protein: 22, rapeseed oil: 9, salt: 1 }
  often: { potato starch: 1.5, yeast extract: 0.8, onion powder: 0.5 }
  rows: { frida: 1790 }

vegan meatballs:
  id: 12053
  also: [plant-based meatballs, plant balls]
  portion: 100 g, 5 balls
  wiki: Meat alternative
  roles: [plant protein, mince]
  made: { water: 57, soya protein: 18, rapeseed oil: 10, onion: 8, salt: 1.2, black pepper: 0.2 }
  often: { breadcrumbs: 6, yeast extract: 1, garlic: 0.6, tomato paste: 1.5, cornflour: 2 }
  rows: { frida: 1787 }
  estimates:
    galactans: 2 Meat substitutes are often made from less refined soya protein, which keeps a good deal of the galactans in the beans.

vegan chicken:
  id: 12054
  also: [plant-based chicken, vegan chicken pieces, mock chicken]
  portion: 90 g, 1 cup
  wiki: Meat alternative
  roles: [plant protein, poultry]
  made: { water: 69, soya protein: 25, sunflower oil: 4, salt: 1.2 }
  often: { wheat gluten: 4, yeast extract: 0.8, onion powder: 0.5, potato starch: 1.5, cornflour: 1 }
  rows: { frida: 1788 }
  estimates:
    galactans: 2 Meat substitutes are often made from less refined soya protein, which keeps a good deal of the galactans in the beans.
  tips:
    fodmap fructans: Onion and garlic powder are usual in the seasoning. Plain firm tofu has neither.

vegan nuggets:
  id: 12055
  also: [plant-based nuggets, vegan schnitzel]
  portion: 100 g, 5 nuggets
  wiki: Meat alternative
  roles: [breaded bite, plant protein]
  made: { vegan chicken: 68, breadcrumbs: 15, wheat flour: 8, sunflower oil: 9 }
  rows: { bls: H910400 }
  risks:
    celery mustard: Celery and mustard are common in the seasoned coating.

vegan bacon:
  id: 12056
  also: [plant-based bacon, facon]
  portion: 35 g, 2 rashers
  wiki: Vegetarian bacon
  roles: bacon
  made: { water: 62, soya protein: 16, wheat gluten: 11, rapeseed oil: 7, salt: 2 }
  often: { yeast extract: 1, smoked paprika: 0.5, onion powder: 0.5, cornflour: 2 }
  estimates:
    galactans: 2 Meat substitutes are often made from less refined soya protein, which keeps a good deal of the galactans in the beans.

vegan deli slices:
  id: 12057
  also: [vegan ham, vegan cold cuts]
  portion: 40 g, 3 slices
  wiki: Meat alternative
  roles: cold cut
  made: { water: 72, rapeseed oil: 11, pea protein: 10, salt: 2 }
  often: { wheat gluten: 15, soya protein: 8, yeast extract: 1, onion powder: 0.6, paprika: 0.4, cornflour: 2 }
  rows: { bls: H930000, frida: 1789 }
  risks:
    celery mustard: Celery and mustard are common in the seasoning.

vegetarian pâté:
  id: 12058
  also: [yeast pâté, vegan pâté, Tartex]
  portion: 30 g, 2 tablespoons
  wiki: Pâté
  roles: pate
  made: { water: 52, sunflower oil: 20, nutritional yeast: 13, potato starch: 9, onion: 4, salt: 1.5 }
  often: { tomato paste: 3, soya protein: 1.5, celeriac: 1 }
  rows: { bls: K820000 }

vegan fish fingers:
  id: 12059
  also: [fishless fingers, vegan fish, fishless fillet]
  portion: 90 g, 3 fingers
  wiki: Meat alternative
  roles: breaded bite
  made: { water: 48, breadcrumbs: 18, rice flakes: 12, wheat flour: 10, rapeseed oil: 11, salt: 1 }
  often: { soya protein: 12, potato starch: 2, cornflour: 2, onion powder: 0.3 }

vegan tuna:
  id: 12060
  also: [plant-based tuna]
  portion: 70 g, half a jar
  wiki: Meat alternative
  roles: [preserved fish, plant protein]
  made: { water: 62, pea protein: 20, rapeseed oil: 15, salt: 1.4 }
  often: { soya protein: 18, wheat gluten: 5, yeast extract: 1 }

egg replacer:
  id: 12061
  also: [vegan egg replacer, no-egg powder]
  portion: 5 g, 2 teaspoons
  wiki: Egg substitutes
  roles: binder
  made: { potato starch: 52, tapioca starch: 38, gluten-free baking powder: 10 }
  tips:
    egg: Cartons of liquid egg substitute are often real egg white, so read the label.

vegan egg:
  id: 12062
  also: [plant-based egg, liquid vegan egg]
  portion: 100 g, 6 tablespoons
  wiki: Egg substitutes
  roles: [egg, cooked breakfast]
  made: { water: 77, pea protein: 11, rapeseed oil: 9, salt: 0.8, turmeric: 0.1 }
  often: { soya lecithin: 0.4, onion powder: 0.4, gram flour: 6, cornflour: 2, nutritional yeast: 1 }

flax egg:
  id: 12063
  also: [linseed egg]
  portion: 50 g, 1 egg's worth
  wiki: Egg substitutes
  roles: binder
  made: { water: 85, linseed: 15 }

aquafaba:
  id: 12064
  also: [chickpea water]
  portion: 45 g, 3 tablespoons
  roles: binder
  is: plant
  traits: [canned]
  estimates:
    fructose sorbitol mannitol: 0 Chickpeas give up next to no fructose or polyols to their cooking water.
    galactans: 3 The galactans of chickpeas dissolve into this liquid.
    fructans: 1 Some fructans pass from the chickpeas into the liquid.
    salicylate: 0 Chickpeas are listed as very low in salicylate.
    oxalate: 1 Some of the oxalate in chickpeas dissolves into the liquid.
    nickel: 1 Some nickel passes from the chickpeas into the liquid.
  risks:
    sulfites: Chickpeas in jars are often packed with sulfites.

gluten-free bread:
  id: 12065
  also: [gluten-free white bread, gluten-free toast]
  portion: 65 g, 2 slices
  wiki: Gluten-free diet
  roles: sliced bread
  made: { gluten-free flour: 50, water: 41, rapeseed oil: 4, psyllium husk: 1.5, yeast: 1.8, salt: 1 }
  often: { egg: 4 }
  rows: { bls: B309000, fodmap: bread-gluten-free }
  risks:
    soy: Soya flour or soya protein is common in gluten-free bread.
    wheat: Some brands use gluten-free wheat starch, which does not suit wheat allergy.
    lupin: Some gluten-free baking uses lupin flour, above all in mainland Europe.
  tips:
    fodmap fructans fructose: Plain white loaves test low. Watch for inulin, apple fibre and pulse flours.

gluten-free seeded bread:
  id: 12066
  also: [gluten-free multigrain bread, gluten-free brown bread]
  portion: 70 g, 2 slices
  wiki: Gluten-free diet
  roles: sliced bread
  made: { gluten-free bread: 88, sunflower seeds: 4, linseed: 4, millet flour: 4 }
  rows: { bls: B8A9000 }
  estimates:
    fructans: 1 One slice tests low, but added fibres and flours can take two past the limit for fructans.
    oxalate: 1 The seeds and wholegrain flours bring some oxalate, above all when chia, poppy or buckwheat is used.
  risks:
    sesame: Sesame is often part of the seed mix.

gluten-free roll:
  id: 12067
  also: [gluten-free bun, gluten-free baguette, gluten-free bagel, gluten-free burger bun]
  portion: 65 g, 1 roll
  wiki: Gluten-free diet
  roles: bread roll
  made: { gluten-free bread: 100 }
  rows: { bls: B8A2000 }
  risks:
    sesame: Buns and bagels are often topped with sesame.
    dairy: Soft and brioche-style buns are often made with milk.

gluten-free wrap:
  id: 12068
  also: [gluten-free tortilla, gluten-free flatbread, gluten-free pitta]
  portion: 50 g, 1 wrap
  wiki: Gluten-free diet
  roles: [wrapper, flatbread]
  made: { gluten-free flour: 56, water: 35, sunflower oil: 5, psyllium husk: 2, salt: 1, xanthan gum: 0.5 }
  often: { yeast: 1 }
  risks:
    soy: Some brands add soya flour or soya lecithin.

gluten-free pasta:
  id: 12069
  also: [gluten-free spaghetti, gluten-free penne, gluten-free fusilli, gluten-free macaroni]
  portion: 150 g, 1 cup, cooked
  wiki: Gluten-free diet
  roles: [pasta, noodles]
  made: { water: 60, maize flour: 26, rice flour: 14 }
  rows: { bls: E612032, fodmap: pasta-gluten-free }
  tips:
    fodmap galactans: Choose one made from rice and maize, not lentils, peas or chickpeas.
    egg lupin soy: Fresh kinds usually have egg, and a few dried ones add lupin or soya flour.

gluten-free gnocchi:
  id: 12070
  portion: 200 g, 1 plateful, cooked
  wiki: Gnocchi
  roles: [pasta, potato side]
  made: { peeled potato: 70, rice flour: 11, cornflour: 10, water: 8, salt: 1 }
  often: { egg: 4 }
  risks:
    sulfites: Shop gnocchi are often made from dried potato treated with sulfites.

gluten-free pizza base:
  id: 12071
  also: [gluten-free pizza crust, gluten-free pizza dough]
  portion: 120 g, 1 small base
  wiki: Gluten-free diet
  roles: pizza base
  made: { gluten-free flour: 57, water: 35, sunflower oil: 4, yeast: 1.5, psyllium husk: 1, salt: 1.2 }
  often: { egg: 3 }
  risks:
    soy: Soya flour or soya protein is common in gluten-free dough.
    wheat: Some brands use gluten-free wheat starch, which does not suit wheat allergy.
    lupin: Some gluten-free baking uses lupin flour, above all in mainland Europe.
    dairy: Some widely sold bases add milk powder.
  tips:
    gluten wheat: In a pizzeria, ask whether it is topped and baked away from the wheat flour.

gluten-free breadcrumbs:
  id: 12072
  also: [gluten-free panko]
  portion: 20 g, 3 tablespoons
  wiki: Breadcrumbs
  roles: [coating, binder]
  made: { rice flour: 60, maize flour: 36, sugar: 2, salt: 1.2 }
  often: { yeast: 1, potato starch: 8 }
  rows: { bls: B822000 }
  risks:
    soy egg: Crumbs made from gluten-free bread often bring soya or egg.

gluten-free cracker:
  id: 12073
  portion: 25 g, 4 crackers
  wiki: Gluten-free diet
  roles: cracker
  made: { gluten-free flour: 68, maize flour: 18, palm oil: 11, salt: 1.6 }
  often: { soya lecithin: 0.4, yeast: 0.6 }
  rows: { bls: B629000 }
  risks:
    sesame: Sesame is often added for flavour.

gluten-free oatcake:
  id: 12074
  portion: 25 g, 2 oatcakes
  wiki: Oatcake
  roles: cracker
  made: { gluten-free oats: 85, sunflower oil: 8, palm oil: 5, salt: 1.5 }

gluten-free cornflakes:
  id: 12075
  portion: 30 g, 1 cup
  wiki: Corn flakes
  roles: [cold cereal, coating]
  made: { cornmeal: 94, sugar: 5, salt: 1 }
  rows: { bls: C515400, nickel: cereal-corn-flakes, oxalate: corn-flakes-2023 = 1.5 x 57134000/1 }
  estimates:
    salicylate: 2 Patient lists put maize cereals high in salicylate.
  overrule:
    oxalate nickel: 0 The germ and bran are taken off before flaking, so the flakes measure lower than whole maize.

gluten-free muesli:
  id: 12076
  portion: 50 g, half a cup
  wiki: Muesli
  roles: cold cereal
  made: { gluten-free oats: 45, rice flakes: 18, raisins: 19, gluten-free cornflakes: 10, sunflower seeds: 6 }
  often: { almonds: 4, dried apricot: 4 }
  rows: { bls: C512700, fodmap: [muesli-gluten-free, muesli-wheat-free] }
  risks:
    soy: Soya flakes are common in gluten-free muesli.

gluten-free granola:
  id: 12077
  portion: 50 g, half a cup
  wiki: Granola
  roles: cold cereal
  made: { gluten-free oats: 66, sugar: 17, rapeseed oil: 12, sunflower seeds: 4 }
  often: { honey: 5, almonds: 6, raisins: 8, desiccated coconut: 2, soya lecithin: 0.3, cornflour: 1 }
  rows: { nickel: cereal-granola }
  risks:
    peanuts sesame: Granola often holds peanuts or sesame, or is made beside them.

gluten-free porridge:
  id: 12078
  portion: 250 g, 1 bowl
  wiki: Porridge
  roles: porridge
  made: { water: 85, gluten-free oats: 15 }
  often: { semi-skimmed milk: 85 }
  rows: { nickel: oatmeal-plain-quick-cooked }
  tips:
    lactose dairy fodmap: Make it with water or a plant drink that suits you. Instant pots often hold milk powder.

gluten-free chocolate biscuit:
  id: 12080
  also: [gluten-free chocolate chip cookie]
  portion: 30 g, 2 biscuits
  wiki: Gluten-free diet
  roles: biscuit
  made: { gluten-free biscuit: 76, milk chocolate: 24 }
  rows: { bls: D612000 }
  risks:
    treeNuts: Ground almonds or hazelnuts often replace some of the flour.

gluten-free cake:
  id: 12081
  also: [gluten-free sponge, gluten-free muffin, gluten-free cupcake]
  portion: 70 g, 1 slice
  wiki: Gluten-free diet
  roles: cake
  made: { gluten-free flour: 27, sugar: 26, egg: 25, margarine: 22, gluten-free baking powder: 1 }
  often: { butter: 22, milk: 6 }
  risks:
    treeNuts: Ground almonds often replace some or all of the flour.
  tips:
    treeNuts: Café cakes without gluten are often made from almonds, so ask.

gluten-free brownie:
  id: 12082
  portion: 55 g, 1 square
  wiki: Chocolate brownie
  roles: cake
  made: { sugar: 30, dark chocolate: 21, butter: 19, egg: 18, gluten-free flour: 10, cocoa powder: 3 }
  often: { ground almonds: 8 }

vegan cake:
  id: 12083
  also: [vegan sponge, vegan muffin, vegan cupcake]
  portion: 70 g, 1 slice
  wiki: Cake
  roles: cake
  made: { wheat flour: 35, sugar: 25, water: 25, sunflower oil: 15, baking powder: 1.4 }
  often: { soya milk: 25 }
  rows: { bls: D7A3100 }
  estimates:
    fructans: 1 A slice holds enough wheat flour to come close to the limit for fructans.
  overrule:
    galactans: 1 A slice holds only a splash of soya milk, so it brings few galactans.
  risks:
    treeNuts: Almond milk or ground nuts are common in vegan baking.

low-FODMAP pasta sauce:
  id: 12084
  also: [onion-free pasta sauce, garlic-free pasta sauce, sensitive marinara]
  portion: 125 g, half a cup
  wiki: Tomato sauce
  roles: [pasta sauce, cooking sauce]
  made: { canned tomato: 80, water: 13, garlic-infused oil: 4, sugar: 1, basil: 1, salt: 0.8 }
  tips:
    fodmap fructose: Tomato sets the limit here, so keep to the serving on the jar.

gluten-free waffle:
  id: 12085
  portion: 75 g, 1 waffle
  wiki: Waffle
  roles: sweet breakfast
  made: { gluten-free flour: 33, milk: 28, egg: 18, butter: 14, sugar: 12, gluten-free baking powder: 0.8 }
  often: { soya flour: 2 }
  rows: { bls: D617000 }
  risks:
    wheat: Some brands use gluten-free wheat starch, which does not suit wheat allergy.

lentil burger:
  id: 12086
  also: [lentil patty]
  portion: 100 g, 1 patty
  wiki: Veggie burger
  roles: burger patty
  made: { lentils: 62, onion: 10, carrot: 9, oats: 8, breadcrumbs: 6, vegetable oil: 5, garlic: 0.6, cumin: 0.3 }
  often: { egg: 5, tomato paste: 2, soy sauce: 1, mustard: 1 }
  rows: { bls: X5A1050 }
  estimates:
    galactans: 2 A patty holds more lentils than the small serving that tests low in galactans.
