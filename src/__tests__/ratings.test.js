import { screen } from "@testing-library/react-native";
import { buildBundle, EXACT_FOODS } from "../../test/fixtureContent.js";
import { button, enter, launch, phoneWith, press } from "../../test/renderApp.js";

jest.useFakeTimers();

const bundle = buildBundle(EXACT_FOODS);

const start = async (settings) =>
  launch(await phoneWith({ activeProfileIds: ["histamine", "fructose"], ...settings }), bundle);

test("ratings of 1 and 3 combine to 3", async () => {
  await start();
  expect(button(/^Mixed, rating 3, Not tolerated/)).toHaveTextContent(/3$/);
});

test("a 0 beside an unrated profile is incomplete, and the detail names the gap", async () => {
  await start();
  expect(button(/^Half known, rating 0, Incomplete/)).toHaveTextContent(/0\?$/);
  await press(/^Half known/);
  expect(screen.getByText("Not rated for Fructose.")).toBeVisible();
});

test("hiding follows the threshold and never takes an unrated food", async () => {
  await start({ hideThreshold: 3 });
  await enter("Hide unsuitable", true, "valueChange");
  expect(screen.getByText("4 foods · 3 hidden")).toBeVisible();
  expect([button(/^Known bad/), button(/^Mixed/)]).toEqual([null, null]);
  expect(button(/^Poor/)).toBeVisible();

  await press("Settings");
  await press(/Minimum rating for hide/);
  await enter("Minimum rating for hide", "0", "valueChange");
  await press("Save");
  await press("Back");
  expect(screen.getByText("3 foods · 4 hidden")).toBeVisible();
  expect(button(/^Poor/)).toBeNull();
  expect(button(/^Unknown, Not rated/)).toHaveTextContent(/–$/);
});

test("2 g per 100 g shows as 3 g in a 150 g portion, and 0.004 g is not 0", async () => {
  await start({ unit: "per100g" });
  await press(/^Sweet,/);
  expect(screen.getByRole("row", { name: "Fructose" })).toHaveTextContent(/BLS 4\.02 g$/);
  expect(screen.getByText("0.004 g")).toBeVisible();
  await press("Per portion");
  expect(screen.getByRole("row", { name: "Fructose" })).toHaveTextContent(/BLS 4\.03 g$/);
  expect(screen.getByRole("row", { name: "Tyramine" })).toHaveTextContent(/n\/a$/);
});

test("an amine shows its amount, its concentration and the food's flags", async () => {
  await start();
  await press(/^Ripe/);
  for (const text of ["6 mg (200 mg/kg)", "Histamine liberator", "DAO inhibitor", "Basis: published figures"])
    expect(screen.getByText(text)).toBeVisible();
});

test("a label with an unrated ingredient is incomplete", async () => {
  const { world } = await start();
  world.clipboard = "half known";
  await press("Check a label", "tab");
  await press("Paste");
  await press("Check");
  expect(screen.getByText("The check is incomplete")).toBeVisible();
  expect(screen.getByText("Not rated for Fructose")).toBeVisible();
});
