import { getDocumentAsync } from "expo-document-picker";

import { documentPicker } from "@/lib/adapters/device/document-picker";
import { resolveFile } from "@/lib/adapters/device/local-files";

import { createTemporaryFile } from "./support";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a picked document keeps its name and reports its size", async () => {
  const asset = { uri: createTemporaryFile("12345"), name: "Kasos uždarymas.pdf", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const document = await documentPicker.pickDocument(["application/pdf"]);

  expect(document).toMatchObject({ name: "Kasos uždarymas.pdf", sizeBytes: 5 });
  expect(resolveFile(document!).name).toBe("Kasos uždarymas.pdf");
});

test("canceling resolves to null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument(["application/pdf"])).toBeNull();
});
