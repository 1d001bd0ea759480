// Appends the ids of new foods to content/ids.csv, under the current data version.
import fs from "node:fs";
import { stringify } from "csv-stringify/sync";
import { LEDGER_COLUMNS, ledgerFile } from "./content/ledger.js";
import { loadContent } from "./content/loadContent.js";
import { CONTENT_DIR } from "./paths.js";

const { foods, ledger, version } = loadContent(CONTENT_DIR).content;
const added = foods
  .filter(({ entry }) => !ledger.has(entry.id))
  .map(({ entry, name }) => ({ id: entry.id, name, addedIn: version }));
const rows = [...ledger.values(), ...added.sort((a, b) => a.id - b.id)];
fs.writeFileSync(ledgerFile(CONTENT_DIR), stringify(rows, { header: true, columns: LEDGER_COLUMNS }));
console.log(`Recorded ${added.length} new ids.`);
