export function createStyles({ colors, space, radius, controlOutline }) {
  return {
    stack: { gap: space.lg, paddingTop: space.sm },
    textBlock: { gap: space.xs },
    actions: { gap: space.sm },
    notice: { marginTop: space.sm },
    hint: { marginTop: space.sm, paddingHorizontal: space.xs },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    rowText: { flex: 1 },
    track: {
      ...controlOutline,
      alignSelf: "stretch",
      height: space.sm,
      overflow: "hidden",
      borderRadius: radius.full,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { height: "100%", backgroundColor: colors.accent },
    progress: { alignItems: "center", gap: space.sm },
  };
}
