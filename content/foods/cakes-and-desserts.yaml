plain biscuit:
  id: 22001
  also: [biscuit, rich tea, Marie biscuit, petit beurre, animal crackers]
  portion: 25 g, 3 biscuits
  wiki: Biscuit
  roles: biscuit
  made: { wheat flour: 68, sugar: 20, palm oil: 13, baking powder: 1, salt: 0.6 }
  often: { barley malt extract: 1, skimmed milk powder: 1.5, glucose-fructose syrup: 2, soya lecithin: 0.3, egg: 2 }
  rows: { frida: 967, oxalate: biscuits-marie-1962 }
  risks:
    sulfites: Factory biscuit dough is often softened with sodium metabisulfite.
  tips:
    fructans: One or two plain biscuits hold little wheat, so the number you eat decides.

digestive biscuit:
  id: 22002
  also: [digestive, wheatmeal biscuit]
  portion: 30 g, 2 biscuits
  roles: biscuit
  made: { wheat flour: 50, palm oil: 20, sugar: 17, wholemeal flour: 15, baking powder: 1, salt: 1 }
  often: { skimmed milk powder: 1, invert sugar: 2, barley malt extract: 0.5 }
  rows: { frida: 1115 }
  tips:
    dairy: Some recipes hold dried milk and others do not, even within one brand.

chocolate digestive:
  id: 22003
  also: [chocolate biscuit]
  portion: 34 g, 2 biscuits
  wiki: Digestive biscuit
  roles: biscuit
  made: { digestive biscuit: 71, milk chocolate: 29 }
  rows: { bls: D790300, frida: 1587 }

graham cracker:
  id: 22004
  portion: 28 g, 2 sheets
  roles: biscuit
  made: { wheat flour: 48, wholemeal flour: 22, sugar: 22, vegetable oil: 9, baking powder: 1 }
  often: { honey: 3, soya lecithin: 0.4 }
  rows: { usda: 174957, nickel: crackers-graham }

