import AxeBuilder from "@axe-core/playwright";
import { SCENES } from "./scenes";
import { showScene, VARIANTS } from "./scenes/variants";
import { expect, test } from "./support";
import { findClippedText, findSmallTargets } from "./support/layoutAudit";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const TRANSITION_MS = 400;

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // This rule is about a browser's keyboard focus; a phone scrolls any region.
    .disableRules("scrollable-region-focusable")
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
  );
}

// The `test` fixture also fails on a console error or a network request.
for (const variantName of ["light", "small-contrast"]) {
  for (const scene of SCENES) {
    test(`${variantName}/${scene.name} is accessible and unclipped`, async ({
      page,
    }) => {
      await showScene(page, scene, VARIANTS[variantName]);
      await page.waitForTimeout(TRANSITION_MS);

      expect([
        ...(await findAccessibilityViolations(page)),
        ...(await page.evaluate(findSmallTargets)),
        ...(await page.evaluate(findClippedText)),
      ]).toEqual([]);
    });
  }
}
