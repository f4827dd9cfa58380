export function createStyles({ space, textScale, shouldStack }) {
  const wrappingRow = {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  };
  return {
    container: { marginBottom: -space.md },
    tools: { ...wrappingRow, rowGap: space.xs, marginTop: space.xs },
    askField: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * textScale },
    links: { ...wrappingRow, columnGap: space.lg },
    sortButton: shouldStack ? {} : { marginLeft: "auto" },
  };
}
