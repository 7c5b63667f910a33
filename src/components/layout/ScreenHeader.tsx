import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { HeaderTitleSlot } from './HeaderTitleSlot';

export interface ScreenHeaderProps {
  title?: string;
  /** `tab` has a large title, `close` has a close button, and `plain` has no back button. */
  headerVariant?: 'back' | 'close' | 'plain' | 'tab';
  headerAction?: ReactNode;
  /** Replaces the default, `navigation.goBack()`. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  headerVariant = 'back',
  headerAction,
  onBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const handleBack = onBack ?? navigation.goBack;
  const isTab = headerVariant === 'tab';

  return (
    <View style={tw`min-h-17 flex-row items-center gap-2 px-5 py-3`}>
      {headerVariant === 'back' && (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={handleBack}
        />
      )}
      {headerVariant === 'close' && (
        <IconButton icon={X} label={t('actions.close')} onPress={handleBack} />
      )}
      {headerVariant === 'plain' && <View style={tw`w-11`} />}
      <HeaderTitleSlot>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'section'}
            numberOfLines={2}
            style={!isTab && tw`text-center`}
          >
            {title}
          </AppText>
        )}
      </HeaderTitleSlot>
      <View style={tw`min-w-11 flex-row gap-2`}>{headerAction}</View>
    </View>
  );
}
