import which from "which";

const onPath = ["chromium", "chromium-browser", "google-chrome"].map((name) =>
  which.sync(name, { nothrow: true }),
);
const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
if (!executablePath) throw new Error("Chromium was not found. Put it on your PATH, or set CHROMIUM_PATH.");

export const launchOptions = { executablePath };

export const PHONE = { width: 390, height: 844 };
