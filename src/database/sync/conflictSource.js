/**
 * The record that a conflict copy's text came from, as `{ kind, id, title, canvasId }`,
 * or null if it is deleted. `kind` is "note", "task", "event", "canvas" or
 * "canvasNode". A node has the `title` of its canvas.
 */
export function getConflictSource(transaction, conflictOfId) {
  return transaction.getFirst(
    `SELECT * FROM (
       SELECT 'note' AS kind, id, NULL AS title, NULL AS canvasId FROM notes
       UNION ALL
       SELECT kind, id, title, NULL FROM items
       UNION ALL
       SELECT 'canvas', id, title, id FROM canvases WHERE deletedAt IS NULL
       UNION ALL
       SELECT 'canvasNode', canvasNodes.id, title, canvasId
       FROM canvasNodes JOIN canvases ON canvases.id = canvasId AND deletedAt IS NULL
     ) WHERE id = ?`,
    [conflictOfId],
  );
}
