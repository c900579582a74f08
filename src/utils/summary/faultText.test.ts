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
  ['Flat 3 times', 'Tune the D string', '−18 ¢', 'D3 D3 D3', [FLAT, FLAT, FLAT]],
  ['Flat in bar 1', 'Uneven bow weight can bend the pitch', '−18 ¢', 'D3 D3 D3', [FLAT]],
  ['Played G in bar 1', 'It is 3rd finger on the D string', '+96 ¢', 'F#3', [{ centsOff: 96 }]],
  [
    'Wavered in bar 1',
    'Keep the bow’s speed and weight even',
    '55% held',
    'E3',
    [{ inTuneFraction: 0.55 }],
  ],
  ['Missed in bar 2', 'The note before it was held on', '', 'D3:4 E3', [{}, 'missed']],
  ['Late in bar 1', 'Cross to the G string sooner', '+130 ms', 'E3 A2', [{}, LATE]],
  ['Late in bar 1', 'Start the shift sooner', '+130 ms', 'D2 G4', [{}, LATE]],
])('%s: %s', (title, advice, amount, melody, outcomes) => {
  expect(describeFaults(melody, outcomes)).toEqual([{ title, advice, amount }]);
});

test('a note that is both flat and late is listed for each', () => {
  const titles = describeFaults('E3', [{ ...FLAT, ...LATE }]).map(({ title }) => title);
  expect(titles).toEqual(['Flat in bar 1', 'Late in bar 1']);
});

test('the most frequent fault comes first', () => {
  expect(describeFaults('E3 G3 G3', [FLAT, LATE, LATE])[0].title).toBe('Late twice');
});
