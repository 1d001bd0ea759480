salt:
  id: 18001
  also: [table salt, sea salt, rock salt, kosher salt, iodised salt, Himalayan salt, fleur de sel, sodium chloride, black salt, kala namak]
  portion: 1.5 g, a quarter of a teaspoon
  roles: salt
  is: mineral
  family: mineral salts
  rows: { bls: R111000, frida: 417, nickel: [salt-sea, salt-iodized] }
black pepper:
  id: 18002
  also: [pepper, peppercorns, ground black pepper, black peppercorns, green peppercorns, cracked pepper, kali mirch, ground pepper]
  portion: 0.5 g, a quarter of a teaspoon
  roles: [heat, savoury spice]
  is: plant
  family: pinch spices
  rows: { bls: R258100 }
  estimates:
    histamine: 1 Advice lists for histamine say pepper can irritate the gut, though a little is usually tolerated.
  tips:
    salicylate: The rating goes by weight, and one twist of the mill is very little. Add it at the table so that you control the amount.
white pepper:
  id: 18003
  also: [white peppercorns, ground white pepper]
  portion: 0.5 g, a quarter of a teaspoon
  wiki: Black pepper
  roles: heat
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Advice lists for histamine say pepper can irritate the gut, though a little is usually tolerated.
pink peppercorns:
  id: 18004
  also: [pink pepper]
  portion: 0.5 g, a quarter of a teaspoon
  wiki: Pink peppercorn
  roles: heat
  is: plant
  family: pinch spices
  risks:
    treeNuts: It is a close relative of cashew and pistachio, and has caused reactions in people allergic to them.
Sichuan pepper:
  id: 18005
  also: [Szechuan pepper, Sichuan peppercorns, huajiao, sansho, timur]
  portion: 0.5 g, a quarter of a teaspoon
  roles: heat
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
basil:
  id: 18006
  also: [fresh basil, sweet basil, Thai basil, holy basil, basil leaves]
  portion: 3 g, 6 leaves
  roles: soft herb
  is: plant
  family: fresh mint-family herbs
  rows: { bls: G061000 }
  tips:
    oxalate: A few leaves bring little, but a handful blended into a sauce adds up.
dried basil:
  id: 18007
  portion: 0.7 g, 1 teaspoon
  wiki: Basil
  roles: woody herb
  is: plant
  family: dried mint-family herbs
  rows: { bls: R231000 }
parsley:
  id: 18008
  also: [fresh parsley, flat-leaf parsley, curly parsley, Italian parsley]
  portion: 4 g, 1 tablespoon, chopped
  roles: soft herb
  is: plant
  family: carrot-family herbs
  rows: { bls: G250100, frida: 8, oxalate: parsley-moss-curled-raw-1962 }
  estimates:
    salicylate: 0 Patient lists put fresh parsley in the low group for salicylate.
  tips:
    salicylate: Parsley and chives are the herbs to lean on when most others are too high.
    oxalate: Keep it to a garnish. Salads and juices built on parsley bring far more.
dried parsley:
  id: 18009
  also: [parsley flakes]
  portion: 0.5 g, 1 teaspoon
  wiki: Parsley
  roles: soft herb
  is: plant
  family: carrot-family herbs
  rows: { bls: G250400 }
  estimates:
    salicylate: 1 Fresh parsley is low in salicylate, but drying concentrates it.
    oxalate: 1 Parsley holds oxalate, and drying concentrates it.
fresh coriander:
  id: 18010
  also: [coriander, cilantro, coriander leaves, Chinese parsley, hara dhania, culantro]
  portion: 4 g, 2 tablespoons, chopped
  wiki: Coriander
  roles: soft herb
  is: plant
  family: carrot-family herbs
  rows: { cofid: 13-888, oxalate: coriander-leaves-raw-2014 }
  estimates:
    salicylate: 1 Patient lists put coriander leaves in the medium group for salicylate.
  tips:
    salicylate: The leaves are lower than the seeds.
dill:
  id: 18011
  also: [fresh dill, dill weed]
  portion: 2 g, 1 tablespoon, chopped
  roles: soft herb
  is: plant
  family: carrot-family herbs
  rows: { cofid: 13-824, frida: 22 }
  estimates:
    salicylate: 3 Patient lists put dill among the highest in salicylate.
dried dill:
  id: 18012
  portion: 1 g, 1 teaspoon
  wiki: Dill
  roles: soft herb
  is: plant
  family: carrot-family herbs
  rows: { cofid: 13-825 }
  estimates:
    salicylate: 3 Patient lists put dill among the highest in salicylate.
    oxalate: 1 Dill holds oxalate, and drying concentrates it.
chervil:
  id: 18013
  also: [French parsley]
  portion: 3 g, 1 tablespoon, chopped
  roles: soft herb
  is: plant
  family: carrot-family herbs
lovage:
  id: 18014
  also: [lovage leaves]
  portion: 2 g, 1 tablespoon, chopped
  roles: soft herb
  is: plant
  family: carrot-family herbs
  risks:
    celery: Lovage is a close relative of celery and can cause the same reactions.
