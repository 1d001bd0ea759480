ham:
  id: 15001
  also: [cooked ham, boiled ham, sliced ham, deli ham, prosciutto cotto, jambon blanc, Kochschinken]
  portion: 50 g, 2 slices
  roles: cold cut
  made: { pork: 90, water: 8, curing salt: 1.8 }
  often: { dextrose: 0.5 }
  traits: [cured]
  rows: { bls: W424000, frida: 693, nickel: luncheon-meat-ham, oxalate: ham-boiled-1962 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy dairy: Re-formed ham is often bound with soya or milk protein.
  tips:
    histamine: Cooked ham holds fewer amines than air-dried ham. Buy small packs and eat them soon after opening.
    soy dairy: Ham cut from the joint is the plainest.
    gluten: Breaded ham has a wheat crumb, and re-formed ham can hold starch.

bacon:
  id: 15002
  also: [back bacon, streaky bacon, smoked bacon, rashers, lardons, Canadian bacon]
  portion: 50 g, 2 rashers, weighed raw
  roles: bacon
  made: { pork belly: 95, water: 3, curing salt: 1.9 }
  often: { sugar: 0.5 }
  traits: [cured, smoked]
  rows: { bls: W415000, frida: 1137 }
  risks:
    celery: Bacon sold as uncured or naturally cured is often made with celery powder.

pork sausage:
  id: 15003
  also: [sausage, banger, chipolata, Cumberland sausage, Lincolnshire sausage, sausage meat]
  portion: 114 g, 2 sausages
  wiki: Sausage
  roles: sausage
  made: { pork mince: 75, water: 12, rusk: 10, salt: 1.5, black pepper: 0.2, sage: 0.2, mace: 0.1 }
  often: { onion powder: 0.4, dextrose: 0.5, yeast extract: 0.2 }
  rows: { cofid: 19-510, nickel: pork-sausage-link-patty-pan-cooked, oxalate: sausage-cooked-pork-beef-2023 = 2 oz }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.
    beef: The skin is often made from beef collagen.
    soy: A little soya protein is often added.
  tips:
    gluten wheat: Most British sausages are bound with wheat rusk. Many high-meat ones use rice flour instead and say gluten-free on the pack.
    fructans: Check the seasoning for onion, garlic and leek.

gluten-free sausage:
  id: 15004
  also: [gluten-free pork sausage]
  portion: 114 g, 2 sausages
  wiki: Sausage
  roles: sausage
  made: { pork mince: 88, water: 7, rice flour: 3, salt: 1.5, black pepper: 0.2, sage: 0.2 }
  often: { onion powder: 0.4, cornflour: 1, potato starch: 1 }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.
    beef: The skin is often made from beef collagen.

beef sausage:
  id: 15005
  also: [snag, Lorne sausage, square sausage]
  portion: 114 g, 2 sausages
  wiki: Sausage
  roles: sausage
  made: { beef mince: 72, water: 15, rusk: 10, salt: 1.5, black pepper: 0.3 }
  often: { onion powder: 0.4, dextrose: 0.5, yeast extract: 0.2 }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.
    pork: The skin is often made from pig gut, and some recipes add pork fat.
    soy: A little soya protein is often added.

chicken sausage:
  id: 15006
  also: [turkey sausage, poultry sausage]
  portion: 100 g, 2 sausages
  wiki: Sausage
  roles: sausage
  made: { chicken mince: 85, water: 12, salt: 1.5, black pepper: 0.2 }
  often: { rusk: 6, onion powder: 0.4, garlic powder: 0.2, potato starch: 1, dextrose: 0.5, yeast extract: 0.2 }
  rows: { bls: W223100, frida: 925 }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.
    pork: The skin is often made from pig gut, and some recipes add pork fat.
    beef: The skin is often made from beef collagen.
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.
  tips:
    pork: Poultry sausages can come in pork skins. Choose skinless, halal or kosher ones.

breakfast sausage:
  id: 15007
  also: [sausage patty, sausage links, country sausage]
  portion: 55 g, 2 links
  roles: sausage
  made: { pork mince: 94, water: 3, salt: 1.6, sage: 0.4, black pepper: 0.3 }
  often: { corn syrup: 1, chilli flakes: 0.2, MSG: 0.2 }
  rows: { nickel: pork-sausage-link-patty-pan-cooked }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    beef: The skin is often made from beef collagen.
    soy: A little soya protein is often added.

Italian sausage:
  id: 15008
  also: [salsiccia, luganega, fennel sausage]
  portion: 85 g, 1 sausage
  roles: sausage
  made: { pork mince: 96, salt: 1.8, fennel seeds: 0.6, black pepper: 0.3 }
  often: { garlic: 1, paprika: 0.6, red wine: 1.5, dextrose: 0.5 }
  rows: { usda: 174586 }

Toulouse sausage:
  id: 15009
  portion: 120 g, 2 small sausages
  wiki: Saucisse de Toulouse
  roles: sausage
  made: { pork mince: 97, salt: 1.7, black pepper: 0.3 }
  often: { garlic: 1, red wine: 1.9, rusk: 3 }
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.

bratwurst:
  id: 15010
  also: [Rostbratwurst, Nürnberger, Thüringer]
  portion: 100 g, 1 sausage
  roles: sausage
  made: { pork mince: 88, water: 10, salt: 1.8, marjoram: 0.2, black pepper: 0.2, mace: 0.1 }
  often: { veal: 10, mustard powder: 0.2, onion powder: 0.3, milk powder: 1, dextrose: 0.3 }
  rows: { bls: W222600 }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
  tips:
    gluten: German bratwurst is normally made without rusk, but check versions made elsewhere.

Weißwurst:
  id: 15011
  also: [Weisswurst, Bavarian white sausage]
  portion: 120 g, 2 sausages
  wiki: Weisswurst
  roles: sausage
  made: { veal: 40, pork belly: 35, water: 21, salt: 1.8, onion: 1.5, parsley: 1, lemon zest: 0.1, mace: 0.1 }
  often: { mustard powder: 0.2, dextrose: 0.3, skimmed milk powder: 0.5 }
  traits: [spoilsQuickly]
  rows: { bls: W224000 }
  estimates:
    fructans: 1 It is seasoned with onion, which brings fructans in amounts that vary by maker.
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
  tips:
    histamine: It is neither cured nor smoked, so it keeps badly. Eat it on the day you buy it.

frankfurter:
  id: 15012
  also: [hot dog sausage, wiener, Vienna sausage, Bockwurst, knackwurst]
  portion: 70 g, 1 large sausage
  wiki: Frankfurter Würstchen
  roles: sausage
  made: { pork: 50, pork belly: 27, water: 20, curing salt: 1.8, black pepper: 0.2 }
  often: { beef: 15, potato starch: 2, mustard powder: 0.2, garlic powder: 0.2, onion powder: 0.2, dextrose: 0.5, wheat starch: 1, paprika: 0.2 }
  traits: [cured, smoked]
  rows: { bls: W211200, frida: 1143, nickel: frankfurter-all-beef-beef-and-pork-boiled }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.
  tips:
    pork beef: Chicken and beef versions can still hold pork, and pork ones beef, so read the list.

beef frankfurter:
  id: 15013
  also: [beef frank, beef wiener, Rindswurst]
  portion: 57 g, 1 sausage
  wiki: Hot dog
  roles: sausage
  made: { beef: 78, water: 18, curing salt: 1.8, paprika: 0.3, garlic powder: 0.2 }
  often: { corn syrup: 2, mustard powder: 0.3 }
  traits: [cured, smoked]
  rows: { bls: W216100, nickel: frankfurter-all-beef-beef-and-pork-boiled }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    pork: The skin is often made from pig gut, and some recipes add pork fat.
    soy: A little soya protein is often added.

saveloy:
  id: 15014
  also: [polony, red sausage]
  portion: 75 g, 1 sausage
  roles: sausage
  made: { pork belly: 62, water: 24, rusk: 8, potato starch: 3, curing salt: 1.8, black pepper: 0.2, paprika: 0.2 }
  often: { food colouring: 0.05, onion powder: 0.3, dextrose: 0.5, mustard powder: 0.2 }
  traits: [cured, smoked]
  rows: { cofid: 19-319 }
  risks:
    beef: The skin is often made from beef collagen.
    sulfites: Often preserved with sulfites.
    soy: A little soya protein is often added.

kielbasa:
  id: 15015
  also: [Polish sausage, smoked sausage, Krakauer, rookworst]
  portion: 85 g, 1 piece
  roles: sausage
  made: { pork: 60, pork belly: 30, water: 7, curing salt: 1.8, garlic: 0.8, black pepper: 0.2, marjoram: 0.1 }
  often: { beef: 15, mustard powder: 0.2, dextrose: 0.5, potato starch: 1 }
  traits: [cured, smoked]
  rows: { bls: W252100 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.

andouille:
  id: 15016
  also: [Cajun sausage, hot links]
  portion: 85 g, 1 sausage
  roles: sausage
  made: { pork: 94, garlic: 1.5, curing salt: 1.8, cayenne pepper: 0.5, black pepper: 0.4, thyme: 0.1 }
  often: { onion: 3, dextrose: 0.5, mustard powder: 0.2 }
  traits: [cured, smoked]
  risks:
    beef: The skin is often made from beef collagen.
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

merguez:
  id: 15017
  also: [spicy lamb sausage]
  portion: 100 g, 2 sausages
  roles: sausage
  made: { lamb mince: 55, beef mince: 38, paprika: 2, garlic: 1.5, salt: 1.7, cumin: 0.7, chilli powder: 0.6 }
  often: { dextrose: 0.5 }
  estimates:
    histamine: 2 Sausage meat is minced and then kept for days, which gives histamine time to form.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.

boerewors:
  id: 15018
  also: [wors]
  portion: 125 g, 1 piece
  roles: sausage
  made: { beef mince: 70, pork belly: 24, vinegar: 2, salt: 1.7, ground coriander: 1, black pepper: 0.2, cloves: 0.1 }
  often: { rusk: 3, Worcestershire sauce: 1 }
  risks:
    sulfites: Often preserved with sulfites.
    soy: A little soya protein is often added.

cooking chorizo:
  id: 15019
  also: [fresh chorizo, Mexican chorizo, longaniza]
  portion: 60 g, 1 sausage
  wiki: Chorizo
  roles: sausage
  made: { pork mince: 90, paprika: 3, vinegar: 3, garlic: 1.5, salt: 1.8, oregano: 0.2 }
  often: { soya flour: 2, dextrose: 0.5 }
  traits: [cured]
  risks:
    beef: The skin is often made from beef collagen.
    dairy: A little milk protein is often added as a binder.

Chinese sausage:
  id: 15020
  also: [lap cheong, lap xuong]
  portion: 40 g, 1 sausage
  roles: sausage
  made: { pork belly: 88, sugar: 10, soy sauce: 3, curing salt: 1.8 }
  often: { Shaoxing wine: 1.9, white pepper: 0.2 }
  traits: [cured, aged]

black pudding:
  id: 15021
  also: [blood sausage, morcilla, boudin noir, Blutwurst, kaszanka]
  portion: 60 g, 2 slices
  roles: [cooked breakfast, sausage]
  made: { pork: 45, lard: 15, oats: 15, onion: 10, pearl barley: 8, water: 5, salt: 1.8, black pepper: 0.4 }
  often: { rusk: 8, milk powder: 1.5, paprika: 0.5, suet: 5, yeast: 0.1 }
  rows: { bls: W383100, frida: 1184 }
  estimates:
    histamine: 2 It is made with blood, which spoils quickly, and advice lists rate it poorly for histamine.
  tips:
    gluten: Spanish morcilla de Burgos uses rice in place of barley and oats. Check the label.

white pudding:
  id: 15022
  also: [mealy pudding]
  portion: 60 g, 2 slices
  roles: [cooked breakfast, sausage]
  made: { pork: 30, oats: 28, water: 20, lard: 14, onion: 6, salt: 1.8, black pepper: 0.3 }
  often: { rusk: 8, suet: 10, potato starch: 2 }
  traits: [spoilsQuickly]
  estimates:
    fructans: 2 It is well seasoned with fresh or dried onion, which is rich in fructans.
  risks:
    sulfites: Fresh sausages in Britain, Ireland and Australia are often preserved with sulfites.
    soy: A little soya protein is often added.

haggis:
  id: 15023
  portion: 130 g, 1 serving
  roles: [cooked breakfast, sausage]
  made: { lamb: 35, lamb's liver: 15, oats: 20, suet: 15, onion: 8, water: 5, salt: 1.5, black pepper: 0.5, ground coriander: 0.3 }
  often: { pork liver: 8 }
  rows: { cofid: 19-132 }
  estimates:
    fructans: 2 It is well seasoned with fresh or dried onion, which is rich in fructans.
  tips:
    gluten: The oatmeal is rarely the gluten-free kind, and some makers add barley or rusk.

smoked ham:
  id: 15024
  also: [Virginia ham, Prague ham]
  portion: 50 g, 2 slices
  wiki: Ham
  roles: cold cut
  made: { pork: 91, water: 7, curing salt: 1.8 }
  often: { dextrose: 0.5 }
  traits: [cured, smoked]
  rows: { bls: W423000, frida: 1021 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy dairy: Re-formed ham is often bound with soya or milk protein.

honey roast ham:
  id: 15025
  also: [honey ham, glazed ham, baked ham]
  portion: 50 g, 2 slices
  wiki: Ham
  roles: cold cut
  made: { pork: 90, water: 5, curing salt: 1.8, honey: 1.5, brown sugar: 1.5 }
  often: { dextrose: 0.5, mustard powder: 0.1 }
  traits: [cured]
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy dairy: Re-formed ham is often bound with soya or milk protein.

canned ham:
  id: 15026
  portion: 60 g, 2 slices
  wiki: Ham
  roles: cold cut
  made: { pork: 85, water: 12, curing salt: 1.9, gelatine: 1 }
  often: { potato starch: 2, dextrose: 0.5 }
  traits: [cured, canned]
  rows: { bls: W440000, frida: 666, oxalate: ham-canned-2023 = 5 oz }
  risks:
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.

Parma ham:
  id: 15027
  also: [prosciutto, prosciutto crudo, San Daniele ham]
  portion: 30 g, 2 slices
  wiki: Prosciutto
  roles: cold cut
  made: { pork: 130, salt: 5 }
  traits: [cured, aged]
  rows: { bls: W441000, amines: ham-parma-ripened-2021-0062 }
  tips:
    histamine: Amines build up as it ripens, and cooking does not remove them. Freshly roasted meat, sliced cold, holds far less.
    fodmap gluten: True Parma ham is made from pork and salt alone.

Serrano ham:
  id: 15028
  also: [jamón, jamón serrano, Iberico ham, presunto]
  portion: 30 g, 2 slices
  wiki: Jamón
  roles: cold cut
  made: { pork: 130, salt: 4, curing salt: 1 }
  often: { sugar: 0.3 }
  traits: [cured, aged]
  rows: { frida: 1918, amines: ham-dry-serrano-type-ripened-2021-0062 }
  tips:
    histamine: Amines build up as it ripens, and cooking does not remove them. Freshly roasted meat, sliced cold, holds far less.

air-dried ham:
  id: 15029
  also: [dry-cured ham, Bayonne ham, jambon cru, country ham]
  portion: 30 g, 2 slices
  wiki: Ham
  roles: cold cut
  made: { pork: 130, salt: 4, curing salt: 1 }
  often: { black pepper: 0.2, dextrose: 0.4 }
  traits: [cured, aged]
  rows: { ciqual: 28812, frida: 1060, amines: [ham-provencal-ripened-2021-0062, ham-polish-ripened-2021-0062, gammon-ripened-2021-0062] }

Black Forest ham:
  id: 15030
  also: [speck, Schwarzwälder Schinken, Westphalian ham]
  portion: 30 g, 3 slices
  roles: cold cut
  made: { pork: 125, salt: 3, curing salt: 1.5, juniper berries: 0.2, black pepper: 0.2 }
  often: { garlic: 0.2, dextrose: 0.3 }
  traits: [aged, smoked]
  rows: { bls: W442000, frida: 1919, amines: ham-black-forest-ripened-2021-0062 }

coppa:
  id: 15031
  also: [capocollo, capicola]
  portion: 30 g, 5 slices
  wiki: Capocollo
  roles: cold cut
  made: { pork: 125, salt: 3, curing salt: 1, black pepper: 0.4 }
  often: { paprika: 0.5, garlic: 0.3, red wine: 1, dextrose: 0.4 }
  traits: [cured, aged]
  risks:
    beef: The skin is often made from beef collagen.

lomo:
  id: 15032
  also: [lomo embuchado]
  portion: 30 g, 6 slices
  wiki: Lomo embuchado
  roles: cold cut
  made: { pork: 130, salt: 3, curing salt: 1, smoked paprika: 1.5, garlic: 0.4 }
  often: { dextrose: 0.5, lactose: 1 }
  traits: [cured, aged]
  rows: { amines: pork-loin-ripened-2021-0062 }
  risks:
    beef: The skin is often made from beef collagen.

bresaola:
  id: 15033
  also: [air-dried beef, Bündnerfleisch, cecina]
  portion: 30 g, 5 slices
  roles: cold cut
  made: { beef: 140, salt: 3, curing salt: 1, black pepper: 0.2, juniper berries: 0.1 }
  often: { dextrose: 0.4, red wine: 1 }
  traits: [cured, aged]

salami:
  id: 15034
  also: [Milano salami, Genoa salami, hard salami, soppressata, cervelat, summer sausage]
  portion: 30 g, 5 slices
  roles: cold cut
  made: { pork: 85, pork belly: 40, curing salt: 1.9, salt: 1.5, black pepper: 0.4, garlic: 0.3 }
  often: { beef: 20, dextrose: 0.7, skimmed milk powder: 1.9, red wine: 1, mustard powder: 0.2, paprika: 0.3 }
  traits: [aged, fermented]
  rows: { bls: W140000, frida: 358, nickel: salami-dry-hard, amines: [salami-fermented-sausage-1990, salami-italian-ripened-2010, salami-air-dried-ripened-2021-0062, salami-traditional-ripened-2021-0062, salami-milano-toscano-ripened-2021-0062, dry-sausage-greek-fermented-2011] }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
  tips:
    histamine: Amines build up as it ripens, and cooking does not remove them. Freshly roasted meat, sliced cold, holds far less.
    dairy: Milk powder or lactose is often added to feed the cultures, so read the label.

beef salami:
  id: 15035
  portion: 30 g, 5 slices
  wiki: Salami
  roles: cold cut
  made: { beef: 125, curing salt: 1.9, salt: 1.5, black pepper: 0.4, garlic: 0.3 }
  often: { dextrose: 0.7, mustard powder: 0.2, paprika: 0.3, lactose: 0.5 }
  traits: [aged, fermented]
  rows: { bls: W145000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    pork: The skin is often made from pig gut, and some recipes add pork fat.

chorizo:
  id: 15036
  also: [Spanish chorizo, chouriço, linguiça]
  portion: 30 g, 6 slices
  roles: cold cut
  made: { pork: 80, pork belly: 40, smoked paprika: 3, curing salt: 1.9, garlic: 1 }
  often: { dextrose: 0.7, skimmed milk powder: 1.5 }
  traits: [aged, fermented]
  rows: { cofid: 19-516, amines: [chorizo-fermented-sausage-1990, chorizo-fermented-sausage-1997, chorizo-fermented-sausage-2004] }
  risks:
    beef: The skin is often made from beef collagen.
    soy: A little soya protein is often added.
  tips:
    nightshades: The red colour is paprika, so even mild chorizo counts.

pepperoni:
  id: 15037
  also: [salame piccante]
  portion: 28 g, 14 thin slices
  roles: cold cut
  made: { pork: 70, pork belly: 45, paprika: 1.9, curing salt: 1.9, cayenne pepper: 0.3, garlic powder: 0.2 }
  often: { beef: 25, dextrose: 0.7, mustard powder: 0.3 }
  traits: [aged, fermented]
  rows: { usda: 174575 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
  tips:
    pork: Pizza pepperoni is usually pork, or pork with beef. Halal kinds use beef or turkey.

saucisson:
  id: 15038
  also: [saucisson sec, rosette de Lyon]
  portion: 30 g, 6 slices
  wiki: Saucisson
  roles: cold cut
  made: { pork: 90, pork belly: 40, salt: 3, curing salt: 1, black pepper: 0.4 }
  often: { garlic: 0.3, lactose: 1.5, dextrose: 0.5, red wine: 1 }
  traits: [aged, fermented]
  rows: { ciqual: 30301, amines: [saucisson-industrial-fermented-sausage-1999, saucisson-traditional-fermented-sausage-1999] }
  risks:
    beef: The skin is often made from beef collagen.
    treeNuts: Many kinds are studded with hazelnuts or walnuts.
  tips:
    treeNuts: Market stalls cut plain and nut kinds with one knife.

fuet:
  id: 15039
  also: [secallona, espetec]
  portion: 30 g, 10 slices
  roles: cold cut
  made: { pork: 90, pork belly: 40, salt: 3, curing salt: 1, black pepper: 0.4 }
  often: { lactose: 1.5, dextrose: 0.7 }
  traits: [aged, fermented]
  rows: { amines: [fuet-fermented-sausage-1997, fuet-thin-fermented-sausage-1999, secallona-fermented-sausage-1999] }
  risks:
    soy: A little soya protein is often added.

salchichón:
  id: 15040
  portion: 30 g, 6 slices
  roles: cold cut
  made: { pork: 85, pork belly: 40, salt: 2, curing salt: 1.5, black pepper: 0.5, nutmeg: 0.1 }
  often: { skimmed milk powder: 1.9, dextrose: 0.7, garlic: 0.3 }
  traits: [aged, fermented]
  rows: { amines: [salchichon-fermented-sausage-1990, salchichon-fermented-sausage-1997, salchichon-fermented-sausage-1999] }
  risks:
    beef: The skin is often made from beef collagen.
    soy: A little soya protein is often added.

sucuk:
  id: 15041
  also: [sujuk, soujouk]
  portion: 40 g, 6 slices
  wiki: Sujuk
  roles: cold cut
  made: { beef: 110, garlic: 1.9, curing salt: 1.9, paprika: 1.5, cumin: 1, black pepper: 0.4 }
  often: { dextrose: 0.5, mustard powder: 0.2 }
  traits: [aged, fermented]

kabanos:
  id: 15042
  also: [cabanossi, kabana]
  portion: 40 g, 2 thin sticks
  roles: cold cut
  made: { pork: 90, pork belly: 40, curing salt: 1.9, black pepper: 0.3, caraway seeds: 0.2, garlic: 0.4 }
  often: { dextrose: 0.5, mustard powder: 0.2, paprika: 0.4 }
  traits: [cured, smoked]
  rows: { bls: W257000 }
  risks:
    beef: The skin is often made from beef collagen.
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.

mortadella:
  id: 15043
  portion: 40 g, 3 slices
  roles: cold cut
  made: { pork: 60, pork belly: 35, curing salt: 1.8, black pepper: 0.3, garlic: 0.1 }
  often: { pistachios: 1.9, skimmed milk powder: 1, dextrose: 0.4 }
  traits: [cured]
  rows: { bls: W231200 }
  tips:
    treeNuts: The green flecks are pistachios. A deli slicer can carry them over to plain meats.

bologna:
  id: 15044
  also: [baloney, devon, Lyoner, Fleischwurst, Extrawurst]
  portion: 56 g, 2 slices
  wiki: Bologna sausage
  roles: cold cut
  made: { pork: 50, pork belly: 27, water: 20, curing salt: 1.8, black pepper: 0.2 }
  often: { beef: 20, corn syrup: 1.9, mustard powder: 0.3, garlic powder: 0.1, paprika: 0.2, skimmed milk powder: 1, wheat flour: 2 }
  traits: [cured]
  rows: { bls: W234000, nickel: luncheon-meat-bologna }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.

garlic sausage:
  id: 15045
  also: [Knoblauchwurst, Bierwurst]
  portion: 40 g, 4 slices
  roles: cold cut
  made: { pork: 62, pork belly: 25, water: 9, curing salt: 1.8, garlic: 1.9, black pepper: 0.2 }
  often: { beef: 15, potato starch: 2, mustard seeds: 0.3, dextrose: 0.5 }
  traits: [cured]
  rows: { bls: W255400 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

Leberkäse:
  id: 15046
  also: [Fleischkäse, Leberkaese]
  portion: 120 g, 1 thick slice
  roles: cold cut
  made: { pork: 45, pork belly: 30, water: 21, curing salt: 1.8, onion: 1.5, black pepper: 0.2, marjoram: 0.1 }
  often: { beef: 20, mustard powder: 0.2, dextrose: 0.4 }
  traits: [cured]
  rows: { bls: W233000 }
  estimates:
    fructans: 1 It is seasoned with onion, which brings fructans in amounts that vary by maker.
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

sliced turkey:
  id: 15047
  also: [deli turkey, turkey ham, smoked turkey]
  portion: 50 g, 3 slices
  wiki: Lunch meat
  roles: cold cut
  made: { turkey: 86, water: 11, salt: 1.7 }
  often: { curing salt: 0.5, potato starch: 1.9, dextrose: 0.7 }
  traits: [cured]
  rows: { bls: W561000, frida: 729, nickel: luncheon-meat-turkey }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    dairy: A little milk protein is often added as a binder.
    soy: A little soya protein is often added.
  tips:
    histamine: Roast a turkey breast yourself and freeze it in slices for a fresher sandwich filling.

sliced chicken:
  id: 15048
  also: [deli chicken, chicken roll, chicken ham]
  portion: 50 g, 3 slices
  wiki: Lunch meat
  roles: cold cut
  made: { chicken breast: 86, water: 11, salt: 1.7 }
  often: { potato starch: 1.9, dextrose: 0.7 }
  traits: [cured]
  rows: { ciqual: 28963, frida: 754 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    dairy: A little milk protein is often added as a binder.
    soy: A little soya protein is often added.

pastrami:
  id: 15049
  also: [Montreal smoked meat]
  portion: 56 g, 4 slices
  roles: cold cut
  made: { beef brisket: 96, curing salt: 1.8, black pepper: 0.8, ground coriander: 0.6, brown sugar: 0.6, garlic: 0.5 }
  often: { mustard seeds: 0.3, paprika: 0.4, dextrose: 0.5 }
  traits: [cured, smoked]
  rows: { bls: W641100 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

salt beef:
  id: 15050
  also: [corned silverside, corned brisket]
  portion: 85 g, 3 slices
  wiki: Corned beef
  roles: cold cut
  made: { beef brisket: 110, curing salt: 1.9, black pepper: 0.1, bay leaf: 0.1 }
  often: { mustard seeds: 0.1, garlic: 0.3 }
  traits: [cured]
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

corned beef:
  id: 15051
  also: [bully beef, canned corned beef]
  portion: 60 g, 2 slices
  wiki: Bully beef
  roles: cold cut
  made: { beef: 120, curing salt: 1.9, sugar: 1 }
  traits: [cured, canned]
  rows: { bls: W520000 }

luncheon meat:
  id: 15052
  also: [Spam, chopped pork and ham]
  portion: 56 g, 2 slices
  wiki: Spam (food)
  roles: cold cut
  made: { pork belly: 45, pork: 42, water: 6, potato starch: 4, curing salt: 1.9, sugar: 1 }
  often: { wheat starch: 2 }
  traits: [cured, canned]
  rows: { bls: W872800 }
  risks:
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.

brawn:
  id: 15053
  also: [head cheese, Sülze, souse]
  portion: 50 g, 2 slices
  wiki: Head cheese
  roles: cold cut
  made: { pork: 70, water: 24, gelatine: 2, vinegar: 1.9, curing salt: 1.8, black pepper: 0.2 }
  often: { onion: 3, mustard seeds: 0.2, red pepper: 2 }
  traits: [cured]
  rows: { bls: W361000, frida: 989 }
  estimates:
    fructans: 1 It is usually simmered with onion, whose fructans pass into the jelly.
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

gammon:
  id: 15054
  also: [gammon steak, ham hock, bacon joint, ham steak, Kassler]
  portion: 130 g, 1 steak
  wiki: Gammon (meat)
  roles: [red meat, bacon]
  made: { pork: 90, water: 8, curing salt: 1.9 }
  traits: [cured]
  rows: { bls: W510000, frida: 749, nickel: ham-cured-not-canned-baked, oxalate: ham-2008 = 3 oz }
  tips:
    honey mustard: A plain joint has neither, but the usual glaze has both honey and mustard.

pancetta:
  id: 15055
  also: [guanciale]
  portion: 30 g, 2 tablespoons, diced
  roles: bacon
  made: { pork belly: 115, salt: 2, curing salt: 1, black pepper: 0.4 }
  often: { garlic: 0.2, dextrose: 0.4 }
  traits: [cured, aged]
  rows: { ciqual: 28858, amines: bacon-ripened-2021-0062 }

turkey bacon:
  id: 15056
  also: [turkey rashers]
  portion: 50 g, 2 rashers
  roles: bacon
  made: { turkey: 88, water: 9, curing salt: 1.8, sugar: 1 }
  often: { dextrose: 0.5 }
  traits: [cured, smoked]
  rows: { usda: 171639 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.

liver pâté:
  id: 15057
  also: [pâté, Brussels pâté, Ardennes pâté, leverpostej]
  portion: 40 g, 2 tablespoons
  wiki: Pâté
  roles: pate
  made: { pork belly: 45, pork liver: 35, water: 12, onion: 4, curing salt: 1.6, black pepper: 0.2 }
  often: { wheat flour: 3, milk powder: 2, egg: 3, potato starch: 2, dextrose: 0.5, mustard powder: 0.1 }
  traits: [cured]
  rows: { bls: W395000, frida: 1010 }
  estimates:
    fructans: 1 It is seasoned with onion, which brings fructans in amounts that vary by maker.
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    sulfites yeast: Often flavoured with port or wine.
  tips:
    histamine: Liver spoils quickly. Buy small tubs and finish them soon after opening.

chicken liver pâté:
  id: 15058
  also: [chicken liver parfait, duck liver pâté]
  portion: 40 g, 2 tablespoons
  wiki: Pâté
  roles: pate
  made: { chicken liver: 58, butter: 28, shallot: 7, garlic: 1, salt: 1, thyme: 0.2 }
  often: { cream: 8, port: 4, egg: 6, pork belly: 15, wheat flour: 2 }

pork terrine:
  id: 15059
  also: [terrine, pâté de campagne, country pâté]
  portion: 60 g, 1 slice
  wiki: Terrine (food)
  roles: pate
  made: { pork belly: 62, pork liver: 24, onion: 5, egg: 5, curing salt: 1.6, garlic: 0.6, black pepper: 0.3 }
  often: { white wine: 3, wheat flour: 2, milk: 4, pistachios: 1.9 }
  traits: [cured]
  rows: { bls: W399400 }

liver sausage:
  id: 15060
  also: [liverwurst, Leberwurst, braunschweiger]
  portion: 30 g, 2 tablespoons
  wiki: Liverwurst
  roles: pate
  made: { pork belly: 64, pork liver: 30, onion: 3, curing salt: 1.7, marjoram: 0.2, black pepper: 0.2 }
  often: { cream: 3, dextrose: 0.5, mustard powder: 0.2, honey: 0.5, veal: 8 }
  traits: [cured]
  rows: { bls: W310000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

rillettes:
  id: 15061
  also: [potted pork]
  portion: 40 g, 2 tablespoons
  roles: pate
  made: { pork belly: 100, lard: 15, salt: 1.5, black pepper: 0.2 }
  rows: { ciqual: 8001 }
  estimates:
    histamine: 1 Slow cooking and long storage give amines some time to form.

Teewurst:
  id: 15062
  portion: 30 g, 2 tablespoons
  roles: pate
  made: { pork belly: 60, pork: 37, curing salt: 1.9, black pepper: 0.3, paprika: 0.3 }
  often: { beef: 15, dextrose: 0.4, mustard powder: 0.2, rum: 0.3 }
  traits: [fermented, smoked]
  rows: { bls: W121100 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

sobrasada:
  id: 15063
  also: [sobrassada]
  portion: 25 g, 1 heaped tablespoon
  wiki: Sobrassada
  roles: pate
  made: { pork belly: 100, paprika: 6, salt: 2 }
  often: { dextrose: 0.5 }
  traits: [aged, fermented]
  rows: { amines: [sobrasada-fermented-sausage-1990, sobrasada-fermented-sausage-1997] }

nduja:
  id: 15064
  portion: 15 g, 1 tablespoon
  wiki: "'Nduja"
  roles: pate
  made: { pork belly: 80, dried chilli: 18, salt: 2.5 }
  traits: [aged, fermented]

beef jerky:
  id: 15065
  also: [jerky]
  portion: 28 g, 1 small bag
  wiki: Jerky
  roles: savoury snack
  made: { beef: 200, brown sugar: 12, salt: 3, black pepper: 0.5, garlic powder: 0.5 }
  often: { soy sauce: 8, onion powder: 0.5, paprika: 0.5, Worcestershire sauce: 1.5, maltodextrin: 1 }
  traits: [cured, aged]
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
  tips:
    gluten soy: The marinade is usually based on soy sauce, which is brewed with wheat.

biltong:
  id: 15066
  also: [droëwors]
  portion: 30 g, 1 small bag
  roles: savoury snack
  made: { beef: 200, vinegar: 4, salt: 4, ground coriander: 1.5, black pepper: 0.5 }
  often: { Worcestershire sauce: 1.5, dextrose: 0.5 }
  traits: [cured, aged]
  tips:
    gluten: Ask which vinegar was used, as malt vinegar and Worcestershire sauce bring barley.

kindziukas:
  id: 15067
  also: [skilandis, kindziuk]
  portion: 30 g, 4 slices
  wiki: Skilandis
  roles: cold cut
  made: { pork: 100, pork belly: 30, salt: 2, curing salt: 1.5, garlic: 0.5, black pepper: 0.3 }
  often: { beef: 15 }
  traits: [aged, smoked]
  rows: { amines: kindziukas-ripened-2021-0062 }

smoked pork loin:
  id: 15068
  also: [Lachsschinken, polędwica]
  portion: 30 g, 4 slices
  wiki: Pork loin
  roles: cold cut
  made: { pork: 105, salt: 2, curing salt: 1.5 }
  often: { dextrose: 0.4 }
  traits: [cured, smoked]
  rows: { bls: W443000, amines: pork-loin-lightly-dried-2021-0062 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

breaded ham:
  id: 15069
  also: [crumbed ham]
  portion: 50 g, 2 slices
  wiki: Ham
  roles: cold cut
  made: { ham: 98, breadcrumbs: 2 }
  often: { gelatine: 0.3, egg yolk: 0.3, paprika: 0.02 }

Landjäger:
  id: 15070
  portion: 45 g, 1 sausage
  roles: cold cut
  made: { beef: 55, pork: 30, pork belly: 40, curing salt: 1.9, salt: 1, black pepper: 0.3, caraway seeds: 0.2, garlic: 0.2 }
  often: { red wine: 1, dextrose: 0.5, mustard powder: 0.2, lactose: 0.5 }
  traits: [aged, fermented, smoked]
  rows: { bls: W191000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

Mettwurst:
  id: 15071
  also: [Mettenden]
  portion: 50 g, half a sausage
  roles: [sausage, cold cut]
  made: { pork: 70, pork belly: 38, curing salt: 1.9, black pepper: 0.3 }
  often: { beef: 15, mustard seeds: 0.4, garlic: 0.2, dextrose: 0.4, paprika: 0.2 }
  traits: [aged, fermented, smoked]
  rows: { bls: W151000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

Jagdwurst:
  id: 15072
  portion: 50 g, 3 slices
  roles: cold cut
  made: { pork: 58, pork belly: 26, water: 14, curing salt: 1.8, black pepper: 0.2, mace: 0.1 }
  often: { beef: 12, mustard seeds: 0.3, garlic powder: 0.1, pistachios: 1, dextrose: 0.4, paprika: 0.1 }
  traits: [cured]
  rows: { bls: W254000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.
  tips:
    treeNuts: Green flecks in the slice are often pistachios.

Bierschinken:
  id: 15073
  also: [beer ham, ham sausage]
  portion: 50 g, 3 slices
  roles: cold cut
  made: { pork: 72, pork belly: 15, water: 11, curing salt: 1.8, white pepper: 0.2, mace: 0.1 }
  often: { beef: 10, pistachios: 1, mustard powder: 0.2, dextrose: 0.4 }
  traits: [cured]
  rows: { bls: W271000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.
  tips:
    gluten: Despite its name, it holds no beer.

Debrecener:
  id: 15074
  also: [Debreziner, Debrecen sausage]
  portion: 80 g, 1 sausage
  roles: sausage
  made: { pork: 58, pork belly: 27, water: 12, curing salt: 1.8, paprika: 1.2, garlic: 0.3 }
  often: { beef: 20, mustard powder: 0.2, dextrose: 0.4 }
  traits: [cured, smoked]
  rows: { bls: W219100 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    soy: A little soya protein is often added.
    dairy: A little milk protein is often added as a binder.

Käsekrainer:
  id: 15075
  also: [cheese kransky, cheese sausage]
  portion: 120 g, 1 sausage
  roles: sausage
  made: { pork: 52, pork belly: 21, Emmental: 15, water: 10, curing salt: 1.7, garlic: 0.3, black pepper: 0.2 }
  often: { beef: 10, mustard powder: 0.2, dextrose: 0.4, potato starch: 1 }
  traits: [cured, smoked]
  rows: { bls: W255300 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

chicken frankfurter:
  id: 15076
  also: [turkey frankfurter, chicken hot dog sausage]
  portion: 70 g, 1 large sausage
  wiki: Vienna sausage
  roles: sausage
  made: { chicken: 72, water: 19, rapeseed oil: 7, curing salt: 1.8, white pepper: 0.2 }
  often: { turkey: 30, potato starch: 2, mustard powder: 0.2, garlic powder: 0.2, onion powder: 0.2, dextrose: 0.5, wheat starch: 1, soya protein: 1, milk protein: 1 }
  traits: [cured, smoked]
  rows: { bls: W212000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    pork beef: The casing is often made from pork or beef.
  tips:
    pork beef: Choose skinless ones, or check what the casing is made from.

turkey salami:
  id: 15077
  also: [poultry salami, chicken salami]
  portion: 30 g, 5 slices
  wiki: Salami
  roles: cold cut
  made: { turkey: 110, palm oil: 15, curing salt: 1.9, salt: 1.4, black pepper: 0.4, garlic: 0.3 }
  often: { dextrose: 0.7, mustard powder: 0.2, paprika: 0.3, lactose: 0.5 }
  traits: [aged, fermented]
  rows: { bls: W147000 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
    pork beef: Some brands add pork or beef fat, or use it for the casing.
  tips:
    pork: Poultry salami can hold pork fat, so read the whole label.

game pâté:
  id: 15078
  also: [venison pâté, game terrine]
  portion: 40 g, 2 tablespoons
  wiki: Pâté
  roles: pate
  made: { pork belly: 42, venison: 34, pork liver: 17, onion: 4, curing salt: 1.6, juniper berries: 0.2 }
  often: { egg: 3, cream: 4, port: 1.5, wheat flour: 2, pistachios: 1 }
  traits: [cured]
  rows: { bls: W391200 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.

pâté en croûte:
  id: 15079
  also: [pâté croûte]
  portion: 90 g, 1 slice
  wiki: Pâté
  roles: pate
  made: { pork: 36, shortcrust pastry: 32, pork belly: 19, water: 6, egg: 4, curing salt: 1.2, gelatine: 0.5 }
  often: { veal: 12, chicken liver: 8, pistachios: 1.5, white wine: 2, shallot: 1.5 }
  traits: [cured]
  rows: { bls: W982900 }
  risks:
    celery: Celery is often in the seasoning, or is used as a natural curing agent.
