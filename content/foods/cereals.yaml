porridge:
  id: 9001
  also: [porridge with milk, oat porridge, oatmeal with milk]
  portion: 250 g, 1 bowl
  roles: porridge
  made: { semi-skimmed milk: 88, oats: 15 }
  rows: { bls: X9A2100 }
  estimates:
    nickel: 3 It holds as many oats as porridge made with water, which measures very high in nickel.
  tips:
    lactose fodmap: The lactose is all in the milk. Make it with water or lactose-free milk.

porridge with water:
  id: 9002
  also: [oatmeal with water, cooked oats]
  portion: 250 g, 1 bowl
  wiki: Porridge
  roles: porridge
  made: { water: 85, oats: 15 }
  rows: { bls: X9A2120, nickel: oatmeal-plain-quick-cooked }
  tips:
    gluten wheat: Use oats labelled gluten-free.

instant porridge:
  id: 9003
  also: [porridge pot, instant oatmeal]
  portion: 55 g, 1 pot, dry
  wiki: Oatmeal
  roles: porridge
  made: { oats: 68, sugar: 16, skimmed milk powder: 16 }
  often: { soya lecithin: 0.3 }
  estimates:
    fructans galactans: 1 A full serving of quick oats tests moderate in fructans and galactans, where rolled oats test low.
    nickel: 3 It holds as many oats as porridge made with water, which measures very high in nickel.
  tips:
    lactose dairy: Pots that need only water hold milk powder. Plain sachets are usually just oats.

semolina porridge:
  id: 9004
  also: [Cream of Wheat]
  portion: 250 g, 1 bowl
  roles: porridge
  made: { milk: 88, semolina: 10, sugar: 4 }
  rows: { bls: X951113 }
  estimates:
    oxalate: 2 A bowl of wheat porridge measures high in oxalate.

overnight oats:
  id: 9005
  portion: 220 g, 1 jar
  wiki: Muesli
  roles: [porridge, cold cereal]
  made: { milk: 52, yoghurt: 25, oats: 20 }
  often: { chia seeds: 3, honey: 3 }

Bircher muesli:
  id: 9006
  portion: 200 g, 1 bowl
  wiki: Muesli
  roles: [cold cereal, porridge]
  made: { apple: 30, yoghurt: 25, milk: 22, oats: 17, hazelnuts: 3, raisins: 3 }
  often: { honey: 3 }
  rows: { bls: X092060 }

muesli:
  id: 9007
  also: [Swiss-style muesli, fruit and nut muesli, Alpen]
  portion: 50 g, half a cup
  roles: cold cereal
  made: { oats: 45, wheat: 27, raisins: 19, hazelnuts: 3, almonds: 3 }
  often: { dried apricot: 3, whey powder: 3, barley malt extract: 1 }
  rows: { bls: C512600, frida: 396, fodmap: muesli }
  tips:
    fodmap fructans fructose: Dried fruit and wheat flakes bring most of the FODMAPs. Mix your own from oats and pumpkin seeds.

granola:
  id: 9008
  also: [crunchy muesli, toasted muesli, oat clusters]
  portion: 50 g, half a cup
  roles: cold cereal
  made: { oats: 66, sugar: 17, rapeseed oil: 12, sunflower seeds: 4 }
  often: { honey: 5, almonds: 6, raisins: 8, wheat flour: 5, desiccated coconut: 2, soya lecithin: 0.3, glucose syrup: 4 }
  rows: { bls: C514200, nickel: cereal-granola, oxalate: 100-natural-granola-oats-wheat-honey-2023 = 1.33 x 173892/1 }
  risks:
    peanuts sesame: Granola often holds peanuts or sesame, or is made beside them.
    dairy: Some kinds add milk powder, butter or chocolate.
  tips:
    fodmap fructans: Low-sugar granolas often use chicory root fibre, which is rich in fructans.

cornflakes:
  id: 9009
  portion: 30 g, 1 cup
  wiki: Corn flakes
  roles: [cold cereal, coating]
  made: { cornmeal: 90, sugar: 7, barley malt extract: 1.8, salt: 1.1 }
  rows: { bls: C515000, frida: 395, fodmap: corn-flakes, nickel: cereal-corn-flakes, oxalate: corn-flakes-2023 = 1.5 x 57134000/1 }
  estimates:
    salicylate: 2 Patient lists put maize cereals high in salicylate.
  overrule:
    oxalate nickel: 0 The germ and bran are taken off before flaking, so the flakes measure lower than whole maize.
  tips:
    gluten: The gluten comes from barley malt flavouring. Versions labelled gluten-free leave it out.

