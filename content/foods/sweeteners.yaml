sugar:
  id: 20001
  also: [white sugar, granulated sugar, caster sugar, castor sugar, superfine sugar, table sugar, sucrose, cane sugar, beet sugar, sugar cubes, rock sugar, pearl sugar, mishri]
  portion: 12 g, 1 tablespoon
  roles: sugar
  is: plant
  family: refined cane and beet sugars
  rows: { bls: S111000, frida: 77, usda: 169655, nickel: sugar-white-granulated, oxalate: sugar-granulated-2023 = 1 x 169655/2 }
  tips:
    fructose: The gut takes up the fructose in sugar along with its glucose. Very sweet meals can still be too much.
brown sugar:
  id: 20002
  also: [light brown sugar, dark brown sugar, soft brown sugar]
  portion: 12 g, 1 tablespoon
  roles: sugar
  is: plant
  family: refined cane and beet sugars
  rows: { frida: 876, usda: 168833 }
  tips:
    salicylate: The darker the sugar, the more molasses and salicylate it holds, so choose a light one.
icing sugar:
  id: 20003
  also: [powdered sugar, confectioners' sugar, icing mixture]
  portion: 15 g, 2 tablespoons
  wiki: Powdered sugar
  roles: [sugar, cake topping]
  is: plant
  family: refined cane and beet sugars
  rows: { bls: S111100, usda: 169656 }
  risks:
    corn: American powdered sugar and Australian icing mixture often hold corn starch to stop lumps.
  tips:
    corn: Look for pure icing sugar, or one made with tapioca starch.
    gluten: A few icing mixtures use wheat starch, so read the label or buy pure icing sugar.
honey:
  id: 20004
  also: [runny honey, set honey, raw honey, manuka honey, acacia honey, clover honey, blossom honey, comb honey]
  portion: 21 g, 1 tablespoon
  roles: [syrup, sweet spread]
  is: honey
  family: bee honeys
  rows: { bls: S120000, frida: 1176, nickel: honey }
  tips:
    fructose: Honeys that stay runny, such as acacia, hold the most fructose. Maple syrup or rice malt syrup does the same job.
glucose syrup:
  id: 20005
  also: [liquid glucose, dried glucose syrup, glucose syrup solids, confectioner's glucose]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: plant
  family: starch sugars
  rows: { bls: S151000 }
  risks:
    corn: Often made from corn starch.
    wheat: Often made from wheat starch in Europe and Australia, and traces of wheat protein can remain.
  tips:
    gluten: Refining leaves it within the gluten-free limit, even when it is made from wheat.
    fructose: Glucose-fructose syrup is a different product, and can hold more fructose than glucose.
    sulfites: Some tubs sold for baking hold enough sulfite to declare it, so read the label.
demerara sugar:
  id: 20006
  also: [raw sugar, turbinado sugar, golden caster sugar, raw cane sugar, evaporated cane juice]
  portion: 12 g, 1 tablespoon
  wiki: Brown sugar
  roles: sugar
  is: plant
  family: refined cane and beet sugars
  rows: { bls: S112000, usda: 170674 }
  estimates:
    salicylate: 1 Patient lists put raw sugar in the moderate salicylate group.
golden syrup:
  id: 20007
  also: [light treacle, refiner's syrup, partially inverted refiner's syrup, cane syrup]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: plant
  family: refined cane and beet sugars
  rows: { frida: 1098, cofid: 17-065 }
  estimates:
    fructans: 2 Golden syrup keeps the short fructans of cane juice, and tests high at a tablespoon.
  tips:
    fructans: A teaspoon suits most people. Maple syrup or rice malt syrup works in most recipes.
invert sugar:
  id: 20008
  also: [invert sugar syrup, invert syrup, inverted sugar, trimoline]
  portion: 20 g, 1 tablespoon
  wiki: Inverted sugar syrup
  roles: syrup
  is: plant
  family: refined cane and beet sugars
  rows: { bls: S124000 }
muscovado sugar:
  id: 20009
  also: [Barbados sugar, molasses sugar]
  portion: 12 g, 1 tablespoon
  wiki: Muscovado
  roles: sugar
  is: plant
  family: unrefined cane sugars
jaggery:
  id: 20010
  also: [gur, panela, piloncillo, rapadura, kokuto, whole cane sugar]
  portion: 12 g, 1 small piece
  roles: sugar
  is: plant
  family: unrefined cane sugars
  risks:
    sulfites: Pale jaggery is often bleached with sulfites.
molasses:
  id: 20011
  also: [blackstrap molasses, cane molasses]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: plant
  family: unrefined cane sugars
  rows: { bls: S152000, oxalate: molasses-2023 = 1 x 168820/2 }
  estimates:
    fructans: 2 The fructans of cane juice collect in molasses, which tests high at a tablespoon.
    nickel: 1 The minerals of cane juice, including nickel, collect in molasses.
  risks:
    sulfites: Sulfur dioxide used in sugar making can collect in molasses.
  tips:
    sulfites: Look for a jar marked unsulfured.
black treacle:
  id: 20012
  also: [treacle, dark treacle]
  portion: 20 g, 1 tablespoon
  wiki: Treacle
  roles: syrup
  is: plant
  family: unrefined cane sugars
  rows: { cofid: 17-826 }
  estimates:
    fructans: 2 Treacle is largely molasses, which tests high in fructans at a tablespoon.
    nickel: 1 The minerals of cane juice, including nickel, collect in treacle.
  risks:
    sulfites: The molasses in it can carry sulfites from sugar making.
coconut sugar:
  id: 20013
  also: [coconut blossom sugar, coconut palm sugar]
  portion: 12 g, 1 tablespoon
  roles: sugar
  is: plant
  family: palm sugars
  tips:
    fructans: A teaspoon suits most people. Soft brown sugar is an easier swap in baking.
palm sugar:
  id: 20014
  also: [gula melaka, gula jawa, palm jaggery]
  portion: 12 g, 1 tablespoon
  roles: sugar
  is: plant
  family: palm sugars
  estimates:
    fructans: 0 Palm sugar has tested low in fructans at a spoonful, unlike coconut sugar.
  tips:
    fructans: Some blocks are really coconut sugar, which holds more, so read the label.
coconut nectar:
  id: 20015
  also: [coconut blossom syrup, coconut treacle]
  portion: 20 g, 1 tablespoon
  wiki: Coconut sugar
  roles: syrup
  is: plant
  family: palm sugars
  estimates:
    fructose: 1 The syrup can hold more fructose than glucose.
maple syrup:
  id: 20016
  also: [pure maple syrup, maple sugar]
  portion: 40 g, 2 tablespoons
  roles: syrup
  is: plant
  family: sap and root syrups
  rows: { bls: S151100 }
  estimates:
    fructans: 0 Pure maple syrup tests low in fructans.
    salicylate: 0 Patient lists put pure maple syrup in the lowest salicylate group.
  tips:
    fructose: Check that it is pure. Maple-flavoured syrups are often based on high-fructose corn syrup or fruit syrup.
agave syrup:
  id: 20017
  also: [agave nectar, agave]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: plant
  family: sap and root syrups
  rows: { usda: 170277 }
  estimates:
    fructans: 1 It is made by breaking down agave fructans, and some remain.
    salicylate: 1 It is only partly refined, so it is likely to keep some of the plant's salicylate.
  tips:
    fructose: It often replaces honey in vegan food and holds even more fructose. Use maple syrup instead.
yacon syrup:
  id: 20018
  portion: 10 g, 2 teaspoons
  wiki: Yacón syrup
  roles: syrup
  is: plant
  family: sap and root syrups
  estimates:
    fructans: 3 Yacon syrup is made up largely of short fructans.
    fructose: 2 Its fructans break down into free fructose as the syrup boils.
    salicylate: 1 It is unrefined, so it is likely to keep some of the root's salicylate.
sorghum syrup:
  id: 20019
  also: [sorghum molasses]
  portion: 20 g, 1 tablespoon
  wiki: Sweet sorghum
  roles: syrup
  is: plant
  family: sap and root syrups
  estimates:
    fructans: 2 Like cane molasses, sorghum syrup holds enough fructans to count at a tablespoon.
    fructose: 1 Its fructose and glucose are close, and the balance varies.
    salicylate: 1 It is unrefined like molasses, which is in the moderate salicylate group.
dextrose:
  id: 20020
  also: [glucose, glucose powder, dextrose monohydrate]
  portion: 12 g, 1 tablespoon
  wiki: Glucose
  roles: sugar
  is: plant
  family: starch sugars
  rows: { bls: S115100 }
  risks:
    corn: Usually made from corn starch.
    wheat: Often made from wheat starch in Europe and Australia, though very little wheat protein remains.
  tips:
    fructose: Glucose helps the gut take up fructose, but it does nothing for sorbitol or fructans.
    gluten: It counts as gluten-free even when it is made from wheat.
maltose:
  id: 20021
  also: [malt sugar, maltose syrup]
  portion: 20 g, 1 tablespoon
  roles: [syrup, sugar]
  is: plant
  family: starch sugars
  rows: { bls: S117000 }
  risks:
    corn: Often made from corn starch.
    gluten wheat: Traditional maltose syrup is made with sprouted wheat or barley.
rice malt syrup:
  id: 20022
  also: [rice syrup, brown rice syrup, jocheong]
  portion: 20 g, 1 tablespoon
  wiki: Brown rice syrup
  roles: syrup
  is: plant
  family: starch sugars
  risks:
    gluten: Some makers use sprouted barley to break down the rice.
  tips:
    gluten: Choose a brand labelled gluten-free.
    fructose: It holds next to no fructose, so it is a good stand-in for honey.
corn syrup:
  id: 20023
  also: [light corn syrup, dark corn syrup, corn syrup solids, Karo syrup, mulyeot]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: corn
  family: starch sugars
  rows: { cofid: 17-064 }
  estimates:
    salicylate: 1 Patient lists put corn syrup at a moderate level or above for salicylate.
  risks:
    sulfites: Corn is steeped with sulfur dioxide, and a little can remain in the syrup.
  tips:
    fructose: Plain corn syrup is based on glucose, unlike high-fructose corn syrup.
high-fructose corn syrup:
  id: 20024
  also: [HFCS, glucose-fructose]
  portion: 20 g, 1 tablespoon
  roles: syrup
  is: corn
  family: starch sugars
  estimates:
    fructose: 3 The common grade holds much more fructose than glucose.
    salicylate: 1 Patient lists put corn syrup at a moderate level or above for salicylate.
  tips:
    fructose: Look for it in American soft drinks, sauces and bread.
    wheat: American syrup is made from corn, but European fructose syrups can come from wheat starch.
glucose-fructose syrup:
  id: 20025
  portion: 20 g, 1 tablespoon
  wiki: High-fructose corn syrup
  roles: syrup
  is: plant
  family: starch sugars
  estimates:
    fructose: 1 It usually holds more glucose than fructose, but the share varies and the load adds up.
  risks:
    corn: Often made from corn starch.
    wheat: Often made from wheat starch in Europe, and traces of wheat protein can remain.
  tips:
    fructose: On Canadian labels, glucose-fructose means high-fructose corn syrup.
barley malt extract:
  id: 20026
  also: [malt extract, barley malt syrup, malt syrup, malted barley extract]
  portion: 20 g, 1 tablespoon
  wiki: Barley malt syrup
  roles: syrup
  is: barley
  family: starch sugars
  rows: { bls: C549000 }
  estimates:
    fructans: 1 Some of barley's fructans dissolve into the extract.
    histamine: 1 Some histamine advice lists are wary of malt, though the evidence is weak.
  tips:
    gluten: It flavours many corn and rice cereals that would otherwise hold no gluten.
date syrup:
  id: 20027
  also: [silan, date molasses, date nectar]
  portion: 20 g, 1 tablespoon
  wiki: Date honey
  roles: syrup
  is: plant
  family: boiled fruit syrups
  estimates:
    sorbitol: 1 FODMAP testing finds sorbitol in dates, and it dissolves into the syrup.
    fructans: 2 The fructans in dates dissolve into the syrup.
    fructose: 1 Glucose balances most of its fructose, but a spoonful brings a good deal.
    oxalate: 1 Dates are rich in oxalate, and some passes into the syrup.
apple syrup:
  id: 20028
  also: [apple juice concentrate, concentrated apple juice, boiled cider]
  portion: 20 g, 1 tablespoon
  wiki: Apple juice
  roles: syrup
  is: plant
  family: boiled fruit syrups
  rows: { bls: S155000 }
  tips:
    fructose: It sweetens many snacks that are sold as free from refined sugar.
pear syrup:
  id: 20029
  also: [pear juice concentrate, concentrated pear juice]
  portion: 20 g, 1 tablespoon
  wiki: Pear
  roles: syrup
  is: plant
  family: boiled fruit syrups
  rows: { bls: S156000 }
  estimates:
    salicylate: 1 Pears are pressed with their skins, which hold some salicylate.
grape molasses:
  id: 20030
  also: [grape syrup, pekmez, petimezi, vincotto, grape juice concentrate]
  portion: 20 g, 1 tablespoon
  wiki: Grape syrup
  roles: syrup
  is: plant
  family: boiled fruit syrups
  rows: { bls: S157000 }
  ignore:
    bls sorbitol: It is scaled up from a borrowed figure for grape juice, and is far above what grapes and raisins measure.
  estimates:
    sorbitol: 1 Grapes hold only a little sorbitol, but boiling the juice down concentrates it.
    fructans: 1 Dried grapes test high in fructans, and boiling the juice down is likely to concentrate them too.
  risks:
    sulfites: Grape must is often preserved with sulfites.
fructose:
  id: 20031
  also: [fruit sugar, crystalline fructose, levulose]
  portion: 12 g, 1 tablespoon
  roles: sugar
  is: plant
  family: purified sweeteners
  rows: { bls: S118000 }
  risks:
    corn: Often made from corn starch.
  tips:
    fructose: Look for it in sports gels, slimming foods and jams sold for diabetes.
lactose:
  id: 20032
  also: [milk sugar, lactose powder]
  portion: 10 g, 1 tablespoon
  roles: sugar
  is: milk
  family: purified sweeteners
  rows: { bls: S116000 }
  tips:
    lactose: The amount in a tablet is usually too small to cause symptoms.
sorbitol:
  id: 20033
  also: [sorbitol syrup, glucitol]
  portion: 5 g, 1 teaspoon
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  rows: { bls: S162000 }
  risks:
    corn: Often made from corn glucose.
  tips:
    sorbitol: Look for it in sugar-free gum, mints and liquid medicines.
mannitol:
  id: 20034
  portion: 5 g, 1 teaspoon
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  rows: { bls: S164000 }
  risks:
    corn: Often made from corn sugars.
xylitol:
  id: 20035
  also: [birch sugar]
  portion: 5 g, 1 teaspoon
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  rows: { bls: S163000 }
  estimates:
    fodmap: 3 Xylitol is a polyol that the gut absorbs poorly.
    sorbitol: 1 Xylitol is not sorbitol, but it is absorbed as slowly and often troubles the same people.
    mannitol: 1 Xylitol is not mannitol, but it is absorbed as slowly and often troubles the same people.
  risks:
    corn: Often made from corn cobs.
  tips:
    fodmap: Look for it in sugar-free gum and mints. Keep it away from dogs, for which even a little is poisonous.
maltitol:
  id: 20036
  also: [maltitol syrup]
  portion: 10 g, 2 teaspoons
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  estimates:
    fodmap: 3 Maltitol is a polyol that the gut absorbs poorly.
    sorbitol: 3 Digestion splits maltitol into glucose and sorbitol.
  risks:
    corn wheat: Usually made from corn or wheat starch.
  tips:
    sorbitol: It is the main sweetener in most sugar-free chocolate and many protein bars.
isomalt:
  id: 20037
  portion: 10 g, 2 teaspoons
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  estimates:
    fodmap: 3 Isomalt is a polyol that the gut absorbs poorly.
    sorbitol mannitol: 3 Digestion releases sorbitol and mannitol from isomalt.
  tips:
    fodmap: Sugar-free boiled sweets and lozenges are often almost pure isomalt.
erythritol:
  id: 20038
  portion: 8 g, 2 teaspoons
  roles: [low-calorie sweetener, sugar]
  is: plant
  family: purified sweeteners
  estimates:
    fructose: 1 Erythritol is well absorbed itself, but it can hinder the uptake of fructose eaten with it.
  risks:
    corn: Usually made by fermenting corn glucose.
  tips:
    fodmap: It is the gentlest polyol, though large amounts can still cause nausea or loose stools.
allulose:
  id: 20039
  also: [psicose]
  portion: 8 g, 2 teaspoons
  wiki: Psicose
  roles: [low-calorie sweetener, sugar]
  is: plant
  family: purified sweeteners
  estimates:
    fructose: 1 Allulose is absorbed by the same route as fructose, and larger amounts can upset the gut.
  risks:
    corn: Usually made from corn fructose.
stevia:
  id: 20040
  also: [steviol glycosides, stevia extract, stevia drops, Reb A]
  portion: 0.2 g, 2 drops
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  tips:
    fodmap: This is the pure extract. Spoonable stevia is mostly a filler such as erythritol or inulin.
monk fruit:
  id: 20041
  also: [monk fruit extract, luo han guo]
  portion: 0.2 g, 2 drops
  wiki: Siraitia grosvenorii
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  tips:
    fodmap: This is the pure extract. Spoonable kinds are mostly erythritol.
aspartame:
  id: 20042
  also: [NutraSweet]
  portion: 0.1 g, 1 small pinch
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  tips:
    fodmap: It is a source of phenylalanine, so it does not suit people with phenylketonuria.
sucralose:
  id: 20043
  portion: 0.1 g, 1 drop
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
  tips:
    corn: Sachets and granules are bulked with maltodextrin or dextrose, usually from corn.
saccharin:
  id: 20044
  also: [sodium saccharin]
  portion: 0.1 g, 1 drop
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
acesulfame K:
  id: 20045
  also: [acesulfame potassium, Ace-K]
  portion: 0.1 g, 1 small pinch
  wiki: Acesulfame potassium
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
cyclamate:
  id: 20046
  also: [sodium cyclamate]
  portion: 0.2 g, 2 drops
  roles: low-calorie sweetener
  is: plant
  family: purified sweeteners
granulated sweetener:
  id: 20047
  also: [sweetener sachet, artificial sweetener, Splenda, Canderel, Sweet'N Low]
  portion: 1 g, 1 sachet
  wiki: Sugar substitute
  roles: low-calorie sweetener
  made: { maltodextrin: 98, sucralose: 2 }
  often: { dextrose: 50, aspartame: 3, acesulfame K: 1, saccharin: 3 }
sweetener tablets:
  id: 20048
  portion: 0.2 g, 2 tablets
  wiki: Sugar substitute
  roles: low-calorie sweetener
  made: { aspartame: 40, saccharin: 30, bicarbonate of soda: 30 }
  often: { lactose: 50 }
  tips:
    dairy: Many tablets are bound with lactose. Liquid sweeteners usually are not.
stevia blend:
  id: 20049
  also: [granulated stevia, Truvia, Natvia]
  portion: 3 g, 1 sachet
  wiki: Stevia
  roles: low-calorie sweetener
  made: { erythritol: 99, stevia: 1 }
  often: { inulin: 30, maltodextrin: 30 }
  tips:
    fructans: Choose one with no inulin or chicory root fibre.
sugar syrup:
  id: 20050
  also: [simple syrup, stock syrup]
  portion: 20 g, 1 tablespoon
  wiki: Syrup
  roles: syrup
  made: { sugar: 55, water: 45 }
vanilla sugar:
  id: 20051
  also: [vanillin sugar]
  portion: 8 g, 1 sachet
  roles: [sugar, essence]
  made: { sugar: 99, vanilla pod: 1 }
  rows: { bls: S114000 }
pancake syrup:
  id: 20052
  also: [maple-flavoured syrup, table syrup, waffle syrup]
  portion: 40 g, 2 tablespoons
  wiki: Table syrup
  roles: syrup
  made: { corn syrup: 75, water: 25 }
  often: { high-fructose corn syrup: 35 }
  rows: { nickel: syrup-pancake, oxalate: syrup-pancake-2023 = 1 x 169578/2 }
  tips:
    fructose: Ask for pure maple syrup instead.
jam:
  id: 20053
  also: [mixed fruit jam, mixed berry jam, fruit preserves, fruit conserve]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, strawberry: 25, raspberry: 20, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20, blackberry: 10, apple: 10 }
  rows: { bls: S132000, frida: 1057, oxalate: jams-and-preserves-2023 = 1 x 169641/1, ciqual: 31006 }
  overrule:
    oxalate: 0 A spoonful of jam has been measured low in oxalate, which outranks the estimate for its berries.
  tips:
    fructose: Choose a jam made with sugar, not with fruit juice concentrate or high-fructose corn syrup.
strawberry jam:
  id: 20054
  also: [strawberry preserves, strawberry conserve]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, strawberry: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { frida: 997, oxalate: jams-and-preserves-2023 = 1 x 169641/1, ciqual: 31024 }
  tips:
    fructose: A spoonful suits most people when it is made with plain sugar rather than a fructose syrup.
raspberry jam:
  id: 20055
  also: [raspberry preserves, raspberry conserve]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, raspberry: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { frida: 972, ciqual: 31062 }
  overrule:
    fructans: 0 A spoonful holds only a few raspberries, too few for their fructans to count.
apricot jam:
  id: 20056
  also: [apricot preserves, apricot conserve, apricot glaze]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, apricot: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { ciqual: 31037 }
  risks:
    sulfites: Cheaper jams and bakers' glazes are often made from sulfited pulp.
blackcurrant jam:
  id: 20057
  also: [blackcurrant conserve]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 60, blackcurrant: 40, pectin: 0.5, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { frida: 884 }
blackberry jam:
  id: 20058
  also: [bramble jelly, blackberry preserves]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, blackberry: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { ciqual: 30990 }
blueberry jam:
  id: 20059
  also: [blueberry preserves]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, blueberry: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { ciqual: 31068 }
cherry jam:
  id: 20060
  also: [black cherry jam, cherry preserves]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 58, cherry: 45, pectin: 0.7, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { frida: 916, ciqual: 31038 }
  estimates:
    salicylate: 3 Patient lists put this fruit and its jam in the highest salicylate group.
    sorbitol: 1 Cherries are rich in sorbitol, which cooking does not remove, so a spoonful of a fruity jam can pass the limit.
plum jam:
  id: 20061
  also: [damson jam, plum butter, powidl]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 55, plum: 50, pectin: 0.5 }
  often: { glucose-fructose syrup: 20 }
  rows: { bls: S161000, oxalate: jam-red-plum-1962 }
fig jam:
  id: 20062
  also: [fig spread, fig preserves]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { sugar: 52, fig: 50, lemon juice: 1.5, pectin: 0.7 }
  rows: { ciqual: 30994 }
lingonberry jam:
  id: 20063
  also: [lingonberry preserves]
  portion: 20 g, 1 tablespoon
  roles: [jam, relish]
  made: { sugar: 45, lingonberry: 42, water: 12, pectin: 0.5 }
  rows: { bls: F4A1900, frida: 514 }
grape jelly:
  id: 20064
  also: [grape jam]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { grape juice: 50, sugar: 50, pectin: 0.7, citric acid: 0.3 }
  often: { high-fructose corn syrup: 30, corn syrup: 20 }
  rows: { nickel: jelly-grape }
  estimates:
    salicylate: 3 Patient lists put this fruit and its jam in the highest salicylate group.
no added sugar jam:
  id: 20065
  also: [sugar-free jam, diabetic jam, all-fruit spread]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: jam
  made: { strawberry: 30, raspberry: 20, water: 49, pectin: 1 }
  often: { sorbitol: 40, fructose: 30, grape molasses: 40, maltodextrin: 5 }
  tips:
    fodmap: The sugar is usually replaced by sorbitol, fructose or fruit concentrate, so ordinary jam is easier.
marmalade:
  id: 20066
  also: [orange marmalade, Seville marmalade]
  portion: 20 g, 1 tablespoon
  roles: jam
  made: { sugar: 62, Seville orange: 28, water: 9, pectin: 0.5, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { bls: S135000, frida: 794, oxalate: marmalade-shredless-1962 }
  overrule:
    oxalate: 0 Its own measurement outranks the estimate for whole oranges.
quince paste:
  id: 20067
  also: [membrillo, quince cheese, quince jelly]
  portion: 20 g, 1 slice
  wiki: Quince cheese
  roles: [jam, relish]
  made: { quince: 70, sugar: 55, lemon juice: 1 }
  estimates:
    sorbitol: 1 Quince stores sorbitol as apples and pears do, and boiling it down removes none.
guava paste:
  id: 20068
  also: [goiabada, guava cheese, guava jam]
  portion: 20 g, 1 slice
  wiki: Goiabada
  roles: jam
  made: { guava: 60, sugar: 58, citric acid: 0.3 }
  often: { corn syrup: 10 }
  estimates:
    fructose: 1 Guava holds more fructose than glucose, and boiling it down to a paste concentrates it.
apple butter:
  id: 20069
  portion: 17 g, 1 tablespoon
  roles: jam
  made: { apple: 180, sugar: 20, cinnamon: 0.4, cloves: 0.05 }
  often: { high-fructose corn syrup: 15 }
  rows: { bls: S142200 }
lemon curd:
  id: 20070
  also: [lemon butter, lemon cheese]
  portion: 20 g, 1 tablespoon
  wiki: Fruit curd
  roles: [sweet spread, jam]
  made: { sugar: 42, egg: 22, lemon juice: 20, butter: 15, lemon zest: 1 }
  often: { glucose syrup: 20, cornflour: 3, bottled lemon juice: 5 }
  rows: { cofid: 17-762 }
chocolate hazelnut spread:
  id: 20071
  also: [Nutella, chocolate spread, hazelnut spread]
  portion: 37 g, 2 tablespoons
  wiki: Chocolate spread
  roles: [sweet spread, nut butter]
  made: { sugar: 52, palm oil: 19, hazelnuts: 13, skimmed milk powder: 8, cocoa powder: 7.5, soya lecithin: 0.4 }
  often: { whey powder: 2 }
  rows: { bls: S145000 }
  tips:
    lactose: A thin layer brings little lactose, but it adds up over several slices.
dulce de leche:
  id: 20072
  also: [manjar, arequipe, cajeta, milk caramel, caramel spread]
  portion: 40 g, 2 tablespoons
  roles: [sweet spread, condensed milk]
  made: { milk: 200, sugar: 45, bicarbonate of soda: 0.1 }
  often: { glucose syrup: 8 }
  rows: { usda: 173461 }
  estimates:
    lactose: 2 It is milk boiled down, so its lactose is concentrated.
caramel sauce:
  id: 20073
  also: [toffee sauce, butterscotch sauce, salted caramel sauce]
  portion: 40 g, 2 tablespoons
  wiki: Caramel
  roles: [syrup, cake topping]
  made: { sugar: 50, double cream: 35, butter: 14, salt: 0.5 }
  often: { glucose syrup: 25, condensed milk: 25, high-fructose corn syrup: 15 }
chocolate sauce:
  id: 20074
  also: [hot fudge sauce, chocolate fudge sauce]
  portion: 40 g, 2 tablespoons
  wiki: Chocolate syrup
  roles: [syrup, cake topping]
  made: { sugar: 35, milk: 25, double cream: 20, cocoa mass: 12, cocoa powder: 4, butter: 4 }
  often: { glucose syrup: 20, soya lecithin: 0.2, condensed milk: 15 }
chocolate syrup:
  id: 20075
  also: [chocolate topping]
  portion: 40 g, 2 tablespoons
  roles: [syrup, cake topping]
  made: { sugar: 55, water: 35, cocoa powder: 10 }
  often: { high-fructose corn syrup: 30, glucose syrup: 20 }
  rows: { nickel: syrup-chocolate-flavored, oxalate: chocolate-syrup-2008 = 2 x 91301080/2 }
  tips:
    dairy: Thin syrups are usually made without milk, unlike fudge sauces. Check the label.
fructose-glucose syrup:
  id: 20076
  also: [fructose syrup, isoglucose]
  portion: 20 g, 1 tablespoon
  wiki: High-fructose corn syrup
  roles: syrup
  is: plant
  family: starch sugars
  estimates:
    fructose: 3 A syrup that names fructose first holds more fructose than glucose.
    salicylate: 1 It is often made from corn, and patient lists put corn syrup at a moderate level or above for salicylate.
  risks:
    corn: Often made from corn starch.
    wheat: Often made from wheat starch in Europe, and traces of wheat protein can remain.
redcurrant jelly:
  id: 20077
  also: [redcurrant jam]
  portion: 20 g, 1 tablespoon
  wiki: Fruit preserves
  roles: [jam, relish]
  made: { sugar: 60, redcurrant: 40, pectin: 0.5, citric acid: 0.3 }
  often: { glucose-fructose syrup: 20 }
  rows: { ciqual: 31095 }
chestnut spread:
  id: 20078
  also: [crème de marrons, sweet chestnut purée]
  portion: 20 g, 1 tablespoon
  wiki: Chestnut
  roles: sweet spread
  made: { chestnuts: 50, sugar: 42, water: 8, vanilla extract: 0.2 }
  often: { glucose syrup: 10 }
  rows: { bls: S143000 }
raspberry coulis:
  id: 20079
  also: [raspberry sauce]
  portion: 40 g, 2 tablespoons
  wiki: Coulis
  roles: cake topping
  made: { raspberry: 82, sugar: 16, lemon juice: 2 }
  often: { cornflour: 1 }
  rows: { bls: Y8A3040 }
