import { screen } from '@testing-library/react-native';
import { readStoredRecords } from '@test/openServices';
import { advanceTime, pressControl, renderTool } from '@test/renderApp';

const AT_REST = { x: 0, y: 0, z: 9.81 };

/** The finger applies an impulse 100 ms before the press is reported. */
async function pressWithImpulse(buttonName: string) {
  const device = await renderTool('Vibration', { getAcceleration: () => AT_REST });
  device.simulation.getAcceleration = (timeSec) => ({
    ...AT_REST,
    x: 4 * Math.sin(2 * Math.PI * 30 * timeSec),
  });
  await advanceTime(100);
  device.simulation.getAcceleration = () => AT_REST;
  await advanceTime(100);
  await pressControl(buttonName);
  await advanceTime(2000);
  return device;
}

test('the tap on Reset does not become the peak', async () => {
  await pressWithImpulse('Reset');
  expect(screen.getByLabelText('Peak 0.00 m/s²')).toBeVisible();
});

test('the tap on Hold does not become the peak', async () => {
  await pressWithImpulse('Hold');
  await pressControl('Resume');
  await advanceTime(2000);
  expect(screen.getByLabelText('Peak 0.00 m/s²')).toBeVisible();
});

test('the tap on Save is in neither the saved peak nor the saved RMS', async () => {
  const device = await pressWithImpulse('Save');
  await pressControl('Save');
  expect(readStoredRecords(device)).toMatchObject([{ payload: { peak: 0, rms: 0 } }]);
});
