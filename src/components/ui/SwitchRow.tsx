import { clsx } from 'clsx';
import { View } from 'react-native';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'subtitleTone' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      control={
        <View
          className={clsx(
            'h-7 w-12 justify-center rounded-full px-[3px]',
            isOn ? 'items-end bg-primary' : 'bg-track',
          )}
        >
          <View className="size-[22px] rounded-full bg-on-primary" />
        </View>
      }
    />
  );
}
