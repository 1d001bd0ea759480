refined cane and beet sugars:
  fructose: 0 Sucrose splits into equal parts of glucose and fructose, so it leaves no excess.
  sorbitol mannitol: 0 Cane and beet sugar hold no sorbitol or mannitol to speak of.
  fructans galactans: 0 Crystallising sugar leaves nearly all fructans and galactans behind.
  histamine: 0 Sugar has no protein from which histamine could form.
  salicylate: 0 Patient lists put refined sugar in the lowest salicylate group.
  oxalate: 0 Refining removes nearly all the oxalate from sugar.
  nickel: 0 A few spoonfuls of sugar bring next to no nickel.
starch sugars:
  fructose: 0 Starch breaks down into glucose and maltose, which bring no excess fructose.
  sorbitol mannitol: 0 Breaking starch down into sugar forms no sorbitol or mannitol.
  fructans galactans: 0 Its sugars are built from glucose, so they are not fructans or galactans.
  histamine: 0 Sugars made from starch hold next to no histamine.
  salicylate: 0 Little salicylate passes from starch into its sugars.
  oxalate: 0 Sugars made from starch hold next to no oxalate.
  nickel: 0 A spoonful of sugar made from starch brings little nickel.
bee honeys:
  fructose: 3 Honey holds much more fructose than glucose.
  sorbitol mannitol: 0 Honey holds only traces of sorbitol and mannitol.
  fructans: 1 Honey holds some short fructans, which add up over a large spoonful.
  galactans: 0 Honey holds only traces of galactans.
  histamine: 0 Honey holds little histamine, and advice lists allow it.
  salicylate: 3 Patient lists put honey in the highest salicylate group.
  oxalate: 0 Honey holds next to no oxalate.
  nickel: 0 A spoonful of honey brings little nickel.
unrefined cane sugars:
  fructose: 0 Cane sugar splits into about equal parts of glucose and fructose.
  sorbitol mannitol: 0 Cane juice holds only traces of sorbitol and mannitol.
  fructans: 1 Unrefined sugar keeps the short fructans of cane juice.
  galactans: 0 Cane juice holds next to no galactans.
  histamine: 0 Boiled cane juice is not known for histamine.
  salicylate: 1 Patient lists put raw sugar and molasses in the moderate salicylate group.
  oxalate: 0 A spoonful of unrefined cane sugar brings little oxalate.
  nickel: 0 Unrefined sugar holds more nickel than white, but a spoonful brings little.
palm sugars:
  fructose: 0 Palm sap is mostly sucrose, which leaves no excess fructose.
  sorbitol mannitol: 0 Fresh palm sap holds only traces of sorbitol and mannitol.
  fructans: 2 Palm sap holds fructans, and coconut sugar tests high at a tablespoon.
  galactans: 0 Palm sap is not known to hold galactans.
  histamine: 0 Boiled palm sap is not known for histamine.
  salicylate: 1 Patient lists put unrefined sugars in the moderate salicylate group.
  oxalate: 0 A spoonful of boiled sap brings little oxalate.
  nickel: 0 A spoonful of boiled sap brings little nickel.
sap and root syrups:
  sorbitol mannitol: 0 The plant it comes from is not known to store sorbitol or mannitol.
  galactans: 0 Galactans are stored in seeds, and hardly at all in sweet sap or juice.
  histamine: 0 Boiled plant syrups hold next to no histamine.
  oxalate: 0 A spoonful of filtered syrup brings little oxalate.
  nickel: 0 A spoonful of filtered syrup brings little nickel.
boiled fruit syrups:
  fructose: 2 Boiling fruit juice down concentrates its fructose.
  mannitol: 0 The fruit it is made from holds little mannitol.
  fructans: 0 The fruit it is made from holds next to no fructans.
  galactans: 0 Fruit juice holds next to no galactans.
  histamine: 0 Unfermented fruit syrup holds little histamine.
  salicylate: 3 Boiling fruit juice down concentrates its salicylate.
  oxalate: 0 Most of the oxalate stays behind in the fruit pulp.
  nickel: 0 A spoonful of fruit syrup brings little nickel.
purified sweeteners:
  fructose: 0 It is a purified substance with no fructose in it.
  sorbitol: 0 It is a purified substance with no sorbitol in it.
  mannitol: 0 It is a purified substance with next to no mannitol in it.
  fructans galactans: 0 It is a purified substance with no fructans or galactans in it.
  histamine: 0 It is a purified substance with no histamine in it.
  salicylate: 0 Purifying leaves next to no salicylate in it.
  oxalate: 0 Purifying leaves next to no oxalate in it.
  nickel: 0 A portion brings no more than a trace of nickel.
