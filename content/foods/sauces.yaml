white vinegar:
  id: 19001
  also: [spirit vinegar, distilled vinegar, distilled white vinegar]
  portion: 15 g, 1 tablespoon
  wiki: Vinegar
  roles: vinegar
  is: distilled
  family: brewed vinegars
  rows: { bls: R122000 }
  estimates:
    histamine: 0 It is made from distilled spirit, which leaves histamine behind.
  tips:
    histamine: Spirit vinegar is the usual choice when wine and balsamic vinegars cause trouble.
    corn: American brands usually start from corn, but distilling leaves its protein behind.
vinegar:
  id: 19002
  also: [table vinegar, herb vinegar, cane vinegar, coconut vinegar]
  portion: 15 g, 1 tablespoon
  roles: vinegar
  is: plant
  family: brewed vinegars
  traits: [fermented]
  rows: { ciqual: 11018 }
  risks:
    sulfites: Vinegar of no stated kind is often wine or cider vinegar, which can hold sulfites.
    yeast: It starts as a yeast ferment, and traces can remain.
  tips:
    gluten: In a chip shop, vinegar usually means malt vinegar, which comes from barley.
cider vinegar:
  id: 19003
  also: [apple cider vinegar, apple vinegar, ACV]
  portion: 15 g, 1 tablespoon
  wiki: Apple cider vinegar
  roles: vinegar
  is: plant
  family: brewed vinegars
  rows: { bls: R123100 }
  risks:
    sulfites: Some brands are preserved with sulfites.
    yeast: It starts as cider, and unfiltered kinds keep some yeast.
  tips:
    histamine: It usually holds fewer amines than wine or balsamic vinegar.
white wine vinegar:
  id: 19004
  also: [wine vinegar, champagne vinegar, tarragon vinegar]
  portion: 15 g, 1 tablespoon
  wiki: Vinegar
  roles: vinegar
  is: [plant, sulfites]
  family: brewed vinegars
  traits: [fermented]
  rows: { bls: R121000 }
  risks:
    yeast: It starts as wine, and traces of yeast can remain.
  tips:
    sulfites: Spirit vinegar or freshly squeezed lemon gives sharpness without sulfites.
red wine vinegar:
  id: 19005
  also: [sherry vinegar]
  portion: 15 g, 1 tablespoon
  wiki: Vinegar
  roles: vinegar
  is: [plant, sulfites]
  family: brewed vinegars
  traits: [fermented, aged]
  rows: { bls: R121000, ciqual: 11220 }
  risks:
    yeast: It starts as wine, and traces of yeast can remain.
balsamic vinegar:
  id: 19006
  also: [balsamic, aceto balsamico, white balsamic]
  portion: 15 g, 1 tablespoon
  roles: vinegar
  is: [plant, sulfites]
  family: brewed vinegars
  traits: [fermented, aged]
  rows: { bls: R125000 }
  risks:
    yeast: It is made with wine vinegar, and traces of yeast can remain.
  tips:
    fructose: It is sweet with grape must, so a second spoonful takes it over the limit.
malt vinegar:
  id: 19007
  also: [barley malt vinegar, brown vinegar, chip shop vinegar]
  portion: 15 g, 1 tablespoon
  wiki: Vinegar
  roles: vinegar
  is: barley
  family: brewed vinegars
  traits: [fermented]
  estimates:
    salicylate: 0 Patient lists put malt vinegar in the lowest group for salicylate.
  risks:
    yeast: It starts as an ale, and traces of yeast can remain.
  tips:
    gluten: Little gluten survives brewing, but it is hard to measure and coeliac advice differs by country. Cider vinegar has none.
rice vinegar:
  id: 19008
  also: [rice wine vinegar, komezu]
  portion: 15 g, 1 tablespoon
  roles: vinegar
  is: plant
  family: brewed vinegars
  traits: [fermented]
  estimates:
    salicylate: 1 Rice is low in salicylate, but patient lists are wary of most vinegars.
  risks:
    yeast: It starts as rice wine, and traces of yeast can remain.
  tips:
    gluten wheat: Japanese grain vinegar looks the same but is brewed with wheat, so check that the label lists only rice.
black vinegar:
  id: 19009
  also: [Chinkiang vinegar, Zhenjiang vinegar, Chinese black vinegar]
  portion: 10 g, 2 teaspoons
  roles: vinegar
  is: wheat
  family: brewed vinegars
  traits: [fermented, aged]
  estimates:
    salicylate: 1 Its grains are low in salicylate, but patient lists are wary of most vinegars.
  risks:
    yeast: It starts as a yeast ferment, and traces can remain.
  tips:
    gluten wheat: It is often sold as rice vinegar, but is brewed with wheat bran.
soy sauce:
  id: 19010
  also: [soya sauce, shoyu, light soy sauce, dark soy sauce, ganjang]
  portion: 16 g, 1 tablespoon
  roles: umami seasoning
  is: [soy, wheat, yeast]
  family: brewed soy sauces
  traits: [fermented, aged]
  rows: { bls: R143000, amines: soy-sauce-1985, nickel: sauce-soy, oxalate: sauce-soy-2023 = 1 x 174277/1, frida: 92 }
  tips:
    gluten wheat: Tamari labelled gluten-free tastes much the same.
    soy: Coconut aminos is the closest stand-in without soya.
tamari:
  id: 19011
  also: [tamari soy sauce]
  portion: 16 g, 1 tablespoon
  wiki: Soy sauce
  roles: umami seasoning
  is: [soy, yeast]
  family: brewed soy sauces
  traits: [fermented, aged]
  risks:
    gluten wheat: Some tamari is brewed with a little wheat, unless it is labelled gluten-free.
liquid seasoning:
  id: 19012
  also: [Maggi seasoning, Maggi sauce, seasoning sauce]
  portion: 3 g, half a teaspoon
  wiki: Maggi
  roles: umami seasoning
  is: wheat
  family: brewed soy sauces
  rows: { usda: 174279 }
  estimates:
    histamine: 2 Advice lists for histamine name hydrolysed protein seasonings.
    fructans galactans: 0 A few drops bring few fructans or galactans.
    salicylate: 2 Patient lists put flavoured sauces high in salicylate.
    nickel oxalate: 0 A few drops bring little nickel or oxalate.
  risks:
    soy corn yeast: Recipes differ by country, and may use soya, corn or yeast extract.
coconut aminos:
  id: 19013
  also: [coconut amino sauce]
  portion: 5 g, 1 teaspoon
  wiki: Coconut sugar
  roles: umami seasoning
  is: plant
  traits: [fermented]
  estimates:
    fructose sorbitol mannitol galactans: 0 A teaspoon brings little fructose, sugar alcohol or galactans.
    fructans: 1 Coconut sap holds fructans, which add up beyond a teaspoon.
    salicylate: 2 Patient lists put coconut products between medium and very high in salicylate.
    oxalate nickel: 0 A teaspoon of sap brings little oxalate or nickel.
  tips:
    fructans: Some brands add garlic and onion, so choose a plain one.
fish sauce:
  id: 19014
  also: [nam pla, nuoc mam, patis, colatura, anchovy sauce, garum]
  portion: 12 g, 2 teaspoons
  roles: umami seasoning
  is: fish
  family: fermented seafood seasonings
  traits: [fermented, histidineRich]
  tips:
    fish: It seasons most Thai and Vietnamese cooking, including many vegetable dishes.
    crustaceans molluscs: A few brands include shrimp or squid, so read the label.
shrimp paste:
  id: 19015
  also: [belacan, terasi, kapi, bagoong alamang, mam tom]
  portion: 3 g, half a teaspoon
  roles: [umami seasoning, cooking paste]
  is: crustacean
  family: fermented seafood seasonings
  traits: [fermented, aged, liberator]
  risks:
    fish: Small fish are often caught and fermented along with the shrimp.
  tips:
    crustaceans: It hides in Thai curry pastes, sambal and laksa.
miso:
  id: 19016
  also: [miso paste, white miso, red miso, shiro miso, soybean paste]
  portion: 12 g, 2 teaspoons
  roles: [umami seasoning, cooking paste]
  is: [soy, yeast]
  family: fermented bean pastes
  traits: [fermented, aged]
  rows: { bls: H862200, oxalate: miso-2008 = 1 x 172442/2 }
  estimates:
    oxalate: 1 Soya beans hold oxalate, and tests of miso soup have found far more than tests of the paste.
  risks:
    gluten: Some miso is fermented with barley or wheat.
    wheat: Some miso is fermented with wheat.
  tips:
    gluten: Choose rice miso. Mugi miso is made with barley.
    fructans: Keep to a small spoonful, as fructans add up in larger amounts.
    fish: Miso sold for soup often has dashi mixed in, which is made from fish.
doenjang:
  id: 19017
  also: [Korean soybean paste, yellow bean paste, yellow bean sauce, taucu]
  portion: 12 g, 2 teaspoons
  roles: [umami seasoning, cooking paste]
  is: [soy, yeast]
  family: fermented bean pastes
  traits: [fermented, aged]
  estimates:
    fructans galactans: 1 It is mostly whole beans, so some fructans and galactans can remain.
  risks:
    gluten wheat: Most factory-made kinds include wheat flour.
fermented black beans:
  id: 19018
  also: [douchi, salted black beans]
  portion: 8 g, 2 teaspoons
  wiki: Douchi
  roles: umami seasoning
  is: soy
  family: fermented bean pastes
  traits: [fermented, aged]
  risks:
    gluten wheat: The beans are sometimes dusted with wheat flour to ferment.
    yeast: Yeasts often grow as the beans ferment.
  tips:
    soy: These are soya beans, not the black beans of Latin American cooking.
mirin:
  id: 19019
  also: [hon mirin, sweet rice wine]
  portion: 15 g, 1 tablespoon
  roles: umami seasoning
  is: plant
  family: rice cooking wines
  traits: [alcohol]
  risks:
    corn: Cheaper kinds are sweetened with corn syrup.
    yeast: Many kinds are based on yeast-brewed rice wine.
tamarind paste:
  id: 19020
  also: [tamarind concentrate, tamarind purée]
  portion: 10 g, 2 teaspoons
  wiki: Tamarind
  roles: [cooking paste, sour juice]
  is: plant
  estimates:
    fructose: 0 Tamarind holds about as much glucose as fructose.
    sorbitol mannitol: 0 Tamarind is not known for sugar alcohols.
    fructans galactans: 0 A small spoonful brings few fructans or galactans.
    histamine: 1 The pulp is stored for months, and some advice lists for histamine are wary of it.
    salicylate: 2 Concentrated fruit pastes are usually high in salicylate.
    oxalate: 1 Tamarind pulp holds some oxalate.
    nickel: 0 A small spoonful brings little nickel.
yeast extract:
  id: 19021
  also: [autolysed yeast, autolyzed yeast extract, hydrolysed yeast]
  portion: 4 g, half a teaspoon
  roles: umami seasoning
  is: yeast
  family: food yeasts
  traits: [otherAmines]
  rows: { cofid: 17-517 }
  estimates:
    salicylate: 3 Patient lists put yeast extracts among the highest in salicylate.
  risks:
    gluten: It is often made from brewer's yeast, which carries gluten from barley.
  tips:
    yeast: It flavours many stocks, crisps, soups and meat substitutes.
gluten-free soy sauce:
  id: 19022
  also: [gluten-free tamari, wheat-free soy sauce]
  portion: 16 g, 1 tablespoon
  wiki: Soy sauce
  roles: umami seasoning
  is: [soy, yeast]
  family: brewed soy sauces
  traits: [fermented, aged]
balsamic glaze:
  id: 19023
  also: [balsamic reduction, crema di balsamico]
  portion: 10 g, 2 teaspoons
  wiki: Balsamic vinegar
  roles: [vinegar, salad dressing]
  made: { balsamic vinegar: 170, sugar: 10 }
  often: { cornflour: 2, glucose syrup: 10 }
