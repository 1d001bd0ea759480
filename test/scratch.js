import fs from "node:fs";
import path from "node:path";

// Playwright empties test-results/ at the start of each run.
export function scratchFolder() {
  fs.mkdirSync("test-results", { recursive: true });
  return fs.mkdtempSync(path.resolve("test-results/scratch-"));
}
