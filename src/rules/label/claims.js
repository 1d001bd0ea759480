const LIST_STARTS = new Set([undefined, "stop", "open", "traces"]);
const NAMES = new Set(["food", "additive", "labelWord", "vague", "class", "unknown"]);

export const isName = (segment) => NAMES.has(segment.kind);

// A claim printed on a line of its own says nothing about the next line.
const startsLine = (segment) => segment.isLineBreak || segment.words?.[0].startsLine;

const isLink = ({ kind, key }) => kind === "comma" || (kind === "joiner" && key !== "with");

// A longer filler, such as "colours or flavours", is itself the thing denied.
const isPassedOver = ({ kind, words }) => kind === "colon" || (kind === "filler" && words.length === 1);

/** Where "free from X, Y and Z" or "no X or Y" ends. When in doubt it ends early, so the rest is checked. */
function endOfDenial(segments, start, isClaimed) {
  let before = start - 1;
  while (segments[before]?.kind === "filler") before--;
  const isList = segments[start].kind === "freeFrom" && LIST_STARTS.has(segments[before]?.kind);
  let end = start + 1;
  let link = segments[start];
  for (let at = end; at < segments.length && !startsLine(segments[at]); at++) {
    const next = segments[at];
    if (isName(next) || isClaimed(next)) {
      const isListed = isList && link && (isClaimed(next) || !next.term.item);
      if (!(link === segments[start] || link?.key === "or" || link?.key === "nor" || isListed)) break;
      // An unknown word may be a misread ingredient, so it stays to be reported.
      if (next.kind === "unknown" && !isClaimed(next)) break;
      [end, link] = [at + 1, undefined];
    } else if (isLink(next)) link = next;
    else if (!isPassedOver(next)) break;
  }
  return end;
}

/** For a claim with no name after it: "wheat and egg free" covers both, and "oats (gluten free)" the oats. */
function applyBackwards(kept, cleared, following, isClaimed) {
  while (kept.at(-1)?.kind === "joiner" && isClaimed(kept.at(-2)) && kept.at(-3)?.kind !== "contains")
    kept.length -= 2;
  if (kept.length > 1 && kept.at(-1).kind === "open" && following?.kind === "close")
    kept.at(-2).cleared = cleared;
}

/**
 * Takes "free from" claims out, so that the words in them raise no flag. A claim such as
 * "gluten-free" also clears its own profile, for one name. After "not", a phrase makes no claims.
 */
export function withoutClaims(segments, { claims, negations }) {
  const isClaimed = (segment) =>
    claims.has(segment?.key) && (segment.kind !== "unknown" || segment.words.length === 1);
  const kept = [];
  let cleared = [];
  let isNegated = false;
  for (let at = 0; at < segments.length; at++) {
    const [current, next] = [segments[at], segments[at + 1]];
    const isDenial = current.kind === "freeFrom" || current.kind === "without";
    if (isDenial && !isNegated) at = endOfDenial(segments, at, isClaimed) - 1;
    else if (!isNegated && isClaimed(current) && next?.kind === "free" && !startsLine(next)) {
      cleared = [...cleared, ...claims.get(current.key)];
      at += 1;
      if (!segments[at + 1]?.words) applyBackwards(kept, cleared, segments[at + 1], isClaimed);
    } else {
      isNegated = !!current.words && (isNegated || current.words.some(({ key }) => negations.has(key)));
      if (startsLine(current)) cleared = [];
      current.cleared = cleared;
      kept.push(current);
      if (current.kind !== "filler" && current.kind !== "amount") cleared = [];
    }
  }
  return kept;
}
