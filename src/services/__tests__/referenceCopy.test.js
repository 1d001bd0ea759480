import fs from "node:fs";
import { buildBundle } from "../../../test/fixtureContent.js";
import { createPhoneStorage } from "../../../test/standIns/phoneStorage.js";
import { openReferenceCopy, REFERENCE_DATABASE } from "../reference/referenceCopy.js";

const bundle = {
  assetId: "assets/reference.db",
  ...JSON.parse(fs.readFileSync("assets/reference.json", "utf8")),
};
const whole = fs.readFileSync(bundle.assetId);

test.each([
  ["missing", () => undefined],
  ["empty", () => ""],
  ["one byte short", () => whole.subarray(0, -1)],
  ["100 bytes short", () => whole.subarray(0, -100)],
  ["cut in half", () => whole.subarray(0, whole.length / 2)],
  ["not a database", () => "x".repeat(9000)],
  ["outdated", () => fs.readFileSync(buildBundle({ apple: {} }).assetId)],
])("a copy that is %s is made again, and no other is left", async (_, contents) => {
  const storage = createPhoneStorage();
  const file = storage.fileOf(REFERENCE_DATABASE);
  const found = contents();
  if (found !== undefined) fs.writeFileSync(file, found);
  await openReferenceCopy({ ...storage, ...bundle });
  await storage.quitApp();
  expect(fs.readFileSync(file).equals(whole)).toBe(true);
  expect(fs.readdirSync(storage.folder)).toEqual([REFERENCE_DATABASE]);
});

test("a current copy is kept, and cannot be written to", async () => {
  const storage = createPhoneStorage();
  fs.writeFileSync(storage.fileOf(REFERENCE_DATABASE), whole);
  const copy = jest.spyOn(storage.sqlite, "importDatabaseFromAssetAsync");
  const db = await openReferenceCopy({ ...storage, ...bundle });
  expect(copy).not.toHaveBeenCalled();
  await expect(db.execAsync("DELETE FROM Food")).rejects.toThrow(/readonly/);
});

test("a copy that stops early is an error, and the next try mends it", async () => {
  const storage = createPhoneStorage();
  jest
    .spyOn(storage.sqlite, "importDatabaseFromAssetAsync")
    .mockImplementationOnce((name) => fs.writeFileSync(storage.fileOf(name), whole.subarray(0, 50000)));
  await expect(openReferenceCopy({ ...storage, ...bundle })).rejects.toThrow(/incomplete/);
  const db = await openReferenceCopy({ ...storage, ...bundle });
  expect((await db.getFirstAsync("SELECT count(*) AS foods FROM Food")).foods).toBeGreaterThan(2000);
});
