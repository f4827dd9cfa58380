export function createStyles({ space }) {
  return {
    introduction: { marginBottom: space.md },
    purgeButton: { alignSelf: "flex-start" },
  };
}
