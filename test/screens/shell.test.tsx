import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/screens/renderApp';

let mockShouldThrow = false;

jest.mock('@/components/paywall/BenefitList', () => ({
  BenefitList() {
    if (mockShouldThrow) {
      throw new Error('Simulated render failure');
    }
    return null;
  },
}));

test('an unknown link offers the way to Home', async () => {
  const app = await renderApp('/no-such-page');

  await pressButton('Go to Home');

  expect(app.getPathname()).toBe('/');
});

test('the error boundary recovers on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  mockShouldThrow = true;
  await renderApp('/paywall');
  mockShouldThrow = false;
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('retrying a screen that always throws leads to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp('/');
  await pressButton('Settings');
  mockShouldThrow = true;
  await pressButton(/^Get Endpin Pro/);

  await pressButton('Try again');
  consoleError.mockRestore();

  expect(screen.getByText('Start with open strings')).toBeOnTheScreen();
});

test('a storage failure at launch is not mistaken for a first launch', async () => {
  const app = await renderApp('/settings');

  app.storage.shouldFailRead = () => true;
  await app.relaunch('/settings');

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('the app starts when every write fails', async () => {
  const app = await renderApp('/settings');
  app.storage.entries.delete('endpin/activity');

  app.storage.shouldFailWrite = () => true;
  await app.relaunch('/settings');

  expect(screen.getByText('Tuning and listening')).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function failPrefsWrite() {
    const app = await renderApp('/settings');
    app.storage.shouldFailWrite = () => true;
    await pressButton('Note names', 'switch');
    app.storage.shouldFailWrite = () => false;
    return app;
  }

  test('is reported', async () => {
    await failPrefsWrite();

    expect(screen.getByText(/Couldn’t save your settings/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const app = await failPrefsWrite();

    await pressButton('Retry');

    expect(await app.repositories.prefs.load()).toMatchObject({ showNoteNames: true });
  });
});
