import { rm } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test, VIEWPORTS } from '@/test/e2e/support/fixtures';
import { takePageProblems } from '@/test/e2e/support/page-problems';

type Width = keyof typeof VIEWPORTS;

const MAX_PAGE_HEIGHT = 3000;
const UNDRAWN_MAP_SELECTOR = '[data-testid="ride-map"] [aria-busy="true"]:visible';
/** Entrance animations and the map's camera emit no event when they end. */
const ANIMATION_DURATION_MS = 600;

/** The largest height hidden by a scroll area of the topmost dialog, or else of the page. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    const hiddenHeights = [...root.querySelectorAll('div')]
      .filter(
        (element) =>
          element.scrollHeight > element.clientHeight &&
          /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function saveScreenshot(page: Page, viewport: { width: number; height: number }, path: string) {
  await page.setViewportSize(viewport);
  await page.evaluate(() => document.fonts.ready);
  await expect(page.locator(UNDRAWN_MAP_SELECTOR)).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/**
 * Saves `screenshots/<name>-<language>-<width>.png` for each width, and a `-full` picture when content scrolls.
 * Fails the test on a serious accessibility violation, a console warning or a request to an outside host.
 * The SCREEN_WIDTH variable limits a run to one width.
 */
export async function captureScreen(page: Page, name: string, options: { widths?: Width[] } = {}) {
  const initialViewport = page.viewportSize()!;
  const allWidths =
    options.widths ?? (initialViewport.width === 1440 ? ([1440, 390] as const) : ([390, 320] as const));
  const widths = allWidths.filter((width) => width === Number(process.env.SCREEN_WIDTH ?? width));

  for (const width of widths) {
    const viewport = VIEWPORTS[width];
    const pathPrefix = `screenshots/${name}-${test.info().project.name}-${width}`;
    await saveScreenshot(page, viewport, `${pathPrefix}.png`);
    if (width === widths[0])
      expect.soft(await findAccessibilityViolations(page), `axe violations on ${name}`).toEqual([]);

    const height = Math.min(viewport.height + (await measureHiddenHeight(page)), MAX_PAGE_HEIGHT);
    if (height > viewport.height) await saveScreenshot(page, { width, height }, `${pathPrefix}-full.png`);
    else await rm(`${pathPrefix}-full.png`, { force: true });
  }

  await page.setViewportSize(initialViewport);
  expect.soft(takePageProblems(page), `page problems on ${name}`).toEqual([]);
}
