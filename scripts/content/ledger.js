import path from "node:path";
import { readCsv } from "../files.js";

export const LEDGER_COLUMNS = ["id", "name", "addedIn", "retiredIn"];

export const ledgerFile = (contentDir) => path.join(contentDir, "ids.csv");

/** Every id ever released. Users' notes hang on these, so none may vanish or pass to another food. */
export const readLedger = (contentDir) => new Map(readCsv(ledgerFile(contentDir)).map((row) => [Number(row.id), row]));

export function checkIds(foods, ledger, contentDir, problems) {
  const seen = new Map();
  for (const { entry: { id }, name, phrase, file } of foods) {
    const fault = (message) => problems.add(file, phrase, message);
    const recorded = ledger.get(id);
    if (seen.has(id)) fault(`id ${id} also belongs to ${seen.get(id)}`);
    else if (!recorded) fault(`id ${id} is not in ids.csv; run npm run ids`);
    else if (recorded.retiredIn) fault(`id ${id} is retired and cannot be reused`);
    else if (recorded.name !== name) fault(`id ${id} belongs to "${recorded.name}"; if that is this food, rename it in ids.csv too`);
    seen.set(id, phrase);
  }
  for (const [id, { name, retiredIn }] of ledger) {
    if (!retiredIn && !seen.has(id)) problems.add(ledgerFile(contentDir), name, `id ${id} has vanished; restore the food or fill in retiredIn`);
  }
}
