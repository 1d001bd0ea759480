import fs from "node:fs";
import path from "node:path";
import { openNodeDatabase } from "../../scripts/nodeDatabase.js";
import { createPersonalData } from "../../src/services/personal/personalData.js";
import { scratchFolder } from "../scratch.js";
import { createMemoryKeyValues } from "./memoryKeyValues.js";

/**
 * A phone's storage, as real SQLite files in a folder. `beforeWrite(sql)` runs before each statement
 * that changes anything, and fails it by throwing.
 */
export function createPhoneStorage(folder = scratchFolder()) {
  const connections = new Map();
  const fileOf = (name) => path.join(folder, name);

  async function openDatabaseAsync(name) {
    const db = openNodeDatabase(fileOf(name));
    connections.set(name, db);
    const watched = (method) => async (sql, parameters) => {
      if (sql !== "ROLLBACK") await storage.beforeWrite?.(sql);
      return db[method](sql, parameters);
    };
    const closeAsync = () => connections.delete(name) && db.closeAsync();
    return { ...db, execAsync: watched("execAsync"), runAsync: watched("runAsync"), closeAsync };
  }

  const storage = {
    folder,
    fileOf,
    connections,
    keyValues: createMemoryKeyValues(),
    sqlite: {
      openDatabaseAsync,
      deleteDatabaseAsync: async (name) => fs.rmSync(fileOf(name)),
      // Like expo-sqlite, this leaves a file that is already there.
      importDatabaseFromAssetAsync: async (name, { assetId }) =>
        fs.cpSync(assetId, fileOf(name), { force: false }),
    },

    async quitApp() {
      storage.beforeWrite = undefined;
      for (const db of connections.values()) await db.closeAsync();
      connections.clear();
    },

    /** The personal data as the next launch finds it. */
    async reopen() {
      await storage.quitApp();
      const personal = createPersonalData(storage);
      await personal.open();
      return personal;
    },

    failWrite(number) {
      let seen = 0;
      storage.beforeWrite = () => {
        if (++seen === number) throw new Error("disk I/O error");
      };
    },
  };
  return storage;
}
