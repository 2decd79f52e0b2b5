import { assert, property } from 'fast-check';
import { parse } from 'papaparse';
import { getLocalizer } from '@/lib/format/localizer';
import { LANGUAGES, type Language } from '@/types/settings.types';
import { buildRecord, buildSurvey, buildTarget } from '@dev/data/builders';
import { buildLteReading, SAMPLE_READINGS } from '@dev/data/sampleReadings';
import { PROPERTY_OPTIONS, userText } from '@test/propertyOptions';
import { createCsvFormatter } from './createCsvFormatter';
import type { CsvRow } from './csvColumns';

function formatAndParse(row: CsvRow, language: Language = 'en') {
  const { header, formatRow } = createCsvFormatter(getLocalizer(language));
  return parse<Record<string, string>>(header + formatRow(row), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data[0];
}

test('starts with a byte order mark', () => {
  expect(createCsvFormatter(getLocalizer('ja')).header).toMatch(/^\uFEFF日時,/);
});

test.each(LANGUAGES)('has no repeated header in %s', (language) => {
  const [headers = []] = parse<string[]>(createCsvFormatter(getLocalizer(language)).header).data;
  expect([...new Set(headers)]).toEqual(headers);
});

test.each([
  ['Time', '2027-01-08T14:32:05+09:00'],
  ['Floor', '-1'],
  ['Signal: RSRP (dBm)', '-78'],
  ['Signal: Neighbour cells', 'LTE B3 PCI 233 -86 dBm;LTE B28 PCI 19 -91 dBm'],
  ['Sound: Leq (dB(A))', ''],
  ['Latitude (°)', ''],
])('column "%s" of a signal record is "%s"', (header, expectedCell) => {
  expect(formatAndParse({ record: buildRecord(), target: buildTarget({ floor: '-1' }) })?.[header]).toBe(
    expectedCell,
  );
});

test('uses a decimal point and no grouping in Portuguese', () => {
  expect(
    formatAndParse({ record: buildRecord({}, SAMPLE_READINGS.barometer) }, 'pt-BR')?.[
      'Barômetro: Pressão (hPa)'
    ],
  ).toBe('1008.42');
});

test("has the survey's name and the point's result", () => {
  expect(
    formatAndParse({ record: buildRecord({}, buildLteReading(-96)), survey: buildSurvey([]) }),
  ).toMatchObject({ Survey: 'Before install', Result: 'Fail' });
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1\n+1', '-1\n+1'])('marks the note %j as text', (note) => {
  expect(formatAndParse({ record: buildRecord({ note }) })?.Note).toBe(`'${note}`);
});

test('any note survives a round trip, apart from the text mark', () => {
  assert(
    property(userText, (note) => {
      expect([note, `'${note}`]).toContain(formatAndParse({ record: buildRecord({ note }) })?.Note);
    }),
    PROPERTY_OPTIONS,
  );
});
