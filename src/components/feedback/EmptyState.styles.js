export function createStyles({ space }) {
  return {
    container: {
      alignItems: "center",
      gap: space.xs,
      paddingTop: 44,
      paddingBottom: space.lg,
    },
    title: { marginTop: space.sm, textAlign: "center" },
    message: { maxWidth: 420, textAlign: "center" },
    actions: { maxWidth: "100%", gap: space.sm, marginTop: space.lg },
  };
}
