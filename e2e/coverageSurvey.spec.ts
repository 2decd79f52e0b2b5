import { expect, type Page } from '@playwright/test';
import { test, type AppDriver } from './fixtures';

const POINT_COUNT = 60;

async function walkSurvey(page: Page, app: AppDriver) {
  await app.tapControl('Start survey');
  for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex++) {
    await app.tapControl('Save & next');
    await page.clock.fastForward(3000);
  }
  await app.tapControl('Finish survey');
  await app.tapControl('Finish');
}

test('two surveys of 60 points and their comparison PDF take at most 160 taps', async ({ page, app }) => {
  test.setTimeout(240_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await app.openScenario('default');
  await app.tapControl(/^Coverage survey/);
  await app.tapControl('Add points');
  await app.fillField('Building', 'Harbour Tower');
  await app.fillField('To floor', '6');
  await app.tapControl('Add points');
  await page.addLocatorHandler(app.findControl('Grant'), () => app.tapControl('Grant'), { times: 1 });
  await walkSurvey(page, app);
  await app.tapControl('Survey again');
  await walkSurvey(page, app);
  await app.tapControl('Compare');
  await expect(page.getByText('60 points in both')).toBeVisible();
  await app.tapControl('Export');
  const report = await app.tapToShare('Export PDF');

  expect(report.bytes.subarray(0, 4).toString()).toBe('%PDF');
  expect(app.getTapCount()).toBeLessThanOrEqual(160);
});

test('a double tap on "Start survey" does not save the first point', async ({ page, app }) => {
  await app.openScenario('demo');
  await app.tapControl(/^Coverage survey/);
  await app.tapControl('New survey');
  await app.tapControl('Harbour Tower');
  await app.findControl('Start survey').dblclick({ delay: 30 });
  await expect(page.getByText('Point 1 of 20')).toBeVisible();
});
