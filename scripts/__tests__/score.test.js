import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../../test/scratch.js";

const MADE_UP_LISTS = {
  "ratings.csv":
    "profile,name,level\ngluten,wheat,high\ngluten,water,high\ngluten,rye,medium\ngluten,zorblax,low",
  "queries.csv": "query,expect\neggs,^egg$\nzorblax,zorblax",
  "labels.jsonl": JSON.stringify({
    lang: "en",
    ingredients_text: "egg, zorblax",
    allergens: ["eggs", "milk"],
    traces: null,
  }),
};

test("score counts agreement, false greens and misses, and leaves out medium rows and unknown foods", () => {
  const folder = scratchFolder();
  for (const [name, text] of Object.entries(MADE_UP_LISTS)) fs.writeFileSync(path.join(folder, name), text);
  const report = execFileSync(process.execPath, ["scripts/score.js", folder], { encoding: "utf8" });
  expect(report).toContain("gluten: agreement 1/2 (50.0%), false greens 1/2");
  expect(report).toContain("first three 1/2");
  expect(report).toContain("declared, not flagged (1): line 1 dairy");
});
