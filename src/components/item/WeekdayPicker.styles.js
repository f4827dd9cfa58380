export function createStyles({ space }) {
  return {
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      rowGap: space.sm,
    },
  };
}
