import { buildNativeError } from '../../../dev/testing/native';
import { contactsModule } from '../../../dev/testing/native/modules/contacts';
import { contactReader } from './contactReader';

function listWithContact(fields) {
  contactsModule.getAllWithoutPhotos.mockResolvedValue([
    {
      recordID: '1',
      phoneNumbers: [{ label: 'mobile', number: '0491 570 156' }],
      ...fields,
    },
  ]);
  return contactReader.listContacts();
}

test('a contact keeps only its id, name and numbers', async () => {
  const contacts = await listWithContact({
    givenName: 'Jack',
    note: 'Private',
  });

  expect(contacts).toEqual([
    { id: '1', name: 'Jack', phoneNumbers: ['0491 570 156'] },
  ]);
});

test.each([
  [{ displayName: 'Dr Priya Sharma', givenName: 'Priya' }, 'Dr Priya Sharma'],
  [{ givenName: 'Priya', familyName: 'Sharma' }, 'Priya Sharma'],
  [{ givenName: null, familyName: 'Sharma' }, 'Sharma'],
  [
    { givenName: '', familyName: '', company: 'Bali Scooters' },
    'Bali Scooters',
  ],
  [{ displayName: null, givenName: null, company: null }, ''],
])('%j is named "%s"', async (fields, expectedName) => {
  const [{ name }] = await listWithContact(fields);

  expect(name).toBe(expectedName);
});

test('a failed read rejects', async () => {
  const error = buildNativeError('denied');
  contactsModule.getAllWithoutPhotos.mockRejectedValue(error);

  await expect(contactReader.listContacts()).rejects.toBe(error);
});
