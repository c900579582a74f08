import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLivePassStore } from '@/context/livePassStore';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { describePause, formatAttempt, MODE_TEXTS } from '@/utils/practice/labels';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { BeatIndicator } from './BeatIndicator';
import { PitchTraceView } from './PitchTraceView';
import { StripText } from './StripText';
import { VerdictLegend } from './VerdictLegend';

interface StatusStripProps extends PracticeControls {
  onModePress: () => void;
  onSkipPress: () => void;
}

/** Keeps one height in every state, so that the music above it never moves. */
export function StatusStrip({ onSkipPress, ...props }: StatusStripProps): ReactElement {
  const { activity } = props.state;
  return (
    <View style={styles.strip}>
      {activity ? <RunningStatus state={props.state} /> : <StoppedStatus {...props} />}
      {activity === 'wait' && (
        <IconButton icon={SkipForward} accessibilityLabel="Skip this note" onPress={onSkipPress} />
      )}
    </View>
  );
}

function RunningStatus({
  state: { activity, attempt },
}: Pick<PracticeControls, 'state'>): ReactElement {
  const beat = useLivePassStore(({ progress }) => progress?.beat);
  const trace = useLivePassStore(({ progress }) => progress?.trace);

  function renderDetail(): ReactElement {
    if (trace) {
      return <PitchTraceView trace={trace} />;
    }
    if (activity === 'listen') {
      return <Prompt text="Listen" />;
    }
    if (!beat || beat.isCountIn) {
      return (
        <Prompt
          text={beat ? 'Count-in' : 'Get ready'}
          caption={attempt && formatAttempt(attempt)}
        />
      );
    }
    return activity === 'reading' ? <Prompt text="Read along" /> : <VerdictLegend />;
  }

  return (
    <>
      {beat && <BeatIndicator beat={beat} />}
      {renderDetail()}
    </>
  );
}

function Prompt({ text, caption }: { text: string; caption?: string | null }): ReactElement {
  return (
    <View style={styles.prompt}>
      <StripText variant="subheading">{text}</StripText>
      {caption ? (
        <StripText variant="caption" color="textSecondary">
          {caption}
        </StripText>
      ) : null}
    </View>
  );
}

function StoppedStatus({
  state,
  dispatch,
  onModePress,
}: Omit<StatusStripProps, 'onSkipPress'>): ReactElement {
  const pause = describePause(state);
  useAnnouncement(pause && `${pause.title}. ${pause.detail}`);

  if (!pause) {
    const { title } = MODE_TEXTS[state.mode];
    return (
      <>
        <Chip
          label={title}
          trailingIcon={ChevronDown}
          accessibilityLabel={`Mode: ${title}`}
          onPress={onModePress}
        />
        <StripText variant="caption" color="textSecondary" numberOfLines={2} style={styles.hint}>
          Tap a bar to start there
        </StripText>
      </>
    );
  }
  return (
    <>
      <View accessible style={styles.pauseText}>
        <StripText variant="captionStrong">{pause.title}</StripText>
        <StripText variant="caption" color="textSecondary">
          {pause.detail}
        </StripText>
      </View>
      <IconButton
        icon={RotateCcw}
        accessibilityLabel="Start again"
        onPress={() => dispatch({ type: 'restarted' })}
      />
      {state.attempt && (
        <Chip label="Finish" onPress={() => dispatch({ type: 'finishRequested' })} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  pauseText: { flex: 1, paddingLeft: theme.spacing.sm },
  prompt: { flex: 1, alignItems: 'flex-end', paddingRight: theme.spacing.sm },
  hint: { flex: 1, paddingRight: theme.spacing.sm, textAlign: 'right' },
}));
