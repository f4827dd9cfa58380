export function createStyles({ space }) {
  return {
    container: { gap: space.sm },
    options: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  };
}
