import FileMusic from 'lucide-react-native/icons/file-music';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';

import { createDraftScore, createIdeaScore } from '@/utils/arrangement/createIdeaScore';
import { createMelody } from '@/utils/arrangement/melody';
import { createNote } from '@/utils/music/score';
import type { Score } from '@/utils/music/types';

import { StaffExcerpt } from '../notation/StaffExcerpt';
import { Card } from '../ui/Card';
import { FeatureList } from '../ui/FeatureList';
import { HeroCard } from '../ui/HeroCard';

const FEATURES = [
  {
    icon: FileMusic,
    title: 'Bring a score',
    subtitle: 'MusicXML or MIDI, from a single tune to a whole quartet.',
  },
  {
    icon: Mic,
    title: 'Or the tune in your head',
    subtitle: 'Hum it, and Endpin writes down the notes.',
  },
  {
    icon: Hand,
    title: 'Get a cello part',
    subtitle: 'With fingering and bowing, made on your phone and ready to practise.',
  },
];

/** D3 F♯3 A3 B3 | A3 E3 F♯3 D3, in quarter notes. */
const EXAMPLE_NOTES = [50, 54, 57, 59, 57, 52, 54, 50].map((midi, startBeat) =>
  createNote({ midi, startBeat, durationBeats: 1 }),
);

function createExampleScore(): Score {
  const draft = createDraftScore(createMelody({ notes: EXAMPLE_NOTES, keySig: 'D' }));
  return createIdeaScore(draft, { title: 'Example' });
}

export function EmptyIdeas(): ReactElement {
  const [exampleScore] = useState(createExampleScore);
  return (
    <>
      <HeroCard overline="No ideas yet" title="Import a file or hum a melody" />
      <FeatureList features={FEATURES} />
      <Card>
        <StaffExcerpt
          score={exampleScore}
          accessibilityLabel="Two example bars, with fingers and bow directions"
        />
      </Card>
    </>
  );
}
