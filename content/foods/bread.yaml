white bread:
  id: 7001
  also: [bread, toast, white toast, sliced bread, sandwich bread, wheat bread, white loaf, farmhouse loaf, bloomer]
  portion: 70 g, 2 slices
  roles: sliced bread
  made: { wheat flour: 65, water: 31, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { bls: B311000, frida: 1521, fodmap: bread-white-wheat, nickel: bread-white-enriched-pre-sliced, oxalate: bread-white-2023 = 1 x 174924/1 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    dairy: Soft sandwich loaves are often made with a little milk, whey or butter.
  tips:
    fodmap fructans: One slice is often tolerated where two are not. Slowly risen sourdough holds fewer fructans.
    soy dairy: Crusty bakery loaves are the likeliest to be just flour, water, yeast and salt.
    corn: American sliced loaves may be sweetened with corn syrup.

breadcrumbs:
  id: 7002
  also: [dried breadcrumbs, white breadcrumbs, breading]
  portion: 27 g, 4 tablespoons
  wiki: Breadcrumbs
  roles: [coating, binder]
  made: { wheat flour: 96, yeast: 1.8, salt: 1.5 }
  rows: { bls: B821000, frida: 192, nickel: breadcrumbs }
  risks:
    soy: Crumbs made from packaged bread often bring a little soya flour.
  tips:
    gluten wheat: Polenta or crushed rice cakes make a crisp coating without wheat.
    dairy sesame: Seasoned and American brands may add milk, cheese or sesame.

wholemeal bread:
  id: 7003
  also: [whole wheat bread, wholegrain bread, wholemeal toast, wholemeal loaf]
  portion: 70 g, 2 slices
  wiki: Whole wheat bread
  roles: sliced bread
  made: { wholemeal flour: 62, water: 34, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { bls: B111000, frida: 672, fodmap: [bread-wholemeal-wheat, bread-wholegrain-wheat], nickel: bread-whole-wheat-pre-sliced, oxalate: bread-whole-wheat-2023 = 1 x 172688/1 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
  tips:
    oxalate nickel: Most of it sits in the bran, so white bread has less.
    honey dairy: American loaves may add honey or milk.

brown bread:
  id: 7004
  also: [wheatmeal bread, brown toast]
  portion: 70 g, 2 slices
  roles: sliced bread
  made: { wheat flour: 38, wholemeal flour: 25, water: 33, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { cofid: 11-971 }
  estimates:
    oxalate: 2 The bran in the flour brings more oxalate than white bread has.
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

granary bread:
  id: 7005
  also: [malted grain bread, malted wheat bread, granary roll]
  portion: 75 g, 2 slices
  wiki: Brown bread
  roles: sliced bread
  made: { malted wheat flour: 63, water: 33, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { cofid: 11-972 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

multigrain bread:
  id: 7006
  also: [mixed grain bread, multigrain roll]
  portion: 75 g, 2 slices
  roles: sliced bread
  made: { wheat flour: 40, wholemeal flour: 15, oats: 5, water: 33, linseed: 2, rye flour: 1.8, yeast: 1.5, salt: 1 }
  often: { sunflower seeds: 2, sesame seeds: 1, cornmeal: 1.5, honey: 1 }
  rows: { bls: B291000, fodmap: bread-multigrain-wheat, oxalate: bread-multigrain-whole-grain-2023 = 1 x 168013/2 }
  risks:
    soy: Kibbled soya or soya flour is often part of the grain mix.

seeded bread:
  id: 7007
  also: [seeded loaf, seeded roll, multiseed bread, sunflower seed bread]
  portion: 80 g, 2 slices
  wiki: Multigrain bread
  roles: sliced bread
  made: { wheat flour: 55, water: 31, sunflower seeds: 4, linseed: 4, pumpkin seeds: 2, poppy seeds: 1.5, yeast: 1.5, salt: 1 }
  often: { sesame seeds: 2 }
  rows: { bls: B516000, frida: 991 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

rye bread:
  id: 7008
  also: [dark rye bread, rugbrød, Roggenbrot, rye roll]
  portion: 65 g, 2 slices
  roles: sliced bread
  made: { rye flour: 62, water: 36, salt: 1.3, yeast: 0.7 }
  often: { wheat flour: 15, caraway seeds: 0.3 }
  traits: [cultured]
  rows: { bls: B221000, frida: 1670, fodmap: [bread-rye, bread-dark-rye], oxalate: bread-rye-2023 = 1 x 172684/2 }
  tips:
    wheat: Most rye loaves are part wheat. Look for one made with rye alone.
    fodmap fructans: Rye starts so rich in fructans that even its sourdough stays high.

light rye bread:
  id: 7009
  also: [deli rye, Mischbrot, rye sourdough]
  portion: 65 g, 2 slices
  wiki: Rye bread
  roles: sliced bread
  made: { wheat flour: 38, rye flour: 25, water: 35, salt: 1.3, yeast: 0.7 }
  often: { caraway seeds: 0.3 }
  traits: [cultured]
  rows: { bls: B251000, fodmap: bread-light-rye-sourdough }

pumpernickel:
  id: 7010
  also: [pumpernickel bread, Schwarzbrot]
  portion: 50 g, 1 slice
  roles: sliced bread
  made: { rye: 60, water: 38, salt: 1.2 }
  often: { yeast: 0.5, barley malt extract: 2 }
  traits: [cultured]
  rows: { bls: B780500, frida: 418, fodmap: bread-pumpernickel }
  risks:
    wheat: American-style pumpernickel is usually part wheat.

spelt bread:
  id: 7011
  also: [spelt roll, Dinkelbrot]
  portion: 70 g, 2 slices
  wiki: Spelt
  roles: sliced bread
  made: { spelt flour: 64, water: 33, yeast: 1.5, salt: 1.2 }
  rows: { bls: B710500, fodmap: bread-spelt }
  overrule:
    fructans: 1 The loaf that was tested held few fructans, but quickly risen spelt bread keeps more.
  tips:
    gluten wheat: Spelt is a kind of wheat, so it suits neither coeliac disease nor wheat allergy.

sourdough bread:
  id: 7012
  also: [sourdough, white sourdough, sourdough toast, pain au levain]
  portion: 80 g, 2 slices
  wiki: Sourdough
  roles: sliced bread
  made: { wheat flour: 58, water: 27, sourdough starter: 14, salt: 1.2 }
  estimates:
    oxalate: 2 It brings about as much oxalate as ordinary white bread.
  overrule:
    fructans: 1 A long rise uses up much of the fructans, though quickly made shop loaves keep more.
    galactans: 0 The long rise breaks down most of the galactans in the flour.
    nickel: 0 White flour holds little nickel, and the starter adds only a trace.
  tips:
    fodmap fructans: Look for just flour, water and salt on the label. Added yeast points to a short rise.
    gluten: Fermentation does not remove the gluten.

wholemeal sourdough:
  id: 7013
  also: [whole wheat sourdough]
  portion: 80 g, 2 slices
  wiki: Sourdough
  roles: sliced bread
  made: { wholemeal flour: 55, water: 30, sourdough starter: 14, salt: 1.2 }
  estimates:
    oxalate: 3 It has all the bran of wholemeal bread, which measures very high in oxalate.
  overrule:
    fructans: 1 A long rise uses up much of the fructans, though quickly made shop loaves keep more.

spelt sourdough:
  id: 7014
  also: [spelt sourdough bread]
  portion: 80 g, 2 slices
  wiki: Sourdough
  roles: sliced bread
  made: { spelt flour: 58, water: 27, sourdough starter: 14, salt: 1.2 }
  overrule:
    fructans: 0 A long sourdough rise uses up most of the fructans in spelt, and such loaves test low.
    galactans: 0 The long rise breaks down most of the galactans in the flour.
  tips:
    fodmap fructans: Choose a loaf made with spelt alone and no added yeast.

soda bread:
  id: 7015
  also: [Irish soda bread, soda farl, wheaten bread]
  portion: 60 g, 1 thick slice
  roles: sliced bread
  made: { wheat flour: 62, buttermilk: 45, bicarbonate of soda: 0.8, salt: 0.8 }
  often: { wholemeal flour: 20, butter: 3 }
  rows: { cofid: 11-1117 }
  tips:
    yeast: It rises with bicarbonate of soda, so it is a good stand-in for yeast bread.

milk bread:
  id: 7016
  also: [shokupan, milk roll, pain au lait, pain de mie]
  portion: 70 g, 2 slices
  roles: sliced bread
  made: { wheat flour: 58, milk: 32, sugar: 6, butter: 6, yeast: 1.2, salt: 1 }
  often: { egg: 6 }
  rows: { bls: D7A5400 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

potato bread:
  id: 7017
  also: [potato roll, potato bun]
  portion: 65 g, 2 slices
  roles: [sliced bread, bread roll]
  made: { wheat flour: 55, peeled potato: 20, water: 18, sugar: 4, yeast: 1.5, salt: 1 }
  often: { milk: 12, butter: 3, egg: 4 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

tiger bread:
  id: 7018
  also: [tiger roll, Dutch crunch]
  portion: 70 g, 2 slices
  roles: sliced bread
  made: { wheat flour: 63, water: 31, rice flour: 2, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  often: { sesame oil: 0.5 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

walnut bread:
  id: 7019
  portion: 70 g, 2 slices
  wiki: Bread
  roles: sliced bread
  made: { wheat flour: 58, water: 28, walnuts: 12, yeast: 1.2, salt: 1 }

raisin bread:
  id: 7020
  also: [fruit bread, raisin toast, cinnamon raisin bread]
  portion: 60 g, 2 slices
  roles: [sliced bread, sweet breakfast]
  made: { wheat flour: 48, raisins: 22, water: 22, sugar: 4, rapeseed oil: 2, yeast: 1.5, salt: 0.8 }
  often: { milk: 10, egg: 4, cinnamon: 0.4 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    sulfites: The dried fruit is often treated with sulfites.

baguette:
  id: 7021
  also: [French bread, French stick, crusty bread, ficelle]
  portion: 70 g, a quarter of a baguette
  roles: [bread roll, sliced bread]
  made: { wheat flour: 72, water: 26, salt: 1.3, yeast: 0.8 }
  rows: { bls: B781200 }
  tips:
    soy lupin: A traditional baguette is only flour, water, yeast and salt. Factory ones may add bean flours.

ciabatta:
  id: 7022
  also: [ciabatta roll, panini bread]
  portion: 80 g, 1 roll
  roles: bread roll
  made: { wheat flour: 68, water: 28, olive oil: 1.8, salt: 1.3, yeast: 0.8 }
  rows: { frida: 677, cofid: 11-969 }

focaccia:
  id: 7023
  portion: 70 g, 1 piece
  roles: [flatbread, bread roll]
  made: { wheat flour: 62, water: 28, olive oil: 8, salt: 1.4, yeast: 0.8 }
  often: { rosemary: 0.4 }
  tips:
    pork meat: Some Italian bakeries work lard into the dough, so ask.

bread roll:
  id: 7024
  also: [roll, white roll, bun, bap, barm cake, dinner roll, Kaiser roll, sub roll, hoagie roll, Brötchen, bolillo, pav]
  portion: 60 g, 1 roll
  roles: bread roll
  made: { wheat flour: 68, water: 28, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { bls: B511000, nickel: bread-white-roll-bun-hamburger-hotdog }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    dairy: Soft rolls are often made with milk or butter.
  tips:
    sesame: Loose rolls share trays and tongs with seeded ones.

wholemeal roll:
  id: 7025
  also: [whole wheat roll, brown roll]
  portion: 65 g, 1 roll
  wiki: Bread roll
  roles: bread roll
  made: { wholemeal flour: 65, water: 31, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  rows: { bls: B411000 }
  estimates:
    oxalate: 3 It has all the bran of wholemeal bread, which measures very high in oxalate.
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

burger bun:
  id: 7026
  also: [hamburger bun]
  portion: 60 g, 1 bun
  wiki: Bun
  roles: bread roll
  made: { wheat flour: 62, water: 27, sugar: 5, rapeseed oil: 3, yeast: 1.8, salt: 1 }
  often: { egg: 2, milk: 5 }
  rows: { ciqual: 7259, nickel: bread-white-roll-bun-hamburger-hotdog }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    corn: American buns are often sweetened with corn syrup.
    sesame: Burger buns are often topped with sesame.
  tips:
    egg dairy: A glossy top usually means a glaze of egg or milk.

hot dog bun:
  id: 7027
  also: [hot dog roll, finger roll]
  portion: 50 g, 1 bun
  roles: bread roll
  made: { wheat flour: 62, water: 27, sugar: 5, rapeseed oil: 3, yeast: 1.8, salt: 1 }
  often: { milk: 5 }
  rows: { ciqual: 7259, frida: 766, nickel: bread-white-roll-bun-hamburger-hotdog }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    corn: American buns are often sweetened with corn syrup.

brioche:
  id: 7028
  also: [brioche bun, brioche loaf]
  portion: 60 g, 1 bun
  roles: [bread roll, sweet breakfast]
  made: { wheat flour: 52, egg: 18, butter: 16, milk: 12, sugar: 8, yeast: 1.5, salt: 1 }
  rows: { bls: D461602 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.

challah:
  id: 7029
  portion: 60 g, 1 thick slice
  roles: sliced bread
  made: { wheat flour: 60, water: 18, egg: 12, sugar: 6, sunflower oil: 6, yeast: 1.2, salt: 1 }
  often: { honey: 3, sesame seeds: 1 }

croissant:
  id: 7030
  also: [butter croissant]
  portion: 57 g, 1 medium croissant
  roles: [sweet breakfast, bread roll]
  made: { wheat flour: 52, butter: 25, water: 14, milk: 10, sugar: 6, yeast: 1.8, salt: 1 }
  often: { egg: 2 }
  rows: { bls: D771600, oxalate: croissants-2023 = 1 x 174987/4 }
  risks:
    soy: Packaged croissants often hold soya lecithin or soya flour.
  tips:
    egg: The shine on top is usually egg wash.

bagel:
  id: 7031
  also: [plain bagel, beigel]
  portion: 90 g, 1 bagel
  roles: bread roll
  made: { wheat flour: 68, water: 26, sugar: 3, barley malt extract: 1, yeast: 1, salt: 1 }
  rows: { cofid: 11-970, nickel: bagel-plain-toasted }
  risks:
    corn: Bagels are often baked on a dusting of cornmeal.
    sesame: Bagels are often topped with sesame.
  tips:
    sesame: Plain bagels are usually baked beside sesame ones.

soft pretzel:
  id: 7032
  also: [Brezel, pretzel roll, pretzel bun, lye roll]
  portion: 85 g, 1 pretzel
  wiki: Pretzel
  roles: bread roll
  made: { wheat flour: 70, water: 24, rapeseed oil: 2, salt: 2, yeast: 1.5 }
  often: { butter: 3, lard: 2, barley malt extract: 1 }
  rows: { bls: B723000 }
  tips:
    pork meat: German bakers often put lard in the dough, so ask.

simit:
  id: 7033
  also: [koulouri, sesame bread ring]
  portion: 100 g, 1 ring
  roles: bread roll
  made: { wheat flour: 62, water: 23, sesame seeds: 11, grape molasses: 1.8, yeast: 1, salt: 1 }

English muffin:
  id: 7034
  also: [breakfast muffin, toasting muffin]
  portion: 57 g, 1 muffin
  roles: bread roll
  made: { wheat flour: 60, water: 34, sugar: 2, rapeseed oil: 1.5, yeast: 1.8, salt: 1 }
  often: { milk: 15 }
  rows: { cofid: 11-541, nickel: english-muffin-plain-toasted, oxalate: muffin-english-plain-enriched-2023 = 1 x 174994/2 }
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
    corn: They are often dusted with cornmeal.

crumpet:
  id: 7035
  portion: 110 g, 2 crumpets
  roles: [bread roll, sweet breakfast]
  made: { wheat flour: 47, water: 50, sugar: 1, yeast: 0.8, salt: 1, bicarbonate of soda: 0.5 }
  often: { milk: 15 }
  rows: { cofid: 11-989 }
  tips:
    dairy lactose: Shop crumpets are mostly made with water, and home-made ones with milk.

bao bun:
  id: 7036
  also: [mantou, steamed bun, lotus leaf bun, hirata bun]
  portion: 70 g, 2 small buns
  wiki: Mantou
  roles: bread roll
  made: { wheat flour: 57, water: 34, sugar: 6, rapeseed oil: 2, yeast: 1 }
  often: { milk: 15, lard: 2, cornflour: 3, soya oil: 1 }

garlic bread:
  id: 7037
  portion: 60 g, 3 slices
  roles: [side dish, bread roll]
  made: { baguette: 78, butter: 19, garlic: 2.5, parsley: 0.5 }
  rows: { cofid: 11-937 }
  risks:
    soy: Ready-made kinds often use soya oil or soya flour.
  tips:
    fodmap fructans: Spelt sourdough brushed with garlic-infused oil gives the flavour with few fructans.

pitta bread:
  id: 7038
  also: [pitta, pita, pita bread, khubz, Arabic bread, Lebanese bread]
  portion: 60 g, 1 pitta
  wiki: Pita
  roles: flatbread
  made: { wheat flour: 69, water: 29, yeast: 1, salt: 1 }
  rows: { cofid: 11-974 }

wholemeal pitta:
  id: 7039
  also: [whole wheat pita, aish baladi]
  portion: 60 g, 1 pitta
  wiki: Pita
  roles: flatbread
  made: { wholemeal flour: 66, water: 32, yeast: 1, salt: 1 }
  estimates:
    oxalate: 2 The bran in the flour brings more oxalate than white bread has.

flatbread:
  id: 7040
  also: [Greek flatbread, laffa, taboon bread]
  portion: 80 g, 1 flatbread
  roles: flatbread
  made: { wheat flour: 65, water: 30, rapeseed oil: 3, yeast: 1, salt: 1 }
  often: { yoghurt: 10 }

Turkish bread:
  id: 7041
  also: [pide bread, Fladenbrot, barbari bread]
  portion: 85 g, 1 piece
  wiki: Ramazan pidesi
  roles: [flatbread, bread roll]
  made: { wheat flour: 66, water: 30, sunflower oil: 1.5, yeast: 1.2, salt: 1.2 }
  often: { sesame seeds: 1, nigella seeds: 0.3, yoghurt: 3, egg: 1.5 }
  rows: { bls: B782100 }

lavash:
  id: 7042
  also: [markook, saj bread]
  portion: 60 g, 1 sheet
  roles: [flatbread, wrapper]
  made: { wheat flour: 72, water: 27, salt: 1 }
  often: { yeast: 0.6, sesame seeds: 1 }

naan:
  id: 7043
  also: [naan bread, plain naan, butter naan, kulcha]
  portion: 130 g, 1 naan
  roles: flatbread
  made: { wheat flour: 60, water: 20, yoghurt: 12, ghee: 4, sugar: 2, yeast: 1, salt: 1 }
  often: { egg: 4, milk: 6, nigella seeds: 0.2 }
  rows: { cofid: 11-973, fodmap: naan-bread }
  tips:
    dairy egg yeast: A plain roti is usually just flour and water. Ask for it without ghee.

garlic naan:
  id: 7044
  portion: 130 g, 1 naan
  wiki: Naan
  roles: flatbread
  made: { naan: 94, garlic: 3, butter: 2, fresh coriander: 1 }

Peshwari naan:
  id: 7045
  portion: 150 g, 1 naan
  wiki: Naan
  roles: flatbread
  made: { naan: 78, desiccated coconut: 7, sultanas: 6, ground almonds: 5, sugar: 4 }

roti:
  id: 7046
  also: [chapati, chapatti, phulka, tandoori roti]
  portion: 80 g, 2 small rotis
  roles: [flatbread, wrapper]
  made: { wholemeal flour: 64, water: 35, salt: 0.6 }
  often: { ghee: 4 }
  rows: { usda: 174075, cofid: 11-459 }
  tips:
    dairy: It is often brushed with ghee after cooking. Ask for it dry.

millet roti:
  id: 7047
  also: [bajra roti, bajra bhakri]
  portion: 80 g, 2 small rotis
  wiki: Bhakri
  roles: flatbread
  made: { millet flour: 62, water: 37, salt: 0.6 }
  often: { ghee: 4, wheat flour: 10 }
  tips:
    gluten wheat: Cooks often add wheat flour to make the dough easier to roll, so ask.

paratha:
  id: 7048
  also: [plain paratha, lachha paratha]
  portion: 80 g, 1 paratha
  roles: flatbread
  made: { wholemeal flour: 56, water: 28, vegetable oil: 15, salt: 1 }
  often: { ghee: 10 }
  rows: { cofid: 11-1104 }

puri:
  id: 7049
  also: [poori]
  portion: 60 g, 3 small puris
  wiki: Puri (food)
  roles: flatbread
  made: { wholemeal flour: 60, water: 20, vegetable oil: 19, salt: 0.8 }
  often: { ghee: 3 }
  rows: { cofid: 11-911 }
  estimates:
    oxalate: 2 The bran in the flour brings more oxalate than white bread has.

flour tortilla:
  id: 7050
  also: [wrap, tortilla, tortilla wrap, wheat tortilla]
  portion: 62 g, 1 large wrap
  roles: [wrapper, flatbread]
  made: { wheat flour: 64, water: 27, vegetable oil: 7, salt: 1, baking powder: 1 }
  often: { lard: 5, vegetable shortening: 4 }
  rows: { bls: B783012, nickel: tortilla-flour, oxalate: tortillas-flour-2023 = 2 x 175037/1 }
  tips:
    pork meat: Traditional ones are made with lard. Supermarket wraps mostly use vegetable fat.

wholemeal wrap:
  id: 7051
  also: [whole wheat tortilla, wholemeal tortilla]
  portion: 62 g, 1 large wrap
  wiki: Flour tortilla
  roles: [wrapper, flatbread]
  made: { wholemeal flour: 62, water: 30, vegetable oil: 6, salt: 1, baking powder: 1 }
  often: { vegetable shortening: 4 }
  estimates:
    oxalate: 2 The bran in the flour brings more oxalate than white bread has.

corn tortilla:
  id: 7052
  also: [maize tortilla]
  portion: 72 g, 3 small tortillas
  roles: [wrapper, flatbread]
  made: { masa harina: 58, water: 41, salt: 0.5 }
  rows: { nickel: tortilla-corn, oxalate: tortillas-corn-2023 = 2 x 175036/3 }
  risks:
    gluten wheat: Supermarket corn tortillas are often blended with wheat flour.
  tips:
    gluten wheat: Traditional ones are just maize, water and lime. Look for a gluten-free label.

taco shell:
  id: 7053
  also: [tostada shell]
  portion: 39 g, 3 shells
  wiki: Hard-shell taco
  roles: wrapper
  made: { masa harina: 78, vegetable oil: 21, salt: 1 }

injera:
  id: 7054
  portion: 150 g, 1 injera
  roles: flatbread
  is: yeast
  made: { teff flour: 40, water: 60 }
  often: { wheat flour: 12 }
  traits: [fermented]
  tips:
    gluten wheat: Outside Ethiopia and Eritrea it is often part wheat or barley. Ask for pure teff.

rice paper:
  id: 7055
  also: [rice paper wrapper, bánh tráng, summer roll wrapper]
  portion: 20 g, 2 sheets
  wiki: Bánh tráng
  roles: wrapper
  made: { rice flour: 55, tapioca starch: 43, salt: 1.5 }

wonton wrapper:
  id: 7056
  also: [wonton skin, egg roll wrapper]
  portion: 40 g, 5 wrappers
  wiki: Wonton
  roles: wrapper
  made: { wheat flour: 70, water: 21, egg: 7, salt: 1 }
  often: { cornflour: 1.5 }

dumpling wrapper:
  id: 7057
  also: [gyoza wrapper, gyoza skin, dumpling skin]
  portion: 48 g, 6 wrappers
  wiki: Jiaozi
  roles: wrapper
  made: { wheat flour: 70, water: 29, salt: 1 }
  often: { cornflour: 1.5, potato starch: 1 }

spring roll wrapper:
  id: 7058
  also: [spring roll pastry, lumpia wrapper, popiah skin]
  portion: 36 g, 3 wrappers
  wiki: Spring roll
  roles: [wrapper, pastry]
  made: { wheat flour: 66, water: 29, vegetable oil: 4, salt: 1 }
  risks:
    egg dairy: Some widely sold brands add egg or milk protein.
  tips:
    gluten wheat: These are wheat. The brittle, see-through sheets are rice paper.

Chinese pancake:
  id: 7059
  also: [Mandarin pancake, Peking duck wrapper]
  portion: 40 g, 4 pancakes
  wiki: Chun bing
  roles: wrapper
  made: { wheat flour: 66, water: 30, vegetable oil: 4 }
  often: { sesame oil: 1.5 }

pizza base:
  id: 7060
  also: [pizza dough, pizza crust]
  portion: 130 g, half a large base
  wiki: Pizza
  roles: pizza base
  made: { wheat flour: 66, water: 30, olive oil: 1.8, salt: 1.3, yeast: 0.8 }
  rows: { bls: D079062 }
  tips:
    fodmap fructans: Dough left to rise overnight or longer holds fewer fructans.
    dairy soy: Pizza chains may add milk powder or soya oil to the dough.

panko:
  id: 7061
  also: [panko breadcrumbs, Japanese breadcrumbs]
  portion: 28 g, 7 tablespoons
  wiki: Breadcrumbs
  roles: coating
  made: { wheat flour: 94, sugar: 3, yeast: 1.8, salt: 1 }
  often: { vegetable shortening: 2 }

rusk:
  id: 7062
  also: [butcher's rusk, wheat rusk, sausage rusk, pinhead rusk]
  portion: 15 g, 2 tablespoons
  roles: [binder, coating]
  made: { wheat flour: 98, salt: 1.5, baker's ammonia: 0.5 }
  tips:
    gluten wheat: This dry crumb is the usual filler in British sausages and burgers.
    dairy egg yeast: Rusks for babies or for tea are different foods, and may hold milk, egg or yeast.

zwieback:
  id: 7063
  also: [crispbake, fette biscottate, biscotte, beschuit]
  portion: 20 g, 2 slices
  roles: cracker
  made: { wheat flour: 82, sugar: 11, vegetable oil: 5, yeast: 1.8, salt: 0.8 }
  often: { skimmed milk powder: 2, egg: 3, soya lecithin: 0.3 }
  rows: { bls: D038000 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

Melba toast:
  id: 7064
  also: [mini toasts]
  portion: 20 g, 6 slices
  roles: cracker
  made: { wheat flour: 93, sugar: 2, vegetable oil: 2, yeast: 1.8, salt: 1.2 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

croutons:
  id: 7065
  portion: 15 g, 2 tablespoons
  wiki: Crouton
  roles: [seed topping, cracker]
  made: { wheat flour: 78, sunflower oil: 18, yeast: 1.5, salt: 2 }
  often: { butter: 5, garlic powder: 0.5 }
  rows: { bls: X434442 }
  risks:
    soy: They are often made from bread with soya flour, or fried in soya oil.

stuffing:
  id: 7066
  also: [sage and onion stuffing, stuffing mix, bread stuffing]
  portion: 60 g, 2 stuffing balls
  roles: side dish
  made: { breadcrumbs: 35, water: 35, onion: 23, vegetable oil: 5, sage: 1, salt: 1 }
  often: { butter: 6, egg: 6, celery: 6, pork mince: 15, chicken stock: 15 }
  rows: { cofid: 11-1000 }
  risks:
    sulfites: Sausage meat or dried fruit in the mix often brings sulfites.
  tips:
    treeNuts: Festive stuffings may add chestnuts or walnuts.

breadstick:
  id: 7067
  also: [grissini]
  portion: 20 g, 4 sticks
  roles: [cracker, savoury snack]
  made: { wheat flour: 88, olive oil: 7, yeast: 1.8, salt: 2, barley malt extract: 1 }
  rows: { bls: X9A3050, cofid: 11-826 }
  risks:
    sesame: Breadsticks are often rolled in sesame.

cream cracker:
  id: 7068
  portion: 24 g, 3 crackers
  roles: cracker
  made: { wheat flour: 85, palm oil: 13, salt: 1.3, yeast: 0.7 }
  rows: { frida: 1122, cofid: 11-820 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.
  tips:
    dairy lactose: The name comes from the way the dough is mixed. They hold no cream.

water biscuit:
  id: 7069
  also: [water cracker]
  portion: 20 g, 6 small biscuits
  roles: cracker
  made: { wheat flour: 92, palm oil: 7, salt: 1 }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

saltine:
  id: 7070
  also: [saltine cracker, soda cracker]
  portion: 18 g, 6 crackers
  wiki: Saltine cracker
  roles: cracker
  made: { wheat flour: 87, vegetable oil: 9, salt: 2.5, yeast: 0.6, bicarbonate of soda: 0.6 }
  often: { soya oil: 5 }
  rows: { usda: 172746, nickel: crackers-saltine }
  estimates:
    fructans: 1 The wheat in one serving comes close to the fructan limit, and a second helping passes it.

cracker:
  id: 7071
  also: [wheat cracker, snack cracker, Ritz cracker, savoury biscuit]
  portion: 25 g, 7 small crackers
  wiki: Cracker (food)
  roles: [cracker, savoury snack]
  made: { wheat flour: 70, vegetable oil: 21, sugar: 6, salt: 1.5, baking powder: 1.5 }
  often: { soya lecithin: 0.3, glucose syrup: 2, skimmed milk powder: 1, egg: 1, yeast: 0.5, barley malt extract: 1 }
  rows: { bls: D050000, nickel: crackers-butter-type, oxalate: cracker-regular-refined-grain-2023 = 1 x 174982/1 }
  risks:
    sesame: Many savoury crackers hold sesame or share a baking line with it.

wholewheat cracker:
  id: 7072
  also: [wholemeal cracker, wholegrain cracker, Triscuit]
  portion: 28 g, 6 crackers
  wiki: Cracker (food)
  roles: cracker
  made: { wholemeal flour: 85, vegetable oil: 13, salt: 1.5 }
  often: { soya oil: 5, yeast: 0.5 }
  rows: { oxalate: crackers-whole-wheat-2023 = 1 x 172749/2 }

seeded cracker:
  id: 7073
  also: [seeded crispbread, multiseed cracker]
  portion: 25 g, 3 crackers
  wiki: Cracker (food)
  roles: cracker
  made: { wholemeal flour: 62, sunflower seeds: 12, sesame seeds: 9, linseed: 8, rapeseed oil: 7, salt: 1.5 }
  often: { yeast: 1, rye flour: 15 }
  rows: { bls: B6A1300 }

rye crispbread:
  id: 7074
  also: [crispbread, Ryvita, knäckebröd, rye cracker]
  portion: 20 g, 2 crispbreads
  wiki: Crispbread
  roles: cracker
  made: { rye flour: 98, salt: 1.2 }
  often: { yeast: 1 }
  rows: { bls: B6A2100, frida: 375 }
  overrule:
    fructans: 2 Rye is rich in fructans, but crispbreads are light, so a portion holds less than rye bread.
  risks:
    wheat: Many crispbreads are part wheat or share a bakery with it.
    sesame: Sesame is a common topping, and plain kinds often share its baking line.

oatcake:
  id: 7075
  also: [Scottish oatcake, oat cracker]
  portion: 25 g, 2 oatcakes
  roles: cracker
  made: { oats: 85, sunflower oil: 8, palm oil: 5, salt: 1.5, bicarbonate of soda: 0.4 }
  rows: { cofid: 11-823 }
  tips:
    gluten wheat: Some brands add wheat flour. Choose ones labelled gluten-free.
    dairy pork: Home-made ones may use butter or lard.

rice cake:
  id: 7076
  also: [puffed rice cake, rice thins]
  portion: 18 g, 2 cakes
  wiki: Puffed rice cake
  roles: [cracker, savoury snack]
  made: { brown rice flour: 99, salt: 0.5 }
  rows: { bls: C532700, oxalate: rice-cake-2008 = 1 x 170250/1 }
  tips:
    fodmap fructans: Choose plain ones. Savoury flavours often have onion or garlic powder.
    sesame: A few plain-looking brands add sesame.

corn cake:
  id: 7077
  also: [corn thins, puffed corn cake]
  portion: 18 g, 3 thin cakes
  wiki: Puffed grain
  roles: [cracker, savoury snack]
  made: { cornmeal: 98, sunflower oil: 1, salt: 0.7 }
  rows: { bls: C533100 }
  estimates:
    fructans: 1 A single cake tests low, but several can pass the limit for fructans.

matzo:
  id: 7078
  also: [matzah, matzoh, matzo meal]
  portion: 28 g, 1 sheet
  wiki: Matzah
  roles: [cracker, flatbread]
  made: { wheat flour: 98, water: 2 }
  tips:
    yeast: Plain matzo is only flour and water.

oat bread:
  id: 7079
  also: [oatmeal bread]
  portion: 70 g, 2 slices
  wiki: Bread
  roles: sliced bread
  made: { wheat flour: 50, water: 32, oats: 14, rapeseed oil: 1.5, yeast: 1.5, salt: 1 }
  often: { milk: 8, honey: 1.5 }
  rows: { bls: B231000 }
  estimates:
    oxalate: 2 It is mostly wheat, and brings about as much oxalate as white bread.
  risks:
    soy: Packaged loaves and rolls often hold a little soya flour.
  tips:
    gluten wheat: Despite the name, most oat bread is mainly wheat flour.

onion bread:
  id: 7080
  also: [Zwiebelbrot]
  portion: 65 g, 2 slices
  wiki: Bread
  roles: sliced bread
  made: { wheat flour: 45, rye flour: 15, water: 32, onion: 10, yeast: 1.2, salt: 1.2 }
  often: { vegetable oil: 2, barley malt: 0.5 }
  rows: { bls: B255500 }
  risks:
    dairy: Some loaves are made with milk or topped with cheese.
    soy: Packaged loaves and rolls often hold a little soya flour.
  tips:
    fructans: The onion is baked through the dough, so it cannot be picked out.

protein bread:
  id: 7081
  also: [low-carb bread, Eiweißbrot]
  portion: 80 g, 2 slices
  wiki: Bread
  roles: sliced bread
  made: { water: 46, wheat gluten: 16, linseed: 12, soya flour: 8, sunflower seeds: 6, soya protein: 4, wholemeal flour: 4, wheat bran: 2, yeast: 1.2, salt: 1.2 }
  often: { sesame seeds: 3, lupin flour: 4, barley malt: 0.5 }
  rows: { bls: B881100 }
  tips:
    gluten wheat: Much of its protein is added wheat gluten, so it holds more gluten than ordinary bread.

buckwheat bread:
  id: 7082
  portion: 70 g, 2 slices
  wiki: Buckwheat
  roles: sliced bread
  made: { water: 44, buckwheat flour: 35, rice flour: 15, rapeseed oil: 2, psyllium husk: 1.5, yeast: 1.2, salt: 1.1 }
  often: { sunflower seeds: 4, cornflour: 9, potato starch: 9 }
  rows: { bls: B8A3000 }
  risks:
    gluten wheat: Unless it is sold as gluten-free, it is often mixed with wheat flour.
  tips:
    gluten wheat: Buckwheat is not a wheat, but only a loaf labelled gluten-free is sure to have none added.

gluten-free crispbread:
  id: 7083
  portion: 20 g, 3 slices
  wiki: Crispbread
  roles: cracker
  made: { rice flour: 55, maize flour: 42, sugar: 2, salt: 1 }
  often: { potato starch: 10 }
  rows: { bls: B6A6000 }
  risks:
    soy: Some brands add soya flour or soya lecithin.
    sesame: Seeded kinds often hold sesame.

crackerbread:
  id: 7084
  also: [Cracottes, Cruskits]
  portion: 20 g, 3 slices
  wiki: Crispbread
  roles: cracker
  made: { wheat flour: 94, sugar: 2, vegetable oil: 2, salt: 1.3 }
  often: { skimmed milk powder: 3 }
  rows: { bls: B8B4000 }
  estimates:
    fructans: 1 It is nearly all wheat flour, so its fructans add up over a few slices.

lángos:
  id: 7085
  also: [Hungarian fried bread]
  portion: 150 g, 1 piece
  roles: flatbread
  made: { wheat flour: 55, water: 24, milk: 12, sunflower oil: 12, yeast: 1.5, salt: 1 }
  often: { peeled potato: 15, garlic: 1, sour cream: 15, Edam: 12 }
  rows: { bls: D7A6700 }
  tips:
    lactose fructans: It usually comes with garlic, sour cream and cheese, so ask for it plain.
    nightshades: Some cooks work potato into the dough, so ask.

Hefezopf:
  id: 7086
  also: [plaited sweet bread, Hefekranz]
  portion: 60 g, 1 thick slice
  wiki: Zopf
  roles: sweet breakfast
  made: { wheat flour: 50, milk: 23, sultanas: 9, butter: 8, sugar: 7, egg: 6, yeast: 1.8 }
  often: { almonds: 2 }
  rows: { bls: D4A6100 }
