export function createStyles({
  colors,
  space,
  radius,
  controlOutline,
  shouldStack,
}) {
  return {
    banner: {
      ...controlOutline,
      flexDirection: shouldStack ? "column" : "row",
      alignItems: shouldStack ? "stretch" : "center",
      columnGap: space.md,
      paddingHorizontal: space.lg,
      borderRadius: radius.card,
    },
    warning: { backgroundColor: colors.warningContainer },
    danger: { backgroundColor: colors.dangerContainer },
    neutral: { backgroundColor: colors.surfaceMuted },
    content: {
      flex: shouldStack ? undefined : 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingVertical: space.md,
    },
    message: { flex: 1 },
  };
}
