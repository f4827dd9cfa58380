export function createStyles({ space, surface, shouldStack }) {
  return {
    tile: {
      ...surface,
      flexGrow: 1,
      flexDirection: shouldStack ? "row" : "column",
      alignItems: "center",
      gap: shouldStack ? space.md : space.xs,
      paddingHorizontal: shouldStack ? space.lg : space.xs,
      paddingVertical: space.md,
    },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1, textAlign: shouldStack ? "auto" : "center" },
  };
}
