import { screen } from '@testing-library/react-native';

import { generateNoise } from '../support/audio/signals';
import { createIdeaScore } from '../support/records/summary';
import { getDrawnVerdict } from '../support/screens/notation';
import { renderPractice, startPerformance } from '../support/screens/practiceScreen';

const SCORE = createIdeaScore('D3 E3 F#3 G3:2', { timeSig: '2/4', tempo: 120 });

test.each(['silence', 'noise'])(
  'check 5: a note replaced by %s turns grey and counts as unsure, not wrong',
  async (replacement) => {
    const { audio } = await renderPractice(SCORE);
    const getDeviation = (noteIndex) => (noteIndex === 1 ? { gain: 0 } : {});
    const performance = await startPerformance(audio, SCORE, { getDeviation });

    await performance.advanceToBeat(1);
    if (replacement === 'noise') {
      audio.playInput(
        generateNoise({ durationSec: 0.5, sampleRateHz: audio.hardware.sampleRateHz }),
      );
    }
    await performance.advanceToBeat(3.5);
    expect(getDrawnVerdict(1)).toBe('unsure');

    await performance.advanceToEnd();
    expect(screen.getByText(/^1 note was unclear/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pitch, 100%, 3 of 3 in tune')).toBeOnTheScreen();
  },
);
