import { indexContacts, searchPeople } from './people';

const PEOPLE = [
  { name: 'Nguyễn Thị Mai', mobile: '+61491570158' },
  { name: 'Jack O’Brien', mobile: '+61491570156' },
];

async function listIndexedMobiles(phoneNumbers: string[]) {
  const indexing = indexContacts([{ id: '1', name: 'Jack', phoneNumbers }]);
  await jest.runAllTimersAsync();
  return (await indexing).map(({ mobile }) => mobile);
}

test('a number stored in three notations is one person', async () => {
  const mobiles = await listIndexedMobiles([
    '0491 570 006',
    '+61 491 570 006',
    '(04) 9157-0006',
  ]);

  expect(mobiles).toEqual(['+61491570006']);
});

test('a foreign mobile keeps its prefix', async () => {
  expect(await listIndexedMobiles(['+64 21 123 4567'])).toEqual([
    '+64211234567',
  ]);
});

test('a landline is left out', async () => {
  expect(await listIndexedMobiles(['(02) 5550 1234'])).toEqual([]);
});

test.each(['nguyen', 'MAI', '0491 570 158', '+61 491 570 158', '0158'])(
  'searching for "%s" finds only Mai',
  (searchText) => {
    expect(searchPeople(PEOPLE, searchText)).toEqual([PEOPLE[0]]);
  }
);
