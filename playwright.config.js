import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./test/browser/support/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: "list",
  use: { viewport: PHONE, launchOptions, actionTimeout: 20000, screenshot: "only-on-failure" },
});
