import { buildRecord } from '@dev/data/builders';
import { buildDemoSite } from '@dev/data/demoSite';
import { openServices, readStoredRecords, setUpServices } from '@test/openServices';

const damagedRecord = buildRecord();
const intactRecord = buildRecord();

describe.each(['{"id":', '{"id":7}', 'null'])('with the unreadable summary %s', (damagedText) => {
  function openDamagedStore() {
    const { device } = setUpServices({ records: [damagedRecord, intactRecord] });
    device.values.set(`record:${damagedRecord.id}`, damagedText);
    return { ...openServices(device), device };
  }

  test('the other records open', () => {
    expect(readStoredRecords(openDamagedStore().device)).toEqual([intactRecord]);
  });

  test('adding a record with the same id keeps its bytes', () => {
    const { records, device } = openDamagedStore();
    records.addRecords([damagedRecord]);
    expect(device.values.get(`record:${damagedRecord.id}`)).toBe(damagedText);
  });
});

test('an unreadable setting costs only that setting', () => {
  const { device } = setUpServices();
  device.values.set('setting:levelTolerance', '99').set('setting:soundOffset', '3');
  expect(openServices(device).settings.store.getState()).toMatchObject({
    levelTolerance: 0.5,
    soundOffset: 3,
  });
});

test('start-up reads no payload', () => {
  const { device } = setUpServices({ records: [intactRecord] });
  const getString = jest.spyOn(device.keyValueStore, 'getString');
  openServices(device);
  expect(getString).not.toHaveBeenCalledWith(`payload:${intactRecord.id}`);
});

test('deleting all data leaves no value, image, export or print cache', async () => {
  const { data, exports, settings, device } = setUpServices({ ...buildDemoSite(), records: [intactRecord] });
  settings.updateSetting('soundOffset', 3);
  await exports.exportRecords('zip', { recordIds: [intactRecord.id] });
  data.deleteAllData();
  expect([...device.values.keys(), ...device.files.keys(), ...device.log.printedHtml]).toEqual([]);
});
