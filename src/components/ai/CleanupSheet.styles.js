export function createStyles({ colors, space, surface }) {
  return {
    version: { ...surface, flexGrow: 1, padding: space.lg },
    suggested: { backgroundColor: colors.accentContainer },
  };
}
