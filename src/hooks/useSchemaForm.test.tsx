import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod/mini';
import { ServicesContext } from '../services';
import { useSchemaForm } from './useSchemaForm';

function ServicesProvider({ children }) {
  return <ServicesContext value={{}}>{children}</ServicesContext>;
}

async function getFieldError(fieldSchema, value: unknown) {
  const schema = z.object({ field: fieldSchema });
  const { result } = renderHook(
    () =>
      useSchemaForm({
        schema,
        defaultValues: { field: value },
        onSubmit: jest.fn(),
      }),
    { wrapper: ServicesProvider }
  );
  await act(() => result.current.submit());
  return result.current.form.getFieldState('field').error?.message;
}

test.each([
  ['a missing value', z.string(), undefined, "This can't be left empty"],
  [
    'empty text',
    z.string().check(z.minLength(1)),
    '',
    "This can't be left empty",
  ],
  [
    'long text',
    z.string().check(z.maxLength(3)),
    'long',
    'Keep it to 3 characters',
  ],
  [
    'an unknown option',
    z.enum(['a']),
    'b',
    "That doesn't look right. Check it and try again",
  ],
])(
  "%s is not rejected with zod's message",
  async (_, fieldSchema, value, expectedMessage) => {
    expect(await getFieldError(fieldSchema, value)).toBe(expectedMessage);
  }
);

test('a check keeps its own message', async () => {
  const fieldSchema = z.string().check(z.minLength(1, 'Enter a title'));

  expect(await getFieldError(fieldSchema, '')).toBe('Enter a title');
});
