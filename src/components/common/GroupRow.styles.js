export function createStyles({ radius, surface, borderWidth }) {
  return {
    row: { ...surface, borderRadius: 0, borderTopWidth: 0, overflow: "hidden" },
    first: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
}