frosted flakes:
  id: 9010
  also: [Frosties, frosted cornflakes]
  portion: 30 g, 1 small bowl
  wiki: Frosted Flakes
  roles: cold cereal
  made: { cornflakes: 68, sugar: 32 }
  rows: { bls: C515600, frida: 436, oxalate: frosted-flakes-2023 = 1.33 x 172990/1 }

honey nut cornflakes:
  id: 9011
  also: [Crunchy Nut]
  portion: 30 g, 1 small bowl
  wiki: Crunchy Nut
  roles: cold cereal
  made: { cornflakes: 65, sugar: 26, peanuts: 7, honey: 1.5 }
  rows: { bls: C515300 }
  risks:
    treeNuts: They are often made beside cereals with tree nuts.
  tips:
    peanuts: The nut in the name is peanut.

crisped rice cereal:
  id: 9012
  also: [Rice Krispies, Rice Bubbles, rice pops, crisped rice, rice crispies, puffed rice cereal]
  portion: 30 g, 1 cup
  wiki: Rice Krispies
  roles: cold cereal
  made: { rice flour: 89, sugar: 8, barley malt extract: 1.8, salt: 1 }
  rows: { frida: 263, cofid: 11-750, fodmap: rice-bubbles, nickel: cereal-crisped-rice, oxalate: rice-krispies-2023 = 1.5 x 173887/2 }
  tips:
    gluten: The gluten comes from barley malt flavouring. Versions labelled gluten-free leave it out.

chocolate rice cereal:
  id: 9013
  also: [Coco Pops, Cocoa Krispies]
  portion: 30 g, 1 small bowl
  wiki: Cocoa Krispies
  roles: cold cereal
  made: { rice flour: 75, sugar: 17, cocoa powder: 5, barley malt extract: 1.5, salt: 0.7 }
  often: { glucose syrup: 4, skimmed milk powder: 1 }
  rows: { cofid: 11-753 }

puffed rice:
  id: 9014
  also: [murmura]
  portion: 15 g, 1 cup
  roles: cold cereal
  made: { rice flour: 100 }
  rows: { bls: C532000, oxalate: puffed-rice-2023 = 1 x 173912/1 }
  tips:
    gluten: Plain puffed rice is only rice. Crisped rice cereals add barley malt.

puffed wheat:
  id: 9015
  portion: 20 g, 1 bowl
  wiki: Puffed grain
  roles: cold cereal
  made: { wheat: 100 }
  rows: { bls: C531000, oxalate: puffed-wheat-2023 = 1 x 173913/1 }
  estimates:
    fructans: 2 Whole wheat cereals test high for fructans by the bowl.

honey puffed wheat:
  id: 9016
  also: [Sugar Puffs, Honey Smacks]
  portion: 30 g, 1 bowl
  wiki: Honey Monster Puffs
  roles: cold cereal
  made: { wheat: 65, sugar: 20, glucose syrup: 12, honey: 3 }
  often: { soya lecithin: 0.2 }
  rows: { bls: C537000, frida: 823 }

puffed quinoa:
  id: 9017
  also: [quinoa pops]
  portion: 20 g, 1 cup
  wiki: Puffed grain
  roles: cold cereal
  made: { quinoa flour: 100 }
  rows: { bls: C530200 }

wheat biscuit cereal:
  id: 9018
  also: [Weetabix, Weet-Bix, wheat bisks]
  portion: 38 g, 2 biscuits
  wiki: Weetabix
  roles: cold cereal
  made: { wheat: 95, barley malt extract: 2, sugar: 2.5, salt: 0.3 }
  rows: { cofid: 11-773, oxalate: wheetabix-whole-wheat-2008 = 1 x 169040/1 }

shredded wheat:
  id: 9019
  portion: 47 g, 2 biscuits
  roles: cold cereal
  made: { wheat: 100 }
  rows: { cofid: 11-775, oxalate: shredded-wheat-2023 = 1.33 x 173911/1 }

