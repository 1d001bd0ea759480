import { addValues, tidy, upperEnd } from "../values.js";
import { sentences } from "../wording.js";
import { countedValue } from "./doseLevels.js";

// A part is { food, share, often }: `share` is grams in 100 g of the mixture.
export const MINOR_SHARE = 2;
export const OFTEN_RATING = 2;

const PROFILE_OF = {
  excessFructose: "fructose",
  glucose: "fructose",
  xylitol: "sorbitol",
  totalPolyols: "sorbitol",
};

export const usualParts = (parts) => parts.filter((part) => !part.often);

export const worstOf = (judgements) =>
  judgements.reduce(
    (worst, next) => (next && (!worst || next.rating > worst.rating) ? next : worst),
    undefined,
  );

function partValue({ food }, nutrientId) {
  if (nutrientId === "lactose" && food.ratings.dairy?.rating === 0) return { per100g: 0 };
  const value = countedValue(food, PROFILE_OF[nutrientId] ?? nutrientId, nutrientId);
  const { fructose, glucose } = food.values;
  // One ingredient's spare glucose offsets another's fructose.
  if (nutrientId === "excessFructose" && value && upperEnd(value) === 0 && fructose && glucose) {
    return { per100g: Math.min(0, tidy(upperEnd(fructose) - upperEnd(glucose))) };
  }
  return value;
}

export function blend(parts, nutrientId) {
  const sum = addValues(
    parts.map((part) => ({ value: partValue(part, nutrientId), weight: part.share / 100 })),
  );
  if (!sum || nutrientId !== "excessFructose") return sum;
  const excess = Math.max(0, upperEnd(sum));
  // An unknown part may bring glucose, so the known excess is no lower bound.
  return sum.qualifier ? { ...sum, min: 0, max: excess } : { per100g: excess };
}

export function richestPart(parts, nutrientId) {
  const contribution = (part) => upperEnd(partValue(part, nutrientId) ?? {}) * part.share;
  return parts.reduce((richest, part) => (contribution(part) > contribution(richest) ? part : richest));
}

/** The worst rating with no number behind it that the parts pass on, with the ingredient to blame. */
export function passedOn(parts, profileId) {
  const worst = worstOf(
    parts.map((part) => {
      const carried = part.food.evidence[profileId]?.carried;
      if (!carried) return undefined;
      const diluted = part.share < MINOR_SHARE ? Math.max(1, carried - 1) : carried;
      return { part, rating: part.often ? Math.min(OFTEN_RATING, diluted) : diluted };
    }),
  );
  if (!worst) return undefined;

  const { food, often, share } = worst.part;
  const cause = food.ratings[profileId]?.cause ?? { phrase: food.phrase };
  const inner = cause.phrase === food.phrase ? "" : `, which brings ${cause.phrase}`;
  const amount = share < MINOR_SHARE ? "a little " : "";
  const lead = `${often ? "Often made" : "Made"} with ${amount}${food.phrase}${inner}.`;
  return {
    rating: worst.rating,
    basis: "ingredients",
    comment: sentences(lead, cause.reason),
    cause,
    blame: food.phrase,
  };
}

export const hasUnknownPart = (parts, profileId) =>
  parts.some(({ food }) => !food.ratings[profileId] || food.evidence[profileId]?.unknown);

export const estimated = (estimate, phrase) =>
  estimate && {
    rating: estimate.rating,
    basis: "estimate",
    comment: estimate.reason,
    cause: { phrase, reason: estimate.reason },
  };
