export function createStyles({
  colors,
  space,
  radius,
  targetSize,
  controlOutline,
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
      minWidth: "30%",
      minHeight: targetSize,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: space.sm,
      borderRadius: radius.card - space.xs,
    },
    selected: { backgroundColor: colors.primary },
  };
}
