import { useRef, useState } from "react";
import { findLinkAt } from "../../domain/canvas/boardLayout";
import { isOnCheckbox } from "../../domain/canvas/nodeLayout";
import { findRectAt } from "../../domain/canvas/rects";
import { toBoardPoint } from "../../domain/canvas/viewport";
import { useTheme } from "../../theme/useTheme";
import { isDoubleTap } from "../../utils/isDoubleTap";
import { useHaptics } from "../useHaptics";

const LINK_TAP_TOLERANCE = 22;

/** Turns the outcomes of the board's gestures into `actions`, on the JavaScript thread. */
export function useBoardInteraction({
  board,
  viewport,
  actions,
  isEditing,
  onClearSelection,
}) {
  const { textScale } = useTheme();
  const playHaptic = useHaptics();
  // The node as it was when its drag began. It follows the finger's position
  // until a newer version is read, so that it does not jump back on release.
  const [draggedNode, setDraggedNode] = useState(null);
  const lastEmptyTap = useRef(null);
  const lastCheckboxTap = useRef(null);
  const findNode = (nodeId) => board.nodes.find((node) => node.id === nodeId);
  const toBoardUnits = ({ x, y }) => ({ x: x / textScale, y: y / textScale });

  function tapEmptySpace(screenPoint, boardPoint) {
    const tap = { ...screenPoint, time: Date.now() };
    const isSecondTap = isDoubleTap(lastEmptyTap.current, tap);
    lastEmptyTap.current = isSecondTap ? null : tap;
    if (isSecondTap) actions.addTextNode(toBoardUnits(boardPoint));
    else onClearSelection();
  }

  function tapNode(node, screenPoint, boardPoint) {
    if (!isOnCheckbox(node, boardPoint, textScale))
      return actions.openNode(node);
    const tap = { ...screenPoint, time: Date.now() };
    // The second tap would reopen the task, or complete its next occurrence.
    if (isDoubleTap(lastCheckboxTap.current, tap)) return undefined;
    lastCheckboxTap.current = tap;
    return actions.toggleTask(node.task);
  }

  const handlers = {
    onTap(screenPoint) {
      const current = viewport.get();
      const point = toBoardPoint(screenPoint, current);
      const rect = findRectAt(
        board.nodes.map((node) => node.rect),
        point,
      );
      if (rect) return tapNode(findNode(rect.id), screenPoint, point);
      const link = findLinkAt(board.links, point, {
        tolerance: LINK_TAP_TOLERANCE / current.scale,
        textScale,
      });
      if (link && !isEditing) return actions.openLink(link);
      return tapEmptySpace(screenPoint, point);
    },
    onDragStart: (nodeId) => setDraggedNode(findNode(nodeId)),
    onDragCancel: () => setDraggedNode(null),
    async onDragEnd(rect) {
      const edit = await actions.moveNode(rect.id, toBoardUnits(rect));
      // A node that returns to its stored position has no newer version.
      if (!edit || edit.record.updatedAt === findNode(rect.id)?.updatedAt)
        setDraggedNode(null);
    },
    onLinkFeedback: playHaptic,
    onLinkEnd(fromNodeId, toNodeId) {
      const [fromNode, toNode] = [fromNodeId, toNodeId].map(findNode);
      if (fromNode && toNode) actions.chooseRelation(fromNode, toNode);
    },
    onLongPress(nodeId) {
      const node = findNode(nodeId);
      if (node && !isEditing) actions.openNodeMenu(node);
    },
  };

  const isDragCurrent =
    draggedNode &&
    findNode(draggedNode.id)?.updatedAt === draggedNode.updatedAt;
  return { draggedNodeId: isDragCurrent ? draggedNode.id : null, handlers };
}
