import { render, screen } from '@testing-library/react-native';

import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';
import { assignFingering } from '@/utils/fingering/assignFingering';

import { createTestScore, parseNotes } from '../../../test/support/music/scores';
import { FingerboardCard } from './FingerboardCard';

const [gSharp, , e4] = assignFingering(parseNotes('G#3 A3 E4 F#4 G4'));

test('a screen reader hears the string, finger, position and extension', () => {
  render(<FingerboardCard note={gSharp} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Fingerboard. D string · 4th finger, First position, Forward extension',
  );
});

test('the heading follows a shift', () => {
  render(<FingerboardCard note={gSharp} />);
  screen.rerender(<FingerboardCard note={e4} />);

  expect(screen.getByText('Fourth position')).toBeOnTheScreen();
});

test('marked notes are drawn without the rest of the hand', () => {
  render(<FingerboardCard markedNotes={[gSharp]} />);

  expect(screen.getAllByText(/^\d$/)).toHaveLength(1);
});

test.each([
  [false, 'Down-bow · First position'],
  [true, 'Down-bow · 1st pos.'],
])('with isCompact %s, the second note of a slur is labelled %s', (isCompact, expectedLabel) => {
  const score = createTestScore('E3 F#3');
  score.notes[0].slur = 'start';
  score.notes[1].slur = 'stop';

  render(
    <FingerboardCard note={addFingeringAndBowing(score).notes[1]} showBow isCompact={isCompact} />,
  );

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
