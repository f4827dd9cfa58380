export function createStyles({ colors, space, radius, surface }) {
  return {
    field: {
      ...surface,
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: space.lg,
      paddingRight: space.xs,
      borderColor: colors.borderStrong,
      borderRadius: radius.full,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingLeft: 10,
      paddingVertical: space.sm,
    },
  };
}
