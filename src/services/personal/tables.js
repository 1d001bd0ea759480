import { COLLECTIONS, KEY_FIELDS } from "../../rules/backup/changes.js";
import { inTransaction } from "./transaction.js";

const ROWS_PER_STATEMENT = 1000;

// Users' text is stored as JSON, because SQLite's bindings cut text at a NUL and garble half an emoji.
const TABLES = {
  notes: { table: "FoodNote", columns: ["foodId", "text", "updatedAt"], asJson: ["text"] },
  overrides: { table: "RatingOverride", columns: ["foodId", "profileId", "rating", "updatedAt"], asJson: [] },
  stars: { table: "FoodStar", columns: ["foodId", "updatedAt"], asJson: [] },
  ownFoods: { table: "OwnFood", columns: ["foodId", "definition", "updatedAt"], asJson: ["definition"] },
};

// Rows travel as one JSON parameter, so a thousand cost one call to the database.
const fromParameter = (columns) =>
  `SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

export function putEntries(db, collection, entries) {
  const { table, columns, asJson } = TABLES[collection];
  const rows = entries.map((entry) =>
    columns.map((column) => (asJson.includes(column) ? JSON.stringify(entry[column]) : entry[column])),
  );
  return db.runAsync(`INSERT OR REPLACE INTO ${table} (${columns}) ${fromParameter(columns)}`, [
    JSON.stringify(rows),
  ]);
}

export function removeEntries(db, collection, entries) {
  const fields = KEY_FIELDS[collection];
  const keys = entries.map((entry) => fields.map((field) => entry[field]));
  return db.runAsync(
    `DELETE FROM ${TABLES[collection].table} WHERE (${fields}) IN (${fromParameter(fields)})`,
    [JSON.stringify(keys)],
  );
}

export async function readEntries(db, collection, { columns = TABLES[collection].columns, foodId } = {}) {
  const { table, asJson } = TABLES[collection];
  const fields = columns.map(
    (column) => `'${column}', ${asJson.includes(column) ? `json(${column})` : column}`,
  );
  const [filter, parameters] = foodId === undefined ? ["", []] : ["WHERE foodId = ?", [foodId]];
  const row = await db.getFirstAsync(
    `SELECT json_group_array(json_object(${fields})) AS entries FROM ${table} ${filter}`,
    parameters,
  );
  return JSON.parse(row.entries);
}

export async function readEverything(db) {
  const data = {};
  for (const collection of COLLECTIONS) data[collection] = await readEntries(db, collection);
  return data;
}

/** Applies all of `changes` or none. `onProgress` gets the share done, from 0 to 1. */
export function applyChanges(db, changes, onProgress) {
  let done = 0;
  async function inBatches(write, collection, entries) {
    for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
      const batch = entries.slice(start, start + ROWS_PER_STATEMENT);
      await write(db, collection, batch);
      done += batch.length;
      onProgress?.(done / changes.length);
    }
  }
  return inTransaction(db, async () => {
    for (const collection of COLLECTIONS) {
      const own = changes.filter((change) => change.collection === collection);
      await inBatches(
        removeEntries,
        collection,
        own.flatMap(({ before, after }) => (after ? [] : before)),
      );
      await inBatches(
        putEntries,
        collection,
        own.flatMap(({ after }) => after ?? []),
      );
    }
  });
}
