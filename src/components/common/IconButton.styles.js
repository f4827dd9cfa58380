export function createStyles({
  colors,
  radius,
  targetSize,
  surface,
  controlOutline,
}) {
  return {
    button: {
      width: targetSize,
      height: targetSize,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
    },
    outlined: { ...surface, borderRadius: radius.full },
    muted: { ...controlOutline, backgroundColor: colors.surfaceMuted },
    primary: { backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
  };
}
