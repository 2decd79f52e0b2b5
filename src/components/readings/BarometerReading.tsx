import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { Pill } from '@/components/ui/Pill';
import { useLocalizer } from '@/contexts/useLocalizer';
import { getHeadline } from '@/lib/kinds/kindDefinitions';
import { LargeValue } from './LargeValue';
import type { ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

export function BarometerReading({ payload }: ReadingProps<'barometer'>) {
  const localizer = useLocalizer();
  const { value: pressure, label: altitude } = getHeadline('barometer', payload, localizer);
  return (
    <ReadingSection>
      <LargeValue value={pressure} caption={payload.unit}>
        <Pill icon={MountainSnow} label={`${localizer.t('barometer.fields.altitude')} ${altitude}`} />
      </LargeValue>
    </ReadingSection>
  );
}
