export function createStyles({ space }) {
  return {
    deletedNotes: { marginTop: space.md },
    notice: { marginTop: space.md },
  };
}
