import { createHash } from "node:crypto";
import fs from "node:fs";
import sqlite3 from "node-sqlite3-wasm";
import { SCHEMA } from "./schema.js";

function insertRows(db, table, rows) {
  const columns = db.all(`PRAGMA table_info(${table})`).map(({ name }) => name);
  const cells = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  db.run(`INSERT INTO ${table} SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`, [
    cells,
  ]);
}

/** Writes the tables to `file`, and returns the fingerprint by which the app knows a whole, current copy. */
export function writeDatabase(file, tables) {
  const draft = `${file}.${process.pid}.tmp`;
  const db = new sqlite3.Database(draft);
  db.exec(`PRAGMA journal_mode = OFF; BEGIN; ${SCHEMA}`);
  for (const [table, rows] of Object.entries(tables)) insertRows(db, table, rows);
  db.exec("COMMIT; VACUUM");

  // Made last, so that its one row fills the last bytes of the file.
  const fingerprint = createHash("sha256").update(fs.readFileSync(draft)).digest("hex");
  db.exec(`CREATE TABLE Seal AS SELECT '${fingerprint}' AS fingerprint`);
  db.close();
  fs.renameSync(draft, file);
  return fingerprint;
}
