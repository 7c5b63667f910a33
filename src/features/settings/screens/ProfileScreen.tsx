import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconBadge,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  Section,
} from '../../../components';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { useCurrentUserQuery } from '../../account';
import { IdentityPanel } from '../components/IdentityPanel';
import { SignOutRow } from '../components/SignOutRow';
import { PROFILE_SECTIONS } from '../profileSections';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { server } = useServices();
  const userQuery = useCurrentUserQuery();

  return (
    <Screen title={t('title')} headerVariant="tab" query={userQuery}>
      <IdentityPanel />
      {PROFILE_SECTIONS.map(({ name, color, links }) => (
        <Section key={name} title={t(`sections.${name}`)}>
          <RowGroup>
            {links.map(({ routeName, icon }) => (
              <ListRow
                key={routeName}
                title={t(`links.${routeName}`)}
                leading={<IconBadge icon={icon} color={color} />}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('sections.leaving')}>
        <RowGroup>
          <SignOutRow />
          <ListRow
            title={t('closeAccount')}
            titleColor="danger"
            leading={<IconBadge icon={UserX} color="danger" />}
            onPress={() => navigation.navigate('CloseAccount')}
          />
        </RowGroup>
      </Section>
      <View style={tw`items-center gap-1 pt-3`}>
        <Logo size={28} color="text-muted" />
        <AppText variant="caption" color="text-muted">
          {t('version', { version: server.appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}
