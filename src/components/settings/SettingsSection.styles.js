export function createStyles({ space }) {
  return { banner: { marginTop: space.md } };
}