sushi vinegar:
  id: 19024
  also: [seasoned rice vinegar]
  portion: 15 g, 1 tablespoon
  wiki: Rice vinegar
  roles: vinegar
  made: { rice vinegar: 68, sugar: 26, salt: 6 }
  often: { glucose syrup: 10 }
  risks:
    gluten wheat: Some Japanese brands are based on grain vinegar, which is brewed with wheat.
kecap manis:
  id: 19025
  also: [sweet soy sauce, ketjap manis]
  portion: 18 g, 1 tablespoon
  wiki: Sweet soy sauce
  roles: umami seasoning
  made: { brown sugar: 58, soy sauce: 32, water: 10 }
ponzu:
  id: 19026
  portion: 15 g, 1 tablespoon
  roles: umami seasoning
  made: { soy sauce: 45, lemon juice: 22, rice vinegar: 15, mirin: 12, sugar: 6 }
  often: { bonito flakes: 1 }
oyster sauce:
  id: 19027
  portion: 18 g, 1 tablespoon
  roles: umami seasoning
  made: { water: 55, sugar: 22, oysters: 10, salt: 9, cornflour: 4 }
  often: { wheat flour: 2, soy sauce: 5, MSG: 2 }
  tips:
    molluscs: Vegetarian oyster sauce is made from mushrooms instead.
vegetarian oyster sauce:
  id: 19028
  also: [mushroom stir-fry sauce]
  portion: 18 g, 1 tablespoon
  wiki: Oyster sauce
  roles: umami seasoning
  made: { water: 52, sugar: 22, soy sauce: 13, salt: 6, cornflour: 4, shiitake mushroom: 3 }
  often: { yeast extract: 1 }
  overrule:
    mannitol: 1 Mushrooms are rich in mannitol, but a spoonful holds only a little of their extract.
