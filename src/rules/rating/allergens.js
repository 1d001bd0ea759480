import { listInWords, triggerNoun } from "../wording.js";
import { OFTEN_RATING } from "./mixture.js";

const MOST_NAMED = 3;

function madeWith(lead, parts, noun, kind) {
  const phrases = parts.slice(0, MOST_NAMED).map(({ food }) => food.phrase);
  const isPlain = kind === "source" && phrases.every((phrase) => phrase.includes(noun));
  const role = phrases.length > 1 ? `${kind}s` : `a ${kind}`;
  return {
    comment: `${lead} with ${listInWords(phrases)}${isPlain ? "" : `, ${role} of ${noun}`}.`,
    blame: phrases[0],
  };
}

function findAllergen(profileId, { origins, parts, risks, madeOf }) {
  const noun = triggerNoun(profileId);
  const rated = (rating, often) =>
    parts.filter((part) => part.food.ratings[profileId]?.rating === rating && !!part.often === often);

  const origin = origins.find(({ allergens }) => allergens.includes(profileId));
  if (origin) return { rating: 3, comment: origin.comment };
  const routes = [
    [3, rated(3, false), "Made", "source"],
    [OFTEN_RATING, rated(3, true), "Often made", "source"],
    [OFTEN_RATING, rated(OFTEN_RATING, false), "Made", "common source"],
    [OFTEN_RATING, rated(OFTEN_RATING, true), "Often made", "common source"],
  ];
  const [rating, culprits, lead, kind] = routes.find(([, found]) => found.length > 0) ?? [];
  if (rating !== 3 && risks[profileId]) return { rating: OFTEN_RATING, comment: risks[profileId] };
  if (rating) return { rating, ...madeWith(lead, culprits, noun, kind) };

  const isStated = origins.length + parts.length > 0 && parts.every(({ food }) => food.ratings[profileId]);
  if (!isStated) return undefined;
  return {
    rating: 0,
    comment: parts.length ? `Made from ${madeOf}, with no ${noun}.` : `Expect no ${noun} in ${madeOf}.`,
  };
}

/** Gluten and allergens pass on at any share. A 0 needs every ingredient to be known. */
export function rateAllergen(profileId, facts) {
  const finding = findAllergen(profileId, facts);
  return finding && { ...finding, basis: "ingredients" };
}
