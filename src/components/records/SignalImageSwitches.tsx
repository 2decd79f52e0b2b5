import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { DividedList } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { ImageOptions } from '@/types/record.types';

type SignalImageOptions = Omit<ImageOptions, 'includeCoordinates'>;

interface SignalImageSwitchesProps {
  options: SignalImageOptions;
  onChange: (changes: Partial<SignalImageOptions>) => void;
}

export function SignalImageSwitches({ options, onChange }: SignalImageSwitchesProps) {
  const { t } = useLocalizer();
  return (
    <DividedList>
      <SwitchRow
        icon={ChartLine}
        title={t('save.chart')}
        isOn={options.includeChart}
        onChange={(includeChart) => onChange({ includeChart })}
      />
      <SwitchRow
        icon={ListOrdered}
        title={t('signal.neighbors.title')}
        isOn={options.includeNeighbors}
        onChange={(includeNeighbors) => onChange({ includeNeighbors })}
      />
    </DividedList>
  );
}
