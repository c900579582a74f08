import { createTestReview } from '../../../test/support/records/summary';
import { listFaultGroups } from './faultGroups';
import { describeFaultGroup } from './faultText';

const FLAT = { centsOff: -18 };
const LATE = { onsetErrorMs: 130 };

function describeFaults(melody, outcomes) {
  const review = createTestReview(melody, outcomes);
  return listFaultGroups(review).map((group) => describeFaultGroup(group, review));
}

test.each([
  ['Flat twice', '3rd finger: toward the bridge', '−18 ¢', 'F#3 F#3', [FLAT, FLAT]],
  ['Sharp in bar 1', '1st finger: toward the scroll', '+14 ¢', 'E3', [{ centsOff: 14 }]],
  ['Flat 3 times', 'Check the D string’s tuning', '−18 ¢', 'D3 D3 D3', [FLAT, FLAT, FLAT]],
  ['Flat in bar 1', 'Uneven bow weight can bend the pitch', '−18 ¢', 'D3 D3 D3', [FLAT]],
  ['Played G in bar 1', 'It is 3rd finger on the D string', '+96 ¢', 'F#3', [{ centsOff: 96 }]],
  [
    'Wavered in bar 1',
    'Keep the bow’s speed and weight even',
    '55% held',
    'E3',
    [{ inTuneFraction: 0.55 }],
  ],
  [
    'Played C sharp twice',
    'Check the D string’s tuning',
    '−70 ¢',
    'D3 D3',
    [{ centsOff: -70 }, { centsOff: -70 }],
  ],
  ['Played E in bar 1', 'It is the open D string', '+200 ¢', 'D3', [{ centsOff: 200 }]],
  ['Missed in bar 2', 'The note before it was held on', '', 'D3:4 E3', [{}, 'missed']],
  ['Late in bar 1', 'Cross to the G string sooner', '+130 ms', 'E3 A2', [{}, LATE]],
  ['Late in bar 1', 'Start the shift sooner', '+130 ms', 'D2 G4', [{}, LATE]],
])('%s: %s', (title, advice, amount, melody, outcomes) => {
  expect(describeFaults(melody, outcomes)).toEqual([{ title, advice, amount }]);
});

test('a string crossing is not blamed when the note is also late without one', () => {
  const [{ advice }] = describeFaults('E3 A2 A2', [{}, LATE, LATE]);
  expect(advice).toBe('Have it ready just before the beat');
});

test('a shift is not blamed when a rest leaves time for it', () => {
  const [{ advice }] = describeFaults('D2 r:2 G4', [{}, LATE]);
  expect(advice).toBe('Have it ready just before the beat');
});

test('an open string that is sharp as often as flat is not called out of tune', () => {
  const [{ advice }] = describeFaults('D3 D3', [FLAT, { centsOff: 18 }]);
  expect(advice).toBe('Uneven bow weight can bend the pitch');
});

test('a note that is both flat and late is listed for each', () => {
  const titles = describeFaults('E3', [{ ...FLAT, ...LATE }]).map(({ title }) => title);
  expect(titles).toEqual(['Flat in bar 1', 'Late in bar 1']);
});

test('the most frequent fault comes first', () => {
  expect(describeFaults('E3 G3 G3', [FLAT, LATE, LATE])[0].title).toBe('Late twice');
});
