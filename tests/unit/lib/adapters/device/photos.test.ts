import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { resolveFile } from "@/lib/adapters/device/local-files";
import { photos } from "@/lib/adapters/device/photos";

import { createTemporaryFile } from "./support";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg" } }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const asset = { uri: "file:///camera.heic", width: 0, height: 0 };

function mockDecodedSize(width: number, height: number) {
  let scale = 1;
  const context = {
    release() {},
    resize(size: { width?: number; height?: number }) {
      scale = size.width ? size.width / width : size.height! / height;
      return context;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format }: { format: string }) => ({
        ...size,
        uri: createTemporaryFile(format),
      });
      return { ...size, saveAsync, release() {} };
    },
  };
  Object.assign(ImageManipulator, { manipulate: () => context });
}

beforeEach(() => {
  mockDecodedSize(800, 600);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
])("a %i by %i photo becomes %i by %i", async (sourceWidth, sourceHeight, width, height) => {
  mockDecodedSize(sourceWidth, sourceHeight);

  expect(await photos.takePhoto()).toMatchObject({ status: "picked", photos: [{ width, height }] });
});

test.each([
  ["denied", true],
  ["blocked", false],
])("a camera refusal is the result %s", async (status, canAskAgain) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await photos.takePhoto()).toEqual({ status });
});

test.each([
  ["cache", false],
  ["document", true],
] as const)(
  "an original in the %s directory has exists %s afterwards",
  async (directory, exists) => {
    const original = new File(Paths[directory], "original.heic");
    original.create();
    picker.launchCameraAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: original.uri }],
    });

    await photos.takePhoto();

    expect(original.exists).toBe(exists);
  },
);

test("closing the library cancels", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhotos(4)).toEqual({ status: "canceled" });
});

test("the selection limit holds when the picker ignores it", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [asset, asset, asset],
  });

  expect(await photos.pickPhotos(2)).toHaveProperty("photos.length", 2);
});

test("a pending photo is stored as a JPEG in the document directory", async () => {
  picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const [photo] = await photos.getPendingPhotos();

  expect(photo).toMatchObject({ directory: "document", mimeType: "image/jpeg" });
  expect(await resolveFile(photo!).text()).toBe("jpeg");
});

test.each([null, { code: "ERR", message: "failed" }, { canceled: true, assets: null }])(
  "the pending result %j has no photos",
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photos.getPendingPhotos()).toEqual([]);
  },
);
