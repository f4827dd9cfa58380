import { toDateKey } from "../dates";
import { isBlank } from "../text";
import { ValidationError } from "../ValidationError";
import {
  countBytes,
  createFileBuffer,
  MAX_FILE_BYTE_COUNT,
  MAX_MEGABYTE_COUNT,
} from "./fileSize";

const FORMAT = "lowtide-backup";
const VERSION = 1;

const FORMAT_PROPERTY = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);

const MESSAGES = {
  empty:
    "That file is empty. It may not have finished downloading. Download or export it again.",
  wrongFile:
    "That file isn’t a Lowtide backup. Look for one whose name starts with “lowtide-backup” and ends in “.json”.",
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
    version !== VERSION ||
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

/** Parses a picked file. Its size is checked first, when that is known. */
export async function readBackup({ byteCount, readText }) {
  if (byteCount !== null) assertImportableSize(byteCount);
  const text = await readText();
  if (byteCount === null) assertImportableSize(countBytes(text));
  return parseBackup(text);
}
