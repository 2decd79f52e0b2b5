import { View } from 'react-native';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSpace } from '@/components/ui/useTextSpace';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useUnavailableTools } from '@/contexts/useUnavailableTools';
import type { RecordKind } from '@/types/record.types';
import { TOOL_ICONS } from './toolIcons';

const MAX_COLUMN_COUNTS = { regular: 4, compact: 3, minimal: 2 };

interface ToolGridProps {
  kinds: readonly RecordKind[];
  /** The target that the opened tool starts with. */
  targetId: string | null;
  columnCount: 3 | 4;
}

export function ToolGrid({ kinds, targetId, columnCount }: ToolGridProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const unavailableTools = useUnavailableTools();
  const maxColumnCount = MAX_COLUMN_COUNTS[useTextSpace()];
  const isDense = columnCount >= maxColumnCount;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {kinds.map((kind) => {
        const isUnavailable = unavailableTools.includes(kind);
        return (
          <View
            key={kind}
            className="p-1"
            style={{ width: `${99.99 / Math.min(columnCount, maxColumnCount)}%` }}
          >
            <Touchable
              role="button"
              disabled={isUnavailable}
              onPress={() => navigation.navigate(kind, { targetId })}
              className="grow items-center justify-center gap-1.5 rounded-3xl bg-surface px-1 py-3.5 active:opacity-70"
            >
              <IconBadge icon={TOOL_ICONS[kind]} tone={isUnavailable ? 'muted' : 'accent'} />
              <View className="self-stretch">
                <Text
                  variant={isDense ? 'tag' : 'label'}
                  tone={isUnavailable ? 'muted' : 'foreground'}
                  className="text-center"
                >
                  {t(`tool.names.${kind}`)}
                </Text>
                {isUnavailable && (
                  <Text variant="axis" tone="muted" className="text-center">
                    {t('tool.unavailable.title')}
                  </Text>
                )}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
