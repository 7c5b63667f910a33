import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api';
import {
  Button,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
  StatusMessage,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { SendAmountForm } from '../components/SendAmountForm';
import { useRecipient } from '../hooks/useRecipientLookup';

/** Send, filled in from a payment code that was scanned or opened as a link. */
export function SendByCodeScreen({
  navigation,
  route,
}: StackScreenProps<'SendByCode'>) {
  const { t } = useTranslation('send');
  const { tw } = useTheme();
  const { mobile, currency, amount } = route.params;
  const recipientQuery = useRecipient(mobile);
  const { data: payee, error } = recipientQuery;

  if (payee) {
    return (
      <SendAmountForm
        payee={payee}
        initialCurrency={currency}
        initialAmount={amount}
      />
    );
  }

  const isUnpayable =
    hasErrorCode(error, 'recipient_not_found') ||
    hasErrorCode(error, 'recipient_is_self');
  if (isUnpayable && error) {
    return (
      <Screen
        title={t('title')}
        footer={
          <Button
            label={t('lookUp.chooseRecipient')}
            onPress={() => navigation.popTo('Send')}
          />
        }
      >
        <StatusMessage
          icon={UserX}
          color="warning"
          title={t('lookUp.failedTitle')}
          message={error.message}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <QueryContent
        query={recipientQuery}
        skeleton={
          <>
            <SkeletonRows rowCount={1} />
            <Skeleton style={tw`h-26`} />
          </>
        }
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
