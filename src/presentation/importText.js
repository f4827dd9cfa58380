import { MAX_ENTRY_MEGABYTE_COUNT } from "../domain/import/importErrors";
import { formatCount } from "./formatCount";

const SOURCE_NAMES = {
  keep: "Google Keep",
  simplenote: "Simplenote",
  lowtide: "a Lowtide export",
  text: "text files",
  jsonCanvas: "JSON Canvas",
};

// Each skip code's icon, noun and explanation, in the order shown.
const SKIPPED_ROWS = {
  trashed: ["trash-2", "deleted note", "In the other app’s bin"],
  empty: ["file", "empty note", "Nothing to bring"],
  damaged: ["alert-circle", "damaged note", "Export again to get the rest"],
  emptyCanvas: ["file", "empty canvas file", "Nothing to bring"],
  damagedCanvas: [
    "alert-circle",
    "damaged canvas file",
    "Export again to get the rest",
  ],
  oversizedCanvas: [
    "alert-circle",
    "very large canvas file",
    "Split into smaller canvases, then import",
  ],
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

/** "2 notes and 1 canvas". A count of 0 is left out. */
function describeContent(noteCount, canvasCount) {
  return [
    noteCount > 0 && formatCount(noteCount, "note"),
    canvasCount > 0 && formatCount(canvasCount, "canvas", "canvases"),
  ]
    .filter(Boolean)
    .join(" and ");
}

export function getImportLabel({ add }) {
  // Only ideas and links remain after an import that stopped inside a canvas.
  return `Import ${describeContent(add.note, add.canvas) || "the rest"}`;
}

/** `formatInstant` formats the dates of the notes. A canvas file has none. */
export function describeImportScope(overview, formatInstant) {
  if (overview.noteCount === 0) return "Your own canvases stay as they are.";
  const dates = new Set(
    [overview.firstCreatedAt, overview.lastCreatedAt].map(formatInstant),
  );
  return `From ${[...dates].join(" to ")}. Your own notes stay as they are.`;
}

export function describeOverview({ sources, noteCount, canvasCount }) {
  const origin =
    sources.size === 1 ? SOURCE_NAMES[[...sources][0]] : "your files";
  return `${describeContent(noteCount, canvasCount)} from ${origin}`;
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
    [
      overview.ideaCount,
      "square",
      "idea",
      "Placed so that none hides another. Files, web links and groups come as their names",
    ],
    [
      overview.linkCount,
      "arrow-right",
      "link",
      "Plain arrows become “leads to”",
    ],
    [
      overview.edgeLabelCount,
      "type",
      "link label",
      "Each becomes an idea between the two that it joined",
    ],
  ]);
}

/** `summary` is null where its counts are shown already. */
export function listExcludedRows(
  { attachmentCount, skippedEdgeCount, skippedCounts },
  summary,
) {
  return createRows([
    [
      summary?.unchanged?.note,
      "check",
      "note",
      "Already here, or imported before",
    ],
    [summary?.unchanged?.canvas, "check", "canvas file", "Imported before"],
    [
      skippedEdgeCount,
      "slash",
      "loose link",
      "Repeated, or not between two ideas",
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
