import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { LINE_STRIP_HEIGHT } from "./boardStyles";
import { createStyles, MARKER_WIDTH } from "./RelationLine.styles";

export const RELATION_COLORS = {
  supports: "relationSupports",
  leadsTo: "relationLeadsTo",
  questions: "relationQuestions",
  pushesAgainst: "relationPushesAgainst",
};

// A line is a row of short tiles, because Android allocates a bitmap for each
// SVG surface. The length is a multiple of every pattern's period.
const TILE_LENGTH = 240;
const STRAIGHT_PATH = `M0 10h${TILE_LENGTH}`;
const CIRCLE_PATH = "M1.5 10a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0";

export const RELATION_STROKE = { strokeWidth: 2.25, strokeLinejoin: "round" };

export const RELATION_SHAPES = {
  supports: { line: { d: STRAIGHT_PATH }, marker: CIRCLE_PATH },
  leadsTo: {
    line: { d: STRAIGHT_PATH, strokeDasharray: "10 6" },
    marker: "M1 5l9 5l-9 5z",
  },
  questions: {
    line: {
      d: `M3 10h${TILE_LENGTH - 5}`,
      strokeDasharray: "0.1 5.9",
      strokeLinecap: "round",
    },
    marker: CIRCLE_PATH,
    isMarkerHollow: true,
  },
  pushesAgainst: {
    line: { d: `M0 10${"l3-4l6 8l3-4".repeat(TILE_LENGTH / 12)}` },
    marker: "M0 10h9M9 2h1.5v16H9z",
    isZigzag: true,
  },
};

/** Fills its parent's width, up to `maxLength`, with a relation's line and end marker. */
export default function RelationLine({ relation, maxLength }) {
  const styles = useStyles(createStyles);
  const color = useTheme().colors[RELATION_COLORS[relation]];
  const { line, marker, isMarkerHollow } = RELATION_SHAPES[relation];
  const stroke = { ...RELATION_STROKE, stroke: color };

  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.tiles}>
        {Array.from(
          { length: Math.ceil(maxLength / TILE_LENGTH) },
          (_, index) => (
            <Svg
              key={index}
              width={TILE_LENGTH}
              height={LINE_STRIP_HEIGHT}
              style={styles.tile}
            >
              <Path fill="none" {...stroke} {...line} />
            </Svg>
          ),
        )}
      </View>
      <Svg width={MARKER_WIDTH} height={LINE_STRIP_HEIGHT} style={styles.tile}>
        <Path d={marker} fill={isMarkerHollow ? "none" : color} {...stroke} />
      </Svg>
    </View>
  );
}
