export function createStyles({ space }) {
  return { banner: { marginHorizontal: space.screen, marginBottom: space.xs } };
}
