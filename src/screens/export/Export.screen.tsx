import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { JobActions } from '@/components/jobs/JobActions';
import { useJob } from '@/components/jobs/useJob';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/form/FormField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeader';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { useDiscardGuard } from '@/layouts/useDiscardGuard';
import { formatDayRange } from '@/lib/records/days';
import { countTargets, summarizeDays } from '@/lib/records/recordTotals';
import { MAX_EXPORT_RECORD_COUNTS, type ExportFormat } from '@/types/export.types';
import type { ScreenProps } from '@/types/navigation.types';
import { FormatOptions } from './components/FormatOptions';
import { useCoverForm } from './hooks/useCoverForm';

export function ExportScreen({ route }: ScreenProps<'export'>) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const services = useServices();
  const job = useJob();
  const { control, handleSubmit, formState } = useCoverForm();
  const { discardDialog } = useDiscardGuard(formState.isDirty);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [skippedCount, setSkippedCount] = useState(0);
  const [{ recordIds, targetCount, dayCount, dayRange }] = useState(() => {
    const summaries = services.records.getSummaries(route.params.recordIds);
    return {
      recordIds: summaries.map(({ id }) => id),
      targetCount: countTargets(summaries),
      ...summarizeDays(summaries),
    };
  });
  const recordLimit = MAX_EXPORT_RECORD_COUNTS[format];
  const isOverLimit = recordIds.length > recordLimit;
  const formatName = format.toUpperCase();

  const startExport = handleSubmit(({ customer, preparedBy }) =>
    job.startJob(async (options) => {
      services.settings.updateSetting('reportCustomer', customer);
      services.settings.updateSetting('reportPreparedBy', preparedBy);
      const result = await services.exports.exportRecords(format, { ...route.params, recordIds }, options);
      setSkippedCount(result.skippedCount);
    }),
  );

  const actions = (
    <JobActions job={job}>
      {isOverLimit && (
        <Notice
          tone="warning"
          message={t('export.overLimit', { formatName, limit: formatNumber(recordLimit) })}
        />
      )}
      {skippedCount > 0 && <Notice tone="warning" message={t('export.skipped', { count: skippedCount })} />}
      <Button
        label={t('export.action', { formatName })}
        icon={Share2}
        isDisabled={isOverLimit}
        onPress={() => void startExport()}
      />
    </JobActions>
  );

  return (
    <StackLayout
      title={t('export.title')}
      subtitle={dayRange ? formatDayRange(dayRange, localizer) : undefined}
      actions={actions}
    >
      <ScrollBody>
        <Card>
          <StatisticRow
            statistics={[
              { label: t('common.tabs.records'), value: formatNumber(recordIds.length) },
              { label: t('common.tabs.targets'), value: formatNumber(targetCount) },
              { label: t('export.days'), value: formatNumber(dayCount) },
            ]}
          />
        </Card>
        <FormatOptions selectedFormat={format} isDisabled={job.progress !== null} onSelect={setFormat} />
        <Section title={t('export.cover')}>
          <Card>
            <FormField
              control={control}
              name="customer"
              label={t('export.customer')}
              placeholder={t('export.optional')}
              autoCapitalize="words"
            />
            <FormField
              control={control}
              name="preparedBy"
              label={t('export.preparedBy')}
              placeholder={t('export.optional')}
              autoCapitalize="words"
            />
          </Card>
        </Section>
      </ScrollBody>
      {discardDialog}
    </StackLayout>
  );
}
