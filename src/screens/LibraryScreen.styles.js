export function createStyles({ space }) {
  return {
    searchRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      marginHorizontal: space.screen,
      marginBottom: space.xs,
    },
    searchField: { flex: 1 },
  };
}
