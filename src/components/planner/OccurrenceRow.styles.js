export function createStyles({ colors, space, textScale, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: 56,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    calendarRow: { backgroundColor: colors.surfaceMuted },
    content: shouldStack
      ? { flex: 1 }
      : { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
    time: shouldStack ? {} : { width: 66 * textScale },
    text: shouldStack ? {} : { flex: 1 },
  };
}
