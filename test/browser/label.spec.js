import { expect, test } from "./support/fixtures.js";

test("with no profile it asks for one, and then checks its example", async ({ app }) => {
  await app.onboard();
  await app.tab("Check a label");
  await app.tap("Choose profiles");
  await app.profile("Sulfites").click();
  await app.tab("Check a label");
  await app.tap("Try an example");
  await app.tap("Check");
  await app.group("Flagged ingredients").getByRole("button", { name: "E220" }).click();
  await expect(app.group("Affected profiles")).toContainText("Sulfites");
});

test("a pasted label shows flags with reasons, traces apart and unknown words", async ({ app, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.onboard("Egg", "Tree nuts", "Dairy", "Sesame");
  await app.tab("Check a label");
  await app.page.evaluate(() =>
    navigator.clipboard.writeText("barn-laid eggs, roasted pecan butter, zorblax. May contain sesame."),
  );
  await app.tap("Paste");
  await app.tap("Check");
  const flagged = app.group("Flagged ingredients").getByRole("button");
  await expect(flagged).toHaveText([/Egg, 3\. Comes from/, /Tree nuts, 3\./]);
  await expect(app.group("Traces")).toContainText("Sesame, 2.");
  await expect(app.group("Not recognised")).toContainText("zorblax");
  await flagged.first().click();
  await expect(app.heading("Contains egg")).toBeVisible();
});

test("only a label that is wholly understood gets the best verdict", async ({ app }) => {
  await app.onboard("Mustard");
  await app.checkLabel("Rice, water, salt.");
  await expect(app.heading("Nothing found for your profiles")).toBeVisible();
  for (const [label, cause] of [
    ["Rice, spices", "A vague term"],
    ["Reis, Wasser, Salz", "not recognised, so"],
    ["Rice, water (salt,", "looks cut off"],
  ]) {
    await app.checkLabel(label);
    await expect(app.heading("The check is incomplete")).toBeVisible();
    await expect(app.text(cause)).toBeVisible();
  }
  await app.tap("Edit the text");
  await expect(app.field("Ingredient list")).toHaveValue("Rice, water (salt,");
  await app.field("Ingredient list").fill("rice, ".repeat(3400));
  await expect(app.alert).toContainText("more than 20,000 characters");
  await expect(app.button("Check")).toBeDisabled();
});
