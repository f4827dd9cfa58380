export function createStyles({ colors, space, surface }) {
  return {
    card: { ...surface, flexGrow: 1, overflow: "hidden" },
    content: { flexGrow: 1 },
    thumbnail: {
      height: 124,
      padding: space.lg,
      paddingTop: 28,
      backgroundColor: colors.surfaceMuted,
    },
    text: { gap: 2, paddingHorizontal: 14, paddingVertical: space.md },
    optionsButton: { position: "absolute", top: -space.xs, right: 0 },
  };
}
