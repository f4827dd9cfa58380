import { listChecklistLines } from "../note/checklistLines";

/** What a selection of notes holds, whether or not the phone already has it. */
export function createOverview() {
  return {
    sources: new Set(),
    tags: new Set(),
    recordCount: 0,
    checklistCount: 0,
    pinnedCount: 0,
    splitCount: 0,
    attachmentCount: 0,
    skippedCounts: {},
    firstCreatedAt: Infinity,
    lastCreatedAt: -Infinity,
  };
}

/** Counts a source note and its `records` in `overview`. */
export function countSourceNote(overview, note, records) {
  if (records.length === 0) {
    const code = note.skipCode ?? "empty";
    overview.skippedCounts[code] = (overview.skippedCounts[code] ?? 0) + 1;
    return;
  }
  const { tags, createdAt } = records[0].data;
  overview.sources.add(note.source);
  for (const tag of tags) overview.tags.add(tag);
  overview.recordCount += records.length;
  overview.attachmentCount += note.attachmentCount ?? 0;
  if (listChecklistLines(note.body).length > 0) overview.checklistCount += 1;
  if (note.isPinned) overview.pinnedCount += 1;
  if (records.length > 1) overview.splitCount += 1;
  overview.firstCreatedAt = Math.min(overview.firstCreatedAt, createdAt);
  overview.lastCreatedAt = Math.max(overview.lastCreatedAt, createdAt);
}
