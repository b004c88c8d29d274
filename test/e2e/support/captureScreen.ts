import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Repeats the screenshot until two in a row are equal, so that no animation is in progress. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { message: `${path} is stable`, intervals: [150] },
    )
    .toBe(true);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A native scroll view needs no keyboard focus to scroll.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

const MIN_TARGET_SIZE = 44;
/** Seven days share one row, which leaves each less than 44 pt on the narrowest phones. */
const MIN_DAY_WIDTH = 36;

async function listSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator('[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
        isDay: element.parentElement?.childElementCount === 7,
      })),
    );
  return targets
    .filter(
      ({ width, height, isDay }) =>
        height < MIN_TARGET_SIZE || width < (isDay ? MIN_DAY_WIDTH : MIN_TARGET_SIZE),
    )
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}

/** A violation fails the test at its end, so that its remaining screenshots are still written. */
export async function captureScreen(page: Page, path: string): Promise<void> {
  await saveStableScreenshot(page, path);
  expect.soft(await listSeriousViolations(page), `axe violations in ${path}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small touch targets in ${path}`).toEqual([]);
}
