export function createStyles({ space, targetSize, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: targetSize,
      marginTop: space.xs,
    },
    icon: { display: shouldStack ? "none" : "flex" },
    title: { flex: 1 },
  };
}
