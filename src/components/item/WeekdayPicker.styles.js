export function createStyles({ space, targetSize, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      rowGap: space.sm,
      // Four days and three, rather than one day alone on its line.
      ...(shouldStack && {
        justifyContent: "flex-start",
        columnGap: space.sm,
        maxWidth: 4 * (targetSize + space.sm),
      }),
    },
  };
}
