export function createStyles({ colors, contentColumn }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    column: contentColumn,
  };
}
