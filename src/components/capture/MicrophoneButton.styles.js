export function createStyles({ colors, radius, controlOutline }) {
  return {
    button: {
      ...controlOutline,
      width: 48,
      height: 48,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: colors.surfaceMuted,
    },
    listening: { backgroundColor: colors.primary },
    ring: {
      position: "absolute",
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    outerRing: { inset: -10, opacity: 0.1 },
    innerRing: { inset: -5, opacity: 0.22 },
  };
}
