export function createStyles({ space }) {
  return {
    content: { gap: space.md },
    note: { marginTop: space.md },
  };
}
