export function createStyles({ space }) {
  return {
    banner: { marginTop: space.md },
    day: { marginTop: space.lg, marginBottom: space.sm },
    firstDay: { marginTop: 0 },
    groupFooter: { marginTop: space.xs },
    caption: { textAlign: "center" },
    separateGroup: { marginTop: space.md },
    dueNotice: {
      marginTop: -space.sm,
      marginBottom: space.md,
      textAlign: "center",
    },
  };
}
