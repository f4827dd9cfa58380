export function createStyles({ space, shouldStack }) {
  return {
    row: {
      flexDirection: shouldStack ? "column" : "row",
      alignItems: shouldStack ? "stretch" : "center",
      paddingLeft: space.lg,
      paddingRight: space.md,
    },
    content: shouldStack
      ? { paddingTop: space.md }
      : { flex: 1, paddingVertical: space.md },
    actions: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "flex-end",
      gap: space.xs,
      paddingVertical: space.xs,
    },
  };
}
