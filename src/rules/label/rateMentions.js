import { bundledRating } from "../combinedRating.js";
import { ALLERGEN_PROFILES, isAllergen } from "../profiles.js";
import { OFTEN_RATING } from "../rating/mixture.js";

const allergensOf = (item, least) => ALLERGEN_PROFILES.filter((id) => bundledRating(item, id) >= least);

const namedAllergens = (mention, lexicon) => mention.words.flatMap((word) => lexicon.allergensIn(word.key));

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

function rateIngredient(mention, { lexicon, profileIds, overrides, listedAllergens }) {
  const { item } = mention.term;
  const isTrace = mention.statement === "traces" && allergensOf(item, OFTEN_RATING).length > 0;
  const isAllergenOnly = isTrace || onlyNamesAllergen(mention, lexicon, listedAllergens);
  const refined = refinedForm(mention, lexicon);
  const isReplaced = isSpelledOut(mention, lexicon);
  const own = mention.kind === "food" ? overrides.get(item.id) : undefined;
  const isNamed = (id) => namedAllergens(mention, lexicon).includes(id);
  const finding = { isTrace, ratings: {}, hides: [], unrated: [] };

  for (const id of profileIds) {
    const bundled = bundledRating(item, id);
    if (!isAllergen(id)) {
      const rating =
        isAllergenOnly || (refined && bundledRating(refined, id) === 0)
          ? 0
          : (own?.[id] ?? (isReplaced ? 0 : bundled));
      if (rating === null) finding.unrated.push(id);
      else finding.ratings[id] = rating;
      continue;
    }
    // "Often contains" means "check the label". This is the label, so it is a doubt and not a find.
    const isFound = bundled > 0 && ((bundled === 3 && !isReplaced) || isNamed(id));
    if (
      bundled === OFTEN_RATING &&
      !isFound &&
      !isTrace &&
      !mention.children.some((child) => child.term.item)
    )
      finding.hides.push(id);
    finding.ratings[id] = Math.max(isFound ? bundled : 0, own?.[id] ?? 0);
  }
  return { ...finding, overriddenIds: profileIds.filter((id) => own?.[id] === finding.ratings[id]) };
}

function rateMention(mention, context) {
  const profileIds = mention.cleared.length
    ? context.profileIds.filter((id) => !mention.cleared.includes(id))
    : context.profileIds;
  if (mention.term.item) return rateIngredient(mention, { ...context, profileIds });
  const among = (ids) => profileIds.filter((id) => ids.includes(id));
  const named = mention.kind === "unknown" ? among(namedAllergens(mention, context.lexicon)) : [];
  return {
    isTrace: mention.statement === "traces",
    ratings: Object.fromEntries(named.map((id) => [id, 3])),
    hides:
      mention.kind === "unknown" || isExplained(mention, context.lexicon)
        ? []
        : among(mention.term.profileIds),
    unrated: [],
    overriddenIds: [],
  };
}

/** For each mention: the profiles that it `flags`, worst first, those it could hide, and those unrated. */
export function rateMentions(mentions, context) {
  const listedAllergens = new Set();
  return mentions.map((mention) => {
    const { ratings, overriddenIds, ...finding } = rateMention(mention, { ...context, listedAllergens });
    if (mention.term.item && !mention.statement)
      allergensOf(mention.term.item, 3).forEach((id) => listedAllergens.add(id));
    const flags = Object.keys(ratings)
      .filter((profileId) => ratings[profileId] > 0)
      .map((profileId) => ({
        profileId,
        rating: finding.isTrace ? OFTEN_RATING : ratings[profileId],
        isOverride: overriddenIds.includes(profileId),
      }))
      .sort((a, b) => b.rating - a.rating);
    return {
      text: mention.text,
      kind: mention.kind,
      item: mention.term.item,
      isMinor: !!mention.isMinor,
      flags,
      ...finding,
    };
  });
}
