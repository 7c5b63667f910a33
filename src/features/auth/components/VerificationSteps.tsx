import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useTheme } from '../../../theme';

export function VerificationSteps() {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  return (
    <RowGroup>
      <ListRow
        title={t('verification.steps.received')}
        leading={<IconBadge icon={Check} color="success" />}
      />
      <ListRow
        title={t('verification.steps.checking')}
        leading={<IconBadge icon={IdCard} />}
        trailing={<ActivityIndicator color={colors.accent} />}
      />
      <ListRow
        title={t('verification.steps.card')}
        titleColor="text-muted"
        leading={<IconBadge icon={CreditCard} color="text-muted" />}
      />
    </RowGroup>
  );
}
