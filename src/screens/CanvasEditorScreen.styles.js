export function createStyles() {
  return {
    fill: { flex: 1 },
    boardOverlay: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      pointerEvents: "box-none",
    },
  };
}
