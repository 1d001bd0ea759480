import fc from "fast-check";
import { builtFoods } from "../../../scripts/builtReference.js";
import { holds } from "../../../test/arbitraries.js";
import { rateOwnFood, withRaisedRatings } from "../ownFoods.js";
import { ALLERGEN_PROFILES, PROFILE_IDS } from "../profiles.js";
import { rateFood } from "../rating/rateFood.js";

const exact = (amounts) =>
  Object.fromEntries(Object.entries(amounts).map(([id, per100g]) => [id, { per100g }]));
const because = (rating) => ({ rating, reason: "A reason." });
const single = (facts) =>
  rateFood({ phrase: "thing", portionGrams: 100, origins: [{ allergens: [] }], ...facts });
const mixture = (...parts) => rateFood({ phrase: "dish", portionGrams: 100, parts });
const NO_FODMAPS = { excessFructose: 0, sorbitol: 0, mannitol: 0, fructans: 0, galactans: 0 };

test("with nothing stated, nothing is rated", () => {
  expect(rateFood({ phrase: "thing", portionGrams: 100 }).ratings).toEqual({});
  expect(Object.keys(single({}).ratings).sort()).toEqual([...ALLERGEN_PROFILES, "lactose"].sort());
});

test.each([
  ["sorbitol", [0.19, 0.2, 0.3, 0.6]],
  ["fructans", [0.29, 0.3, 0.45, 0.9]],
  ["oxalate", [4.9, 5, 10, 25]],
  ["nickel", [9.9, 10, 20, 50]],
  ["salicylate", [0.09, 0.1, 0.5, 1]],
])("the %s bands", (id, amounts) => {
  expect(amounts.map((amount) => single({ figures: exact({ [id]: amount }) }).ratings[id].rating)).toEqual([
    0, 1, 2, 3,
  ]);
});

test("a range rates by its upper end, except for amines", () => {
  const { ratings } = single({ figures: { fructans: { min: 0.1, max: 2 }, histamine: { min: 1, max: 90 } } });
  expect([ratings.fructans.rating, ratings.histamine.rating]).toEqual([3, 1]);
});

test("the worse of a figure and an estimate stands, unless the entry overrules it", () => {
  const figures = exact({ nickel: 15 });
  expect(single({ figures, estimates: { nickel: because(3) } }).ratings.nickel).toMatchObject({
    rating: 3,
    basis: "estimate",
  });
  expect(single({ figures, estimates: { nickel: because(0) } }).ratings.nickel).toMatchObject({
    rating: 1,
    basis: "figures",
  });
  expect(single({ figures, overrules: { nickel: because(0) } }).ratings.nickel).toMatchObject({
    rating: 0,
    basis: "estimate",
  });
});

test("low sugars alone do not make a food low in FODMAPs, and fructans add to galactans", () => {
  expect(
    single({ figures: exact({ excessFructose: 0, sorbitol: 0, mannitol: 0 }) }).ratings.fodmap,
  ).toBeUndefined();
  const { ratings } = single({ figures: exact({ ...NO_FODMAPS, fructans: 0.25, galactans: 0.25 }) });
  expect([ratings.fructans.rating, ratings.galactans.rating, ratings.fodmap.rating]).toEqual([0, 0, 2]);
});

test("sorbitol and a large load make fructose worse, and produce with no other FODMAP has a higher limit", () => {
  const fructose = (amounts, isProduce) =>
    single({ isProduce, figures: exact({ ...NO_FODMAPS, ...amounts }) }).ratings.fructose.rating;
  expect(fructose({ excessFructose: 0.2 }, false)).toBe(1);
  expect(fructose({ excessFructose: 0.2 }, true)).toBe(0);
  expect(fructose({ excessFructose: 0.2, sorbitol: 0.2 }, true)).toBe(2);
  expect(fructose({ fructose: 20 }, true)).toBe(2);
});

