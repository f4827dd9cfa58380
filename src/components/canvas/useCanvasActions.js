import { useRef } from "react";
import * as edits from "../../database/canvas/canvasEdits";
import * as placement from "../../database/canvas/nodePlacement";
import { MAX_NODE_SIZE } from "../../domain/canvas/nodeLayout";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { showToast } from "../../presentation/toast";
import { useFlagStore } from "../../stores/flagStore";
import { openSheet } from "../../stores/sheetStore";
import MakeTaskSheet from "../item/MakeTaskSheet";
import LinkSheet from "./LinkSheet";
import LinkTargetSheet from "./LinkTargetSheet";
import NodeSheet from "./NodeSheet";
import NotePickerSheet from "./NotePickerSheet";
import { useNodeTaskActions } from "./useNodeTaskActions";

/**
 * What the user can do on a canvas, from the board and from the list view.
 * `getView()` returns the visible area in board units, if the board is shown.
 * `onSelect(selection)` asks the editor to show a node.
 */
export function useCanvasActions({
  canvasId,
  board,
  applyEdit,
  getView,
  onSelect,
}) {
  const { openNote, openItem } = useRecordNavigation(canvasId);
  const taskActions = useNodeTaskActions(applyEdit);
  const draftCount = useRef(0);

  const findLink = (fromNode, toNode) =>
    board.links.find(
      (link) => link.fromNodeId === fromNode.id && link.toNodeId === toNode.id,
    );

  /** On the board, selects the node, which pans it clear of the toast that follows its edit. */
  function keepInView(nodeId) {
    if (getView()) onSelect({ nodeId, isEditing: false });
  }

  function makeTask(node) {
    keepInView(node.id);
    return taskActions.makeTask(node);
  }

  function toggleTask(task) {
    keepInView(task.canvasNodeId);
    return taskActions.toggleTask(task);
  }

  /** Opens the editor on a new idea. `options` are the `target` and `link` of `saveNodeDraft`. */
  function startDraft(options) {
    draftCount.current += 1;
    onSelect({
      nodeId: null,
      isEditing: true,
      draftKey: draftCount.current,
      draft: { canvasId, view: getView(), ...options },
    });
  }

  function addLinkedNode(fromNode) {
    const target = {
      x: fromNode.x + fromNode.width / 2,
      y: fromNode.y + 1.5 * MAX_NODE_SIZE.height,
    };
    openSheet(LinkSheet, {
      link: { fromNode, toNode: { label: "your new idea" } },
      onSelectRelation: (relation) =>
        startDraft({ target, link: { fromNodeId: fromNode.id, relation } }),
    });
  }

  async function addNoteNode(noteId) {
    let node = board.nodes.find((other) => other.noteId === noteId);
    if (!node) {
      const edit = await applyEdit((transaction) =>
        placement.addNode(transaction, canvasId, { view: getView(), noteId }),
      );
      node = edit?.record;
    }
    if (node) onSelect({ nodeId: node.id, isEditing: false });
  }

  function chooseRelation(fromNode, toNode) {
    const existingLink = findLink(fromNode, toNode);
    if (existingLink) return openLink(existingLink);

    async function createLink(relation) {
      const fields = {
        canvasId,
        fromNodeId: fromNode.id,
        toNodeId: toNode.id,
        relation,
      };
      await applyEdit((transaction) => edits.linkNodes(transaction, fields));
      useFlagStore.setState({ isLinkHintDismissed: true });
    }
    return openSheet(LinkSheet, {
      link: { fromNode, toNode },
      onSelectRelation: createLink,
    });
  }

  function openLink(link) {
    openSheet(LinkSheet, {
      link,
      oppositeLink: findLink(link.toNode, link.fromNode),
      onSelectRelation: (relation) =>
        applyEdit((transaction) =>
          edits.setLinkRelation(transaction, link.id, relation),
        ),
      onReverse: () =>
        applyEdit((transaction) => edits.reverseLink(transaction, link.id)),
      onDelete: () =>
        applyEdit(
          (transaction) => edits.deleteLink(transaction, link.id),
          "Link deleted",
        ),
    });
  }

  async function convertToNote(node) {
    keepInView(node.id);
    const edit = await applyEdit((transaction) =>
      edits.convertNodeToNote(transaction, node.id),
    );
    const note = edit?.record;
    if (note)
      showToast("Saved as a note", {
        label: "Make task",
        onPress: () => openSheet(MakeTaskSheet, { note }),
      });
  }

  function openNodeMenu(node) {
    const targets = board.nodes.filter((other) => other.id !== node.id);
    const chooseTarget = () =>
      openSheet(LinkTargetSheet, {
        fromNode: node,
        targets,
        onSelect: (toNode) => chooseRelation(node, toNode),
      });
    openSheet(NodeSheet, {
      node,
      onOpen: () => openNode(node),
      onEdit: () => editNode(node),
      onMakeTask: () => makeTask(node),
      onAddLinked: () => addLinkedNode(node),
      onLink: targets.length > 0 ? chooseTarget : null,
      onConvert: () => convertToNote(node),
      onDelete: () =>
        applyEdit(
          (transaction) => edits.deleteNode(transaction, node.id),
          "Removed from canvas",
        ),
    });
  }

  function editNode(node) {
    onSelect({ nodeId: node.id, isEditing: true });
  }

  function openNode(node) {
    if (node.task) openItem(node.task.id);
    else if (node.noteId === null) editNode(node);
    else if (node.noteText === null) openNodeMenu(node);
    else openNote(node.noteId);
  }

  return {
    addTextNode: (target) => startDraft({ target }),
    pickNote: () =>
      openSheet(NotePickerSheet, { nodes: board.nodes, onSelect: addNoteNode }),
    moveNode: (nodeId, position) =>
      applyEdit((transaction) =>
        placement.dropNode(transaction, nodeId, position),
      ),
    tidyUp: () =>
      applyEdit(
        (transaction) => placement.tidyCanvas(transaction, canvasId),
        "Tidied up",
      ),
    addLinkedNode,
    makeTask,
    toggleTask,
    chooseRelation,
    openLink,
    openNode,
    openNodeMenu,
  };
}
