onion family:
  fructose: 0 Onions and their relatives hold at least as much glucose as fructose.
  sorbitol mannitol: 0 The onion family does not store sugar alcohols.
  fructans: 3 The bulbs of the onion family store their energy as fructans.
  galactans: 0 The onion family stores fructans, and little in the way of galactans.
  histamine: 0 Fresh onions and their relatives hold next to no histamine.
  salicylate: 0 Patient lists put the onion family in the low group.
  oxalate: 0 The bulbs of the onion family hold little oxalate.
  nickel: 0 A portion of an onion-family vegetable brings little nickel.
