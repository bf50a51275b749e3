import { useCallback, useState } from "react";

import { PhotoViewer } from "@/components/media/PhotoViewer";
import type { PhotoSource } from "@/lib/media/types";

/** Render `photoViewer` anywhere in the screen. `openPhotos` is stable. */
export function usePhotoViewer() {
  const [photos, setPhotos] = useState<readonly PhotoSource[]>([]);
  const [index, setIndex] = useState<number | null>(null);

  const openPhotos = useCallback((nextPhotos: readonly PhotoSource[], nextIndex = 0) => {
    setPhotos(nextPhotos);
    setIndex(nextIndex);
  }, []);

  const photoViewer = <PhotoViewer photos={photos} index={index} onIndexChange={setIndex} />;
  return { openPhotos, photoViewer };
}
