import { LABEL_METRICS } from "../../domain/canvas/labelSize";
import { LINE_STRIP_HEIGHT } from "./boardStyles";

export function createStyles({ colors, radius, borderWidth, textScale }) {
  return {
    positioned: { position: "absolute" },
    line: { position: "absolute", height: LINE_STRIP_HEIGHT },
    pill: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderWidth,
      borderRadius: radius.full,
      backgroundColor: colors.background,
    },
    text: {
      fontSize: LABEL_METRICS.fontSize * textScale,
      lineHeight: LABEL_METRICS.lineHeight * textScale,
    },
  };
}
