export function createStyles({ space, targetSize }) {
  return {
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: space.sm,
      marginTop: space.screen,
      marginBottom: 10,
    },
    compact: { marginTop: 0, marginBottom: space.sm },
    withControl: {
      minHeight: targetSize,
      marginTop: space.md,
      marginBottom: space.xs,
    },
    title: { flexShrink: 1, textTransform: "uppercase", letterSpacing: 0.6 },
  };
}
