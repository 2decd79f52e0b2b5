import { expect } from '@playwright/test';
import JSZip from 'jszip';
import { parse } from 'papaparse';
import { test } from './fixtures';

test('check 12: with the network off, 3 selected records export as a complete ZIP', async ({
  context,
  app,
}) => {
  await app.openScenario('demo');
  await context.setOffline(true);
  await app.tapControl('Records', 'tab');
  await app.tapControl('Select records');
  for (const name of [/^Roof.*Excellent/, /^Roof.*Level/, /^Plant room.*Sound/])
    await app.tapControl(name, 'checkbox');
  await app.tapControl('Export');
  await app.tapControl(/^ZIP/, 'radio');
  const zip = await JSZip.loadAsync((await app.tapToShare('Export ZIP')).bytes);
  const readFiles = (pattern: RegExp) => Promise.all(zip.file(pattern).map((file) => file.async('string')));

  const [csv = ''] = await readFiles(/\.csv$/);
  const [recordsJson = ''] = await readFiles(/^records\.json$/);
  expect(parse(csv, { header: true, skipEmptyLines: true }).data).toHaveLength(3);
  expect(JSON.parse(recordsJson)).toHaveProperty('records.length', 3);
  expect((await readFiles(/\.pdf$/)).map((text) => text.slice(0, 4))).toEqual(['%PDF']);
  expect((await readFiles(/\.png$/)).map((text) => text.slice(1, 4))).toEqual(['PNG', 'PNG', 'PNG']);
});

test("a month's report for one building takes at most 10 taps", async ({ page, app }) => {
  await page.clock.setSystemTime('2027-01-20T12:00:00');
  await app.openScenario('demo');
  await app.tapControl('Records', 'tab');
  await app.tapControl('Filter');
  await app.tapControl('This month', 'radio');
  await app.tapControl('East Depot', 'radio');
  await app.tapControl('Show 1 record');
  await app.tapControl('Export');
  const report = await app.tapToShare('Export PDF');

  expect(report.name).toBe('MastMeter_East-Depot_2027-01-19.pdf');
  expect(app.getTapCount()).toBeLessThanOrEqual(10);
});
