import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  Section,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { chooseForeignCurrency, useWallets } from '../../wallets';
import { ActiveTargetPanel } from '../components/ActiveTargetPanel';
import { EndedTargetRow } from '../components/EndedTargetRow';
import { useRateTargets } from '../hooks/useRateTargets';

export function RateTargetsScreen({
  navigation,
}: StackScreenProps<'RateTargets'>) {
  const { t } = useTranslation('rateTargets');
  const targetsQuery = useRateTargets();
  const toCurrency = chooseForeignCurrency(useWallets().data);
  const targets = targetsQuery.data;
  const isAtLimit =
    targets !== undefined && targets.active.length >= targets.maxActiveCount;

  return (
    <Screen
      title={t('title')}
      query={targetsQuery}
      footer={
        <>
          {isAtLimit && (
            <Notice
              message={t('limitReached', { maxCount: targets.maxActiveCount })}
            />
          )}
          <Button
            label={t('create')}
            icon={Plus}
            isDisabled={isAtLimit}
            requiresConnection
            onPress={() =>
              navigation.navigate('CreateRateTarget', {
                fromCurrency: HOME_CURRENCY,
                toCurrency,
              })
            }
          />
        </>
      }
    >
      <QueryContent query={targetsQuery}>
        {({ active, recentlyEnded }) => (
          <>
            {active.length === 0 && (
              <EmptyState
                icon={Target}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
            {active.map((target) => (
              <ActiveTargetPanel key={target.id} target={target} />
            ))}
            {recentlyEnded.length > 0 && (
              <Section title={t('endedTitle')}>
                <RowGroup>
                  {recentlyEnded.map((target) => (
                    <EndedTargetRow key={target.id} target={target} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
