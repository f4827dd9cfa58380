import { openApp } from "../support";

const PHONE = { width: 390, height: 844 };

/** `display` is a value of that fake state. */
export const VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: "dark" },
  "small-contrast": {
    viewport: { width: 320, height: 568 },
    display: "largeContrast",
  },
  "low-stimulation": { viewport: PHONE, display: "lowStimulation" },
  tablet: { viewport: { width: 1024, height: 768 } },
};

/** Opens the app in a variant and runs the steps of `scene`. */
export async function showScene(
  page,
  scene,
  { viewport, colorScheme = "light", display = "standard" },
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await openApp(page, { seed: "demo", display, ...scene.fakeStates });
  await page.getByRole("heading").first().waitFor();
  await scene.prepare?.(page);
}
