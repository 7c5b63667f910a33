import { useNavigation } from '@react-navigation/native';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CurrencyFlag,
  EmptyState,
  ListRow,
  RowGroup,
} from '../../../components';
import { useTheme } from '../../../theme';
import { VirtualCardRow } from '../../cards';

const SAMPLE_CURRENCIES = ['JPY', 'USD', 'EUR'];

interface GetStartedProps {
  walletCount: number;
}

/** Home's content while no wallet has money. */
export function GetStarted({ walletCount }: GetStartedProps) {
  const { t } = useTranslation('home');
  const { tw } = useTheme();
  const navigation = useNavigation();

  return (
    <>
      <VirtualCardRow />
      <EmptyState
        icon={PlaneTakeoff}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          requiresConnection: true,
          onPress: () => navigation.navigate('Load'),
        }}
      />
      <RowGroup>
        <ListRow
          title={t('empty.walletsTitle', { walletCount })}
          subtitle={t('empty.walletsSubtitle')}
          leading={
            <View style={tw`-ml-0.5 flex-row pr-3.5`}>
              {SAMPLE_CURRENCIES.map((currency) => (
                <View
                  key={currency}
                  style={tw`-mr-4 rounded-full border-2 border-surface`}
                >
                  <CurrencyFlag currency={currency} size={24} />
                </View>
              ))}
            </View>
          }
          onPress={() => navigation.navigate('Tabs', { screen: 'Wallets' })}
        />
      </RowGroup>
    </>
  );
}
