import type { LocalFile } from "../adapters/types";
import type { QueueEntry, SendContext } from "../offline-queue/types";

export type PhotoPayload = {
  photos: LocalFile[];
  /** The server's paths of the photos that are uploaded so far. */
  photoPaths: string[];
};

/** The upload step of a queued write. A retry continues after the last finished photo. */
export async function uploadPhotos<Payload extends PhotoPayload>(
  { payload, locationId }: QueueEntry<Payload>,
  { api, savePayload, reportProgress }: SendContext<Payload>,
): Promise<string[]> {
  let { photoPaths } = payload;
  for (const photo of payload.photos.slice(photoPaths.length)) {
    const onProgress = (fraction: number) =>
      reportProgress((photoPaths.length + fraction) / payload.photos.length);
    photoPaths = [...photoPaths, await api.uploadMedia(photo, locationId, { onProgress })];
    await savePayload({ ...payload, photoPaths });
  }
  return photoPaths;
}
