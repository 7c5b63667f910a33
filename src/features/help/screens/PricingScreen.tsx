import { useTranslation } from 'react-i18next';
import {
  AppText,
  BrandPanel,
  QueryContent,
  Screen,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { usePricing } from '../../account';
import { FeesSection } from '../components/FeesSection';
import { LimitsSection } from '../components/LimitsSection';

export function PricingScreen() {
  const { t } = useTranslation('help');
  const { tw } = useTheme();
  const pricingQuery = usePricing();

  return (
    <Screen title={t('pricing.title')} query={pricingQuery}>
      <BrandPanel style={tw`gap-1`}>
        <AppText role="heading" variant="title">
          {t('pricing.headline')}
        </AppText>
        <AppText variant="paragraph">{t('pricing.summary')}</AppText>
      </BrandPanel>
      <QueryContent
        query={pricingQuery}
        skeleton={<SkeletonRows rowCount={6} />}
      >
        {({ fees, limits }) => (
          <>
            <FeesSection fees={fees} />
            <LimitsSection limits={limits} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
