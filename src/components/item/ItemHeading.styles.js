export function createStyles({
  colors,
  space,
  targetSize,
  typography,
  iconScale,
}) {
  const markSize = Math.round(32 * iconScale);
  return {
    row: { flexDirection: "row" },
    // As tall as the title's first line, so that the two are centered together.
    checkbox: {
      alignSelf: "flex-start",
      height: typography.heading.lineHeight + 2 * space.sm,
      paddingLeft: 0,
    },
    checkboxMark: { width: markSize, height: markSize },
    field: { flex: 1 },
    title: {
      minHeight: targetSize,
      paddingHorizontal: 0,
      paddingVertical: space.sm,
    },
    doneTitle: { color: colors.textSubtle, textDecorationLine: "line-through" },
  };
}
