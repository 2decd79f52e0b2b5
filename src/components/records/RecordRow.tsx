import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { Row, type RowProps } from '@/components/ui/Row';
import { useTextSpace } from '@/components/ui/useTextSpace';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { getHeadline } from '@/lib/kinds/kindDefinitions';
import type { RecordSummary } from '@/types/record.types';
import { HeadlineValue } from './HeadlineValue';

/** Opens the record unless rowProps has its own onPress. */
export function RecordRow({ summary, ...rowProps }: RowProps & { summary: RecordSummary }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const hasRoomForIcon = useTextSpace() === 'regular';
  return (
    <Row
      icon={hasRoomForIcon ? TOOL_ICONS[summary.kind] : undefined}
      value={<HeadlineValue {...getHeadline(summary.kind, summary.preview, localizer)} />}
      onPress={() => navigation.navigate('recordDetail', { recordId: summary.id })}
      {...rowProps}
    />
  );
}
