import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { DividedList } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import type { Settings } from '@/types/settings.types';

type ChoiceSettingName = 'language' | 'appearance' | 'pressureUnit' | 'lightUnit';

interface ChoiceRowProps<Name extends ChoiceSettingName> {
  name: Name;
  icon: LucideIcon;
  options: readonly Settings[Name][];
  getOptionLabel?: (option: Settings[Name]) => string;
}

/** A setting with a few values, selected in a sheet. */
export function ChoiceRow<Name extends ChoiceSettingName>({
  name,
  icon,
  options,
  getOptionLabel = String,
}: ChoiceRowProps<Name>) {
  const { t } = useLocalizer();
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const titleKey: `settings.${ChoiceSettingName}` = `settings.${name}`;

  function selectOption(option: Settings[Name]) {
    setIsOpen(false);
    setValue(option);
  }

  return (
    <>
      <Row
        icon={icon}
        title={t(titleKey)}
        value={getOptionLabel(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(titleKey)} onClose={() => setIsOpen(false)}>
          <DividedList>
            {options.map((option) => (
              <OptionRow
                key={option}
                title={getOptionLabel(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}
