// Measures the built database against the lists in a folder. With no folder it prints the coverage.
import fs from "node:fs";
import path from "node:path";
import { printCoverage } from "./score/coverage.js";
import { scoreLabels } from "./score/labels.js";
import { scoreQueries } from "./score/queries.js";
import { scoreRatings } from "./score/ratings.js";

const SCORERS = { "ratings.csv": scoreRatings, "queries.csv": scoreQueries, "labels.jsonl": scoreLabels };

const [folder] = process.argv.slice(2);

if (folder) {
  const lists = Object.keys(SCORERS).filter((name) => fs.existsSync(path.join(folder, name)));
  for (const name of lists) await SCORERS[name](path.join(folder, name));
  if (lists.length === 0) {
    console.error(`${folder} holds none of ${Object.keys(SCORERS).join(", ")}.`);
    process.exitCode = 1;
  }
} else await printCoverage();
