export function createStyles({ space, targetSize, typography }) {
  return {
    line: {
      height: Math.max(targetSize, typography.caption.lineHeight),
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      marginHorizontal: space.screen,
      paddingHorizontal: space.xs,
    },
    title: { flexShrink: 1 },
    chevron: { marginLeft: "auto" },
  };
}
