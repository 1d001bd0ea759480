plain egg:
  fructose: 0 Plain egg holds next to no fructose.
  sorbitol mannitol: 0 Plain egg holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain egg has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain egg has none.
  salicylate: 0 Patient lists put plain egg in the lowest groups for salicylate.
  oxalate: 0 Plain egg holds next to no oxalate.
  nickel: 0 A portion of plain egg brings little nickel.
  histamine: 0 Fresh egg holds next to no histamine.
