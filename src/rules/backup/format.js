import { z } from "zod/v3";
import { settingsSchema } from "../settings.js";
import { perCollection } from "./changes.js";
import { ENTRY_SCHEMAS } from "./entries.js";

export const BACKUP_FORMAT = "sitswell-backup";
export const BACKUP_VERSION = 2;
const BACKUP_LIMIT_MB = 50;

/** `reason` names the cause, and `details` fill in its message. */
export class BackupRefusal extends Error {
  constructor(reason, details = {}) {
    super(`Backup refused: ${reason}`);
    this.reason = reason;
    this.details = details;
  }
}

export function checkBackupSize(bytes) {
  if (bytes > BACKUP_LIMIT_MB * 1e6) throw new BackupRefusal("tooLarge", { limit: BACKUP_LIMIT_MB });
}

function attempt(reason, work) {
  try {
    return work();
  } catch (error) {
    throw new BackupRefusal(reason, { problem: error.message });
  }
}

function checked(schema, value, place) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new BackupRefusal("damaged", { place: [place, ...path].join(", "), problem: message });
}

/** Validates a whole file and returns its settings and entries, or throws a BackupRefusal. */
export function readBackup(bytes) {
  checkBackupSize(bytes.byteLength);
  const text = attempt("notUtf8", () => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  if (text.trim() === "") throw new BackupRefusal("empty");
  const file = attempt("notJson", () => JSON.parse(text));
  if (file?.format !== BACKUP_FORMAT) throw new BackupRefusal("otherFormat");
  const version = checked(z.number().int().positive(), file.version, "version");
  if (version > BACKUP_VERSION) throw new BackupRefusal("newer");

  const lists = version === 1 ? { stars: [], ownFoods: [], ...file } : file;
  const entries = perCollection((collection) =>
    checked(z.array(z.unknown()), lists[collection], collection).map((entry, index) =>
      checked(ENTRY_SCHEMAS[collection], entry, `${collection}, entry ${index + 1}`),
    ),
  );
  return {
    settings: checked(settingsSchema.optional(), file.settings, "settings"),
    ...entries,
    notes: entries.notes.filter((note) => note.text !== ""),
  };
}

/** `nameOf(foodId)` adds each food's name for human readers. Imports ignore it. */
export function writeBackup({ settings, ...data }, nameOf, exportedAt) {
  const entries = perCollection((collection) =>
    data[collection].map(({ foodId, ...rest }) => ({ foodId, foodName: nameOf(foodId) ?? null, ...rest })),
  );
  return `${JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings, ...entries }, null, 2)}\n`;
}
