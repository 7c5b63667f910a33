import axe from 'axe-core';

const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';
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
  return page.evaluate(
    ([minSize, controlSelector]) => {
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
        ...listVisibleElements(controlSelector)
          .filter(isSmall)
          .map(
            (element) =>
              `touch target ${element.offsetWidth}x${element.offsetHeight}: ${getLabel(element)}`
          ),
        ...listVisibleElements(`${controlSelector}, [data-scaled-text]`)
          .filter(isOverflowing)
          .map((element) => `overflow: ${getLabel(element)}`),
      ];
    },
    [MIN_TOUCH_TARGET_SIZE, CONTROL_SELECTOR]
  );
}

/** Returns the controls that a toast or a notification banner overlaps. */
export function findCoveredControls(page) {
  return page.evaluate((controlSelector) => {
    const listVisibleElements = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]')
      );

    // A scroll view draws no part of a control outside its own bounds.
    const listClippingAncestors = ({ parentElement: parent }) =>
      parent === null
        ? []
        : [
            ...(getComputedStyle(parent).overflowY === 'visible'
              ? []
              : [parent]),
            ...listClippingAncestors(parent),
          ];

    const haveCommonArea = (elements) => {
      const boxes = elements.map((element) => element.getBoundingClientRect());
      const measureOverlap = (start, end) =>
        Math.min(...boxes.map((box) => box[end])) -
        Math.max(...boxes.map((box) => box[start]));
      return (
        measureOverlap('left', 'right') > 1 &&
        measureOverlap('top', 'bottom') > 1
      );
    };

    // An open sheet makes the screen below it inert.
    const getLayer = (element) => element.closest('[aria-modal=true]');

    return listVisibleElements('[role=status]').flatMap((toast) =>
      listVisibleElements(controlSelector)
        .filter(
          (control) =>
            !toast.contains(control) &&
            getLayer(control) === getLayer(toast) &&
            haveCommonArea([toast, control, ...listClippingAncestors(control)])
        )
        .map(
          (control) =>
            `covered control: ${control.ariaLabel ?? control.textContent}`
        )
    );
  }, CONTROL_SELECTOR);
}
