import { ApiError } from "@/lib/api/errors";
import { type PhotoPayload, sendWithPhotos } from "@/lib/media/upload-photos";
import type { QueueEntry, SendContext } from "@/lib/offline-queue/types";

const PHOTOS = ["first", "second"].map((path) => ({
  directory: "document" as const,
  path,
  mimeType: "image/jpeg",
}));

function startUpload(photoPaths: string[], { failingPath = "", expiredPath = "" } = {}) {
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
  const result = sendWithPhotos(
    entry as QueueEntry<PhotoPayload>,
    context as unknown as SendContext<PhotoPayload>,
    async (paths) => {
      if (paths.includes(expiredPath)) throw new ApiError(422, "media_not_found");
      return paths;
    },
  );
  return { result, ...context };
}

test("progress covers all the photos", async () => {
  const { result, reportProgress } = startUpload([]);
  await result;
  expect(reportProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test("a finished photo is saved before the next one fails", async () => {
  const { result, savePayload } = startUpload([], { failingPath: "second" });
  await expect(result).rejects.toThrow("Upload failed");
  expect(savePayload).toHaveBeenLastCalledWith({ photos: PHOTOS, photoPaths: ["first.jpg"] });
});

test("a retry uploads only the remaining photos", async () => {
  const { result, api } = startUpload(["saved.jpg"]);
  expect(await result).toEqual(["saved.jpg", "second.jpg"]);
  expect(api.uploadMedia).toHaveBeenCalledTimes(1);
});

test("photos are uploaded again when an earlier upload has expired on the server", async () => {
  const { result } = startUpload(["expired.jpg", "saved.jpg"], { expiredPath: "expired.jpg" });
  expect(await result).toEqual(["first.jpg", "second.jpg"]);
});

test("a refusal of photos that were just uploaded is reported", async () => {
  const { result, api } = startUpload([], { expiredPath: "first.jpg" });
  await expect(result).rejects.toMatchObject({ code: "media_not_found" });
  expect(api.uploadMedia).toHaveBeenCalledTimes(2);
});
