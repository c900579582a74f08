import type { ComponentProps, ReactElement } from 'react';

import { isOpenString } from '@/utils/music/score';
import type { Note } from '@/utils/music/types';

import { FingerboardCard } from './FingerboardCard';

interface MelodyFingerboardCardProps extends Omit<
  ComponentProps<typeof FingerboardCard>,
  'markedNotes'
> {
  /** The melody that `note` belongs to. */
  notes: readonly Note[];
}

/** Leaves out the hand and its position for a melody of open strings, which needs neither. */
export function MelodyFingerboardCard({
  notes,
  note,
  ...cardProps
}: MelodyFingerboardCardProps): ReactElement {
  return notes.every(isOpenString) ? (
    <FingerboardCard
      {...cardProps}
      note={note && { ...note, position: null }}
      markedNotes={notes}
    />
  ) : (
    <FingerboardCard {...cardProps} note={note} />
  );
}
