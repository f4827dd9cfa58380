export function createStyles({ space, shouldStack }) {
  return {
    row: { flexDirection: shouldStack ? "column" : "row", gap: space.sm },
    cell: shouldStack ? {} : { flex: 1 },
  };
}
