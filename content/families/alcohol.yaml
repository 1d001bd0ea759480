brewed beers:
  fructose: 0 Malt brings little fructose, and yeast uses up most of it.
  sorbitol mannitol: 0 Beer holds only traces of sugar alcohols.
  fructans: 0 Yeast breaks down most of the grain's fructans, so one beer is low in them.
  galactans: 0 Malting and brewing leave next to no galactans.
  salicylate: 1 Patient lists put beer in the moderate salicylate group.
  oxalate: 1 Malt brings a little oxalate, and dark or wheat malts bring more.
  nickel: 0 Little of the grain's nickel passes into beer.
ciders and perries:
  fructose: 3 Apples and pears hold more fructose than glucose, and sweeter styles keep much of it.
  sorbitol: 3 Yeast does not ferment the sorbitol of apples and pears, so it stays in the drink.
  mannitol: 0 Apples and pears hold little mannitol.
  fructans galactans: 0 Fermented apple or pear juice holds next to no fructans or galactans.
  salicylate: 1 Patient lists put cider in the moderate salicylate group.
  oxalate: 0 Apple and pear juice hold little oxalate.
  nickel: 0 Fermented apple or pear juice holds little nickel.
grape wines:
  fructose: 0 Fermenting to dryness leaves little fructose.
  sorbitol mannitol: 0 A glass of grape wine holds only small amounts of sugar alcohols.
  fructans galactans: 0 Grape wine holds next to no fructans or galactans.
  salicylate: 2 Patient lists put wine in the high salicylate group.
  oxalate: 0 Grape wine holds little oxalate.
  nickel: 0 One glass of wine brings little nickel.
rice wines:
  fructose: 0 The sugar in rice wine is mostly glucose, with next to no fructose.
  sorbitol mannitol: 0 Rice wine holds little sorbitol or mannitol.
  fructans galactans: 0 Fermented rice holds next to no fructans or galactans.
  salicylate: 0 It is brewed from grain, which holds next to no salicylate.
  oxalate: 0 Polished rice brings little oxalate.
  nickel: 0 A serving of rice wine brings little nickel.
plain spirits:
  fructose: 0 Fructose does not pass through a still.
  sorbitol mannitol: 0 Sugar alcohols do not pass through a still.
  fructans galactans: 0 Fructans and galactans do not pass through a still.
  oxalate: 0 Oxalate does not pass through a still.
  nickel: 0 A measure of spirit holds next to no nickel.
sweet liqueurs:
  fructose: 1 Liqueurs are heavily sweetened, and some hold more fructose than glucose.
  sorbitol mannitol: 0 It is sweetened with sugar, and its flavourings bring few sugar alcohols.
  fructans galactans: 0 A measure of sweetened spirit holds next to no fructans or galactans.
  salicylate: 2 Liqueurs draw salicylate from the fruit, herbs, beans or spices steeped in them.
  oxalate: 0 A measure of liqueur holds little oxalate.
  nickel: 0 A measure of liqueur holds little nickel.
