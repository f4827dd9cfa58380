export function createStyles({ space }) {
  return { content: { gap: space.lg } };
}
