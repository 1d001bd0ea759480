import fs from "node:fs";
import path from "node:path";
import { buildBundle, writeContent } from "../../test/fixtureContent.js";
import { loadContent } from "../content/loadContent.js";
import { readHousehold } from "../database/household.js";

const faultsOf = (folder) => loadContent(folder).faults.join("\n");
const eachRow = (change) => (rows) => rows.map((row) => ({ ...row, ...change }));

test.each(
  [
    ["fruit.yaml: pear: id 1 also belongs to apple", { apple: {}, pear: { id: 1 } }],
    ['fruit.yaml: apple: id 1 belongs to "Plum"', { apple: {} }, eachRow({ name: "Plum" })],
    ["fruit.yaml: apple: id 1 is retired", { apple: {} }, eachRow({ retiredIn: "2" })],
    ["fruit.yaml: apple: id 1 is not in ids.csv", { apple: {} }, () => []],
    ["ids.csv: Plum: id 9 has vanished", { apple: {} }, (rows) => [...rows, { id: 9, name: "Plum" }]],
    ['fruit.yaml: pear: the name "Apples" also belongs to apple', { apple: {}, pear: { also: ["Apples"] } }],
    ['fruit.yaml: pie: unknown ingredient "aple"', { pie: { made: { aple: 100 } } }],
    [
      'fruit.yaml: tart: "pie" leads back to it in a cycle',
      { pie: { made: { tart: 100 } }, tart: { made: { pie: 100 } } },
    ],
    ['fruit.yaml: apple: the row "bls X1" is not imported', { apple: { rows: { bls: "X1" } } }],
    ['fruit.csv: apple: "1,5" is not a number', { apple: { figures: { sorbitol: "1,5" } } }],
    [
      "fruit.yaml: apple: estimates: nickel: needs a rating from 0 to 3 and then its reason",
      { apple: { estimates: { nickel: 0 } } },
    ],
    ["fruit.yaml: apple: a portion in this category is", { apple: { portion: "900 g, 1 bag" } }],
    ["fruit.yaml: apple: must state what it is or is made of", { apple: { is: undefined } }],
    [
      "fruit.yaml: apple: its source row has lactose, but it states no milk",
      { apple: { figures: { lactose: 3 } } },
    ],
    ["fruit.yaml: lysozyme: is rated better than E1105 for egg", { lysozyme: {} }],
    ['never calls a food "safe"', { apple: { tips: { egg: "Perfectly safe to eat." } } }],
  ].map(([message, foods, editLedger]) => ({ message, foods, editLedger })),
)("the build refuses with $message", ({ message, foods, editLedger }) => {
  expect(faultsOf(writeContent(foods, editLedger))).toContain(message);
});

test("the build refuses a figure without a source", () => {
  const folder = writeContent({ apple: { figures: { sorbitol: 1 } } });
  const file = path.join(folder, "figures/fruit.csv");
  fs.writeFileSync(file, fs.readFileSync(file, "utf8").replace("bls-4.0", ""));
  expect(faultsOf(folder)).toContain("fruit.csv: apple: a figure needs a source");
});

test("the same content gives the same bytes, and other content another fingerprint", () => {
  const [first, second, other] = [{ apple: {} }, { apple: {} }, { pear: {} }].map((foods) =>
    buildBundle(foods),
  );
  expect(fs.readFileSync(first.assetId).equals(fs.readFileSync(second.assetId))).toBe(true);
  expect(other.fingerprint).not.toBe(first.fingerprint);
});

test.each([
  ["2 slices, toasted", { count: 2, one: "slice, toasted", many: "slices, toasted" }],
  ["half a large onion", { count: 0.5, one: "large onion", many: "large onions" }],
  ["1 handful of leaves", { count: 1, one: "handful of leaves", many: "handfuls of leaves" }],
  ["1 large or 2 small", null],
  ["a few sprigs", null],
])("the household measure %j", (words, measure) => {
  expect(readHousehold(words)).toEqual(measure);
});
