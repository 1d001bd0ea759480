flour:
  also: [enriched flour, bleached flour, unbleached flour, enriched bleached flour, fortified flour]
  portion: 50 g, in a serving
  made: { wheat flour: 100 }
wholemeal:
  also: [wheatmeal, wholemeal wheat, wheaten flour, whole durum wheat flour, wheaten]
  like: wholemeal flour
  portion: 30 g, in a serving
malted wheat:
  also: [wheat malt, malted wheat flakes, wheat malt flour, kibbled malted wheat, triticum]
  like: wheat
  portion: 5 g, in a serving
malted rye:
  also: [rye malt, malted rye flour, rye malt flour, rye malt extract, rye bran, fermented rye flour]
  like: rye
  portion: 5 g, in a serving
fermented wheat flour:
  also:
    [cultured wheat flour, cultured wheat starch, fermented wheat starch, wheat sourdough, dried sourdough,
     sourdough powder, dried wheat sourdough]
  like: wheat flour
  portion: 2 g, in a serving
  traits: cultured
malted:
  also:
    [malt powder, malt flavouring, malt flavour, barley malt flour, barley malt flavouring, barley malt flavour,
     roasted barley malt, barley extract, malted grains, malted cereals, chocolate malt, crystal malt, caramel malt]
  like: barley malt
  portion: 3 g, in a serving
barley starch:
  also: [barley beta-glucan]
  portion: 3 g, in a serving
  is: barley
  family: purified plant fibres
barley bran:
  also: [barley fibre, barley protein]
  like: barley
  portion: 5 g, in a serving
corn:
  also:
    [corn malt, maize malt, whole corn, wholegrain corn, ground corn, yellow corn, white corn, blue corn, corn bran,
     maize bran, corn germ, maize germ, corn semolina, corn masa, corn masa flour, corn ingredients, corn products,
     corn treated with lime, degermed corn, maize flakes, malted corn]
  like: cornmeal
  portion: 25 g, in a serving
modified maize starch:
  also:
    [modified corn starch, waxy maize starch, modified cornflour, modified waxy maize starch, corn dextrin,
     maize dextrin, resistant corn starch]
  like: cornflour
  portion: 3 g, in a serving
tapioca dextrin:
  also: [modified tapioca starch, manioc starch, cassava dextrin, resistant tapioca starch]
  like: tapioca starch
  portion: 3 g, in a serving
potato dextrin:
  also: [modified potato starch, potato maltodextrin]
  like: potato starch
  portion: 3 g, in a serving
bean starch:
  also: [lentil starch, chickpea starch, faba bean starch, fava bean starch, pea dextrin]
  like: mung bean starch
  portion: 3 g, in a serving
kudzu starch:
  also:
    [kuzu, kudzu, lotus root starch, water chestnut starch, water chestnut flour, yam starch, canna starch,
     sorghum starch, sago flour]
  like: arrowroot
  portion: 3 g, in a serving
oat starch:
  portion: 3 g, in a serving
  is: plant
  family: pure cooking starches
  risks:
    gluten wheat: Ordinary oats often pick up wheat, barley or rye in the field and the mill.
crisped rice:
  also: [crisp rice, rice crisps, crispy rice, extruded rice]
  like: puffed rice
  portion: 10 g, in a serving
  risks:
    gluten: Crisped rice is often flavoured with barley malt.
rice semolina:
  also: [rice meal, rice grits, malted rice, rice malt, milled rice, broken rice]
  like: rice flour
  portion: 20 g, in a serving
koji:
  also:
    [rice koji, koji rice, koji culture, Aspergillus oryzae, Aspergillus sojae, Aspergillus, fermented rice,
     fermented rice flour, cultured rice flour, cultured brown rice]
  portion: 2 g, in a serving
  is: fungus
  family: food cultures
  traits: fermented
malted sorghum:
  also: [sorghum malt, sorghum bran]
  like: sorghum flour
  portion: 10 g, in a serving
malted millet:
  also: [millet malt, millet seeds]
  like: millet flour
  portion: 10 g, in a serving
buckwheat bran:
  also: [malted buckwheat, buckwheat malt, buckwheat seeds]
  like: buckwheat flour
  portion: 10 g, in a serving
quinoa seeds:
  also: [quinoa crisps, quinoa protein]
  like: quinoa flour
  portion: 10 g, in a serving
bean flour:
  also:
    [broad bean flour, fava bean flour, faba bean flour, fava flour, navy bean flour, white bean flour, black bean flour,
     mung bean flour, garbanzo bean flour, urad flour, urid flour, urad dal flour, black gram flour, pulse flour]
  like: gram flour
  portion: 10 g, in a serving
soya grits:
  also: [soya flakes, kibbled soya, soya meal, soya bran, okara, soya semolina]
  like: soya flour
  portion: 10 g, in a serving
banana flour:
  also: [green banana flour, plantain flour]
  like: green banana
  portion: 15 g, in a serving
sweet potato flour:
  also: [yam flour]
  like: sweet potato
  portion: 15 g, in a serving
rice sourdough:
  also: [quinoa sourdough, buckwheat sourdough, millet sourdough]
  like: rice flour
  portion: 5 g, in a serving
  is: [plant, yeast]
  traits: cultured