frosted wheats:
  id: 9020
  also: [Mini-Wheats, frosted shredded wheat]
  portion: 50 g, 1 cup
  wiki: Frosted Mini-Wheats
  roles: cold cereal
  made: { shredded wheat: 82, sugar: 18 }
  often: { gelatine: 0.3 }
  rows: { nickel: cereal-shredded-wheat-frosted }
  tips:
    meat beef: The frosting is often set with beef gelatine.

malted wheat cereal:
  id: 9021
  also: [Shreddies, malted wheaties, Wheat Chex]
  portion: 40 g, 1 bowl
  wiki: Shreddies
  roles: cold cereal
  made: { wheat: 86, sugar: 11, barley malt extract: 2, salt: 0.7 }
  rows: { cofid: 11-761 }
  estimates:
    fructans: 2 Whole wheat cereals test high for fructans by the bowl.

bran flakes:
  id: 9022
  portion: 30 g, 1 small bowl
  roles: [cold cereal, bran and fibre]
  made: { wheat: 68, wheat bran: 18, sugar: 11, barley malt extract: 2, salt: 0.8 }
  rows: { cofid: 11-763, oxalate: 40-bran-flakes-2023 = 1.33 x 173888/1 }

raisin bran:
  id: 9023
  also: [Sultana Bran]
  portion: 50 g, 1 bowl
  roles: cold cereal
  made: { bran flakes: 74, raisins: 26 }
  rows: { nickel: cereal-bran-with-raisins, oxalate: raisin-bran-2023 = 1 x 171650/1 }

bran cereal:
  id: 9024
  also: [All-Bran, bran sticks, high-fibre bran]
  portion: 40 g, 1 small bowl
  wiki: All-Bran
  roles: [cold cereal, bran and fibre]
  made: { wheat bran: 82, sugar: 14, barley malt extract: 3, salt: 1 }
  rows: { cofid: 11-767, fodmap: all-bran }
  estimates:
    fructans: 3 A bowlful is nearly all wheat bran, the part of the grain richest in fructans.
  tips:
    fodmap fructans: Oat bran or a spoonful of linseed gives fibre with far fewer fructans.

