import { combinedRating, severity } from "./combinedRating.js";

/** `shelf` is "all", "starred", "annotated" or a category id. */
function onShelf(foods, shelf, { overrides, notedIds, starredIds }) {
  if (shelf === "all") return foods;
  if (shelf === "starred") return foods.filter(({ id }) => starredIds.has(id));
  if (shelf === "annotated") return foods.filter(({ id }) => notedIds.has(id) || overrides.has(id));
  return foods.filter(({ categoryId }) => categoryId === shelf);
}

/** The foods to show of those that match the search, and how many of them are hidden as unsuitable. */
export function arrangeFoods(matches, { shelf, bestFirst, settings, marks }) {
  const { activeProfileIds, hideUnsuitable, hideThreshold } = settings;
  const shelved = onShelf(matches, shelf, marks);
  if (!hideUnsuitable && !bestFirst) return { foods: shelved, hiddenCount: 0 };

  const shown = shelved
    .map((food) => ({
      food,
      rank: severity(combinedRating(food, activeProfileIds, marks.overrides.get(food.id))),
    }))
    .filter(({ rank }) => !hideUnsuitable || rank < hideThreshold);
  if (bestFirst) shown.sort((a, b) => a.rank - b.rank);
  const foods = shown.map(({ food }) => food);
  return {
    foods,
    hiddenCount: shelved.length - foods.length,
    hiddenBestMatch: foods.includes(shelved[0]) ? undefined : shelved[0],
  };
}
