import User from 'lucide-react-native/icons/user';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconBadge,
  OptionSheet,
  PickerRow,
} from '../../../../components';
import { useDisclosure } from '../../../../hooks';
import { buildDefaultSharing } from '../../expenseDraft';
import type { ExpenseDraft } from '../../expenseDraft';
import { useDraft } from '../../hooks/useExpenseForm';
import { useGroups } from '../../hooks/useGroupQueries';

const NO_GROUP_VALUE = 'none';

interface GroupFieldProps {
  isReadOnly: boolean;
}

export function GroupField({ isReadOnly }: GroupFieldProps) {
  const { t } = useTranslation('expenses');
  const { reset } = useFormContext<ExpenseDraft>();
  const draft = useDraft();
  const groups = useGroups();
  const sheet = useDisclosure();
  const selectedGroup = groups.find(({ id }) => id === draft.groupId);
  const groupOptions = groups.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} />,
  }));
  const noGroupOption = {
    value: NO_GROUP_VALUE,
    label: t('form.noGroup'),
    description: t('form.noGroupHint'),
    leading: <IconBadge icon={User} color="text-muted" />,
  };

  function handleSelect(value: string): void {
    const group = groups.find(({ id }) => id === value);
    if (group !== selectedGroup) {
      reset(
        { ...draft, ...buildDefaultSharing(group) },
        { keepDefaultValues: true }
      );
    }
  }

  return (
    <>
      <PickerRow
        label={t('form.group')}
        value={selectedGroup?.name ?? noGroupOption.label}
        isReadOnly={isReadOnly}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={t('form.group')}
        options={[...groupOptions, noGroupOption]}
        selectedValue={draft.groupId ?? NO_GROUP_VALUE}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </>
  );
}
