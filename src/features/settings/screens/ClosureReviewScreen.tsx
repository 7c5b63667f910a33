import { useTranslation } from 'react-i18next';
import {
  BankAccountRows,
  DetailRow,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { MoneyActionButton } from '../../money-actions';
import { BankAccountWarning } from '../../send';
import { PayoutPreview } from '../components/PayoutPreview';
import { useCloseAccountAction } from '../hooks/useCloseAccountAction';
import { useClosurePreview } from '../hooks/useClosurePreview';

export function ClosureReviewScreen({
  route,
}: StackScreenProps<'ClosureReview'>) {
  const { t } = useTranslation(['accountClosure', 'payees']);
  const { bankDetails } = route.params;
  const previewQuery = useClosurePreview();
  const closeAction = useCloseAccountAction();
  const outcomeToken = previewQuery.data?.outcomeToken;

  return (
    <Screen
      title={t('review.title')}
      query={previewQuery}
      footer={
        <MoneyActionButton
          action={closeAction}
          label={t('review.submit')}
          variant="danger"
          isDisabled={outcomeToken === undefined}
          onPress={() =>
            outcomeToken && closeAction.submit({ outcomeToken, bankDetails })
          }
        />
      }
    >
      <Notice
        color="danger"
        title={t('review.finalTitle')}
        message={t('review.finalMessage')}
      />
      <QueryContent query={previewQuery}>
        {(preview) => <PayoutPreview preview={preview} query={previewQuery} />}
      </QueryContent>
      {bankDetails && (
        <>
          <RowGroup>
            <DetailRow
              label={t('payees:fields.name')}
              value={bankDetails.accountName}
            />
            <BankAccountRows {...bankDetails} />
          </RowGroup>
          <BankAccountWarning />
        </>
      )}
    </Screen>
  );
}
