import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SystemSettingsButton } from '@/components/tools/SystemSettingsButton';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { RecordKind } from '@/types/record.types';
import type { PermissionStatus } from '@/types/source.types';
import type { SensorCondition } from './useSensor';

/** Says why a tool has no reading and offers the action that helps. */
export function SensorMessage({ kind, sensor }: { kind: RecordKind; sensor: SensorCondition }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  switch (sensor.status) {
    case 'live':
    case 'waiting':
      return (
        <StateMessage
          icon={TOOL_ICONS[kind]}
          title={t('tool.waiting.title')}
          message={t('tool.waiting.message')}
        >
          <Spinner />
        </StateMessage>
      );
    case 'failed':
      return (
        <StateMessage
          icon={TriangleAlert}
          tone="warning"
          title={t('tool.failed.title')}
          message={t(`tool.failed.${kind === 'signal' || kind === 'sound' ? kind : 'sensor'}`)}
        >
          <Button label={t('common.retry')} onPress={sensor.retrySampling} />
        </StateMessage>
      );
    case 'unavailable':
      return (
        <StateMessage
          icon={TOOL_ICONS[kind]}
          tone="muted"
          title={t('tool.unavailable.title')}
          message={t(`tool.unavailable.${kind === 'signal' || kind === 'nfc' ? kind : 'sensor'}`)}
        >
          <Button
            label={t('tool.unavailable.action')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </StateMessage>
      );
    default:
      return (
        <PermissionMessage
          permission={getPermissionName(kind)}
          status={sensor.status}
          onRequest={sensor.requestAccess}
        />
      );
  }
}

const PERMISSION_ICONS = { location: MapPin, microphone: Mic, motion: TOOL_ICONS.barometer };

function getPermissionName(kind: RecordKind): keyof typeof PERMISSION_ICONS {
  if (kind === 'signal') return 'location';
  return kind === 'sound' ? 'microphone' : 'motion';
}

interface PermissionMessageProps {
  permission: keyof typeof PERMISSION_ICONS;
  status: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

function PermissionMessage({ permission, status, onRequest }: PermissionMessageProps) {
  const { t } = useLocalizer();
  const reason = t(`tool.permission.${permission}.reason`);
  const wasAsked = status !== 'undetermined';
  const isBlocked = status === 'blocked';

  return (
    <StateMessage
      icon={PERMISSION_ICONS[permission]}
      title={t(`tool.permission.${permission}.title`)}
      message={wasAsked ? `${reason}\n\n${t(`tool.permission.${status}`)}` : reason}
    >
      {!isBlocked && <Button label={t('tool.permission.grant')} onPress={onRequest} />}
      {wasAsked && <SystemSettingsButton page="app" isLink={!isBlocked} />}
    </StateMessage>
  );
}
