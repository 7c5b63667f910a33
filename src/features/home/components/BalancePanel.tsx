import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  LargeAmount,
  QueryContent,
  Skeleton,
  Surface,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { MonthlyCashbackPill } from '../../cashback';
import { RateAgeCaption } from '../../wallets';
import type { BalancesQuery } from '../hooks/useBalances';
import { QuickActions } from './QuickActions';

interface BalancePanelProps {
  query: BalancesQuery;
}

export function BalancePanel({ query }: BalancePanelProps) {
  const { t } = useTranslation('home');
  const { tw } = useTheme();

  return (
    <Surface style={tw`gap-4 py-5`}>
      <QueryContent
        query={query}
        skeleton={
          <View style={tw`items-center gap-2.5 pt-1`}>
            <Skeleton style={tw`h-3.5 w-40`} />
            <Skeleton style={tw`h-11.5 w-56`} />
            <Skeleton style={tw`h-6 w-44`} />
          </View>
        }
      >
        {(total) => (
          <View style={tw`items-center`}>
            <AppText
              variant="paragraph"
              color="text-muted"
              style={tw`text-center`}
            >
              {t('totalBalance')}
            </AppText>
            <LargeAmount
              amount={total.totalAUD}
              currency={HOME_CURRENCY}
              suffix={HOME_CURRENCY}
            />
            <RateAgeCaption values={[total]} query={query} style={tw`mb-1`} />
            <MonthlyCashbackPill />
          </View>
        )}
      </QueryContent>
      <QuickActions />
    </Surface>
  );
}
