import path from "node:path";

// npm runs every script from the project's root.
export const CONTENT_DIR = path.resolve("content");
export const ASSETS_DIR = path.resolve("assets");
export const REFERENCE_DB = path.join(ASSETS_DIR, "reference.db");
