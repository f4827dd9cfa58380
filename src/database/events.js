// What `database.subscribe` can follow.

/** A commit that changes one of these tables notifies its subscribers. */
export const TABLE = {
  notes: "notes",
  items: "items",
  canvases: "canvases",
  canvasNodes: "canvasNodes",
  canvasLinks: "canvasLinks",
  revisions: "revisions",
  tags: "tags",
  suggestions: "suggestions",
  calendarWrites: "calendarWrites",
  cloudFiles: "cloudFiles",
  focusTimer: "focusTimer",
};

/** `transaction.markChanged` emits one of these on commit, and `database.emit` at once. */
export const EVENT = {
  // A read or write found a damaged page.
  damage: "damage",
  uploads: "uploads",
  // Text was deleted permanently.
  erasures: "erasures",
  // A search table no longer holds the terms of deleted text.
  indexErasures: "indexErasures",
  reindexRequests: "reindexRequests",
  calendarRequests: "calendarRequests",
  reminderRequests: "reminderRequests",
};
