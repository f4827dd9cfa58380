export function createStyles({ colors, space }) {
  return {
    hint: {
      position: "absolute",
      inset: 0,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: space.lg,
      backgroundColor: colors.accentContainer,
    },
  };
}
