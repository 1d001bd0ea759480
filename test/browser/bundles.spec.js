import fs from "node:fs";
import { expect, test } from "@playwright/test";
import { filesIn } from "../../scripts/files.js";

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle holds the app and its database, and nothing from dev/ or test/`, () => {
    const [map] = filesIn(`dist/_expo/static/js/${platform}`, ".map");
    const ours = JSON.parse(fs.readFileSync(map, "utf8")).sources.filter(
      (file) => !file.includes("node_modules"),
    );
    expect(ours).toContain("/src/services/files.js");
    expect(ours.filter((file) => /\/(dev|test|scripts|content|bench|__tests__)\//.test(file))).toEqual([]);

    const { assets } = JSON.parse(fs.readFileSync("dist/metadata.json", "utf8")).fileMetadata[platform];
    expect(assets.map(({ ext }) => ext)).toContain("db");
  });
}
