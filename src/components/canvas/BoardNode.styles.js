import { NODE_METRICS } from "../../domain/canvas/nodeLayout";

export function createStyles({
  colors,
  radius,
  surface,
  borderWidth,
  textScale,
}) {
  const getSize = (metric) => NODE_METRICS[metric] * textScale;
  return {
    frame: { position: "absolute" },
    raised: { zIndex: 1 },
    card: {
      ...surface,
      flex: 1,
      justifyContent: "center",
      padding: getSize("padding") - borderWidth,
      borderColor: colors.borderStrong,
      borderRadius: radius.field,
    },
    labelled: { backgroundColor: colors.accentContainer },
    placeholder: { borderStyle: "dashed", backgroundColor: colors.surface },
    selected: {
      padding: getSize("padding") - 2.5,
      borderWidth: 2.5,
      borderStyle: "solid",
      borderColor: colors.accent,
    },
    captionRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: 4,
      height: getSize("captionHeight"),
    },
    caption: {
      flex: 1,
      fontSize: getSize("captionFontSize"),
      textTransform: "uppercase",
      letterSpacing: 0.4,
    },
    taskRow: { flexDirection: "row", gap: getSize("checkboxGap") },
    taskText: { flex: 1 },
    checkbox: {
      width: getSize("checkboxSize"),
      height: getSize("checkboxSize"),
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 2,
      borderColor: colors.borderStrong,
      borderRadius: radius.full,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    doneText: { textDecorationLine: "line-through" },
    date: {
      fontSize: getSize("captionFontSize"),
      lineHeight: getSize("lineHeight"),
    },
    text: { fontSize: getSize("fontSize"), lineHeight: getSize("lineHeight") },
  };
}
