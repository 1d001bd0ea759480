vitamins:
  also: [B vitamins, vitamin B, vitamin blend, vitamin premix, vitamin B complex, multivitamins]
  portion: 0.01 g, in a serving
  is: synthetic
  family: purified nutrients
minerals:
  also: [mineral blend, trace minerals, electrolytes, sea minerals, trace elements]
  portion: 0.1 g, in a serving
  is: mineral
  family: purified nutrients
vitamin A:
  also: [retinol, retinyl palmitate, retinyl acetate, vitamin A palmitate, vitamin A acetate, palmitate]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
thiamin:
  also:
    [thiamine, vitamin B1, B1, thiamin mononitrate, thiamine mononitrate, thiamin hydrochloride, thiamine hydrochloride,
     thiamine HCl, thiamin HCl]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
B2:
  also: [riboflavine, lactoflavin]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
niacinamide:
  also: [nicotinamide, B3, vitamin PP]
  portion: 0.01 g, in a serving
  is: synthetic
  family: purified nutrients
pantothenic acid:
  also:
    [vitamin B5, B5, calcium pantothenate, calcium D-pantothenate, D-calcium pantothenate, pantothenate,
     sodium pantothenate, dexpanthenol]
  portion: 0.002 g, in a serving
  is: synthetic
  family: purified nutrients
vitamin B6:
  also: [B6, pyridoxine, pyridoxine hydrochloride, pyridoxine HCl, pyridoxal-5-phosphate]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
biotin:
  also: [D-biotin, vitamin B7, B7, vitamin H, vitamin B8]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
folic acid:
  also: [folate, folacin, vitamin B9, B9, methylfolate, calcium L-methylfolate, pteroylmonoglutamic acid]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
vitamin B12:
  also: [B12, cyanocobalamin, cobalamin, methylcobalamin, hydroxocobalamin]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
vitamin D:
  also: [vitamin D2, vitamin D3, D2, D3, cholecalciferol, colecalciferol, ergocalciferol, calciferol]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
vitamin E acetate:
  also:
    [tocopheryl acetate, tocopherol acetate, alpha-tocopheryl acetate, alpha-tocopherol acetate,
     DL-alpha-tocopheryl acetate, DL-alpha-tocopherol acetate, D-alpha-tocopheryl acetate, tocopheryl succinate]
  portion: 0.005 g, in a serving
  is: synthetic
  family: purified nutrients
vitamin K:
  also: [vitamin K1, vitamin K2, K1, K2, phylloquinone, phytonadione, phytomenadione, menaquinone]
  portion: 0.001 g, in a serving
  is: synthetic
  family: purified nutrients
iron:
  also:
    [reduced iron, electrolytic iron, elemental iron, ferrous sulfate, ferrous fumarate, ferric orthophosphate,
     ferric phosphate, ferric pyrophosphate, ferric diphosphate, iron pyrophosphate, iron phosphate, iron sulfate,
     ferrous bisglycinate, ferrous citrate, ferric sodium EDTA]
  portion: 0.005 g, in a serving
  is: mineral
  family: purified nutrients
calcium:
  also:
    [calcium salts, calcium glycerophosphate, calcium citrate malate, calcium lactate gluconate,
     calcium salts of orthophosphoric acid, chalk, limestone, trace of lime, Lithothamnium calcareum, Lithothamnium]
  portion: 0.2 g, in a serving
  is: mineral
  family: purified nutrients
zinc:
  also: [zinc oxide, zinc sulfate, zinc gluconate, zinc citrate, zinc lactate, zinc picolinate, zinc chloride]
  portion: 0.003 g, in a serving
  is: mineral
  family: purified nutrients
magnesium:
  also: [magnesium salts, magnesium glycinate, magnesium bisglycinate, magnesium malate]
  portion: 0.05 g, in a serving
  is: mineral
  family: purified nutrients
potassium:
  portion: 0.1 g, in a serving
  is: mineral
  family: purified nutrients
sodium:
  also: [chloride]
  portion: 0.1 g, in a serving
  is: mineral
  family: purified nutrients
phosphorus:
  also: [monophosphate, phosphate]
  portion: 0.1 g, in a serving
  is: mineral
  family: purified nutrients
iodine:
  also: [iodide, iodate, potassium iodide, potassium iodate, sodium iodide, calcium iodate, sodium iodate]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
selenium:
  also: [sodium selenite, sodium selenate, selenomethionine]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
copper:
  also: [copper gluconate, cupric oxide, copper citrate, cupric carbonate]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
manganese:
  also: [manganese sulfate, manganese gluconate, manganese chloride, manganese citrate]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
chromium:
  also: [chromium chloride, chromium picolinate, chromium polynicotinate]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
molybdenum:
  also: [sodium molybdate, ammonium molybdate]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
fluoride:
  also: [sodium fluoride, potassium fluoride]
  portion: 0.001 g, in a serving
  is: mineral
  family: purified nutrients
bicarbonate:
  also: [carbonate, sulfate, citrate, hydrogen carbonate]
  portion: 0.1 g, in a serving
  is: mineral
  family: purified nutrients
choline:
  also: [citicoline]
  portion: 0.05 g, in a serving
  is: synthetic
  family: purified nutrients
inositol:
  also: [myo-inositol]
  portion: 0.05 g, in a serving
  is: synthetic
  family: purified nutrients
taurine:
  portion: 1 g, in a serving
  is: synthetic
  family: purified nutrients
carnitine:
  also: [L-carnitine L-tartrate, carnitine tartrate, acetyl-L-carnitine]
  portion: 0.1 g, in a serving
  is: synthetic
  family: purified nutrients
creatine:
  also: [creatine monohydrate]
  portion: 1 g, in a serving
  is: synthetic
  family: purified nutrients
amino acids:
  also:
    [branched-chain amino acids, BCAA, alanine, beta-alanine, arginine, citrulline, citrulline malate, cystine,
     glutamine, isoleucine, lysine, lysine hydrochloride, methionine, phenylalanine, proline, serine, theanine,
     threonine, tryptophan, tyrosine, valine, aspartic acid, betaine]
  portion: 0.5 g, in a serving
  is: synthetic
  family: purified nutrients
histidine:
  portion: 0.1 g, in a serving
  is: synthetic
  family: purified nutrients
  estimates:
    histamine: 1 The body and gut bacteria make histamine from histidine.
nucleotides:
  also:
    [uridine, inosine, adenosine, cytidine, guanosine, adenosine-5-monophosphate, cytidine-5-monophosphate,
     disodium uridine-5-monophosphate, disodium guanosine-5-monophosphate]
  portion: 0.01 g, in a serving
  is: synthetic
  family: purified nutrients
glucuronolactone:
  portion: 0.1 g, in a serving
  is: synthetic
  family: purified nutrients
coenzyme Q10:
  also: [CoQ10, ubiquinone]
  portion: 0.03 g, in a serving
  is: synthetic
  family: purified nutrients
glucosamine:
  also: [chitosan, chitin]
  portion: 0.5 g, in a serving
  is: synthetic
  family: purified nutrients
  risks:
    crustaceans: It is usually made from the shells of prawns or crabs.
