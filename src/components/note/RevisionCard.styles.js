export function createStyles({ space, surface, targetSize }) {
  return {
    card: {
      ...surface,
      paddingHorizontal: space.lg,
      paddingTop: space.sm,
      paddingBottom: space.md,
    },
    header: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: space.sm,
      minHeight: targetSize,
    },
    excerpt: { gap: space.xs },
  };
}
