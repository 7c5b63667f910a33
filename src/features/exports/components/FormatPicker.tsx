import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Section, TilePicker } from '../../../components';
import type { FileFormat } from '../types';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

interface FormatPickerProps {
  selectedFormat: FileFormat;
  isDisabled: boolean;
  onSelect: (format: FileFormat) => void;
}

export function FormatPicker({
  selectedFormat,
  isDisabled,
  onSelect,
}: FormatPickerProps) {
  const { t } = useTranslation('fileExports');
  return (
    <Section title={t('formatTitle')}>
      <TilePicker
        label={t('formatTitle')}
        options={FORMATS.map(({ format, icon }) => ({
          value: format,
          icon,
          label: t(`formats.${format}.label`),
          description: t(`formats.${format}.hint`),
        }))}
        selectedValue={selectedFormat}
        isDisabled={isDisabled}
        onSelect={onSelect}
      />
    </Section>
  );
}
