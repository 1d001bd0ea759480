import { z } from "zod/v3";
import { isNoteTooLong, NOTE_LIMIT } from "../notes.js";

const foodId = z.number().int().positive().safe();
const profileId = z.string().regex(/^[a-z][A-Za-z0-9]{0,39}$/, "Not a profile id");
const rating = z.number().int().min(0).max(3);

const updatedAt = z
  .string()
  .datetime({ offset: true, message: "Not a date and time with a time zone" })
  .pipe(z.coerce.date().min(new Date(0)).max(new Date("9999")))
  .transform((date) => date.toISOString());

const text = z
  .string()
  .trim()
  .refine((note) => !isNoteTooLong(note), `Longer than ${NOTE_LIMIT} characters`);

/** What may be stored. Saves and imports both pass through these, so every export can be read back. */
export const ENTRY_SCHEMAS = {
  notes: z.object({ foodId, text, updatedAt }),
  overrides: z.object({ foodId, profileId, rating, updatedAt }),
};
