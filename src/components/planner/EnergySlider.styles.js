export const THUMB_SIZE = 40;
const TRACK_HEIGHT = 32;
const DOT_SIZE = 6;

export function createStyles({
  colors,
  space,
  radius,
  surface,
  controlOutline,
  targetSize,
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
      gap: space.xs,
      paddingHorizontal: 18,
      paddingTop: space.lg,
      paddingBottom: space.md,
      borderRadius: radius.composer,
    },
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
