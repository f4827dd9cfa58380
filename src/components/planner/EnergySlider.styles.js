export const THUMB_SIZE = 36;
const TRACK_HEIGHT = 28;
const DOT_SIZE = 6;

export function createStyles({
  colors,
  space,
  radius,
  surface,
  controlOutline,
  targetSize,
  shouldStack,
}) {
  const trackLayer = { position: "absolute", height: TRACK_HEIGHT };
  const createCircle = (size) => ({
    position: "absolute",
    width: size,
    height: size,
    marginLeft: -size / 2,
    borderRadius: radius.full,
  });
  return {
    card: {
      ...surface,
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      paddingBottom: space.xs,
      borderRadius: radius.composer,
    },
    // The direction does not depend on the text, so the slider stays in position during a drag.
    heading: shouldStack
      ? {}
      : {
          flexDirection: "row",
          alignItems: "baseline",
          justifyContent: "space-between",
          gap: space.sm,
        },
    caption: { flexShrink: 1 },
    slider: { height: targetSize, justifyContent: "center" },
    track: {
      ...trackLayer,
      ...controlOutline,
      left: 0,
      right: 0,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceMuted,
    },
    fillStart: {
      ...trackLayer,
      left: 0,
      width: TRACK_HEIGHT,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    steps: {
      height: targetSize,
      justifyContent: "center",
      marginHorizontal: THUMB_SIZE / 2,
    },
    fill: { ...trackLayer, left: -space.xs, backgroundColor: colors.primary },
    dot: { ...createCircle(DOT_SIZE), backgroundColor: colors.borderStrong },
    filledDot: { backgroundColor: colors.onPrimary },
    thumb: {
      ...createCircle(THUMB_SIZE),
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
  };
}
