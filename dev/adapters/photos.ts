import type { LocalPhoto, PhotoResult, PhotosAdapter } from "@/lib/adapters/types";

import type { FakeFileSystem } from "./file-system";
import { promptForPermission } from "./permissions";
import photoSamples from "./samples/photos.json";
import type { DeviceStore, SamplePhotoName } from "./state";

const SAMPLE_NAMES = Object.keys(photoSamples) as SamplePhotoName[];

export function createFakePhotos(store: DeviceStore, fileSystem: FakeFileSystem): PhotosAdapter {
  let pickCount = 0;

  function storePhoto(name: SamplePhotoName): LocalPhoto {
    const { base64, width, height } = photoSamples[name];
    const file = fileSystem.write("document", {
      name: `${name}.jpg`,
      mimeType: "image/jpeg",
      base64,
    });
    return { ...file, width, height };
  }

  function pickNextPhotos(selectionLimit: number): PhotoResult {
    const { nextPhotos } = store.getState();
    store.setState({ nextPhotos: [] });
    if (!nextPhotos) return { status: "canceled" };
    const names =
      nextPhotos.length > 0
        ? nextPhotos
        : SAMPLE_NAMES.slice(pickCount++ % SAMPLE_NAMES.length).slice(0, 1);
    return { status: "picked", photos: names.slice(0, selectionLimit).map(storePhoto) };
  }

  return {
    async takePhoto() {
      const status = promptForPermission(store, "camera");
      return status === "denied" || status === "blocked" ? { status } : pickNextPhotos(1);
    },
    pickPhotos: async (selectionLimit) => pickNextPhotos(selectionLimit),
    async getPendingPhotos() {
      const { pendingPhotos } = store.getState();
      store.setState({ pendingPhotos: [] });
      return pendingPhotos.map(storePhoto);
    },
  };
}
