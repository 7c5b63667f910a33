import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { ScreenIntro, TextButton } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { CancellationSheet } from '../components/CancellationSheet';
import { DeliveryForm } from '../components/DeliveryForm';
import { useReportCard } from '../hooks/useCardReport';

/** The last step for a physical card. Nothing is cancelled before its address is accepted. */
export function ReplaceCardScreen({ route }: StackScreenProps<'ReplaceCard'>) {
  const { t } = useTranslation('secureCard');
  const { card, ...report } = route.params;
  const paymentCount = report.transactionIds.length;
  const reportCard = useReportCard(card);
  const confirmation = useDisclosure();
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();

  function cancelWithoutReplacement(): void {
    reportCard.mutateAsync({ ...report, address: null }).catch(showErrorToast);
  }

  return (
    <>
      <DeliveryForm
        submitLabel={t(paymentCount ? 'reportAndReplace' : 'replace', {
          paymentCount,
        })}
        secondaryAction={
          <TextButton
            label={t(paymentCount ? 'reportAndCancel' : 'cancel')}
            isDisabled={isOffline || reportCard.isPending}
            onPress={confirmation.open}
          />
        }
        confirmsDiscard={!reportCard.isPending}
        onSubmit={(address) => reportCard.mutateAsync({ ...report, address })}
      >
        <ScreenIntro
          title={t('address.title')}
          message={t('address.message')}
        />
      </DeliveryForm>
      <CancellationSheet
        cardType="physical"
        isVisible={confirmation.isOpen}
        onConfirm={cancelWithoutReplacement}
        onClose={confirmation.close}
      />
    </>
  );
}
