import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { NfcTest } from '../hooks/useNfcTest';

export function NfcActions({ nfcTest, onSave }: { nfcTest: NfcTest; onSave: () => void }) {
  const { t } = useLocalizer();

  if (nfcTest.isRunning)
    return <Button label={t('common.cancel')} icon={X} variant="secondary" onPress={nfcTest.cancelRun} />;
  if (nfcTest.phase !== 'finished')
    return (
      <Button
        label={t('nfc.start')}
        icon={Play}
        isDisabled={!nfcTest.sensor.value}
        onPress={nfcTest.startRun}
      />
    );
  return (
    <>
      <Button label={t('nfc.runAgain')} icon={RotateCcw} variant="secondary" onPress={nfcTest.startRun} />
      <Button label={t('common.save')} icon={Check} onPress={onSave} />
    </>
  );
}
