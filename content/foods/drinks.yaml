water:
  id: 24001
  also: [tap water, drinking water, filtered water, ice, ice cubes]
  portion: 250 g, 1 glass
  wiki: Drinking water
  roles: water
  is: mineral
  family: plain waters
  rows: { bls: N110000, frida: 1860 }
  tips:
    nickel: Water that has stood in the tap overnight can pick up nickel, so let it run first.
mineral water:
  id: 24002
  also: [still water, spring water, bottled water]
  portion: 250 g, 1 glass
  roles: water
  is: mineral
  family: plain waters
  rows: { bls: N128000, nickel: water-bottled-mineral-spring }
sparkling water:
  id: 24003
  also: [soda water, carbonated water, club soda, seltzer, fizzy water]
  portion: 250 g, 1 glass
  wiki: Carbonated water
  roles: [water, soft drink]
  is: mineral
  family: plain waters
  rows: { bls: N127000, frida: 81 }
  tips:
    fodmap: The bubbles can cause bloating even though they are not a FODMAP.
flavoured water:
  id: 24004
  also: [flavored water, vitamin water]
  portion: 330 g, 1 small bottle
  wiki: Enhanced water
  roles: [water, soft drink]
  is: plant
  family: flavoured soft drinks
  rows: { bls: N0A1000 }
  risks:
    corn: Sweetened kinds often use fructose made from corn.
  tips:
    fructose: Sweetened kinds often use fructose or apple juice. Unsweetened kinds have neither.
coffee:
  id: 24005
  also: [black coffee, filter coffee, brewed coffee, americano, long black, cold brew, cafetière coffee, drip coffee]
  portion: 240 g, 1 mug
  roles: coffee
  is: plant
  family: brewed coffees
  rows: { bls: N410100, frida: 142, nickel: coffee-brewed-from-ground, oxalate: coffee-brewed-2023 = 8 x 171890/1 }
  tips:
    fodmap: Coffee can speed up the gut whatever its FODMAP content, so start with one cup.
    salicylate: Decaf is listed as much lower.
espresso:
  id: 24006
  also: [ristretto, short black, lungo, doppio]
  portion: 30 g, 1 shot
  roles: coffee
  is: plant
  family: brewed coffees
  rows: { bls: N411100 }
  tips:
    nickel: Rinse the machine well after descaling, when it gives off the most metal.
instant coffee:
  id: 24007
  also: [soluble coffee, Nescafé]
  portion: 240 g, 1 mug, made up
  roles: coffee
  is: plant
  family: brewed coffees
  rows: { bls: N420100, frida: 117 }
  tips:
    fructans: Some blends include chicory, which is rich in fructans. Choose one that lists only coffee.
instant coffee powder:
  id: 24008
  also: [coffee granules, espresso powder]
  portion: 2 g, 1 heaped teaspoon
  wiki: Instant coffee
  roles: [coffee, essence]
  is: plant
  family: brewed coffees
  rows: { bls: N420900, frida: 720, oxalate: coffee-nescafe-powder-1962 }
decaf coffee:
  id: 24009
  also: [decaf, decaffeinated coffee]
  portion: 240 g, 1 mug
  wiki: Decaffeination
  roles: coffee
  is: plant
  family: brewed coffees
  rows: { bls: N415000, oxalate: coffee-decaff-2008 = 8 x 171889/1 }
  estimates:
    salicylate: 0 Patient lists put decaffeinated coffee in the negligible salicylate group.
    histamine: 0 Decaf holds little histamine, and little of the caffeine that advice lists are wary of.
Turkish coffee:
  id: 24010
  also: [Greek coffee, Bosnian coffee]
  portion: 60 g, 1 small cup
  roles: coffee
  is: plant
  family: brewed coffees
  rows: { bls: N419000 }
chicory coffee:
  id: 24011
  also: [roasted chicory drink]
  portion: 240 g, 1 mug
  wiki: Chicory
  roles: coffee
  is: plant
  family: roasted grain and root brews
  rows: { bls: N540100 }
  estimates:
    fructans: 3 Chicory root is very rich in inulin, a fructan that dissolves into the cup.
    salicylate: 1 Chicory holds salicylate, and some passes into the cup.
  risks:
    gluten: Often blended with roasted barley or rye, which hold gluten.
