export function createStyles({ space, targetSize }) {
  return {
    notices: {
      gap: space.sm,
      paddingHorizontal: space.screen,
      paddingBottom: space.xs,
    },
    input: {
      minHeight: targetSize,
      marginBottom: space.sm,
      paddingHorizontal: 0,
      paddingVertical: space.xs,
    },
  };
}
