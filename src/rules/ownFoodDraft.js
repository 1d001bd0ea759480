import { parseGrams } from "./amounts.js";

export const NAME_LIMIT = 80;
export const MOST_SERVINGS = 100;
export const MOST_INGREDIENTS = 60;

function recipeProblems({ servings, ingredients, search }) {
  const isWhole = /^\d+$/.test(servings.trim()) && Number(servings) >= 1 && Number(servings) <= MOST_SERVINGS;
  return [
    ["servings", !isWhole && "servings"],
    ["ingredients", search.trim() === "" ? ingredients.length === 0 && "noIngredients" : "unpicked"],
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
  search: "",
  ingredients: ingredients.map((ingredient) => ({ ...ingredient, grams: String(ingredient.grams) })),
  ratings,
});
