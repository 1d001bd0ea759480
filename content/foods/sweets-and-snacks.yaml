dark chocolate:
  id: 23001
  also: [plain chocolate, bittersweet chocolate, semisweet chocolate, dark chocolate chips, cooking chocolate, couverture]
  portion: 30 g, 3 large squares
  roles: chocolate
  made: { sugar: 38, cocoa butter: 36, cocoa powder: 26 }
  often: { soya lecithin: 0.5, ghee: 1.5 }
  rows: { bls: S570000, frida: 1022, oxalate: chocolate-dark-bar-2023 = 1.5 oz }
  risks:
    dairy: Some bars have added milk fat, and many pick up milk from shared machines.
    treeNuts: Most chocolate is made beside tree nuts, and nearly every pack warns that it may contain them.
    peanuts: Chocolate is often made beside peanuts, and many packs warn that it may contain them.
  tips:
    nickel oxalate: The higher the cocoa share, the more nickel and oxalate. White chocolate has very little of either.
    treeNuts peanuts: Look for a brand made in a factory that handles no nuts or peanuts.

milk chocolate:
  id: 23002
  also: [chocolate, chocolate bar, chocolate buttons, chocolate chips, Easter egg]
  portion: 40 g, 1 small bar
  roles: chocolate
  made: { sugar: 46, cocoa butter: 24, milk powder: 23, cocoa powder: 7 }
  often: { soya lecithin: 0.5, whey powder: 3 }
  rows: { bls: S530000, frida: 675, nickel: candy-bar-milk-chocolate-plain, oxalate: candies-milk-chocolate-2023 = 1.5 oz }
  risks:
    treeNuts: Most chocolate is made beside tree nuts, and nearly every pack warns that it may contain them.
    peanuts: Chocolate is often made beside peanuts, and many packs warn that it may contain them.
  tips:
    lactose: Dark chocolate holds far less lactose.
    treeNuts peanuts: Look for a brand made in a factory that handles no nuts or peanuts.

white chocolate:
  id: 23003
  also: [white chocolate chips, blond chocolate]
  portion: 30 g, 6 small squares
  roles: chocolate
  made: { sugar: 45, cocoa butter: 29, milk powder: 26 }
  often: { soya lecithin: 0.5, vanilla extract: 0.1, whey powder: 4 }
  rows: { bls: S580000 }
  risks:
    treeNuts: Most chocolate is made beside tree nuts, and nearly every pack warns that it may contain them.
    peanuts: Chocolate is often made beside peanuts, and many packs warn that it may contain them.
  tips:
    lactose: It is rich in milk powder, so keep to a square or two.
    treeNuts peanuts: Look for a brand made in a factory that handles no nuts or peanuts.

extra dark chocolate:
  id: 23004
  also: [85% chocolate, 90% chocolate]
  portion: 20 g, 2 large squares
  wiki: Dark chocolate
  roles: chocolate
  made: { cocoa butter: 44, cocoa powder: 42, sugar: 14 }
  often: { soya lecithin: 0.3, vanilla extract: 0.1 }
  risks:
    dairy: Many bars pick up milk from shared machines.
    treeNuts: Most chocolate is made beside tree nuts, and nearly every pack warns that it may contain them.
    peanuts: Chocolate is often made beside peanuts, and many packs warn that it may contain them.
  tips:
    treeNuts peanuts: Look for a brand made in a factory that handles no nuts or peanuts.

hazelnut chocolate:
  id: 23005
  also: [whole nut chocolate]
  portion: 40 g, 1 small bar
  wiki: Chocolate bar
  roles: chocolate
  made: { milk chocolate: 80, hazelnuts: 20 }
  rows: { bls: S536000, frida: 804 }

almond chocolate:
  id: 23006
  also: [chocolate almonds]
  portion: 40 g, 1 small bar
  wiki: Chocolate bar
  roles: chocolate
  made: { milk chocolate: 75, almonds: 25 }
  rows: { bls: S537000 }

fruit and nut chocolate:
  id: 23007
  portion: 45 g, 1 small bar
  wiki: Chocolate bar
  roles: chocolate
  made: { milk chocolate: 74, raisins: 17, almonds: 9 }
  often: { hazelnuts: 8 }
  rows: { bls: S539700 }

sugar-free chocolate:
  id: 23008
  also: [diabetic chocolate, no added sugar chocolate]
  portion: 30 g, 3 large squares
  wiki: Chocolate
  roles: chocolate
  made: { maltitol: 44, cocoa butter: 35, cocoa powder: 21 }
  often: { milk powder: 18, inulin: 8, soya lecithin: 0.5 }
  risks:
    treeNuts: Most chocolate is made beside tree nuts, and nearly every pack warns that it may contain them.
    peanuts: Chocolate is often made beside peanuts, and many packs warn that it may contain them.
  tips:
    fodmap sorbitol: Sweeteners such as sorbitol, maltitol and isomalt add up over the day, so count every piece.

filled chocolates:
  id: 23009
  also: [pralines, box of chocolates, Belgian chocolates]
  portion: 36 g, 3 chocolates
  wiki: Chocolate praline
  roles: chocolate
  made: { milk chocolate: 55, sugar: 17, cream: 10, glucose syrup: 8, hazelnuts: 7, palm oil: 3 }
  often: { almonds: 4, wheat flour: 1.5, egg white: 0.5, sorbitol: 1.5 }
  rows: { bls: S620000 }
  risks:
    peanuts: Mixed boxes often include a peanut centre, loose among the rest.
  tips:
    treeNuts peanuts: Centres touch in the box, so picking out the plain ones does not avoid nuts.

chocolate truffle:
  id: 23010
  portion: 26 g, 2 truffles
  roles: chocolate
  made: { dark chocolate: 60, cream: 30, butter: 7, cocoa powder: 3 }
  often: { glucose syrup: 4, hazelnuts: 5, rum: 1.5 }
  rows: { bls: S625000 }

chocolate caramel bar:
  id: 23011
  also: [Mars bar, Milky Way]
  portion: 50 g, 1 bar
  wiki: Mars (chocolate bar)
  roles: chocolate
  made: { milk chocolate: 40, glucose syrup: 27, sugar: 20, palm oil: 6, skimmed milk powder: 5, barley malt extract: 1, cocoa powder: 1, egg white powder: 0.4, soya lecithin: 0.2 }
  rows: { bls: S582500 }
  tips:
    gluten: The soft centre is flavoured with barley malt.

