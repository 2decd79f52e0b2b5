import Nfc from 'lucide-react-native/icons/nfc';
import { NfcReading } from '@/components/readings/NfcReading';
import { SystemSettingsButton } from '@/components/tools/SystemSettingsButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ToolLayout } from '@/layouts/tool/Tool.layout';
import { useTool } from '@/layouts/tool/useTool';
import { buildNfcPayload } from '@/lib/nfc/nfcStatistics';
import { NFC_MODES } from '@/types/nfc.types';
import { NfcActions } from './components/NfcActions';
import { NfcPrompt } from './components/NfcPrompt';
import { useNfcTest } from './hooks/useNfcTest';

export function NfcScreen() {
  const { t } = useLocalizer();
  const nfcTest = useNfcTest();
  const result = nfcTest.phase === 'finished' ? buildNfcPayload(nfcTest.mode, nfcTest.attempts) : null;
  const tool = useTool(result, (payload) => ({ kind: 'nfc', payload }));

  if (nfcTest.sensor.value?.isEnabled === false) {
    return (
      <ToolLayout tool={tool} sensor={nfcTest.sensor} actions={null}>
        <StateMessage icon={Nfc} title={t('nfc.off.title')} message={t('nfc.off.message')}>
          <SystemSettingsButton page="nfc" />
        </StateMessage>
      </ToolLayout>
    );
  }

  return (
    <ToolLayout
      tool={tool}
      sensor={nfcTest.sensor}
      actions={<NfcActions nfcTest={nfcTest} onSave={() => tool.openSaveSheet('save')} />}
    >
      <SegmentedControl
        label={t('nfc.fields.mode')}
        options={NFC_MODES}
        selectedOption={nfcTest.mode}
        getOptionLabel={(mode) => t(`nfc.modes.${mode}`)}
        isDisabled={nfcTest.isRunning}
        onSelect={nfcTest.selectMode}
      />
      {nfcTest.phase !== 'finished' && <NfcPrompt nfcTest={nfcTest} phase={nfcTest.phase} />}
      {result && <NfcReading payload={result} />}
    </ToolLayout>
  );
}
