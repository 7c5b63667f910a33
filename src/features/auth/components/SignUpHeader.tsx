import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, ScreenHeader } from '../../../components';
import { useTheme } from '../../../theme';

const STEPS = ['credentials', 'code', 'details', 'document'] as const;

interface SignUpHeaderProps {
  step: (typeof STEPS)[number];
  onBack?: () => void;
}

export function SignUpHeader({ step, onBack }: SignUpHeaderProps) {
  const { t } = useTranslation('onboarding');
  const { tw } = useTheme();
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <View>
      <ScreenHeader
        title={t('progress', { stepNumber, stepCount: STEPS.length })}
        onBack={onBack}
      />
      <View style={tw`flex-row gap-1.5 px-5 pb-3`}>
        {STEPS.map((stepName, index) => (
          <View key={stepName} style={tw`flex-1`}>
            <ProgressBar fraction={index < stepNumber ? 1 : 0} />
          </View>
        ))}
      </View>
    </View>
  );
}
