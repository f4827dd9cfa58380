import { create } from "zustand";

/**
 * Mirrors the settings row, which is loaded at startup. These initial values style the
 * error screen if that row cannot be read.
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
