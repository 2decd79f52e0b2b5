import { expect } from '@playwright/test';
import { test } from './fixtures';

const PNG_WIDTH_OFFSET = 16;

test('a held reading is saved, found after a restart and shared as a 1080 px PNG', async ({ page, app }) => {
  await app.openScenario('default');
  await app.tapControl('Quick Measure');
  await app.tapControl('Grant');
  await app.tapControl('Hold');
  await app.tapControl('Save');
  await app.fillField('Note', 'North stairwell');
  await app.tapControl('Save');
  await expect(page.getByText('Record saved')).toBeVisible();

  await page.reload();
  await app.tapControl('Records', 'tab');
  await app.tapControl(/^Unassigned/);
  const image = await app.tapToShare('Share image');

  expect(image.name).toMatch(/^Signal_.*\.png$/);
  expect(image.bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});

test('check 3: the dial is green at -78 dBm', async ({ page, app }) => {
  await app.openScenario('signal-excellent');
  await app.tapControl('Quick Measure');
  await expect(page.getByLabel('Signal dial').locator('circle').first()).toHaveCSS(
    'stroke',
    'rgb(22, 163, 74)',
  );
});

test('a tap on the backdrop closes a sheet, and the sheet opens again', async ({ page, app }) => {
  await app.openScenario('signal-excellent');
  await app.tapControl('Quick Measure');
  await app.tapControl('Save');
  await app.findControl('Close').click({ trial: true });
  await page.mouse.click(200, 100);
  await expect(page.getByText('Save record')).toBeHidden();

  await app.tapControl('Save');
  await expect(page.getByText('Save record')).toBeInViewport();
});
