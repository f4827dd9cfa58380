export function createStyles({ space }) {
  return {
    banner: { marginTop: space.md },
    day: { marginTop: space.lg, marginBottom: space.sm },
    firstDay: { marginTop: 0 },
    hiddenToggle: { marginTop: space.xs },
    dueNotice: {
      marginTop: -space.sm,
      marginBottom: space.md,
      textAlign: "center",
    },
  };
}
