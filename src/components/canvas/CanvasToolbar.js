import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import { createStyles } from "./CanvasToolbar.styles";

const ZOOM_STEP = 1.4;
const MIN_LABELLED_WIDTH = 290;

/** Floats over the board, or over the list view when `boardRef` is null. */
export default function CanvasToolbar({ actions, history, boardRef }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const hasLabels =
    useWindowDimensions().width / useTheme().textScale >= MIN_LABELLED_WIDTH;
  const addTextNode = () => actions.addTextNode();

  return (
    <View style={[styles.container, { bottom }]}>
      {boardRef && (
        <View style={styles.zoomControls}>
          <IconButton
            label="Zoom out"
            icon="zoom-out"
            isRepeatable
            variant="plain"
            onPress={() => boardRef.current.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            label="Zoom in"
            icon="zoom-in"
            isRepeatable
            variant="plain"
            onPress={() => boardRef.current.zoomBy(ZOOM_STEP)}
          />
          <IconButton
            label="Fit to screen"
            icon="maximize"
            variant="plain"
            onPress={() => boardRef.current.fitToScreen()}
          />
        </View>
      )}
      <View style={styles.bar}>
        {hasLabels ? (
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
        ) : (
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
          </>
        )}
        <View style={styles.spacer} />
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
  );
}
