pasta:
  id: 8001
  also: [white pasta, dried pasta, wheat pasta, durum wheat pasta, spaghetti, penne, fusilli, macaroni, rigatoni, farfalle, linguine, conchiglie, pasta shells, orzo, bucatini, orecchiette, rotini, ziti, angel hair, ditalini, risoni, vermicelli]
  portion: 180 g, 1 plateful, cooked
  roles: [pasta, noodles]
  is: wheat
  family: refined wheat grains
  rows: { bls: E401032, frida: 1296, fodmap: pasta-wheat, nickel: spaghetti-enriched-boiled, oxalate: spaghetti-cooked-2023 = 1 x 169737/1 }
  tips:
    fodmap fructans: A small side portion is often tolerated. Boil it in plenty of water and drain it well.
    egg: Plain dried pasta is just wheat and water. Fresh pasta and ribbon shapes usually have egg.

wholewheat pasta:
  id: 8002
  also: [wholemeal pasta, wholegrain pasta, brown pasta, wholewheat spaghetti]
  portion: 180 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  is: wheat
  family: whole wheat grains
  rows: { bls: E500032, nickel: pasta-whole-wheat-cooked, oxalate: spaghetti-cooked-whole-wheat-2023 = 1 x 168910/1 }
  estimates:
    nickel: 1 Whole wheat holds some nickel, and surveys differ on how much stays after boiling.
  tips:
    oxalate: The oxalate is mostly in the bran, so white pasta has less.

egg pasta:
  id: 8003
  also: [fresh pasta, tagliatelle, fettuccine, pappardelle, tagliolini]
  portion: 180 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { wheat flour: 37, egg: 11, water: 52 }
  rows: { bls: E432032 }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.

lasagne sheets:
  id: 8004
  also: [lasagna noodles, pasta sheets, cannelloni tubes]
  portion: 120 g, 3 sheets, cooked
  wiki: Lasagna
  roles: pasta
  made: { pasta: 100 }
  often: { egg: 10 }
  rows: { bls: E401032 }

spelt pasta:
  id: 8005
  portion: 180 g, 1 plateful, cooked
  wiki: Spelt
  roles: pasta
  is: wheat
  family: refined wheat grains
  rows: { bls: E632032 }
  estimates:
    fructans: 2 Spelt pasta holds a little less than durum wheat, but a plateful is still high in fructans.
    oxalate: 2 A plateful brings about as much oxalate as ordinary pasta.

spinach pasta:
  id: 8006
  also: [pasta verde, green pasta]
  portion: 180 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { pasta: 94, spinach: 6 }
  often: { egg: 10 }

squid ink pasta:
  id: 8007
  also: [black pasta]
  portion: 180 g, 1 plateful, cooked
  wiki: Cephalopod ink
  roles: pasta
  made: { pasta: 99, squid ink: 1 }
  often: { egg: 10 }

filled pasta:
  id: 8008
  also: [ravioli, tortellini, tortelloni, stuffed pasta, cappelletti]
  portion: 200 g, 1 plateful, cooked
  wiki: Stuffed pasta
  roles: [pasta, pasta dish]
  made: { egg pasta: 70, ricotta: 20, Parmesan: 3, breadcrumbs: 4, salt: 0.6 }
  often: { pork mince: 8, beef mince: 8, spinach: 8, onion: 2, garlic: 0.3, potato flakes: 1, nutmeg: 0.05 }
  rows: { ciqual: 25216 }
  tips:
    treeNuts celery crustaceans fish: Fillings vary widely, so read the label or ask.

meat-filled pasta:
  id: 8009
  also: [meat ravioli, meat tortellini, agnolotti]
  portion: 200 g, 1 plateful, cooked
  wiki: Stuffed pasta
  roles: [pasta, pasta dish]
  made: { egg pasta: 70, pork mince: 13, beef mince: 8, breadcrumbs: 5, Parmesan: 3, salt: 0.7, nutmeg: 0.05 }
  often: { onion: 2, celery: 1, garlic: 0.3, red wine: 1, tomato paste: 1 }
  rows: { bls: [E603032, E609232] }

spinach and ricotta ravioli:
  id: 8010
  also: [spinach and ricotta tortelloni]
  portion: 200 g, 1 plateful, cooked
  wiki: Ravioli
  roles: [pasta, pasta dish]
  made: { egg pasta: 68, ricotta: 18, spinach: 8, breadcrumbs: 3, Parmesan: 2, salt: 0.6, nutmeg: 0.05 }
  often: { garlic: 0.3 }
  rows: { bls: E609132 }

lentil pasta:
  id: 8011
  also: [red lentil pasta]
  portion: 160 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { lentil flour: 45, water: 55 }
  rows: { ciqual: 9876 }
  tips:
    fodmap galactans: It has no gluten but plenty of galactans. Rice or maize pasta is gentler.

