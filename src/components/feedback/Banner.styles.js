// An action that would leave the message less room wraps below it.
const MIN_CONTENT_WIDTH = 215;

export function createStyles({
  colors,
  space,
  radius,
  controlOutline,
  textScale,
  targetSize,
  typography,
  shouldStack,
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
      rowGap: space.sm,
      paddingVertical: space.md,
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
    },
    longContent: { flexBasis: "100%" },
    icon: { display: shouldStack ? "none" : "flex" },
    // The tap target extends into the padding, so that only the label takes height.
    action: {
      marginVertical:
        Math.min(0, typography.button.lineHeight - targetSize) / 2,
    },
    message: { flex: 1 },
  };
}
