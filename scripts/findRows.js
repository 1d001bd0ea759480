// Lists the source rows whose names hold every word of a query, for the maintainer to read and pick from.
import { parseArgs } from "node:util";
import { formatNumber } from "../src/rules/portions.js";
import { knownValues, openSources, TABLE_IDS } from "./sources/openSources.js";

const {
  values: options,
  positionals: [folder, ...queries],
} = parseArgs({
  allowPositionals: true,
  options: { in: { type: "string", default: TABLE_IDS.join() }, most: { type: "string", default: "4" } },
});
if (queries.length === 0) {
  console.error(`Usage: npm run rows -- SOURCES_DIR [--in ${TABLE_IDS},measures] [--most N] QUERY…`);
  process.exit(2);
}

function describeFigure([nutrient, { per100g, min, max, qualifier, note }]) {
  const range = (min ?? max) === undefined ? "" : `${min ?? ""}–${max ?? ""}`;
  const amount = per100g === undefined ? `${qualifier ?? ""}${range}` : formatNumber(per100g);
  return `${nutrient} ${amount}${note === "shared" ? "*" : ""}`;
}

function describeRow(row) {
  if (row.measure) return `${row.measure} = ${row.grams} g`;
  return knownValues(row).map(describeFigure).join(", ") + (row.serving ? ` per ${row.serving}` : "");
}

const sources = openSources(folder);

for (const query of queries) {
  console.log(`# ${query}`);
  const words = query.toLowerCase().split(" ");
  for (const table of options.in.split(",")) {
    const rows = table === "measures" ? sources.measures() : sources.rowsOf(table);
    const matches = rows.filter(
      (row) => words.every((word) => row.name.toLowerCase().includes(word)) && describeRow(row),
    );
    for (const row of matches.sort((a, b) => a.name.length - b.name.length).slice(0, Number(options.most))) {
      console.log(`${table} ${row.code} | ${row.name} | ${describeRow(row)}`);
    }
  }
}
