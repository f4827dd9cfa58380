export function createStyles({ space, radius, surface, targetSize }) {
  return {
    field: {
      ...surface,
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 14,
      borderRadius: radius.full,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: targetSize,
      paddingHorizontal: space.sm,
    },
  };
}
