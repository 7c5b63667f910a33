import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Screen, TextButton } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { ResetRestrictionNotice } from '../../account';
import { MoneyActionButton } from '../../money-actions';
import { AmountChips } from '../components/AmountChips';
import { ChallengedLoadNotices } from '../components/ChallengedLoadNotices';
import { FundingCardPicker } from '../components/FundingCardPicker';
import { Keypad } from '../components/Keypad';
import { LoadAmountSummary } from '../components/LoadAmountSummary';
import { PaymentSheet } from '../components/PaymentSheet';
import { PendingLoadNotice } from '../components/PendingLoadNotice';
import { useCardSelection } from '../hooks/useCardSelection';
import { useLoadAction } from '../hooks/useLoadAction';
import { useLoadAmount } from '../hooks/useLoadAmount';
import { useLoadLimits } from '../hooks/useLoadLimits';

export function LoadScreen({ navigation, route }: StackScreenProps<'Load'>) {
  const { t } = useTranslation(['load', 'autoTopUp', 'common']);
  const { tw } = useTheme();
  const { data: limits, isFetchedAfterMount, isSuccess } = useLoadLimits();
  const cardSelection = useCardSelection();
  const { cards, card, paymentSheet } = cardSelection;
  const loadAction = useLoadAction((result) =>
    'receiptNumber' in result
      ? navigation.replace('LoadReceipt', { load: result })
      : navigation.navigate('LoadStatus', { loadId: result.id })
  );
  const declineMessage = route.params?.declineMessage ?? undefined;
  useAnnouncement(declineMessage);
  const { amountText, amount, violatedLimit, pressKey, selectAmount } =
    useLoadAmount({
      shortfall: route.params?.amount,
      limits,
      onChange: clearErrors,
    });
  // A cached `pendingCount` can include a load that has finished since.
  const hasPendingLoads =
    isFetchedAfterMount && isSuccess && limits.pendingCount > 0;

  function clearErrors(): void {
    loadAction.clearError();
    if (declineMessage !== undefined) {
      navigation.setParams({ declineMessage: null });
    }
  }

  function handleCardSelect(cardId: string): void {
    cardSelection.selectCard(cardId);
    clearErrors();
  }

  function handleSubmit(): void {
    if (card === undefined) {
      cardSelection.promptForCard();
    } else if (amount !== undefined) {
      // A decline changes the default card, and its message must stay beside the declined one.
      handleCardSelect(card.id);
      loadAction.submit({ amount, fundingCardId: card.id });
    }
  }

  function getSubmitLabel(): string {
    if (amount === undefined) {
      return t('common:amountErrors.empty');
    }
    return card === undefined
      ? t('common:actions.continue')
      : t('submit', { amount: formatMoney(amount, HOME_CURRENCY) });
  }

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      headerAction={
        <TextButton
          label={t('autoTopUp:shortTitle')}
          spokenLabel={t('autoTopUp:title')}
          isDisabled={loadAction.isLocked}
          onPress={() => navigation.navigate('AutoTopUp')}
        />
      }
      footer={
        <>
          {declineMessage !== undefined && (
            <Notice color="danger" message={declineMessage} />
          )}
          <MoneyActionButton
            action={loadAction}
            label={getSubmitLabel()}
            isDisabled={
              amount === undefined ||
              violatedLimit !== undefined ||
              cards === undefined
            }
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ResetRestrictionNotice restrictedAction="load" />
      {!loadAction.isLocked && <ChallengedLoadNotices />}
      {hasPendingLoads && !loadAction.isLocked && (
        <PendingLoadNotice limits={limits} />
      )}
      <View style={tw`grow gap-2`}>
        <View style={tw`grow-2 justify-center gap-2.5`}>
          <LoadAmountSummary
            amountText={amountText}
            limits={limits}
            violatedLimit={violatedLimit}
          />
          <AmountChips
            amountText={amountText}
            isDisabled={loadAction.isLocked}
            onSelect={selectAmount}
          />
        </View>
        <FundingCardPicker
          selection={cardSelection}
          isDisabled={loadAction.isLocked}
          onSelect={handleCardSelect}
        />
        <Keypad isDisabled={loadAction.isLocked} onKeyPress={pressKey} />
      </View>
      <PaymentSheet
        isVisible={paymentSheet.isOpen}
        onAdd={handleCardSelect}
        onClose={paymentSheet.close}
      />
    </Screen>
  );
}
