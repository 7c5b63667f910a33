import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryContent,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { GroupDebtNotice } from '../../groups';
import { WalletRow } from '../../wallets';
import { BlockerNotice } from '../components/BlockerNotice';
import { ClosureEffects } from '../components/ClosureEffects';
import { PayoutPreview } from '../components/PayoutPreview';
import { useClosurePreview } from '../hooks/useClosurePreview';

export function CloseAccountScreen({
  navigation,
}: StackScreenProps<'CloseAccount'>) {
  const { t } = useTranslation(['accountClosure', 'common']);
  const { tw } = useTheme();
  const previewQuery = useClosurePreview();
  const canClose = previewQuery.data?.blockers.length === 0;

  function handleContinue(): void {
    if (previewQuery.data?.requiresBankDetails) {
      navigation.navigate('ClosureBankDetails');
    } else {
      navigation.navigate('ClosureReview', {});
    }
  }

  return (
    <Screen
      title={t('title')}
      query={previewQuery}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!canClose}
          requiresConnection
          onPress={handleContinue}
        />
      }
    >
      <QueryContent
        query={previewQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-32`} />
            <SkeletonRows />
          </>
        }
      >
        {(preview) => (
          <>
            {!canClose && (
              <Section title={t('blockers.title')}>
                {preview.blockers.map((blocker) => (
                  <BlockerNotice key={blocker.code} blocker={blocker} />
                ))}
              </Section>
            )}
            {preview.groupBalances.map((balance) => (
              <GroupDebtNotice key={balance.groupId} balance={balance} />
            ))}
            <PayoutPreview preview={preview} query={previewQuery} />
            {preview.wallets.length > 0 && (
              <Section title={t('walletsTitle')}>
                <RowGroup>
                  {preview.wallets.map((wallet) => (
                    <WalletRow
                      key={wallet.id}
                      wallet={wallet}
                      onPress={() =>
                        navigation.navigate('WalletDetail', {
                          currency: wallet.currency,
                        })
                      }
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
            <ClosureEffects />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
