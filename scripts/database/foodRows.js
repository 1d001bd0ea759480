import { poorInBulk } from "../../src/rules/amounts.js";
import { packRatings } from "../../src/rules/combinedRating.js";
import { sortedByName } from "../../src/rules/search/words.js";
import { upperEnd } from "../../src/rules/values.js";
import { readHousehold } from "./household.js";

const KEY_VALUE_PROFILES = [
  "lactose",
  "fructans",
  "galactans",
  "sorbitol",
  "mannitol",
  "histamine",
  "oxalate",
  "nickel",
];
const MOST_KEY_VALUES = 2;

export const listedFields = ({ name, entry, ratings }) => ({
  name,
  synonyms: entry.also ?? [],
  packedRatings: packRatings(ratings),
  isMixture: !!entry.made,
});

/** The published figures that say most about a food: those behind its worst ratings, and then its sugars. */
function keyValues({ values, ratings }) {
  const weight = (id) => (upperEnd(values[id]) > 0 ? 1 + (ratings[id]?.rating ?? 0) : 0);
  return ["fructose", "glucose", ...KEY_VALUE_PROFILES]
    .filter((id) => values[id]?.sourceCode && values[id].per100g !== undefined)
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, MOST_KEY_VALUES)
    .map((id) => [id, values[id].per100g]);
}

// Swaps offer everyday foods first: those that many recipes use and many tables measure.
function familiarities(foods) {
  const uses = new Map();
  for (const name of foods.flatMap(({ entry }) => Object.keys(entry.made ?? {})))
    uses.set(name.toLowerCase(), (uses.get(name.toLowerCase()) ?? 0) + 1);
  return ({ phrase, entry }) =>
    Math.min(10, uses.get(phrase.toLowerCase()) ?? 0) + 2 * Object.keys(entry.rows ?? {}).length;
}

function verdictRows(foods, profileIds) {
  const verdicts = new Map();
  const FoodVerdict = foods.flatMap(({ entry, ratings, madeOf }) =>
    profileIds.flatMap((profileId, profileOrder) => {
      if (!ratings[profileId]) return [];
      const { rating, basis, flags } = ratings[profileId];
      const comment = ratings[profileId].comment.replaceAll(madeOf, "{}");
      const key = `${rating}${basis}${flags}${comment}`;
      if (!verdicts.has(key)) verdicts.set(key, { id: verdicts.size + 1, rating, basis, comment, flags });
      return { foodId: entry.id, profileOrder, verdictId: verdicts.get(key).id };
    }),
  );
  return { Verdict: [...verdicts.values()], FoodVerdict };
}

export function foodRows({ foods: unsorted, profiles, ledger, version }) {
  const foods = unsorted.toSorted((a, b) => a.entry.id - b.entry.id);
  const sortOrders = new Map(sortedByName(foods).map((food, position) => [food, position]));
  const familiarityOf = familiarities(foods);
  const hasEarlierVersion = [...ledger.values()].some(({ addedIn }) => addedIn !== version);
  return {
    Food: foods.map((food) => ({
      id: food.entry.id,
      ...listedFields(food),
      categoryId: food.category.id,
      portionGrams: food.portionGrams,
      encyclopediaSlug: (food.entry.wiki ?? food.name).replaceAll(" ", "_"),
      isNew: hasEarlierVersion && ledger.get(food.entry.id)?.addedIn === version,
      sortOrder: sortOrders.get(food),
      roles: food.entry.roles,
      familiarity: familiarityOf(food),
    })),
    FoodFacts: foods.map((food) => ({
      id: food.entry.id,
      phrase: food.phrase,
      portionWords: food.entry.portion.words,
      household: readHousehold(food.entry.portion.words),
      isProduce: food.isProduce,
      madeOf: food.madeOf,
      ingredients: { usual: Object.keys(food.entry.made ?? {}), often: Object.keys(food.entry.often ?? {}) },
      evidence: food.evidence,
      keyValues: keyValues(food),
      poorInBulk: poorInBulk(food),
    })),
    FoodValue: foods.flatMap(({ entry, values }) =>
      Object.keys(values)
        .sort()
        .map((nutrientId) => ({ foodId: entry.id, nutrientId, ...values[nutrientId] })),
    ),
    ...verdictRows(foods, Object.keys(profiles)),
  };
}
