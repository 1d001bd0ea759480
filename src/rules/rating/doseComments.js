import { formatNumber } from "../portions.js";
import { triggerNoun } from "../wording.js";

const UNITS = { oxalate: "mg", nickel: "µg" };
const JOINT_NOUNS = { oligos: "fructans and galactans together", polyols: "sugar alcohols in all" };
export const LEVEL_WORDS = ["low", "moderate", "high", "very high"];

function againstLimit(id, { load, band: [limit], step }) {
  if (UNITS[id]) {
    return step ? `which is ${LEVEL_WORDS[step]}: under ${limit} ${UNITS[id]} counts as low` : "which is low";
  }
  const times = load / limit;
  const relation = step === 0 ? "under" : times < 2 ? "over" : `about ${Math.round(times)} times`;
  return `${relation} the low-FODMAP limit of ${limit} g`;
}

function hedge(value, isBlend) {
  if (isBlend) return "roughly ";
  if (value.qualifier === "atLeast") return "at least ";
  return value.per100g === undefined ? "up to " : "";
}

/** Says in words where a portion's load falls. `richest` names the main source in a mixture. */
export function describeLoad(id, { value, measured, grams, richest }) {
  const noun = JOINT_NOUNS[id] ?? triggerNoun(id);
  const { load, step } = measured;
  const source = richest && step > 0 ? ` Most of it comes from ${richest}.` : "";
  if (id === "salicylate") {
    const lead = richest ? "Its ingredients put" : "Published ranges put";
    return `${lead} it in the ${LEVEL_WORDS[step]} band for salicylate, though laboratories disagree.${source}`;
  }
  if (load === 0 && id === "fructose")
    return "It has no more fructose than glucose, which helps the gut absorb it.";
  if (load === 0)
    return `Published figures show ${value.qualifier === "trace" ? "only a trace of" : "no"} ${noun} in it.`;

  const shown = richest || UNITS[id] ? Number(load.toPrecision(2)) : load;
  const amount = `${hedge(value, richest)}${formatNumber(shown)} ${UNITS[id] ?? "g"}`;
  return `One portion (${formatNumber(grams)} g) holds ${amount} of ${noun}, ${againstLimit(id, measured)}.${source}`;
}
