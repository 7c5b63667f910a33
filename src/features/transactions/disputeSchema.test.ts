import { disputeSchema } from './disputeSchema';

function listErrors(values: object): string[] {
  const { error } = disputeSchema.safeParse(values);
  return error?.issues.map(({ message }) => message) ?? [];
}

test('a reason is required', () => {
  expect(listErrors({ note: '' })).toEqual(['Choose what went wrong']);
});

test('a listed reason needs no note', () => {
  expect(listErrors({ reason: 'wrong_amount', note: '' })).toEqual([]);
});

test('the reason "other" needs a note that is not blank', () => {
  expect(listErrors({ reason: 'other', note: '  ' })).toEqual([
    'Tell us what happened',
  ]);
});
