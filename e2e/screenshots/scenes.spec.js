import { SCENES } from "../scenes";
import { showScene, VARIANTS } from "../scenes/variants";
import { saveScreenshot, test } from "../support";

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const scene of SCENES) {
    const name = `${variantName}/${scene.name}`;
    test(name, async ({ page }) => {
      await showScene(page, scene, variant);
      await saveScreenshot(page, name, scene);
    });
  }
}
