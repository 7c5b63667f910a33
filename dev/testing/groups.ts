import { buildExpense, buildGroup } from '../in-memory-api/buildGroup';
import { pressButton, typeText } from './interactions';
import { renderApp } from './renderApp';

type RenderAppOptions = Parameters<typeof renderApp>[0];

/** Renders the app for a member of "Japan crew", which has one expense. */
export function renderAppWithGroup({
  state,
  ...options
}: RenderAppOptions = {}) {
  return renderApp({
    ...options,
    state: { groups: [buildGroup()], expenses: [buildExpense()], ...state },
  });
}

/** Opens "Japan crew" from Home. */
export async function openGroup(): Promise<void> {
  await pressButton('Split');
  await pressButton(/Japan crew/);
}

/** Adds an expense to the open group. */
export async function addExpense(
  title: string,
  amountText = '24'
): Promise<void> {
  await pressButton('Add');
  await typeText('Amount', amountText);
  await typeText("What's it for?", title);
  await pressButton('Save');
}
