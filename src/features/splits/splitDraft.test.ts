import equalShareCases from '../../../server/tests/shared_cases/equal_shares.json';
import { computeEqualShares, computeRemainder } from './splitDraft';
import { validateSplitDraft } from './validateSplitDraft';

const LIMITS = {
  minParticipantCount: 2,
  maxParticipantCount: 20,
  maxTitleLength: 80,
};

function buildDraft({ amountTexts = ['', '', ''], ...fields }) {
  return {
    title: 'Dinner',
    totalText: '90',
    currency: 'AUD',
    mode: 'equal',
    participants: amountTexts.map((amountText, index) => ({
      mobile: `+6149157015${index}`,
      name: null,
      amountText,
    })),
    ...fields,
  };
}

test.each(equalShareCases)(
  '$currency $total splits equally into $shares',
  ({ currency, total, shares }) => {
    const amountTexts = shares.map(() => '');
    const draft = buildDraft({ currency, totalText: total, amountTexts });

    expect(computeEqualShares(draft)).toEqual(shares);
  }
);

test('the remainder is exact where binary floats are not', () => {
  const draft = buildDraft({
    totalText: '0.30',
    amountTexts: ['0.10', '0,20'],
  });

  expect(computeRemainder(draft).toFixed()).toBe('0');
});

test('a total that leaves someone a zero share is invalid', () => {
  const errors = validateSplitDraft(buildDraft({ totalText: '0.02' }), LIMITS);

  expect(errors.total).toBe("That's too small to split 3 ways");
});

test('a custom share of zero is invalid even if the shares add up', () => {
  const draft = buildDraft({ mode: 'custom', amountTexts: ['90', '0'] });

  expect(validateSplitDraft(draft, LIMITS).shares).toEqual([
    undefined,
    'Enter an amount above zero',
  ]);
});

test('one participant is too few', () => {
  const errors = validateSplitDraft(buildDraft({ amountTexts: [''] }), LIMITS);

  expect(errors.participants).toBe('A split needs at least 2 people');
});
