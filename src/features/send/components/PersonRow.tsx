import type { ReactNode } from 'react';
import { ListRow } from '../../../components';
import { formatMobile } from '../../../utils/mobileNumbers';
import { getPersonLabel } from '../people';
import type { Person } from '../people';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps {
  person: Person;
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps) {
  return (
    <ListRow
      title={getPersonLabel(person)}
      subtitle={person.name === null ? undefined : formatMobile(person.mobile)}
      leading={<PersonAvatar name={person.name} />}
      {...rowProps}
    />
  );
}
