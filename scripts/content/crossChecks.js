import path from "node:path";
import { ALLERGEN_PROFILES, PROFILE_IDS } from "../../src/rules/profiles.js";
import { fold, nameKey, wordsOf } from "../../src/rules/search/words.js";

const namesOf = ({ phrase, entry }) => [phrase, ...(entry.also ?? [])];

/**
 * A name that led to two entries would give a label whichever came first. Two one-word synonyms may
 * differ by spelling alone, as "pepper" and "peppers" do: search and labels tell those apart.
 */
export function checkNames(entries, problems) {
  const owners = new Map();
  for (const food of entries) {
    for (const name of namesOf(food)) {
      const claim = { food, word: name !== food.phrase && wordsOf(name).length === 1 && fold(name) };
      const owner = owners.get(nameKey(name)) ?? claim;
      const isToldApart = owner.word && claim.word && owner.word !== claim.word;
      if (owner.food !== food && !isToldApart) problems.add(food.file, food.phrase, `the name "${name}" also belongs to ${owner.food.phrase}`);
      owners.set(nameKey(name), owner);
    }
  }
}

/** Nothing may look better for an allergen than one of its ingredients, or than the additive that it is. */
export function checkAllergens(entries, additives, problems) {
  const byPhrase = new Map(entries.map((food) => [food.phrase.toLowerCase(), food]));
  const asAdditive = new Map(
    additives.flatMap(({ eNumber, name, synonyms, ratings }) => {
      const twin = { phrase: eNumber, ratings: Object.fromEntries(ratings.map((entry) => [entry.profileId, entry])) };
      return [name, ...synonyms].map((alias) => [nameKey(alias), twin]);
    }),
  );
  for (const food of entries) {
    const sources = [...Object.keys(food.entry.made ?? {}).map((name) => byPhrase.get(name.toLowerCase())), asAdditive.get(nameKey(food.phrase))];
    for (const source of sources.filter(Boolean)) {
      const better = ALLERGEN_PROFILES.filter((id) => food.ratings[id].rating < source.ratings[id]?.rating);
      if (better.length > 0) problems.add(food.file, food.phrase, `is rated better than ${source.phrase} for ${better.join(", ")}`);
    }
  }
}

export function checkProfiles(profiles, articles, contentDir, problems) {
  const file = path.join(contentDir, "profiles.yaml");
  for (const id of new Set([...PROFILE_IDS, ...Object.keys(profiles)])) {
    if (!profiles[id] || !PROFILE_IDS.includes(id)) problems.add(file, id, "must stand both here and in the rules");
    if (!articles.some((article) => article.profiles.includes(id))) problems.add(file, id, "no article covers it");
  }
}
