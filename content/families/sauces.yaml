brewed vinegars:
  fructose: 0 Fermentation uses up nearly all the fructose.
  sorbitol mannitol: 0 A spoonful of vinegar brings little in the way of sugar alcohols.
  fructans galactans: 0 Vinegar holds next to no fructans or galactans.
  histamine: 1 Brewed vinegar can hold some histamine from fermentation.
  salicylate: 3 Patient lists put most vinegars among the highest in salicylate.
  oxalate: 0 Vinegar holds very little oxalate.
  nickel: 0 A spoonful of vinegar brings little nickel.
brewed soy sauces:
  fructose: 0 Brewing leaves little fructose.
  sorbitol mannitol: 0 A spoonful brings little in the way of sugar alcohols.
  fructans galactans: 0 Long brewing breaks down the fructans and galactans.
  histamine: 3 Months of brewing let histamine and tyramine build up.
  salicylate: 0 Patient lists put plain soy sauce in the low group for salicylate.
  oxalate: 0 Little of the oxalate in the beans passes into the sauce.
  nickel: 1 Soya beans are rich in nickel, and some passes into the sauce.
fermented bean pastes:
  fructose: 0 Fermenting grain and beans frees more glucose than fructose.
  sorbitol mannitol: 0 A spoonful brings little in the way of sugar alcohols.
  fructans galactans: 0 Fermentation lowers the fructans and galactans, so a small spoonful brings few.
  histamine: 3 Long fermentation of beans lets histamine and tyramine build up.
  salicylate: 0 Soya beans are low in salicylate on patient lists.
  oxalate: 1 Soya beans hold oxalate, and it stays in during fermentation.
  nickel: 2 Soya beans are rich in nickel, and it stays in during fermentation.
fermented seafood seasonings:
  fructose: 0 Salted seafood holds no fructose of its own.
  sorbitol mannitol: 0 Salted seafood holds no sugar alcohols.
  fructans galactans: 0 Salted seafood holds no fructans or galactans.
  histamine: 3 Seafood fermented for months is among the richest sources of histamine.
  salicylate: 0 Seafood and salt hold next to no salicylate.
  oxalate: 0 Seafood holds next to no oxalate.
  nickel: 0 A small spoonful brings little nickel.
rice cooking wines:
  fructose: 0 The sugar from rice is glucose rather than fructose.
  sorbitol mannitol: 0 Rice wine holds little in the way of sugar alcohols.
  fructans galactans: 0 Rice holds next to no fructans or galactans.
  histamine: 2 Brewing can form histamine.
  salicylate: 1 Rice is low in salicylate, but patient lists put brewed drinks in the medium group.
  oxalate: 0 Rice wine holds very little oxalate.
  nickel: 0 A spoonful brings little nickel.
