import { buildBundle, EXACT_FOODS } from "../fixtureContent.js";
import { drive } from "./support/driver.js";
import { expect, test } from "./support/fixtures.js";
import { withDatabase } from "./support/otherDatabase.js";
import { serve } from "./support/serve.js";

test("ratings combine and values scale, on foods with exact figures", async ({ page }) => {
  const server = await serve("dist-web", await withDatabase(buildBundle(EXACT_FOODS).assetId));
  const app = drive(page, server.url);
  await app.onboard("Histamine", "Fructose");
  await expect(app.food("Mixed")).toHaveText(/Not tolerated3$/);
  await expect(app.food("Half known")).toHaveText(/Incomplete0\?$/);

  await app.openFood("Sweet");
  const fructose = page.getByRole("row", { name: /^Fructose/ }).getByRole("cell");
  await app.tap("Per 100 g");
  await expect(fructose).toHaveText("2 g");
  await app.tap("Per portion");
  await expect(fructose).toHaveText("3 g");
  server.close();
});
