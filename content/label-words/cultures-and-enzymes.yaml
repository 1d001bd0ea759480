cultures:
  also:
    [live cultures, cultured, active cultures, live and active cultures, bacterial cultures, starter cultures, starter,
     lactic cultures, lactic acid cultures, lactic acid starter culture, lactic starter, lactic acid bacteria,
     lactic ferments, ferments, bacteria, probiotics, probiotic cultures, microbial cultures, ripening cultures,
     vegan cultures, vegan yoghurt cultures, dairy-free cultures]
  portion: 0.01 g, in a serving
  is: microbe
  family: food cultures
  traits: cultured
yoghurt cultures:
  also: [skyr cultures, live yoghurt cultures, yoghurt bacteria, kefir cultures, kefir grains]
  like: cultures
  portion: 0.01 g, in a serving
cheese cultures:
  also: [dairy cultures, milk cultures, cheese starter cultures]
  like: cultures
  portion: 0.01 g, in a serving
  risks:
    dairy: These cultures are usually grown in milk.
Lactobacillus:
  also:
    [lactobacilli, acidophilus, bulgaricus, casei, paracasei, rhamnosus, plantarum, reuteri, helveticus, delbrueckii,
     fermentum, gasseri, brevis, johnsonii, salivarius, sakei, kefiri, casei Shirota, rhamnosus GG, LGG,
     Lacticaseibacillus, Lactiplantibacillus, Limosilactobacillus, Lactobacillus acidophilus, Lactobacillus bulgaricus,
     Lactobacillus casei, Lactobacillus rhamnosus]
  like: cultures
  portion: 0.01 g, in a serving
Bifidobacterium:
  also: [bifidobacteria, bifidus, bifidum, animalis, longum, infantis, breve, BB-12, Bifidobacterium lactis]
  portion: 0.01 g, in a serving
  is: microbe
  family: food cultures
  estimates:
    histamine: 0 Bifidobacteria are not known to form histamine.
Streptococcus thermophilus:
  also:
    [Streptococcus, thermophilus, Lactococcus, lactis, cremoris, diacetylactis, Leuconostoc, mesenteroides, Pediococcus,
     acidilactici, Propionibacterium, freudenreichii, shermanii, Brevibacterium linens, Staphylococcus carnosus,
     Staphylococcus xylosus, Acetobacter]
  like: cultures
  portion: 0.01 g, in a serving
Bacillus coagulans:
  also: [Bacillus, Bacillus subtilis, Bacillus coagulans GBI-30 6086]
  like: Bifidobacterium
  portion: 0.01 g, in a serving
  estimates:
    histamine: 0 It is added as dormant spores, which form no histamine in the food.
mould cultures:
  also:
    [mould, mold, mold cultures, Penicillium, Penicillium roqueforti, Penicillium candidum, Penicillium camemberti,
     Penicillium nalgiovense, roqueforti, Geotrichum candidum, Rhizopus, Rhizopus oligosporus, Rhizopus oryzae,
     tempeh culture]
  portion: 0.01 g, in a serving
  is: fungus
  family: food cultures
  traits: fermented
kombucha culture:
  also: [SCOBY]
  portion: 0.1 g, in a serving
  is: yeast
  family: food cultures
  traits: fermented
sourdough culture:
  also: [sourdough starter culture]
  portion: 1 g, in a serving
  is: yeast
  family: food cultures
  traits: cultured
  risks:
    gluten wheat: Sourdough cultures are usually kept on wheat or rye flour.
enzymes:
  also:
    [microbial enzymes, fungal enzymes, food enzymes, vegetable enzymes, plant enzymes, non-animal enzymes, xylanase,
     hemicellulase, cellulase, pectinase, glucoamylase, amyloglucosidase, maltogenic amylase, asparaginase,
     transglutaminase, catalase, phospholipase, alpha-galactosidase]
  portion: 0.01 g, in a serving
  is: microbe
  family: food enzymes
lactase:
  also: [lactase enzyme, beta-galactosidase]
  portion: 0.01 g, in a serving
  is: microbe
  family: food enzymes
rennet:
  also: [rennin, coagulating enzyme, milk-clotting enzyme]
  portion: 0.01 g, in a serving
  is: microbe
  family: food enzymes
  risks:
    meat beef: Rennet comes from the stomachs of calves unless it is called vegetarian or microbial.
animal rennet:
  also: [calf rennet, bovine rennet, traditional rennet]
  portion: 0.01 g, in a serving
  is: beef
  family: food enzymes
lamb rennet:
  also: [kid rennet, goat rennet]
  portion: 0.01 g, in a serving
  is: meat
  family: food enzymes
vegetarian rennet:
  also:
    [microbial rennet, vegetable rennet, non-animal rennet, microbial coagulant, vegetarian coagulant, chymosin,
     rennet substitute, thistle rennet]
  portion: 0.01 g, in a serving
  is: microbe
  family: food enzymes
pepsin:
  also: [pancreatin, trypsin, animal enzymes]
  portion: 0.01 g, in a serving
  is: meat
  family: food enzymes
  risks:
    pork beef: It is usually taken from pigs or cattle.
