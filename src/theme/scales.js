export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};
export const RADIUS = {
  field: 14,
  card: 16,
  composer: 22,
  sheet: 28,
  full: 999,
};
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const MOTION_DURATION_MS = 200;
export const TEXT_SCALES = { standard: 1, large: 1.2, xlarge: 1.4 };

/** The height that the canvas toolbar and the zoom controls cover, above the home bar. */
export function getCanvasToolbarHeight({ shouldStack }) {
  return shouldStack ? 72 : 128;
}
