import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  StatusMessage,
  TextButton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatMobile } from '../../../utils/mobileNumbers';
import { useCurrentUser, useRestrictionEnd } from '../../account';
import { useRequestMobileCode } from '../hooks/useContactDetails';

export function ConfirmMobileScreen({
  navigation,
}: StackScreenProps<'ConfirmMobile'>) {
  const { t } = useTranslation(['personalDetails', 'common']);
  const { mobile } = useCurrentUser();
  const restrictionEnd = useRestrictionEnd();
  const requestCode = useRequestMobileCode();
  const recipient = formatMobile(mobile);

  function handleSubmit(): void {
    requestCode.mutate(undefined, {
      onSuccess: (oneTimeCode) =>
        navigation.navigate('ContactCode', {
          contactKind: 'mobile',
          recipient,
          oneTimeCode,
        }),
    });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={requestCode.error} />
          <Button
            label={t('mobileConfirmation.submit')}
            isLoading={requestCode.isPending}
            requiresConnection
            onPress={handleSubmit}
          />
        </>
      }
    >
      <StatusMessage
        icon={MessageSquareText}
        title={t('mobileConfirmation.title')}
        message={t('mobileConfirmation.message')}
      />
      <RowGroup>
        <ListRow
          title={recipient}
          leading={<IconBadge icon={Smartphone} />}
          trailing={
            restrictionEnd === null && (
              <TextButton
                label={t('common:actions.change')}
                spokenLabel={t('mobile.changeTitle')}
                onPress={() =>
                  navigation.replace('ChangeContact', { contactKind: 'mobile' })
                }
              />
            )
          }
        />
      </RowGroup>
      <Notice
        title={t('mobileConfirmation.noTextsTitle')}
        message={t('mobileConfirmation.noTextsMessage')}
      />
    </Screen>
  );
}