chives:
  id: 18015
  also: [fresh chives, dried chives]
  portion: 3 g, 1 tablespoon, snipped
  roles: [soft herb, onion flavour]
  is: plant
  family: aromatic leaves
  rows: { bls: G081100, frida: 930, fodmap: chives, oxalate: chives-raw-1962 }
  estimates:
    salicylate: 0 Patient lists put chives in the low group for salicylate.
  tips:
    fructans: They give an onion taste without the bulb. Add them at the end, as heat dulls them.
garlic chives:
  id: 18016
  also: [Chinese chives, nira, buchu, Asian chives]
  portion: 5 g, 1 tablespoon, snipped
  wiki: Allium tuberosum
  roles: [garlic flavour, soft herb]
  is: plant
  family: aromatic leaves
  estimates:
    salicylate: 0 Chives and their relatives are low in salicylate on patient lists.
  tips:
    fructans: Use the flat green leaves for a garlic taste, and leave the pale base.
mint:
  id: 18017
  also: [fresh mint, spearmint, peppermint, mint leaves, pudina]
  portion: 3 g, 1 tablespoon, chopped
  wiki: Mentha
  roles: soft herb
  is: plant
  family: fresh mint-family herbs
  rows: { oxalate: spearmint-leaves-fresh-2014 }
  tips:
    salicylate: Mint flavouring in sweets, gum and toothpaste counts too.
dried mint:
  id: 18018
  portion: 0.7 g, 1 teaspoon
  wiki: Mentha
  roles: woody herb
  is: plant
  family: dried mint-family herbs
oregano:
  id: 18019
  also: [dried oregano, fresh oregano, rigani]
  portion: 1 g, 1 teaspoon, dried
  roles: woody herb
  is: plant
  family: dried mint-family herbs
  rows: { usda: 171328 }
marjoram:
  id: 18020
  also: [dried marjoram, sweet marjoram]
  portion: 0.6 g, 1 teaspoon, dried
  roles: woody herb
  is: plant
  family: dried mint-family herbs
thyme:
  id: 18021
  also: [fresh thyme, lemon thyme]
  portion: 1 g, 1 teaspoon of leaves
  roles: woody herb
  is: plant
  family: fresh mint-family herbs
dried thyme:
  id: 18022
  portion: 1 g, 1 teaspoon
  wiki: Thyme
  roles: woody herb
  is: plant
  family: dried mint-family herbs
rosemary:
  id: 18023
  also: [fresh rosemary, dried rosemary]
  portion: 1 g, 1 small sprig
  roles: woody herb
  is: plant
  family: fresh mint-family herbs
sage:
  id: 18024
  also: [fresh sage, dried sage, sage leaves]
  portion: 1 g, 3 leaves
  wiki: Salvia officinalis
  roles: woody herb
  is: plant
  family: fresh mint-family herbs
  rows: { ciqual: 11069 }
summer savory:
  id: 18025
  also: [winter savory, Bohnenkraut, chubritsa]
  portion: 1 g, 1 teaspoon, dried
  roles: woody herb
  is: plant
  family: dried mint-family herbs
shiso:
  id: 18026
  also: [perilla leaves, kkaennip]
  portion: 2 g, 3 leaves
  roles: soft herb
  is: plant
  family: fresh mint-family herbs
lavender:
  id: 18027
  also: [culinary lavender]
  portion: 0.5 g, half a teaspoon
  wiki: Lavandula
  roles: [woody herb, essence]
  is: plant
  family: pinch spices
tarragon:
  id: 18028
  also: [estragon, fresh tarragon, dried tarragon]
  portion: 2 g, 2 teaspoons, chopped
  roles: soft herb
  is: plant
  family: aromatic leaves
  estimates:
    salicylate: 3 Patient lists put tarragon among the highest in salicylate.
bay leaf:
  id: 18029
  also: [bay leaves, bay, laurel, tej patta]
  portion: 0.2 g, 1 leaf
  roles: woody herb
  is: plant
  family: aromatic leaves
curry leaves:
  id: 18030
  also: [curry leaf, kadi patta]
  portion: 1 g, 6 leaves
  wiki: Curry tree
  roles: fresh aromatic
  is: plant
  family: aromatic leaves
  estimates:
    oxalate: 1 Curry leaves are rich in oxalate, but the portion is small.
  tips:
    oxalate: Leave them on the side of the plate.
makrut lime leaves:
  id: 18031
  also: [kaffir lime leaves, lime leaves, lime leaf]
  portion: 0.5 g, 2 leaves
  wiki: Kaffir lime
  roles: fresh aromatic
  is: plant
  family: aromatic leaves
lemongrass:
  id: 18032
  also: [lemon grass, sereh, takrai]
  portion: 8 g, half a stalk
  wiki: Cymbopogon
  roles: fresh aromatic
  is: plant
  family: aromatic leaves
pandan leaf:
  id: 18033
  also: [pandan, screwpine leaf]
  portion: 2 g, 1 leaf
  wiki: Pandanus amaryllifolius
  roles: [fresh aromatic, essence]
  is: plant
  family: aromatic leaves
dried fenugreek leaves:
  id: 18034
  also: [kasuri methi, kasoori methi]
  portion: 0.5 g, 1 teaspoon
  wiki: Fenugreek
  roles: woody herb
  is: plant
  family: aromatic leaves
  estimates:
    salicylate: 3 Patient lists put fenugreek among the highest in salicylate.
    histamine: 1 Some advice lists for histamine name fenugreek, though the evidence is weak.
  tips:
    peanuts: Fenugreek is a legume, and some people with a peanut allergy react to it.
