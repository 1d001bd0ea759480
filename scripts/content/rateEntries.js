import path from "node:path";
import { DOSE_PROFILES } from "../../src/rules/profiles.js";
import { LEVEL_WORDS } from "../../src/rules/rating/doseComments.js";
import { doseLevels } from "../../src/rules/rating/doseLevels.js";
import { rateFood } from "../../src/rules/rating/rateFood.js";
import { upperEnd } from "../../src/rules/values.js";
import { capitalise, triggerNoun } from "../../src/rules/wording.js";
import { chooseFigures } from "./figures.js";

// Rows and tips describe one food in one state, so a variant takes neither.
const INHERITED = ["portion", "wiki", "roles", "is", "made", "often", "risks", "family", "traits"];
const MOST_LACTOSE_WITHOUT_MILK = 0.2;
const LEAST_TOTAL_SHARE = 80;

function lookUp(table, key, kind) {
  if (table[key] === undefined) throw new Error(`unknown ${kind} "${key}"`);
  return table[key];
}

/** What a variant is judged by where it has no figure or estimate of its own. */
function judgedLike(parent) {
  const levels = doseLevels(parent, parent.portionGrams);
  const excessFructose = levels.fodmap.parts.find(({ id }) => id === "fructose");
  const judgements = { ...parent.judgements };
  for (const id of DOSE_PROFILES.filter((profileId) => parent.evidence[profileId].scales)) {
    const { rating } = id === "fructose" ? excessFructose : levels[id];
    const reason = `Not measured itself, so rated like ${parent.phrase}: ${LEVEL_WORDS[rating]} in ${triggerNoun(id)}.`;
    if (rating !== null && !(judgements[id]?.rating >= rating && parent.evidence[id].carried)) judgements[id] = { rating, reason };
  }
  return judgements;
}

function checkEntry(entry, category, roles) {
  if (!entry.portion) throw new Error("needs a portion");
  if (!entry.is && !entry.made) throw new Error("must state what it is or is made of");
  const total = Object.values(entry.made ?? {}).reduce((sum, share) => sum + share, 0);
  if (entry.made && total < LEAST_TOTAL_SHARE) throw new Error(`its ingredients make up only ${total} g in 100 g`);
  if (!category) return;
  if (!entry.id || !entry.roles) throw new Error("needs an id and a role");
  entry.roles.forEach((role) => lookUp(roles, role, "role"));
  const [least, most] = category.portion;
  if (entry.portion.grams < least || entry.portion.grams > most) throw new Error(`a portion in this category is ${least} to ${most} g`);
}

function checkRated(food) {
  if (food.ratings.dairy?.rating === 0 && upperEnd(food.values.lactose ?? {}) > MOST_LACTOSE_WITHOUT_MILK) {
    throw new Error("its source row has lactose, but it states no milk");
  }
}

/** Rates every entry, each after its ingredients and its parent. Label words have no category. */
export function rateEntries({ entries, families, figures, categories, origins, roles }, problems) {
  const rated = new Map();
  const underWay = new Set();

  function need(name, kind) {
    const key = name.toLowerCase();
    if (!entries.has(key)) throw new Error(`unknown ${kind} "${name}"`);
    if (underWay.has(key)) throw new Error(`"${name}" leads back to it in a cycle`);
    const food = rateOnce(key);
    if (!food) throw new Error(`its ${kind} "${name}" has a fault`);
    return food;
  }

  function rate({ phrase, file, stated }) {
    const parent = stated.like && need(stated.like, "parent");
    const entry = { ...(parent && Object.fromEntries(INHERITED.map((field) => [field, parent.entry[field]]))), ...stated };
    const isFood = path.basename(path.dirname(file)) === "foods";
    const category = isFood ? lookUp(categories, path.basename(file, ".yaml"), "category") : undefined;
    checkEntry(entry, category, roles);
    const family = entry.family && families.get(entry.family.toLowerCase());
    if (entry.family && !family) throw new Error(`unknown family "${entry.family}"`);

    const partsOf = (shares = {}, often) => Object.entries(shares).map(([name, share]) => ({ food: need(name, "ingredient"), share, often }));
    const fallbacks = { ...(parent && judgedLike(parent)), ...(stated.family && family.stated) };
    const { estimates = {}, overrule = {}, risks = {}, traits = [], tips = {} } = entry;
    const food = rateFood({
      phrase,
      portionGrams: entry.portion.grams,
      isProduce: !!category?.produce,
      figures: chooseFigures(entry, figures),
      origins: (entry.is ?? []).map((origin) => lookUp(origins, origin, "origin")),
      parts: [...partsOf(entry.made, false), ...partsOf(entry.often, true)],
      overrules: overrule,
      estimates: { fodmap: fallbacks.fodmap, ...estimates },
      fallbacks,
      risks,
      traits,
      tips,
    });
    checkRated(food);
    return { ...food, name: capitalise(phrase), file, entry, category, judgements: { ...fallbacks, ...estimates, ...overrule } };
  }

  function rateOnce(key) {
    if (!rated.has(key)) {
      const item = entries.get(key);
      underWay.add(key);
      rated.set(key, problems.attempt(item.file, item.phrase, () => rate(item)));
      underWay.delete(key);
    }
    return rated.get(key);
  }

  return [...entries.keys()].map(rateOnce).filter(Boolean);
}
