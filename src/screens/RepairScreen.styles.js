export function createStyles({ colors, space, contentColumn }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    content: { ...contentColumn, gap: space.lg, paddingTop: space.xl },
    section: { gap: space.md },
  };
}
