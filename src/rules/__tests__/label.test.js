import fc from "fast-check";
import { builtLexicon } from "../../../scripts/builtReference.js";
import { anyText, holds } from "../../../test/arbitraries.js";
import { checkLabel } from "../label/checkLabel.js";
import { PROFILE_IDS } from "../profiles.js";

const DECLARABLE = [
  "gluten",
  "wheat",
  "soy",
  "sulfites",
  "dairy",
  "egg",
  "fish",
  "treeNuts",
  "peanuts",
  "sesame",
  "celery",
  "mustard",
];

let lexicon;
beforeAll(async () => {
  lexicon = await builtLexicon();
});

const check = (label, profileIds = DECLARABLE, overrides) =>
  checkLabel(label, { lexicon, profileIds, overrides });
const flagsOf = (...inputs) =>
  Object.fromEntries(Object.entries(check(...inputs).ratings).filter(([, rating]) => rating > 0));
const texts = (findings) => findings.map(({ text }) => text);

test.each([
  ["buckwheat flour, coconut milk, cocoa butter, nutmeg, eggplant, tiger nuts", {}],
  ["coconut milk powder, cream of tartar, butter beans", {}],
  ["gluten-free oats, salt", {}],
  ["gluten-free oats, barley malt", { gluten: 3 }],
  ["oats, salt", { gluten: 2 }],
  ["preservative (220)", { sulfites: 3 }],
  ["Preservative: E 223.", { sulfites: 3 }],
  ["rice 220 g", {}],
  ["INGREDIENTS: SUGAR, EMULSIFIER: SOYA LECITHIN", { soy: 3 }],
  ["filling (12,5%) [sugar, paste {hazelnuts (9%)}]", { treeNuts: 3 }],
  ["sunflower and/or peanut oil", { peanuts: 3 }],
  ["hazelnut milk chocolate", { treeNuts: 3, dairy: 3 }],
  ["sugar, cocoa\r\nbutter, hazel-\nnuts, salt", { treeNuts: 3 }],
  ["sugar\ncocoa\nbutter", { dairy: 3 }],
  ["_Milk_, ＥＧＧ*, wheat\u00a0ﬂour", { dairy: 3, egg: 3, wheat: 3, gluten: 3 }],
  ["breadcrumbs (rice flour, water)", {}],
  ["breadcrumbs (niacin, iron)", { wheat: 3, gluten: 3 }],
  [
    "rice. Contains: milk, soy. May contain traces of egg and sesame.",
    { dairy: 3, soy: 3, egg: 2, sesame: 2 },
  ],
  ["rice (may contain sesame), milk", { sesame: 2, dairy: 3 }],
  ["rice. Free from gluten, milk and egg. Nut-free. Wheat & soya free.", {}],
  ["rice free from gluten, milk, salt", { dairy: 3 }],
  ["no artificial colours, milk", { dairy: 3 }],
  ["egg free range, fat free milk", { egg: 3, dairy: 3 }],
  ["rice. Not gluten free.", expect.objectContaining({ gluten: expect.any(Number) })],
  ["rice. For allergens, including cereals containing gluten, see ingredients in bold", {}],
  ["rice. May contain allergens, including cereals containing gluten.", { gluten: 2 }],
  ["No artificial colours or flavours\nWheat flour, sugar, salt", { wheat: 3, gluten: 3 }],
  ["Free from artificial colours, with real milk", { dairy: 3 }],
  ["Gluten free\nBarley malt extract, rice, sugar", { gluten: 3 }],
  ["rice, salt, sugar. Contains:\nSoy\nMilk", { soy: 3, dairy: 3 }],
  ["- Rice\n- Milk\n- Sugar, salt, water", { dairy: 3 }],
  ["rice. Not free from sesame", { sesame: 3 }],
  ["soya¹, eggs², MlLK, celery6%", { soy: 3, egg: 3, dairy: 3, celery: 3 }],
  ["oats (gluten free), salt", {}],
  ["salt, zorbwheatish", { wheat: 3, gluten: 3 }],
])("%j flags %j", (label, flags) => {
  expect(flagsOf(label)).toEqual(flags);
});

test("lactose-free milk, and the milk that butter comes from, are dairy but bring no lactose", () => {
  for (const label of ["lactose-free milk", "butter (milk), salt", "butter, salt. Contains milk."])
    expect(flagsOf(label, ["dairy", "lactose"])).toEqual({ dairy: 3 });
});

test("allergen words count in unknown phrases, traces stand apart, and unknown words are listed", () => {
  const label = "barn-laid eggs, roasted pecan butter, zorblax. May contain sesame.";
  expect(flagsOf(label)).toEqual({ egg: 3, treeNuts: 3, sesame: 2 });
  expect([texts(check(label).traces), texts(check(label).unrecognised)]).toEqual([["sesame"], ["zorblax"]]);
});

