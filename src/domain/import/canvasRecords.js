import { deriveId } from "../deriveId";
import { computePositions } from "../jsonCanvas/importedPositions";
import { RECORD_FORMAT } from "../sync/upgradeRecord";
import { getImportWriterId } from "./noteRecords";

/**
 * The sync records of a result of `parseJsonCanvas`: the canvas, its nodes, then its
 * links. The ids depend on `key`, so a changed file is added beside its earlier import.
 */
export function createCanvasRecords({ source, key, title, ideas, links }, now) {
  const canvasId = deriveId("import", source, key);
  const versions = [[getImportWriterId(source), now]];
  const positions = computePositions(ideas);
  const nodeIds = new Map(
    ideas.map((idea, index) => [idea, `${canvasId}-node-${index}`]),
  );
  const createRecord = (type, id, data) => ({
    format: RECORD_FORMAT,
    type,
    id,
    updatedAt: now,
    deleted: false,
    data: { createdAt: now, ...data },
  });

  const nodeRecords = ideas.map((idea, index) => {
    const { x, y, width } = positions.get(idea);
    return createRecord("canvasNode", nodeIds.get(idea), {
      // A canvas lists its nodes oldest first, so ascending times keep the file's
      // order.
      createdAt: now - ideas.length + index,
      canvasId,
      label: idea.label,
      text: idea.text,
      x,
      y,
      width,
      fieldVersions: { text: versions },
    });
  });
  const linkRecords = links.map(({ fromIdea, toIdea, relation }, index) =>
    createRecord("canvasLink", `${canvasId}-link-${index}`, {
      createdAt: now - links.length + index,
      canvasId,
      fromNodeId: nodeIds.get(fromIdea),
      toNodeId: nodeIds.get(toIdea),
      relation,
    }),
  );
  return [
    createRecord("canvas", canvasId, {
      title,
      fieldVersions: { title: versions },
    }),
    ...nodeRecords,
    ...linkRecords,
  ];
}
