import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { layOutBoard } from "../../domain/canvas/boardLayout";
import { useCanvasActions } from "../../hooks/canvas/useCanvasActions";
import { useEditHistory } from "../../hooks/canvas/useEditHistory";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import IconButton from "../common/IconButton";
import Screen from "../screen/Screen";
import Board from "./Board";
import { createStyles } from "./CanvasEditor.styles";
import CanvasOptionsSheet from "./CanvasOptionsSheet";
import CanvasOutline from "./CanvasOutline";
import CanvasToolbar from "./CanvasToolbar";
import LinkHint from "./LinkHint";
import NodeTextPanel from "./NodeTextPanel";

export default function CanvasEditor({ content, requestedNodeId = null }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { textScale } = useTheme();
  const { canvas } = content;
  const board = useMemo(
    () => layOutBoard(content, textScale),
    [content, textScale],
  );
  const boardRef = useRef(null);
  const panelRef = useRef(null);
  const [isOutline, setIsOutline] = useState(false);
  // The node that the board keeps in view, or null. A new node also has `undoAddition`.
  const [selection, setSelection] = useState({
    nodeId: requestedNodeId,
    isEditing: false,
  });
  const history = useEditHistory();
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
  const isEditing = Boolean(selectedNode && selection.isEditing);
  const clearSelection = () => setSelection(null);

  function closePanel({ isAbandoned }) {
    if (isAbandoned && selection.undoAddition)
      history.revertEdit(selection.undoAddition);
    clearSelection();
  }

  return (
    <Screen
      title={canvas.title}
      isFullWidth
      onTitlePress={() =>
        openSheet(CanvasOptionsSheet, { canvas, onDeleted: navigation.goBack })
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
        {!isOutline && !isEditing && board.nodes.length > 1 && <LinkHint />}
        <View style={styles.fill}>
          {isOutline ? (
            <CanvasOutline board={board} actions={actions} />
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
          {!isEditing && (
            <CanvasToolbar
              actions={actions}
              history={history}
              boardRef={isOutline ? null : boardRef}
            />
          )}
        </View>
        {isEditing && (
          <NodeTextPanel
            key={selectedNode.id}
            ref={panelRef}
            node={selectedNode}
            onFirstEdit={history.recordUndo}
            onOpenMenu={actions.openNodeMenu}
            onClose={closePanel}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
