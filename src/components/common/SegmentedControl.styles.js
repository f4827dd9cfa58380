export function createStyles({
  colors,
  space,
  radius,
  targetSize,
  controlOutline,
  shouldStack,
}) {
  return {
    track: {
      ...controlOutline,
      flexDirection: "row",
      flexWrap: "wrap",
      padding: space.xs,
      borderRadius: radius.card,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexBasis: shouldStack ? "auto" : 0,
      minWidth: "30%",
      minHeight: targetSize,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: shouldStack ? space.sm : 0,
      borderRadius: radius.card - space.xs,
    },
    narrow: { minWidth: shouldStack ? "50%" : "25%" },
    selected: { backgroundColor: colors.primary },
  };
}
