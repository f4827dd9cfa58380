export function createStyles({ colors, typography, iconScale }) {
  return {
    bars: {
      height: typography.caption.lineHeight * 0.75,
      flexDirection: "row",
      alignItems: "flex-end",
      gap: 2,
    },
    bar: {
      width: 3 * iconScale,
      borderRadius: 1,
      backgroundColor: colors.borderStrong,
      opacity: 0.3,
    },
    filledBar: { backgroundColor: colors.accent, opacity: 1 },
  };
}
