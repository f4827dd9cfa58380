export function createStyles({ colors, space, surface }) {
  return {
    card: {
      ...surface,
      gap: space.sm,
      padding: space.lg,
      backgroundColor: colors.accentContainer,
    },
  };
}
