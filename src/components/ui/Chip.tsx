import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: 'border-border bg-surface', tone: 'foreground' },
  selected: { className: 'border-foreground bg-foreground', tone: 'inverse' },
  accent: { className: 'border-accent-tint bg-accent-tint', tone: 'accent' },
} as const;

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, variant = 'plain', trailingIcon, ...pressableProps }: ChipProps) {
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      className="min-h-12 max-w-64 min-w-12 justify-center py-1 active:opacity-70"
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          className,
        )}
      >
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}

/** One of a set of chips of which exactly one is selected. */
export function OptionChip({
  isSelected,
  ...props
}: Pick<ChipProps, 'label' | 'onPress'> & { isSelected: boolean }) {
  return (
    <Chip {...props} role="radio" aria-checked={isSelected} variant={isSelected ? 'selected' : 'plain'} />
  );
}

/** Scrolls horizontally to the screen edges, through its parent's 16 dp padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
