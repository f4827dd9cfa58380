export function createStyles({ colors, space, radius, targetSize, iconScale }) {
  const size = Math.round(26 * iconScale);
  return {
    target: {
      minHeight: targetSize,
      alignSelf: "stretch",
      justifyContent: "center",
      paddingLeft: space.lg,
      paddingRight: space.md,
    },
    circle: {
      width: size,
      height: size,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 2,
      borderColor: colors.borderStrong,
      borderRadius: radius.full,
    },
    square: { borderRadius: space.sm },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingVertical: space.sm,
    },
    label: { flex: 1 },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  };
}
