import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getCardText } from "../../domain/canvas/canvasText";
import { isBlank, truncateText } from "../../domain/text";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./BoardNode.styles";
import { getCurrentRect, getRectStyle } from "./boardStyles";
import NodeTaskContent from "./NodeTaskContent";

const DRAWN_TEXT_LENGTH = 200;

function NodeCard({ node, isSelected }) {
  const styles = useStyles(createStyles);
  const text = truncateText(getCardText(node).trim(), DRAWN_TEXT_LENGTH);
  const isNote = node.noteId !== null;
  const isPlaceholder = isNote ? node.noteText === null : isBlank(text);
  const caption = node.label ?? (isNote ? "Note" : null);

  return (
    <View
      style={[
        styles.card,
        node.label !== null && styles.labelled,
        isPlaceholder && styles.placeholder,
        isSelected && styles.selected,
      ]}
    >
      {caption && (
        <View style={styles.captionRow}>
          {isNote && <Icon name="file-text" size={12} color="textSubtle" />}
          <AppText
            variant="label"
            color="textSubtle"
            numberOfLines={1}
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
      )}
      {node.task ? (
        <NodeTaskContent task={node.task} lineCount={node.lineCount} />
      ) : (
        <AppText
          color={isPlaceholder ? "textSubtle" : "text"}
          numberOfLines={node.lineCount}
          style={styles.text}
        >
          {text || "Tap to write"}
        </AppText>
      )}
    </View>
  );
}

export const BoardNode = memo(function BoardNode({ node, isSelected }) {
  const styles = useStyles(createStyles);
  return (
    <View testID="board-node" style={[styles.frame, getRectStyle(node.rect)]}>
      <NodeCard node={node} isSelected={isSelected} />
    </View>
  );
});

export function MovingBoardNode({ node, dragRect }) {
  const styles = useStyles(createStyles);
  const { rect } = node;
  const rectStyle = useAnimatedStyle(() =>
    getRectStyle(getCurrentRect(rect, dragRect.get())),
  );
  return (
    <Animated.View
      testID="board-node"
      style={[styles.frame, styles.raised, rectStyle]}
    >
      <NodeCard node={node} isSelected />
    </Animated.View>
  );
}