test("a low mean cannot clear an aged food, and mastocytosis weighs liberators more", () => {
  expect(single({ traits: ["aged"], figures: exact({ histamine: 0 }) }).ratings.histamine.rating).toBe(3);
  const { histamine, mastocytosis } = single({ traits: ["liberator"] }).ratings;
  expect([histamine.rating, mastocytosis.rating, histamine.flags]).toEqual([2, 3, ["histamineLiberator"]]);
});

test("amounts scale with the share, and estimates drop one step under 2% but never to 0", () => {
  const base = { food: single({ figures: exact({ nickel: 0 }) }), share: 90 };
  const withPart = (facts, share, often) =>
    mixture(base, { food: single(facts), share, often }).ratings.nickel?.rating;
  const guess = (rating) => ({ estimates: { nickel: because(rating) } });
  expect([
    withPart({ figures: exact({ nickel: 100 }) }, 5),
    withPart({ figures: exact({ nickel: 100 }) }, 10),
  ]).toEqual([0, 1]);
  expect([
    withPart(guess(3), 2),
    withPart(guess(3), 1),
    withPart(guess(1), 1),
    withPart(guess(3), 9, true),
  ]).toEqual([3, 2, 1, 2]);
  expect(withPart({}, 1)).toBeUndefined();
});

test("a vegetable judged low for a side portion is unknown by the plateful", () => {
  const food = single({ isProduce: true, portionGrams: 75, estimates: { fructans: because(0) } });
  const served = (portionGrams) =>
    rateFood({ phrase: "dish", portionGrams, parts: [{ food, share: 100 }] }).ratings.fructans?.rating;
  expect([served(150), served(400)]).toEqual([0, undefined]);
});

describe("recipes from the catalogue", () => {
  let catalogue;
  beforeAll(async () => {
    catalogue = new Map((await builtFoods()).map((food) => [food.id, food]));
  });
  const anyIngredients = () =>
    fc.array(
      fc.record({ foodId: fc.constantFrom(...catalogue.keys()), grams: fc.integer({ min: 1, max: 900 }) }),
      { minLength: 1 },
    );
  const rate = (ingredients, servings) =>
    rateOwnFood({ definition: { kind: "recipe", name: "Mine", servings, ingredients } }, catalogue).details
      .ratings;

  test("a recipe has exactly its ingredients' allergens, and a comment on every rating", () =>
    holds([anyIngredients()], (ingredients) => {
      const ratings = rate(ingredients, 4);
      for (const id of ALLERGEN_PROFILES)
        expect(ratings[id].rating).toBe(
          Math.max(...ingredients.map(({ foodId }) => catalogue.get(foodId).ratings[id].rating)),
        );
      for (const { comment } of Object.values(ratings))
        expect(comment).toMatch(/^(?!.*(undefined|NaN)).{12,}\.$/);
    }));

  test("a larger serving never rates better", () =>
    holds([anyIngredients()], (ingredients) => {
      const [small, large] = [rate(ingredients, 12), rate(ingredients, 3)];
      expect(PROFILE_IDS.filter((id) => large[id]?.rating < small[id]?.rating)).toEqual([]);
    }));

  test("an ingredient's raised override reaches the recipe, for every profile", () => {
    const carrot = [...catalogue.values()].find(({ name }) => name === "Carrot");
    const definition = {
      kind: "recipe",
      name: "Mine",
      servings: 1,
      ingredients: [{ foodId: carrot.id, grams: 80 }],
    };
    const ratingWithOverride = (id) =>
      rateOwnFood({ definition }, new Map([[carrot.id, withRaisedRatings(carrot, { [id]: 3 })]])).details
        .ratings[id].rating;
    expect(PROFILE_IDS.filter((id) => ratingWithOverride(id) !== 3)).toEqual([]);
  });

  test("with an ingredient gone, nothing rates 0 or 1", () =>
    holds([anyIngredients()], (ingredients) => {
      const ratings = rate([...ingredients, { foodId: 999999, name: "Gone", grams: 1 }], 4);
      expect(Object.values(ratings).filter(({ rating }) => rating < 2)).toEqual([]);
    }));
});
