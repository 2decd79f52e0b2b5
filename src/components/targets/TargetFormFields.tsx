import { useMemo } from 'react';
import { FormField } from '@/components/ui/form/FormField';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTargets } from '@/contexts/useStoredData';
import { filterByBuilding } from '@/lib/targets/findTargets';
import { groupByFloor } from '@/lib/targets/groupTargets';
import { BuildingField } from './BuildingField';
import type { TargetForm } from './useTargetForm';

export function TargetFormFields({ form: { control, building } }: { form: TargetForm }) {
  const { t } = useLocalizer();
  const targets = useTargets();

  const floors = useMemo(
    () =>
      groupByFloor(filterByBuilding(targets, building))
        .map(({ name }) => name)
        .filter(Boolean),
    [targets, building],
  );

  return (
    <>
      <BuildingField control={control} name="building" />
      <FormField
        control={control}
        name="floor"
        label={t('targets.fields.floor')}
        placeholder={t('targets.form.floorExample')}
        autoCorrect={false}
        suggestions={floors}
      />
      <FormField
        control={control}
        name="location"
        label={t('targets.fields.location')}
        placeholder={t('targets.form.locationExample')}
      />
      <FormField
        control={control}
        name="equipment"
        label={t('targets.fields.equipment')}
        placeholder={t('targets.form.equipmentExample')}
      />
      <FormField control={control} name="note" label={t('common.note')} multiline />
    </>
  );
}
