export function createStyles({ space }) {
  return {
    notice: { marginTop: space.md },
    pausedLine: { alignSelf: "flex-start" },
  };
}
