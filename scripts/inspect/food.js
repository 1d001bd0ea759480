import { describeValue } from "../../src/rules/portions.js";
import { createNameSearch } from "../../src/rules/search/lists.js";
import { builtCatalogue, readBuilt } from "../builtReference.js";

function valueLine({ name, unit }, value) {
  const { form, amount } = describeValue(value, unit, 100);
  const source = [value.study ?? value.sourceId, value.sourceCode, value.note].filter(Boolean).join(", ");
  return `  ${name}: ${[form !== "exact" && form, amount].filter(Boolean).join(" ")} [${source}]`;
}

export async function explainFood(query) {
  const { foods, profiles, nutrients } = await builtCatalogue();
  const [found] = query ? createNameSearch(foods)(query).items : [];
  if (!found) throw new Error(`No food matches "${query}".`);
  const [{ portionGrams, portionWords, ingredients, ratings, values }] = await readBuilt((reference) =>
    reference.getFoodDetails([found.id]),
  );
  const listLine = (title, items) => (items.length > 0 ? [`${title}: ${items.join(", ")}`] : []);
  return [
    `${found.name} (id ${found.id}), ${portionGrams} g: ${portionWords}`,
    ...listLine("Also called", found.synonyms),
    ...listLine("Made from", ingredients.usual),
    ...listLine("Often with", ingredients.often),
    "Ratings",
    ...profiles.map(({ id }) =>
      ratings[id]
        ? `  ${id} ${ratings[id].rating} (${ratings[id].basis}): ${ratings[id].comment}`
        : `  ${id} unrated`,
    ),
    "Values per 100 g",
    ...nutrients.filter(({ id }) => values[id]).map((nutrient) => valueLine(nutrient, values[nutrient.id])),
  ].join("\n");
}