chocolate peanut bar:
  id: 23012
  also: [Snickers]
  portion: 48 g, 1 bar
  wiki: Snickers
  roles: chocolate
  made: { milk chocolate: 35, peanuts: 24, glucose syrup: 20, sugar: 13, palm oil: 4, skimmed milk powder: 4, egg white powder: 0.3, soya lecithin: 0.2 }
  rows: { bls: S581100, nickel: candy-bar-chocolate-nougat-with-nuts, oxalate: candies-with-nuts-ex-snickers-2008 = 2 oz }
  tips:
    treeNuts: These bars often carry a warning for tree nuts too.

chocolate wafer bar:
  id: 23013
  also: [KitKat]
  portion: 42 g, 4 fingers
  wiki: Kit Kat
  roles: chocolate
  made: { milk chocolate: 67, wheat flour: 16, sugar: 10, palm oil: 7 }
  often: { soya lecithin: 0.3, yeast: 0.1, barley malt extract: 0.3 }
  rows: { bls: S581500 }

caramel biscuit bar:
  id: 23014
  also: [Twix]
  portion: 50 g, 2 fingers
  wiki: Twix
  roles: chocolate
  made: { milk chocolate: 35, glucose syrup: 18, wheat flour: 17, sugar: 15, palm oil: 11, skimmed milk powder: 4, soya lecithin: 0.2 }
  rows: { bls: S581400 }

chocolate coconut bar:
  id: 23015
  also: [Bounty, Mounds]
  portion: 57 g, 2 pieces
  wiki: Bounty (chocolate bar)
  roles: chocolate
  made: { milk chocolate: 36, desiccated coconut: 22, sugar: 22, glucose syrup: 19, soya lecithin: 0.2 }
  rows: { bls: S538800 }
  risks:
    sulfites: The coconut is often treated with sulfites to keep it white.

malted milk balls:
  id: 23016
  also: [Maltesers, Whoppers]
  portion: 37 g, 1 small bag
  roles: chocolate
  made: { milk chocolate: 73, glucose syrup: 12, barley malt extract: 6, skimmed milk powder: 6, palm oil: 2, wheat flour: 1, soya lecithin: 0.2 }
  rows: { cofid: 17-651 }

