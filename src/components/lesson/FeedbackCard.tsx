import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import type { StepFeedback } from '@/utils/course/stepFeedback';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import type { ColorName } from '../ui/theme';

interface FeedbackCardProps {
  feedback: StepFeedback;
  /** False while the microphone is on, because it would pick up the screen reader's voice. */
  shouldAnnounce: boolean;
}

const BADGES: Record<
  StepFeedback['tone'],
  { icon: LucideIcon; color: ColorName; fill: ColorName }
> = {
  prompt: { icon: Mic, color: 'onAccent', fill: 'accent' },
  correct: { icon: Check, color: 'onVerdict', fill: 'inTune' },
  correction: { icon: Lightbulb, color: 'onVerdict', fill: 'offPitch' },
  unclear: { icon: Ear, color: 'onVerdict', fill: 'unsure' },
};

export function FeedbackCard({ feedback, shouldAnnounce }: FeedbackCardProps): ReactElement {
  const { tone, title, detail } = feedback;

  useAnnouncement(shouldAnnounce ? `${title}. ${detail}` : null);

  return (
    <Card style={styles.card}>
      <IconBadge size={40} {...BADGES[tone]} />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  text: { flex: 1 },
}));
