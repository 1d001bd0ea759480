import editDistance from "damerau-levenshtein";

const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_SLIPS = 9;

// Doubling the wrong letter, as in "brocolli", is one slip and not two.
const undoubled = (word) => word.replace(/(.)\1/g, "$1");

/** The known stems that lie closest to a mistyped one. */
export function correctionsOf(typed, knownStems) {
  if (typed.length < SHORTEST_CORRECTED || /\d/.test(typed)) return [];
  let fewest = typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1;
  let closest = [];
  const plain = undoubled(typed);
  for (const known of knownStems) {
    const sharesAnEnd = known[0] === typed[0] || known.at(-1) === typed.at(-1);
    if (!sharesAnEnd || Math.abs(known.length - typed.length) > 2) continue;
    const slips = undoubled(known) === plain ? 0 : editDistance(typed, known).steps;
    if (slips < fewest) [fewest, closest] = [slips, []];
    if (slips === fewest) closest.push(known);
  }
  return closest;
}
