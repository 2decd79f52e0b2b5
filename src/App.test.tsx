import { screen } from '@testing-library/react-native';
import { buildRecord } from '@dev/data/builders';
import { pressControl, renderApp, renderAppWithData } from '@test/renderApp';

test('opens with one unreadable value and says so', async () => {
  await renderApp('storage-damaged');
  expect(screen.getByText(/^1 stored item could not be read/)).toBeVisible();
});

test('asks for an update and writes nothing when the store has a newer format', async () => {
  const device = await renderApp('storage-newer-format');
  expect(screen.getByText('Update MastMeter')).toBeVisible();
  expect([...device.values]).toEqual([['formatVersion', '2']]);
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const device = await renderAppWithData({ records: [buildRecord()] });
    device.DatePicker = () => {
      throw new Error('Injected render error');
    };
    await pressControl('Records', 'tab');
    await pressControl('Filter');
    await pressControl('From');
  });

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('Restart opens Home with the stored records', async () => {
    await pressControl('Restart');
    expect(screen.getByLabelText('Records 1')).toBeVisible();
  });
});
