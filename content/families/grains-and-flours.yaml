whole wheat grains:
  fructose: 0 Wheat holds only traces of free fructose.
  sorbitol mannitol: 0 Wheat does not store sugar alcohols.
  fructans: 3 All kinds of wheat store fructans, and a full portion of the whole grain is well over the limit.
  galactans: 1 The germ and bran of wheat hold some galactans.
  histamine: 0 Plain wheat holds next to no histamine.
  salicylate: 0 Patient lists put wheat in the lowest salicylate group.
  oxalate: 3 Wheat keeps its oxalate in the bran, so the whole grain brings a lot.
  nickel: 1 Whole wheat holds some nickel, mostly in the bran and germ.

refined wheat grains:
  fructose: 0 Wheat holds only traces of free fructose.
  sorbitol mannitol: 0 Wheat does not store sugar alcohols.
  fructans: 2 Wheat stores fructans throughout the grain, so milling removes only some.
  galactans: 0 Most of wheat's galactans are milled away with the germ and bran.
  histamine: 0 Plain wheat holds next to no histamine.
  salicylate: 0 Patient lists put wheat in the lowest salicylate group.
  oxalate: 1 Milling removes most of wheat's oxalate, but some stays.
  nickel: 0 Most of wheat's nickel is milled away with the germ and bran.

rye and barley grains:
  fructose: 0 Rye and barley hold little fructose beyond their glucose.
  sorbitol mannitol: 0 Rye and barley do not store sugar alcohols.
  fructans: 3 Rye and barley are among the grains richest in fructans.
  galactans: 1 Rye and barley hold some galactans beside their fructans.
  histamine: 0 Plain rye and barley hold next to no histamine.
  salicylate: 0 Patient lists put rye and barley in the lowest salicylate group.
  oxalate: 2 The outer layers of rye and barley hold a fair amount of oxalate.
  nickel: 1 Rye and barley hold some nickel, mostly in their outer layers.

oat grains:
  fructose: 0 Oats hold only traces of free fructose.
  sorbitol mannitol: 0 Oats do not store sugar alcohols.
  fructans: 0 Oats hold far fewer fructans than wheat, and a usual portion tests low.
  galactans: 0 A usual portion of oats tests low in galactans.
  histamine: 0 Plain oats hold next to no histamine.
  salicylate: 0 Patient lists put plain oats in the lowest salicylate group.
  oxalate: 1 Oats hold less oxalate than whole wheat, but some surveys find a moderate amount.
  nickel: 3 Oats take up more nickel than most other grains.

rice grains:
  fructose: 0 Rice holds only traces of free fructose.
  sorbitol mannitol: 0 Rice does not store sugar alcohols.
  fructans: 0 Rice stores starch, and next to no fructans.
  galactans: 0 Rice holds next to no galactans.
  histamine: 0 Plain rice holds next to no histamine.
  salicylate: 0 Patient lists put rice in the lowest salicylate group.
  oxalate: 0 Polishing removes the bran, and most of the oxalate with it.
  nickel: 0 Polished rice holds little nickel.

milled maize:
  fructose: 0 Dried maize holds little free fructose.
  sorbitol mannitol: 0 Unlike sweetcorn, ripe dried maize tests low in sugar alcohols.
  fructans: 0 Milled maize tests low in fructans.
  galactans: 0 Milled maize tests low in galactans.
  histamine: 0 Plain maize holds next to no histamine.
  salicylate: 1 Patient lists disagree on the salicylate in maize, from negligible to high.
  oxalate: 2 Coarsely milled maize holds a fair amount of oxalate.
  nickel: 1 A portion of milled maize brings some nickel.

millets and sorghum:
  fructose: 0 The millets and their relatives hold little free fructose.
  sorbitol mannitol: 0 The millets and their relatives do not store sugar alcohols.
  fructans: 0 The millets and their relatives store starch, and few fructans.
  galactans: 0 The millets and their relatives hold few galactans.
  histamine: 0 Plain, unfermented grain holds next to no histamine.
  salicylate: 0 Patient lists put millet and most other plain grains in the lowest salicylate group.
  oxalate: 2 These small grains keep much of their outer layers, which hold oxalate.
  nickel: 2 The millets and their relatives take up a good deal of nickel.

pseudocereal grains:
  fructose: 0 These starchy seeds hold more glucose than fructose.
  sorbitol mannitol: 0 These starchy seeds hold next to no sorbitol or mannitol.
  fructans: 0 Quinoa and buckwheat test low in fructans.
  galactans: 0 Quinoa and buckwheat test low in galactans.
  histamine: 0 These starchy seeds hold next to no histamine.
  salicylate: 0 Elimination diets count buckwheat, quinoa and amaranth as low in salicylate.
  oxalate: 3 Buckwheat, quinoa and amaranth come from plant families rich in oxalate.
  nickel: 2 Buckwheat, quinoa and amaranth take up a good deal of nickel.

pure cooking starches:
  fructose: 0 Fructose is washed out when starch is made.
  sorbitol mannitol: 0 Sugar alcohols are washed out when starch is made.
  fructans: 0 Fructans are washed out when starch is made.
  galactans: 0 Galactans are washed out when starch is made.
  histamine: 0 Pure starch has next to no protein from which histamine could form.
  salicylate: 0 Pure starch keeps next to no salicylate.
  oxalate: 0 Pure starch keeps next to no oxalate.
  nickel: 0 Pure starch keeps very little nickel.

pulse flours:
  fructose: 0 Dried pulses hold little free fructose.
  sorbitol mannitol: 0 Dried pulses hold little sorbitol or mannitol.
  fructans: 1 Pulses hold some fructans, and milling removes none.
  galactans: 3 The pulse is ground without soaking or draining, so the flour keeps all its galactans.
  histamine: 1 Pulses hold little histamine, but they have other amines and some advice lists limit them.
  salicylate: 0 Patient lists put most dried pulses in the lowest salicylate groups.
  oxalate: 1 Pulse flour keeps the oxalate that boiling would draw out.
  nickel: 3 Pulses are rich in nickel, and their flour keeps all of it.
