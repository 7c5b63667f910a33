import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Surface } from '../../../components';
import { useTheme } from '../../../theme';

interface StatementContentsProps {
  lineCount: number;
  isTrip: boolean;
}

export function StatementContents({
  lineCount,
  isTrip,
}: StatementContentsProps) {
  const { t } = useTranslation('fileExports');
  const { colors, tw } = useTheme();
  const walletDescriptions =
    lineCount === 0
      ? [t('statement.noLines')]
      : [
          t('statement.balances'),
          t('statement.lines', { count: lineCount }),
          t('statement.details'),
        ];
  const descriptions = isTrip
    ? [t('statement.tripCosts'), ...walletDescriptions]
    : walletDescriptions;
  return (
    <Surface style={tw`gap-3`}>
      {descriptions.map((description) => (
        <View key={description} style={tw`flex-row gap-3`}>
          <Check size={20} color={colors.success} />
          <AppText variant="paragraph" style={tw`flex-1`}>
            {description}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}
