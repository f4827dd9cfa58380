export function createStyles({
  space,
  radius,
  surface,
  targetSize,
  typography,
  shouldStack,
}) {
  return {
    container: { gap: space.md },
    composer: { ...surface, borderRadius: radius.composer },
    field: { minHeight: space.lg + 2 * typography.editor.lineHeight },
    input: {
      flexGrow: 1,
      flexShrink: 1,
      marginTop: space.lg,
      paddingHorizontal: space.screen,
      paddingVertical: 0,
    },
    hidden: { display: "none" },
    offerSlot: {
      minHeight: targetSize,
      marginTop: space.sm,
      paddingHorizontal: space.lg,
    },
    controls: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      padding: space.lg,
      paddingTop: shouldStack ? space.md : space.xs,
    },
    error: { paddingHorizontal: space.lg, paddingBottom: space.lg },
    saveButton: { marginLeft: "auto" },
  };
}
