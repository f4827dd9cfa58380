export function createStyles({ space, surface }) {
  return {
    card: {
      ...surface,
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.lg,
    },
    text: { flex: 1 },
  };
}
