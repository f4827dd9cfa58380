export function createStyles({ space, shouldStack }) {
  return {
    status: {
      flex: 1,
      marginLeft: space.md,
      marginRight: shouldStack ? -space.md : 0,
    },
  };
}
