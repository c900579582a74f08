import { screen } from '@testing-library/react-native';

import { createFakeAudio } from '../support/fakes/fakeAudio';
import { createTestProgress } from '../support/records/lessons';
import { getDrawnVerdict, layOutNotation } from '../support/screens/notation';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

const D3_HZ = 146.83;
const E3_HZ = 164.81;
const F_SHARP_3_HZ = 185;
const STREAM_START_MS = 200;

async function renderStep(lessonId, stepNumber, options = {}) {
  const app = await renderApp(`/lesson/${lessonId}`, {
    prefs: { level: 'experienced' },
    ...options,
  });
  for (let count = 1; count < stepNumber; count += 1) {
    await pressButton('Next');
  }
  return app;
}

/** Opens "Find F sharp", whose example is D, E, F sharp, and starts "Hear it" or "Try it". */
async function startExample(buttonName, options) {
  const app = await renderStep('third-finger', 2, options);
  layOutNotation();
  await pressButton(buttonName);
  await advanceTime(STREAM_START_MS);
  return app;
}

async function playTones(audio, frequenciesHz) {
  for (const hz of frequenciesHz) {
    audio.playTone(hz, 1);
    await advanceTime(1000);
  }
  await advanceTime(1000);
}

test('the previous-step button returns to the step before', async () => {
  await renderStep('first-notes', 2);
  await pressButton('Previous step');
  expect(screen.getByText('Meet your cello')).toBeOnTheScreen();
});

test('the step count leaves out the exercise', async () => {
  await renderStep('first-notes', 3);
  expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
});

test('an unfinished lesson reopens at the step where it was left', async () => {
  const app = await renderStep('first-notes', 3);
  await app.relaunch();
  await pressButton('Continue');
  expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
});

test('a step shows the string, finger and position of its note', async () => {
  await renderStep('third-finger', 2);
  expect(
    screen.getByRole('img', { name: /D string · 3rd finger, First position/ }),
  ).toBeOnTheScreen();
});

test('a bow diagram names its contact point', async () => {
  await renderStep('contact-point', 1);
  expect(screen.getByText('Halfway point')).toBeOnTheScreen();
});

test('a self-check can be ticked', async () => {
  await renderStep('first-notes', 3);
  await pressButton(/^The lowest peg/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /^The lowest peg/ })).toBeChecked();
});

test('going back from the tuner returns to the same step', async () => {
  await renderStep('first-notes', 6);
  await pressButton(/^Open the tuner/);
  expect(screen.getByText('Tuner')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('Check the two strings')).toBeOnTheScreen();
});

test('an unknown lesson id shows a way home', async () => {
  await renderApp('/lesson/no-such-lesson');
  expect(screen.getByText('Lesson not found')).toBeOnTheScreen();
});

describe('"Hear it"', () => {
  test('plays the notes of the example', async () => {
    const { audio } = await startExample('Hear it');
    await advanceTime(4000);
    expect(audio.sounds.map(({ hz }) => Math.round(hz))).toEqual([147, 165, 185]);
  });

  test('reports a busy output', async () => {
    await startExample('Hear it', { services: { audio: createFakeAudio({ isBusy: true }) } });
    expect(screen.getByText(/^Couldn’t play the notes/)).toBeOnTheScreen();
  });

  test('clears that report once the output starts', async () => {
    const audio = createFakeAudio({ isBusy: true });
    await startExample('Hear it', { services: { audio } });
    audio.hardware.isBusy = false;
    await pressButton('Hear it');
    expect(screen.queryByText(/^Couldn’t play the notes/)).toBeNull();
  });

  test('turns the microphone off', async () => {
    const { audio } = await startExample('Try it');
    await pressButton('Hear it');
    await advanceTime(STREAM_START_MS);
    expect(audio.getActiveMode()).toBe('playback');
  });
});

describe('"Try it"', () => {
  test('confirms an example that was played in tune', async () => {
    const { audio } = await startExample('Try it');
    await playTones(audio, [D3_HZ, E3_HZ, F_SHARP_3_HZ]);
    expect(screen.getByText('Every note landed within 10 cents.')).toBeOnTheScreen();
  });

  test('colours each note by its verdict', async () => {
    const { audio } = await startExample('Try it');
    await playTones(audio, [D3_HZ, E3_HZ, F_SHARP_3_HZ * 2 ** (-25 / 1200)]);
    expect([0, 1, 2].map(getDrawnVerdict)).toEqual(['inTune', 'inTune', 'flat']);
  });

  test('says that listening is unclear after a long silence', async () => {
    await startExample('Try it');
    await advanceTime(7000);
    expect(screen.getByText('Listening unclear')).toBeOnTheScreen();
  });

  test('releases the microphone after the last note', async () => {
    const { audio } = await startExample('Try it');
    await playTones(audio, [D3_HZ, E3_HZ, F_SHARP_3_HZ]);
    await advanceTime(0);
    expect(audio.getActiveMode()).toBeNull();
  });

  test('releases the microphone on leaving the step', async () => {
    const { audio } = await startExample('Try it');
    await pressButton('Next');
    expect(audio.getActiveMode()).toBeNull();
  });

  test('shows the permission card when the microphone is denied', async () => {
    await startExample('Try it', {
      services: { audio: createFakeAudio({ permission: 'denied' }) },
    });
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('a question', () => {
  test('describes its staff to a screen reader without naming the notes', async () => {
    await renderStep('open-strings-on-the-staff', 3);
    layOutNotation();
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Bass clef. Four quarter notes on the middle line.',
    );
  });

  test.each([
    ['G', /^The notes are on the middle line/],
    ['D', 'The middle line is D.'],
  ])('responds to the choice %s', async (choice, expectedText) => {
    await renderStep('open-strings-on-the-staff', 3);
    await pressButton(choice, 'radio');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the exercise page', () => {
  function renderAttemptedLesson(attemptCount) {
    return renderApp('/lesson/first-notes', {
      seedStorage: ({ lessonProgress }) =>
        lessonProgress.save([createTestProgress('first-notes', { attemptCount })]),
    });
  }

  test('is where an attempted lesson reopens, and leads to Practice', async () => {
    const app = await renderAttemptedLesson(1);
    await pressButton('Start exercise');
    expect(app.getPathname()).toBe('/practice/first-steps');
  });

  test('does not offer "Move on for now" after one attempt', async () => {
    await renderAttemptedLesson(1);
    expect(screen.queryByText('Move on for now')).toBeNull();
  });

  test('opens the next lesson with "Move on for now" after two attempts', async () => {
    await renderAttemptedLesson(2);
    await pressButton('Move on for now');
    expect(screen.getByText('The two low strings')).toBeOnTheScreen();
  });
});
