import { Buffer } from "node:buffer";
import { createFileTransfer } from "../createFileTransfer";

const FILE = { name: "backup.json", mimeType: "application/json", text: "{}" };
// Not valid UTF-8, so any decoding in the adapter would change it.
const BYTES = Uint8Array.of(0x43, 0xe9);
const ASSET = { name: "backup.json", size: 2, uri: "file:///cache/1.json" };

function createAdapter({
  shareResult = { success: true },
  pickResult = { canceled: false, assets: [ASSET] },
  response = { ok: true, arrayBuffer: async () => BYTES.buffer },
} = {}) {
  const share = { open: jest.fn(async () => shareResult) };
  const documentPicker = { getDocumentAsync: jest.fn(async () => pickResult) };
  jest.spyOn(globalThis, "fetch").mockReset().mockResolvedValue(response);
  const fileTransfer = createFileTransfer({ share, documentPicker });
  return { fileTransfer, share, documentPicker };
}

afterEach(() => jest.restoreAllMocks());

test("shares a named file from internal storage", async () => {
  const { fileTransfer, share } = createAdapter();

  expect(await fileTransfer.shareFile(FILE)).toBe(true);

  expect(share.open).toHaveBeenCalledWith({
    urls: ["data:application/json;base64,e30="],
    filenames: ["backup.json"],
    type: "application/json",
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test("encodes text as UTF-8 across chunk boundaries", async () => {
  const { fileTransfer, share } = createAdapter();
  const text = "café 日本語 👩‍👧".repeat(3000);

  await fileTransfer.shareFile({ ...FILE, text });

  const [, base64] = share.open.mock.calls[0][0].urls[0].split(",");
  expect(base64).toBe(Buffer.from(text).toString("base64"));
});

test("a cancelled share resolves to false", async () => {
  const { fileTransfer } = createAdapter({
    shareResult: { success: false, dismissedAction: true },
  });

  expect(await fileTransfer.shareFile(FILE)).toBe(false);
});

test("a cancelled pick resolves to null", async () => {
  const { fileTransfer } = createAdapter({
    pickResult: { canceled: true, assets: null },
  });

  expect(await fileTransfer.pickFile()).toBeNull();
});

test("picking reports the size without reading the file", async () => {
  const { fileTransfer } = createAdapter();

  expect(await fileTransfer.pickFile()).toMatchObject({ byteCount: 2 });
  expect(fetch).not.toHaveBeenCalled();
});

test("readBytes reads the picker's copy in the cache directory", async () => {
  const { fileTransfer, documentPicker } = createAdapter();
  const file = await fileTransfer.pickFile();

  expect(await file.readBytes()).toEqual(BYTES);
  expect(fetch).toHaveBeenCalledWith(ASSET.uri);
  expect(documentPicker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});

test("readBytes rejects when the copy is missing", async () => {
  const { fileTransfer } = createAdapter({
    response: { ok: false, status: 404 },
  });
  const file = await fileTransfer.pickFile();

  await expect(file.readBytes()).rejects.toThrow("status 404");
});
