import { isAllergen } from "../rules/profiles.js";

/** A rating in words. `deciderId` is the profile behind it, since allergens have wording of their own. */
export function ratingWords(t, { rating, deciderId, isIncomplete }) {
  if (rating === null) return t("rating.unrated");
  if (isIncomplete) return t("rating.incomplete");
  return t(
    isAllergen(deciderId) && rating !== 1 ? `rating.allergen.${rating}` : `rating.tolerance.${rating}`,
  );
}

/** "Contains dairy", or undefined unless the rating warns of an allergen. */
export const allergenWarning = (t, { rating, deciderId }, names) =>
  rating >= 2 && isAllergen(deciderId)
    ? t(`rating.named.${rating}`, { allergens: names.toLowerCase() })
    : undefined;

export const spokenRating = (t, rated) =>
  rated.rating === null
    ? ratingWords(t, rated)
    : t("rating.spoken", { rating: rated.rating, words: ratingWords(t, rated) });

export const ratingChoices = (t, profileId) =>
  [0, 1, 2, 3].map((rating) => ({
    value: rating,
    label: `${rating} · ${ratingWords(t, { rating, deciderId: profileId })}`,
  }));
