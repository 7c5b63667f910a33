import {
  buildExpense,
  buildGroup,
} from '../../../dev/in-memory-api/buildGroup';
import { parseCustomRate } from './expenseDraft';
import {
  buildExpenseDraft,
  buildRequestDraft,
  mergeDrafts,
} from './expenseRequests';

const YEN = {
  code: 'JPY',
  decimalPlaces: 0,
  unitsPerAUD: '110',
  isRateFixed: false,
};
const GROUP = buildGroup();
const GROUP_WITHOUT_JACK = {
  ...GROUP,
  members: GROUP.members.filter(({ id }) => id !== 'jack'),
};
const DRAFT = buildExpenseDraft(buildExpense(), GROUP, YEN);

test('a saved expense keeps its rate after the latest rate has moved', () => {
  expect(DRAFT.currency.unitsPerAUD).toBe('100');
});

test('a saved expense keeps the share of a removed member', () => {
  const { shares } = buildExpenseDraft(buildExpense(), GROUP_WITHOUT_JACK, YEN);

  expect(shares).toContainEqual({ memberId: 'jack', text: '1' });
});

test('a queued expense has no payer once its payer is removed', () => {
  const draft = buildRequestDraft(buildExpense(), GROUP_WITHOUT_JACK, YEN);

  expect(draft.payerMemberId).toBeNull();
});

test('a merged amount keeps the currency in which it was typed', () => {
  const latestDraft = { ...DRAFT, currency: { ...YEN, code: 'KRW' } };

  const draft = mergeDrafts(DRAFT, { ...DRAFT, amount: '900' }, latestDraft);

  expect(draft).toMatchObject({ amount: '900', currency: { code: 'JPY' } });
});

test('a merge drops a custom rate that was typed for another currency', () => {
  const latestDraft = { ...DRAFT, currency: { ...YEN, code: 'KRW' } };

  const draft = mergeDrafts(
    DRAFT,
    { ...DRAFT, unitsPerAUD: '92' },
    latestDraft
  );

  expect(draft.unitsPerAUD).toBe('');
});

test.each([
  ['10,500', '10400', '10500'],
  ['1,085', '1.09', '1.085'],
  ['0.625', '0.6', '0.625'],
  ['0', '0.6', undefined],
  ['1.2.3', '0.6', undefined],
])(
  'the custom rate %s, near %s, parses as %s',
  (text, knownRate, expectedRate) => {
    const currency = { ...YEN, unitsPerAUD: knownRate };

    expect(parseCustomRate({ ...DRAFT, currency, unitsPerAUD: text })).toBe(
      expectedRate
    );
  }
);
