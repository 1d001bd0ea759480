import { LITERATURE_TABLES } from "./literatureTables.js";
import { NATIONAL_TABLES } from "./nationalTables.js";
import { readMeasures, servingGrams } from "./servings.js";

const TABLES = { ...NATIONAL_TABLES, ...LITERATURE_TABLES };

// In order of preference.
export const TABLE_IDS = Object.keys(TABLES);

export const knownValues = (row) => Object.entries(row.readValues()).filter(([, value]) => value);

/** The published tables in `folder`, each read when first needed. */
export function openSources(folder) {
  const loaded = {};
  const rowsOf = (table) => (loaded[table] ??= TABLES[table](folder));
  const measures = () => (loaded.measures ??= readMeasures(folder));

  function figuresOf(table, reference) {
    const [code, serving] = reference.split(" = ");
    const matches = rowsOf(table).filter((row) => row.code === code);
    if (matches.length !== 1) throw new Error(`${table} has ${matches.length} rows with the code "${code}"`);
    const [row] = matches;
    if (!row.serving !== !serving) {
      throw new Error(
        `${table} "${code}" is ${row.serving ? `per ${row.serving} and needs a` : "per 100 g and takes no"} serving weight`,
      );
    }
    const perServing = ({ per100g }) => ({
      per100g: Number(((per100g * 100) / servingGrams(serving, measures)).toPrecision(3)),
      note: "derived",
    });
    const values = knownValues(row);
    if (values.length === 0) throw new Error(`${table} "${code}" has none of our figures`);
    return values.map(([nutrient, value]) => ({
      table,
      row: reference,
      name: row.name,
      nutrient,
      ...(serving ? perServing(value) : value),
      source: row.source,
    }));
  }

  return { rowsOf, measures, figuresOf };
}
