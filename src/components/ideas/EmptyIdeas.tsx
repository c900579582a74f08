import type { LucideIcon } from 'lucide-react-native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { RowContent } from '../ui/ListRow';

const FEATURES: readonly { icon: LucideIcon; title: string; subtitle: string }[] = [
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

export function EmptyIdeas(): ReactElement {
  return (
    <>
      <HeroCard overline="No ideas yet" title="Import a file or hum a melody" />
      <View>
        {FEATURES.map(({ icon, title, subtitle }) => (
          <RowContent
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} />}
          />
        ))}
      </View>
    </>
  );
}
