export function createStyles({ space, targetSize }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: targetSize,
      marginTop: space.md,
    },
    title: { flex: 1 },
  };
}
