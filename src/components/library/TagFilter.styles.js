export function createStyles({ space }) {
  return {
    list: { flexGrow: 0, flexShrink: 0, marginTop: space.xs },
    content: { gap: space.sm, paddingHorizontal: space.screen },
  };
}
