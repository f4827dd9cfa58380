import { LABEL_BOX, LINE_STRIP_HEIGHT } from "./boardStyles";

export function createStyles({ colors, space, radius, borderWidth }) {
  return {
    line: { position: "absolute", height: LINE_STRIP_HEIGHT },
    labelBox: {
      ...LABEL_BOX,
      position: "absolute",
      alignItems: "center",
      justifyContent: "center",
    },
    pill: {
      paddingHorizontal: space.sm,
      paddingVertical: 1,
      borderWidth,
      borderRadius: radius.full,
      backgroundColor: colors.background,
    },
  };
}
