import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { buildRecord, buildTarget } from '@dev/data/builders';
import { SAMPLE_READINGS } from '@dev/data/sampleReadings';
import { readStoredRecords } from '@test/openServices';
import {
  completeCaptures,
  getControl,
  pressControl,
  queryCaptureView,
  renderAppWithData,
  typeText,
} from '@test/renderApp';

const target = buildTarget();
const signalRecord = buildRecord({ targetId: target.id });
const lightRecord = buildRecord({ takenAt: '2026-12-20T05:00:00.000Z' }, SAMPLE_READINGS.light);

async function openRecords() {
  const device = await renderAppWithData({ targets: [target], records: [signalRecord, lightRecord] });
  await pressControl('Records', 'tab');
  return device;
}

describe('filters', () => {
  test('a filter without a match is not the empty state', async () => {
    await openRecords();
    await pressControl('RF/NFC', 'radio');
    expect(screen.getByText('Nothing matches')).toBeVisible();
  });

  test('Clear removes all filters in one tap', async () => {
    await openRecords();
    await pressControl('Filter');
    await pressControl('Last month', 'radio');
    await pressControl('Harbour Tower', 'radio');
    await pressControl('Show 0 records');
    await pressControl('Clear');
    expect(screen.getAllByText('1 record')).toHaveLength(2);
  });

  test('a custom range takes its end from the date picker', async () => {
    const device = await openRecords();
    device.DatePicker = function DatePicker({ onSelect }) {
      return <Button title="OK" onPress={() => onSelect(new Date(2026, 11, 20))} />;
    };
    await pressControl('Filter');
    await pressControl('To');
    await pressControl('OK');
    await pressControl('Show 1 record');
    expect(getControl('Remove filter: Dec 20, 2026')).toBeVisible();
  });
});

describe('selection', () => {
  test('starts with a long press', async () => {
    await openRecords();
    fireEvent(getControl('Roof · Antenna 1'), 'longPress');
    expect(getControl('Roof · Antenna 1', 'checkbox')).toBeChecked();
  });

  test('drops the records that a filter hides', async () => {
    await openRecords();
    await pressControl('Select records');
    await pressControl('Select all');
    await pressControl('Signal', 'radio');
    await pressControl('All', 'radio');
    expect(screen.getByText('1 selected')).toBeVisible();
  });

  test('deletes a selected day', async () => {
    const device = await openRecords();
    await pressControl('Select records');
    await pressControl('Today', 'checkbox');
    await pressControl('Delete selected records');
    await pressControl('Delete');
    expect(readStoredRecords(device)).toEqual([lightRecord]);
  });

  test('assigns the selected records to a target', async () => {
    const device = await openRecords();
    await pressControl('Select records');
    await pressControl('Select all');
    await pressControl('Assign');
    await pressControl('Roof · Antenna 1', 'radio');
    expect(readStoredRecords(device)).toMatchObject([{ targetId: target.id }, { targetId: target.id }]);
  });
});

describe('Record detail', () => {
  async function openSignalRecord() {
    const device = await openRecords();
    await pressControl('Roof · Antenna 1');
    await completeCaptures();
    return device;
  }

  test('shows the time at the offset where the record was taken', async () => {
    await openSignalRecord();
    expect(screen.getByText('Jan 8, 2027, 14:32:05 UTC+9')).toBeVisible();
  });

  test('edits the note', async () => {
    const device = await openSignalRecord();
    await pressControl('Add a note');
    await typeText('Note', 'Connector replaced');
    await pressControl('Save');
    expect(readStoredRecords(device)[0]?.note).toBe('Connector replaced');
  });

  test('Regenerate renders the image again', async () => {
    await openSignalRecord();
    await pressControl('Regenerate');
    expect(queryCaptureView()).not.toBeNull();
  });

  test('deleting removes the image too', async () => {
    const device = await openSignalRecord();
    expect(device.files.size).toBe(1);
    await pressControl('Delete record');
    await pressControl('Delete');
    expect(device.files.size).toBe(0);
  });
});
