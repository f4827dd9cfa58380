export function createStyles({ space, targetSize }) {
  return {
    row: { flexDirection: "row", alignItems: "center" },
    label: { flex: 1, marginRight: space.sm },
    count: { minWidth: targetSize, textAlign: "center" },
  };
}