fruit and fibre cereal:
  id: 9025
  also: [Fruit 'n Fibre]
  portion: 40 g, 1 bowl
  wiki: Fruit 'n Fibre
  roles: cold cereal
  made: { wheat: 64, raisins: 17, sugar: 9, desiccated coconut: 3, dried banana: 3, dried apple: 1.5, hazelnuts: 1, barley malt extract: 1.5 }
  rows: { cofid: 11-779 }

rice and wheat flakes:
  id: 9026
  also: [Special K, multigrain flakes, malted flakes]
  portion: 30 g, 1 cup
  wiki: Special K
  roles: cold cereal
  made: { rice flour: 46, wheat: 38, sugar: 12, barley malt extract: 3, salt: 1 }
  often: { skimmed milk powder: 1.5 }
  rows: { bls: C522100, cofid: 11-760 }

multigrain hoops:
  id: 9027
  also: [Cheerios, multigrain Cheerios]
  portion: 30 g, 1 cup
  wiki: Cheerios
  roles: cold cereal
  made: { oat flour: 30, wholemeal flour: 30, barley flour: 18, sugar: 17, wheat starch: 4, salt: 0.8 }
  often: { maize flour: 2 }
  rows: { cofid: 11-1019 }
  estimates:
    fructans: 1 It is made partly from wheat, and a bowl can pass the limit for fructans.
  tips:
    gluten wheat: British Cheerios hold wheat and barley. The plain American ones are made from oats.

oat hoops:
  id: 9028
  also: [toasted oat cereal, oat rings]
  portion: 30 g, 1 cup
  wiki: Cheerios
  roles: cold cereal
  made: { oat flour: 90, sugar: 4, cornflour: 5, salt: 1 }
  rows: { nickel: cereal-oat-ring, oxalate: cheerios-2023 = 1.5 x 173884/1 }

honey hoops:
  id: 9029
  also: [Honey Nut Cheerios, honey loops]
  portion: 30 g, 1 cup
  wiki: Honey Nut Cheerios
  roles: cold cereal
  made: { oat flour: 66, sugar: 24, honey: 4, cornflour: 5, salt: 1 }
  often: { wholemeal flour: 25 }
  rows: { cofid: 11-755, nickel: cereal-oat-ring-honey }
  risks:
    treeNuts: Honey nut kinds are often flavoured with almond.

chocolate cereal:
  id: 9030
  also: [Weetos, Chocapic, chocolate hoops]
  portion: 30 g, 1 small bowl
  wiki: Breakfast cereal
  roles: cold cereal
  made: { wholemeal flour: 52, sugar: 23, maize flour: 17, cocoa powder: 6, sunflower oil: 1.5, salt: 0.5 }
  often: { barley malt extract: 1.5, skimmed milk powder: 1, soya lecithin: 0.3 }
  rows: { bls: C539200, cofid: 11-762 }

chocolate pillow cereal:
  id: 9031
  also: [Krave, chocolate pillows]
  portion: 30 g, 1 small bowl
  wiki: Krave (cereal)
  roles: cold cereal
  made: { wheat flour: 28, oat flour: 14, rice flour: 14, chocolate hazelnut spread: 36, sugar: 8 }
  rows: { bls: C534500 }
  estimates:
    fructans: 1 It is made partly from wheat, and a bowl can pass the limit for fructans.

cinnamon cereal:
  id: 9032
  also: [Cinnamon Toast Crunch, Curiously Cinnamon, Cini Minis]
  portion: 30 g, 1 small bowl
  wiki: Cinnamon Toast Crunch
  roles: cold cereal
  made: { wholemeal flour: 42, sugar: 25, rice flour: 22, sunflower oil: 8, maltodextrin: 2, cinnamon: 0.5, salt: 1 }
  often: { soya lecithin: 0.3 }
  rows: { bls: C534100, oxalate: cinnamon-toast-crunch-2023 = 1 x 57125000/1 }
  estimates:
    fructans: 1 It is made partly from wheat, and a bowl can pass the limit for fructans.

fruit-flavoured hoops:
  id: 9033
  also: [Froot Loops, fruit loops]
  portion: 30 g, 1 cup
  wiki: Froot Loops
  roles: cold cereal
  made: { maize flour: 32, sugar: 31, wheat flour: 23, oat flour: 11, vegetable oil: 2, salt: 1, food colouring: 0.2 }
  often: { soya oil: 1 }
  estimates:
    salicylate: 2 Patient lists put flavoured breakfast cereals high in salicylate.
    fructans: 1 It is made partly from wheat, and a bowl can pass the limit for fructans.

wheat and barley nuggets:
  id: 9034
  also: [Grape-Nuts]
  portion: 58 g, half a cup
  wiki: Grape-Nuts
  roles: cold cereal
  made: { wholemeal flour: 75, barley malt: 23, salt: 1.2, yeast: 0.8 }
  rows: { oxalate: grape-nuts-2023 = 1 x 171647/1 }

breakfast cereal:
  id: 9035
  also: [cold cereal, boxed cereal]
  portion: 35 g, 1 bowl
  roles: cold cereal
  made: { wheat: 45, cornmeal: 20, rice flour: 15, sugar: 17, barley malt extract: 1.8, salt: 0.8 }
  often: { oats: 15, skimmed milk powder: 1, soya lecithin: 0.3, honey: 1.5 }
  rows: { ciqual: 32003 }
  risks:
    treeNuts peanuts: Many cereals hold nuts or are made beside them.
  tips:
    gluten wheat corn: This entry is a typical mixed-grain cereal. Kinds differ, so look up the one you eat.

puffed amaranth:
  id: 9036
  also: [popped amaranth]
  portion: 20 g, 1 cup
  wiki: Amaranth grain
  roles: cold cereal
  made: { amaranth flour: 100 }
  rows: { bls: C530100 }

millet porridge:
  id: 9037
  also: [Hirsebrei]
  portion: 250 g, 1 bowl
  wiki: Millet
  roles: porridge
  made: { milk: 62, millet: 36, sugar: 4 }
  often: { butter: 2, honey: 3 }
  rows: { bls: X9A2000 }
  tips:
    lactose dairy: It cooks just as well in water or a plant drink.
