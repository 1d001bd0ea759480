// Copies the figures of the source rows that food entries name into content/figures/.
import fs from "node:fs";
import path from "node:path";
import { stringify } from "csv-stringify/sync";
import { FIGURE_COLUMNS, namedRows } from "./content/figures.js";
import { filesIn, readYaml } from "./files.js";
import { CONTENT_DIR } from "./paths.js";
import { openSources } from "./sources/openSources.js";

const [folder, ...categories] = process.argv.slice(2);
if (!folder) {
  console.error("Usage: npm run figures -- SOURCES_DIR [CATEGORY…]");
  process.exit(2);
}

const sources = openSources(folder);

for (const file of filesIn(path.join(CONTENT_DIR, "foods"), ".yaml")) {
  const category = path.basename(file, ".yaml");
  if (categories.length > 0 && !categories.includes(category)) continue;
  const figures = new Map();
  for (const [name, entry] of Object.entries(readYaml(file))) {
    for (const { table, row, key } of namedRows(entry.rows)) {
      try {
        figures.set(key, sources.figuresOf(table, row));
      } catch (error) {
        console.error(`foods/${category}.yaml: ${name}: ${error.message}`);
        process.exitCode = 1;
      }
    }
  }
  const csv = stringify([...figures.values()].flat(), { header: true, columns: FIGURE_COLUMNS });
  fs.writeFileSync(path.join(CONTENT_DIR, "figures", `${category}.csv`), csv);
}
