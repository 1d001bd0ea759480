plain milk:
  fructose: 0 Plain milk holds next to no fructose.
  sorbitol mannitol: 0 Plain milk holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain milk has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain milk has none.
  salicylate: 0 Patient lists put plain milk in the lowest groups for salicylate.
  oxalate: 0 Plain milk holds next to no oxalate.
  nickel: 0 A portion of plain milk brings little nickel.
  histamine: 0 Milk that has not been soured holds next to no histamine.
  lactose: 3 A glass of milk from any animal is rich in lactose.

plain cream:
  fructose: 0 Plain cream holds next to no fructose.
  sorbitol mannitol: 0 Plain cream holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cream has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cream has none.
  salicylate: 0 Patient lists put plain cream in the lowest groups for salicylate.
  oxalate: 0 Plain cream holds next to no oxalate.
  nickel: 0 A portion of plain cream brings little nickel.
  histamine: 0 Cream that has not been soured holds next to no histamine.
  lactose: 1 Cream keeps some of the lactose of milk, but the portion is small.

cultured milk:
  fructose: 0 Plain cultured milk holds next to no fructose.
  sorbitol mannitol: 0 Plain cultured milk holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain cultured milk has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain cultured milk has none.
  salicylate: 0 Patient lists put plain cultured milk in the lowest groups for salicylate.
  oxalate: 0 Plain cultured milk holds next to no oxalate.
  nickel: 0 A portion of plain cultured milk brings little nickel.
  lactose: 3 Cultures use up only part of the lactose in milk, so a full portion still holds plenty.

concentrated milk:
  fructose: 0 Concentrated or dried milk holds next to no fructose.
  sorbitol mannitol: 0 Concentrated or dried milk holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so concentrated or dried milk has none.
  galactans: 0 The galactans that cause trouble come from plants, so concentrated or dried milk has none.
  salicylate: 0 It is made from milk, which patient lists put in the lowest group for salicylate.
  oxalate: 0 Concentrated or dried milk holds next to no oxalate.
  nickel: 0 A portion of concentrated or dried milk brings little nickel.
  histamine: 0 Concentrating or drying fresh milk forms next to no histamine.
  lactose: 3 Taking water out of milk concentrates its lactose.

whey and milk protein:
  fructose: 0 Plain whey or milk protein holds next to no fructose.
  sorbitol mannitol: 0 Plain whey or milk protein holds next to no sugar alcohols.
  fructans: 0 Fructans come from plants, so plain whey or milk protein has none.
  galactans: 0 The galactans that cause trouble come from plants, so plain whey or milk protein has none.
  salicylate: 0 It is made from milk, which patient lists put in the lowest group for salicylate.
  oxalate: 0 Plain whey or milk protein holds next to no oxalate.
  nickel: 0 A portion of plain whey or milk protein brings little nickel.
  histamine: 1 Whey is mostly left from cheesemaking, whose cultures can form a little histamine.
