import { MINOR_SHARE } from "../rating/mixture.js";
import { isName, withoutClaims } from "./claims.js";
import { readSegments } from "./segments.js";
import { tokenise } from "./tokens.js";

export const LABEL_LIMIT = 20000;

const UNFINISHED_ENDINGS = new Set(["comma", "colon", "joiner", "contains", "traces", "heading", "lessThan"]);

// "Salt, organic" stops short, and "…, see ingredients in bold" does not.
const endsAThought = ({ kind, words }) => kind !== "filler" || words.length > 2;

// A level is the whole label, a bracket, or what follows a colon. `head` is the name that it explains.
function openLevel(parent, isColon) {
  return {
    parent,
    isColon,
    head: parent?.phrase.at(-1),
    statement: parent?.statement,
    isMinor: parent?.isMinor,
    phrase: [],
  };
}

function endPhrase(level) {
  const { phrase, percent, hasLessThan, head } = level;
  if (percent < MINOR_SHARE || (hasLessThan && percent === MINOR_SHARE)) {
    for (const mention of phrase.length > 0 || !head ? phrase : [head]) mention.isMinor = true;
    // "Contains 2% or less of" covers the rest of the list, and is no allergen statement.
    if (hasLessThan && level.opensList) {
      for (const covered of [level, ...phrase])
        Object.assign(covered, { isMinor: true, statement: undefined });
    }
  }
  Object.assign(level, { phrase: [], percent: undefined, hasLessThan: false, opensList: false });
}

function leaveColons(level) {
  let current = level;
  for (; current.isColon; current = current.parent) endPhrase(current);
  endPhrase(current);
  return current;
}

function step(level, next) {
  switch (next.kind) {
    case "amount":
      level.percent = next.percent ?? level.percent;
      return level;
    case "lessThan":
      return Object.assign(level, { hasLessThan: true, opensList: level.phrase.length === 0 });
    case "open":
      return openLevel(level, false);
    case "colon":
      if (level.phrase.length > 0) return openLevel(level, true);
      endPhrase(level);
      return level;
    case "joiner":
      // The "or" of "2% or less" is no break.
      if (level.phrase.length > 0) endPhrase(level);
      return level;
    case "comma":
      return leaveColons(level);
    case "contains":
    case "traces":
      return Object.assign(leaveColons(level), { statement: next.kind });
    case "stop":
    case "heading":
      return Object.assign(leaveColons(level), { statement: undefined, isMinor: false });
    default:
      return level;
  }
}

/**
 * Reads a label into `mentions`: each name as printed, with its `term`, the `statement` that it
 * stands in, the `phrase` around it, the `head` that it explains and its own `children`.
 */
export function parseLabel(label, lexicon) {
  const { text, tokens } = tokenise(label);
  const segments = readSegments(tokens, lexicon);
  const mentions = [];
  let level = openLevel();
  let isCutOff = UNFINISHED_ENDINGS.has(segments.findLast(endsAThought)?.kind) || text.endsWith("-");

  for (const next of withoutClaims(segments, lexicon)) {
    if (isName(next)) {
      const { statement, isMinor, head, phrase } = level;
      const printed = text.slice(next.words[0].start, next.words.at(-1).end);
      const mention = Object.assign(next, { text: printed, statement, isMinor, head, phrase, children: [] });
      for (const list of [mentions, phrase, head?.children]) list?.push(mention);
    } else if (next.kind === "close") {
      const bracket = leaveColons(level);
      isCutOff ||= !bracket.parent;
      level = bracket.parent ?? bracket;
    } else {
      isCutOff ||= next.kind === "ellipsis";
      level = step(level, next);
    }
  }
  const isInBracket = !!leaveColons(level).parent;
  return { mentions, isCutOff: isCutOff || isInBracket };
}
