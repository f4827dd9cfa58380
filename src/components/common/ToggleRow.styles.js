// Off is outlined and on is filled, so that they differ in every palette.
export function createStyles({ colors, radius }) {
  return {
    track: {
      width: 51,
      height: 31,
      justifyContent: "center",
      borderWidth: 2,
      borderColor: colors.borderStrong,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceMuted,
    },
    trackOn: {
      alignItems: "flex-end",
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    thumb: {
      width: 19,
      aspectRatio: 1,
      margin: 4,
      borderRadius: radius.full,
      backgroundColor: colors.borderStrong,
    },
    thumbOn: { width: 25, margin: 1, backgroundColor: colors.surface },
  };
}
