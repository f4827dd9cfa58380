export function createStyles({ space }) {
  return {
    prompt: { marginHorizontal: space.screen, marginBottom: space.md },
  };
}
