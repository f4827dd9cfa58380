export function createStyles({ space, surface }) {
  return {
    question: {
      ...surface,
      gap: space.xs,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
  };
}
