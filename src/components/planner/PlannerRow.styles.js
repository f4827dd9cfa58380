export function createStyles({ space, borderWidth }) {
  return {
    banner: { marginTop: space.md },
    day: { marginTop: space.lg, marginBottom: space.sm },
    firstDay: { marginTop: 0 },
    // Offsets the top border: FlashList misses a 1-point change of height when a row becomes the first.
    firstGroupRow: { marginTop: -borderWidth },
    groupFooter: { marginTop: space.xs },
    caption: { textAlign: "center" },
    message: { marginBottom: space.md },
    notice: {
      marginTop: -space.sm,
      marginBottom: space.md,
      textAlign: "center",
    },
  };
}