fresh ginger:
  id: 18035
  also: [ginger, ginger root, adrak]
  portion: 5 g, 2 teaspoons, grated
  wiki: Ginger
  roles: fresh aromatic
  is: plant
  family: ginger-family roots
  rows: { bls: R211200, fodmap: ginger-root }
  tips:
    fructans: Ginger paste in jars is often mixed with garlic, so check the label or grate your own.
ground ginger:
  id: 18036
  also: [ginger powder, dried ginger, sonth]
  portion: 1 g, half a teaspoon
  wiki: Ginger
  roles: warm spice
  is: plant
  family: ginger-family roots
  rows: { usda: 170926 }
  risks:
    sulfites: Dried ginger is often treated with sulfites to keep it pale.
galangal:
  id: 18037
  also: [Thai ginger, laos root, lengkuas, fingerroot, krachai]
  portion: 5 g, 2 slices
  roles: fresh aromatic
  is: plant
  family: ginger-family roots
turmeric:
  id: 18038
  also: [ground turmeric, turmeric powder, haldi, fresh turmeric, curcuma]
  portion: 1 g, half a level teaspoon
  roles: savoury spice
  is: plant
  family: ginger-family roots
  rows: { usda: 172231 }
  estimates:
    oxalate: 2 Turmeric is rich in oxalate, most of it in the form that the gut absorbs.
  tips:
    oxalate: Turmeric drinks and capsules bring far more than a curry does.
cinnamon:
  id: 18039
  also: [ground cinnamon, cinnamon stick, cassia, dalchini]
  portion: 1.3 g, half a teaspoon
  roles: warm spice
  is: plant
  family: bark and fruit spices
  rows: { usda: 171320 }
  estimates:
    oxalate: 2 Cinnamon is rich in oxalate, though little of it is in the form that the gut absorbs.
    histamine: 1 Some advice lists for histamine name cinnamon, though the evidence is weak.
  tips:
    oxalate: Simmer a stick and lift it out instead of stirring in the powder.
cloves:
  id: 18040
  also: [ground cloves, laung]
  portion: 0.3 g, 3 cloves
  wiki: Clove
  roles: warm spice
  is: plant
  family: bark and fruit spices
  rows: { usda: 171321 }
  estimates:
    histamine: 1 Some advice lists for histamine name cloves, though the evidence is weak.
    oxalate: 2 Cloves are among the spices richest in oxalate, so even a pinch of the ground spice counts.
allspice:
  id: 18041
  also: [Jamaica pepper, pimento berries, ground allspice]
  portion: 0.5 g, a quarter of a teaspoon
  roles: warm spice
  is: plant
  family: bark and fruit spices
cardamom:
  id: 18042
  also: [green cardamom, black cardamom, cardamom pods, elaichi]
  portion: 0.5 g, 3 pods
  roles: warm spice
  is: plant
  family: bark and fruit spices
  estimates:
    oxalate: 2 Green cardamom is among the spices richest in oxalate, nearly all of it in the form that the gut absorbs.
star anise:
  id: 18043
  also: [badian]
  portion: 0.5 g, half a star
  wiki: Illicium verum
  roles: warm spice
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Some advice lists for histamine name anise, though the evidence is weak.
    oxalate: 1 Spices from dried fruit tend to be rich in oxalate, but the portion is small.
nutmeg:
  id: 18044
  also: [ground nutmeg, jaiphal]
  portion: 0.5 g, a quarter of a teaspoon
  roles: warm spice
  is: plant
  family: pinch spices
  rows: { frida: 1157 }
  estimates:
    histamine: 1 Some advice lists for histamine name nutmeg, though the evidence is weak.
  tips:
    treeNuts: Despite its name, nutmeg is a seed and is not related to tree nuts.
mace:
  id: 18045
  also: [javitri]
  portion: 0.4 g, a quarter of a teaspoon
  wiki: Nutmeg
  roles: warm spice
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Mace is the coat of the nutmeg, which some advice lists for histamine name on weak evidence.
saffron:
  id: 18046
  also: [kesar, zafferano]
  portion: 0.1 g, 1 pinch
  roles: [savoury spice, warm spice]
  is: plant
  family: pinch spices
  estimates:
    salicylate: 0 Patient lists put saffron in the low group for salicylate.
  tips:
    salicylate: It is one of the few low spices, and can colour rice in place of turmeric.
cumin:
  id: 18047
  also: [cumin seeds, ground cumin, jeera, comino]
  portion: 1 g, half a teaspoon
  roles: savoury spice
  is: plant
  family: carrot-family seed spices
  estimates:
    histamine: 1 Some advice lists for histamine name cumin, though the evidence is weak.
ground coriander:
  id: 18048
  also: [coriander seeds, coriander powder, dhania]
  portion: 1 g, half a teaspoon
  wiki: Coriander
  roles: savoury spice
  is: plant
  family: carrot-family seed spices
  estimates:
    salicylate: 2 Patient lists put coriander seed in the high group for salicylate.
