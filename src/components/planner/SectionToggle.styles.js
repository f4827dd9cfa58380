export function createStyles({ space, targetSize }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: targetSize,
      marginTop: space.xs,
    },
    title: { flex: 1 },
  };
}
