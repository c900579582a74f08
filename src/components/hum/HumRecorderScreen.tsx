import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveHumStore } from '@/context/liveHumStore';
import { useImportQuota } from '@/hooks/entitlement/useImportQuota';
import { type RecordedHum, useHumRecorder } from '@/hooks/hum/useHumRecorder';
import { useIsLandscape } from '@/hooks/shell/useIsLandscape';
import { MIN_HUM_NOTE_COUNT } from '@/utils/hum/limits';
import { formatImportQuota } from '@/utils/ideas/ideaText';

import { MicrophoneProblemCard } from '../audio/MicrophoneProblemCard';
import { DiscardGuard } from '../ideas/DiscardGuard';
import { AppText } from '../ui/AppText';
import { ArtworkFrame } from '../ui/ArtworkFrame';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { HumPrompt } from './HumPrompt';
import { HumTimer } from './HumTimer';
import { MelodyIllustration } from './MelodyIllustration';
import { PianoRoll } from './PianoRoll';
import { RecordButton } from './RecordButton';

interface HumRecorderScreenProps {
  onRecorded: (hum: RecordedHum) => void;
}

export function HumRecorderScreen({ onRecorded }: HumRecorderScreenProps): ReactElement {
  const { phase, problem, startRecording, stopRecording } = useHumRecorder(onRecorded);
  const hasMelody = useLiveHumStore(({ notes }) => notes.length >= MIN_HUM_NOTE_COUNT);
  const quotaText = formatImportQuota(useImportQuota().remainingImportCount);
  const header = <ScreenHeader exitKind="close" title="Hum an idea" subtitle={quotaText} />;
  const isRecording = phase === 'recording';
  const hasSidePanel = useIsLandscape();

  if (problem) {
    return (
      <Screen header={header}>
        <ArtworkFrame>
          <MelodyIllustration isFaint />
        </ArtworkFrame>
        <MicrophoneProblemCard problem={problem} onRetry={startRecording} />
      </Screen>
    );
  }

  const timer = phase !== 'tooFewNotes' && <HumTimer isRecording={isRecording} />;
  const button = (
    <RecordButton
      isRecording={isRecording}
      onPress={isRecording ? stopRecording : startRecording}
    />
  );
  return (
    <Screen
      header={header}
      footer={!hasSidePanel && button}
      contentStyle={hasSidePanel && styles.columns}
    >
      <View style={styles.mainPanel(hasSidePanel)}>
        {!hasSidePanel && timer}
        <Card style={styles.card}>{isRecording ? <PianoRoll /> : <HumPrompt phase={phase} />}</Card>
        <View style={styles.privacy}>
          <Icon icon={ShieldCheck} size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            Only the notes are kept, never your voice.
          </AppText>
        </View>
      </View>
      {hasSidePanel && (
        <View style={styles.sidePanel}>
          {timer}
          {button}
        </View>
      )}
      <DiscardGuard hasUnsavedWork={hasMelody} message="The notes you’ve hummed will be lost." />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: { flexDirection: 'row' },
  mainPanel: (hasSidePanel: boolean) => ({
    flexGrow: 1,
    flexBasis: hasSidePanel ? 0 : 'auto',
    gap: theme.spacing.md,
  }),
  sidePanel: { width: 210, justifyContent: 'center', gap: theme.spacing.xxl },
  card: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
  },
  privacyText: { flexShrink: 1 },
}));
