import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { expandRect, getBounds } from "../../domain/canvas/rects";
import { getCenter } from "../../domain/canvas/viewport";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { createStyles } from "./BoardLink.styles";
import { RELATION_COLORS } from "./RelationLine";
import { formatPolyline } from "./routeTiles";

// The longer side of the surface in points, which bounds its bitmap on Android.
const SURFACE_SIZE = 900;
const MARGIN = 16;

const formatRect = ({ x, y, width, height }) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const formatLink = ({ fromNode, toNode }) =>
  formatPolyline([getCenter(fromNode.rect), getCenter(toNode.rect)]);

/** `nodes` as plain boxes and `links` as straight lines, on one SVG surface. */
function BoardOverview({ nodes, links }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const rects = nodes.map((node) => node.rect);
  const bounds = expandRect(getBounds(rects), MARGIN, MARGIN);
  const scale = Math.max(bounds.width, bounds.height) / SURFACE_SIZE;
  const center = getCenter(bounds);
  const width = bounds.width / scale;
  const height = bounds.height / scale;
  const transform = [
    { translateX: center.x - width / 2 },
    { translateY: center.y - height / 2 },
    { scale },
  ];

  return (
    <View
      testID="board-overview"
      aria-hidden
      style={[styles.positioned, { width, height, transform }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      >
        {Object.entries(RELATION_COLORS).map(([relation, color]) => (
          <Path
            key={relation}
            d={links
              .filter((link) => link.relation === relation)
              .map(formatLink)
              .join("")}
            stroke={colors[color]}
            strokeWidth={scale}
          />
        ))}
        <Path
          d={rects.map(formatRect).join("")}
          fill={colors.surface}
          stroke={colors.borderStrong}
          strokeWidth={scale}
        />
      </Svg>
    </View>
  );
}

export default memo(BoardOverview);
