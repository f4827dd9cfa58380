export function createStyles({ space, targetSize }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      minHeight: targetSize,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    label: { flex: 1 },
  };
}
