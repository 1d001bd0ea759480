import { amountIn, upperEnd } from "../values.js";
import { sentences, triggerNoun } from "../wording.js";
import { measure, nutrientOf } from "./bands.js";
import { describeLoad } from "./doseComments.js";
import {
  blend,
  estimated,
  hasUnknownPart,
  OFTEN_RATING,
  passedOn,
  richestPart,
  usualParts,
  worstOf,
} from "./mixture.js";

const PLATEFUL_GRAMS = 100;
const PLATEFUL_PORTIONS = 3;

const NO_MILK = { rating: 0, basis: "ingredients", comment: "No lactose, since it holds no milk." };

function byFigure(id, { figures, portionGrams: grams }, band) {
  const value = figures[nutrientOf(id)];
  if (!value) return undefined;
  const measured = measure(id, value, grams, band);
  const isSugarFree = id === "fructose" && figures.fructose && upperEnd(figures.fructose) === 0;
  const comment = isSugarFree
    ? "Published figures show next to no fructose in it."
    : describeLoad(id, { value, measured, grams });
  return { rating: measured.step, basis: "figures", comment };
}

function byBlend(id, { parts, portionGrams: grams, madeOf }, band) {
  const usual = usualParts(parts);
  if (usual.length === 0) return undefined;
  const value = blend(usual, nutrientOf(id));
  const measured = value && measure(id, value, grams, band);
  if (!measured?.step) {
    const amount = measured?.load > band[0] / 2 ? "stays just under the limit for" : "holds little or no";
    const comment = `Made from ${madeOf}, so a portion ${amount} ${triggerNoun(id)}.`;
    return { rating: 0, basis: "ingredients", comment };
  }
  const richest = richestPart(usual, nutrientOf(id)).food.phrase;
  const comment = describeLoad(id, { value, measured, grams, richest });
  return { rating: measured.step, basis: "ingredients", comment, blame: richest };
}

function byOptionalParts(id, { parts, portionGrams }, band) {
  const optional = parts.filter((part) => part.often);
  const value = optional.length > 0 && blend(parts, nutrientOf(id));
  if (!value) return undefined;
  const blame = richestPart(optional, nutrientOf(id)).food.phrase;
  const rating = Math.min(OFTEN_RATING, measure(id, value, portionGrams, band).step);
  return {
    rating,
    basis: "ingredients",
    comment: `Often made with ${blame}, which adds ${triggerNoun(id)}.`,
    blame,
  };
}

// A vegetable that is judged low for a side portion says nothing about a plateful.
const hasOutgrownEstimate = (id, { parts, portionGrams }) =>
  usualParts(parts).some(({ food, share }) => {
    const isPlateful =
      amountIn(share, portionGrams) > Math.max(PLATEFUL_GRAMS, food.portionGrams * PLATEFUL_PORTIONS);
    return (
      isPlateful &&
      food.isProduce &&
      id !== "salicylate" &&
      food.ratings[id]?.basis === "estimate" &&
      !food.evidence[id].scales
    );
  });

// A zero that a table assumed or borrowed does not outrank what is known of the food's family.
const isUnmeasuredZero = (value) => !!value.note && value.note !== "derived" && upperEnd(value) === 0;

/**
 * Weighs all that is known about one dose profile. Returns the `verdict` for the typical portion, and
 * the `evidence` from which doseLevels rates any other amount.
 */
export function weighDose(id, facts, band, holdsNoMilk) {
  if (id === "lactose" && holdsNoMilk) return { verdict: NO_MILK, evidence: { carried: 0 } };

  const figure = byFigure(id, facts, band);
  const overrule = estimated(facts.overrules[id], facts.phrase);
  if (overrule && overrule.rating === figure?.rating) {
    return {
      verdict: { ...figure, comment: sentences(figure.comment, overrule.comment) },
      evidence: { scales: true },
    };
  }
  if (overrule) return { verdict: overrule, evidence: { carried: overrule.rating } };

  const blended = byBlend(id, facts, band);
  const scaled = figure ?? blended;
  const own = estimated(facts.estimates[id], facts.phrase);
  const needsFallback = !own && !blended && (!figure || isUnmeasuredZero(facts.figures[nutrientOf(id)]));
  const estimate = needsFallback ? estimated(facts.fallbacks[id], facts.phrase) : own;
  const ifWorse = (judgement) => (judgement?.rating > (scaled?.rating ?? 0) ? judgement : undefined);
  const fixed = worstOf([
    estimate,
    ifWorse(blended),
    passedOn(facts.parts, id),
    ifWorse(byOptionalParts(id, facts, band)),
  ]);

  const unknown =
    !figure && !estimate && (!blended || hasUnknownPart(facts.parts, id) || hasOutgrownEstimate(id, facts));
  return {
    verdict: worstOf([scaled, fixed]),
    evidence: { scales: scaled ? true : undefined, carried: fixed?.rating, unknown: unknown || undefined },
  };
}
