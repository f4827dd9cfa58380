import { MAX_ENTRY_MEGABYTE_COUNT } from "../domain/import/importErrors";
import { formatCount } from "./formatCount";

const SOURCE_NAMES = {
  keep: "Google Keep",
  simplenote: "Simplenote",
  lowtide: "a Lowtide export",
  text: "text files",
};

// Each skip code's icon, noun and explanation, in the order shown.
const SKIPPED_ROWS = {
  trashed: ["trash-2", "deleted note", "In the other app’s bin"],
  empty: ["file", "empty note", "Nothing to bring"],
  damaged: ["alert-circle", "damaged note", "Export again to get the rest"],
  damagedZip: [
    "alert-circle",
    "damaged file",
    "Download the zip again to get the rest",
  ],
  encrypted: ["lock", "locked file", "Unzip with the password, then import"],
  compression: [
    "archive",
    "tightly packed file",
    "Unzip in your Files app, then import",
  ],
  oversized: [
    "alert-circle",
    "very large file",
    `Over ${MAX_ENTRY_MEGABYTE_COUNT} MB`,
  ],
  encoding: [
    "alert-circle",
    "unreadable file",
    "Save as UTF-8 text, then import",
  ],
  backup: ["archive", "Lowtide backup", "Import each on its own, unzipped"],
  otherFile: [
    "file",
    "other file",
    "Such as pictures, and copies of the notes",
  ],
};

function createRows(rows) {
  return rows
    .filter(([count]) => count > 0)
    .map(([count, icon, noun, detail]) => ({
      icon,
      title: formatCount(count, noun),
      detail,
    }));
}

export function describeOverview({ sources, recordCount }) {
  const origin =
    sources.size === 1 ? SOURCE_NAMES[[...sources][0]] : "your files";
  return `${formatCount(recordCount, "note")} from ${origin}`;
}

export function listIncludedRows(overview) {
  return createRows([
    [overview.checklistCount, "check-square", "checklist", "Ticks are kept"],
    [overview.tags.size, "tag", "label", "Labels become tags"],
    [overview.pinnedCount, "bookmark", "pinned note", "Pins are kept"],
    [
      overview.splitCount,
      "scissors",
      "very long note",
      "Split into parts, with nothing cut",
    ],
  ]);
}

/** `summary` is null where its counts are shown already. */
export function listExcludedRows({ attachmentCount, skippedCounts }, summary) {
  return createRows([
    [
      summary?.unchanged?.note,
      "check",
      "note",
      "Already here, or imported before",
    ],
    [
      attachmentCount,
      "image",
      "attachment",
      "Pictures and recordings stay behind. Their notes come in, and name the file",
    ],
    ...Object.entries(SKIPPED_ROWS).map(([code, row]) => [
      skippedCounts[code],
      ...row,
    ]),
  ]);
}
