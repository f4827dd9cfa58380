import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Board from "../components/canvas/Board";
import CanvasOptionsSheet from "../components/canvas/CanvasOptionsSheet";
import CanvasOutline from "../components/canvas/CanvasOutline";
import CanvasToolbar from "../components/canvas/CanvasToolbar";
import LinkHint from "../components/canvas/LinkHint";
import NodeTextPanel from "../components/canvas/NodeTextPanel";
import { useCanvasActions } from "../components/canvas/useCanvasActions";
import IconButton from "../components/common/IconButton";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import Screen from "../components/screen/Screen";
import ScreenToast from "../components/screen/ScreenToast";
import { getCanvasContent } from "../database/canvas/canvasRepository";
import { TABLE } from "../database/events";
import { layOutBoard } from "../domain/canvas/boardLayout";
import { useEditHistory } from "../hooks/canvas/useEditHistory";
import { useQuery } from "../hooks/data/useQuery";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { useTheme } from "../theme/useTheme";
import { createStyles } from "./CanvasEditorScreen.styles";

const TABLES = [
  TABLE.canvases,
  TABLE.canvasNodes,
  TABLE.canvasLinks,
  TABLE.notes,
  TABLE.items,
];

function CanvasEditor({ content, requestedNodeId = null }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { textScale } = useTheme();
  const { canvas } = content;
  const board = useMemo(
    () => layOutBoard(content, textScale),
    [content, textScale],
  );
  const boardRef = useRef(null);
  const outlineRef = useRef(null);
  const panelRef = useRef(null);
  const [isOutline, setIsOutline] = useState(false);
  // The node that the board keeps in view, or null. A new idea also has `draft` and `draftKey`.
  const [selection, setSelection] = useState({
    nodeId: requestedNodeId,
    isEditing: false,
  });

  function revealEdit(edit) {
    // The edit of a task is shown on its node.
    const record =
      board.nodes.find((node) => node.id === edit.record?.canvasNodeId) ??
      edit.record;
    (boardRef.current ?? outlineRef.current)?.revealEdit({ ...edit, record });
  }

  const history = useEditHistory(revealEdit);
  const actions = useCanvasActions({
    canvasId: canvas.id,
    board,
    applyEdit: history.applyEdit,
    getView: () => boardRef.current?.getView(),
    onSelect: setSelection,
  });

  const selectedNode = board.nodes.find(
    (node) => node.id === selection?.nodeId,
  );
  const isEditing = Boolean(
    selection?.isEditing && (selectedNode || selection.draft),
  );
  const clearSelection = () => setSelection(null);

  async function tidyUp() {
    const edit = await actions.tidyUp();
    if (edit) revealEdit(edit);
  }

  // A new idea stays selected, since its card can appear after the panel closes.
  const closePanel = () =>
    setSelection((current) =>
      current?.draft ? { nodeId: current.nodeId, isEditing: false } : null,
    );

  const selectDraftNode = useCallback(
    (draft, nodeId) =>
      setSelection((current) =>
        current?.draft === draft ? { ...current, nodeId } : current,
      ),
    [],
  );

  return (
    <Screen
      title={canvas.name}
      isFullWidth
      onTitlePress={() =>
        openSheet(CanvasOptionsSheet, {
          canvas,
          onTidyUp: board.nodes.length > 1 ? tidyUp : null,
          onRenamed: history.recordUndo,
          onDeleted: navigation.goBack,
        })
      }
      headerActions={
        <IconButton
          label={isOutline ? "Show as a board" : "Show as a list"}
          icon={isOutline ? "map" : "list"}
          onPress={() => setIsOutline(!isOutline)}
        />
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.fill}
      >
        {!isOutline && !isEditing && <LinkHint board={board} />}
        <View style={styles.fill}>
          {isOutline ? (
            <CanvasOutline
              ref={outlineRef}
              selectedNode={selectedNode}
              board={board}
              actions={actions}
            />
          ) : (
            <Board
              ref={boardRef}
              board={board}
              actions={actions}
              selectedNode={selectedNode}
              isEditing={isEditing}
              onClearSelection={() =>
                isEditing ? panelRef.current.finishEditing() : clearSelection()
              }
            />
          )}
          <View style={!isOutline && styles.boardOverlay}>
            {!isOutline && <ScreenToast isFloating />}
            {!isEditing && (
              <CanvasToolbar
                actions={actions}
                history={history}
                boardRef={isOutline ? null : boardRef}
              />
            )}
          </View>
        </View>
        {isEditing && (
          <NodeTextPanel
            key={selection.draftKey ?? selectedNode.id}
            ref={panelRef}
            node={selectedNode}
            draft={selection.draft}
            history={history}
            actions={actions}
            onDraftSaved={selectDraftNode}
            onClose={closePanel}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

export default function CanvasEditorScreen({ route }) {
  const { canvasId, nodeId } = route.params;
  const query = useQuery(
    useCallback(
      (transaction) => getCanvasContent(transaction, canvasId),
      [canvasId],
    ),
    TABLES,
  );
  if (query.data?.canvas)
    return <CanvasEditor content={query.data} requestedNodeId={nodeId} />;
  return (
    <MissingRecordScreen
      title="Canvas"
      query={query}
      message="Your other canvases are in the Canvas tab."
    />
  );
}
