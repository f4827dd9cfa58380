export function createStyles({ colors, fonts }) {
  return {
    match: {
      color: colors.text,
      fontFamily: fonts.semibold,
      backgroundColor: colors.highlight,
      borderRadius: 3,
    },
  };
}
