import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  Screen,
  Section,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { AutoTopUpActions } from '../components/AutoTopUpActions';
import { AutoTopUpDetails } from '../components/AutoTopUpDetails';
import { LowBalanceAlertRows } from '../components/LowBalanceAlertRows';
import { useLowBalanceRule } from '../hooks/useLowBalanceRule';
import type { LowBalanceRule } from '../hooks/useLowBalanceRule';

export function AutoTopUpScreen() {
  const { t } = useTranslation('autoTopUp');
  const { tw } = useTheme();
  const ruleQuery = useLowBalanceRule();

  function renderRule(rule: LowBalanceRule) {
    if (rule.topUp !== null && rule.threshold !== null) {
      return <AutoTopUpDetails topUp={rule.topUp} threshold={rule.threshold} />;
    }
    return (
      <>
        <EmptyState
          icon={RefreshCw}
          title={t('intro.title')}
          message={t('intro.message')}
        />
        <Section title={t('alert.section')}>
          <LowBalanceAlertRows rule={rule} />
        </Section>
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      query={ruleQuery}
      footer={ruleQuery.data && <AutoTopUpActions rule={ruleQuery.data} />}
    >
      <QueryContent
        query={ruleQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-48`} />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {renderRule}
      </QueryContent>
    </Screen>
  );
}
