apples and their relatives:
  fructose: 3 Apples, pears and their relatives hold much more fructose than glucose.
  sorbitol: 3 Apples, pears and their relatives store sorbitol in their fruit.
  mannitol: 0 Apples and their relatives make sorbitol rather than mannitol.
  fructans galactans: 0 Testing finds next to no fructans or galactans in fruit of the apple group.
  histamine: 0 Fruit of the apple group holds next to no histamine.
  salicylate: 1 Most fruit of the apple group holds some salicylate, mainly in the skin.
  oxalate: 0 Fruit of the apple group holds little oxalate.
  nickel: 0 Fruit of the apple group takes up little nickel.
stone fruit:
  fructose: 0 Most stone fruit holds at least as much glucose as fructose.
  sorbitol: 3 Plums, peaches, cherries and their relatives store sorbitol in their fruit.
  mannitol: 0 Most stone fruit makes sorbitol rather than mannitol.
  fructans: 1 Several kinds of stone fruit hold enough fructans to count.
  galactans: 0 Testing finds next to no galactans in stone fruit.
  histamine: 0 Stone fruit holds next to no histamine.
  salicylate: 2 Patient lists put most stone fruit in the high salicylate groups.
  oxalate: 0 Stone fruit holds little oxalate.
  nickel: 0 A portion of stone fruit usually brings little nickel.
dried orchard fruit:
  fructose: 1 Drying concentrates the fructose in orchard fruit.
  sorbitol: 3 Drying concentrates the sorbitol that orchard fruit stores.
  mannitol: 0 Most orchard fruit makes sorbitol rather than mannitol.
  fructans: 2 Drying concentrates small amounts of fructans until they count.
  galactans: 0 Orchard fruit holds next to no galactans.
  histamine: 1 Advice lists are wary of dried fruit, since histamine and other amines can form in storage.
  salicylate: 3 Drying concentrates salicylate, and patient lists put dried fruit in the highest group.
  oxalate: 0 Orchard fruit holds so little oxalate that a dried portion stays low.
  nickel: 1 Drying concentrates the nickel in orchard fruit.
citrus fruit:
  fructose: 0 Citrus fruit holds about as much glucose as fructose.
  sorbitol mannitol: 0 Citrus fruit does not store sorbitol or mannitol.
  fructans: 0 Most citrus fruit holds too few fructans to count in a portion.
  galactans: 0 Testing finds no galactans in citrus fruit.
  histamine: 0 Citrus fruit holds little histamine of its own.
  salicylate: 2 Patient lists put most citrus fruit in the high salicylate groups.
  oxalate: 2 The pith and membranes of citrus fruit hold a good deal of oxalate.
  nickel: 0 Citrus fruit takes up little nickel.
citrus juice and peel:
  fructose: 0 Citrus holds about as much glucose as fructose.
  sorbitol mannitol: 0 Citrus does not store sorbitol or mannitol.
  fructans galactans: 0 The amount of citrus used for flavour brings next to no fructans or galactans.
  histamine: 0 Citrus holds little histamine of its own.
  salicylate: 2 Citrus holds salicylate, most of all in and near the peel.
  oxalate: 0 The amount of citrus used for flavour brings little oxalate.
  nickel: 0 The amount of citrus used for flavour brings next to no nickel.
raspberries and their relatives:
  fructose: 1 Berries of the rose family often hold a little more fructose than glucose.
  sorbitol: 0 Apart from blackberries, berries of the rose family hold little sorbitol.
  mannitol: 0 Berries of the rose family do not store mannitol.
  fructans: 0 Most berries of the rose family hold few fructans.
  galactans: 0 Testing finds no galactans in berries of the rose family.
  histamine: 0 Fresh berries hold next to no histamine.
  salicylate: 3 Patient lists put berries in the highest salicylate group.
  oxalate: 1 Seedy berries hold some oxalate, and measurements vary widely.
  nickel: 1 Seedy berries take up more nickel than most fruit.
blueberries and their relatives:
  fructose: 0 Blueberries and their relatives hold about as much glucose as fructose.
  sorbitol mannitol: 0 Blueberries and their relatives do not store sorbitol or mannitol.
  fructans: 0 A small helping of these berries holds few fructans.
  galactans: 0 Blueberries and their relatives do not store galactans.
  histamine: 0 Blueberries and their relatives hold next to no histamine.
  salicylate: 3 Patient lists put blueberries and cranberries in the highest salicylate group.
  oxalate: 0 Cranberries and their closest relatives hold little oxalate.
  nickel: 0 Blueberries and their relatives take up little nickel.
currants and gooseberries:
  fructose: 1 Currants and gooseberries hold a little more fructose than glucose.
  sorbitol mannitol: 0 Currants and gooseberries hold only traces of sorbitol and mannitol.
  fructans: 1 Fresh currants and gooseberries have had little testing for fructans, and several other berries hold some.
  galactans: 0 Currants and gooseberries do not store galactans.
  histamine: 0 Currants and gooseberries hold next to no histamine.
  salicylate: 3 Patient lists put berries of the currant group in the highest salicylate group.
  oxalate: 2 Several surveys find a good deal of oxalate in currants and gooseberries.
  nickel: 0 A portion of currants or gooseberries brings little nickel.
