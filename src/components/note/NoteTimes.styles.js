export function createStyles({ space }) {
  return { text: { marginTop: space.sm } };
}
