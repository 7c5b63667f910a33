import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  ErrorNotice,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  SearchField,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { formatMobile, normalizeMobile } from '../../../utils/mobileNumbers';
import { ContactList } from '../components/ContactList';
import { MyCodeButton } from '../components/MyCodeButton';
import { PayeeRow } from '../components/PayeeRow';
import { PersonRow } from '../components/PersonRow';
import { RecipientSuggestions } from '../components/RecipientSuggestions';
import { usePayees } from '../hooks/usePayees';
import { useRecipientLookup } from '../hooks/useRecipientLookup';
import { listUnsavedPayees } from '../payeeSelectors';
import type { Payee } from '../payeeSelectors';
import { searchPeople } from '../people';

export function SendScreen({ navigation, route }: StackScreenProps<'Send'>) {
  const { t } = useTranslation(['send', 'contacts']);
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const payeesQuery = usePayees();
  const lookup = useRecipientLookup();
  const [searchText, setSearchText] = useState('');

  const payees = payeesQuery.data;
  const matchingPayees = searchPeople(
    payees ? [...payees.saved, ...listUnsavedPayees(payees)] : [],
    searchText
  );
  const typedMobile = normalizeMobile(searchText);
  const hasMatches = typedMobile !== null || matchingPayees.length > 0;

  function handleSearch(text: string): void {
    setSearchText(text);
    lookup.reset();
  }

  function handleSelect(payee: Payee): void {
    const currency = route.params?.currency;
    navigation.navigate('SendAmount', { payee, currency });
    // Prevents a pending lookup from replacing the selected payee.
    lookup.reset();
  }

  function buildLookupRowProps(mobile: string) {
    const isLookingUp = lookup.isPending && lookup.variables === mobile;
    return {
      trailing: isLookingUp ? (
        <ActivityIndicator color={colors.accent} />
      ) : undefined,
      isDisabled: isOffline || isLookingUp,
      onPress: () => lookup.mutate(mobile, { onSuccess: handleSelect }),
    };
  }

  const matches = hasMatches && (
    <RowGroup>
      {matchingPayees.map((payee) => (
        <PayeeRow
          key={payee.id}
          payee={payee}
          onPress={() => handleSelect(payee)}
        />
      ))}
      {typedMobile !== null && matchingPayees.length === 0 && (
        <ListRow
          title={t('recipient.sendTo', { mobile: formatMobile(typedMobile) })}
          subtitle={t('recipient.sendToHint')}
          leading={<IconBadge icon={Smartphone} />}
          {...buildLookupRowProps(typedMobile)}
        />
      )}
    </RowGroup>
  );

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      headerAction={<MyCodeButton />}
      query={payeesQuery}
      isScrollable={false}
    >
      <SearchField
        placeholder={t('contacts:search')}
        value={searchText}
        onChangeText={handleSearch}
      />
      <ErrorNotice error={lookup.error} />
      <ContactList
        searchText={searchText}
        header={
          searchText === '' ? (
            <RecipientSuggestions onSelect={handleSelect} />
          ) : (
            matches
          )
        }
        hasHeaderMatches={hasMatches}
        renderContact={(contact) => (
          <PersonRow
            person={contact}
            {...buildLookupRowProps(contact.mobile)}
          />
        )}
      />
    </Screen>
  );
}
