import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RELATION_LABELS } from "../../domain/canvas/canvasText";
import { getLabelSize } from "../../domain/canvas/labelSize";
import { computeLinkLine } from "../../domain/canvas/linkGeometry";
import { scaleRect } from "../../domain/canvas/rects";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import { createStyles } from "./BoardLink.styles";
import { getCurrentRect, getLineStyle, getRectStyle } from "./boardStyles";
import RelationLine, { RELATION_COLORS } from "./RelationLine";

/** The style that `getStyle(line)` gives while one end of `link` is dragged. */
function useMovingStyle(link, dragRect, getStyle) {
  const fromRect = link.fromNode.rect;
  const toRect = link.toNode.rect;
  return useAnimatedStyle(() => {
    const dragged = dragRect.get();
    return getStyle(
      computeLinkLine(
        getCurrentRect(fromRect, dragged),
        getCurrentRect(toRect, dragged),
      ),
    );
  });
}

function RelationPill({ relation }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = RELATION_COLORS[relation];
  return (
    <View style={[styles.pill, { borderColor: colors[color] }]}>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {RELATION_LABELS[relation]}
      </AppText>
    </View>
  );
}

/**
 * A dragged link is straight, and is routed on release.
 * `dragReach` is the farthest that a drag can lengthen the line.
 */
export function MovingLinkLine({ link, dragRect, dragReach }) {
  const styles = useStyles(createStyles);
  const lineStyle = useMovingStyle(link, dragRect, getLineStyle);
  return (
    <Animated.View style={[styles.line, lineStyle]}>
      <RelationLine
        relation={link.relation}
        maxLength={
          computeLinkLine(link.fromNode.rect, link.toNode.rect).length +
          dragReach
        }
      />
    </Animated.View>
  );
}

export const LinkLabel = memo(function LinkLabel({ labelRect, relation }) {
  const styles = useStyles(createStyles);
  const rect = scaleRect(labelRect, useTheme().textScale);
  return (
    <View testID="link-label" style={[styles.positioned, getRectStyle(rect)]}>
      <RelationPill relation={relation} />
    </View>
  );
});

export function MovingLinkLabel({ link, dragRect }) {
  const styles = useStyles(createStyles);
  const { width, height } = getLabelSize(link.relation, useTheme().textScale);
  const labelStyle = useMovingStyle(link, dragRect, ({ labelCenter }) => {
    "worklet";
    const x = labelCenter.x - width / 2;
    return getRectStyle({ x, y: labelCenter.y - height / 2, width, height });
  });
  return (
    <Animated.View style={[styles.positioned, labelStyle]}>
      <RelationPill relation={link.relation} />
    </Animated.View>
  );
}
