export function createStyles({ colors, space, targetSize }) {
  return {
    content: { gap: space.screen },
    title: {
      minHeight: targetSize,
      marginBottom: -space.sm,
      paddingHorizontal: 0,
      paddingVertical: space.sm,
    },
    doneTitle: { color: colors.textSubtle, textDecorationLine: "line-through" },
    deleteButton: {
      alignSelf: "center",
      marginTop: "auto",
      paddingHorizontal: space.xl,
    },
  };
}
