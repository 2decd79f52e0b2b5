import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextSpace } from './useTextSpace';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onLongPress' | 'disabled'> {
  title: string;
  subtitle?: string;
  subtitleTone?: 'muted' | 'accent';
  /** Only for a row that opens the full text. */
  maxSubtitleLineCount?: number;
  icon?: LucideIcon;
  /** Replaces the badge that icon draws. */
  leading?: ReactNode;
  /** Shown after the text, or below it with a large system font. */
  value?: ReactNode;
  /** A switch, a selection mark or a button at the end of the row. */
  control?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 py-2.5';

export function Row({
  title,
  subtitle,
  subtitleTone = 'muted',
  maxSubtitleLineCount,
  icon,
  leading,
  value,
  control,
  hasChevron,
  isDestructive,
  ...pressableProps
}: RowProps) {
  const isStacked = useTextSpace() === 'minimal';
  const titleTone = pressableProps.disabled ? 'muted' : 'foreground';
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />)}
      <View className={clsx('flex-1', isStacked ? 'items-start gap-1' : 'flex-row items-center gap-2')}>
        <View className={isStacked ? 'self-stretch' : 'flex-1'}>
          <Text variant="label" tone={isDestructive ? 'danger' : titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone={subtitleTone} numberOfLines={maxSubtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <Text tone="muted" className={clsx(!isStacked && 'max-w-[50%] text-right')}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {control}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  if (!pressableProps.onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable role="button" className={clsx(ROW_CLASS_NAME, 'active:opacity-60')} {...pressableProps}>
      {content}
    </Touchable>
  );
}
