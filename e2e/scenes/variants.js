import { openApp } from "../support";
import { closeSheet, tapButton, tapControl, tapOption } from "./steps";

const PHONE = { width: 390, height: 844 };

export const VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: "dark" },
  "small-contrast": {
    viewport: { width: 320, height: 568 },
    textSize: "Extra Large",
    toggle: "High Contrast",
  },
  "low-stimulation": { viewport: PHONE, toggle: "Low-stimulation" },
};

async function applyDisplaySettings(page, { textSize, toggle }) {
  await tapButton(page, "Display settings");
  await tapControl(page, "switch", new RegExp(toggle));
  if (textSize) await tapOption(page, textSize);
  await closeSheet(page);
}

/** Opens the app in `variant` and runs the steps of `scene`. */
export async function showScene(page, scene, variant) {
  const fakeStates = { seed: "demo", ...scene.fakeStates };
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme ?? "light" });
  if (variant.toggle) {
    // Settings are stored first, because a scene's database may refuse writes.
    await openApp(page, { seed: fakeStates.seed });
    await applyDisplaySettings(page, variant);
  }
  await openApp(page, fakeStates);
  await page.getByRole("heading").first().waitFor();
  await scene.prepare?.(page);
}
