import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { LocalPhoto, PhotoResult, PhotosAdapter } from "../types";
import { deleteTemporaryFile, importFile } from "./local-files";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

export const photos: PhotosAdapter = {
  async takePhoto() {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: canAskAgain ? "denied" : "blocked" };
    return toPhotoResult(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }), 1);
  },

  // The system photo picker needs no permission.
  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
    });
    return toPhotoResult(result, selectionLimit);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? storePhotos(result.assets ?? []) : [];
  },
};

async function toPhotoResult(
  result: ImagePicker.ImagePickerResult,
  selectionLimit: number,
): Promise<PhotoResult> {
  if (result.canceled) return { status: "canceled" };
  // The fallback picker of older Android versions ignores the limit.
  return { status: "picked", photos: await storePhotos(result.assets.slice(0, selectionLimit)) };
}

/** One at a time: a decoded camera photo can take 200 MB. */
async function storePhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<LocalPhoto[]> {
  const storedPhotos: LocalPhoto[] = [];
  for (const { uri } of assets) storedPhotos.push(await storePhoto(uri));
  return storedPhotos;
}

async function storePhoto(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's width and height can be 0; the decoded image's are exact and upright.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > MAX_EDGE_PX) {
      const original = image;
      const longerEdge = image.width >= image.height ? "width" : "height";
      image = await context.resize({ [longerEdge]: MAX_EDGE_PX }).renderAsync();
      original.release();
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = await importFile(uri, {
      directory: "document",
      name: "photo.jpg",
      mimeType: "image/jpeg",
    });
    // The full-size copy has the position in its metadata, and would outlive signing out.
    deleteTemporaryFile(sourceUri);
    return { ...file, width, height };
  } finally {
    image.release();
    context.release();
  }
}
