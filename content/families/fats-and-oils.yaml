plant oils and fats:
  fructose: 0 A pure fat holds no fructose or other sugars.
  sorbitol mannitol: 0 Sugar alcohols do not dissolve in fat, so none pass into it.
  fructans: 0 Fructans dissolve in water but not in fat, so none pass into it.
  galactans: 0 Galactans dissolve in water but not in fat, so none pass into it.
  histamine: 0 A pure fat has next to no protein from which histamine could form.
  salicylate: 0 Refined plant oils and fats keep next to no salicylate.
  oxalate: 0 Oxalate stays behind in the solids when a fat is pressed out.
  nickel: 0 Nickel stays behind in the solids, so a spoonful of fat brings very little.

rendered animal fats:
  fructose: 0 Rendered fat holds no fructose or other sugars.
  sorbitol mannitol: 0 Rendered fat holds no sugar alcohols.
  fructans: 0 Fructans come from plants, and animal fat has none.
  galactans: 0 Galactans come from plants, and animal fat has none.
  histamine: 0 Rendered fat has next to no protein from which histamine could form.
  salicylate: 0 Salicylate comes from plants, and plain animal fat has next to none.
  oxalate: 0 Animal fat holds next to no oxalate.
  nickel: 0 A spoonful of animal fat brings very little nickel.

butter and butterfat:
  fructose: 0 Butterfat holds no fructose.
  lactose: 0 Nearly all the lactose drains away with the buttermilk.
  sorbitol mannitol: 0 Butterfat holds no sugar alcohols.
  fructans: 0 Fructans come from plants, and butterfat has none.
  galactans: 0 Butterfat holds no galactans.
  histamine: 0 Butterfat has very little protein from which histamine could form.
  salicylate: 0 Patient lists put butter and ghee in the lowest salicylate groups.
  oxalate: 0 Butterfat holds next to no oxalate.
  nickel: 0 Butterfat holds very little nickel.
