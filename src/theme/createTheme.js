import { PALETTES } from "./palettes";
import {
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACE,
  TEXT_SCALES,
} from "./scales";
import { createTypography, FONTS } from "./typography";

// Below this window width, divided by the text scale, side-by-side parts stack.
const MIN_ROW_LAYOUT_WIDTH = 300;

function getPaletteName(colorScheme, { highContrast, lowStimulation }) {
  if (highContrast) return `${colorScheme}HighContrast`;
  if (lowStimulation) return `${colorScheme}LowStimulation`;
  return colorScheme;
}

/**
 * Combines the user's display `settings` with the `system` state:
 * `{ colorScheme, fontScale, reduceMotion, windowWidth }`.
 */
export function createTheme(settings, system) {
  const preferredScheme =
    settings.theme === "system" ? system.colorScheme : settings.theme;
  const isDark = preferredScheme === "dark";
  const colors = PALETTES[getPaletteName(isDark ? "dark" : "light", settings)];
  const textScale = TEXT_SCALES[settings.textSize] * system.fontScale;
  const isMotionReduced =
    settings.reduceMotion || settings.lowStimulation || system.reduceMotion;
  const borderWidth = settings.highContrast ? 2 : 1;

  return {
    colors,
    isDark,
    isHighContrast: settings.highContrast,
    isLowStimulation: settings.lowStimulation,
    isMotionReduced,
    motionDurationMs: isMotionReduced ? 0 : MOTION_DURATION_MS,
    shouldStack: system.windowWidth / textScale < MIN_ROW_LAYOUT_WIDTH,
    textScale,
    iconScale: Math.min(textScale, 1.3),
    fonts: FONTS,
    typography: createTypography(textScale),
    space: SPACE,
    radius: RADIUS,
    targetSize: MIN_TARGET_SIZE,
    borderWidth,

    // Style fragments that several components spread into their own styles.
    surface: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth,
      borderRadius: RADIUS.card,
    },
    controlOutline: {
      borderColor: colors.border,
      borderWidth: settings.highContrast ? borderWidth : 0,
    },
    contentColumn: {
      alignSelf: "center",
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
    },
  };
}
