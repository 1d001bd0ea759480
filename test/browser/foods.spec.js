import { expect, test } from "./support/fixtures.js";

const hideSwitch = (app) => app.page.getByRole("switch", { name: "Hide unsuitable" });
const counts = async (app) => (await app.status.textContent()).match(/\d+/g).map(Number);
const foodRows = (app) => app.page.getByRole("button", { name: /, (rating \d|Not rated),/ });

test("onboarding with histamine and no network opens the whole list, with badges", async ({
  app,
  context,
}) => {
  await app.launch();
  await expect(app.page.getByRole("checkbox")).toHaveCount(34);
  await expect(app.text("guidance, not diagnosis")).toBeVisible();
  await app.page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await app.profile("Histamine").click();
  await app.tap("Done");
  expect((await counts(app))[0]).toBeGreaterThan(2000);
  await expect(foodRows(app).nth(6)).toBeInViewport({ ratio: 1 });
  for (const row of await foodRows(app).all()) await expect(row).toHaveText(/[0-3]$/);
});

test("an override shows with its mark, brings a hidden food back, survives a reload and resets", async ({
  app,
}) => {
  await app.onboard("Histamine");
  await hideSwitch(app).click();
  await app.search("parmigiano");
  await expect(app.text("1 matching food is hidden")).toBeVisible();
  await app.tap("Show hidden");
  await app.openFood("Parmesan");
  await app.override("Histamine", "0 · Well tolerated");
  await expect(app.text("The original is 3: Not tolerated.")).toBeVisible();
  await app.back();
  await hideSwitch(app).click();
  await expect(hideSwitch(app)).toBeChecked();

  await app.launch();
  await expect(hideSwitch(app)).toBeChecked();
  await app.search("parmesan");
  await expect(app.food("Parmesan")).toHaveAccessibleName(/rating 0.*has your override/);
  await app.food("Parmesan").click();
  await app.tap("Reset Histamine rating");
  await expect(app.heading("Not tolerated")).toBeVisible();
  await app.back();
  await expect(app.food("Parmesan")).toBeHidden();
});

test("a food that comes to rate 2 disappears, and the hidden count rises by one", async ({ app }) => {
  await app.onboard("Histamine");
  await hideSwitch(app).click();
  await expect(app.status).toContainText("hidden");
  const [shown, hidden] = await counts(app);
  await app.openFood("Carrot");
  await app.override("Histamine", "2 · Poorly tolerated");
  await app.back();
  await expect(app.food("Carrot")).toBeHidden();
  await app.tap("Clear search");
  await expect(app.status).toHaveText(`${shown - 1} foods · ${hidden + 1} hidden`);
});

test("lowering an allergen asks first, and its override can be reset once the profile is off", async ({
  app,
}) => {
  await app.onboard("Peanuts", "Egg");
  await app.openFood("Peanut butter");
  await app.override("Peanuts", "0 · Not a usual ingredient");
  await app.answer("Cancel");
  await expect(app.heading("Contains peanuts")).toBeVisible();
  await app.override("Peanuts", "2 · Often contains: check the label");
  await app.answer("Lower it");
  await app.back();
  await app.tab("Profiles");
  await app.profile("Peanuts").click();
  await app.tab("Foods");
  await expect(app.food("Peanut butter")).toHaveAccessibleName(
    /rating 0, Not a usual ingredient.*has your override/,
  );
  await app.food("Peanut butter").click();
  await app.tap("Reset Peanuts rating");
  await expect(app.group("Peanuts")).toBeHidden();
});

test("a note is limited, guarded, kept across a reload and deleted by emptying it", async ({ app }) => {
  const note = "<b>Half</b> is fine'); -- 🍏\nNever raw";
  await app.onboard("Fructose");
  await app.openFood("Apple");
  await app.field("Your note").fill("a".repeat(2001));
  await expect(app.alert).toContainText("up to 2,000 characters");
  await expect(app.button("Save note")).toBeDisabled();
  await app.back();
  await app.answer("Keep editing");
  await expect(app.field("Your note")).toHaveValue("a".repeat(2001));
  await app.saveNote(`  ${note}\n`);

  await app.launch();
  await app.search("apple");
  await expect(app.food("Apple")).toHaveAccessibleName(/has a note/);
  await app.food("Apple").click();
  await expect(app.field("Your note")).toHaveValue(note);
  await app.saveNote(" ");
  await app.back();
  await expect(app.food("Apple")).not.toHaveAccessibleName(/has a note/);
});

