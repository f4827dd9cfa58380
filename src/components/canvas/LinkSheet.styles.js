export const SAMPLE_LENGTH = 72;

export function createStyles({ space, shouldStack }) {
  return {
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.lg,
      minHeight: 58,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    sample: { width: shouldStack ? SAMPLE_LENGTH / 2 : SAMPLE_LENGTH },
    label: { flex: 1 },
  };
}
