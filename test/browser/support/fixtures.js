import { test as base, expect } from "@playwright/test";
import { drive } from "./driver.js";
import { serve } from "./serve.js";

export { expect };

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await serve("dist-web");
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],

  // Every test also fails on a console error or warning, and on any request that leaves the app.
  app: async ({ page, server }, provide) => {
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.message));
    page.on(
      "console",
      (message) => ["error", "warning"].includes(message.type()) && complaints.push(message.text()),
    );
    page.on(
      "request",
      (request) =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(server.url) &&
        complaints.push(request.url()),
    );
    await provide(drive(page, server.url));
    expect(complaints).toEqual([]);
  },
});
