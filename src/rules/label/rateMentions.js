import { bundledRating } from "../combinedRating.js";
import { isAllergen, PROFILE_IDS } from "../profiles.js";
import { OFTEN_RATING } from "../rating/mixture.js";

const NOT_ZERO = /[^0]/g;

// Most ingredients are 0 for most profiles, and those need no look.
const notableProfiles = ({ packedRatings }) =>
  Array.from(packedRatings.matchAll(NOT_ZERO), ({ index }) => PROFILE_IDS[index]);

const allergensOf = (item, least) =>
  notableProfiles(item).filter((id) => isAllergen(id) && bundledRating(item, id) >= least);

const namesAllergen = ({ words }, id, lexicon) => words.some(({ key }) => lexicon.namesAllergen(key, id));

const isPlainAllergen = (mention, lexicon) => lexicon.claims.get(mention.key)?.some(isAllergen) ?? false;

// "Pasta (rice flour, water)" is what its bracket says, whatever pasta usually is.
const isSpelledOut = ({ term, children }, lexicon) =>
  term.item.isMixture &&
  children.length > 1 &&
  children.every(({ statement }) => !statement) &&
  children.some((child) => child.kind === "food" && !isPlainAllergen(child, lexicon));

// "Butter (milk)" and a closing "Contains milk" name an allergen. They add no glass of milk.
function onlyNamesAllergen(mention, lexicon, listedAllergens) {
  if (!isPlainAllergen(mention, lexicon)) return false;
  const { head, statement, term } = mention;
  const isSourceOfHead = head?.term.item && head.children.every((child) => isPlainAllergen(child, lexicon));
  const known = isSourceOfHead
    ? allergensOf(head.term.item, OFTEN_RATING)
    : statement === "contains"
      ? [...listedAllergens]
      : [];
  return allergensOf(term.item, 3).some((id) => known.includes(id));
}

// In "vegetable oil (soybean)" the dose is that of soybean oil, and not of a plate of beans.
function refinedForm({ key, head }, { terms }) {
  if (!head?.term.item || head.term.item.isMixture) return undefined;
  return (terms.get(key + head.key) ?? terms.get(key + head.words.at(-1).key))?.item;
}

function isExplained({ kind, children, phrase, head }, lexicon) {
  if (kind === "vague")
    return children.some((child) => child.term.item && !child.statement && !isPlainAllergen(child, lexicon));
  return (
    children.length > 0 ||
    phrase.some((other) => other.term.item) ||
    (!!head?.term.item && head.children.length === 1)
  );
}

function rateIngredient(mention, finding, { lexicon, overrides, listedAllergens }, counts) {
  const { item } = mention.term;
  finding.isTrace &&= allergensOf(item, OFTEN_RATING).length > 0;
  const isAllergenOnly = finding.isTrace || onlyNamesAllergen(mention, lexicon, listedAllergens);
  const refined = refinedForm(mention, lexicon);
  const isReplaced = isSpelledOut(mention, lexicon);
  const own = mention.kind === "food" ? overrides.get(item.id) : undefined;

  function doseRating(id, bundled) {
    if (isAllergenOnly || (refined && bundledRating(refined, id) === 0)) return 0;
    return own?.[id] ?? (isReplaced ? 0 : bundled);
  }

  function allergenRating(id, bundled) {
    const isFound = bundled > 0 && ((bundled === 3 && !isReplaced) || namesAllergen(mention, id, lexicon));
    // "Often contains" means "check the label". This is the label, so it is a doubt and not a find.
    const isInDoubt = bundled === OFTEN_RATING && !isFound && !finding.isTrace;
    if (isInDoubt && !mention.children.some((child) => child.term.item)) finding.hides.push(id);
    return Math.max(isFound ? bundled : 0, own?.[id] ?? 0);
  }

  for (const profileId of own ? PROFILE_IDS : notableProfiles(item)) {
    const bundled = bundledRating(item, profileId);
    if (bundled === 3 && !mention.statement) listedAllergens.add(profileId);
    if (!counts(profileId)) continue;
    const rating = isAllergen(profileId)
      ? allergenRating(profileId, bundled)
      : doseRating(profileId, bundled);
    if (rating === null) finding.unrated.push(profileId);
    else if (rating > 0) finding.flags.push({ profileId, rating, isOverride: own?.[profileId] === rating });
  }
}

function rateMention(mention, context) {
  const { text, kind, term, statement, cleared } = mention;
  const { lexicon, profileIds, active } = context;
  const counts = (id) => active.has(id) && !cleared.includes(id);
  const finding = {
    text,
    kind,
    item: term.item,
    isMinor: !!mention.isMinor,
    isTrace: statement === "traces",
    flags: [],
    hides: [],
    unrated: [],
  };
  if (term.item) rateIngredient(mention, finding, context, counts);
  else if (kind === "unknown") {
    const named = profileIds.filter((id) => counts(id) && namesAllergen(mention, id, lexicon));
    finding.flags = named.map((profileId) => ({ profileId, rating: 3 }));
  } else if (!isExplained(mention, lexicon)) finding.hides = term.profileIds.filter(counts);

  if (finding.isTrace) for (const flag of finding.flags) flag.rating = OFTEN_RATING;
  finding.flags.sort((a, b) => b.rating - a.rating);
  return finding;
}

/** For each mention: the profiles that it `flags`, worst first, those it could hide, and those unrated. */
export function rateMentions(mentions, { lexicon, profileIds, overrides }) {
  const context = { lexicon, profileIds, overrides, active: new Set(profileIds), listedAllergens: new Set() };
  return mentions.map((mention) => rateMention(mention, context));
}
