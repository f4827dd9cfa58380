import { ValidationError } from "../ValidationError";

export const MAX_ENTRY_MEGABYTE_COUNT = 50;
export const MAX_CANVAS_NODE_COUNT = 5000;
export const MAX_CANVAS_EDGE_COUNT = 10000;

const MESSAGES = {
  damagedZip:
    "That zip is cut short or damaged. Download or export it again, then choose the new copy.",
  encrypted:
    "That zip is locked with a password. Unzip it in your Files app, then choose the notes inside.",
  compression:
    "That zip is packed in a way that Lowtide can’t open. Unzip it in your Files app, then choose the notes inside.",
  oversized: `A file of notes can be up to ${MAX_ENTRY_MEGABYTE_COUNT} MB, and that one is larger. Split it into smaller files, then choose those.`,
  encoding:
    "That file isn’t UTF-8 text, so its letters would come out wrong. If it was saved as Windows-1252 (ANSI) or UTF-16, save it again as UTF-8.",
  damaged:
    "That file is cut short or damaged. Download or export it again, then choose the new copy.",
  damagedCanvas:
    "That canvas is cut short, or isn’t a JSON Canvas file. Export it again, then choose the new copy.",
  oversizedCanvas: `A canvas can have up to ${MAX_CANVAS_NODE_COUNT.toLocaleString("en")} cards and ${MAX_CANVAS_EDGE_COUNT.toLocaleString("en")} links, and that one has more. Split it into smaller canvases, then choose those.`,
  backup:
    "That’s a Lowtide backup. Unzip it if it’s zipped, then choose it on its own.",
  trashed:
    "Every note there is in the other app’s bin, so there’s nothing to import. Restore them there, then export again.",
  empty: "That file is empty, or its notes are, so there’s nothing to import.",
  emptyCanvas: "That canvas has no words on it, so there’s nothing to import.",
  noNotes:
    "Lowtide found no notes there. It reads its own backups, Google Keep and Simplenote exports, and .txt, .md or .canvas files.",
};

/** A file or a zip entry that cannot be imported. `code` is a key of `MESSAGES`. */
export class ImportError extends ValidationError {
  constructor(code) {
    super(MESSAGES[code]);
    this.code = code;
  }
}

/** The error for picked files that hold no notes. `skippedCounts` maps codes to counts. */
export function createNoNotesError(skippedCounts) {
  const code = Object.keys(MESSAGES).find((key) => key in skippedCounts);
  return new ImportError(code ?? "noNotes");
}
