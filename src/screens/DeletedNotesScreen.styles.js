export function createStyles({ space }) {
  return { introduction: { marginBottom: space.lg } };
}
