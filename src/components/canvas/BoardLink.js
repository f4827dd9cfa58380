import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RELATION_LABELS } from "../../domain/canvas/canvasText";
import { computeLinkLine } from "../../domain/canvas/linkGeometry";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import { createStyles } from "./BoardLink.styles";
import { getCurrentRect, getLabelStyle, getLineStyle } from "./boardStyles";
import RelationLine, { RELATION_COLORS } from "./RelationLine";

/** The style that `getStyle(line)` gives while one end of `link` is dragged. */
function useMovingStyle(link, dragRect, getStyle) {
  const fromRect = link.fromNode.rect;
  const toRect = link.toNode.rect;
  const { lane } = link;
  return useAnimatedStyle(() => {
    const dragged = dragRect.get();
    return getStyle(
      computeLinkLine(
        getCurrentRect(fromRect, dragged),
        getCurrentRect(toRect, dragged),
        lane,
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
      <AppText variant="label" color={color}>
        {RELATION_LABELS[relation]}
      </AppText>
    </View>
  );
}

export const LinkLine = memo(function LinkLine({ link }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.line, getLineStyle(link.line)]}>
      <RelationLine relation={link.relation} maxLength={link.line.length} />
    </View>
  );
});

/** `dragReach` is the farthest that a drag can lengthen the line. */
export function MovingLinkLine({ link, dragRect, dragReach }) {
  const styles = useStyles(createStyles);
  const lineStyle = useMovingStyle(link, dragRect, getLineStyle);
  return (
    <Animated.View style={[styles.line, lineStyle]}>
      <RelationLine
        relation={link.relation}
        maxLength={link.line.length + dragReach}
      />
    </Animated.View>
  );
}

export const LinkLabel = memo(function LinkLabel({ link }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.labelBox, getLabelStyle(link.line)]}>
      <RelationPill relation={link.relation} />
    </View>
  );
});

export function MovingLinkLabel({ link, dragRect }) {
  const styles = useStyles(createStyles);
  const labelStyle = useMovingStyle(link, dragRect, getLabelStyle);
  return (
    <Animated.View style={[styles.labelBox, labelStyle]}>
      <RelationPill relation={link.relation} />
    </Animated.View>
  );
}
