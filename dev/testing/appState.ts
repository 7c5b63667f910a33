import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { waitUntilSettled } from './interactions';

/** Notifies the current listeners of AppState, which React Native's Jest preset records. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0
  );
  AppState.currentState = appState;
  act(() => activeCalls.forEach(([, listener]) => listener(appState)));
  await waitUntilSettled();
}
