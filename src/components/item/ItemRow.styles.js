export function createStyles({ colors, space }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      backgroundColor: colors.surface,
    },
    eventIcon: { marginLeft: 18, marginRight: 14 },
    content: {
      flex: 1,
      minHeight: 52,
      justifyContent: "center",
      paddingVertical: space.md,
      paddingRight: space.lg,
    },
    doneTitle: { textDecorationLine: "line-through" },
  };
}
