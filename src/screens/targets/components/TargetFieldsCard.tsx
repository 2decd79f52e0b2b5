import { Card } from '@/components/ui/Card';
import { FieldGrid } from '@/components/ui/FieldGrid';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { useLocalizer } from '@/contexts/useLocalizer';
import { MISSING_VALUE } from '@/lib/format/localizer';
import { TARGET_NAME_FIELDS, type Target } from '@/types/target.types';

export function TargetFieldsCard({ target }: { target: Target }) {
  const { t } = useLocalizer();
  return (
    <Card className="mt-3">
      <FieldGrid
        fields={TARGET_NAME_FIELDS.map((name) => ({
          label: t(`targets.fields.${name}`),
          value: target[name] || MISSING_VALUE,
        }))}
      />
      {target.note !== null && <LabeledValue label={t('common.note')} value={target.note} variant="body" />}
    </Card>
  );
}
