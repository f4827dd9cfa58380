export const MARKER_WIDTH = 12;

export function createStyles() {
  return {
    row: { flexDirection: "row", overflow: "hidden" },
    tiles: { flex: 1, flexDirection: "row", overflow: "hidden" },
    tile: { flexShrink: 0 },
  };
}
