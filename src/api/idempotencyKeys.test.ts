import { UnconfirmedWriteError, NetworkError } from './errors';
import { addIdempotencyKeys } from './idempotencyKeys';

const API_URL = 'https://curlew.test/api/v1';

/** 'succeeded', 'lost' for no response, or the code of the server's error. */
type Outcome = string;

/** Returns a function that sends "METHOD /path", and resolves to its key and error. */
function createSender() {
  let nextOutcome: Outcome;
  const transport = addIdempotencyKeys(API_URL, async () => {
    if (nextOutcome === 'lost') {
      throw new NetworkError('timeout');
    }
    const status = nextOutcome === 'succeeded' ? 200 : 422;
    return new Response(JSON.stringify({ code: nextOutcome }), { status });
  });

  return async (operation: string, outcome = 'succeeded', headers = {}) => {
    const [method, path] = operation.split(' ');
    const request = new Request(API_URL + path, { method, headers });
    nextOutcome = outcome;
    const result = await transport(request, 0).catch((error) => error);
    return { key: request.headers.get('Idempotency-Key'), result };
  };
}

let sendRequest: ReturnType<typeof createSender>;

async function getNextKey(operation: string): Promise<string | null> {
  return (await sendRequest(operation)).key;
}

beforeEach(() => {
  sendRequest = createSender();
});

test('a retry after a lost response has the same key', async () => {
  const { key } = await sendRequest('POST /me/password', 'lost');

  expect(key).not.toBeNull();
  expect(await getNextKey('POST /me/password')).toBe(key);
});

test('a retry after a first response of action_in_progress has the same key', async () => {
  const { key } = await sendRequest('POST /trips', 'action_in_progress');

  expect(await getNextKey('POST /trips')).toBe(key);
});

test.each(['step_up_required', 'action_in_progress', 'throttled'])(
  'the key outlasts a retry that gets %s',
  async (code) => {
    const { key } = await sendRequest('POST /me/emergency-code', 'lost');
    await sendRequest('POST /me/emergency-code', code);

    expect(await getNextKey('POST /me/emergency-code')).toBe(key);
  }
);

test.each(['succeeded', 'idempotency_key_reused', 'outcome_unknown'])(
  'the key ends with a retry whose outcome is %s',
  async (outcome) => {
    const { key } = await sendRequest('POST /trips', 'lost');
    await sendRequest('POST /trips', outcome);

    expect(await getNextKey('POST /trips')).not.toBe(key);
  }
);

test('the key outlasts a write to another resource', async () => {
  const { key } = await sendRequest('POST /me/password', 'lost');
  await sendRequest('PUT /push-token');

  expect(await getNextKey('POST /me/password')).toBe(key);
});

test('an action that is repeated after its opposite has a new key', async () => {
  const { key } = await sendRequest('POST /cards/1/unfreeze', 'lost');
  await sendRequest('POST /cards/1/freeze');

  expect(await getNextKey('POST /cards/1/unfreeze')).not.toBe(key);
});

test('a record that is created again after its deletion has a new key', async () => {
  const { key } = await sendRequest('POST /payees', 'lost');
  await sendRequest('DELETE /payees/1');

  expect(await getNextKey('POST /payees')).not.toBe(key);
});

test('a change of settings after a lost response has a new key', async () => {
  const { key } = await sendRequest('PATCH /cards/1/controls', 'lost');

  expect(await getNextKey('PATCH /cards/1/controls')).not.toBe(key);
});

test('a money action keeps its own key', async () => {
  const headers = { 'Idempotency-Key': 'key-1' };

  const { key } = await sendRequest('POST /swaps', 'succeeded', headers);

  expect(key).toBe('key-1');
});

test.each([
  ['POST /me/password', true],
  ['POST /quotes', false],
  ['GET /cards', false],
])('a lost %s is an unconfirmed write: %s', async (operation, expected) => {
  const { result } = await sendRequest(operation, 'lost');

  expect(result instanceof UnconfirmedWriteError).toBe(expected);
});
