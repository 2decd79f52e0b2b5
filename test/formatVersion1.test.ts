import { readFileSync } from 'node:fs';
import { keyBy } from 'es-toolkit';
import type { FakeDevice } from '@dev/createFakeDevice';
import { createScenarioDevice } from '@dev/scenarios';
import recordsFile from './fixtures/v1/records.json';
import storedValues from './fixtures/v1/store.json';
import { importContent, openServices, readStoredRecords, setUpServices } from './openServices';

// The fixtures hold the same data, as format version 1 stores it and exports it. Never edit them: every later
// release must open both.

const expectedEntities = keyBy(
  [...recordsFile.targets, ...recordsFile.surveys, ...recordsFile.records],
  ({ id }) => id,
);

function readEntities(device: FakeDevice) {
  const { targets, surveys } = openServices(device);
  return keyBy(
    [...targets.store.getState(), ...surveys.store.getState(), ...readStoredRecords(device)],
    ({ id }) => id,
  );
}

test('the fixtures have every record kind', () => {
  expect(new Set(recordsFile.records.map(({ kind }) => kind))).toEqual(
    new Set(['signal', 'sound', 'light', 'vibration', 'level', 'barometer', 'nfc']),
  );
});

test('a version 1 store opens whole', () => {
  expect(readEntities(createScenarioDevice({ storedValues }))).toMatchObject(expectedEntities);
});

test('a version 1 store keeps its settings', () => {
  expect(openServices(createScenarioDevice({ storedValues })).settings.store.getState()).toMatchObject({
    language: 'ja',
    appearance: 'dark',
    pressureUnit: 'inHg',
    lightUnit: 'fc',
    levelTolerance: 1.5,
    levelAutoSave: true,
    levelZeroOffset: { roll: 0.4, pitch: 1.2 },
    steadySec: 3,
    soundOffset: 3,
    seaLevelHPa: 1020.5,
    reportCustomer: 'Harbour Estates',
    reportPreparedBy: 'Field team 2',
  });
});

test('a version 1 records.json imports whole', async () => {
  const services = setUpServices();
  await importContent(services, readFileSync('test/fixtures/v1/records.json', 'utf8'));
  expect(readEntities(services.device)).toMatchObject(expectedEntities);
});
