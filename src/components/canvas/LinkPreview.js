import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { computeLinkLine } from "../../domain/canvas/linkGeometry";
import { expandRect } from "../../domain/canvas/rects";
import { useStyles } from "../../theme/useStyles";
import { getLineStyle, getRectStyle } from "./boardStyles";
import { createStyles } from "./LinkPreview.styles";

const RING_MARGIN = 5;

/** Marks the node at `end` ("fromRect" or "toRect") of the pending link. */
function NodeRing({ pendingLink, end }) {
  const styles = useStyles(createStyles);
  const ringStyle = useAnimatedStyle(() => {
    const rect = pendingLink.get()?.[end];
    return rect
      ? {
          opacity: 1,
          ...getRectStyle(expandRect(rect, RING_MARGIN, RING_MARGIN)),
        }
      : { opacity: 0 };
  });
  return (
    <Animated.View
      testID={`link-preview-${end}`}
      style={[styles.ring, ringStyle]}
    />
  );
}

/** The line that follows the finger while a link is drawn. */
export default function LinkPreview({ pendingLink }) {
  const styles = useStyles(createStyles);
  const lineStyle = useAnimatedStyle(() => {
    const pending = pendingLink.get();
    if (!pending) return { opacity: 0 };
    const toRect = pending.toRect ?? { ...pending.point, width: 0, height: 0 };
    return {
      opacity: 1,
      ...getLineStyle(computeLinkLine(pending.fromRect, toRect)),
    };
  });

  return (
    <>
      <Animated.View style={[styles.strip, lineStyle]}>
        <View style={styles.line} />
      </Animated.View>
      <NodeRing pendingLink={pendingLink} end="fromRect" />
      <NodeRing pendingLink={pendingLink} end="toRect" />
    </>
  );
}
