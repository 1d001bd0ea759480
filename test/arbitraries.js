import fc from "fast-check";
import { BACKUP_FORMAT, BACKUP_VERSION } from "../src/rules/backup/format.js";
import { PROFILE_IDS } from "../src/rules/profiles.js";

/** Seeded, so that a failure comes back on every run. */
export const holds = (inputs, check, numRuns = 100) =>
  fc.assert(
    fc.asyncProperty(...inputs, async (...values) => void (await check(...values))),
    { seed: 20270108, numRuns },
  );

// Includes NUL, a BOM and lone surrogates, which storage layers like to mangle.
export const anyText = fc
  .array(
    fc.oneof(
      fc.fullUnicodeString(),
      fc.string16bits(),
      fc.constantFrom("\0", "\ufeff", "\r\n", "'; --", '\\"'),
    ),
  )
  .map((parts) => parts.join(""));

export const anyProfiles = fc.uniqueArray(fc.constantFrom(...PROFILE_IDS), { minLength: 1, maxLength: 4 });

const foodId = fc.integer({ min: 1, max: 8 });
const updatedAt = fc.integer({ min: 1, max: 4 }).map((day) => `2026-05-0${day}T00:00:00.000Z`);
const rating = fc.integer({ min: 0, max: 3 });

export const anyPersonalData = fc.record({
  notes: fc.array(fc.record({ foodId, text: anyText.map((text) => `a${text}z`), updatedAt })),
  overrides: fc.array(
    fc.record({ foodId, profileId: fc.constantFrom("egg", "histamine"), rating, updatedAt }),
  ),
  stars: fc.array(fc.record({ foodId, updatedAt })),
  ownFoods: fc.array(
    fc.record({
      foodId: fc.uuid().map((uuid) => `own-${uuid}`),
      definition: fc.record({
        kind: fc.constant("product"),
        name: fc.fullUnicodeString().map((text) => `a${text}z`),
        ratings: fc.record({ egg: rating }),
      }),
      updatedAt,
    }),
    { maxLength: 3 },
  ),
});

export const NO_DATA = { notes: [], overrides: [], stars: [], ownFoods: [] };

export const backupText = (data) =>
  JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...NO_DATA, ...data });

/** `count` foods, each with a note and an override. */
export function manyEntries(count, text, time = "2026-01-01T00:00:00.000Z") {
  const ids = Array.from({ length: count }, (_, index) => index + 1);
  return {
    ...NO_DATA,
    notes: ids.map((id) => ({ foodId: id, text, updatedAt: time })),
    overrides: ids.map((id) => ({
      foodId: id,
      profileId: "histamine",
      rating: text.length % 4,
      updatedAt: time,
    })),
  };
}
