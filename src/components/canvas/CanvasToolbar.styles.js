/** The height that the toolbar and the zoom controls cover, above the home bar. */
export const TOOLBAR_HEIGHT = 128;

export function createStyles({ space, radius, surface, contentColumn }) {
  const pill = {
    ...surface,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.full,
  };
  return {
    container: {
      ...contentColumn,
      position: "absolute",
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingBottom: space.md,
      pointerEvents: "box-none",
    },
    zoomControls: {
      ...pill,
      alignSelf: "flex-start",
      paddingHorizontal: space.xs,
    },
    bar: { ...pill, gap: 6, padding: 6 },
    spacer: { flex: 1, marginHorizontal: -3 },
  };
}