chickpea pasta:
  id: 8012
  portion: 160 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { gram flour: 45, water: 55 }
  overrule:
    galactans: 2 Boiling draws out some of the galactans, but a plateful is still high.

pea pasta:
  id: 8013
  also: [green pea pasta]
  portion: 160 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { pea flour: 45, water: 55 }

edamame pasta:
  id: 8014
  also: [soya bean pasta, edamame spaghetti]
  portion: 140 g, 1 plateful, cooked
  wiki: Pasta
  roles: [pasta, noodles]
  made: { soya flour: 40, water: 60 }

rice pasta:
  id: 8015
  also: [brown rice pasta]
  portion: 180 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { brown rice flour: 38, water: 62 }
  rows: { usda: 172026 }
  overrule:
    oxalate: 2 Boiling draws out some oxalate, leaving about as much as in a portion of brown rice.

corn pasta:
  id: 8016
  also: [maize pasta]
  portion: 180 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { maize flour: 38, water: 62 }

quinoa pasta:
  id: 8017
  portion: 160 g, 1 plateful, cooked
  wiki: Pasta
  roles: pasta
  made: { rice flour: 28, quinoa flour: 11, water: 61 }
  often: { maize flour: 15 }
  rows: { fodmap: pasta-quinoa }

buckwheat pasta:
  id: 8018
  also: [juwari soba]
  portion: 160 g, 1 plateful, cooked
  wiki: Buckwheat
  roles: [pasta, noodles]
  made: { buckwheat flour: 38, water: 62 }
  risks:
    gluten wheat: Buckwheat is often blended or milled with wheat unless labelled gluten-free.

gnocchi:
  id: 8019
  also: [potato gnocchi]
  portion: 200 g, 1 plateful, cooked
  roles: [pasta, potato side]
  made: { peeled potato: 68, wheat flour: 26, water: 5, salt: 1 }
  often: { egg: 5, cornflour: 2 }
  rows: { bls: K270032, fodmap: pasta-gnocchi }
  risks:
    sulfites: Shop gnocchi are often made from dried potato treated with sulfites.
    dairy: Milk, butter or cheese is often worked into the dough.
  tips:
    gluten wheat: The potato is bound with wheat flour unless the pack says gluten-free.

egg noodles:
  id: 8020
  also: [chow mein noodles, lo mein noodles]
  portion: 160 g, 1 cup, cooked
  wiki: Chinese noodles
  roles: [noodles, pasta]
  made: { wheat flour: 36, egg: 5, water: 59, salt: 0.3 }
  rows: { cofid: 11-724, nickel: noodles-egg-enriched-boiled }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.

wheat noodles:
  id: 8021
  also: [noodles, somen, hand-pulled noodles, lamian, straight to wok noodles]
  portion: 180 g, 1 bowl, cooked
  wiki: Noodle
  roles: [noodles, pasta]
  made: { wheat flour: 36, water: 64, salt: 0.3 }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.
  risks:
    egg: Many wheat noodles are made with egg, above all yellow ones.
  tips:
    gluten wheat fructans: Rice noodles work in most of the same dishes.

ramen noodles:
  id: 8022
  also: [alkaline noodles, yakisoba noodles, Hokkien noodles, yellow noodles]
  portion: 180 g, 1 bowl, cooked
  wiki: Alkaline noodles
  roles: noodles
  made: { wheat flour: 38, water: 61, salt: 0.4, bicarbonate of soda: 0.4 }
  often: { egg: 3 }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.

udon noodles:
  id: 8023
  also: [udon]
  portion: 200 g, 1 pack
  wiki: Udon
  roles: noodles
  made: { wheat flour: 32, water: 67, salt: 0.5 }
  often: { tapioca starch: 3 }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.

soba noodles:
  id: 8024
  also: [soba, buckwheat noodles]
  portion: 170 g, 1 bowl, cooked
  wiki: Soba
  roles: noodles
  made: { wheat flour: 18, buckwheat flour: 12, water: 70 }
  tips:
    gluten wheat: Most soba is more wheat than buckwheat. Only the kind called juwari is pure buckwheat.

instant noodles:
  id: 8025
  also: [instant ramen, cup noodles, Pot Noodle, two-minute noodles]
  portion: 280 g, 1 pack, made up
  roles: [noodles, noodle dish]
  made: { wheat flour: 23, water: 70, palm oil: 5, salt: 0.9, MSG: 0.3, onion powder: 0.3, garlic powder: 0.1 }
  often: { soy sauce: 0.5, yeast extract: 0.2, chicken fat: 0.2, chilli powder: 0.1, maltodextrin: 0.5, sesame oil: 0.1 }
  rows: { nickel: soup-ramen-noodles-prepared-with-water }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.
  risks:
    celery dairy egg: Celery, milk and egg powders are common in the flavour sachet.
    pork beef: The flavour sachet often holds pork or beef extract.
    fish crustaceans molluscs: Asian brands often put seafood extracts in the sachet, even in meat flavours.
  tips:
    soy celery yeast: Most of the extras are in the sachet. Leave it out and season the noodles yourself.

