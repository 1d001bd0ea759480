import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const OUTSIDE_THE_APP = ["**/dev/**", "**/test/**", "**/scripts/**", "**/content/**"];
const banned = (...groups) => ({
  "no-restricted-imports": ["error", { patterns: [...OUTSIDE_THE_APP, ...groups] }],
});

export default defineConfig([
  globalIgnores(["dist/", "dist-*/", "**/.expo/", "test-results/"]),
  expo,
  {
    rules: {
      "import/named": "error",
      "no-shadow": "error",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  { ignores: ["src/**"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.test.js", "test/{jestSetup,renderApp}.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },

  // Imports run one way: screens, store, services, rules.
  { files: ["src/**"], ignores: ["**/__tests__/**"], rules: banned() },
  { files: ["src/screens/**", "src/components/**"], rules: banned("**/services/**") },
  {
    files: ["src/rules/**"],
    ignores: ["**/__tests__/**"],
    rules: banned("react*", "expo*", "**/services/**", "**/store/**"),
  },
]);
