export function createStyles({ space, contentColumn, targetSize }) {
  return {
    header: {
      ...contentColumn,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      paddingHorizontal: space.screen,
      paddingVertical: space.md,
    },
    titleArea: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.xs,
      minHeight: targetSize,
    },
    title: { flexShrink: 1 },
    titleAfterBack: { marginLeft: space.xs },
  };
}
