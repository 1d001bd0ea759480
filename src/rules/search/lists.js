import { indexByNumber, parseENumber } from "./eNumbers.js";
import { createSearch } from "./searchIndex.js";

const SHORTEST_E_NUMBER = 3;

export const namesOf = (item) => [item.name ?? item.substance, ...item.synonyms];

/** The search of foods and of medicines. */
export const createNameSearch = (items) => createSearch(items, namesOf);

export function createAdditiveSearch(additives) {
  const byName = createSearch(additives, (additive) => [...namesOf(additive), additive.eNumber]);
  const byNumber = indexByNumber(additives);
  return (text) => {
    const number = parseENumber(text);
    if (!number) return byName(text);
    const isBeingTyped = number.digits.length < SHORTEST_E_NUMBER;
    const items = isBeingTyped
      ? additives.filter(({ eNumber }) => eNumber.startsWith(`E${number.digits}`))
      : byNumber(number);
    return { items, isApproximate: false };
  };
}
