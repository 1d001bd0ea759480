// What the words and brackets around a name say about it.
import { bundledRating } from "../combinedRating.js";
import { isAllergen, PROFILE_IDS } from "../profiles.js";
import { OFTEN_RATING } from "../rating/mixture.js";
import { namesOf } from "../search/lists.js";
import { nameKey, wordsOf } from "../search/words.js";

const NOT_ZERO = /[^0]/g;

// Most ingredients are 0 for most profiles, and those need no look.
export const notableProfiles = ({ packedRatings }) =>
  Array.from(packedRatings.matchAll(NOT_ZERO), ({ index }) => PROFILE_IDS[index]);

export const allergensOf = (item, least) =>
  notableProfiles(item).filter((id) => isAllergen(id) && bundledRating(item, id) >= least);

export const namesAllergen = ({ words }, id, lexicon) =>
  words.some(({ key }) => lexicon.namesAllergen(key, id));

const isPlainAllergen = (mention, lexicon) => lexicon.claims.get(mention.key)?.some(isAllergen) ?? false;

// "Breadcrumbs (rice flour, water)" are what their bracket says, whatever they usually are.
export const isSpelledOut = ({ term, children }, lexicon) =>
  term.item.isMixture &&
  children.length > 1 &&
  children.every(({ statement }) => !statement) &&
  children.some((child) => child.kind === "food" && !isPlainAllergen(child, lexicon));

// Every name in a bracket asks this of the same head, so the head keeps the answer.
const listsOnlyAllergens = (head, lexicon) =>
  (head.listsOnlyAllergens ??= head.children.every((child) => isPlainAllergen(child, lexicon)));

// "Butter (milk)" and a closing "Contains milk" name an allergen. They add no glass of milk.
export function onlyNamesAllergen(mention, lexicon, listedAllergens) {
  if (!isPlainAllergen(mention, lexicon)) return false;
  const { head, statement, term } = mention;
  const isSourceOfHead = head?.term.item && listsOnlyAllergens(head, lexicon);
  const known = isSourceOfHead
    ? allergensOf(head.term.item, OFTEN_RATING)
    : statement === "contains"
      ? [...listedAllergens]
      : [];
  return allergensOf(term.item, 3).some((id) => known.includes(id));
}

// In "vegetable oil (soybean)" the dose is that of soybean oil, and not of a plate of beans.
export function refinedForm({ key, head }, { terms }) {
  if (!head?.term.item || head.term.item.isMixture) return undefined;
  return (terms.get(key + head.key) ?? terms.get(key + head.words.at(-1).key))?.item;
}

export function isExplained({ kind, children, phrase, head }, lexicon) {
  if (kind === "vague")
    return children.some((child) => child.term.item && !child.statement && !isPlainAllergen(child, lexicon));
  return (
    children.length > 0 ||
    phrase.some((other) => other.term.item) ||
    (!!head?.term.item && head.children.length === 1)
  );
}

/**
 * Allergens that a name spells out but does not hold, where it may really be two things: "Contains soy
 * milk" with its comma lost, "peanuts" and "butter" on two lines, or "ground nuts" read as groundnuts.
 */
export function swallowedAllergens({ key, words, statement, term: { item } }, lexicon) {
  if (words.length === 1 || words.some((word) => word.key === "free")) return [];
  const isAbsent = (id) => isAllergen(id) && bundledRating(item, id) === 0;
  if (words.slice(1).some(({ startsLine }) => startsLine)) {
    return PROFILE_IDS.filter((id) => isAbsent(id) && namesAllergen({ words }, id, lexicon));
  }
  const absent = words.map((word) => lexicon.claims.get(word.key)?.[0]).filter(isAbsent);
  if (absent.length === 0 || statement) return absent;
  const isAsListed = namesOf(item).some(
    (name) => wordsOf(name).length === words.length && nameKey(name) === key,
  );
  return isAsListed ? [] : absent;
}