sweet melons:
  fructose: 0 Most melons hold about as much glucose as fructose.
  sorbitol mannitol: 0 Most melons hold no sorbitol or mannitol.
  fructans: 1 Melons hold a few fructans, which add up over a large slice.
  galactans: 0 Testing finds no galactans in ripe melon.
  histamine: 0 Freshly cut melon holds next to no histamine.
  salicylate: 2 Patient lists put melons in the high salicylate group.
  oxalate: 0 Melon holds very little oxalate.
  nickel: 1 Melon holds a little nickel, which adds up over a large slice.
bananas and plantains:
  fructose: 0 Most bananas and plantains hold as much glucose as fructose.
  sorbitol mannitol: 0 Bananas and plantains do not store sorbitol or mannitol.
  fructans: 0 Firm bananas and plantains test low in fructans.
  galactans: 0 Bananas and plantains do not store galactans.
  histamine: 1 Bananas and plantains hold little histamine, but they do hold other amines.
  salicylate: 0 Patient lists put common bananas in the lowest salicylate group.
  oxalate: 1 Bananas and plantains hold a moderate amount of oxalate.
  nickel: 0 Bananas and plantains take up little nickel.
lychees and their relatives:
  fructose: 0 Lychees and their relatives hold at least as much glucose as fructose.
  sorbitol: 2 Several fruits of the lychee group hold sorbitol.
  mannitol galactans: 0 Testing finds no mannitol or galactans in the lychee group.
  fructans: 1 Several fruits of the lychee group hold fructans.
  histamine: 0 Lychees and their relatives hold next to no histamine.
  salicylate: 2 Patient lists put lychees between moderate and high for salicylate, and their relatives are likely to match.
  oxalate: 1 Fruit of the lychee group holds a moderate amount of oxalate.
  nickel: 0 Nickel collects in the stone rather than in the flesh that is eaten.
custard apples:
  fructose: 0 Custard apples and their relatives hold about as much glucose as fructose.
  sorbitol mannitol: 0 Testing finds no sorbitol or mannitol in the custard apple group.
  fructans galactans: 1 FODMAP lists warn of fructans or galactans in the custard apple group.
  histamine: 0 Custard apples and their relatives are not known for histamine.
  salicylate: 1 Patient lists put the custard apple group at a moderate level for salicylate.
  oxalate: 2 The custard apple group holds more oxalate than most fruit.
  nickel: 0 Nickel collects in the seeds rather than in the flesh that is eaten.
dried grapes:
  fructose: 1 Dried grapes hold a little more fructose than glucose.
  sorbitol: 1 Drying concentrates the small amount of sorbitol in grapes.
  mannitol galactans: 0 Grapes do not store mannitol or galactans.
  fructans: 2 Dried grapes test high in fructans beyond about a tablespoon.
  histamine: 1 Advice lists are wary of dried fruit, since histamine and other amines can form in storage.
  salicylate: 3 Patient lists put dried grapes in the highest salicylate group.
  oxalate: 0 Dried grapes hold little oxalate.
  nickel: 0 A handful of dried grapes brings little nickel.
dried soft and tropical fruit:
  sorbitol mannitol: 0 The fresh fruit is not known to store sorbitol or mannitol.
  fructans: 2 Drying concentrates fructans, and most dried fruit tests high at a handful.
  galactans: 0 Galactans are stored in pulses and grains, and hardly at all in fruit.
  histamine: 1 Advice lists are wary of dried fruit, since histamine and other amines can form in storage.
  salicylate: 3 Drying concentrates salicylate, and patient lists put dried fruit in the highest group.
  nickel: 1 Drying concentrates the nickel in fruit.
table olives:
  fructose: 0 Curing takes nearly all the fructose out of olives.
  sorbitol mannitol: 0 Cured olives test low in sorbitol and mannitol.
  fructans galactans: 0 Olives test low in fructans and galactans.
  histamine: 2 Histamine and other amines can form while olives cure in brine.
  salicylate: 3 Patient lists put green olives in the highest salicylate group.
  oxalate: 2 Olives hold a good deal of oxalate for their size.
  nickel: 0 A small dish of olives brings little nickel.
nightshade berries:
  fructose: 0 Nightshade fruits hold about as much glucose as fructose.
  sorbitol mannitol: 0 Nightshade fruits do not store sorbitol or mannitol.
  fructans: 1 It has had little testing for fructans, and FODMAP advice warns of its relatives the tamarillo and goji berry.
  galactans: 0 Fresh nightshade fruits hold few galactans.
  histamine: 1 It is a close relative of the tomato, which histamine advice lists warn of.
  salicylate: 2 Most nightshade fruits hold a good deal of salicylate.
  oxalate: 1 Seedy nightshade fruits hold a moderate amount of oxalate.
  nickel: 0 Fresh nightshade fruits take up little nickel.
# For fruit with no close relative here. It states only what holds for fruit flesh in general.
fruit flesh:
  mannitol: 0 Few fruits store mannitol, and this one is not known to.
  galactans: 0 Galactans are stored in pulses and grains, and hardly at all in fruit.
  histamine: 0 Fruit that has not fermented holds next to no histamine.
  nickel: 0 Nickel collects in seeds and leaves, and little reaches the flesh of most fruit.
