// Keeps the timer's chips clear of a toast above the footer.
const TOAST_CLEARANCE = 72;

export function createStyles({ space, shouldStack }) {
  return {
    content: {
      justifyContent: "center",
      gap: shouldStack ? space.sm : space.xl,
      paddingBottom: TOAST_CLEARANCE,
    },
    heading: { gap: space.xs },
    text: { textAlign: "center" },
    timer: { alignItems: "center", gap: space.sm },
    chips: { justifyContent: "center" },
    doneButton: { minHeight: 56 },
  };
}
