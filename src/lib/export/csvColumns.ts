import type { TFunction } from 'i18next';
import type { Localizer } from '@/lib/format/localizer';
import { KIND_DEFINITIONS } from '@/lib/kinds/kindDefinitions';
import { roundToDigits } from '@/lib/math/roundToDigits';
import { formatIsoWithOffset } from '@/lib/records/recordTime';
import { describeSurveyOutcome } from '@/lib/surveys/surveyLabels';
import { RECORD_KINDS, type MeasurementRecord, type Reading, type RecordKind } from '@/types/record.types';
import type { Survey } from '@/types/survey.types';
import { TARGET_NAME_FIELDS, type Target } from '@/types/target.types';

export interface CsvRow {
  record: MeasurementRecord;
  target?: Target;
  survey?: Survey;
  /** The record's image inside the ZIP. */
  imagePath?: string;
}

type Cell = string | number | null | undefined;

interface CommonColumn {
  header: string;
  getCell: (row: CsvRow) => Cell;
}

/** The columns are the same for every export: the common ones, then the fields of each kind. */
export function createCsvColumns(localizer: Localizer): {
  headers: string[];
  getCells: (row: CsvRow) => Cell[];
} {
  const { t } = localizer;
  const commonColumns = listCommonColumns(localizer);
  return {
    headers: [
      ...commonColumns.map(({ header }) => header),
      ...RECORD_KINDS.flatMap((kind) => listPayloadHeaders(kind, t)),
    ],
    getCells: (row) => [
      ...commonColumns.map(({ getCell }) => getCell(row)),
      ...RECORD_KINDS.flatMap((kind) =>
        kind === row.record.kind
          ? listPayloadCells(row.record, t)
          : KIND_DEFINITIONS[kind].fields.map(() => null),
      ),
    ],
  };
}

function listCommonColumns(localizer: Localizer): CommonColumn[] {
  const { t } = localizer;
  return [
    { header: t('records.fields.time'), getCell: ({ record }) => formatIsoWithOffset(record) },
    { header: t('records.fields.tool'), getCell: ({ record }) => t(`tool.names.${record.kind}`) },
    {
      header: t('records.fields.category'),
      getCell: ({ record }) => t(`records.categories.${record.category}`),
    },
    ...TARGET_NAME_FIELDS.map((name) => ({
      header: t(`targets.fields.${name}`),
      getCell: ({ target }: CsvRow) => target?.[name],
    })),
    { header: t('common.note'), getCell: ({ record }) => record.note },
    {
      header: t('records.fields.held'),
      getCell: ({ record }) => t(record.held ? 'common.yes' : 'common.no'),
    },
    { header: `${t('records.fields.latitude')} (°)`, getCell: ({ record }) => record.lat },
    { header: `${t('records.fields.longitude')} (°)`, getCell: ({ record }) => record.lon },
    {
      header: `${t('records.fields.accuracy')} (m)`,
      getCell: ({ record: { accuracyM } }) => accuracyM && roundToDigits(accuracyM, 1),
    },
    { header: t('surveys.survey'), getCell: ({ survey }) => survey?.name },
    { header: `${t('surveys.threshold')} (dBm)`, getCell: ({ survey }) => survey?.thresholdDbm },
    {
      header: t('surveys.result'),
      getCell: ({ record, survey }) => describeSurveyOutcome(record, survey, localizer)?.label,
    },
    { header: t('records.fields.phone'), getCell: ({ record }) => record.phoneModel },
    { header: t('records.fields.appVersion'), getCell: ({ record }) => record.appVersion },
    { header: t('records.fields.id'), getCell: ({ record }) => record.id },
    { header: t('records.image.title'), getCell: ({ imagePath }) => imagePath },
  ];
}

/** Example: "Signal: RSRP (dBm)". */
function listPayloadHeaders(kind: RecordKind, t: TFunction): string[] {
  return KIND_DEFINITIONS[kind].fields.map(({ labelKey, unit }) => {
    const name = `${t(`tool.names.${kind}`)}: ${t(labelKey)}`;
    return unit ? `${name} (${unit})` : name;
  });
}

function listPayloadCells<Kind extends RecordKind>({ kind, payload }: Reading<Kind>, t: TFunction): Cell[] {
  return KIND_DEFINITIONS[kind].fields.map(({ getValue, fractionDigits = 0 }) => {
    const value = getValue(payload, t);
    return typeof value === 'number' ? roundToDigits(value, fractionDigits) : value;
  });
}
