food yeasts:
  fructose: 0 Yeast holds next to no fructose.
  sorbitol mannitol: 0 Yeast holds next to no sugar alcohols.
  fructans galactans: 0 Yeast does not store fructans or galactans.
  histamine: 1 Advice lists for histamine are wary of yeast, though it forms little itself.
  salicylate: 0 Plain yeast holds next to no salicylate.
  oxalate: 0 A portion of yeast brings little oxalate.
  nickel: 0 A portion of yeast brings little nickel.
purified baking aids:
  fructose: 0 It is purified, and holds next to no fructose.
  sorbitol mannitol: 0 It is purified, and holds no sugar alcohols.
  fructans galactans: 0 It is purified, and holds no fructans or galactans.
  histamine: 0 It is not known to hold histamine.
  salicylate: 0 It is purified, and holds next to no salicylate.
  oxalate: 0 It is purified, and holds next to no oxalate.
  nickel: 0 The amount used brings little nickel.
kitchen gums and gels:
  fructose: 0 The amount used brings next to no fructose.
  sorbitol mannitol: 0 The amount used brings next to no sugar alcohols.
  fructans galactans: 0 Its fibre is made of long chains, unlike the short fructans and galactans that count as FODMAPs.
  histamine: 0 It is not known to hold histamine.
  salicylate: 0 It is refined, and holds little salicylate.
  oxalate: 0 The amount used brings little oxalate.
  nickel: 0 The amount used brings little nickel.
cocoa solids:
  fructose: 0 Unsweetened cocoa holds next to no fructose.
  sorbitol mannitol: 0 Cocoa holds next to no sugar alcohols.
  fructans galactans: 0 Cocoa holds some fructans and galactans, but a small portion brings few.
  histamine: 2 Cocoa beans are fermented, and hold amines that compete with histamine.
  salicylate: 0 Patient lists put cocoa in the lowest group for salicylate.
  oxalate: 3 Cocoa is among the richest foods in oxalate.
  nickel: 3 Cocoa is among the richest foods in nickel.
baking essences:
  fructose: 0 So little is used that it brings next to no fructose.
  sorbitol mannitol: 0 So little is used that it brings next to no sugar alcohols.
  fructans galactans: 0 So little is used that it brings next to no fructans or galactans.
  histamine: 0 So little is used that it brings next to no histamine.
  salicylate: 2 Concentrated plant flavours are usually high in salicylate.
  oxalate: 0 So little is used that it brings next to no oxalate.
  nickel: 0 So little is used that it brings next to no nickel.
plant protein powders:
  fructose: 0 Unsweetened protein powder holds next to no fructose.
  sorbitol mannitol: 0 Unsweetened protein powder holds no sugar alcohols.
  fructans galactans: 1 Extracting the protein removes only part of the fructans and galactans, and brands differ.
  histamine: 1 Concentrated plant protein can hold amines, and advice lists for histamine are wary of it.
  salicylate: 0 The plain protein holds little salicylate.
  oxalate: 1 Some oxalate stays with the protein.
  nickel: 2 Nickel binds to plant protein, so it stays in the powder.
