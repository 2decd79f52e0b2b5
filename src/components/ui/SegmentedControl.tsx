import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
  getOptionLabel?: (option: Option) => string;
  isDisabled?: boolean;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
  getOptionLabel = (option) => option,
  isDisabled,
}: SegmentedControlProps<Option>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-raised">
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(option)}
            className="min-h-12 flex-1 p-1 active:opacity-70"
          >
            <View
              className={clsx('grow items-center justify-center rounded-full', isSelected && 'bg-foreground')}
            >
              <Text variant="label" tone={isSelected ? 'inverse' : 'muted'} maxFontSizeMultiplier={1.5}>
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