barley coffee:
  id: 24012
  also: [caffè d'orzo, grain coffee, Barleycup, Caro, malt coffee, coffee substitute]
  portion: 240 g, 1 mug
  wiki: Caffè d'orzo
  roles: coffee
  is: barley
  family: roasted grain and root brews
  rows: { bls: N500100 }
  estimates:
    fructans: 3 Barley holds fructans, and most blends add chicory root, which is very rich in them.
    salicylate: 1 Barley is low in salicylate, but most blends add chicory, which brings some.
  risks:
    wheat: Some grain coffees are blended with wheat or spelt.
dandelion coffee:
  id: 24013
  also: [dandelion tea, dandelion root tea]
  portion: 240 g, 1 mug
  roles: [coffee, herbal tea]
  is: plant
  family: roasted grain and root brews
  estimates:
    fructans: 3 Dandelion root stores inulin, a fructan that dissolves into the cup.
    lactose: 1 Instant granules are often bulked with lactose.
  risks:
    gluten: Instant blends often include roasted barley or rye, which hold gluten.
    dairy: Instant granules are often bulked with lactose from milk.
  tips:
    fructans: A weak, briefly steeped cup holds much less.
    dairy: The plain roasted root has no milk.
    lactose: Choose the plain roasted root.
black tea:
  id: 24014
  also: [tea, English breakfast tea, Assam tea, Darjeeling tea, Ceylon tea]
  portion: 240 g, 1 mug
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  rows: { bls: N630000, frida: 115, nickel: tea-brewed-from-tea-bag, oxalate: tea-brewed-2023 = 8 x 173227/1 }
  estimates:
    fructans: 1 A weak cup is low in fructans, but a strong mug reaches a moderate amount.
    oxalate: 2 Studies disagree, and several find a well-steeped mug of black tea high in oxalate.
  tips:
    fructans: Take the bag out early.
    oxalate: The longer it steeps, the more oxalate it holds. Milk binds some of it.
Earl Grey tea:
  id: 24015
  also: [Earl Grey, Lady Grey, bergamot tea]
  portion: 240 g, 1 mug
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  estimates:
    fructans: 1 As with other black teas, a strong mug reaches a moderate amount of fructans.
    oxalate: 2 Studies disagree, and several find a well-steeped mug of black tea high in oxalate.
green tea:
  id: 24016
  also: [sencha, jasmine tea, gunpowder tea, hojicha, genmaicha]
  portion: 240 g, 1 mug
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  rows: { bls: N610100, oxalate: tea-unsweetened-green-2023 = 1 x 171917/1 }
  tips:
    oxalate: A short steep draws out less oxalate.
white tea:
  id: 24017
  also: [silver needle tea, pai mu tan]
  portion: 240 g, 1 mug
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  tips:
    dairy: This is the pale leaf tea, served without milk.
oolong tea:
  id: 24018
  also: [oolong, wulong tea]
  portion: 240 g, 1 mug
  wiki: Oolong
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  rows: { usda: 174120 }
  estimates:
    fructans: 2 Oolong gives off more fructans than green or black tea, even when brewed weak.
  tips:
    fructans: Green and white tea are lower.
pu-erh tea:
  id: 24019
  also: [pu'er tea, dark tea]
  portion: 240 g, 1 mug
  wiki: Pu'er tea
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [fermented, daoInhibitor]
  estimates:
    fructans: 1 It is little tested, and strong brews of similar teas hold a moderate amount of fructans.
matcha:
  id: 24020
  also: [matcha powder, matcha tea, green tea powder]
  portion: 2 g, 1 teaspoon of powder
  roles: tea
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  estimates:
    oxalate: 2 The whole leaf is drunk, so all of its oxalate comes with it.
    nickel: 1 The whole leaf is drunk, so all of its nickel comes with it.
    fructans: 0 A teaspoon of matcha is low in fructans.
  tips:
    dairy: Latte mixes often hold milk powder. Pure matcha lists only green tea.
mate:
  id: 24021
  also: [yerba mate, mate tea, chimarrão, tereré]
  portion: 240 g, 1 mug
  wiki: Mate (drink)
  roles: tea
  is: plant
  family: mild herbal infusions
  traits: [daoInhibitor]
  rows: { bls: N611000 }
  estimates:
    nickel: 2 Mate leaves gather nickel, and a serving uses a lot of leaf.
    oxalate: 1 A serving uses a lot of leaf, which gives off some oxalate.
    fructans: 1 Mate is little tested for fructans, and it is brewed very strong.
rooibos tea:
  id: 24022
  also: [rooibos, redbush tea, honeybush tea]
  portion: 240 g, 1 mug
  wiki: Rooibos
  roles: [herbal tea, tea]
  is: plant
  family: mild herbal infusions
  rows: { bls: N601000 }
  tips:
    oxalate: It takes milk well, so it makes a good stand-in for black tea.
    histamine: Choose it plain, as flavoured blends often add citrus peel or cocoa.
peppermint tea:
  id: 24023
  also: [mint tea, spearmint tea]
  portion: 240 g, 1 mug
  wiki: Mint herbal tea
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  rows: { bls: N721000 }
  estimates:
    salicylate: 3 Patient lists put mint in the very high salicylate group.
  tips:
    fodmap: Check that a digestive blend has no fennel, chamomile or chicory.
chamomile tea:
  id: 24024
  also: [camomile tea, chamomile, camomile]
  portion: 240 g, 1 mug
  wiki: Chamomile
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  estimates:
    fructans: 2 Chamomile belongs to the daisy family and gives off fructans, even in a weak cup.
    salicylate: 0 Unlike most teas, chamomile is listed as negligible for salicylate.
  tips:
    fructans: Bedtime blends are usually based on it. Rooibos is another caffeine-free choice.
fennel tea:
  id: 24025
  also: [fennel seed tea]
  portion: 240 g, 1 mug
  wiki: Fennel
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  estimates:
    fructans: 3 Fennel tea is high in fructans, even when brewed weak.
    galactans: 1 Fennel seeds can give off some galactans as they steep.
  tips:
    fructans: It is often sold for bloating, but peppermint tea suits a low-FODMAP diet better.
ginger tea:
  id: 24026
  also: [ginger infusion]
  portion: 240 g, 1 mug
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  tips:
    histamine: Many tea bags add lemon. Slices of fresh root make a plain cup.
fruit tea:
  id: 24027
  also: [berry tea, fruit infusion]
  portion: 240 g, 1 mug
  wiki: Herbal tea
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  rows: { bls: N710000 }
  estimates:
    fructans: 2 Strong fruit teas can be high in fructans, as many blends include chicory root.
    histamine: 1 Blends often include citrus peel or strawberry, which advice lists name as histamine liberators.
  tips:
    fructans: Look for a blend without chicory root, and brew it weak.
herbal tea:
  id: 24028
  also: [herb tea, tisane, herbal infusion]
  portion: 240 g, 1 mug
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  rows: { bls: N720100 }
  estimates:
    fructans: 2 Mixed herbal teas often include chamomile, fennel or chicory root, which give off fructans.
    histamine: 1 Blends often include nettle, liquorice or citrus peel, which some histamine advice lists limit.
  tips:
    fructans: A single-herb tea such as peppermint is easier to judge.
hibiscus tea:
  id: 24029
  also: [karkade, roselle tea]
  portion: 240 g, 1 mug
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  rows: { usda: 171946 }
  estimates:
    oxalate: 1 Hibiscus holds oxalate, and a strong brew draws some out.
rosehip tea:
  id: 24030
  portion: 240 g, 1 mug
  wiki: Rose hip
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  estimates:
    salicylate: 1 Patient lists put rosehip tea in the moderate salicylate group.
nettle tea:
  id: 24031
  portion: 240 g, 1 mug
  wiki: Urtica dioica
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  estimates:
    histamine: 1 Nettle hairs hold histamine, and advice lists suggest care with the tea.
    nickel: 1 Nettles gather nickel from the soil, and some passes into the cup.
lemon balm tea:
  id: 24032
  also: [melissa tea]
  portion: 240 g, 1 mug
  wiki: Lemon balm
  roles: herbal tea
  is: plant
  family: mild herbal infusions
lemon verbena tea:
  id: 24033
  also: [verbena tea, verveine]
  portion: 240 g, 1 mug
  wiki: Aloysia citrodora
  roles: herbal tea
  is: plant
  family: mild herbal infusions
lemongrass tea:
  id: 24034
  portion: 240 g, 1 mug
  wiki: Cymbopogon
  roles: herbal tea
  is: plant
  family: mild herbal infusions
lime blossom tea:
  id: 24035
  also: [linden tea, lime flower tea, tilleul]
  portion: 240 g, 1 mug
  wiki: Tilia
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  tips:
    histamine: It comes from the linden tree, which is no relation of the citrus lime.
sage tea:
  id: 24036
  portion: 240 g, 1 mug
  wiki: Salvia officinalis
  roles: herbal tea
  is: plant
  family: mild herbal infusions
liquorice tea:
  id: 24037
  also: [licorice tea, liquorice root tea]
  portion: 240 g, 1 mug
  wiki: Liquorice
  roles: herbal tea
  is: plant
  family: mild herbal infusions
  estimates:
    salicylate: 3 Patient lists put liquorice in the very high salicylate group.
    histamine: 1 Some advice lists name liquorice as a histamine liberator, though the evidence is weak.
    mastocytosis: 2 Some advice lists name liquorice as a histamine liberator, though the evidence is weak.
barley tea:
  id: 24038
  also: [mugicha, boricha]
  portion: 240 g, 1 mug
  roles: herbal tea
  is: barley
  family: roasted grain and root brews
  estimates:
    fructans: 1 Barley holds fructans, and some dissolve as the grains steep.
buckwheat tea:
  id: 24039
  also: [sobacha, memil-cha]
  portion: 240 g, 1 mug
  roles: herbal tea
  is: plant
  family: roasted grain and root brews
  estimates:
    fructans: 0 Buckwheat is low in fructans.
    nickel: 1 Buckwheat is rich in nickel, and some passes into the cup.
    oxalate: 1 Buckwheat is rich in oxalate, and some passes into the cup.
    histamine: 1 Some histamine advice lists limit buckwheat, though the evidence is weak.
orange juice:
  id: 24040
  also: [OJ, fresh orange juice, blood orange juice]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: citrus juices
  traits: [liberator]
  rows: { bls: F603600, frida: 1863, fodmap: orange-juice, nickel: juice-orange-bottled-cartoned, oxalate: juice-orange-chilled-included-from-concentrate-with-added-calcium-vitamin-d-2023 = 6 x 169098/2 }
  tips:
    fructose: Half a glass of freshly squeezed juice is usually easier than a full one. Check cartons for added apple juice.
grapefruit juice:
  id: 24041
  also: [pink grapefruit juice]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: citrus juices
  traits: [liberator]
  rows: { bls: F604600, frida: 1864, nickel: juice-grapefruit-bottled-cartoned, oxalate: juice-grapefruit-2023 = 6 x 173039/2 }
  estimates:
    fructans: 2 Grapefruit holds fructans, and a glass takes a whole large fruit.
mandarin juice:
  id: 24042
  also: [clementine juice, tangerine juice]
  portion: 250 g, 1 glass
  wiki: Mandarin orange
  roles: juice
  is: plant
  family: citrus juices
  traits: [liberator]
  rows: { bls: F606600 }
  overrule:
    fructose: 2 Figures for mandarin and clementine juice range from no excess fructose to a lot, and a glass holds several fruits.
apple juice:
  id: 24043
  also: [cloudy apple juice, pressed apple juice, sparkling apple juice, Apfelschorle, apple spritzer]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { bls: F110600, frida: 1866, fodmap: apple-juice, nickel: juice-apple-bottled, oxalate: juice-apple-unsweetened-2023 = 7 x 173933/2 }
  estimates:
    salicylate: 1 Apple juice is listed between low and moderate for salicylate, depending on the apples.
  tips:
    fructose: It is the base of many mixed juices and smoothies, whatever fruit is on the front.
pear juice:
  id: 24044
  portion: 250 g, 1 glass
  wiki: Pear
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { bls: F130600 }
  estimates:
    salicylate: 1 Peeled pear is low in salicylate, but bought juice is pressed with the skins, which hold some.
  tips:
    salicylate: Juice made at home from peeled pears is lowest, as bought juice is pressed with the skins.
prune juice:
  id: 24045
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { frida: 1865, oxalate: prune-juice-2008 = 8 x 64132010/4 }
  estimates:
    sorbitol: 3 Prunes are among the richest sources of sorbitol, which is why their juice is a laxative.
    fructans: 2 Prunes hold fructans, which dissolve into the juice.
    salicylate: 3 Patient lists put prunes in the very high salicylate group.
    histamine: 1 It is made from dried fruit, which some histamine advice lists limit.
cherry juice:
  id: 24046
  also: [sour cherry juice, tart cherry juice]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { bls: F212600 }
apricot juice:
  id: 24047
  also: [apricot nectar]
  portion: 250 g, 1 glass
  wiki: Apricot
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { bls: F201600 }
  estimates:
    fructans: 1 Small amounts of fructans in apricots can add up over a glass.
  risks:
    corn: American nectars are often sweetened with corn syrup.
peach nectar:
  id: 24048
  also: [peach juice]
  portion: 250 g, 1 glass
  wiki: Peach
  roles: juice
  is: plant
  family: orchard fruit juices
  rows: { bls: F203700 }
  estimates:
    fructans: 1 Some kinds of peach hold fructans, which pass into the drink.
    salicylate: 1 Peach nectar is listed between low and moderate for salicylate.
  risks:
    corn: American brands are often sweetened with corn syrup.
grape juice:
  id: 24049
  also: [red grape juice, purple grape juice, Concord grape juice]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: berry and grape juices
  rows: { bls: F311600, amines: grape-juice-unfermented-1965, nickel: juice-grape-bottled, salicylate: grape-juice-dark, oxalate: juice-grape-canned-or-bottled-unsweetened-with-added-vitamin-c-calcium-2023 = 6 x 173042/2 }
  estimates:
    fructose: 2 Grape juice is very rich in fructose, and many batches hold more of it than glucose.
  risks:
    sulfites: Some grape juices, above all sparkling ones, are preserved with sulfites.
white grape juice:
  id: 24050
  also: [sparkling grape juice]
  portion: 250 g, 1 glass
  wiki: Grape juice
  roles: [juice, wine]
  is: plant
  family: berry and grape juices
  rows: { bls: F312600, amines: grape-juice-unfermented-1965, nickel: juice-grape-bottled }
  estimates:
    fructose: 2 Grape juice is very rich in fructose, and many batches hold more of it than glucose.
    salicylate: 1 Light grape juice is listed between low and moderate for salicylate.
    oxalate: 0 White grapes give off little oxalate.
  risks:
    sulfites: Often treated with sulfites to keep it pale.
cranberry juice:
  id: 24051
  also: [cranberry juice drink, cranberry juice cocktail]
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: berry and grape juices
  rows: { usda: 171903, nickel: juice-cranberry-cocktail-bottled, oxalate: juice-cranberry-cocktail-bottled-2023 = 6 x 171903/1 }
  estimates:
    fructans: 0 The usual drink is mostly water and sugar, and a glass is low in fructans.
    fructose: 1 Many brands add apple juice, grape juice or corn syrup, which can bring spare fructose.
  risks:
    corn: Some brands are sweetened with corn syrup.
  tips:
    fructose: Choose one sweetened with sugar. Kinds sold as all juice are mostly apple, pear or grape.
blackcurrant juice:
  id: 24052
  also: [blackcurrant nectar]
  portion: 250 g, 1 glass
  wiki: Blackcurrant
  roles: juice
  is: plant
  family: berry and grape juices
  rows: { bls: F323600 }
blueberry juice:
  id: 24053
  also: [bilberry juice]
  portion: 250 g, 1 glass
  wiki: Blueberry
  roles: juice
  is: plant
  family: berry and grape juices
  rows: { bls: F304600 }
elderberry juice:
  id: 24054
  portion: 100 g, 1 small glass
  wiki: Sambucus nigra
  roles: juice
  is: plant
  family: berry and grape juices
  rows: { bls: F406600 }
pomegranate juice:
  id: 24055
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: tropical fruit juices
  rows: { usda: 167787, oxalate: juice-pomegranate-2023 = 6 x 64126000/4 }
  estimates:
    fructans: 3 Pomegranate holds fructans, and a glass takes more than one fruit.
    sorbitol mannitol: 1 Pomegranate holds small amounts of sugar alcohols, which add up over a glass.
    histamine: 0 Fresh pomegranate is not known as a source of histamine.
pineapple juice:
  id: 24056
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: tropical fruit juices
  traits: [liberator]
  rows: { bls: F501600, frida: 1862, nickel: juice-pineapple-canned, oxalate: juice-pineapple-canned-unsweetened-2023 = 6 x 169947/2 }
  ignore:
    bls sorbitol: The figure is borrowed from another food, and pineapple does not store sorbitol.
    bls totalPolyols: The total only repeats the borrowed sorbitol figure.
  estimates:
    fructans: 2 A glass holds several portions of pineapple, whose fructans add up.
mango juice:
  id: 24057
  also: [mango nectar]
  portion: 250 g, 1 glass
  wiki: Mango
  roles: juice
  is: plant
  family: tropical fruit juices
  rows: { bls: F516600 }
  estimates:
    sorbitol: 1 Mango holds little sorbitol, but many cartons are blended with apple juice, which is rich in it.
  risks:
    corn: American nectars are often sweetened with corn syrup.
  tips:
    sorbitol: Check the ingredients for apple and pear.
passion fruit juice:
  id: 24058
  also: [passion fruit nectar, maracuja juice]
  portion: 250 g, 1 glass
  wiki: Passiflora edulis
  roles: juice
  is: plant
  family: tropical fruit juices
  rows: { bls: F508600 }
  risks:
    corn: American nectars are often sweetened with corn syrup.
mixed fruit juice:
  id: 24059
  also: [fruit juice, multivitamin juice, tropical juice]
  portion: 250 g, 1 glass
  wiki: Juice
  roles: juice
  is: plant
  family: tropical fruit juices
  traits: [liberator]
  rows: { bls: F010600, frida: 1867, nickel: fruit-juice-blend-100-juice-canned-bottled }
  tips:
    sorbitol: Most blends start with apple or pear juice, so read the first ingredient.
coconut water:
  id: 24060
  also: [coconut juice]
  portion: 250 g, 1 glass
  roles: [juice, water]
  is: plant
  family: tropical fruit juices
  rows: { bls: H151000, ciqual: 18011, usda: 174831, nickel: beverage-coconut-water }
  estimates:
    sorbitol: 3 A full glass of coconut water is high in sorbitol.
    mannitol: 1 Coconut water holds a little mannitol beside its sorbitol.
    fructans: 2 A full glass of coconut water is high in fructans.
    histamine: 0 Fresh coconut water is not known as a source of histamine.
    salicylate: 1 Patient lists put coconut in the moderate salicylate group.
    oxalate: 1 Reports of oxalate in coconut water disagree widely, so go carefully.
  risks:
    sulfites: Canned kinds are often preserved with sulfites.
  tips:
    fodmap: A few mouthfuls are much easier than a whole carton.
tomato juice:
  id: 24061
  portion: 250 g, 1 glass
  roles: juice
  is: nightshade
  family: pressed vegetable juices
  traits: [liberator]
  rows: { bls: G560600, frida: 1869, oxalate: juice-tomato-canned-salted-2023 = 1 x 170458/2 }
  estimates:
    fructans: 1 A glass holds several tomatoes, so their few fructans add up.
  risks:
    celery: Seasoned tomato juice often includes celery salt.
carrot juice:
  id: 24062
  portion: 250 g, 1 glass
  roles: juice
  is: plant
  family: pressed vegetable juices
  rows: { bls: G620600, frida: 1868, oxalate: juice-carrot-canned-2023 = 8 x 73105010/4 }
  tips:
    histamine: Some bottles are soured with lemon juice or by fermentation. Freshly pressed juice is not.
beetroot juice:
  id: 24063
  also: [beet juice]
  portion: 250 g, 1 glass
  wiki: Beetroot
  roles: juice
  is: plant
  family: pressed vegetable juices
  rows: { bls: G613600 }
  estimates:
    fructans: 3 Beetroot holds fructans, which dissolve into its juice.
    galactans: 2 Beetroot holds galactans, which dissolve into its juice.
    oxalate: 3 Beetroot is rich in soluble oxalate, which passes into its juice.
celery juice:
  id: 24064
  portion: 250 g, 1 glass
  wiki: Celery
  roles: juice
  is: celery
  family: pressed vegetable juices
  estimates:
    mannitol: 3 Celery is rich in mannitol, and a glass takes many stalks.
    sorbitol: 0 Celery stores mannitol, and little sorbitol.
    oxalate: 2 A glass takes many stalks, so celery's oxalate adds up.
    salicylate: 0 Patient lists put celery in the lowest salicylate group.
vegetable juice:
  id: 24065
  also: [V8, vegetable juice cocktail]
  portion: 250 g, 1 glass
  roles: juice
  is: [nightshade, celery]
  family: pressed vegetable juices
  traits: [liberator]
  rows: { bls: G090600, frida: 1870, nickel: juice-tomato-vegetable, oxalate: juice-vegetable-canned-2023 = 1 x 170063/2 }
  estimates:
    fructans: 2 Blends usually include beetroot and often onion, which bring fructans.
    mannitol: 1 Blends usually include celery, which brings mannitol.
    sorbitol: 0 It is mostly tomato, which stores little sorbitol.
    galactans: 0 It is mostly tomato, which is low in galactans.
sauerkraut juice:
  id: 24066
  also: [kraut juice]
  portion: 100 g, 1 small glass
  wiki: Sauerkraut
  roles: juice
  is: plant
  family: pressed vegetable juices
  traits: [fermented, aged]
  rows: { bls: G345600 }
  estimates:
    mannitol: 3 Fermenting cabbage turns its sugars into mannitol, which dissolves into the juice.
    sorbitol: 0 Fermenting cabbage forms mannitol, and little sorbitol.
    oxalate: 1 Some oxalate passes from the cabbage into its brine.
    salicylate: 1 White cabbage is low in salicylate, but the brine is often spiced.
    nickel: 0 A small glass of cabbage brine brings little nickel.
  risks:
    sulfites: Often preserved with sulfites.
cola:
  id: 24067
  also: [Coke, Coca-Cola, Pepsi]
  portion: 330 g, 1 can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { bls: N330000, nickel: carbonated-beverage-cola-regular, oxalate: cola-caffeinated-2023 = 12 x 174852/1 }
  estimates:
    salicylate: 1 Patient lists put cola in the moderate salicylate group.
    fructans: 1 Sugar-sweetened cola can hold small amounts of fructans, which add up over a can.
  risks:
    corn: Sweetened with corn syrup in North America, and its caramel colour is often made from corn.
  tips:
    fructose: Recipes differ by country. Those with high-fructose corn syrup hold the most spare fructose.
diet cola:
  id: 24068
  also: [Diet Coke, Coke Zero, Pepsi Max, Diet Pepsi, sugar-free cola]
  portion: 330 g, 1 can
  wiki: Diet soda
  roles: soft drink
  is: synthetic
  family: flavoured soft drinks
  rows: { bls: N331000, nickel: carbonated-beverage-cola-diet }
  estimates:
    salicylate: 1 Patient lists put cola in the moderate salicylate group.
    fructose: 0 It is made with intense sweeteners, which bring no fructose.
  risks:
    corn: Its caramel colour is often made from corn.
  tips:
    fodmap: Its sweeteners are not FODMAPs, but bubbles and caffeine can still upset the gut.
lemonade:
  id: 24069
  also: [fizzy lemonade, lemon-lime soda, Sprite, 7Up, lemon soda]
  portion: 330 g, 1 can
  wiki: Lemon-lime soda
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { bls: N310400, nickel: carbonated-beverage-lemon-lime-regular, oxalate: carbonated-beverage-with-sugar-without-caffeine-2023 = 12 x 173205/1 }
  estimates:
    fructose: 2 A can brings a lot of sugar, and some brands use syrups with more fructose than glucose.
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
diet lemonade:
  id: 24070
  also: [diet soda, sugar-free lemonade, Sprite Zero, diet soft drink]
  portion: 330 g, 1 can
  wiki: Diet soda
  roles: soft drink
  is: synthetic
  family: flavoured soft drinks
  rows: { bls: N311000, frida: 1890 }
  estimates:
    fructose: 0 It is made with intense sweeteners, which bring no fructose.
orangeade:
  id: 24071
  also: [orange soda, Fanta, Orangina, fizzy orange]
  portion: 330 g, 1 can
  wiki: Orange soft drink
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  traits: [liberator]
  rows: { bls: N310300 }
  estimates:
    fructose: 2 A can brings a lot of sugar, and some brands use syrups with more fructose than glucose.
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
  tips:
    fructose: Kinds made with high-fructose corn syrup hold more spare fructose.
tonic water:
  id: 24072
  also: [tonic, Indian tonic water, bitter lemon]
  portion: 150 g, 1 mixer can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { bls: N314000 }
  estimates:
    fructose: 2 Many tonics are sweetened with fructose or high-fructose corn syrup.
    mastocytosis: 2 Mast cell advice lists name quinine as a possible trigger.
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
  tips:
    fructose: Some light tonics are sweetened with pure fructose, so read the label.
slimline tonic:
  id: 24073
  also: [diet tonic water, sugar-free tonic]
  portion: 150 g, 1 mixer can
  wiki: Tonic water
  roles: soft drink
  is: synthetic
  family: flavoured soft drinks
  estimates:
    fructose: 0 It is made with intense sweeteners, which bring no fructose.
    mastocytosis: 2 Mast cell advice lists name quinine as a possible trigger.
  tips:
    fructose: A tonic sold as light is different, and may be sweetened with pure fructose.
ginger ale:
  id: 24074
  also: [dry ginger ale, Canada Dry]
  portion: 200 g, 1 small bottle
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { bls: N315000 }
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
ginger beer:
  id: 24075
  portion: 330 g, 1 can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
    yeast: Traditional kinds are brewed with yeast.
root beer:
  id: 24076
  also: [sarsaparilla, birch beer]
  portion: 330 g, 1 can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  estimates:
    salicylate: 3 Its wintergreen flavour is methyl salicylate.
    fructose: 3 It is usually sweetened with high-fructose corn syrup.
  risks:
    corn: Usually sweetened with corn syrup.
cream soda:
  id: 24077
  also: [creaming soda]
  portion: 330 g, 1 can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  estimates:
    salicylate: 1 Vanilla flavour brings little salicylate, but some kinds add fruit flavours.
  risks:
    corn: Often sweetened with corn syrup, above all in North America.
orange squash:
  id: 24078
  also: [fruit squash, cordial, orange cordial, lemon squash, diluting juice]
  portion: 250 g, 1 glass, diluted
  wiki: Squash (drink)
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  traits: [liberator]
  rows: { frida: 1893 }
  estimates:
    fructose: 2 Many brands use apple juice or glucose-fructose syrup, which bring spare fructose.
  risks:
    sulfites: Often preserved with sodium metabisulfite.
    corn: Sometimes sweetened with glucose-fructose syrup made from corn.
  tips:
    sorbitol: Check for apple juice, which is the base of many other squash flavours.
no added sugar squash:
  id: 24079
  also: [sugar-free squash, diet cordial]
  portion: 250 g, 1 glass, diluted
  wiki: Squash (drink)
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { cofid: 17-846 }
  estimates:
    fructose: 1 It often has an apple juice base, which leaves a little spare fructose after diluting.
  risks:
    sulfites: Often preserved with sodium metabisulfite.
blackcurrant squash:
  id: 24080
  also: [blackcurrant cordial, Ribena]
  portion: 250 g, 1 glass, diluted
  wiki: Squash (drink)
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { cofid: 17-845 }
  estimates:
    fructose: 1 Blackcurrant juice brings a little spare fructose, and many brands add apple juice.
  risks:
    sulfites: Often preserved with sulfites.
  tips:
    fructose: Apple and blackcurrant squash is mostly apple, which brings more spare fructose.
elderflower cordial:
  id: 24081
  also: [elderflower pressé, elderflower drink]
  portion: 250 g, 1 glass, diluted
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  estimates:
    fructose: 1 It is made with plain sugar, which the acid partly splits into fructose and glucose.
  risks:
    sulfites: Often preserved with sulfites.
lime cordial:
  id: 24082
  also: [lime juice cordial, lime and soda]
  portion: 250 g, 1 glass, diluted
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  traits: [liberator]
  rows: { cofid: 17-201 }
  estimates:
    fructose: 1 Some brands are sweetened with syrups that hold more fructose than glucose.
  risks:
    sulfites: Usually preserved with sodium metabisulfite.
    corn: American brands are often sweetened with corn syrup.
barley water:
  id: 24083
  also: [lemon barley water, orange barley water]
  portion: 250 g, 1 glass, diluted
  roles: soft drink
  is: barley
  family: flavoured soft drinks
  traits: [liberator]
  estimates:
    fructans: 1 Barley brings some fructans, and home-made kinds hold the most.
    galactans: 0 The little barley in a glass brings few galactans.
    fructose: 1 It is made with plain sugar, which the acid partly splits into fructose and glucose.
  risks:
    sulfites: Often preserved with sodium metabisulfite.
iced tea:
  id: 24084
  also: [ice tea, sweet tea, lemon iced tea, peach iced tea]
  portion: 330 g, 1 can
  roles: [soft drink, tea]
  is: plant
  family: tea leaf infusions
  traits: [daoInhibitor]
  rows: { bls: N019000 }
  estimates:
    fructans: 1 A large glass of strongly brewed black tea holds a moderate amount of fructans.
    fructose: 2 A can brings a lot of sugar, and many brands use fructose or high-fructose corn syrup.
  risks:
    corn: Bottled kinds are often sweetened with corn syrup.
energy drink:
  id: 24085
  also: [Red Bull, Monster Energy]
  portion: 250 g, 1 can
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  traits: [daoInhibitor]
  rows: { frida: 1892, nickel: beverage-energy }
  estimates:
    fructose: 1 A can brings a lot of sugar, and a few brands use high-fructose corn syrup.
  risks:
    corn: Often sweetened with glucose made from corn.
sugar-free energy drink:
  id: 24086
  also: [diet energy drink]
  portion: 250 g, 1 can
  wiki: Energy drink
  roles: soft drink
  is: synthetic
  family: flavoured soft drinks
  traits: [daoInhibitor]
  estimates:
    fructose: 0 It is made with intense sweeteners, which bring no fructose.
  risks:
    corn: Often holds erythritol or maltodextrin made from corn.
sports drink:
  id: 24087
  also: [isotonic drink, Gatorade, Powerade, Lucozade Sport, electrolyte drink]
  portion: 500 g, 1 bottle
  roles: soft drink
  is: plant
  family: flavoured soft drinks
  rows: { bls: N259000, nickel: beverage-sports, oxalate: gatorade-drink-fruit-flavored-2023 = 12 x 95320200/2 }
  risks:
    corn: Often made with dextrose, maltodextrin or syrup from corn.
  tips:
    fructose: Brands differ widely. One made only with glucose or maltodextrin has no spare fructose.
malt drink:
  id: 24088
  also: [malta, Supermalt, Malzbier, malt beer]
  portion: 330 g, 1 bottle
  wiki: Malta (soft drink)
  roles: soft drink
  is: barley
  family: brewed beers
  rows: { bls: P122000 }
  estimates:
    fructans: 2 It is barely fermented, so the fructans of barley malt remain.
    histamine: 1 Some histamine advice lists limit malt, though the evidence is weak.
  risks:
    yeast: Some kinds are briefly brewed with yeast.
    corn: Often sweetened with corn syrup.
kombucha:
  id: 24089
  portion: 250 g, 1 glass
  roles: soft drink
  is: [plant, yeast]
  family: tea leaf infusions
  traits: [fermented, daoInhibitor]
  rows: { ciqual: 18025 }
  estimates:
    fructans: 2 A full glass of kombucha is high in fructans.
  tips:
    fodmap: A small glass is easier. Check flavoured kinds for apple juice and inulin.
kvass:
  id: 24090
  also: [kvas, bread kvass]
  portion: 250 g, 1 glass
  roles: soft drink
  is: [rye, barley, yeast]
  family: live fermented soft drinks
  traits: [fermented]
  estimates:
    fructans: 1 Rye is rich in fructans, though fermentation breaks most of them down.
  risks:
    wheat: Often brewed from bread that includes wheat flour.
water kefir:
  id: 24091
  also: [tibicos]
  portion: 250 g, 1 glass
  wiki: Tibicos
  roles: soft drink
  is: [plant, yeast]
  family: live fermented soft drinks
  traits: [fermented]
latte:
  id: 24092
  also: [caffè latte, latte macchiato, iced latte]
  portion: 300 g, 1 tall glass
  roles: [coffee, milky drink]
  made: { milk: 85, espresso: 15 }
  rows: { bls: N418000 }
  tips:
    lactose: Ask for lactose-free milk or a plant drink.
cappuccino:
  id: 24093
  portion: 200 g, 1 cup
  roles: [coffee, milky drink]
  made: { milk: 80, espresso: 20 }
  often: { cocoa powder: 0.2 }
  rows: { bls: N414000 }
  tips:
    dairy: Cafés often use one steam wand for dairy and plant milks, so mention an allergy.
flat white:
  id: 24094
  portion: 170 g, 1 small cup
  roles: [coffee, milky drink]
  made: { milk: 70, espresso: 30 }
macchiato:
  id: 24095
  also: [espresso macchiato, caffè macchiato]
  portion: 45 g, 1 espresso cup
  wiki: Caffè macchiato
  roles: coffee
  made: { espresso: 67, milk: 33 }
  tips:
    lactose: A latte macchiato or caramel macchiato is a much larger drink, and mostly milk.
cortado:
  id: 24096
  also: [piccolo latte]
  portion: 90 g, 1 small glass
  roles: coffee
  made: { espresso: 50, milk: 50 }
café au lait:
  id: 24097
  also: [milky coffee, café con leche]
  portion: 240 g, 1 mug
  roles: [coffee, milky drink]
  made: { coffee: 50, milk: 50 }
  rows: { bls: N491000 }
coffee with milk:
  id: 24098
  also: [white coffee]
  portion: 240 g, 1 mug
  wiki: White coffee
  roles: coffee
  made: { coffee: 87, milk: 13 }
  rows: { bls: N410200 }
  tips:
    lactose: One splash is small, but several mugs in a row add up.
mocha:
  id: 24099
  also: [caffè mocha, mochaccino]
  portion: 300 g, 1 tall glass
  wiki: Caffè mocha
  roles: [coffee, milky drink]
  made: { milk: 78, espresso: 15, sugar: 5, cocoa powder: 2 }
  often: { cream: 7, soya lecithin: 0.05, glucose syrup: 2 }
iced coffee:
  id: 24100
  also: [frappé, Frappuccino]
  portion: 300 g, 1 tall glass
  roles: [coffee, smoothie]
  made: { milk: 60, water: 20, espresso: 13, sugar: 7 }
  often: { cream: 7, glucose syrup: 2 }
  tips:
    lactose: An iced americano or black cold brew has no milk.
tea with milk:
  id: 24101
  also: [builder's tea, milk tea]
  portion: 240 g, 1 mug
  wiki: Milk tea
  roles: tea
  made: { black tea: 87, milk: 13 }
  rows: { bls: N630200 }
  tips:
    lactose: One splash is small, but several mugs in a row add up.
chai:
  id: 24102
  also: [masala chai tea, chai tea, spiced tea]
  portion: 200 g, 1 cup
  wiki: Masala chai
  roles: [tea, milky drink]
  made: { black tea: 55, milk: 40, sugar: 4.5, ground ginger: 0.2, cardamom: 0.1, cinnamon: 0.1, cloves: 0.05 }
  estimates:
    fructans: 2 The tea and spices are boiled hard, which draws out more fructans than a quick steep.
  tips:
    dairy: A plain chai tea bag holds only tea and spices, so you can brew it with a plant drink.
chai latte:
  id: 24103
  portion: 300 g, 1 tall glass
  wiki: Masala chai
  roles: [milky drink, tea]
  made: { milk: 70, black tea: 23, sugar: 6.5, cinnamon: 0.2, ground ginger: 0.1, cardamom: 0.1 }
  often: { honey: 1.5, glucose syrup: 2 }
matcha latte:
  id: 24104
  also: [green tea latte]
  portion: 250 g, 1 mug
  wiki: Matcha
  roles: [milky drink, tea]
  made: { milk: 80, water: 16, sugar: 3, matcha: 0.8 }
  estimates:
    histamine: 2 It holds a full serving of green tea, which advice lists say slows the DAO enzyme.
    mastocytosis: 1 It holds a full serving of green tea, which advice lists say slows the DAO enzyme.
    oxalate: 2 The whole tea leaf is drunk, so all of its oxalate comes with it.
    salicylate: 3 It holds a full serving of tea, which patient lists put between high and very high for salicylate.
turmeric latte:
  id: 24105
  also: [golden milk, haldi doodh]
  portion: 250 g, 1 mug
  wiki: Turmeric
  roles: milky drink
  made: { milk: 96, sugar: 2.5, turmeric: 1, cinnamon: 0.2, ground ginger: 0.2 }
  often: { honey: 3 }
  estimates:
    salicylate: 3 A mug holds a full teaspoon of spices that are very rich in salicylate.
    oxalate: 3 Turmeric is very rich in soluble oxalate, and a mug holds about a teaspoon of it.
  risks:
    treeNuts: Cafés often make it with almond milk.
  tips:
    treeNuts: Ask which milk they use.
bubble tea:
  id: 24106
  also: [boba, boba tea, pearl milk tea]
  portion: 450 g, 1 regular cup
  roles: [smoothie, tea]
  made: { black tea: 50, milk: 25, water: 11, sugar: 8, tapioca starch: 6 }
  often: { high-fructose corn syrup: 6, casein: 0.3, honey: 1 }
  tips:
    dairy: The powder called non-dairy creamer usually holds casein, a milk protein.
hot chocolate:
  id: 24107
  also: [hot cocoa, cocoa drink]
  portion: 250 g, 1 mug
  roles: milky drink
  made: { milk: 92, sugar: 5.5, cocoa powder: 2.5 }
  often: { soya lecithin: 0.05, glucose syrup: 1, whey powder: 1 }
  tips:
    lactose: Instant mixes usually hold milk powder. Stir plain cocoa into lactose-free milk instead.
    gluten: A few mixes and vending machine drinks include wheat or barley malt, so read the label.
malted milk drink:
  id: 24108
  also: [Horlicks, malted milk]
  portion: 225 g, 1 mug
  wiki: Malted milk
  roles: milky drink
  made: { milk: 89, barley malt extract: 6, wheat flour: 2, whey powder: 1.5, sugar: 1.5 }
chocolate malt drink:
  id: 24109
  also: [Ovaltine, Milo, Ovomaltine, Bournvita]
  portion: 225 g, 1 mug
  wiki: Ovaltine
  roles: milky drink
  made: { milk: 89, barley malt extract: 5, sugar: 3, skimmed milk powder: 1.5, cocoa powder: 1.5 }
  often: { soya lecithin: 0.05, glucose syrup: 1 }
  risks:
    wheat: Some brands include malted wheat.
milkshake:
  id: 24110
  also: [vanilla milkshake, thickshake]
  portion: 300 g, 1 tall glass
  roles: smoothie
  made: { milk: 76, cream: 11, sugar: 10, skimmed milk powder: 3, vanilla extract: 0.2 }
  often: { glucose syrup: 3, egg yolk: 1 }
  rows: { bls: M2H2300, frida: 1683, nickel: milk-shake-vanilla-fast-food }
  tips:
    gluten: Malted and biscuit flavours hold gluten, and the same mixer is often used for all of them.
chocolate milkshake:
  id: 24111
  also: [chocolate shake]
  portion: 300 g, 1 tall glass
  wiki: Milkshake
  roles: smoothie
  made: { milk: 74, cream: 11, sugar: 10, skimmed milk powder: 3, cocoa powder: 2 }
  often: { glucose syrup: 3, egg yolk: 1, soya lecithin: 0.05 }
  rows: { bls: M2H7300 }
strawberry milkshake:
  id: 24112
  also: [strawberry shake]
  portion: 300 g, 1 tall glass
  wiki: Milkshake
  roles: smoothie
  made: { milkshake: 85, strawberry: 15 }
lassi:
  id: 24113
  also: [sweet lassi]
  portion: 250 g, 1 glass
  roles: smoothie
  made: { yoghurt: 65, water: 27, sugar: 8 }
  often: { cardamom: 0.1 }
  risks:
    treeNuts: Often topped with chopped pistachios or almonds.
salted lassi:
  id: 24114
  also: [salty lassi, chaas, namkeen lassi]
  portion: 250 g, 1 glass
  wiki: Lassi
  roles: smoothie
  made: { yoghurt: 55, water: 44.5, salt: 0.4, cumin: 0.1 }
  often: { mint: 0.5 }
  tips:
    gluten: Spiced versions can include hing, which is usually bulked with wheat flour.
mango lassi:
  id: 24115
  portion: 250 g, 1 glass
  wiki: Lassi
  roles: smoothie
  made: { yoghurt: 45, mango: 35, milk: 15, sugar: 5 }
  often: { cardamom: 0.1, honey: 2 }
  risks:
    treeNuts: Often topped with chopped pistachios or almonds.
horchata:
  id: 24116
  also: [rice horchata, Mexican horchata]
  portion: 250 g, 1 glass
  roles: [smoothie, milky drink]
  made: { water: 82, white rice: 10, sugar: 8, cinnamon: 0.2, vanilla extract: 0.2 }
  often: { milk: 25, almonds: 3 }
  tips:
    dairy: Many kitchens add fresh or condensed milk, so ask first.
horchata de chufa:
  id: 24117
  also: [tiger nut horchata, Spanish horchata]
  portion: 250 g, 1 glass
  roles: smoothie
  made: { water: 80, tiger nuts: 10, sugar: 10 }
  often: { cinnamon: 0.05 }
  risks:
    dairy: Long-life bottles often include milk protein.
fruit smoothie:
  id: 24118
  also: [smoothie]
  portion: 250 g, 1 glass
  wiki: Smoothie
  roles: smoothie
  made: { apple juice: 45, banana: 22, mango: 18, orange juice: 15 }
  often: { yoghurt: 20, honey: 2 }
  rows: { bls: F033600, frida: 1872 }
  tips:
    fodmap: A glass holds several portions of fruit. At home, keep to one portion and top up with water or lactose-free milk.
berry smoothie:
  id: 24119
  also: [strawberry smoothie]
  portion: 250 g, 1 glass
  wiki: Smoothie
  roles: smoothie
  made: { apple juice: 45, banana: 20, strawberry: 20, blueberry: 8, raspberry: 7 }
  often: { yoghurt: 20, honey: 2 }
  rows: { bls: F032600 }
  tips:
    sorbitol: Bottled kinds are mostly apple juice, which is rich in sorbitol.
green smoothie:
  id: 24120
  portion: 250 g, 1 glass
  wiki: Smoothie
  roles: smoothie
  made: { apple juice: 50, banana: 20, cucumber: 12, spinach: 10, kale: 4, kiwi fruit: 4 }
  often: { celery: 8 }
  rows: { bls: F034600 }
  risks:
    treeNuts: Juice bars often use almond milk as the base.
    dairy: Juice bars often add yoghurt or whey protein.
  tips:
    oxalate: Make it with kale in place of spinach for far less oxalate.
banana smoothie:
  id: 24121
  also: [banana milkshake]
  portion: 250 g, 1 glass
  wiki: Smoothie
  roles: smoothie
  made: { milk: 50, banana: 35, yoghurt: 15 }
  often: { honey: 3 }
protein shake:
  id: 24122
  also: [whey shake]
  portion: 330 g, 1 shaker
  wiki: Protein supplement
  roles: smoothie
  made: { water: 91, whey protein concentrate: 9 }
  often: { milk: 80, cocoa powder: 0.8, soya lecithin: 0.1, maltodextrin: 0.5, inulin: 0.5 }
  tips:
    lactose: Whey isolate shaken with water has the least lactose.
still lemonade:
  id: 24123
  also: [homemade lemonade, American lemonade, cloudy lemonade]
  portion: 250 g, 1 glass
  wiki: Lemonade
  roles: [soft drink, juice]
  made: { water: 78, lemon juice: 12, sugar: 10 }
  often: { high-fructose corn syrup: 10 }
  rows: { oxalate: lemonade-frozen-white-from-concentrate-water-added-2023 = 12 x 173217/1 }
  risks:
    sulfites: Bottled lemon juice, which is often used, is preserved with sulfites.
  tips:
    oxalate: The figure is for lemonade from frozen concentrate. Strained fresh juice holds far less.
decaf tea:
  id: 24124
  like: black tea
  also: [decaffeinated tea]
  wiki: Decaffeination
  rows: { bls: N670100 }
  estimates:
    fructans: 1 As with other black teas, a strong mug reaches a moderate amount of fructans.
    salicylate: 1 Decaffeinated tea is listed as much lower in salicylate than ordinary tea.
    oxalate: 2 Taking out the caffeine leaves the oxalate, and a well-steeped mug can be high in it.
oat latte:
  id: 24125
  also: [oat milk latte, oat flat white]
  portion: 300 g, 1 tall glass
  wiki: Latte
  roles: [coffee, milky drink]
  made: { oat milk: 85, espresso: 15 }
  risks:
    dairy: Cafés often use one jug or steam wand for dairy and plant milks.
soya latte:
  id: 24126
  also: [soy latte, soy flat white]
  portion: 300 g, 1 tall glass
  wiki: Latte
  roles: [coffee, milky drink]
  made: { soya milk: 85, espresso: 15 }
  risks:
    dairy: Cafés often use one jug or steam wand for dairy and plant milks.
Spezi:
  id: 24128
  also: [cola mix, Mezzo Mix]
  portion: 330 g, 1 bottle
  roles: soft drink
  made: { cola: 50, orangeade: 50 }
  rows: { bls: N390100 }
banana nectar:
  id: 24129
  also: [banana juice]
  portion: 250 g, 1 glass
  wiki: Juice
  roles: juice
  made: { water: 66, ripe banana: 25, sugar: 9, citric acid: 0.2 }
  often: { glucose-fructose syrup: 6 }
  rows: { bls: F503700 }
drinking chocolate powder:
  id: 24130
  also: [chocolate drink powder, Nesquik]
  portion: 15 g, 1 heaped tablespoon
  wiki: Hot chocolate
  roles: cocoa
  made: { sugar: 77, cocoa powder: 22, salt: 0.3 }
  often: { dextrose: 15, soya lecithin: 1, whey powder: 12 }
  rows: { bls: S723000 }
  tips:
    dairy lactose: Powders made up with water usually hold milk. Those made up with milk often do not.
plum juice:
  id: 24131
  like: cherry juice
  wiki: Plum
  rows: { bls: F220600 }
  estimates:
    fructans: 1 Some plums hold fructans, which dissolve into the juice.
    histamine: 1 Plums hold little histamine, but some advice lists name them for other amines.
