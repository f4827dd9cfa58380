export function createStyles({ space }) {
  return {
    notice: { marginTop: space.md },
  };
}
