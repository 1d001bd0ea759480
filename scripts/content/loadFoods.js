import path from "node:path";
import { readYaml } from "../files.js";
import { readEntries, readFamilies } from "./entries.js";
import { readFigures } from "./figures.js";
import { rateEntries } from "./rateEntries.js";

/** Every food and label word in `contentDir`, rated. */
export function loadFoods(contentDir, problems) {
  const read = (name) => readYaml(path.join(contentDir, `${name}.yaml`));
  const categories = read("categories");
  const roles = Object.fromEntries(Object.entries(read("roles")).flatMap(([group, ids]) => ids.map((id) => [id, group])));
  const facts = {
    entries: readEntries(contentDir, problems),
    families: readFamilies(contentDir, problems),
    figures: readFigures(contentDir, problems),
    origins: read("origins"),
    categories,
    roles,
  };
  const rated = rateEntries(facts, problems);
  return { categories, roles, foods: rated.filter((food) => food.category), labelWords: rated.filter((food) => !food.category) };
}
