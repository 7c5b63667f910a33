import { applyRangeEdit } from './numberEditing';

const AUD = { decimalPlaces: 2 };

test.each([
  ['after an inserted digit', '1250', '1,9250', 2],
  ['before a deleted separator', '1250', '1250', 1],
  ['at a deleted digit', '1250', '1,50', 1],
  ['after a decimal comma', '1250', '1,2,50', 3],
])('the caret is %s', (_, value, newText, expectedIndex) => {
  expect(applyRangeEdit(value, newText, AUD).caretIndex).toBe(expectedIndex);
});
