export function createStyles({ targetSize }) {
  return {
    target: {
      minWidth: targetSize,
      minHeight: targetSize,
      alignItems: "flex-end",
      justifyContent: "center",
    },
    label: { textDecorationLine: "underline" },
  };
}
