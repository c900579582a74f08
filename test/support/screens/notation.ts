import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const SYSTEM_HEIGHT = 100;

/** Delivers the layout event that every score and excerpt on screen waits for. */
export function layOutNotation(width = 350, height = 500) {
  // FlashList measures through this method, and renders every system if their height is 0.
  jest.mocked(View.prototype.measureLayout).mockImplementation(function (_, onSuccess) {
    const isListCell = this.props.index !== undefined;
    onSuccess(0, 0, width, isListCell ? SYSTEM_HEIGHT : height);
  });
  for (const view of screen.getAllByTestId('notation')) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  }
}

/** Returns the verdict that a note is drawn with, or null for a note in plain ink. */
export function getDrawnVerdict(noteIndex: number): string | null {
  const prefix = `note-${noteIndex}-`;
  const [note] = screen.queryAllByTestId(new RegExp(`^${prefix}`), INCLUDE_HIDDEN);
  return note ? note.props.testID.slice(prefix.length) : null;
}
