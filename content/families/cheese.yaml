ripened firm cheese:
  fructose: 0 Plain cheese holds next to no fructose.
  sorbitol mannitol: 0 Plain cheese holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cheese has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cheese has none.
  salicylate: 0 Patient lists put plain cheese in the lowest groups for salicylate.
  oxalate: 0 Plain cheese holds next to no oxalate.
  nickel: 0 A portion of plain cheese brings little nickel.
  lactose: 0 Most lactose drains off with the whey, and ripening uses up the rest.

ripened soft cheese:
  fructose: 0 Plain cheese holds next to no fructose.
  sorbitol mannitol: 0 Plain cheese holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cheese has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cheese has none.
  salicylate: 0 Patient lists put plain cheese in the lowest groups for salicylate.
  oxalate: 0 Plain cheese holds next to no oxalate.
  nickel: 0 A portion of plain cheese brings little nickel.
  lactose: 0 Cultures use up nearly all the lactose as a soft cheese ripens.

blue-veined cheese:
  fructose: 0 Blue cheese holds next to no fructose.
  sorbitol mannitol: 0 Blue cheese holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so blue cheese has none.
  galactans: 0 The galactans that cause trouble come from plants, so blue cheese has none.
  salicylate: 1 A patient list puts blue cheese in the medium group for salicylate, above other cheese.
  oxalate: 0 Blue cheese holds next to no oxalate.
  nickel: 0 A portion of blue cheese brings little nickel.
  lactose: 0 Blue cheese ripens for long enough to lose nearly all its lactose.

brined cheese:
  fructose: 0 Plain cheese holds next to no fructose.
  sorbitol mannitol: 0 Plain cheese holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cheese has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cheese has none.
  salicylate: 0 Patient lists put plain cheese in the lowest groups for salicylate.
  oxalate: 0 Plain cheese holds next to no oxalate.
  nickel: 0 A portion of plain cheese brings little nickel.
  lactose: 0 Draining and brining leave little lactose in a portion.

unripened cheese:
  fructose: 0 Plain cheese holds next to no fructose.
  sorbitol mannitol: 0 Plain cheese holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cheese has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cheese has none.
  salicylate: 0 Patient lists put plain cheese in the lowest groups for salicylate.
  oxalate: 0 Plain cheese holds next to no oxalate.
  nickel: 0 A portion of plain cheese brings little nickel.
  histamine: 0 Cheese that is eaten fresh has had little time to form histamine.
  lactose: 1 Unripened cheese keeps some whey, and with it some lactose.
