import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import * as systemDrawing from '@/utils/notation/drawing/drawSystem';

import { createTestScore } from '../../../test/support/music/scores';
import { getDrawnVerdict, layOutNotation } from '../../../test/support/screens/notation';
import { ScoreView } from './ScoreView';

const SCORE = createTestScore('D3 E3 F#3 G3 A3:4', { keySig: 'D' });
const LONG_SCORE = createTestScore('D3 '.repeat(320), { keySig: 'D' });

function renderScore(props) {
  render(<ScoreView score={SCORE} {...props} />);
  layOutNotation();
}

function settleAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(settleAnimations);

test('describes each bar for a screen reader', () => {
  renderScore({ verdicts: new Map([[2, 'flat']]) });
  expect(screen.getByLabelText('Bar 1: D, E, F sharp too low, G. Bar 2: A')).toBeOnTheScreen();
});

test('recolours only the note that has a verdict', () => {
  renderScore();
  screen.rerender(<ScoreView score={SCORE} verdicts={new Map([[1, 'unsure']])} />);
  expect([0, 1, 2].map(getDrawnVerdict)).toEqual([null, 'unsure', null]);
});

test('does not engrave again for a verdict', () => {
  const drawSystem = jest.spyOn(systemDrawing, 'drawSystem');
  renderScore();
  screen.rerender(<ScoreView score={SCORE} verdicts={new Map([[0, 'inTune']])} />);
  expect(drawSystem).toHaveBeenCalledTimes(1);
  drawSystem.mockRestore();
});

test('dims the bars outside the loop', () => {
  renderScore({ loopRange: { fromBar: 2, toBar: 2 } });
  expect(screen.getByTestId('bar-1').props.fillOpacity).toBeLessThan(0.5);
  expect(screen.getByTestId('bar-2').props.fillOpacity).toBe(1);
});

test('fades no group through `opacity`, which costs a bitmap each on Android', () => {
  renderScore({ loopRange: { fromBar: 2, toBar: 2 }, verdicts: new Map([[0, 'flat']]) });
  const groups = screen.UNSAFE_getAllByType(G);
  expect(groups.filter((group) => group.props.opacity !== undefined)).toHaveLength(0);
});

test('reports the index of a pressed note', () => {
  const onNotePress = jest.fn();
  renderScore({ onNotePress });
  fireEvent.press(screen.getByRole('button', { name: 'Bar 2, note 1: A' }));
  expect(onNotePress).toHaveBeenCalledWith(4);
});

test('reports the number of a pressed bar', () => {
  const onBarPress = jest.fn();
  renderScore({ onBarPress });
  fireEvent.press(screen.getByRole('button', { name: 'Bar 2: A' }));
  expect(onBarPress).toHaveBeenCalledWith(2);
});

test('moves the cursor with its shared value', async () => {
  const cursorNoteIndex = makeMutable(0);
  renderScore({ cursorNoteIndex });
  const getCursorLeft = () => getAnimatedStyle(screen.getByTestId('score-cursor')).left;
  const initialLeft = getCursorLeft();
  cursorNoteIndex.set(1);
  await settleAnimations();
  expect(getCursorLeft()).toBeGreaterThan(initialLeft);
});

test('renders only the first systems of a long score', () => {
  renderScore({ score: LONG_SCORE });
  expect(screen.getAllByRole('img').length).toBeLessThanOrEqual(12);
});

test('scrolls to a cursor far beyond the systems laid out so far', async () => {
  const cursorNoteIndex = makeMutable(-1);
  renderScore({ score: LONG_SCORE, cursorNoteIndex });
  cursorNoteIndex.set(240);
  await settleAnimations();
  await settleAnimations();
  expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBeGreaterThan(2500);
});
