import { bundledRating, packRatings } from "./combinedRating.js";
import { isAllergen, PROFILE_IDS } from "./profiles.js";
import { OFTEN_RATING } from "./rating/mixture.js";
import { rateFood } from "./rating/rateFood.js";

export const OWN_CATEGORY_ID = 0;

/** Text, so it never meets a bundled id, and random, so it never meets one from another phone. */
export const ownFoodId = (uuid) => `own-${uuid.toLowerCase()}`;

export const ingredientIds = (entries) =>
  entries.flatMap(({ definition }) => definition.ingredients?.map(({ foodId }) => foodId) ?? []);

/** An ingredient as its user knows it: an override that is worse than our rating passes on to their recipes. */
export function withRaisedRatings(food, overrides = {}) {
  const raised = { ...food, ratings: { ...food.ratings }, evidence: { ...food.evidence } };
  for (const [id, override] of Object.entries(overrides).filter(
    ([key, rating]) => rating > (food.ratings[key]?.rating ?? 0),
  )) {
    const rating = isAllergen(id) ? Math.max(OFTEN_RATING, override) : override;
    raised.ratings[id] = {
      ...food.ratings[id],
      rating,
      cause: { phrase: food.phrase, reason: "That follows your own rating." },
    };
    raised.evidence[id] = { ...food.evidence[id], carried: rating };
  }
  return raised;
}

/** Overrides that were set before an edit made the food worse, and would now hide that. */
export const outdatedOverrides = (before, after, overrides = {}) =>
  PROFILE_IDS.filter(
    (id) => bundledRating(after, id) > Math.max(overrides[id] ?? 3, bundledRating(before, id)),
  );

function rateRecipe({ name, servings, ingredients }, catalogueFoods) {
  const totalGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
  const parts = ingredients.map(({ foodId, name: phrase, grams }) => ({
    // An ingredient that an update removed stays in the recipe, with nothing known about it.
    food: catalogueFoods.get(foodId) ?? { phrase, values: {}, ratings: {}, evidence: {} },
    share: (grams / totalGrams) * 100,
  }));
  return {
    ...rateFood({ phrase: name, portionGrams: totalGrams / servings, parts }),
    missingIngredients: ingredients
      .filter(({ foodId }) => !catalogueFoods.has(foodId))
      .map((missing) => missing.name),
  };
}

const rateProduct = ({ ratings }) => ({
  values: {},
  ratings: Object.fromEntries(
    Object.entries(ratings).map(([id, rating]) => [id, { rating, basis: "own", flags: [] }]),
  ),
});

/** A stored product or recipe in the shape of any other food. `catalogueFoods` maps ids to details. */
export function rateOwnFood({ foodId, definition }, catalogueFoods) {
  const details =
    definition.kind === "recipe" ? rateRecipe(definition, catalogueFoods) : rateProduct(definition);
  const packedRatings = packRatings(details.ratings);
  return {
    id: foodId,
    name: definition.name,
    synonyms: [],
    roles: [],
    categoryId: OWN_CATEGORY_ID,
    packedRatings,
    definition,
    details,
  };
}
