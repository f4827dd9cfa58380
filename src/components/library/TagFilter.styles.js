export function createStyles({ space }) {
  return {
    list: { flexGrow: 0, flexShrink: 0, marginTop: space.xs },
    chips: { flexDirection: "row", gap: space.sm },
    content: { gap: space.sm, paddingHorizontal: space.screen },
  };
}
