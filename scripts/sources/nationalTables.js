import path from "node:path";
import { readCsv } from "../files.js";
import { readCell, scaled } from "./cells.js";

const SUGARS = { fructose: "fructose", glucose: "glucose", lactose: "lactose" };
const POLYOLS = {
  sorbitol: "sorbitol",
  mannitol: "mannitol",
  xylitol: "xylitol",
  totalPolyols: "total_polyols",
};
const FRIDA_AMINES = [
  "histamine",
  "tyramine",
  "putrescine",
  "cadaverine",
  "phenylethylamine",
  "spermidine",
  "spermine",
  "serotonin",
];
const BLS_NOTES = {
  "Übernommener Wert": "shared",
  "Logische Null": "assumed",
  "Logische Annahme": "assumed",
  Rezeptberechnung: "calculated",
};
const FRIDA_NOTES = { 1001: "shared", 1002: "shared", 1655: "assumed" };

function gramValues(row, columns, noteOf = () => undefined) {
  const entries = Object.entries(columns).map(([id, column]) => {
    const value = readCell(row[`${column}_g_100g`]);
    return [id, value && { ...value, note: noteOf(column) }];
  });
  const values = Object.fromEntries(entries);
  // Tables print a polyol total of 0 even when its parts were never measured.
  return values.totalPolyols?.per100g ? values : { ...values, totalPolyols: undefined };
}

// Frida repeats one set of amine figures across related foods, and marks only a few of the repeats.
function repeatFinder(rows, amine) {
  const signature = (row) =>
    ["mg_100g", "min", "max", "n", "ref"].map((part) => row[`${amine}_${part}`]).join();
  const counts = new Map();
  for (const row of rows) counts.set(signature(row), (counts.get(signature(row)) ?? 0) + 1);
  return (row) => counts.get(signature(row)) > 1;
}

// Frida's oxalic acid is left out: nearly all of it is a thousand times too low.
function fridaReader(rows) {
  const repeats = FRIDA_AMINES.map((amine) => [amine, repeatFinder(rows, amine)]);
  return (row) => {
    const noteOf = (column) => (row[`${column}_from_food`] ? "shared" : FRIDA_NOTES[row[`${column}_ref`]]);
    const values = gramValues(
      row,
      { ...SUGARS, sorbitol: "sorbitol", totalPolyols: "total_polyols" },
      noteOf,
    );
    const nickel = readCell(row.nickel_ug_100g);
    values.nickel = nickel && { ...nickel, note: noteOf("nickel") };
    for (const [amine, isRepeated] of repeats) {
      const mean = readCell(row[`${amine}_mg_100g`]);
      const max = scaled(row[`${amine}_max`], 1);
      values[amine] = mean && {
        ...mean,
        max: max > mean.per100g ? max : undefined,
        note: isRepeated(row) ? "shared" : noteOf(amine),
      };
    }
    return values;
  };
}

const table = (source, makeReader) => (folder) => {
  const rows = readCsv(path.join(folder, source, "foods.csv"));
  const read = makeReader(rows);
  return rows.map((row) => ({ code: row.food_code, name: row.name_en, source, readValues: () => read(row) }));
};

export const NATIONAL_TABLES = {
  bls: table(
    "bls-4.0",
    () => (row) => gramValues(row, { ...SUGARS, ...POLYOLS }, (column) => BLS_NOTES[row[`${column}_origin`]]),
  ),
  frida: table("frida-5.4", fridaReader),
  ciqual: table("ciqual-2025", () => (row) => gramValues(row, { ...SUGARS, totalPolyols: "total_polyols" })),
  usda: table(
    "usda-sr-legacy",
    () => (row) =>
      gramValues(row, SUGARS, (column) => (row[`${column}_origin`] === "Z" ? "assumed" : undefined)),
  ),
  cofid: table("cofid-2021", () => (row) => gramValues(row, SUGARS)),
};
