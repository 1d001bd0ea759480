import { bundledRating } from "../combinedRating.js";
import { AMINE_PROFILES, isAllergen, PROFILE_IDS } from "../profiles.js";
import { OFTEN_RATING } from "../rating/mixture.js";
import {
  allergensOf,
  isExplained,
  isSpelledOut,
  namesAllergen,
  notableProfiles,
  onlyNamesAllergen,
  refinedForm,
  swallowedAllergens,
} from "./surroundings.js";

function rateIngredient(mention, finding, { lexicon, overrides, listedAllergens }, counts) {
  const { item } = mention.term;
  finding.isTrace &&= allergensOf(item, OFTEN_RATING).length > 0;
  const isAllergenOnly = finding.isTrace || onlyNamesAllergen(mention, lexicon, listedAllergens);
  const refined = refinedForm(mention, lexicon);
  const isReplaced = isSpelledOut(mention, lexicon);
  const own = mention.kind === "food" ? overrides.get(item.id) : undefined;

  function doseRating(id, bundled) {
    if (isAllergenOnly || (refined && bundledRating(refined, id) === 0)) return 0;
    // A bracket lists what went in, but not the curing or fermenting that followed.
    return own?.[id] ?? (isReplaced && !AMINE_PROFILES.includes(id) ? 0 : bundled);
  }

  function allergenRating(id, bundled) {
    const isFound = bundled > 0 && ((bundled === 3 && !isReplaced) || namesAllergen(mention, id, lexicon));
    // "Often contains" means "check the label". This is the label, so it is a doubt and not a find.
    const isSettled = bundled < 3 && mention.children.some((child) => child.term.item);
    if (bundled > 0 && !isFound && !isSettled) finding.hides.push(id);
    return Math.max(isFound ? bundled : 0, own?.[id] ?? 0);
  }

  for (const profileId of swallowedAllergens(mention, lexicon).filter(counts)) {
    if (mention.statement) finding.flags.push({ profileId, rating: 3, isByWord: true });
    else finding.hides.push(profileId);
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
    finding.flags = named.map((profileId) => ({ profileId, rating: 3, isByWord: true }));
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
