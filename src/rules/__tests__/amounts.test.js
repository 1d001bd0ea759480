import fc from "fast-check";
import { builtCatalogue, builtFoods } from "../../../scripts/builtReference.js";
import { anyProfiles, holds } from "../../../test/arbitraries.js";
import {
  amountBands,
  dependsOnDose,
  householdWords,
  overallAmount,
  parseGrams,
  ratingAt,
} from "../amounts.js";
import { effectiveRating } from "../combinedRating.js";
import { PROFILE_IDS } from "../profiles.js";
import { doseLevels } from "../rating/doseLevels.js";
import { findSwaps } from "../swaps.js";

const BY_DOSE = PROFILE_IDS.filter(dependsOnDose);
const anyGrams = fc.integer({ min: 1, max: 8000 }).map((tenths) => tenths / 10);

let foods;
let roleGroups;
beforeAll(async () => {
  foods = await builtFoods();
  roleGroups = new Map((await builtCatalogue()).roles.map(({ id, groupName }) => [id, groupName]));
});

const anyFood = () => fc.nat(foods.length - 1).noBias();
const named = (name) => foods.find((food) => food.name === name);

test.each([
  ...["12,5", "12.5", " 12.5 g ", "12,50"].map((text) => [text, { grams: 12.5 }]),
  ["0,125", { grams: 0.125 }],
  ["1,000", { problem: "ambiguous" }],
  ["1.000", { problem: "ambiguous" }],
  ["1,2,3", { problem: "notANumber" }],
  ["1e3", { problem: "notANumber" }],
  ["2 kg", { problem: "notANumber" }],
  ["-5", { problem: "notPositive" }],
  ["0", { problem: "notPositive" }],
  ["", { problem: "empty" }],
  ["10001", { problem: "tooMuch" }],
])("the typed amount %j gives %j", (text, result) => {
  expect(parseGrams(text)).toEqual(result);
});

test("the typical portion reproduces every bundled rating", () => {
  const differing = foods.flatMap((food) => {
    const levels = doseLevels(food, food.portionGrams);
    return BY_DOSE.filter((id) => levels[id].rating !== (food.ratings[id]?.rating ?? null)).map(
      (id) => `${food.name} ${id}`,
    );
  });
  expect(differing).toEqual([]);
});

test("more of a food never rates better", () =>
  holds(
    [anyFood(), anyGrams, anyGrams],
    (index, grams, extra) => {
      const [less, more] = [grams, grams + extra].map((amount) => doseLevels(foods[index], amount));
      expect(BY_DOSE.filter((id) => more[id].rating < less[id].rating)).toEqual([]);
    },
    2000,
  ));

test("every stated amount rates 0, and is offered only where figures decide a rating by dose", () => {
  const offers = foods
    .flatMap((food) => PROFILE_IDS.map((id) => ({ food, id, bands: amountBands(food, id) })))
    .filter(({ bands }) => bands);
  const wrong = offers.filter(({ food, id, bands }) => {
    const { rating, isIncomplete } = ratingAt(food, id, bands.toleratedGrams);
    return rating !== 0 || isIncomplete || food.ratings[id].basis !== "figures" || !BY_DOSE.includes(id);
  });
  expect(wrong.map(({ food, id }) => `${food.name} ${id}`)).toEqual([]);
  expect(offers.length).toBeGreaterThan(1000);
});

test("an overall amount rates 0 for every active profile", () =>
  holds([anyFood(), anyProfiles], (index, profileIds) => {
    const food = foods[index];
    const grams = overallAmount(food, profileIds);
    fc.pre(grams !== null);
    for (const id of profileIds) expect((ratingAt(food, id, grams) ?? food.ratings[id]).rating).toBe(0);
  }));

test("milk has an amount for lactose, but none beside a dairy allergy, even an overridden one", () => {
  expect(overallAmount(named("Milk"), ["lactose"])).toBeGreaterThan(15);
  expect(overallAmount(named("Milk"), ["lactose", "dairy"])).toBeNull();
  expect(overallAmount(named("Milk"), ["lactose", "dairy"], { dairy: 0 })).toBeNull();
});

test("household words round down", () => {
  const bread = { portionGrams: 80, household: { count: 2, one: "slice", many: "slices" } };
  expect([4, 25, 40, 79, 150].map((grams) => householdWords(bread, grams))).toEqual([
    null,
    "½ slice",
    "1 slice",
    "1½ slices",
    "3 slices",
  ]);
});

describe("swaps", () => {
  const swapsFor = (food, profileIds, overrides = new Map()) =>
    findSwaps(food, { foods, roleGroups, profileIds, overrides });
  const names = (...inputs) => swapsFor(...inputs).map(({ name }) => name);

  test("do the same job in the kitchen", () => {
    expect(names(named("Onion"), ["fodmap"])).toEqual(
      expect.arrayContaining(["Chives", "Spring onion greens"]),
    );
    expect(names(named("Onion"), ["fodmap"])).not.toContain("Cucumber");
    expect(names(named("Pasta"), ["gluten"])).toContain("Rice noodles");
  });

  test("never break an active profile, overrides counted", () =>
    holds([anyFood(), anyProfiles], (index, profileIds) => {
      const overrides = new Map(
        swapsFor(foods[index], profileIds)
          .slice(0, 2)
          .map(({ id }) => [id, { [profileIds[0]]: 2 }]),
      );
      const swaps = swapsFor(foods[index], profileIds, overrides);
      expect(swaps.length).toBeLessThanOrEqual(5);
      for (const swap of swaps)
        for (const id of profileIds)
          expect([0, 1]).toContain(effectiveRating(swap, id, overrides.get(swap.id)));
    }));
});
