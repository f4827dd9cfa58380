export function createStyles({ space, textScale, shouldStack }) {
  return {
    container: {
      alignItems: "center",
      gap: space.xs,
      paddingTop: shouldStack ? space.lg : 44,
      paddingBottom: space.lg,
    },
    title: {
      marginTop: space.sm,
      marginBottom: shouldStack ? 0 : space.xs,
      textAlign: "center",
    },
    message: { maxWidth: 332 * textScale, textAlign: "center" },
    actions: {
      maxWidth: "100%",
      alignItems: "center",
      gap: space.sm,
      marginTop: space.lg,
    },
  };
}
