export function createStyles({ colors, space, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      minHeight: 64,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    iconTile: {
      display: shouldStack ? "none" : "flex",
      width: 40,
      height: 40,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: space.md,
      backgroundColor: colors.surfaceMuted,
    },
    text: { flex: 1 },
  };
}
