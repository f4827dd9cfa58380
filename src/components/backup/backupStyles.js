export function createStyles({ colors, space, radius, controlOutline }) {
  return {
    stack: { gap: space.screen, paddingTop: space.sm },
    textBlock: { gap: space.xs },
    notice: { marginTop: space.sm },
    hint: { marginTop: space.sm },
    track: {
      ...controlOutline,
      alignSelf: "stretch",
      height: space.sm + 2 * controlOutline.borderWidth,
      overflow: "hidden",
      borderRadius: radius.full,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { height: "100%", backgroundColor: colors.accent },
    progress: { alignItems: "center", gap: space.sm },
  };
}
