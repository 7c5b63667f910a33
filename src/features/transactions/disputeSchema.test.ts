import { buildDisputeSchema } from './disputeSchema';

function parseFields(fields: object, maxAmount = '400.00', currency = 'EUR') {
  return buildDisputeSchema(maxAmount, currency).safeParse({
    reason: 'not_received',
    amount: '',
    note: '',
    attachments: [],
    ...fields,
  });
}

function listErrors(fields: object): string[] {
  return parseFields(fields).error?.issues.map(({ message }) => message) ?? [];
}

test('a reason is required', () => {
  expect(listErrors({ reason: undefined })).toEqual(['Choose what went wrong']);
});

test('a listed reason needs no note and no amount', () => {
  expect(listErrors({})).toEqual([]);
});

test('the reason "other" needs a note that is not blank', () => {
  expect(listErrors({ reason: 'other', note: '  ' })).toEqual([
    'Tell us what happened',
  ]);
});

test('a wrong amount needs the overcharge', () => {
  expect(listErrors({ reason: 'wrong_amount' })).toEqual([
    'Enter how much you were overcharged',
  ]);
});

test('an amount above the reportable amount is rejected', () => {
  expect(listErrors({ amount: '400.01' })).toEqual(['Enter €400.00 or less']);
});

test.each([
  ['12,50', '400.00', 'EUR', '12.50'],
  ['1.250', '18400', 'JPY', '1250'],
  ['1.250', '30.000', 'KWD', '1.250'],
])('%s of %s %s is sent as %s', (amount, maxAmount, currency, expected) => {
  expect(parseFields({ amount }, maxAmount, currency).data?.amount).toBe(
    expected
  );
});
