import { keyBy } from 'es-toolkit';
import { assert, asyncProperty } from 'fast-check';
import type { Dataset } from '@/types/export.types';
import { buildRecord } from '@dev/data/builders';
import { buildDemoSite } from '@dev/data/demoSite';
import { SAMPLE_READINGS } from '@dev/data/sampleReadings';
import { SIMULATED_COORDINATES } from '@dev/fakeLocationProvider';
import {
  getLastSharedFile,
  importContent,
  openServices,
  readStoredRecords,
  setUpServices,
} from '@test/openServices';
import { PROPERTY_OPTIONS, userText } from '@test/propertyOptions';

async function backUpDeleteAndImport(dataset: Partial<Dataset>) {
  const services = setUpServices(dataset);
  await services.backup.shareBackup();
  services.data.deleteAllData();
  await importContent(services, getLastSharedFile(services.device).bytes);
  return services.device;
}

test('back up, delete all and import gives the same targets, surveys and records', async () => {
  const site = buildDemoSite();
  const device = await backUpDeleteAndImport(site);
  const { targets, surveys } = openServices(device);
  const restoredEntities = [
    ...targets.store.getState(),
    ...surveys.store.getState(),
    ...readStoredRecords(device),
  ];
  expect(keyBy(restoredEntities, ({ id }) => id)).toEqual(
    keyBy([...site.targets, ...site.surveys, ...site.records], ({ id }) => id),
  );
});

test('a backup keeps hidden coordinates', async () => {
  const records = [buildRecord({ ...SIMULATED_COORDINATES, includeCoordinates: false })];
  expect(readStoredRecords(await backUpDeleteAndImport({ records }))).toEqual(records);
});

test('any note survives a round trip through records.json', async () => {
  await assert(
    asyncProperty(userText, async (note) => {
      const device = await backUpDeleteAndImport({ records: [buildRecord({ note }, SAMPLE_READINGS.light)] });
      expect(readStoredRecords(device)[0]?.note).toBe(note);
    }),
    PROPERTY_OPTIONS,
  );
});
