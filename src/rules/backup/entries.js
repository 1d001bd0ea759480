import { z } from "zod/v3";
import { MOST_GRAMS } from "../amounts.js";
import { isNoteTooLong, NOTE_LIMIT } from "../notes.js";
import { MOST_INGREDIENTS, MOST_SERVINGS, NAME_LIMIT } from "../ownFoodDraft.js";

const bundledId = z.number().int().positive().safe();
const ownId = z.string().regex(/^own-[0-9a-f-]{36}$/, "Not a food id");
const foodId = z.union([bundledId, ownId]);
const profileId = z.string().regex(/^[a-z][A-Za-z0-9]{0,39}$/, "Not a profile id");
const rating = z.number().int().min(0).max(3);

const updatedAt = z
  .string()
  .transform((time) => time.replace(" ", "T"))
  .pipe(z.string().datetime({ offset: true, message: "Not a date and time with a time zone" }))
  .pipe(z.coerce.date().min(new Date(0)).max(new Date("9999")))
  .transform((date) => date.toISOString());

const text = z
  .string()
  .trim()
  .refine((note) => !isNoteTooLong(note), `Longer than ${NOTE_LIMIT} characters`);

const ingredient = z.object({
  foodId: bundledId,
  name: z.string(),
  grams: z.number().positive().max(MOST_GRAMS),
});
const name = z.string().trim().min(1).max(NAME_LIMIT);

const ratings = z
  .record(profileId, rating)
  .transform((record) => Object.fromEntries(Object.entries(record).sort()));

const definition = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("product"), name, ratings }),
  z.object({
    kind: z.literal("recipe"),
    name,
    servings: z.number().int().min(1).max(MOST_SERVINGS),
    ingredients: z.array(ingredient).min(1).max(MOST_INGREDIENTS),
  }),
]);

/** What may be stored. Saves and imports both pass through these, so every export can be read back. */
export const ENTRY_SCHEMAS = {
  notes: z.object({ foodId, text, updatedAt }),
  overrides: z.object({ foodId, profileId, rating, updatedAt }),
  stars: z.object({ foodId, updatedAt }),
  ownFoods: z.object({ foodId: ownId, definition, updatedAt }),
};
