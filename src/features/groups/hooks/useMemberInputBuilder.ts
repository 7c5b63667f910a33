import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api';
import type { Schemas } from '../../../api';
import type { NewMember } from '../groupSchemas';
import { useGroupLimits } from './useGroupQueries';

const VISIBLE_DIGIT_COUNT = 3;

/** Returns a function that names a new member as their row does, but never by their whole number. */
export function useMemberInputBuilder() {
  const { t } = useTranslation('splits');
  const queryClient = useQueryClient();
  const { data: limits } = useGroupLimits();

  return ({ person, typedName }: NewMember): Schemas['MemberInputRequest'] => {
    if (person === null) {
      return { name: typedName.trim() };
    }
    const { mobile } = person;
    const account = queryClient.getQueryData<Schemas['Payee']>(
      queryKeys.recipient(mobile)
    );
    const name =
      (person.name ?? account?.name ?? typedName.trim()) ||
      t('maskedMobile', { digits: mobile.slice(-VISIBLE_DIGIT_COUNT) });
    return { name: name.slice(0, limits?.maxNameLength), mobile };
  };
}
