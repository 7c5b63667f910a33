import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorNotice,
  PagedList,
  RowGroup,
  Screen,
  ScreenIntro,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import {
  CancellationSheet,
  FrozenBanner,
  ReportOutcome,
  useReportCard,
} from '../../cards';
import { PaymentCheckbox } from '../components/PaymentCheckbox';
import { useDisputablePayments } from '../hooks/useDisputablePayments';

/** The second step of securing a card, and the last one for a virtual card. */
export function ReportPaymentsScreen({
  navigation,
  route,
}: StackScreenProps<'ReportPayments'>) {
  const { t } = useTranslation(['secureCard', 'common']);
  const { tw } = useTheme();
  const { card, reason, transactionId } = route.params;
  const paymentsQuery = useDisputablePayments(card.id);
  const reportCard = useReportCard(card);
  const confirmation = useDisclosure();
  const [transactionIds, setTransactionIds] = useState(
    transactionId ? [transactionId] : []
  );
  const paymentCount = transactionIds.length;

  function togglePayment(id: string): void {
    setTransactionIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]
    );
  }

  const footer =
    card.type === 'physical' ? (
      <Button
        label={t(paymentCount ? 'continueWith' : 'common:actions.continue', {
          paymentCount,
        })}
        onPress={() =>
          navigation.navigate('ReplaceCard', { card, reason, transactionIds })
        }
      />
    ) : (
      <>
        <ErrorNotice error={reportCard.error} />
        <Button
          label={t(paymentCount ? 'reportAndReplace' : 'replace', {
            paymentCount,
          })}
          isLoading={reportCard.isPending}
          requiresConnection
          onPress={confirmation.open}
        />
      </>
    );

  return (
    <Screen isScrollable={false} footer={footer}>
      <PagedList
        query={paymentsQuery}
        header={
          <View style={tw`gap-2 pb-3`}>
            <FrozenBanner cardId={card.id} />
            <ScreenIntro
              title={t('payments.title')}
              message={t('payments.message')}
            />
          </View>
        }
        footer={<ReportOutcome card={card} hasPayments={paymentCount > 0} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            color="success"
            title={t('payments.emptyTitle')}
            message={t('payments.emptyMessage')}
          />
        }
        renderItem={(transaction, { previousItem, nextItem }) => (
          <RowGroup isFirst={!previousItem} isLast={!nextItem}>
            <PaymentCheckbox
              transaction={transaction}
              isChecked={transactionIds.includes(transaction.id)}
              isDisabled={reportCard.isPending}
              onPress={() => togglePayment(transaction.id)}
            />
          </RowGroup>
        )}
      />
      <CancellationSheet
        cardType={card.type}
        isVisible={confirmation.isOpen}
        onConfirm={() => reportCard.mutate({ reason, transactionIds })}
        onClose={confirmation.close}
      />
    </Screen>
  );
}
