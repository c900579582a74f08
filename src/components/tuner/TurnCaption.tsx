import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';
import type { TunerHint } from '@/utils/tuner/types';

import { AppText } from '../ui/AppText';

const DEFAULT_CAPTION = 'Your cello, seen from the front';
const FINE_TUNER_CAPTION = 'At its limit? Reset the screw and use the peg';

const CAPTIONS: Readonly<Partial<Record<TunerHint, string>>> = {
  pegUp: 'From the front, roll the peg’s top away from you',
  pegDown: 'From the front, roll the peg’s top towards you',
  fineTunerUp: FINE_TUNER_CAPTION,
  fineTunerDown: FINE_TUNER_CAPTION,
};

/** Says how to turn what the drawing above it marks. */
export function TurnCaption({ store }: { store: TunerStore }): ReactElement {
  const caption = useStore(store, ({ tuner }) => CAPTIONS[tuner.reading.hint] ?? DEFAULT_CAPTION);
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {caption}
    </AppText>
  );
}
