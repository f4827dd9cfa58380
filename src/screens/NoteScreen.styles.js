export function createStyles({ space }) {
  return {
    notices: {
      gap: space.sm,
      paddingHorizontal: space.screen,
      paddingBottom: space.sm,
    },
  };
}
