import { AMINE_PROFILES } from "../profiles.js";
import { LABEL_LIMIT, parseLabel } from "./parseLabel.js";
import { rateMentions } from "./rateMentions.js";

const worstFirst = (a, b) =>
  b.flags[0].rating - a.flags[0].rating || b.flags.length - a.flags.length || a.isMinor - b.isMinor;

function withoutRepeats(findings) {
  const seen = new Set();
  return findings.filter(({ item, text }) => {
    const key = item ?? text.toLowerCase();
    return !seen.has(key) && seen.add(key);
  });
}

function mayHaveRipened(main, mentions, { ripening }) {
  const isSalted = mentions.some(({ words }) => words.at(-1).key === "salt");
  return isSalted && !!main && [main, ...main.words].some(({ key }) => ripening.has(key));
}

/**
 * Checks a label for `profileIds`. `gaps` lists why the check is incomplete, and a verdict below 2
 * is good news only without any. Returns `{ isTooLong: true }` for text past the limit.
 */
export function checkLabel(label, { lexicon, profileIds, overrides = new Map() }) {
  if (label.length > LABEL_LIMIT) return { isTooLong: true };
  const { mentions, isCutOff } = parseLabel(label, lexicon);
  const findings = rateMentions(mentions, { lexicon, profileIds, overrides });
  const where = (test) => withoutRepeats(findings.filter(test));
  const flagged = findings.filter(({ flags }) => flags.length > 0).sort(worstFirst);

  const ratings = Object.fromEntries(profileIds.map((id) => [id, 0]));
  for (const { flags } of flagged) {
    for (const { profileId, rating } of flags) ratings[profileId] = Math.max(ratings[profileId], rating);
  }
  const result = {
    ratings,
    rating: flagged[0]?.flags[0].rating ?? 0,
    flagged: withoutRepeats(flagged.filter(({ isTrace }) => !isTrace)),
    traces: withoutRepeats(flagged.filter(({ isTrace }) => isTrace)),
    vague: where(({ hides }) => hides.length > 0),
    unrated: where(({ unrated }) => unrated.length > 0),
    unrecognised: where(({ kind }) => kind === "unknown"),
    recognised: where(({ kind }) => kind !== "unknown" && kind !== "class"),
  };
  const gaps = ["unrecognised", "unrated", "vague"].filter((gap) => result[gap].length > 0);
  const main = mentions.find(({ term, statement }) => term.item && !statement);
  const poorInBulk = main?.kind === "food" && lexicon.poorInBulk[main.term.item.id];
  if (poorInBulk && poorInBulk.some((id) => ratings[id] === 0)) gaps.push("mainIngredient");
  if (mayHaveRipened(main, mentions, lexicon) && AMINE_PROFILES.some((id) => ratings[id] < 2))
    gaps.push("ripening");
  if (isCutOff) gaps.push("cutOff");
  if (!main) gaps.push("noIngredients");
  return { ...result, gaps };
}
