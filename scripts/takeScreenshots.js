// Photographs every screen of dist-web into dist-screens/, and joins four of them for the README.
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { launchOptions, PHONE } from "../test/browser/support/chromium.js";
import { drive } from "../test/browser/support/driver.js";
import { serve } from "../test/browser/support/serve.js";
import { tour } from "../test/browser/support/tour.js";

const IN_README = ["light/foods", "light/food", "light/label-result", "dark/profiles"];
const SETTLE_MS = 250;

const fileOf = (name) => `dist-screens/${name}.png`;

const server = await serve("dist-web");
const browser = await chromium.launch(launchOptions);
try {
  for (const colorScheme of ["light", "dark"]) {
    const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, colorScheme });
    await tour(drive(page, server.url), async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: fileOf(`${colorScheme}/${name}`) });
    });
  }
} finally {
  await browser.close();
  server.close();
}

await sharp(IN_README.map(fileOf), { join: { across: IN_README.length, shim: 24, background: "#DEE2E6" } })
  .png({ palette: true })
  .toFile("docs/screens.png");
