import fs from "node:fs";
import fc from "fast-check";
import { backupText, holds } from "../../../test/arbitraries.js";
import { BackupRefusal, readBackup } from "../backup/format.js";

const clean = fs.readFileSync("test/fixtures/backup-v2.json", "utf8");
const read = (text) => readBackup(Buffer.from(text));
const note = { foodId: 1, text: "a", updatedAt: "2026-01-01T00:00:00Z" };

const rewritten = (change) => JSON.stringify(JSON.parse(clean, (key, value) => change(value, key)));
const isRecord = (value, key) => value?.constructor?.name === "Object" && key !== "ratings";
const inDelhi = (time) => new Date(Date.parse(time) + 5.5 * 3600000).toISOString().replace("Z", "+05:30");

function refusalOf(bytes) {
  try {
    readBackup(bytes);
    return undefined;
  } catch (error) {
    expect(error).toBeInstanceOf(BackupRefusal);
    return error;
  }
}

test.each([
  ["Windows line ends", clean.replaceAll("\n", "\r\n")],
  ["a BOM", `\ufeff${clean}`],
  [
    "reordered keys",
    rewritten((value, key) =>
      isRecord(value, key) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  ["extra keys", rewritten((value, key) => (isRecord(value, key) ? { ...value, comment: "mine" } : value))],
  ["time-zone offsets", rewritten((value, key) => (key === "updatedAt" ? inDelhi(value) : value))],
])("a backup with %s reads the same", (_, text) => {
  expect(text).not.toBe(clean);
  expect(read(text)).toEqual(read(clean));
});

test.each([
  ["empty", " \n"],
  ["notUtf8", Buffer.from(`\ufeff${clean}`, "utf16le")],
  ["notJson", clean.slice(0, -20)],
  ["otherFormat", "null"],
  ["otherFormat", '{"notes": []}'],
  ["newer", backupText({ version: 99, notes: "anything" })],
  ["tooLarge", Buffer.alloc(50e6 + 1)],
  ["damaged", backupText({ notes: undefined })],
  ["damaged", backupText({ notes: [{ ...note, text: "a".repeat(2001) }] })],
  ["damaged", backupText({ notes: [{ ...note, updatedAt: "2026-01-01T00:00:00" }] })],
  ["damaged", backupText({ notes: [{ ...note, updatedAt: "2026-02-30T00:00:00Z" }] })],
  ["damaged", backupText({ overrides: [{ ...note, profileId: "__proto__", rating: 1 }] })],
])("case %# is refused as %s", (reason, contents) => {
  expect(refusalOf(Buffer.from(contents)).reason).toBe(reason);
});

test("damage is named by its place", () => {
  const overrides = [1, 4].map((rating) => ({ ...note, profileId: "egg", rating }));
  expect(refusalOf(Buffer.from(backupText({ overrides }))).details.place).toBe("overrides, entry 2, rating");
});

test("arbitrary bytes and JSON are refused", () =>
  holds(
    [fc.oneof(fc.uint8Array(), fc.json())],
    (contents) => expect(refusalOf(Buffer.from(contents))).toBeDefined(),
    300,
  ));

test("a backup with any one byte changed is refused, or else keeps every entry", () =>
  holds(
    [fc.nat(clean.length - 1).noBias(), fc.nat(255).noBias()],
    (position, byte) => {
      const bytes = Buffer.from(clean);
      bytes[position] = byte;
      if (!refusalOf(bytes))
        expect(readBackup(bytes)).toMatchObject({
          notes: { length: 5 },
          overrides: { length: 4 },
          ownFoods: { length: 2 },
        });
    },
    500,
  ));
