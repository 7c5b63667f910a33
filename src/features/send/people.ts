import type { Contact } from '../../services';
import { formatMobile, normalizeMobile } from '../../utils/mobileNumbers';
import { extractDigits, normalizeSearchText } from '../../utils/text';

const INDEXING_BATCH_SIZE = 50;
const PHONE_NUMBER_TEXT = /^[\d\s()+.-]+$/;

export interface Person {
  /** In E.164, so that it identifies the person whatever notation it was entered in. */
  mobile: string;
  name: string | null;
}

export interface IndexedContact extends Person {
  searchKey: string;
}

interface Searchable {
  mobile: string | null;
  name: string | null;
  /** Precomputed, so that a search does not normalize every name again. */
  searchKey?: string;
}

export function getPersonLabel({ name, mobile }: Person): string {
  return name ?? formatMobile(mobile);
}

function buildSearchKey({ name, mobile }: Searchable): string {
  return normalizeSearchText(`${name ?? ''} ${mobile ?? ''}`);
}

/** Returns the `people` whose name or number contains `searchText`. */
export function searchPeople<Item extends Searchable>(
  people: readonly Item[],
  searchText: string
): Item[] {
  // E.164 omits the leading zero of a national number.
  const searchTerm = PHONE_NUMBER_TEXT.test(searchText)
    ? extractDigits(searchText).replace(/^0/, '')
    : normalizeSearchText(searchText);
  return people.filter((person) =>
    (person.searchKey ?? buildSearchKey(person)).includes(searchTerm)
  );
}

function listContactPeople({ name, phoneNumbers }: Contact): Person[] {
  return phoneNumbers
    .map(normalizeMobile)
    .filter((mobile) => mobile !== null)
    .map((mobile) => ({ mobile, name: name.trim() || null }));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns one entry per mobile number in `contacts`, sorted by name. Parsing thousands of numbers
 * would block touches, so it runs in batches.
 */
export async function indexContacts(
  contacts: readonly Contact[]
): Promise<IndexedContact[]> {
  const contactsByMobile = new Map<string, IndexedContact>();
  for (let start = 0; start < contacts.length; start += INDEXING_BATCH_SIZE) {
    const batch = contacts.slice(start, start + INDEXING_BATCH_SIZE);
    for (const person of batch.flatMap(listContactPeople)) {
      const searchKey = buildSearchKey(person);
      contactsByMobile.set(person.mobile, { ...person, searchKey });
    }
    await yieldToEventLoop();
  }
  return [...contactsByMobile.values()].sort((first, second) =>
    first.searchKey < second.searchKey ? -1 : 1
  );
}
