import fs from "node:fs";
import { expect, test } from "./support/fixtures.js";

test("milk says how much is tolerated, and the rating follows a tried amount", async ({ app }) => {
  await app.onboard("Lactose");
  await app.openFood("Milk");
  const [, grams] = (await app.text("Well tolerated up to").textContent()).match(/up to (\d+) g \(.+\)/);
  await expect(app.page.getByRole("img", { name: `Rated 0 up to ${grams} g` })).toBeVisible();
  await app.tap("Try another amount");
  for (const [typed, shown] of [
    [grams, grams],
    ["12,5", "12.5"],
  ]) {
    await app.field("Amount in grams").fill(typed);
    await expect(app.group("Lactose")).toContainText(`Well tolerated at ${shown} g`);
    await expect(app.page.getByRole("table", { name: `In ${shown} g` }).getByRole("cell")).toHaveText(
      /^0\.\d+ g$/,
    );
  }
  for (const [typed, reason] of [
    ["1,000", "thousands or decimals"],
    ["1,2,3", "not a number"],
    ["-5", "more than 0"],
    ["", "Enter an amount"],
  ]) {
    await app.field("Amount in grams").fill(typed);
    await expect(app.alert).toContainText(reason);
  }
  await app.back();
  await expect(app.food("Milk")).toHaveAccessibleName(/rating 3/);
});

test("onion leads to chives", async ({ app }) => {
  await app.onboard("FODMAPs");
  await app.openFood("Onion");
  await app
    .group("Try instead")
    .getByRole("button", { name: /^Chives, rating 0/ })
    .click();
  await expect(app.heading("Well tolerated")).toBeVisible();
  await expect(app.group("Try instead")).toBeHidden();
});

test("starred foods gather under a chip, sort by tolerance and are shared as text", async ({ app }) => {
  await app.onboard("Fructose");
  for (const name of ["Apple", "White rice"]) {
    await app.openFood(name);
    await app.tap("Star this food");
    if (name === "Apple") await app.saveNote("A private note");
    await app.back();
  }
  await app.tap("Clear search");
  await app.tap("Notes & overrides");
  await expect(app.status).toHaveText("1 food");
  await app.tap("Starred");
  const gap = async () =>
    (await app.food("White rice").boundingBox()).y - (await app.food("Apple").boundingBox()).y;
  await expect.poll(gap).toBeGreaterThan(0);
  await app.row("Sorted A–Z").click();
  await expect.poll(gap).toBeLessThan(0);
  const text = fs.readFileSync(await app.download("Share this list"), "utf8");
  expect(text).toContain("rated for: Fructose\n\nWell tolerated\n- White rice\n\nNot tolerated\n- Apple\n");
  expect(text).not.toContain("private");
});

test("a recipe adds up its ingredients, names the one to blame, and is edited, hidden and deleted", async ({
  app,
}) => {
  await app.onboard("Lactose");
  await app.tap("Add my own food");
  await app.tap("Save food");
  await expect(app.text("Give it a name.")).toBeVisible();
  await app.field("Name").fill("Zuppa mia");
  await app.addIngredient("Carrot", "200");
  await app.addIngredient("Milk", "20,5");
  await app.tap("Save food");
  await expect(app.heading("Well tolerated")).toBeVisible();
  await app.saveNote("Freezes well");

  await app.tap("Edit my food");
  await app.addIngredient("Goat's milk", "12");
  await app.tap("Save food");
  await expect(app.heading("Moderately tolerated")).toBeVisible();
  await expect(app.text("Most to blame: milk")).toBeVisible();
  await app.override("Lactose", "3 · Not tolerated");
  await expect(app.heading("Not tolerated")).toBeVisible();

  await app.launch();
  await app.page.getByRole("switch").click();
  await app.search("zuppa mia");
  await app.tap("Show hidden");
  await app.food("Zuppa mia").click();
  await app.field("Your note").fill("Unsaved, and soon of no use");
  await app.tap("Edit my food");
  await app.tap("Delete this food");
  await app.answer("Delete");
  await expect(app.heading("No foods match. Clear filters?")).toBeVisible();
});

test("a product carries the user's ratings, and a profile left out stays unknown", async ({ app }) => {
  await app.onboard("Histamine", "Egg");
  await app.search("zorb bar");
  await app.tap("Add it as my own food");
  await app.tap("Product");
  await app.row("Histamine,").click();
  await app.pick("0 · Well tolerated");
  await app.back();
  await app.answer("Keep editing");
  await app.tap("Save food");
  await expect(app.text("Not rated for Egg.")).toBeVisible();
  await app.back();
  await expect(app.food("zorb bar")).toHaveAccessibleName(/rating 0, Incomplete/);
});

test("a recipe cannot turn green by a half-added ingredient or by overrides", async ({ app }) => {
  await app.onboard("Gluten", "Histamine");
  await app.tap("Add my own food");
  await app.field("Name").fill("Zorb bake");
  await app.addIngredient("Oats", "100");
  await app.field("Add an ingredient").fill("pasta");
  await app.tap("Save food");
  await expect(app.text("Tap a match to add this ingredient")).toBeVisible();
  await app.tap("Clear search");
  await app.tap("Save food");
  await app.override("Gluten", "0 · Not a usual ingredient");
  await app.answer("Lower it");

  await app.tap("Edit my food");
  await app.addIngredient("Pasta", "300");
  await app.tap("Save food");
  await expect(app.heading("Contains gluten")).toBeVisible();
  await app.back();

  await app.openFood("Oats");
  await app.override("Histamine", "3 · Not tolerated");
  await app.back();
  await app.openFood("Zorb bake");
  await expect(app.group("Histamine")).toContainText(/^3.*Made with oats. That follows your own rating./);
});
