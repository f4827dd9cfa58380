export function createStyles({ space }) {
  return {
    container: { gap: space.sm },
    options: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
  };
}
