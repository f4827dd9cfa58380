export function createStyles({ space, surface }) {
  return {
    card: {
      ...surface,
      gap: space.sm,
      marginBottom: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    text: { gap: 6 },
  };
}
