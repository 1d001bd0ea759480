import { lowerEnd } from "../values.js";
import { sentences } from "../wording.js";
import { stepIn } from "./bands.js";
import { unlessUnknown } from "./doseLevels.js";
import { estimated, hasUnknownPart, MINOR_SHARE, passedOn, usualParts, worstOf } from "./mixture.js";

const HISTAMINE_MG_PER_KG_BAND = [10, 20, 100];
const MOST_TRAITS_EXPLAINED = 2;

const trait = (histamine, mastocytosis, reason, flag) => ({ histamine, mastocytosis, reason, flag });

export const TRAITS = {
  aged: trait(3, 3, "Long ripening lets histamine and other amines build up."),
  fermented: trait(2, 2, "Fermentation can form histamine, in amounts that vary from batch to batch."),
  cultured: trait(1, 1, "Brief souring with cultures forms only a little histamine."),
  cured: trait(2, 2, "Curing and storage give amines time to form."),
  smoked: trait(2, 2, "Amines can form during smoking and the long storage that follows."),
  pickled: trait(2, 2, "Pickling in vinegar or brine brings amines with it."),
  canned: trait(1, 1, "Canned food can hold more amines than fresh, and heat does not remove them."),
  spoilsQuickly: trait(1, 1, "Histamine forms quickly in storage, so freshness decides."),
  histidineRich: trait(2, 2, "Fish of this kind form histamine within hours when not kept ice-cold."),
  otherAmines: trait(2, 1, "Other amines in it may compete with histamine for the DAO enzyme."),
  alcohol: trait(
    2,
    3,
    "Alcohol slows the breakdown of histamine and can set off mast cells.",
    "daoInhibitor",
  ),
  liberator: trait(
    2,
    3,
    "Advice lists name it as a histamine liberator, though the evidence is weak.",
    "histamineLiberator",
  ),
  daoInhibitor: trait(
    2,
    1,
    "Advice lists say it slows the DAO enzyme, though the evidence is weak.",
    "daoInhibitor",
  ),
};

// Pairs that are worse together than either is alone.
const WORST_PAIRS = [
  ["fermented", "alcohol"],
  ...["canned", "smoked", "cured", "pickled", "fermented"].map((process) => [process, "histidineRich"]),
  ["canned", "spoilsQuickly"],
];

function byTraits(profileId, { traits, phrase }) {
  if (traits.length === 0) return undefined;
  const ranked = traits.map((id) => TRAITS[id]).sort((a, b) => b[profileId] - a[profileId]);
  const isWorstPair = WORST_PAIRS.some((pair) => pair.every((id) => traits.includes(id)));
  const reason = sentences(...ranked.slice(0, MOST_TRAITS_EXPLAINED).map((found) => found.reason));
  return estimated({ rating: isWorstPair ? 3 : ranked[0][profileId], reason }, phrase);
}

// A figure can raise a rating but never clear a food. The top of a range is spoilage, not the norm.
function byFigure({ histamine }) {
  if (!histamine || histamine.note === "shared") return undefined;
  const mgPerKg = lowerEnd(histamine) * 10;
  const rating = stepIn(HISTAMINE_MG_PER_KG_BAND, mgPerKg);
  const amount = `${Math.round(mgPerKg)} mg/kg${histamine.per100g === undefined ? " or more" : ""}`;
  return rating
    ? { rating, basis: "figures", comment: `Histamine has been measured in it at ${amount}.` }
    : undefined;
}

function byIngredients(profileId, { parts, madeOf }) {
  if (parts.length === 0) return undefined;
  const concern = profileId === "histamine" ? "is known for histamine" : "is known to set off mast cells";
  const comment = `Made from ${madeOf}, none of which ${concern}.`;
  return passedOn(parts, profileId) ?? { rating: 0, basis: "ingredients", comment };
}

function flagsOf({ traits, parts }) {
  const inherited = usualParts(parts)
    .filter(({ share }) => share >= MINOR_SHARE)
    .flatMap(({ food }) => food.ratings.histamine?.flags ?? []);
  return [...new Set([...traits.flatMap((id) => TRAITS[id].flag ?? []), ...inherited])].sort();
}

/** Histamine and mastocytosis. A food's histamine load counts for both, unless the entry parts them. */
export function rateAmines(profileId, facts) {
  const pick = (judgements) => estimated(judgements[profileId] ?? judgements.histamine, facts.phrase);
  const traits = byTraits(profileId, facts);
  const ingredients = byIngredients(profileId, facts);
  const own = pick(facts.estimates);
  const fallback = own || ingredients ? undefined : pick(facts.fallbacks);
  const worst =
    pick(facts.overrules) ?? worstOf([own, traits, ingredients, byFigure(facts.figures), fallback]);
  const unknown = hasUnknownPart(facts.parts, profileId);
  if (!worst || unlessUnknown(worst.rating, unknown) === null) return undefined;
  return { ...worst, flags: flagsOf(facts), unknown };
}
