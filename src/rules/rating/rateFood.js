import { ALLERGEN_PROFILES, AMINE_PROFILES, DOSE_PROFILES } from "../profiles.js";
import { totalFodmaps, upperEnd } from "../values.js";
import { listInWords, sentences } from "../wording.js";
import { rateAllergen } from "./allergens.js";
import { rateAmines } from "./amines.js";
import { bandFor } from "./bands.js";
import { weighDose } from "./doseEvidence.js";
import { doseLevels, levelOf } from "./doseLevels.js";
import { fodmapVerdict, malabsorptionVerdict } from "./fodmapVerdicts.js";
import { blend, estimated, passedOn, richestPart, usualParts, worstOf } from "./mixture.js";

const MOST_INGREDIENTS_NAMED = 4;

const BLENDED_NUTRIENTS = [
  "fructose",
  "glucose",
  "excessFructose",
  "lactose",
  "sorbitol",
  "mannitol",
  "xylitol",
  "totalPolyols",
  "fructans",
  "galactans",
  "salicylate",
  "oxalate",
  "nickel",
];

const NOTHING_STATED = {
  isProduce: false,
  figures: {},
  origins: [],
  parts: [],
  traits: [],
  risks: {},
  estimates: {},
  fallbacks: {},
  overrules: {},
  tips: {},
};

function describeMakeUp({ phrase, parts }) {
  const phrases = [...new Set(usualParts(parts).map(({ food }) => food.phrase))];
  if (phrases.length === 0) return phrase.startsWith("plain ") ? phrase : `plain ${phrase}`;
  if (phrases.length <= MOST_INGREDIENTS_NAMED) return listInWords(phrases);
  return `${phrases.slice(0, MOST_INGREDIENTS_NAMED - 1).join(", ")} and more`;
}

// The limits for fruit and vegetables apply when those are most of the food, or bring most of its fructans.
function isMostlyProduce({ parts }) {
  const usual = usualParts(parts);
  const lead = usual.reduce((sum, { food, share }) => sum + (food.isProduce ? share : -share), 0);
  const hasFructans = upperEnd(blend(usual, "fructans") ?? {}) > 0;
  return lead > 0 || (hasFructans && !!richestPart(usual, "fructans").food.isProduce);
}

function valuesOf({ figures, parts }) {
  const values = { ...figures };
  for (const id of BLENDED_NUTRIENTS) {
    const blended = !values[id] && blend(usualParts(parts), id);
    if (blended) values[id] = { ...blended, sourceId: "ingredients" };
  }
  const total = totalFodmaps(values);
  return total ? { ...values, totalFodmaps: { ...total, sourceId: "sum" } } : values;
}

function rateDoses(facts, food, holdsNoMilk) {
  const verdicts = {};
  const partialVerdicts = {};
  const levels = {};
  for (const id of DOSE_PROFILES) {
    const { verdict, evidence } = weighDose(id, facts, bandFor(id, facts.isProduce, levels), holdsNoMilk);
    food.evidence[id] = evidence;
    levels[id] = levelOf(id, food, facts.portionGrams, levels);
    partialVerdicts[id] = verdict;
    if (levels[id].rating !== null) verdicts[id] = verdict;
  }
  // For FODMAPs that have no profile of their own, such as maltitol.
  verdicts.fodmap = worstOf([
    estimated(facts.estimates.fodmap, facts.phrase),
    passedOn(facts.parts, "fodmap"),
  ]);
  food.evidence.fodmap = { carried: verdicts.fodmap?.rating };

  const { fodmap, fructose } = doseLevels(food, facts.portionGrams);
  return {
    ...verdicts,
    fodmap: fodmapVerdict(fodmap, facts, verdicts, holdsNoMilk),
    fructose: malabsorptionVerdict(fructose, partialVerdicts),
  };
}

function withTip(profileId, { tipsFrom = [], ...verdict }, tips) {
  const related = profileId === "mastocytosis" ? ["histamine"] : tipsFrom;
  const tip = [profileId, ...related].map((id) => tips[id]).find(Boolean);
  return { flags: [], ...verdict, comment: sentences(verdict.comment, tip) };
}

/**
 * Facts in, ratings out: the one path for bundled foods and for users' recipes. A profile with no
 * basis is absent from `ratings`. The result can be a part of another food.
 */
export function rateFood(stated) {
  const facts = { ...NOTHING_STATED, ...stated };
  facts.parts = [...facts.parts].sort((a, b) => b.share - a.share);
  facts.madeOf = describeMakeUp(facts);
  facts.isProduce ||= isMostlyProduce(facts);
  const { phrase, portionGrams, isProduce, madeOf } = facts;
  const food = {
    phrase,
    portionGrams,
    isProduce,
    madeOf,
    values: valuesOf(facts),
    evidence: {},
    ratings: {},
  };

  const verdicts = {};
  for (const id of ALLERGEN_PROFILES) verdicts[id] = rateAllergen(id, facts);
  for (const id of AMINE_PROFILES) {
    verdicts[id] = rateAmines(id, facts);
    food.evidence[id] = { carried: verdicts[id]?.rating, unknown: verdicts[id]?.unknown || undefined };
  }
  // A user can rate a milk-free ingredient up for lactose, and that must reach their recipe.
  const holdsNoMilk = verdicts.dairy?.rating === 0 && !passedOn(facts.parts, "lactose");
  Object.assign(verdicts, rateDoses(facts, food, holdsNoMilk));

  for (const [id, verdict] of Object.entries(verdicts)) {
    if (verdict) food.ratings[id] = withTip(id, verdict, facts.tips);
  }
  return food;
}
