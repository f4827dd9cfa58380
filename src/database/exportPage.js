import { IS_CANVAS_NOT_PURGED } from "./canvas/canvasRepository";
import { listRecords } from "./records";

const PAGE_SIZE = 200;

/** The next records of `entity` for an export, oldest first. */
export function listExportPage(transaction, entity, afterSortKey) {
  const condition = "canvasId" in entity.fields ? IS_CANVAS_NOT_PURGED : "TRUE";
  return listRecords(
    transaction,
    entity,
    `WHERE sortKey > ? AND ${condition} ORDER BY sortKey LIMIT ?`,
    [afterSortKey, PAGE_SIZE],
  );
}
