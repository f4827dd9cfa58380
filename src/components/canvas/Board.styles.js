export function createStyles({ space }) {
  return {
    board: { flex: 1, overflow: "hidden" },
    emptyState: {
      position: "absolute",
      inset: space.screen,
      pointerEvents: "none",
    },
    surface: { flex: 1, userSelect: "none" },
    // It has no size, so it scales about the board's origin and has no edge.
    world: { position: "absolute", width: 0, height: 0, pointerEvents: "none" },
  };
}
