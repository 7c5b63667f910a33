import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const BADGE_OPACITY = 0.14;
const TEXT_COLORS = [
  'text',
  'text-muted',
  'accent',
  'success',
  'warning',
  'danger',
  'food',
  'drinks',
  'transport',
  'accommodation',
];

function parseColor(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

// The relative luminance and contrast ratio of WCAG 2.2.
function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))(
  'in the $colorScheme colour scheme',
  ({ colors, tints }) => {
    describe.each(['background', 'surface'])('on %s', (backgroundName) => {
      const background = parseColor(colors[backgroundName]);

      test.each(TEXT_COLORS)(
        '%s meets WCAG AA, even on its own badge',
        (name) => {
          const foreground = parseColor(colors[name]);
          const tint = parseColor(tints[name]);
          const badge = background.map(
            (value, index) => value + (tint[index] - value) * BADGE_OPACITY
          );

          expect(computeContrast(foreground, badge)).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST
          );
        }
      );
    });
  }
);