fennel seeds:
  id: 18049
  also: [saunf, ground fennel]
  portion: 1 g, half a teaspoon
  wiki: Fennel
  roles: savoury spice
  is: plant
  family: carrot-family seed spices
  estimates:
    salicylate: 1 One patient list puts dried fennel low in salicylate, but its close relatives are high.
caraway seeds:
  id: 18050
  also: [caraway]
  portion: 1 g, half a teaspoon
  wiki: Caraway
  roles: savoury spice
  is: plant
  family: carrot-family seed spices
  estimates:
    salicylate: 2 Patient lists put caraway in the high group for salicylate.
aniseed:
  id: 18051
  also: [anise, anise seed]
  portion: 1 g, half a teaspoon
  wiki: Anise
  roles: warm spice
  is: plant
  family: carrot-family seed spices
  estimates:
    histamine: 1 Some advice lists for histamine name anise, though the evidence is weak.
ajwain:
  id: 18052
  also: [carom seeds, ajowan]
  portion: 1 g, half a teaspoon
  roles: savoury spice
  is: plant
  family: carrot-family seed spices
celery seed:
  id: 18053
  also: [ground celery seed]
  portion: 1 g, half a teaspoon
  wiki: Celery
  roles: savoury spice
  is: celery
  family: carrot-family seed spices
  tips:
    celery: Outside the UK and EU it can be listed simply as spices.
mustard seeds:
  id: 18054
  also: [yellow mustard seeds, black mustard seeds, brown mustard seeds, rai]
  portion: 2 g, half a teaspoon
  wiki: Mustard seed
  roles: savoury spice
  is: mustard
  family: pinch spices
  estimates:
    histamine: 1 Some advice lists for histamine name mustard, though the evidence is weak.
  tips:
    mustard: They are fried at the start of many South Indian dishes and added to most pickles, so ask.
mustard powder:
  id: 18055
  also: [dry mustard, ground mustard, mustard flour]
  portion: 1 g, half a teaspoon
  wiki: Mustard seed
  roles: [heat, savoury spice]
  is: mustard
  family: pinch spices
  rows: { usda: 170929 }
  estimates:
    histamine: 1 Some advice lists for histamine name mustard, though the evidence is weak.
  tips:
    gluten: Most is pure mustard flour, but a few brands add wheat, so check the tin.
fenugreek:
  id: 18056
  also: [fenugreek seeds, methi seeds, ground fenugreek]
  portion: 1 g, a quarter of a teaspoon
  roles: savoury spice
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Some advice lists for histamine name fenugreek, though the evidence is weak.
  tips:
    peanuts: Fenugreek is a legume, and some people with a peanut allergy react to it.
nigella seeds:
  id: 18057
  also: [kalonji, black onion seeds, black seed]
  portion: 1 g, half a teaspoon
  wiki: Nigella sativa
  roles: [savoury spice, onion flavour]
  is: plant
  family: pinch spices
  tips:
    fructans: Though sold as black onion seeds, they are not related to onion.
juniper berries:
  id: 18058
  also: [juniper]
  portion: 0.5 g, 4 berries
  wiki: Juniper berry
  roles: savoury spice
  is: plant
  family: pinch spices
sumac:
  id: 18059
  also: [sumak]
  portion: 2 g, 1 teaspoon
  roles: savoury spice
  is: plant
  family: bark and fruit spices
  tips:
    treeNuts: Sumac is related to cashew and pistachio. Reactions are rare, but ask your allergy clinic if those are your nuts.
amchur:
  id: 18060
  also: [amchoor, dried mango powder]
  portion: 1.5 g, half a teaspoon
  wiki: Amchoor
  roles: savoury spice
  is: plant
  family: bark and fruit spices
dried lime:
  id: 18061
  also: [black lime, loomi, limoo amani]
  portion: 2 g, half a lime
  roles: savoury spice
  is: plant
  family: bark and fruit spices
  traits: [liberator]
annatto:
  id: 18062
  also: [achiote, annatto seeds]
  portion: 0.5 g, a quarter of a teaspoon
  roles: savoury spice
  is: plant
  family: pinch spices
  estimates:
    histamine: 1 Annatto holds no histamine, but it is a reported trigger of hives.
    salicylate: 1 Annatto is not on the salicylate lists, and very little is used.
mahlab:
  id: 18063
  also: [mahleb, mahlepi]
  portion: 0.5 g, a quarter of a teaspoon
  wiki: Mahleb
  roles: warm spice
  is: plant
  family: pinch spices
  risks:
    treeNuts: It is the kernel of a cherry stone, closely related to almond, and can cause the same reactions.
liquorice root:
  id: 18064
  also: [licorice root, mulethi]
  portion: 1 g, half a teaspoon
  wiki: Liquorice
  roles: warm spice
  is: plant
  family: pinch spices
  estimates:
    nickel: 1 Low-nickel diet lists name liquorice, though only a little of the root is used.
    oxalate: 2 Liquorice root is very rich in oxalate.
    histamine: 1 Some advice lists name liquorice as a histamine liberator, though the evidence is weak.
