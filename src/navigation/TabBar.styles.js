export function createStyles({
  colors,
  fonts,
  space,
  borderWidth,
  contentColumn,
}) {
  return {
    bar: {
      borderTopWidth: borderWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: {
      ...contentColumn,
      flexDirection: "row",
      paddingHorizontal: space.sm,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
    pill: {
      width: 60,
      height: 32,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 16,
      overflow: "hidden",
    },
    selectedPill: { backgroundColor: colors.primary },
    selectedLabel: { fontFamily: fonts.semibold },
  };
}
