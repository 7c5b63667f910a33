import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { parseDecimalAmount } from '../../utils/parseAmount';
import { NumberInput } from './NumberInput';

const BACKSPACE = '<';
const AUD = { decimalPlaces: 2 };
const JPY = { decimalPlaces: 0 };
const KWD = { decimalPlaces: 3 };
const PRICE = { decimalPlaces: 2, isPrice: true };

let currentValue = '';

function StatefulInput({ numberFormat, initialValue = '' }) {
  const [value, setValue] = useState(initialValue);
  currentValue = value;
  return (
    <NumberInput
      aria-label="Amount"
      numberFormat={numberFormat}
      value={value}
      onChangeText={setValue}
    />
  );
}

function renderInput(numberFormat, initialValue = '') {
  render(
    <StatefulInput numberFormat={numberFormat} initialValue={initialValue} />
  );
}

function getInput() {
  return screen.getByLabelText('Amount');
}

function applyKey(text: string, key: string): string {
  return key === BACKSPACE ? text.slice(0, -1) : text + key;
}

function pressKeys(keys: string): void {
  for (const key of keys) {
    fireEvent.changeText(getInput(), applyKey(getInput().props.value, key));
  }
}

function selectRange(start: number, end = start): void {
  fireEvent(getInput(), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

function parseValue(format) {
  return parseDecimalAmount(currentValue, 'XXX', format);
}

const KEY_CASES = [
  ['1250', AUD, '1,250', '1250.00'],
  ['1250000.5', AUD, '1,250,000.5', '1250000.50'],
  ['12,50', AUD, '12.50', '12.50'],
  ['1250,50', AUD, '1,250.50', '1250.50'],
  [',5', AUD, '.5', '0.50'],
  ['1,250', AUD, '1,250', '1250.00'],
  ['1,250,000', AUD, '1,250,000', '1250000.00'],
  ['1,250.50', AUD, '1,250.50', '1250.50'],
  ['1.250,50', AUD, '1,250.50', '1250.50'],
  ['1,2500', AUD, '12,500', '12500.00'],
  ['1 250', AUD, '1,250', '1250.00'],
  ['$1,250.00', AUD, '1,250.00', '1250.00'],
  ['١٢٥٠', AUD, '1,250', '1250.00'],
  ['1250<', AUD, '125', '125.00'],
  ['12500<<', AUD, '125', '125.00'],
  ['12,505<', AUD, '12.50', '12.50'],
  ['1,3<250', AUD, '1,250', '1250.00'],
  ['1.250', PRICE, '1,250', '1250.00'],
  ['1.250.000', JPY, '1,250,000', '1250000'],
  ['1,250', KWD, '1.250', '1.250'],
  ['1250', KWD, '1,250', '1250.000'],
  ['1,250.500', KWD, '1,250.500', '1250.500'],
];

describe.each(KEY_CASES)(
  'the keys %s in the format %j',
  (keys, format, expectedText, expectedAmount) => {
    beforeEach(() => renderInput(format));

    test(`show ${expectedText}`, () => {
      pressKeys(keys);

      expect(getInput()).toHaveDisplayValue(expectedText);
    });

    test(`mean ${expectedAmount}`, () => {
      pressKeys(keys);

      expect(parseValue(format).amount).toBe(expectedAmount);
    });

    test('mean the same if the phone drops every regrouped text', () => {
      let nativeText = '';
      for (const key of keys) {
        nativeText = applyKey(nativeText, key);
        fireEvent.changeText(getInput(), nativeText);
      }

      expect(parseValue(format).amount).toBe(expectedAmount);
    });
  }
);

test('the keys 1.250 in a payment are rejected as ambiguous', () => {
  renderInput(AUD);

  pressKeys('1.250');

  expect(parseValue(AUD).errorCode).toBe('ambiguous');
});

test('a third decimal after four digits is not read as thousands', () => {
  renderInput(AUD);

  pressKeys('1250,505');

  expect(parseValue(AUD).errorCode).toBe('tooManyDecimals');
});

test('the keys 110,5 in a rate show 110.5', () => {
  renderInput({ referenceRate: '108' });

  pressKeys('110,5');

  expect(getInput()).toHaveDisplayValue('110.5');
});

test('a fast key after a regrouped text adds a digit', () => {
  renderInput(AUD, '1250');

  fireEvent.changeText(getInput(), '1,2500');
  fireEvent.changeText(getInput(), '1,25000');

  expect(parseValue(AUD).amount).toBe('125000.00');
});

test.each([
  ['deleting a separator', '1250', '1250', '1250.00'],
  ['deleting the first digit', '1250', ',250', '250.00'],
  ['deleting an inner digit', '12500', '12,00', '1200.00'],
  ['deleting a range', '1250000', '1,25', '125.00'],
  ['deleting the decimal point', '12,50', '1250', '1250.00'],
  ['inserting a digit', '1250', '1,9250', '19250.00'],
  ['inserting a decimal comma', '1250', '1,2,50', '12.50'],
  ['replacing a digit', '1250.00', '3,250.00', '3250.00'],
  ['pasting digits', '1250', '1,25000', '125000.00'],
  ['pasting a price', '', '$1,250.00', '1250.00'],
  ['pasting over the text', '12500', '12,99', '12.99'],
])('%s changes %j, shown as %j, to %s', (_, value, newText, expectedAmount) => {
  renderInput(AUD, value);

  fireEvent.changeText(getInput(), newText);

  expect(parseValue(AUD).amount).toBe(expectedAmount);
});

test('12,50 pasted over a selected 12,500 is not a backspace', () => {
  renderInput(AUD, '12500');
  selectRange(0, 6);

  fireEvent.changeText(getInput(), '12,50');

  expect(parseValue(AUD).amount).toBe('12.50');
});

test('99 pasted over the 250 of 1,250 is not read as cents', () => {
  renderInput(AUD, '1250');
  selectRange(2, 5);

  fireEvent.changeText(getInput(), '1,99');

  expect(parseValue(AUD).amount).toBe('199.00');
});

test('two fast inner backspaces leave no decimal comma', () => {
  renderInput(AUD, '12345');
  selectRange(5);

  fireEvent.changeText(getInput(), '12,35');
  fireEvent.changeText(getInput(), '12,5');

  expect(parseValue(AUD).amount).toBe('125.00');
});

test('backspace after a pasted 1,250 leaves 125', () => {
  renderInput(AUD);
  fireEvent.changeText(getInput(), '1,250');

  pressKeys(BACKSPACE);

  expect(parseValue(AUD).amount).toBe('125.00');
});

test('zeros stay when the digit before them is deleted', () => {
  renderInput(AUD, '100000');

  fireEvent.changeText(getInput(), '00,000');

  expect(getInput()).toHaveDisplayValue('00000');
});

test('text that is no number is shown as typed', () => {
  renderInput(AUD);

  pressKeys('1,,5');

  expect(getInput()).toHaveDisplayValue('1,,5');
});

test('grouped digits keep their value in a currency with three decimals', () => {
  renderInput(AUD);
  pressKeys('1250');

  screen.rerender(<StatefulInput numberFormat={KWD} />);

  expect(parseValue(KWD).amount).toBe('1250.000');
});
