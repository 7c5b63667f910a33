// The server's search, for stored rows. Both run server/tests/shared_cases/transaction_search.json.
import Big from 'big.js';
import {
  listKeywordKeys,
  splitIntoWordParts,
} from '../../utils/searchKeywords';
import { getDisplayKind } from './transactionKinds';
import type { Transaction } from './types';

// A short word or a number matches only the start of a word, so "yen" does not find "Nguyen".
const PREFIX_PATTERN = /^(?:[!-~]{1,3}|\d[!-~]*)$/;
// The letters are what remains of a symbol or a code, as in "US$12" and "Rp150,000".
const AMOUNT_PATTERN = /^[a-z]{0,3}(\d+(?:\.\d+)*)$/;

function buildExactAmountKey(amount: string): string {
  return `amount:${Big(amount).abs().toFixed()}`;
}

function buildWholeAmountKey(amount: string): string {
  return `whole:${Big(amount).abs().toFixed(0, Big.roundDown)}`;
}

/** Reads `word` with its last separator as the decimal point, and as a thousands separator. */
function listAmountKeys(word: string): string[] {
  const groups = AMOUNT_PATTERN.exec(word)?.[1]?.split('.') ?? [];
  const lastGroup = groups.pop();
  if (lastGroup === undefined) {
    return [];
  }
  const leadingDigits = groups.join('');
  return [
    leadingDigits && buildExactAmountKey(`${leadingDigits}.${lastGroup}`),
    (!leadingDigits || lastGroup.length === 3) &&
      buildWholeAmountKey(leadingDigits + lastGroup),
  ].filter((key): key is string => Boolean(key));
}

function listRowKeys(row: Transaction): string[] {
  const amounts = [row.amount, row.localAmount, row.valueAUD].filter(
    (amount) => amount !== null
  );
  return [
    ...amounts.map(buildExactAmountKey),
    ...amounts.map(buildWholeAmountKey),
    `currency:${row.currency}`,
    `currency:${row.localCurrency}`,
    `kind:${getDisplayKind(row)}`,
    `state:${row.state}`,
    `category:${row.category}`,
    `country:${row.merchantCountry}`,
    ...(row.isCash ? ['tag:cash'] : []),
    ...(row.isWork ? ['tag:work'] : []),
  ];
}

function buildRowText(row: Transaction): string {
  const text = [
    row.merchantDisplayName?.replace(/ /g, ''),
    row.merchantDisplayName,
    row.merchantName,
    row.merchantCity,
    row.counterpartyName,
    row.reference,
    row.note,
  ].join(' ');
  const words = splitIntoWordParts(text).flatMap((parts) => [
    ...parts,
    parts.join(''),
  ]);
  return ` ${words.join(' ')}`;
}

/** Returns whether `row` matches each word of `search`, as text, an amount or a keyword. */
export function matchesSearch(row: Transaction, search: string): boolean {
  const rowText = buildRowText(row);
  const rowKeys = listRowKeys(row);

  function matchesText(word: string): boolean {
    return rowText.includes(PREFIX_PATTERN.test(word) ? ` ${word}` : word);
  }

  return splitIntoWordParts(search).every((parts) => {
    const word = parts.join('');
    const keys = [...listAmountKeys(word), ...listKeywordKeys(word)];
    return (
      matchesText(word) ||
      parts.every(matchesText) ||
      keys.some((key) => rowKeys.includes(key))
    );
  });
}
