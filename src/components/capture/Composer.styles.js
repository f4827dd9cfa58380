export function createStyles({ space, radius, surface }) {
  return {
    container: { gap: space.md },
    composer: { ...surface, borderRadius: radius.composer },
    input: {
      flex: 1,
      marginTop: space.lg,
      paddingHorizontal: space.screen,
      paddingVertical: 0,
    },
    controls: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.lg,
      paddingTop: space.xs,
    },
    saveButton: { marginLeft: "auto" },
  };
}
