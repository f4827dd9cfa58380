export function createStyles({
  colors,
  space,
  radius,
  contentColumn,
  shouldStack,
}) {
  return {
    container: {
      ...contentColumn,
      paddingHorizontal: space.screen,
      paddingVertical: space.sm,
      pointerEvents: "box-none",
    },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      minHeight: 52,
      paddingHorizontal: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.primary,
    },
    icon: { display: shouldStack ? "none" : "flex" },
    message: { flex: 1, marginVertical: shouldStack ? space.sm : space.md },
  };
}