test("the unit chosen in onboarding is the default, and switching it changes values but no rating", async ({
  app,
}) => {
  await app.launch();
  await app.profile("Lactose").click();
  await app.tap("Per 100 g");
  await app.tap("Done");
  await app.openFood("Milk");
  const value = app.group("Lactose").getByRole("cell");
  const per100g = parseFloat(await value.textContent());
  const portion = Number((await app.text("Portion: ").textContent()).match(/\d+/)[0]);
  await app.tap("Per portion");
  expect(parseFloat(await value.textContent())).toBeCloseTo((per100g * portion) / 100, 1);
  await expect(app.group("Lactose")).toContainText(/^3.*BLS 4\.0.*Basis: published figures/);
});

test("with every profile off, badges show a dash, nothing is hidden and rows show raw values", async ({
  app,
}) => {
  await app.onboard("Histamine");
  await hideSwitch(app).click();
  await app.tab("Profiles");
  await app.profile("Histamine").click();
  await app.tab("Foods");
  await expect(app.status).toContainText(" 0 hidden");
  for (const row of await foodRows(app).all()) await expect(row).toHaveText(/–$/);
  await app.search("apple");
  await expect(app.food("Apple")).toContainText(/Fructose [\d.]+ g/);
  await app.food("Apple").click();
  await expect(app.page.getByRole("table")).toHaveCount(3);
});

test("Skip is remembered, and an empty result offers to clear the filters", async ({ app }) => {
  await app.launch();
  await app.profile("Nickel").click();
  await app.tap("Skip");
  await expect(app.status).toBeVisible();
  await app.launch();
  await expect(app.text("No profile")).toBeVisible();
  await app.tap("Fruit");
  await app.search("weisswurst");
  await expect(app.heading("No foods match. Clear filters?")).toBeVisible();
  await app.tap("Clear filters");
  await app.search("weisswurst");
  await expect(app.food("Weißwurst")).toBeVisible();
});

test("a second tab says why it cannot open, and works once the first is closed", async ({
  app,
  context,
  server,
}) => {
  await app.onboard("Egg");
  const second = await context.newPage();
  await second.goto(server.url);
  await expect(second.getByText("already open in another tab")).toBeVisible();
  await app.page.close();
  await expect(async () => {
    await second.getByRole("button", { name: "Try again" }).click();
    await expect(second.getByRole("textbox", { name: "Search foods" })).toBeVisible();
  }).toPass();
});

test("the list keeps its place under a food's page, and still draws only a screenful", async ({ app }) => {
  await app.onboard();
  await foodRows(app).first().hover();
  await app.page.mouse.wheel(0, 20000);
  await expect(app.row("Açaí")).toBeHidden();
  await app.page.waitForTimeout(500);
  const opened = app.button(await foodRows(app).first().getAttribute("aria-label"));
  await opened.click();
  await app.back();
  await expect(opened).toBeInViewport();
  expect(await foodRows(app).count()).toBeLessThan(80);
});

test("search forgives accents, apostrophes, plurals and typos, and shows the name that matched", async ({
  app,
}) => {
  await app.onboard("Egg");
  for (const [query, name] of [
    ["creme fraiche", "Crème fraîche"],
    ["goat’s milk", "Goat's milk"],
    ["bay leaves", "Bay leaf"],
    ["oat milk", "Oat milk"],
    ["egplant", "Aubergine"],
  ]) {
    await app.search(query);
    await expect(app.food(name)).toBeInViewport();
  }
  await expect(app.food("Aubergine")).toContainText("(eggplant)");
  await expect(app.text("No exact match")).toBeVisible();
});
