import axe from 'axe-core';

const MIN_TOUCH_TARGET_SIZE = 44;
// The rules that apply to a phone app too. The others concern HTML documents.
const AXE_RULES = [
  'color-contrast',
  'label',
  'button-name',
  'link-name',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
];

/** Returns low-contrast text and unlabelled controls. */
export async function findWcagViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run(
      { exclude: '[aria-hidden=true]' },
      {
        runOnly,
        resultTypes: ['violations'],
        elementRef: true,
        selectors: false,
        iframes: false,
      }
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ element, html, any: checks }) => {
        const contrastRatio = checks[0]?.data?.contrastRatio ?? '';
        return `${id} ${contrastRatio}: ${element.textContent || html}`;
      })
    );
  }, AXE_RULES);
}

/** Returns small touch targets, and text or controls that overflow the screen sideways. */
export function findLayoutDefects(page) {
  return page.evaluate((minSize) => {
    const CONTROLS =
      'input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';

    const listVisibleElements = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]')
      );

    const getLabel = (element) =>
      (element.ariaLabel ?? element.textContent).slice(0, 60);

    const isInHorizontalScrollView = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement));

    const isOverflowing = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        !isInHorizontalScrollView(element)
      );
    };

    const isSmall = (element) =>
      Math.min(element.offsetWidth, element.offsetHeight) < minSize;

    return [
      ...listVisibleElements(CONTROLS)
        .filter(isSmall)
        .map(
          (element) =>
            `touch target ${element.offsetWidth}x${element.offsetHeight}: ${getLabel(element)}`
        ),
      ...listVisibleElements(`${CONTROLS}, [data-scaled-text]`)
        .filter(isOverflowing)
        .map((element) => `overflow: ${getLabel(element)}`),
    ];
  }, MIN_TOUCH_TARGET_SIZE);
}
