import { useMemo } from "react";

import { useApi } from "@/hooks/session/use-session";
import { useAdapters } from "@/lib/adapters/context";
import type { PhotoSize, PhotoSource } from "@/lib/media/types";

/** Memoized, because a new source object makes the image load again. */
export function useImageSource(photo: PhotoSource, size: PhotoSize): { uri: string } {
  const api = useApi();
  const { files } = useAdapters();
  return useMemo(
    () =>
      typeof photo === "string"
        ? api.getSource(`/media/${photo}?size=${size}`)
        : { uri: files.getUri(photo) },
    [api, files, photo, size],
  );
}
