export function createStyles({ space, contentColumn }) {
  return {
    header: {
      ...contentColumn,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      paddingHorizontal: space.screen,
      paddingVertical: space.md,
    },
    title: { flex: 1 },
    titleAfterBack: { marginLeft: space.xs },
  };
}
