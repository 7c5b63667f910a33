import { expect, test } from '@playwright/test';
import {
  findCoveredControls,
  findLayoutDefects,
  findWcagViolations,
} from './support/screenChecks';

const DEFECTS = [
  ['touch target', findLayoutDefects, '<p role="button">Pay</p>'],
  [
    'overflow',
    findLayoutDefects,
    '<p data-scaled-text style="width: 500px">Pay</p>',
  ],
  [
    'covered control',
    findCoveredControls,
    '<p role="button">Pay</p><p role="status" style="position: absolute; inset: 0">Saved</p>',
  ],
  ['color-contrast', findWcagViolations, '<p style="color: silver">Pay</p>'],
  ['label', findWcagViolations, '<input />'],
] as const;

for (const [defect, findDefects, html] of DEFECTS) {
  test(`the screenshot checks report "${defect}"`, async ({ page }) => {
    await page.setContent(html);

    expect(await findDefects(page)).toEqual([expect.stringContaining(defect)]);
  });
}
