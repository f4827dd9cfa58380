export function createStyles({ space }) {
  return {
    board: { flex: 1, overflow: "hidden" },
    emptyState: {
      position: "absolute",
      inset: space.screen,
      pointerEvents: "none",
    },
    centeredOverlay: {
      position: "absolute",
      inset: space.screen,
      alignItems: "center",
      justifyContent: "center",
      pointerEvents: "box-none",
    },
    surface: { flex: 1, userSelect: "none" },
    // It has no size, so it scales about the board's origin and has no edge.
    world: { position: "absolute", width: 0, height: 0, pointerEvents: "none" },
  };
}
