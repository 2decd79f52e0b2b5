import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { HistoryCard } from '@/components/graphs/HistoryCard';
import { SoundReading } from '@/components/readings/SoundReading';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { ToolActions } from '@/layouts/tool/ToolActions';
import { useTool } from '@/layouts/tool/useTool';
import { mapChartValues } from '@/lib/graphs/chartGeometry';
import { buildSoundPayload } from '@/lib/sound/calibration';
import type { ScreenProps } from '@/types/navigation.types';
import { useSoundSensor } from './hooks/useSoundSensor';

export function SoundScreen({ navigation }: ScreenProps<'sound'>) {
  const { t, formatSignedNumber } = useLocalizer();
  const [offsetDb] = useSetting('soundOffset');
  const sensor = useSoundSensor();
  const liveValue = sensor.value && {
    payload: buildSoundPayload(sensor.value.levels, offsetDb),
    history: mapChartValues(sensor.value.history, (levelDb) => levelDb + offsetDb),
  };
  const tool = useTool(liveValue, ({ payload }) => ({ kind: 'sound', payload }));

  return (
    <ToolLayout
      tool={tool}
      sensor={sensor}
      actions={<ToolActions tool={tool} onReset={sensor.resetLevels} />}
    >
      {tool.value && (
        <>
          <SoundReading payload={tool.value.payload} />
          <HistoryCard
            caption={t('sound.duration', {
              duration: formatMinutesAndSeconds(tool.value.payload.durationSec),
            })}
            unit="dB(A)"
            points={tool.value.history}
            minimumAxisSpan={20}
          />
        </>
      )}
      <ListCard>
        <Row
          icon={SlidersHorizontal}
          title={t('sound.calibrate')}
          subtitle={t('sound.offset', { offset: formatSignedNumber(offsetDb, 1) })}
          hasChevron
          onPress={() => navigation.navigate('soundCalibration')}
        />
      </ListCard>
    </ToolLayout>
  );
}

function formatMinutesAndSeconds(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