hoisin sauce:
  id: 19029
  also: [hoisin, Peking sauce, char siu sauce]
  portion: 32 g, 2 tablespoons
  roles: [cooking sauce, table sauce]
  made: { sugar: 40, water: 28, doenjang: 20, rice vinegar: 3, cornflour: 3, garlic: 2, wheat flour: 2, salt: 2 }
  often: { sesame oil: 1, chilli powder: 0.3, Chinese five-spice: 0.3, soy sauce: 4, honey: 1.5 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
teriyaki sauce:
  id: 19030
  also: [teriyaki marinade]
  portion: 30 g, 2 tablespoons
  wiki: Teriyaki
  roles: cooking sauce
  made: { soy sauce: 40, mirin: 25, sugar: 18, water: 17 }
  often: { garlic: 1.5, fresh ginger: 1.5, cornflour: 2, sesame oil: 1, honey: 4 }
black bean sauce:
  id: 19031
  also: [black bean garlic sauce]
  portion: 30 g, 2 tablespoons
  wiki: Douchi
  roles: cooking sauce
  made: { water: 50, fermented black beans: 18, soy sauce: 12, sugar: 8, garlic: 6, rapeseed oil: 3, cornflour: 3 }
  often: { sesame oil: 1, red chilli: 1, fresh ginger: 1 }
sweet and sour sauce:
  id: 19032
  portion: 60 g, 4 tablespoons
  wiki: Sweet and sour
  roles: [cooking sauce, dip]
  made: { water: 42, sugar: 23, pineapple: 13, white vinegar: 11, tomato paste: 7, cornflour: 4 }
  often: { soy sauce: 3, onion: 6, red pepper: 5, celery: 2 }
  rows: { cofid: 17-336 }
  overrule:
    mannitol: 0 A portion holds too little celery for its mannitol to count.
plum sauce:
  id: 19033
  also: [duck sauce]
  portion: 32 g, 2 level tablespoons
  roles: [table sauce, dip]
  made: { sugar: 42, plum: 28, water: 18, rice vinegar: 7, salt: 2, fresh ginger: 2 }
  often: { cornflour: 2, red chilli: 1, garlic: 1, soy sauce: 2 }
satay sauce:
  id: 19034
  also: [peanut sauce]
  portion: 40 g, 2 heaped tablespoons
  wiki: Peanut sauce
  roles: [dip, cooking sauce]
  made: { peanuts: 30, coconut milk: 30, water: 18, brown sugar: 9, soy sauce: 6, lime juice: 3, red chilli: 2, garlic: 2 }
  often: { fish sauce: 2, shrimp paste: 0.5, shallot: 4, sesame oil: 1 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
XO sauce:
  id: 19035
  portion: 15 g, 1 tablespoon
  roles: [umami seasoning, relish]
  made: { rapeseed oil: 38, scallops: 22, prawns: 15, shallot: 10, garlic: 7, red chilli: 5, sugar: 3 }
  often: { ham: 6, soy sauce: 3, oyster sauce: 3 }
  traits: [cured]
  risks:
    fish: Many recipes add dried fish or fish sauce.
tonkatsu sauce:
  id: 19036
  also: [okonomiyaki sauce, yakisoba sauce]
  portion: 18 g, 1 tablespoon
  roles: table sauce
  made: { water: 28, sugar: 22, apple: 14, tomato paste: 12, white vinegar: 12, onion: 4, salt: 5, cornflour: 3 }
  often: { soy sauce: 5, Worcestershire sauce: 5, oyster sauce: 3, celery: 1, chicken stock: 2 }
  overrule:
    mannitol: 0 A portion holds too little celery for its mannitol to count.
gochujang:
  id: 19037
  also: [Korean chilli paste]
  portion: 18 g, 1 tablespoon
  roles: [cooking paste, heat]
  made: { glucose syrup: 30, water: 22, rice flour: 18, gochugaru: 13, doenjang: 10, salt: 7 }
  often: { wheat flour: 12, garlic: 2, onion: 2 }
  traits: [fermented]
  tips:
    gluten wheat: Many tubs use wheat or barley malt. Look for one labelled gluten-free.
ssamjang:
  id: 19038
  portion: 18 g, 1 tablespoon
  roles: [dip, cooking paste]
  made: { doenjang: 52, gochujang: 25, sugar: 7, onion: 6, garlic: 5, sesame oil: 5 }
doubanjiang:
  id: 19039
  also: [chilli bean paste, toban djan]
  portion: 15 g, 1 tablespoon
  roles: [cooking paste, heat]
  made: { red chilli: 58, broad beans: 22, salt: 14, wheat flour: 6 }
  often: { doenjang: 8, garlic: 2 }
  traits: [fermented, aged]
  overrule:
    fructose: 0 A spoonful holds too few broad beans for their fructose to count.
    galactans: 1 A spoonful holds only a few broad beans, and fermentation lowers their galactans.
chilli crisp:
  id: 19040
  also: [chili crunch, crispy chilli oil, Lao Gan Ma]
  portion: 10 g, 2 teaspoons
  wiki: Chili crisp
  roles: [heat, relish]
  made: { rapeseed oil: 60, chilli flakes: 20, onion: 9, garlic: 5, salt: 3, sugar: 2, Sichuan pepper: 1 }
  often: { fermented black beans: 5, peanuts: 5, sesame seeds: 2, MSG: 1 }
  risks:
    sulfites: Some well-known brands are preserved with sulfites.
Marmite:
  id: 19041
  also: [yeast spread]
  portion: 4 g, 1 thin spread
  roles: umami seasoning
  is: barley
  made: { yeast extract: 88, salt: 10, celery: 1, carrot: 1 }
  rows: { ciqual: 11221 }
  overrule:
    mannitol: 0 A portion holds far too little celery for its mannitol to count.
  risks:
    wheat: The brewer's yeast can carry wheat as well as barley.
Vegemite:
  id: 19042
  portion: 4 g, 1 thin spread
  roles: umami seasoning
  is: barley
  made: { yeast extract: 90, salt: 8 }
  risks:
    wheat: The yeast is grown on wheat as well as barley.
    sulfites: Its caramel colour can bring sulfites.
    celery: Its flavouring has included celery extract, which Australian labels need not name.
  tips:
    gluten: A gluten-free version is sold, made from baker's yeast.
chicken stock:
  id: 19043
  also: [chicken broth, turkey stock]
  portion: 240 g, 1 cup
  wiki: Stock (food)
  roles: stock
  made: { water: 93, chicken: 3, onion: 1.5, carrot: 1, celery: 1, salt: 0.5 }
  often: { garlic: 0.3 }
  rows: { nickel: broth-chicken-cartoned }
  estimates:
    fructans: 2 Fructans from the onion dissolve into the stock and stay after straining.
    histamine: 1 Amines can build up in meat stock as it is cooked and stored.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    yeast: Bought stock usually holds yeast extract.
    gluten wheat: Stock made up from a cube or powder often holds wheat flour.
    soy: Stock made up from a cube or powder often holds soya.
  tips:
    fructans: Make your own with carrot and the green tops of leeks or spring onions.
    gluten wheat: Homemade stock has none, and many cubes are labelled gluten-free.
beef stock:
  id: 19044
  also: [beef broth, veal stock, brown stock]
  portion: 240 g, 1 cup
  wiki: Stock (food)
  roles: stock
  made: { water: 93, beef: 3, onion: 1.5, carrot: 1, celery: 1, salt: 0.5 }
  often: { garlic: 0.3 }
  rows: { bls: Y183013 }
  estimates:
    fructans: 2 Fructans from the onion dissolve into the stock and stay after straining.
    histamine: 1 Amines can build up in meat stock as it is cooked and stored.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    yeast: Bought stock usually holds yeast extract.
    gluten wheat: Stock made up from a cube or powder often holds wheat flour.
    soy: Stock made up from a cube or powder often holds soya.
    nightshades: A little tomato is often added for colour.
  tips:
    histamine: Cool it quickly and freeze it in portions.
    gluten wheat: Homemade stock has none, and many cubes are labelled gluten-free.
pork stock:
  id: 19045
  also: [pork broth, ham stock]
  portion: 240 g, 1 cup
  wiki: Stock (food)
  roles: stock
  made: { water: 94, pork: 4, onion: 1.5, salt: 0.5 }
  often: { garlic: 0.3, celery: 1 }
  estimates:
    fructans: 2 Fructans from the onion dissolve into the stock and stay after straining.
    histamine: 1 Amines can build up in meat stock as it is cooked and stored.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    yeast: Bought stock usually holds yeast extract.
    gluten wheat: Stock made up from a cube or powder often holds wheat flour.
    soy: Stock made up from a cube or powder often holds soya.
  tips:
    gluten wheat: Homemade stock has none, and many cubes are labelled gluten-free.
vegetable stock:
  id: 19046
  also: [vegetable broth, veggie stock]
  portion: 240 g, 1 cup
  wiki: Stock (food)
  roles: stock
  made: { water: 94, onion: 1.8, carrot: 1.5, celery: 1.2, leek: 1, salt: 0.5 }
  often: { garlic: 0.3 }
  rows: { bls: X416243 }
  estimates:
    fructans: 2 Fructans from the onion and leek dissolve into the stock and stay after straining.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    yeast: Bought stock usually holds yeast extract.
    gluten wheat: Stock made up from a cube or powder often holds wheat flour.
    soy: Stock made up from a cube or powder often holds soya.
    nightshades: A little tomato is often added for colour.
  tips:
    celery: Nearly all bought stock holds celery. Carrot, parsley stalks and bay make a good one without it.
    gluten wheat: Homemade stock has none, and many cubes are labelled gluten-free.
fish stock:
  id: 19047
  also: [fish broth, fumet]
  portion: 240 g, 1 cup
  roles: stock
  made: { water: 93, cod: 4, onion: 1.5, celery: 1, salt: 0.5 }
  often: { white wine: 1.5, prawns: 1 }
  estimates:
    fructans: 2 Fructans from the onion dissolve into the stock and stay after straining.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    molluscs: Bought fish stock often includes mussel, clam or squid.
    yeast: Bought stock usually holds yeast extract.
    gluten wheat: Stock made up from a cube or powder often holds wheat flour.
    soy: Stock made up from a cube or powder often holds soya.
  tips:
    gluten wheat: Homemade stock has none, and many cubes are labelled gluten-free.
dashi:
  id: 19048
  also: [dashi stock, bonito stock, hondashi]
  portion: 200 g, 1 small bowl
  roles: stock
  made: { water: 98, bonito flakes: 1.5, kombu: 0.5 }
  often: { MSG: 0.2 }
  risks:
    dairy: Instant dashi granules are often bulked out with lactose.
    yeast: Instant dashi often holds yeast extract.
    soy gluten wheat: Dashi sachets and liquid concentrates are often seasoned with soy sauce.
  tips:
    fish: Dashi made from kombu alone has no fish.
bone broth:
  id: 19049
  portion: 240 g, 1 cup
  wiki: Broth
  roles: stock
  made: { water: 90, beef: 6, onion: 1.5, carrot: 1, celery: 1, cider vinegar: 0.3, salt: 0.3 }
  often: { chicken: 4, pork: 3, garlic: 0.3 }
  estimates:
    histamine: 2 Advice lists for histamine warn against broth that has simmered for many hours.
    fructans: 2 Fructans from the onion dissolve into the broth and stay after straining.
  overrule:
    mannitol: 0 A cup draws on too little celery for its mannitol to count.
  risks:
    nightshades: A little tomato is often added for colour.
onion-free stock:
  id: 19050
  also: [low-FODMAP stock, low-FODMAP broth]
  portion: 240 g, 1 cup
  wiki: Stock (food)
  roles: stock
  made: { water: 95, carrot: 3, chives: 1, parsley: 0.5, salt: 0.5 }
  often: { chicken: 3, maltodextrin: 0.3 }
  risks:
    beef: It also comes in a beef flavour.
    celery: Some recipes use a little celery or celeriac.
    yeast: Bought stock usually holds yeast extract.
    nightshades: A little tomato is often added for colour.
stock cube:
  id: 19051
  also: [bouillon cube, bouillon, stock powder, stock pot, Oxo cube, Maggi cube]
  portion: 5 g, half a cube
  wiki: Bouillon cube
  roles: stock
  made: { salt: 56, palm oil: 22, sugar: 8, yeast extract: 6, onion powder: 5 }
  often: { potato starch: 16, wheat flour: 15, MSG: 10, cornflour: 8, chicken: 3, beef: 3, celery seed: 0.5, garlic powder: 1, soy sauce: 1 }
  rows: { bls: R810000 }
  risks:
    dairy: Some cubes hold lactose or other milk solids.
    pork: Ham and pork cubes are common, and some meat cubes hold pork fat.
  tips:
    fructans: Almost all cubes hold onion or garlic, sometimes listed only as flavouring.
vegetable stock cube:
  id: 19052
  also: [vegetable bouillon, vegetable stock powder]
  portion: 5 g, half a cube
  wiki: Bouillon cube
  roles: stock
  made: { salt: 55, palm oil: 20, yeast extract: 7, onion powder: 6, sugar: 4, carrot: 3, celery: 2 }
  often: { potato starch: 16, wheat flour: 12, MSG: 8, cornflour: 8, garlic powder: 1, soy sauce: 1 }
  rows: { bls: R821000 }
  overrule:
    mannitol: 0 A portion holds far too little celery for its mannitol to count.
  risks:
    dairy: Some brands hold lactose.
gravy:
  id: 19053
  also: [brown gravy, meat gravy, chicken gravy, turkey gravy]
  portion: 70 g, 1 small ladle
  roles: gravy
  made: { chicken stock: 90, wheat flour: 5, rapeseed oil: 4, salt: 0.5 }
  often: { beef stock: 45, butter: 3, lard: 2, red wine: 1.5, cornflour: 2, soya lecithin: 0.1 }
  rows: { bls: X330043, nickel: brown-gravy-canned-or-bottled, oxalate: gravy-2008 = 1 x 171564/1 }
  tips:
    gluten wheat: Thicken the meat juices with cornflour instead of flour.
gravy granules:
  id: 19054
  also: [instant gravy, gravy powder, gravy mix, Bisto]
  portion: 5 g, 1 heaped teaspoon
  wiki: Gravy
  roles: gravy
  made: { potato starch: 42, maltodextrin: 22, palm oil: 16, salt: 12, onion powder: 1.5, sugar: 4, MSG: 1.5, soya lecithin: 1 }
  often: { wheat flour: 10, yeast extract: 2, beef: 1, skimmed milk powder: 3, celery seed: 0.2 }
  rows: { bls: R910000 }
onion gravy:
  id: 19055
  portion: 80 g, 1 ladle
  roles: gravy
  made: { beef stock: 70, onion: 30, butter: 4, wheat flour: 4 }
  often: { red wine: 6, Worcestershire sauce: 1, mustard: 0.5, cornflour: 2 }
  rows: { bls: X323243 }
sausage gravy:
  id: 19056
  also: [country gravy, sawmill gravy]
  portion: 120 g, half a cup
  roles: gravy
  made: { milk: 70, pork sausage: 24, wheat flour: 5, black pepper: 0.3, salt: 0.5 }
red wine sauce:
  id: 19057
  also: [red wine jus, bordelaise sauce, demi-glace]
  portion: 50 g, 3 tablespoons
  wiki: Bordelaise sauce
  roles: gravy
  made: { beef stock: 70, red wine: 45, shallot: 8, butter: 6 }
  often: { wheat flour: 2 }
  rows: { bls: X339153 }
peppercorn sauce:
  id: 19058
  also: [sauce au poivre]
  portion: 50 g, 3 tablespoons
  roles: gravy
  made: { double cream: 45, beef stock: 40, shallot: 7, butter: 4, brandy: 4, black pepper: 2 }
  often: { wheat flour: 2, Dijon mustard: 1, Worcestershire sauce: 1, cornflour: 1 }
  rows: { ciqual: 11182 }
mushroom sauce:
  id: 19059
  also: [creamy mushroom sauce]
  portion: 80 g, 1 ladle
  roles: [gravy, pasta sauce]
  made: { mushroom: 40, double cream: 30, vegetable stock: 22, onion: 8, butter: 4 }
  often: { wheat flour: 3, garlic: 1, white wine: 5, beef stock: 15, cornflour: 1 }
  rows: { bls: X322243, ciqual: 11192 }
bread sauce:
  id: 19060
  portion: 50 g, 3 tablespoons
  roles: gravy
  made: { milk: 75, white bread: 15, onion: 6, butter: 4, cloves: 0.1, nutmeg: 0.1 }
  rows: { cofid: 17-772 }
  estimates:
    fructans: 1 A whole onion steeps in the milk, and its fructans add to those of the bread.
ketchup:
  id: 19061
  also: [tomato ketchup, catsup]
  portion: 17 g, 1 tablespoon
  roles: table sauce
  made: { tomato paste: 35, water: 30, sugar: 20, white vinegar: 13, salt: 2 }
  often: { onion powder: 0.3, glucose syrup: 8 }
  rows: { bls: R141100, frida: 1262, nickel: ketchup-tomato, oxalate: catsup-ketchup-2023 = 1 x 168556/1 }
  overrule:
    fructans: 1 It holds only a trace of onion, and FODMAP testing finds a sachet low in fructans.
  risks:
    celery: Some well-known brands list celery among their spices.
  tips:
    fructose: Choose one sweetened with sugar rather than glucose-fructose syrup, and keep to a sachet.
curry ketchup:
  id: 19062
  also: [currywurst sauce]
  portion: 17 g, 1 tablespoon
  roles: table sauce
  made: { ketchup: 97, curry powder: 3 }
  often: { cornflour: 2 }
  rows: { bls: R141200 }
brown sauce:
  id: 19063
  also: [HP Sauce, steak sauce, A1 sauce]
  portion: 17 g, 1 tablespoon
  roles: table sauce
  made: { tomato: 30, malt vinegar: 25, sugar: 15, molasses: 10, water: 8, date: 4, cornflour: 3, tamarind paste: 3, salt: 2 }
  often: { rye flour: 2, onion powder: 0.5, garlic powder: 0.2, mustard powder: 0.2, celery seed: 0.1, wheat flour: 1 }
  estimates:
    salicylate: 3 Patient lists put spiced bottled sauces among the highest in salicylate.
  overrule:
    galactans: 0 A spoonful holds too little rye flour for its galactans to count.
    oxalate: 1 Its dates, tamarind and molasses bring a little oxalate.
barbecue sauce:
  id: 19064
  also: [BBQ sauce]
  portion: 34 g, 2 tablespoons
  roles: table sauce
  made: { water: 27, tomato paste: 25, sugar: 24, white vinegar: 14, molasses: 5, cornflour: 2, salt: 2, onion powder: 0.6, garlic powder: 0.4 }
  often: { mustard powder: 0.5, Worcestershire sauce: 1.5, celery seed: 0.1, honey: 3, soy sauce: 1 }
  rows: { bls: R148200, nickel: sauce-barbecue, oxalate: sauce-barbecue-2023 = 2 x 74406010/1 }
Worcestershire sauce:
  id: 19065
  also: [Worcester sauce, Lea & Perrins]
  portion: 6 g, 1 teaspoon
  roles: [umami seasoning, table sauce]
  made: { malt vinegar: 38, white vinegar: 26, molasses: 12, sugar: 11, salt: 4, anchovies: 3, tamarind paste: 3, onion: 1.5, garlic: 1, cloves: 0.2 }
  often: { chilli powder: 0.2, soy sauce: 1.5 }
  traits: [fermented]
  overrule:
    fructans: 0 Despite the onion and garlic, FODMAP testing finds this long-matured sauce low in fructans.
    oxalate nickel: 0 A teaspoon holds too little molasses, tamarind or spice to bring much oxalate or nickel.
  risks:
    corn: Many American brands are sweetened with corn syrup.
  tips:
    gluten: The British recipe uses barley malt vinegar, while the American one uses spirit vinegar.
    fish: Vegan versions leave out the anchovies.
mustard:
  id: 19066
  also: [yellow mustard, American mustard, prepared mustard, German mustard]
  portion: 5 g, 1 teaspoon
  wiki: Mustard (condiment)
  roles: table sauce
  made: { water: 45, white vinegar: 33, mustard seeds: 18, salt: 3, turmeric: 0.5 }
  often: { paprika: 0.3 }
  rows: { bls: R132000, frida: 433, nickel: mustard-yellow-plain, oxalate: mustard-yellow-2023 = 1 x 172234/1 }
  overrule:
    oxalate: 0 The trace of turmeric adds very little.
  tips:
    gluten wheat: In Britain, plain mustard often means English mustard, which usually holds wheat flour.
    sulfites: Yellow mustard seldom has sulfites, but Dijon usually does.
Dijon mustard:
  id: 19067
  also: [Dijon]
  portion: 5 g, 1 teaspoon
  roles: table sauce
  made: { water: 44, mustard seeds: 29, white vinegar: 21, salt: 6 }
  often: { white wine: 1.5 }
  rows: { bls: R133000 }
  risks:
    sulfites: Most Dijon mustard is preserved with sulfites to keep it pale.
English mustard:
  id: 19068
  also: [hot mustard]
  portion: 5 g, 1 teaspoon
  wiki: Mustard (condiment)
  roles: [table sauce, heat]
  made: { water: 54, mustard powder: 24, sugar: 12, salt: 8, turmeric: 0.8, citric acid: 1 }
  often: { wheat flour: 6 }
  tips:
    gluten wheat: The jar usually holds wheat flour. Mix your own from pure mustard powder.
wholegrain mustard:
  id: 19069
  also: [grainy mustard, seeded mustard, stone-ground mustard]
  portion: 8 g, 1 heaped teaspoon
  wiki: Mustard (condiment)
  roles: table sauce
  made: { water: 38, mustard seeds: 32, white vinegar: 25, salt: 5 }
  often: { white wine vinegar: 10 }
  rows: { ciqual: 11021 }
honey mustard:
  id: 19070
  also: [honey mustard dressing, honey mustard sauce]
  portion: 30 g, 2 tablespoons
  wiki: Mustard (condiment)
  roles: [salad dressing, dip]
  made: { Dijon mustard: 30, honey: 30, rapeseed oil: 30, cider vinegar: 10 }
  often: { mayonnaise: 30 }
  rows: { bls: X3A8020 }
mayonnaise:
  id: 19071
  also: [mayo]
  portion: 15 g, 1 tablespoon
  roles: [creamy dressing, table sauce]
  made: { rapeseed oil: 78, egg yolk: 7, water: 8, white vinegar: 4, sugar: 1.5, salt: 1 }
  often: { mustard: 1.5, lemon juice: 0.5 }
  rows: { bls: Q991000, nickel: mayonnaise, oxalate: mayonnaise-2023 = 1 x 83107000/2 }
  overrule:
    salicylate: 1 It holds little vinegar, and patient lists put mayonnaise in the medium group for salicylate.
  risks:
    soy: American and Japanese brands are usually made with soya oil.
  tips:
    egg: Vegan mayonnaise works the same way in sandwiches and salads.
light mayonnaise:
  id: 19072
  also: [low-fat mayonnaise, light mayo]
  portion: 15 g, 1 tablespoon
  wiki: Mayonnaise
  roles: creamy dressing
  made: { water: 56, rapeseed oil: 26, white vinegar: 6, cornflour: 4, egg yolk: 4, sugar: 2.5, salt: 1.5 }
  often: { mustard: 1.5, double cream: 1, lemon juice: 0.5 }
  rows: { bls: Q993000, usda: 173594 }
  overrule:
    salicylate: 1 It holds little vinegar, and patient lists put mayonnaise in the medium group for salicylate.
  risks:
    soy: American brands are usually made with soya oil.
salad cream:
  id: 19073
  also: [Miracle Whip]
  portion: 15 g, 1 tablespoon
  roles: creamy dressing
  made: { water: 30, white vinegar: 24, rapeseed oil: 23, sugar: 15, egg yolk: 3, cornflour: 2, mustard powder: 1.5, salt: 1.5 }
  rows: { bls: Q998000 }
  risks:
    soy: American brands are usually made with soya oil.
    dairy: Some European brands add yoghurt or milk protein.
    nightshades: American brands are usually seasoned with paprika.
aioli:
  id: 19074
  also: [garlic mayonnaise, garlic mayo, alioli, garlic sauce]
  portion: 20 g, 1 heaped tablespoon
  roles: [creamy dressing, dip]
  made: { mayonnaise: 75, olive oil: 15, garlic: 7, lemon juice: 3 }
  often: { yoghurt: 8 }
  rows: { bls: X344260 }
  estimates:
    fructans: 2 Raw garlic is its main flavour, and is very rich in fructans.
  tips:
    fructans: Stir garlic-infused oil into plain mayonnaise instead.
tartare sauce:
  id: 19075
  also: [tartar sauce]
  portion: 30 g, 2 tablespoons
  wiki: Tartar sauce
  roles: [creamy dressing, table sauce]
  made: { mayonnaise: 75, gherkin: 13, capers: 7, lemon juice: 3, parsley: 1.5 }
  often: { sour cream: 8, onion: 4, cornflour: 2 }
  rows: { bls: X344360 }
remoulade:
  id: 19076
  portion: 30 g, 2 tablespoons
  roles: creamy dressing
  made: { mayonnaise: 72, gherkin: 14, mustard: 5, capers: 4, sugar: 3, parsley: 1.5 }
  often: { onion: 4, anchovies: 1, curry powder: 0.5, cornflour: 2, yoghurt: 5 }
  rows: { bls: Q999000 }
Marie Rose sauce:
  id: 19077
  also: [prawn cocktail sauce, seafood sauce, fry sauce]
  portion: 30 g, 2 tablespoons
  roles: [creamy dressing, dip]
  made: { mayonnaise: 68, ketchup: 28, lemon juice: 3 }
  often: { double cream: 8, Worcestershire sauce: 1.5, hot sauce: 0.5, brandy: 1 }
  rows: { bls: X346360 }
Thousand Island dressing:
  id: 19078
  also: [burger sauce, Russian dressing]
  portion: 30 g, 2 tablespoons
  roles: [creamy dressing, salad dressing]
  made: { mayonnaise: 58, ketchup: 20, gherkin: 12, onion: 4, sugar: 4, mustard: 2 }
  often: { Worcestershire sauce: 1, yoghurt: 5 }
  rows: { usda: 171402 }
ranch dressing:
  id: 19079
  also: [ranch, ranch dip]
  portion: 30 g, 2 tablespoons
  roles: [creamy dressing, dip]
  made: { mayonnaise: 52, buttermilk: 32, sour cream: 12, chives: 1, dill: 0.5, garlic powder: 1, onion powder: 1, salt: 0.5 }
  often: { MSG: 0.4, xanthan gum: 0.2 }
  rows: { usda: 173592, nickel: salad-dressing-ranch-regular, oxalate: salad-dressing-creamy-ranch-regular-2023 = 1.5 x 173592/1 }
Caesar dressing:
  id: 19080
  portion: 30 g, 2 tablespoons
  wiki: Caesar salad
  roles: [creamy dressing, salad dressing]
  made: { rapeseed oil: 55, lemon juice: 11, Parmesan: 10, egg yolk: 8, water: 6, anchovies: 4, garlic: 2, Dijon mustard: 2 }
  often: { Worcestershire sauce: 2, xanthan gum: 0.2 }
  rows: { bls: X354040 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
blue cheese dressing:
  id: 19081
  also: [blue cheese dip, Roquefort dressing]
  portion: 30 g, 2 tablespoons
  roles: [creamy dressing, dip]
  made: { mayonnaise: 40, sour cream: 22, blue cheese: 20, buttermilk: 15, white vinegar: 3 }
  often: { garlic powder: 0.3, Worcestershire sauce: 0.5, xanthan gum: 0.2, white wine vinegar: 3 }
  rows: { bls: X354060 }
vinaigrette:
  id: 19082
  also: [French dressing]
  portion: 30 g, 2 tablespoons
  roles: salad dressing
  made: { olive oil: 68, white wine vinegar: 24, Dijon mustard: 6, salt: 1 }
  often: { garlic: 1, shallot: 3, honey: 3 }
  rows: { bls: X359253, ciqual: 11110, oxalate: salad-dressing-olive-oil-and-vinegar-2023 = 1.5 x 83106000/2 }
  tips:
    nightshades: American bottled French dressing is different, and is made with tomato and paprika.
balsamic dressing:
  id: 19083
  also: [balsamic vinaigrette]
  portion: 30 g, 2 tablespoons
  wiki: Vinaigrette
  roles: salad dressing
  made: { olive oil: 64, balsamic vinegar: 34, salt: 1 }
  often: { Dijon mustard: 4, honey: 4, garlic: 1 }
Italian dressing:
  id: 19084
  portion: 30 g, 2 tablespoons
  roles: salad dressing
  made: { water: 38, rapeseed oil: 28, white wine vinegar: 20, sugar: 8, salt: 2, garlic: 1.5, red pepper: 1, onion powder: 1, oregano: 0.5 }
  often: { Parmesan: 1.5, xanthan gum: 0.3, mustard: 1 }
  rows: { usda: 171019, nickel: salad-dressing-italian-regular, oxalate: salad-dressing-italian-regular-2023 = 1.5 x 171019/1 }
  risks:
    soy: American brands are usually made with soya oil.
lemon dressing:
  id: 19085
  also: [lemon vinaigrette, ladolemono]
  portion: 30 g, 2 tablespoons
  wiki: Vinaigrette
  roles: salad dressing
  made: { olive oil: 65, lemon juice: 34, salt: 1 }
  often: { Dijon mustard: 3, garlic: 1, honey: 3 }
  rows: { bls: X351140 }
yoghurt dressing:
  id: 19086
  also: [yogurt dressing, yoghurt sauce]
  portion: 30 g, 2 tablespoons
  wiki: Salad dressing
  roles: [creamy dressing, salad dressing]
  made: { yoghurt: 82, olive oil: 10, lemon juice: 6, chives: 1, salt: 1 }
  often: { garlic: 1.5, mustard: 2, mayonnaise: 15 }
  rows: { bls: X357340 }
sesame dressing:
  id: 19087
  also: [goma dressing, goma dare]
  portion: 30 g, 2 tablespoons
  wiki: Salad dressing
  roles: salad dressing
  made: { rapeseed oil: 35, soy sauce: 16, sesame seeds: 14, rice vinegar: 14, sugar: 12, water: 9 }
  often: { egg yolk: 2, xanthan gum: 0.2, mustard: 0.5 }
tahini sauce:
  id: 19088
  also: [tahini dressing]
  portion: 30 g, 2 tablespoons
  wiki: Tahini
  roles: [salad dressing, dip]
  made: { tahini: 45, water: 35, lemon juice: 17, garlic: 2, salt: 1 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
hot sauce:
  id: 19089
  also: [Tabasco, hot pepper sauce, chilli sauce, Louisiana hot sauce]
  portion: 5 g, 1 teaspoon
  roles: [heat, table sauce]
  made: { white vinegar: 60, red chilli: 35, salt: 5 }
  often: { garlic: 1.5, xanthan gum: 0.2 }
  traits: [fermented]
  overrule:
    fructans: 1 Some brands add garlic, but a spoonful holds only a trace of its fructans.
  tips:
    fructans: The simplest kinds hold only chillies, vinegar and salt.
sriracha:
  id: 19090
  also: [sriracha sauce]
  portion: 6 g, 1 teaspoon
  roles: [heat, table sauce]
  made: { red chilli: 65, sugar: 18, garlic: 6, white vinegar: 6, salt: 5 }
  often: { xanthan gum: 0.3 }
  traits: [fermented]
  rows: { usda: 171186 }
  overrule:
    fructans: 1 A teaspoon holds only a sliver of garlic, but its fructans soon add up.
  risks:
    sulfites: Some well-known brands are preserved with sulfites.
  tips:
    fructans: It holds garlic, so keep to a teaspoon.
sweet chilli sauce:
  id: 19091
  also: [Thai sweet chili sauce]
  portion: 30 g, 2 tablespoons
  wiki: Sweet chili sauce
  roles: [table sauce, dip]
  made: { sugar: 42, water: 30, red chilli: 12, white vinegar: 7, garlic: 5, salt: 2, cornflour: 2 }
  often: { fish sauce: 1.5 }
Buffalo sauce:
  id: 19092
  also: [wing sauce]
  portion: 30 g, 2 tablespoons
  wiki: Buffalo wing
  roles: [table sauce, heat]
  made: { hot sauce: 60, butter: 38, garlic powder: 0.7 }
  often: { Worcestershire sauce: 1.5 }
peri-peri sauce:
  id: 19093
  also: [piri-piri sauce]
  portion: 20 g, 1 tablespoon
  wiki: Peri-peri
  roles: [table sauce, heat]
  made: { water: 30, white vinegar: 22, red chilli: 12, lemon juice: 12, onion: 10, sunflower oil: 7, garlic: 4, salt: 3 }
  often: { xanthan gum: 0.3 }
sambal oelek:
  id: 19094
  also: [sambal ulek]
  portion: 6 g, 1 teaspoon
  wiki: Sambal
  roles: [heat, cooking paste]
  made: { red chilli: 85, salt: 9, white vinegar: 6 }
  rows: { bls: R146100 }
  risks:
    sulfites: Some brands are preserved with sulfites.
sambal:
  id: 19095
  also: [sambal belacan, sambal terasi, nam prik pao]
  portion: 20 g, 1 tablespoon
  roles: [heat, relish]
  made: { red chilli: 45, shallot: 22, rapeseed oil: 12, brown sugar: 8, garlic: 6, shrimp paste: 4, tamarind paste: 3 }
  often: { anchovies: 3 }
  risks:
    treeNuts: Some kinds are thickened with candlenuts.
harissa:
  id: 19096
  also: [harissa paste, rose harissa]
  portion: 10 g, 2 teaspoons
  roles: [heat, cooking paste]
  made: { red chilli: 68, olive oil: 15, garlic: 7, ground coriander: 4, caraway seeds: 3, salt: 3 }
  rows: { ciqual: 11112 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
chipotle paste:
  id: 19097
  also: [chipotles in adobo]
  portion: 10 g, 2 teaspoons
  wiki: Chipotle
  roles: [heat, cooking paste]
  made: { water: 30, chipotle: 22, tomato paste: 16, onion: 12, white vinegar: 10, sugar: 5, garlic: 2, salt: 3 }
  often: { cornflour: 1, wheat flour: 1 }
zhoug:
  id: 19098
  also: [zhug, schug, sahawiq]
  portion: 15 g, 1 tablespoon
  wiki: Zhug
  roles: [heat, relish]
  made: { fresh coriander: 38, olive oil: 28, green chilli: 22, garlic: 7, lemon juice: 3, cumin: 1, salt: 1 }
nuoc cham:
  id: 19099
  also: [Vietnamese dipping sauce]
  portion: 30 g, 2 tablespoons
  wiki: Nước chấm
  roles: [dip, salad dressing]
  made: { water: 46, fish sauce: 19, sugar: 16, lime juice: 14, garlic: 3, red chilli: 2 }
  estimates:
    salicylate: 1 Chilli is very high in salicylate, and some cooks use a lot.
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
horseradish sauce:
  id: 19100
  also: [creamed horseradish, horseradish cream]
  portion: 30 g, 2 tablespoons
  wiki: Horseradish
  roles: [table sauce, heat]
  made: { horseradish: 32, water: 24, rapeseed oil: 18, white vinegar: 15, sugar: 9, salt: 2 }
  often: { double cream: 8, egg yolk: 3, mustard powder: 1, cornflour: 1 }
  rows: { bls: U990200 }
  risks:
    sulfites: Grated horseradish is usually kept white with sulfites.
    soy: American brands are usually made with soya oil.
wasabi paste:
  id: 19101
  also: [wasabi]
  portion: 5 g, 1 teaspoon
  wiki: Wasabi
  roles: [heat, table sauce]
  made: { horseradish: 35, water: 38, cornflour: 12, rapeseed oil: 9, salt: 6 }
  often: { mustard powder: 3 }
  rows: { bls: R913000, fodmap: horseradish-sauce-wasabi }
  ignore:
    bls sorbitol: The table gives none, but paste in tubes is commonly made with sorbitol.
  risks:
    dairy: Paste in tubes is often bulked out with lactose.
    soy: Some brands use soya oil or fibre.
  tips:
    sorbitol: Wasabi powder mixed with water usually has no sorbitol.
mint sauce:
  id: 19102
  also: [mint jelly]
  portion: 10 g, 2 teaspoons
  roles: [table sauce, relish]
  made: { white vinegar: 35, water: 24, mint: 22, sugar: 18, salt: 1 }
  often: { malt vinegar: 15, xanthan gum: 0.3 }
  rows: { cofid: 17-707 }
cranberry sauce:
  id: 19103
  also: [cranberry jelly]
  portion: 70 g, 4 tablespoons
  roles: relish
  made: { cranberry: 42, sugar: 36, water: 22 }
  often: { glucose syrup: 15 }
  rows: { salicylate: cranberry-sauce, usda: 173961, oxalate: cranberry-sauce-canned-sweetened-2023 = 0.125 x 173961/1 }
  tips:
    fructose: American canned kinds often use high-fructose corn syrup. Choose one made with sugar.
white sauce:
  id: 19104
  also: [béchamel, béchamel sauce, parsley sauce]
  portion: 80 g, 1 ladle
  wiki: Béchamel sauce
  roles: [cooking sauce, pasta sauce]
  made: { milk: 88, butter: 7, wheat flour: 7, salt: 0.5 }
  often: { cornflour: 2 }
  rows: { bls: X320253, oxalate: cream-sauce-homemade-2008 = 1 x 174525/1 }
  tips:
    lactose: It works just as well with lactose-free milk.
    gluten wheat: Thicken it with cornflour or rice flour instead.
cheese sauce:
  id: 19105
  also: [Mornay sauce]
  portion: 80 g, 1 ladle
  wiki: Mornay sauce
  roles: [cooking sauce, pasta sauce]
  made: { milk: 72, Cheddar: 18, butter: 5, wheat flour: 5 }
  often: { mustard powder: 0.3, cornflour: 2, egg yolk: 2 }
  rows: { bls: X327143 }
Alfredo sauce:
  id: 19106
  also: [creamy pasta sauce]
  portion: 80 g, 1 ladle
  wiki: Fettuccine Alfredo
  roles: pasta sauce
  made: { double cream: 62, Parmesan: 22, butter: 14, garlic: 1.5 }
  often: { milk: 25, egg yolk: 2, cornflour: 2, wheat flour: 2 }
carbonara sauce:
  id: 19107
  portion: 100 g, 1 large ladle
  wiki: Carbonara
  roles: pasta sauce
  made: { single cream: 55, bacon: 20, Parmesan: 13, egg yolk: 11, black pepper: 0.3 }
  often: { cornflour: 2, garlic: 1, onion: 3, wheat flour: 2 }
tomato pasta sauce:
  id: 19108
  also: [marinara sauce, pasta sauce, tomato sauce, spaghetti sauce, napoletana sauce, pomodoro sauce]
  portion: 125 g, half a cup
  wiki: Marinara sauce
  roles: pasta sauce
  made: { canned tomato: 85, onion: 10, olive oil: 4, garlic: 1.5, sugar: 1, salt: 0.8, basil: 0.5 }
  often: { celery: 2, cornflour: 1 }
  rows: { bls: X321813, nickel: sauce-tomato-pasta, oxalate: marinara-spaghetti-sauce-ready-to-serve-2023 = 1 x 171192/1 }
  overrule:
    mannitol: 0 A portion holds too little celery for its mannitol to count.
  tips:
    fructans: Simmer plain canned tomatoes with garlic-infused oil and basil instead.
    dairy: A few plain-looking jars add cheese, so check the label.
arrabbiata sauce:
  id: 19109
  also: [arrabiata]
  portion: 125 g, half a cup
  roles: pasta sauce
  made: { canned tomato: 92, olive oil: 5, garlic: 2, red chilli: 2, salt: 0.8 }
  often: { onion: 8 }
  estimates:
    nickel: 2 Plain tomato pasta sauce has tested high in nickel, and this is made the same way.
puttanesca sauce:
  id: 19110
  portion: 125 g, half a cup
  wiki: Spaghetti alla puttanesca
  roles: pasta sauce
  made: { canned tomato: 78, black olives: 10, olive oil: 5, capers: 3, anchovies: 3, garlic: 2, chilli flakes: 0.2 }
  estimates:
    nickel: 2 Plain tomato pasta sauce has tested high in nickel, and this is made the same way.
Bolognese sauce:
  id: 19111
  also: [ragù, meat sauce]
  portion: 180 g, 2 ladles
  roles: pasta sauce
  made: { canned tomato: 48, beef: 33, onion: 10, carrot: 5, celery: 4, olive oil: 2, garlic: 1, salt: 0.7 }
  often: { pork: 12, red wine: 7, milk: 6, stock cube: 0.7 }
  rows: { bls: Y038213 }
  estimates:
    nickel: 1 It is about half tomato sauce, which has tested fairly high in nickel.
  overrule:
    mannitol: 1 Celery is rich in mannitol, but a portion holds only a small piece.
pizza sauce:
  id: 19112
  portion: 50 g, 3 tablespoons
  wiki: Tomato sauce
  roles: [pasta sauce, cooking sauce]
  made: { canned tomato: 82, tomato paste: 12, olive oil: 3, sugar: 1, salt: 1, oregano: 0.4 }
  often: { garlic: 1.5, onion: 6, cornflour: 1 }
  rows: { ciqual: 25525 }
pesto:
  id: 19113
  also: [green pesto, basil pesto, pesto Genovese]
  portion: 30 g, 2 tablespoons
  roles: pasta sauce
  made: { olive oil: 40, basil: 30, Parmesan: 15, pine nuts: 10, garlic: 3, salt: 1 }
  often: { cashews: 8 }
  rows: { bls: X372012 }
  estimates:
    oxalate: 2 Basil and pine nuts both hold oxalate, and pesto packs in a lot of them.
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
    galactans: 1 Cashews are rich in galactans, but a portion holds only a nut or two.
  risks:
    egg: Jars often use Grana Padano, which is made with lysozyme from egg.
    nightshades: Jars are often thickened with potato flakes.
  tips:
    treeNuts: Most jars replace some of the pine nuts with cashews.
    peanuts: Cheap pesto is occasionally made with peanuts, so ask when eating out.
red pesto:
  id: 19114
  also: [pesto rosso, sun-dried tomato pesto]
  portion: 30 g, 2 tablespoons
  wiki: Pesto
  roles: pasta sauce
  made: { olive oil: 38, sun-dried tomato: 20, tomato paste: 18, Parmesan: 8, cashews: 7, basil: 6, garlic: 2, salt: 1 }
  often: { pine nuts: 2, white wine vinegar: 2 }
  rows: { bls: X3A7010 }
  overrule:
    galactans: 1 Cashews are rich in galactans, but a portion holds only a nut or two.
  risks:
    egg: Jars often use Grana Padano, which is made with lysozyme from egg.
hollandaise:
  id: 19115
  also: [hollandaise sauce, mousseline sauce]
  portion: 45 g, 3 tablespoons
  wiki: Hollandaise sauce
  roles: [cooking sauce, creamy dressing]
  made: { butter: 66, egg yolk: 22, water: 6, lemon juice: 5, salt: 0.6 }
  often: { white wine vinegar: 3, Dijon mustard: 1, cayenne pepper: 0.1 }
  rows: { bls: X371043 }
béarnaise sauce:
  id: 19116
  also: [béarnaise]
  portion: 45 g, 3 tablespoons
  roles: [cooking sauce, gravy]
  made: { butter: 62, egg yolk: 20, white wine vinegar: 9, shallot: 6, tarragon: 2, salt: 0.6 }
  often: { white wine: 5 }
  rows: { bls: X371143 }
  estimates:
    fructans: 1 It is built on shallots, whose fructans stay in even after straining.
  risks:
    mustard: Jars and packet mixes often hold mustard.
beurre blanc:
  id: 19117
  portion: 45 g, 3 tablespoons
  roles: cooking sauce
  made: { butter: 62, white wine: 28, shallot: 10, white wine vinegar: 6 }
  often: { double cream: 12, fish stock: 15, wheat flour: 2 }
  rows: { ciqual: 11140 }
chimichurri:
  id: 19118
  portion: 25 g, 2 small tablespoons
  roles: [relish, salad dressing]
  made: { olive oil: 52, parsley: 24, red wine vinegar: 15, garlic: 6, oregano: 1.5, chilli flakes: 0.7, salt: 1 }
Italian salsa verde:
  id: 19119
  also: [green herb sauce]
  portion: 25 g, 2 small tablespoons
  wiki: Green sauce
  roles: relish
  made: { olive oil: 48, parsley: 28, capers: 9, anchovies: 6, white wine vinegar: 6, garlic: 3 }
  often: { Dijon mustard: 3, white bread: 6, egg: 5 }
  rows: { bls: X3A7020 }
romesco:
  id: 19120
  also: [romesco sauce]
  portion: 40 g, 2 heaped tablespoons
  roles: [dip, cooking sauce]
  made: { red pepper: 32, tomato: 24, olive oil: 20, almonds: 12, hazelnuts: 5, red wine vinegar: 4, garlic: 3 }
  often: { white bread: 6 }
mole sauce:
  id: 19121
  also: [mole paste, mole negro]
  portion: 80 g, 1 ladle
  wiki: Mole (sauce)
  roles: cooking sauce
  made: { chicken stock: 50, tomato: 12, dried chilli: 9, onion: 7, dark chocolate: 5, almonds: 4, peanuts: 4, raisins: 4, sesame seeds: 3, garlic: 1.5, cinnamon: 0.3 }
  often: { lard: 4, white bread: 3, cornflour: 1 }
enchilada sauce:
  id: 19122
  portion: 60 g, 4 tablespoons
  wiki: Enchilada
  roles: cooking sauce
  made: { water: 72, tomato paste: 15, dried chilli: 5, rapeseed oil: 4, garlic powder: 0.7, onion powder: 0.7, cumin: 0.5, salt: 1 }
  often: { wheat flour: 3, cornflour: 2, chicken stock: 40 }
  rows: { usda: 174074 }
curry sauce:
  id: 19123
  also: [chip shop curry sauce, Chinese curry sauce]
  portion: 100 g, 1 small pot
  wiki: Curry
  roles: [cooking sauce, gravy]
  made: { water: 70, onion: 12, wheat flour: 6, palm oil: 5, curry powder: 3, sugar: 3, salt: 1 }
  often: { stock cube: 1, garlic: 1, apple: 4, skimmed milk powder: 1 }
  rows: { ciqual: 11132 }
tikka masala sauce:
  id: 19124
  also: [butter chicken sauce, makhani sauce]
  portion: 125 g, half a cup
  wiki: Chicken tikka masala
  roles: cooking sauce
  made: { canned tomato: 45, onion: 20, single cream: 14, yoghurt: 9, rapeseed oil: 4, sugar: 3, garlic: 2, fresh ginger: 1.5, tandoori masala: 2 }
  often: { cashews: 4, cornflour: 2, butter: 3 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of almonds or cashews.
korma sauce:
  id: 19125
  portion: 125 g, half a cup
  wiki: Korma
  roles: cooking sauce
  made: { water: 30, onion: 20, coconut milk: 20, single cream: 16, sugar: 5, rapeseed oil: 4, garlic: 1.5, fresh ginger: 1.5, curry powder: 1.5 }
  often: { almonds: 4, cashews: 4, cornflour: 2 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of almonds or cashews.
Japanese curry roux:
  id: 19126
  also: [curry roux, curry cubes, Golden Curry]
  portion: 20 g, 1 block
  wiki: Japanese curry
  roles: cooking paste
  made: { palm oil: 35, wheat flour: 30, sugar: 11, curry powder: 11, salt: 10, onion powder: 3 }
  often: { MSG: 3, cornflour: 5, lard: 10, beef: 1, skimmed milk powder: 2, soy sauce: 1, honey: 0.5, peanuts: 0.5 }
Indian curry paste:
  id: 19127
  also: [tikka paste, balti paste, Madras paste, tandoori paste, rogan josh paste]
  portion: 30 g, 2 tablespoons
  wiki: Curry
  roles: cooking paste
  made: { water: 28, rapeseed oil: 28, ground coriander: 9, tomato paste: 8, cumin: 5, turmeric: 4, chilli powder: 4, salt: 5, garlic: 3, fresh ginger: 3, tamarind paste: 3 }
  often: { onion powder: 3, mustard powder: 1.5, cornflour: 3 }
Thai red curry paste:
  id: 19128
  also: [red curry paste, Thai curry paste]
  portion: 20 g, 1 heaped tablespoon
  wiki: Red curry
  roles: cooking paste
  made: { red chilli: 30, garlic: 18, lemongrass: 17, shallot: 14, salt: 11, galangal: 7, makrut lime leaves: 1.5, ground coriander: 1.5 }
  often: { shrimp paste: 4, fish sauce: 2 }
  tips:
    crustaceans fish: Traditional pastes hold shrimp paste. Look for one labelled vegan.
Thai green curry paste:
  id: 19129
  also: [green curry paste]
  portion: 20 g, 1 heaped tablespoon
  wiki: Green curry
  roles: cooking paste
  made: { green chilli: 33, lemongrass: 19, garlic: 16, shallot: 12, salt: 11, galangal: 6, makrut lime leaves: 1.5, cumin: 1 }
  often: { shrimp paste: 4, fish sauce: 2 }
  tips:
    crustaceans fish: Traditional pastes hold shrimp paste. Look for one labelled vegan.
Thai yellow curry paste:
  id: 19130
  also: [yellow curry paste]
  portion: 20 g, 1 heaped tablespoon
  wiki: Yellow curry
  roles: cooking paste
  made: { lemongrass: 22, garlic: 20, shallot: 18, red chilli: 15, salt: 12, galangal: 6, curry powder: 7 }
  often: { shrimp paste: 3 }
massaman curry paste:
  id: 19131
  also: [panang curry paste]
  portion: 20 g, 1 heaped tablespoon
  wiki: Massaman curry
  roles: cooking paste
  made: { red chilli: 26, garlic: 20, shallot: 18, lemongrass: 14, salt: 11, galangal: 4, ground coriander: 3, cumin: 2, cinnamon: 1, cardamom: 1 }
  often: { shrimp paste: 3, peanuts: 5 }
laksa paste:
  id: 19132
  also: [rempah]
  portion: 40 g, 2 heaped tablespoons
  wiki: Laksa
  roles: cooking paste
  made: { shallot: 30, rapeseed oil: 20, red chilli: 14, lemongrass: 11, garlic: 8, galangal: 6, shrimp paste: 5, salt: 4, turmeric: 2 }
  risks:
    treeNuts: It is traditionally thickened with candlenuts or macadamias.
    soy peanuts: Some brands use soya oil or ground peanuts.
tom yum paste:
  id: 19133
  portion: 15 g, 1 tablespoon
  wiki: Tom yum
  roles: cooking paste
  made: { lemongrass: 24, rapeseed oil: 20, shallot: 14, salt: 12, red chilli: 10, sugar: 8, galangal: 7, citric acid: 3, makrut lime leaves: 2 }
  often: { garlic: 6, shrimp paste: 3, fish sauce: 3, MSG: 2 }
  risks:
    soy: Most brands use soya oil.
ginger-garlic paste:
  id: 19134
  portion: 10 g, 2 teaspoons
  wiki: Ginger garlic masala
  roles: [cooking paste, garlic flavour]
  made: { garlic: 48, fresh ginger: 44, rapeseed oil: 4, salt: 4 }
  often: { xanthan gum: 0.3 }
  risks:
    sulfites: Jars are often preserved with sulfites.
sofrito:
  id: 19135
  also: [recaito]
  portion: 30 g, 2 tablespoons
  roles: [cooking paste, onion flavour]
  made: { onion: 38, green pepper: 32, garlic: 10, fresh coriander: 10, olive oil: 10 }
  often: { tomato: 25 }
hummus:
  id: 19136
  also: [houmous, hommus]
  portion: 60 g, 4 tablespoons
  roles: dip
  made: { chickpeas: 56, water: 14, tahini: 13, rapeseed oil: 10, lemon juice: 5, garlic: 1.5, salt: 1 }
  rows: { bls: H960000, oxalate: hummus-commercial-2023 = 0.25 x 174289/2 }
  tips:
    fructans galactans: Make it with well-rinsed canned chickpeas and garlic-infused oil, and keep the serving small.
guacamole:
  id: 19137
  also: [avocado dip]
  portion: 60 g, 4 tablespoons
  roles: dip
  made: { avocado: 76, tomato: 9, onion: 8, lime juice: 4, fresh coriander: 1, red chilli: 1, salt: 1 }
  often: { garlic: 1, sour cream: 5 }
  rows: { bls: X389000 }
  tips:
    dairy: Fresh guacamole has no milk, but supermarket tubs often add cream or soft cheese.
salsa:
  id: 19138
  also: [tomato salsa, salsa roja, taco sauce]
  portion: 60 g, 4 tablespoons
  wiki: Salsa (food)
  roles: [dip, relish]
  made: { tomato: 70, onion: 15, green pepper: 6, red chilli: 4, white vinegar: 3, garlic: 1, salt: 1 }
  often: { cornflour: 1 }
  rows: { usda: 174524, nickel: salsa-tomato-bottled, oxalate: salsa-2023 = 0.25 x 174524/3 }
pico de gallo:
  id: 19139
  also: [salsa fresca, pebre]
  portion: 60 g, 4 tablespoons
  roles: [dip, relish]
  made: { tomato: 66, onion: 21, lime juice: 5, red chilli: 4, fresh coriander: 3, salt: 1 }
  estimates:
    fructans: 1 Raw onion is a main ingredient, so a generous helping is high in fructans.
  tips:
    fructans: Swap the onion for the green tops of spring onions.
tomatillo salsa:
  id: 19140
  also: [Mexican salsa verde, green salsa]
  portion: 60 g, 4 tablespoons
  wiki: Salsa verde
  roles: [dip, relish]
  made: { tomatillo: 74, onion: 13, green chilli: 7, fresh coriander: 3, garlic: 2, salt: 1 }
tzatziki:
  id: 19141
  also: [cacık]
  portion: 60 g, 4 tablespoons
  roles: dip
  made: { Greek yoghurt: 68, cucumber: 25, olive oil: 3, garlic: 2, lemon juice: 1, dill: 0.5, salt: 0.7 }
  often: { white wine vinegar: 1 }
  rows: { bls: X476512, ciqual: 19863 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
  tips:
    lactose: Strained lactose-free yoghurt works just as well.
raita:
  id: 19142
  also: [cucumber raita, mint raita]
  portion: 60 g, 4 tablespoons
  roles: dip
  made: { yoghurt: 73, cucumber: 24, mint: 1.5, cumin: 0.4, salt: 0.6 }
  often: { onion: 8, red chilli: 0.7 }
  rows: { cofid: 17-832 }
baba ganoush:
  id: 19143
  also: [moutabal, aubergine dip, baba ghanoush]
  portion: 60 g, 4 tablespoons
  wiki: Baba ghanoush
  roles: dip
  made: { aubergine: 76, tahini: 12, lemon juice: 6, olive oil: 4, garlic: 1.5, salt: 0.8 }
  often: { yoghurt: 8, mayonnaise: 5 }
taramasalata:
  id: 19144
  also: [taramosalata]
  portion: 45 g, 3 tablespoons
  roles: dip
  made: { rapeseed oil: 50, water: 18, white bread: 14, cod roe: 12, lemon juice: 5, salt: 1 }
  often: { onion: 4 }
  traits: [cured]
  rows: { ciqual: 8293 }
  risks:
    nightshades: Some recipes are based on mashed potato instead of bread.
muhammara:
  id: 19145
  portion: 45 g, 3 tablespoons
  roles: dip
  made: { red pepper: 52, walnuts: 22, breadcrumbs: 9, olive oil: 9, pomegranate molasses: 5, garlic: 1.5, chilli flakes: 1, cumin: 0.5 }
  risks:
    sesame: Many recipes add tahini.
toum:
  id: 19146
  also: [Lebanese garlic sauce]
  portion: 15 g, 1 tablespoon
  roles: [dip, garlic flavour]
  made: { sunflower oil: 68, garlic: 17, lemon juice: 8, water: 6, salt: 1 }
  often: { egg white: 4 }
ajvar:
  id: 19147
  also: [red pepper relish, lutenitsa]
  portion: 30 g, 2 tablespoons
  roles: [relish, dip]
  made: { red pepper: 95, aubergine: 18, sunflower oil: 8, white vinegar: 2, salt: 1.5 }
  often: { garlic: 1.5, red chilli: 1 }
  rows: { bls: G898400 }
soured cream and chive dip:
  id: 19148
  also: [sour cream dip, onion dip, French onion dip]
  portion: 45 g, 3 tablespoons
  wiki: French onion dip
  roles: dip
  made: { sour cream: 62, mayonnaise: 30, onion: 5, chives: 2, salt: 0.7 }
  often: { cornflour: 1.5, garlic powder: 0.3, onion powder: 1, yeast extract: 0.3 }
  rows: { bls: X3A9040 }
queso dip:
  id: 19149
  also: [nacho cheese sauce, chile con queso, cheese dip]
  portion: 60 g, 4 tablespoons
  wiki: Chile con queso
  roles: dip
  made: { milk: 52, Cheddar: 30, tomato: 7, red chilli: 4, onion: 4, cornflour: 3 }
  often: { garlic powder: 0.3, wheat flour: 2, yeast extract: 0.3 }
  rows: { usda: 174068 }
  risks:
    soy: Jars are often made with soya oil.
mango chutney:
  id: 19150
  portion: 32 g, 2 level tablespoons
  wiki: Chutney
  roles: relish
  made: { sugar: 48, mango: 44, white vinegar: 5, salt: 2, fresh ginger: 0.7 }
  often: { garlic: 0.7, chilli powder: 0.3, mustard seeds: 0.3 }
  rows: { cofid: 17-343 }
  overrule:
    fructans: 1 Some brands add garlic, but a spoonful holds only a trace of its fructans.
    fructose: 0 Mango has excess fructose, but the finished chutney has tested higher in glucose than in fructose.
apple chutney:
  id: 19151
  also: [fruit chutney, chutney]
  portion: 32 g, 2 level tablespoons
  wiki: Chutney
  roles: relish
  made: { apple: 50, sugar: 27, onion: 15, cider vinegar: 15, sultanas: 9, mixed spice: 0.4 }
  often: { malt vinegar: 15, mustard seeds: 0.5, chilli powder: 0.2 }
  rows: { bls: R144100 }
onion chutney:
  id: 19152
  also: [caramelised onion chutney, onion marmalade, onion relish]
  portion: 32 g, 2 level tablespoons
  wiki: Chutney
  roles: relish
  made: { onion: 85, brown sugar: 32, balsamic vinegar: 14, salt: 1 }
  often: { malt vinegar: 10, cornflour: 1, garlic: 1, mustard seeds: 0.3, chilli powder: 0.1 }
tomato chutney:
  id: 19153
  also: [tomato relish, chilli jam]
  portion: 32 g, 2 level tablespoons
  wiki: Chutney
  roles: relish
  made: { tomato: 65, sugar: 26, onion: 14, white vinegar: 12, red chilli: 1.5, salt: 1 }
  often: { garlic: 1, mustard seeds: 0.6, malt vinegar: 8, cornflour: 1.5 }
  rows: { cofid: 17-345 }
green chutney:
  id: 19154
  also: [coriander chutney, mint chutney, hari chutney]
  portion: 32 g, 2 level tablespoons
  wiki: Chutney
  roles: [relish, dip]
  made: { fresh coriander: 40, water: 22, mint: 20, lemon juice: 9, green chilli: 5, fresh ginger: 2, salt: 1.5 }
  often: { garlic: 3, yoghurt: 15, peanuts: 5 }
tamarind chutney:
  id: 19155
  also: [imli chutney, tamarind sauce]
  portion: 32 g, 2 level tablespoons
  wiki: Saunth
  roles: [relish, dip]
  made: { water: 42, brown sugar: 34, tamarind paste: 21, salt: 1, cumin: 0.8, ground ginger: 0.6, chilli powder: 0.5 }
  often: { date: 15 }
coconut chutney:
  id: 19156
  portion: 40 g, 2 heaped tablespoons
  roles: [relish, dip]
  made: { coconut: 48, water: 36, chana dal: 7, green chilli: 3, rapeseed oil: 3, fresh ginger: 1, mustard seeds: 0.8, curry leaves: 0.4, salt: 1 }
  often: { asafoetida: 0.1, yoghurt: 8, peanuts: 6 }
  overrule:
    galactans: 1 Dal is rich in galactans, but a portion holds very little.
lime pickle:
  id: 19157
  also: [achar, Indian pickle]
  portion: 15 g, 1 tablespoon
  wiki: South Asian pickle
  roles: [relish, pickle]
  made: { lime: 62, rapeseed oil: 18, salt: 11, chilli powder: 4, mustard seeds: 3, fenugreek: 1, turmeric: 1 }
  often: { asafoetida: 0.2, sesame oil: 8 }
  traits: [pickled]
mango pickle:
  id: 19158
  also: [aam ka achar, amba]
  portion: 15 g, 1 tablespoon
  roles: [relish, pickle]
  made: { mango: 62, rapeseed oil: 17, salt: 11, chilli powder: 4, mustard seeds: 3, fenugreek: 2, turmeric: 1 }
  often: { asafoetida: 0.2, sesame oil: 8, garlic: 2 }
  traits: [pickled]
sandwich pickle:
  id: 19159
  also: [Branston pickle, ploughman's pickle]
  portion: 20 g, 1 tablespoon
  wiki: Branston (brand)
  roles: relish
  made: { sugar: 25, malt vinegar: 20, carrot: 16, swede: 14, onion: 9, cauliflower: 5, tomato paste: 3, date: 3, apple: 3, cornflour: 2 }
  traits: [pickled]
  rows: { cofid: 17-718 }
  estimates:
    salicylate: 3 Patient lists put spiced pickles among the highest in salicylate.
  risks:
    sulfites: The vegetables or lemon juice are often preserved with sulfites.
    mustard: Some brands include mustard among the spices.
piccalilli:
  id: 19160
  also: [mustard pickle]
  portion: 20 g, 1 tablespoon
  roles: relish
  made: { white vinegar: 30, cauliflower: 26, onion: 15, gherkin: 12, sugar: 12, mustard powder: 2, salt: 2, turmeric: 0.5 }
  often: { wheat flour: 3, cornflour: 3, malt vinegar: 15 }
  traits: [pickled]
  rows: { cofid: 17-702 }
gherkin relish:
  id: 19161
  also: [pickle relish, sweet relish, hot dog relish, relish]
  portion: 15 g, 1 tablespoon
  wiki: Relish
  roles: relish
  made: { gherkin: 60, sugar: 25, white vinegar: 13, salt: 1.5 }
  often: { onion: 5, red pepper: 3, mustard seeds: 0.6, celery seed: 0.2, glucose syrup: 12 }
sweetcorn relish:
  id: 19162
  also: [corn relish]
  portion: 20 g, 1 tablespoon
  wiki: Relish
  roles: relish
  made: { sweetcorn: 35, white vinegar: 22, sugar: 20, onion: 10, red pepper: 9, cornflour: 3, mustard seeds: 1 }
  often: { celery: 3 }
  rows: { cofid: 17-708 }
  overrule:
    mannitol: 0 A portion holds too little celery for its mannitol to count.
chicken stock cube:
  id: 19163
  also: [chicken bouillon, chicken stock powder, chicken powder]
  portion: 5 g, half a cube
  wiki: Bouillon cube
  roles: stock
  made: { salt: 55, palm oil: 20, sugar: 8, yeast extract: 6, onion powder: 5, chicken: 5 }
  often: { potato starch: 16, wheat flour: 15, MSG: 10, cornflour: 8, celery seed: 0.5, garlic powder: 1, soy sauce: 1 }
  rows: { bls: R822000 }
  risks:
    dairy: Some cubes hold lactose or other milk solids.
    egg: Chinese chicken powder often holds dried egg.
beef stock cube:
  id: 19164
  also: [beef bouillon, beef stock powder]
  portion: 5 g, half a cube
  wiki: Bouillon cube
  roles: stock
  made: { salt: 55, palm oil: 20, sugar: 7, yeast extract: 8, onion powder: 5, beef: 4 }
  often: { potato starch: 16, wheat flour: 15, MSG: 10, cornflour: 8, celery seed: 0.5, garlic powder: 1, soy sauce: 1 }
  rows: { bls: R811000, frida: 1253 }
  risks:
    dairy: Some cubes hold lactose or other milk solids.
tapenade:
  id: 19165
  also: [olive paste]
  portion: 20 g, 1 tablespoon
  roles: [dip, relish]
  made: { black olives: 72, olive oil: 15, capers: 10, lemon juice: 3 }
  often: { anchovies: 5, garlic: 1.5 }
  tips:
    fish: The classic recipe has anchovies, so look for one labelled vegan.
stir-fry sauce:
  id: 19166
  also: [chow mein sauce, wok sauce]
  portion: 50 g, 3 tablespoons
  wiki: Stir frying
  roles: cooking sauce
  made: { water: 52, soy sauce: 20, sugar: 16, cornflour: 4, rice vinegar: 3, garlic: 3, fresh ginger: 2 }
  often: { oyster sauce: 10, sesame oil: 2, onion: 5, red chilli: 1, fish sauce: 1.5 }
mentsuyu:
  id: 19167
  also: [tsuyu, noodle soup base, tempura dipping sauce]
  portion: 30 g, 2 tablespoons
  roles: [umami seasoning, stock]
  made: { soy sauce: 40, dashi: 30, mirin: 22, sugar: 8 }
  overrule:
    mannitol: 0 A portion holds too little kelp stock for its mannitol to count.
sweet bean sauce:
  id: 19168
  also: [tianmianjiang, sweet flour sauce, chunjang]
  portion: 18 g, 1 tablespoon
  roles: cooking paste
  made: { water: 42, wheat flour: 28, sugar: 12, doenjang: 10, salt: 8 }
  often: { sesame oil: 1 }
  traits: [fermented]
shito:
  id: 19169
  also: [Ghanaian black pepper sauce]
  portion: 15 g, 1 tablespoon
  roles: [heat, relish]
  made: { rapeseed oil: 42, onion: 40, tomato paste: 10, chilli powder: 8, anchovies: 8, prawns: 6, fresh ginger: 4, garlic: 3 }
  often: { stock cube: 1.5 }
ají amarillo paste:
  id: 19170
  also: [Peruvian yellow chilli paste]
  portion: 15 g, 1 tablespoon
  wiki: Capsicum baccatum
  roles: [heat, cooking paste]
  made: { red chilli: 95, salt: 4, citric acid: 1 }
pomegranate molasses:
  id: 19171
  also: [pomegranate syrup, dibs rumman, nar ekşisi]
  portion: 15 g, 2 teaspoons
  roles: [sour juice, cooking paste]
  is: plant
  estimates:
    fructose: 2 Boiling down the juice concentrates its fructose.
    sorbitol: 0 Pomegranate holds little sorbitol.
    mannitol: 1 Pomegranate juice holds a little mannitol, which boiling concentrates.
    fructans: 1 Pomegranate holds fructans, which boiling concentrates.
    galactans: 0 Pomegranate holds few galactans.
    histamine: 0 Pomegranate is not known for histamine.
    salicylate: 2 Pomegranate is medium in salicylate on patient lists, and boiling concentrates it.
    oxalate: 1 Pomegranate holds some oxalate, which boiling concentrates.
    nickel: 0 A spoonful brings little nickel.
salad dressing:
  id: 19172
  also: [bottled dressing]
  portion: 30 g, 2 tablespoons
  roles: salad dressing
  made: { rapeseed oil: 42, water: 34, white vinegar: 15, sugar: 7, salt: 2 }
  often: { white wine vinegar: 10, egg yolk: 3, buttermilk: 10, mustard: 2, garlic: 1, honey: 1.5, anchovies: 1, soy sauce: 1.5, sesame oil: 1, cornflour: 1.5 }
  tips:
    egg dairy fish: Dressings differ widely. When eating out, ask for plain oil and vinegar.
American French dressing:
  id: 19173
  also: [Catalina dressing]
  portion: 30 g, 2 tablespoons
  wiki: French dressing
  roles: salad dressing
  made: { rapeseed oil: 42, water: 20, white vinegar: 15, sugar: 15, tomato paste: 5, salt: 2, paprika: 0.5, onion powder: 0.5 }
  often: { garlic powder: 0.3, mustard powder: 0.3, xanthan gum: 0.2 }
  rows: { usda: 171414 }
  risks:
    soy: It is usually made with soya oil.
    dairy egg: Creamy kinds can hold whey or egg yolk.
Japanese mayonnaise:
  id: 19174
  also: [Kewpie mayonnaise, Kewpie mayo]
  portion: 15 g, 1 tablespoon
  wiki: Mayonnaise
  roles: [creamy dressing, table sauce]
  made: { rapeseed oil: 71, egg yolk: 15, rice vinegar: 6, cider vinegar: 6, salt: 2 }
  often: { MSG: 0.4, mustard powder: 0.3 }
  risks:
    soy: It is usually made with soya oil.
American cocktail sauce:
  id: 19175
  also: [shrimp cocktail sauce]
  portion: 30 g, 2 tablespoons
  wiki: Cocktail sauce
  roles: [dip, table sauce]
  made: { ketchup: 84, prepared horseradish: 12, lemon juice: 4 }
  often: { Worcestershire sauce: 1.5, hot sauce: 0.5 }
prepared horseradish:
  id: 19176
  also: [grated horseradish, jarred horseradish]
  portion: 5 g, 1 teaspoon
  wiki: Horseradish
  roles: [heat, relish]
  made: { horseradish: 70, white vinegar: 18, water: 10, salt: 2 }
  rows: { bls: G898100 }
  risks:
    sulfites: Grated horseradish is usually kept white with sulfites.
    soy: Some American brands add soya oil.
soffritto:
  id: 19177
  also: [mirepoix]
  portion: 50 g, 3 heaped tablespoons
  wiki: Mirepoix
  roles: onion flavour
  made: { onion: 48, carrot: 24, celery: 24, olive oil: 4 }
  often: { garlic: 2, butter: 4 }
  tips:
    celery: It is the base of many Italian and French soups, stews and sauces, and menus seldom mention it.
vodka sauce:
  id: 19178
  also: [creamy tomato sauce]
  portion: 125 g, half a cup
  wiki: Penne alla vodka
  roles: pasta sauce
  made: { tomato pasta sauce: 80, double cream: 20 }
  often: { vodka: 3, Parmesan: 3, butter: 2 }
vegan pesto:
  id: 19179
  also: [dairy-free pesto]
  portion: 30 g, 2 tablespoons
  wiki: Pesto
  roles: pasta sauce
  made: { olive oil: 46, basil: 38, cashews: 8, pine nuts: 4, garlic: 2.5, salt: 1.5 }
  often: { nutritional yeast: 3 }
  overrule:
    fructans: 2 Garlic is very rich in fructans, but a portion holds well under a clove.
    galactans: 1 Cashews are rich in galactans, but a portion holds only a nut or two.
  risks:
    soy: Some jars use tofu in place of the cheese.
    nightshades: Jars are often thickened with potato flakes.
liquid aminos:
  id: 19180
  also: [Bragg liquid aminos, soy aminos]
  portion: 5 g, 1 teaspoon
  wiki: Hydrolyzed vegetable protein
  roles: umami seasoning
  is: soy
  rows: { usda: 174279 }
  estimates:
    fructose sorbitol mannitol: 0 It is made from soya protein, and holds next to no fructose or sugar alcohols.
    fructans galactans: 0 A teaspoon brings few fructans or galactans.
    histamine: 2 Advice lists for histamine name hydrolysed protein seasonings.
    salicylate: 0 Soya is low in salicylate on patient lists.
    oxalate: 0 A teaspoon brings little oxalate.
    nickel: 1 Soya beans are rich in nickel, and some passes into the sauce.
gluten-free gravy granules:
  id: 19181
  also: [gluten-free gravy mix]
  portion: 5 g, 1 heaped teaspoon
  wiki: Gravy
  roles: gravy
  made: { potato starch: 62, palm oil: 18, salt: 12, sugar: 6, onion powder: 1.5 }
  often: { cornflour: 20, soya lecithin: 1, MSG: 1.5, celery seed: 0.2 }
  risks:
    yeast: Most brands are flavoured with yeast extract.
    meat beef: Some flavours hold beef or chicken extract.
Obatzda:
  id: 19182
  also: [Obazda, Obatzter]
  portion: 50 g, 3 tablespoons
  roles: dip
  made: { Camembert: 58, cream cheese: 18, butter: 14, onion: 9, paprika: 0.8, caraway seeds: 0.2 }
  often: { wheat beer: 3 }
  rows: { bls: M863000 }
  tips:
    gluten wheat: Many recipes stir in a splash of beer, so ask.
sweet mustard:
  id: 19183
  also: [Bavarian mustard, süßer Senf]
  portion: 15 g, 1 tablespoon
  wiki: Mustard (condiment)
  roles: table sauce
  made: { water: 35, brown sugar: 32, mustard seeds: 19, white vinegar: 13, salt: 0.8 }
  often: { honey: 3 }
  rows: { bls: R135000 }
Cumberland sauce:
  id: 19184
  portion: 30 g, 2 tablespoons
  roles: relish
  made: { redcurrant jelly: 62, port: 16, orange juice: 14, lemon juice: 5, mustard: 2, orange zest: 1 }
  often: { red wine: 8, shallot: 2, ground ginger: 0.2 }
  rows: { bls: X381063 }
mustard sauce:
  id: 19185
  also: [Senfsoße]
  portion: 70 g, 1 small ladle
  wiki: Mustard (condiment)
  roles: gravy
  made: { vegetable stock: 48, milk: 32, mustard: 8, butter: 6, wheat flour: 6 }
  often: { cream: 12, white wine: 5, chicken stock: 40, shallot: 3 }
  rows: { bls: X326453 }
onion sauce:
  id: 19186
  also: [soubise]
  portion: 70 g, 1 small ladle
  roles: gravy
  made: { milk: 58, onion: 32, butter: 6, wheat flour: 5, salt: 0.5 }
  often: { cream: 8, chicken stock: 25 }
  rows: { bls: X323253 }
Madeira sauce:
  id: 19187
  also: [sauce madère]
  portion: 60 g, 4 tablespoons
  roles: gravy
  made: { beef stock: 80, Madeira: 12, butter: 5, wheat flour: 4, shallot: 3 }
  often: { tomato paste: 1.5 }
  rows: { bls: X339243 }
white wine sauce:
  id: 19188
  also: [sauce vin blanc]
  portion: 70 g, 1 small ladle
  wiki: Velouté sauce
  roles: gravy
  made: { vegetable stock: 52, white wine: 24, cream: 14, butter: 6, wheat flour: 4 }
  often: { fish stock: 45, chicken stock: 45, shallot: 4, egg yolk: 2 }
  rows: { bls: X329153 }
  tips:
    fish: When it comes with fish, it is usually made with fish stock.
velouté:
  id: 19189
  also: [velouté sauce]
  portion: 70 g, 1 small ladle
  wiki: Velouté sauce
  roles: [cooking sauce, gravy]
  made: { chicken stock: 88, butter: 6, wheat flour: 6 }
  often: { fish stock: 45, beef stock: 45, milk: 20 }
  rows: { bls: X320053 }
  tips:
    gluten wheat: At home, thicken the stock with rice flour or cornflour.
chasseur sauce:
  id: 19190
  also: [hunter's sauce, Jägersoße]
  portion: 80 g, 1 ladle
  wiki: Chasseur (sauce)
  roles: gravy
  made: { beef stock: 56, mushroom: 24, white wine: 10, shallot: 5, butter: 4, wheat flour: 3, tomato paste: 1.5 }
  often: { cream: 8, bacon: 3 }
  rows: { bls: X332163 }
blue cheese sauce:
  id: 19191
  also: [Gorgonzola sauce, Roquefort sauce, Stilton sauce]
  portion: 80 g, 1 ladle
  wiki: Blue cheese
  roles: [pasta sauce, gravy]
  made: { cream: 42, Gorgonzola: 28, milk: 27, butter: 3 }
  often: { wheat flour: 2, white wine: 5, garlic: 0.5, vegetable stock: 15 }
  rows: { bls: X3A4000 }
Frankfurt green sauce:
  id: 19192
  also: [grüne Soße]
  portion: 120 g, half a cup
  wiki: Green sauce
  roles: dip
  made: { sour cream: 42, yoghurt: 23, egg: 15, parsley: 4, chives: 4, sorrel: 3, chervil: 3, cress: 3, mustard: 1.5, vinegar: 1 }
  often: { mayonnaise: 10, onion: 3 }
  rows: { bls: X382160 }
lentil Bolognese:
  id: 19193
  also: [lentil ragù]
  portion: 180 g, 2 ladles
  wiki: Bolognese sauce
  roles: pasta sauce
  made: { canned tomato: 45, lentils: 35, onion: 8, carrot: 7, celery: 4, olive oil: 3, tomato paste: 3, garlic: 0.6 }
  often: { red wine: 4, vegetable stock: 12, soy sauce: 1 }
  rows: { bls: X3A6020 }
  estimates:
    galactans: 2 The lentils usually simmer in the sauce, so their galactans stay in it.
  tips:
    galactans: Rinsed canned lentils hold fewer galactans than lentils cooked from dry.
soya Bolognese:
  id: 19194
  also: [vegan Bolognese]
  portion: 180 g, 2 ladles
  wiki: Bolognese sauce
  roles: pasta sauce
  made: { canned tomato: 56, water: 16, textured soya protein: 7, onion: 8, carrot: 6, tomato paste: 4, olive oil: 3, garlic: 0.6 }
  often: { celery: 3, red wine: 3, soy sauce: 1, yeast extract: 0.3 }
  rows: { bls: H923900 }
crispy fried onions:
  id: 19195
  also: [crispy onions, French fried onions, Röstzwiebeln]
  portion: 10 g, 2 tablespoons
  wiki: Fried onion
  roles: onion flavour
  made: { onion: 190, palm oil: 40, wheat flour: 24, salt: 1.2 }
  rows: { bls: G860192 }
  tips:
    gluten wheat: Most tubs are dusted with wheat flour before frying.
pickled ginger:
  id: 19196
  also: [sushi ginger]
  portion: 10 g, 4 slices
  wiki: Gari (ginger)
  roles: pickle
  made: { fresh ginger: 65, rice vinegar: 18, sugar: 10, water: 5, salt: 2 }
  often: { food colouring: 0.02, aspartame: 0.05, sorbitol: 1 }
  traits: [pickled]
  rows: { bls: R912000 }
  tips:
    sorbitol: Some packs are sweetened with sorbitol, so check the label.
