import { DEFAULT_SETTINGS, settingsSchema } from "../../rules/settings.js";

export const SETTINGS_KEY = "sitswell.settings";
const SETTINGS_VERSION = 1;

export async function readSettings(keyValues) {
  try {
    return settingsSchema.parse(JSON.parse(await keyValues.getItem(SETTINGS_KEY)));
  } catch {
    // Missing or unreadable settings bring back Onboarding. Notes live elsewhere and are unharmed.
    return DEFAULT_SETTINGS;
  }
}

export async function writeSettings(keyValues, settings) {
  const checked = settingsSchema.parse(settings);
  await keyValues.setItem(SETTINGS_KEY, JSON.stringify({ version: SETTINGS_VERSION, ...checked }));
  return checked;
}
