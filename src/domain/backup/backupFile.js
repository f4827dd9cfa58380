import { toDateKey } from "../dates";
import { isBlank } from "../text";
import { ValidationError } from "../ValidationError";
import {
  createFileBuffer,
  MAX_FILE_BYTE_COUNT,
  MAX_MEGABYTE_COUNT,
} from "./fileSize";

const FORMAT = "lowtide-backup";
const VERSION = 2;
// Version 1 differs only in the format of its records, which validation upgrades.
const READABLE_VERSIONS = [1, VERSION];

const FORMAT_PROPERTY = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);

const MESSAGES = {
  empty:
    "That file is empty. It may not have finished downloading. Download or export it again.",
  wrongFile:
    "That file isn’t a Lowtide backup. Look for one whose name starts with “lowtide-backup” and ends in “.json”.",
  wrongEncoding:
    "That file isn’t UTF-8 text, so its letters would come out wrong. If it’s a backup that was saved again as Windows-1252 (ANSI) or UTF-16, choose the original.",
  damaged:
    "That backup is cut short or damaged. Download or export it again, then choose the new copy.",
  newerFormat:
    "That backup was made by a newer version of Lowtide. Update the app, then choose it again.",
  tooLargeToImport: `That file is larger than ${MAX_MEGABYTE_COUNT} MB, which is the most a Lowtide backup can be. Check that it’s the right file.`,
  tooLargeToExport: `This backup would be larger than ${MAX_MEGABYTE_COUNT} MB, which is more than Lowtide can import. You can still export your notes as text.`,
};

/**
 * Builds a backup from pages of records, one record to a line. Both methods
 * throw a ValidationError once the file would exceed `maxByteCount`.
 */
export function createBackupWriter(
  exportedAt,
  maxByteCount = MAX_FILE_BYTE_COUNT,
) {
  const buffer = createFileBuffer(maxByteCount, MESSAGES.tooLargeToExport);
  buffer.append(
    `{"format":"${FORMAT}","version":${VERSION},"exportedAt":${exportedAt},"records":[`,
  );
  let separator = "";

  return {
    addRecords(records) {
      const lines = records.map((record) => `\n${JSON.stringify(record)}`);
      buffer.append(separator + lines.join(","));
      separator = ",";
    },
    createFile() {
      buffer.append("\n]}\n");
      return {
        name: `${FORMAT}-${toDateKey(exportedAt)}.json`,
        mimeType: "application/json",
        text: buffer.getText(),
      };
    },
  };
}

function parseJson(text) {
  try {
    // `trim` removes a byte-order mark, which JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch {
    const isBackup = FORMAT_PROPERTY.test(text);
    throw new ValidationError(isBackup ? MESSAGES.damaged : MESSAGES.wrongFile);
  }
}

const isInstant = (value) =>
  Number.isInteger(value) && !Number.isNaN(new Date(value).getTime());

/**
 * Returns `{ exportedAt, records }`, with the records not yet validated, or
 * throws a ValidationError that names the cause.
 */
export function parseBackup(text) {
  if (isBlank(text)) throw new ValidationError(MESSAGES.empty);
  const { format, version, exportedAt, records } = parseJson(text) ?? {};
  if (format !== FORMAT) throw new ValidationError(MESSAGES.wrongFile);
  if (version > VERSION) throw new ValidationError(MESSAGES.newerFormat);
  if (
    !READABLE_VERSIONS.includes(version) ||
    !isInstant(exportedAt) ||
    !Array.isArray(records)
  ) {
    throw new ValidationError(MESSAGES.damaged);
  }
  return { exportedAt, records };
}

function assertImportableSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ValidationError(MESSAGES.tooLargeToImport);
  }
}

function decodeUtf8(bytes) {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    throw new ValidationError(MESSAGES.wrongEncoding);
  }
}

/** Parses a picked file. Its size is checked first, when that is known. */
export async function readBackup({ byteCount, readBytes }) {
  if (byteCount !== null) assertImportableSize(byteCount);
  const bytes = await readBytes();
  assertImportableSize(bytes.length);
  return parseBackup(decodeUtf8(bytes));
}
