const expoPreset = require("jest-expo/jest-preset");

// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "csv-parse",
  "d3-.*",
  "internmap",
  "@shopify/flash-list",
  "@gorhom",
  "@notifee",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  resolver: "react-native-reanimated/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "<rootDir>/test/setup.ts"],
  testTimeout: 60_000,
  // The preset transforms no .mjs file, which is what the d3 packages resolve to.
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES.join("|")}|`)
  ),
};
