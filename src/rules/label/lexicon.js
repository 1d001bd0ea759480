import { packRatings } from "../combinedRating.js";
import { PROFILE_IDS } from "../profiles.js";
import { indexByNumber } from "../search/eNumbers.js";
import { namesOf } from "../search/lists.js";
import { fold, nameKey, stem, wordsOf } from "../search/words.js";
import { NUMBER_SIGN } from "./tokens.js";

const SHORTEST_INNER_HINT = 4;
const NOT_TERMS = ["allergenWord", "claim", "negation", "ripening"];

// Scanned text mixes these up: "mi1k", "MlLK", "alm0nd".
const asScanned = (word) => word.replace(/[il]/g, "[il1]").replace(/o/g, "[o0]");

const stemsOf = (name) => wordsOf(name.replace(NUMBER_SIGN, "")).map(stem);

function additiveTerm(additive) {
  const listed = new Map(additive.ratings.map((entry) => [entry.profileId, entry]));
  const ratings = Object.fromEntries(PROFILE_IDS.map((id) => [id, listed.get(id) ?? { rating: 0 }]));
  return { kind: "additive", item: { ...additive, packedRatings: packRatings(ratings) } };
}

/** For each profile, a pattern for the words that name its allergen, whole or as a part ("wheatmeal"). */
function allergenPatterns(hints) {
  const patterns = new Map();
  for (const id of PROFILE_IDS) {
    const words = hints
      .filter(([, profileIds]) => profileIds.includes(id))
      .map(([word]) => (word.length < SHORTEST_INNER_HINT ? `^${word}$` : asScanned(word)));
    if (words.length > 0) patterns.set(id, new RegExp(words.join("|")));
  }
  return patterns;
}

/** Foods that only spelling tells apart, by that spelling: "pepper" is the spice and "peppers" the vegetable. */
function lookAlikes(foodTerms) {
  const byStem = new Map();
  for (const term of foodTerms) {
    for (const word of namesOf(term.item)
      .filter((name) => !name.includes(" "))
      .map(fold)) {
      byStem.set(stem(word), [...(byStem.get(stem(word)) ?? []), [word, term]]);
    }
  }
  return new Map(
    [...byStem.values()].filter((group) => group.some(([, term]) => term !== group[0][1])).flat(),
  );
}

/** What createLexicon needs besides the foods, read by `loadCollection(name)`. */
export async function loadLexiconParts(loadCollection) {
  const names = ["additives", "labelWords", "labelPhrases", "poorInBulk"];
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await loadCollection(name)])));
}

/** Everything that a label can say, by name. The kinds of phrase are listed in content/label-phrases.yaml. */
export function createLexicon({ foods, additives, labelWords, labelPhrases, poorInBulk }) {
  const terms = new Map();
  const beginnings = new Set();
  function add(names, term) {
    for (const name of names) {
      let key = "";
      for (const part of stemsOf(name)) beginnings.add((key += part));
      if (!terms.has(key)) terms.set(key, term);
    }
  }

  const phrasesOf = (kind) =>
    labelPhrases
      .filter((phrase) => phrase.kind === kind)
      .flatMap(({ words, profileIds }) => words.map((word) => [nameKey(word), profileIds]));
  const allergenWords = allergenPatterns(phrasesOf("allergenWord"));
  const foodTerms = foods.map((item) => ({ kind: "food", item }));
  const additiveTerms = new Map(additives.map((additive) => [additive, additiveTerm(additive)]));

  // The first to take a name keeps it: on a label, "spices" is vague even if a food has that synonym.
  for (const phrase of labelPhrases) if (!NOT_TERMS.includes(phrase.kind)) add(phrase.words, phrase);
  for (const item of labelWords) add(namesOf(item), { kind: "labelWord", item });
  for (const term of foodTerms) add(namesOf(term.item), term);
  for (const [additive, term] of additiveTerms) add(namesOf(additive), term);

  const byNumber = indexByNumber(additives);
  return {
    terms,
    beginnings,
    poorInBulk,
    bySpelling: lookAlikes(foodTerms),
    claims: new Map(phrasesOf("claim")),
    ripening: new Map(phrasesOf("ripening")),
    negations: new Map(phrasesOf("negation")),
    additivesFor: (number) => byNumber(number).map((additive) => additiveTerms.get(additive)),
    namesAllergen: (key, profileId) => allergenWords.get(profileId)?.test(key) ?? false,
  };
}
