import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { isAllergen, PROFILE_IDS } from "../../src/rules/profiles.js";
import { builtCollection, builtFoods } from "../builtReference.js";
import { REFERENCE_DB } from "../paths.js";

let foods;
beforeAll(async () => {
  foods = await builtFoods();
});

const POOR = [2, 3];

test.each([
  ["Garlic", "fodmap", POOR],
  ["Onion", "fodmap", POOR],
  ["Leek", "fodmap", POOR],
  ["Canned tuna", "histamine", POOR],
  ["Red wine", "histamine", POOR],
  ["Lactose-free milk", "lactose", [0]],
  ["Lactose-free milk", "dairy", [3]],
  ["Soy sauce", "wheat", POOR],
  ["Worcestershire sauce", "fish", POOR],
  ["Peanut butter", "peanuts", [3]],
  ["Sweet potato", "nightshades", [0]],
])("%s rates for %s as one of %j", (name, profileId, allowed) => {
  expect(allowed).toContain(foods.find((food) => food.name === name).ratings[profileId].rating);
});

test("the reference is as large, and the file as small, as a release must be", async () => {
  expect(foods.length).toBeGreaterThanOrEqual(2000);
  for (const [name, least] of Object.entries({ additives: 320, medicines: 120, articles: 24 }))
    expect((await builtCollection(name)).length).toBeGreaterThanOrEqual(least);
  expect(fs.statSync(REFERENCE_DB).size).toBeLessThan(12e6);
});

test("every food is rated for every allergen, and 97% for each other profile", () => {
  const shareRated = (id) => foods.filter(({ ratings }) => ratings[id]).length / foods.length;
  expect(PROFILE_IDS.filter((id) => shareRated(id) < (isAllergen(id) ? 1 : 0.97))).toEqual([]);
});

test("every rating has a whole comment, and no allergen is rated 1", () => {
  const isBroken = ([id, { rating, comment }]) =>
    !/^[^a-z].{11,}[.?"”]$/.test(comment) ||
    /undefined|NaN|\{\}/.test(comment) ||
    (isAllergen(id) && rating === 1);
  expect(
    foods.flatMap(({ name, ratings }) =>
      Object.entries(ratings)
        .filter(isBroken)
        .map(([id, { comment }]) => `${name} ${id}: ${comment}`),
    ),
  ).toEqual([]);
});

describe("inspect", () => {
  const inspect = (words, input) =>
    spawnSync(process.execPath, ["scripts/inspect.js", ...words], { input, encoding: "utf8" });
  const linesOf = (verb, input) =>
    inspect([verb], input)
      .stdout.trim()
      .split("\n")
      .map((line) => JSON.parse(line));

  test("answers each line of input with one line of JSON", () => {
    const [eggs, nothing] = linesOf("search", "eggs\r\nzzzz\n");
    expect([eggs.length, eggs[0].name, eggs[0].isNew, nothing]).toEqual([10, "Egg", false, []]);
    expect(linesOf("additive", "E 621")[0][0].eNumber).toBe("E621");
    expect(linesOf("medicine", "ibuprofen")[0][0].profileIds).toContain("salicylate");
    expect(linesOf("label", "egg, zorblax")).toMatchObject([
      { ratings: { egg: 3 }, recognised: ["egg"], unrecognised: ["zorblax"] },
    ]);
  });

  test("explains a food with its sources", () => {
    expect(inspect(["food", "onion"]).stdout).toMatch(
      /fructans 3 \(figures\)[^]*Fructose: .* \[bls-4\.0, G\d+/,
    );
  });

  test("prints a backup, or refuses it with status 1", () => {
    expect(JSON.parse(inspect(["backup", "test/fixtures/backup-v1.json"]).stdout).counts).toMatchObject({
      notes: 4,
      overrides: 4,
    });
    expect(inspect(["backup", "app.json"])).toMatchObject({
      status: 1,
      stdout: "File not recognised\nIt is not a Sitswell backup.\n",
    });
  });
});
