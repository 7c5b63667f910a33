export { ContactList } from './components/ContactList';
export { PersonAvatar } from './components/PersonAvatar';
export { PersonRow } from './components/PersonRow';
export { getPersonLabel, searchPeople } from './people';
export type { Person } from './people';
