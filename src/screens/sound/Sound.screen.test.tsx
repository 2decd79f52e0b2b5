import { screen } from '@testing-library/react-native';
import { advanceTime, openTool, pressControl, renderTool, typeText } from '@test/renderApp';

test('shows clipping', async () => {
  await renderTool('Sound', 'sound-clipping');
  expect(screen.getByText(/^The microphone overloaded/)).toBeVisible();
});

test('Reset clears the earlier maximum', async () => {
  const device = await renderTool('Sound', { getSoundLevelDb: () => 90 });
  device.simulation.getSoundLevelDb = () => 60;
  await pressControl('Reset');
  await advanceTime(1000);
  expect(screen.getByLabelText('Max 60.0')).toBeVisible();
});

test('only one screen holds the microphone while Calibrate covers Sound', async () => {
  const device = await renderTool('Sound');
  await openTool('Calibrate');
  expect(device.log.activeSubscriptionCount).toBe(1);
});

describe('calibration at a raw 60 dB', () => {
  beforeEach(async () => {
    await renderTool('Sound', 'sound-60-db');
    await openTool('Calibrate');
  });

  async function applyReference(text: string) {
    await typeText('Reference meter reading, dB(A)', text);
    await pressControl('Apply');
  }

  test('a second calibration replaces the first', async () => {
    await applyReference('63');
    await applyReference('64,5');
    expect(screen.getByText('Offset +4.5 dB')).toBeVisible();
  });

  test('says so when the offset is limited to 20 dB', async () => {
    await applyReference('95');
    expect(screen.getByText(/limited to ±20 dB/)).toBeVisible();
  });

  test('refuses text that is not a number', async () => {
    await applyReference('loud');
    expect(screen.getByText('Enter a number from 20 to 140 dB(A).')).toBeVisible();
  });

  test('resets the offset to 0', async () => {
    await applyReference('63');
    await pressControl('Reset to 0');
    expect(screen.getByLabelText('60.0 dB(A)')).toBeVisible();
  });
});
