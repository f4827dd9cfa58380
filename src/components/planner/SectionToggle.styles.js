export function createStyles({ space, targetSize }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      minHeight: targetSize,
      marginTop: space.md,
    },
  };
}
