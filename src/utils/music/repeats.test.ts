import { expandRepeats } from './repeats';

/** Keys are one-letter bar names in written order. */
function getPlayingOrder(marksByBar) {
  const bars = Object.entries(marksByBar).map(([name, marks]) => ({ name, ...marks }));
  return expandRepeats(bars)
    .map((bar) => bar.name)
    .join('');
}

test('a repeat without an opening sign returns to the start', () => {
  expect(getPlayingOrder({ a: {}, b: { repeatCount: 2 }, c: {} })).toBe('ababc');
});

test('a repeat returns to its opening sign', () => {
  expect(getPlayingOrder({ a: {}, b: { startsRepeat: true }, c: { repeatCount: 3 } })).toBe(
    'abcbcbc',
  );
});

test('a second repeat without an opening sign starts after the first', () => {
  expect(getPlayingOrder({ a: { repeatCount: 2 }, b: { repeatCount: 2 } })).toBe('aabb');
});

test('each pass takes its own ending', () => {
  const bars = {
    a: {},
    b: { endings: [1] },
    c: { endings: [1], repeatCount: 2 },
    d: { endings: [2] },
    e: {},
  };

  expect(getPlayingOrder(bars)).toBe('abcade');
});

test('a da capo omits repeats and stops at the fine', () => {
  const bars = {
    a: {},
    b: { repeatCount: 2, isFine: true },
    c: { repeatCount: 2, jump: 'daCapo' },
  };

  expect(getPlayingOrder(bars)).toBe('ababccab');
});

test('a da capo takes the last ending', () => {
  const bars = {
    a: {},
    b: { endings: [1], repeatCount: 2 },
    c: { endings: [2], isFine: true },
    d: { jump: 'daCapo' },
  };

  expect(getPlayingOrder(bars)).toBe('abacdac');
});

test('a dal segno leaves for the coda', () => {
  const bars = {
    a: {},
    b: { isSegno: true },
    c: { isToCoda: true },
    d: { jump: 'dalSegno' },
    e: {},
  };

  expect(getPlayingOrder(bars)).toBe('abcdbce');
});

test('a dal segno with no segno is not taken', () => {
  expect(getPlayingOrder({ a: {}, b: { jump: 'dalSegno' } })).toBe('ab');
});
