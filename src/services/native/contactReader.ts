import Contacts from 'react-native-contacts';
import type { ContactReader } from '../types';

export const contactReader: ContactReader = {
  async listContacts() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(
      ({
        recordID,
        displayName,
        givenName,
        familyName,
        company,
        phoneNumbers,
      }) => ({
        id: recordID,
        // Only Android supplies `displayName`.
        name:
          displayName ||
          [givenName, familyName].filter(Boolean).join(' ') ||
          company ||
          '',
        phoneNumbers: phoneNumbers.map(({ number }) => number),
      })
    );
  },
};
