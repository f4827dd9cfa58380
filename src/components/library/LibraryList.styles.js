export function createStyles({ space }) {
  return {
    header: { marginBottom: -space.sm },
    askField: { marginTop: space.xs },
  };
}
