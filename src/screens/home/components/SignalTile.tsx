import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useUnavailableTools } from '@/contexts/useUnavailableTools';

export function SignalTile() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const isAvailable = !useUnavailableTools().includes('signal');
  return (
    <Row
      leading={<IconBadge icon={TOOL_ICONS.signal} tone={isAvailable ? 'accent' : 'muted'} />}
      title={t('tool.names.signal')}
      subtitle={t(isAvailable ? 'home.signalHint' : 'tool.unavailable.title')}
      hasChevron={isAvailable}
      disabled={!isAvailable}
      onPress={() => navigation.navigate('signal', { targetId: null })}
    />
  );
}
