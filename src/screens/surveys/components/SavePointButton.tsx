import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { Readiness } from '@/lib/surveys/pointSampling';

/** readiness is null while there is no reading. */
export function SavePointButton({
  readiness,
  onPress,
}: {
  readiness: Readiness | null;
  onPress: () => void;
}) {
  const { t } = useLocalizer();
  const isReady = readiness?.status === 'ready';
  return (
    <Button
      label={getLabel(readiness, t)}
      icon={isReady ? Check : undefined}
      widthShare={2}
      isDisabled={!isReady}
      onPress={onPress}
    />
  );
}

function getLabel(readiness: Readiness | null, t: TFunction): string {
  if (readiness?.status === 'stale') return t('surveys.walk.waitingForModem');
  if (readiness?.status === 'unknownAge')
    return t('surveys.walk.waitingSeconds', { seconds: readiness.remainingSec });
  return t('surveys.walk.saveAndNext');
}
