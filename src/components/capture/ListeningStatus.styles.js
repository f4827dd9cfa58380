export function createStyles({ space }) {
  return { status: { flex: 1, marginLeft: space.md } };
}
