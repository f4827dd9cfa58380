export function createStyles({ space }) {
  return { question: { gap: space.sm } };
}
