export function createStyles({
  colors,
  space,
  radius,
  controlOutline,
  borderWidth,
  isDark,
}) {
  return {
    background: {
      ...controlOutline,
      // A dark sheet has too little contrast with the backdrop to show its edge.
      ...(isDark && { borderWidth }),
      borderBottomWidth: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
      pointerEvents: "none",
    },
    areaAbove: {
      position: "absolute",
      top: 0,
      left: 0,
      right: 0,
      justifyContent: "flex-end",
      pointerEvents: "box-none",
    },
    handle: { alignItems: "center", paddingTop: 10, paddingBottom: space.xs },
    handleBar: {
      width: 40,
      height: 5,
      borderRadius: radius.full,
      backgroundColor: colors.borderStrong,
      opacity: 0.5,
    },
  };
}
