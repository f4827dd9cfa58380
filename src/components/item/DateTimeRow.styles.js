export function createStyles({ space }) {
  return {
    container: { paddingVertical: space.sm },
    row: {
      paddingHorizontal: space.lg,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: space.sm,
    },
    chips: { maxWidth: "100%" },
  };
}
