import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, Skeleton } from '../../../components';
import { useTheme } from '../../../theme';
import { useRates } from '../../rates';
import { PriceCalculator } from '../components/PriceCalculator';

export function PriceCheckScreen() {
  const { t } = useTranslation('priceCheck');
  const { tw } = useTheme();
  const ratesQuery = useRates();
  return (
    <Screen title={t('title')} query={ratesQuery}>
      <QueryContent
        query={ratesQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-26`} />
            <Skeleton style={tw`h-41`} />
          </>
        }
      >
        {(rates) => <PriceCalculator rates={rates} />}
      </QueryContent>
    </Screen>
  );
}
