import fs from "node:fs";
import { act, screen } from "@testing-library/react-native";
import { backupText, manyEntries } from "../../test/arbitraries.js";
import { buildBundle, judged } from "../../test/fixtureContent.js";
import { button, enter, launch, phoneWith, press } from "../../test/renderApp.js";
import { fileWith } from "../../test/standIns/services.js";
import { PERSONAL_DATABASE } from "../services/personal/personalData.js";
import { SETTINGS_KEY } from "../services/personal/storedSettings.js";

jest.useFakeTimers();

const bundle = buildBundle({ apple: judged({ histamine: 3 }) });

let storage;
beforeEach(async () => {
  storage = await phoneWith({ activeProfileIds: ["histamine"] });
  await (await storage.reopen()).saveNote(1, "Years of notes");
});

test("a failed save shows a toast and keeps the typed text, which then saves", async () => {
  const { personal } = await launch(storage, bundle);
  await press(/^Apple/);
  await enter("Your note", "Typed with care");
  storage.failWrite(1);
  await press("Save note");
  expect(screen.getByText("Could not save")).toBeVisible();
  expect(screen.getByDisplayValue("Typed with care")).toBeVisible();
  await press("Save note");
  expect((await personal.getNote(1)).text).toBe("Typed with care");
});

test("a failed override or profile change leaves the screen as it was", async () => {
  await launch(storage, bundle);
  await press(/^Apple/);
  await press("Change Histamine rating");
  await enter("Your rating for Histamine", "0", "valueChange");
  storage.failWrite(1);
  await press("Save");
  expect(screen.getByText("Could not save")).toBeVisible();
  await press("Back");
  expect(button(/^Apple, rating 3/)).toBeVisible();

  storage.keyValues.failsWrites = true;
  await press("Profiles", "tab");
  await press("Histamine", "checkbox");
  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.getByRole("checkbox", { name: "Histamine" })).toBeChecked();
});

test("a failed import changes nothing, and an oversized file is refused unread", async () => {
  const { world, personal } = await launch(storage, bundle);
  await press("Settings");
  world.pickedFile = fileWith(backupText(manyEntries(5, "new")));
  await press(/Import a backup/);
  storage.failWrite(3);
  await press("Replace");
  expect(screen.getByText("Could not import")).toBeVisible();
  expect((await personal.getNote(1)).text).toBe("Years of notes");

  world.pickedFile = { size: 51e6, readBytes: jest.fn() };
  await press(/Import a backup/);
  expect(screen.getByText("It is larger than 50 MB.")).toBeVisible();
  expect(world.pickedFile.readBytes).not.toHaveBeenCalled();
});

test("deleting everything twice can still be undone", async () => {
  const { personal } = await launch(storage, bundle);
  await press("Settings");
  for (const name of [/^Delete all/, "Delete", /^Delete all/, "Delete", /^Undo the deletion/])
    await press(name);
  expect((await personal.getNote(1)).text).toBe("Years of notes");
});

test("unreadable settings bring back Onboarding, with notes intact", async () => {
  await storage.keyValues.setItem(SETTINGS_KEY, '{"activeProfileIds":');
  await launch(storage, bundle);
  await press("Skip");
  expect(button(/^Apple.*has a note/)).toBeVisible();
});

const USER_VERSION_BYTE = 63;

test.each([
  ["Your notes could not be opened", 0],
  ["Your notes need a newer Sitswell", USER_VERSION_BYTE],
])("'%s' leaves the file alone, and a retry can succeed", async (message, position) => {
  await storage.quitApp();
  const file = storage.fileOf(PERSONAL_DATABASE);
  const good = fs.readFileSync(file);
  const bad = Buffer.from(good).fill(99, position, position + 1);
  fs.writeFileSync(file, bad);
  await launch(storage, bundle);
  expect(screen.getByText(message)).toBeVisible();
  expect(fs.readFileSync(file).equals(bad)).toBe(true);

  fs.writeFileSync(file, good);
  await press("Try again");
  expect(button(/^Apple.*has a note/)).toBeVisible();
});

test("a start that never answers ends with a way to retry", async () => {
  await launch(storage, bundle, { reference: { open: () => new Promise(() => {}) } });
  expect(screen.getByLabelText("Loading")).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(30000));
  expect(button("Try again")).toBeVisible();
});

test("a screen that crashes offers a retry", async () => {
  const log = jest.spyOn(console, "error").mockReturnValue();
  const { reference } = await launch(storage, bundle);
  jest.spyOn(reference, "getFoodDetails").mockRejectedValueOnce(new Error("Bad sector"));
  await press(/^Apple/);
  expect(screen.getByText("Something went wrong")).toBeVisible();
  await press("Try again");
  expect(screen.getByDisplayValue("Years of notes")).toBeVisible();
  log.mockRestore();
});
