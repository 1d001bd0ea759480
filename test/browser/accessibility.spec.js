import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures.js";
import { clippedElements, doubleTextSize, smallTargets } from "./support/layoutChecks.js";
import { tour } from "./support/tour.js";

test.describe.configure({ timeout: 400000 });

for (const colorScheme of ["light", "dark"]) {
  test(`every screen and dialog passes axe and has thumb-sized targets, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(smallTargets), screen).toEqual([]);
    });
  });
}

const DEVICES = [
  { name: "a small phone with text at 200%", viewport: { width: 320, height: 568 }, hasLargeText: true },
  { name: "a phone with the keyboard open", viewport: { width: 390, height: 500 } },
  { name: "a tablet with reduced motion", viewport: { width: 1024, height: 768 }, reducedMotion: "reduce" },
];

for (const { name, viewport, hasLargeText, reducedMotion } of DEVICES) {
  test(`everything can be reached and nothing is clipped on ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion });
    if (hasLargeText) await page.addInitScript(doubleTextSize);

    await app.launch();
    await expect(app.button("Skip")).toBeInViewport({ ratio: 1 });
    for (const profile of await page.getByRole("checkbox").all()) await profile.click({ trial: true });
    await tour(app, async (screen) => expect.soft(await page.evaluate(clippedElements), screen).toEqual([]));
  });
}

test("Escape, like Android's back button, closes a dialog without answering it", async ({ app, page }) => {
  await app.onboard("Egg");
  await app.openFood("Egg");
  await app.tap("Change Egg rating");
  await expect(app.dialog).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(app.dialog).toBeHidden();
  await expect(app.button("Reset Egg rating")).toBeHidden();
});
