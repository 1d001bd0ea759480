import { screen } from "@testing-library/react-native";
import { buildBundle, FIXTURE_VERSION, judged } from "../../test/fixtureContent.js";
import { button, launch, phoneWith, press } from "../../test/renderApp.js";

jest.useFakeTimers();

const food = (id, histamine) => ({ id, ...judged({ histamine }) });

const before = buildBundle({ melon: food(16, 0), pawpaw: food(17, 3), quince: food(18, 0) });
const after = buildBundle({ acerola: food(19, 0), melon: food(16, 1), papaya: food(17, 3) }, (rows) => [
  ...rows.map((row) => (row.id === 19 ? row : { ...row, addedIn: "1" })),
  { id: 18, name: "Quince", addedIn: "1", retiredIn: FIXTURE_VERSION },
]);

test("an update renames, removes, adds and re-rates foods, and what the user wrote follows the ids", async () => {
  const storage = await phoneWith({ activeProfileIds: ["histamine"] });
  const personal = await storage.reopen();
  const ingredients = [
    { foodId: 16, name: "Melon", grams: 100 },
    { foodId: 18, name: "Quince", grams: 50 },
  ];
  await personal.setOverride(17, "histamine", 0);
  await personal.saveNote(18, "Only baked");
  await personal.saveOwnFood("own-00000000-0000-4000-8000-000000000000", {
    kind: "recipe",
    name: "Salad",
    servings: 1,
    ingredients,
  });
  await launch(storage, before);
  expect(button(/^Salad, rating 0, Well tolerated/)).toBeVisible();
  expect(screen.queryByText("New")).toBeNull();
  screen.unmount();

  const { world } = await launch(storage, after);
  expect(button(/^Acerola, rating 0.*New$/)).toBeVisible();
  expect(button(/^Melon, rating 1/)).toBeVisible();
  expect(button(/^Papaya, rating 0.*has your override$/)).toBeVisible();
  expect(button(/Quince|has a note/)).toBeNull();

  await press(/^Salad, Not rated/);
  expect(screen.getByText("This recipe is incomplete. No longer in the food list: Quince.")).toBeVisible();
  expect(screen.getByText("Melon 100 g, Quince 50 g")).toBeVisible();
  await press("Back");
  await press("Settings");
  await press(/Export a backup/);
  expect(JSON.parse(world.sharedText)).toMatchObject({
    notes: [{ foodId: 18, text: "Only baked" }],
    overrides: [{ foodId: 17, foodName: "Papaya" }],
    ownFoods: [{ definition: { ingredients } }],
  });
});
