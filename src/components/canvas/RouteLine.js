import { memo, useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { doRectsOverlap, scaleRect } from "../../domain/canvas/rects";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { createStyles } from "./BoardLink.styles";
import { getRectStyle } from "./boardStyles";
import {
  RELATION_COLORS,
  RELATION_SHAPES,
  RELATION_STROKE,
} from "./RelationLine";
import { createTile, listRouteTiles } from "./routeTiles";

/** An SVG surface over `bounds`, whose children are in board units. */
function TileSurface({ bounds, children }) {
  const styles = useStyles(createStyles);
  const rect = scaleRect(bounds, useTheme().textScale);
  return (
    <View aria-hidden style={[styles.positioned, getRectStyle(rect)]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const LineTile = memo(function LineTile({ tile, relation, marker }) {
  const color = useTheme().colors[RELATION_COLORS[relation]];
  const shape = RELATION_SHAPES[relation];
  const stroke = { ...RELATION_STROKE, stroke: color };
  return (
    <TileSurface bounds={tile.bounds}>
      <Path fill="none" {...stroke} {...shape.line} d={tile.path} />
      {marker && (
        <Path
          d={shape.marker}
          fill={shape.isMarkerHollow ? "none" : color}
          transform={`translate(${marker.center.x} ${marker.center.y}) rotate(${(marker.angle * 180) / Math.PI}) scale(0.85) translate(-6 -10)`}
          {...stroke}
        />
      )}
    </TileSurface>
  );
});

function LeaderLine({ points, relation }) {
  const color = useTheme().colors[RELATION_COLORS[relation]];
  const { path, bounds } = createTile(points);
  return (
    <TileSurface bounds={bounds}>
      <Path d={path} stroke={color} strokeWidth={1} />
    </TileSurface>
  );
}

/** The part of a link's `route` inside `area`, with its end marker. */
function RouteLine({ route, relation, area }) {
  const { textScale } = useTheme();
  const tiles = useMemo(
    () => listRouteTiles(route, RELATION_SHAPES[relation].isZigzag),
    [route, relation],
  );
  return (
    <>
      {tiles.map(
        (tile, index) =>
          doRectsOverlap(scaleRect(tile.bounds, textScale), area) && (
            <LineTile
              key={index}
              tile={tile}
              relation={relation}
              marker={index === tiles.length - 1 ? route.marker : null}
            />
          ),
      )}
      {route.leader && <LeaderLine points={route.leader} relation={relation} />}
    </>
  );
}

export default memo(RouteLine);
