// The height of the New button and the margin below it.
export const NEW_BUTTON_CLEARANCE = 76;

export function createStyles({ space }) {
  return {
    row: { flexDirection: "row", gap: space.md, marginBottom: space.md },
    cell: { flex: 1 },
    buttonClearance: { height: NEW_BUTTON_CLEARANCE },
    newButton: {
      position: "absolute",
      right: space.screen,
      bottom: space.screen,
      minHeight: 56,
      paddingHorizontal: space.xl,
    },
  };
}
