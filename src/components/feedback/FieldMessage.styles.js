export function createStyles({ space, typography }) {
  return {
    row: { flexDirection: "row", gap: space.sm },
    icon: { lineHeight: typography.caption.lineHeight },
    text: { flex: 1 },
  };
}
