import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import type { MicrophoneProblem } from '@/utils/practice/types';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';

interface MicrophoneProblemCardProps {
  problem: MicrophoneProblem;
  onRetry: () => void;
  /** A way to carry on without the microphone. */
  secondaryAction?: { label: string; onPress: () => void };
}

interface ProblemContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
}

const CONTENT: Readonly<Record<MicrophoneProblem, ProblemContent>> = {
  denied: {
    icon: MicOff,
    title: 'The microphone is off',
    message: 'Allow it in Settings so that Endpin can hear you. Sound is never saved or sent.',
    actionLabel: 'Open Settings',
  },
  busy: {
    icon: PhoneCall,
    title: 'The microphone is busy',
    message: 'End your call, or close the app that is using it. Then try again.',
    actionLabel: 'Try again',
  },
  interrupted: {
    icon: CirclePause,
    title: 'Listening paused',
    message: 'A call, another app or a change of headphones interrupted the microphone.',
    actionLabel: 'Listen again',
  },
};

export function MicrophoneProblemCard({
  problem,
  onRetry,
  secondaryAction,
}: MicrophoneProblemCardProps): ReactElement {
  const { icon, title, message, actionLabel } = CONTENT[problem];

  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} size={36} fill="accentMuted" />
        <AppText variant="subheading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {message}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={actionLabel}
          onPress={problem === 'denied' ? () => void Linking.openSettings() : onRetry}
          style={styles.action}
        />
        {secondaryAction && (
          <Button {...secondaryAction} variant="secondary" style={styles.action} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: theme.spacing.sm },
}));
