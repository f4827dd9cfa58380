export function createStyles({ space }) {
  return {
    container: { gap: space.sm },
    expansion: { gap: space.sm, paddingVertical: space.md },
    expansionChips: { paddingHorizontal: space.lg },
    options: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
  };
}
