import Cake from 'lucide-react-native/icons/cake';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  Section,
  TextButton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatLongDate } from '../../../utils/dates';
import { formatMobile } from '../../../utils/mobileNumbers';
import {
  ConfirmMobilePrompt,
  ResetRestrictionNotice,
  useCurrentUser,
  useCurrentUserQuery,
} from '../../account';
import { ContactRow } from '../components/ContactRow';

export function PersonalDetailsScreen({
  navigation,
}: StackScreenProps<'PersonalDetails'>) {
  const { t } = useTranslation(['personalDetails', 'common']);
  const userQuery = useCurrentUserQuery();
  const user = useCurrentUser();

  return (
    <Screen title={t('title')} query={userQuery}>
      <ResetRestrictionNotice restrictedAction="contactChange" />
      <ConfirmMobilePrompt />
      <Section title={t('contactTitle')}>
        <RowGroup>
          <ContactRow
            icon={Mail}
            label={t('email.label')}
            value={user.email}
            onChangePress={() =>
              navigation.navigate('ChangeContact', { contactKind: 'email' })
            }
          />
          <ContactRow
            icon={Smartphone}
            label={t(
              user.isMobileConfirmed
                ? 'mobile.label'
                : 'mobile.unconfirmedLabel'
            )}
            value={formatMobile(user.mobile)}
            onChangePress={() =>
              navigation.navigate('ChangeContact', { contactKind: 'mobile' })
            }
          />
          {user.address && (
            <ContactRow
              icon={House}
              label={t('address.label')}
              value={t('common:address.singleLine', user.address)}
              onChangePress={() => navigation.navigate('ChangeAddress')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('identityTitle')}>
        <RowGroup>
          <ListRow
            title={user.legalName}
            subtitle={t('legalName')}
            leading={<IconBadge icon={IdCard} color="text-muted" />}
          />
          {user.dob !== null && (
            <ListRow
              title={formatLongDate(user.dob)}
              subtitle={t('dob')}
              leading={<IconBadge icon={Cake} color="text-muted" />}
            />
          )}
        </RowGroup>
      </Section>
      <TextButton
        label={t('identityHelp')}
        onPress={() => navigation.navigate('NewMessage', { topic: 'account' })}
      />
    </Screen>
  );
}
