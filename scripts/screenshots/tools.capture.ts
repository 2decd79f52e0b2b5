import type { RecordKind } from '@/types/record.types';
import type { ScenarioName } from '@dev/scenarios';
import { test } from './fixtures';

const TOOL_STATES: Record<RecordKind, ScenarioName[]> = {
  signal: [
    'signal-excellent',
    'signal-very-poor',
    'signal-stale',
    'signal-no-service',
    'signal-3g-only',
    'signal-no-sim',
    'signal-airplane-mode',
    'signal-query-fails',
    'permissions-not-asked',
    'permissions-denied',
    'permissions-blocked',
    'location-approximate',
    'location-off',
    'sensors-silent',
  ],
  sound: ['sound-clipping', 'permissions-not-asked'],
  light: ['light-constant', 'light-dark', 'extremes'],
  vibration: ['sensors-silent'],
  level: ['level-steady', 'level-tilted'],
  barometer: ['permissions-not-asked'],
  nfc: ['nfc-off'],
};

for (const [kind, scenarios] of Object.entries(TOOL_STATES)) {
  for (const scenario of scenarios) {
    test(`${kind} in ${scenario}`, async ({ camera }) => {
      await camera.openTool(kind as RecordKind, scenario);
      await camera.captureScreen(`${kind}--${scenario}`);
    });
  }
}

const CHART_STATES = [
  ['signal', 'demo'],
  ['signal', 'signal-handover'],
  ['signal', 'extremes'],
  ['sound', 'demo'],
  ['barometer', 'demo'],
] as const;

for (const [kind, scenario] of CHART_STATES) {
  test(`${kind} in ${scenario} after a minute`, async ({ page, camera }) => {
    await page.clock.install();
    await camera.openTool(kind, scenario);
    await page.getByText(camera.t('tool.lastMinute')).waitFor();
    for (let second = 0; second < 60; second++) await page.clock.fastForward(1000);
    await camera.captureScreen(`${kind}--${scenario}`);
    await camera.tapLabel('tool.hold');
    await camera.captureScrolled(`${kind}--${scenario}-held`, 520);
  });
}

test('vibration', async ({ page, camera }) => {
  await camera.openTool('vibration', 'demo');
  await page.getByText('m/s² RMS').waitFor();
  await camera.captureScreen('vibration');
});

test('sensor timeout', async ({ page, camera }) => {
  await page.clock.install();
  await camera.openTool('sound', 'sensors-silent');
  await page.clock.fastForward(7000);
  await camera.captureScreen('sound--failed');
});

test('sound calibration', async ({ camera }) => {
  await camera.openTool('sound', 'sound-60-db');
  await camera.tapLabel('sound.calibrate');
  await camera.fillField('sound.calibration.reference', '95');
  await camera.tapLabel('sound.calibration.apply');
  await camera.captureScreen('sound-calibration');
});

test('level calibration', async ({ camera }) => {
  await camera.openTool('level', 'level-tilted');
  await camera.fillField('level.fields.tolerance', '9');
  await camera.captureScrolled('level--invalid-tolerance');
  await camera.tapLabel('level.calibration.title');
  await camera.captureScreen('level-calibration');
});

test('nfc run', async ({ page, camera }) => {
  await camera.openTool('nfc', 'nfc-four-of-five');
  await camera.tapLabel('nfc.modes.five', 'radio');
  await camera.captureScreen('nfc--idle');
  await camera.tapLabel('nfc.start');
  await camera.captureScreen('nfc--remove-card');
  await page.getByText(camera.t('common.progress', { done: 5, total: 5 })).waitFor();
  await camera.captureScreen('nfc--reading');
  await page.getByText(camera.t('nfc.runAgain')).waitFor();
  await camera.captureScreen('nfc--result');
});

test('nfc failure', async ({ camera }) => {
  await camera.openTool('nfc', 'nfc-reader-fails');
  await camera.tapLabel('nfc.start');
  await camera.captureScreen('nfc--failed');
});

test('save sheet', async ({ page, camera }) => {
  await camera.openTool('signal', 'storage-full');
  await camera.tapLabel('common.save');
  await camera.captureScreen('save');
  await camera.tapLabel('save.gps', 'switch');
  await page.getByText('35.68124').waitFor();
  await camera.tapLabel('common.save');
  await camera.captureScreen('save--storage-full');
  await camera.tapLabel('common.unassigned');
  await camera.captureScreen('target-picker');
  await camera.tapLabel('targets.new');
  await camera.captureScreen('target-picker--new');
  await camera.fillField('targets.fields.location', 'Riser');
  await page.getByRole('dialog').last().getByLabel(camera.t('common.close'), { exact: true }).click();
  await camera.captureScreen('discard-dialog');
});

for (const scenario of ['location-no-fix', 'location-off'] as const) {
  test(`coordinates in ${scenario}`, async ({ camera }) => {
    await camera.openTool('light', scenario);
    await camera.tapLabel('common.save');
    await camera.tapLabel('save.gps', 'switch');
    await camera.captureScreen(`save--${scenario}`);
    await camera.tapLabel('common.save');
    await camera.captureScreen('save--toast');
  });
}