sugar-coated chocolate:
  id: 23017
  also: [plain M&M's, chocolate beans]
  portion: 40 g, 1 small bag
  wiki: Dragée
  roles: chocolate
  made: { milk chocolate: 68, sugar: 30, rice starch: 1, food colouring: 0.2 }
  often: { wheat flour: 2, cornflour: 1, glucose syrup: 1 }
  rows: { bls: S464000 }

peanut butter cup:
  id: 23018
  also: [Reese's cup]
  portion: 42 g, 2 cups
  roles: chocolate
  made: { milk chocolate: 55, peanut butter: 30, sugar: 13, dextrose: 2, soya lecithin: 0.2 }

chocolate raisins:
  id: 23019
  portion: 40 g, 1 handful
  wiki: Chocolate-covered raisin
  roles: chocolate
  made: { milk chocolate: 58, raisins: 42 }
  often: { glucose syrup: 1 }
  rows: { bls: S694000 }

chocolate peanuts:
  id: 23020
  portion: 40 g, 1 handful
  wiki: Chocolate-coated peanut
  roles: chocolate
  made: { milk chocolate: 58, peanuts: 42 }
  often: { glucose syrup: 1 }
  rows: { ciqual: 31042 }

chocolate mints:
  id: 23021
  also: [After Eight, peppermint creams, peppermint patty]
  portion: 25 g, 3 thins
  wiki: Mint chocolate
  roles: chocolate
  made: { sugar: 52, dark chocolate: 30, glucose syrup: 14, water: 4, peppermint extract: 0.3 }
  often: { egg white: 0.5 }
  rows: { bls: S570800 }
  estimates:
    salicylate: 3 Patient lists put mint sweets in the highest group for salicylate.

liqueur chocolates:
  id: 23022
  portion: 30 g, 3 chocolates
  wiki: Chocolate praline
  roles: chocolate
  made: { dark chocolate: 52, sugar: 30, brandy: 10, glucose syrup: 8 }
  often: { glacé cherry: 10, milk powder: 4 }
  rows: { bls: S621000 }

toffee:
  id: 23023
  also: [caramels, soft caramel, butterscotch]
  portion: 30 g, 4 toffees
  roles: sweets
  made: { glucose syrup: 38, sugar: 28, condensed milk: 22, butter: 12, salt: 0.4 }
  often: { soya lecithin: 0.4, palm oil: 8 }
  rows: { bls: S331000, frida: 1008 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.
  tips:
    lactose: It is made with condensed milk. Boiled fruit sweets have no lactose.

fudge:
  id: 23024
  also: [Scottish tablet, vanilla fudge]
  portion: 35 g, 2 pieces
  roles: sweets
  made: { sugar: 58, condensed milk: 24, butter: 10, glucose syrup: 10 }
  often: { vanilla extract: 0.3, soya lecithin: 0.3 }
  rows: { cofid: 17-683 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.

honeycomb toffee:
  id: 23025
  also: [cinder toffee, hokey pokey, dalgona]
  portion: 25 g, 2 pieces
  roles: sweets
  made: { sugar: 70, glucose syrup: 30, bicarbonate of soda: 3 }
  often: { golden syrup: 20, milk chocolate: 30 }

peanut brittle:
  id: 23026
  also: [chikki, pé de moleque]
  portion: 35 g, 2 pieces
  wiki: Brittle (food)
  roles: sweets
  made: { sugar: 45, peanuts: 40, glucose syrup: 15 }
  often: { butter: 3 }
  rows: { bls: S492000 }
  estimates:
    nickel: 1 Peanuts gather nickel, and surveys differ widely on how much.
  risks:
    treeNuts: Usually packed beside tree nuts, and most packs carry a warning for them.

sesame snaps:
  id: 23027
  also: [sesame brittle, pasteli]
  portion: 30 g, 1 small pack
  wiki: Sesame seed candy
  roles: sweets
  made: { sesame seeds: 50, glucose syrup: 32, sugar: 18 }
  often: { honey: 10 }
  rows: { bls: S491000 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.

sugared almonds:
  id: 23028
  also: [Jordan almonds, candied almonds]
  portion: 30 g, 8 almonds
  wiki: Dragée
  roles: sweets
  made: { sugar: 52, almonds: 47, rice starch: 1 }
  often: { food colouring: 0.1, cornflour: 1, wheat starch: 1, egg white: 1 }
  rows: { bls: S465000 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

nut brittle:
  id: 23029
  also: [Krokant, hazelnut brittle, pecan praline]
  portion: 30 g, 2 pieces
  wiki: Praline (nut confection)
  roles: sweets
  made: { sugar: 65, hazelnuts: 35 }
  often: { pecans: 25, butter: 5, glucose syrup: 5 }
  rows: { bls: S493000 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

boiled sweets:
  id: 23030
  also: [hard candy, lollipop, fruit drops, barley sugar, pear drops]
  portion: 18 g, 3 sweets
  wiki: Hard candy
  roles: sweets
  made: { sugar: 58, glucose syrup: 41, citric acid: 1 }
  often: { food colouring: 0.1 }
  rows: { bls: S311000, frida: 903, nickel: candy-hard, oxalate: candies-non-chocolate-2023 = 1 oz }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  tips:
    sorbitol fodmap: Choose those made with sugar, as sugar-free ones are mostly sugar alcohols.

gummy sweets:
  id: 23031
  also: [gummy bears, wine gums, fruit gums, jelly babies, gummies, fruit pastilles, Haribo, fizzy sweets, jelly snakes]
  portion: 30 g, 1 small handful
  wiki: Gummy candy
  roles: sweets
  made: { glucose syrup: 45, sugar: 33, water: 13, gelatine: 7, citric acid: 1.5 }
  often: { cornflour: 5, wheat starch: 3, food colouring: 0.1, apple juice: 1.9 }
  rows: { bls: S361000, frida: 1118, oxalate: candies-non-chocolate-2023 = 1 oz }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  tips:
    meat pork beef: Look for a vegetarian version, made without gelatine.

vegan gummy sweets:
  id: 23032
  also: [vegan gummies, gumdrops]
  portion: 30 g, 1 small handful
  wiki: Gummy candy
  roles: sweets
  made: { glucose syrup: 43, sugar: 37, water: 12, tapioca starch: 5, pectin: 1.5, citric acid: 1.5 }
  often: { cornflour: 6, potato starch: 6, wheat starch: 3, food colouring: 0.1, apple juice: 1.9 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.

jelly beans:
  id: 23033
  portion: 30 g, 1 small handful
  wiki: Jelly bean
  roles: sweets
  made: { sugar: 58, glucose syrup: 30, cornflour: 8, water: 3, citric acid: 0.8, food colouring: 0.1 }
  often: { gelatine: 1 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.

fruit chews:
  id: 23034
  also: [chewy sweets, taffy, Starburst, Skittles]
  portion: 30 g, 6 chews
  wiki: Taffy (candy)
  roles: sweets
  made: { sugar: 46, glucose syrup: 44, palm oil: 7, citric acid: 1.2 }
  often: { gelatine: 1, food colouring: 0.1, apple juice: 1.9, soya lecithin: 0.3, cornflour: 1 }
  rows: { cofid: 17-647 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  risks:
    dairy egg: Taffy and some chews are made with butter, milk or egg white.

sherbet sweets:
  id: 23035
  also: [sherbet powder]
  portion: 15 g, 1 small pack
  wiki: Sherbet (powder)
  roles: sweets
  made: { sugar: 90, citric acid: 4, bicarbonate of soda: 3 }
  often: { dextrose: 30, cornflour: 3, food colouring: 0.1 }
  rows: { bls: S380000 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.

candyfloss:
  id: 23036
  also: [cotton candy, fairy floss]
  portion: 25 g, 1 stick
  wiki: Cotton candy
  roles: sweets
  made: { sugar: 100 }
  often: { food colouring: 0.1 }

liquorice:
  id: 23037
  also: [licorice, black liquorice, salty liquorice, salmiak]
  portion: 50 g, 1 handful
  wiki: Liquorice (confectionery)
  roles: sweets
  made: { sugar: 30, wheat flour: 27, glucose syrup: 20, black treacle: 10, water: 10, liquorice root: 3 }
  often: { gelatine: 3, cornflour: 5, aniseed: 0.1 }
  rows: { bls: S410000, frida: [971, 1114, 1065] }
  tips:
    gluten wheat: Soft liquorice is mostly sugar and wheat flour. Some hard pastilles use gum arabic instead.

liquorice allsorts:
  id: 23038
  also: [licorice allsorts]
  portion: 50 g, 1 handful
  roles: sweets
  made: { sugar: 52, black treacle: 14, wheat flour: 13, glucose syrup: 10, desiccated coconut: 5, gelatine: 1.5, liquorice root: 1, cocoa powder: 0.7, food colouring: 0.1 }
  often: { cornflour: 3 }
  rows: { frida: 180 }

red liquorice:
  id: 23039
  also: [strawberry laces, red licorice, Twizzlers]
  portion: 50 g, 5 twists
  wiki: Liquorice (confectionery)
  roles: sweets
  made: { glucose syrup: 40, wheat flour: 28, sugar: 26, palm oil: 2, citric acid: 1, food colouring: 0.1 }
  often: { cornflour: 4, glucose-fructose syrup: 15, soya lecithin: 0.2, gelatine: 1 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.

marshmallows:
  id: 23040
  also: [mini marshmallows]
  portion: 30 g, 4 large marshmallows
  wiki: Marshmallow
  roles: sweets
  made: { glucose syrup: 42, sugar: 38, water: 14, gelatine: 3, cornflour: 3 }
  often: { food colouring: 0.05, egg white: 1.5 }
  rows: { bls: S372000 }
  tips:
    meat pork beef: Look for a vegetarian version, made without gelatine.

nougat:
  id: 23041
  also: [torrone, Montélimar nougat]
  portion: 30 g, 1 small bar
  roles: sweets
  made: { sugar: 35, almonds: 27, glucose syrup: 20, honey: 13, egg white: 4 }
  often: { pistachios: 4, peanuts: 10, potato starch: 1, milk powder: 3, gelatine: 0.5, wheat starch: 1 }
  rows: { cofid: 17-814 }
  tips:
    gluten: The wafer on the outside can be wheat or potato starch.

turrón:
  id: 23042
  also: [Jijona turrón]
  portion: 30 g, 1 piece
  roles: sweets
  made: { almonds: 62, honey: 18, sugar: 18, egg white: 2 }
  often: { glucose syrup: 5, potato starch: 0.5, wheat starch: 0.5 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.

halva:
  id: 23043
  also: [halvah, halawa, sesame halva]
  portion: 30 g, 1 slice
  roles: sweets
  made: { tahini: 55, sugar: 35, glucose syrup: 10 }
  often: { pistachios: 4, egg white: 0.5, honey: 1.5 }
  risks:
    peanuts: Often made beside peanuts, and many packs carry a warning for them.
  tips:
    treeNuts: Plain and pistachio halva are often cut with the same knife.

Turkish delight:
  id: 23044
  also: [lokum]
  portion: 35 g, 3 cubes
  roles: sweets
  made: { sugar: 65, water: 21, cornflour: 13, rose water: 1, citric acid: 0.2 }
  often: { pistachios: 6, food colouring: 0.05, gelatine: 1 }
  rows: { cofid: 17-593 }
  tips:
    treeNuts: Plain and nut pieces often share a box and the same dusting sugar.

coconut ice:
  id: 23045
  portion: 30 g, 1 square
  roles: sweets
  made: { icing sugar: 42, desiccated coconut: 30, condensed milk: 28 }
  often: { food colouring: 0.05 }

crystallised ginger:
  id: 23046
  also: [candied ginger, stem ginger]
  portion: 15 g, 3 pieces
  wiki: Candied fruit
  roles: sweets
  made: { sugar: 65, fresh ginger: 40 }
  rows: { bls: S478100 }
  risks:
    sulfites: Often treated with sulfites to keep its colour.

fruit leather:
  id: 23047
  also: [fruit roll, fruit strips]
  portion: 20 g, 1 roll
  roles: sweets
  made: { apple: 330, pear: 120, strawberry: 30 }
  often: { glucose syrup: 10 }
  tips:
    fructose sorbitol: Most are concentrated apple and pear, whatever fruit is on the wrapper.

toffee apple:
  id: 23048
  also: [candy apple]
  portion: 120 g, 1 small apple
  wiki: Candy apple
  roles: sweets
  made: { apple: 75, sugar: 20, glucose syrup: 5 }
  often: { food colouring: 0.05, butter: 2 }

sugar-free sweets:
  id: 23049
  also: [sugar-free candy, sugar-free boiled sweets, diabetic sweets]
  portion: 12 g, 4 sweets
  wiki: Sugar substitute
  roles: sweets
  made: { isomalt: 96, citric acid: 1.5, acesulfame K: 0.1 }
  often: { maltitol: 20, cream: 5, food colouring: 0.1, soya lecithin: 0.2 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  tips:
    fodmap sorbitol: Sweeteners such as sorbitol, maltitol and isomalt add up over the day, so count every piece.

sugar-free gummy sweets:
  id: 23050
  also: [sugar-free gummy bears]
  portion: 25 g, 1 small handful
  wiki: Gummy candy
  roles: sweets
  made: { maltitol: 75, water: 16, gelatine: 7, citric acid: 1.5 }
  often: { food colouring: 0.1 }
  rows: { bls: S342000 }
  estimates:
    salicylate: 1 Fruit flavourings can bring salicylates.
  tips:
    fodmap sorbitol: Sweeteners such as sorbitol, maltitol and isomalt add up over the day, so count every piece.

mint sweets:
  id: 23051
  also: [mint imperials, extra strong mints, candy cane, Polo mints]
  portion: 6 g, 3 mints
  wiki: Mint (candy)
  roles: mints and gum
  made: { sugar: 92, glucose syrup: 7, peppermint extract: 0.6 }
  often: { gelatine: 0.6, cornflour: 1 }
  rows: { cofid: 17-117 }
  estimates:
    salicylate: 3 Patient lists put mint sweets in the highest group for salicylate.
  tips:
    fodmap: Mints made with sugar suit a low-FODMAP diet better than sugar-free ones.

sugar-free mints:
  id: 23052
  also: [breath mints]
  portion: 4 g, 4 mints
  wiki: Mint (candy)
  roles: mints and gum
  made: { sorbitol: 95, peppermint extract: 1, aspartame: 0.3 }
  often: { xylitol: 10, isomalt: 20 }
  estimates:
    salicylate: 3 Patient lists put mint sweets in the highest group for salicylate.
  tips:
    fodmap sorbitol: Sweeteners such as sorbitol, maltitol and isomalt add up over the day, so count every piece.

chewing gum:
  id: 23053
  also: [sugar-free gum, sugar-free chewing gum]
  portion: 3 g, 2 pieces
  roles: mints and gum
  is: synthetic
  rows: { ciqual: 31054, fodmap: sugarless-chewing-gum }
  estimates:
    salicylate: 3 Patient lists put chewing gum of every flavour in the highest group for salicylate.
    fructans galactans: 0 Gum base and its sweeteners hold no fructans or galactans.
    histamine: 0 Nothing in gum is fermented or aged, so it holds no histamine.
    oxalate nickel: 0 A piece of gum brings next to no oxalate or nickel.
    sorbitol: 3 Sugar-free gum is largely sorbitol and similar sugar alcohols.
    mannitol: 2 Mannitol is often among its sweeteners.
    fructose: 0 It is made without fructose.
  risks:
    soy: Often softened with soya lecithin.
    corn wheat: Its sweeteners are often made from maize or wheat starch.
  tips:
    fodmap sorbitol: Sweeteners such as sorbitol, maltitol and isomalt add up over the day, so count every piece.

bubble gum:
  id: 23054
  also: [sugared chewing gum]
  portion: 6 g, 1 piece
  roles: mints and gum
  is: synthetic
  rows: { ciqual: 31007, frida: 894 }
  estimates:
    salicylate: 3 Patient lists put chewing gum of every flavour in the highest group for salicylate.
    fructans galactans: 0 Gum base and its sweeteners hold no fructans or galactans.
    histamine: 0 Nothing in gum is fermented or aged, so it holds no histamine.
    oxalate nickel: 0 A piece of gum brings next to no oxalate or nickel.
    fructose: 0 Sugar and glucose syrup bring no excess fructose.
    sorbitol: 1 Even sugared gum is often softened with a little sorbitol.
    mannitol: 0 Gum sweetened with sugar does not usually hold mannitol.
  risks:
    soy: Often softened with soya lecithin.
    corn wheat: Its sweeteners are often made from maize or wheat starch.

cough sweets:
  id: 23055
  also: [cough drops, throat lozenges, menthol sweets]
  portion: 8 g, 2 sweets
  wiki: Throat lozenge
  roles: mints and gum
  made: { sugar: 57, glucose syrup: 42, peppermint extract: 0.6 }
  often: { honey: 1.5, food colouring: 0.05 }
  estimates:
    salicylate: 3 Mint, menthol and herbal flavourings are rich in salicylates.
  tips:
    sorbitol fodmap: Sugar-free lozenges are made from sugar alcohols, so choose the sugared kind.

crisps:
  id: 23056
  also: [potato chips, potato crisps, ready salted crisps, plain crisps, kettle chips]
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { peeled potato: 250, sunflower oil: 32, salt: 1.4 }
  rows: { bls: K280100, frida: 839, nickel: chips-potato, oxalate: potato-chips-2023 = 1 oz }
  tips:
    fodmap dairy gluten: Plain salted crisps are just potato, oil and salt. Flavours often add onion, milk or wheat.

salt and vinegar crisps:
  id: 23057
  also: [salt and vinegar chips]
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 95, vinegar: 1.5, maltodextrin: 2, citric acid: 0.5 }
  often: { malt vinegar: 1, lactose: 1.5, yeast extract: 0.3 }
  tips:
    gluten dairy: The flavouring can hold barley malt vinegar or lactose.

cheese and onion crisps:
  id: 23058
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 93, whey powder: 2.5, onion powder: 2, Cheddar: 1 }
  often: { garlic powder: 0.3, yeast extract: 0.4, dextrose: 0.5, wheat flour: 0.7 }
  tips:
    fructans: Onion powder is concentrated onion. Choose plain salted crisps.

sour cream and onion crisps:
  id: 23059
  also: [sour cream and chive crisps]
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 93, whey powder: 2, onion powder: 2, cream powder: 1.5 }
  often: { garlic powder: 0.3, yeast extract: 0.4, dextrose: 0.5, MSG: 0.3, wheat flour: 0.7 }

barbecue crisps:
  id: 23060
  also: [BBQ chips, paprika crisps, sweet chilli crisps]
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 93, sugar: 2, paprika: 1.5, onion powder: 1, garlic powder: 0.5 }
  often: { yeast extract: 0.5, whey powder: 1, wheat flour: 1, mustard powder: 0.1, maltodextrin: 1 }
  risks:
    soy: A little soya protein is often added.

prawn cocktail crisps:
  id: 23061
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 94, sugar: 2, dextrose: 1, citric acid: 0.5, onion powder: 0.5, yeast extract: 0.4, paprika: 0.2 }
  often: { wheat flour: 1, whey powder: 0.5 }
  tips:
    crustaceans: Most brands hold no prawn, but check each pack.

meat-flavoured crisps:
  id: 23062
  also: [smoky bacon crisps, roast chicken crisps, beef crisps]
  portion: 30 g, 1 small bag
  wiki: Potato chips
  roles: crisps
  made: { crisps: 94, dextrose: 1.5, yeast extract: 1, onion powder: 0.8, garlic powder: 0.3 }
  often: { lactose: 1, wheat flour: 1, pork: 0.2, beef: 0.2, paprika: 0.2, celery seed: 0.05 }
  risks:
    soy: A little soya protein is often added.

stacking crisps:
  id: 23063
  also: [Pringles]
  portion: 30 g, 14 crisps
  wiki: Pringles
  roles: crisps
  made: { potato flakes: 45, sunflower oil: 31, rice flour: 8, wheat starch: 7, maize flour: 6, maltodextrin: 2, salt: 1.3 }
  rows: { cofid: 17-642 }
  risks:
    dairy: Plain ones have no milk, but most other flavours do.
  tips:
    gluten wheat: They are pressed from a dough that usually holds wheat, unlike sliced crisps.
    fructans: Most flavours other than plain hold onion or garlic powder.

potato rings:
  id: 23064
  also: [Hula Hoops, potato straws]
  portion: 25 g, 1 small bag
  wiki: Hula Hoops
  roles: crisps
  made: { potato flakes: 40, potato starch: 26, sunflower oil: 24, rice flour: 5, maize flour: 3, salt: 1.8 }
  often: { barley flour: 1, wheat flour: 2 }
  rows: { cofid: 17-643 }

vegetable crisps:
  id: 23065
  also: [root vegetable chips, beetroot crisps]
  portion: 30 g, 1 small bag
  wiki: Vegetable chips
  roles: crisps
  made: { parsnip: 110, beetroot: 110, sweet potato: 80, sunflower oil: 35, salt: 1 }
  estimates:
    fructans: 1 Frying concentrates the fructans in beetroot.

sweet potato crisps:
  id: 23066
  portion: 30 g, 1 small bag
  wiki: Vegetable chips
  roles: crisps
  made: { sweet potato: 240, sunflower oil: 32, salt: 1 }

plantain chips:
  id: 23067
  also: [plantain crisps, chifles]
  portion: 30 g, 1 small bag
  wiki: Banana chips
  roles: crisps
  made: { plantain: 190, vegetable oil: 28, salt: 1 }

cassava chips:
  id: 23068
  also: [cassava crisps, tapioca chips]
  portion: 30 g, 1 small bag
  wiki: Tapioca chip
  roles: crisps
  made: { cassava: 170, vegetable oil: 25, salt: 1.2 }

lentil crisps:
  id: 23069
  also: [lentil chips, lentil curls]
  portion: 22 g, 1 small bag
  wiki: Vegetable chips
  roles: crisps
  made: { lentil flour: 40, potato starch: 35, vegetable oil: 18, salt: 2 }
  often: { maize flour: 10, onion powder: 0.7, yeast extract: 0.4 }

chickpea crisps:
  id: 23070
  also: [hummus chips, chickpea puffs]
  portion: 25 g, 1 small bag
  wiki: Vegetable chips
  roles: crisps
  made: { gram flour: 40, rice flour: 25, vegetable oil: 18, potato starch: 14, salt: 2 }
  often: { maize flour: 8, onion powder: 0.7, yeast extract: 0.4 }

tortilla chips:
  id: 23071
  also: [corn chips, totopos]
  portion: 30 g, 1 handful
  wiki: Tortilla chip
  roles: crisps
  made: { masa harina: 76, sunflower oil: 23, salt: 1 }
  rows: { bls: C546000, nickel: chips-tortilla, oxalate: corn-chips-tortilla-2023 = 1 oz }
  tips:
    gluten: Plain ones are made from maize, but restaurants may fry them in oil shared with wheat.

cheese tortilla chips:
  id: 23072
  also: [Doritos, nacho cheese chips]
  portion: 30 g, 1 handful
  wiki: Tortilla chip
  roles: crisps
  made: { tortilla chips: 92, whey powder: 2.5, Cheddar: 1.9, onion powder: 0.7, garlic powder: 0.4, paprika: 0.4, MSG: 0.5 }
  often: { wheat flour: 1, yeast extract: 0.3 }
  risks:
    soy: The flavouring often holds a little soya protein.

cheese puffs:
  id: 23073
  also: [Wotsits, Cheetos, cheese curls, Twisties]
  portion: 25 g, 1 small bag
  roles: crisps
  made: { cornmeal: 55, sunflower oil: 32, whey powder: 7, Cheddar: 4, salt: 1.5 }
  often: { yeast extract: 0.5, MSG: 0.4, paprika: 0.2, wheat flour: 1, onion powder: 0.3 }
  risks:
    soy: The flavouring often holds a little soya protein.

peanut puffs:
  id: 23074
  also: [Bamba, Erdnussflips]
  portion: 25 g, 1 small bag
  roles: crisps
  made: { cornmeal: 50, peanuts: 33, sunflower oil: 15, salt: 1.8 }
  often: { yeast extract: 0.4, paprika: 0.3 }
  rows: { bls: D041000 }

prawn crackers:
  id: 23075
  also: [shrimp chips, krupuk]
  portion: 20 g, 1 handful
  wiki: Prawn cracker
  roles: crisps
  made: { tapioca starch: 58, vegetable oil: 28, prawns: 12, sugar: 2, salt: 2 }
  often: { wheat flour: 4, MSG: 0.4, egg: 1, white fish: 3 }
  rows: { cofid: 11-1023 }
  tips:
    crustaceans: They hold real prawn, and restaurants often fry other food in the same oil.

poppadom:
  id: 23076
  also: [papad, pappadum, papadum]
  portion: 24 g, 2 poppadoms
  wiki: Papadam
  roles: crisps
  made: { lentil flour: 72, vegetable oil: 24, salt: 3 }
  often: { rice flour: 5, cumin: 0.4, asafoetida: 0.1 }
  rows: { cofid: 11-998 }
  tips:
    gluten: They are made from urad flour, but may be seasoned with hing that holds wheat, or share a fryer.

seaweed snack:
  id: 23077
  also: [seaweed thins, roasted seaweed]
  portion: 5 g, 1 small pack
  wiki: Gim (food)
  roles: crisps
  made: { nori: 55, vegetable oil: 38, sesame oil: 4, salt: 3 }
  often: { corn oil: 20 }

pitta chips:
  id: 23078
  also: [pita chips, bagel chips]
  portion: 30 g, 1 handful
  wiki: Pita
  roles: crisps
  made: { wheat flour: 82, sunflower oil: 16, salt: 1.8, yeast: 1 }
  often: { barley malt extract: 0.5, garlic powder: 0.3 }
  rows: { usda: 173147 }
  risks:
    sesame: Seeded kinds hold sesame, and plain ones often carry a warning for it.

popcorn:
  id: 23079
  also: [salted popcorn, plain popcorn, air-popped popcorn]
  portion: 25 g, 3 cups
  roles: [savoury snack, crisps]
  is: corn
  rows: { bls: C518000, oxalate: popcorn-air-popped-2023 = 3 x 167959/1 }
  estimates:
    fructose: 0 Dried maize holds little free fructose.
    sorbitol mannitol: 0 Unlike sweetcorn, popcorn tests low in sugar alcohols.
    fructans galactans: 0 Plain popcorn tests low in fructans and galactans.
    histamine: 0 Plain popcorn holds next to no histamine.
    salicylate: 2 A patient list puts popcorn high for salicylate.
    oxalate: 1 As a whole grain, popcorn brings some oxalate.
    nickel: 1 As a whole grain, popcorn brings some nickel.
  tips:
    dairy: Pop it at home in oil, as cinema and microwave popcorn can hold butter.

sweet popcorn:
  id: 23080
  also: [kettle corn, sweet and salty popcorn]
  portion: 30 g, 3 cups
  wiki: Kettle corn
  roles: [savoury snack, crisps]
  made: { popcorn: 72, sugar: 24, vegetable oil: 4 }
  often: { soya lecithin: 0.3 }
  rows: { bls: C519000 }

butter popcorn:
  id: 23081
  also: [microwave popcorn, cinema popcorn]
  portion: 30 g, 3 cups
  wiki: Popcorn
  roles: [savoury snack, crisps]
  made: { popcorn: 84, palm oil: 9, butter: 6, salt: 1 }
  often: { soya lecithin: 0.3, annatto: 0.05 }
  rows: { usda: 173141, nickel: popcorn-microwave-butter-flavored }

toffee popcorn:
  id: 23082
  also: [caramel corn]
  portion: 35 g, 1 cup
  wiki: Caramel corn
  roles: [savoury snack, crisps]
  made: { sugar: 45, popcorn: 26, glucose syrup: 22, butter: 7 }
  often: { soya lecithin: 0.4, peanuts: 8 }
  rows: { cofid: 17-691 }

pretzel sticks:
  id: 23083
  also: [hard pretzels, salted pretzels, mini pretzels, Salzstangen]
  portion: 30 g, 1 handful
  wiki: Pretzel
  roles: [savoury snack, crisps]
  made: { wheat flour: 92, vegetable oil: 5, salt: 3, yeast: 1 }
  often: { barley malt extract: 1.5, corn syrup: 1 }
  rows: { bls: D064000, nickel: pretzels-hard-salted, oxalate: pretzels-plain-hard-salted-2023 = 1.5 oz }
  risks:
    sesame: Many brands share a line with sesame snacks and carry a warning for it.

Bombay mix:
  id: 23084
  also: [chevdo, chanachur, namkeen, bhuja]
  portion: 30 g, 1 handful
  roles: savoury snack
  made: { gram flour: 42, vegetable oil: 25, peanuts: 17, lentil flour: 12, salt: 1.6, chilli powder: 0.8, cumin: 0.5, turmeric: 0.3 }
  often: { cashews: 4, wheat flour: 4, mustard seeds: 0.2, maize flour: 4, sesame seeds: 0.5 }
  rows: { cofid: 17-764 }
  tips:
    galactans: The noodles are chickpea flour, so picking out the lentils does not help much.

sev:
  id: 23085
  also: [bhujia]
  portion: 30 g, 1 handful
  wiki: Sev (food)
  roles: savoury snack
  made: { gram flour: 65, vegetable oil: 32, salt: 1.8, chilli powder: 0.6, turmeric: 0.3 }
  often: { asafoetida: 0.1, peanut oil: 20 }
  rows: { cofid: 17-836 }

pork scratchings:
  id: 23086
  also: [pork rinds, pork crackling, chicharrones]
  portion: 25 g, 1 small bag
  wiki: Pork rind
  roles: savoury snack
  made: { pork belly: 150, salt: 2.5 }
  often: { rusk: 2, yeast extract: 0.5, MSG: 0.5, dextrose: 0.5 }
  rows: { frida: 1103 }
  risks:
    soy: A little soya protein is often added.
  tips:
    gluten: The seasoning on British scratchings often holds wheat rusk.

wasabi peas:
  id: 23087
  portion: 30 g, 1 handful
  wiki: Wasabi
  roles: savoury snack
  made: { marrowfat peas: 130, wheat flour: 14, cornflour: 10, sugar: 8, palm oil: 8, salt: 1.5 }
  often: { mustard powder: 0.5, soy sauce: 1, food colouring: 0.05 }
  rows: { usda: 173157 }

roasted corn:
  id: 23088
  also: [corn nuts, cancha]
  portion: 30 g, 1 handful
  wiki: Corn nut
  roles: savoury snack
  made: { cornmeal: 85, sunflower oil: 13, salt: 1.8 }

roasted chickpeas:
  id: 23089
  also: [leblebi, roasted chana]
  portion: 30 g, 1 handful
  wiki: Leblebi
  roles: savoury snack
  made: { chickpeas: 220, vegetable oil: 8, salt: 1.2 }

dry-roasted peanuts:
  id: 23090
  portion: 30 g, 1 handful
  wiki: Peanut
  roles: savoury snack
  made: { peanuts: 96, salt: 1.5 }
  often: { yeast extract: 0.5, onion powder: 0.3, garlic powder: 0.2, paprika: 0.2, celery seed: 0.1, cornflour: 1, wheat starch: 0.5 }
  rows: { cofid: 14-878 }
  risks:
    treeNuts: Usually packed beside tree nuts, and most packs carry a warning for them.
  tips:
    celery fructans: The coating often holds celery, onion or garlic. Plain salted peanuts have none.

honey-roasted nuts:
  id: 23091
  also: [honey-roasted peanuts, honey-roasted cashews]
  portion: 30 g, 1 handful
  wiki: Mixed nuts
  roles: savoury snack
  made: { peanuts: 50, cashews: 32, sugar: 12, honey: 3, vegetable oil: 2, salt: 0.7 }
  often: { potato starch: 1, maltodextrin: 1, lactose: 0.5, wheat starch: 0.5 }

coated peanuts:
  id: 23092
  also: [cracker nuts, Japanese peanuts]
  portion: 30 g, 1 handful
  wiki: Japanese-style peanuts
  roles: savoury snack
  made: { peanuts: 52, wheat flour: 27, cornflour: 10, sugar: 6, vegetable oil: 3, salt: 1.5 }
  often: { soy sauce: 2, paprika: 0.5, onion powder: 0.4, yeast extract: 0.3 }
  rows: { bls: H810100 }
  risks:
    treeNuts: Usually packed beside tree nuts, and most packs carry a warning for them.

trail mix:
  id: 23093
  also: [scroggin, fruit and nut mix, gorp]
  portion: 40 g, 1 handful
  roles: [snack nut, snack bar]
  made: { raisins: 38, peanuts: 30, almonds: 12, cashews: 10, sunflower seeds: 10 }
  often: { milk chocolate: 12, dried apricot: 6 }
  rows: { bls: H810000 }
  tips:
    fodmap: Mix your own from peanuts, walnuts and pumpkin seeds, without raisins or cashews.

cereal bar:
  id: 23094
  also: [granola bar, muesli bar]
  portion: 30 g, 1 bar
  wiki: Granola bar
  roles: snack bar
  made: { oats: 42, glucose syrup: 22, sugar: 12, puffed rice: 12, vegetable oil: 9 }
  often: { wheat flour: 8, honey: 3, barley malt extract: 1, soya lecithin: 0.4, hazelnuts: 5, peanuts: 5, skimmed milk powder: 2, inulin: 4 }
  rows: { bls: S830000, frida: 1591, nickel: granola-bar }
  tips:
    fructans: Look for chicory root fibre, inulin or oligofructose on the label, above all in high-fibre bars.

protein bar:
  id: 23095
  portion: 55 g, 1 bar
  roles: snack bar
  made: { milk protein: 22, whey protein isolate: 10, milk chocolate: 18, water: 12, glycerine: 9, maltitol: 15, soya protein: 9, palm oil: 5, soya lecithin: 0.5 }
  often: { collagen powder: 10, inulin: 8, peanuts: 5, almonds: 4, wheat flour: 2 }
  tips:
    fodmap: Low-sugar bars usually rely on maltitol or chicory fibre, and one bar holds a lot.

energy bar:
  id: 23096
  also: [sports bar]
  portion: 55 g, 1 bar
  roles: snack bar
  made: { oats: 30, rice malt syrup: 28, soya protein: 12, sugar: 10, puffed rice: 10, date: 6, sunflower oil: 4 }
  often: { almonds: 5, peanuts: 5, milk protein: 4, barley malt extract: 1, fructose: 5, inulin: 3 }
  rows: { bls: S820100 }

date and nut bar:
  id: 23097
  also: [energy balls, bliss balls, raw fruit bar, Nakd bar, Larabar]
  portion: 35 g, 1 bar
  wiki: Energy bar
  roles: snack bar
  made: { date: 53, cashews: 32, raisins: 15 }
  often: { almonds: 12, peanuts: 12, cocoa powder: 4, oats: 10 }
  tips:
    fodmap: No added sugar does not mean low in FODMAPs, as dates and cashews both bring them.

nut bar:
  id: 23098
  portion: 35 g, 1 bar
  wiki: Energy bar
  roles: snack bar
  made: { peanuts: 38, almonds: 30, glucose syrup: 18, honey: 6, puffed rice: 6 }
  often: { dark chocolate: 15, inulin: 6, soya lecithin: 0.4 }

seed bar:
  id: 23099
  portion: 35 g, 1 bar
  wiki: Energy bar
  roles: snack bar
  made: { sunflower seeds: 28, pumpkin seeds: 22, sesame seeds: 20, glucose syrup: 20, sugar: 10 }
  often: { honey: 8, oats: 10 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.

fruit-filled cereal bar:
  id: 23100
  also: [Nutri-Grain bar, breakfast bar]
  portion: 37 g, 1 bar
  wiki: Nutri-Grain
  roles: snack bar
  made: { wheat flour: 24, sugar: 18, glucose-fructose syrup: 18, oats: 14, apple sauce: 12, vegetable oil: 8, glycerine: 4 }
  often: { whey powder: 1.5, soya lecithin: 0.4, strawberry: 4 }
  rows: { usda: 168862 }

crispy rice bar:
  id: 23101
  also: [Rice Krispie treat, marshmallow square]
  portion: 28 g, 1 bar
  wiki: Rice Krispies Treats
  roles: snack bar
  made: { marshmallows: 52, crisped rice cereal: 39, margarine: 9 }
  often: { butter: 8 }
  tips:
    gluten: The rice cereal is usually flavoured with barley malt.

yoghurt raisins:
  id: 23102
  also: [yogurt-covered raisins]
  portion: 25 g, 1 small bag
  wiki: Raisin
  roles: snack bar
  made: { raisins: 40, sugar: 30, palm oil: 19, whey powder: 7, skimmed milk powder: 4 }
  often: { soya lecithin: 0.4, wheat flour: 1.5, glucose syrup: 1 }
  risks:
    treeNuts peanuts: Often made beside tree nuts and peanuts, and many packs warn that it may contain them.

pâte de fruits:
  id: 23103
  portion: 30 g, 3 pieces
  roles: sweets
  made: { sugar: 52, apple sauce: 45, glucose syrup: 12, pectin: 1.5, citric acid: 0.7 }
  often: { food colouring: 0.05, gelatine: 1, raspberry: 45, apricot: 45 }
  tips:
    meat pork beef: Most are set with pectin, but check the label for gelatine.

rum balls:
  id: 23104
  also: [rum truffles, Rumkugeln]
  portion: 40 g, 2 balls
  wiki: Rum ball
  roles: chocolate
  made: { dark chocolate: 42, sugar: 24, butter: 14, chocolate sprinkles: 12, rum: 5, cocoa powder: 3 }
  often: { sponge cake: 30, desiccated coconut: 6, sorbitol: 8 }
  rows: { bls: S640000 }
  tips:
    sorbitol: Packaged ones are often kept soft with sorbitol, so check the label for E420.

chocolate teacake:
  id: 23105
  also: [marshmallow teacake, Schokokuss, flødebolle]
  portion: 25 g, 1 teacake
  wiki: Chocolate-coated marshmallow treats
  roles: chocolate
  made: { glucose syrup: 36, sugar: 22, dark chocolate: 22, egg white: 11, wheat flour: 8, vegetable oil: 1 }
  often: { milk chocolate: 22, gelatine: 1 }
  rows: { bls: S582200 }

chocolate marzipan:
  id: 23106
  also: [marzipan bar, marzipan chocolate]
  portion: 35 g, 1 small bar
  wiki: Marzipan
  roles: chocolate
  made: { marzipan: 55, dark chocolate: 45 }
  often: { invert sugar: 3 }
  rows: { bls: S561500 }

chocolate cornflake cake:
  id: 23107
  also: [chocolate cornflake clusters, Choco Crossies]
  portion: 30 g, 1 cake
  wiki: Chocolate crackles
  roles: chocolate
  made: { milk chocolate: 68, cornflakes: 32 }
  often: { golden syrup: 10, butter: 8, almonds: 6 }
  rows: { bls: S692000 }
  tips:
    gluten: Ordinary cornflakes hold barley malt, so use gluten-free ones at home.

chocolate rice cake:
  id: 23108
  portion: 17 g, 1 rice cake
  wiki: Puffed rice cake
  roles: snack bar
  made: { milk chocolate: 57, rice cake: 43 }
  often: { dark chocolate: 57 }
  rows: { bls: C532900 }

candied pineapple:
  id: 23109
  also: [glacé pineapple]
  portion: 25 g, 1 small handful
  wiki: Candied fruit
  roles: [cake topping, sweets]
  made: { pineapple: 60, sugar: 52, glucose syrup: 18 }
  often: { glucose-fructose syrup: 15 }
  rows: { bls: S475100 }
  risks:
    sulfites: Candied fruit is often treated with sulfites to keep its colour.

cheese straws:
  id: 23110
  also: [cheese twists]
  portion: 30 g, 3 straws
  wiki: Cheese straw
  roles: savoury snack
  made: { puff pastry: 76, Emmental: 26, egg: 4 }
  often: { Cheddar: 15, paprika: 0.3, mustard powder: 0.3 }

cheese biscuits:
  id: 23111
  also: [cheese sablés, cheese crackers]
  portion: 30 g, 1 handful
  wiki: Cheese cracker
  roles: savoury snack
  made: { wheat flour: 47, butter: 28, Cheddar: 28, salt: 0.8 }
  often: { egg yolk: 4, paprika: 0.3, yeast extract: 0.4, mustard powder: 0.2, soya lecithin: 0.2, yeast: 0.5 }
  rows: { bls: D736100 }

rice crackers:
  id: 23112
  also: [senbei, arare, Japanese rice crackers]
  portion: 30 g, 1 large handful
  wiki: Rice cracker
  roles: [savoury snack, cracker]
  made: { rice flour: 90, sunflower oil: 3, sugar: 3, salt: 1.5 }
  often: { soy sauce: 7, sesame seeds: 2, nori: 1 }
  tips:
    gluten wheat soy: The brown glaze is usually soy sauce. Plain salted kinds are often just rice, oil and salt.
