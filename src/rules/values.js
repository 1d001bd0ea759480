// A value is { per100g, min, max, qualifier }, each optional. An unknown value is absent.
// The qualifiers are "trace", "notDetected" and "atLeast" (a sum with an unknown part).

export const upperEnd = (value) => value.per100g ?? value.max ?? value.min ?? 0;

export const lowerEnd = (value) => value.per100g ?? value.min ?? 0;

// Drops the binary noise that would put 0.1 + 0.2 on the wrong side of a 0.3 limit.
export const tidy = (number) => Math.round(number * 1e9) / 1e9;

export const amountIn = (per100g, grams) => tidy((per100g * grams) / 100);

/** Adds up `[{ value, weight }]`. Ranges stay ranges, and an unknown term makes the sum "at least". */
export function addValues(terms) {
  let min = 0;
  let max = 0;
  let known = 0;
  let complete = true;
  for (const { value, weight = 1 } of terms) {
    if (!value || value.qualifier === "atLeast") complete = false;
    if (!value) continue;
    known += 1;
    min += lowerEnd(value) * weight;
    max += upperEnd(value) * weight;
  }
  if (known === 0) return undefined;
  if (!complete) return { min: tidy(min), max: tidy(max), qualifier: "atLeast" };
  return min === max ? { per100g: tidy(min) } : { min: tidy(min), max: tidy(max) };
}

const FODMAP_TERMS = ["excessFructose", "lactose", "totalPolyols", "fructans", "galactans"];

export const totalFodmaps = (values) => addValues(FODMAP_TERMS.map((id) => ({ value: values[id] })));
