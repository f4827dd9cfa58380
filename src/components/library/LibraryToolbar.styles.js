export function createStyles({ space }) {
  return {
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      columnGap: space.md,
      marginBottom: -space.md,
    },
  };
}
