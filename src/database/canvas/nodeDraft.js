import { isBlank } from "../../domain/text";
import { CANVAS_NODE } from "../entities";
import { getRecord } from "../records";
import { linkNodes, saveEditedNodeText, setNodeText } from "./canvasEdits";
import { addNode } from "./nodePlacement";

/**
 * Saves the text of a new idea, which is stored only while `text` is not blank.
 * `draft` is `{ canvasId, view, target, link }`, where the optional `link` is
 * `{ fromNodeId, relation }`. `insertion` is the previous call's result, or null.
 * Resolves to the edit that inserted the node, or to null if there is no node.
 */
export async function saveNodeDraft(
  transaction,
  { canvasId, link, ...placement },
  { insertion, text, baseText },
) {
  const node =
    insertion &&
    (await getRecord(transaction, CANVAS_NODE, insertion.record.id));
  if (isBlank(text)) {
    if (node) await insertion.undo(transaction);
    return null;
  }
  if (node) {
    await saveEditedNodeText(transaction, node.id, text, baseText);
    return insertion;
  }
  const newInsertion = await addNode(transaction, canvasId, placement);
  const toNodeId = newInsertion.record.id;
  await setNodeText(transaction, toNodeId, text);
  if (link) await linkNodes(transaction, { canvasId, toNodeId, ...link });
  return newInsertion;
}
