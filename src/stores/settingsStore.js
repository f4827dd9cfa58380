import { create } from "zustand";

/**
 * Mirrors the settings row, which replaces these values at startup. They style
 * the error screen of a database that does not open.
 */
export const useSettingsStore = create(() => ({
  textSize: "standard",
  theme: "system",
  highContrast: false,
  reduceMotion: false,
  lowStimulation: false,
}));

export function selectDisplaySettings(settings) {
  const { textSize, theme, highContrast, reduceMotion, lowStimulation } =
    settings;
  return { textSize, theme, highContrast, reduceMotion, lowStimulation };
}
