import { memo } from "react";
import Svg, { Line, Rect } from "react-native-svg";
import { layOutBoard } from "../../domain/canvas/boardLayout";
import { computeLinkLine } from "../../domain/canvas/linkGeometry";
import { expandRect, getBounds } from "../../domain/canvas/rects";
import { useTheme } from "../../theme/useTheme";

const MIN_VIEW_HEIGHT = 260;
const STROKE_RATIO = 1 / 90;

/** A miniature of the first nodes and links of a canvas. */
function CanvasThumbnail({ content }) {
  const { colors } = useTheme();
  const { nodes, links } = layOutBoard(content, 1);
  if (nodes.length === 0) return null;
  const bounds = getBounds(nodes.map((node) => node.rect));
  const view = expandRect(
    bounds,
    12,
    Math.max(12, (MIN_VIEW_HEIGHT - bounds.height) / 2),
  );
  const stroke = {
    stroke: colors.borderStrong,
    strokeWidth: Math.max(view.height, view.width / 1.6) * STROKE_RATIO,
  };

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
    >
      {links.map(({ id, fromNode, toNode }) => {
        const { start, end } = computeLinkLine(fromNode.rect, toNode.rect);
        return (
          <Line
            key={id}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            {...stroke}
          />
        );
      })}
      {nodes.map(({ rect: { id, ...rect } }, index) => (
        <Rect
          key={id}
          {...rect}
          rx={20}
          fill={index === 0 ? colors.accentContainer : colors.surface}
          {...stroke}
        />
      ))}
    </Svg>
  );
}

export default memo(CanvasThumbnail);
