export function createStyles({ space }) {
  return {
    content: { gap: space.md },
    note: { marginTop: space.md },
    actions: { marginTop: "auto", paddingTop: space.md },
  };
}
