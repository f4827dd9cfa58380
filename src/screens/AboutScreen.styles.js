export function createStyles({ space, surface }) {
  return { card: { ...surface, gap: space.md, padding: space.lg } };
}
