import { Buffer } from "node:buffer";
import fc from "fast-check";
import {
  createFakeFileTransfer,
  createPickedFile,
} from "../../../../dev/fakeFileTransfer";
import {
  createBackupFormat,
  MAX_FILE_BYTE_COUNT,
  MAX_RANGE_BYTE_COUNT,
} from "../../../domain/backup/backupFile";
import { writeExportFile } from "../../backup/writeExportFile";
import { readBackup } from "../readBackup";

const EXPORTED_AT = new Date(2027, 0, 11, 9, 41).getTime();
const RECORDS = [{ body: "café\r\n👩‍👧" }, { body: '"]}' }, { body: "日本語" }];

const text = JSON.stringify({
  format: "lowtide-backup",
  version: 2,
  exportedAt: EXPORTED_AT,
  records: RECORDS,
});

async function parseFile(file) {
  const { exportedAt, readBatches } = await readBackup(file);
  return { exportedAt, records: [...readBatches(50)].flat() };
}

const parseText = (content) => parseFile(createPickedFile({ text: content }));
const replaceFields = (fields) =>
  JSON.stringify({ ...JSON.parse(text), ...fields });

test("reads what export wrote in several pages", async () => {
  const fileTransfer = createFakeFileTransfer();
  const file = await writeExportFile(
    fileTransfer,
    createBackupFormat(EXPORTED_AT),
    (writeEntries) => {
      writeEntries(RECORDS.slice(0, 2));
      writeEntries(RECORDS.slice(2));
    },
  );
  await file.share();

  expect(
    (await parseFile(createPickedFile(fileTransfer.files[0]))).records,
  ).toEqual(RECORDS);
});

test.each([
  ["on one line", text],
  [
    "with its keys reversed",
    JSON.stringify(
      Object.fromEntries(Object.entries(JSON.parse(text)).reverse()),
    ),
  ],
  [
    "with other properties",
    JSON.stringify({
      a: [[1], 2],
      b: { records: [3, 4] },
      ...JSON.parse(text),
      c: [],
    }),
  ],
  ["of version 1", replaceFields({ version: 1 })],
  ["with a byte-order mark", `\uFEFF${text}`],
  [
    "with CRLF",
    JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n"),
  ],
  ["indented with tabs", JSON.stringify(JSON.parse(text), null, "\t")],
])("parses a backup %s", async (_description, variant) => {
  expect(await parseText(variant)).toEqual({
    exportedAt: EXPORTED_AT,
    records: RECORDS,
  });
});

test.each([
  ["an empty file", "", "is empty"],
  ["only a byte-order mark", "\uFEFF\r\n", "is empty"],
  ["plain text", "milk, eggs", "isn’t a Lowtide backup"],
  ["JSON null", "null", "isn’t a Lowtide backup"],
  ["another format", replaceFields({ format: "x" }), "isn’t a Lowtide backup"],
  ["a later version", replaceFields({ version: 3 }), "newer version"],
  ["no version", replaceFields({ version: undefined }), "damaged"],
  ["no records", replaceFields({ records: {} }), "damaged"],
  ["an invalid exportedAt", replaceFields({ exportedAt: 9e15 }), "damaged"],
])("refuses %s", async (_description, variant, expectedMessage) => {
  await expect(parseText(variant)).rejects.toThrow(expectedMessage);
});

test("every truncation after the format name is reported as truncated", async () => {
  const minLength = text.indexOf(",");
  for (let length = minLength; length < text.trimEnd().length; length += 1) {
    await expect(parseText(text.slice(0, length))).rejects.toThrow("cut short");
  }
});

test.each([
  ["Windows-1252", Buffer.from(replaceFields({ records: ["Café"] }), "latin1")],
  ["UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le")],
  ["UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le").swap16()],
])("the refusal of a backup in %s names it", async (encoding, bytes) => {
  await expect(readBackup(createPickedFile({ bytes }))).rejects.toThrow(
    encoding,
  );
});

test("a file that ends inside a character is reported as truncated", async () => {
  const allBytes = Buffer.from(text);
  const bytes = allBytes.subarray(0, allBytes.indexOf("日") + 1);

  await expect(readBackup(createPickedFile({ bytes }))).rejects.toThrow(
    "cut short",
  );
});

test("an oversized file is refused without being opened", async () => {
  const file = { size: MAX_FILE_BYTE_COUNT + 1, openReader: jest.fn() };

  await expect(readBackup(file)).rejects.toThrow("larger than 500 MB");
  expect(file.openReader).not.toHaveBeenCalled();
});

test("an oversized file of unknown size is refused without being read", async () => {
  const openReader = async () => ({ size: MAX_FILE_BYTE_COUNT + 1 });

  await expect(readBackup({ size: null, openReader })).rejects.toThrow(
    "larger than 500 MB",
  );
});

test("export refuses a backup that import would refuse", () => {
  const { assertSize } = createBackupFormat(EXPORTED_AT);

  expect(() => assertSize(MAX_FILE_BYTE_COUNT + 1)).toThrow("would be larger");
});

test("an entry too large for one range is refused", async () => {
  const records = ["x".repeat(MAX_RANGE_BYTE_COUNT * 1.1)];

  await expect(parseText(replaceFields({ records }))).rejects.toThrow(
    "damaged",
  );
});

test.each([
  ["cut short", 0x7e],
  ["isn’t UTF-8", 0xe9],
])(
  "damage in the last of many ranges is refused as %j",
  async (message, byte) => {
    const records = [...Array(20000).fill("some padding"), 7];
    const bytes = Buffer.from(replaceFields({ records }));
    bytes[bytes.lastIndexOf("7")] = byte;

    await expect(readBackup(createPickedFile({ bytes }))).rejects.toThrow(
      message,
    );
  },
);

test("reads any records as JSON.parse does, wherever a chunk ends", async () => {
  const property = fc.asyncProperty(
    fc.array(
      fc.jsonValue({ stringUnit: fc.constantFrom(...'"\\[]{},é日🌊') }),
      { minLength: 3 },
    ),
    fc.integer({ min: 65300, max: 65500 }),
    fc.constantFrom("", "\t"),
    async (values, paddingLength, indent) => {
      const records = ["x".repeat(paddingLength), ...values];
      const content = JSON.stringify(
        { ...JSON.parse(text), records },
        null,
        indent,
      );

      expect((await parseText(content)).records).toEqual(
        JSON.parse(content).records,
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
