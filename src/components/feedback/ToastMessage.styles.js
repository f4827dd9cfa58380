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
      paddingBottom: space.sm,
      pointerEvents: "box-none",
    },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      minHeight: 52,
      paddingHorizontal: space.lg,
      borderRadius: radius.card,
      // Separates the toast from a button of the same colour behind it.
      boxShadow: `0 0 0 3px ${colors.background}`,
      backgroundColor: colors.primary,
    },
    icon: { display: shouldStack ? "none" : "flex" },
    message: { flex: 1, marginVertical: space.md },
  };
}
