export function createStyles({ space, radius, surface, shouldStack }) {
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
    hidden: { display: "none" },
    offers: { paddingHorizontal: shouldStack ? 0 : space.lg },
    listeningStatus: { flex: 1, marginLeft: space.sm },
    saveButton: { marginLeft: "auto" },
  };
}
