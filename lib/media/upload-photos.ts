import type { LocalFile } from "../adapters/types";
import { hasErrorCode } from "../api/errors";
import type { QueueEntry, SendContext } from "../offline-queue/types";

export type PhotoPayload = {
  photos: LocalFile[];
  /** The server's paths of the photos that are uploaded so far. */
  photoPaths: string[];
};

/**
 * Uploads a queued write's photos and passes their paths to `attach`. The server deletes an upload
 * that stays unattached, so photos from an earlier attempt are uploaded again when it has lost one.
 */
export async function sendWithPhotos<Payload extends PhotoPayload, Result>(
  entry: QueueEntry<Payload>,
  context: SendContext<Payload>,
  attach: (photoPaths: string[]) => Promise<Result>,
): Promise<Result> {
  try {
    return await attach(await uploadPhotos(entry, context));
  } catch (error) {
    if (!hasErrorCode(error, "media_not_found") || entry.payload.photoPaths.length === 0)
      throw error;
    const payload = { ...entry.payload, photoPaths: [] };
    await context.savePayload(payload);
    return attach(await uploadPhotos({ ...entry, payload }, context));
  }
}

/** A retry continues after the last finished photo. */
async function uploadPhotos<Payload extends PhotoPayload>(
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
