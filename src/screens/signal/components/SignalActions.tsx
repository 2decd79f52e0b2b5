import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { Button, IconButton } from '@/components/ui/Button';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ToolActions } from '@/layouts/tool/ToolActions';
import type { Tool } from '@/layouts/tool/useTool';
import type { SignalPayload } from '@/types/signal.types';

export function SignalActions({ tool }: { tool: Tool<SignalPayload> }) {
  const { t } = useLocalizer();

  if (tool.value?.noServiceReason) {
    return (
      <Button label={t('signal.noService.save')} icon={Check} onPress={() => tool.openSaveSheet('save')} />
    );
  }
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('common.share')}
        isLarge
        isDisabled={tool.reading === null}
        onPress={() => tool.openSaveSheet('share')}
      />
      <ToolActions tool={tool} />
    </>
  );
}
