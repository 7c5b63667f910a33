import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppTextInput, IconButton } from '../../../components';
import { useTheme } from '../../../theme';
import { PersonAvatar, getPersonLabel } from '../../send';
import { ReviewedPersonRow } from '../../splits';
import type { NewMember } from '../groupSchemas';
import { useGroupLimits } from '../hooks/useGroupQueries';

interface NewMemberRowProps {
  member: NewMember;
  isDisabled: boolean;
  onNameChange: (typedName: string) => void;
  onRemove: () => void;
}

export function NewMemberRow({
  member: { person, typedName },
  isDisabled,
  onNameChange,
  onRemove,
}: NewMemberRowProps) {
  const { t } = useTranslation('groups');
  const { tw } = useTheme();
  const { data: limits } = useGroupLimits();
  const name = person ? getPersonLabel(person) : typedName || t('guestTag');
  const removeButton = (
    <IconButton
      variant="plain"
      icon={X}
      label={t('newMembers.remove', { name })}
      isDisabled={isDisabled}
      onPress={onRemove}
    />
  );

  if (person) {
    return (
      <ReviewedPersonRow
        person={person}
        typedName={typedName}
        trailing={removeButton}
        isDisabled={isDisabled}
        onNameChange={onNameChange}
      />
    );
  }
  return (
    <View style={tw`flex-row items-center gap-3 py-2.5`}>
      <PersonAvatar name={typedName.trim() || null} />
      <AppTextInput
        aria-label={t('newMembers.guestName')}
        placeholder={t('newMembers.guestName')}
        value={typedName}
        maxLength={limits?.maxNameLength}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        readOnly={isDisabled}
        onChangeText={onNameChange}
        style={tw`min-h-11 flex-1 rounded-control border border-border bg-background px-3`}
      />
      {removeButton}
    </View>
  );
}
