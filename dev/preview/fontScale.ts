// Emulates the phone's text size setting. react-native-web always reports a font scale of 1,
// and drops `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
import { Dimensions, Text, TextInput } from 'react-native';
import type { TextProps } from 'react-native';

const MIN_FITTED_SCALE = 0.3;
const FITTING_STEP = 0.95;

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

let fontScale = 1;

// Added before the app's listeners, so `useWindowDimensions` receives the edited value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Returns the props of the `Text` or `TextInput` that rendered `element`, if one did. */
function getTextProps(element: HTMLElement): TextProps | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$')
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
}

function getTextScale(props: TextProps): number {
  return props.allowFontScaling === false
    ? 1
    : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function shrinkToFit(element: HTMLElement) {
  let scale = 1;
  while (
    element.scrollWidth > element.clientWidth &&
    scale > MIN_FITTED_SCALE
  ) {
    scale *= FITTING_STEP;
    element.style.setProperty('--fitted-scale', String(scale));
  }
}

export function setFontScale(newFontScale: number) {
  fontScale = newFontScale;
  window.visualViewport!.dispatchEvent(new Event('resize'));
}

/** Sizes the mounted text as a phone would, through the `data-scaled-text` rule in preview.css. */
export function scaleText() {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir], [dir] span'),
  ].flatMap((element) => {
    const props = getTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return props ? { element, props, fontSize, lineHeight } : [];
  });

  for (const { element, props, fontSize, lineHeight } of texts) {
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--text-scale', String(getTextScale(props)));
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal'
        ? lineHeight
        : `calc(${lineHeight} * var(--text-scale))`
    );
    element.dataset.scaledText = '';
  }
  texts
    .filter(({ props }) => props.adjustsFontSizeToFit)
    .forEach(({ element }) => shrinkToFit(element));
}

export function unscaleText() {
  for (const element of document.querySelectorAll<HTMLElement>(
    '[data-scaled-text]'
  )) {
    element.style.removeProperty('--fitted-scale');
    delete element.dataset.scaledText;
  }
}