rice noodles:
  id: 8026
  also: [rice vermicelli, rice sticks, flat rice noodles, bee hoon, pho noodles, bánh phở]
  portion: 175 g, 1 cup, cooked
  roles: [noodles, pasta]
  is: plant
  family: rice grains
  rows: { bls: C559032, cofid: 11-725, fodmap: rice-noodles, nickel: pasta-rice-noodles-cooked }
  estimates:
    oxalate: 0 They are made from polished rice, which holds very little oxalate.
  tips:
    gluten wheat: Dried ones are usually just rice. Fresh flat noodles may have wheat starch added.
    corn: Some fine vermicelli is blended with cornflour.

brown rice noodles:
  id: 8027
  portion: 175 g, 1 cup, cooked
  wiki: Rice noodles
  roles: [noodles, pasta]
  made: { brown rice flour: 32, water: 68 }

glass noodles:
  id: 8028
  also: [cellophane noodles, bean thread noodles, mung bean noodles, harusame, woon sen]
  portion: 150 g, 1 cup, cooked
  wiki: Cellophane noodles
  roles: noodles
  made: { mung bean starch: 23, water: 77 }
  often: { potato starch: 5 }
  rows: { bls: H030432 }
  tips:
    galactans: They are made from the bean's starch alone, so the galactans are left behind.

sweet potato noodles:
  id: 8029
  also: [dangmyeon, Korean glass noodles]
  portion: 150 g, 1 cup, cooked
  wiki: Cellophane noodles
  roles: noodles
  made: { sweet potato starch: 28, water: 72 }

shirataki noodles:
  id: 8030
  also: [shirataki, konjac noodles, konjac rice]
  portion: 120 g, half a pack, drained
  roles: [noodles, pasta]
  is: plant
  estimates:
    fructose sorbitol mannitol: 0 They are almost all water and konjac fibre, with next to no sugars or polyols.
    fructans galactans: 0 Konjac fibre is a long-chain glucomannan, not a fructan or galactan.
    histamine: 0 Konjac is not known for histamine.
    salicylate: 0 The refined, washed konjac flour leaves little room for salicylate.
    oxalate: 1 The konjac corm is rich in oxalate, and refining removes most but not all of it.
    nickel: 0 They are almost all water, so a portion brings little nickel.
  tips:
    fodmap: The fibre is not a FODMAP but can still cause wind, so start with a little.
    soy gluten: Some kinds add tofu or oat fibre.

kelp noodles:
  id: 8031
  portion: 110 g, 1 cup
  roles: noodles
  is: alga
  estimates:
    fructose sorbitol: 0 They are mostly water and seaweed gel, with next to no fructose or sorbitol.
    mannitol: 0 Processing washes out the mannitol of kelp, and the noodles test low.
    fructans galactans: 0 The seaweed gel holds no fructans or galactans to speak of.
    histamine: 1 Advice lists for histamine name seaweed, though these hold only an extract.
    oxalate nickel: 0 They are almost all water, so a portion brings little oxalate or nickel.
    salicylate: 0 The washed seaweed gel leaves little room for salicylate.

Korean rice cakes:
  id: 8032
  also: [tteok, garaetteok, sliced rice cakes]
  portion: 130 g, 1 cup
  wiki: Garae-tteok
  roles: noodles
  made: { rice flour: 60, water: 39, salt: 0.7 }
  risks:
    gluten wheat: Cheaper kinds are often made partly or wholly from wheat flour.

fresh rice noodles:
  id: 8033
  also: [ho fun, hor fun, shahe fen, chow fun noodles]
  portion: 175 g, 1 cup, cooked
  wiki: Shahe fen
  roles: noodles
  made: { rice noodles: 95, tapioca starch: 3, vegetable oil: 2 }
  often: { wheat starch: 5, cornflour: 3 }
  tips:
    gluten wheat: Dried rice noodles are usually just rice and water.

Spätzle:
  id: 8034
  also: [spaetzle, Knöpfle, nokedli]
  portion: 180 g, 1 plateful, cooked
  roles: pasta
  made: { wheat flour: 38, egg: 20, water: 41, salt: 0.6 }
  often: { milk: 10, butter: 3 }
  estimates:
    oxalate: 2 A full portion brings about as much oxalate as plain wheat pasta.
