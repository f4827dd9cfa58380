export function createStyles({ space, contentColumn }) {
  return {
    column: {
      ...contentColumn,
      paddingHorizontal: space.screen,
      paddingBottom: space.xs,
    },
  };
}
