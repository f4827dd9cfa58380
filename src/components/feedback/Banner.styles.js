// An action that would leave the message less room wraps below it.
const MIN_CONTENT_WIDTH = 215;

export function createStyles({
  colors,
  space,
  radius,
  controlOutline,
  textScale,
}) {
  return {
    banner: {
      ...controlOutline,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "flex-end",
      columnGap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      borderRadius: radius.card,
    },
    warning: { backgroundColor: colors.warningContainer },
    danger: { backgroundColor: colors.dangerContainer },
    success: { backgroundColor: colors.successContainer },
    neutral: { backgroundColor: colors.surfaceMuted },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_CONTENT_WIDTH * textScale,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingVertical: space.sm,
    },
    message: { flex: 1 },
  };
}
