fresh red meat:
  fructose: 0 Plain meat holds next to no fructose.
  sorbitol mannitol: 0 Plain meat holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain meat has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain meat has none.
  salicylate: 0 Patient lists put plain meat in the lowest groups for salicylate.
  oxalate: 0 Plain meat holds next to no oxalate.
  nickel: 0 A portion of plain meat brings little nickel.
  histamine: 0 Meat holds little histamine when it is fresh and eaten soon after cooking.

fresh poultry:
  fructose: 0 Plain poultry holds next to no fructose.
  sorbitol mannitol: 0 Plain poultry holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain poultry has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain poultry has none.
  salicylate: 0 Patient lists put plain poultry in the lowest groups for salicylate.
  oxalate: 0 Plain poultry holds next to no oxalate.
  nickel: 0 A portion of plain poultry brings little nickel.
  histamine: 0 Poultry holds little histamine when it is fresh and eaten soon after cooking.

game meat:
  fructose: 0 Plain meat holds next to no fructose.
  sorbitol mannitol: 0 Plain meat holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain meat has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain meat has none.
  salicylate: 0 Patient lists put plain meat in the lowest groups for salicylate.
  oxalate: 0 Plain meat holds next to no oxalate.
  nickel: 0 A portion of plain meat brings little nickel.
  histamine: 1 Game is often hung before sale, which gives histamine time to form.

offal:
  fructose: 0 Offal holds next to no fructose.
  sorbitol mannitol: 0 Offal holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so offal has none.
  galactans: 0 The galactans that cause trouble come from plants, so offal has none.
  salicylate: 0 Patient lists put offal in the lowest groups for salicylate.
  oxalate: 0 Offal holds next to no oxalate.
  nickel: 0 A portion of offal brings little nickel.
  histamine: 1 Offal spoils faster than muscle meat, so histamine forms sooner.
