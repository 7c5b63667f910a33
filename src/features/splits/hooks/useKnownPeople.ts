import { usePayees } from '../../send';
import type { Person } from '../../send';
import { useRecentParticipants } from './useSplitQueries';

/** The people whom the user has split with, saved or paid, once each and in that order. */
export function useKnownPeople(): Person[] {
  const { data: participants = [] } = useRecentParticipants();
  const { saved = [], recent = [] } = usePayees().data ?? {};
  const payees = [...saved, ...recent].flatMap(({ mobile, name, isClosed }) =>
    mobile === null || isClosed ? [] : { mobile, name }
  );
  const entries = [...participants, ...payees].map(
    (person) => [person.mobile, person] as const
  );
  return [...new Map(entries).values()];
}
