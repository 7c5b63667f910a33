import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
  typeText,
} from '../../dev/testing';
import { AppText } from '../components';

// An element gets a new props object whenever its parent renders.
function listTextProps() {
  return screen.UNSAFE_getAllByType(AppText).map(({ props }) => props);
}

test('a countdown tick renders only the countdown', async () => {
  await renderApp();
  await pressButton('Swap');
  await typeText('You swap', '50');
  // Each amount field renders once more when its text has stopped changing.
  await advanceTime(2_000);
  const earlierProps = listTextProps();

  await advanceTime(1_000);

  const renderedTexts = listTextProps()
    .filter((props) => !earlierProps.includes(props))
    .map(({ children }) => children);
  expect(renderedTexts).toEqual(['Rate held for', '27 s']);
});
