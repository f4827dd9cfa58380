export function createStyles({ colors, space, radius, surface }) {
  return {
    container: { gap: space.sm },
    input: {
      ...surface,
      minHeight: 52,
      paddingHorizontal: space.lg,
      paddingVertical: 13,
      borderColor: colors.borderStrong,
      borderRadius: radius.field,
    },
    invalid: { borderColor: colors.danger },
  };
}
