import { test } from './fixtures';

for (const scenario of ['default', 'demo', 'extremes'] as const) {
  test(`tabs in ${scenario}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    for (const tab of ['home', 'targets', 'records'] as const) {
      await camera.tapLabel(`common.tabs.${tab}`, 'tab');
      await camera.captureScreen(`${tab}--${scenario}`);
    }
  });
}

for (const scenario of [
  'sensors-missing',
  'demo-open-survey',
  'storage-damaged',
  'storage-newer-format',
] as const) {
  test(`home in ${scenario}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.captureScreen(`home--${scenario}`);
  });
}

test('targets', async ({ app, camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.targets', 'tab');
  await camera.fillField('targets.search', 'mast');
  await camera.captureScreen('targets--no-match');
  await camera.fillField('targets.search', 'roof');
  await app.tapControl(/^Roof · Antenna 1/);
  await camera.captureScreen('target-detail');
  await camera.tapLabel('targets.delete.action');
  await camera.captureScreen('target-detail--delete');
  await camera.tapLabel('common.cancel');
  await camera.tapLabel('targets.edit');
  await camera.fillField('targets.fields.equipment', 'Antenna 2');
  await camera.captureScreen('target-form--duplicate');
});

test('target form', async ({ camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.targets', 'tab');
  await camera.tapLabel('targets.add');
  await camera.tapLabel('common.save');
  await camera.captureScreen('target-form--invalid');
});

test('longest text', async ({ app, camera }) => {
  await camera.openScenario('extremes');
  await app.tapControl(/^Main distribution/);
  await camera.captureScreen('target-detail--extremes');
  await camera.captureScrolled('target-detail--extremes-end');
  await app.tapControl(/-140/);
  await camera.captureScreen('record-detail--extremes');
});

test('record filters and selection', async ({ app, camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.records', 'tab');
  await camera.tapLabel('records.filter.title');
  await camera.tapLabel('records.presets.last7Days', 'radio');
  await app.tapControl('Harbour Tower', 'radio');
  await camera.captureScreen('records-filter');
  await app.tapControl(camera.t('common.close'));
  await camera.tapLabel('records.categories.rfnfc', 'radio');
  await camera.captureScreen('records--no-match');
  await camera.tapLabel('records.categories.sensors', 'radio');
  await camera.tapLabel('records.selection.start');
  await camera.tapLabel('common.selectAll');
  await camera.captureScreen('records--selection');
  await camera.tapLabel('records.selection.delete');
  await camera.captureScreen('records--delete');
});

test('record detail', async ({ page, camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.records', 'tab');
  await page.getByRole('button', { name: /^Roof/ }).first().click();
  await page.getByLabel(camera.t('records.image.preview')).first().waitFor();
  await camera.captureScreen('record-detail');
  await camera.captureScrolled('record-detail--image', 1150);
  await camera.captureScrolled('record-detail--values');
  await camera.tapLabel('common.note');
  await camera.captureScreen('record-detail--note');
});

for (const scenario of ['demo', 'storage-full'] as const) {
  test(`export in ${scenario}`, async ({ camera }) => {
    await camera.openScenario(scenario);
    await camera.tapLabel('common.tabs.records', 'tab');
    await camera.tapLabel('export.title');
    await camera.captureScreen('export');
    await camera.tapLabel('export.action', 'button', { formatName: 'PDF' });
    await camera.captureScreen(`export--${scenario}`);
  });
}

test('export past the limit', async ({ camera }) => {
  await camera.openScenario('large');
  await camera.tapLabel('common.tabs.records', 'tab');
  await camera.tapLabel('export.title');
  await camera.captureScreen('export--over-limit');
});

test('settings', async ({ app, camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.settings', 'tab');
  await camera.captureScreen('settings');
  await camera.tapLabel('settings.language');
  await camera.captureScreen('settings--language');
  await app.tapControl(camera.t('common.close'));
  await camera.captureScrolled('settings--end');
  await camera.tapLabel('settings.deleteAll.action');
  await camera.captureScreen('settings--delete-all');
  await camera.tapLabel('common.cancel');
  await camera.tapLabel('settings.about.title');
  await camera.captureScreen('about');
});

test('backup', async ({ page, app, camera }) => {
  await camera.openScenario('demo');
  await camera.tapLabel('common.tabs.settings', 'tab');
  await camera.tapLabel('backup.title');
  for (const [name, path] of Object.entries({
    'foreign-file': 'app.json',
    'import-preview': 'test/fixtures/v1/records.json',
  })) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.tapControl(camera.t('backup.import.action')),
    ]);
    await fileChooser.setFiles(path);
    await camera.captureScrolled(`backup--${name}`);
  }
});
