const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

/** Packages that publish only ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "expo",
  "github-slugger",
  "marked",
  "react-native",
  "standard-navigation",
];

function createProject(displayName, preset, directory, setupFiles = []) {
  const { watchPlugins, ...options } = preset;
  return {
    ...options,
    displayName,
    testMatch: [`<rootDir>/${directory}/**/*.test.{ts,tsx}`],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/preview/"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/setup/native-modules.ts",
      "<rootDir>/tests/setup/native-fetch.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/setup/testing-library.ts", ...setupFiles],
  };
}

module.exports = {
  // The first render in a file transpiles React Native, and acceptance tests start a server.
  testTimeout: 120_000,
  projects: [
    createProject("ios", iosPreset, "tests/unit"),
    createProject("android", androidPreset, "tests/unit"),
    createProject("acceptance", iosPreset, "tests/acceptance", [
      "<rootDir>/tests/setup/acceptance.ts",
    ]),
  ],
};
