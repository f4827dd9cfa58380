export function createStyles({ space }) {
  return {
    container: { gap: space.md, paddingTop: space.md },
    deleteButton: { alignSelf: "center", paddingHorizontal: space.xl },
  };
}
