import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ErrorNotice,
  Screen,
  SelectableTile,
  SelectionMark,
} from '../../../components';
import { APPEARANCES, useAppearance, useTheme } from '../../../theme';
import { AppearancePreview } from '../components/AppearancePreview';

export function AppearanceScreen() {
  const { t } = useTranslation('profile');
  const { tw } = useTheme();
  const { appearance, saveAppearance } = useAppearance();
  const { mutate: selectAppearance, error } = useMutation({
    mutationFn: saveAppearance,
  });

  return (
    <Screen title={t('links.Appearance')}>
      <View role="radiogroup" style={tw`flex-row flex-wrap gap-2`}>
        {APPEARANCES.map((option) => (
          <SelectableTile
            key={option}
            role="radio"
            isSelected={option === appearance}
            onPress={() => selectAppearance(option)}
          >
            <View style={tw`-mx-2 grow items-center justify-between gap-2.5`}>
              <AppearancePreview appearance={option} />
              <AppText variant="label" style={tw`text-center`}>
                {t(`appearances.${option}.title`)}
              </AppText>
              <SelectionMark isSelected={option === appearance} />
            </View>
          </SelectableTile>
        ))}
      </View>
      <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
        {t(`appearances.${appearance}.description`)}
      </AppText>
      <ErrorNotice error={error} />
    </Screen>
  );
}
