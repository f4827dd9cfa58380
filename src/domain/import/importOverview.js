import { listChecklistLines } from "../note/checklistLines";

/**
 * Returns empty counts of what the picked files hold, whether or not the phone already
 * has it.
 */
export function createOverview() {
  return {
    sources: new Set(),
    tags: new Set(),
    recordCount: 0,
    noteCount: 0,
    canvasCount: 0,
    ideaCount: 0,
    linkCount: 0,
    edgeLabelCount: 0,
    skippedEdgeCount: 0,
    checklistCount: 0,
    pinnedCount: 0,
    splitCount: 0,
    attachmentCount: 0,
    skippedCounts: {},
    firstCreatedAt: Infinity,
    lastCreatedAt: -Infinity,
  };
}

/** Counts a result of `parseJsonCanvas` in `overview`. */
export function countSourceCanvas(overview, canvas) {
  overview.sources.add(canvas.source);
  overview.recordCount += 1 + canvas.ideas.length + canvas.links.length;
  overview.canvasCount += 1;
  overview.ideaCount += canvas.ideas.length;
  overview.linkCount += canvas.links.length;
  overview.edgeLabelCount += canvas.edgeLabelCount;
  overview.skippedEdgeCount += canvas.skippedEdgeCount;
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
  overview.noteCount += records.length;
  overview.attachmentCount += note.attachmentCount ?? 0;
  if (listChecklistLines(note.body).length > 0) overview.checklistCount += 1;
  if (note.isPinned) overview.pinnedCount += 1;
  if (records.length > 1) overview.splitCount += 1;
  overview.firstCreatedAt = Math.min(overview.firstCreatedAt, createdAt);
  overview.lastCreatedAt = Math.max(overview.lastCreatedAt, createdAt);
}
