export function createStyles({ space }) {
  return {
    introduction: { marginBottom: space.sm },
    purgeButton: { alignSelf: "flex-start" },
  };
}
