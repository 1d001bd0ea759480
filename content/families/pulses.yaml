boiled dried beans:
  fructose: 0 Dried beans hold only traces of free fructose.
  sorbitol mannitol: 0 Dried beans hold little sorbitol or mannitol.
  fructans: 2 Dried beans hold fructans beside their galactans, and a full portion passes the limit.
  galactans: 3 Beans store galactans as they ripen, and boiling removes only part.
  histamine: 1 Beans hold little histamine, but they have other amines and many advice lists limit them.
  salicylate: 0 Patient lists put dried beans in the lowest salicylate groups.
  oxalate: 3 Most dried beans are rich in oxalate.
  nickel: 3 Beans take up a lot of nickel, and keep most of it when boiled.

canned dried beans:
  fructose: 0 Beans canned in water hold only traces of free fructose.
  sorbitol mannitol: 0 Canned beans hold little sorbitol or mannitol.
  fructans: 1 Some of the fructans seep into the canning liquid, but not all.
  galactans: 2 Some of the galactans seep into the canning liquid, but a full portion still passes the limit.
  histamine: 1 Beans hold little histamine, but they have other amines and many advice lists limit them.
  salicylate: 0 Patient lists put beans of this kind in the lowest salicylate groups.
  oxalate: 3 Most beans are rich in oxalate, even when canned and drained.
  nickel: 2 Canned beans keep a good deal of nickel after draining.

lentils and dried peas:
  fructose: 0 Dried pulses hold only traces of free fructose.
  sorbitol mannitol: 0 Dried pulses hold little sorbitol or mannitol.
  fructans: 1 Dried pulses hold some fructans beside their galactans.
  galactans: 3 Pulses store galactans as they ripen, and boiling removes only part.
  histamine: 1 Pulses hold little histamine, but they have other amines and many advice lists limit them.
  salicylate: 0 Patient lists put lentils, chickpeas and dried peas in the lowest salicylate groups.
  oxalate: 1 These pulses hold some oxalate, though much less than most beans.
  nickel: 3 Pulses take up a lot of nickel, and keep most of it when boiled.

whole soya foods:
  fructose: 0 Soya beans hold little free fructose.
  sorbitol mannitol: 0 Soya beans hold little sorbitol or mannitol.
  fructans: 1 Soya beans hold some fructans beside their galactans.
  galactans: 3 Ripe soya beans are rich in galactans.
  salicylate: 0 Patient lists put soya beans in the lowest salicylate group.
  oxalate: 3 Soya beans are rich in oxalate.
  nickel: 3 Soya beans are among the foods richest in nickel.

soya curds:
  fructose: 0 Soya curd holds only traces of free fructose.
  sorbitol mannitol: 0 Soya curd holds next to no sugar alcohols.
  fructans: 0 Fructans drain away with the liquid when the curd is pressed.
  galactans: 0 Galactans drain away with the liquid when the curd is pressed.
  salicylate: 0 Patient lists put plain soya foods in the lowest salicylate group.
  oxalate: 2 Part of the soya bean's oxalate stays with its protein.
  nickel: 2 Much of the soya bean's nickel stays with its protein.
