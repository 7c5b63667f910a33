import { screen } from '@testing-library/react-native';
import {
  Refusal,
  defineRoute,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing';

function defineRefusal(path, code, message) {
  return defineRoute('get', path, () => {
    throw new Refusal(422, code, message);
  });
}

async function openStatements(refusalRoute) {
  const exportFile = jest.fn();
  const { api } = await renderApp({
    services: { fileExporter: { exportFile } },
  });
  api.addRoutes(refusalRoute);
  await openTab('Profile');
  await pressButton('Statements');
  return { exportFile };
}

test('a statement that is too long cannot be downloaded', async () => {
  await openStatements(
    defineRefusal(
      '/statements/file',
      'statement_too_long',
      'Choose CSV instead.'
    )
  );

  expect(screen.getByText('Choose CSV instead.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeDisabled();
});

describe('a refused download', () => {
  const refusalRoute = defineRefusal(
    '/statements/download',
    'throttled',
    'Try again later.'
  );

  test("shows the server's message", async () => {
    await openStatements(refusalRoute);

    await pressButton('Save or share');

    expect(screen.getByText('Try again later.')).toBeVisible();
  });

  test('is not saved as a file', async () => {
    const { exportFile } = await openStatements(refusalRoute);

    await pressButton('Save or share');

    expect(exportFile).not.toHaveBeenCalled();
  });
});
