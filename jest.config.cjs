const SCREEN_TESTS = "<rootDir>/src/__tests__/";

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/{src,scripts}/**/__tests__/*.test.js"],
      testPathIgnorePatterns: [SCREEN_TESTS],
    },
    {
      displayName: "screens",
      preset: "jest-expo",
      testMatch: [`${SCREEN_TESTS}*.test.js`],
      setupFiles: ["<rootDir>/test/jestSetup.js"],
      // The preset cannot load lucide's .mjs files. These are the same icons as CommonJS.
      moduleNameMapper: {
        "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      },
    },
  ],
};
