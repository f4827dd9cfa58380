export function createStyles({
  colors,
  surface,
  space,
  radius,
  shouldStack,
  isHighContrast,
}) {
  // With large text the label is beside a small dial, and otherwise on top of a large one.
  const diameter = shouldStack ? 72 : 240;
  return {
    container: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.xs,
    },
    dial: {
      ...surface,
      width: diameter,
      height: diameter,
      borderRadius: diameter / 2,
      overflow: "hidden",
    },
    label: {
      position: shouldStack ? "relative" : "absolute",
      flexShrink: 1,
      paddingHorizontal: space.sm,
      borderRadius: radius.card,
      // Hides the wave's outline behind the text.
      backgroundColor: isHighContrast ? colors.surface : "transparent",
    },
    text: { textAlign: "center" },
  };
}
