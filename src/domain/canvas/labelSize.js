// Sizes in board units. A label is drawn at exactly this size.
export const LABEL_METRICS = {
  height: 20,
  fontSize: 12,
  lineHeight: 16,
  padding: 8,
};

// The widths of RELATION_LABELS in DM Sans at that font size, rounded up.
const TEXT_WIDTHS = {
  supports: 56,
  leadsTo: 50,
  questions: 60,
  pushesAgainst: 90,
};

/** The `{ width, height }` of the label of a link with `relation`. */
export function getLabelSize(relation, textScale) {
  return {
    width: (TEXT_WIDTHS[relation] + 2 * LABEL_METRICS.padding) * textScale,
    height: LABEL_METRICS.height * textScale,
  };
}
