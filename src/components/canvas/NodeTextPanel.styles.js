export function createStyles({
  colors,
  space,
  radius,
  surface,
  borderWidth,
  contentColumn,
  targetSize,
}) {
  return {
    panel: {
      borderTopWidth: borderWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { ...contentColumn, gap: space.sm, padding: space.md },
    row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
    input: {
      ...surface,
      flex: 1,
      minHeight: targetSize,
      maxHeight: 110,
      paddingHorizontal: space.md,
      paddingVertical: 9,
      borderColor: colors.borderStrong,
      borderRadius: radius.field,
    },
  };
}
