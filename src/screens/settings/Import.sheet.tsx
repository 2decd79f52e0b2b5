import Download from 'lucide-react-native/icons/download';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { countEntities, type ImportPlan } from '@/services/import.service';

interface ImportSheetProps {
  plan: ImportPlan;
  onConfirm: () => void;
  onClose: () => void;
}

/** What an import will add and skip. */
export function ImportSheet({
  plan: { additions, coordinateSources, skippedCount },
  onConfirm,
  onClose,
}: ImportSheetProps) {
  const { t, formatNumber } = useLocalizer();
  const hasChanges = countEntities(additions) + coordinateSources.length > 0;
  return (
    <Sheet
      title={t('backup.import.title')}
      onClose={onClose}
      actions={
        hasChanges && <Button label={t('backup.import.confirm')} icon={Download} onPress={onConfirm} />
      }
    >
      <Text tone="muted">{t(hasChanges ? 'backup.import.willAdd' : 'backup.import.nothingNew')}</Text>
      <StatisticRow
        statistics={[
          { label: t('common.tabs.records'), value: formatNumber(additions.records.length) },
          { label: t('common.tabs.targets'), value: formatNumber(additions.targets.length) },
          { label: t('surveys.title'), value: formatNumber(additions.surveys.length) },
        ]}
      />
      {coordinateSources.length > 0 && (
        <Footnote>{t('backup.import.coordinates', { count: coordinateSources.length })}</Footnote>
      )}
      {skippedCount > 0 && <Footnote>{t('backup.import.skipped', { count: skippedCount })}</Footnote>}
    </Sheet>
  );
}
