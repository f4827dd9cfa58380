export function createStyles({ space }) {
  return {
    container: { marginHorizontal: space.screen, marginVertical: space.sm },
  };
}
