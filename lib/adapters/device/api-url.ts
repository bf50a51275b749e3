const DEVELOPMENT_API_PORT = 8000;

type ApiUrlSources = {
  configuredUrl: string | undefined;
  /** Metro's `host:port`. */
  metroHostUri: string | undefined;
  isDevelopment: boolean;
};

export function resolveApiUrl({
  configuredUrl,
  metroHostUri,
  isDevelopment,
}: ApiUrlSources): string {
  if (!isDevelopment && !configuredUrl?.startsWith("https://")) {
    throw new Error("EXPO_PUBLIC_API_URL must be an https URL in a release build");
  }
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  const { hostname } = new URL(`http://${metroHostUri ?? "localhost"}`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
