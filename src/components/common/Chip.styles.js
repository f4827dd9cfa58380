export function createStyles({
  colors,
  space,
  radius,
  targetSize,
  controlOutline,
  borderWidth,
}) {
  return {
    target: {
      minWidth: targetSize,
      maxWidth: "100%",
      paddingVertical: space.xs,
    },
    pill: {
      ...controlOutline,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      minHeight: 36,
      paddingHorizontal: 14,
      paddingVertical: space.xs,
      borderRadius: radius.composer,
    },
    neutral: { backgroundColor: colors.surfaceMuted },
    accent: { backgroundColor: colors.accentContainer },
    danger: { backgroundColor: colors.dangerContainer },
    tentative: {
      borderWidth,
      borderStyle: "dashed",
      borderColor: colors.accent,
    },
    selected: { backgroundColor: colors.primary },
    label: { flexShrink: 1, minWidth: 0 },
  };
}
