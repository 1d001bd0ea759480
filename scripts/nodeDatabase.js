import sqlite3 from "node-sqlite3-wasm";

/** A real SQLite file behind the part of expo-sqlite's interface that the app uses. */
export function openNodeDatabase(file, options) {
  const db = new sqlite3.Database(file, options);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, parameters) => db.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => db.get(sql, parameters),
    getAllAsync: async (sql, parameters) => db.all(sql, parameters),
    closeAsync: async () => db.close(),
  };
}
