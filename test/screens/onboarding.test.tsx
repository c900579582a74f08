import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAudio } from '../support/fakes/fakeAudio';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

async function typeReferencePitch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Reference pitch in hertz'), text);
  await advanceTime(0);
}

test('the first launch opens Onboarding', async () => {
  await renderApp('/', { prefs: null });

  expect(screen.getByText('Welcome to Endpin')).toBeOnTheScreen();
});

test('the chosen reference pitch and level are stored', async () => {
  const app = await renderApp('/onboarding', { prefs: null });

  await pressButton('Get started');
  await typeReferencePitch('442');
  await pressButton('Continue');
  await pressButton(/^Returning/, 'radio');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(await app.repositories.prefs.load()).toMatchObject({
    a4Hz: 442,
    level: 'returning',
    onboardingDone: true,
  });
});

test.each(['414', '467', '', 'abc'])('the reference pitch "%s" is rejected', async (text) => {
  await renderApp('/onboarding/pitch', { prefs: null });

  await typeReferencePitch(text);
  await pressButton('Continue');

  expect(screen.getByText('Enter a whole number from 415 to 466.')).toBeOnTheScreen();
});

test('a reference pitch above 445 Hz shows the note on string tension', async () => {
  await renderApp('/onboarding/pitch', { prefs: null });

  await typeReferencePitch('446');

  expect(screen.getByText(/extra tension/)).toBeOnTheScreen();
});

test('denying the microphone still leads to Home', async () => {
  const audio = createFakeAudio({ permission: 'denied' });
  const app = await renderApp('/onboarding/microphone', { prefs: null, services: { audio } });

  await pressButton('Continue');

  expect(app.getPathname()).toBe('/');
});

test('a later launch skips Onboarding', async () => {
  const app = await renderApp('/onboarding');

  expect(app.getPathname()).toBe('/');
});
