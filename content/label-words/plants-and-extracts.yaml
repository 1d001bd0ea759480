chocolate:
  also:
    [chocolate chips, chocolate chunks, chocolate pieces, chocolate drops, chocolate flakes, chocolate powder,
     choc chips, choc, compound chocolate, chocolatey chips]
  like: cocoa mass
  portion: 10 g, in a serving
  risks:
    dairy soy: Chocolate is often made with milk and soya lecithin.
  estimates:
    lactose: 1 The kind is not named, and chocolate made with milk brings lactose.
cacao:
  also: [cacao mass, cacao liquor, cocoa paste, cacao beans, cacao solids, cocoa extract, cocoa fibre, cocoa shells]
  like: cocoa mass
  portion: 10 g, in a serving
seeds:
  also: [seed butter, seed flour, oilseeds]
  like: sunflower seeds
  portion: 5 g, in a serving
  risks:
    sesame: Seeds that are not named often include sesame.
citrus:
  also: [citrus juice, citrus pulp, citrus peel, citron, chinotto]
  like: orange
  portion: 20 g, in a serving
acerola:
  also: [acerola cherry, acerola extract, camu camu]
  portion: 0.2 g, in a serving
  is: plant
  family: botanical extracts
baobab:
  also: [baobab fruit, lucuma]
  portion: 3 g, in a serving
  is: plant
  family: botanical extracts
  estimates:
    fructose fructans: 1 The dried fruit pulp is little studied, and may bring some fructose and fructans.
hawthorn:
  also: [hawthorn berries, rowan berries, sloe, sloe berries, schisandra]
  portion: 1 g, in a serving
  is: plant
  family: botanical extracts
  estimates:
    sorbitol: 1 Hedgerow fruits often hold sorbitol, though little is used.
hops:
  also: [hop extract, hop oil]
  portion: 0.3 g, in a serving
  is: plant
  family: botanical extracts
elderflower:
  also: [elderflower extract, elder blossom]
  portion: 0.5 g, in a serving
  is: plant
  family: botanical extracts
hibiscus:
  also: [roselle]
  portion: 0.5 g, in a serving
  is: plant
  family: botanical extracts
rose petals:
  also:
    [rose extract, rose oil, rosebuds, rose flavour, rose flavouring, jasmine, violet, cornflower, marigold, calendula,
     orange blossom, cherry blossom, mallow, butterfly pea flower, passion flower, honeysuckle, sunflower petals]
  portion: 0.2 g, in a serving
  is: plant
  family: botanical extracts
safflower extract:
  also: [safflower concentrate, carthamus, gardenia]
  portion: 0.1 g, in a serving
  is: plant
  family: botanical extracts
lemon balm:
  also:
    [tilia, melissa, lemon verbena, verbena, vervain, lemon myrtle, linden, lime flower, lime blossom, nettle, hyssop,
     honeybush, blackberry leaves, raspberry leaves, strawberry leaves, orange leaves, olive leaf, tulsi, borage,
     woodruff]
  portion: 0.5 g, in a serving
  is: plant
  family: botanical extracts
ginseng:
  also:
    [Panax ginseng, Siberian ginseng, eleuthero, ginkgo, ginkgo biloba, rhodiola, echinacea, valerian, milk thistle,
     astragalus, gotu kola, maca]
  portion: 0.2 g, in a serving
  is: plant
  family: botanical extracts
ashwagandha:
  also: [Withania somnifera]
  portion: 0.3 g, in a serving
  is: nightshade
  family: botanical extracts
gentian:
  also:
    [angelica, orris, wormwood, quassia, sarsaparilla root, marshmallow root, yucca extract, soapwort,
     grains of paradise, cubeb, mastic, wattleseed]
  portion: 0.1 g, in a serving
  is: plant
  family: botanical extracts
dandelion root:
  also: [dandelion, artichoke extract, burdock extract]
  portion: 1 g, in a serving
  is: plant
  family: botanical extracts
  estimates:
    fructans: 2 The plant stores inulin, a fructan that passes into its extracts.
guarana:
  also: [guarana seed, guarana extract, kola nut, cola nut, guayusa]
  portion: 0.2 g, in a serving
  is: plant
  family: botanical extracts
  traits: daoInhibitor
grape seed extract:
  also: [pine bark extract, polyphenols, resveratrol, tannins, olive extract, quercetin]
  portion: 0.1 g, in a serving
  is: plant
  family: botanical extracts
tea extract:
  also: [white tea extract, black tea extract, tea solids, instant tea, Camellia sinensis]
  like: black tea
  portion: 0.5 g, in a serving
coffee extract:
  also: [coffee beans, green coffee beans, coffee solids, arabica, robusta, arabica beans]
  like: instant coffee powder
  portion: 1 g, in a serving
aloe vera:
  also: [aloe, aloe vera gel]
  portion: 5 g, in a serving
  is: plant
  family: botanical extracts
wheatgrass:
  portion: 1 g, in a serving
  is: plant
  family: botanical extracts
  risks:
    gluten wheat: The leaf holds no gluten, but grains can be harvested with it.
  estimates:
    fructans: 1 Young cereal leaves store fructans.
barley grass:
  portion: 1 g, in a serving
  is: plant
  family: botanical extracts
  risks:
    gluten: The leaf holds no gluten, but grains can be harvested with it.
  estimates:
    fructans: 1 Young cereal leaves store fructans.
algae:
  also: [microalgae, sea vegetables, marine algae]
  like: nori
  portion: 1 g, in a serving
