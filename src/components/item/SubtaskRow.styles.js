export function createStyles({ colors, space, fonts, typography }) {
  return {
    row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
    field: { flex: 1 },
    input: { minHeight: 52, paddingHorizontal: 0, paddingVertical: 14 },
    placeholder: {
      fontFamily: fonts.semibold,
      fontSize: typography.button.fontSize,
    },
    done: { color: colors.textSubtle, textDecorationLine: "line-through" },
    addIcon: { marginLeft: 18, marginRight: 14 },
  };
}
