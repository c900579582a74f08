import { formatSpokenName } from '@/utils/music/spelling';
import type { EngravedBar, EngravedNote } from '@/utils/notation/types';
import { formatBarTitle } from '@/utils/text/formatBarName';

import type { ScoreOverlayProps } from './types';
import { VERDICT_STYLES } from './verdictStyles';

type Verdicts = ScoreOverlayProps['verdicts'];

/** Returns a screen-reader label such as "F sharp too low". */
export function describeNote(note: EngravedNote, verdicts: Verdicts): string {
  const name = formatSpokenName(note.spelling);
  if (note.isTiedFromPrevious) {
    return `tied ${name}`;
  }
  const verdict = verdicts?.get(note.noteIndex);
  return verdict ? `${name} ${VERDICT_STYLES[verdict].label}` : name;
}

/** Returns a screen-reader label such as "Bar 3: D, E, F sharp". */
export function describeBar(bar: EngravedBar, verdicts: Verdicts): string {
  const noteLabels = bar.notes.map((note) => describeNote(note, verdicts));
  return `${formatBarTitle(bar.barNumber)}: ${noteLabels.length > 0 ? noteLabels.join(', ') : 'rest'}`;
}
