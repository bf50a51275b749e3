import { type PhotoPayload, uploadPhotos } from "@/lib/media/upload-photos";
import type { QueueEntry, SendContext } from "@/lib/offline-queue/types";

const PHOTOS = ["first", "second"].map((path) => ({
  directory: "document" as const,
  path,
  mimeType: "image/jpeg",
}));

function startUpload(photoPaths: string[], failingPath?: string) {
  const context = {
    api: {
      uploadMedia: jest.fn(async (file, _locationId, { onProgress }) => {
        if (file.path === failingPath) throw new Error("Upload failed");
        onProgress(0.5);
        return `${file.path}.jpg`;
      }),
    },
    savePayload: jest.fn(),
    reportProgress: jest.fn(),
  };
  const entry = { locationId: "location", payload: { photos: PHOTOS, photoPaths } };
  const result = uploadPhotos(
    entry as QueueEntry<PhotoPayload>,
    context as unknown as SendContext<PhotoPayload>,
  );
  return { result, ...context };
}

test("progress covers all the photos", async () => {
  const { result, reportProgress } = startUpload([]);
  await result;
  expect(reportProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test("a finished photo is saved before the next one fails", async () => {
  const { result, savePayload } = startUpload([], "second");
  await expect(result).rejects.toThrow("Upload failed");
  expect(savePayload).toHaveBeenLastCalledWith({ photos: PHOTOS, photoPaths: ["first.jpg"] });
});

test("a retry uploads only the remaining photos", async () => {
  const { result, api } = startUpload(["saved.jpg"]);
  expect(await result).toEqual(["saved.jpg", "second.jpg"]);
  expect(api.uploadMedia).toHaveBeenCalledTimes(1);
});
