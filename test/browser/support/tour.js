/** Visits every screen and dialog from a fresh install, and calls `look(name)` on each. */
export async function tour(app, look) {
  async function at(name, landmark) {
    await landmark.first().waitFor();
    await look(name);
  }
  async function inDialog(name, leaveBy) {
    await at(name, app.dialog);
    await app.answer(leaveBy);
  }
  async function visit(name, entry, landmark) {
    await entry.click();
    await at(name, landmark);
    await app.back();
  }

  await app.launch();
  for (const name of ["FODMAPs", "Histamine", "Dairy", "Peanuts"]) await app.profile(name).click();
  await app.text("Welcome to Sitswell").scrollIntoViewIfNeeded();
  await at("onboarding", app.button("Done"));
  await app.tap("Done");
  await app.tap("Fruit");
  await at("foods", app.row("A"));
  await app.tap("All");
  await app.search("zzzz");
  await at("foods-empty", app.button("Clear filters"));

  await app.openFood("Cauliflower");
  await at("food", app.heading("Cauliflower"));
  await app.tap("Try another amount");
  await app.field("Amount in grams").fill("1,000");
  await at("food-amount", app.alert);
  await app.field("Your note").fill("A few florets are fine.");
  await app.button("Encyclopedia").scrollIntoViewIfNeeded();
  await at("food-note", app.button("Save note"));
  await app.back();
  await inDialog("discard", "Discard");
  await app.openFood("Pesto");
  await app.tap("Change Dairy rating");
  await at("override", app.dialog);
  await app.pick("0 · Not a usual ingredient");
  await inDialog("override-allergen", "Lower it");
  await at("food-overridden", app.button("Reset Dairy rating"));
  await app.back();

  await app.tap("Add my own food");
  await app.field("Name").fill("Carrot soup");
  await app.addIngredient("Carrot", "400");
  await app.field("Add an ingredient").fill("leek");
  await at("recipe", app.food("Leek"));
  await app.tap("Product");
  await at("product", app.heading("Your ratings"));
  await app.tap("Recipe");
  await app.tap("Save food");
  await at("own-food", app.field("Your note"));
  await app.tap("Edit my food");
  await app.tap("Delete this food");
  await inDialog("own-food-delete", "Cancel");
  await app.back();
  await app.back();

  await app.tab("Additives & Medicines");
  await at("additives", app.row("E100"));
  await app.field("Search additives").fill("E 621");
  await visit("additive", app.row("E621"), app.heading("Affected profiles"));
  await app.tap("Medicines");
  await at("medicines", app.field("Search medicines"));
  await app.field("Search medicines").fill("ibuprofen");
  await visit("medicine", app.row("Ibuprofen"), app.heading("What it is for"));

  await app.tab("Check a label");
  await at("label", app.button("Try an example"));
  await app.checkLabel(
    "Rice flour, milk fat, onion powder (1%), spices, zorblax, salt. May contain peanuts.",
  );
  await at("label-result", app.text("fructans"));
  await visit(
    "ingredient",
    app.group("Flagged ingredients").getByRole("button", { name: "Milk fat" }),
    app.text("Label ingredient"),
  );

  await app.tab("Articles");
  await at("articles", app.row("Histamine"));
  await visit("article", app.row("Histamine"), app.heading("Sources"));
  await app.tab("Profiles");
  await at("profiles", app.profile("Lupin"));

  await app.tap("Settings");
  await at("settings", app.heading("Settings"));
  await app.row("Minimum rating for hide").click();
  await inDialog("threshold", "Cancel");
  await app.row("Delete all").click();
  await inDialog("delete-all", "Cancel");
  await visit("about", app.row("About"), app.heading("Sources and credits"));
  await app.pickBackup("test/fixtures/backup-v1.json");
  await inDialog("import", "Merge");
  await at("imported", app.alert);
}
