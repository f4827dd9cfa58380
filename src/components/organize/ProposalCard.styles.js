export function createStyles({ space, surface }) {
  return {
    card: {
      ...surface,
      gap: space.xs,
      padding: space.lg,
      paddingTop: space.md,
    },
    reason: { flexShrink: 1 },
    notes: { marginHorizontal: -space.lg, marginBottom: space.xs },
    singleNote: { marginBottom: space.sm },
  };
}
