import CardSim from 'lucide-react-native/icons/card-sim';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plane from 'lucide-react-native/icons/plane';
import { SystemSettingsButton } from '@/components/tools/SystemSettingsButton';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalizer } from '@/contexts/useLocalizer';
import { isCoverageGap } from '@/lib/signal/buildSignalPayload';
import type { SignalMeasurement } from '@/lib/signal/createSignalMeter';
import { SensorMessage } from './SensorMessage';
import type { SensorCondition } from './useSensor';

const OPTIONS_BY_REASON = {
  airplaneMode: { icon: Plane, settingsPage: 'airplaneMode' },
  noSim: { icon: CardSim, settingsPage: 'network' },
  locationDisabled: { icon: MapPinOff, settingsPage: 'location' },
} as const;

/** Says why the cell sensor has no sample. */
export function CellStateMessage({
  sensor,
}: {
  sensor: SensorCondition & { value: SignalMeasurement | null };
}) {
  const { t } = useLocalizer();
  if (!sensor.value) return <SensorMessage kind="signal" sensor={sensor} />;

  const { status, statusReason } = sensor.value.cellState;

  if (statusReason === null) {
    return (
      <SensorMessage
        kind="signal"
        sensor={{ ...sensor, status: status === 'unsupported' ? 'unavailable' : 'denied' }}
      />
    );
  }
  if (isCoverageGap(statusReason)) {
    return (
      <StateMessage
        icon={TOOL_ICONS.signal}
        title={t('signal.noService.title')}
        message={t(`signal.noService.${statusReason}`)}
      >
        {statusReason === 'unsupportedRat' && <SystemSettingsButton page="network" isLink />}
      </StateMessage>
    );
  }
  const { icon, settingsPage } = OPTIONS_BY_REASON[statusReason];
  return (
    <StateMessage
      icon={icon}
      title={t(`signal.states.${statusReason}.title`)}
      message={t(`signal.states.${statusReason}.message`)}
    >
      <SystemSettingsButton page={settingsPage} />
    </StateMessage>
  );
}
