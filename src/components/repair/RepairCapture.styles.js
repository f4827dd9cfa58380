export function createStyles({ space, radius, surface, typography }) {
  return {
    container: { marginTop: space.lg },
    message: { marginTop: space.md },
    card: {
      ...surface,
      gap: space.sm,
      padding: space.lg,
      borderRadius: radius.composer,
    },
    input: { height: 3 * typography.editor.lineHeight, padding: 0 },
    saveButton: { alignSelf: "flex-end" },
  };
}
