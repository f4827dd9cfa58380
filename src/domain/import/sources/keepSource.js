import { z } from "zod/v3";
import { toSingleLine } from "../../text";

const ARCHIVED_LABEL = "archived";

const createListSchema = (shape) => z.array(z.object(shape)).default([]);
const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? "");
const microsecondsSchema = z.coerce.number().catch(0);

const NOTE_SCHEMA = z.object({
  title: textSchema,
  textContent: textSchema,
  listContent: createListSchema({
    text: textSchema,
    isChecked: z.boolean().optional(),
  }),
  annotations: createListSchema({ url: textSchema }),
  attachments: createListSchema({ filePath: textSchema }),
  labels: createListSchema({ name: textSchema }),
  isTrashed: z.boolean().optional(),
  isPinned: z.boolean().optional(),
  isArchived: z.boolean().optional(),
  createdTimestampUsec: microsecondsSchema,
  userEditedTimestampUsec: microsecondsSchema,
});

/** Takeout translates its directory names, so a note is recognized by its fields. */
export function isKeepNote(json) {
  return json?.userEditedTimestampUsec !== undefined;
}

function formatBody({
  title,
  textContent,
  listContent,
  annotations,
  attachments,
}) {
  const checklistLines = listContent
    .filter(({ text }) => text.trim() !== "")
    .map(
      ({ text, isChecked }) =>
        `- [${isChecked ? "x" : " "}] ${toSingleLine(text)}`,
    );
  const lines = [title, textContent, ...checklistLines];
  const urls = new Set(annotations.map(({ url }) => url));
  return [
    ...lines,
    ...[...urls].filter((url) => !lines.some((line) => line.includes(url))),
    ...attachments.map(
      ({ filePath }) => `Attachment in Google Keep: ${filePath}`,
    ),
  ]
    .filter((line) => line !== "")
    .join("\n");
}

/** Converts one note of a Google Keep Takeout to a source note. */
export function parseKeepNote(json) {
  const { success, data: note } = NOTE_SCHEMA.safeParse(json);
  if (!success) return { skipCode: "damaged" };
  if (note.isTrashed) return { skipCode: "trashed" };
  const labels = note.labels.map(({ name }) => name);
  return {
    source: "keep",
    key: note.createdTimestampUsec || note.userEditedTimestampUsec,
    body: formatBody(note),
    createdAt: Math.floor(note.createdTimestampUsec / 1000),
    editedAt: Math.floor(note.userEditedTimestampUsec / 1000),
    labels: note.isArchived ? [ARCHIVED_LABEL, ...labels] : labels,
    isPinned: note.isPinned,
    attachmentCount: note.attachments.length,
  };
}
