wheat glucose syrup:
  also:
    [wheat glucose, wheat syrup, wheat dextrose, wheat maltodextrin, glucose syrup from wheat, glucose from wheat,
     maltodextrin from wheat, dextrose from wheat]
  portion: 10 g, in a serving
  is: refined wheat
  family: starch sugars
wheat dextrin:
  also: [modified wheat starch]
  like: wheat starch
  portion: 3 g, in a serving
maize glucose syrup:
  also:
    [corn glucose syrup, corn glucose, maize glucose, maize syrup, corn dextrose, maize dextrose, corn maltodextrin,
     maize maltodextrin]
  portion: 10 g, in a serving
  is: corn
  family: starch sugars
tapioca syrup:
  also:
    [tapioca syrup solids, cassava syrup, tapioca maltodextrin, tapioca glucose syrup, tapioca dextrose,
     rice maltodextrin, rice glucose syrup]
  portion: 10 g, in a serving
  is: plant
  family: starch sugars
cultured dextrose:
  also: [cultured sugar, cultured cane sugar, fermented sugar, fermented dextrose]
  like: dextrose
  portion: 0.5 g, in a serving
  traits: cultured
caramelised sugar:
  also: [burnt sugar, caramelised sugar syrup, burnt sugar syrup, caramel sugar syrup, caramel sugar]
  like: sugar
  portion: 3 g, in a serving
caramel:
  also: [caramel syrup, caramel powder, caramel pieces]
  like: sugar
  portion: 5 g, in a serving
  risks:
    dairy: Caramel can mean burnt sugar, or a sweet made with milk or butter.
  estimates:
    lactose: 1 Burnt sugar has no lactose, but caramel made with milk brings some.
liquid sugar:
  also:
    [sweetened, sugared, liquid sucrose, sucrose syrup, sugar cane, sugar beet, cane juice, sugar cane juice,
     dried cane syrup, candied, crystallised, glacé]
  like: sugar
  portion: 10 g, in a serving
inverted sugar syrup:
  also: [partially inverted sugar syrup, invert cane sugar, invert cane syrup, inverted syrup, partially inverted syrup]
  like: invert sugar
  portion: 10 g, in a serving
