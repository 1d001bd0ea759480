import { isAllergen, PROFILE_IDS } from "./profiles.js";

const UNRATED = "-";
const POSITIONS = new Map(PROFILE_IDS.map((id, position) => [id, position]));

/** One character a profile, so that the whole list's ratings load as short strings. */
export const packRatings = (ratings) => PROFILE_IDS.map((id) => ratings[id]?.rating ?? UNRATED).join("");

export function bundledRating({ packedRatings }, profileId) {
  const mark = packedRatings[POSITIONS.get(profileId)];
  return mark === UNRATED ? null : Number(mark);
}

/** `overrides` holds one food's overrides by profile id, and may be undefined. */
export const effectiveRating = (food, profileId, overrides) =>
  overrides?.[profileId] ?? bundledRating(food, profileId);

/**
 * The worst effective rating, or null when none is known. A 0 or 1 beside an unrated profile
 * `isIncomplete`, and must not look like good news.
 */
export function combinedRating(food, profileIds, overrides) {
  let rating = null;
  let deciderId;
  let hasUnrated = false;
  for (const id of profileIds) {
    const next = effectiveRating(food, id, overrides);
    if (next === null) hasUnrated = true;
    // In a tie, "Contains" says more than "Not tolerated", and "Well tolerated" more than "Not a usual ingredient".
    else if (rating === null || next > rating || (next === rating && isAllergen(id) === next >= 2)) {
      rating = next;
      deciderId = id;
    }
  }
  return { rating, deciderId, isIncomplete: hasUnrated && rating !== null && rating < 2 };
}

/** Sorts from best to worst: 0, 1, incomplete, unrated, 2, 3. */
export function severity({ rating, isIncomplete }) {
  if (rating === null) return 1.75;
  return isIncomplete ? 1.5 : rating;
}

export const needsConfirmation = (profileId, current, chosen) =>
  isAllergen(profileId) && chosen < (current ?? 2);
