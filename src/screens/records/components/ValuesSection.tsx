import { Card } from '@/components/ui/Card';
import { FieldGrid } from '@/components/ui/FieldGrid';
import { Section } from '@/components/ui/SectionHeader';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurvey } from '@/contexts/useStoredData';
import { MISSING_VALUE } from '@/lib/format/localizer';
import { formatFields } from '@/lib/kinds/kindDefinitions';
import { formatCoordinates, getCoordinates } from '@/lib/records/coordinates';
import { getShortId } from '@/lib/records/recordNames';
import type { MeasurementRecord } from '@/types/record.types';

export function ValuesSection({ record }: { record: MeasurementRecord }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const survey = useSurvey(record.surveyId);
  const coordinates = getCoordinates(record);

  const fields = [
    ...formatFields(record, localizer),
    { label: t('records.fields.held'), value: t(record.held ? 'common.yes' : 'common.no') },
    { label: t('records.fields.phone'), value: record.phoneModel || MISSING_VALUE },
    { label: t('records.fields.appVersion'), value: record.appVersion || MISSING_VALUE },
    { label: t('records.fields.id'), value: getShortId(record.id) },
    ...(survey ? [{ label: t('surveys.survey'), value: survey.name }] : []),
    {
      label: t('records.fields.coordinates'),
      value: coordinates ? formatCoordinates(coordinates) : MISSING_VALUE,
    },
  ];

  return (
    <Section title={t('records.allValues')}>
      <Card>
        <FieldGrid fields={fields} />
      </Card>
    </Section>
  );
}