paprika:
  id: 18065
  also: [sweet paprika, Hungarian paprika, paprika powder]
  portion: 2 g, 1 teaspoon
  roles: savoury spice
  is: nightshade
  family: dried chillies
  rows: { usda: 171329 }
  tips:
    nightshades: It colours many crisps, sausages and rubs, sometimes listed only as spices.
smoked paprika:
  id: 18066
  also: [pimentón]
  portion: 2 g, 1 teaspoon
  wiki: Paprika
  roles: savoury spice
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine are wary of smoked foods, though the portion is small.
chilli powder:
  id: 18067
  also: [ground chilli, red chilli powder, Kashmiri chilli powder, lal mirch, chile powder]
  portion: 1 g, half a teaspoon
  wiki: Chili powder
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
  tips:
    fructans: Many supermarket chilli powders are blends with garlic. Choose one that lists only chillies.
cayenne pepper:
  id: 18068
  also: [cayenne]
  portion: 0.5 g, a quarter of a teaspoon
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
  tips:
    nightshades: Black pepper, ginger and horseradish give heat without nightshades.
chilli flakes:
  id: 18069
  also: [red pepper flakes, crushed chillies, chili flakes, Aleppo pepper, pul biber, Urfa biber]
  portion: 1 g, half a teaspoon
  wiki: Crushed red pepper
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
dried chilli:
  id: 18070
  also: [dried chillies, dried red chilli, ancho, guajillo, pasilla, chile de árbol]
  portion: 3 g, 1 small chilli
  wiki: Chili pepper
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
gochugaru:
  id: 18071
  also: [Korean chilli flakes, Korean red pepper powder]
  portion: 2 g, 1 teaspoon
  wiki: Chili powder
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
chipotle:
  id: 18072
  also: [chipotle powder, chipotle flakes, morita]
  portion: 2 g, 1 teaspoon
  roles: heat
  is: nightshade
  family: dried chillies
  estimates:
    histamine: 1 Advice lists for histamine say hot spices can irritate the gut, though they hold little themselves.
    mastocytosis: 2 Hot spices are a commonly reported trigger of flushing.
garlic powder:
  id: 18073
  also: [garlic granules, dried garlic, granulated garlic, dehydrated garlic]
  portion: 1.5 g, half a teaspoon
  roles: garlic flavour
  is: plant
  family: pinch spices
  rows: { bls: G490500, usda: 171325, oxalate: garlic-powder-2008 = 1 x 171325/1 }
  estimates:
    fructans: 3 Garlic is very rich in fructans, and drying concentrates them.
    salicylate: 0 Patient lists put garlic in the low group for salicylate.
  tips:
    fructans: It hides in stock, crisps and spice mixes. Garlic-infused oil gives the taste without the fructans.
onion powder:
  id: 18074
  also: [onion granules, dried onion, onion flakes, dehydrated onion]
  portion: 2.4 g, 1 teaspoon
  roles: onion flavour
  is: plant
  family: pinch spices
  rows: { usda: 171327, fructans: onion-powder-dried }
  estimates:
    fructans: 3 A spoonful stands for a good piece of onion, and FODMAP advice is to avoid its fructans even in small amounts.
    salicylate: 1 Lists disagree on how much salicylate onion holds, and drying concentrates it.
  tips:
    fructans: Try chives, spring onion tops or a pinch of asafoetida instead.
asafoetida:
  id: 18075
  also: [hing, asafetida]
  portion: 0.3 g, 1 pinch
  roles: [onion flavour, garlic flavour]
  is: plant
  family: pinch spices
  estimates:
    salicylate: 1 This resin is not on the salicylate lists, and only a pinch is used.
  risks:
    gluten wheat: The powder is usually cut with wheat flour.
  tips:
    gluten wheat: Look for a brand made with rice flour, or buy the pure resin.
    fructans: Fry a pinch in oil for a taste of onion and garlic.
MSG:
  id: 18076
  also: [monosodium glutamate, Ajinomoto, Ve-tsin]
  portion: 1 g, a quarter of a teaspoon
  wiki: Monosodium glutamate
  roles: [umami seasoning, salt]
  is: microbe
  family: mineral salts
  rows: { bls: R172000 }
  estimates:
    histamine: 1 It holds no histamine, but advice lists name glutamate as a trigger on weak evidence.
  risks:
    corn: It is often fermented from corn sugar, though very little of the corn remains.
low-sodium salt:
  id: 18077
  also: [salt substitute, LoSalt]
  portion: 1.5 g, a quarter of a teaspoon
  wiki: Salt substitute
  roles: salt
  is: mineral
  family: mineral salts
curing salt:
  id: 18078
  also: [Prague powder, nitrite salt]
  portion: 1 g, 1 pinch
  roles: salt
  is: mineral
  family: mineral salts
  rows: { bls: R118000 }
  estimates:
    histamine: 1 It holds no histamine, but advice lists name nitrites as a trigger on weak evidence.
celery salt:
  id: 18079
  portion: 1.5 g, a quarter of a teaspoon
  roles: salt
  made: { salt: 75, celery seed: 25 }
  overrule:
    oxalate: 0 It is mostly salt, so a portion holds too little seed to bring much oxalate.
garlic salt:
  id: 18080
  portion: 1.5 g, a quarter of a teaspoon
  roles: [salt, garlic flavour]
  made: { salt: 75, garlic powder: 25 }
