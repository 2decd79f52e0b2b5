import Zap from 'lucide-react-native/icons/zap';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useUnavailableTools } from '@/contexts/useUnavailableTools';
import { RECORD_KINDS } from '@/types/record.types';

/** Opens Signal with no target, or the first available tool where Signal is unavailable. */
export function QuickMeasureButton() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const unavailableTools = useUnavailableTools();
  const firstAvailableTool = RECORD_KINDS.find((kind) => !unavailableTools.includes(kind)) ?? 'signal';
  return (
    <Button
      label={t('tool.quickMeasure')}
      icon={Zap}
      onPress={() => navigation.navigate(firstAvailableTool, { targetId: null })}
    />
  );
}
