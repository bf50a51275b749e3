import { useApi } from "@/hooks/session/use-session";
import { useAdapters } from "@/lib/adapters/context";
import type { PhotoSize, PhotoSource } from "@/lib/media/types";

export function useImageSource(photo: PhotoSource, size: PhotoSize): { uri: string } {
  const api = useApi();
  const { files } = useAdapters();
  return typeof photo === "string"
    ? api.getSource(`/media/${photo}?size=${size}`)
    : { uri: files.getUri(photo) };
}
