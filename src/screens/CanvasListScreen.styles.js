export function createStyles({ space }) {
  return {
    row: { flexDirection: "row", gap: space.md, marginBottom: space.md },
    cell: { flex: 1 },
    buttonClearance: { height: 64 },
    newButton: {
      position: "absolute",
      right: space.screen,
      bottom: space.screen,
      minHeight: 56,
      paddingHorizontal: space.xl,
    },
  };
}
