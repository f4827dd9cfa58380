export function createStyles({ space, contentColumn }) {
  return {
    content: { ...contentColumn, gap: space.lg },
    titleRow: { flexDirection: "row", alignItems: "center", marginRight: -10 },
    title: { flex: 1 },
  };
}
