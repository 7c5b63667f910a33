import { render, screen } from '@testing-library/react-native';
import { gradients } from '../../theme';
import { Gradient } from './Gradient';

const COLORS = gradients.virtualCard;

test.each([
  ['vertical', { x: 0, y: 1 }],
  ['diagonal', { x: 1, y: 1 }],
])(
  'a %s gradient passes its colours and end point to the native view',
  (direction, endPoint) => {
    render(<Gradient colors={COLORS} direction={direction} />);

    expect(screen.UNSAFE_getByType('RNLinearGradient').props).toMatchObject({
      colors: COLORS,
      endPoint,
    });
  }
);
