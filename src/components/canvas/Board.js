import { useState } from "react";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import EmptyState from "../feedback/EmptyState";
import { createStyles } from "./Board.styles";
import BoardSurface from "./BoardSurface";

/** Measures the available area, on which the opening viewport depends. */
export default function Board(props) {
  const styles = useStyles(createStyles);
  const [size, setSize] = useState(null);

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="board" onLayout={updateSize} style={styles.board}>
      {size && <BoardSurface {...props} size={size} />}
      {props.board.nodes.length === 0 && (
        <View style={styles.emptyState}>
          <EmptyState
            title="An open space."
            message="Double-tap anywhere to add an idea, or use the buttons below."
          />
        </View>
      )}
    </View>
  );
}
