export const FONTS = {
  regular: "DMSans_400Regular",
  semibold: "DMSans_600SemiBold",
  serif: "DMSerifDisplay_400Regular",
};

// `maxScale` caps the product of the app's text size and the system font scale.
const TEXT_VARIANTS = {
  title: { font: "serif", size: 32, lineHeight: 38, maxScale: 1.15 },
  heading: { font: "serif", size: 24, lineHeight: 30, maxScale: 1.6 },
  singleLineHeading: {
    font: "serif",
    size: 20,
    lineHeight: 26,
    maxScale: 1.15,
  },
  editor: { font: "regular", size: 20, lineHeight: 28 },
  body: { font: "regular", size: 17, lineHeight: 24 },
  bodyStrong: { font: "semibold", size: 17, lineHeight: 24 },
  headerTitle: { font: "semibold", size: 17, lineHeight: 22, maxScale: 1.2 },
  button: { font: "semibold", size: 16, lineHeight: 20 },
  caption: { font: "regular", size: 14, lineHeight: 20 },
  captionStrong: { font: "semibold", size: 14, lineHeight: 20 },
  label: { font: "semibold", size: 13, lineHeight: 18 },
  tab: { font: "regular", size: 12, lineHeight: 16, maxScale: 1.2 },
};

/**
 * Returns a text style for each variant. `scale` already includes the system
 * font scale, so text components set `allowFontScaling` to false.
 */
export function createTypography(scale) {
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
      const variantScale = Math.min(scale, variant.maxScale ?? Infinity);
      const style = {
        fontFamily: FONTS[variant.font],
        fontSize: Math.round(variant.size * variantScale),
        lineHeight: Math.round(variant.lineHeight * variantScale),
      };
      return [name, style];
    }),
  );
}
