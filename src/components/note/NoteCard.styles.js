export function createStyles({ space, surface }) {
  return {
    card: {
      ...surface,
      gap: 6,
      marginBottom: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: 14,
    },
    details: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: space.sm,
    },
    badge: { flexDirection: "row", alignItems: "center", gap: space.xs },
    tag: { flexShrink: 1 },
  };
}
