import { addPass } from './practiceAttempt';

const START_TIME = new Date('2027-01-04T20:00:00Z');

/** `verdicts` belong to consecutive notes. Without `resumeNoteIndex` the pass reached its end. */
function createPass(verdicts, { firstNoteIndex = 0, ...overrides } = {}) {
  return {
    noteResults: verdicts.map((verdict, index) => ({
      noteIndex: firstNoteIndex + index,
      centsOff: 0,
      onsetErrorMs: 0,
      verdict,
    })),
    timingMode: 'measured',
    durationSec: 5,
    resumeNoteIndex: null,
    startedAt: START_TIME,
    tempo: 60,
    ...overrides,
  };
}

function addPasses(...passes) {
  return passes.reduce(
    (attempt, { startedAt, tempo, ...result }, index) =>
      addPass(attempt, result, { id: `pass-${index + 1}`, startedAt, tempo }),
    null,
  );
}

function listVerdicts(attempt) {
  return attempt.noteResults.map(({ verdict }) => verdict);
}

describe('a pause', () => {
  test('during the count-in creates no attempt', () => {
    expect(addPasses(createPass([], { resumeNoteIndex: 0 }))).toBeNull();
  });

  test('does not count the silence before it as unsure notes', () => {
    const attempt = addPasses(createPass(['flat', 'unsure', 'unsure'], { resumeNoteIndex: 1 }));

    expect(listVerdicts(attempt)).toEqual(['flat']);
  });

  test('after nothing but unclear notes still gives a partial attempt', () => {
    expect(addPasses(createPass(['unsure'], { resumeNoteIndex: 0 })).isPartial).toBe(true);
  });
});

describe('resuming', () => {
  const pausedPass = createPass(['inTune', 'flat'], { resumeNoteIndex: 2 });
  const createResumedPass = (overrides) =>
    createPass(['sharp', 'late'], { firstNoteIndex: 1, ...overrides });

  test('to the end completes the same attempt', () => {
    expect(addPasses(pausedPass, createResumedPass())).toMatchObject({
      id: 'pass-1',
      isPartial: false,
      durationSec: 10,
    });
  });

  test('keeps only the later result of a replayed note', () => {
    expect(listVerdicts(addPasses(pausedPass, createResumedPass()))).toEqual([
      'inTune',
      'sharp',
      'late',
    ]);
  });

  test('at a faster tempo records the slower one', () => {
    expect(addPasses(pausedPass, createResumedPass({ tempo: 120 })).tempo).toBe(60);
  });

  test('without headphones keeps the steadiness caveat of the earlier notes', () => {
    const attempt = addPasses({ ...pausedPass, timingMode: 'steadiness' }, createResumedPass());

    expect(attempt.timingMode).toBe('steadiness');
  });

  test('without playing keeps the earlier results', () => {
    const silentPass = createPass(['unsure', 'unsure'], { resumeNoteIndex: 0 });

    expect(listVerdicts(addPasses(pausedPass, silentPass))).toEqual(['inTune', 'flat']);
  });

  test('on the next morning starts a new attempt', () => {
    const startedAt = new Date('2027-01-05T08:00:00Z');

    expect(addPasses(pausedPass, createResumedPass({ startedAt }))).toMatchObject({
      id: 'pass-2',
      startedAt,
    });
  });
});

describe('a loop', () => {
  const firstPass = createPass(['flat', 'flat']);

  test('keeps its latest complete pass', () => {
    const attempt = addPasses(firstPass, createPass(['inTune', 'sharp']));

    expect(listVerdicts(attempt)).toEqual(['inTune', 'sharp']);
  });

  test('records the tempo of the pass that it keeps', () => {
    expect(addPasses(firstPass, createPass(['flat', 'flat'], { tempo: 90 })).tempo).toBe(90);
  });

  test.each([
    ['is paused', createPass(['inTune'], { resumeNoteIndex: 1 })],
    ['falls silent halfway', createPass(['inTune', 'unsure'])],
    ['is silent', createPass(['unsure', 'unsure'])],
  ])('keeps a complete pass when the next one %s', (_, nextPass) => {
    expect(addPasses(firstPass, nextPass)).toMatchObject({
      noteResults: firstPass.noteResults,
      isPartial: false,
    });
  });

  test('adds no practice time for a silent pass', () => {
    expect(addPasses(firstPass, createPass(['unsure', 'unsure'])).durationSec).toBe(5);
  });

  test('prefers a paused pass to a first one that the player missed', () => {
    const attempt = addPasses(
      createPass(['unsure', 'unsure']),
      createPass(['inTune'], { resumeNoteIndex: 1 }),
    );

    expect(listVerdicts(attempt)).toEqual(['inTune', 'unsure']);
  });
});