shortbread:
  id: 22005
  also: [shortbread fingers, petticoat tails]
  portion: 30 g, 2 fingers
  roles: biscuit
  made: { wheat flour: 53, butter: 33, sugar: 17 }
  often: { cornflour: 6 }
  rows: { bls: D630400, cofid: 11-802 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.
  tips:
    lactose: Butter holds very little lactose, so all-butter shortbread is usually well tolerated.

butter biscuit:
  id: 22006
  also: [butter cookie, sugar cookie, sablé, Danish butter cookies]
  portion: 30 g, 3 biscuits
  wiki: Butter cookie
  roles: biscuit
  made: { wheat flour: 50, butter: 27, sugar: 22, egg: 5 }
  often: { vanilla extract: 0.3, desiccated coconut: 1.9 }
  rows: { bls: D734600, frida: 1573, nickel: cookies-sugar }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

chocolate chip cookie:
  id: 22007
  also: [cookie]
  portion: 45 g, 1 large cookie
  roles: biscuit
  made: { wheat flour: 35, dark chocolate: 22, sugar: 22, butter: 18, egg: 6, baking powder: 0.5 }
  often: { vanilla extract: 0.3, hazelnuts: 4, whey powder: 1 }
  rows: { bls: D7A2000, frida: 1574, nickel: cookies-chocolate-chip }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

oat biscuit:
  id: 22008
  also: [oatmeal cookie, Hobnob]
  portion: 30 g, 2 biscuits
  wiki: Oatmeal raisin cookie
  roles: biscuit
  made: { oats: 36, wheat flour: 22, sugar: 24, palm oil: 19, baking powder: 1 }
  often: { butter: 12, egg: 6, raisins: 10, glucose syrup: 2 }
  rows: { bls: D701600, frida: [1575, 1589] }

ginger biscuit:
  id: 22009
  also: [ginger nut, ginger snap, gingerbread man, pepparkakor]
  portion: 24 g, 2 biscuits
  wiki: Ginger snap
  roles: biscuit
  made: { wheat flour: 53, sugar: 24, palm oil: 14, golden syrup: 10, ground ginger: 1.2, baking powder: 1 }
  often: { butter: 10, egg: 3, glucose-fructose syrup: 6, cinnamon: 0.4 }
  rows: { frida: 1576 }
  risks:
    sulfites: Factory biscuit dough is often softened with sodium metabisulfite.

custard cream:
  id: 22010
  also: [sandwich biscuit, vanilla cream biscuit]
  portion: 38 g, 3 biscuits
  roles: biscuit
  made: { wheat flour: 47, sugar: 30, palm oil: 21, whey powder: 2, baking powder: 0.6 }
  often: { soya lecithin: 0.3, glucose syrup: 1, vanilla extract: 0.1 }
  rows: { bls: D7B1000 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.
  risks:
    sulfites: Factory biscuit dough is often softened with sodium metabisulfite.

chocolate sandwich biscuit:
  id: 22011
  also: [Oreo, bourbon biscuit, bourbon cream]
  portion: 42 g, 3 biscuits
  wiki: Sandwich cookie
  roles: biscuit
  made: { wheat flour: 42, sugar: 34, palm oil: 19, cocoa powder: 4.5, baking powder: 0.6 }
  often: { soya lecithin: 0.4, glucose-fructose syrup: 2, whey powder: 2 }
  rows: { bls: D630600, nickel: cookies-sandwich-with-cr-me-filling }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

jam biscuit:
  id: 22012
  also: [Jammie Dodger, Linzer cookie, thumbprint cookie]
  portion: 36 g, 2 biscuits
  wiki: Jammie Dodgers
  roles: biscuit
  made: { wheat flour: 44, raspberry jam: 27, sugar: 15, palm oil: 15 }
  often: { butter: 12, egg: 4, ground almonds: 6, soya lecithin: 0.2 }
  rows: { bls: D735100, cofid: 11-804 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

wafer biscuit:
  id: 22013
  also: [cream wafer, Neapolitan wafer, pink wafer]
  portion: 25 g, 3 wafers
  wiki: Wafer
  roles: biscuit
  made: { wheat flour: 35, sugar: 34, palm oil: 26, whey powder: 4, soya lecithin: 0.5 }
  often: { hazelnuts: 6, cocoa powder: 3, egg powder: 0.5 }
  rows: { bls: D621200 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

Jaffa cake:
  id: 22014
  portion: 24 g, 2 cakes
  wiki: Jaffa Cakes
  roles: biscuit
  made: { sugar: 28, glucose-fructose syrup: 24, wheat flour: 19, dark chocolate: 17, egg: 9, orange juice: 8, vegetable oil: 2, pectin: 0.6 }
  rows: { bls: D7A1000 }

fig roll:
  id: 22015
  also: [Fig Newton, fig bar]
  portion: 34 g, 2 rolls
  roles: biscuit
  made: { wheat flour: 36, dried fig: 28, sugar: 16, glucose syrup: 12, palm oil: 8 }
  often: { whey powder: 1, soya lecithin: 0.2 }
  rows: { cofid: 11-805 }
  risks:
    sulfites: Factory biscuit dough is often softened with sodium metabisulfite.

sponge fingers:
  id: 22016
  also: [savoiardi, boudoir biscuits]
  portion: 24 g, 3 fingers
  wiki: Ladyfinger (biscuit)
  roles: biscuit
  made: { wheat flour: 45, sugar: 42, egg: 26 }
  often: { baking powder: 0.6, glucose syrup: 1 }
  rows: { bls: D710200 }

speculoos:
  id: 22017
  also: [Biscoff, speculaas, Spekulatius]
  portion: 24 g, 3 biscuits
  wiki: Speculaas
  roles: biscuit
  made: { wheat flour: 50, brown sugar: 32, palm oil: 18, cinnamon: 0.5 }
  often: { butter: 10, almonds: 3, egg: 2 }
  rows: { bls: D730600 }
  risks:
    soy: Shop versions often hold a little soya flour.

Lebkuchen:
  id: 22018
  also: [German gingerbread, pierniki]
  portion: 40 g, 1 large piece
  roles: biscuit
  made: { wheat flour: 28, sugar: 26, honey: 12, hazelnuts: 10, almonds: 8, mixed peel: 8, egg: 8, mixed spice: 1 }
  often: { dark chocolate: 14, glucose-fructose syrup: 8, potato starch: 1 }
  rows: { bls: D652400 }

biscotti:
  id: 22019
  also: [cantucci, cantuccini]
  portion: 30 g, 3 small biscuits
  roles: biscuit
  made: { wheat flour: 42, sugar: 27, almonds: 20, egg: 13, baking powder: 0.6 }
  often: { butter: 4, honey: 1 }

amaretti:
  id: 22020
  also: [almond macaroon, ratafia biscuits]
  portion: 20 g, 4 small biscuits
  wiki: Amaretti di Saronno
  roles: biscuit
  made: { sugar: 50, ground almonds: 38, egg white: 14 }
  often: { wheat flour: 2 }
  rows: { bls: D660100 }
  risks:
    dairy: A little milk protein is often added as a binder.
  tips:
    treeNuts: Many are made with apricot kernels, a close relative of almonds.

macaron:
  id: 22021
  also: [French macaron]
  portion: 30 g, 2 macarons
  roles: biscuit
  made: { icing sugar: 42, ground almonds: 26, egg white: 17, butter: 9, cream: 6 }
  often: { food colouring: 0.1, white chocolate: 10, pistachios: 4 }
  rows: { ciqual: 23024 }
  tips:
    gluten: The shells are made from almonds, but some fillings use biscuit or flour.

coconut macaroon:
  id: 22022
  also: [macaroon]
  portion: 30 g, 1 macaroon
  wiki: Macaroon
  roles: biscuit
  made: { desiccated coconut: 38, sugar: 40, egg white: 22 }
  often: { wheat flour: 3, condensed milk: 15, glucose syrup: 5, potato starch: 1 }
  rows: { bls: D660300 }
  risks:
    treeNuts: Many macaroons are made partly or wholly with almonds.
  tips:
    gluten: Check for flour in the mix and for a wafer base.

florentine:
  id: 22023
  portion: 25 g, 1 biscuit
  wiki: Florentine biscuit
  roles: biscuit
  made: { almonds: 30, dark chocolate: 25, sugar: 18, butter: 9, cream: 8, mixed peel: 10 }
  often: { wheat flour: 5, honey: 4, glacé cherry: 6 }
  rows: { bls: D6A4000 }

stroopwafel:
  id: 22024
  also: [syrup waffle]
  portion: 32 g, 1 waffle
  roles: biscuit
  made: { wheat flour: 33, glucose-fructose syrup: 30, sugar: 17, butter: 18, cinnamon: 0.3 }
  often: { egg: 2, soya lecithin: 0.4, yeast: 0.5 }
  risks:
    soy: Shop versions often hold a little soya flour.

Anzac biscuit:
  id: 22025
  portion: 30 g, 2 biscuits
  roles: biscuit
  made: { wheat flour: 25, sugar: 23, oats: 17, butter: 19, desiccated coconut: 11, golden syrup: 7 }

fortune cookie:
  id: 22026
  portion: 8 g, 1 cookie
  roles: biscuit
  made: { wheat flour: 55, sugar: 40, vegetable oil: 4 }
  often: { egg: 5, soya lecithin: 0.4, sesame oil: 0.5, cornflour: 3, butter: 2 }

alfajor:
  id: 22027
  portion: 50 g, 1 biscuit
  roles: biscuit
  made: { dulce de leche: 35, cornflour: 20, wheat flour: 15, butter: 13, sugar: 9, egg yolk: 5, desiccated coconut: 3 }
  often: { dark chocolate: 15 }

gluten-free biscuit:
  id: 22028
  also: [gluten-free cookie]
  portion: 25 g, 2 biscuits
  wiki: Biscuit
  roles: biscuit
  made: { maize flour: 30, rice flour: 20, sugar: 22, palm oil: 18, potato starch: 10 }
  often: { egg: 5, butter: 8, soya flour: 3, gluten-free oats: 15 }
  rows: { bls: D611000 }
  risks:
    lupin: Some gluten-free baking uses lupin flour.
  tips:
    fodmap: Gluten-free does not mean low in FODMAPs. Check for soya flour, inulin and fruit juice.

ice cream cone:
  id: 22029
  also: [wafer cone, waffle cone]
  portion: 10 g, 1 empty cone
  roles: biscuit
  made: { wheat flour: 75, sugar: 22, vegetable oil: 3 }
  often: { soya lecithin: 0.8, cornflour: 3, milk powder: 1, egg: 2 }
  rows: { bls: D621100 }

meringue:
  id: 22030
  also: [meringue nest]
  portion: 15 g, 1 nest
  roles: biscuit
  made: { sugar: 90, egg white: 48 }
  often: { cornflour: 1 }
  rows: { bls: D610200 }
  tips:
    egg: Vegan meringues use chickpea water in place of egg white.

flapjack:
  id: 22031
  also: [oat slice]
  portion: 60 g, 1 bar
  wiki: Flapjack (oat bar)
  roles: [snack bar, cake]
  made: { oats: 45, butter: 23, golden syrup: 17, brown sugar: 16 }
  often: { wheat flour: 4, margarine: 15 }
  rows: { cofid: 11-814 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.
  tips:
    gluten: Make it with gluten-free oats, as ordinary oats often carry stray wheat.

sponge cake:
  id: 22032
  also: [cake, plain cake, génoise, chiffon cake]
  portion: 60 g, 1 slice
  roles: cake
  made: { egg: 42, wheat flour: 29, sugar: 28 }
  often: { butter: 8, baking powder: 0.6, cornflour: 6 }
  rows: { bls: D077002, oxalate: cake-sponge-1962 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

Victoria sponge:
  id: 22033
  also: [Victoria sandwich]
  portion: 75 g, 1 slice
  wiki: Sponge cake
  roles: cake
  made: { wheat flour: 22, sugar: 23, butter: 21, egg: 21, raspberry jam: 14, baking powder: 0.8 }
  often: { buttercream: 15 }
  rows: { cofid: 11-831 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

Madeira cake:
  id: 22034
  also: [pound cake, butter cake, madeleine, Bundt cake]
  portion: 60 g, 1 slice
  wiki: Pound cake
  roles: cake
  made: { wheat flour: 29, sugar: 25, butter: 23, egg: 24, baking powder: 0.7 }
  often: { milk: 6, lemon zest: 0.3, ground almonds: 1.9 }
  rows: { bls: D422600 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

birthday cake:
  id: 22035
  also: [iced cake, vanilla cake, white cake, layer cake]
  portion: 85 g, 1 slice
  roles: cake
  made: { buttercream: 27, wheat flour: 20, sugar: 20, egg: 14, butter: 11, milk: 8, baking powder: 0.7 }
  often: { fondant icing: 15, raspberry jam: 6, food colouring: 0.05 }
  rows: { nickel: cake-white-with-white-icing }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    treeNuts: Ask about the filling and decorations, which can hold marzipan or praline.

cupcake:
  id: 22036
  also: [fairy cake, butterfly cake]
  portion: 90 g, 1 iced cupcake
  roles: cake
  made: { buttercream: 35, wheat flour: 17, sugar: 17, butter: 15, egg: 15, baking powder: 0.6 }
  often: { sprinkles: 1.5, milk: 4 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

chocolate cake:
  id: 22037
  also: [chocolate fudge cake, devil's food cake, mud cake]
  portion: 90 g, 1 slice
  roles: cake
  made: { sugar: 29, wheat flour: 18, butter: 16, egg: 14, milk: 11, dark chocolate: 9, cocoa powder: 4, baking powder: 0.7 }
  often: { glucose syrup: 3, vanilla extract: 0.2 }
  rows: { bls: D433300, nickel: cake-chocolate-with-chocolate-icing }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

flourless chocolate cake:
  id: 22038
  also: [torta caprese]
  portion: 75 g, 1 slice
  roles: cake
  made: { dark chocolate: 28, egg: 24, sugar: 19, butter: 18, ground almonds: 16 }
  tips:
    gluten: Ask whether the tin was dusted with flour.

marble cake:
  id: 22039
  portion: 65 g, 1 slice
  roles: cake
  made: { wheat flour: 31, sugar: 22, butter: 20, egg: 19, milk: 8, cocoa powder: 1.9, baking powder: 0.8 }
  often: { dark chocolate: 6 }
  rows: { bls: D431100 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

carrot cake:
  id: 22040
  portion: 90 g, 1 slice
  roles: cake
  made: { cream cheese frosting: 20, carrot: 18, wheat flour: 17, brown sugar: 17, vegetable oil: 13, egg: 11, walnuts: 5, cinnamon: 0.4, baking powder: 0.7 }
  often: { sultanas: 5 }
  rows: { bls: D4A8400 }
  tips:
    treeNuts: Walnuts are often chopped into the cake itself, even when none show on top.

lemon drizzle cake:
  id: 22041
  also: [lemon cake, lemon loaf]
  portion: 70 g, 1 slice
  wiki: Lemon cake
  roles: cake
  made: { sugar: 30, wheat flour: 22, butter: 20, egg: 20, lemon juice: 7, lemon zest: 0.8, baking powder: 0.8 }
  rows: { bls: D4A8700 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

coffee and walnut cake:
  id: 22042
  portion: 80 g, 1 slice
  roles: cake
  made: { buttercream: 26, wheat flour: 17, sugar: 17, butter: 16, egg: 16, walnuts: 8, instant coffee powder: 0.8, baking powder: 0.7 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

red velvet cake:
  id: 22043
  portion: 90 g, 1 slice
  roles: cake
  made: { cream cheese frosting: 30, wheat flour: 19, sugar: 19, buttermilk: 13, vegetable oil: 11, egg: 8, cocoa powder: 1, food colouring: 0.4, baking powder: 0.5 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

banana bread:
  id: 22044
  also: [banana cake, banana loaf]
  portion: 65 g, 1 slice
  roles: cake
  made: { ripe banana: 32, wheat flour: 26, sugar: 18, butter: 13, egg: 12, baking powder: 1 }
  often: { walnuts: 7 }
  rows: { cofid: 11-1029 }
  tips:
    fructans: Bananas gain fructans as they ripen, and this is baked with the ripest.

fruit cake:
  id: 22045
  also: [Christmas cake]
  portion: 70 g, 1 slice
  wiki: Fruitcake
  roles: cake
  made: { mixed dried fruit: 44, wheat flour: 16, brown sugar: 13, butter: 13, egg: 12, glacé cherry: 4, mixed spice: 0.4 }
  often: { almonds: 4, brandy: 1.9 }
  rows: { bls: D440700, oxalate: cake-fruit-1962 }
  tips:
    treeNuts: Iced fruit cakes usually have marzipan under the icing.

ginger cake:
  id: 22046
  also: [gingerbread, parkin]
  portion: 60 g, 1 slice
  wiki: Gingerbread
  roles: cake
  made: { wheat flour: 29, golden syrup: 16, black treacle: 12, milk: 15, butter: 12, brown sugar: 11, egg: 8, ground ginger: 1 }
  often: { oats: 12 }
  rows: { cofid: 11-1079 }

malt loaf:
  id: 22047
  portion: 50 g, 2 slices
  roles: cake
  made: { wheat flour: 42, water: 20, raisins: 15, barley malt extract: 12, invert sugar: 8, vegetable oil: 2, yeast: 0.6 }
  often: { whey powder: 1, cornflour: 3 }

angel food cake:
  id: 22048
  portion: 50 g, 1 slice
  roles: cake
  made: { egg white: 46, sugar: 39, wheat flour: 16, cream of tartar: 0.5, vanilla extract: 0.4 }
  often: { almond extract: 0.1 }

Swiss roll:
  id: 22049
  also: [jelly roll, jam roll]
  portion: 50 g, 1 slice
  roles: cake
  made: { raspberry jam: 30, egg: 27, sugar: 23, wheat flour: 22 }
  often: { buttercream: 15 }
  rows: { bls: D310400 }
  risks:
    soy: Shop versions often hold a little soya flour.

Battenberg cake:
  id: 22050
  also: [Battenberg]
  portion: 45 g, 1 slice
  roles: cake
  made: { marzipan: 33, Madeira cake: 60, apricot jam: 7, food colouring: 0.05 }
  often: { soya lecithin: 0.2 }
  rows: { cofid: 11-835 }

Black Forest gateau:
  id: 22051
  also: [Black Forest cake]
  portion: 110 g, 1 slice
  roles: cake
  made: { cream: 35, canned cherry: 22, sugar: 14, egg: 13, wheat flour: 8, dark chocolate: 4, cocoa powder: 1.9, kirsch: 2, cornflour: 1.5 }
  often: { gelatine: 0.4 }
  rows: { bls: D300600 }

Sachertorte:
  id: 22052
  also: [Sacher cake]
  portion: 90 g, 1 slice
  roles: cake
  made: { dark chocolate: 23, sugar: 23, egg: 22, butter: 12, wheat flour: 12, apricot jam: 11 }
  often: { ground almonds: 4 }
  rows: { bls: D300200 }

lamington:
  id: 22053
  portion: 60 g, 1 square
  roles: cake
  made: { sponge cake: 55, icing sugar: 20, desiccated coconut: 11, milk: 8, cocoa powder: 3, butter: 3 }
  often: { raspberry jam: 6 }

tres leches cake:
  id: 22054
  portion: 120 g, 1 square
  roles: cake
  made: { sponge cake: 40, condensed milk: 21, evaporated milk: 20, cream: 19 }

brownie:
  id: 22055
  also: [chocolate brownie]
  portion: 55 g, 1 square
  wiki: Chocolate brownie
  roles: cake
  made: { sugar: 30, dark chocolate: 21, butter: 19, egg: 17, wheat flour: 12, cocoa powder: 3 }
  often: { walnuts: 8 }
  rows: { bls: D4A2000, nickel: brownie, oxalate: brownies-2008 = 1 oz }
  tips:
    oxalate nickel: Cocoa is the source. A blondie made without nuts has far less.

blondie:
  id: 22056
  portion: 55 g, 1 square
  wiki: Blondie (confection)
  roles: cake
  made: { brown sugar: 31, wheat flour: 26, butter: 19, white chocolate: 14, egg: 12, vanilla extract: 0.5 }
  often: { pecans: 7 }

blueberry muffin:
  id: 22057
  also: [muffin]
  portion: 100 g, 1 muffin
  wiki: Muffin
  roles: cake
  made: { wheat flour: 29, sugar: 20, milk: 15, blueberry: 14, vegetable oil: 13, egg: 12, baking powder: 1 }
  often: { soya lecithin: 0.2 }
  rows: { bls: D400800, nickel: muffin-blueberry }

chocolate muffin:
  id: 22058
  also: [chocolate chip muffin]
  portion: 100 g, 1 muffin
  wiki: Muffin
  roles: cake
  made: { wheat flour: 25, sugar: 22, milk: 16, vegetable oil: 14, egg: 12, dark chocolate: 9, cocoa powder: 4, baking powder: 1 }
  rows: { bls: D400400 }

bran muffin:
  id: 22059
  portion: 90 g, 1 muffin
  wiki: Muffin
  roles: cake
  made: { buttermilk: 28, wheat flour: 19, brown sugar: 16, wheat bran: 14, vegetable oil: 10, egg: 9, raisins: 8, baking powder: 1 }
  often: { honey: 4 }
  rows: { cofid: 11-1095 }

scone:
  id: 22060
  also: [plain scone]
  portion: 60 g, 1 scone
  roles: cake
  made: { wheat flour: 55, milk: 27, butter: 14, sugar: 7, baking powder: 2.5 }
  often: { egg: 6 }
  rows: { bls: D7A3000 }
  tips:
    egg: Even when the dough has no egg, the tops are often brushed with it.

fruit scone:
  id: 22061
  also: [sultana scone]
  portion: 65 g, 1 scone
  wiki: Scone
  roles: cake
  made: { scone: 85, sultanas: 15 }
  rows: { cofid: 11-993 }

millionaire's shortbread:
  id: 22062
  also: [caramel slice, caramel shortbread]
  portion: 55 g, 1 square
  roles: cake
  made: { shortbread: 42, condensed milk: 24, milk chocolate: 20, butter: 7, golden syrup: 7 }

rocky road:
  id: 22063
  also: [tiffin, fridge cake]
  portion: 50 g, 1 square
  wiki: Rocky road (dessert)
  roles: cake
  made: { milk chocolate: 48, digestive biscuit: 19, marshmallows: 14, butter: 11, golden syrup: 8 }
  often: { raisins: 8, peanuts: 7, almonds: 5, glacé cherry: 5 }

doughnut:
  id: 22064
  also: [donut, ring doughnut, glazed doughnut]
  portion: 60 g, 1 doughnut
  roles: [sweet pastry, cake]
  made: { wheat flour: 43, sugar: 18, vegetable oil: 18, milk: 18, egg: 6, yeast: 1.3 }
  often: { dextrose: 1 }
  rows: { bls: D741600 }
  risks:
    soy: Shop versions often hold a little soya flour.

jam doughnut:
  id: 22065
  also: [jelly donut, Berliner, pączki, sufganiyah]
  portion: 75 g, 1 doughnut
  wiki: Jelly doughnut
  roles: [sweet pastry, cake]
  made: { doughnut: 82, raspberry jam: 18 }
  often: { apple sauce: 5 }
  rows: { bls: D7A6200, cofid: 11-849 }

churros:
  id: 22066
  portion: 70 g, 3 sticks
  wiki: Churro
  roles: [sweet pastry, cake]
  made: { wheat flour: 38, water: 35, vegetable oil: 19, sugar: 10, salt: 0.5 }
  often: { cinnamon: 0.5, butter: 5, egg: 8 }
  tips:
    egg dairy: Spanish churros are usually just flour, water and salt. Elsewhere the dough often has egg and butter.

cinnamon roll:
  id: 22067
  also: [cinnamon bun, cinnamon swirl, kanelbulle, cinnamon scroll]
  portion: 85 g, 1 bun
  roles: [sweet pastry, cake]
  made: { wheat flour: 44, milk: 23, sugar: 18, butter: 14, yeast: 1.5, cinnamon: 1.3 }
  often: { egg: 6, cardamom: 0.2, soya lecithin: 0.2, icing sugar: 6 }
  rows: { bls: D7A5300, nickel: cinnamon-roll-iced }
  risks:
    treeNuts: Often topped with pecans or filled with almond paste.

hot cross bun:
  id: 22068
  also: [teacake, Chelsea bun]
  portion: 70 g, 1 bun
  roles: [sweet pastry, cake]
  made: { wheat flour: 46, milk: 22, mixed dried fruit: 20, sugar: 6, butter: 5, yeast: 1.5, mixed spice: 0.5 }
  often: { egg: 5 }
  rows: { cofid: 11-1084 }
  risks:
    soy: Shop versions often hold a little soya flour.

panettone:
  id: 22069
  portion: 70 g, 1 slice
  roles: [sweet pastry, cake]
  made: { wheat flour: 36, butter: 14, sugar: 14, sultanas: 14, egg: 12, mixed peel: 8, milk: 6, yeast: 1 }
  often: { honey: 1, soya lecithin: 0.2, almonds: 1.9 }

stollen:
  id: 22070
  also: [Christstollen]
  portion: 60 g, 1 slice
  roles: [sweet pastry, cake]
  made: { wheat flour: 32, raisins: 22, butter: 17, sugar: 10, milk: 8, mixed peel: 6, almonds: 5, yeast: 1.5, mixed spice: 0.3 }
  often: { marzipan: 12, rum: 1, egg: 3 }
  rows: { bls: D463100 }

Danish pastry:
  id: 22071
  also: [custard Danish, pain aux raisins]
  portion: 90 g, 1 pastry
  roles: sweet pastry
  made: { wheat flour: 34, butter: 22, milk: 20, sugar: 15, egg: 8, yeast: 1.5 }
  often: { raisins: 9, almonds: 3, apricot jam: 3, cornflour: 1.5, soya lecithin: 0.2 }
  rows: { bls: D7A7400 }

éclair:
  id: 22072
  also: [chocolate éclair, profiteroles, cream puff, choux bun]
  portion: 65 g, 1 éclair
  roles: sweet pastry
  made: { choux pastry: 40, cream: 38, dark chocolate: 12, sugar: 10 }
  often: { glucose syrup: 3, gelatine: 0.2 }
  rows: { bls: D720300, frida: 827 }

palmier:
  id: 22073
  also: [elephant ear pastry]
  portion: 30 g, 1 palmier
  roles: sweet pastry
  made: { puff pastry: 90, sugar: 28 }
  rows: { bls: D770300 }

apple turnover:
  id: 22074
  also: [chausson aux pommes]
  portion: 90 g, 1 turnover
  wiki: Turnover (food)
  roles: sweet pastry
  made: { puff pastry: 55, apple: 40, sugar: 12 }
  often: { cinnamon: 0.2, cornflour: 1 }
  rows: { bls: D7A7800 }

apple strudel:
  id: 22075
  also: [strudel, Apfelstrudel]
  portion: 120 g, 1 slice
  roles: sweet pastry
  made: { apple: 58, wheat flour: 18, sugar: 10, butter: 9, raisins: 5, cinnamon: 0.3 }
  often: { walnuts: 3, egg: 3, breadcrumbs: 3 }
  rows: { bls: D540200 }

Eccles cake:
  id: 22076
  portion: 55 g, 1 cake
  roles: sweet pastry
  made: { puff pastry: 48, currants: 34, brown sugar: 11, butter: 7, mixed spice: 0.4 }
  often: { mixed peel: 4 }
  rows: { cofid: 11-838 }

mince pie:
  id: 22077
  portion: 58 g, 1 pie
  roles: sweet pastry
  made: { shortcrust pastry: 52, sweet mincemeat: 45, sugar: 4 }
  rows: { cofid: 11-848 }
  tips:
    meat beef: Traditional mincemeat is made with beef suet. Most shop pies use vegetable fat.

jam tart:
  id: 22078
  also: [crostata]
  portion: 35 g, 1 small tart
  wiki: Tart
  roles: sweet pastry
  made: { shortcrust pastry: 55, jam: 45 }
  rows: { cofid: 11-846 }

Bakewell tart:
  id: 22079
  also: [cherry Bakewell, frangipane tart, almond tart]
  portion: 70 g, 1 slice
  roles: sweet pastry
  made: { shortcrust pastry: 35, ground almonds: 15, sugar: 15, butter: 13, egg: 12, raspberry jam: 12 }
  often: { glacé icing: 15, glacé cherry: 3 }
  rows: { cofid: 11-1028 }

custard tart:
  id: 22080
  also: [egg tart, pastel de nata, milk tart, melktert]
  portion: 75 g, 1 tart
  roles: sweet pastry
  made: { milk: 40, shortcrust pastry: 34, egg: 15, sugar: 13 }
  often: { cornflour: 2, nutmeg: 0.1, cinnamon: 0.1 }
  rows: { cofid: 11-1058 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a large one passes it.

fruit tart:
  id: 22081
  also: [fruit flan, strawberry tart]
  portion: 110 g, 1 slice
  wiki: Tart
  roles: sweet pastry
  made: { shortcrust pastry: 28, milk: 25, strawberry: 22, sugar: 11, kiwi fruit: 6, egg yolk: 5, cornflour: 2 }
  often: { apricot jam: 4, gelatine: 0.4, ground almonds: 4 }
  rows: { bls: D1A2200 }

lemon tart:
  id: 22082
  also: [tarte au citron, lemon bar]
  portion: 90 g, 1 slice
  roles: sweet pastry
  made: { shortcrust pastry: 32, sugar: 22, egg: 21, cream: 13, lemon juice: 13, lemon zest: 0.7 }
  often: { ground almonds: 3 }
  rows: { ciqual: 23485 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

cannoli:
  id: 22083
  also: [cannolo]
  portion: 80 g, 1 cannolo
  roles: sweet pastry
  made: { ricotta: 46, sugar: 19, wheat flour: 19, vegetable oil: 10 }
  often: { dark chocolate: 5, pistachios: 3, mixed peel: 3, egg: 3, lard: 2, Marsala: 1.9 }

vanilla slice:
  id: 22084
  also: [mille-feuille, custard slice]
  portion: 100 g, 1 slice
  wiki: Mille-feuille
  roles: sweet pastry
  made: { milk: 38, puff pastry: 27, icing sugar: 22, cream: 7, egg yolk: 4, cornflour: 3, vanilla extract: 0.3 }
  often: { gelatine: 0.4 }

baklava:
  id: 22085
  also: [baklawa]
  portion: 50 g, 2 small pieces
  roles: sweet pastry
  made: { filo pastry: 29, sugar: 24, walnuts: 16, butter: 16, pistachios: 10, water: 5 }
  often: { honey: 8, cinnamon: 0.3, peanuts: 6, cashews: 6, glucose syrup: 4 }
  rows: { bls: D702000 }
  tips:
    peanuts: Cheaper baklava can be bulked out with peanuts, so ask.

apple pie:
  id: 22086
  also: [apple tart, tarte Tatin]
  portion: 125 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { apple: 52, shortcrust pastry: 38, sugar: 12 }
  often: { cinnamon: 0.2, cornflour: 1.5 }
  rows: { bls: D731200, nickel: pie-apple-fresh-frozen }
  tips:
    sorbitol fructose: Cooking does not remove the sorbitol or fructose in apples. Rhubarb is a gentler filling.

cherry pie:
  id: 22087
  portion: 125 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { sour cherry: 46, shortcrust pastry: 37, sugar: 15, cornflour: 3 }
  often: { almond extract: 0.1 }

pumpkin pie:
  id: 22088
  portion: 130 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { canned pumpkin: 35, evaporated milk: 26, shortcrust pastry: 22, sugar: 13, egg: 9, mixed spice: 0.5 }
  rows: { usda: 172787, nickel: pie-pumpkin-fresh-frozen }

pecan pie:
  id: 22089
  portion: 110 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { shortcrust pastry: 25, corn syrup: 25, pecans: 19, egg: 15, brown sugar: 13, butter: 5 }
  rows: { usda: 175021 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

lemon meringue pie:
  id: 22090
  portion: 115 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { sugar: 28, shortcrust pastry: 25, egg: 18, water: 13, lemon juice: 10, butter: 4, cornflour: 4 }
  rows: { cofid: 11-548 }
  estimates:
    fructans: 1 The wheat in one slice comes close to the fructan limit, and a thick slice passes it.

Key lime pie:
  id: 22091
  portion: 110 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { condensed milk: 46, graham cracker: 19, lime juice: 14, egg yolk: 8, butter: 8, cream: 7 }

banoffee pie:
  id: 22092
  portion: 110 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { dulce de leche: 30, banana: 23, cream: 21, digestive biscuit: 18, butter: 8 }
  often: { dark chocolate: 1.9 }
  rows: { cofid: 12-394 }

treacle tart:
  id: 22093
  portion: 90 g, 1 slice
  roles: [hot pudding, sweet pastry]
  made: { golden syrup: 46, shortcrust pastry: 34, breadcrumbs: 13, lemon juice: 3, cream: 5 }
  often: { egg: 5 }
  rows: { cofid: 11-1126 }
  risks:
    soy: Shop versions often hold a little soya flour.

pancake:
  id: 22094
  also: [American pancakes, buttermilk pancakes, Scotch pancake, drop scone, pikelet, hotcake]
  portion: 115 g, 3 pancakes
  roles: sweet breakfast
  made: { milk: 46, wheat flour: 33, egg: 13, butter: 6, sugar: 5, baking powder: 1.6 }
  rows: { nickel: pancakes-frozen-heated }
  risks:
    soy: Shop versions often hold a little soya flour.
  tips:
    lactose: The batter works just as well with lactose-free milk.

crêpe:
  id: 22095
  also: [English pancake, thin pancake, Pfannkuchen, palačinka]
  portion: 120 g, 2 crêpes
  roles: sweet breakfast
  made: { milk: 58, wheat flour: 25, egg: 21, butter: 4 }
  often: { sugar: 3 }
  rows: { bls: X9A4020 }
  tips:
    lactose: The batter works just as well with lactose-free milk.

buckwheat pancake:
  id: 22096
  also: [buckwheat crêpe]
  portion: 100 g, 1 large pancake
  roles: sweet breakfast
  made: { water: 62, buckwheat flour: 34, butter: 4, salt: 0.7 }
  often: { egg: 8, wheat flour: 10, milk: 20 }
  rows: { bls: X930512, ciqual: 23801 }
  tips:
    gluten wheat: Many recipes add wheat flour, and crêperies use one hotplate for both.

waffle:
  id: 22097
  also: [Belgian waffle, Liège waffle]
  portion: 75 g, 1 waffle
  roles: sweet breakfast
  made: { wheat flour: 35, milk: 26, egg: 17, butter: 15, sugar: 12, baking powder: 1 }
  often: { yeast: 1 }
  rows: { bls: D621000 }
  risks:
    soy: Shop versions often hold a little soya flour.

apple crumble:
  id: 22098
  also: [apple crisp, crumble, apple cobbler]
  portion: 150 g, 1 bowl
  wiki: Crumble
  roles: hot pudding
  made: { apple: 58, wheat flour: 19, sugar: 15, butter: 11 }
  often: { oats: 6, cinnamon: 0.2 }
  rows: { ciqual: 23493 }
  risks:
    treeNuts: The topping often includes almonds, walnuts or pecans.
  tips:
    fructose sorbitol: Rhubarb makes a crumble with far less fructose and sorbitol.

rhubarb crumble:
  id: 22099
  portion: 150 g, 1 bowl
  wiki: Crumble
  roles: hot pudding
  made: { rhubarb: 55, wheat flour: 19, sugar: 18, butter: 11 }
  often: { oats: 6 }
  risks:
    treeNuts: The topping often includes almonds, walnuts or pecans.
  tips:
    oxalate: Rhubarb is among the richest sources of oxalate, and baking does not remove it.

peach cobbler:
  id: 22100
  portion: 150 g, 1 bowl
  wiki: Cobbler (food)
  roles: hot pudding
  made: { peach: 55, wheat flour: 15, sugar: 15, milk: 10, butter: 8, baking powder: 0.7 }
  often: { cornflour: 1, cinnamon: 0.2, egg: 4 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a large one passes it.

sticky toffee pudding:
  id: 22101
  also: [sticky date pudding]
  portion: 120 g, 1 serving
  roles: hot pudding
  made: { brown sugar: 25, cream: 17, wheat flour: 15, date: 14, butter: 13, egg: 9, water: 9, baking powder: 0.7 }
  often: { black treacle: 2, glucose syrup: 4 }

steamed sponge pudding:
  id: 22102
  also: [syrup sponge, treacle sponge]
  portion: 110 g, 1 serving
  wiki: Treacle sponge pudding
  roles: hot pudding
  made: { wheat flour: 22, golden syrup: 21, butter: 18, sugar: 17, egg: 18, milk: 4, baking powder: 1 }

Christmas pudding:
  id: 22103
  also: [plum pudding]
  portion: 100 g, 1 serving
  roles: hot pudding
  made: { mixed dried fruit: 42, wheat flour: 8, breadcrumbs: 8, brown sugar: 13, vegetable suet: 9, egg: 9, apple: 6, brandy: 3, mixed spice: 0.5 }
  often: { almonds: 3, stout: 5, butter: 3, suet: 9 }
  rows: { bls: Y835463, cofid: 11-1022 }
  tips:
    meat beef: Many shop puddings use vegetable suet and are marked vegetarian.

bread and butter pudding:
  id: 22104
  also: [bread pudding]
  portion: 160 g, 1 bowl
  roles: hot pudding
  made: { milk: 38, white bread: 20, egg: 13, cream: 12, sugar: 8, butter: 6, sultanas: 6 }
  often: { nutmeg: 0.1 }
  rows: { cofid: 11-1037 }
  risks:
    soy: Shop versions often hold a little soya flour.

chocolate fondant:
  id: 22105
  also: [lava cake, chocolate soufflé]
  portion: 95 g, 1 pudding
  wiki: Molten chocolate cake
  roles: hot pudding
  made: { egg: 31, dark chocolate: 24, butter: 20, sugar: 17, wheat flour: 9 }

Kaiserschmarrn:
  id: 22106
  portion: 200 g, 1 plate
  roles: hot pudding
  made: { milk: 38, egg: 29, wheat flour: 19, sugar: 8, butter: 6, raisins: 5 }
  often: { rum: 1, almonds: 2 }
  rows: { bls: Y890342 }

rice pudding:
  id: 22107
  also: [creamed rice, arroz con leche, Milchreis, sütlaç]
  portion: 180 g, 1 bowl
  roles: [creamy dessert, hot pudding]
  made: { milk: 82, white rice: 25, sugar: 7 }
  often: { cream: 5, vanilla extract: 0.2, cinnamon: 0.1, egg yolk: 1.9 }
  rows: { bls: X810033, oxalate: rice-pudding-1962 }
  tips:
    lactose: It cooks just as well in lactose-free milk.

semolina pudding:
  id: 22108
  portion: 180 g, 1 bowl
  roles: [creamy dessert, hot pudding]
  made: { milk: 86, semolina: 9, sugar: 7 }
  often: { butter: 2, egg: 4 }
  rows: { bls: Y8A4050 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a large one passes it.

tapioca pudding:
  id: 22109
  also: [sago pudding]
  portion: 150 g, 1 bowl
  roles: [creamy dessert, hot pudding]
  made: { milk: 82, sugar: 10, tapioca starch: 7 }
  often: { egg: 6, vanilla extract: 0.3 }
  rows: { usda: 169614 }

custard:
  id: 22110
  also: [vanilla custard, vanilla pudding]
  portion: 125 g, half a cup
  roles: [creamy dessert, hot pudding]
  made: { milk: 85, sugar: 9, cornflour: 4, vanilla extract: 0.3 }
  often: { egg yolk: 8, cream: 8, annatto: 0.02 }
  rows: { bls: Y861653 }
  tips:
    egg: Custard made from powder usually has no egg. Fresh custard does.
    lactose: Custard powder thickens lactose-free milk just as well.

chocolate pudding:
  id: 22111
  also: [chocolate custard]
  portion: 110 g, 1 pot
  roles: creamy dessert
  made: { milk: 80, sugar: 12, cornflour: 4, cocoa powder: 3 }
  often: { cream: 5, dark chocolate: 4, egg yolk: 3, gelatine: 0.4 }
  rows: { bls: Y861753, nickel: pudding-ready-to-eat-chocolate }

crème caramel:
  id: 22112
  also: [Spanish flan, caramel custard, leche flan, pudim]
  portion: 110 g, 1 pot
  roles: creamy dessert
  made: { milk: 60, egg: 22, sugar: 19, vanilla extract: 0.3 }
  often: { glucose syrup: 4, condensed milk: 25 }
  rows: { bls: Y860463 }
  tips:
    lactose: It sets just as well with lactose-free milk.

crème brûlée:
  id: 22113
  also: [crema catalana]
  portion: 110 g, 1 ramekin
  roles: creamy dessert
  made: { cream: 68, egg yolk: 16, sugar: 16, vanilla extract: 0.4 }
  often: { milk: 20, cornflour: 1.5 }
  rows: { bls: Y8A5000 }

panna cotta:
  id: 22114
  portion: 110 g, 1 pot
  roles: creamy dessert
  made: { cream: 70, milk: 18, sugar: 11, gelatine: 1.1, vanilla extract: 0.4 }
  rows: { bls: Y8A5020 }
  tips:
    meat pork beef: Look for a vegetarian version, made without gelatine.

chocolate mousse:
  id: 22115
  also: [mousse]
  portion: 70 g, 1 pot
  wiki: Mousse
  roles: creamy dessert
  made: { dark chocolate: 32, egg: 32, cream: 28, sugar: 8 }
  often: { gelatine: 0.7, skimmed milk powder: 4 }
  rows: { bls: M861000 }
  tips:
    egg: The egg in a fresh mousse is raw, so it can affect people who manage baked egg.

fruit mousse:
  id: 22116
  also: [strawberry mousse, fruit fool]
  portion: 100 g, 1 pot
  wiki: Mousse
  roles: creamy dessert
  made: { strawberry: 45, cream: 38, sugar: 14, gelatine: 1 }
  often: { egg white: 8, skimmed milk powder: 3, glucose syrup: 3 }
  rows: { bls: Y846150 }

jelly:
  id: 22117
  also: [Jell-O, gelatin dessert, fruit jelly]
  portion: 125 g, 1 pot
  wiki: Gelatin dessert
  roles: creamy dessert
  made: { water: 82, sugar: 15, gelatine: 1.9, citric acid: 0.4 }
  often: { food colouring: 0.05, glucose-fructose syrup: 6 }
  rows: { cofid: 12-237, nickel: gelatin-dessert-strawberry }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  tips:
    meat pork beef: Look for a vegetarian version, made without gelatine.

trifle:
  id: 22118
  also: [sherry trifle]
  portion: 150 g, 1 bowl
  roles: creamy dessert
  made: { custard: 33, jelly: 22, cream: 18, sponge cake: 14, strawberry: 13 }
  often: { sherry: 3, almonds: 1.5 }
  rows: { cofid: 12-600 }

tiramisu:
  id: 22119
  portion: 110 g, 1 serving
  roles: creamy dessert
  made: { mascarpone: 38, sponge fingers: 18, coffee: 18, egg: 16, sugar: 9, cocoa powder: 1 }
  often: { Marsala: 3, cream: 12, gelatine: 0.3 }
  rows: { ciqual: 19698 }
  tips:
    egg: The cream usually holds raw egg, and the sponge fingers hold baked egg.

cheesecake:
  id: 22120
  also: [baked cheesecake, New York cheesecake, Basque cheesecake]
  portion: 110 g, 1 slice
  roles: creamy dessert
  made: { cream cheese: 48, sugar: 15, digestive biscuit: 14, egg: 11, sour cream: 8, butter: 5 }
  often: { vanilla extract: 0.3, lemon juice: 1, cornflour: 1.5 }
  rows: { ciqual: 23001 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    lactose: Lactose-free cream cheese bakes the same way.

no-bake cheesecake:
  id: 22121
  also: [chilled cheesecake, strawberry cheesecake]
  portion: 100 g, 1 slice
  wiki: Cheesecake
  roles: creamy dessert
  made: { cream cheese: 35, cream: 19, digestive biscuit: 18, sugar: 11, strawberry: 10, butter: 7 }
  often: { gelatine: 0.7, egg: 3, glucose syrup: 3 }
  rows: { bls: D3A6000 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    meat pork beef: Chilled cheesecakes are often set with gelatine. Baked ones rely on egg.

pavlova:
  id: 22122
  also: [Eton mess]
  portion: 100 g, 1 slice
  wiki: Pavlova (dessert)
  roles: creamy dessert
  made: { cream: 35, strawberry: 30, sugar: 24, egg white: 13, cornflour: 0.7 }
  often: { kiwi fruit: 8, passion fruit: 4 }
  rows: { cofid: 12-552 }

zabaglione:
  id: 22123
  also: [zabaione, sabayon]
  portion: 80 g, 1 glass
  wiki: Zabaione
  roles: creamy dessert
  made: { Marsala: 40, egg yolk: 36, sugar: 24 }
  rows: { bls: Y8A1000 }

ice cream:
  id: 22124
  also: [vanilla ice cream, dairy ice cream]
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { milk: 52, cream: 27, sugar: 14, skimmed milk powder: 5, vanilla extract: 0.3 }
  often: { egg yolk: 3, glucose syrup: 4, guar gum: 0.2, locust bean gum: 0.2 }
  rows: { bls: S241000, frida: 1929, nickel: ice-cream-vanilla, oxalate: ice-cream-vanilla-2023 = 2 x 167575/1 }
  risks:
    treeNuts peanuts: Nut and peanut flavours often share the machines, and many tubs carry a warning for them.
  tips:
    lactose: Added milk powder often gives it more lactose than milk has.
    treeNuts peanuts gluten: Parlours share scoops between flavours. Ask for a clean scoop, a fresh tub and no cone.

chocolate ice cream:
  id: 22125
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { milk: 52, cream: 24, sugar: 16, skimmed milk powder: 4, cocoa powder: 4 }
  often: { egg yolk: 3, glucose syrup: 4, soya lecithin: 0.2 }
  rows: { bls: S242000, frida: 1921, nickel: ice-cream-chocolate }
  risks:
    treeNuts peanuts: Nut and peanut flavours often share the machines, and many tubs carry a warning for them.

strawberry ice cream:
  id: 22126
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { milk: 38, cream: 22, strawberry: 20, sugar: 16, skimmed milk powder: 4 }
  often: { egg yolk: 3, glucose-fructose syrup: 4 }
  rows: { bls: Y993440, frida: 1924 }
  risks:
    treeNuts peanuts: Nut and peanut flavours often share the machines, and many tubs carry a warning for them.

nut ice cream:
  id: 22127
  also: [pistachio ice cream, hazelnut ice cream, pistachio gelato]
  portion: 100 g, 2 scoops
  wiki: Ice cream
  roles: frozen dessert
  made: { milk: 58, sugar: 17, cream: 13, pistachios: 4, hazelnuts: 4, skimmed milk powder: 4 }
  often: { egg yolk: 3, glucose syrup: 4, soya lecithin: 0.2 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

cookie dough ice cream:
  id: 22128
  also: [cookies and cream ice cream]
  portion: 100 g, 2 scoops
  wiki: Chocolate chip cookie dough ice cream
  roles: frozen dessert
  made: { ice cream: 80, chocolate chip cookie: 20, soya lecithin: 0.1 }

gelato:
  id: 22129
  also: [fior di latte gelato]
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { milk: 65, sugar: 15, cream: 12, skimmed milk powder: 4, dextrose: 4 }
  often: { egg yolk: 4, locust bean gum: 0.3 }
  risks:
    treeNuts peanuts: Nut and peanut flavours often share the machines, and many tubs carry a warning for them.
  tips:
    treeNuts peanuts: Ask for a clean spatula and a fresh tub.

soft serve:
  id: 22130
  also: [soft ice cream, Mr Whippy]
  portion: 100 g, 1 swirl, without the cone
  roles: frozen dessert
  made: { milk: 72, sugar: 13, cream: 8, skimmed milk powder: 5, glucose syrup: 2 }
  often: { whey powder: 2, guar gum: 0.2 }

choc ice:
  id: 22131
  also: [ice cream bar, Magnum]
  portion: 80 g, 1 bar
  roles: frozen dessert
  made: { ice cream: 72, milk chocolate: 28 }
  often: { almonds: 5 }
  rows: { bls: S241500, frida: 1935 }

frozen yoghurt:
  id: 22132
  also: [frozen yogurt, froyo]
  portion: 100 g, 2 scoops
  wiki: Frozen yogurt
  roles: frozen dessert
  made: { yoghurt: 58, milk: 20, sugar: 16, skimmed milk powder: 3, glucose syrup: 3 }
  rows: { bls: S221700, nickel: yogurt-frozen-vanilla }
  tips:
    lactose: It holds about as much lactose as ice cream, despite the cultures.

sorbet:
  id: 22133
  also: [fruit sorbet, raspberry sorbet]
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { raspberry: 40, water: 35, sugar: 21, glucose syrup: 4 }
  often: { egg white: 1.5, glucose-fructose syrup: 5 }
  rows: { bls: S201000, frida: 1927, nickel: sorbet-fruit-flavored }
  risks:
    dairy: Some brands add milk protein, and most are made on the same machines as ice cream.
  tips:
    egg dairy: Some sorbets are smoothed with egg white, and American sherbet holds milk.

lemon sorbet:
  id: 22134
  also: [lemon granita, Italian ice]
  portion: 100 g, 2 scoops
  wiki: Sorbet
  roles: frozen dessert
  made: { water: 54, sugar: 26, lemon juice: 20 }
  often: { glucose syrup: 5, egg white: 1.5 }
  rows: { bls: Y996440 }
  risks:
    dairy: Some brands add milk protein, and most are made on the same machines as ice cream.
  tips:
    dairy: Ask for a clean scoop, as sorbet is often served beside ice cream.

mango sorbet:
  id: 22135
  portion: 100 g, 2 scoops
  wiki: Sorbet
  roles: frozen dessert
  made: { mango: 48, water: 30, sugar: 20, lemon juice: 1.5 }
  often: { glucose syrup: 5, egg white: 1.5 }
  risks:
    dairy: Some brands add milk protein, and most are made on the same machines as ice cream.

ice lolly:
  id: 22136
  also: [popsicle, ice pop, icy pole, ice block]
  portion: 70 g, 1 lolly
  wiki: Ice pop
  roles: frozen dessert
  made: { water: 77, sugar: 17, glucose syrup: 5, citric acid: 0.5 }
  often: { apple juice: 15, orange juice: 15, food colouring: 0.05 }
  rows: { usda: 168813, nickel: popsicle-fruit-flavored }
  tips:
    fructose sorbitol: Many are based on apple juice, whatever the flavour.

kulfi:
  id: 22137
  portion: 80 g, 1 kulfi
  roles: frozen dessert
  made: { milk: 170, sugar: 15, pistachios: 3, cardamom: 0.2 }
  often: { almonds: 3, cornflour: 1.5 }
  tips:
    lactose: The milk is boiled down, which concentrates its lactose.

gulab jamun:
  id: 22138
  portion: 80 g, 2 pieces
  roles: [sweets, cake]
  made: { sugar: 36, khoa: 26, water: 22, ghee: 9, wheat flour: 7, cardamom: 0.2, rose water: 0.5 }
  often: { pistachios: 1 }
  tips:
    lactose: The balls are made from milk solids, so even one is rich in lactose.

jalebi:
  id: 22139
  also: [zalabia, zoolbia]
  portion: 55 g, 2 pieces
  roles: [sweets, cake]
  made: { sugar: 44, wheat flour: 25, water: 14, vegetable oil: 14, yoghurt: 4 }
  often: { ghee: 10, food colouring: 0.05, cornflour: 3, yeast: 0.3 }
  estimates:
    histamine: 1 The batter is left to sour, which can form a little histamine.

barfi:
  id: 22140
  also: [burfi, peda, milk cake]
  portion: 40 g, 2 small pieces
  roles: [sweets, cake]
  made: { khoa: 72, sugar: 26, ghee: 2, cardamom: 0.2 }
  often: { pistachios: 3, almonds: 3 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.
  tips:
    treeNuts: Sweet shops keep plain and nut sweets side by side, so ask before you buy.

kaju katli:
  id: 22141
  also: [kaju barfi]
  portion: 30 g, 3 pieces
  roles: [sweets, cake]
  made: { cashews: 58, sugar: 38, water: 4 }
  often: { ghee: 2, cardamom: 0.2 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

laddu:
  id: 22142
  also: [ladoo, besan ladoo, motichoor ladoo]
  portion: 40 g, 1 ball
  roles: [sweets, cake]
  made: { gram flour: 40, sugar: 36, ghee: 23, cardamom: 0.3 }
  often: { cashews: 4, semolina: 6 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

rasgulla:
  id: 22143
  also: [rosogolla]
  portion: 90 g, 2 pieces
  roles: [sweets, cake]
  made: { paneer: 35, sugar: 33, water: 32 }
  often: { semolina: 1.5, rose water: 0.4, cornflour: 1 }

soan papdi:
  id: 22144
  portion: 30 g, 1 piece
  roles: [sweets, cake]
  made: { sugar: 42, ghee: 22, gram flour: 18, wheat flour: 16, cardamom: 0.2 }
  often: { almonds: 2, pistachios: 1.5, glucose syrup: 4 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

mochi:
  id: 22145
  also: [daifuku]
  portion: 50 g, 1 piece
  roles: [sweets, cake]
  made: { sticky rice: 48, sugar: 28, adzuki beans: 22 }
  often: { cornflour: 2, potato starch: 2 }
  risks:
    soy: Shop versions often hold a little soya flour.
    peanuts sesame: Peanut and sesame are common fillings, and other flavours often carry a warning for them.
  tips:
    gluten: Glutinous rice holds no gluten, despite its name.

brigadeiro:
  id: 22146
  portion: 36 g, 2 balls
  roles: [sweets, cake]
  made: { condensed milk: 90, chocolate sprinkles: 14, cocoa powder: 5, butter: 4 }

kheer:
  id: 22147
  also: [payasam, phirni]
  portion: 150 g, 1 bowl
  roles: creamy dessert
  made: { milk: 120, white rice: 18, sugar: 11, cardamom: 0.1 }
  often: { cashews: 2, almonds: 2, raisins: 2, ghee: 1.5 }
  risks:
    gluten wheat: A common kind is made with wheat vermicelli.
  tips:
    gluten wheat: Ask whether it is rice kheer or seviyan kheer.

rasmalai:
  id: 22148
  portion: 110 g, 2 pieces
  wiki: Ras malai
  roles: creamy dessert
  made: { milk: 95, paneer: 24, sugar: 18, pistachios: 1.5, cardamom: 0.1, saffron: 0.01 }
  often: { wheat flour: 1, cornflour: 1 }

gajar halwa:
  id: 22149
  also: [carrot halwa]
  portion: 110 g, 1 small bowl
  wiki: Gajar ka halwa
  roles: creamy dessert
  made: { carrot: 70, milk: 65, sugar: 17, ghee: 8, cardamom: 0.2 }
  often: { cashews: 3, raisins: 2, khoa: 10 }
  rows: { cofid: 17-798 }

sooji halwa:
  id: 22150
  also: [sheera, semolina halva, rava kesari]
  portion: 110 g, 1 small bowl
  wiki: Suji ka halwa
  roles: creamy dessert
  made: { water: 44, sugar: 22, semolina: 19, ghee: 15, cardamom: 0.2 }
  often: { cashews: 3, raisins: 2, milk: 25 }
  rows: { cofid: 17-799 }

mango sticky rice:
  id: 22151
  portion: 220 g, 1 plate
  roles: creamy dessert
  made: { sticky rice: 38, mango: 36, coconut milk: 19, sugar: 7, salt: 0.2 }
  often: { sesame seeds: 0.5 }

muhallebi:
  id: 22152
  also: [mahalabia, malabi]
  portion: 140 g, 1 bowl
  roles: creamy dessert
  made: { milk: 83, sugar: 10, cornflour: 6, rose water: 1 }
  often: { pistachios: 2 }

mooncake:
  id: 22153
  portion: 45 g, a quarter of a cake
  roles: [cake, sweet pastry]
  made: { lotus seeds: 24, sugar: 28, wheat flour: 17, vegetable oil: 10, golden syrup: 9, salted egg: 10, egg: 2 }
  often: { peanut oil: 8, lard: 4, sesame seeds: 2, walnuts: 3 }
  risks:
    soy: The filling is often made with soya oil.
  tips:
    peanuts: Lotus paste is often cooked in peanut oil.

dorayaki:
  id: 22154
  also: [taiyaki]
  portion: 70 g, 1 cake
  roles: [cake, sweet pastry]
  made: { sugar: 28, adzuki beans: 27, wheat flour: 22, egg: 19, honey: 2, baking powder: 0.5 }
  often: { milk: 5, soy sauce: 0.3 }

sesame balls:
  id: 22155
  also: [jian dui]
  portion: 60 g, 2 balls
  wiki: Jian dui
  roles: [cake, sweet pastry]
  made: { rice flour: 32, sugar: 20, water: 16, adzuki beans: 14, vegetable oil: 10, sesame seeds: 8 }
  often: { wheat starch: 5, peanuts: 5, lard: 2 }

banana fritter:
  id: 22156
  also: [pisang goreng, pazham pori]
  portion: 100 g, 2 fritters
  roles: [cake, sweet pastry]
  made: { ripe banana: 62, wheat flour: 17, vegetable oil: 12, rice flour: 5, sugar: 4 }
  often: { egg: 5, milk: 8, sesame seeds: 1 }
  rows: { bls: D705400 }

knafeh:
  id: 22157
  also: [kunafa, künefe]
  portion: 120 g, 1 square
  roles: [cake, sweet pastry]
  made: { akkawi: 32, sugar: 23, wheat flour: 21, ghee: 12, water: 9, pistachios: 3, orange blossom water: 0.5 }
  often: { food colouring: 0.05, cornflour: 2 }

basbousa:
  id: 22158
  also: [revani, namoura, semolina cake]
  portion: 75 g, 1 square
  roles: [cake, sweet pastry]
  made: { semolina: 30, sugar: 31, yoghurt: 15, butter: 12, water: 12 }
  often: { desiccated coconut: 5, almonds: 3, egg: 8, rose water: 0.5 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a large one passes it.
  tips:
    gluten wheat: Semolina is wheat, even when the recipe lists no flour.

ma'amoul:
  id: 22159
  also: [date cookie]
  portion: 35 g, 1 biscuit
  roles: [cake, sweet pastry]
  made: { date: 33, semolina: 28, butter: 20, wheat flour: 13, sugar: 5, orange blossom water: 0.7 }
  often: { walnuts: 10, milk: 4, yeast: 0.3, mahlab: 0.2 }

puff-puff:
  id: 22160
  also: [bofrot, mikate, luqaimat]
  portion: 75 g, 3 balls
  roles: [cake, sweet pastry]
  made: { wheat flour: 44, water: 30, vegetable oil: 14, sugar: 13, yeast: 1 }
  often: { nutmeg: 0.2, egg: 4, milk: 8 }

mandazi:
  id: 22161
  also: [mahamri]
  portion: 70 g, 2 pieces
  roles: [cake, sweet pastry]
  made: { wheat flour: 50, coconut milk: 24, vegetable oil: 13, sugar: 12, yeast: 0.8, cardamom: 0.3 }
  often: { egg: 6, milk: 12 }

koeksister:
  id: 22162
  portion: 50 g, 1 plait
  roles: [cake, sweet pastry]
  made: { sugar: 38, wheat flour: 28, vegetable oil: 14, milk: 13, butter: 3, baking powder: 1.3, ground ginger: 0.2 }
  often: { egg: 5, lemon juice: 0.7, cinnamon: 0.1 }

malva pudding:
  id: 22163
  portion: 120 g, 1 serving
  roles: [cake, sweet pastry]
  made: { sugar: 27, milk: 22, cream: 18, wheat flour: 16, butter: 9, egg: 7, apricot jam: 2.5, vinegar: 0.6, bicarbonate of soda: 0.5 }

egg custard:
  id: 22164
  also: [crème anglaise, baked custard]
  portion: 125 g, half a cup
  wiki: Custard
  roles: [creamy dessert, hot pudding]
  made: { milk: 62, cream: 14, egg yolk: 13, sugar: 11, vanilla extract: 0.3 }
  often: { cornflour: 1.5 }
  rows: { cofid: 12-573 }

pastry cream:
  id: 22165
  also: [crème pâtissière]
  portion: 60 g, 4 tablespoons
  wiki: Custard
  roles: creamy dessert
  made: { milk: 70, sugar: 15, egg yolk: 11, cornflour: 5, vanilla extract: 0.3 }
  often: { wheat flour: 4, butter: 3 }
  rows: { bls: R940000 }

toaster pastry:
  id: 22166
  also: [Pop-Tart]
  portion: 50 g, 1 pastry
  roles: [sweet breakfast, sweet pastry]
  made: { wheat flour: 42, sugar: 20, glucose-fructose syrup: 20, vegetable oil: 10, apple sauce: 5, strawberry: 3, baking powder: 0.6 }
  often: { gelatine: 0.2, soya lecithin: 0.2, whey powder: 1, food colouring: 0.05 }
  rows: { usda: 167927, nickel: breakfast-tart-toaster-pastry }
  estimates:
    fructans: 1 The wheat in one pastry comes close to the fructan limit, and a twin pack passes it.
  tips:
    meat pork beef: The gelatine is in the icing, so kinds without icing usually have none.

peanut butter cookie:
  id: 22167
  also: [peanut biscuit]
  portion: 45 g, 1 large cookie
  roles: biscuit
  made: { sugar: 30, wheat flour: 26, peanut butter: 25, butter: 14, egg: 7, baking powder: 0.5 }
  often: { soya lecithin: 0.2 }
  rows: { bls: D7A2200 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

spotted dick:
  id: 22168
  portion: 110 g, 1 serving
  roles: hot pudding
  made: { wheat flour: 33, milk: 21, currants: 19, vegetable suet: 15, sugar: 11, baking powder: 1 }
  often: { suet: 15, egg: 7, lemon zest: 0.3 }
  rows: { cofid: 11-1122 }

apple cake:
  id: 22169
  also: [Apfelkuchen, Dorset apple cake]
  portion: 110 g, 1 slice
  roles: cake
  made: { apple: 40, wheat flour: 22, sugar: 15, butter: 14, egg: 14, baking powder: 0.8 }
  often: { milk: 4, cinnamon: 0.3, almonds: 3, sultanas: 4 }
  rows: { bls: D131200 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    sorbitol fructose: Baking does not break down the sorbitol or fructose in apples.

plum cake:
  id: 22170
  also: [Zwetschgenkuchen, Pflaumenkuchen]
  portion: 120 g, 1 slice
  wiki: Zwetschgenkuchen
  roles: cake
  made: { plum: 55, wheat flour: 22, sugar: 10, quark: 8, milk: 5, vegetable oil: 5, baking powder: 0.8 }
  often: { egg: 4, butter: 5, yeast: 0.8, cinnamon: 0.2 }
  rows: { bls: D1A3100 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    sorbitol: Plum juice soaks into the base, so lifting off the fruit only partly helps.

rhubarb cake:
  id: 22171
  also: [Rhabarberkuchen, rhubarb meringue cake]
  portion: 120 g, 1 slice
  wiki: Rhubarb
  roles: cake
  made: { rhubarb: 42, sugar: 20, wheat flour: 18, egg: 14, butter: 11, baking powder: 0.8 }
  often: { milk: 4, ground almonds: 3 }
  rows: { bls: D237100 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    oxalate: Baking does not remove the oxalate in rhubarb.

cherry crumble cake:
  id: 22172
  also: [Kirschstreusel]
  portion: 110 g, 1 slice
  wiki: Streuselkuchen
  roles: cake
  made: { sour cherry: 38, wheat flour: 30, butter: 17, sugar: 16, egg: 3 }
  often: { cornflour: 1.5, ground almonds: 3, yeast: 0.8 }
  rows: { bls: D1A2100 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

crumb cake:
  id: 22173
  also: [Streuselkuchen, streusel cake]
  portion: 85 g, 1 slice
  wiki: Streuselkuchen
  roles: cake
  made: { wheat flour: 48, butter: 20, sugar: 18, milk: 15, egg: 3, yeast: 1.2 }
  often: { cinnamon: 0.2 }
  rows: { bls: D461500 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

bee sting cake:
  id: 22174
  also: [Bienenstich]
  portion: 110 g, 1 slice
  wiki: Bienenstich
  roles: cake
  made: { milk: 36, wheat flour: 22, sugar: 14, butter: 11, almonds: 9, egg: 4, cornflour: 2, honey: 2, yeast: 0.8 }
  often: { cream: 12, gelatine: 0.3 }
  rows: { bls: D461300 }
  tips:
    meat pork beef: Ask whether the cream filling is set with gelatine.

Linzer torte:
  id: 22175
  also: [Linzertorte]
  portion: 75 g, 1 slice
  roles: sweet pastry
  made: { wheat flour: 26, raspberry jam: 20, butter: 19, ground almonds: 17, sugar: 15, egg: 6, cinnamon: 0.4, cloves: 0.05 }
  often: { hazelnuts: 15, redcurrant jelly: 15, kirsch: 1 }
  rows: { bls: D300500 }
  tips:
    treeNuts: The nuts are ground into the pastry, so you may not see them.

Donauwelle:
  id: 22176
  also: [Danube wave cake]
  portion: 110 g, 1 slice
  roles: cake
  made: { sour cherry: 22, milk: 20, butter: 17, wheat flour: 14, sugar: 13, egg: 10, dark chocolate: 7, cornflour: 1.5, cocoa powder: 1, baking powder: 0.8 }
  rows: { bls: D431400 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Baumkuchen:
  id: 22177
  also: [tree cake, spit cake]
  portion: 60 g, 1 slice
  roles: cake
  made: { egg: 34, butter: 22, sugar: 22, wheat flour: 13, cornflour: 10, vanilla extract: 0.3 }
  often: { marzipan: 8, dark chocolate: 10, rum: 1.5, honey: 1 }
  rows: { bls: D431500 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    treeNuts: Many bakers beat marzipan into the batter, so ask.

Frankfurter Kranz:
  id: 22178
  also: [Frankfurt crown cake]
  portion: 100 g, 1 slice
  roles: cake
  made: { butter: 23, milk: 22, sugar: 18, egg: 14, wheat flour: 12, nut brittle: 7, cornflour: 5, baking powder: 0.8 }
  often: { redcurrant jelly: 5, glacé cherry: 1.5, rum: 1 }
  rows: { bls: D441300 }

Gugelhupf:
  id: 22179
  also: [kugelhopf, kouglof]
  portion: 70 g, 1 slice
  roles: cake
  made: { wheat flour: 42, milk: 18, butter: 14, raisins: 11, egg: 10, sugar: 9, yeast: 1.6 }
  often: { almonds: 3, rum: 1, sultanas: 11 }
  rows: { bls: D461400 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

almond cake:
  id: 22180
  also: [Mandelkuchen]
  portion: 70 g, 1 slice
  wiki: Almond
  roles: cake
  made: { egg: 22, sugar: 21, butter: 20, ground almonds: 20, wheat flour: 19, baking powder: 0.8 }
  often: { milk: 5, almond extract: 0.2 }
  rows: { bls: D431200 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  tips:
    gluten wheat: Some almond cakes are flourless, but many hold wheat flour, so ask.

hazelnut cake:
  id: 22181
  also: [Nusskuchen, nut cake]
  portion: 70 g, 1 slice
  wiki: Hazelnut
  roles: cake
  made: { hazelnuts: 21, egg: 20, sugar: 20, butter: 19, wheat flour: 19, milk: 5, baking powder: 0.8 }
  often: { dark chocolate: 6, almonds: 5 }
  rows: { bls: D430500 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.

coconut cake:
  id: 22182
  also: [coconut loaf]
  portion: 75 g, 1 slice
  roles: cake
  made: { wheat flour: 25, sugar: 22, butter: 18, egg: 18, desiccated coconut: 12, milk: 9, baking powder: 0.8 }
  rows: { bls: D4A8100 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

pumpkin bread:
  id: 22183
  also: [pumpkin cake, pumpkin loaf]
  portion: 75 g, 1 slice
  roles: cake
  made: { pumpkin: 28, wheat flour: 27, sugar: 22, egg: 13, vegetable oil: 13, baking powder: 0.8, cinnamon: 0.4 }
  often: { butter: 10, walnuts: 6, ground ginger: 0.2 }
  rows: { bls: D4A8200 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

spice cake:
  id: 22184
  also: [Gewürzkuchen]
  portion: 70 g, 1 slice
  roles: cake
  made: { wheat flour: 31, sugar: 23, egg: 17, butter: 16, milk: 14, mixed spice: 1, baking powder: 0.8 }
  often: { cocoa powder: 2, hazelnuts: 6 }
  rows: { bls: D433400 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

honey cake:
  id: 22185
  also: [Honigkuchen, pain d'épices, lekach]
  portion: 50 g, 1 slice
  wiki: Pain d'épices
  roles: cake
  made: { wheat flour: 40, honey: 32, sugar: 10, egg: 8, water: 7, butter: 5, mixed spice: 1, baking powder: 0.8 }
  often: { rye flour: 20, milk: 8, almonds: 4, mixed peel: 3 }
  rows: { bls: D401400 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

poppy seed cake:
  id: 22186
  also: [Mohnkuchen]
  portion: 110 g, 1 slice
  wiki: Poppy seed
  roles: cake
  made: { milk: 36, wheat flour: 20, poppy seeds: 16, sugar: 13, butter: 8, egg: 6, semolina: 3, yeast: 0.7 }
  often: { raisins: 4, sour cream: 8 }
  rows: { bls: D4A6300 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

poppy seed roll:
  id: 22187
  also: [makowiec, Mohnstollen, Mohnstriezel]
  portion: 80 g, 1 slice
  roles: sweet pastry
  made: { wheat flour: 32, milk: 22, poppy seeds: 19, sugar: 12, butter: 10, egg: 5, raisins: 4, yeast: 1.2 }
  often: { honey: 4, almonds: 3, mixed peel: 2 }
  rows: { bls: D463500 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Käsekuchen:
  id: 22188
  also: [German cheesecake, quark cheesecake, sernik]
  portion: 130 g, 1 slice
  wiki: Cheesecake
  roles: creamy dessert
  made: { quark: 48, sweet shortcrust pastry: 24, sugar: 11, egg: 11, cream: 7, cornflour: 2.5 }
  often: { butter: 4, raisins: 4, lemon zest: 0.2 }
  rows: { bls: D480200 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    lactose: It bakes just as well with lactose-free quark.

yule log:
  id: 22189
  also: [bûche de Noël, chocolate log]
  portion: 80 g, 1 slice
  roles: cake
  made: { sugar: 24, egg: 22, butter: 19, milk: 16, wheat flour: 12, dark chocolate: 6, cocoa powder: 2.5 }
  often: { cornflour: 3, instant coffee powder: 0.5, cream: 10, rum: 1 }
  rows: { bls: D410300 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    gluten wheat: Some roulade recipes use cocoa in place of flour, but shop ones rarely do.

strawberry gateau:
  id: 22190
  also: [strawberry cream cake, Erdbeersahnetorte]
  portion: 120 g, 1 slice
  wiki: Strawberry cake
  roles: cake
  made: { strawberry: 32, cream: 32, sponge cake: 30, sugar: 6 }
  often: { gelatine: 0.6 }
  rows: { bls: D3A3000 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    meat pork beef: Bakeries often firm the cream with gelatine, so ask.

cherry strudel:
  id: 22191
  also: [Kirschstrudel]
  portion: 130 g, 1 slice
  wiki: Strudel
  roles: sweet pastry
  made: { sour cherry: 58, wheat flour: 17, sugar: 12, butter: 8, water: 7, breadcrumbs: 4 }
  often: { egg: 3, almonds: 3, cinnamon: 0.2 }
  rows: { bls: D540300 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Topfenstrudel:
  id: 22192
  also: [quark strudel, cheese strudel]
  portion: 130 g, 1 slice
  wiki: Strudel
  roles: sweet pastry
  made: { quark: 45, wheat flour: 16, egg: 11, sugar: 10, sour cream: 8, butter: 7, water: 5, raisins: 4 }
  often: { lemon zest: 0.2 }
  rows: { bls: D540400 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

pain au chocolat:
  id: 22193
  also: [chocolate croissant, chocolatine]
  portion: 70 g, 1 pastry
  roles: [sweet pastry, sweet breakfast]
  made: { wheat flour: 43, butter: 23, dark chocolate: 14, water: 12, milk: 9, sugar: 6, egg: 2, yeast: 1.6, salt: 0.8 }
  rows: { bls: D7A7600 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    egg: The shine comes from egg wash, even where the dough has none.

almond croissant:
  id: 22194
  also: [marzipan croissant, croissant aux amandes]
  portion: 95 g, 1 croissant
  wiki: Croissant
  roles: [sweet pastry, sweet breakfast]
  made: { croissant: 68, marzipan: 22, almonds: 4, egg: 4, icing sugar: 2 }
  often: { rum: 0.5 }
  rows: { bls: D771800 }
  tips:
    galactans oxalate: The almond filling brings these, so a plain croissant has far less.

cheese Danish:
  id: 22195
  also: [Quarkplunder, Topfengolatsche]
  portion: 100 g, 1 pastry
  wiki: Danish pastry
  roles: sweet pastry
  made: { wheat flour: 31, quark: 28, butter: 17, milk: 12, sugar: 11, egg: 6, yeast: 1.2 }
  often: { cream cheese: 20, raisins: 3, cornflour: 1 }
  rows: { bls: D7A7500 }
  risks:
    soy: Packaged pastries often hold soya lecithin or soya flour.
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Franzbrötchen:
  id: 22196
  portion: 85 g, 1 pastry
  roles: sweet pastry
  made: { wheat flour: 44, milk: 22, butter: 19, sugar: 17, yeast: 1.7, cinnamon: 1 }
  often: { egg: 3 }
  rows: { bls: D7A7200 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

currant bun:
  id: 22197
  also: [raisin bun, Rosinenbrötchen]
  portion: 65 g, 1 bun
  roles: sweet breakfast
  made: { wheat flour: 49, milk: 26, raisins: 14, butter: 7, sugar: 6, yeast: 1.8, salt: 0.6 }
  often: { egg: 4, currants: 10, sultanas: 10 }
  rows: { bls: D7A5500 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

chocolate chip brioche:
  id: 22198
  also: [chocolate chip roll, Schokobrötchen]
  portion: 50 g, 1 roll
  wiki: Brioche
  roles: sweet breakfast
  made: { wheat flour: 48, milk: 22, dark chocolate: 12, butter: 8, sugar: 8, egg: 6, yeast: 1.8, salt: 0.6 }
  rows: { bls: D7A5600 }

custard doughnut:
  id: 22199
  also: [Boston cream doughnut]
  portion: 85 g, 1 doughnut
  wiki: Boston cream doughnut
  roles: sweet pastry
  made: { doughnut: 72, pastry cream: 28 }
  often: { chocolate icing: 8 }
  rows: { bls: D7A6500 }

chocolate doughnut:
  id: 22200
  also: [chocolate donut]
  portion: 65 g, 1 doughnut
  wiki: Doughnut
  roles: sweet pastry
  made: { doughnut: 82, dark chocolate: 18 }
  rows: { bls: D741000 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.

cruller:
  id: 22201
  also: [French cruller, Spritzkuchen]
  portion: 55 g, 1 cruller
  roles: sweet pastry
  made: { choux pastry: 72, icing sugar: 16, vegetable oil: 12 }
  rows: { bls: D721100 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  risks:
    soy: Shop versions often hold a little soya flour or soya lecithin.
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Buchteln:
  id: 22202
  also: [Rohrnudeln, buchty]
  portion: 100 g, 2 buns
  roles: hot pudding
  made: { wheat flour: 48, milk: 25, butter: 13, sugar: 9, egg: 8, yeast: 1.7 }
  often: { plum jam: 10 }
  rows: { bls: D741400 }

Dampfnudel:
  id: 22203
  portion: 110 g, 1 dumpling
  roles: hot pudding
  made: { wheat flour: 47, milk: 35, butter: 8, sugar: 7, egg: 5, yeast: 1.7 }
  rows: { bls: Y813442 }

Germknödel:
  id: 22204
  portion: 170 g, 1 dumpling
  roles: hot pudding
  made: { wheat flour: 39, milk: 22, plum jam: 15, butter: 9, sugar: 7, egg: 4, poppy seeds: 4, yeast: 1.4 }
  often: { rum: 0.5 }
  rows: { bls: X985162 }

rum baba:
  id: 22205
  also: [baba au rhum, savarin]
  portion: 110 g, 1 baba
  roles: cake
  made: { water: 24, wheat flour: 22, sugar: 20, egg: 13, butter: 9, milk: 7, rum: 6, yeast: 1 }
  often: { apricot jam: 4, cream: 12, raisins: 3 }
  rows: { bls: Y813262 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.
  tips:
    histamine mastocytosis: The rum is added after baking, so its alcohol does not cook off.

plum dumplings:
  id: 22206
  also: [Zwetschgenknödel, knedle]
  portion: 200 g, 3 dumplings
  wiki: Knedle
  roles: hot pudding
  made: { peeled potato: 40, plum: 34, wheat flour: 12, sugar: 5, egg: 4, butter: 4, breadcrumbs: 3 }
  often: { cinnamon: 0.2, semolina: 3 }
  rows: { bls: X6A5020 }

apricot dumplings:
  id: 22207
  also: [Marillenknödel]
  portion: 200 g, 3 dumplings
  wiki: Marillenknödel
  roles: hot pudding
  made: { apricot: 38, quark: 29, wheat flour: 13, butter: 6, egg: 6, breadcrumbs: 5, sugar: 4 }
  often: { semolina: 5, peeled potato: 35 }
  rows: { bls: Y881743 }
  tips:
    nightshades: The dough is made from quark or from potato, so ask which.

Topfenknödel:
  id: 22208
  also: [quark dumplings]
  portion: 170 g, 3 dumplings
  wiki: Knödel
  roles: hot pudding
  made: { quark: 58, egg: 13, semolina: 12, butter: 6, breadcrumbs: 6, sugar: 6 }
  often: { cinnamon: 0.2 }
  rows: { bls: Y760142 }

quark pancakes:
  id: 22209
  also: [syrniki, Quarkplinsen]
  portion: 150 g, 3 small pancakes
  wiki: Syrniki
  roles: sweet breakfast
  made: { quark: 55, wheat flour: 18, egg: 15, sugar: 7, vegetable oil: 5 }
  often: { milk: 12, raisins: 4, butter: 3 }
  rows: { bls: Y818242 }
  tips:
    lactose: Use lactose-free quark, and skip the sour cream on the side.

crêpes Suzette:
  id: 22210
  portion: 150 g, 2 crêpes
  roles: hot pudding
  made: { crêpe: 60, orange juice: 22, sugar: 9, butter: 7, orange liqueur: 5, orange zest: 0.4 }
  often: { brandy: 2 }
  rows: { bls: Y893162 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.
  tips:
    histamine mastocytosis: Flaming burns off only part of the alcohol.

apple pancake:
  id: 22211
  also: [Apfelpfannkuchen]
  portion: 200 g, 1 large pancake
  wiki: Pancake
  roles: sweet breakfast
  made: { milk: 33, apple: 30, wheat flour: 18, egg: 15, sugar: 5, butter: 4 }
  often: { cinnamon: 0.2 }
  rows: { bls: Y8A7000 }

blueberry pancake:
  id: 22212
  portion: 150 g, 3 small pancakes
  wiki: Pancake
  roles: sweet breakfast
  made: { milk: 35, wheat flour: 23, blueberry: 22, egg: 14, sugar: 5, butter: 4, baking powder: 0.8 }
  often: { buttermilk: 20 }
  rows: { bls: Y891142 }
  ignore:
    bls fructose: It is worked out from a blueberry figure that the Danish table and FODMAP testing both contradict.

apple fritter:
  id: 22213
  also: [Apfelküchle, apple beignet]
  portion: 110 g, 3 rings
  wiki: Fritter
  roles: hot pudding
  made: { apple: 52, wheat flour: 17, milk: 16, egg: 8, vegetable oil: 8, sugar: 5 }
  often: { cinnamon: 0.2, beer: 8 }
  rows: { bls: D705300 }
  estimates:
    fructans: 1 A portion holds enough wheat flour to sit at about the limit for fructans.

baked apple:
  id: 22214
  also: [Bratapfel]
  portion: 180 g, 1 apple
  roles: hot pudding
  made: { apple: 88, raisins: 6, sugar: 5, butter: 3, cinnamon: 0.2 }
  often: { almonds: 4, honey: 3 }
  rows: { bls: Y845143 }

rote Grütze:
  id: 22215
  also: [rødgrød, red berry pudding]
  portion: 150 g, 1 small bowl
  wiki: Rødgrød
  roles: creamy dessert
  made: { water: 25, redcurrant: 22, raspberry: 20, sour cherry: 18, sugar: 12, cornflour: 3 }
  often: { strawberry: 12, blackberry: 8, red wine: 5, potato starch: 3 }
  rows: { bls: Y855053 }
  tips:
    sorbitol: Most of the sorbitol comes from cherries, so leave them out at home.

kissel:
  id: 22216
  also: [kisiel, kisielius]
  portion: 200 g, 1 glass
  roles: creamy dessert
  made: { water: 52, cherry juice: 20, blackcurrant juice: 14, sugar: 10, potato starch: 4 }
  often: { cornflour: 4, cranberry: 10 }

Bavarian cream:
  id: 22217
  also: [bavarois, crème bavaroise]
  portion: 110 g, 1 small glass
  roles: creamy dessert
  made: { milk: 40, cream: 38, sugar: 12, egg yolk: 9, gelatine: 1.2, vanilla extract: 0.3 }
  rows: { bls: Y870163 }
  tips:
    meat pork beef: It is set with gelatine. At home, agar can take its place.

blancmange:
  id: 22218
  portion: 125 g, 1 small bowl
  roles: creamy dessert
  made: { milk: 85, sugar: 8, cornflour: 7, vanilla extract: 0.2 }
  often: { gelatine: 1, almonds: 1.5 }
  rows: { bls: R481132 }
  tips:
    lactose dairy: Cornflour sets lactose-free milk and most plant drinks just as well.

peach Melba:
  id: 22219
  also: [pêche Melba]
  portion: 190 g, 1 glass
  roles: frozen dessert
  made: { ice cream: 42, peach: 36, raspberry: 15, sugar: 7 }
  often: { cream: 10, almonds: 2 }
  rows: { bls: Y995240 }

poire belle Hélène:
  id: 22220
  also: [pear Helene]
  portion: 190 g, 1 serving
  roles: frozen dessert
  made: { peeled pear: 44, ice cream: 35, dark chocolate: 9, cream: 7, sugar: 5 }
  often: { almonds: 2 }
  rows: { bls: Y995140 }

poached pear:
  id: 22221
  also: [stewed pear, pear compote]
  portion: 150 g, 1 pear
  wiki: Compote
  roles: canned fruit
  made: { peeled pear: 76, water: 14, sugar: 9, lemon juice: 1 }
  often: { red wine: 14, cinnamon: 0.1 }
  rows: { bls: Y840853 }
  tips:
    sulfites histamine: Ask whether it was poached in wine or in plain syrup.

baked Alaska:
  id: 22222
  also: [omelette norvégienne]
  portion: 120 g, 1 slice
  roles: frozen dessert
  made: { ice cream: 55, sponge cake: 18, sugar: 15, egg white: 12 }
  often: { rum: 1.5, raspberry jam: 5 }

semifreddo:
  id: 22223
  also: [iced parfait]
  portion: 100 g, 1 slice
  roles: frozen dessert
  made: { cream: 58, egg: 14, egg yolk: 10, sugar: 18, vanilla extract: 0.4 }
  often: { almonds: 4, honey: 3 }
  rows: { bls: Y991240 }
  risks:
    gluten wheat: It is often layered with sponge or crushed biscuits.
  tips:
    egg: The egg is raw or only lightly heated.

tartufo:
  id: 22224
  also: [tartufo di Pizzo]
  portion: 110 g, 1 tartufo
  roles: frozen dessert
  made: { chocolate ice cream: 45, ice cream: 35, hazelnuts: 7, dark chocolate: 9, cocoa powder: 2, sugar: 2 }
  often: { rum: 1 }
  rows: { bls: Y9A2030 }

coffee ice cream:
  id: 22225
  also: [coffee gelato]
  portion: 100 g, 2 scoops
  roles: frozen dessert
  made: { ice cream: 92, espresso: 8 }
  rows: { bls: S220200 }

chocolate chip ice cream:
  id: 22226
  also: [stracciatella ice cream, stracciatella gelato]
  portion: 100 g, 2 scoops
  wiki: Stracciatella (ice cream)
  roles: frozen dessert
  made: { ice cream: 90, dark chocolate: 10 }
  rows: { bls: S231200 }

ice cream sundae:
  id: 22227
  also: [sundae, knickerbocker glory]
  portion: 220 g, 1 glass
  wiki: Sundae
  roles: frozen dessert
  made: { ice cream: 52, fruit cocktail: 31, cream: 15, sugar: 2 }
  often: { wafer biscuit: 2, chocolate sauce: 6, hazelnuts: 2 }
  rows: { bls: Y992060 }
  tips:
    gluten wheat treeNuts: Ask for it without the wafer and the nut topping.

Zimtsterne:
  id: 22228
  also: [cinnamon stars]
  portion: 30 g, 3 biscuits
  wiki: Zimtstern
  roles: biscuit
  made: { ground almonds: 48, icing sugar: 40, egg white: 13, cinnamon: 1.2 }
  often: { hazelnuts: 15, wheat flour: 4, kirsch: 1 }
  rows: { bls: D610500 }
  tips:
    gluten wheat: The classic recipe has no flour, but packaged ones often add some.

Vanillekipferl:
  id: 22229
  also: [vanilla crescents]
  portion: 30 g, 4 biscuits
  roles: biscuit
  made: { wheat flour: 39, butter: 31, ground almonds: 16, sugar: 16, vanilla extract: 0.5 }
  often: { egg yolk: 4, hazelnuts: 10, walnuts: 10 }
  rows: { bls: D753500 }

Pfeffernüsse:
  id: 22230
  portion: 30 g, 3 biscuits
  roles: biscuit
  made: { wheat flour: 46, sugar: 34, glucose syrup: 16, water: 4, mixed spice: 1, black pepper: 0.1 }
  often: { honey: 8, egg: 5, rye flour: 10, butter: 4 }
  rows: { bls: D652300 }
  risks:
    treeNuts: Bakeries handle tree nuts, and most shop versions carry a warning for them.

Basler Läckerli:
  id: 22231
  also: [Leckerli]
  portion: 30 g, 3 biscuits
  roles: biscuit
  made: { wheat flour: 36, honey: 25, sugar: 19, almonds: 11, mixed peel: 9, kirsch: 1.5, mixed spice: 1 }
  often: { hazelnuts: 5 }
  rows: { bls: D6A1000 }

Dominosteine:
  id: 22232
  portion: 38 g, 3 pieces
  wiki: Dominostein
  roles: biscuit
  made: { dark chocolate: 27, sugar: 20, marzipan: 17, wheat flour: 14, glucose syrup: 13, apple: 10, pectin: 0.5, mixed spice: 0.3 }
  often: { apricot: 6, honey: 2, egg: 1 }
  rows: { bls: D650100 }

Nussecke:
  id: 22233
  also: [nut triangle, nut corner]
  portion: 75 g, 1 piece
  roles: sweet pastry
  made: { hazelnuts: 26, wheat flour: 23, butter: 20, sugar: 18, dark chocolate: 7, egg: 5, apricot jam: 4 }
  often: { almonds: 8 }
  rows: { bls: D733600 }

chocolate biscuit cake:
  id: 22234
  also: [Kalter Hund, hedgehog slice, chocolate salami]
  portion: 55 g, 1 slice
  wiki: Hedgehog slice
  roles: cake
  made: { plain biscuit: 38, coconut oil: 23, sugar: 18, dark chocolate: 10, cocoa powder: 6, milk: 5 }
  often: { egg: 7, butter: 15, rum: 1, almonds: 4 }
  rows: { bls: D7A7700 }

mazarin:
  id: 22235
  also: [Swedish almond tart]
  portion: 55 g, 1 tart
  wiki: Tart
  roles: sweet pastry
  made: { sweet shortcrust pastry: 40, marzipan: 30, egg: 13, butter: 10, icing sugar: 9 }
  rows: { bls: D4A5100 }
