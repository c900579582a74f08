import { formatCorrection, formatFingerLabel, formatFingerName } from '../fingering/labels';
import { formatPitchClass, formatSpokenName } from '../music/spelling';
import { STRING_NAMES } from '../music/tuning';
import { formatList } from '../text/formatList';
import { formatSignedInteger } from '../text/formatSignedInteger';
import {
  hasEnoughNotes,
  hasPitchBias,
  MIN_NOTE_COUNT,
  type LocationStatistics,
} from './intonation';
import { spellLocation } from './locationKey';
import type { MistunedString } from './openStrings';
import { MIN_SESSION_COUNT } from './significance';
import type { TimingTendency } from './timingTendency';

export interface Finding {
  title: string;
  detail: string;
}

/** Returns "F♯ on the D string". */
export function formatLocationName(location: LocationStatistics): string {
  return `${formatPitchClass(spellLocation(location))} on the ${location.string} string`;
}

/** Returns "F sharp on the D string". */
export function formatSpokenLocationName(location: LocationStatistics): string {
  return `${formatSpokenName(spellLocation(location))} on the ${location.string} string`;
}

/** Returns "F sharp on the D string, 3rd finger, 18 cents flat", for screen readers. */
export function formatSpokenLocation(location: LocationStatistics): string {
  const { medianCents, status } = location;
  const name = formatSpokenLocationName(location);
  const statusTexts = {
    inTune: 'in tune',
    sharp: `${medianCents} cents sharp`,
    flat: `${-medianCents} cents flat`,
    undetermined: 'too few notes',
  };
  return [name, formatFingerLabel(location), statusTexts[status]].filter(Boolean).join(', ');
}

export function describeLocation(location: LocationStatistics): string {
  const { status, medianCents, noteCount, sessionCount } = location;
  if (status === 'sharp' || status === 'flat') {
    return `Typically ${Math.abs(medianCents)} cents ${status}. Aim a little further ${formatCorrection(status)}.`;
  }
  if (status === 'inTune') {
    return 'Typically in tune.';
  }
  return hasEnoughNotes(noteCount, sessionCount)
    ? 'More playing is needed: so far this could be chance.'
    : `More playing is needed: at least ${MIN_NOTE_COUNT} clear notes over ${MIN_SESSION_COUNT} practice sessions.`;
}

export function describeSpread(location: LocationStatistics): string {
  const lowerCents = formatSignedInteger(location.lowerQuartileCents);
  const upperCents = formatSignedInteger(location.upperQuartileCents);
  return `The middle half of your notes landed between ${lowerCents} and ${upperCents} cents.`;
}

/** Names the tendency at the first of `targets`, and only on the strings that the drill covers. */
export function describeDrillTargets(
  targets: readonly LocationStatistics[],
  locations: readonly LocationStatistics[],
): Finding {
  const [bias] = targets;
  if (!hasPitchBias(bias)) {
    return {
      title: 'Work on your least steady notes',
      detail: 'So far no finger clearly runs sharp or flat.',
    };
  }
  const direction = bias.medianCents < 0 ? 'flat' : 'sharp';
  const detail = `Aim a little further ${formatCorrection(direction)}.`;
  const biasedStrings = STRING_NAMES.filter((string) => {
    const isSameFinger = (other: LocationStatistics): boolean =>
      other.string === string && other.finger === bias.finger;
    return targets.some(isSameFinger) && isBiasShared(locations.filter(isSameFinger), bias);
  });
  if (bias.finger !== null && biasedStrings.length > 1) {
    const strings =
      biasedStrings.length === STRING_NAMES.length ? 'every string' : formatList(biasedStrings);
    return { title: `Your ${formatFingerName(bias)} runs ${direction} on ${strings}`, detail };
  }
  const height = direction === 'flat' ? 'low' : 'high';
  return { title: `Your ${formatSpokenLocationName(bias)} sits ${height}`, detail };
}

export function describeMistunedStrings(strings: readonly MistunedString[]): string {
  const findings = strings.map(
    ({ string, medianCents }) =>
      `open ${string} was usually ${Math.abs(medianCents)} cents ${medianCents < 0 ? 'flat' : 'sharp'}`,
  );
  return `Your ${formatList(findings)}. That is tuning, so it is not counted against your fingers.`;
}

export function describeTimingTendency(tendency: TimingTendency): Finding {
  switch (tendency.status) {
    case 'rushing':
      return {
        title: 'You tend to rush',
        detail: `Your notes typically start ${-tendency.medianErrorMs} ms before the beat. Give each note its full length.`,
      };
    case 'dragging':
      return {
        title: 'You tend to drag',
        detail: `Your notes typically start ${tendency.medianErrorMs} ms after the beat. Have the finger and bow ready sooner.`,
      };
    case 'centred':
      return {
        title: 'You neither rush nor drag',
        detail: 'Your typical note starts close to the beat.',
      };
    case 'undetermined':
      return {
        title: 'Do you rush or drag?',
        detail:
          'More playing is needed. Use the metronome without headphones, so that the microphone hears the click too.',
      };
  }
}

/** True when no well-measured location contradicts `bias`. */
function isBiasShared(locations: readonly LocationStatistics[], bias: LocationStatistics): boolean {
  return locations.every(({ status }) => status === bias.status || status === 'undetermined');
}
