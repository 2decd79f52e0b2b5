import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Save from 'lucide-react-native/icons/save';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { ListCard } from '@/components/ui/Card';
import { NumberRow } from '@/components/ui/form/NumberRow';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { PRESSURE_UNITS } from '@/types/barometer.types';
import { LIGHT_UNITS } from '@/types/light.types';
import { LEVEL_TOLERANCE_RANGE_DEG, STEADY_TIME_RANGE_SEC } from '@/types/motion.types';
import { ChoiceRow } from './ChoiceRow';

export function MeasuringSettings() {
  const { t, formatSignedNumber } = useLocalizer();
  const navigation = useAppNavigation();
  const [tolerance, setTolerance] = useSetting('levelTolerance');
  const [steadySec, setSteadySec] = useSetting('steadySec');
  const [isAutoSaveOn, setIsAutoSaveOn] = useSetting('levelAutoSave');
  const [soundOffset] = useSetting('soundOffset');

  return (
    <ListCard>
      <ChoiceRow name="pressureUnit" icon={Gauge} options={PRESSURE_UNITS} />
      <ChoiceRow name="lightUnit" icon={Sun} options={LIGHT_UNITS} />
      <NumberRow
        icon={Crosshair}
        title={t('settings.levelTolerance')}
        value={tolerance}
        range={LEVEL_TOLERANCE_RANGE_DEG}
        unit="°"
        onChange={setTolerance}
      />
      <NumberRow
        icon={Timer}
        title={t('settings.steadyTime')}
        value={steadySec}
        range={STEADY_TIME_RANGE_SEC}
        unit="s"
        onChange={setSteadySec}
      />
      <SwitchRow
        icon={Save}
        title={t('settings.levelAutoSave')}
        isOn={isAutoSaveOn}
        onChange={setIsAutoSaveOn}
      />
      <Row
        icon={SlidersHorizontal}
        title={t('sound.calibration.title')}
        value={`${formatSignedNumber(soundOffset, 1)} dB`}
        hasChevron
        onPress={() => navigation.navigate('soundCalibration')}
      />
    </ListCard>
  );
}
