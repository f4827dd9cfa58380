import { toDateKey } from "../dates";
import { isBlank } from "../text";
import { ValidationError } from "../ValidationError";

export const BACKUP_FORMAT = "lowtide-backup";
const VERSION = 2;
// Version 1 differs only in the format of its records, which validation upgrades.
const READABLE_VERSIONS = [1, VERSION];

const MAX_MEGABYTE_COUNT = 500;
export const MAX_FILE_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1e6;
// The most that is parsed in one call, which is far above the largest valid record.
export const MAX_RANGE_BYTE_COUNT = 8e6;
// How much of each end of an invalid file is searched for the format's name.
const SAMPLE_BYTE_COUNT = 65536;

const FORMAT_PROPERTY = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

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
  tooLargeToImport: `That file is larger than ${MAX_MEGABYTE_COUNT} MB, which is the most Lowtide can import unless it’s a zip. Check that it’s the right file.`,
  tooLargeToExport: `This backup would be larger than ${MAX_MEGABYTE_COUNT} MB, which is more than Lowtide can import. You can still export your notes as text.`,
};

/** Describes a backup file for `writeExportFile`. It has one record to a line. */
export function createBackupFormat(exportedAt) {
  return {
    name: `${BACKUP_FORMAT}-${toDateKey(exportedAt)}.json`,
    mimeType: "application/json",
    header: `{"format":"${BACKUP_FORMAT}","version":${VERSION},"exportedAt":${exportedAt},"records":[`,
    formatEntry: (record) => `\n${JSON.stringify(record)}`,
    separator: ",",
    footer: "\n]}\n",
    assertSize(byteCount) {
      if (byteCount > MAX_FILE_BYTE_COUNT)
        throw new ValidationError(MESSAGES.tooLargeToExport);
    },
  };
}

export function assertImportableSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT)
    throw new ValidationError(MESSAGES.tooLargeToImport);
}

/** Removes a byte-order mark. With `options.stream`, `bytes` may end inside a character. */
function decodeUtf8(bytes, options) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, options);
  } catch {
    throw new ValidationError(MESSAGES.wrongEncoding);
  }
}

const readRange = (reader, { start, end }) =>
  reader.readBytes(start, end - start);

const readSample = (reader, offset) =>
  new TextDecoder().decode(
    reader.readBytes(Math.max(0, offset), SAMPLE_BYTE_COUNT),
  );

/** Whether the file is a JSON object that names the format near either end. It can still be damaged. */
export function isBackupFile(reader) {
  const head = readSample(reader, 0);
  const tail = readSample(reader, reader.size - SAMPLE_BYTE_COUNT);
  return /^\s*\{/.test(head) && FORMAT_PROPERTY.test(head + tail);
}

/** Throws the ValidationError that names why the file in `reader` is not valid JSON. */
export function refuseInvalidJson(reader) {
  const head = decodeUtf8(reader.readBytes(0, SAMPLE_BYTE_COUNT), {
    stream: true,
  });
  const tail = readSample(reader, reader.size - SAMPLE_BYTE_COUNT);
  if (isBlank(head + tail)) throw new ValidationError(MESSAGES.empty);
  const isBackup = FORMAT_PROPERTY.test(head + tail);
  throw new ValidationError(isBackup ? MESSAGES.damaged : MESSAGES.wrongFile);
}

function parseJson(reader, text) {
  try {
    return JSON.parse(text);
  } catch {
    return refuseInvalidJson(reader);
  }
}

const isInstant = (value) =>
  Number.isInteger(value) && !Number.isNaN(new Date(value).getTime());

/**
 * Parses the root object without the contents of its arrays. Each array becomes
 * `[index]`, where `index` locates its ranges in the outline's `arrays`.
 */
function parseEnvelope(reader, ranges) {
  const byteCount = ranges.reduce(
    (sum, { start, end }) => sum + end - start,
    0,
  );
  if (byteCount > MAX_RANGE_BYTE_COUNT) refuseInvalidJson(reader);
  const text = ranges
    .map((range) => decodeUtf8(readRange(reader, range), { stream: true }))
    .reduce((joined, part, index) => `${joined}${index - 1}${part}`);
  return parseJson(reader, text);
}

/**
 * Returns `{ exportedAt, recordRanges }` for a file and its result from
 * `getOutline`, or throws a ValidationError that names the cause.
 */
export function readEnvelope(reader, outline) {
  if (!outline) refuseInvalidJson(reader);
  const { format, version, exportedAt, records } =
    parseEnvelope(reader, outline.envelopeRanges) ?? {};
  if (format !== BACKUP_FORMAT) throw new ValidationError(MESSAGES.wrongFile);
  if (version > VERSION) throw new ValidationError(MESSAGES.newerFormat);
  if (
    !READABLE_VERSIONS.includes(version) ||
    !isInstant(exportedAt) ||
    !Array.isArray(records)
  ) {
    throw new ValidationError(MESSAGES.damaged);
  }
  return { exportedAt, recordRanges: outline.arrays[records[0]] };
}

/** Returns the records in one of `recordRanges`, not yet validated. */
export function readRecords(reader, range) {
  return parseJson(reader, `[${decodeUtf8(readRange(reader, range))}]`);
}
