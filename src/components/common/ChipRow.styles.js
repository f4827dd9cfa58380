export function createStyles({ space }) {
  return {
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: space.sm,
    },
  };
}
