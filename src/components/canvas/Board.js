import { useState } from "react";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import EmptyState from "../feedback/EmptyState";
import BackToIdeasButton from "./BackToIdeasButton";
import { createStyles } from "./Board.styles";
import BoardSurface from "./BoardSurface";

/** Measures the available area, on which the opening viewport depends. */
export default function Board({ ref, ...props }) {
  const styles = useStyles(createStyles);
  const [size, setSize] = useState(null);
  const [isViewEmpty, setIsViewEmpty] = useState(false);
  const hasNodes = props.board.nodes.length > 0;

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="board" onLayout={updateSize} style={styles.board}>
      {size && (
        <BoardSurface
          {...props}
          ref={ref}
          size={size}
          onViewEmptyChange={setIsViewEmpty}
        />
      )}
      {hasNodes && isViewEmpty && <BackToIdeasButton boardRef={ref} />}
      {!hasNodes && (
        <View style={styles.emptyState}>
          <EmptyState
            drawing="canvas"
            title="An open space."
            message="Double-tap anywhere to add an idea, or use the buttons below."
          />
        </View>
      )}
    </View>
  );
}
