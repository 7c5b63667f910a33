import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Chip, IconBadge, OptionSheet } from '../../../components';
import type { Option } from '../../../components';
import { useDisclosure } from '../../../hooks';

const ANY_VALUE = 'any';

interface FilterChipProps<Value> {
  name: 'category' | 'kind' | 'walletId';
  /** For the first option, if the others have a `leading` element. */
  icon: LucideIcon;
  options: Option<Value>[];
  /** Makes the options searchable. */
  codeType?: 'currency';
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a filter's options, and shows the selected one. */
export function FilterChip<Value extends string>({
  name,
  icon,
  options,
  codeType,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation('transactions');
  const sheet = useDisclosure();
  const title = t(`filters.${name}.title`);
  const selectedOption = options.find((option) => option.value === value);
  const anyOption: Option<typeof ANY_VALUE> = {
    value: ANY_VALUE,
    label: t(`filters.${name}.any`),
    leading: options.some(({ leading }) => leading) && (
      <IconBadge icon={icon} color="text-muted" />
    ),
  };

  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        isSelected={selectedOption !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet<Value | typeof ANY_VALUE>
        isVisible={sheet.isOpen}
        title={title}
        codeType={codeType}
        options={[anyOption, ...options]}
        selectedValue={value ?? ANY_VALUE}
        onSelect={(selectedValue) =>
          onChange(selectedValue === ANY_VALUE ? undefined : selectedValue)
        }
        onClose={sheet.close}
      />
    </>
  );
}
