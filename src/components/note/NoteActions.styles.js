export function createStyles({ space }) {
  return {
    container: { gap: space.md, marginTop: "auto", paddingTop: space.xl },
    deleteButton: { alignSelf: "center", paddingHorizontal: space.xl },
  };
}
