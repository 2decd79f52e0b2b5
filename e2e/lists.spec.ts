import { expect } from '@playwright/test';
import { test } from './fixtures';

test('swiping a target to the left asks before deleting it', async ({ page, app }) => {
  await app.openScenario('demo');
  await app.tapControl('Targets', 'tab');
  const row = await app.findControl(/^Lobby/).boundingBox();
  const rowCenterY = (row?.y ?? 0) + 30;
  await page.mouse.move(300, rowCenterY);
  await page.mouse.down();
  await page.mouse.move(120, rowCenterY, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Delete “Lobby · Door reader”?')).toBeVisible();
  await expect(page.getByPlaceholder('Search targets')).toBeVisible();
});

test('all of 10,000 records are selected while only the visible rows are rendered', async ({ page, app }) => {
  await app.openScenario('large');
  await app.tapControl('Records', 'tab');
  await app.tapControl('Select records');
  await app.tapControl('Select all');

  await expect(page.getByText('10,000 selected')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
