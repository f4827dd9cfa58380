export function createStyles({ space }) {
  return {
    footer: { marginTop: space.md },
    askField: { marginTop: space.xs, marginBottom: space.sm },
  };
}
