import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconBadge, Section, Touchable } from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { tw } from '../../../theme';
import type { StatementFormat } from '../types';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

interface FormatPickerProps {
  selectedFormat: StatementFormat;
  isDisabled: boolean;
  onSelect: (format: StatementFormat) => void;
}

export function FormatPicker({
  selectedFormat,
  isDisabled,
  onSelect,
}: FormatPickerProps) {
  const { t } = useTranslation('statements');
  const isLargeText = useIsLargeText();
  return (
    <Section title={t('formatTitle')}>
      <View
        role="radiogroup"
        style={tw.style('gap-3', !isLargeText && 'flex-row')}
      >
        {FORMATS.map(({ format, icon }) => {
          const isSelected = format === selectedFormat;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              isDisabled={isDisabled}
              onPress={() => onSelect(format)}
              style={tw.style(
                'rounded-card border-2 p-3.5',
                !isLargeText && 'flex-1',
                isSelected
                  ? 'border-accent bg-accent-tint'
                  : 'border-surface bg-surface'
              )}
            >
              <IconBadge
                icon={icon}
                color={isSelected ? 'accent' : 'text-muted'}
              />
              <AppText variant="button" style={tw`mt-3`}>
                {t(`formats.${format}.label`)}
              </AppText>
              <AppText variant="caption" color="text-muted">
                {t(`formats.${format}.hint`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
