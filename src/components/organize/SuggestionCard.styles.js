export function createStyles({ space, surface, textScale }) {
  return {
    card: {
      ...surface,
      gap: space.xs,
      padding: space.lg,
      paddingTop: space.md,
    },
    reason: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale },
    notes: { marginHorizontal: -space.lg, marginBottom: space.xs },
    singleNote: { marginBottom: space.sm },
  };
}
