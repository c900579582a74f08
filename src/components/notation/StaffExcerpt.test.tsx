import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';

import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';

import { createTestScore } from '../../../test/support/music/scores';
import { layOutNotation } from '../../../test/support/screens/notation';
import { StaffExcerpt } from './StaffExcerpt';

const SCORE = addFingeringAndBowing(createTestScore('D3 E3 F#3 G3'));

function renderExcerpt(props) {
  render(<StaffExcerpt score={SCORE} {...props} />);
  layOutNotation();
}

function listDrawnTexts() {
  return screen.UNSAFE_queryAllByType(Text).map((text) => text.props.children);
}

test('shows finger numbers by default', () => {
  renderExcerpt();
  expect(listDrawnTexts()).toEqual(['0', '1', '3', '4']);
});

test('hides finger numbers on request', () => {
  renderExcerpt({ showFingers: false });
  expect(listDrawnTexts()).toEqual([]);
});

test('highlights only the given notes', () => {
  renderExcerpt({ highlightedNoteIndices: [2] });
  expect(screen.getByTestId(/^highlight-/).props.testID).toBe('highlight-2');
});

test('does not speak the note names when it has its own label', () => {
  renderExcerpt({ accessibilityLabel: 'A note on the staff' });
  expect(screen.getByRole('img')).toHaveAccessibleName('A note on the staff');
});
