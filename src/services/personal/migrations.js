import { inTransaction } from "./transaction.js";

// Append only: a released step never changes. A fresh install takes them all, like any upgrade.
export const MIGRATIONS = [
  `CREATE TABLE FoodNote (
     foodId INTEGER PRIMARY KEY, text TEXT NOT NULL, updatedAt TEXT NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE RatingOverride (
     foodId INTEGER, profileId TEXT, rating INTEGER NOT NULL, updatedAt TEXT NOT NULL,
     PRIMARY KEY (foodId, profileId)
   ) WITHOUT ROWID;`,
  // Own foods have text ids, which an INTEGER column keeps as text in a table without rowids.
  `CREATE TABLE FoodStar (foodId INTEGER PRIMARY KEY, updatedAt TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE OwnFood (
     foodId TEXT PRIMARY KEY, definition TEXT NOT NULL, updatedAt TEXT NOT NULL
   ) WITHOUT ROWID;`,
];

export class NewerDatabaseError extends Error {}

export async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `The data has format ${version}, and this app reads up to ${MIGRATIONS.length}.`,
    );
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(db, async () => {
    for (const step of MIGRATIONS.slice(version)) await db.execAsync(step);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