test.each([
  ["rice, water, salt.", []],
  ["rice, spices (cumin, nutmeg), potassium sorbate (preservative)", []],
  ["rice, spices", ["vague"]],
  ["rice, salt and preservative", ["vague"]],
  ["rice, lecithin", ["vague"]],
  ["rice, lecithin (sunflower)", []],
  ["rice, Zucker, 米", ["unrecognised"]],
  ["rice, ground nuts", ["vague"]],
  ["breadcrumbs (rice flour, water)", ["vague"]],
  ["rice, dried whites, salt", ["unrecognised"]],
  ["Peanuts\nButter\nSugar, salt, water", ["vague"]],
  ["rice, E9999", ["unrecognised"]],
  ["rice, salt,", ["cutOff"]],
  ["rice, salt and", ["cutOff"]],
  ["rice (water, salt", ["cutOff"]],
  ["water), salt", ["cutOff"]],
  ["rice, salt…", ["cutOff"]],
  ["Organic. 100%", ["noIngredients"]],
])("%j has the gaps %j", (label, gaps) => {
  expect(check(label).gaps).toEqual(gaps);
});

test("a bracket that names an oil's source brings its allergen, but not its FODMAPs", () => {
  expect(flagsOf("vegetable oil (canola, soybean)", ["soy", "galactans"])).toEqual({ soy: 3 });
});

test("a cured food keeps its histamine rating, whatever its bracket lists", () => {
  expect(flagsOf("salami (pork, salt, dextrose)", ["histamine"])).toEqual({ histamine: 3 });
});

test("salted cabbage, meat or milk gets no all-clear for histamine", () => {
  for (const label of ["White cabbage, sea salt.", "Pork leg, salt.", "Milk, salt, rennet."])
    expect(check(label, ["histamine"]).gaps).toEqual(["ripening"]);
  expect(check("Rice, salt.", ["histamine"]).gaps).toEqual([]);
});

test("a product that is mostly cream gets no all-clear for lactose", () => {
  expect(check("Cream, sugar, strawberries", ["lactose"]).gaps).toEqual(["mainIngredient"]);
  expect(check("Strawberries, sugar, butter", ["lactose"]).gaps).toEqual([]);
});

test("pepper is the spice, and peppers are nightshades", () => {
  expect(flagsOf("salt, pepper", ["nightshades"])).toEqual({});
  expect(flagsOf("salt, pepper (red, yellow)", ["nightshades"])).toEqual({ nightshades: 3 });
  expect(flagsOf("salt, peppers (12%)", ["nightshades"])).toEqual({ nightshades: 3 });
});

test("a small amount is noted, and never lowers the verdict", () => {
  const { flagged, rating } = check("leek, onion (0.5%), contains 2% or less of: salt, garlic", ["fructans"]);
  expect(flagged.map(({ text, isMinor }) => [text, isMinor])).toEqual([
    ["leek", false],
    ["onion", true],
    ["garlic", true],
  ]);
  expect([rating, check("rice, onion 0.1%", ["fructans"]).rating]).toEqual([3, 3]);
});

test("overrides count, but never lower an allergen", () => {
  const overrides = new Map([[lexicon.terms.get("milk").item.id, { lactose: 0, dairy: 0, egg: 2 }]]);
  expect(flagsOf("milk", ["lactose", "dairy", "egg"], overrides)).toEqual({ dairy: 3, egg: 2 });
});

test("text past 20,000 characters is refused, and anything up to it is read", () => {
  expect(check("a".repeat(20001))).toEqual({ isTooLong: true });
  for (const piece of ["(", ")", "salt (", "salt: ", "1", " ", "no ", "free from ", "zz ", "colour "]) {
    expect(check(`egg, ${piece.repeat(20000)}`.slice(0, 20000)).ratings.egg).toBe(3);
  }
});

const PIECES = [
  "(",
  ")",
  "[",
  "]",
  ",",
  ":",
  ".",
  "\n",
  "%",
  "2",
  "220",
  "and",
  "free",
  "no",
  "may contain",
  "contains",
  "or less",
  "milk",
  "salt",
  "spices",
  "colour",
];
const anyLabel = fc
  .array(fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...PIECES) }, anyText), { size: "medium" })
  .map((pieces) => pieces.join(" "));

test("no text crashes it, or hides an allergen that stands before it", () =>
  holds(
    [anyLabel],
    (rest) => expect(check(`sesame, salt, ${rest}`, PROFILE_IDS).ratings.sesame).toBe(3),
    500,
  ));
