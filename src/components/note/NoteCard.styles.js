export function createStyles({ colors, space, surface, borderWidth }) {
  return {
    frame: { ...surface, marginBottom: space.md },
    content: {
      gap: space.xs,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    details: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: space.sm,
    },
    badge: {
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      gap: space.xs,
    },
    shrinkingText: { flexShrink: 1 },
    checklistLine: {
      borderTopWidth: borderWidth,
      borderTopColor: colors.border,
    },
    checkedText: { textDecorationLine: "line-through" },
  };
}
