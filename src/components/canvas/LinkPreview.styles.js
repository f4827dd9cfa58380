import { LINE_STRIP_HEIGHT } from "./boardStyles";

export function createStyles({ colors, radius }) {
  return {
    strip: {
      position: "absolute",
      height: LINE_STRIP_HEIGHT,
      justifyContent: "center",
    },
    line: {
      height: 3,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    ring: {
      position: "absolute",
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: radius.field + 5,
    },
  };
}
