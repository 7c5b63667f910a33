import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { StudentCardButton } from './StudentCardButton';

interface UpgradeButtonProps {
  isYouthEligible: boolean;
}

/** Opens the choice of card types, unless the student card is the only one available. */
export function UpgradeButton({ isYouthEligible }: UpgradeButtonProps) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  if (!isYouthEligible) {
    return <StudentCardButton isPrimary />;
  }
  return (
    <Button
      label={t('upgrade.action')}
      onPress={() => navigation.navigate('CardProgram')}
    />
  );
}
