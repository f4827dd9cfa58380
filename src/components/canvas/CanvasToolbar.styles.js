export function createStyles({
  colors,
  isDark,
  space,
  radius,
  surface,
  contentColumn,
  shouldStack,
}) {
  const pill = {
    ...surface,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.full,
    boxShadow: "0 2px 12px rgba(0, 0, 0, 0.12)",
    // The shadow is invisible on a dark background.
    borderColor: isDark ? colors.borderStrong : colors.border,
  };
  return {
    container: {
      ...contentColumn,
      maxWidth: 440,
      gap: space.sm,
      paddingHorizontal: shouldStack ? space.md : space.screen,
      paddingBottom: space.md,
      pointerEvents: "box-none",
    },
    upperRow: { flexDirection: "row", pointerEvents: "box-none" },
    zoomControls: { ...pill, paddingHorizontal: space.xs },
    redoControl: { ...pill, marginLeft: "auto", marginRight: 6 },
    bar: { ...pill, gap: shouldStack ? 3 : 6, padding: 6 },
    undoButton: { marginLeft: "auto" },
  };
}
