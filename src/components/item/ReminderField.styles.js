export function createStyles({ space }) {
  return {
    section: {
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingBottom: space.md,
    },
    banner: { marginHorizontal: space.sm, marginBottom: space.sm },
  };
}
