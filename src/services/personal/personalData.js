import { COLLECTIONS, planImport, planUndo, removals } from "../../rules/backup/changes.js";
import { ENTRY_SCHEMAS } from "../../rules/backup/entries.js";
import { migrate } from "./migrations.js";
import { createQueue } from "./queue.js";
import { readSettings, writeSettings } from "./storedSettings.js";
import { applyChanges, putEntries, readEntries, readEverything, removeEntries } from "./tables.js";

export const PERSONAL_DATABASE = "personal.db";

/**
 * Everything that the user stores, behind one interface. `sqlite` is expo-sqlite and `keyValues` is
 * AsyncStorage. All work shares one queue, since a transaction would take in any write made beside it.
 */
export function createPersonalData({ sqlite, keyValues }) {
  const enqueue = createQueue();
  let db;
  let settings;

  async function open() {
    if (db) return;
    const opened = await sqlite.openDatabaseAsync(PERSONAL_DATABASE);
    try {
      await migrate(opened);
    } catch (error) {
      await opened.closeAsync();
      throw error;
    }
    db = opened;
  }

  const getSettings = async () => (settings ??= await readSettings(keyValues));

  async function saveSettings(change) {
    const current = await getSettings();
    settings = await writeSettings(keyValues, {
      ...current,
      ...(typeof change === "function" ? change(current) : change),
    });
    return settings;
  }

  async function put(collection, fields) {
    const entry = ENTRY_SCHEMAS[collection].parse({ ...fields, updatedAt: new Date().toISOString() });
    await putEntries(db, collection, [entry]);
  }

  const remove = (collection, key) => removeEntries(db, collection, [key]);

  const listFoodIds = async (collection) =>
    (await readEntries(db, collection, { columns: ["foodId"] })).map(({ foodId }) => foodId);

  /** Returns a receipt, which `undo` takes. */
  async function carryOut(plan, onProgress) {
    const changes = plan(await readEverything(db));
    await applyChanges(db, changes, onProgress);
    return { changes };
  }

  async function importAll(mode, backup, onProgress) {
    const settingsBefore = await getSettings();
    const receipt = await carryOut((current) => planImport(current, backup, mode), onProgress);
    // Only a phone with no profile takes the file's settings, so an old backup cannot switch an allergen off.
    if (!backup.settings || settingsBefore.activeProfileIds.length > 0) return receipt;
    return saveSettings({ ...backup.settings, onboarded: true }).then(
      (settingsAfter) => ({ ...receipt, settingsBefore, settingsAfter }),
      (settingsError) => ({ ...receipt, settingsError }),
    );
  }

  async function undo({ changes, settingsBefore, settingsAfter }) {
    const undone = await carryOut((current) => planUndo(current, changes));
    if (settingsAfter && settingsAfter === settings) await saveSettings(settingsBefore);
    return { keptNewer: changes.length - undone.changes.length };
  }

  const operations = {
    open,
    getSettings,
    saveSettings,
    listOverrides: () => readEntries(db, "overrides", { columns: ["foodId", "profileId", "rating"] }),
    setOverride: (foodId, profileId, rating) => put("overrides", { foodId, profileId, rating }),
    resetOverride: (foodId, profileId) => remove("overrides", { foodId, profileId }),
    listNotedFoodIds: () => listFoodIds("notes"),
    getNote: async (foodId) => (await readEntries(db, "notes", { foodId }))[0] ?? null,
    saveNote: (foodId, text) =>
      text.trim() === "" ? remove("notes", { foodId }) : put("notes", { foodId, text }),
    listStarredFoodIds: () => listFoodIds("stars"),
    setStarred: (foodId, isStarred) => (isStarred ? put : remove)("stars", { foodId }),
    listOwnFoods: () => readEntries(db, "ownFoods"),
    saveOwnFood: (foodId, definition) => put("ownFoods", { foodId, definition }),
    deleteOwnFood: (foodId) =>
      carryOut((current) => removals(current, COLLECTIONS, (entry) => entry.foodId === foodId)),
    deleteAll: () => carryOut((current) => removals(current, ["notes", "overrides"])),
    exportAll: async () => ({ settings: await getSettings(), ...(await readEverything(db)) }),
    importAll,
    undo,
  };

  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [
      name,
      (...inputs) => enqueue(() => operation(...inputs)),
    ]),
  );
}
