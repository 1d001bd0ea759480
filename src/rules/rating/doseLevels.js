import { DOSE_PROFILES, FODMAP_PARTS } from "../profiles.js";
import { addValues, amountIn, upperEnd } from "../values.js";
import { bandFor, measure, nutrientOf, stepIn, TOTAL_FRUCTOSE_BAND } from "./bands.js";

/** With a part unknown, only a rating that already warns can stand. */
export const unlessUnknown = (rating, isUnknown) => (isUnknown && rating < 2 ? null : rating);

export const countedValue = (food, profileId, nutrientId = nutrientOf(profileId)) =>
  food.evidence[profileId]?.scales ? food.values[nutrientId] : undefined;

export function levelOf(id, food, grams, levels) {
  const { carried = 0, unknown } = food.evidence[id];
  const value = countedValue(food, id);
  const measured = value && measure(id, value, grams, bandFor(id, food.isProduce, levels));
  const atLeast = Math.max(measured?.step ?? 0, carried);
  return { ...measured, atLeast, rating: unlessUnknown(atLeast, unknown) };
}

function jointLevel(id, value, food, grams) {
  if (!value) return { id, rating: 0 };
  const measured = measure(id, value, grams, bandFor(id, food.isProduce));
  return { id, value, ...measured, rating: measured.step };
}

function fodmapLevel(food, grams, levels) {
  const oligos = addValues(["fructans", "galactans"].map((id) => ({ value: countedValue(food, id) })));
  const polyols = countedValue(food, "mannitol") && countedValue(food, "sorbitol", "totalPolyols");
  const parts = [
    ...FODMAP_PARTS.map((id) => ({ id, ...levels[id] })),
    jointLevel("oligos", oligos, food, grams),
    jointLevel("polyols", polyols, food, grams),
    { id: "fodmap", rating: food.evidence.fodmap?.carried ?? 0 },
  ];
  const worst = Math.max(...parts.map((part) => part.rating ?? 0));
  return {
    parts,
    rating: unlessUnknown(
      worst,
      parts.some((part) => part.rating === null),
    ),
  };
}

// For malabsorption, unlike the FODMAP diet, the whole fructose load and sorbitol count as well.
function malabsorptionLevel(food, grams, { fructose, sorbitol }) {
  const total = countedValue(food, "fructose", "fructose");
  const totalLoad = total ? amountIn(upperEnd(total), grams) : 0;
  const excess = fructose.atLeast;
  const byLoad = stepIn(TOTAL_FRUCTOSE_BAND, totalLoad);
  const bySorbitol = sorbitol.atLeast ? Math.max(excess && excess + 1, sorbitol.atLeast - 1) : 0;
  const worst = Math.min(3, Math.max(excess, byLoad, bySorbitol));
  if (worst === excess) return fructose;
  return {
    ...fructose,
    rating: unlessUnknown(worst, fructose.rating === null),
    worsenedBy: bySorbitol >= byLoad ? "sorbitol" : "load",
    totalLoad,
  };
}

/**
 * Rates `grams` of a food for every profile that depends on dose. The content build calls this with
 * the typical portion, and the app with any amount. `food.evidence[profileId]` says whether its
 * value `scales` with the amount, which rating is `carried` with no number, and if a part is `unknown`.
 */
export function doseLevels(food, grams) {
  const levels = {};
  for (const id of DOSE_PROFILES) levels[id] = levelOf(id, food, grams, levels);
  return {
    ...levels,
    fodmap: fodmapLevel(food, grams, levels),
    fructose: malabsorptionLevel(food, grams, levels),
  };
}
