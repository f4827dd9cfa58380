export function createStyles({ colors, space }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: "center", padding: space.xl },
  };
}