seasoned salt:
  id: 18081
  also: [all-purpose seasoning, seasoning salt, Aromat, Vegeta, chicken salt]
  portion: 1.5 g, a quarter of a teaspoon
  roles: [salt, spice blend]
  made: { salt: 72, sugar: 10, onion powder: 8, garlic powder: 6, turmeric: 2, black pepper: 2 }
  often: { paprika: 5, celery seed: 1.5, MSG: 8, cornflour: 3, yeast extract: 1, mustard powder: 1, wheat flour: 1 }
  overrule:
    oxalate: 0 It is mostly salt, so a portion holds too little spice to bring much oxalate.
    fructans: 2 Dried onion and garlic are very rich in fructans, but a portion is mostly salt.
  risks:
    dairy: Some brands are bulked out with lactose.
    meat: The kind sold as chicken salt can hold chicken extract.
herb salt:
  id: 18082
  also: [Herbamare]
  portion: 1.5 g, a quarter of a teaspoon
  wiki: Seasoned salt
  roles: salt
  made: { salt: 90, dried parsley: 4, onion powder: 3, dried basil: 1, marjoram: 1, dried thyme: 1 }
  often: { celery: 3, garlic powder: 1 }
  rows: { bls: R115000 }
  overrule:
    mannitol: 0 A portion holds far too little celery for its mannitol to count.
    fructans: 1 It is nearly all salt, so a portion holds only a trace of onion and its fructans.
    oxalate: 0 It is nearly all salt, so a portion holds too few herbs to bring much oxalate.
mixed herbs:
  id: 18083
  also: [dried mixed herbs, dried herbs]
  portion: 1 g, 1 teaspoon
  wiki: Herb
  roles: [woody herb, spice blend]
  made: { dried thyme: 30, marjoram: 25, dried parsley: 15, oregano: 10, sage: 10, dried basil: 10 }
Italian seasoning:
  id: 18084
  also: [Italian herbs, pizza herbs]
  portion: 1 g, 1 teaspoon
  roles: [woody herb, spice blend]
  made: { oregano: 35, dried basil: 25, dried thyme: 15, rosemary: 15, marjoram: 10 }
  often: { garlic powder: 8, paprika: 3 }
  tips:
    fructans: Some jars are herbs alone and some add garlic, so compare labels.
herbes de Provence:
  id: 18085
  portion: 1 g, 1 teaspoon
  roles: [woody herb, spice blend]
  made: { rosemary: 26, summer savory: 26, oregano: 26, dried thyme: 19, dried basil: 3 }
  often: { lavender: 3 }
bouquet garni:
  id: 18086
  portion: 2 g, 1 sachet
  roles: woody herb
  made: { thyme: 40, parsley: 40, bay leaf: 20 }
  risks:
    celery: A piece of celery is often tied in with the herbs.
curry powder:
  id: 18087
  also: [Madras curry powder, mild curry powder, Jamaican curry powder]
  portion: 2 g, 1 teaspoon
  roles: spice blend
  made: { ground coriander: 35, turmeric: 25, cumin: 15, fenugreek: 8, chilli powder: 6, ground ginger: 4, black pepper: 4, fennel seeds: 3 }
  often: { mustard powder: 4, garlic powder: 1.5, onion powder: 1.5, celery seed: 1 }
  rows: { usda: 170924 }
  overrule:
    fructans: 1 FODMAP testing finds plain curry powder low in fructans, but some blends add a little onion or garlic.
  tips:
    fructans: Choose one that lists only spices.
    gluten wheat: A few cheap blends are bulked out with flour, so check the label.
garam masala:
  id: 18088
  portion: 2 g, 1 teaspoon
  roles: [spice blend, warm spice]
  made: { ground coriander: 32, cumin: 26, black pepper: 12, cinnamon: 12, cardamom: 8, cloves: 5, nutmeg: 3, bay leaf: 2 }
  often: { chilli powder: 1.5, ground ginger: 4 }
  tips:
    nightshades: The classic mix has no chilli, but many shop blends add some.
chaat masala:
  id: 18089
  portion: 2 g, 1 teaspoon
  roles: spice blend
  made: { salt: 35, amchur: 25, cumin: 15, ground coriander: 10, black pepper: 5, chilli powder: 4, ground ginger: 3, dried mint: 2, asafoetida: 1 }
tandoori masala:
  id: 18090
  also: [tandoori spice, tikka seasoning]
  portion: 3 g, 1 teaspoon
  roles: spice blend
  made: { ground coriander: 25, paprika: 20, cumin: 15, garlic powder: 10, salt: 10, ground ginger: 8, chilli powder: 6, fenugreek: 3, cinnamon: 3 }
  often: { onion powder: 5, mustard powder: 2, celery seed: 1 }
sambar powder:
  id: 18091
  also: [sambar masala, rasam powder]
  portion: 3 g, 1 teaspoon
  wiki: Sambar (dish)
  roles: spice blend
  made: { ground coriander: 38, chilli powder: 22, chana dal: 15, cumin: 10, fenugreek: 5, turmeric: 5, black pepper: 4, asafoetida: 1 }
  often: { mustard seeds: 3, curry leaves: 2 }
  overrule:
    fructans galactans: 0 A teaspoon holds too little ground dal for its fructans or galactans to count.
