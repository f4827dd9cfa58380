// An entry is a picked file or a file in a zip:
// `{ path, size, modifiedAt, readBytes() }`. Reading one gives source notes, each of
// which is one of:
// - `{ source, key, body }`, with optional `createdAt`, `editedAt`, `labels`,
//   `isPinned` and `attachmentCount`.
// - A canvas, as `parseJsonCanvas` returns it.
// - `{ skipCode }`, for something that is not imported.

import { BACKUP_FORMAT } from "../backup/backupFile";
import { isBlank } from "../text";
import { ImportError, MAX_ENTRY_MEGABYTE_COUNT } from "./importErrors";
import { isJsonCanvas, parseJsonCanvas } from "./sources/jsonCanvasSource";
import { isKeepNote, parseKeepNote } from "./sources/keepSource";
import {
  isMarkdownExport,
  parseMarkdownExport,
} from "./sources/markdownExportSource";
import {
  isSimplenoteExport,
  parseSimplenoteExport,
} from "./sources/simplenoteSource";
import { parseTextFile } from "./sources/textSource";

// A directory, or a file that an operating system or an editor adds.
const METADATA_PATH = /\/$|(?:^|\/)(?:\.[^./]|__MACOSX\/)/;

const getExtension = (path) => path.match(/\.(\w+)$/)?.[1].toLowerCase();

function readText(entry) {
  if (entry.size > MAX_ENTRY_MEGABYTE_COUNT * 1e6)
    throw new ImportError("oversized");
  const bytes = entry.readBytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("encoding");
  }
}

function parseJson(text, errorCode) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(isBlank(text) ? "empty" : errorCode);
  }
}

function readJsonNotes(entry) {
  const json = parseJson(readText(entry), "damaged");
  if (isKeepNote(json)) return [parseKeepNote(json)];
  if (isSimplenoteExport(json)) return parseSimplenoteExport(json);
  if (isJsonCanvas(json)) return [parseJsonCanvas(json, entry)];
  return [
    { skipCode: json?.format === BACKUP_FORMAT ? "backup" : "otherFile" },
  ];
}

function readCanvas(entry) {
  return [parseJsonCanvas(parseJson(readText(entry), "damagedCanvas"), entry)];
}

function readTextNotes(entry) {
  const text = readText(entry);
  return isMarkdownExport(text)
    ? parseMarkdownExport(text)
    : [parseTextFile(text, entry)];
}

const READERS_BY_EXTENSION = new Map([
  ["json", readJsonNotes],
  ["canvas", readCanvas],
  ["txt", readTextNotes],
  ["md", readTextNotes],
  ["markdown", readTextNotes],
]);

/** Returns an iterable of the source notes in `entry`. An unreadable entry gives one `skipCode`. */
function readEntryNotes(entry) {
  if (METADATA_PATH.test(entry.path)) return [];
  const readNotes = READERS_BY_EXTENSION.get(getExtension(entry.path));
  try {
    return readNotes?.(entry) ?? [{ skipCode: "otherFile" }];
  } catch (error) {
    if (error instanceof ImportError) return [{ skipCode: error.code }];
    throw error;
  }
}

/**
 * Yields the source notes of `readEntries()`, in two passes. Keep and Simplenote put
 * .txt copies and a list of labels beside their JSON, so the second pass reads the .txt
 * files, and only if the first found neither source. Each pass also yields null after
 * each entry, so that the caller can report progress.
 */
export function* readSourceNotes(readEntries) {
  const isPlainText = (entry) => getExtension(entry.path) === "txt";
  let isAppExport = false;
  for (const entry of readEntries()) {
    for (const note of isPlainText(entry) ? [] : readEntryNotes(entry)) {
      isAppExport ||=
        ["keep", "simplenote"].includes(note.source) ||
        note.skipCode === "trashed";
      yield note;
    }
    yield null;
  }
  for (const entry of readEntries()) {
    if (isPlainText(entry))
      yield* isAppExport ? [{ skipCode: "otherFile" }] : readEntryNotes(entry);
    yield null;
  }
}
