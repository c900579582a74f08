import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TunerStore } from '@/context/tunerStore';
import { useThrottledAnnouncement } from '@/hooks/accessibility/useThrottledAnnouncement';
import { describeReading, type TunerMessage } from '@/utils/tuner/messages';
import { isMeasured } from '@/utils/tuner/updateTunerState';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import type { ColorName } from '../ui/theme';
import { HINT_STYLES } from './hintStyles';

interface HintCardProps {
  store: TunerStore;
  isListening: boolean;
  isTonePlaying: boolean;
}

interface HintContent extends TunerMessage {
  icon: LucideIcon;
  color: ColorName;
  isWarning?: boolean;
}

const STARTING_CONTENT: HintContent = {
  title: 'Getting ready',
  detail: 'Starting the microphone…',
  icon: Mic,
  color: 'unsure',
};

const TONE_CONTENT: HintContent = {
  title: 'Listen to the note',
  detail: 'The tuner waits until it ends.',
  icon: Volume2,
  color: 'accent',
};

export function HintCard({ store, isListening, isTonePlaying }: HintCardProps): ReactElement {
  const liveContent = useStore(
    store,
    useShallow(({ tuner }): HintContent => {
      const { icon, color } = HINT_STYLES[tuner.reading.hint];
      const isWarning = isMeasured(tuner.reading) && tuner.reading.warning !== null;
      return {
        ...describeReading(tuner),
        icon: isWarning ? TriangleAlert : icon,
        color,
        isWarning,
      };
    }),
  );
  const pausedContent = isTonePlaying ? TONE_CONTENT : STARTING_CONTENT;
  const { title, detail, icon, color, isWarning } = isListening ? liveContent : pausedContent;

  // The microphone picks up the screen reader, so announcing "unclear" would repeat for ever.
  const isClear = useStore(store, (state) => state.tuner.reading.hint !== 'lowConfidence');
  useThrottledAnnouncement(isClear ? `${title}. ${detail}` : null, { isUrgent: isWarning });

  return (
    <Card accessible style={[styles.card, isWarning && styles.warningCard]}>
      <IconBadge icon={icon} fill={color} color="onVerdict" />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText
          variant={isWarning ? 'captionStrong' : 'caption'}
          color={isWarning ? 'offPitchText' : 'textSecondary'}
        >
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    // Tall enough for a second line of detail, so that the string buttons do not move.
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.sm,
  },
  warningCard: { borderColor: theme.colors.offPitch },
  text: { flex: 1 },
}));
