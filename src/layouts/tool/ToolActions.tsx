import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button, IconButton } from '@/components/ui/Button';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { Tool } from './useTool';

/** Hold and Save, preceded by Reset for a tool that accumulates values. Reset also ends Hold. */
export function ToolActions({ tool, onReset }: { tool: Tool; onReset?: () => void }) {
  const { t } = useLocalizer();
  const isDisabled = tool.reading === null;

  function handleReset() {
    tool.releaseHold();
    onReset?.();
  }

  return (
    <>
      {onReset && (
        <IconButton
          icon={RotateCcw}
          label={t('tool.reset')}
          isLarge
          isDisabled={isDisabled}
          onPress={handleReset}
        />
      )}
      <Button
        label={t(tool.isHeld ? 'tool.resume' : 'tool.hold')}
        icon={tool.isHeld ? Play : Pause}
        variant="secondary"
        widthShare={1}
        isDisabled={isDisabled}
        onPress={tool.isHeld ? tool.releaseHold : tool.holdValue}
      />
      <Button
        label={t('common.save')}
        icon={Check}
        widthShare={1}
        isDisabled={isDisabled}
        onPress={() => tool.openSaveSheet('save')}
      />
    </>
  );
}
