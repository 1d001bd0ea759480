import { parseENumber } from "../search/eNumbers.js";

// The cheapest reading wins: "coconut milk" + "powder" beats "coconut" + "milk powder".
const COST = { filler: 2, other: 3, unknown: 20 };
const UNKNOWN = { kind: "unknown" };
const COUNT = { kind: "filler" };

function singleWordTerm(word, lexicon) {
  const number = word.number && parseENumber(word.number);
  const [additive] = number ? lexicon.additivesFor(number) : [];
  return (
    additive ??
    lexicon.bySpelling.get(word.spelling) ??
    lexicon.terms.get(word.key) ??
    (/^\d\d?$/.test(word.key) ? COUNT : UNKNOWN)
  );
}

function costOf(term) {
  if (term === UNKNOWN) return COST.unknown;
  return term.kind === "filler" ? COST.filler : COST.other;
}

/** Reads a run of words as the fewest, longest names. In a tie the last name is longer, since it is the noun. */
function readWords(words, lexicon) {
  const best = [{ cost: 0 }];
  for (let from = 0; from < words.length; from++) {
    let key = "";
    for (let to = from + 1; to <= words.length; to++) {
      key += words[to - 1].key;
      const term = to === from + 1 ? singleWordTerm(words[from], lexicon) : lexicon.terms.get(key);
      const cost = term && best[from].cost + costOf(term);
      if (term && !(best[to]?.cost <= cost)) best[to] = { cost, from, term, key };
      if (to > from + 1 && !lexicon.beginnings.has(key)) break;
    }
  }
  const segments = [];
  for (let to = words.length; to > 0; to = best[to].from) {
    const { from, term, key } = best[to];
    segments.push({ kind: term.kind, term, key, words: words.slice(from, to) });
  }
  return segments.reverse();
}

// "Preservative 220" is a sulfite, and "rice 220" is more likely a weight that lost its unit.
const isStrayNumber = (segment, previous) =>
  segment.kind === "additive" &&
  segment.words[0].number &&
  !segment.words[0].hasPrefix &&
  previous?.kind === "food";

const ITEM_EDGES = new Set([undefined, "comma", "amount"]);

// "Dried whites" is made of words that change no rating, yet alone in a list it is an ingredient.
function isLoneFiller(reading, before, after) {
  const isItem = ITEM_EDGES.has(before?.kind) && ITEM_EDGES.has(after?.kind) && before?.kind !== "amount";
  return (
    isItem &&
    reading.length <= 2 &&
    reading.every(({ kind, words }) => kind === "filler" && words.length <= 2)
  );
}

/** Replaces each run of word tokens by the names that it holds. Neighbouring unknown words join up. */
export function readSegments(tokens, lexicon) {
  const segments = [];
  let run = [];
  function flush(after) {
    const reading = readWords(run, lexicon);
    const isUnread = isLoneFiller(reading, segments.at(-1), after);
    for (const found of reading) {
      const previous = segments.at(-1);
      const next =
        isUnread || isStrayNumber(found, previous) ? { ...found, kind: "unknown", term: UNKNOWN } : found;
      if (next.kind === "unknown" && previous?.kind === "unknown") previous.words.push(...next.words);
      else segments.push(next);
    }
    run = [];
  }
  for (const token of tokens) {
    if (token.kind === "word") run.push(token);
    else {
      if (run.length > 0) flush(token);
      segments.push(token);
    }
  }
  flush();
  return segments;
}
