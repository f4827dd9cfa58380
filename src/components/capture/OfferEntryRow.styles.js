export function createStyles({ space }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      paddingVertical: space.xs,
      paddingRight: space.xs,
    },
    checkbox: { flex: 1 },
    editor: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  };
}
