import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { CardHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { JobState } from './useJob';

/** The content of a ButtonRow: progress and Cancel while job runs, otherwise its failure and children. */
export function JobActions({ job, children }: { job: JobState; children: ReactNode }) {
  const { t, formatNumber } = useLocalizer();

  if (!job.progress) {
    return (
      <>
        {job.errorMessage !== null && <Notice tone="danger" message={job.errorMessage} />}
        {children}
      </>
    );
  }

  const { stage, doneCount, totalCount } = job.progress;
  const stageLabel = t(`export.stages.${stage}`);
  const count =
    totalCount > 0
      ? t('common.progress', { done: formatNumber(doneCount), total: formatNumber(totalCount) })
      : undefined;
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={stageLabel}
        aria-valuetext={count}
        className="w-full flex-row items-center gap-3 px-1 pb-1"
      >
        <Spinner />
        <View className="flex-1 gap-2">
          <CardHeader title={stageLabel} caption={count} />
          <ProgressBar fraction={totalCount > 0 ? doneCount / totalCount : 0} />
        </View>
      </View>
      <Button label={t('common.cancel')} icon={X} variant="secondary" onPress={job.cancelJob} />
    </>
  );
}
