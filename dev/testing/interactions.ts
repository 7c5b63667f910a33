import { act, fireEvent, screen } from '@testing-library/react-native';

// Long enough for a debounce, a sheet's animation and the requests that follow them.
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 6;

/** Moves Jest's fake clock, which is both the phone's and the in-memory API's. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React commits between `act` calls, so a chain of requests and renders takes several. */
export async function waitUntilSettled(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function pressButton(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function openTab(name: string): Promise<void> {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}
