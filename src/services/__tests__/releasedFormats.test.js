import fs from "node:fs";
import { createPhoneStorage } from "../../../test/standIns/phoneStorage.js";
import { BACKUP_VERSION, readBackup } from "../../rules/backup/format.js";
import { MIGRATIONS } from "../personal/migrations.js";
import { PERSONAL_DATABASE } from "../personal/personalData.js";
import { SETTINGS_KEY } from "../personal/storedSettings.js";

const VERSIONS = [1, 2];

test("every format has its fixtures", () => {
  expect([BACKUP_VERSION, MIGRATIONS.length]).toEqual([VERSIONS.at(-1), VERSIONS.at(-1)]);
});

test.each(VERSIONS)("the database and the backup of format %i open whole, and agree", async (version) => {
  const storage = createPhoneStorage();
  fs.copyFileSync(`test/fixtures/personal-v${version}.db`, storage.fileOf(PERSONAL_DATABASE));
  const stored = await (await storage.reopen()).exportAll();
  const backup = readBackup(fs.readFileSync(`test/fixtures/backup-v${version}.json`));

  expect({ ...stored, settings: backup.settings }).toEqual(backup);
  expect(backup.settings.activeProfileIds).toEqual(["fructose", "histamine"]);
  expect(stored.notes[0].text).toBe("Half is fine after lunch.\nNever on an empty stomach 🍏");
  expect(stored.overrides).toContainEqual(
    expect.objectContaining({ foodId: 1001, profileId: "sorbitol", rating: 0 }),
  );
  expect(stored.ownFoods).toHaveLength(version === 1 ? 0 : 2);
});

test("settings of format 1 open", async () => {
  const storage = createPhoneStorage();
  const settings = {
    activeProfileIds: ["egg"],
    unit: "per100g",
    hideThreshold: 3,
    hideUnsuitable: true,
    appearance: "dark",
    onboarded: true,
  };
  await storage.keyValues.setItem(SETTINGS_KEY, JSON.stringify({ version: 1, ...settings }));
  expect(await (await storage.reopen()).getSettings()).toEqual(settings);
});
