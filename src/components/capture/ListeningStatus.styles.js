export function createStyles({ space, shouldStack }) {
  return {
    status: {
      flex: 1,
      marginLeft: shouldStack ? space.sm : space.md,
      marginRight: shouldStack ? -space.sm : 0,
    },
  };
}
