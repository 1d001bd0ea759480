fresh fish:
  fructose: 0 Plain fish holds next to no fructose.
  sorbitol mannitol: 0 Plain fish holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain fish has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain fish has none.
  salicylate: 0 Patient lists put plain fish in the lowest groups for salicylate.
  oxalate: 0 Plain fish holds next to no oxalate.
  nickel: 0 A portion of plain fish brings little nickel.

preserved fish:
  fructose: 0 Plain fish holds next to no fructose.
  sorbitol mannitol: 0 Plain fish holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain fish has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain fish has none.
  salicylate: 0 Patient lists put plain fish in the lowest groups for salicylate.
  oxalate: 0 Plain fish holds next to no oxalate.
  nickel: 0 A portion of plain fish brings little nickel.

fish roe:
  fructose: 0 Plain roe holds next to no fructose.
  sorbitol mannitol: 0 Plain roe holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain roe has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain roe has none.
  salicylate: 0 Roe comes from fish, which patient lists put in the lowest group for salicylate.
  oxalate: 0 Plain roe holds next to no oxalate.
  nickel: 0 A portion of plain roe brings little nickel.

crustaceans:
  fructose: 0 Plain shellfish holds next to no fructose.
  sorbitol mannitol: 0 Plain shellfish holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain shellfish has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain shellfish has none.
  salicylate: 0 Patient lists put plain shellfish in the lowest groups for salicylate.
  oxalate: 0 Plain shellfish holds next to no oxalate.
  nickel: 1 Nickel in crustaceans varies with the species and the water, and is often higher than in fish.

bivalves:
  fructose: 0 Plain shellfish holds next to no fructose.
  sorbitol mannitol: 0 Plain shellfish holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain shellfish has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain shellfish has none.
  salicylate: 0 Patient lists put plain shellfish in the lowest groups for salicylate.
  oxalate: 0 Plain shellfish holds next to no oxalate.
  nickel: 2 Shellfish that filter their food from the water gather nickel.

squid and octopus:
  fructose: 0 Plain seafood holds next to no fructose.
  sorbitol mannitol: 0 Plain seafood holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain seafood has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain seafood has none.
  salicylate: 0 Patient lists put plain seafood in the lowest groups for salicylate.
  oxalate: 0 Plain seafood holds next to no oxalate.
  nickel: 0 The flesh of squid, octopus and cuttlefish holds little nickel.

sea and land snails:
  fructose: 0 The flesh of molluscs holds next to no fructose.
  sorbitol mannitol: 0 The flesh of molluscs holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so the flesh of molluscs has none.
  galactans: 0 The galactans that cause trouble come from plants, so the flesh of molluscs has none.
  salicylate: 0 Patient lists put shellfish in the low group for salicylate, and snails are molluscs too.
  oxalate: 0 The flesh of molluscs holds next to no oxalate.
  nickel: 2 Snails of land and sea gather nickel from what they eat.

other sea creatures:
  fructose: 0 Plain seafood holds next to no fructose.
  sorbitol mannitol: 0 Plain seafood holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain seafood has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain seafood has none.
  salicylate: 0 Patient lists put plain seafood in the lowest groups for salicylate.
  oxalate: 0 Plain seafood holds next to no oxalate.
  nickel: 1 Sea creatures other than fish tend to gather some nickel, though few have been measured.
