fresh mint-family herbs:
  fructose: 0 A sprinkling of leaves brings next to no fructose.
  sorbitol mannitol: 0 A sprinkling of leaves brings next to no sugar alcohols.
  fructans galactans: 0 Leafy herbs bring few fructans or galactans in the amounts used.
  histamine: 0 Leafy herbs are not known for histamine.
  nickel: 0 A portion of herbs is too small to bring much nickel.
  salicylate: 3 Patient lists put herbs of the mint family among the highest in salicylate.
  oxalate: 0 A few fresh leaves bring little oxalate.
dried mint-family herbs:
  fructose: 0 A sprinkling of leaves brings next to no fructose.
  sorbitol mannitol: 0 A sprinkling of leaves brings next to no sugar alcohols.
  fructans galactans: 0 Leafy herbs bring few fructans or galactans in the amounts used.
  histamine: 0 Leafy herbs are not known for histamine.
  nickel: 0 A portion of herbs is too small to bring much nickel.
  salicylate: 3 Herbs of the mint family are high in salicylate, and drying concentrates it.
  oxalate: 1 Drying concentrates oxalate, so even a small spoonful brings some.
carrot-family herbs:
  fructose: 0 A sprinkling of leaves brings next to no fructose.
  sorbitol mannitol: 0 A sprinkling of leaves brings next to no sugar alcohols.
  fructans galactans: 0 Leafy herbs bring few fructans or galactans in the amounts used.
  histamine: 0 Leafy herbs are not known for histamine.
  nickel: 0 A portion of herbs is too small to bring much nickel.
  salicylate: 2 Herbs of the carrot family range from low to very high in salicylate, so this one is rated with care.
  oxalate: 0 A sprinkling of this herb brings little oxalate.
aromatic leaves:
  fructose: 0 A sprinkling of leaves brings next to no fructose.
  sorbitol mannitol: 0 A sprinkling of leaves brings next to no sugar alcohols.
  fructans galactans: 0 Leafy herbs bring few fructans or galactans in the amounts used.
  histamine: 0 Leafy herbs are not known for histamine.
  nickel: 0 A portion of herbs is too small to bring much nickel.
  salicylate: 2 Most aromatic leaves are high in salicylate on patient lists.
  oxalate: 0 So little of the leaf is eaten that it brings little oxalate.
carrot-family seed spices:
  fructose: 0 A portion of this spice is too small to bring much fructose.
  sorbitol mannitol: 0 A portion of this spice brings next to no sugar alcohols.
  fructans galactans: 0 This spice brings few fructans or galactans in the amounts used.
  histamine: 0 This spice is not known to hold histamine.
  nickel: 0 A portion of this spice is too small to bring much nickel.
  salicylate: 3 Patient lists put most seed spices of the carrot family among the highest in salicylate.
  oxalate: 2 Seed spices of the carrot family are rich in oxalate, so even a small spoonful counts.
pinch spices:
  fructose: 0 A portion of this spice is too small to bring much fructose.
  sorbitol mannitol: 0 A portion of this spice brings next to no sugar alcohols.
  fructans galactans: 0 This spice brings few fructans or galactans in the amounts used.
  histamine: 0 This spice is not known to hold histamine.
  nickel: 0 A portion of this spice is too small to bring much nickel.
  salicylate: 3 Strongly aromatic spices rank among the highest in salicylate on patient lists.
  oxalate: 0 So little of this spice is eaten that it brings little oxalate.
bark and fruit spices:
  fructose: 0 A portion of this spice is too small to bring much fructose.
  sorbitol mannitol: 0 A portion of this spice brings next to no sugar alcohols.
  fructans galactans: 0 This spice brings few fructans or galactans in the amounts used.
  histamine: 0 This spice is not known to hold histamine.
  nickel: 0 A portion of this spice is too small to bring much nickel.
  salicylate: 2 Spices from dried bark, buds and fruit are usually high in salicylate.
  oxalate: 1 Spices from dried bark, buds and fruit are rich in oxalate, but the portion is small.
dried chillies:
  fructose: 0 A portion of this spice is too small to bring much fructose.
  sorbitol mannitol: 0 A portion of this spice brings next to no sugar alcohols.
  fructans galactans: 0 This spice brings few fructans or galactans in the amounts used.
  histamine: 0 This spice is not known to hold histamine.
  nickel: 0 A portion of this spice is too small to bring much nickel.
  salicylate: 3 Patient lists put dried peppers and chillies among the highest in salicylate.
  oxalate: 0 A spoonful of dried pepper or chilli brings little oxalate.
ginger-family roots:
  fructose: 0 A portion of this spice is too small to bring much fructose.
  sorbitol mannitol: 0 A portion of this spice brings next to no sugar alcohols.
  fructans galactans: 0 This spice brings few fructans or galactans in the amounts used.
  histamine: 0 This spice is not known to hold histamine.
  nickel: 0 A portion of this spice is too small to bring much nickel.
  salicylate: 3 Patient lists put roots of the ginger family high or very high in salicylate.
  oxalate: 1 Roots of the ginger family are rich in oxalate, but the portion is small.
mineral salts:
  fructose: 0 A pure salt holds no fructose.
  sorbitol mannitol: 0 A pure salt holds no sugar alcohols.
  fructans galactans: 0 A pure salt holds no fructans or galactans.
  histamine: 0 A pure salt has no protein from which histamine could form.
  salicylate: 0 A pure salt holds no salicylate.
  oxalate: 0 This salt holds no oxalate.
  nickel: 0 A pinch of this salt brings next to no nickel.
