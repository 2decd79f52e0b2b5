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
  const test = useNfcTest();
  const result = test.phase === 'finished' ? buildNfcPayload(test.mode, test.attempts) : null;
  const tool = useTool(result, (payload) => ({ kind: 'nfc', payload }));

  if (test.sensor.value?.isEnabled === false) {
    return (
      <ToolLayout tool={tool} sensor={test.sensor} actions={null}>
        <StateMessage icon={Nfc} title={t('nfc.off.title')} message={t('nfc.off.message')}>
          <SystemSettingsButton page="nfc" />
        </StateMessage>
      </ToolLayout>
    );
  }

  return (
    <ToolLayout
      tool={tool}
      sensor={test.sensor}
      actions={<NfcActions test={test} onSave={() => tool.openSaveSheet('save')} />}
    >
      <SegmentedControl
        label={t('nfc.fields.mode')}
        options={NFC_MODES}
        selectedOption={test.mode}
        getOptionLabel={(mode) => t(`nfc.modes.${mode}`)}
        isDisabled={test.isRunning}
        onSelect={test.selectMode}
      />
      {test.phase !== 'finished' && <NfcPrompt test={test} phase={test.phase} />}
      {result && <NfcReading payload={result} />}
    </ToolLayout>
  );
}
