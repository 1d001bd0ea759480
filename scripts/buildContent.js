// Validates content/ and writes assets/reference.db.
import fs from "node:fs";
import path from "node:path";
import { loadContent } from "./content/loadContent.js";
import { tableRows } from "./database/tableRows.js";
import { writeDatabase } from "./database/writeDatabase.js";
import { ASSETS_DIR, CONTENT_DIR, REFERENCE_DB } from "./paths.js";

const { content, faults } = loadContent(CONTENT_DIR);
if (faults.length > 0) {
  console.error(faults.join("\n"));
  process.exitCode = 1;
} else {
  const fingerprint = writeDatabase(REFERENCE_DB, tableRows(content));
  fs.writeFileSync(path.join(ASSETS_DIR, "reference.json"), `${JSON.stringify({ fingerprint })}\n`);
  const counts = ["foods", "additives", "medicines", "articles"].map(
    (list) => `${content[list].length} ${list}`,
  );
  console.log(
    `Data version ${content.version}: ${counts.join(", ")}, ${(fs.statSync(REFERENCE_DB).size / 1e6).toFixed(1)} MB`,
  );
}
