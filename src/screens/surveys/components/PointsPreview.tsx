import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { PointsPlan } from '@/lib/surveys/planPoints';
import { formatPointName } from '@/lib/surveys/surveyLabels';
import { groupByFloor } from '@/lib/targets/groupTargets';

export function PointsPreview({ plan: { newPoints, existingCount } }: { plan: PointsPlan }) {
  const { t } = useLocalizer();
  const floorNames = groupByFloor(newPoints).map(({ name }) => name);
  const endPoints = newPoints.filter((_point, index) => index === 0 || index === newPoints.length - 1);

  return (
    <Card>
      <CardHeader
        title={t('surveys.addPoints.preview')}
        caption={t('surveys.pointCount', { count: newPoints.length })}
      />
      {newPoints.length > 0 && (
        <>
          <Text>{endPoints.map((point) => formatPointName(point, t)).join('  …  ')}</Text>
          <Text tone="muted">{t('surveys.addPoints.floors', { floors: floorNames.join(', ') })}</Text>
        </>
      )}
      {existingCount > 0 && (
        <Text tone="muted">{t('surveys.addPoints.existing', { count: existingCount })}</Text>
      )}
    </Card>
  );
}
