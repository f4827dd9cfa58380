import { z } from "zod/v3";

const NOTE_SCHEMA = z.object({
  id: z.string().catch(""),
  content: z.string(),
  creationDate: z.string().catch(""),
  lastModified: z.string().catch(""),
  tags: z.array(z.string()).nullish(),
  pinned: z.boolean().nullish(),
});

export function isSimplenoteExport(json) {
  return Array.isArray(json?.activeNotes);
}

function parseNote(value) {
  const { success, data: note } = NOTE_SCHEMA.safeParse(value);
  if (!success) return { skipCode: "damaged" };
  return {
    source: "simplenote",
    key: note.id,
    body: note.content,
    createdAt: Date.parse(note.creationDate),
    editedAt: Date.parse(note.lastModified),
    labels: note.tags ?? [],
    isPinned: note.pinned,
  };
}

/** Yields the source notes of Simplenote's notes.json. */
export function* parseSimplenoteExport({ activeNotes, trashedNotes }) {
  for (const value of activeNotes) yield parseNote(value);
  if (Array.isArray(trashedNotes))
    yield* trashedNotes.map(() => ({ skipCode: "trashed" }));
}
