import type { Page, TestInfo } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { ParseKeys } from 'i18next';
import { getLocalizer } from '@/lib/format/localizer';
import { resolveLanguage } from '@/lib/format/resolveLanguage';
import type { RecordKind } from '@/types/record.types';
import type { ScenarioName } from '@dev/scenarios';
import { test as appTest, type AppDriver } from '../../e2e/fixtures';

/** Lets a sheet or a list finish its layout. */
const SETTLING_TIME_MS = 450;

/** Drives the app in the project's language and writes screenshots/<project>/<name>.png. */
function createCamera(page: Page, app: AppDriver, { project }: TestInfo) {
  const { t } = getLocalizer(resolveLanguage([project.use.locale ?? 'en']));
  const outputDirectory = `screenshots/${project.name}`;
  const fontScale = String(project.metadata.fontScale ?? 1);

  /** Taps the control whose name starts with the translation of key. */
  async function tapLabel(
    key: ParseKeys,
    role?: Parameters<AppDriver['tapControl']>[1],
    values: Record<string, unknown> = {},
  ) {
    await app.tapControl(new RegExp(`^${escapeRegExp(t(key, { replace: values }))}`), role);
  }

  async function openScenario(scenario: ScenarioName) {
    await app.openScenario(scenario, { fontScale });
  }

  async function captureScreen(name: string) {
    await page.waitForTimeout(SETTLING_TIME_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  }

  return {
    t,
    tapLabel,
    openScenario,
    captureScreen,
    fillField: (key: ParseKeys, text: string) => app.fillField(t(key), text),

    outputDirectory,

    /** Prints the next report with Chromium's own engine, which Android's printer also uses. */
    async captureReport(name: string) {
      const html = await page.evaluate(
        () =>
          new Promise<string>((resolve) =>
            addEventListener('print-html', (event) => resolve((event as CustomEvent<string>).detail)),
          ),
      );
      const printPage = await page.context().newPage();
      await printPage.setContent(html);
      await printPage.pdf({ path: `${outputDirectory}/${name}.pdf`, preferCSSPageSize: true });
      await printPage.close();
    },

    async openTool(kind: RecordKind, scenario: ScenarioName) {
      await openScenario(scenario);
      await tapLabel(`tool.names.${kind}`);
    },

    /** Captures the screen with every scrolling area moved down by distancePx, or to its end. */
    async captureScrolled(name: string, distancePx = 100_000) {
      await page.evaluate(
        (top) =>
          document
            .querySelectorAll('div')
            .forEach((element) =>
              element.scrollBy({ top: getComputedStyle(element).overflowY === 'auto' ? top : 0 }),
            ),
        distancePx,
      );
      await captureScreen(name);
    },
  };
}

export const test = appTest.extend<{ camera: ReturnType<typeof createCamera> }>({
  camera: ({ page, app }, runTest, testInfo) => runTest(createCamera(page, app, testInfo)),
});
