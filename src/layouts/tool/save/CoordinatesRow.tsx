import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { SystemSettingsButton } from '@/components/tools/SystemSettingsButton';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatCoordinates } from '@/lib/records/coordinates';
import type { CoordinatesRequest } from './useCoordinates';

interface CoordinatesRowProps {
  request: CoordinatesRequest;
  isIncluded: boolean;
  onChangeIncluded: (isIncluded: boolean) => void;
}

/** The GPS switch. Until there is a position, switching it on is "Add current coordinates". */
export function CoordinatesRow({ request, isIncluded, onChangeIncluded }: CoordinatesRowProps) {
  const { t } = useLocalizer();
  const { status, coordinates } = request;

  if (coordinates) {
    return (
      <SwitchRow
        icon={MapPin}
        title={t('save.gps')}
        subtitle={formatCoordinates(coordinates)}
        isOn={isIncluded}
        onChange={onChangeIncluded}
      />
    );
  }
  if (status === 'locating') {
    return (
      <Row
        leading={
          <View className="size-10 items-center justify-center">
            <Spinner />
          </View>
        }
        title={t('save.gps')}
        subtitle={t('save.coordinates.locating')}
        control={<LinkButton label={t('common.cancel')} onPress={request.cancelLocating} />}
      />
    );
  }
  return (
    <View>
      <SwitchRow
        icon={MapPin}
        title={t('save.gps')}
        subtitle={t('save.coordinates.add')}
        subtitleTone="accent"
        isOn={false}
        onChange={request.startLocating}
      />
      {status !== 'idle' && <Notice tone="warning" message={t(`save.coordinates.${status}`)} />}
      {status === 'noPermission' && <SystemSettingsButton page="app" isLink />}
      {status === 'locationDisabled' && <SystemSettingsButton page="location" isLink />}
    </View>
  );
}
