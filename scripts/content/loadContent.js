import path from "node:path";
import { readYaml } from "../files.js";
import { checkAllergens, checkNames, checkProfiles } from "./crossChecks.js";
import { checkIds, readLedger } from "./ledger.js";
import { loadFoods } from "./loadFoods.js";
import { createProblems } from "./problems.js";
import { loadReferenceLists } from "./referenceLists.js";

/** Reads, checks and rates all of `contentDir`. The content is fit to ship only when `faults` is empty. */
export function loadContent(contentDir) {
  const problems = createProblems(contentDir);
  const read = (name) => readYaml(path.join(contentDir, `${name}.yaml`));
  const content = {
    ...loadFoods(contentDir, problems),
    ...loadReferenceLists(contentDir, problems),
    profiles: read("profiles"),
    nutrients: read("nutrients"),
    sources: read("sources"),
    version: read("data-version").version,
    ledger: readLedger(contentDir),
  };
  checkNames(content.foods, problems);
  checkNames(content.labelWords, problems);
  checkAllergens([...content.foods, ...content.labelWords], content.additives, problems);
  checkProfiles(content.profiles, content.articles, contentDir, problems);
  checkIds(content.foods, content.ledger, contentDir, problems);
  return { content, faults: problems.messages };
}
