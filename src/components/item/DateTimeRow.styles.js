export function createStyles({ space }) {
  return {
    container: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      columnGap: space.sm,
    },
    chips: { maxWidth: "100%" },
  };
}
