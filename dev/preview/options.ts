import { format } from "date-fns";

const parameters = new URLSearchParams(window.location.search);

/** The preview's options, from the query string. */
export const previewOptions = {
  apiUrl: getApiUrl(),
  /** Simulates a phone's status bar and safe-area insets. */
  hasFrame: parameters.has("frame"),
  showsGallery: parameters.has("gallery"),
  hasMap: !parameters.has("noMap"),
  statusBarTime: parameters.get("time") ?? format(new Date(), "HH:mm"),
};

function getApiUrl(): string {
  const port = parameters.get("apiPort");
  const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl && !port) return configuredUrl;
  return `http://${window.location.hostname}:${Number(port ?? 8000)}`;
}
