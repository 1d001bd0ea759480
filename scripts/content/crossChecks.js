import path from "node:path";
import { ALLERGEN_PROFILES, PROFILE_IDS } from "../../src/rules/profiles.js";
import { nameKey } from "../../src/rules/search/words.js";

const namesOf = ({ phrase, entry }) => [phrase, ...(entry.also ?? [])];

/** A name that led to two entries would give a label whichever came first. */
export function checkNames(entries, problems) {
  const owners = new Map();
  for (const food of entries) {
    for (const name of namesOf(food)) {
      const owner = owners.get(nameKey(name)) ?? food;
      if (owner !== food) problems.add(food.file, food.phrase, `the name "${name}" also belongs to ${owner.phrase}`);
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
