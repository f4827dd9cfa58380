export function createStyles({ space }) {
  return { container: { gap: space.md } };
}
