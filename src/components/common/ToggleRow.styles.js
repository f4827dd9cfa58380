export function createStyles({ colors, radius }) {
  return {
    track: {
      width: 51,
      padding: 2,
      borderRadius: radius.full,
      backgroundColor: colors.borderStrong,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: {
      width: 27,
      height: 27,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  };
}
