yeast:
  id: 21001
  also: [baker's yeast, dried yeast, instant yeast, fast-action yeast, active dry yeast, fresh yeast]
  portion: 2 g, half a teaspoon
  wiki: Baker's yeast
  roles: raising agent
  is: yeast
  family: food yeasts
  rows: { cofid: 17-379, bls: R458000 }
  tips:
    gluten wheat: Plain yeast has no gluten, but a few sachets add wheat starch or flour improvers.
    yeast: Soda bread and many flatbreads rise without it.
nutritional yeast:
  id: 21002
  also: [nooch, yeast flakes]
  portion: 5 g, 1 tablespoon
  roles: [umami seasoning, grating cheese]
  is: yeast
  family: food yeasts
  traits: [otherAmines]
  rows: { bls: K762400 }
  tips:
    dairy: It gives sauces and pasta a cheesy taste without milk.
    gluten wheat: Most is grown on molasses, but some European flakes are dried on wheat flour.
brewer's yeast:
  id: 21003
  portion: 8 g, 1 tablespoon
  wiki: Saccharomyces cerevisiae
  roles: protein powder
  is: [yeast, barley]
  family: food yeasts
  traits: [otherAmines]
  estimates:
    oxalate: 1 A spoonful of brewer's yeast brings a moderate amount of oxalate.
bicarbonate of soda:
  id: 21004
  also: [baking soda, sodium bicarbonate, bicarb, bread soda]
  portion: 1 g, a quarter of a teaspoon
  wiki: Sodium bicarbonate
  roles: raising agent
  is: mineral
  family: purified baking aids
  rows: { cofid: 17-356 }
baking powder:
  id: 21005
  also: [double-acting baking powder]
  portion: 1 g, a quarter of a teaspoon
  roles: raising agent
  is: [mineral, plant]
  family: purified baking aids
  rows: { cofid: 17-355, bls: R421100, nickel: baking-powder }
  risks:
    corn: Cornflour is the usual filler.
    gluten wheat: Some brands use wheat flour or wheat starch as the filler.
  tips:
    corn gluten wheat: Bicarbonate of soda with cream of tartar does the same job with no filler.
gluten-free baking powder:
  id: 21006
  portion: 1 g, a quarter of a teaspoon
  wiki: Baking powder
  roles: raising agent
  is: [mineral, plant]
  family: purified baking aids
  risks:
    corn: Cornflour is the usual filler.
  tips:
    nightshades: Brands sold as corn-free often use potato starch instead.
cream of tartar:
  id: 21007
  also: [potassium bitartrate]
  portion: 1 g, a quarter of a teaspoon
  wiki: Potassium bitartrate
  roles: raising agent
  is: plant
  family: purified baking aids
  rows: { cofid: 17-358 }
baker's ammonia:
  id: 21008
  also: [hartshorn]
  portion: 0.5 g, 1 pinch
  wiki: Ammonium bicarbonate
  roles: raising agent
  is: mineral
  family: purified baking aids
  rows: { bls: R421200 }
gelatine:
  id: 21009
  also: [gelatin, leaf gelatine, powdered gelatine]
  portion: 3 g, 1 teaspoon
  wiki: Gelatin
  roles: setting agent
  is: meat
  family: purified baking aids
  rows: { bls: R468000, frida: 1190, oxalate: gelatin-2008 = 1 x 169599/1 }
  estimates:
    histamine: 1 It is boiled out of skin and bone, and advice lists for histamine disagree about it.
  risks:
    pork: Most gelatine is made from pig skin.
    beef: Gelatine is often made from cattle hide and bone.
    fish: Kosher and halal gelatine is often made from fish.
  tips:
    meat pork beef: Agar and pectin set without any animal product.
    sulfites: A few brands declare sulfites left from processing, so check the packet.
agar:
  id: 21010
  also: [agar-agar, kanten, China grass]
  portion: 1 g, half a teaspoon
  roles: setting agent
  is: alga
  family: kitchen gums and gels
  rows: { cofid: 13-146 }
pectin:
  id: 21011
  also: [fruit pectin, apple pectin, citrus pectin]
  portion: 1 g, a quarter of a teaspoon
  roles: setting agent
  is: plant
  family: kitchen gums and gels
  rows: { bls: R466000 }
  risks:
    sulfites: Pectin is sometimes preserved with sulfites, above all the liquid kind.
xanthan gum:
  id: 21012
  also: [xanthan]
  portion: 1 g, a quarter of a teaspoon
  roles: [binder, thickener]
  is: microbe
  family: kitchen gums and gels
  risks:
    corn: It is usually fermented from corn sugar.
  tips:
    fodmap: It is not a FODMAP, but large amounts can still cause wind.
guar gum:
  id: 21013
  also: [guar]
  portion: 1 g, a quarter of a teaspoon
  roles: [binder, thickener]
  is: plant
  family: kitchen gums and gels
  estimates:
    histamine: 1 Some advice lists for histamine name guar, though the evidence is weak.
locust bean gum:
  id: 21014
  also: [carob gum, carob bean gum]
  portion: 1 g, a quarter of a teaspoon
  roles: [binder, thickener]
  is: plant
  family: kitchen gums and gels
  estimates:
    histamine: 1 Some advice lists for histamine name carob gum, though the evidence is weak.
citric acid:
  id: 21015
  also: [sour salt, lemon salt]
  portion: 1 g, a quarter of a teaspoon
  roles: sour juice
  is: microbe
  family: purified baking aids
  rows: { bls: R552000 }
  risks:
    corn: It is usually fermented from corn sugar, though next to none of the corn remains.
  tips:
    salicylate: Dissolved in water, it stands in for lemon juice or vinegar.
soya lecithin:
  id: 21016
  also: [soy lecithin, lecithin granules]
  portion: 2 g, half a teaspoon
  wiki: Lecithin
  roles: binder
  is: soy
  family: purified baking aids
  rows: { bls: H012000, oxalate: lecithin-liquid-unbleached-ohf }
  tips:
    soy: It holds only traces of soya protein. Ask your allergy clinic whether you need to avoid it.
sunflower lecithin:
  id: 21017
  portion: 2 g, half a teaspoon
  wiki: Lecithin
  roles: binder
  is: plant
  family: purified baking aids
maltodextrin:
  id: 21018
  portion: 10 g, 1 tablespoon
  roles: thickener
  is: plant
  family: purified baking aids
  risks:
    corn: It is usually made from corn starch.
    wheat: In Europe it is often made from wheat starch, though very little protein remains.
  tips:
    gluten: Even when made from wheat, it is refined enough to count as gluten-free.
inulin:
  id: 21019
  also: [chicory root fibre, chicory root fiber, chicory fibre, chicory inulin]
  portion: 5 g, 2 teaspoons
  roles: bran and fibre
  is: plant
  family: purified baking aids
  estimates:
    fructans: 3 Inulin is a fructan, in nearly pure form.
    galactans: 0 Inulin is a fructan and holds no galactans.
    fructose: 1 Inulin powder carries a little free fructose.
  tips:
    fructans: Look for it in anything sold as high-fibre, prebiotic or reduced-sugar.
cocoa powder:
  id: 21020
  also: [cocoa, cacao powder, unsweetened cocoa, Dutch-process cocoa, fat-reduced cocoa powder]
  portion: 8 g, 1 heaped tablespoon
  wiki: Cocoa solids
  roles: cocoa
  is: plant
  family: cocoa solids
  traits: [liberator, daoInhibitor, otherAmines]
  rows: { bls: S711000, frida: 1256, nickel: cocoa-powder, oxalate: cocoa-powder-oxalate-rich }
  tips:
    dairy lactose: Plain cocoa has no milk, but drinking chocolate often does.
    nickel: The darker the bake, the more nickel it holds. Vanilla and caramel flavours bring far less.
cocoa mass:
  id: 21021
  also: [cocoa liquor, chocolate liquor, unsweetened chocolate, cacao paste, cocoa solids]
  portion: 10 g, 1 square
  wiki: Chocolate liquor
  roles: cocoa
  is: plant
  family: cocoa solids
  traits: [liberator, daoInhibitor, otherAmines]
  rows: { bls: S790000 }
cacao nibs:
  id: 21022
  also: [cocoa nibs, cocoa beans]
  portion: 10 g, 1 tablespoon
  wiki: Cocoa bean
  roles: [cocoa, seed topping]
  is: plant
  family: cocoa solids
  traits: [liberator, daoInhibitor, otherAmines]
carob powder:
  id: 21023
  also: [carob, carob flour]
  portion: 8 g, 1 heaped tablespoon
  wiki: Carob
  roles: cocoa
  is: plant
  estimates:
    fructose: 1 Carob holds a little more fructose than glucose.
    sorbitol mannitol: 0 Carob holds little sorbitol or mannitol.
    fructans: 2 FODMAP testing finds carob high in fructans beyond a teaspoon.
    galactans: 0 The pod holds few galactans.
    histamine: 1 Advice lists for histamine disagree about carob, but rank it above cocoa.
    salicylate: 0 Patient lists put carob in the lowest group for salicylate.
    oxalate: 1 Carob holds some oxalate, though far less than cocoa.
    nickel: 1 Carob holds some nickel, though far less than cocoa.
vanilla extract:
  id: 21024
  also: [vanilla, vanilla essence, vanilla bean paste, vanilla flavouring]
  portion: 1 g, a quarter of a teaspoon
  roles: essence
  is: [plant, distilled]
  family: baking essences
  estimates:
    salicylate: 1 Vanilla holds salicylate, but only a few drops are used.
  tips:
    histamine: It is made with alcohol. Use the seeds of a pod in dishes that are not cooked.
    corn: Some brands add corn syrup.
vanilla pod:
  id: 21025
  also: [vanilla bean, vanilla seeds, vanilla powder]
  portion: 0.5 g, a quarter of a pod
  wiki: Vanilla
  roles: essence
  is: plant
  family: baking essences
  estimates:
    salicylate: 1 Vanilla holds salicylate, but very little is used.
almond extract:
  id: 21026
  also: [almond essence, bitter almond oil]
  portion: 1 g, a quarter of a teaspoon
  wiki: Almond
  roles: essence
  is: [plant, distilled]
  family: baking essences
  risks:
    treeNuts: It may be made from almonds or from closely related apricot kernels.
peppermint extract:
  id: 21027
  also: [peppermint essence, peppermint oil, mint extract]
  portion: 0.5 g, 4 drops
  roles: essence
  is: [plant, distilled]
  family: baking essences
  estimates:
    salicylate: 3 Patient lists put mint flavouring among the highest in salicylate.
lemon extract:
  id: 21028
  also: [lemon essence, orange extract, lemon oil, orange oil]
  portion: 1 g, a quarter of a teaspoon
  wiki: Extract
  roles: essence
  is: [plant, distilled]
  family: baking essences
  traits: [liberator]
rose water:
  id: 21029
  also: [rosewater, gulab jal]
  portion: 3 g, half a teaspoon
  roles: essence
  is: plant
  family: baking essences
orange blossom water:
  id: 21030
  also: [orange flower water, mazaher]
  portion: 3 g, half a teaspoon
  wiki: Orange flower water
  roles: essence
  is: plant
  family: baking essences
pea protein:
  id: 21031
  also: [pea protein powder, pea protein isolate]
  portion: 30 g, 1 scoop
  roles: protein powder
  is: plant
  family: plant protein powders
  estimates:
    galactans: 2 Well-refined isolates hold few galactans, but other pea protein keeps a good deal, and labels do not always say which it is.
  tips:
    peanuts: Peas are legumes, and some people with a peanut allergy react to concentrated pea protein.
    fructans galactans: Choose a plain isolate with no inulin or chicory fibre.
soya protein:
  id: 21032
  also: [soy protein, soy protein isolate, soya protein isolate, soya protein powder]
  portion: 30 g, 1 scoop
  wiki: Soy protein
  roles: protein powder
  is: soy
  family: plant protein powders
  rows: { bls: H011000 }
  estimates:
    nickel: 3 Soya is very rich in nickel, which stays with the protein.
    oxalate: 2 Much of the oxalate in soya stays with the protein.
    histamine: 2 Advice lists for histamine commonly name soya products.
rice protein:
  id: 21033
  also: [rice protein powder, brown rice protein]
  portion: 30 g, 1 scoop
  roles: protein powder
  is: plant
  family: plant protein powders
  estimates:
    fructans galactans: 0 Rice holds few fructans or galactans.
    histamine: 0 Rice is not known for histamine.
hemp protein:
  id: 21034
  also: [hemp protein powder]
  portion: 30 g, 1 scoop
  roles: protein powder
  is: plant
  family: plant protein powders
  estimates:
    nickel: 3 Hemp seed is rich in nickel, which stays with the protein.
    oxalate: 2 The powder keeps much of the seed, and its oxalate.
    salicylate: 1 Hemp is not on the salicylate lists, where most seeds are medium.
collagen powder:
  id: 21035
  also: [collagen, collagen peptides, hydrolysed collagen]
  portion: 10 g, 1 scoop
  wiki: Collagen
  roles: protein powder
  is: meat
  family: purified baking aids
  estimates:
    histamine: 1 It is drawn from skin and bone, and advice lists for histamine are wary of it.
  risks:
    beef: Most collagen comes from cattle hide.
    pork: Some collagen comes from pig skin.
    fish: Marine collagen comes from fish skin and scales.
glycerine:
  id: 21036
  also: [glycerin]
  portion: 3 g, half a teaspoon
  wiki: Glycerol
  roles: binder
  is: plant
  family: purified baking aids
  estimates:
    sorbitol mannitol: 0 Glycerine is well absorbed, unlike sorbitol and mannitol.
  risks:
    meat pork beef: Most is made from vegetable oil, but some comes from pork or beef fat.
sourdough starter:
  id: 21037
  also: [levain]
  portion: 20 g, 1 tablespoon
  wiki: Sourdough
  roles: raising agent
  is: yeast
  made: { wheat flour: 50, water: 50 }
  often: { rye flour: 15 }
  traits: [cultured]
  overrule:
    oxalate: 1 Rye holds oxalate, but a spoonful of starter has little flour in it.
  tips:
    yeast: It is a culture of wild yeasts, so sourdough is not yeast-free.
food colouring:
  id: 21038
  also: [artificial food colouring, food dye, food coloring]
  portion: 0.2 g, 4 drops
  wiki: Food coloring
  roles: cake topping
  is: synthetic
  family: purified baking aids
  estimates:
    histamine: 1 Some synthetic colours are reported triggers of hives, though they hold no histamine.
    salicylate: 1 It holds no salicylate, but some people who react to salicylate also react to synthetic colours.
marzipan:
  id: 21039
  also: [almond paste]
  portion: 25 g, 1 thick slice
  roles: cake topping
  made: { sugar: 55, almonds: 32, glucose syrup: 8, water: 5 }
  often: { egg white: 1.5 }
  rows: { bls: S420000, frida: 787 }
  tips:
    egg: Homemade marzipan is usually bound with egg, while most shop blocks are not.
    sorbitol: Some brands add sorbitol to keep it soft, listed as E420.
fondant icing:
  id: 21040
  also: [fondant, sugar paste, ready-to-roll icing]
  portion: 25 g, 1 slice's covering
  roles: cake topping
  made: { icing sugar: 82, glucose syrup: 11, water: 3, palm oil: 2.5, glycerine: 1, xanthan gum: 0.5 }
  often: { gelatine: 0.7 }
  rows: { bls: S351000 }
royal icing:
  id: 21041
  portion: 20 g, 1 tablespoon
  roles: cake topping
  made: { icing sugar: 86, egg white: 13, lemon juice: 1 }
  rows: { cofid: 17-805 }
  tips:
    egg: Glacé icing, made with water, sets without egg.
glacé icing:
  id: 21042
  also: [water icing, sugar glaze]
  portion: 20 g, 1 tablespoon
  wiki: Icing (food)
  roles: cake topping
  made: { icing sugar: 87, water: 13 }
  rows: { cofid: 17-583 }
buttercream:
  id: 21043
  also: [butter icing, vanilla frosting, frosting]
  portion: 30 g, 2 tablespoons
  roles: cake topping
  made: { icing sugar: 63, butter: 32, milk: 4, vanilla extract: 1 }
  often: { soya lecithin: 0.3, glucose syrup: 4 }
  rows: { cofid: 17-783 }
  risks:
    egg: Swiss, Italian and French buttercreams are made with egg.
chocolate icing:
  id: 21044
  also: [chocolate frosting, chocolate buttercream, fudge icing]
  portion: 30 g, 2 tablespoons
  wiki: Icing (food)
  roles: cake topping
  made: { icing sugar: 57, butter: 29, cocoa powder: 8, milk: 6 }
  often: { dark chocolate: 10, soya lecithin: 0.3, glucose syrup: 4 }
cream cheese frosting:
  id: 21045
  also: [cream cheese icing]
  portion: 35 g, 2 tablespoons
  wiki: Icing (food)
  roles: cake topping
  made: { icing sugar: 55, cream cheese: 31, butter: 13, vanilla extract: 1 }
ganache:
  id: 21046
  also: [chocolate ganache]
  portion: 30 g, 2 tablespoons
  roles: cake topping
  made: { dark chocolate: 52, double cream: 48 }
  rows: { bls: R943000 }
sprinkles:
  id: 21047
  also: [hundreds and thousands, sugar strands, nonpareils, jimmies]
  portion: 4 g, 1 teaspoon
  roles: cake topping
  made: { sugar: 84, cornflour: 10, glucose syrup: 4, palm oil: 2 }
  often: { soya lecithin: 0.3, gelatine: 0.3 }
  rows: { bls: S463000 }
  risks:
    gluten wheat: Many brands are made with wheat starch.
chocolate sprinkles:
  id: 21048
  also: [chocolate vermicelli, hagelslag]
  portion: 15 g, 1 tablespoon
  wiki: Sprinkles
  roles: cake topping
  made: { sugar: 64, cocoa mass: 28, cocoa powder: 7 }
  often: { skimmed milk powder: 8, soya lecithin: 0.5, glucose syrup: 2 }
  rows: { bls: S660000 }
  risks:
    gluten wheat: Some brands are made with wheat starch.
custard powder:
  id: 21049
  also: [vanilla pudding powder, Bird's custard powder]
  portion: 10 g, 1 tablespoon
  wiki: Bird's Custard
  roles: thickener
  made: { cornflour: 98.5, salt: 1, vanilla extract: 0.3 }
  often: { annatto: 0.1 }
  rows: { bls: R481100 }
  risks:
    dairy: Instant kinds, made up with water, hold dried milk.
  tips:
    lactose: The original kind has no milk, so you can make it up with lactose-free milk. Instant kinds hold dried milk.
sweet mincemeat:
  id: 21050
  also: [mincemeat, fruit mince, mince pie filling]
  portion: 30 g, 1 heaped tablespoon
  wiki: Mincemeat
  roles: jam
  made: { sugar: 32, apple: 26, raisins: 18, sultanas: 14, mixed peel: 4, palm oil: 4, mixed spice: 1 }
  often: { suet: 6, brandy: 3, almonds: 2 }
  rows: { cofid: 17-765 }
  overrule:
    galactans: 0 A spoonful holds too little almond for its galactans to count.
  risks:
    gluten wheat: The suet is often dusted with wheat flour.
shortcrust pastry:
  id: 21051
  also: [pie crust, pie dough, pâte brisée, pastry]
  portion: 55 g, 1 slice's crust
  roles: pastry
  made: { wheat flour: 58, palm oil: 18, rapeseed oil: 10, water: 13, salt: 1 }
  often: { butter: 28, lard: 14, egg: 5 }
  rows: { ciqual: 23410, nickel: pie-crust }
  risks:
    soy: Ready-made American crusts often hold soya oil or soya lecithin.
  tips:
    dairy: Ready-made pastry is often made with vegetable fat alone. Bakers and home cooks mostly use butter.
sweet shortcrust pastry:
  id: 21052
  also: [pâte sucrée, pâte sablée, sweet tart case]
  portion: 45 g, 1 slice's crust
  wiki: Shortcrust pastry
  roles: pastry
  made: { wheat flour: 49, butter: 27, sugar: 16, egg: 8 }
  often: { almonds: 5 }
  rows: { bls: Y8A8030 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.
  overrule:
    galactans: 0 A slice holds too little ground almond for its galactans to count.
puff pastry:
  id: 21053
  also: [flaky pastry, rough puff pastry, pâte feuilletée]
  portion: 60 g, a fifth of a sheet
  roles: pastry
  made: { wheat flour: 48, palm oil: 22, rapeseed oil: 7, water: 22, salt: 1 }
  often: { butter: 30 }
  rows: { bls: D072000 }
  risks:
    egg: It is usually glazed with egg before baking.
    soy: Ready-made American and Australian sheets often hold soya oil or soya lecithin.
  tips:
    dairy: Ready-rolled puff pastry often has no milk unless it says all-butter.
filo pastry:
  id: 21054
  also: [filo, phyllo, phyllo dough, yufka, strudel pastry, brik pastry, kataifi pastry]
  portion: 45 g, 1 large sheet
  wiki: Filo
  roles: [pastry, wrapper]
  made: { wheat flour: 70, water: 27, sunflower oil: 2, salt: 1 }
  often: { cornflour: 3 }
  rows: { cofid: 11-855 }
  tips:
    dairy: The sheets have no milk, but are usually brushed with butter. Oil works as well.
choux pastry:
  id: 21055
  also: [pâte à choux]
  portion: 50 g, 3 small buns, unbaked
  roles: pastry
  made: { egg: 34, water: 34, wheat flour: 19, butter: 13 }
  often: { milk: 15 }
  rows: { bls: D073000 }
hot water crust pastry:
  id: 21056
  also: [raised pie pastry]
  portion: 60 g, 1 small pie's crust
  roles: pastry
  made: { wheat flour: 56, lard: 21, water: 22, salt: 1 }
  often: { egg: 1.5, butter: 6 }
suet pastry:
  id: 21057
  also: [suet crust]
  portion: 70 g, 1 small pudding's crust
  wiki: Suet pudding
  roles: pastry
  made: { wheat flour: 50, suet: 24, water: 24, baking powder: 1.5, salt: 0.5 }
gluten-free pastry:
  id: 21058
  also: [gluten-free shortcrust pastry, gluten-free puff pastry, gluten-free pie crust]
  portion: 55 g, 1 slice's crust
  wiki: Pastry
  roles: pastry
  made: { rice flour: 28, cornflour: 22, palm oil: 24, water: 24, xanthan gum: 1, salt: 1 }
  often: { potato starch: 10, butter: 20, egg: 6, soya lecithin: 0.3 }
  risks:
    lupin: Some gluten-free baking uses lupin flour, above all in mainland Europe.
  tips:
    wheat: A few brands use gluten-free wheat starch, which does not suit a wheat allergy.
cake mix:
  id: 21059
  also: [sponge mix, yellow cake mix]
  portion: 45 g, 1 slice's worth, dry
  wiki: Baking mix
  roles: baking flour
  made: { wheat flour: 48, sugar: 43, palm oil: 5, baking powder: 3, salt: 1 }
  often: { skimmed milk powder: 2, soya lecithin: 0.3, cornflour: 3 }
  estimates:
    fructans: 1 It is about half wheat flour, so a generous slice is high in fructans.
  risks:
    egg: Some mixes hold dried egg, and most are made up with eggs.
meringue powder:
  id: 21060
  portion: 5 g, 2 teaspoons
  wiki: Meringue
  roles: binder
  made: { egg white: 250, cornflour: 40, sugar: 25, cream of tartar: 2 }
pancake mix:
  id: 21061
  also: [waffle mix, batter mix]
  portion: 55 g, 3 pancakes' worth, dry
  wiki: Baking mix
  roles: baking flour
  made: { wheat flour: 84, sugar: 10, baking powder: 4.5, salt: 1.5 }
  often: { skimmed milk powder: 4, soya lecithin: 0.3 }
  rows: { usda: 172772 }
  risks:
    egg: Some mixes hold dried egg, and most others are made up with eggs.
vegetable glycerine:
  id: 21062
  portion: 3 g, half a teaspoon
  wiki: Glycerol
  roles: binder
  is: plant
  family: purified baking aids
  estimates:
    sorbitol mannitol: 0 Glycerine is well absorbed, unlike sorbitol and mannitol.
