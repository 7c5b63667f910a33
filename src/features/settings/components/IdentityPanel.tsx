import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  BrandPanel,
  BrandPanelHeader,
} from '../../../components';
import { useIsLargeText } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatMobile } from '../../../utils/mobileNumbers';
import { useCurrentUser } from '../../account';

export function IdentityPanel() {
  const { t } = useTranslation('profile');
  const { tw } = useTheme();
  const { cardProgram, legalName, mobile } = useCurrentUser();
  const isLargeText = useIsLargeText();
  return (
    <BrandPanel style={tw`gap-5`}>
      <BrandPanelHeader label={t(`cardPrograms.${cardProgram}`)} />
      <View style={tw`flex-row items-center gap-3`}>
        {!isLargeText && <Avatar name={legalName} color="white" size={52} />}
        <View style={tw`flex-1`}>
          <AppText variant="section">{legalName}</AppText>
          <AppText variant="paragraph">{formatMobile(mobile)}</AppText>
        </View>
      </View>
    </BrandPanel>
  );
}
