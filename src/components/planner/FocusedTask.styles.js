export function createStyles({ space, shouldStack }) {
  return {
    heading: {
      gap: space.sm,
      marginTop: shouldStack ? 0 : space.xxl,
      marginBottom: space.xl,
    },
    // The bottom margin leaves room for the Undo toast of the previous task.
    actions: {
      gap: space.md,
      marginTop: "auto",
      marginBottom: shouldStack ? 0 : 132,
      paddingTop: space.xl,
    },
    doneButton: { minHeight: 56 },
  };
}
