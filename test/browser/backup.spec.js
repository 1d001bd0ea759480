import fs from "node:fs";
import { backupText, manyEntries } from "../arbitraries.js";
import { expect, test } from "./support/fixtures.js";

const asFile = (text) => ({
  name: "backup (1)",
  mimeType: "application/octet-stream",
  buffer: Buffer.from(text),
});
const exported = async (app) => JSON.parse(fs.readFileSync(await app.download("Export a backup"), "utf8"));

async function importFile(app, file, mode) {
  await app.pickBackup(file);
  await app.answer(mode);
  await expect(app.alert).toContainText("Backup imported");
}

test("export, delete all and merge bring everything back, twice over", async ({ app }) => {
  await app.onboard("Histamine");
  await app.openFood("Tomato");
  await app.saveNote("Cooked is fine");
  await app.override("Histamine", "1 · Moderately tolerated");
  await app.back();
  await app.tap("Settings");
  const file = await app.download("Export a backup");
  const { notes, overrides } = JSON.parse(fs.readFileSync(file, "utf8"));
  expect(notes).toMatchObject([{ foodName: "Tomato", text: "Cooked is fine" }]);

  for (let round = 0; round < 2; round++) {
    await app.row("Delete all notes and overrides").click();
    await expect(app.dialog).toContainText("1 note and 1 override will go");
    await app.answer("Delete");
    await expect(app.alert).toContainText("deleted");
    expect(await exported(app)).toMatchObject({ notes: [], overrides: [] });
    await importFile(app, file, "Merge");
    expect(await exported(app)).toMatchObject({ notes, overrides });
  }
  await app.back();
  await expect(app.food("Tomato")).toHaveAccessibleName(/rating 1.*has a note, has your override/);
});

test("replacing 40 notes with an empty backup says so first, and can be undone", async ({ app }) => {
  const awkward = "a\0b \ud83d 🍏";
  await app.onboard("Histamine");
  await app.tap("Settings");
  await importFile(app, asFile(`\ufeff${backupText(manyEntries(40, awkward))}`), "Merge");
  await app.pickBackup(asFile(backupText({})));
  await expect(app.dialog).toContainText("40 notes and 40 overrides on this phone will go, and 0 notes");
  await app.answer("Replace");
  await expect(app.page.getByRole("progressbar")).toBeHidden();
  expect((await exported(app)).notes).toEqual([]);
  await app.row("Undo the import").click();
  await expect(app.alert).toContainText("Undone");
  expect((await exported(app)).notes).toMatchObject(manyEntries(40, awkward).notes);
});

test("a new phone takes the backup's profiles, stars and own foods", async ({ app }) => {
  await app.launch();
  await app.pickBackup("test/fixtures/backup-v2.json", "Restore a backup");
  await expect(app.dialog).toContainText("It holds 5 notes, 4 overrides, 2 stars and 2 own foods.");
  await app.answer("Merge");
  await expect(app.text("For 2 profiles")).toBeVisible();
  await app.tap("Starred");
  await expect(app.food("Carrot soup")).toHaveAccessibleName(/rating \d.*My foods, starred, has a note/);
});

test("an import names the backup's profiles that it leaves off", async ({ app }) => {
  await app.onboard("Histamine");
  await app.tap("Settings");
  await app.pickBackup("test/fixtures/backup-v1.json");
  await expect(app.dialog).toContainText("these from the backup stay off: Fructose.");
});

test("a damaged file is refused with its cause, and nothing changes", async ({ app }) => {
  await app.onboard("Histamine");
  await app.tap("Settings");
  await app.pickBackup(asFile(backupText(manyEntries(3, "new")).replace('"rating":3', '"rating":7')));
  await expect(app.alert).toContainText(/^File not recognised.*overrides, entry 1, rating/);
  expect((await exported(app)).notes).toEqual([]);
});

test("settings survive a reload, and About says how ratings are made", async ({ app }) => {
  await app.onboard("Histamine");
  await app.tap("Settings");
  await app.tap("Dark");
  await app.tap("Per 100 g");
  await app.row("Minimum rating for hide").click();
  await app.pick("Hide rating 3 only");
  await expect(app.text("Hide rating 3 only")).toBeVisible();

  await app.launch();
  await app.tap("Settings");
  await expect(app.button("Per 100 g, selected")).toBeVisible();
  await expect(app.text("Hide rating 3 only")).toBeVisible();
  await expect(app.heading("Settings")).toHaveCSS("color", "rgb(242, 242, 247)");
  await app.row("About").click();
  for (const fact of [
    "guidance, not diagnosis",
    "model-labelled",
    "No clinician",
    "Data version",
    "Max Rubner-Institut",
  ])
    await expect(app.text(fact)).toBeVisible();
});
