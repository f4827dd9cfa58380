export function createStyles({ surface, space }) {
  return {
    card: { ...surface, gap: space.md, padding: space.md },
    heading: { gap: space.xs, paddingHorizontal: space.xs },
  };
}
