import fs from "node:fs";
import { createInstance } from "i18next";
import { countEntries } from "../../src/rules/backup/changes.js";
import { BackupRefusal, checkBackupSize, readBackup } from "../../src/rules/backup/format.js";

export async function explainBackup(file) {
  try {
    checkBackupSize(fs.statSync(file).size);
    const backup = readBackup(fs.readFileSync(file));
    return JSON.stringify({ counts: countEntries(backup), ...backup }, null, 2);
  } catch (error) {
    if (!(error instanceof BackupRefusal)) throw error;
    const translation = JSON.parse(fs.readFileSync("src/i18n/locales/en.json", "utf8"));
    const t = await createInstance().init({
      lng: "en",
      resources: { en: { translation } },
      interpolation: { escapeValue: false },
    });
    throw new Error(`${t("backup.refused")}\n${t(`backup.refusals.${error.reason}`, error.details)}`);
  }
}
