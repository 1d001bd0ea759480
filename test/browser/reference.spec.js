import { expect, test } from "./support/fixtures.js";

test("every way to write E621 finds it, and its detail lists inactive profiles too", async ({ app }) => {
  await app.onboard("Mastocytosis");
  await app.tab("Additives & Medicines");
  for (const query of ["621", "INS 621", "e-621", "MSG", "E 621"]) {
    await app.field("Search additives").fill("");
    await expect(app.row("E621")).toBeHidden();
    await app.field("Search additives").fill(query);
    await expect(app.row("E621")).toHaveAccessibleName(/glutamate, Mastocytosis rating \d, .*Histamine/);
  }
  await app.row("E621").click();
  await expect(app.group("Affected profiles")).toContainText(/MastocytosisYours.*Histamine/);
});

test("medicines carry their notice, their source and how strong it is", async ({ app }) => {
  const notice = "Do not stop or change a medicine without your doctor or pharmacist.";
  await app.onboard("Salicylate");
  await app.tab("Additives & Medicines");
  await app.tap("Medicines");
  await expect(app.text(notice)).toBeVisible();
  await app.field("Search medicines").fill("zorblax");
  await expect(app.text("Unlisted does not mean harmless. Try")).toBeVisible();
  await app.field("Search medicines").fill("nurofen");
  await app.row("Ibuprofen").click();
  await expect(app.text(notice)).toBeVisible();
  await expect(app.group("How strong the evidence is")).toContainText(/(Strong|Fair): .*\d{4}/);
});

test("every profile links to an article with a heading about it, and with sources", async ({ app }) => {
  const topicOf = (name) => ({ Dairy: "milk" })[name] ?? name.replace(/s$/, "");
  await app.onboard();
  await app.tab("Profiles");
  const links = app.row("Read about");
  await expect(links).toHaveCount(34);
  for (const link of await links.all()) {
    const name = (await link.getAttribute("aria-label")).replace("Read about ", "");
    await link.click();
    await expect(app.page.getByRole("heading", { name: topicOf(name) }).first()).toBeVisible();
    await expect(app.heading("Sources")).toBeVisible();
    await expect(app.text("Updated in data version")).toBeVisible();
    await app.back();
  }
});

const LINKS = [
  {
    name: "Encyclopedia",
    reach: (app) => app.openFood("Crème fraîche"),
    url: /^https:\/\/en\.wikipedia\.org\/wiki\/Special:Search\?go=Go&search=Cr%C3%A8me/,
  },
  { name: "Blog", reach: (app) => app.tab("Articles"), url: /^https:\/\/www\.monashfodmap\.com\/blog\/$/ },
];

for (const { name, reach, url } of LINKS) {
  test.describe(name, () => {
    test.beforeEach(async ({ app, context }) => {
      await context.route(/^https:/, (route) => route.fulfill({ body: "A page" }));
      await app.onboard("Histamine");
      await reach(app);
    });

    test("opens outside the app when online", async ({ app, context }) => {
      const [opened] = await Promise.all([context.waitForEvent("page"), app.row(name).click()]);
      await expect(opened).toHaveURL(url);
      await expect(app.row(name)).toBeEnabled();
    });

    test("says Needs internet when offline, and opens on the next try", async ({ app, context }) => {
      await context.setOffline(true);
      await app.row(name).click();
      await expect(app.text("Needs internet", { exact: true })).toBeVisible();
      expect(context.pages()).toHaveLength(1);
      await expect(app.row(name)).toBeEnabled({ enabled: name !== "Blog" });

      await context.setOffline(false);
      const [opened] = await Promise.all([
        context.waitForEvent("page"),
        app.tap(name === "Blog" ? "Try again" : name),
      ]);
      await expect(opened).toHaveURL(url);
    });

    test("says Needs internet when the browser refuses", async ({ app }) => {
      await app.page.evaluate(() => (window.open = () => null));
      await app.row(name).click();
      await expect(app.alert).toContainText("Needs internet");
    });
  });
}