panch phoron:
  id: 18092
  also: [Bengali five-spice]
  portion: 2 g, 1 teaspoon
  roles: spice blend
  made: { cumin: 22, fennel seeds: 22, nigella seeds: 22, mustard seeds: 22, fenugreek: 12 }
  often: { celery seed: 10 }
Chinese five-spice:
  id: 18093
  also: [five-spice powder, five-spice]
  portion: 1 g, half a teaspoon
  wiki: Five-spice powder
  roles: [spice blend, warm spice]
  made: { star anise: 25, fennel seeds: 25, cinnamon: 25, Sichuan pepper: 15, cloves: 10 }
shichimi togarashi:
  id: 18094
  also: [togarashi, Japanese seven-spice]
  portion: 1 g, half a teaspoon
  wiki: Shichimi
  roles: [spice blend, heat]
  made: { chilli flakes: 45, sesame seeds: 22, orange zest: 15, Sichuan pepper: 8, nori: 5, ground ginger: 5 }
  overrule:
    oxalate: 1 Sesame is rich in oxalate, but a sprinkling holds only a few seeds.
furikake:
  id: 18095
  also: [Japanese rice seasoning]
  portion: 3 g, 1 teaspoon
  roles: [spice blend, umami seasoning]
  made: { sesame seeds: 50, nori: 20, sugar: 15, salt: 15 }
  often: { bonito flakes: 15, soy sauce: 5, egg: 5, MSG: 2 }
  overrule:
    oxalate: 2 Sesame is very rich in oxalate, but it makes up only part of a teaspoon.
  risks:
    dairy crustaceans: Many flavours add lactose or shrimp powder.
gomasio:
  id: 18096
  also: [gomashio, sesame salt]
  portion: 3 g, 1 teaspoon
  wiki: Gomashio
  roles: [salt, seed topping]
  made: { sesame seeds: 92, salt: 8 }
mixed spice:
  id: 18097
  also: [pumpkin spice, pumpkin pie spice, apple pie spice, gingerbread spice, speculaas spice]
  portion: 1 g, half a teaspoon
  roles: [warm spice, spice blend]
  made: { cinnamon: 45, ground coriander: 15, ground ginger: 15, nutmeg: 10, allspice: 10, cloves: 5 }
chai spice:
  id: 18098
  also: [tea masala]
  portion: 1 g, half a teaspoon
  wiki: Masala chai
  roles: warm spice
  made: { ground ginger: 30, cardamom: 25, cinnamon: 25, black pepper: 10, cloves: 7, nutmeg: 3 }
pickling spice:
  id: 18099
  portion: 1 g, half a teaspoon
  wiki: Pickling
  roles: spice blend
  made: { mustard seeds: 35, ground coriander: 30, allspice: 12, black pepper: 10, chilli flakes: 5, cloves: 4, bay leaf: 4 }
  often: { ground ginger: 5 }
za'atar:
  id: 18100
  also: [zatar, zahtar]
  portion: 3 g, 1 teaspoon
  roles: spice blend
  made: { dried thyme: 30, sesame seeds: 30, sumac: 20, oregano: 15, salt: 5 }
  overrule:
    oxalate: 2 Sesame is very rich in oxalate, but it makes up only part of a teaspoon.
  risks:
    gluten wheat: Some blends are bulked out with roasted wheat.
ras el hanout:
  id: 18101
  also: [Moroccan seasoning]
  portion: 2 g, 1 teaspoon
  roles: spice blend
  made: { ground coriander: 22, cumin: 20, cinnamon: 14, ground ginger: 14, turmeric: 12, black pepper: 8, cardamom: 4, nutmeg: 3, cloves: 3 }
  often: { paprika: 10, cayenne pepper: 1.5 }
baharat:
  id: 18102
  also: [Lebanese seven-spice]
  portion: 2 g, 1 teaspoon
  roles: spice blend
  made: { black pepper: 20, allspice: 20, cumin: 18, ground coriander: 15, cinnamon: 15, cloves: 5, nutmeg: 4, cardamom: 3 }
  often: { paprika: 20 }
dukkah:
  id: 18103
  also: [duqqa]
  portion: 8 g, 1 tablespoon
  wiki: Duqqa
  roles: [spice blend, seed topping]
  made: { hazelnuts: 45, sesame seeds: 30, ground coriander: 12, cumin: 9, salt: 3, black pepper: 1 }
  often: { almonds: 10, pistachios: 10, peanuts: 10 }
  overrule:
    fructans galactans: 0 A spoonful holds too little almond or pistachio for their fructans or galactans to count.
berbere:
  id: 18104
  portion: 3 g, 1 teaspoon
  roles: [spice blend, heat]
  made: { chilli powder: 35, paprika: 25, garlic powder: 7, onion powder: 7, ground ginger: 6, ground coriander: 6, fenugreek: 5, cardamom: 4, salt: 5 }
suya spice:
  id: 18105
  also: [yaji]
  portion: 5 g, 2 teaspoons
  wiki: Suya
  roles: spice blend
  made: { peanuts: 50, cayenne pepper: 12, paprika: 10, ground ginger: 10, onion powder: 7, garlic powder: 6, salt: 5 }
  often: { stock cube: 5 }
