import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  IconBadge,
  ListRow,
  QueryContent,
  RowGroup,
  SkeletonRows,
  useCopyText,
} from '../../../components';
import { formatInternationalNumber } from '../../../utils/mobileNumbers';
import { useSupportContact } from '../hooks/useSupportContact';

/** A panel that calls or emails support. It needs no signed-in user. */
export function SupportContactRows() {
  const { t } = useTranslation('help');
  const contactQuery = useSupportContact();
  const copyText = useCopyText();

  /** Copies `address` instead if no installed app handles `scheme`. */
  function openContact(scheme: 'mailto' | 'tel', address: string): void {
    Linking.openURL(`${scheme}:${address}`).catch(() => copyText(address));
  }

  return (
    <QueryContent query={contactQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {({ email, phone }) => (
        <RowGroup>
          <ListRow
            title={t('contact.call')}
            subtitle={formatInternationalNumber(phone)}
            leading={<IconBadge icon={Phone} color="success" />}
            onPress={() => openContact('tel', phone)}
          />
          <ListRow
            title={t('contact.email')}
            subtitle={email}
            leading={<IconBadge icon={Mail} />}
            onPress={() => openContact('mailto', email)}
          />
        </RowGroup>
      )}
    </QueryContent>
  );
}
