import type { StringName } from '../music/types';
import type { MeasuredReading, TunerState, UnclearCause } from './types';
import { findNextString } from './updateTunerState';

export interface TunerMessage {
  title: string;
  detail: string;
}

const UNCLEAR_MESSAGES: Readonly<Record<UnclearCause, TunerMessage>> = {
  waiting: { title: 'Listening…', detail: 'Keep the bow moving on one open string.' },
  tooQuiet: { title: 'Play a string', detail: 'It’s too quiet to hear a note.' },
  noSinglePitch: { title: 'Listening unclear', detail: 'Bow one string with a long, even stroke.' },
  mainsHum: {
    title: 'Listening unclear',
    detail: 'This may be electrical hum. If it’s your string, loosen it a touch and bow again.',
  },
};

const STRING_QUESTION: TunerMessage = {
  title: 'Which string?',
  detail: 'Tap the one you are playing before you turn a peg.',
};

export function describeReading({ reading, tunedStrings }: TunerState): TunerMessage {
  if (reading.hint === 'lowConfidence') return UNCLEAR_MESSAGES[reading.cause];
  if (reading.hint === 'confirmString') return STRING_QUESTION;
  return describeMeasurement(reading, findNextString(tunedStrings));
}

function describeMeasurement(
  { hint, string, warning }: MeasuredReading,
  nextString: StringName | null,
): TunerMessage {
  switch (warning ?? hint) {
    case 'tooTight':
      return {
        title: 'Turn peg down',
        detail: `The ${string} string is too tight and could break.`,
      };
    case 'checkPeg':
      return {
        title: 'Check the peg',
        detail: `The pitch hasn’t moved. Are you turning the ${string} peg?`,
      };
    case 'pegUp':
      return {
        title: 'Turn peg up',
        detail: `Tighten the ${string} peg a little, pressing it in.`,
      };
    case 'pegDown':
      return {
        title: 'Turn peg down',
        detail: `Loosen the ${string} peg a little, pressing it in.`,
      };
    case 'fineTunerUp':
      return { title: 'Use fine tuner', detail: `Turn it clockwise to raise the ${string}.` };
    case 'fineTunerDown':
      return { title: 'Use fine tuner', detail: `Turn it anticlockwise to lower the ${string}.` };
    case 'inTunePending':
      return { title: 'Hold it', detail: 'Keep bowing, or pluck it again.' };
    case 'inTune':
      return {
        title: 'In tune',
        detail: nextString ? `Next, the ${nextString} string.` : 'All four strings are ready.',
      };
  }
}
