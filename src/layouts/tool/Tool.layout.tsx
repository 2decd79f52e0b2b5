import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { TargetPickerSheet } from '@/components/targets/TargetPicker.sheet';
import { Pill } from '@/components/ui/Pill';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTarget } from '@/contexts/useStoredData';
import { formatTargetPath } from '@/lib/targets/targetLabels';
import { ScrollBody } from '../ScrollBody';
import { StackLayout } from '../Stack.layout';
import { SaveSheet } from './save/Save.sheet';
import { SensorMessage } from './SensorMessage';
import { ToolActions } from './ToolActions';
import type { SensorCondition } from './useSensor';
import type { Tool } from './useTool';

interface ToolLayoutProps {
  tool: Tool;
  sensor: SensorCondition;
  /** Defaults to Hold and Save. Null hides the action bar. */
  actions?: ReactNode;
  /** Shown while the sensor is live or a value is held. */
  children: ReactNode;
}

/** The frame of all seven tools: target picker, sensor states, action bar and save sheet. */
export function ToolLayout({
  tool,
  sensor,
  actions = <ToolActions tool={tool} />,
  children,
}: ToolLayoutProps) {
  const { t } = useLocalizer();
  const { kind, targetId, setTargetId, openSheet, closeSheet } = tool;
  const targetPath = formatTargetPath(useTarget(targetId), t);
  const hasContent = tool.isHeld || sensor.status === 'live';

  return (
    <StackLayout
      title={t(`tool.names.${kind}`)}
      subtitle={targetPath}
      subtitleAction={{
        label: t('targets.picker.change', { target: targetPath }),
        onPress: tool.openTargetSheet,
      }}
      headerActions={tool.isHeld && <Pill label={t('tool.held')} icon={Pause} isSmall />}
      actions={(hasContent || sensor.status === 'waiting') && actions}
    >
      <ScrollBody>{hasContent ? children : <SensorMessage kind={kind} sensor={sensor} />}</ScrollBody>
      {openSheet?.name === 'target' && (
        <TargetPickerSheet selectedTargetId={targetId} onSelect={setTargetId} onClose={closeSheet} />
      )}
      {openSheet?.name === 'save' && (
        <SaveSheet
          reading={openSheet.reading}
          mainAction={openSheet.mainAction}
          targetId={targetId}
          onChangeTarget={setTargetId}
          onClose={closeSheet}
        />
      )}
    </StackLayout>
  );
}
