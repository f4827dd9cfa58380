import * as edits from "../../database/canvas/canvasEdits";
import * as placement from "../../database/canvas/nodePlacement";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { showToast } from "../../presentation/toast";
import { useFlagStore } from "../../stores/flagStore";
import { openSheet } from "../../stores/sheetStore";
import MakeTaskSheet from "../item/MakeTaskSheet";
import LinkSheet from "./LinkSheet";
import LinkTargetSheet from "./LinkTargetSheet";
import NodeSheet from "./NodeSheet";
import NotePickerSheet from "./NotePickerSheet";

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
  const { openNote } = useRecordNavigation();

  async function addNode(options) {
    const edit = await applyEdit((transaction) =>
      placement.addNode(transaction, canvasId, { view: getView(), ...options }),
    );
    if (edit)
      onSelect({
        nodeId: edit.record.id,
        isEditing: edit.record.noteId === null,
        undoAddition: edit.undo,
      });
  }

  function chooseRelation(fromNode, toNode) {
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
    openSheet(LinkSheet, {
      link: { fromNode, toNode },
      onSelectRelation: createLink,
    });
  }

  function openLink(link) {
    openSheet(LinkSheet, {
      link,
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
      onLink: targets.length > 0 ? chooseTarget : null,
      onConvert: () => convertToNote(node),
      onDelete: () =>
        applyEdit(
          (transaction) => edits.deleteNode(transaction, node.id),
          "Removed from canvas",
        ),
    });
  }

  function openNode(node) {
    if (node.noteId === null) onSelect({ nodeId: node.id, isEditing: true });
    else if (node.noteText === null) openNodeMenu(node);
    else openNote(node.noteId);
  }

  return {
    addTextNode: (target) => addNode({ target }),
    pickNote: () =>
      openSheet(NotePickerSheet, { onSelect: (noteId) => addNode({ noteId }) }),
    moveNode: (nodeId, position) =>
      applyEdit((transaction) =>
        placement.dropNode(transaction, nodeId, position),
      ),
    tidyUp: () =>
      applyEdit(
        (transaction) => placement.tidyCanvas(transaction, canvasId),
        "Tidied up",
      ),
    chooseRelation,
    openLink,
    openNode,
    openNodeMenu,
  };
}
