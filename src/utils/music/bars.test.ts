import { createTestScore } from '../../../test/support/music/scores';
import { findBarIndex, getSecondsPerQuarter, listBars, parseTimeSig } from './bars';

test('a pickup is bar 0', () => {
  const bars = listBars(createTestScore('D3 G3:3', { timeSig: '3/4', pickupBeats: 1 }));

  expect(bars.map((bar) => [bar.number, bar.durationBeats])).toEqual([
    [0, 1],
    [1, 3],
  ]);
});

test('a meter change sets the length of the following bars', () => {
  const meterChanges = [{ startBeat: 4, timeSig: '6/8' }];
  const bars = listBars(createTestScore('C3:4 D3:3 E3:3', { meterChanges }));

  expect(bars.map((bar) => bar.startBeat)).toEqual([0, 4, 7]);
});

test('a meter change inside a bar shortens that bar', () => {
  const meterChanges = [{ startBeat: 3, timeSig: '4/4' }];
  const bars = listBars(createTestScore('C3:3 D3:4', { meterChanges }));

  expect(bars.map((bar) => bar.durationBeats)).toEqual([3, 4]);
});

test('a beat on a barline belongs to the bar that starts there', () => {
  expect(findBarIndex(listBars(createTestScore('C3:4 D3:4 E3:4')), 4)).toBe(1);
});

test('tempo counts the beat unit', () => {
  expect(getSecondsPerQuarter(40, 1.5)).toBe(1);
});

test('a malformed time signature is rejected', () => {
  expect(() => parseTimeSig('0/4')).toThrow('got "0/4"');
});
