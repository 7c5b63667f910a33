import { applyTextChange } from './numberEditing';

const AUD = { decimalPlaces: 2 };

test('the caret stays at a zero that is deleted among others', () => {
  const state = { value: '2000.00', selection: { start: 3, end: 3 } };

  const { selection } = applyTextChange(state, '2,00.00', AUD);

  expect(selection).toEqual({ start: 1, end: 1 });
});

test.each([
  ['after an inserted digit', '1250', '1,9250', 2],
  ['before a deleted separator', '1250', '1250', 1],
  ['at a deleted digit', '1250', '1,50', 1],
  ['after a decimal comma', '1250', '1,2,50', 3],
])('the caret is %s', (_, value, newText, expectedIndex) => {
  expect(applyTextChange({ value }, newText, AUD).selection).toEqual({
    start: expectedIndex,
    end: expectedIndex,
  });
});
