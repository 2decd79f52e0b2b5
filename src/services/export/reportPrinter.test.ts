import { escape } from 'es-toolkit';
import { assert, asyncProperty } from 'fast-check';
import { getPageLayout } from '@/lib/export/report/getPageLayout';
import type { Dataset } from '@/types/export.types';
import { buildRecord, buildSurvey, buildTarget } from '@dev/data/builders';
import { buildDemoSite } from '@dev/data/demoSite';
import { buildLteReading, buildSignalReading } from '@dev/data/sampleReadings';
import { buildLteCell, buildNrCell } from '@dev/signals/cellSnapshots';
import { setUpServices } from '@test/openServices';
import { PROPERTY_OPTIONS, userText } from '@test/propertyOptions';

async function printDataset(
  { records = [], surveys = [], targets = [] }: Partial<Dataset>,
  customer = '',
): Promise<string> {
  const { exports, settings, device } = setUpServices({ records, surveys, targets });
  settings.updateSetting('reportCustomer', customer);
  await exports.exportRecords('pdf', {
    recordIds: records.map(({ id }) => id),
    surveyIds: surveys.map(({ id }) => id),
  });
  return device.log.printedHtml.join('');
}

function listHeadings(html: string) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);
}

test('sections are in building and floor order, with Unassigned last', async () => {
  const targets = [
    ['B', '1'],
    ['A', '10'],
    ['A', '2'],
    ['A', 'B1'],
  ].map(([building, floor]) =>
    buildTarget({ building, floor, location: `${String(building)}/${String(floor)}`, equipment: '' }),
  );
  const records = [buildRecord(), ...targets.map(({ id }) => buildRecord({ targetId: id }))];
  expect(listHeadings(await printDataset({ targets, records }))).toEqual([
    'A/B1',
    'A/2',
    'A/10',
    'B/1',
    'Unassigned',
  ]);
});

test('the cover counts no service as the weakest reading', async () => {
  const records = [-120, null].map((rsrp) => buildRecord({}, buildLteReading(rsrp)));
  expect(await printDataset({ records })).toContain('<b>No service</b><span>Weakest</span>');
});

test('on 5G NSA, the cover of a survey report shows the judged anchor', async () => {
  const target = buildTarget();
  const survey = buildSurvey([target]);
  const reading = buildSignalReading([
    buildLteCell({ rsrp: -104 }),
    buildNrCell({ connectionStatus: 'secondary', rsrp: -78 }),
  ]);
  const records = [buildRecord({ targetId: target.id, surveyId: survey.id }, reading)];
  expect(await printDataset({ targets: [target], surveys: [survey], records })).toContain(
    '<b>-104 dBm</b><span>Weakest</span>',
  );
});

test('a comparison and its surveys follow the cover', async () => {
  expect(listHeadings(await printDataset(buildDemoSite())).slice(0, 3)).toEqual([
    'Comparison',
    'Before install',
    'After install',
  ]);
});

test.each([
  ['US', 612],
  ['MX', 612],
  ['JP', 595],
  [null, 595],
])('region %p has pages %i pt wide', (regionCode, expectedWidthPt) => {
  expect(getPageLayout(regionCode).widthPt).toBe(expectedWidthPt);
});

test('any user text stays text in the HTML', async () => {
  function printWithText(text: string) {
    const target = buildTarget({ building: text, floor: text, location: text, equipment: text });
    const surveys = [
      buildSurvey([target], { name: text, building: text }),
      buildSurvey([target], { name: text, building: text }),
    ];
    return printDataset(
      {
        targets: [target],
        surveys,
        records: surveys.map(({ id }) => buildRecord({ note: text, targetId: target.id, surveyId: id })),
      },
      text,
    );
  }
  const expectedTags = (await printWithText('plain')).match(/<[^\s>]*/g);

  await assert(
    asyncProperty(userText, async (text) => {
      const html = await printWithText(`(${text})`);
      expect(html.match(/<[^\s>]*/g)).toEqual(expectedTags);
      expect(html).toContain(`<p class="note">(${escape(text)})</p>`);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
