import { range } from 'es-toolkit';
import JSZip from 'jszip';
import { parse } from 'papaparse';
import type { MeasurementRecord } from '@/types/record.types';
import { buildPoints, buildRecord, buildSurvey } from '@dev/data/builders';
import { SIMULATED_COORDINATES } from '@dev/fakeLocationProvider';
import { buildSelectedFile, getLastSharedFile, setUpServices } from '@test/openServices';
import { JobCancelledError } from './jobRunner';

function setUpExport(records: MeasurementRecord[] = [buildRecord()]) {
  return { ...setUpServices({ records }), selection: { recordIds: records.map(({ id }) => id) } };
}

/** Returns the text of each file by path. The PDF is represented by the HTML that was printed. */
async function exportZip(records: MeasurementRecord[]): Promise<Map<string, string>> {
  const { exports, device, selection } = setUpExport(records);
  await exports.exportRecords('zip', selection);
  const texts = new Map<string, string>();
  for (const file of Object.values((await JSZip.loadAsync(getLastSharedFile(device).bytes)).files)) {
    texts.set(
      file.name,
      file.name.endsWith('.pdf') ? device.log.printedHtml.join('') : await file.async('string'),
    );
  }
  return texts;
}

test('each CSV row of a ZIP names its own image, even where short ids collide', async () => {
  const files = await exportZip(
    ['1', '2'].map((digit) => buildRecord({ id: `3f9a1c20-0000-4000-8000-00000000000${digit}` })),
  );
  const rows = parse<{ Image: string }>(files.get('MastMeter_2027-01-08.csv') ?? '', {
    header: true,
    skipEmptyLines: true,
  }).data;
  expect(rows.map((row) => row.Image)).toEqual([...files.keys()].filter((path) => path.endsWith('.png')));
  expect(rows).toHaveLength(2);
});

test.each([
  [false, []],
  [true, ['pdf', 'csv', 'json', 'png']],
])(
  'with includeCoordinates %p, the coordinates are in %j',
  async (includeCoordinates, expectedExtensions) => {
    const files = await exportZip([buildRecord({ ...SIMULATED_COORDINATES, includeCoordinates })]);
    expect(
      [...files].filter(([, text]) => /35\.68|139\.76/.test(text)).map(([path]) => path.split('.').at(-1)),
    ).toEqual(expectedExtensions);
  },
);

test.each([
  [2, 1],
  [1, 0],
])("a ZIP with %i of a survey's 2 records holds %i surveys", async (recordCount, expectedSurveyCount) => {
  const targets = buildPoints('1', 2);
  const survey = buildSurvey(targets);
  const records = targets.map(({ id }) => buildRecord({ targetId: id, surveyId: survey.id }));
  const { exports, device } = setUpServices({ targets, records, surveys: [survey] });
  await exports.exportRecords('zip', { recordIds: records.slice(0, recordCount).map(({ id }) => id) });

  const plan = await setUpServices().imports.planImport(buildSelectedFile(getLastSharedFile(device).bytes));
  expect(plan.additions.surveys).toHaveLength(expectedSurveyCount);
});

test('a disk that fills during an export leaves no export', async () => {
  const { exports, selection, device } = setUpExport();
  const onProgress = ({ stage }: { stage: string }) => (device.simulation.isDiskFull = stage === 'writing');
  await expect(exports.exportRecords('csv', selection, { onProgress })).rejects.toThrow('ENOSPC');
  expect(device.files.size).toBe(0);
});

test('a ZIP takes 500 records', async () => {
  expect((await exportZip(range(500).map(() => buildRecord()))).size).toBe(503);
});

test.each([
  ['zip', 501],
  ['csv', 50_001],
] as const)('refuses a %s of %i records', async (format, recordCount) => {
  const { exports } = setUpExport();
  await expect(
    exports.exportRecords(format, { recordIds: range(recordCount).map(String) }),
  ).rejects.toMatchObject({ code: 'tooManyRecords' });
});

test('refuses a second export while one is running', async () => {
  const { exports, selection } = setUpExport();
  const firstExport = exports.exportRecords('zip', selection);
  await expect(exports.exportRecords('csv', selection)).rejects.toMatchObject({ code: 'busy' });
  await firstExport;
});

test.each(['reading', 'thumbnails', 'printing', 'writing', 'images'])(
  'cancelling at the %s stage leaves no export',
  async (cancelledStage) => {
    const { exports, selection, device } = setUpExport();
    const controller = new AbortController();
    const onProgress = ({ stage }: { stage: string }) => {
      if (stage === cancelledStage) controller.abort();
    };
    await expect(
      exports.exportRecords('zip', selection, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(JobCancelledError);
    expect(device.fileStore.listDirectory('exports')).toEqual([]);
  },
);

test('an export deletes those that are more than an hour old', async () => {
  const { exports, selection, device } = setUpExport();
  const [expiredPath = '', recentPath = ''] = [61, 59].map(
    (ageMinutes) => `exports/${Date.now() - ageMinutes * 60_000}/old.csv`,
  );
  device.files.set(expiredPath, new Uint8Array()).set(recentPath, new Uint8Array());
  await exports.exportRecords('csv', selection);
  expect([device.files.has(expiredPath), device.files.has(recentPath)]).toEqual([false, true]);
});

test('an unreadable record is counted and the others are exported', async () => {
  const damagedRecord = buildRecord();
  const { exports, selection, device } = setUpExport([damagedRecord, buildRecord({ note: 'readable' })]);
  device.values.set(`payload:${damagedRecord.id}`, '{');
  await expect(exports.exportRecords('csv', selection)).resolves.toEqual({ skippedCount: 1 });
  expect(getLastSharedFile(device).text).toContain('readable');
});
