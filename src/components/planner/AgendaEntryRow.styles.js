export function createStyles({ colors, space, textScale, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: 52,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    taskRow: { flexDirection: "row", backgroundColor: colors.surface },
    taskButton: { flex: 1, paddingRight: 0 },
    titleLine: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      columnGap: space.sm,
    },
    title: { flexShrink: 1 },
    calendarRow: { backgroundColor: colors.surfaceMuted },
    content: shouldStack
      ? { flex: 1 }
      : { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
    time: shouldStack ? {} : { width: 66 * textScale },
    text: shouldStack ? {} : { flex: 1 },
  };
}
