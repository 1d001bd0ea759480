import path from "node:path";
import { addValues, tidy, upperEnd } from "../../src/rules/values.js";
import { filesIn, readCsv } from "../files.js";
import { scaled } from "../sources/cells.js";
import { NATIONAL_TABLES } from "../sources/nationalTables.js";
import { TABLE_IDS } from "../sources/openSources.js";

export const FIGURE_COLUMNS = ["table", "row", "name", "nutrient", "per100g", "min", "max", "qualifier", "note", "source"];

const POLYOLS = ["sorbitol", "mannitol", "xylitol"];

export const namedRows = (rows = {}) =>
  TABLE_IDS.flatMap((table) => [rows[table] ?? []].flat().map((row) => ({ table, row: String(row), key: `${table} ${row}` })));

function toValue({ table, row, per100g, min, max, qualifier, note, source }) {
  if (!source || !row) throw new Error("a figure needs a source and a row");
  if (!(per100g || min || max || qualifier)) throw new Error("a figure needs a number or a qualifier");
  const isNational = table in NATIONAL_TABLES;
  return {
    per100g: scaled(per100g, 1),
    min: scaled(min, 1),
    max: scaled(max, 1),
    qualifier: qualifier || undefined,
    note: note || undefined,
    sourceId: isNational ? source : "literature",
    sourceCode: row,
    study: isNational ? undefined : source,
  };
}

/** The imported figures, as a map from "table row" to that row's values. */
export function readFigures(contentDir, problems) {
  const rows = new Map();
  for (const file of filesIn(path.join(contentDir, "figures"), ".csv")) {
    for (const figure of readCsv(file)) {
      const key = `${figure.table} ${figure.row}`;
      if (!rows.has(key)) rows.set(key, {});
      problems.attempt(file, figure.name, () => (rows.get(key)[figure.nutrient] = toValue(figure)));
    }
  }
  return rows;
}

const isOwn = (value) => value.note !== "shared";

function preferred(nutrient, candidates) {
  const own = candidates.filter(isOwn);
  // One laboratory finding a polyol outweighs another missing it.
  if (POLYOLS.includes(nutrient)) return own.find(upperEnd) ?? own[0] ?? candidates[0];
  if (nutrient !== "nickel") return own[0] ?? candidates[0];
  // Nickel varies with the soil, so of two surveys that found some the higher stands.
  const [highest] = own.filter((value) => !value.qualifier).sort((a, b) => upperEnd(b) - upperEnd(a));
  return highest ?? own[0] ?? candidates[0];
}

// Fructose and glucose come from one row, or their difference would mean nothing.
function sugarsOf(rows) {
  const pairs = rows.filter((row) => row.fructose && row.glucose);
  const { fructose, glucose } = pairs.find((row) => isOwn(row.fructose)) ?? pairs[0] ?? {};
  if (!fructose) return {};
  const per100g = Math.max(0, tidy(upperEnd(fructose) - upperEnd(glucose)));
  return { fructose, glucose, excessFructose: { per100g, sourceId: "difference" } };
}

function polyolTotal({ sorbitol, mannitol, xylitol, totalPolyols }) {
  const sum = addValues([{ value: sorbitol }, { value: mannitol }, ...(xylitol ? [{ value: xylitol }] : [])]);
  const isLarger = totalPolyols && upperEnd(totalPolyols) > upperEnd(sum ?? {});
  return isLarger ? totalPolyols : sum && { ...sum, sourceId: "sum" };
}

/** One value for each nutrient, from the rows that an entry names. */
export function chooseFigures({ rows: named, ignore = {} }, imported) {
  const rows = namedRows(named).map(({ table, key }) => {
    if (!imported.has(key)) throw new Error(`the row "${key}" is not imported; run npm run figures`);
    return Object.fromEntries(Object.entries(imported.get(key)).filter(([nutrient]) => !ignore[`${table} ${nutrient}`]));
  });
  const figures = sugarsOf(rows);
  for (const nutrient of rows.flatMap(Object.keys).filter((id) => id !== "fructose" && id !== "glucose")) {
    figures[nutrient] ??= preferred(nutrient, rows.flatMap((row) => row[nutrient] ?? []));
  }
  const totalPolyols = polyolTotal(figures);
  return totalPolyols ? { ...figures, totalPolyols } : figures;
}
