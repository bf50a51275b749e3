const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const PRODUCTION_DIRECTORIES = ["./app", "./components", "./hooks", "./lib", "./index.tsx"];

module.exports = defineConfig([
  globalIgnores(["server/", "android/", "ios/", "**/dist/", "**/.expo/", "lib/api/schema.d.ts"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
      // Without this the import rules parse every imported package.
      "import/ignore": ["node_modules"],
    },
    rules: {
      // tsc reports these already.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",

      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            {
              target: "./lib",
              from: ["./app", "./components", "./hooks"],
              message: "lib/ must not depend on the layers above it.",
            },
            {
              target: ["./components", "./hooks"],
              from: "./app",
              message: "components/ and hooks/ must not depend on app/.",
            },
            {
              target: PRODUCTION_DIRECTORIES,
              from: ["./dev", "./tests"],
              message: "Production code must not import dev/ or tests/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // jest.mock factories cannot refer to imports.
    files: ["tests/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // A Playwright fixture's `use` callback is not React's, and its first parameter must be a pattern.
    files: ["tests/browser/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
