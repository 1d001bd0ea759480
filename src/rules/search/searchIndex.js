import { correctionsOf } from "./typos.js";
import { stem, wordsOf } from "./words.js";

const MOST_QUERY_WORDS = 12;
const SHORTEST_INNER_MATCH = 4;

// Lower is better. Within a tier, a name beats a synonym and a short name beats a long one.
const TIER = {
  exact: 0,
  wholeWords: 1000,
  wordStarts: 2000,
  respaced: 3000,
  acrossNames: 4000,
  insideWord: 5000,
};
const SYNONYM_COST = 300;
const EXTRA_WORD_COST = 40;
const NOT_THE_NOUN_COST = 60;

function readName(text, stems) {
  const words = wordsOf(text);
  for (const word of words) if (!stems.has(word)) stems.set(word, stem(word));
  const nameStems = words.map((word) => stems.get(word));
  return { text, words, stems: nameStems, key: nameStems.join(""), joined: words.join("") };
}

function startsAtWord(name, key) {
  let offset = 0;
  for (const part of name.stems) {
    if (name.key.startsWith(key, offset)) return true;
    offset += part.length;
  }
  return false;
}

const holdsWord = (name, query, index) =>
  name.stems.includes(query.stems[index]) || name.words.some((word) => word.startsWith(query.words[index]));

function tierOf(name, query) {
  if (name.key === query.key || name.joined === query.joined)
    return TIER.exact + (name.words[0] === query.words[0] ? 0 : 1);
  if (query.stems.every((part) => name.stems.includes(part))) {
    if (name.stems.length <= query.stems.length) return TIER.exact + SYNONYM_COST * 2;
    // "Duck egg" is an egg, and "egg noodles" are not.
    return TIER.wholeWords + (query.stems.includes(name.stems.at(-1)) ? 0 : NOT_THE_NOUN_COST);
  }
  if (query.words.every((_, index) => holdsWord(name, query, index))) return TIER.wordStarts;
  if (query.key.length < SHORTEST_INNER_MATCH) return Infinity;
  if (startsAtWord(name, query.key)) return TIER.respaced;
  return query.stems.length === 1 && name.stems.some((part) => part.endsWith(query.key))
    ? TIER.insideWord
    : Infinity;
}

function bestMatch({ item, names }, query) {
  let best;
  names.forEach((name, position) => {
    const cost =
      tierOf(name, query) +
      (position ? SYNONYM_COST : 0) +
      name.words.length * EXTRA_WORD_COST +
      name.key.length;
    if (cost < (best?.cost ?? Infinity)) best = { item, cost, alias: position ? name.text : undefined };
  });
  const isSpread =
    !best && query.words.every((_, index) => names.some((name) => holdsWord(name, query, index)));
  return isSpread ? { item, cost: TIER.acrossNames } : best;
}

function rank(entries, query) {
  const found = [];
  for (const entry of entries) {
    // Two substring tests rule out most entries before any closer look.
    if (!entry.text.includes(query.stems[0]) && !entry.text.includes(query.words[0])) continue;
    const match = bestMatch(entry, query);
    if (match) found.push(match);
  }
  return found.sort((a, b) => a.cost - b.cost);
}

function rankCorrected(entries, query, knownStems) {
  const found = query.stems.flatMap((typed, position) =>
    correctionsOf(typed, knownStems).flatMap((correction) => {
      const corrected = (list) => list.map((word, index) => (index === position ? correction : word));
      const stems = corrected(query.stems);
      return rank(entries, { words: corrected(query.words), stems, key: stems.join("") });
    }),
  );
  return found.sort((a, b) => a.cost - b.cost);
}

/**
 * Indexes `items` by `namesOf(item)`, main name first, and returns their search: text in,
 * `items` out, best first, with `aliases` for those found by a synonym. A typo is corrected only
 * when nothing else matches, and the result then `isApproximate`.
 */
export function createSearch(items, namesOf) {
  const stems = new Map();
  const entries = items.map((item) => {
    const names = namesOf(item).map((name) => readName(name, stems));
    return { item, names, text: names.map((name) => `${name.words.join(" ")} ${name.key}`).join(" ") };
  });
  const knownStems = new Set(stems.values());

  return (text) => {
    if (text.trim() === "") return { items, isApproximate: false };
    const query = readName(text, new Map());
    if (query.words.length === 0 || query.words.length > MOST_QUERY_WORDS)
      return { items: [], isApproximate: false };
    const exact = rank(entries, query);
    const found = exact.length > 0 ? exact : rankCorrected(entries, query, knownStems);
    const aliases = new Map();
    for (const { item, alias } of found) if (!aliases.has(item)) aliases.set(item, alias);
    return { items: [...aliases.keys()], aliases, isApproximate: found.length > exact.length };
  };
}
