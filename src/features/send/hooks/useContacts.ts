import { useQuery } from '@tanstack/react-query';
import { queryKeys, useSession } from '../../../api';
import { useServices } from '../../../services';
import { indexContacts } from '../people';
import type { IndexedContact } from '../people';

const OPT_IN_STORAGE_KEY = 'usesContacts';
const UNUSED_INDEX_LIFETIME_MS = 60_000;

interface AddressBook {
  access: 'notRequested' | 'denied' | 'granted';
  contacts: IndexedContact[];
}

export interface ContactsState extends AddressBook {
  isLoading: boolean;
  error: unknown;
  requestAccess: () => void;
}

const UNREAD_ADDRESS_BOOK: AddressBook = {
  access: 'notRequested',
  contacts: [],
};

/** The phone's contacts. The system's prompt appears only after `requestAccess`. */
export function useContacts(): ContactsState {
  const { contactReader, permissionRequester } = useServices();
  const { storage } = useSession();

  async function readAddressBook(): Promise<AddressBook> {
    if ((await storage.getItem(OPT_IN_STORAGE_KEY)) === null) {
      return UNREAD_ADDRESS_BOOK;
    }
    if (!(await permissionRequester.requestPermission('contacts'))) {
      await storage.removeItem(OPT_IN_STORAGE_KEY);
      return { access: 'denied', contacts: [] };
    }
    const contacts = await indexContacts(await contactReader.listContacts());
    return { access: 'granted', contacts };
  }

  const query = useQuery({
    queryKey: queryKeys.contacts,
    queryFn: readAddressBook,
    // A refetch on each return to the foreground would index every contact again.
    staleTime: 'static',
    gcTime: UNUSED_INDEX_LIFETIME_MS,
  });

  async function requestAccess(): Promise<void> {
    await storage.setItem(OPT_IN_STORAGE_KEY, 'true');
    await query.refetch();
  }

  return {
    ...(query.data ?? UNREAD_ADDRESS_BOOK),
    isLoading: query.isFetching,
    error: query.error,
    requestAccess,
  };
}
