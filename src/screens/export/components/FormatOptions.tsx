import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/SectionHeader';
import { useLocalizer } from '@/contexts/useLocalizer';
import { EXPORT_FORMATS, type ExportFormat } from '@/types/export.types';

const FORMAT_ICONS = { pdf: FileText, csv: FileSpreadsheet, zip: FileArchive };

interface FormatOptionsProps {
  selectedFormat: ExportFormat;
  isDisabled: boolean;
  onSelect: (format: ExportFormat) => void;
}

export function FormatOptions({ selectedFormat, isDisabled, onSelect }: FormatOptionsProps) {
  const { t } = useLocalizer();
  return (
    <Section title={t('export.format')}>
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <OptionRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`export.formats.${format}.title`)}
            subtitle={t(`export.formats.${format}.hint`)}
            isSelected={format === selectedFormat}
            disabled={isDisabled}
            onPress={() => onSelect(format)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
