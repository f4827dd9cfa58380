export function createStyles({ space }) {
  return {
    content: { gap: space.screen },
    deleteButton: {
      alignSelf: "center",
      marginTop: "auto",
      paddingHorizontal: space.xl,
    },
  };
}
