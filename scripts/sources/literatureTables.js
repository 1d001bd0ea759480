import path from "node:path";
import { tidy } from "../../src/rules/values.js";
import { readCsv } from "../files.js";
import { scaled } from "./cells.js";

const COMPILED_NUTRIENTS = {
  "excess fructose": "excessFructose",
  sorbitol: "sorbitol",
  mannitol: "mannitol",
  fructans: "fructans",
};

const slug = (text) =>
  text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-|-$/g, "");
const fullName = ({ food, state }) =>
  state && !slug(food).includes(slug(state).split("-")[0]) ? `${food}, ${state}` : food;
const studyTag = ({ study }) => study.match(/(19|20)\d\d(-\d{4})?/)?.[0] ?? study.split(" ")[0];

// The one place where units are converted. Everything is stored per 100 g, and a litre counts as a kilo.
function toValue(row) {
  const perKilo = /\/kg|\/L/.test(row.unit) || row.basis === "per kg";
  const factor = (perKilo ? 0.1 : 1) * (row.analyte === "nickel" && row.unit === "mg" ? 1000 : 1);
  const [per100g, min, max] = [row.value, row.min, row.max].map((cell) => scaled(cell, factor));
  if (per100g !== undefined) return { per100g, max: row.unit.startsWith("mg/") ? max : undefined };
  const isUndetected = /not detected/.test(row.basis + row.study);
  const note = !isUndetected && /positive samples only/.test(row.basis) ? "positiveSamples" : undefined;
  return { min, max, qualifier: isUndetected ? "notDetected" : undefined, note };
}

function groupRows(rows, codeOf, addValues) {
  const groups = new Map();
  for (const row of rows) {
    const code = codeOf(row);
    if (!groups.has(code)) groups.set(code, []);
    groups.get(code).push(row);
  }
  return [...groups].map(([code, group]) => ({ code, name: fullName(group[0]), ...addValues(group) }));
}

function studies(file, { keep = () => true, dated = false }) {
  return (folder) => {
    const rows = readCsv(path.join(folder, "literature", file)).filter(keep);
    const codeOf = (row) => slug(dated ? `${fullName(row)} ${studyTag(row)}` : fullName(row));
    return groupRows(rows, codeOf, (group) => ({
      source: group[0].study,
      serving: group[0].basis.match(/^serving: (.*)/)?.[1],
      // Reversed, so that the first of two rows for one analyte stands, as its serving does.
      readValues: () =>
        Object.fromEntries(
          group.toReversed().map((row) => [row.analyte.replace("total ", ""), toValue(row)]),
        ),
    }));
  };
}

function compiledValues(group) {
  const grams = Object.fromEntries(group.map((row) => [row.analyte, scaled(row.value, 1)]));
  const amounts = Object.entries(COMPILED_NUTRIENTS).map(([analyte, id]) => [id, grams[analyte]]);
  amounts.push(["galactans", tidy(grams.raffinose + grams.stachyose)]);
  return Object.fromEntries(
    amounts.filter(([, per100g]) => per100g >= 0).map(([id, per100g]) => [id, { per100g }]),
  );
}

// Each `keep` drops rows that do not describe a food as eaten: dry matter, spoiled goods, whole groups.
export const LITERATURE_TABLES = {
  fodmap: (folder) =>
    groupRows(
      readCsv(path.join(folder, "literature/fodmap-compilation.csv")),
      (row) => slug(row.food),
      (group) => ({
        source: "Gut Logic compilation",
        readValues: () => compiledValues(group),
      }),
    ),
  fructans: studies("fructans.csv", { keep: (row) => row.basis === "whole product" }),
  amines: studies("amines.csv", {
    dated: true,
    keep: (row) => !/not typical|band only|pooled/.test(row.basis + row.food),
  }),
  nickel: studies("nickel.csv", {}),
  // USDA 1984 lies far above every other study for common vegetables.
  oxalate: studies("oxalate.csv", {
    dated: true,
    keep: (row) => !/dry weight/.test(row.basis) && row.study !== "USDA 1984",
  }),
  salicylate: studies("salicylate.csv", { keep: (row) => !/over the group/.test(row.food) }),
};
