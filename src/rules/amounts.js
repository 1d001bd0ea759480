import { effectiveRating } from "./combinedRating.js";
import { DOSE_PROFILES, FODMAP_PARTS, isAllergen } from "./profiles.js";
import { countedValue, doseLevels } from "./rating/doseLevels.js";

export const MOST_GRAMS = 10000;

// Past this many portions, even "not detected" can hide enough to matter.
const MOST_PORTIONS = 5;
const STEPS_PER_GRAM = 10;
const FRACTIONS = [
  [3 / 4, "¾"],
  [1 / 2, "½"],
  [1 / 3, "⅓"],
  [1 / 4, "¼"],
  [1 / 8, "⅛"],
];

// Salicylate is rated per 100 g, so no amount changes it.
const AMOUNT_PROFILES = ["fodmap", ...DOSE_PROFILES.filter((id) => id !== "salicylate")];

export const dependsOnDose = (profileId) => AMOUNT_PROFILES.includes(profileId);

/** Reads a typed weight as `{ grams }`, or gives the `{ problem }` with it. Never guesses. */
export function parseGrams(text) {
  const typed = text.trim().replace(/ ?(g|grams?)$/i, "");
  if (typed === "") return { problem: "empty" };
  if (/^[-−–]/.test(typed)) return { problem: "notPositive" };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(typed)) return { problem: "ambiguous" };
  if (!/^(\d+[.,]?|\d*[.,]\d+)$/.test(typed)) return { problem: "notANumber" };
  const grams = Number(typed.replace(",", "."));
  if (grams === 0) return { problem: "notPositive" };
  return grams > MOST_GRAMS ? { problem: "tooMuch" } : { grams };
}

function roundDown(grams) {
  const step = grams >= 200 ? 10 : grams >= 30 ? 5 : 1;
  return grams < 3 ? grams : Math.floor(grams / step) * step;
}

// More of a food never rates better, so halving finds the edge.
function mostGramsRated(worst, food, profileId) {
  const fits = (steps) => doseLevels(food, steps / STEPS_PER_GRAM)[profileId].rating <= worst;
  let [low, high] = [0, MOST_GRAMS * STEPS_PER_GRAM];
  if (fits(high)) return Infinity;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle;
  }
  return low / STEPS_PER_GRAM;
}

/** Only figures can say what another amount does: with nothing on the plate, no estimate may still object. */
export const followsAmount = (food, profileId) =>
  dependsOnDose(profileId) &&
  food.ratings[profileId]?.basis === "figures" &&
  doseLevels(food, 0)[profileId].rating === 0;

// A 0 with no figure behind it speaks only for the typical portion, and so does a total that includes one.
function mostGramsKnown(food, profileId) {
  const parts = { fodmap: FODMAP_PARTS, fructose: ["fructose", "sorbitol"] }[profileId] ?? [profileId];
  const isMeasured = (id) => {
    const value = countedValue(food, id);
    return value ? value.qualifier !== "atLeast" : id === "lactose" && food.ratings.dairy?.rating === 0;
  };
  return parts.every(isMeasured) ? food.portionGrams * MOST_PORTIONS : food.portionGrams;
}

/** The rating of another amount, or null when the rating does not follow the amount. */
export function ratingAt(food, profileId, grams) {
  if (!followsAmount(food, profileId)) return null;
  const { rating } = doseLevels(food, grams)[profileId];
  return { rating, isIncomplete: rating < 2 && grams > mostGramsKnown(food, profileId) };
}

/** The worst rating of another amount. What does not follow the amount keeps its rating for the portion. */
export function combinedRatingAt(food, profileIds, overrides, grams) {
  const ratings = profileIds.map((id) => {
    const followed = overrides?.[id] === undefined && ratingAt(food, id, grams);
    const rating = effectiveRating(food, id, overrides);
    return (
      followed || { rating, isIncomplete: rating === null || (!isAllergen(id) && grams > food.portionGrams) }
    );
  });
  const worst = Math.max(...ratings.map(({ rating }) => rating));
  return { rating: worst, isIncomplete: worst < 2 && ratings.some(({ isIncomplete }) => isIncomplete) };
}

/** The last weights that rate 0, 1 and 2, or null when no amount can be offered or none is needed. */
export function amountBands(food, profileId) {
  if (!followsAmount(food, profileId)) return null;
  const lowEdge = mostGramsRated(0, food, profileId);
  if (lowEdge === 0 || lowEdge > mostGramsKnown(food, profileId)) return null;
  const edges = [lowEdge, mostGramsRated(1, food, profileId), mostGramsRated(2, food, profileId)];
  // Rounding must not push a portion that rates 0 past its own limit.
  const shownEdges = edges.map((edge) =>
    Math.max(roundDown(edge), edge >= food.portionGrams ? food.portionGrams : 0),
  );
  return { edges, shownEdges, toleratedGrams: shownEdges[0] };
}

/** Where `grams` lies on a bar of four equal bands, from 0 to 1. */
export function positionInBands({ edges }, grams) {
  const band = edges.filter((edge) => grams > edge).length;
  const from = edges[band - 1] ?? 0;
  const within = band === edges.length ? 1 - from / grams : (grams - from) / (edges[band] - from);
  return (band + within) / (edges.length + 1);
}

/** The most that is well tolerated for all of `profileIds` together, or null when that cannot be said. */
export function overallAmount(food, profileIds, overrides) {
  const limits = [];
  let cap = Infinity;
  for (const id of profileIds) {
    const isScaled = overrides?.[id] === undefined && followsAmount(food, id);
    const bands = isScaled && amountBands(food, id);
    if (bands) limits.push(bands.toleratedGrams);
    else if (effectiveRating(food, id, overrides) !== 0) return null;
    else if (isAllergen(id) && food.ratings[id]?.rating !== 0) return null;
    else if (!isAllergen(id)) cap = Math.min(cap, isScaled ? mostGramsKnown(food, id) : food.portionGrams);
  }
  return limits.length > 0 ? Math.min(cap, ...limits) : null;
}

/** The profiles that a small portion suits but 100 g does not, as with cream. */
export function poorInBulk(food) {
  const levels = doseLevels(food, 100);
  return AMOUNT_PROFILES.filter((id) => food.ratings[id]?.rating === 0 && levels[id].rating >= 2);
}

/** `grams` in the food's household measure, rounded down: "½ medium apple". Null when it is too little. */
export function householdWords({ household, portionGrams }, grams) {
  if (!household) return null;
  const count = (grams / portionGrams) * household.count + 1e-9;
  const whole = Math.floor(count);
  if (whole === 0) {
    const fraction = FRACTIONS.find(([size]) => count >= size);
    return fraction ? `${fraction[1]} ${household.one}` : null;
  }
  const half = whole < 3 && count - whole >= 0.5 ? "½" : "";
  return `${whole}${half} ${whole === 1 && !half ? household.one : household.many}`;
}
