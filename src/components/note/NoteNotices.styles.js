export function createStyles({ space }) {
  return { notice: { gap: space.xs, marginBottom: space.md } };
}
