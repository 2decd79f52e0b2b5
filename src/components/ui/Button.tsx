import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextSpace } from './useTextSpace';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-raised', tone: 'foreground' },
  danger: { className: 'bg-very-poor-tint', tone: 'danger' },
  disabled: { className: 'bg-raised', tone: 'muted' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'danger';
  isDisabled?: boolean;
  /** The button's share of its row. A fixed share keeps a changing label from moving the other buttons. */
  widthShare?: number;
}

/** Fills the free width of a ButtonRow. Where space is short, the label takes the room of the icon. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  widthShare,
}: ButtonProps) {
  const { className, tone } = VARIANTS[isDisabled ? 'disabled' : variant];
  const textSpace = useTextSpace();
  const hasFixedShare = widthShare !== undefined && textSpace !== 'minimal';
  return (
    <Touchable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-[54px] max-w-full grow flex-row items-center justify-center gap-2 rounded-[27px] py-1 active:opacity-70',
        hasFixedShare ? 'basis-0 px-1.5' : 'px-3.5',
        className,
      )}
      style={hasFixedShare && { flexGrow: widthShare }}
    >
      {icon && textSpace === 'regular' && <Icon icon={icon} tone={tone} />}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** label is the accessible name. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled = false,
  isLarge = false,
}: ButtonProps & { icon: LucideIcon; isLarge?: boolean }) {
  const { className, tone } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-70',
        isLarge ? 'size-[54px]' : 'size-12',
        className,
      )}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

/** accessibleName replaces label for screen readers where the same label appears several times. */
export function LinkButton({
  label,
  onPress,
  accessibleName,
}: Pick<ButtonProps, 'label' | 'onPress'> & { accessibleName?: string }) {
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      className="min-h-12 max-w-full min-w-12 items-center justify-center active:opacity-70"
    >
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}
