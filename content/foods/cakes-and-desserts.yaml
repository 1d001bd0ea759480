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
  rows: { cofid: 11-802 }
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
  rows: { cofid: 11-804 }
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
  also: [German gingerbread, pierniki, Pfeffernüsse]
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
  also: [chocolate fudge cake, devil's food cake, mud cake, yule log]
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
  rows: { cofid: 11-849 }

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
  also: [teacake, currant bun, Chelsea bun]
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
  rows: { ciqual: 23801 }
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
  rows: { cofid: 11-1022 }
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
  also: [strawberry mousse, fruit fool, bavarois]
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
  rows: { frida: 1924 }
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
