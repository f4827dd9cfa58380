export function createStyles({ space, typography, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    icon: {
      display: shouldStack ? "none" : "flex",
      lineHeight: typography.body.lineHeight,
    },
    text: { flex: 1, gap: 2 },
  };
}
