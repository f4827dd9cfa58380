import {
  deriveCanvasName,
  hasDefaultTitle,
} from "../../domain/canvas/canvasText";
import { CANVAS_TEMPLATES } from "../../domain/canvas/templates";

/**
 * The name to show for `canvas`: its `title` once the user has set one, and until then
 * the text of its template's first node or of its oldest unlabelled node. The name
 * is never stored, so it causes no sync conflict.
 */
export async function getCanvasName(transaction, canvas) {
  if (!hasDefaultTitle(canvas)) return canvas.title;
  const [firstTemplateNode] = CANVAS_TEMPLATES[canvas.template].nodes;
  const row = await transaction.getFirst(
    `SELECT coalesce(notes.body, text) AS nodeText
     FROM canvasNodes LEFT JOIN notes ON notes.id = noteId AND notes.deletedAt IS NULL
     WHERE canvasId = ? AND (label IS NULL OR label = ?)
       AND trim(coalesce(notes.body, text), char(9, 10, 13, 32)) != ''
     ORDER BY label IS NULL, canvasNodes.createdAt, canvasNodes.sortKey LIMIT 1`,
    [canvas.id, firstTemplateNode?.label ?? null],
  );
  return deriveCanvasName(canvas, row?.nodeText ?? "");
}
