white rice:
  id: 6001
  also: [rice, long-grain rice, short-grain rice, boiled rice, steamed rice, jasmine rice, risotto rice, arborio rice, carnaroli rice, paella rice, pudding rice, parboiled rice, easy-cook rice]
  portion: 160 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: rice grains
  rows: { bls: C352032, fodmap: rice-white, nickel: rice-white-enriched-cooked, oxalate: rice-white-cooked-long-grain-2023 = 1 x 168878/1 }
  tips:
    fodmap fructans: Plain rice is among the gentlest starches. Flavoured pouches and restaurant pilau often add onion and garlic.
    salicylate: Strict elimination diets prefer plain long-grain or short-grain rice to fragrant kinds such as jasmine.

basmati rice:
  id: 6002
  also: [basmati]
  portion: 160 g, 1 cup, cooked
  wiki: Basmati
  roles: cooked grain
  is: plant
  family: rice grains
  rows: { bls: C352032, fodmap: rice-basmati, oxalate: rice-white-cooked-long-grain-2023 = 1 x 168878/1 }
  estimates:
    salicylate: 1 Some elimination diets count fragrant rice as moderate in salicylate.

brown rice:
  id: 6003
  also: [wholegrain rice, brown basmati rice]
  portion: 195 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: rice grains
  rows: { bls: C351032, fodmap: rice-brown, nickel: rice-brown-cooked, oxalate: rice-brown-cooked-long-grain-2023 = 1 x 169704/1 }
  tips:
    oxalate nickel: Most of it sits in the bran, so white rice has much less.

red rice:
  id: 6004
  also: [Camargue rice, matta rice, cargo rice]
  portion: 190 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: rice grains
  estimates:
    oxalate: 2 Like brown rice, it keeps its bran and the oxalate in it.
    nickel: 1 Like brown rice, it keeps its bran and the nickel in it.
    salicylate: 1 Some elimination diets count coloured rice as moderate in salicylate.

wild rice:
  id: 6005
  also: [manoomin]
  portion: 165 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: rice grains
  rows: { bls: C353132 }
  estimates:
    oxalate: 2 It is eaten with its bran, where grains keep their oxalate.
    nickel: 1 It is eaten with its bran, where grains keep their nickel.
    salicylate: 1 Some elimination diets count wild rice as moderate in salicylate.

sticky rice:
  id: 6006
  also: [glutinous rice, sweet rice, mochi rice]
  portion: 175 g, 1 cup, cooked
  wiki: Glutinous rice
  roles: cooked grain
  is: plant
  family: rice grains
  tips:
    gluten: Glutinous means sticky. The stickiness comes from starch, and the rice has no gluten.

rice flakes:
  id: 6007
  also: [flattened rice, beaten rice, flaked rice, aval]
  portion: 50 g, half a cup, dry
  wiki: Flattened rice
  roles: [porridge, cooked grain]
  is: plant
  family: rice grains
  rows: { oxalate: rice-flaked-2014 }
  estimates:
    nickel: 1 The flakes keep a little bran, and some nickel with it.

rice flour:
  id: 6008
  also: [white rice flour, ground rice, glutinous rice flour, sweet rice flour, mochiko]
  portion: 50 g, 5 tablespoons
  roles: [baking flour, thickener, coating]
  is: plant
  family: rice grains
  rows: { bls: C453000, frida: 1255, oxalate: white-rice-flour-2008 = 1 x 169714/1 }

brown rice flour:
  id: 6009
  also: [wholegrain rice flour]
  portion: 50 g, 5 tablespoons
  wiki: Rice flour
  roles: baking flour
  is: plant
  family: rice grains
  rows: { bls: C351000, frida: 156, oxalate: brown-rice-flour-2008 = 1 x 168898/1 }

rice bran:
  id: 6010
  portion: 15 g, 2 tablespoons
  wiki: Bran
  roles: bran and fibre
  is: plant
  family: rice grains
  rows: { bls: C457000, oxalate: rice-bran-2008 = 1 x 169713/1 }
  estimates:
    nickel: 2 Rice keeps most of its nickel in the bran, and low-nickel diet sheets count brans as high.

