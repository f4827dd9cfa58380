export function createStyles({ space }) {
  return { list: { gap: space.md } };
}
