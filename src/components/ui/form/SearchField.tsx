import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useLocalizer } from '@/contexts/useLocalizer';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  /** From useSearchQuery. */
  control: Control<{ query: string }>;
}

export function SearchField({ label, control }: SearchFieldProps) {
  const { t } = useLocalizer();
  const { value: query, onChange } = useController({ control, name: 'query' }).field;
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="min-h-12 flex-1 px-2.5"
      prefix={
        <View className="pl-3.5">
          <Icon icon={Search} tone="muted" />
        </View>
      }
      suffix={
        query !== '' && <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      }
    />
  );
}
