export function createStyles({ colors, space, targetSize, typography }) {
  const paddingVertical = Math.max(
    space.xs,
    (targetSize - typography.editor.lineHeight) / 2,
  );
  return {
    container: { marginBottom: space.sm },
    row: { flexDirection: "row", alignItems: "flex-start" },
    field: { flex: 1 },
    input: { minHeight: targetSize, paddingHorizontal: 0, paddingVertical },
    heading: { fontFamily: typography.bodyStrong.fontFamily },
    checked: { color: colors.textSubtle, textDecorationLine: "line-through" },
    checkbox: { alignSelf: "flex-start", minWidth: targetSize, paddingLeft: 0 },
    addRow: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: targetSize,
    },
    addIcon: { minWidth: targetSize, paddingRight: space.md },
  };
}
