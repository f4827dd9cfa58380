export function createStyles({ surface, space, shouldStack }) {
  const diameter = shouldStack ? 180 : 240;
  return {
    dial: {
      ...surface,
      width: diameter,
      height: diameter,
      borderRadius: diameter / 2,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
    },
    fill: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
    text: { textAlign: "center", paddingHorizontal: space.sm },
  };
}
