export function createStyles({ space }) {
  return { footer: { gap: space.sm, paddingTop: space.sm } };
}
