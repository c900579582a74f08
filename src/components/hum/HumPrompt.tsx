import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import type { HumPhase } from '@/hooks/hum/useHumRecorder';
import { MIN_HUM_NOTE_COUNT } from '@/utils/hum/limits';

import { AppText } from '../ui/AppText';
import { MelodyIllustration } from './MelodyIllustration';

type IdlePhase = Exclude<HumPhase, 'recording'>;

const PROMPTS: Readonly<Record<IdlePhase, { title: string; message: string }>> = {
  ready: {
    title: 'Hum it, then play it',
    message: 'Any octave will do. Keep a steady beat, and sing “da” on repeated notes.',
  },
  tooFewNotes: {
    title: 'Try humming louder or longer',
    message: `A melody needs at least ${MIN_HUM_NOTE_COUNT} clear notes. Bring the phone closer, and hold each note a little longer.`,
  },
};

/** What to do before a recording, shown where its notes will appear. */
export function HumPrompt({ phase }: { phase: IdlePhase }): ReactElement {
  const { title, message } = PROMPTS[phase];
  const hasFailed = phase === 'tooFewNotes';

  useAnnouncement(hasFailed ? title : null);

  return (
    <View style={styles.prompt}>
      <View aria-hidden style={styles.illustration}>
        <MelodyIllustration isFaint={hasFailed} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: theme.spacing.sm },
  illustration: { flexGrow: 1, minHeight: 48, maxHeight: 200 },
}));
