import { attemptAsync } from 'es-toolkit';
import { assert, asyncProperty, constantFrom, integer, jsonValue, nat, oneof, uint8Array } from 'fast-check';
import JSZip from 'jszip';
import { serializeDataset } from '@/lib/export/recordsFile';
import { recordSchema, type MeasurementRecord } from '@/types/record.types';
import { buildRecord } from '@dev/data/builders';
import { SIMULATED_COORDINATES } from '@dev/fakeLocationProvider';
import {
  buildSelectedFile,
  getLastSharedFile,
  importContent,
  readStoredRecords,
  setUpServices,
} from '@test/openServices';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';

const record = buildRecord({ note: 'original' });
const fileText = serializeRecords([record]);

function serializeRecords(records: MeasurementRecord[]): string {
  return [...serializeDataset({ targets: [], surveys: [], records })].join('');
}

function buildZip(files: Record<string, string>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, text] of Object.entries(files)) zip.file(path, text);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

test('imports an evidence ZIP on another phone', async () => {
  const source = setUpServices({ records: [record] });
  await source.exports.exportRecords('zip', { recordIds: [record.id] });
  const services = setUpServices();
  await importContent(services, getLastSharedFile(source.device).bytes);
  expect(readStoredRecords(services.device)).toEqual([record]);
});

test.each([
  [
    'zipped again inside a directory on macOS',
    buildZip({ 'Site/records.json': fileText, '__MACOSX/Site/._records.json': 'metadata' }),
  ],
  ['saved with a BOM and CRLF', `\uFEFF${fileText.replaceAll('\n', '\r\n')}`],
])('imports a file that was %s', async (_description, content) => {
  const services = setUpServices();
  await importContent(services, await content);
  expect(readStoredRecords(services.device)).toEqual([record]);
});

test('the plan says what is added and what is skipped', async () => {
  const newRecord = buildRecord();
  const plan = await setUpServices({ records: [record] }).imports.planImport(
    buildSelectedFile(serializeRecords([record, newRecord])),
  );
  expect(plan).toMatchObject({ additions: { records: [newRecord] }, skippedCount: 1 });
});

test('a second import writes nothing', async () => {
  const services = setUpServices();
  await importContent(services, fileText);
  const beforeWrite = jest.spyOn(services.device.simulation, 'beforeWrite');
  await importContent(services, fileText);
  expect(beforeWrite).not.toHaveBeenCalled();
});

test('fills in missing coordinates and overwrites nothing', async () => {
  const services = setUpServices({ records: [record] });
  await importContent(
    services,
    serializeRecords([{ ...record, ...SIMULATED_COORDINATES, includeCoordinates: true, note: 'changed' }]),
  );
  expect(readStoredRecords(services.device)).toEqual([{ ...record, ...SIMULATED_COORDINATES }]);
});

test.each([
  ['a truncated file', 'importDamaged', fileText.slice(0, 300)],
  ['a latitude out of range', 'importDamaged', fileText.replace('"lat":null', '"lat":91')],
  ['the year 9999', 'importDamaged', fileText.replace('2027-01-08', '9999-12-31')],
  ['a quality that contradicts the RSRP', 'importDamaged', fileText.replace('"excellent"', '"poor"')],
  ['a truncated ZIP', 'importDamaged', 'PK\u0003\u0004'],
  ['an empty file', 'importForeign', ''],
  ['a JPEG', 'importForeign', new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
  ["another app's JSON", 'importForeign', '{"records":[]}'],
  ['a ZIP without records.json', 'importForeign', buildZip({ 'photo.jpg': '' })],
  [
    'a ZIP with two records.json',
    'importAmbiguous',
    buildZip({ 'a/records.json': fileText, 'b/records.json': fileText }),
  ],
  ['version 2', 'importNewerVersion', fileText.replace('"version":1', '"version":2')],
])('refuses %s as %s and changes nothing', async (_description, code, content) => {
  const services = setUpServices();
  await expect(importContent(services, await content)).rejects.toMatchObject({ code });
  expect(services.device.values.size).toBe(0);
});

test('refuses a ZIP whose checksum shows a changed digit', async () => {
  const zipText = await new JSZip().file('records.json', fileText).generateAsync({ type: 'binarystring' });
  const damagedZip = Buffer.from(zipText.replace('"pci":101', '"pci":109'), 'binary');
  await expect(importContent(setUpServices(), damagedZip)).rejects.toMatchObject({ code: 'importDamaged' });
});

test.each([
  ['rsrq', -43, 20],
  ['sinr', -23, 40],
  ['pci', 0, 1007],
  ['utcOffsetMinutes', -720, 840],
])('imports any %s exactly when it is from %i to %i', async (key, min, max) => {
  await assert(
    asyncProperty(integer({ min: min - 50, max: max + 50 }), async (value) => {
      const services = setUpServices();
      await attemptAsync(() =>
        importContent(services, fileText.replace(new RegExp(`"${key}":-?\\d+`), `"${key}":${value}`)),
      );
      expect(readStoredRecords(services.device)).toHaveLength(value >= min && value <= max ? 1 : 0);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('refuses an oversized file without reading it', async () => {
  const file = { sizeBytes: 250_000_001, readBytes: jest.fn(), releaseFile: jest.fn() };
  await expect(setUpServices().imports.planImport(file)).rejects.toMatchObject({ code: 'importTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('any input is refused with a named cause or stores only valid records', async () => {
  const fileWithChangedField = constantFrom(...Object.keys(record)).chain((key) =>
    jsonValue().map((value) => serializeRecords([{ ...record, [key]: value }])),
  );
  const fileWithDeletedCharacter = nat(fileText.length).map(
    (index) => fileText.slice(0, index) + fileText.slice(index + 1),
  );
  await assert(
    asyncProperty(oneof(uint8Array(), fileWithChangedField, fileWithDeletedCharacter), async (content) => {
      const services = setUpServices();
      const outcome = await importContent(services, content).then(
        () => ({ code: 'imported' }),
        (error: unknown) => error,
      );
      expect(outcome).toHaveProperty('code', expect.stringMatching(/^import(ed|Damaged|Foreign)$/));
      expect(recordSchema.array().safeParse(readStoredRecords(services.device)).error).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
