import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import { createStyles } from "./CanvasToolbar.styles";
import ZoomButtons from "./ZoomButtons";

/**
 * Floats over the board, or is below the list view when `boardRef` is null. When
 * labels do not fit, it is one row of icons, which leaves the board more room.
 */
export default function CanvasToolbar({ actions, history, boardRef }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { shouldStack: isCompact } = useTheme();
  const addTextNode = () => actions.addTextNode();
  const zoomButtons = boardRef && <ZoomButtons boardRef={boardRef} />;

  return (
    <View style={[styles.container, { marginBottom: bottom }]}>
      <View style={styles.upperRow}>
        {!isCompact && zoomButtons && (
          <View style={styles.zoomControls}>{zoomButtons}</View>
        )}
        {history.canRedo && (
          <View style={styles.redoControl}>
            <IconButton
              label="Redo"
              icon="rotate-cw"
              isRepeatable
              variant="plain"
              onPress={history.redoLastEdit}
            />
          </View>
        )}
      </View>
      <View style={styles.bar}>
        {isCompact ? (
          <>
            <IconButton
              label="Add an idea"
              icon="plus"
              variant="primary"
              onPress={addTextNode}
            />
            <IconButton
              label="Add a note"
              icon="file-text"
              variant="muted"
              onPress={actions.pickNote}
            />
            {zoomButtons}
          </>
        ) : (
          <>
            <Button
              label="Idea"
              aria-label="Add an idea"
              icon="plus"
              onPress={addTextNode}
            />
            <Button
              label="Note"
              aria-label="Add a note"
              icon="file-text"
              variant="secondary"
              onPress={actions.pickNote}
            />
          </>
        )}
        <View style={styles.undoButton}>
          <IconButton
            label="Undo last change"
            icon="rotate-ccw"
            isRepeatable
            variant="muted"
            isDisabled={!history.canUndo}
            onPress={history.undoLastEdit}
          />
        </View>
      </View>
    </View>
  );
}