oats:
  id: 6011
  also: [rolled oats, porridge oats, oatmeal, oat flakes, jumbo oats, steel-cut oats, pinhead oatmeal, oat groats, quick oats, wholegrain oats, pure oats, old-fashioned oats]
  portion: 40 g, half a cup, dry
  wiki: Oat
  roles: porridge
  is: plant
  family: oat grains
  rows: { bls: C133000, frida: 59, fodmap: oats-dry }
  risks:
    gluten wheat: Ordinary oats often pick up wheat, barley or rye in the field and the mill.
  tips:
    gluten wheat: Buy oats labelled gluten-free, which are kept apart from other grains and tested.
    fodmap: A usual bowl of rolled oats stays under the limit, but a large one can pass it. Quick oats test higher, so have half as much.
    nickel: The nickel is in the grain itself, so rinsing does little. Rice flakes make a porridge with less.

gluten-free oats:
  id: 6012
  also: [gluten-free oatmeal, gluten-free rolled oats, gluten-free oat flakes, gluten-free oat flour]
  portion: 40 g, half a cup, dry
  wiki: Oat
  roles: porridge
  is: plant
  family: oat grains
  rows: { bls: C133000, frida: 59, fodmap: oats-dry }
  tips:
    gluten: A few people with coeliac disease react to avenin, the oat's own protein. Talk to your dietitian before adding oats.

oat bran:
  id: 6013
  portion: 20 g, 3 tablespoons
  wiki: Bran
  roles: [bran and fibre, porridge]
  is: plant
  family: oat grains
  rows: { bls: C138000, fodmap: oat-bran, oxalate: oat-bran-raw-2023 = 0.5 x 168872/1 }
  estimates:
    nickel: 2 Oats are rich in nickel, so even a few spoonfuls of the bran bring a good deal.
    oxalate: 1 Surveys disagree, finding from no oxalate in oat bran to a moderate amount.
  risks:
    gluten wheat: Ordinary oats often pick up wheat, barley or rye in the field and the mill.
  tips:
    oxalate: It adds fibre with far less oxalate than wheat or rice bran.

oat flour:
  id: 6014
  also: [ground oats]
  portion: 50 g, half a cup
  wiki: Oat
  roles: baking flour
  is: plant
  family: oat grains
  rows: { bls: C233000, frida: 59, fodmap: oats-dry, oxalate: oat-flour-2008 = 1 x 169741/1 }
  estimates:
    oxalate: 1 Oats hold less oxalate than whole wheat, but some surveys find a moderate amount.
  risks:
    gluten wheat: Ordinary oats often pick up wheat, barley or rye in the field and the mill.

wheat flour:
  id: 6015
  also: [flour, plain flour, white flour, all-purpose flour, bread flour, strong flour, strong white flour, cake flour, pastry flour, 00 flour, maida, fortified wheat flour, enriched flour]
  portion: 50 g, 6 tablespoons
  roles: [baking flour, thickener, coating]
  is: wheat
  family: refined wheat grains
  rows: { bls: C214100, frida: 1301, fructans: wheat, nickel: flour-white-all-purpose, oxalate: all-purpose-flour-2008 = 1 x 168894/1 }
  tips:
    fructans fodmap: The amount decides. A spoonful that thickens a sauce brings few fructans, while bread, pastry and cake bring many.
    gluten wheat: Flour hides in gravy, soups and coatings. Cornflour or rice flour does the same job there.

wholemeal flour:
  id: 6016
  also: [whole wheat flour, wholemeal wheat flour, wholegrain wheat flour, atta, chapati flour, graham flour, brown flour]
  portion: 50 g, 6 tablespoons
  wiki: Whole-wheat flour
  roles: baking flour
  is: wheat
  family: whole wheat grains
  rows: { bls: C211000, frida: [61, 189], fructans: wheat, oxalate: wheat-whole-grain-triticum-aestivum-2006 }
  tips:
    oxalate: The bran holds most of the oxalate, so white flour has less.

wheat:
  id: 6017
  also: [wheat berries, whole wheat, wholegrain wheat, wheat grain, cracked wheat, kibbled wheat, wheat flakes]
  portion: 50 g, 4 tablespoons, dry
  roles: cooked grain
  is: wheat
  family: whole wheat grains
  rows: { bls: C111000, frida: 189, fructans: wheat, oxalate: wheat-whole-grain-triticum-aestivum-2006 }
  tips:
    wheat gluten: Spelt, durum, emmer, einkorn and khorasan are all kinds of wheat, and semolina, couscous and bulgur are made from it.

