export function createStyles({ space }) {
  return {
    // Each card's bottom margin is the other half of the gap above a label.
    label: { marginTop: space.md },
    lastItem: { marginBottom: space.md },
    notice: { marginVertical: space.sm },
  };
}
