import { deriveId } from "../deriveId";
import { MAX_BODY_LENGTH } from "../note/noteRules";
import { getTagError, MAX_TAGS_PER_NOTE, normalizeTag } from "../note/tags";
import { RECORD_FORMAT } from "../sync/upgradeRecord";
import { countCharacters, isBlank, truncateText } from "../text";

/** The writer of an imported note's first version. */
export const getImportWriterId = (source) => `import-${source}`;

/** Converts line endings to LF and removes NUL characters. */
export function normalizeText(text) {
  return text.replace(/\r\n?/g, "\n").replaceAll("\0", "");
}

/**
 * The start of `text` that fits in a note. It ends at the last line break, or else the
 * last space, if that is in its second half.
 */
function takeFirstPart(text) {
  // The slice bounds the work: a character is at most two code units.
  const start = text.slice(0, 2 * MAX_BODY_LENGTH + 2);
  if (countCharacters(start) <= MAX_BODY_LENGTH) return text;
  // A single grapheme can exceed the limit.
  const part =
    truncateText(start, MAX_BODY_LENGTH) ||
    [...start].slice(0, MAX_BODY_LENGTH).join("");
  const index = [part.lastIndexOf("\n"), part.lastIndexOf(" ")].find(
    (separatorIndex) => separatorIndex > part.length / 2,
  );
  return index === undefined ? part : part.slice(0, index + 1);
}

/** Splits `body` into parts of at most `MAX_BODY_LENGTH` characters. */
export function splitBody(body) {
  const parts = [];
  for (let offset = 0; offset < body.length; offset += parts.at(-1).length)
    parts.push(takeFirstPart(body.slice(offset)));
  return parts.filter((part) => !isBlank(part)).map((part) => part.trimEnd());
}

/**
 * Returns `{ tags, overflow }`. `overflow` has the labels that are too long for a tag,
 * or past a note's limit.
 */
function convertLabels(labels) {
  const names = [...new Set(labels.map(normalizeTag))].filter(
    (name) => name !== "",
  );
  const tags = names
    .filter((name) => !getTagError(name))
    .slice(0, MAX_TAGS_PER_NOTE);
  return { tags, overflow: names.filter((name) => !tags.includes(name)) };
}

/**
 * The sync records of a source note: none if it is blank, and several if it is too
 * long for one. An id depends on the text, so a note that has changed in the other
 * app is added beside its earlier import. A missing or future date becomes `now`.
 */
export function createNoteRecords(note, now) {
  const { tags, overflow } = convertLabels(note.labels ?? []);
  const text = normalizeText(note.body).trim();
  const body =
    overflow.length > 0 ? `${text}\nLabels: ${overflow.join(", ")}` : text;
  const dates = [note.createdAt, note.editedAt].filter(
    (instant) => instant > 0 && instant <= now,
  );
  const createdAt = dates[0] ?? now;
  const updatedAt = Math.max(createdAt, ...dates);
  return splitBody(body).map((part, index) => ({
    format: RECORD_FORMAT,
    type: "note",
    id: deriveId(
      "import",
      JSON.stringify([note.source, note.key, index, part]),
    ),
    updatedAt,
    deleted: false,
    data: {
      // Library lists the newest first, so each part is 1 ms older than the one before
      // it.
      createdAt: createdAt - index,
      body: part,
      tags,
      pinnedAt: note.isPinned ? updatedAt : null,
      // Imported notes make no task suggestions. Undated ones count as recent, and
      // would fill Planner.
      taskSuggestionDismissedAt: updatedAt,
      fieldVersions: { body: [[getImportWriterId(note.source), updatedAt]] },
    },
  }));
}
