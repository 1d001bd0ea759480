const LINKS = new Set(["joiner", "comma"]);
const SENTENCE_STARTS = new Set([undefined, "stop", "open"]);
const NAMES = new Set(["food", "additive", "labelWord", "vague", "class", "unknown"]);

export const isName = (segment) => NAMES.has(segment.kind);

/** Where "free from X, Y and Z" or "no X or Y" ends. When in doubt it ends early, so the rest is checked. */
function endOfDenial(segments, start, isClaimed) {
  let before = start - 1;
  while (segments[before]?.kind === "filler") before--;
  const isList = segments[start].kind === "freeFrom" && SENTENCE_STARTS.has(segments[before]?.kind);
  let end = start + 1;
  let link = segments[start];
  for (let at = end; at < segments.length; at++) {
    const next = segments[at];
    if (isName(next) || isClaimed(next)) {
      const isListed = isList && link && (isClaimed(next) || !next.term.item);
      if (!(link === segments[start] || link?.key === "or" || link?.key === "nor" || isListed)) break;
      // An unknown word may be a misread ingredient, so it stays to be reported.
      if (next.kind === "unknown" && !isClaimed(next)) break;
      [end, link] = [at + 1, undefined];
    } else if (LINKS.has(next.kind)) link = next;
    else if (next.kind !== "filler" && next.kind !== "colon") break;
  }
  return end;
}

/**
 * Takes "free from" claims out, so that the words in them raise no flag. A claim such as
 * "gluten-free" also clears its own profile, for the one name that follows it.
 */
export function withoutClaims(segments, { claims }) {
  const isClaimed = (segment) =>
    claims.has(segment?.key) && (segment.kind !== "unknown" || segment.words.length === 1);
  const kept = [];
  let cleared = [];
  for (let at = 0; at < segments.length; at++) {
    const current = segments[at];
    if (current.kind === "freeFrom" || current.kind === "without")
      at = endOfDenial(segments, at, isClaimed) - 1;
    else if (isClaimed(current) && segments[at + 1]?.kind === "free") {
      cleared = [...cleared, ...claims.get(current.key)];
      at += 1;
      const standsAlone = !segments[at + 1]?.words;
      while (
        standsAlone &&
        kept.at(-1)?.kind === "joiner" &&
        isClaimed(kept.at(-2)) &&
        kept.at(-3)?.kind !== "contains"
      )
        kept.length -= 2;
    } else {
      current.cleared = cleared;
      kept.push(current);
      if (current.kind !== "filler" && current.kind !== "amount") cleared = [];
    }
  }
  return kept;
}
