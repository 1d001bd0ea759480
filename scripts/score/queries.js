import { createNameSearch, namesOf } from "../../src/rules/search/lists.js";
import { builtCatalogue } from "../builtReference.js";
import { readCsv } from "../files.js";
import { printList, share } from "./report.js";

export async function scoreQueries(file) {
  const search = createNameSearch((await builtCatalogue()).foods);
  const rows = readCsv(file).map((row) => ({ ...row, found: search(row.query).items.slice(0, 3) }));
  const misses = rows.filter(
    ({ expect, found }) => !found.flatMap(namesOf).some((name) => new RegExp(expect, "i").test(name)),
  );
  console.log(`search: right food in the first three ${share(rows.length - misses.length, rows.length)}`);
  printList(
    "misses",
    misses.map(({ query, found }) => `${query} → ${found.map(({ name }) => name).join(", ") || "nothing"}`),
  );
}