wheat bran:
  id: 6018
  also: [bran, miller's bran]
  portion: 8 g, 2 tablespoons
  wiki: Bran
  roles: bran and fibre
  is: wheat
  family: whole wheat grains
  rows: { bls: C217000, frida: 617, fodmap: wheat-bran, oxalate: wheat-bran-2006 }
  estimates:
    fructans: 2 The bran is the part of wheat richest in fructans.
    nickel: 1 Wheat keeps much of its nickel in the bran, so even a few spoonfuls bring some.
  tips:
    fructans fodmap: Oat bran, rice bran and psyllium husk add fibre with fewer fructans.

wheatgerm:
  id: 6019
  also: [toasted wheatgerm]
  portion: 14 g, 2 tablespoons
  wiki: Cereal germ
  roles: bran and fibre
  is: wheat
  family: whole wheat grains
  traits: [otherAmines]
  rows: { bls: C114000, frida: 1084, oxalate: wheat-germ-toasted-plain-2023 = 0.0625 x 173896/2 }
  estimates:
    fructans: 1 The germ is rich in fructans, though a portion is small.
    galactans: 2 Wheat keeps most of its galactans in the germ.

wheat gluten:
  id: 6020
  also: [vital wheat gluten, gluten, gluten flour, wheat protein]
  portion: 25 g, 3 tablespoons
  wiki: Gluten
  roles: [binder, plant protein]
  is: wheat
  family: refined wheat grains
  estimates:
    fructans: 0 Most of the fructans are washed out along with the starch.
  tips:
    fructans: Gluten is a protein, not a FODMAP. Foods made from it often add garlic, onion or pulse flour.

semolina:
  id: 6021
  also: [durum wheat semolina, durum wheat, durum wheat flour, durum, wheat semolina, semola, sooji, suji, rava, farina]
  portion: 50 g, 5 tablespoons, dry
  roles: [baking flour, porridge, coating]
  is: wheat
  family: refined wheat grains
  rows: { bls: C219300, frida: 1311, fructans: wheat }

couscous:
  id: 6022
  also: [giant couscous, pearl couscous, Israeli couscous, ptitim, moghrabieh]
  portion: 160 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: refined wheat grains
  rows: { bls: C119232, fodmap: couscous-cooked, oxalate: couscous-cooked-2023 = 1 x 169700/1 }
  tips:
    gluten wheat fructans: Couscous is rolled from wheat semolina. Millet, quinoa or maize couscous gives a similar texture.

bulgur:
  id: 6023
  also: [bulgur wheat, bulgar wheat, burghul, bulghur]
  portion: 180 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: whole wheat grains
  rows: { bls: C119132, oxalate: bulgur-cooked-2023 = 1 x 170287/1 }
  tips:
    gluten wheat fructans: Quinoa stands in well for bulgur in tabbouleh and pilaf.

freekeh:
  id: 6024
  also: [frikeh, farik, roasted green wheat]
  portion: 160 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: whole wheat grains

spelt:
  id: 6025
  also: [spelt grain, pearled spelt, dinkel, spelt flakes, spelt wheat]
  portion: 190 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: whole wheat grains
  rows: { bls: C236032 }
  tips:
    gluten wheat: Spelt is sometimes sold as an alternative to wheat, but it is a wheat and has as much gluten.

spelt flour:
  id: 6026
  also: [white spelt flour, wholemeal spelt flour]
  portion: 50 g, 6 tablespoons
  wiki: Spelt
  roles: baking flour
  is: wheat
  family: refined wheat grains
  rows: { bls: C234000, frida: 1723 }
  estimates:
    oxalate: 2 Spelt holds oxalate as other wheats do, most of all in wholemeal flour.
  tips:
    fructans fodmap: Sieved white spelt flour has fewer fructans than wholemeal, and a long sourdough rise lowers them further.

farro:
  id: 6027
  also: [emmer, emmer wheat]
  portion: 170 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: whole wheat grains
  rows: { bls: C240132 }

einkorn:
  id: 6028
  also: [einkorn wheat, petit épeautre]
  portion: 170 g, 1 cup, cooked
  roles: cooked grain
  is: wheat
  family: whole wheat grains
  rows: { bls: C241132 }

khorasan wheat:
  id: 6029
  also: [Kamut, khorasan, khorasan flour, Kamut flour]
  portion: 50 g, 4 tablespoons, dry
  roles: [cooked grain, baking flour]
  is: wheat
  family: whole wheat grains
  rows: { usda: 169743 }

einkorn flour:
  id: 6030
  portion: 50 g, 6 tablespoons
  wiki: Einkorn
  roles: baking flour
  is: wheat
  family: whole wheat grains
  rows: { bls: C241000 }

emmer flour:
  id: 6031
  also: [farro flour]
  portion: 50 g, 6 tablespoons
  wiki: Emmer
  roles: baking flour
  is: wheat
  family: whole wheat grains
  rows: { bls: C240000 }

triticale:
  id: 6032
  also: [triticale flakes, triticale flour]
  portion: 50 g, 4 tablespoons, dry
  roles: cooked grain
  is: [wheat, rye]
  family: whole wheat grains
  tips:
    wheat gluten: It is a cross of wheat and rye, met mostly in multigrain bread and muesli.

rye:
  id: 6033
  also: [rye grain, rye berries, rye flakes, kibbled rye, wholegrain rye]
  portion: 50 g, 4 tablespoons, dry
  roles: [cooked grain, porridge]
  is: rye
  family: rye and barley grains
  rows: { bls: C121000, frida: 143, fructans: rye }
  estimates:
    fructans: 3 Rye is the grain richest in fructans, and tests high even in small portions.
    nickel: 1 Surveys disagree, and some find a moderate amount of nickel in whole rye.

rye flour:
  id: 6034
  also: [dark rye flour, light rye flour, wholemeal rye flour, wholegrain rye flour, rye meal]
  portion: 50 g, half a cup
  wiki: Rye
  roles: baking flour
  is: rye
  family: rye and barley grains
  rows: { bls: C221000, frida: 60, fructans: rye }
  estimates:
    fructans: 3 Rye is the grain richest in fructans, and tests high even in small portions.
    nickel: 1 Surveys disagree, and some find a moderate amount of nickel in whole rye.
  tips:
    wheat: Rye is not wheat, but most rye breads and bread mixes blend the two.

barley:
  id: 6035
  also: [barley grain, hulled barley, pot barley, barley flakes, barley groats, wholegrain barley]
  portion: 50 g, 4 tablespoons, dry
  roles: [cooked grain, porridge]
  is: barley
  family: rye and barley grains
  rows: { bls: C141000, frida: 176, fructans: barley, oxalate: barley-whole-grain-raw-2014 }
  estimates:
    oxalate: 2 Surveys disagree, and some find a good deal of oxalate in whole barley and its flour.

pearl barley:
  id: 6036
  also: [pearled barley]
  portion: 160 g, 1 cup, cooked
  roles: cooked grain
  is: barley
  family: rye and barley grains
  rows: { bls: C148032 }
  estimates:
    galactans: 2 A full portion of pearl barley tests high in galactans as well as fructans.
    oxalate: 1 Pearling takes off most of the bran, but some oxalate stays.
  tips:
    gluten: Look for it in broths, stews and dried soup mixes. Brown rice gives a similar chew.

barley flour:
  id: 6037
  also: [barley meal, beremeal, tsampa]
  portion: 50 g, 6 tablespoons
  roles: baking flour
  is: barley
  family: rye and barley grains
  rows: { bls: C243000, frida: 1294, fructans: barley }
  estimates:
    oxalate: 2 Surveys disagree, and some find a good deal of oxalate in whole barley and its flour.
    nickel: 1 Barley holds some nickel, above all when the whole grain is milled.

barley malt:
  id: 6038
  also: [malt, malted barley, malt flour, malted barley flour, diastatic malt]
  portion: 10 g, 1 tablespoon
  wiki: Malt
  roles: baking flour
  is: barley
  family: rye and barley grains
  rows: { oxalate: barley-malt-flour-2008 = 1 x 169740/1 }
  estimates:
    fructans: 1 Malting keeps barley's fructans, though malt is used in small amounts.
    galactans: 0 The sprouting grain uses up most of its galactans.
    nickel: 0 A spoonful of malt brings little nickel.
    histamine: 1 Some amines form as the grain sprouts, and histamine advice lists are wary of malt.
  tips:
    gluten: Malt on a label nearly always means barley. It turns up in cereals, chocolates and bedtime drinks.

quinoa:
  id: 6039
  also: [white quinoa, red quinoa, black quinoa, tricolour quinoa]
  portion: 185 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: pseudocereal grains
  rows: { bls: C118032, nickel: quinoa-cooked, oxalate: quinoa-cooked-2023 = 1 x 168917/1 }
  estimates:
    nickel: 2 Dry quinoa measures high in nickel, and a cupful can keep a good deal.
  tips:
    oxalate: Quinoa is a relative of spinach. Boiling it in plenty of water and draining removes only part of the oxalate.

quinoa flour:
  id: 6040
  also: [quinoa flakes]
  portion: 50 g, half a cup
  wiki: Quinoa
  roles: [baking flour, porridge]
  is: plant
  family: pseudocereal grains
  rows: { bls: C118000, frida: 1724 }

buckwheat:
  id: 6041
  also: [buckwheat groats, kasha, grechka]
  portion: 170 g, 1 cup, cooked
  roles: [cooked grain, porridge]
  is: plant
  family: pseudocereal grains
  rows: { bls: C320032, oxalate: buckwheat-groats-roasted-2023 = 1 x 170686/1 }
  estimates:
    nickel: 3 Buckwheat groats are among the grains richest in nickel.
    histamine: 1 Buckwheat holds little histamine, but some advice lists report reactions to it.
  tips:
    gluten wheat: Despite its name, buckwheat is a relative of rhubarb. Choose a pack labelled gluten-free, as it can share a mill with wheat.

buckwheat flour:
  id: 6042
  also: [sarrasin, kuttu flour, buckwheat flakes]
  portion: 50 g, 6 tablespoons
  wiki: Buckwheat
  roles: baking flour
  is: plant
  family: pseudocereal grains
  rows: { bls: C424000, frida: 1198 }
  estimates:
    histamine: 1 Buckwheat holds little histamine, but some advice lists report reactions to it.
    nickel: 3 Buckwheat is among the grains richest in nickel, and wholegrain flour keeps it.
  tips:
    gluten wheat: Choose flour labelled gluten-free, as mills often handle wheat too. Buckwheat noodles and pancakes often add wheat flour.

amaranth:
  id: 6043
  also: [amaranth grain, amaranth seeds, kiwicha, rajgira]
  portion: 125 g, half a cup, cooked
  wiki: Amaranth grain
  roles: [cooked grain, porridge]
  is: plant
  family: pseudocereal grains
  rows: { bls: C335032 }
  estimates:
    fructans: 1 Amaranth tests higher in fructans than quinoa or buckwheat.
    galactans: 2 A full portion of amaranth tests high in galactans.

amaranth flour:
  id: 6044
  also: [rajgira flour]
  portion: 50 g, 6 tablespoons
  wiki: Amaranth grain
  roles: baking flour
  is: plant
  family: pseudocereal grains
  rows: { bls: C335000 }
  estimates:
    fructans galactans: 2 Amaranth flour tests high in fructans and galactans.

millet:
  id: 6045
  also: [hulled millet, proso millet, foxtail millet, pearl millet, bajra]
  portion: 175 g, 1 cup, cooked
  roles: [cooked grain, porridge]
  is: plant
  family: millets and sorghum
  rows: { bls: C334032, oxalate: millet-cooked-2008 = 1 x 168871/1 }
  estimates:
    nickel: 3 Millet is among the grains richest in nickel.

millet flour:
  id: 6046
  also: [bajra flour, ragi flour, finger millet flour, millet flakes]
  portion: 50 g, 6 tablespoons
  wiki: Millet
  roles: [baking flour, porridge]
  is: plant
  family: millets and sorghum
  rows: { bls: C433000, frida: 331, oxalate: pear-millet-whole-grain-raw-2014 }

sorghum:
  id: 6047
  also: [jowar, milo grain, guinea corn]
  portion: 170 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: millets and sorghum

sorghum flour:
  id: 6048
  also: [jowar flour]
  portion: 50 g, 6 tablespoons
  wiki: Sorghum
  roles: baking flour
  is: plant
  family: millets and sorghum
  rows: { usda: 168943 }

teff flour:
  id: 6049
  also: [teff, tef]
  portion: 50 g, 6 tablespoons
  wiki: Teff
  roles: [baking flour, porridge]
  is: plant
  family: millets and sorghum
  rows: { usda: 169747 }
  estimates:
    oxalate: 3 Teff is always milled whole, and its tiny grains are rich in oxalate.
  tips:
    gluten wheat: Teff has no gluten, but restaurants often mix it with wheat or barley for injera.

fonio:
  id: 6050
  also: [acha]
  portion: 160 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: millets and sorghum

polenta:
  id: 6051
  also: [cooked polenta, cornmeal mush, mămăligă]
  portion: 240 g, 1 cup, cooked
  roles: [starchy mash, cooked grain]
  is: corn
  family: milled maize
  rows: { bls: C526000, fodmap: polenta-cornmeal }
  tips:
    dairy lactose: This is polenta cooked in water. Restaurants usually beat in butter and cheese, so ask.

cornmeal:
  id: 6052
  also: [maize meal, mealie meal, dry polenta, maize semolina, dried corn, maize, whole maize, milled corn]
  portion: 40 g, 4 tablespoons
  roles: [baking flour, coating]
  is: corn
  family: milled maize
  rows: { bls: C346000, fodmap: polenta-cornmeal, oxalate: cornmeal-2008 = 1 x 168867/1 }
  tips:
    gluten wheat: Plain cornmeal has no wheat, but cornbread mixes and self-rising cornmeal often do.

maize flour:
  id: 6053
  also: [makki ka atta, wholegrain maize flour, masarepa, arepa flour]
  portion: 50 g, 6 tablespoons
  wiki: Cornmeal
  roles: [baking flour, coating]
  is: corn
  family: milled maize
  rows: { bls: C443000, frida: 1297, oxalate: corn-flour-2008 = 1 x 170290/1 }
  estimates:
    oxalate: 1 Surveys find little oxalate in maize flour but much more in coarser meal from the same grain.
  tips:
    gluten wheat: This is what Americans call corn flour. It can share a mill with wheat, so look for a gluten-free label.

masa harina:
  id: 6054
  also: [masa, masa flour, nixtamalised corn flour, Maseca]
  portion: 55 g, half a cup
  wiki: Masa
  roles: baking flour
  is: corn
  family: milled maize
  estimates:
    oxalate: 2 Tortillas made from it hold a fair amount of oxalate.

corn grits:
  id: 6055
  also: [hominy grits, maize grits, grits]
  portion: 250 g, 1 cup, cooked
  wiki: Grits
  roles: [porridge, starchy mash]
  is: corn
  family: milled maize
  rows: { bls: C347032, nickel: corn-hominy-grits-enriched-cooked, oxalate: corn-grits-regular-quick-enriched-cooked-with-water-no-salt-2023 = 1 x 171655/1 }

hominy:
  id: 6056
  also: [nixtamal, samp, mote]
  portion: 165 g, 1 cup, cooked
  roles: cooked grain
  is: corn
  family: milled maize
  risks:
    sulfites: Canned hominy often has sulfites added to keep it white.

cornflour:
  id: 6057
  also: [corn starch, maize starch, Maizena]
  portion: 8 g, 1 tablespoon
  wiki: Corn starch
  roles: [thickener, coating]
  is: corn
  family: pure cooking starches
  rows: { bls: C446000, frida: 409, oxalate: cornstarch-2008 = 1 x 169698/1 }
  tips:
    wheat gluten: In Australia, wheaten cornflour is made from wheat. Check that the pack says maize.
    sulfites: The maize is steeped with sulfur dioxide, and traces can stay in the starch. Check the label if you react to very small amounts.
    corn: Arrowroot, tapioca starch and potato starch thicken in the same way.

potato starch:
  id: 6058
  also: [potato flour, katakuriko]
  portion: 10 g, 1 tablespoon
  roles: [thickener, coating, baking flour]
  is: nightshade
  family: pure cooking starches
  rows: { bls: K230000, frida: 1272 }
  tips:
    nightshades: Look for it in gluten-free baking and on ready-grated cheese.
    sulfites: Some makers use sulfites to keep it white. Check the label if you react to very small amounts.

tapioca starch:
  id: 6059
  also: [tapioca, tapioca flour, cassava starch, tapioca pearls, sabudana, polvilho]
  portion: 15 g, 2 tablespoons
  wiki: Tapioca
  roles: [thickener, baking flour]
  is: plant
  family: pure cooking starches
  rows: { bls: K512000 }

arrowroot:
  id: 6060
  also: [arrowroot powder, arrowroot starch, arrowroot flour]
  portion: 8 g, 1 tablespoon
  roles: thickener
  is: plant
  family: pure cooking starches
  rows: { bls: K550000 }

sago:
  id: 6061
  also: [sago pearls, sago starch]
  portion: 25 g, 2 tablespoons, dry
  roles: thickener
  is: plant
  family: pure cooking starches
  rows: { cofid: 11-023 }

rice starch:
  id: 6062
  portion: 8 g, 1 tablespoon
  wiki: Starch
  roles: thickener
  is: plant
  family: pure cooking starches
  rows: { bls: C456000 }

wheat starch:
  id: 6063
  also: [wheaten cornflour]
  portion: 10 g, 1 tablespoon
  wiki: Starch
  roles: thickener
  is: wheat
  family: pure cooking starches
  rows: { bls: C216000 }
  tips:
    gluten wheat: Ordinary wheat starch keeps some gluten. The specially washed kind in gluten-free foods suits most people with coeliac disease, but not those with wheat allergy.

mung bean starch:
  id: 6064
  also: [green bean starch]
  portion: 10 g, 1 tablespoon
  wiki: Mung bean
  roles: thickener
  is: plant
  family: pure cooking starches

sweet potato starch:
  id: 6065
  portion: 10 g, 1 tablespoon
  wiki: Starch
  roles: [thickener, coating]
  is: plant
  family: pure cooking starches

cassava flour:
  id: 6066
  also: [manioc flour, yuca flour, farinha de mandioca]
  portion: 50 g, 6 tablespoons
  wiki: Cassava
  roles: baking flour
  is: plant
  estimates:
    fructose: 0 Cassava holds little fructose beyond its glucose.
    sorbitol mannitol: 0 Cassava does not store sugar alcohols.
    fructans: 0 Cassava stores starch, and few fructans.
    galactans: 1 Larger portions of cassava test moderate for galactans, and the flour is the whole root dried.
    histamine: 0 Unfermented cassava holds next to no histamine.
    salicylate: 0 Peeled starchy roots hold little salicylate.
    oxalate: 2 Unlike tapioca starch, the flour keeps the root's oxalate.
    nickel: 1 Drying concentrates the nickel in the root.

gram flour:
  id: 6067
  also: [chickpea flour, besan, garbanzo flour, chana flour]
  portion: 45 g, half a cup
  roles: [baking flour, coating, binder]
  is: plant
  family: pulse flours
  rows: { bls: H720400, frida: 1803 }
  tips:
    galactans fodmap: It is the base of bhajis and pakoras, and turns up in many gluten-free foods.
    gluten: Chickpeas have no gluten, but the flour can share a mill with wheat. Look for a gluten-free label.

soya flour:
  id: 6068
  also: [soy flour, soybean flour, kinako]
  portion: 20 g, 4 tablespoons
  wiki: Soybean
  roles: baking flour
  is: soy
  family: pulse flours
  traits: [otherAmines]
  rows: { cofid: 11-898, bls: H764400, frida: 154, oxalate: soy-flour-2008 = 1 x 174273/1 }
  ignore:
    bls fructose: The figure is borrowed from another food and is far above that of whole soya beans.
  tips:
    soy: Most British sliced bread has a little soya flour in it.

lupin flour:
  id: 6069
  also: [lupine flour, lupin flakes, lupin protein]
  portion: 20 g, 3 tablespoons
  wiki: Lupin bean
  roles: baking flour
  is: lupin
  family: pulse flours
  rows: { bls: H731400 }
  tips:
    lupin: Look for it in continental pastries, waffles and gluten-free or low-carb baking.
    peanuts: Some people with peanut allergy also react to lupin. Ask your allergy clinic before trying it.

pea flour:
  id: 6070
  also: [peasemeal, yellow pea flour]
  portion: 30 g, 4 tablespoons
  wiki: Peasemeal
  roles: baking flour
  is: plant
  family: pulse flours
  rows: { bls: H710400, frida: 592 }

lentil flour:
  id: 6071
  also: [red lentil flour]
  portion: 45 g, 6 tablespoons
  wiki: Lentil
  roles: baking flour
  is: plant
  family: pulse flours
  rows: { bls: H730400, frida: 1799 }

coconut flour:
  id: 6072
  portion: 30 g, 4 tablespoons
  wiki: Coconut
  roles: baking flour
  is: plant
  family: coconut flesh
  estimates:
    fructose: 2 Coconut flour tests high in excess fructose.
    sorbitol: 2 Pressing out the fat concentrates the sorbitol in coconut.
    fructans: 2 Coconut flour tests high in fructans.
    nickel: 3 Pressing out the fat concentrates the nickel in coconut.
  tips:
    oxalate: It has far less oxalate than ground almonds, though it soaks up much more liquid.

chestnut flour:
  id: 6073
  also: [farina di castagne]
  portion: 50 g, half a cup
  wiki: Chestnut
  roles: baking flour
  is: tree nut
  family: oily tree nuts
  rows: { bls: H230400 }
  estimates:
    fructans galactans: 1 Drying concentrates the fructans and galactans in chestnuts.
    histamine: 0 Histamine advice lists count sweet chestnuts as well tolerated.

black rice:
  id: 6074
  also: [forbidden rice, purple rice, Venere rice]
  portion: 180 g, 1 cup, cooked
  roles: cooked grain
  is: plant
  family: rice grains
  estimates:
    oxalate: 2 Like brown rice, it keeps its bran and the oxalate in it.
    nickel: 1 Like brown rice, it keeps its bran and the nickel in it.
    salicylate: 1 Some elimination diets count coloured rice as moderate in salicylate.

gluten-free wheat starch:
  id: 6075
  also: [Codex wheat starch, deglutinised wheat starch]
  portion: 50 g, 6 tablespoons
  wiki: Gluten-free diet
  roles: baking flour
  is: refined wheat
  family: pure cooking starches
  rows: { bls: C216000 }
  tips:
    wheat: Gluten-free does not mean wheat-free. This starch is in some gluten-free bread, pizza bases and flour mixes.

garri:
  id: 6076
  also: [gari, cassava grits]
  portion: 60 g, half a cup, dry
  roles: starchy mash
  is: plant
  traits: [fermented]
  rows: { cofid: 11-899 }
  estimates:
    fructose: 0 Fermenting and pressing leave little fructose in the cassava.
    sorbitol: 0 Cassava does not store sorbitol.
    mannitol: 1 The bacteria that sour cassava can turn some of its sugar into mannitol.
    fructans: 0 Cassava stores starch, and few fructans.
    galactans: 1 Larger portions of cassava test moderate for galactans.
    salicylate: 0 Peeled starchy roots hold little salicylate.
    oxalate: 1 Fermenting and pressing remove only part of the root's oxalate.
    nickel: 1 Drying concentrates the nickel in the root.

self-raising flour:
  id: 6077
  also: [self-rising flour]
  portion: 50 g, 6 tablespoons
  wiki: Flour
  roles: baking flour
  made: { wheat flour: 98, bicarbonate of soda: 1.5 }
  rows: { cofid: 11-888 }

malted wheat flour:
  id: 6078
  also: [Granary flour, malthouse flour, malted grain flour]
  portion: 50 g, 6 tablespoons
  wiki: Malt
  roles: baking flour
  made: { wheat flour: 60, wholemeal flour: 23, wheat: 15, barley malt: 2 }
  often: { rye flour: 3 }

gluten-free flour:
  id: 6079
  also: [gluten-free plain flour, gluten-free flour blend, gluten-free all-purpose flour]
  portion: 50 g, 6 tablespoons
  wiki: Gluten-free diet
  roles: [baking flour, thickener, coating]
  made: { rice flour: 55, potato starch: 20, tapioca starch: 15, cornflour: 10 }
  often: { xanthan gum: 0.5 }
  rows: { bls: C414100 }
  tips:
    fodmap galactans: Blends based on rice and starches test low. Those with gram, soya, pea or lupin flour may not.
    wheat: A few blends are based on gluten-free wheat starch, which does not suit wheat allergy.
    corn nightshades: Blends differ. Rice flour with tapioca starch makes one without maize or potato.
    oxalate nickel: Blends with buckwheat, brown rice or almond flour hold more than plain white ones.

gluten-free self-raising flour:
  id: 6080
  also: [gluten-free self-rising flour]
  portion: 50 g, 6 tablespoons
  wiki: Gluten-free diet
  roles: baking flour
  made: { gluten-free flour: 95, gluten-free baking powder: 4, xanthan gum: 1 }

mixed grains:
  id: 6081
  also: [multigrain, grain mix]
  portion: 125 g, half a pouch, cooked
  wiki: Whole grain
  roles: cooked grain
  made: { bulgur: 30, brown rice: 25, pearl barley: 20, quinoa: 15, spelt: 8, sunflower oil: 2 }

starch:
  id: 6082
  also: [food starch, vegetable starch, edible starch]
  portion: 8 g, 1 tablespoon
  roles: thickener
  is: plant
  family: pure cooking starches
  risks:
    corn: Starch with no plant named is most often from maize.
    nightshades: Starch with no plant named is often from potato.
    gluten wheat: Starch is often made from wheat, above all in Europe and Australia.
  tips:
    gluten wheat: British, EU, American and Australian labels must name wheat when the starch comes from it. With unpackaged food, ask.

pea starch:
  id: 6083
  portion: 10 g, 1 tablespoon
  wiki: Starch
  roles: thickener
  is: plant
  family: pure cooking starches
