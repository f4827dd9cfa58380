import { Buffer } from "node:buffer";
import { createPickedFile } from "../../../../dev/fakeFileTransfer";
import { createBackupWriter, parseBackup, readBackup } from "../backupFile";
import { MAX_FILE_BYTE_COUNT } from "../fileSize";

const EXPORTED_AT = new Date(2027, 0, 11, 9, 41).getTime();
const RECORDS = [{ body: "café\r\n👩‍👧" }, { body: '"]}' }, { body: "日本語" }];

function writeBackup(maxByteCount) {
  const writer = createBackupWriter(EXPORTED_AT, maxByteCount);
  writer.addRecords(RECORDS.slice(0, 2));
  writer.addRecords(RECORDS.slice(2));
  return writer.createFile();
}

const { name, text } = writeBackup();
const replaceFields = (fields) =>
  JSON.stringify({ ...JSON.parse(text), ...fields });

test("the file name has the local date", () => {
  expect(name).toBe("lowtide-backup-2027-01-11.json");
});

test("the writer writes version 2", () => {
  expect(JSON.parse(text).version).toBe(2);
});

test.each([
  ["as written", text],
  ["of version 1", replaceFields({ version: 1 })],
  ["with a byte-order mark", `\uFEFF${text}`],
  ["with CRLF", text.replaceAll("\n", "\r\n")],
  ["indented with tabs", JSON.stringify(JSON.parse(text), null, "\t")],
])("parses a backup %s", (_description, variant) => {
  expect(parseBackup(variant)).toEqual({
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
])("refuses %s", (_description, variant, expectedMessage) => {
  expect(() => parseBackup(variant)).toThrow(expectedMessage);
});

test("every truncation after the format name is reported as truncated", () => {
  const minLength = text.indexOf(",");
  for (let length = minLength; length < text.trimEnd().length; length += 1) {
    expect(() => parseBackup(text.slice(0, length))).toThrow("cut short");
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

test("an oversized file is refused without being read", async () => {
  const file = { byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn() };

  await expect(readBackup(file)).rejects.toThrow("larger than 70 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("a file of unknown size is read", async () => {
  const file = { byteCount: null, readBytes: async () => Buffer.from(text) };

  expect((await readBackup(file)).records).toEqual(RECORDS);
});

test("the writer's limit counts the UTF-8 bytes of the whole file", () => {
  const byteCount = Buffer.byteLength(text);

  expect(writeBackup(byteCount).text).toBe(text);
  expect(() => writeBackup(byteCount - 1)).toThrow("would be larger");
});
