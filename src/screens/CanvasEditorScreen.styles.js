export function createStyles() {
  return { fill: { flex: 1 } };
}
