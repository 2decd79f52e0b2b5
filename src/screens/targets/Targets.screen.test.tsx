import { screen } from '@testing-library/react-native';
import { buildRecord, buildTarget } from '@dev/data/builders';
import { openServices, readStoredRecords } from '@test/openServices';
import { pressControl, renderAppWithData, typeText } from '@test/renderApp';

const target = buildTarget();

async function openTargets() {
  const device = await renderAppWithData({
    targets: [target],
    records: [buildRecord({ targetId: target.id })],
  });
  await pressControl('Targets', 'tab');
  return device;
}

test('a search without a result has its own state', async () => {
  await openTargets();
  await typeText('Search targets', 'basement');
  expect(screen.getByText('No targets match')).toBeVisible();
});

describe('the form', () => {
  async function openForm() {
    const device = await openTargets();
    await pressControl('Add target');
    return device;
  }

  test('requires a building', async () => {
    await openForm();
    await typeText('Building', '  ');
    await pressControl('Save');
    expect(screen.getByText('Enter a building.')).toBeVisible();
  });

  test('refuses a field of 101 characters', async () => {
    await openForm();
    await typeText('Building', 'x'.repeat(101));
    await pressControl('Save');
    expect(screen.getByText('Too long. Use at most 100 characters.')).toBeVisible();
  });

  test('suggests existing buildings and their floors', async () => {
    await openForm();
    await pressControl('Harbour Tower');
    await pressControl('12');
    expect(screen.getByLabelText('Building')).toHaveDisplayValue('Harbour Tower');
    expect(screen.getByLabelText('Floor')).toHaveDisplayValue('12');
  });

  test('"Save and add another" keeps the building and the floor', async () => {
    const device = await openForm();
    await typeText('Building', 'East Depot');
    await typeText('Floor', '2');
    await typeText('Location', 'Lobby');
    await pressControl('Save and add another');
    await typeText('Location', 'Riser');
    await pressControl('Save');

    const storedTargets = openServices(device).targets.store.getState();
    expect(storedTargets).toContainEqual(
      expect.objectContaining({ building: 'East Depot', floor: '2', location: 'Riser' }),
    );
  });

  test('finishing after "Save and add another" adds no empty target', async () => {
    const device = await openForm();
    await typeText('Building', 'East Depot');
    await typeText('Location', 'Lobby');
    await pressControl('Save and add another');
    await pressControl('Done');
    expect(openServices(device).targets.store.getState()).toHaveLength(2);
  });

  test('points out a duplicate that differs only in case and spaces', async () => {
    await openForm();
    await typeText('Building', 'harbour tower ');
    await typeText('Floor', '１２');
    await typeText('Location', 'ROOF');
    await typeText('Equipment', 'antenna 1');
    expect(screen.getByText('This target already exists.')).toBeVisible();
  });

  test('asks before leaving with unsaved text', async () => {
    await openForm();
    await typeText('Building', 'East Depot');
    await pressControl('Back');
    expect(screen.getByText('Discard what you typed?')).toBeVisible();
  });

  test('an edit shows on the detail screen', async () => {
    await openTargets();
    await pressControl('Roof · Antenna 1');
    await pressControl('Edit target');
    await typeText('Equipment', 'Antenna 7');
    await pressControl('Save');
    expect(screen.getByLabelText('Equipment Antenna 7')).toBeVisible();
  });
});

describe('deleting', () => {
  async function openDeleteDialog() {
    const device = await openTargets();
    await pressControl('Roof · Antenna 1');
    await pressControl('Delete target');
    return device;
  }

  test('states the record count', async () => {
    await openDeleteDialog();
    expect(screen.getByText(/^This target has 1 record\./)).toBeVisible();
  });

  test.each([
    ['Move to Unassigned', [{ targetId: null }]],
    ['Delete records', []],
  ])('"%s" leaves the records %j', async (buttonName, expectedRecords) => {
    const device = await openDeleteDialog();
    await pressControl(buttonName);
    expect(screen.getByText('No targets yet')).toBeVisible();
    expect(readStoredRecords(device)).toMatchObject(expectedRecords);
  });
});
