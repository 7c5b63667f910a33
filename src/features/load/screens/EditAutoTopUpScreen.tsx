import { useTranslation } from 'react-i18next';
import { CancelledError } from '../../../api';
import { FormScreen, FormTextField, inputPresets } from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { FundingCardPicker } from '../components/FundingCardPicker';
import { PaymentSheet } from '../components/PaymentSheet';
import { TopUpConsent } from '../components/TopUpConsent';
import { useCardSelection } from '../hooks/useCardSelection';
import { useSetAutoTopUp } from '../hooks/useLowBalanceRule';
import { buildTopUpInput, topUpSchema } from '../topUpInput';

export function EditAutoTopUpScreen({
  navigation,
  route,
}: StackScreenProps<'EditAutoTopUp'>) {
  const { t } = useTranslation(['autoTopUp', 'common']);
  const { rule } = route.params;
  const { showToast } = useToast();
  const setAutoTopUp = useSetAutoTopUp();
  const cardSelection = useCardSelection(rule.topUp?.fundingCard.id);
  const { card, paymentSheet, selectCard } = cardSelection;
  const schemaForm = useSchemaForm({
    schema: topUpSchema,
    defaultValues: buildTopUpInput(rule),
    async onSubmit(terms) {
      if (card === undefined) {
        cardSelection.promptForCard();
        throw new CancelledError('No funding card is selected.');
      }
      await setAutoTopUp({ ...terms, fundingCardId: card.id });
      showToast(t('form.done'));
      navigation.goBack();
    },
  });

  function getSubmitLabel(): string {
    if (card === undefined) {
      return t('common:actions.continue');
    }
    if (rule.topUp === null) {
      return t('form.turnOn');
    }
    return t(rule.topUp.pauseMessage === null ? 'form.save' : 'form.resume');
  }

  return (
    <>
      <FormScreen
        title={t('title')}
        headerVariant="close"
        schemaForm={schemaForm}
        submitLabel={getSubmitLabel()}
      >
        <FormTextField
          name="threshold"
          nextFieldName="amount"
          label={t('form.threshold')}
          {...inputPresets.homeAmount}
        />
        <FormTextField
          name="amount"
          nextFieldName="dailyMax"
          label={t('form.amount')}
          {...inputPresets.homeAmount}
        />
        <FormTextField
          name="dailyMax"
          label={t('form.dailyMax')}
          hint={t('form.dailyMaxHint')}
          {...inputPresets.homeAmount}
        />
        <FundingCardPicker
          selection={cardSelection}
          isDisabled={schemaForm.isSubmitting}
          onSelect={selectCard}
        />
        {card && <TopUpConsent card={card} />}
      </FormScreen>
      <PaymentSheet
        isVisible={paymentSheet.isOpen}
        onAdd={selectCard}
        onClose={paymentSheet.close}
      />
    </>
  );
}
