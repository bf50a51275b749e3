import { resolveApiUrl } from "@/lib/adapters/device/api-url";

const development = {
  configuredUrl: undefined,
  metroHostUri: "192.168.1.20:8081",
  isDevelopment: true,
};

test("development defaults to port 8000 on Metro's host", () => {
  expect(resolveApiUrl(development)).toBe("http://192.168.1.20:8000");
});

test("a configured URL loses its trailing slash", () => {
  expect(
    resolveApiUrl({
      ...development,
      configuredUrl: "https://example.com/api/",
      isDevelopment: false,
    }),
  ).toBe("https://example.com/api");
});

test.each([undefined, "http://example.com"])("a release build refuses %s", (configuredUrl) => {
  expect(() => resolveApiUrl({ ...development, configuredUrl, isDevelopment: false })).toThrow(
    "EXPO_PUBLIC_API_URL",
  );
});
