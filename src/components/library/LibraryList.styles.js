export function createStyles({ space }) {
  return {
    header: { marginBottom: -space.sm },
    footer: { marginTop: space.md },
    askField: { marginTop: space.xs },
  };
}
