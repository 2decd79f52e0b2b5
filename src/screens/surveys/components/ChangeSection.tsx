import { HeadlineValue } from '@/components/records/HeadlineValue';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordSummary } from '@/contexts/useStoredData';
import { joinParts } from '@/lib/format/text';
import type { PointChange } from '@/lib/surveys/compareSurveys';
import {
  formatBandChange,
  formatChangeDb,
  formatPointName,
  formatRsrp,
  getVerdict,
} from '@/lib/surveys/surveyLabels';

export function ChangeSection({ title, changes }: { title: string; changes: PointChange[] }) {
  if (changes.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {changes.map((change) => (
          <ChangeRow key={change.point.targetId} change={change} />
        ))}
      </ListCard>
    </Section>
  );
}

function ChangeRow({ change }: { change: PointChange }) {
  const { point, before, after, changeDb, isPass } = change;
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const hasRecord = useRecordSummary(after.recordId) !== undefined;
  return (
    <Row
      title={formatPointName(point, t)}
      subtitle={joinParts(
        `${formatRsrp(before.rsrp, localizer)} → ${formatRsrp(after.rsrp, localizer)}`,
        formatBandChange(change),
      )}
      value={
        <HeadlineValue value={formatChangeDb(changeDb, localizer)} unit="dB" {...getVerdict(isPass, t)} />
      }
      hasChevron={hasRecord}
      onPress={
        hasRecord ? () => navigation.navigate('recordDetail', { recordId: after.recordId }) : undefined
      }
    />
  );
}
