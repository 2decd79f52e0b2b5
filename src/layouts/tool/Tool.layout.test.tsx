import { screen } from '@testing-library/react-native';
import { buildTarget } from '@dev/data/builders';
import { readStoredRecords } from '@test/openServices';
import {
  advanceTime,
  getCommitCount,
  getControl,
  openTool,
  pressControl,
  renderApp,
  renderTool,
  saveReading,
  setAppState,
  typeText,
} from '@test/renderApp';

describe.each(['Signal', 'Sound', 'Light', 'Vibration', 'Level', 'Barometer', 'NFC'])('%s', (toolName) => {
  test('leaves no subscription or timer after Back', async () => {
    const device = await renderApp();
    await advanceTime(1000);
    const idleTimerCount = jest.getTimerCount();
    await openTool(toolName);
    expect(device.log.activeSubscriptionCount).toBe(1);

    await pressControl('Back');
    await advanceTime(1000);
    expect(device.log.activeSubscriptionCount).toBe(0);
    expect(jest.getTimerCount()).toBe(idleTimerCount);
  });

  test('leaves no subscription or timer in the background', async () => {
    const device = await renderTool(toolName);
    await setAppState('background');
    await advanceTime(1000);

    expect(device.log.activeSubscriptionCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('commits at most 10 times a second', async () => {
    await renderTool(toolName);
    const initialCount = getCommitCount();
    // Each step is its own act(), so that React cannot batch the updates of different steps.
    for (let step = 0; step < 50; step++) await advanceTime(20);
    expect(getCommitCount() - initialCount).toBeLessThanOrEqual(10);
  });

  test('does not render Home behind it', async () => {
    await renderTool(toolName);
    const homeTitle = screen.getByText('Take your first reading', { includeHiddenElements: true });
    const initialProps = homeTitle.props;
    await advanceTime(1000);
    // Each render gives an element a new props object.
    expect(homeTitle.props).toBe(initialProps);
  });

  test('requests no permission by opening', async () => {
    const device = await renderTool(toolName, 'permissions-not-asked');
    expect(device.log.permissionRequests).toEqual([]);
  });
});

describe('permissions', () => {
  test.each([
    ['Signal', 'location'],
    ['Sound', 'microphone'],
    ['Barometer', 'motion'],
  ])('Grant on %s requests only %s and starts measuring', async (toolName, expectedPermission) => {
    const device = await renderTool(toolName, 'permissions-not-asked');
    await openTool('Grant');

    expect(device.log.permissionRequests).toEqual([expectedPermission]);
    expect(getControl('Save')).toBeEnabled();
  });

  test.each(['permissions-denied', 'permissions-blocked', 'location-approximate'] as const)(
    '%s links to the app settings',
    async (scenario) => {
      const device = await renderTool('Signal', scenario);
      await pressControl('Open settings');
      expect(device.log.openedSettingsPages).toEqual(['app']);
    },
  );

  test('recovers without a prompt after the permission is granted in the system settings', async () => {
    const device = await renderTool('Signal', 'permissions-blocked');
    await setAppState('background');
    device.simulation.permissions = { ...device.simulation.permissions, location: 'granted' };
    await setAppState('active');

    expect(screen.getByLabelText(/^Signal dial/)).toBeVisible();
    expect(device.log.permissionRequests).toEqual([]);
  });

  test('a tool without a permission works while all are denied', async () => {
    await renderTool('Level', 'permissions-denied');
    expect(getControl('Save')).toBeEnabled();
  });
});

describe('a silent sensor', () => {
  test('keeps Save disabled while waiting', async () => {
    await renderTool('Vibration', 'sensors-silent');
    expect(getControl('Save')).toBeDisabled();
  });

  test('fails after a timeout and recovers with Retry', async () => {
    const device = await renderTool('Light', 'sensors-silent');
    await advanceTime(6000);
    device.simulation.silentSensors = [];
    await openTool('Retry');
    expect(getControl('Save')).toBeEnabled();
  });

  test('removes the last value when the sensor stops delivering', async () => {
    const device = await renderTool('Barometer', 'barometer-sea-level');
    device.simulation.silentSensors = ['pressure'];
    await advanceTime(7000);
    expect(screen.queryByText('1,013.25')).toBeNull();
  });
});

describe('Hold', () => {
  async function holdAndChangeLight() {
    const device = await renderTool('Light', 'light-constant');
    const heldAt = new Date().toISOString();
    await pressControl('Hold');
    device.simulation.getLux = () => 80;
    await advanceTime(5000);
    return { device, heldAt };
  }

  test('saves the value and the time of the Hold', async () => {
    const { device, heldAt } = await holdAndChangeLight();
    await saveReading();
    expect(readStoredRecords(device)).toMatchObject([{ held: true, takenAt: heldAt, payload: { lux: 620 } }]);
  });

  test('Resume shows the live value', async () => {
    await holdAndChangeLight();
    await pressControl('Resume');
    expect(screen.getByLabelText('80 lx')).toBeVisible();
  });
});

describe('the target', () => {
  test('stays set for a repeated reading', async () => {
    const target = buildTarget();
    const device = await renderTool('Light', { buildDataset: () => ({ targets: [target] }) });
    await pressControl('Change target: Unassigned');
    await pressControl('Roof · Antenna 1', 'radio');
    await saveReading();
    await saveReading();
    expect(readStoredRecords(device)).toMatchObject([{ targetId: target.id }, { targetId: target.id }]);
  });

  test('can be added from the save sheet without losing the reading', async () => {
    const device = await renderTool('Light', 'light-constant');
    await pressControl('Save');
    device.simulation.getLux = () => 80;
    await advanceTime(1000);
    await pressControl('Choose a target');
    await pressControl('New target');
    await typeText('Building', 'East Depot');
    await pressControl('Add and use');
    await pressControl('Save');

    expect(readStoredRecords(device)).toMatchObject([
      { targetId: expect.any(String) as string, payload: { lux: 620 } },
    ]);
  });
});
