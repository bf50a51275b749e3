import { File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "@/lib/adapters/device/files";
import { importFile } from "@/lib/adapters/device/local-files";

import { createTemporaryFile } from "./support";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const request = { url: "https://example.com/media", headers: { Authorization: "Bearer token" } };
const download = { ...request, fileName: "hours.csv", mimeType: "text/csv" };

function createFile(name = "photo.jpg") {
  return importFile(createTemporaryFile("content"), {
    directory: "document",
    name,
    mimeType: "image/jpeg",
  });
}

function mockResponse(response: object) {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response as Response);
}

function mockChunks(chunks: (string | Error)[], contentLength?: string) {
  async function read() {
    const chunk = chunks.shift();
    if (chunk instanceof Error) throw chunk;
    return { done: chunk === undefined, value: Uint8Array.from(Buffer.from(chunk ?? "")) };
  }
  const headers = new Headers(contentLength ? { "Content-Length": contentLength } : {});
  mockResponse({ ok: true, headers, body: { getReader: () => ({ read }) } });
}

afterEach(() => jest.restoreAllMocks());

test("a persisted reference does not contain the container's path", async () => {
  const file = await createFile();

  expect(JSON.stringify(file)).not.toContain(Paths.document.uri);
  expect(files.getUri(file)).toBe(Paths.document.uri + file.path);
});

test("a name cannot leave the file's directory", async () => {
  expect((await createFile('../../a"b.jpg')).path.split("/")[1]).toBe("__.._a_b.jpg");
});

test("deleting a file twice removes only that file", async () => {
  const [file, otherFile] = [await createFile(), await createFile()];

  await files.delete(file);
  await files.delete(file);

  expect([files.exists(file), files.exists(otherFile)]).toEqual([false, true]);
});

test("an upload is multipart, reports progress and resolves for a refusal", async () => {
  const upload = jest.spyOn(File.prototype, "upload").mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 5, totalBytes: 20 });
    return { status: 413, body: "too large", headers: {} };
  });
  const onProgress = jest.fn();

  const result = await files.upload({
    ...request,
    file: await createFile(),
    fields: { locationId: "1" },
    onProgress,
  });

  expect(result).toEqual({ status: 413, body: "too large" });
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(upload.mock.calls[0]?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: { locationId: "1" },
    headers: request.headers,
  });
});

test("a download joins its chunks under the given name, with progress", async () => {
  mockChunks(["a", "bcd"], "4");
  const onProgress = jest.fn();

  const result = await files.download({ ...download, onProgress });

  const file = new File(result.ok ? files.getUri(result.file) : "");
  expect([file.name, await file.text()]).toEqual(["hours.csv", "abcd"]);
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test("a download of unknown size reports no progress", async () => {
  mockChunks(["abcd"]);
  const onProgress = jest.fn();

  await files.download({ ...download, onProgress });

  expect(onProgress).not.toHaveBeenCalled();
});

test("a refused download returns the error body", async () => {
  mockResponse({ ok: false, status: 422, text: async () => "range too long" });

  expect(await files.download(download)).toEqual({
    ok: false,
    status: 422,
    body: "range too long",
  });
});

test("an interrupted download leaves no partial file", async () => {
  const entryCount = Paths.cache.list().length;
  mockChunks(["a", new Error("connection reset")]);

  await expect(files.download(download)).rejects.toThrow("connection reset");
  expect(Paths.cache.list()).toHaveLength(entryCount);
});

test("sharing passes the file's URI and type", async () => {
  const file = await createFile();

  await files.share(file);

  expect(shareAsync).toHaveBeenCalledWith(files.getUri(file), { mimeType: "image/jpeg" });
});
