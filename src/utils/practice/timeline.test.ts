import { createTestScore } from '../../../test/support/music/scores';
import { listBars } from '../music/bars';
import { getFullRange, selectPassage } from './barRange';
import { createTimeline } from './timeline';

function createTestTimeline(score, { range, hasCountIn = true } = {}) {
  const bars = listBars(score);
  const passage = selectPassage({ score, bars }, range ?? getFullRange(bars));
  return createTimeline(passage, {
    tempo: 60,
    beatUnit: score.beatUnit,
    startTimeSec: 0,
    hasCountIn,
  });
}

function listCountInNumbers(timeline) {
  return timeline.beats.filter((beat) => beat.isCountIn).map((beat) => beat.number);
}

test('the count-in is one bar', () => {
  const timeline = createTestTimeline(createTestScore('D3:3', { timeSig: '3/4' }));

  expect(listCountInNumbers(timeline)).toEqual([1, 2, 3]);
  expect(timeline.firstBeatTimeSec).toBe(3);
});

test('the count continues up to a pickup', () => {
  const score = createTestScore('D3 G3:3', { timeSig: '3/4', pickupBeats: 1 });

  expect(listCountInNumbers(createTestTimeline(score))).toEqual([1, 2, 3, 1, 2]);
});

test('a pickup shorter than a beat starts between two clicks', () => {
  const score = createTestScore('D3:0.5 G3:2', { timeSig: '2/4', pickupBeats: 0.5 });

  expect(createTestTimeline(score).firstBeatTimeSec).toBe(3.5);
});

test('6/8 in dotted quarters has two clicks a bar', () => {
  const timeline = createTestTimeline(createTestScore('D3:3', { timeSig: '6/8', beatUnit: 1.5 }));

  expect(timeline.beats.map((beat) => [beat.timeSec, beat.number])).toEqual([
    [0, 1],
    [1, 2],
    [2, 1],
    [3, 2],
  ]);
});

test('a bar of one beat is counted in twice', () => {
  const score = createTestScore('D3:1.5', { timeSig: '3/8', beatUnit: 1.5 });

  expect(listCountInNumbers(createTestTimeline(score))).toEqual([1, 1]);
});

test('the count-in uses the meter of the starting bar', () => {
  const score = createTestScore('D3:4 G3:2', { meterChanges: [{ startBeat: 4, timeSig: '2/4' }] });
  const timeline = createTestTimeline(score, { range: { fromBar: 2, toBar: 2 } });

  expect(listCountInNumbers(timeline)).toEqual([1, 2]);
});

test('no click follows the last note', () => {
  expect(createTestTimeline(createTestScore('D3:2')).beats).toHaveLength(6);
});

test('without a count-in a pickup starts at once', () => {
  const score = createTestScore('D3 G3:4', { pickupBeats: 1 });

  expect(createTestTimeline(score, { hasCountIn: false }).beats[0]).toEqual({
    timeSec: 0,
    barNumber: 0,
    number: 4,
    beatsPerBar: 4,
    isCountIn: false,
  });
});
