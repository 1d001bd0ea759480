import fs from "node:fs";
import path from "node:path";
import { stringify as toCsv } from "csv-stringify/sync";
import { FIGURE_COLUMNS } from "../scripts/content/figures.js";
import { LEDGER_COLUMNS } from "../scripts/content/ledger.js";
import { loadContent } from "../scripts/content/loadContent.js";
import { tableRows } from "../scripts/database/tableRows.js";
import { writeDatabase } from "../scripts/database/writeDatabase.js";
import { CONTENT_DIR } from "../scripts/paths.js";
import { capitalise } from "../src/rules/wording.js";
import { scratchFolder } from "./scratch.js";

export const FIXTURE_VERSION = "2";

const FOOD_FOLDERS = ["foods", "families", "figures", "label-words"];

/**
 * A content folder with the real vocabulary and made-up `foods`, for checks that name exact numbers.
 * An entry may give `figures` per 100 g, which become a source row of its own.
 */
export function writeContent(foods, editLedger = (rows) => rows) {
  const folder = scratchFolder();
  fs.cpSync(CONTENT_DIR, folder, {
    recursive: true,
    filter: (file) => !FOOD_FOLDERS.includes(path.basename(path.dirname(file))),
  });
  const entries = {};
  const figureRows = [];
  Object.entries(foods).forEach(([name, { figures, ...stated }], index) => {
    entries[name] = {
      id: index + 1,
      portion: "150 g, 1 bowl",
      roles: "hand fruit",
      is: "plant",
      ...(figures && { rows: { bls: name } }),
      ...stated,
    };
    for (const [nutrient, per100g] of Object.entries(figures ?? {}))
      figureRows.push({ table: "bls", row: name, name, nutrient, per100g, source: "bls-4.0" });
  });
  const ledger = Object.entries(entries).map(([name, { id }]) => ({
    id,
    name: capitalise(name),
    addedIn: FIXTURE_VERSION,
  }));
  const write = (file, text) => fs.writeFileSync(path.join(folder, file), text);
  write("data-version.yaml", JSON.stringify({ version: FIXTURE_VERSION }));
  write("foods/fruit.yaml", JSON.stringify(entries));
  write("figures/fruit.csv", toCsv(figureRows, { header: true, columns: FIGURE_COLUMNS }));
  write("ids.csv", toCsv(editLedger(ledger), { header: true, columns: LEDGER_COLUMNS }));
  return folder;
}

/** Runs the real content build on made-up foods. */
export function buildBundle(foods, editLedger) {
  const folder = writeContent(foods, editLedger);
  const { content, faults } = loadContent(folder);
  if (faults.length > 0) throw new Error(faults.join("\n"));
  const assetId = path.join(folder, "bundled.db");
  return { assetId, fingerprint: writeDatabase(assetId, tableRows(content)) };
}

/** Estimates for a fixture: `judged({ histamine: 3 })`. */
export const judged = (ratings) => ({
  estimates: Object.fromEntries(
    Object.entries(ratings).map(([id, rating]) => [id, `${rating} Made up for a test.`]),
  ),
});

/** Foods with round ratings and figures, for checks of how they combine and scale. */
export const EXACT_FOODS = {
  mixed: judged({ histamine: 1, fructose: 3 }),
  poor: judged({ histamine: 2, fructose: 0 }),
  "half known": judged({ histamine: 0 }),
  "known bad": judged({ histamine: 3 }),
  unknown: {},
  sweet: { figures: { fructose: 2, glucose: 5, sorbitol: 0.004 }, ...judged({ histamine: 0 }) },
  ripe: { portion: "30 g, 1 slice", figures: { histamine: 20 }, traits: ["liberator", "daoInhibitor"] },
};
