import { POLL_STATE_KEY } from '../../../api/sessionStorage';
import type { Schemas } from '../../../api/types';
import { tokenStore } from '../tokenStore';

const MAX_SEEN_ID_COUNT = 200;
// Android keeps at most 50 notifications of one app.
const MAX_DISPLAYED_COUNT = 50;

/** One keychain item, which exists only while its login does. Each list is newest first. */
export interface PollState extends Readonly<Schemas['PollToken']> {
  /** The notifications that were displayed, or shown in the app. */
  readonly seenIds: string[];
  /** The displayed notifications that the user has not yet tapped. */
  readonly displayed: Schemas['Notification'][];
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** A poll, a tap and a sign-out can overlap, so operations on the state run one at a time. */
function enqueueOperation<Result>(
  operation: () => Promise<Result>
): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

async function readItem(): Promise<PollState | null> {
  return JSON.parse((await tokenStore.getItem(POLL_STATE_KEY)) ?? 'null');
}

function writeItem(state: PollState): Promise<void> {
  const cappedState: PollState = {
    ...state,
    seenIds: [...new Set(state.seenIds)].slice(0, MAX_SEEN_ID_COUNT),
    displayed: state.displayed.slice(0, MAX_DISPLAYED_COUNT),
  };
  return tokenStore.setItem(POLL_STATE_KEY, JSON.stringify(cappedState));
}

export function readPollState(): Promise<PollState | null> {
  return enqueueOperation(readItem);
}

export function createPollState(
  pollToken: Schemas['PollToken']
): Promise<void> {
  return enqueueOperation(() =>
    writeItem({ ...pollToken, seenIds: [], displayed: [] })
  );
}

/** Resolves to the state before the update, or to null if there is no state to update. */
export function updatePollState(
  getChanges: (state: PollState) => Partial<PollState>
): Promise<PollState | null> {
  return enqueueOperation(async () => {
    const state = await readItem();
    if (state) {
      await writeItem({ ...state, ...getChanges(state) });
    }
    return state;
  });
}

export function deletePollState(): Promise<void> {
  return enqueueOperation(() => tokenStore.removeItem(POLL_STATE_KEY));
}
