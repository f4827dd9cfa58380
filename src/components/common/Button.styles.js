export function createStyles({
  colors,
  space,
  radius,
  targetSize,
  controlOutline,
}) {
  const filled = {
    ...controlOutline,
    minHeight: 48,
    paddingHorizontal: space.screen,
  };
  return {
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.sm,
      minWidth: targetSize,
      minHeight: targetSize,
      paddingVertical: space.sm,
      borderRadius: radius.full,
    },
    primary: { ...filled, backgroundColor: colors.primary },
    secondary: { ...filled, backgroundColor: colors.surfaceMuted },
    danger: { ...filled, backgroundColor: colors.dangerContainer },
    disabled: { ...filled, backgroundColor: colors.surfaceMuted, opacity: 0.6 },
    label: { flexShrink: 1, textAlign: "center" },
    labelAfterIcon: { textAlign: "auto" },
  };
}
