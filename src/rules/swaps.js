import { combinedRating } from "./combinedRating.js";

const MOST_SWAPS = 5;
const MOST_OF_A_KIND = 3;

const lastWord = ({ name }) => name.toLowerCase().split(" ").at(-1);

// Lower is closer: a role that both foods list first, and then a shared noun, as in "lactose-free milk".
function distance(food, candidate, jobOf) {
  const jobs = candidate.roles.map(jobOf);
  const gaps = food.roles.map((role, position) =>
    jobs.includes(jobOf(role)) ? position * 2 + Math.min(1, jobs.indexOf(jobOf(role))) : Infinity,
  );
  const gap = Math.min(...gaps);
  return lastWord(food) === lastWord(candidate) ? gap - 0.5 : gap;
}

// A fourth kind of pasta helps less than rice noodles do.
function varied(ranked) {
  const isSurplus = (food, position) =>
    ranked.slice(0, position).filter((other) => lastWord(other) === lastWord(food)).length >= MOST_OF_A_KIND;
  return [...ranked.filter((food, position) => !isSurplus(food, position)), ...ranked.filter(isSurplus)];
}

/**
 * Up to five foods that do the same job as `food` and are 0 or 1 for every active profile, none
 * unrated. Only when no food shares a role does it look to the role's wider group.
 */
export function findSwaps(food, { foods, roleGroups, profileIds, overrides }) {
  function closest(jobOf) {
    const jobs = new Set(food.roles.map(jobOf));
    const sharesJob = (role) => jobs.has(jobOf(role));
    const found = [];
    for (const candidate of foods) {
      if (candidate.id === food.id || !candidate.roles.some(sharesJob)) continue;
      const { rating, isIncomplete } = combinedRating(candidate, profileIds, overrides.get(candidate.id));
      if (rating !== null && rating < 2 && !isIncomplete)
        found.push({ candidate, cost: distance(food, candidate, jobOf) + rating * 0.25 });
    }
    return found.sort((a, b) => a.cost - b.cost || b.candidate.familiarity - a.candidate.familiarity);
  }
  const sameRole = closest((role) => role);
  const found = sameRole.length > 0 ? sameRole : closest((role) => roleGroups.get(role));
  return varied(found.slice(0, MOST_SWAPS * 3).map(({ candidate }) => candidate)).slice(0, MOST_SWAPS);
}
