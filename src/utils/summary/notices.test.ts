import {
  createIdeaScore,
  createPlayedSession,
  createTestReview,
} from '../../../test/support/records/summary';
import { listFaultGroups } from './faultGroups';
import { describeScoreStatus, describeTuning } from './notices';
import { createSessionReview } from './sessionReview';

function getTuningNotice(melody, deviationsCents) {
  const outcomes = deviationsCents.map((centsOff) => ({ centsOff }));
  return describeTuning(listFaultGroups(createTestReview(melody, outcomes)));
}

test('each open string that is off is named', () => {
  expect(getTuningNotice('A3 D3 G2', [20, 0, -20])).toBe('Your G and A strings may need tuning.');
});

test('a string around a quarter tone flat is named, although some readings are another note', () => {
  expect(getTuningNotice('D3 D3 D3', [-48, -52, -55])).toBe('Your D string may need tuning.');
});

test('a fingered note says nothing about its string’s tuning', () => {
  expect(getTuningNotice('E3 E3', [-20, -20])).toBeNull();
});

test('an earlier day’s drill is not reported as deleted music', () => {
  const session = createPlayedSession(createIdeaScore('E3', { id: 'drill-2027-01-01' }));
  expect(describeScoreStatus(createSessionReview(session, null))).toMatch(/latest drill/);
});