jerk seasoning:
  id: 18106
  also: [jerk spice, jerk rub]
  portion: 3 g, 1 teaspoon
  wiki: Jerk (cooking)
  roles: spice blend
  made: { allspice: 22, onion powder: 15, salt: 15, sugar: 13, cayenne pepper: 10, garlic powder: 10, dried thyme: 10, cinnamon: 5 }
  often: { soy sauce: 1.5 }
  tips:
    soy gluten wheat: Wet jerk pastes often hold soy sauce, while dry rubs seldom do.
Cajun seasoning:
  id: 18107
  also: [Creole seasoning, blackening seasoning, Cajun spice]
  portion: 3 g, 1 teaspoon
  wiki: Cajun cuisine
  roles: spice blend
  made: { paprika: 30, salt: 20, garlic powder: 15, onion powder: 12, cayenne pepper: 8, black pepper: 5, oregano: 5, dried thyme: 5 }
  often: { celery seed: 2, mustard powder: 2 }
taco seasoning:
  id: 18108
  also: [fajita seasoning, chilli seasoning, Mexican seasoning]
  portion: 5 g, 2 teaspoons
  wiki: Chili powder
  roles: spice blend
  made: { paprika: 25, chilli powder: 18, cumin: 15, salt: 15, onion powder: 12, garlic powder: 10, oregano: 5 }
  often: { cornflour: 10, yeast extract: 1.5, wheat flour: 5 }
  risks:
    dairy: Some packet mixes are bulked out with whey.
  tips:
    fructans: Mix your own from cumin, paprika and oregano.
Old Bay seasoning:
  id: 18109
  also: [seafood seasoning, crab boil seasoning]
  portion: 1.5 g, half a teaspoon
  wiki: Old Bay Seasoning
  roles: spice blend
  made: { celery salt: 60, paprika: 18, black pepper: 7, cayenne pepper: 6, mustard powder: 6, bay leaf: 2, allspice: 1 }
barbecue rub:
  id: 18110
  also: [BBQ rub, barbecue seasoning, steak seasoning]
  portion: 4 g, 1 teaspoon
  wiki: Spice rub
  roles: spice blend
  made: { salt: 25, brown sugar: 22, paprika: 22, black pepper: 11, garlic powder: 10, onion powder: 10 }
  often: { mustard powder: 4, celery seed: 1.5, cayenne pepper: 2, yeast extract: 1 }
adobo seasoning:
  id: 18111
  also: [sazón]
  portion: 2 g, half a teaspoon
  wiki: Adobo
  roles: [spice blend, salt]
  made: { salt: 60, garlic powder: 22, oregano: 8, black pepper: 6, turmeric: 4 }
  often: { MSG: 15, annatto: 3, onion powder: 5, paprika: 4 }
Tajín:
  id: 18112
  also: [chilli-lime seasoning]
  portion: 1 g, a quarter of a teaspoon
  wiki: Tajín seasoning
  roles: [spice blend, heat]
  made: { chilli powder: 48, salt: 42, citric acid: 7, dried lime: 3 }
lemon pepper:
  id: 18113
  portion: 1 g, half a teaspoon
  roles: spice blend
  made: { salt: 40, black pepper: 35, lemon zest: 15, citric acid: 10 }
  often: { onion powder: 5, garlic powder: 5, celery seed: 1, cornflour: 2 }
everything bagel seasoning:
  id: 18114
  portion: 3 g, 1 teaspoon
  wiki: Everything bagel
  roles: [spice blend, seed topping]
  made: { sesame seeds: 40, garlic powder: 17, onion powder: 17, poppy seeds: 14, salt: 12 }
  overrule:
    oxalate: 2 Sesame is very rich in oxalate, but it makes up only part of a teaspoon.
horseradish:
  id: 18115
  also: [fresh horseradish, horseradish root]
  portion: 5 g, 1 teaspoon, grated
  roles: [heat, fresh aromatic]
  is: plant
  family: pinch spices
  rows: { bls: G630100 }
  estimates:
    salicylate: 1 Patient lists put horseradish in the medium group for salicylate.
    histamine: 1 Advice lists for histamine say pungent roots can irritate the gut, though they hold little themselves.
  tips:
    sulfites: The fresh root has none, but jars of grated horseradish often do.
    mustard: It is a relative of mustard, and a few people react to both.
chilli powder blend:
  id: 18116
  also: [mild chilli powder, American chili powder, Mexican chilli powder]
  portion: 2.7 g, 1 teaspoon
  wiki: Chili powder
  roles: [spice blend, heat]
  made: { chilli powder: 78, cumin: 9, salt: 5, garlic powder: 4, oregano: 4 }
  rows: { usda: 171319, oxalate: chili-powder-2008 = 1 x 171319/2 }
  overrule:
    fructans: 2 Dried garlic is very rich in fructans, but it is only a small part of the blend.
poultry seasoning:
  id: 18117
  portion: 1.5 g, 1 teaspoon
  wiki: Spice mix
  roles: [spice blend, woody herb]
  made: { sage: 35, dried thyme: 30, marjoram: 15, rosemary: 12, black pepper: 5, nutmeg: 3 }
  often: { celery seed: 1.5, onion powder: 5 }
