import { parseGrams } from "./amounts.js";
import { packRatings } from "./combinedRating.js";
import { rateFood } from "./rating/rateFood.js";

export const OWN_CATEGORY_ID = 0;
export const NAME_LIMIT = 80;
export const MOST_SERVINGS = 100;
export const MOST_INGREDIENTS = 60;

/** Text, so it never meets a bundled id, and random, so it never meets one from another phone. */
export const ownFoodId = (uuid) => `own-${uuid.toLowerCase()}`;

export const ingredientIds = (entries) =>
  entries.flatMap(({ definition }) => definition.ingredients?.map(({ foodId }) => foodId) ?? []);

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

function recipeProblems({ servings, ingredients }) {
  const isWhole = /^\d+$/.test(servings.trim()) && Number(servings) >= 1 && Number(servings) <= MOST_SERVINGS;
  return [
    ["servings", !isWhole && "servings"],
    ["ingredients", ingredients.length === 0 && "noIngredients"],
    ...ingredients.map(({ foodId, grams }) => [foodId, parseGrams(grams).problem]),
  ];
}

/** Turns the editor's typed fields into `{ definition }`, or into `{ problems }` by field or ingredient id. */
export function readDraft(draft) {
  const { kind, ratings } = draft;
  const name = draft.name.trim();
  const nameProblem = name === "" ? "noName" : name.length > NAME_LIMIT && "longName";
  const problems = [["name", nameProblem], ...(kind === "recipe" ? recipeProblems(draft) : [])].filter(
    ([, problem]) => problem,
  );
  if (problems.length > 0) return { problems: Object.fromEntries(problems) };
  if (kind === "product") return { definition: { kind, name, ratings } };
  const ingredients = draft.ingredients.map((ingredient) => ({
    ...ingredient,
    grams: parseGrams(ingredient.grams).grams,
  }));
  return { definition: { kind, name, servings: Number(draft.servings), ingredients } };
}

export const draftOf = ({
  kind = "recipe",
  name = "",
  servings = 1,
  ingredients = [],
  ratings = {},
} = {}) => ({
  kind,
  name,
  servings: String(servings),
  ingredients: ingredients.map((ingredient) => ({ ...ingredient, grams: String(ingredient.grams) })),
  ratings,
});
