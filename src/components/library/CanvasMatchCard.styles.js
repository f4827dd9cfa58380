export function createStyles({ space, surface }) {
  return {
    card: {
      ...surface,
      gap: 6,
      marginBottom: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: 14,
    },
    details: { flexDirection: "row", alignItems: "center", gap: space.sm },
    canvasTitle: { flex: 1 },
  };
}
