soya drinks:
  fructose: 0 Soya beans hold next to no free fructose.
  sorbitol mannitol: 0 Soya beans are not a source of sorbitol or mannitol.
  fructans: 0 Plain soya drinks test low for fructans.
  histamine: 2 Advice lists for histamine commonly name soya products.
  salicylate: 0 Patient lists put soya milk among the foods lowest in salicylate.
  oxalate: 1 Part of the oxalate in the beans passes into the drink.
  nickel: 3 Soya is very rich in nickel, which passes into the drink with the protein.