beet syrup:
  also: [sugar beet molasses, sugar beet syrup, beet molasses, refiner's molasses, fancy molasses]
  like: molasses
  portion: 10 g, in a serving
carob syrup:
  also: [carob molasses, carob extract, carob fibre, carob germ flour]
  like: carob powder
  portion: 10 g, in a serving
isomaltulose:
  also: [Palatinose]
  portion: 10 g, in a serving
  is: plant
  family: purified sweeteners
  estimates:
    fructose: 0 It splits into equal parts of glucose and fructose, so it leaves no excess.
trehalose:
  portion: 3 g, in a serving
  is: plant
  family: purified sweeteners
xylose:
  also: [D-xylose, ribose, D-ribose, arabinose]
  portion: 0.5 g, in a serving
  is: plant
  family: purified sweeteners
fruit juice concentrate:
  also: [concentrated fruit juice, fruit syrup, fruit concentrate, fruit juice from concentrate, fruit sweetener]
  like: apple syrup
  portion: 10 g, in a serving
grape must:
  also: [concentrated grape must, cooked grape must, grape must concentrate, concentrated grape juice]
  like: grape molasses
  portion: 10 g, in a serving
oligofructose:
  also: [fructo-oligosaccharides, FOS, oligofructose syrup, fructan, short-chain fructo-oligosaccharides]
  like: inulin
  portion: 3 g, in a serving
chicory root extract:
  also: [chicory extract, chicory root inulin, chicory root syrup, chicory syrup, roasted chicory, chicory root powder]
  like: inulin
  portion: 3 g, in a serving
agave inulin:
  also: [agave fibre, Jerusalem artichoke fibre, Jerusalem artichoke inulin, artichoke inulin, artichoke fibre]
  like: inulin
  portion: 3 g, in a serving
galacto-oligosaccharides:
  also: [GOS, trans-galacto-oligosaccharides]
  portion: 3 g, in a serving
  is: milk
  family: purified baking aids
  estimates:
    galactans: 3 These are galactans in a pure form.
    lactose: 1 They are made from lactose, and some of it remains.
isomalto-oligosaccharides:
  also: [IMO, isomalto-oligosaccharide syrup, IMO syrup]
  portion: 10 g, in a serving
  is: plant
  family: starch sugars
  risks:
    corn: Often made from corn starch.
  estimates:
    fodmap: 1 Part of it escapes digestion and ferments in the gut, as FODMAPs do.
soluble corn fibre:
  also: [corn fibre, maize fibre, soluble maize fibre]
  portion: 5 g, in a serving
  is: corn
  family: purified plant fibres
resistant dextrin:
  also: [resistant maltodextrin, soluble gluco fibre, gluco fibre, digestion-resistant maltodextrin]
  like: maltodextrin
  portion: 5 g, in a serving
tapioca fibre:
  also: [soluble tapioca fibre, cassava fibre, cassava root fibre]
  portion: 5 g, in a serving
  is: plant
  family: purified plant fibres
oat fibre:
  also: [oat hull fibre, oat beta-glucan]
  portion: 2 g, in a serving
  is: plant
  family: purified plant fibres
  risks:
    gluten wheat: Ordinary oats often pick up wheat, barley or rye in the field and the mill.
  estimates:
    nickel: 1 Oats are rich in nickel, and some stays with the fibre.
wheat fibre:
  portion: 2 g, in a serving
  is: wheat
  family: purified plant fibres
pea fibre:
  also: [pea hull fibre, pea bran]
  portion: 2 g, in a serving
  is: plant
  family: purified plant fibres
  estimates:
    galactans: 1 Some of the galactans of peas can stay with the fibre.
    nickel: 1 Peas are rich in nickel, and some stays with the fibre.
soya fibre:
  also: [soybean fibre]
  like: pea fibre
  portion: 2 g, in a serving
  is: soy
  estimates:
    galactans: 1 Some of the galactans of soya can stay with the fibre.
    nickel: 1 Soya is rich in nickel, and some stays with the fibre.
potato fibre:
  portion: 2 g, in a serving
  is: nightshade
  family: purified plant fibres
bamboo fibre:
  also:
    [sugar cane fibre, cane fibre, cottonseed fibre, rice fibre, rice hulls, rice concentrate, rice extract,
     rice bran extract, bamboo]
  portion: 2 g, in a serving
  is: plant
  family: purified plant fibres
carrot fibre:
  portion: 1 g, in a serving
  is: plant
  family: purified plant fibres
sugar beet fibre:
  also: [beet fibre]
  portion: 2 g, in a serving
  is: plant
  family: purified plant fibres
  estimates:
    oxalate: 2 Beets are rich in oxalate, and much of it stays in the pulp.
citrus fibre:
  also: [orange fibre, lemon fibre, lime fibre]
  portion: 1 g, in a serving
  is: plant
  family: purified plant fibres
  estimates:
    histamine: 1 Advice lists for histamine are wary of citrus, though little is used.
    salicylate: 1 Citrus peel holds salicylate, and some can stay with the fibre.
apple fibre:
  also: [apple pomace, apple flour, apple extract, pear fibre]
  portion: 2 g, in a serving
  is: plant
  family: purified plant fibres
  estimates:
    fructose sorbitol: 1 The dried pulp keeps some of the fructose and sorbitol of the fruit.
    salicylate: 1 The dried pulp keeps some of the salicylate of the fruit.
psyllium seed husk:
  also: [psyllium seed, psyllium husk fibre, psyllium flour]
  like: psyllium husk
  portion: 2 g, in a serving
beta-glucan:
  portion: 1 g, in a serving
  is: plant
  family: purified plant fibres
  risks:
    gluten yeast: Beta-glucan is usually taken from oats, barley or yeast.
konjac root:
  also: [konjac root fibre, konjac fibre, konjac root flour, tamarind seed gum, tamarind gum]
  portion: 2 g, in a serving
  is: plant
  family: kitchen gums and gels
acacia:
  also: [acacia senegal, arabic]
  portion: 1 g, in a serving
  is: plant
  family: kitchen gums and gels
locust bean:
  also: [carob bean, carob seed]
  like: locust bean gum
  portion: 1 g, in a serving
corn sugar:
  like: dextrose
  is: corn
  risks: {}
