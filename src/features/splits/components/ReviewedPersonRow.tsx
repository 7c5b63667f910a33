import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api';
import { ListRow, TextField } from '../../../components';
import { useTheme } from '../../../theme';
import { formatMobile } from '../../../utils/mobileNumbers';
import { PersonAvatar, PersonRow, useRecipient } from '../../send';
import type { Person } from '../../send';
import { useSplitLimits } from '../hooks/useSplitQueries';

interface ReviewedPersonRowProps {
  person: Person;
  /** The name that the user has typed for a number with no account. */
  typedName: string;
  trailing?: ReactNode;
  isDisabled: boolean;
  onNameChange: (name: string) => void;
}

/** Names a person before they get a request. A bare number is looked up, or named by the user. */
export function ReviewedPersonRow({
  person,
  typedName,
  trailing,
  isDisabled,
  onNameChange,
}: ReviewedPersonRowProps) {
  const { t } = useTranslation('splits');
  const { tw } = useTheme();
  const { data: limits } = useSplitLimits();
  const { data: recipient, error } = useRecipient(
    person.mobile,
    person.name === null
  );
  const name = person.name ?? recipient?.name;
  if (name !== undefined) {
    return <PersonRow person={{ ...person, name }} trailing={trailing} />;
  }

  const mobile = formatMobile(person.mobile);
  const hasNoAccount = hasErrorCode(error, 'recipient_not_found');
  const lookupStatus = error ? 'failed' : 'pending';
  return (
    <>
      <ListRow
        title={mobile}
        subtitle={t(
          `review.lookup.${hasNoAccount ? 'noAccount' : lookupStatus}`
        )}
        leading={<PersonAvatar name={typedName.trim() || null} />}
        trailing={trailing}
      />
      {hasNoAccount && (
        <View style={tw`pb-3`}>
          <TextField
            label={t('review.name', { mobile })}
            placeholder={t('review.namePlaceholder')}
            value={typedName}
            maxLength={limits?.maxNameLength}
            autoCapitalize="words"
            returnKeyType="done"
            readOnly={isDisabled}
            onChangeText={onNameChange}
          />
        </View>
      )}
    </>
  );
}
