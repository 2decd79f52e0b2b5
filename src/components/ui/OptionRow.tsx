import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'value' | 'disabled'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'muted'} size={24} />;
}

export function OptionRow({ role = 'radio', isSelected, ...rowProps }: OptionRowProps) {
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      control={<SelectionMark isSelected={isSelected} />}
    />
  );
}
