oily tree nuts:
  fructose: 0 Nuts hold only traces of free fructose.
  sorbitol mannitol: 0 Nuts hold next to no sugar alcohols.
  fructans: 0 A small portion of this nut tests low in fructans.
  galactans: 0 A small portion of this nut tests low in galactans.
  histamine: 1 Some histamine advice lists warn against all nuts, while others allow this one.
  salicylate: 1 Patient lists put most nuts in the moderate group for salicylate.
  oxalate: 2 Most nuts hold a good deal of oxalate.
  nickel: 2 Most nuts hold a good deal of nickel.

almond kernels:
  fructose: 0 Almonds hold only traces of free fructose.
  sorbitol mannitol: 0 Almonds test low in sugar alcohols.
  fructans: 0 A portion of almonds tests low in fructans.
  galactans: 2 Almonds test high in galactans at a full portion, and low at a small one.
  salicylate: 3 Patient lists put almonds in the very high group for salicylate.
  oxalate: 3 Almonds are among the foods richest in oxalate.
  nickel: 2 Almonds hold a good deal of nickel.

cashews and pistachios:
  fructose: 0 Cashews and pistachios hold little free fructose.
  sorbitol mannitol: 0 Cashews and pistachios hold next to no sugar alcohols.
  fructans: 2 Cashews and pistachios test high in fructans.
  galactans: 3 Cashews and pistachios are the nuts richest in galactans.
  salicylate: 0 Patient lists put cashews lowest of all nuts for salicylate.
  oxalate: 3 Cashews are among the nuts richest in oxalate.
  nickel: 3 Cashews are among the foods richest in nickel.

peanut kernels:
  fructose: 0 Peanuts hold only traces of free fructose.
  sorbitol mannitol: 0 Peanuts hold next to no sugar alcohols.
  fructans: 0 Peanuts test low in fructans.
  galactans: 0 Unlike most legumes, peanuts test low in galactans.

small oil seeds:
  fructose: 0 Oily seeds hold only traces of free fructose.
  sorbitol mannitol: 0 Oily seeds hold next to no sugar alcohols.
  fructans: 0 A small portion of seeds brings few fructans.
  galactans: 0 A small portion of seeds brings few galactans.
  histamine: 0 Plain dried seeds hold next to no histamine.
  salicylate: 1 Patient lists put most seeds in the moderate group for salicylate.
  oxalate: 1 A portion of seeds brings some oxalate.
  nickel: 2 Seeds store nickel, so even a small portion brings a good deal.

coconut flesh:
  fructose: 0 Coconut holds little fructose beyond its glucose.
  sorbitol: 1 Coconut flesh holds sorbitol, which adds up in larger portions.
  mannitol: 0 Coconut flesh tests low in mannitol.
  fructans: 0 A usual portion of coconut tests low in fructans.
  galactans: 0 Coconut tests low in galactans.
  histamine: 0 Histamine advice lists count coconut as well tolerated.
  salicylate: 1 Patient lists put coconut in the moderate group for salicylate.
  oxalate: 0 Coconut holds very little oxalate.
  nickel: 2 Coconut holds a good deal of nickel.
