import { HeadlineValue } from '@/components/records/HeadlineValue';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { getHeadline } from '@/lib/kinds/kindDefinitions';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import type { RecordSummary } from '@/types/record.types';
import type { Target } from '@/types/target.types';

interface TargetRowProps {
  target: Target;
  /** The target's records, newest first. */
  summaries: RecordSummary[];
  /** Defaults to the building and floor. */
  subtitle?: string;
}

/** Shows the latest signal reading and opens the target. */
export function TargetRow({ target, summaries, subtitle }: TargetRowProps) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const label = getTargetLabel(target, localizer.t);
  const latestSignal = summaries.find((summary) => summary.kind === 'signal');

  return (
    <Row
      title={label.title}
      subtitle={subtitle ?? label.subtitle}
      value={latestSignal && <HeadlineValue {...getHeadline('signal', latestSignal.preview, localizer)} />}
      hasChevron
      onPress={() => navigation.navigate('targetDetail', { targetId: target.id })}
    />
  );
}
