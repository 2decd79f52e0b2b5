import { readFile } from 'node:fs/promises';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/gestures/isDoubleTap';
import type { ScenarioName } from '@dev/scenarios';

type Role = Parameters<Page['getByRole']>[0];

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the app as a user does, and counts each tap. A field costs one tap to focus. */
function createAppDriver(page: Page) {
  let tapCount = 0;
  let previousTapMs = 0;

  /** A string matches the whole accessible name. Of several matches, the one in the topmost layer is last. */
  function findControl(name: string | RegExp, role: Role = 'button') {
    return page.getByRole(role, { name, exact: true }).last();
  }

  /** Leaves enough time between two taps that the app does not take them for a double tap. */
  async function tapControl(name: string | RegExp, role?: Role) {
    tapCount++;
    const elapsedMs = (await page.evaluate(() => Date.now())) - previousTapMs;
    await page.waitForTimeout(Math.max(0, DOUBLE_TAP_INTERVAL_MS - elapsedMs));
    await findControl(name, role).click();
    previousTapMs = await page.evaluate(() => Date.now());
  }

  return {
    findControl,
    tapControl,
    getTapCount: () => tapCount,

    async openScenario(scenario: ScenarioName, parameters: Record<string, string> = {}) {
      await page.goto(`/?${new URLSearchParams({ scenario, panel: 'off', ...parameters }).toString()}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
    },

    async fillField(label: string, text: string) {
      tapCount++;
      await page.getByLabel(label, { exact: true }).last().fill(text);
    },

    /** Taps a control that opens the share sheet, which is a download in the browser. */
    async tapToShare(name: string) {
      const [download] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), tapControl(name)]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}

/** Each test fails on a console error or warning, an uncaught error, or a request that leaves the local server. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ page, context, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(`Console: ${message.text()}`);
      });
      page.on('websocket', (socket) => problems.push(`WebSocket: ${socket.url()}`));
      await context.route(
        (url) => url.origin !== baseURL,
        async (route) => {
          problems.push(`External request: ${route.request().url()}`);
          await route.abort();
        },
      );

      await runTest(createAppDriver(page));
      expect([...new Set(problems)]).toEqual([]);
    },
    { auto: true },
  ],
});
