import { amountIn } from "./values.js";

/** Two decimals without trailing zeros; below 0.1, two significant digits, so that 0.004 is not 0. */
export function formatNumber(number) {
  if (number === 0) return "0";
  const decimals = number < 0.1 ? Math.min(20, 1 - Math.floor(Math.log10(number))) : 2;
  // The nudge rounds 12.345 up, as a reader would; in binary it lies just below the half.
  return (number * (1 + 4 * Number.EPSILON)).toFixed(decimals).replace(/\.?0+$/, "");
}

function shapeOf({ per100g, min, max, qualifier }) {
  if (qualifier === "atLeast") return min > 0 ? { form: "atLeast", ends: [min] } : { form: "unknown" };
  if (per100g !== undefined) return { form: "exact", ends: [per100g] };
  if (min !== undefined && max !== undefined) return { form: "exact", ends: [min, max] };
  if (max !== undefined)
    return { form: qualifier === "notDetected" ? "notDetectedUnder" : "upTo", ends: [max] };
  if (min !== undefined) return { form: "atLeast", ends: [min] };
  return { form: qualifier };
}

/**
 * What to show for a value in `grams` of the food: a `form` that picks the wording, the `amount` with
 * its unit, and for amines the `concentration` too.
 */
export function describeValue(value, unit, grams) {
  if (!value) return { form: "unknown" };
  const { form, ends } = shapeOf(value);
  if (!ends) return { form };
  const inGrams = (weight) => [...new Set(ends.map((end) => formatNumber(amountIn(end, weight))))].join("–");
  if (unit !== "mg/kg") return { form, amount: `${inGrams(grams)} ${unit}` };
  return { form, amount: `${inGrams(grams)} mg`, concentration: `${inGrams(1000)} mg/kg` };
}
