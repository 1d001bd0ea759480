import { formatNumber } from "../portions.js";
import { FODMAP_PARTS } from "../profiles.js";
import { listInWords, sentences, triggerNoun } from "../wording.js";
import { describeLoad } from "./doseComments.js";

function lowFodmapComment(facts, verdicts, parts) {
  if (facts.parts.some((part) => !part.often)) {
    return `Made from ${facts.madeOf}, so a portion stays under every low-FODMAP limit.`;
  }
  const guessed = FODMAP_PARTS.filter((id) => verdicts[id].basis === "estimate");
  const nearest = parts.filter(({ id, load, band }) => verdicts[id] && load > band?.[0] / 2);
  return sentences(
    `One portion (${formatNumber(facts.portionGrams)} g) ${guessed.length ? "should stay" : "stays"} under every low-FODMAP limit.`,
    nearest.length > 0 &&
      `A double portion would pass the limit for ${listInWords(nearest.map(({ id }) => triggerNoun(id)))}.`,
    guessed.length > 0 && `That rests on an estimate for ${listInWords(guessed.map(triggerNoun))}.`,
  );
}

// "Figures" is claimed only when no unmeasured FODMAP could make the rating worse.
function fodmapBasis(rating, deciderBasis, verdicts, holdsNoMilk) {
  if (rating === 3 || (rating > 0 && deciderBasis !== "figures")) return deciderBasis;
  const bases = FODMAP_PARTS.filter((id) => !(id === "lactose" && holdsNoMilk)).map(
    (id) => verdicts[id]?.basis ?? "estimate",
  );
  return ["estimate", "ingredients"].find((basis) => bases.includes(basis)) ?? "figures";
}

function jointVerdict(part, facts, verdicts) {
  const comment = describeLoad(part.id, { value: part.value, measured: part, grams: facts.portionGrams });
  const members =
    part.id === "oligos" ? [verdicts.fructans, verdicts.galactans] : [verdicts.sorbitol, verdicts.mannitol];
  const basis = members.some((member) => member?.basis === "ingredients") ? "ingredients" : "figures";
  return { basis, comment, blame: members.find((member) => member?.blame)?.blame };
}

/** The whole low-FODMAP diet, explained by whichever FODMAP is worst. */
export function fodmapVerdict({ rating, parts }, facts, verdicts, holdsNoMilk) {
  if (rating === null) return undefined;
  if (rating === 0) {
    const basis = fodmapBasis(0, undefined, verdicts, holdsNoMilk);
    return { rating, basis, comment: lowFodmapComment(facts, verdicts, parts), tipsFrom: FODMAP_PARTS };
  }
  const overLimit = ({ step, load, band }) => (step === rating ? load / band[0] : 0);
  const worst = parts.filter((part) => part.rating === rating);
  const [decider = worst[0]] = worst
    .filter(({ id }) => verdicts[id])
    .sort((a, b) => overLimit(b) - overLimit(a));
  const verdict = verdicts[decider.id] ?? jointVerdict(decider, facts, verdicts);
  const raised = FODMAP_PARTS.filter((id) => verdicts[id]?.rating > 0);
  const isNamed = raised.every((id) => verdict.comment.includes(id));
  return {
    ...verdict,
    rating,
    basis: fodmapBasis(rating, verdict.basis, verdicts, holdsNoMilk),
    comment: sentences(verdict.comment, !isNamed && `Watch for ${listInWords(raised.map(triggerNoun))}.`),
    cause: verdicts.fodmap?.cause,
    tipsFrom: [decider.id, ...FODMAP_PARTS],
  };
}

/** Fructose malabsorption: excess fructose, made worse by a large load or by sorbitol. */
export function malabsorptionVerdict({ rating, worsenedBy, totalLoad }, { fructose, sorbitol }) {
  if (rating === null) return undefined;
  if (!worsenedBy) return fructose;
  const excess = fructose?.rating > 0 ? fructose : undefined;
  if (worsenedBy === "sorbitol") {
    const source =
      sorbitol.blame && sorbitol.blame !== "sorbitol"
        ? `Sorbitol from ${sorbitol.blame}`
        : "The sorbitol in it";
    const comment = sentences(excess?.comment, `${source} makes fructose harder to absorb.`);
    const { basis } = excess && sorbitol.basis === "figures" ? excess : sorbitol;
    return { ...excess, rating, basis, comment, blame: excess?.blame ?? sorbitol.blame };
  }
  const load = `One portion brings about ${Math.round(totalLoad)} g of fructose in all`;
  const comment = excess
    ? `${excess.comment} ${load}.`
    : `${load}. Glucose balances most or all of it, but the amount can still be too much.`;
  return { ...fructose, basis: fructose?.basis ?? "ingredients", rating, comment };
}
