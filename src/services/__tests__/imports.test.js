import fc from "fast-check";
import { anyPersonalData, anyText, holds, manyEntries, NO_DATA } from "../../../test/arbitraries.js";
import { createPhoneStorage } from "../../../test/standIns/phoneStorage.js";
import { COLLECTIONS, previewImport } from "../../rules/backup/changes.js";
import { readBackup, writeBackup } from "../../rules/backup/format.js";
import { DEFAULT_SETTINGS } from "../../rules/settings.js";

const RUNS = 25;
const anyMode = fc.constantFrom("merge", "replace");

let personal;
beforeEach(async () => {
  personal = await createPhoneStorage().reopen();
});

const throughFile = async () =>
  readBackup(Buffer.from(writeBackup(await personal.exportAll(), () => "A food")));

async function startWith(data) {
  await personal.importAll("replace", data);
  return personal.exportAll();
}

test("export then import restores everything, for any text", () =>
  holds(
    [anyPersonalData, anyText, anyMode],
    async (data, text, mode) => {
      await startWith(data);
      await personal.saveNote(99, text);
      const [before, backup] = [await personal.exportAll(), await throughFile()];
      await startWith(NO_DATA);
      await personal.importAll(mode, { ...backup, settings: undefined });
      expect(await personal.exportAll()).toEqual(before);
      expect((await personal.getNote(99))?.text ?? "").toBe(text.trim());
    },
    RUNS,
  ));

test("importing twice equals importing once", () =>
  holds(
    [anyPersonalData, anyPersonalData, anyMode],
    async (here, incoming, mode) => {
      await startWith(here);
      await personal.importAll(mode, incoming);
      const once = await personal.exportAll();
      await personal.importAll(mode, incoming);
      expect(await personal.exportAll()).toEqual(once);
    },
    RUNS,
  ));

test("a merge never removes anything", () =>
  holds(
    [anyPersonalData, anyPersonalData],
    async (here, incoming) => {
      const keys = (data) =>
        COLLECTIONS.flatMap((name) =>
          data[name].map(({ foodId, profileId }) => `${name} ${foodId} ${profileId}`),
        );
      const before = await startWith(here);
      await personal.importAll("merge", incoming);
      expect(keys(await personal.exportAll())).toEqual(expect.arrayContaining(keys(before)));
    },
    RUNS,
  ));

test("either mode can be undone", () =>
  holds(
    [anyPersonalData, anyPersonalData, anyMode],
    async (here, incoming, mode) => {
      const before = await startWith(here);
      await personal.undo(await personal.importAll(mode, incoming));
      expect(await personal.exportAll()).toEqual(before);
    },
    RUNS,
  ));

test("undo keeps what was written since", async () => {
  await startWith(manyEntries(2, "old"));
  const receipt = await personal.deleteAll();
  await personal.saveNote(1, "written since");
  await personal.undo(receipt);
  expect((await personal.exportAll()).notes.map(({ text }) => text)).toEqual(["written since", "old"]);
});

test.each([
  ["2026-01-02T00:00:00.000Z", "theirs", 2],
  ["2026-01-01T00:00:00.000Z", "ours", 0],
  ["2025-12-31T00:00:00.000Z", "ours", 0],
])("merging an entry of %s into one of 1 January keeps %s", async (time, kept, overwritten) => {
  const incoming = manyEntries(1, "theirs", time);
  expect(previewImport(await startWith(manyEntries(1, "ours")), incoming).overwrittenByMerge).toBe(
    overwritten,
  );
  await personal.importAll("merge", incoming);
  expect((await personal.getNote(1)).text).toBe(kept);
});

test.each(["merge", "replace"])(
  "%s takes the file's settings only while no profile is active",
  async (mode) => {
    const backup = { ...NO_DATA, settings: { ...DEFAULT_SETTINGS, activeProfileIds: ["nickel"] } };
    const receipt = await personal.importAll(mode, backup);
    expect(await personal.getSettings()).toMatchObject({ activeProfileIds: ["nickel"], onboarded: true });
    await personal.undo(receipt);
    expect(await personal.getSettings()).toEqual(DEFAULT_SETTINGS);

    await personal.saveSettings({ activeProfileIds: ["peanuts"] });
    await personal.importAll(mode, backup);
    expect((await personal.getSettings()).activeProfileIds).toEqual(["peanuts"]);
  },
);

test("a note is trimmed, and limited to 2,000 code points", async () => {
  await personal.saveNote(1, ` ${"🍏".repeat(2000)}\n`);
  await expect(personal.saveNote(1, "a".repeat(2001))).rejects.toThrow(/Longer than 2000/);
  expect((await personal.getNote(1)).text).toBe("🍏".repeat(2000));
});
