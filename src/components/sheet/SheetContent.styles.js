export function createStyles({ space, typography, targetSize }) {
  // Centres the title's first line on the Close button, however many follow.
  const titleInset = Math.max(
    space.xs,
    (targetSize - typography.heading.lineHeight) / 2,
  );
  return {
    content: { gap: space.lg },
    titleRow: { flexDirection: "row", marginRight: -10 },
    title: { flex: 1, paddingVertical: titleInset },
  };
}
