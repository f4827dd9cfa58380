import AxeBuilder from "@axe-core/playwright";
import { SCENES } from "./scenes";
import { showScene, VARIANTS } from "./scenes/variants";
import {
  expect,
  runWithPausedClock,
  skipShortDelays,
  test,
  waitForIdle,
} from "./support";
import { findClippedText, findSmallTargets } from "./support/layoutAudit";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

function createAxeBuilder(page) {
  return new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode();
}

async function listViolations(axeBuilder) {
  const { violations } = await axeBuilder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
  );
}

function findAccessibilityViolations(page) {
  return listViolations(
    createAxeBuilder(page)
      .withTags(WCAG_TAGS)
      // This rule is about a browser's keyboard focus; a phone scrolls any region.
      .disableRules("scrollable-region-focusable"),
  );
}

/** Dark mode changes no layout, so the open scene is checked for contrast only. */
async function findDarkContrastViolations(page) {
  const heading = page.getByRole("heading").first();
  const lightColor = await heading.evaluate(
    (node) => getComputedStyle(node).color,
  );
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(heading).not.toHaveCSS("color", lightColor);
  await waitForIdle(page);
  return listViolations(createAxeBuilder(page).withRules("color-contrast"));
}

/** Runs `audit` while the app's pending timers are paused, so that a toast cannot expire. */
function runOnFrozenScene(page, audit) {
  return runWithPausedClock(page, async () => {
    await waitForIdle(page);
    // axe yields through setTimeout.
    await page.evaluate(() => {
      window.setTimeout = window.nativeTimers.setTimeout;
    });
    await audit();
  });
}

// The `test` fixture also fails on a console error or a network request.
for (const variantName of ["light", "small-contrast"]) {
  for (const scene of SCENES.filter(({ isMidSwipe }) => !isMidSwipe)) {
    test(`${variantName}/${scene.name} is accessible and unclipped`, async ({
      page,
    }) => {
      await showScene(page, scene, VARIANTS[variantName]);
      await skipShortDelays(page);

      await runOnFrozenScene(page, async () => {
        expect([
          ...(await findAccessibilityViolations(page)),
          ...(await page.evaluate(findSmallTargets)),
          ...(await page.evaluate(findClippedText)),
        ]).toEqual([]);
        if (variantName === "light")
          expect(await findDarkContrastViolations(page), "in dark").toEqual([]);
      });
    });
  }
}
