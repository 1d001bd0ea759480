import fs from "node:fs";
import { checkLabel } from "../../src/rules/label/checkLabel.js";
import { builtLexicon } from "../builtReference.js";
import { printList, share } from "./report.js";

// Open Food Facts' allergen tags, and our profiles for them.
const PROFILES = {
  gluten: "gluten",
  milk: "dairy",
  eggs: "egg",
  soybeans: "soy",
  nuts: "treeNuts",
  peanuts: "peanuts",
  "sesame-seeds": "sesame",
  fish: "fish",
  crustaceans: "crustaceans",
  molluscs: "molluscs",
  celery: "celery",
  mustard: "mustard",
  lupin: "lupin",
  "sulphur-dioxide-and-sulphites": "sulfites",
};

const profilesOf = (tags) => (tags ?? []).flatMap((tag) => PROFILES[tag] ?? []);

const total = (labels, list) => labels.reduce((sum, { result }) => sum + result[list].length, 0);

const causes = ({ flagged, traces }, id) =>
  [...flagged, ...traces]
    .filter(({ flags }) => flags.some(({ profileId }) => profileId === id))
    .map(({ text }) => text);

export async function scoreLabels(file) {
  const lexicon = await builtLexicon();
  const profileIds = Object.values(PROFILES);
  const labels = fs
    .readFileSync(file, "utf8")
    .trim()
    .split("\n")
    .map((json, index) => {
      const { lang, ingredients_text: text, allergens, traces: traceTags } = JSON.parse(json);
      const [declared, traces] = [allergens, traceTags].map(profilesOf);
      return { line: index + 1, lang, declared, traces, result: checkLabel(text, { lexicon, profileIds }) };
    });
  const english = labels.filter(({ lang }) => lang === "en");
  const foreign = labels.filter(({ lang }) => lang !== "en");
  const unflagged = (list) =>
    english.flatMap((label) =>
      label[list].filter((id) => !label.result.ratings[id]).map((id) => `line ${label.line} ${id}`),
    );
  const extras = english.flatMap(({ line, declared, traces, result }) =>
    profileIds
      .filter((id) => result.ratings[id] && ![...declared, ...traces].includes(id))
      .map((id) => `line ${line} ${id} (${causes(result, id)})`),
  );
  const declarations = english.flatMap(({ declared }) => declared).length;
  const recognised = total(english, "recognised");
  const falseAllClears = foreign.filter(
    ({ declared, result }) => result.gaps.length === 0 && declared.some((id) => !result.ratings[id]),
  );

  console.log(
    `labels: declared allergens flagged ${share(declarations - unflagged("declared").length, declarations)}`,
  );
  console.log(`  ingredients recognised ${share(recognised, recognised + total(english, "unrecognised"))}`);
  console.log(`  false all-clears in other languages ${share(falseAllClears.length, foreign.length)}`);
  printList("declared, not flagged", unflagged("declared"));
  printList("declared as traces, not flagged", unflagged("traces"));
  printList("flagged, not declared", extras);
  printList("not recognised", [
    ...new Set(english.flatMap(({ result }) => result.unrecognised.map(({ text }) => text.toLowerCase()))),
  ]);
}
