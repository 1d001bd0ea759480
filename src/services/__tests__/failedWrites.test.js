import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { manyEntries } from "../../../test/arbitraries.js";
import { createPhoneStorage } from "../../../test/standIns/phoneStorage.js";
import { createPersonalData, PERSONAL_DATABASE } from "../personal/personalData.js";

const OWN_ID = "own-00000000-0000-4000-8000-000000000000";
const PRODUCT = { kind: "product", name: "Bar", ratings: {} };
const LATER = "2026-06-01T00:00:00.000Z";

async function phoneWithData() {
  const storage = createPhoneStorage();
  const personal = await storage.reopen();
  await personal.importAll("merge", manyEntries(40, "old"));
  await personal.saveOwnFood(OWN_ID, PRODUCT);
  await personal.saveNote(OWN_ID, "mine");
  return { storage, personal, before: await personal.exportAll() };
}

const onDisk = async (storage) => (await storage.reopen()).exportAll();
const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

test.each([
  ["a merge", (personal) => personal.importAll("merge", manyEntries(1500, "newer", LATER))],
  ["a replace", (personal) => personal.importAll("replace", manyEntries(20, "newer"))],
  ["delete all", (personal) => personal.deleteAll()],
  ["a note", (personal) => personal.saveNote(1, "new")],
  ["an emptied note", (personal) => personal.saveNote(1, " ")],
  ["an override", (personal) => personal.setOverride(1, "egg", 0)],
  ["a reset", (personal) => personal.resetOverride(1, "histamine")],
  ["a star", (personal) => personal.setStarred(1, true)],
  ["an own food", (personal) => personal.saveOwnFood(OWN_ID, { ...PRODUCT, name: "New" })],
  ["deleting an own food", (personal) => personal.deleteOwnFood(OWN_ID)],
])("%s leaves the old data whole when any one of its writes fails", async (_, operation) => {
  const { storage, before } = await phoneWithData();
  let write = 1;
  for (; ; write++) {
    const personal = await storage.reopen();
    storage.failWrite(write);
    if (await succeeds(operation(personal))) break;
    expect(await personal.exportAll()).toEqual(before);
    expect(await onDisk(storage)).toEqual(before);
  }
  expect(write).toBeGreaterThan(1);
  expect(await onDisk(storage)).not.toEqual(before);
});

test("a migration leaves the old file untouched when any one of its writes fails", async () => {
  const storage = createPhoneStorage();
  const original = fs.readFileSync("test/fixtures/personal-v1.db");
  fs.writeFileSync(storage.fileOf(PERSONAL_DATABASE), original);
  let write = 1;
  for (; ; write++) {
    storage.failWrite(write);
    if (await succeeds(createPersonalData(storage).open())) break;
    expect(fs.readFileSync(storage.fileOf(PERSONAL_DATABASE)).equals(original)).toBe(true);
  }
  expect(write).toBeGreaterThan(4);
  expect((await onDisk(storage)).notes).toHaveLength(4);
});

test("a full disk refuses an import and a save, names the cause and loses nothing", async () => {
  const { storage, personal, before } = await phoneWithData();
  await storage.connections.get(PERSONAL_DATABASE).execAsync("PRAGMA max_page_count = 1");
  await expect(personal.importAll("replace", manyEntries(500, "long ".repeat(99)))).rejects.toThrow(/full/);
  await expect(personal.saveNote(1, "語".repeat(2000))).rejects.toThrow(/full/);
  expect(await onDisk(storage)).toEqual(before);
});

test("a full disk during a migration leaves data that opens once there is room", async () => {
  const storage = createPhoneStorage();
  fs.copyFileSync("test/fixtures/personal-v1.db", storage.fileOf(PERSONAL_DATABASE));
  storage.beforeWrite = () =>
    storage.connections.get(PERSONAL_DATABASE).execAsync("PRAGMA max_page_count = 1");
  await expect(createPersonalData(storage).open()).rejects.toThrow(/full/);
  expect((await onDisk(storage)).notes).toHaveLength(4);
});

test("killing the process at any write of an import leaves the data wholly old, or else wholly new", async () => {
  const { storage, before } = await phoneWithData();
  const file = storage.fileOf(PERSONAL_DATABASE);
  const sizeBefore = fs.statSync(file).size;
  let wasHalfWritten = false;
  for (let write = 1; ; write++) {
    await storage.quitApp();
    const { signal } = spawnSync(process.execPath, ["test/importUntilKilled.js", storage.folder, write]);
    if (signal !== "SIGKILL") break;
    wasHalfWritten ||= fs.statSync(file).size > sizeBefore;
    // A phone frees a dead process's lock. This driver's lock is a folder, which outlives it.
    fs.rmSync(`${file}.lock`, { recursive: true, force: true });
    expect(await onDisk(storage)).toEqual(before);
  }
  expect(wasHalfWritten).toBe(true);
  const { notes, overrides, ownFoods } = await onDisk(storage);
  expect([notes.length, overrides.length, ownFoods.length]).toEqual([2000, 2000, 0]);
});

test("an import whose settings cannot be saved keeps its data and says so", async () => {
  const { storage, personal, before } = await phoneWithData();
  storage.keyValues.failsWrites = true;
  const settings = { ...before.settings, activeProfileIds: ["egg"] };
  const { settingsError } = await personal.importAll("replace", { ...manyEntries(3, "new"), settings });
  expect(settingsError).toBeDefined();
  expect(await onDisk(storage)).toEqual({ ...manyEntries(3, "new"), settings: before.settings });
});
