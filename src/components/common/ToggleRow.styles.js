export function createStyles({
  colors,
  radius,
  controlOutline,
  isHighContrast,
}) {
  // In High Contrast a filled track would look the same on and off.
  const [trackColor, thumbColor] = isHighContrast
    ? [colors.surface, colors.text]
    : [colors.borderStrong, colors.surface];
  const thumbSize = 27 - 2 * controlOutline.borderWidth;
  return {
    track: {
      ...controlOutline,
      width: 51,
      padding: 2,
      borderRadius: radius.full,
      backgroundColor: trackColor,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: {
      width: thumbSize,
      height: thumbSize,
      borderRadius: radius.full,
      backgroundColor: thumbColor,
    },
    thumbOn: { backgroundColor: colors.surface },
  };
}
